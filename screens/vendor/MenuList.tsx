import type { FlashListRef, ListRenderItem } from '@shopify/flash-list';
import { memo, useCallback, useMemo, useRef } from 'react';
import { View } from 'react-native';
import type { Menu, MenuItem } from '@trundle/shared/api/menu';
import List from '../../components/List';
import Section from '../../components/Section';
import type { OfferQuery } from '../../hooks/useOffer';
import { useAppSelector } from '../../hooks/useStore';
import type { Offer } from '../../store/basketRules';
import { selectHideClashes, selectMyAllergens } from '../../store/myAllergens';
import { menuEntries, type MenuEntry } from '../../utils/choosing';
import StaleMenuBanner from '../common/StaleMenuBanner';
import AllergyCard from './AllergyCard';
import DishRow from './DishRow';
import NoDishes from './NoDishes';
import SectionBar from './SectionBar';
import { useMenuPlace } from './useMenuPlace';
import VendorBar from './VendorBar';
import VendorFront from './VendorFront';

interface Props {
  offer: Offer;
  menu: Menu;
  query: OfferQuery;
  sessionId: string | undefined;
  onOpen(item: MenuItem): void;
}

const SECTION_BAR: MenuEntry = { id: 'sections' };
const STICKY = [0];

const keyOf = (entry: MenuEntry) => entry.id;
const typeOf = ({ item, title }: MenuEntry) => (item ? 'dish' : title ? 'heading' : 'bar');

function MenuList({ offer, menu, query, sessionId, onOpen }: Props) {
  const list = useRef<FlashListRef<MenuEntry>>(null);
  const avoided = useAppSelector(selectMyAllergens);
  const hiding = useAppSelector(selectHideClashes);
  const { entries, hidden } = useMemo(() => {
    const found = menuEntries(menu, hiding ? avoided : []);
    const several = found.entries.filter(entry => entry.title).length > 1;
    return several ? { ...found, entries: [SECTION_BAR, ...found.entries] } : found;
  }, [menu, avoided, hiding]);
  const { sections, sectionId, pastSign, follow, jumpTo } = useMenuPlace(list, entries);

  const header = useMemo(
    () => (
      <View className="gap-3 pb-2">
        <VendorFront offer={offer} sessionId={sessionId} />
        <StaleMenuBanner query={query} />
        <AllergyCard vendor={offer.vendor} hidden={hidden} />
      </View>
    ),
    [offer, sessionId, query, hidden],
  );

  const renderItem = useCallback<ListRenderItem<MenuEntry>>(
    ({ item: { item, title }, target }) => {
      if (item) return <DishRow item={item} avoided={avoided} onOpen={onOpen} />;
      if (title) return <Section title={title} />;
      return (
        <SectionBar
          sections={sections}
          currentId={sectionId}
          stuck={target === 'StickyHeader'}
          onJump={jumpTo}
        />
      );
    },
    [avoided, onOpen, sections, sectionId, jumpTo],
  );

  return (
    <>
      <VendorBar vendor={offer.vendor} named={pastSign} />
      <List
        ref={list}
        data={entries}
        keyExtractor={keyOf}
        getItemType={typeOf}
        renderItem={renderItem}
        stickyHeaderIndices={entries[0] === SECTION_BAR ? STICKY : undefined}
        onScroll={follow}
        ListHeaderComponent={header}
        ListEmptyComponent={<NoDishes allHidden={hidden > 0} />}
      />
    </>
  );
}

export default memo(MenuList);
