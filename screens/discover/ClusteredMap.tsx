import type { VendorPin } from '@trundle/shared/api/vendors';
import { usePinClusters, type MapSize } from '../../hooks/usePinClusters';
import { useServices } from '../../hooks/useServices';
import type { SearchArea } from '../../utils/listings';

interface Props {
  pins: VendorPin[];
  /** What the map shows at first. */
  area: SearchArea;
  size: MapSize;
  onPick(pins: VendorPin[]): void;
}

export default function ClusteredMap({ pins, area, size, onPick }: Props) {
  const { MapView } = useServices();
  const map = usePinClusters(pins, area, size, onPick);
  return MapView && <MapView {...map} />;
}
