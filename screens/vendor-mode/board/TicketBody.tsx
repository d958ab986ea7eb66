import MapPin from 'lucide-react-native/icons/map-pin';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { memo } from 'react';
import { View } from 'react-native';
import type { Order } from '@trundle/shared/api/orders';
import Banner from '../../../components/Banner';
import OrderLines from '../../../components/orders/OrderLines';

function TicketBody({ order: { lines, corrections, allergy, note, address } }: { order: Order }) {
  return (
    <View className="mt-1 gap-2 border-t border-rule">
      <View className="-mb-2">
        <OrderLines
          lines={lines}
          corrections={corrections}
          avoided={allergy?.allergens}
          clashLabel="Clashes with their allergy"
        />
      </View>
      {!!note && <Banner tone="slate" icon={MessageSquareText} title={`“${note}”`} />}
      {address && (
        <Banner
          tone="body"
          icon={MapPin}
          title={`${address.line1}, ${address.town}, ${address.postcode}`}
        />
      )}
    </View>
  );
}

export default memo(TicketBody);
