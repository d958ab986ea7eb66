import type { ReactNode } from 'react';
import { View } from 'react-native';
import Awning from '../../components/Awning';
import Text from '../../components/Text';
import { colours } from '../../theme/colours';

export default function AccountCard({
  title,
  detail,
  children,
}: {
  title: string;
  detail?: string;
  children?: ReactNode;
}) {
  return (
    <View className="overflow-hidden rounded-card bg-bottle">
      <Awning stripes={13} height={28} paint={colours.saffron} ground={colours.amber.tint} />
      <View className="gap-1 p-4">
        <Text variant="heading" tone="white">
          {title}
        </Text>
        {!!detail && <Text tone="white">{detail}</Text>}
        {children}
      </View>
    </View>
  );
}
