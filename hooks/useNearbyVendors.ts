import { useMemo } from 'react';
import { useNearbyInfiniteQuery } from '../store/discoverApi';
import { selectFavourites } from '../store/favourites';
import { listingsAt, searchKept, type Search } from '../utils/listings';
import { useKeepFresh } from './useKeepFresh';
import { useNow } from './useNow';
import { useAppSelector } from './useStore';

export type Nearby = ReturnType<typeof useNearbyVendors>;

/** The server's results for a search or, until they come, those that the device has kept. */
export function useNearbyVendors(search: Search) {
  const now = useNow();
  const query = useNearbyInfiniteQuery(search, { refetchOnMountOrArgChange: true });
  const pull = useKeepFresh(query);
  const pages = query.currentData?.pages;
  const kept = useAppSelector(state => state.lastResults);
  const favourites = useAppSelector(state => (search.favourites ? selectFavourites(state) : null));

  const vendors = useMemo(() => {
    const isFavourite = (id: string) => !!favourites?.some(({ vendor }) => vendor.id === id);
    const found = pages?.flatMap(page => page.vendors) ?? searchKept(kept, search, isFavourite);
    return listingsAt(found, now);
  }, [pages, kept, favourites, search, now]);

  function loadMore() {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  return { vendors, now, answered: !!pages, query, pull, loadMore };
}
