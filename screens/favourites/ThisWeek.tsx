import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useMemo, useState } from 'react';
import Chip from '../../components/Chip';
import List from '../../components/List';
import Notice from '../../components/Notice';
import Section from '../../components/Section';
import { useNow } from '../../hooks/useNow';
import { buildTimetable } from '../../utils/favouriteViews';
import ChipRail from '../common/ChipRail';
import TimetableRow from './TimetableRow';
import type { FavouritesViewProps } from './viewProps';

const ALL_DAYS = 'All week';

export default function ThisWeek({ favourites, origin, refreshProps }: FavouritesViewProps) {
  const now = useNow();
  const entries = useMemo(() => buildTimetable(favourites, origin, now), [favourites, origin, now]);
  const days = entries.filter(entry => entry.isFirstOfDay).map(entry => entry.day);
  const [tappedDay, setTappedDay] = useState(ALL_DAYS);
  const selectedDay = days.includes(tappedDay) ? tappedDay : ALL_DAYS;

  return (
    <>
      {days.length > 1 && (
        <ChipRail label="Day">
          {[ALL_DAYS, ...days].map(day => (
            <Chip
              key={day}
              role="radio"
              label={day}
              selected={day === selectedDay}
              onPress={() => setTappedDay(day)}
            />
          ))}
        </ChipRail>
      )}
      <List
        // Resets the scroll offset when `selectedDay` changes.
        key={selectedDay}
        data={selectedDay === ALL_DAYS ? entries : entries.filter(({ day }) => day === selectedDay)}
        keyExtractor={({ session }) => session.id}
        getItemType={({ isFirstOfDay }) => Number(isFirstOfDay)}
        {...refreshProps}
        ListEmptyComponent={
          <Notice
            icon={CalendarDays}
            title="No dates this week"
            hint="Your favourites will show here as soon as they say where they'll be."
          />
        }
        renderItem={({ item }) => {
          const row = <TimetableRow entry={item} now={now} />;
          return item.isFirstOfDay ? <Section title={item.day}>{row}</Section> : row;
        }}
      />
    </>
  );
}
