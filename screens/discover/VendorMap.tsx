import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { useKeepFresh } from '../../hooks/useKeepFresh';
import type { Nearby } from '../../hooks/useNearbyVendors';
import type { MapSize } from '../../hooks/usePinClusters';
import { usePinsQuery } from '../../store/discoverApi';
import { pinOf, type Search } from '../../utils/listings';
import ClusteredMap from './ClusteredMap';
import PinCard from './PinCard';
import PitchSheet from './PitchSheet';
import RadiusLine from './RadiusLine';

export default function VendorMap({ search, nearby }: { search: Search; nearby: Nearby }) {
  const { vendors, now } = nearby;
  const query = usePinsQuery({ query: search }, { refetchOnMountOrArgChange: true });
  useKeepFresh(query);
  const [size, setSize] = useState<MapSize>();
  const [pickedIds, setPickedIds] = useState<string[]>([]);

  // A pin has no hours, so out of reach of the server only the list knows who is open by now.
  const fresh = query.error ? undefined : query.currentData?.pins;
  const pins = useMemo(() => fresh ?? vendors.map(pinOf), [fresh, vendors]);
  const picked = pins.filter(pin => pickedIds.includes(pin.vendorId));
  const only = picked.length === 1 ? picked[0] : undefined;
  const close = () => setPickedIds([]);

  return (
    <>
      <View className="px-4 pt-1">
        <RadiusLine radiusKm={search.radiusKm} busy={query.isFetching} />
      </View>
      <View
        className="flex-1"
        onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setSize(layout)}
      >
        {size && (
          <ClusteredMap
            key={`${search.lat},${search.lng},${search.radiusKm}`}
            pins={pins}
            area={search}
            size={size}
            onPick={chosen => setPickedIds(chosen.map(pin => pin.vendorId))}
          />
        )}
        {only && (
          <PinCard
            pin={only}
            listing={vendors.find(vendor => vendor.session.id === only.sessionId)}
            from={search}
            now={now}
            onClose={close}
          />
        )}
      </View>
      {picked.length > 1 && <PitchSheet pins={picked} onClose={close} />}
    </>
  );
}
