import { useMemo, useState } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import Button from '../../components/Button';
import { useFootRoom } from '../../components/useFootRoom';
import { useKeepFresh } from '../../hooks/useKeepFresh';
import type { Nearby } from '../../hooks/useNearbyVendors';
import type { MapSize } from '../../hooks/useMapRegion';
import { usePinsQuery } from '../../store/discoverApi';
import { pinOf, type Search } from '../../utils/listings';
import StaleBanner from '../common/StaleBanner';
import ClusteredMap from './ClusteredMap';
import PinCard from './PinCard';
import PitchSheet from './PitchSheet';
import { useRadiusToggle } from './useRadiusToggle';

export default function VendorMap({ search, nearby }: { search: Search; nearby: Nearby }) {
  const { vendors, now } = nearby;
  const bottomInset = useFootRoom();
  const query = usePinsQuery({ query: search }, { refetchOnMountOrArgChange: true });
  useKeepFresh(query);
  const radiusToggle = useRadiusToggle(search.radiusKm);
  const [size, setSize] = useState<MapSize>();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);

  // A cached pin has no hours, so after an error only the listings can give a current `openNow`.
  const serverPins = query.error ? undefined : query.currentData?.pins;
  const pins = useMemo(() => serverPins ?? vendors.map(pinOf), [serverPins, vendors]);
  const selectedPins = pins.filter(pin => selectedIds.includes(pin.vendorId));
  const singlePin = selectedPins.length === 1 ? selectedPins[0] : undefined;
  const clearSelection = () => setSelectedIds([]);

  function updateSize({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (layout.height > 0) setSize(layout);
  }

  // The map ends above the tab bar, which would otherwise cover pins and the map's attribution.
  return (
    <View className="flex-1 gap-2 px-4 pt-1" style={{ paddingBottom: bottomInset }}>
      <StaleBanner error={query.error} hasCachedData />
      <View className="flex-1 overflow-hidden rounded-card bg-sunken" onLayout={updateSize}>
        {size && (
          <ClusteredMap
            key={`${search.lat},${search.lng},${search.radiusKm}`}
            pins={pins}
            centre={search}
            size={size}
            onPick={pickedPins => setSelectedIds(pickedPins.map(pin => pin.vendorId))}
          />
        )}
        <Button
          {...radiusToggle.action}
          look="secondary"
          size="small"
          busy={query.isFetching && !query.currentData}
          className="absolute left-2 top-2"
        />
        {singlePin && (
          <PinCard
            pin={singlePin}
            listing={vendors.find(vendor => vendor.session.id === singlePin.sessionId)}
            origin={search}
            now={now}
            onClose={clearSelection}
          />
        )}
      </View>
      {selectedPins.length > 1 && <PitchSheet pins={selectedPins} onClose={clearSelection} />}
    </View>
  );
}
