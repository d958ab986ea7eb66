import Bike from 'lucide-react-native/icons/bike';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { memo } from 'react';
import { View } from 'react-native';
import type { Order } from '@trundle/shared/api/orders';
import { formatDay, formatTime } from '@trundle/shared/londonTime';
import { formatPence } from '@trundle/shared/money';
import Badge from '../../../components/Badge';
import Text from '../../../components/Text';
import { useNow } from '../../../hooks/useNow';
import { getCustomerLabel } from '../../../utils/vendor-mode/tickets';
import TicketTimer from './TicketTimer';

const FULFILMENT_BADGES = {
  collection: { label: 'Collection', icon: ShoppingBag, tone: 'body' },
  delivery: { label: 'Delivery', icon: Bike, tone: 'slate' },
} as const;

function TicketHeader({ order, showPitch }: { order: Order; showPitch: boolean }) {
  const day = formatDay(order.readyAt, useNow());
  const dueLabel = order.fulfilment === 'delivery' ? 'Leaves' : 'Ready';
  const summaryParts = [getCustomerLabel(order), formatPence(order.totalPence)];
  if (showPitch) summaryParts.push(order.session.placeLabel);
  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text role="heading" aria-level={2} variant="title" maxFontSizeMultiplier={1.5}>
          {order.publicRef}
        </Text>
        <Text variant="strong">
          {dueLabel} {formatTime(order.readyAt)}
        </Text>
      </View>
      <Text variant="label" tone="body">
        {summaryParts.join(' · ')}
      </Text>
      <View className="flex-row flex-wrap gap-1">
        <TicketTimer order={order} />
        {day !== 'Today' && <Badge label={day} solid />}
        <Badge {...FULFILMENT_BADGES[order.fulfilment]} />
        {order.readyAt !== order.slotAt && <Badge label={`Was ${formatTime(order.slotAt)}`} />}
      </View>
    </View>
  );
}

export default memo(TicketHeader);
