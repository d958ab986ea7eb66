import type { Favourite } from '@trundle/shared/api/favourites';
import type { Place } from '@trundle/shared/api/geocode';
import type { useKeepFresh } from '../../hooks/useKeepFresh';

export interface FavouritesViewProps {
  favourites: Favourite[];
  /** The point that distances are measured from. */
  origin: Place;
  refreshProps: ReturnType<typeof useKeepFresh>;
}
