import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { formatDistance } from '@trundle/shared/distance';
import { formatHours } from '@trundle/shared/londonTime';
import { MESSAGES } from '@trundle/shared/messages';
import { isOpen, readySlots } from '@trundle/shared/trading';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import CuisineTile from '../../components/CuisineTile';
import Tap from '../../components/Tap';
import Text from '../../components/Text';
import type { TimetableEntry } from '../../utils/favouriteViews';

interface Props {
  entry: TimetableEntry;
  now: number;
}

function OrderBadge({ entry: { vendor, session }, now }: Props) {
  if (readySlots(vendor, session, now).length === 0)
    return <Badge label={MESSAGES.notTakingOrders} />;
  const open = isOpen(session, now);
  return <Badge label={open ? 'Order now' : 'Order ahead'} tone="bottle" solid={open} />;
}

/** Opens the menu for this very session. */
export default function TimetableRow({ entry, now }: Props) {
  const navigation = useNavigation();
  const { vendor, session, distanceKm } = entry;
  return (
    <Card flush>
      <Tap
        onPress={() =>
          navigation.navigate('Vendor', { vendorId: vendor.id, sessionId: session.id })
        }
        className="flex-row items-center gap-3 p-3"
      >
        <CuisineTile cuisines={vendor.cuisines} size={64} />
        <View className="flex-1 gap-0.5">
          <Text variant="strong">{vendor.name}</Text>
          <Text variant="small">{`${session.placeLabel} · ${formatDistance(distanceKm)}`}</Text>
          <View className="flex-row flex-wrap items-center justify-between gap-1">
            <Text variant="label">{formatHours(session)}</Text>
            <OrderBadge entry={entry} now={now} />
          </View>
        </View>
      </Tap>
    </Card>
  );
}
