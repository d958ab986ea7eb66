import { useToast } from '../components/Toast';
import type { FavouriteChange } from '../store/favourites';
import { changeFavourite } from '../store/favouritesApi';
import { useAppDispatch } from './useStore';

/** Returns a function that saves, removes or mutes a favourite, and shows a toast on rollback. */
export function useChangeFavourite() {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  return async (vendorId: string, change: FavouriteChange) => {
    const failure = await dispatch(changeFavourite(vendorId, change));
    if (failure) showToast({ message: `We couldn't update your favourites. ${failure.message}` });
  };
}
