import { memo } from 'react';
import { View } from 'react-native';
import type { Order } from '@trundle/shared/api/orders';
import { formatTime } from '@trundle/shared/londonTime';
import { formatPence } from '@trundle/shared/money';
import Card from '../../../components/Card';
import OrderStatusBadge from '../../../components/orders/OrderStatusBadge';
import Tap from '../../../components/Tap';
import Text from '../../../components/Text';
import { getCustomerLabel, formatOrderLines } from '../../../utils/vendor-mode/tickets';

function OrderRecordCard({ order, onPress }: { order: Order; onPress(order: Order): void }) {
  return (
    <Card flush>
      <Tap onPress={() => onPress(order)} className="gap-1 px-4 py-3">
        <View className="flex-row flex-wrap items-center gap-2">
          <Text variant="heading">{order.publicRef}</Text>
          <OrderStatusBadge status={order.status} />
          <Text variant="strong" className="grow text-right">
            {formatPence(order.totalPence)}
          </Text>
        </View>
        <Text variant="label" tone="body">
          {formatTime(order.readyAt)} · {getCustomerLabel(order)}
        </Text>
        <Text variant="small">{formatOrderLines(order)}</Text>
      </Tap>
    </Card>
  );
}

export default memo(OrderRecordCard);
