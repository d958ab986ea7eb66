import type { ReactNode } from 'react';
import { View } from 'react-native';
import Text from '../../components/Text';

interface Props {
  label: string;
  role?: 'radiogroup' | 'group';
  children: ReactNode;
}

export default function ChipGroup({ label, role = 'radiogroup', children }: Props) {
  return (
    <View role={role} aria-label={label} className="gap-1.5">
      <Text variant="label">{label}</Text>
      <View className="flex-row flex-wrap gap-2">{children}</View>
    </View>
  );
}
