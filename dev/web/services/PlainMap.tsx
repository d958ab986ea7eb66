import type { PointerEvent } from 'react';
import type { MapViewProps } from '../../../services/types';
import './plainMap.css';

/** Draws the app's pins and clusters on a draggable grid, with no tiles. */
export default function PlainMap({ region, markers, onRegionChange, onMarkerPress }: MapViewProps) {
  function scaleRegion(factor: number) {
    onRegionChange({
      ...region,
      latSpan: region.latSpan * factor,
      lngSpan: region.lngSpan * factor,
    });
  }

  function panRegion({ buttons, movementX, movementY, currentTarget }: PointerEvent) {
    if (buttons === 0) return;
    onRegionChange({
      ...region,
      lat: region.lat + (region.latSpan * movementY) / currentTarget.clientHeight,
      lng: region.lng - (region.lngSpan * movementX) / currentTarget.clientWidth,
    });
  }

  return (
    <div className="plain-map" role="group" aria-label="Map" onPointerMove={panRegion}>
      {markers.map(marker => (
        <button
          key={marker.key}
          className="plain-map-pin"
          data-open={marker.openNow}
          aria-label={marker.label}
          onClick={() => onMarkerPress(marker)}
          style={{
            left: `${50 + (100 * (marker.lng - region.lng)) / region.lngSpan}%`,
            top: `${50 - (100 * (marker.lat - region.lat)) / region.latSpan}%`,
          }}
        >
          {marker.count > 1 ? marker.count : marker.label[0]}
          {marker.count === 1 && <span>{marker.label}</span>}
        </button>
      ))}
      <div className="plain-map-zoom">
        <button aria-label="Zoom in" onClick={() => scaleRegion(0.5)}>
          +
        </button>
        <button aria-label="Zoom out" onClick={() => scaleRegion(2)}>
          −
        </button>
      </div>
    </div>
  );
}
