import { useMemo } from 'react';
import List from '../../components/List';
import Text from '../../components/Text';
import { useNow } from '../../hooks/useNow';
import { useOrderAgain } from '../../hooks/useOrderAgain';
import { rankFavourites } from '../../utils/favouriteViews';
import AlertsSummary from './AlertsSummary';
import FavouriteCard from './FavouriteCard';
import type { FavouritesViewProps } from './viewProps';

export default function FavouriteList({ favourites, origin, refreshProps }: FavouritesViewProps) {
  const now = useNow();
  const { orderAgain, busyOrderId } = useOrderAgain();
  const ranked = useMemo(() => rankFavourites(favourites, origin, now), [favourites, origin, now]);
  return (
    <List
      data={ranked}
      keyExtractor={({ vendor }) => vendor.id}
      {...refreshProps}
      ListHeaderComponent={AlertsSummary}
      ListFooterComponent={
        <Text variant="small" className="pt-4 text-center">
          {`Distances are from: ${origin.label}`}
        </Text>
      }
      renderItem={({ item }) => (
        <FavouriteCard
          favourite={item}
          now={now}
          busyOrderId={busyOrderId}
          onOrderAgain={orderAgain}
        />
      )}
    />
  );
}
