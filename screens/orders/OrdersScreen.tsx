import { useNavigation } from '@react-navigation/native';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Search from 'lucide-react-native/icons/search';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import List from '../../components/List';
import Notice from '../../components/Notice';
import Pending from '../../components/Pending';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import { useNow } from '../../hooks/useNow';
import { useAppSelector } from '../../hooks/useStore';
import { selectPaymentStage } from '../../store/payment';
import OfflineBanner from '../common/OfflineBanner';
import PaymentCheckBanner from '../common/PaymentCheckBanner';
import OrderRow from './OrderRow';
import OrdersFooter from './OrdersFooter';
import { useOrderRows } from './useOrderRows';

export default function OrdersScreen() {
  const navigation = useNavigation();
  const now = useNow();
  const checking = useAppSelector(selectPaymentStage) === 'checking';
  const { rows, waitingFor, loadMore } = useOrderRows();
  const find = { label: 'Find my order', onPress: () => navigation.navigate('FindOrder') };

  if (rows.length === 0) {
    return (
      <Screen title="Orders">
        {checking && <PaymentCheckBanner />}
        {waitingFor ? (
          <Pending what="your orders" query={waitingFor} />
        ) : (
          <Notice
            icon={ReceiptText}
            title="No orders yet"
            hint="When you order, you can follow it here from the griddle to your hands."
            action={{
              label: 'Find food',
              onPress: () => navigation.navigate('Tabs', { screen: 'Discover' }),
            }}
          >
            <Button {...find} look="quiet" />
          </Notice>
        )}
      </Screen>
    );
  }
  return (
    <Screen title="Orders" scroll={false} actions={<IconButton {...find} icon={Search} />}>
      <List
        data={rows}
        keyExtractor={row => (typeof row === 'string' ? row : row.id)}
        getItemType={row => typeof row}
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <Text role="heading" aria-level={2} variant="heading" className="pt-2">
              {item}
            </Text>
          ) : (
            <OrderRow order={item} now={now} />
          )
        }
        onEndReached={loadMore}
        ListHeaderComponent={
          checking ? (
            <PaymentCheckBanner />
          ) : (
            <OfflineBanner detail="Your orders will update once you're back online." />
          )
        }
        ListFooterComponent={<OrdersFooter waitingFor={waitingFor} />}
      />
    </Screen>
  );
}
