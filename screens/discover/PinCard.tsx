import X from 'lucide-react-native/icons/x';
import { ScrollView, View } from 'react-native';
import type { VendorListing, VendorPin } from '@trundle/shared/api/vendors';
import { distanceKm, type Point } from '@trundle/shared/distance';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Pending from '../../components/Pending';
import { useFootRoom } from '../../components/useFootRoom';
import { useVendorQuery } from '../../store/vendorApi';
import VendorCard from '../common/VendorCard';

interface Props {
  pin: VendorPin;
  /** The vendor as the list has it, unless it lies beyond the pages loaded. */
  listing: VendorListing | undefined;
  from: Point;
  now: number;
  onClose(): void;
}

/** A tapped pin's vendor, over the foot of the map. */
export default function PinCard({ pin, listing, from, now, onClose }: Props) {
  const footRoom = useFootRoom();
  const query = useVendorQuery({ id: pin.vendorId }, { skip: !!listing });
  const vendor = listing ?? query.currentData?.vendor;
  const session =
    listing?.session ?? query.currentData?.sessions.find(({ id }) => id === pin.sessionId);

  const close = (
    <View className="border-t border-rule">
      <Button label="Close" icon={X} look="quiet" size="small" onPress={onClose} />
    </View>
  );
  return (
    <View className="absolute inset-x-0 bottom-0 max-h-full" style={{ paddingBottom: footRoom }}>
      <ScrollView contentContainerStyle={{ paddingHorizontal: 16, paddingTop: 4 }}>
        {vendor ? (
          <VendorCard
            vendor={vendor}
            session={session}
            distanceKm={distanceKm(from, pin)}
            now={now}
          >
            {close}
          </VendorCard>
        ) : (
          <Card flush>
            <Pending what={pin.name} query={query} />
            {close}
          </Card>
        )}
      </ScrollView>
    </View>
  );
}
