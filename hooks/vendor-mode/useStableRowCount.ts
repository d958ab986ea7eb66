import { useEffect, useEffectEvent, useState } from 'react';

/** Longer than a double-tap interval and a typical reaction time. */
const STABLE_AFTER_MS = 500;

/**
 * Counts the leading `rowKeys` that have not changed for STABLE_AFTER_MS. Later rows have just
 * changed or shifted, so a tap on one was probably aimed at the previous content.
 */
export function useStableRowCount(rowKeys: string[]): number {
  const [stableKeys, setStableKeys] = useState<string[]>([]);
  const markAllStable = useEffectEvent(() => setStableKeys(rowKeys));
  const joinedKeys = rowKeys.join();

  useEffect(() => {
    const timer = setTimeout(() => markAllStable(), STABLE_AFTER_MS);
    return () => clearTimeout(timer);
  }, [joinedKeys]);

  const firstChangedIndex = stableKeys.findIndex((key, index) => key !== rowKeys[index]);
  if (firstChangedIndex < 0) return stableKeys.length;
  setStableKeys(stableKeys.slice(0, firstChangedIndex));
  return firstChangedIndex;
}
