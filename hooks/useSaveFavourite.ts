import type { Vendor } from '@trundle/shared/api/vendors';
import { useToast } from '../components/Toast';
import { useChangeFavourite } from './useChangeFavourite';

/** Returns a function that saves a favourite and confirms it in a toast. */
export function useSaveFavourite() {
  const showToast = useToast();
  const changeFavourite = useChangeFavourite();
  return ({ id, name }: Pick<Vendor, 'id' | 'name'>) => {
    showToast({ message: `${name} saved to favourites` });
    changeFavourite(id, { saved: true });
  };
}
