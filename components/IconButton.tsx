import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import type { Tone } from '../theme/colours';
import type { Action } from './Button';
import Icon from './Icon';
import Tap from './Tap';

interface Props extends Action {
  icon: LucideIcon;
  tone?: Tone;
  filled?: boolean;
  /** Without its round ground. */
  bare?: boolean;
  disabled?: boolean;
}

function IconButton({ icon, label, onPress, tone, filled, bare, disabled }: Props) {
  return (
    <Tap
      onPress={() => onPress()}
      disabled={disabled}
      aria-label={label}
      className={clsx(
        'h-11 w-11 items-center justify-center rounded-full',
        !bare && 'border border-rule bg-card',
        disabled && 'opacity-30',
      )}
    >
      <Icon as={icon} size={22} tone={tone} filled={filled} />
    </Tap>
  );
}

export default memo(IconButton);
