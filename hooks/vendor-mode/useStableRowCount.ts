import { useEffect, useState } from 'react';

/** Longer than a double-tap interval and a typical reaction time. */
const STABLE_AFTER_MS = 500;

/**
 * Counts the leading `rowKeys` that have not changed for STABLE_AFTER_MS. Later rows have just
 * changed or shifted, so a tap on one was probably aimed at the previous content.
 */
export function useStableRowCount(rowKeys: string[]): number {
  const [stableKeys, setStableKeys] = useState<string[]>([]);
  const serialisedKeys = JSON.stringify(rowKeys);

  useEffect(() => {
    const timer = setTimeout(() => setStableKeys(JSON.parse(serialisedKeys)), STABLE_AFTER_MS);
    return () => clearTimeout(timer);
  }, [serialisedKeys]);

  const firstChangedIndex = stableKeys.findIndex((key, index) => key !== rowKeys[index]);
  if (firstChangedIndex < 0) return stableKeys.length;
  setStableKeys(stableKeys.slice(0, firstChangedIndex));
  return firstChangedIndex;
}
