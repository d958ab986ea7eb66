import { useNavigation } from '@react-navigation/native';
import clsx from 'clsx';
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
  distanceKm: number | undefined;
  /** The formatted time of `session`. */
  time: string | undefined;
  badge: ReactNode;
  /** Icon buttons, stacked at the trailing edge. */
  children?: ReactNode;
}

/** A compact vendor summary that opens the menu for `session`. */
export default function VendorRow({ vendor, session, distanceKm, time, badge, children }: Props) {
  const navigation = useNavigation();
  const openMenu = () =>
    navigation.navigate('Vendor', { vendorId: vendor.id, sessionId: session?.id });
  return (
    <View className="flex-row">
      <Tap
        onPress={openMenu}
        className={clsx(
          'flex-1 flex-row flex-wrap content-center items-center gap-x-3 gap-y-2 py-3 pl-3',
          !children && 'pr-3',
        )}
      >
        <CuisineTile cuisines={vendor.cuisines} size={64} />
        <View className="grow basis-scaled-24 gap-0.5">
          <Text variant="strong">{vendor.name}</Text>
          {session && distanceKm !== undefined && (
            <Text variant="small">{`${session.placeLabel} · ${formatDistance(distanceKm)}`}</Text>
          )}
          <View className="flex-row flex-wrap items-center justify-between gap-1">
            {!!time && <Text variant="label">{time}</Text>}
            {badge}
          </View>
        </View>
      </Tap>
      {children && <View className="justify-between p-0.5">{children}</View>}
    </View>
  );
}
