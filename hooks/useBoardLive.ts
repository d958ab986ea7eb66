import { subMinutes } from 'date-fns/subMinutes';
import { LIMITS } from '@trundle/shared/limits';
import { isOpen, type Hours } from '@trundle/shared/trading';
import { selectSignedIn } from '../store/session';
import { useOwnSessionsInfiniteQuery } from '../store/vendor-mode/scheduleApi';
import { countInHand } from '../utils/vendor-mode/lanes';
import { useNow } from './useNow';
import { useProfile } from './useProfile';
import { useAppSelector } from './useStore';
import { useCachedBoard } from './vendor-mode/useCachedBoard';
import { useLanes } from './vendor-mode/useLanes';

// Android starts a foreground service only while the app is in the foreground, so listening must
// begin before the session does: the phone may be locked by `startsAt`.
const isOpenOrStartingSoon = (session: Hours, now: number) =>
  isOpen({ ...session, startsAt: subMinutes(session.startsAt, LIMITS.prepMinutes) }, now);

/**
 * Whether the user is a trader who is open, opens within `LIMITS.prepMinutes`, or has live orders
 * for today. Undefined until known.
 */
export function useBoardLive(): boolean | undefined {
  const signedIn = useAppSelector(selectSignedIn);
  const profile = useProfile();
  const skip = !profile?.vendorId;
  const board = useCachedBoard({ skip });
  const sessions = useOwnSessionsInfiniteQuery('upcoming', { skip }).currentData?.pages[0]
    ?.sessions;
  const lanes = useLanes(board);
  const now = useNow();

  if (!signedIn || profile?.vendorId === null) return false;
  return (
    board &&
    (countInHand(lanes) > 0 || sessions?.some(session => isOpenOrStartingSoon(session, now)))
  );
}
