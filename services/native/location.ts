import Geolocation, { type GeolocationOptions } from '@react-native-community/geolocation';
import { PermissionsAndroid, Platform } from 'react-native';
import type { LocationService } from '../types';

const read = (options: GeolocationOptions): ReturnType<LocationService['current']> =>
  new Promise(resolve =>
    Geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      error => resolve(error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable'),
      { maximumAge: 30_000, ...options },
    ),
  );

/** People may grant the approximate position alone. */
async function androidAllows() {
  const answers = await PermissionsAndroid.requestMultiple([
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.ACCESS_COARSE_LOCATION',
  ]);
  return Object.values(answers).includes('granted');
}

export const location: LocationService = {
  async current() {
    const android = Platform.OS === 'android';
    Geolocation.setRNConfiguration({
      skipPermissionRequests: android,
      authorizationLevel: 'whenInUse',
      enableBackgroundLocationUpdates: false,
    });
    if (android && !(await androidAllows())) return 'denied';

    // Satellites place a pitch best, but cannot be seen from a desk.
    const exact = await read({ enableHighAccuracy: true, timeout: 5_000 });
    return exact === 'unavailable' ? read({ enableHighAccuracy: false, timeout: 15_000 }) : exact;
  },
};
