import clsx from 'clsx';
import { Pressable, type PressableProps } from 'react-native';

/** The base of everything tappable: large enough for a thumb, and dimmed while pressed. */
export default function Tap({ className, role = 'button', ...rest }: PressableProps) {
  return (
    <Pressable
      role={role}
      className={clsx('min-h-11 min-w-11 active:opacity-60', className)}
      {...rest}
    />
  );
}
