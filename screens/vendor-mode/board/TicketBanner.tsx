import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import Icon from '../../../components/Icon';
import Text from '../../../components/Text';

interface Props {
  background: 'bg-chilli' | 'bg-ink';
  icon: LucideIcon;
  title: string;
  detail: string;
}

/** A full-width alert at the top of a ticket. */
export default function TicketBanner({ background, icon, title, detail }: Props) {
  return (
    <View
      accessible
      role="alert"
      className={clsx('flex-row gap-2.5 rounded-t-card px-4 py-3', background)}
    >
      <Icon as={icon} size={24} tone="white" />
      <View className="flex-1 gap-0.5">
        <Text variant="heading" tone="white">
          {title}
        </Text>
        {!!detail && (
          <Text variant="strong" tone="white">
            {detail}
          </Text>
        )}
      </View>
    </View>
  );
}
