import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator } from 'react-native';
import { tones } from '../theme/colours';
import Icon from './Icon';
import Tap from './Tap';
import Text from './Text';

const LOOKS = {
  primary: { box: 'bg-bottle px-5', tone: 'white' },
  secondary: { box: 'border border-rule-strong bg-card px-4', tone: 'ink' },
  quiet: { box: 'px-2', tone: 'bottle' },
  danger: { box: 'bg-chilli px-5', tone: 'white' },
  quietDanger: { box: 'px-2', tone: 'chilli' },
} as const;

const SIZES = { small: 'py-2', regular: 'py-[15px]', large: 'py-5' };

export interface Action {
  label: string;
  onPress(): void;
}

interface Props extends Action {
  look?: keyof typeof LOOKS;
  size?: keyof typeof SIZES;
  icon?: LucideIcon;
  disabled?: boolean;
  busy?: boolean;
  /** Takes no taps, for a moment too short to show. */
  inert?: boolean;
  /** Read out in place of the label, where that alone would not say which thing is meant. */
  spokenLabel?: string;
  className?: string;
}

export default function Button({
  label,
  onPress,
  look = 'primary',
  size = 'regular',
  icon,
  disabled,
  busy,
  inert,
  spokenLabel,
  className,
}: Props) {
  const { box, tone } = LOOKS[look];
  return (
    <Tap
      onPress={() => onPress()}
      disabled={disabled || busy || inert}
      aria-busy={busy}
      aria-label={spokenLabel ?? label}
      className={clsx(
        'max-w-full flex-row items-center justify-center gap-2 rounded-full',
        box,
        SIZES[size],
        disabled && 'opacity-40',
        className,
      )}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={tones[tone]} />
      ) : (
        icon && <Icon as={icon} size={18} tone={tone} />
      )}
      <Text
        variant={size === 'small' ? 'label' : 'strong'}
        tone={tone}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Tap>
  );
}
