import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState } from 'react';
import { View } from 'react-native';
import type { Order } from '@trundle/shared/api/orders';
import { formatDate, formatHours } from '@trundle/shared/londonTime';
import { formatPence } from '@trundle/shared/money';
import Card from '../../../components/Card';
import Notice from '../../../components/Notice';
import Screen from '../../../components/Screen';
import Text from '../../../components/Text';
import type { ScreenProps } from '../../../navigation/types';
import { useSessionOrdersInfiniteQuery } from '../../../store/vendor-mode/scheduleApi';
import { countSessionOrders } from '../../../utils/vendor-mode/sessionTotals';
import StatRow from '../StatRow';
import OrderRecordCard from './OrderRecordCard';
import OrderRecordSheet from './OrderRecordSheet';
import PagedList from './PagedList';

export default function SessionOrdersScreen({ route }: ScreenProps<'SessionOrders'>) {
  const { session } = route.params;
  const query = useSessionOrdersInfiniteQuery(session.id, { refetchOnMountOrArgChange: true });
  const [selectedOrder, setSelectedOrder] = useState<Order>();

  return (
    <Screen title={formatDate(session.startsAt)} scroll={false}>
      <PagedList
        what="these orders"
        query={query}
        rows={query.currentData?.pages.flatMap(page => page.orders)}
        renderRow={order => <OrderRecordCard order={order} onPress={setSelectedOrder} />}
        header={
          <View className="pb-4">
            <Card>
              <Text variant="strong">
                {session.placeLabel}, {formatHours(session)}
              </Text>
              <StatRow
                stats={{
                  Orders: countSessionOrders(session),
                  Takings: formatPence(session.takingsPence),
                }}
              />
            </Card>
          </View>
        }
        empty={<Notice icon={ReceiptText} title="No orders for this session" />}
      />
      {selectedOrder && (
        <OrderRecordSheet order={selectedOrder} onClose={() => setSelectedOrder(undefined)} />
      )}
    </Screen>
  );
}
