import { useMemo } from 'react';
import { useNearbyInfiniteQuery } from '../store/discoverApi';
import { selectFavourites } from '../store/favourites';
import { listingsAt, searchCachedListings, type Search } from '../utils/listings';
import { useKeepFresh } from './useKeepFresh';
import { useNow } from './useNow';
import { useAppSelector } from './useStore';

export type Nearby = ReturnType<typeof useNearbyVendors>;

/** The server's results for `search`, falling back to the cached listings until it responds. */
export function useNearbyVendors(search: Search) {
  const now = useNow();
  const query = useNearbyInfiniteQuery(search, { refetchOnMountOrArgChange: true });
  const refreshProps = useKeepFresh(query);
  const pages = query.currentData?.pages;
  const cachedListings = useAppSelector(state => state.lastResults);
  const favourites = useAppSelector(state => (search.favourites ? selectFavourites(state) : null));

  const vendors = useMemo(() => {
    const isFavourite = (id: string) => !!favourites?.some(({ vendor }) => vendor.id === id);
    const listings =
      pages?.flatMap(page => page.vendors) ??
      searchCachedListings(cachedListings, search, isFavourite);
    return listingsAt(listings, now);
  }, [pages, cachedListings, favourites, search, now]);

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching) query.fetchNextPage();
  }

  return { vendors, now, hasResponse: !!pages, query, refreshProps, loadNextPage };
}
