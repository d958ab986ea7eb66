import { memo } from 'react';
import { View } from 'react-native';
import type { Order } from '@trundle/shared/api/orders';
import { formatPence } from '@trundle/shared/money';
import { isLive } from '@trundle/shared/orderStatus';
import Button from '../../components/Button';
import { listLines } from '../../components/orders/orderPhrases';
import Text from '../../components/Text';
import { useOrderAgain } from '../../hooks/useOrderAgain';
import OrderCard from '../common/OrderCard';
import { moneyWords } from './trackingWords';

function OrderRow({ order, now }: { order: Order; now: number }) {
  const { orderAgain, busyOrderId } = useOrderAgain();
  return (
    <OrderCard order={order} now={now}>
      <View className="mx-3 flex-row flex-wrap items-center gap-x-3 gap-y-2 border-t border-rule py-3">
        <View accessible className="min-w-32 flex-1">
          <Text variant="label" numberOfLines={2}>
            {listLines(order.lines)}
          </Text>
          <Text variant="small">
            {moneyWords(order).title}
            {order.deliveryFeePence > 0 && `, with ${formatPence(order.deliveryFeePence)} delivery`}
          </Text>
        </View>
        {!isLive(order.status) && (
          <Button
            label="Order again"
            look="secondary"
            size="small"
            busy={busyOrderId === order.id}
            onPress={() => orderAgain(order)}
          />
        )}
      </View>
    </OrderCard>
  );
}

export default memo(OrderRow);
