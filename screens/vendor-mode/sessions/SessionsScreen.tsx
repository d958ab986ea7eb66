import CalendarDays from 'lucide-react-native/icons/calendar-days';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { View } from 'react-native';
import type { SessionQuery } from '@trundle/shared/api/trader';
import Button from '../../../components/Button';
import Notice from '../../../components/Notice';
import Screen from '../../../components/Screen';
import Segmented from '../../../components/Segmented';
import { useOwnSessions } from '../../../hooks/vendor-mode/useOwnSessions';
import type { ScreenProps } from '../../../navigation/types';
import PagedList from './PagedList';
import SessionCard from './SessionCard';

const FILTER_OPTIONS = [
  { value: 'upcoming', label: 'Coming up' },
  { value: 'past', label: 'Past' },
] as const;

const EMPTY_STATES = {
  upcoming: {
    title: 'No sessions planned',
    hint: 'A session is a pitch, a day and your hours. Customers find you by them.',
  },
  past: {
    title: 'No past sessions',
    hint: 'Each one shows here afterwards, with its orders and takings.',
  },
};

export default function SessionsScreen({ navigation: { navigate } }: ScreenProps<'Sessions'>) {
  const [when, setWhen] = useState<SessionQuery['when']>('upcoming');
  const { query, sessions } = useOwnSessions(when);
  return (
    <Screen
      title="Sessions"
      scroll={false}
      actions={
        <Button
          label="Pitches"
          icon={MapPin}
          look="secondary"
          size="small"
          onPress={() => navigate('Pitches')}
        />
      }
      footer={<Button label="Add session" icon={Plus} onPress={() => navigate('SessionEditor')} />}
    >
      <View className="px-4 pb-2">
        <Segmented<SessionQuery['when']>
          label="Sessions to show"
          options={FILTER_OPTIONS}
          value={when}
          onChange={setWhen}
        />
      </View>
      <PagedList
        key={when}
        what="your sessions"
        query={query}
        rows={sessions}
        renderRow={session => (
          <SessionCard
            session={session}
            onPress={() =>
              navigate(when === 'past' ? 'SessionOrders' : 'SessionEditor', { session })
            }
          />
        )}
        empty={<Notice icon={CalendarDays} {...EMPTY_STATES[when]} />}
      />
    </Screen>
  );
}
