import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { TradingSession, VendorSummary } from '@trundle/shared/api/vendors';
import { formatDistance } from '@trundle/shared/distance';
import CuisineTile from '../../components/CuisineTile';
import Tap from '../../components/Tap';
import Text from '../../components/Text';

interface Props {
  vendor: VendorSummary;
  session: TradingSession | undefined;
  distanceKm: number;
  /** The formatted time of `session`. */
  time: string | undefined;
  badge: ReactNode;
}

/** A compact vendor summary that opens the menu for `session`. */
export default function VendorRow({ vendor, session, distanceKm, time, badge }: Props) {
  const navigation = useNavigation();
  return (
    <Tap
      onPress={() => navigation.navigate('Vendor', { vendorId: vendor.id, sessionId: session?.id })}
      className="flex-row flex-wrap items-center gap-x-3 gap-y-2 p-3"
    >
      <CuisineTile cuisines={vendor.cuisines} size={64} />
      <View className="grow basis-[8rem] gap-0.5">
        <Text variant="strong">{vendor.name}</Text>
        {session && (
          <Text variant="small">{`${session.placeLabel} · ${formatDistance(distanceKm)}`}</Text>
        )}
        <View className="flex-row flex-wrap items-center justify-between gap-1">
          {!!time && <Text variant="label">{time}</Text>}
          {badge}
        </View>
      </View>
    </Tap>
  );
}
