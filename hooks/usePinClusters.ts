import { useMemo, useState } from 'react';
import Supercluster from 'supercluster';
import type { VendorPin } from '@trundle/shared/api/vendors';
import { distanceKm } from '@trundle/shared/distance';
import type { MapMarker, MapRegion, MapViewProps } from '../services/types';
import type { SearchArea } from '../utils/listings';
import { countOf } from '../utils/countOf';

/** The world's width in points at zoom 0. It doubles with each level. */
const WORLD_POINTS = 256;
const CLUSTER_POINTS = 64;

/** Pins that are still together at this zoom, some 45 m apart, count as one pitch. */
const STREET_ZOOM = 17;

/** Keeps a pin at the edge of the search wholly in view. */
const MARGIN = 1.15;

export interface MapSize {
  width: number;
  height: number;
}

function regionAround({ lat, lng, radiusKm }: SearchArea, { width, height }: MapSize): MapRegion {
  const kmPerPoint = (2 * radiusKm * MARGIN) / Math.min(width, height);
  return {
    lat,
    lng,
    latSpan: (height * kmPerPoint) / distanceKm({ lat, lng }, { lat: lat + 1, lng }),
    lngSpan: (width * kmPerPoint) / distanceKm({ lat, lng }, { lat, lng: lng + 1 }),
  };
}

const indexOf = (pins: readonly VendorPin[]) =>
  new Supercluster<VendorPin, Pick<VendorPin, 'openNow'>>({
    extent: WORLD_POINTS,
    radius: CLUSTER_POINTS,
    maxZoom: STREET_ZOOM,
    map: ({ openNow }) => ({ openNow }),
    reduce: (cluster, { openNow }) => void (cluster.openNow ||= openNow),
  }).load(
    pins.map(pin => ({
      type: 'Feature',
      properties: pin,
      geometry: { type: 'Point', coordinates: [pin.lng, pin.lat] },
    })),
  );

/** Drives a map. A tap zooms into a cluster, or picks the vendors that no zoom would part. */
export function usePinClusters(
  pins: readonly VendorPin[],
  area: SearchArea,
  size: MapSize,
  onPick: (pins: VendorPin[]) => void,
): MapViewProps {
  const [region, setRegion] = useState(() => regionAround(area, size));
  const index = useMemo(() => indexOf(pins), [pins]);

  const { lat, lng, latSpan, lngSpan } = region;
  const zoom = Math.log2((360 * size.width) / (WORLD_POINTS * lngSpan));
  // Half a screen beyond each edge, so that pins are already there during a drag.
  const shown = index.getClusters(
    [lng - lngSpan, lat - latSpan, lng + lngSpan, lat + latSpan],
    Math.round(zoom),
  );

  const markers = shown.map(({ properties: spot, geometry }): MapMarker => {
    const [lng = 0, lat = 0] = geometry.coordinates;
    const [key, label, count] =
      'cluster' in spot
        ? [`${lat},${lng}`, countOf(spot.point_count, 'vendor'), spot.point_count]
        : [spot.vendorId, spot.name, 1];
    return { key, label, count, lat, lng, openNow: spot.openNow };
  });

  function onMarkerPress({ key, lat, lng }: MapMarker) {
    const spot = shown[markers.findIndex(marker => marker.key === key)]?.properties;
    if (!spot) return;
    if (!('cluster' in spot)) return onPick([spot]);
    const partsAt = index.getClusterExpansionZoom(spot.cluster_id);
    if (partsAt > STREET_ZOOM)
      return onPick(index.getLeaves(spot.cluster_id, Infinity).map(leaf => leaf.properties));
    const scale = 2 ** (zoom - partsAt);
    onPick([]);
    setRegion({ lat, lng, latSpan: latSpan * scale, lngSpan: lngSpan * scale });
  }

  return { region, markers, onRegionChange: setRegion, onMarkerPress };
}
