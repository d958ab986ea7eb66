import { useMemo } from 'react';
import Supercluster from 'supercluster';
import type { VendorPin } from '@trundle/shared/api/vendors';
import type { Point } from '@trundle/shared/distance';
import type { MapMarker, MapViewProps } from '../services/types';
import { countOf } from '../utils/countOf';
import { useMapRegion, type MapSize } from './useMapRegion';

/** The world's width in points at zoom 0. It doubles with each level. */
const WORLD_POINTS = 256;
const CLUSTER_POINTS = 64;

/** Pins that still cluster at this zoom, about 45 m apart, count as one pitch. */
const MAX_ZOOM = 17;

const buildClusterIndex = (pins: readonly VendorPin[]) =>
  new Supercluster<VendorPin, Pick<VendorPin, 'openNow'>>({
    extent: WORLD_POINTS,
    radius: CLUSTER_POINTS,
    maxZoom: MAX_ZOOM,
    map: ({ openNow }) => ({ openNow }),
    reduce(cluster, { openNow }) {
      cluster.openNow ||= openNow;
    },
  }).load(
    pins.map(pin => ({
      type: 'Feature',
      properties: pin,
      geometry: { type: 'Point', coordinates: [pin.lng, pin.lat] },
    })),
  );

type Feature = ReturnType<ReturnType<typeof buildClusterIndex>['getClusters']>[number];

function createMarker({ properties, geometry }: Feature): MapMarker {
  const [lng = 0, lat = 0] = geometry.coordinates;
  const { openNow } = properties;
  if (!('cluster' in properties))
    return { key: properties.vendorId, label: properties.name, count: 1, lat, lng, openNow };
  const count = properties.point_count;
  return { key: `${lat},${lng}`, label: countOf(count, 'vendor'), count, lat, lng, openNow };
}

/** Props for a MapView. A tap zooms into a cluster, or calls `onPick` if zooming cannot split it. */
export function usePinClusters(
  pins: readonly VendorPin[],
  centre: Point,
  size: MapSize,
  onPick: (pins: VendorPin[]) => void,
): MapViewProps {
  const { region, setRegion } = useMapRegion(centre, pins, size);
  const index = useMemo(() => buildClusterIndex(pins), [pins]);

  const { lat, lng, latSpan, lngSpan } = region;
  const zoom = Math.log2((360 * size.width) / (WORLD_POINTS * lngSpan));
  // The bounds extend half a screen beyond each edge, so that a drag reveals rendered pins.
  const features = index.getClusters(
    [lng - lngSpan, lat - latSpan, lng + lngSpan, lat + latSpan],
    Math.round(zoom),
  );
  const markers = features.map(createMarker);

  function onMarkerPress({ key, lat, lng }: MapMarker) {
    const properties = features[markers.findIndex(marker => marker.key === key)]?.properties;
    if (!properties) return;
    if (!('cluster' in properties)) return onPick([properties]);
    const expansionZoom = index.getClusterExpansionZoom(properties.cluster_id);
    if (expansionZoom > MAX_ZOOM)
      return onPick(index.getLeaves(properties.cluster_id, Infinity).map(leaf => leaf.properties));
    const scale = 2 ** (zoom - expansionZoom);
    onPick([]);
    setRegion({ lat, lng, latSpan: latSpan * scale, lngSpan: lngSpan * scale });
  }

  return { region, markers, onRegionChange: setRegion, onMarkerPress };
}
