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
import StaleBanner from '../common/StaleBanner';
import UsualStrip from '../common/UsualStrip';
import VendorCard from '../common/VendorCard';
import ListEnd from './ListEnd';
import NoVendors from './NoVendors';
import RadiusLine from './RadiusLine';

interface Props {
  search: Search;
  nearby: Nearby;
  onClear(): void;
}

const getVendorId = (vendor: VendorListing) => vendor.id;

export default function VendorList({ search, nearby, onClear }: Props) {
  const { vendors, now, hasResponse, query, refreshProps, loadNextPage } = nearby;
  const list = useRef<FlashListRef<VendorListing>>(null);
  useScrollToTop(list);

  // A change of `radiusKm` alone keeps the scroll offset, since it extends the same results.
  const { lat, lng, q, cuisine, delivers, favourites } = search;
  useEffect(() => {
    list.current?.scrollToTop({ animated: false });
  }, [lat, lng, q, cuisine, delivers, favourites]);

  function renderFooter() {
    if (query.isFetchingNextPage) return <Spinner />;
    const isComplete = hasResponse && !query.hasNextPage && vendors.length > 0;
    return isComplete ? <ListEnd radiusKm={search.radiusKm} /> : null;
  }

  const renderCard = useCallback(
    ({ item }: { item: VendorListing }) => (
      <VendorCard vendor={item} session={item.session} distanceKm={item.distanceKm} now={now} />
    ),
    [now],
  );

  return (
    <List
      ref={list}
      data={vendors}
      keyExtractor={getVendorId}
      renderItem={renderCard}
      keyboardDismissMode="on-drag"
      onEndReached={loadNextPage}
      onEndReachedThreshold={2}
      {...refreshProps}
      ListHeaderComponent={
        <View className="gap-2">
          <StaleBanner error={query.error} hasCachedData={hasResponse || vendors.length > 0} />
          {!isFiltered(search) && <UsualStrip />}
          {vendors.length > 0 && (
            <RadiusLine
              radiusKm={search.radiusKm}
              busy={query.isFetching && !refreshProps.refreshing}
            />
          )}
        </View>
      }
      ListEmptyComponent={
        hasResponse ? (
          <NoVendors search={search} onClear={onClear} />
        ) : (
          <Pending what="the vendors near here" query={query} />
        )
      }
      ListFooterComponent={renderFooter()}
    />
  );
}
