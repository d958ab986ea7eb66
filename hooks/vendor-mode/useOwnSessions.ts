import { useMemo } from 'react';
import type { SessionQuery } from '@trundle/shared/api/trader';
import { useOwnSessionsInfiniteQuery } from '../../store/vendor-mode/scheduleApi';

export function useOwnSessions(when: SessionQuery['when']) {
  const query = useOwnSessionsInfiniteQuery(when, { refetchOnMountOrArgChange: true });
  const sessions = useMemo(
    () => query.currentData?.pages.flatMap(page => page.sessions),
    [query.currentData],
  );
  return { query, sessions };
}
