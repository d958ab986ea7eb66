import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { useState } from 'react';
import type { IsoTime } from '@trundle/shared/api/common';
import type { Fulfilment } from '@trundle/shared/api/orders';
import { formatTime } from '@trundle/shared/londonTime';
import { MESSAGES } from '@trundle/shared/messages';
import Banner from '../../components/Banner';
import { formatDayInSentence } from '../../components/orders/orderPhrases';
import Fact from '../../components/Fact';
import Section from '../../components/Section';
import { useServices } from '../../hooks/useServices';
import { nearestFreeSlot } from './readyTimes';
import SlotChips from './SlotChips';
import type { ReadyTime } from './useReadyTime';

const TITLE_PREFIXES = { collection: 'Ready', delivery: 'Leaves the vendor' };

function explainNoSlots({ slots, pausedUntil }: ReadyTime) {
  if (pausedUntil) return `Orders are paused until ${formatTime(pausedUntil)}.`;
  return slots.length > 0 ? 'Every time here is full.' : 'There are no times left here.';
}

interface Props {
  readyTime: ReadyTime;
  fulfilment: Fulfilment;
}

export default function ReadyTimeSection({ readyTime, fulfilment }: Props) {
  const { DateTimePicker } = useServices();
  const { slots, readyAt, unavailableSlot, selectTime, now } = readyTime;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [adjustment, setAdjustment] = useState<{ requestedTime: string; slotAt: IsoTime }>();

  function selectNearestSlot(requestedTime: string) {
    setIsPickerOpen(false);
    const slotAt = nearestFreeSlot(slots, requestedTime);
    if (!slotAt) return;
    selectTime(slotAt);
    setAdjustment(formatTime(slotAt) === requestedTime ? undefined : { requestedTime, slotAt });
  }

  const displayedAt = readyAt ?? slots.find(slot => !slot.full)?.at;
  if (!displayedAt) {
    const detail = `${explainNoSlots(readyTime)} Your basket shows any other days.`;
    return <Banner tone="chilli" title={MESSAGES.notTakingOrders} detail={detail} />;
  }
  return (
    <Section title={`${TITLE_PREFIXES[fulfilment]} ${formatDayInSentence(displayedAt, now)} at`}>
      {unavailableSlot && (
        <Banner
          tone="amber"
          title={`${formatTime(unavailableSlot.at)} is ${unavailableSlot.full ? 'now full' : 'no longer available'}`}
          detail="Pick the time that suits you instead."
        />
      )}
      <SlotChips readyTime={readyTime} onOpenPicker={() => setIsPickerOpen(true)} />
      {readyTime.hasLookupFailed && (
        <Fact icon={CloudAlert} tone="amber">
          We couldn't check which times are full. We'll check when you pay.
        </Fact>
      )}
      {adjustment && adjustment.slotAt === readyAt && (
        <Banner
          tone="amber"
          title={`${adjustment.requestedTime} isn't available. The nearest is ${formatTime(readyAt)}.`}
        />
      )}
      {isPickerOpen && (
        <DateTimePicker
          mode="time"
          title="Pick a time"
          value={formatTime(displayedAt)}
          onPick={selectNearestSlot}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </Section>
  );
}
