import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { View } from 'react-native';
import type { Fulfilment } from '@trundle/shared/api/orders';
import { formatDay, formatTime } from '@trundle/shared/londonTime';
import { MESSAGES } from '@trundle/shared/messages';
import Banner from '../../components/Banner';
import Chip from '../../components/Chip';
import Section from '../../components/Section';
import { useServices } from '../../hooks/useServices';
import { nearestFreeSlot } from './readyTimes';
import type { ReadyTime } from './useReadyTime';

const SHOWN = 6;

const TITLES = { collection: 'Ready at', delivery: 'Leaves the vendor at' };

export default function ReadyTimeSection({
  time,
  fulfilment,
}: {
  time: ReadyTime;
  fulfilment: Fulfilment;
}) {
  const { DateTimePicker } = useServices();
  const { slots, readyAt, lost, choose, now } = time;
  const [picking, setPicking] = useState(false);
  const [nudged, setNudged] = useState<{ wanted: string; to: string }>();

  function pick(wanted: string) {
    setPicking(false);
    const to = nearestFreeSlot(slots, wanted);
    if (!to) return;
    choose(to);
    setNudged(formatTime(to) === wanted ? undefined : { wanted, to });
  }

  if (time.noneLeft) {
    const why = slots.length > 0 ? 'Every time here is full.' : 'There are no times left here.';
    return (
      <Banner
        tone="chilli"
        title={MESSAGES.notTakingOrders}
        detail={`${why} Your basket shows any other days.`}
      />
    );
  }
  const anchor = readyAt ?? slots.find(slot => !slot.full)?.at;
  if (!anchor) return null;
  return (
    <Section title={TITLES[fulfilment]} hint={formatDay(anchor, now)}>
      {lost && (
        <Banner
          tone="amber"
          title={`${formatTime(lost.at)} is ${lost.full ? 'now full' : 'no longer available'}`}
          detail="Pick the time that suits you instead."
        />
      )}
      <View className="flex-row flex-wrap gap-2">
        {slots
          .filter(({ at }, index) => index < SHOWN || at === anchor)
          .map(({ at, full }) => (
            <Chip
              key={at}
              role="radio"
              label={full ? `${formatTime(at)} Full` : formatTime(at)}
              selected={at === readyAt}
              disabled={full}
              onPress={() => choose(at)}
            />
          ))}
        <Chip role="button" label="Another time" icon={Clock} onPress={() => setPicking(true)} />
      </View>
      {nudged && nudged.to === readyAt && (
        <Banner
          tone="amber"
          title={`${nudged.wanted} isn't available. The nearest is ${formatTime(readyAt)}.`}
        />
      )}
      {picking && (
        <DateTimePicker
          mode="time"
          title="Pick a time"
          value={formatTime(anchor)}
          onPick={pick}
          onCancel={() => setPicking(false)}
        />
      )}
    </Section>
  );
}
