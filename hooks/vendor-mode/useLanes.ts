import { useMemo } from 'react';
import type { Board } from '@trundle/shared/api/board';
import { sortIntoLanes } from '../../utils/vendor-mode/lanes';
import { useNow } from '../useNow';

export function useLanes(board: Board | undefined) {
  const now = useNow();
  const orders = board?.orders;
  return useMemo(() => sortIntoLanes(orders ?? [], now), [orders, now]);
}
