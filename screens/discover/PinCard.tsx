import X from 'lucide-react-native/icons/x';
import { ScrollView, View } from 'react-native';
import type { VendorListing, VendorPin } from '@trundle/shared/api/vendors';
import { distanceKm, type Point } from '@trundle/shared/distance';
import IconButton from '../../components/IconButton';
import Pending from '../../components/Pending';
import { useVendorQuery } from '../../store/vendorApi';
import { shadows } from '../../theme/shadows';
import { formatSessionTime } from '../../utils/formatSessionTime';
import Heart from '../common/Heart';
import OpenBadge from '../common/OpenBadge';
import VendorRow from '../common/VendorRow';

interface Props {
  pin: VendorPin;
  /** Undefined when the vendor is beyond the loaded pages, in which case it is fetched. */
  listing: VendorListing | undefined;
  origin: Point;
  now: number;
  onClose(): void;
}

/** The selected pin's vendor, overlaid on the bottom of the map. */
export default function PinCard({ pin, listing, origin, now, onClose }: Props) {
  const query = useVendorQuery({ id: pin.vendorId }, { skip: !!listing });
  const vendor = listing ?? query.currentData?.vendor;
  const session =
    listing?.session ?? query.currentData?.sessions.find(({ id }) => id === pin.sessionId);
  const closeButton = <IconButton bare icon={X} tone="muted" label="Close" onPress={onClose} />;

  return (
    <View className="absolute inset-x-0 bottom-0 max-h-full p-2">
      <View className="shrink rounded-card bg-card" style={shadows.floating}>
        <ScrollView>
          {vendor ? (
            <VendorRow
              vendor={vendor}
              session={session}
              distanceKm={distanceKm(origin, pin)}
              time={session && formatSessionTime(session, now)}
              badge={<OpenBadge vendor={vendor} session={session} now={now} />}
            >
              {closeButton}
              <Heart vendor={vendor} bare />
            </VendorRow>
          ) : (
            <>
              <Pending what={pin.name} query={query} />
              <View className="absolute right-0.5 top-0.5">{closeButton}</View>
            </>
          )}
        </ScrollView>
      </View>
    </View>
  );
}
