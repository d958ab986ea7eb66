import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '../theme/colours';
import Icon from './Icon';
import Text from './Text';

/** A short line of information led by its icon. */
function Fact({
  icon,
  tone = 'body',
  children,
}: {
  icon: LucideIcon;
  tone?: Tone;
  children: ReactNode;
}) {
  return (
    <View className="max-w-full flex-row gap-1.5">
      <View className="pt-px">
        <Icon as={icon} size={16} tone={tone} />
      </View>
      <Text variant="small" tone={tone} className="shrink">
        {children}
      </Text>
    </View>
  );
}

export default memo(Fact);
