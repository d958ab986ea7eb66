import Ban from 'lucide-react-native/icons/ban';
import { memo } from 'react';
import type { MenuItem, MenuOption } from '@trundle/shared/api/menu';
import Chip from '../../../components/Chip';
import { isSoldOut } from '../../../utils/vendor-mode/saleState';

interface Props {
  part: MenuItem | MenuOption;
  label: string;
  onPress(part: MenuItem | MenuOption): void;
}

/** A switch that is on while `part` is sold out. Memoised, so a tap skips the card's other chips. */
function SoldOutChip({ part, label, onPress }: Props) {
  return (
    <Chip
      role="switch"
      label={label}
      spokenLabel={`${part.name} sold out`}
      selected={isSoldOut(part)}
      icon={isSoldOut(part) ? Ban : undefined}
      onPress={() => onPress(part)}
    />
  );
}

export default memo(SoldOutChip);
