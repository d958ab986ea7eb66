import type { VendorPin } from '@trundle/shared/api/vendors';
import type { Point } from '@trundle/shared/distance';
import type { MapSize } from '../../hooks/useMapRegion';
import { usePinClusters } from '../../hooks/usePinClusters';
import { useServices } from '../../hooks/useServices';

interface Props {
  pins: VendorPin[];
  centre: Point;
  size: MapSize;
  onPick(pins: VendorPin[]): void;
}

export default function ClusteredMap({ pins, centre, size, onPick }: Props) {
  const { MapView } = useServices();
  const mapProps = usePinClusters(pins, centre, size, onPick);
  return MapView && <MapView {...mapProps} />;
}
