import type { ComponentProps } from 'react';
import { View } from 'react-native';
import Stepper from '../../components/Stepper';
import Text from '../../components/Text';

export default function StepperRow({ label, ...stepper }: ComponentProps<typeof Stepper>) {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2">
      <Text variant="label">{label}</Text>
      <Stepper label={label.toLowerCase()} {...stepper} />
    </View>
  );
}
