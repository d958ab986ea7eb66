import clsx from 'clsx';
import { useEffect, useState } from 'react';
import { Text, View } from 'react-native';
import { Marker } from 'react-native-maps';
import type { MapMarker } from '../types';

const CENTRE = { x: 0.5, y: 0.5 };
const DRAWN_AFTER_MS = 500;

export default function MapPin({ marker, onPress }: { marker: MapMarker; onPress(): void }) {
  // Android redraws a tracked pin many times a second, so tracking stops once it has been drawn.
  const [drawing, setDrawing] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setDrawing(false), DRAWN_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={{ latitude: marker.lat, longitude: marker.lng }}
      anchor={CENTRE}
      accessibilityLabel={marker.openNow ? `${marker.label}, open now` : marker.label}
      tracksViewChanges={drawing}
      zIndex={Number(marker.openNow)}
      onPress={onPress}
    >
      <View
        className={clsx(
          'min-h-11 min-w-11 max-w-40 items-center justify-center rounded-full border-2 px-3',
          marker.openNow ? 'border-card bg-bottle' : 'border-rule-strong bg-card',
        )}
      >
        <Text
          numberOfLines={1}
          className={clsx('font-label text-label', marker.openNow ? 'text-card' : 'text-ink')}
        >
          {marker.count > 1 ? marker.count : marker.label}
        </Text>
      </View>
    </Marker>
  );
}
