import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import IconButton from './IconButton';
import Text from './Text';

interface Props {
  /** Completes "Increase …" and "Decrease …". */
  label: string;
  value: number;
  min: number;
  max: number;
  unit?: string;
  onChange(value: number): void;
}

export default function Stepper({ label, value, min, max, unit, onChange }: Props) {
  return (
    <View className="flex-row items-center rounded-full bg-sunken">
      <IconButton
        bare
        icon={Minus}
        label={`Decrease ${label}`}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="strong" aria-live="polite" className="min-w-6 text-center">
        {unit ? `${value} ${unit}` : value}
      </Text>
      <IconButton
        bare
        icon={Plus}
        label={`Increase ${label}`}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}
