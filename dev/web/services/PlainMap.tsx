import { useEffect, useState } from 'react';
import type { MapViewProps } from '../../../services/types';
import { tones } from '../../../theme/colours';

/** Draws the app's pins and clusters on a grid, with no tiles. */
export default function PlainMap({ region, markers, onRegionChange, onMarkerPress }: MapViewProps) {
  const [view, setView] = useState(region);
  useEffect(() => setView(region), [region]);

  function zoomOut() {
    const wider = { ...view, latSpan: view.latSpan * 2, lngSpan: view.lngSpan * 2 };
    setView(wider);
    onRegionChange(wider);
  }

  return (
    <div className="plain-map" role="group" aria-label="Map">
      {markers.map(marker => (
        <button
          key={marker.key}
          aria-label={marker.label}
          onClick={() => onMarkerPress(marker)}
          style={{
            left: `${50 + (100 * (marker.lng - view.lng)) / view.lngSpan}%`,
            top: `${50 - (100 * (marker.lat - view.lat)) / view.latSpan}%`,
            background: marker.openNow ? tones.bottle : tones.muted,
          }}
        >
          {marker.count > 1 ? marker.count : marker.label[0]}
        </button>
      ))}
      <button
        aria-label="Zoom out"
        onClick={zoomOut}
        style={{ left: 38, top: 38, background: tones.ink }}
      >
        −
      </button>
    </div>
  );
}
