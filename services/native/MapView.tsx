import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import SystemMap, { type Region } from 'react-native-maps';
import type { MapRegion, MapViewProps } from '../types';
import MapPin from './MapPin';

const toSystem = ({ lat, lng, latSpan, lngSpan }: MapRegion): Region => ({
  latitude: lat,
  longitude: lng,
  latitudeDelta: latSpan,
  longitudeDelta: lngSpan,
});

const fromSystem = (region: Region): MapRegion => ({
  lat: region.latitude,
  lng: region.longitude,
  latSpan: region.latitudeDelta,
  lngSpan: region.longitudeDelta,
});

export default function MapView({ region, markers, onRegionChange, onMarkerPress }: MapViewProps) {
  const map = useRef<SystemMap>(null);
  const shown = useRef(region);

  // A region that the map itself reported must not be sent back, or it would fight the next drag.
  useEffect(() => {
    const { lat, lng, latSpan } = shown.current;
    if (region.lat === lat && region.lng === lng && region.latSpan === latSpan) return;
    shown.current = region;
    map.current?.animateToRegion(toSystem(region), 250);
  }, [region]);

  return (
    <SystemMap
      ref={map}
      style={StyleSheet.absoluteFill}
      initialRegion={toSystem(region)}
      onRegionChangeComplete={moved => {
        shown.current = fromSystem(moved);
        onRegionChange(shown.current);
      }}
      userInterfaceStyle="light"
      showsPointsOfInterests={false}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
    >
      {markers.map(marker => (
        <MapPin
          key={`${marker.key}:${marker.count}:${marker.openNow}`}
          marker={marker}
          onPress={() => onMarkerPress(marker)}
        />
      ))}
    </SystemMap>
  );
}
