import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useMemo } from 'react';
import List from '../../components/List';
import Notice from '../../components/Notice';
import Section from '../../components/Section';
import { useNow } from '../../hooks/useNow';
import { timetableOf } from '../../utils/favouriteViews';
import TimetableRow from './TimetableRow';
import type { FavouritesViewProps } from './viewProps';

export default function ThisWeek({ favourites, from, pull }: FavouritesViewProps) {
  const now = useNow();
  const entries = useMemo(() => timetableOf(favourites, from, now), [favourites, from, now]);
  return (
    <List
      data={entries}
      keyExtractor={({ session }) => session.id}
      getItemType={({ opensDay }) => Number(opensDay)}
      {...pull}
      ListEmptyComponent={
        <Notice
          icon={CalendarDays}
          title="No dates this week"
          hint="Your favourites will show here as soon as they say where they'll be."
        />
      }
      renderItem={({ item }) => {
        const row = <TimetableRow entry={item} now={now} />;
        return item.opensDay ? <Section title={item.day}>{row}</Section> : row;
      }}
    />
  );
}
