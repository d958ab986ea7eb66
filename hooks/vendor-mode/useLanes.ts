import { useMemo } from 'react';
import type { Board } from '@trundle/shared/api/board';
import { sortIntoLanes } from '../../utils/vendor-mode/lanes';
import { useNow } from '../useNow';

export function useLanes(board: Board | undefined) {
  const now = useNow();
  return useMemo(() => sortIntoLanes(board?.orders ?? [], now), [board, now]);
}
