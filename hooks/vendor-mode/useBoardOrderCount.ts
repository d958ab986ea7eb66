import { useBoardQuery } from '../../store/vendor-mode/boardApi';
import { useLanes } from './useLanes';

/** Counts the tickets in every lane, including cancelled orders that are not yet dismissed. */
export function useBoardOrderCount() {
  const lanes = useLanes(useBoardQuery().currentData);
  return Object.values(lanes).flat().length;
}
