import { useToast } from '../components/Toast';
import type { Wish } from '../store/favourites';
import { changeFavourite } from '../store/favouritesApi';
import { useAppDispatch } from './useStore';

/** Saves, removes or mutes a favourite, and says so if that had to be rolled back. */
export function useChangeFavourite() {
  const dispatch = useAppDispatch();
  const toast = useToast();
  return async (vendorId: string, wish: Wish) => {
    const failure = await dispatch(changeFavourite(vendorId, wish));
    if (failure) toast({ message: `We couldn't update your favourites. ${failure.message}` });
  };
}
