import Bike from 'lucide-react-native/icons/bike';
import Clock from 'lucide-react-native/icons/clock';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { View } from 'react-native';
import type { TradingSession, VendorSummary } from '@trundle/shared/api/vendors';
import { formatDistance } from '@trundle/shared/distance';
import { formatPence } from '@trundle/shared/money';
import Badge from '../../components/Badge';
import Fact from '../../components/Fact';
import Text from '../../components/Text';
import { formatSessionTime } from '../../utils/formatSessionTime';
import OpenBadge from './OpenBadge';

export interface VendorGlanceProps {
  vendor: VendorSummary;
  session: TradingSession | undefined;
  /** To that session's pitch. */
  distanceKm: number | undefined;
  now: number;
}

/** The body of a vendor card: open state, distance, session time, pitch and fulfilment options. */
export default function VendorGlance({ vendor, session, distanceKm, now }: VendorGlanceProps) {
  const fee = vendor.deliveryFeePence;
  return (
    <View className="gap-2 px-4 pb-4 pt-3">
      <View className="flex-row flex-wrap items-center gap-1.5">
        <OpenBadge vendor={vendor} session={session} now={now} />
        {vendor.isIndependent && <Badge label="Independent" tone="bottle" />}
        {distanceKm !== undefined && (
          <Text variant="strong" className="ml-auto">
            {formatDistance(distanceKm)}
          </Text>
        )}
      </View>
      {!!vendor.description && <Text numberOfLines={2}>{vendor.description}</Text>}
      {session && (
        <View className="gap-1">
          <Fact icon={Clock}>{`${formatSessionTime(session, now)} · ${session.placeLabel}`}</Fact>
          <View className="flex-row flex-wrap gap-x-4 gap-y-1">
            <Fact icon={ShoppingBag}>Collection</Fact>
            {vendor.deliveryEnabled && (
              <Fact icon={Bike}>{fee > 0 ? `Delivery ${formatPence(fee)}` : 'Free delivery'}</Fact>
            )}
          </View>
        </View>
      )}
    </View>
  );
}
