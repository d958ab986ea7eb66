import Bike from 'lucide-react-native/icons/bike';
import CreditCard from 'lucide-react-native/icons/credit-card';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import { View } from 'react-native';
import type { Order } from '@trundle/shared/api/orders';
import { formatPhone } from '@trundle/shared/fields/contact';
import { formatDay, formatHours } from '@trundle/shared/londonTime';
import { pitchWords } from '@trundle/shared/orderWords';
import Card from '../../components/Card';
import OrderAllergens from '../../components/orders/OrderAllergens';
import OrderLines from '../../components/orders/OrderLines';
import OrderTotals from '../../components/orders/OrderTotals';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import Section from '../../components/Section';
import Text from '../../components/Text';
import { useCall } from '../../hooks/useCall';
import { useAppSelector } from '../../hooks/useStore';
import { selectMyAllergens } from '../../store/myAllergens';
import { moneyWords } from './trackingWords';

export default function OrderDetails({ order, now }: { order: Order; now: number }) {
  const { address, session, vendor, lines, corrections, note } = order;
  const call = useCall();
  const avoided = [...useAppSelector(selectMyAllergens), ...(order.allergy?.allergens ?? [])];
  return (
    <>
      <RowGroup>
        {address ? (
          <Row
            icon={Bike}
            title={`Delivery to ${address.line1}`}
            detail={`${address.town}, ${address.postcode}`}
          />
        ) : (
          <Row
            icon={MapPin}
            title={pitchWords(order)}
            detail={`${formatDay(session.startsAt, now)}, ${formatHours(session)}`}
          />
        )}
        <Row icon={CreditCard} {...moneyWords(order)} />
        {!!vendor.phone && (
          <Row
            icon={Phone}
            title={`Call ${vendor.name}`}
            detail={formatPhone(vendor.phone)}
            onPress={() => call(vendor.phone)}
          />
        )}
      </RowGroup>
      <Section title="Your order">
        <Card flush className="px-4">
          <OrderLines lines={lines} corrections={corrections} avoided={avoided} />
          {lines.length > 1 && (
            <OrderAllergens lines={lines} corrections={corrections} avoided={avoided} />
          )}
          {!!note && (
            <View className="gap-1 border-t border-rule py-3">
              <Text variant="label">Your note</Text>
              <Text>{note}</Text>
            </View>
          )}
          <OrderTotals totals={order} fulfilment={order.fulfilment} />
        </Card>
      </Section>
    </>
  );
}
