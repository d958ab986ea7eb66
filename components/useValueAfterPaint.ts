import { useEffect, useState } from 'react';
import { waitForPaint } from '../utils/waitForPaint';

/**
 * Returns `value` one frame late, so that a tap gets feedback before a long list re-renders.
 * `useDeferredValue` cannot feed a FlashList, which crashes when its render is interrupted.
 */
export function useValueAfterPaint<T>(value: T, initialValue = value): T {
  const [delayedValue, setDelayedValue] = useState(initialValue);
  useEffect(() => {
    waitForPaint().then(() => setDelayedValue(value));
  }, [value]);
  return delayedValue;
}

/** False during a component's first frame, so that a screen's transition starts before its list mounts. */
export const useHasPainted = () => useValueAfterPaint(true, false);
