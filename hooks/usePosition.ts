import { useState } from 'react';
import type { Point } from '@trundle/shared/distance';
import { useServices } from './useServices';

const PROBLEMS = {
  denied: "Location is off for Trundle. You can turn it on in your phone's settings.",
  unavailable: "We couldn't find where you are. Try again in a moment.",
};

/** "Use my location". */
export function usePosition(onPosition: (position: Point) => void) {
  const { location } = useServices();
  const [locating, setLocating] = useState(false);
  const [failure, setFailure] = useState<keyof typeof PROBLEMS>();

  async function locate() {
    setLocating(true);
    setFailure(undefined);
    const outcome = await location.current();
    setLocating(false);
    if (typeof outcome === 'string') setFailure(outcome);
    else onPosition(outcome);
  }

  return { locate, locating, denied: failure === 'denied', problem: failure && PROBLEMS[failure] };
}
