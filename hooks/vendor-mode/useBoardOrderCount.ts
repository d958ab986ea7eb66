import { useCachedBoard } from './useCachedBoard';
import { useLanes } from './useLanes';

/** Counts the tickets in every lane, including cancelled orders that are not yet dismissed. */
export function useBoardOrderCount() {
  const lanes = useLanes(useCachedBoard());
  return Object.values(lanes).flat().length;
}
