import clsx from 'clsx';
import { Platform, Pressable, type PressableProps } from 'react-native';

/** The base of every pressable control: at least 44 points square, and dimmed while pressed. */
export default function Tap({ className, role = 'button', ...rest }: PressableProps) {
  // iOS has no accessibility trait for the tab role, so VoiceOver would read a tab as static text.
  const platformRole = role === 'tab' && Platform.OS === 'ios' ? 'button' : role;
  return (
    <Pressable
      role={platformRole}
      className={clsx('min-h-11 min-w-11 active:opacity-60', className)}
      {...rest}
    />
  );
}
