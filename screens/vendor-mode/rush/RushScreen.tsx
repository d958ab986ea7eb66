import { useCallback, useMemo, useState } from 'react';
import { View } from 'react-native';
import type { MenuItem } from '@trundle/shared/api/menu';
import { searchKey } from '@trundle/shared/discovery';
import { LIMITS } from '@trundle/shared/limits';
import { itemsOf, optionsOf } from '@trundle/shared/menuRules';
import Field from '../../../components/forms/Field';
import List from '../../../components/List';
import Pending from '../../../components/Pending';
import Screen from '../../../components/Screen';
import Section from '../../../components/Section';
import Text from '../../../components/Text';
import { useValueAfterPaint } from '../../../components/useValueAfterPaint';
import { useToggleSoldOut } from '../../../hooks/vendor-mode/useToggleSoldOut';
import { useOwnMenuQuery } from '../../../store/vendor-mode/ownMenuApi';
import StaleBanner from '../../common/StaleBanner';
import AfterFirstPaint from '../AfterFirstPaint';
import OrderLimitControls from './OrderLimitControls';
import PortionsSheet from './PortionsSheet';
import StockCard from './StockCard';

/** Orders decrement `portionsLeft` on the server, so the menu is polled. */
const PORTIONS_POLL_MS = 15_000;

/** The search field is shown above this number of dishes. */
const SEARCH_THRESHOLD = 6;

const matchesSearch = (item: MenuItem, searchTerm: string) =>
  [item, ...optionsOf(item)].some(part => searchKey(part.name).includes(searchTerm));

export default function RushScreen() {
  const query = useOwnMenuQuery(undefined, {
    refetchOnMountOrArgChange: true,
    pollingInterval: PORTIONS_POLL_MS,
    skipPollingIfUnfocused: true,
  });
  const [search, setSearch] = useState('');
  const [portionsItem, setPortionsItem] = useState<MenuItem>();
  const items = useMemo(() => (query.data ? itemsOf(query.data) : []), [query.data]);
  const searchTerm = searchKey(useValueAfterPaint(search));
  const toggleSoldOut = useToggleSoldOut();
  const renderItem = useCallback(
    ({ item }: { item: MenuItem }) => (
      <StockCard item={item} onToggle={toggleSoldOut} onCount={setPortionsItem} />
    ),
    [toggleSoldOut],
  );

  return (
    <Screen title="Rush controls" scroll={false}>
      <AfterFirstPaint>
        <List
          data={searchTerm ? items.filter(item => matchesSearch(item, searchTerm)) : items}
          keyExtractor={item => item.id}
          renderItem={renderItem}
          ListHeaderComponent={
            <View className="gap-3 pb-3">
              <StaleBanner error={query.error} hasCachedData={!!query.data} />
              {!search && <OrderLimitControls />}
              <Section
                title="Sold out"
                hint="One tap takes a dish or an option off sale, and another puts it back."
              >
                {items.length > SEARCH_THRESHOLD && (
                  <Field
                    label="Find a dish or option"
                    inputMode="search"
                    autoCorrect={false}
                    maxLength={LIMITS.query}
                    value={search}
                    onChangeText={setSearch}
                  />
                )}
              </Section>
            </View>
          }
          ListEmptyComponent={
            query.data ? (
              <Text tone="muted">
                {searchTerm ? 'Nothing has that name.' : 'Your menu has no dishes yet.'}
              </Text>
            ) : (
              <Pending what="your menu" query={query} />
            )
          }
        />
      </AfterFirstPaint>
      {portionsItem && (
        <PortionsSheet item={portionsItem} onClose={() => setPortionsItem(undefined)} />
      )}
    </Screen>
  );
}
