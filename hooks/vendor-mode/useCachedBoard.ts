import { useBoardQuery } from '../../store/vendor-mode/boardApi';

/** Returns the board without its request status, so the start of a poll re-renders no caller. */
export function useCachedBoard({ skip = false } = {}) {
  const { board } = useBoardQuery(undefined, {
    skip,
    selectFromResult: ({ currentData }) => ({ board: currentData }),
  });
  return board;
}
