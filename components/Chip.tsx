import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { Action } from './Button';
import Icon from './Icon';
import Tap from './Tap';
import Text from './Text';

interface Props extends Action {
  role?: 'checkbox' | 'radio' | 'switch' | 'button';
  selected?: boolean;
  icon?: LucideIcon;
  disabled?: boolean;
  spokenLabel?: string;
}

export default function Chip({
  label,
  onPress,
  role = 'checkbox',
  selected = false,
  icon,
  disabled,
  spokenLabel,
}: Props) {
  const tone = selected ? 'white' : 'ink';
  return (
    <Tap
      role={role}
      aria-label={spokenLabel}
      aria-checked={role === 'button' ? undefined : selected}
      disabled={disabled}
      onPress={() => onPress()}
      className={clsx(
        'max-w-full flex-row items-center justify-center gap-1.5 rounded-full border px-4 py-1',
        selected ? 'border-ink bg-ink' : 'border-rule bg-card',
        disabled && 'opacity-40',
      )}
    >
      {icon && <Icon as={icon} size={16} tone={tone} />}
      <Text variant="label" tone={tone} className="shrink">
        {label}
      </Text>
    </Tap>
  );
}
