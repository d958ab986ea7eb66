import { useState } from 'react';
import type { Point } from '@trundle/shared/distance';
import { locationDenied } from '../store/locationDenied';
import { useServices } from './useServices';
import { useAppDispatch, useAppSelector } from './useStore';

const DENIED_MESSAGE = "Location is off for Trundle. You can turn it on in your phone's settings.";
const UNAVAILABLE_MESSAGE = "We couldn't find where you are. Try again in a moment.";

/** State for a "Use my location" button. `requestPosition` passes the device's position to `onPosition`. */
export function usePosition(onPosition: (position: Point) => void) {
  const { location } = useServices();
  const dispatch = useAppDispatch();
  const denied = useAppSelector(state => state.isLocationDenied);
  const [status, setStatus] = useState<'idle' | 'locating' | 'unavailable'>('idle');

  async function requestPosition() {
    setStatus('locating');
    const result = await location.current();
    if (result === 'unavailable') return setStatus('unavailable');
    setStatus('idle');
    if (result === 'denied') dispatch(locationDenied());
    else onPosition(result);
  }

  function getErrorMessage() {
    if (denied) return DENIED_MESSAGE;
    return status === 'unavailable' ? UNAVAILABLE_MESSAGE : undefined;
  }

  return {
    requestPosition,
    locating: status === 'locating',
    denied,
    errorMessage: getErrorMessage(),
  };
}
