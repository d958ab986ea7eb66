import { useAppSelector } from '../hooks/useStore';
import { favouritesQuery } from '../store/favouritesApi';
import { selectSignedIn } from '../store/session';

/** Holds the one subscription that keeps every heart in sync with the account. */
export function useFavouritesSync() {
  const signedIn = useAppSelector(selectSignedIn);
  favouritesQuery.useQuerySubscription(undefined, { skip: !signedIn });
}
