import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MapPin from 'lucide-react-native/icons/map-pin';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Order } from '@trundle/shared/api/orders';
import { formatDay } from '@trundle/shared/londonTime';
import { isLive } from '@trundle/shared/orderStatus';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import CuisineTile from '../../components/CuisineTile';
import Icon from '../../components/Icon';
import { describeTiming } from '../../components/orders/orderPhrases';
import OrderStatusBadge from '../../components/orders/OrderStatusBadge';
import Tap from '../../components/Tap';
import Text from '../../components/Text';

interface Props {
  order: Order;
  now: number;
  /** Lies under the part that opens tracking, so it may hold buttons. */
  children?: ReactNode;
}

export default function OrderCard({ order, now, children }: Props) {
  const navigation = useNavigation();
  const live = isLive(order.status);
  return (
    <Card flush>
      <Tap
        accessibilityHint="Opens the order"
        onPress={() => navigation.navigate('Tracking', { orderId: order.id })}
        className="flex-row items-center gap-3 p-3"
      >
        <CuisineTile cuisines={order.vendor.cuisines} />
        <View className="flex-1 gap-0.5">
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
            <OrderStatusBadge status={order.status} />
            <Text variant="tag" tone="muted">
              {order.publicRef}
            </Text>
            {order.corrections.length > 0 && (
              <Badge label="Allergen correction" icon={OctagonAlert} tone="chilli" solid={live} />
            )}
            {live && !!order.sessionMovedAt && (
              <Badge label="New pitch or hours" icon={MapPin} tone="amber" />
            )}
          </View>
          <Text variant="strong">{order.vendor.name}</Text>
          <Text variant="small">
            {live ? describeTiming(order, now) : formatDay(order.createdAt, now)}
          </Text>
        </View>
        <Icon as={ChevronRight} tone="muted" />
      </Tap>
      {children}
    </Card>
  );
}
