import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import Chip from '../../components/Chip';
import type { Filters } from '../../utils/listings';

interface Props {
  label: string;
  icon?: LucideIcon;
  name: keyof Filters;
  value: Filters[keyof Filters];
  selected: boolean;
  onChange(changes: Filters): void;
}

/** Toggles filter `name` between `value` and unset. Memoised, so a tap skips the other chips. */
function FilterChip({ label, icon, name, value, selected, onChange }: Props) {
  return (
    <Chip
      label={label}
      icon={icon}
      selected={selected}
      onPress={() => onChange({ [name]: selected ? undefined : value })}
    />
  );
}

export default memo(FilterChip);
