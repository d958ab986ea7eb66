import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { memo } from 'react';
import { Platform, View } from 'react-native';
import IconButton from './IconButton';
import Text from './Text';
import { announceText } from './useAnnouncement';

interface Props {
  /** Completes "Increase …" and "Decrease …". */
  label: string;
  value: number;
  min: number;
  max: number;
  unit?: string;
  onChange(value: number): void;
}

function Stepper({ label, value, min, max, unit, onChange }: Props) {
  const formatValue = (amount: number) => (unit ? `${amount} ${unit}` : String(amount));

  function changeValue(nextValue: number) {
    onChange(nextValue);
    // iOS has no live regions, so aria-live has no effect there.
    if (Platform.OS === 'ios') announceText(formatValue(nextValue));
  }

  return (
    <View className="flex-row items-center rounded-full bg-sunken">
      <IconButton
        bare
        icon={Minus}
        label={`Decrease ${label}`}
        disabled={value <= min}
        onPress={() => changeValue(value - 1)}
      />
      <Text variant="strong" aria-live="polite" className="min-w-6 text-center">
        {formatValue(value)}
      </Text>
      <IconButton
        bare
        icon={Plus}
        label={`Increase ${label}`}
        disabled={value >= max}
        onPress={() => changeValue(value + 1)}
      />
    </View>
  );
}

export default memo(Stepper);
