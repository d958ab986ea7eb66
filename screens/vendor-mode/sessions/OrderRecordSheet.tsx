import Phone from 'lucide-react-native/icons/phone';
import { View } from 'react-native';
import type { Order } from '@trundle/shared/api/orders';
import { formatPhone } from '@trundle/shared/fields/contact';
import { formatDate, formatTime } from '@trundle/shared/londonTime';
import { STATUS_LABELS } from '@trundle/shared/orderStatus';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import OrderTotals from '../../../components/orders/OrderTotals';
import Sheet from '../../../components/Sheet';
import Text from '../../../components/Text';
import { useCall } from '../../../hooks/useCall';
import { getCustomerLabel } from '../../../utils/vendor-mode/tickets';
import AllergyBanner from '../board/AllergyBanner';
import TicketBody from '../board/TicketBody';

export default function OrderRecordSheet({ order, onClose }: { order: Order; onClose(): void }) {
  const call = useCall();
  return (
    <Sheet
      title={`Order ${order.publicRef}`}
      onClose={onClose}
      footer={
        !!order.phone && (
          <Button
            label={`Call ${formatPhone(order.phone)}`}
            icon={Phone}
            look="secondary"
            onPress={() => call(order.phone)}
          />
        )
      }
    >
      <Card flush>
        <AllergyBanner order={order} />
        <View className="gap-2 px-4 pt-4">
          <Text variant="strong">{getCustomerLabel(order)}</Text>
          <TicketBody order={order} />
          <OrderTotals totals={order} fulfilment={order.fulfilment} />
        </View>
      </Card>
      <View className="gap-1">
        {order.timeline.map(({ status, at }) => (
          <Text key={status} variant="small">
            {STATUS_LABELS[status]} at {formatTime(at)} on {formatDate(at)}
          </Text>
        ))}
        {!!order.rejectReason && <Text variant="small">Your reason: {order.rejectReason}</Text>}
      </View>
    </Sheet>
  );
}
