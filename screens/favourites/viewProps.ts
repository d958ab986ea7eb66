import type { Favourite } from '@trundle/shared/api/favourites';
import type { Place } from '@trundle/shared/api/geocode';
import type { useKeepFresh } from '../../hooks/useKeepFresh';

export interface FavouritesViewProps {
  favourites: Favourite[];
  /** Where distances are measured from. */
  from: Place;
  pull: ReturnType<typeof useKeepFresh>;
}
