import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { runAfterPaint } from '../utils/runAfterPaint';

const RENEW_MS = 60_000;
const RETRY_MS = 10_000;

interface Query {
  isError: boolean;
  isFetching: boolean;
  refetch(): unknown;
}

/**
 * Reads a query again when its screen comes back, every minute while it shows, and sooner after a
 * failure. Gives a list's props for pulling to refresh.
 */
export function useKeepFresh({ isError, isFetching, refetch }: Query) {
  const [refreshing, setRefreshing] = useState(false);

  // Delayed by a frame, so that the screen paints before the request re-renders it.
  useFocusEffect(useCallback(() => runAfterPaint(refetch), [refetch]));
  useFocusEffect(
    useCallback(() => {
      if (isFetching) return;
      const timer = setInterval(() => refetch(), isError ? RETRY_MS : RENEW_MS);
      return () => clearInterval(timer);
    }, [isError, isFetching, refetch]),
  );

  async function onRefresh() {
    setRefreshing(true);
    await refetch();
    setRefreshing(false);
  }

  return { refreshing, onRefresh };
}
