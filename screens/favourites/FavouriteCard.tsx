import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { View } from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import type { RankedFavourite } from '../../utils/favouriteViews';
import { formatSessionTime } from '../../utils/formatSessionTime';
import Heart from '../common/Heart';
import OpenBadge from '../common/OpenBadge';
import VendorRow from '../common/VendorRow';
import MuteButton from './MuteButton';

interface Props {
  favourite: RankedFavourite;
  now: number;
  /** The order that is being rebuilt into a basket, if any. */
  busyOrderId: string | undefined;
  onOrderAgain(orderId: string): void;
}

export default function FavouriteCard({ favourite, now, busyOrderId, onOrderAgain }: Props) {
  const { vendor, session, distanceKm, muted, lastOrderId } = favourite;
  return (
    <Card flush>
      <VendorRow
        vendor={vendor}
        session={session}
        distanceKm={distanceKm}
        time={session && formatSessionTime(session, now)}
        badge={<OpenBadge vendor={vendor} session={session} now={now} />}
      >
        <Heart vendor={vendor} bare />
        {vendor.active && <MuteButton vendor={vendor} muted={muted} />}
      </VendorRow>
      {!!lastOrderId && !!session && (
        <View className="px-3 pb-3">
          <Button
            label="Order again"
            spokenLabel={`Order again from ${vendor.name}`}
            icon={RotateCcw}
            look="secondary"
            size="small"
            busy={busyOrderId === lastOrderId}
            onPress={() => onOrderAgain(lastOrderId)}
          />
        </View>
      )}
    </Card>
  );
}
