import Clock from 'lucide-react-native/icons/clock';
import { View } from 'react-native';
import Chip from '../../components/Chip';
import SlotChip from './SlotChip';
import type { ReadyTime } from './useReadyTime';

const VISIBLE_SLOT_COUNT = 6;

/** Skips all but the last of the leading full slots, so that free ones are shown in a rush. */
function listVisibleSlots({ slots, readyAt }: ReadyTime) {
  const firstFreeIndex = slots.findIndex(slot => !slot.full);
  const startIndex = Math.max(0, firstFreeIndex - 1);
  const earliestSlots = slots.slice(startIndex, startIndex + VISIBLE_SLOT_COUNT);
  return slots.filter(slot => earliestSlots.includes(slot) || slot.at === readyAt);
}

interface Props {
  readyTime: ReadyTime;
  onOpenPicker(): void;
}

export default function SlotChips({ readyTime, onOpenPicker }: Props) {
  return (
    <View role="radiogroup" aria-label="Ready time" className="flex-row flex-wrap gap-2">
      {listVisibleSlots(readyTime).map(slot => (
        <SlotChip
          key={slot.at}
          {...slot}
          isSelected={slot.at === readyTime.readyAt}
          onSelect={readyTime.selectTime}
        />
      ))}
      <Chip role="button" label="Another time" icon={Clock} onPress={onOpenPicker} />
    </View>
  );
}
