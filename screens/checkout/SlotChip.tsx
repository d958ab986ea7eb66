import { memo } from 'react';
import type { IsoTime } from '@trundle/shared/api/common';
import type { Slot } from '@trundle/shared/api/vendors';
import { formatTime } from '@trundle/shared/londonTime';
import Chip from '../../components/Chip';

interface Props extends Slot {
  isSelected: boolean;
  onSelect(at: IsoTime): void;
}

function SlotChip({ at, full, isSelected, onSelect }: Props) {
  const label = full ? `${formatTime(at)} Full` : formatTime(at);
  return (
    <Chip
      role="radio"
      label={label}
      selected={isSelected}
      disabled={full}
      onPress={() => onSelect(at)}
    />
  );
}

export default memo(SlotChip);
