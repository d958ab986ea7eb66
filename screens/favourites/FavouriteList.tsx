import { useMemo } from 'react';
import List from '../../components/List';
import Text from '../../components/Text';
import { useNow } from '../../hooks/useNow';
import { useOrderAgain } from '../../hooks/useOrderAgain';
import { rankFavourites } from '../../utils/favouriteViews';
import VendorCard from '../common/VendorCard';
import AlertsSummary from './AlertsSummary';
import FavouriteActions from './FavouriteActions';
import type { FavouritesViewProps } from './viewProps';

export default function FavouriteList({ favourites, from, pull }: FavouritesViewProps) {
  const now = useNow();
  const repeat = useOrderAgain();
  const ranked = useMemo(() => rankFavourites(favourites, from, now), [favourites, from, now]);
  return (
    <List
      data={ranked}
      keyExtractor={({ vendor }) => vendor.id}
      {...pull}
      ListHeaderComponent={AlertsSummary}
      ListFooterComponent={
        <Text variant="small" className="pt-4 text-center">
          {`Distances are from: ${from.label}`}
        </Text>
      }
      renderItem={({ item }) => (
        <VendorCard
          vendor={item.vendor}
          session={item.session}
          distanceKm={item.distanceKm}
          now={now}
        >
          {item.vendor.active && <FavouriteActions favourite={item} {...repeat} />}
        </VendorCard>
      )}
    />
  );
}
