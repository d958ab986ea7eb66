import clsx from 'clsx';
import { memo } from 'react';
import { View } from 'react-native';
import Tap from '../../../components/Tap';
import Text from '../../../components/Text';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { countOf } from '../../../utils/countOf';
import { LANES, type Lane, type Lanes } from '../../../utils/vendor-mode/lanes';
import { LANE_LABELS } from './laneLabels';

interface Props {
  lanes: Lanes;
  selectedLane: Lane;
  onSelect(lane: Lane): void;
}

/** The board's tab bar. The `new` tab is highlighted while it has orders. */
function LaneBar({ lanes, selectedLane, onSelect }: Props) {
  const newOrderCount = lanes.new.length;
  useAnnouncement(newOrderCount > 0 ? countOf(newOrderCount, 'new order') : undefined);
  return (
    <View role="tablist" className="flex-row gap-1 rounded-card bg-sunken p-1">
      {LANES.map(lane => {
        const { name } = LANE_LABELS[lane];
        const selected = lane === selectedLane;
        const tone = selected ? 'white' : 'ink';
        return (
          <Tap
            key={lane}
            role="tab"
            aria-selected={selected}
            aria-label={`${name}, ${lanes[lane].length}`}
            onPress={() => onSelect(lane)}
            className={clsx(
              'min-w-14 shrink grow items-center rounded-[16px] px-1 py-1.5',
              selected && 'bg-ink',
              !selected && lane === 'new' && newOrderCount > 0 && 'bg-saffron',
            )}
          >
            <Text variant="heading" tone={tone} maxFontSizeMultiplier={1.5}>
              {lanes[lane].length}
            </Text>
            <Text variant="tag" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {name}
            </Text>
          </Tap>
        );
      })}
    </View>
  );
}

export default memo(LaneBar);
