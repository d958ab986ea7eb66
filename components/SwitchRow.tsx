import clsx from 'clsx';
import { View } from 'react-native';
import RowContent, { ROW, type RowContentProps } from './RowContent';
import Tap from './Tap';

interface Props extends RowContentProps {
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

/** The whole row is the switch. */
export default function SwitchRow({ value, onChange, disabled, ...content }: Props) {
  return (
    <Tap
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className={clsx(ROW, disabled && 'opacity-40')}
    >
      <RowContent {...content} />
      <View
        className={clsx(
          'w-12 rounded-full p-0.5',
          value ? 'items-end bg-bottle' : 'bg-rule-strong',
        )}
      >
        <View className="h-6 w-6 rounded-full bg-card" />
      </View>
    </Tap>
  );
}
