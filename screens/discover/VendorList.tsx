import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef } from 'react';
import { View } from 'react-native';
import type { VendorListing } from '@trundle/shared/api/vendors';
import List from '../../components/List';
import Pending from '../../components/Pending';
import Spinner from '../../components/Spinner';
import type { Nearby } from '../../hooks/useNearbyVendors';
import { isFiltered, type Search } from '../../utils/listings';
import UsualStrip from '../common/UsualStrip';
import VendorCard from '../common/VendorCard';
import NoVendors from './NoVendors';
import RadiusLine from './RadiusLine';

interface Props {
  search: Search;
  nearby: Nearby;
  onClear(): void;
}

const idOf = (vendor: VendorListing) => vendor.id;

export default function VendorList({ search, nearby, onClear }: Props) {
  const { vendors, now, answered, query, pull, loadMore } = nearby;
  const list = useRef<FlashListRef<VendorListing>>(null);
  useScrollToTop(list);
  useEffect(() => list.current?.scrollToTop({ animated: false }), [search]);

  const card = useCallback(
    ({ item }: { item: VendorListing }) => (
      <VendorCard vendor={item} session={item.session} distanceKm={item.distanceKm} now={now} />
    ),
    [now],
  );

  return (
    <List
      ref={list}
      data={vendors}
      keyExtractor={idOf}
      renderItem={card}
      keyboardDismissMode="on-drag"
      onEndReached={loadMore}
      onEndReachedThreshold={2}
      {...pull}
      ListHeaderComponent={
        <View className="gap-2">
          {!isFiltered(search) && <UsualStrip />}
          {vendors.length > 0 && (
            <RadiusLine radiusKm={search.radiusKm} busy={query.isFetching && !pull.refreshing} />
          )}
        </View>
      }
      ListEmptyComponent={
        answered ? (
          <NoVendors search={search} onClear={onClear} />
        ) : (
          <Pending what="the vendors near here" query={query} />
        )
      }
      ListFooterComponent={query.isFetchingNextPage ? <Spinner /> : null}
    />
  );
}
