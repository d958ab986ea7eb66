import { isOpen } from '@trundle/shared/trading';
import { selectSignedIn } from '../store/session';
import { useBoardQuery } from '../store/vendor-mode/boardApi';
import { useOwnSessionsInfiniteQuery } from '../store/vendor-mode/scheduleApi';
import { countInHand } from '../utils/vendor-mode/lanes';
import { useNow } from './useNow';
import { useProfile } from './useProfile';
import { useAppSelector } from './useStore';
import { useLanes } from './vendor-mode/useLanes';

/** Whether this person is a trader who is open or has orders in hand. Undefined until known. */
export function useBoardLive(): boolean | undefined {
  const signedIn = useAppSelector(selectSignedIn);
  const profile = useProfile();
  const skip = !profile?.vendorId;
  const board = useBoardQuery(undefined, { skip }).currentData;
  const sessions = useOwnSessionsInfiniteQuery('upcoming', { skip }).currentData?.pages[0]
    ?.sessions;
  const lanes = useLanes(board);
  const now = useNow();

  if (!signedIn || profile?.vendorId === null) return false;
  return board && (countInHand(lanes) > 0 || sessions?.some(session => isOpen(session, now)));
}
