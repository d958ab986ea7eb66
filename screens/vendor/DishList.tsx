import type { FlashListProps, FlashListRef, ListRenderItem } from '@shopify/flash-list';
import { memo, useCallback, type ReactElement, type Ref } from 'react';
import type { Allergen } from '@trundle/shared/allergens';
import type { MenuItem } from '@trundle/shared/api/menu';
import List from '../../components/List';
import Section from '../../components/Section';
import type { MenuEntry, SectionAnchor } from '../../utils/menuEntries';
import DishRow from './DishRow';
import HiddenDishesFooter from './HiddenDishesFooter';
import NoDishes from './NoDishes';
import SectionBar from './SectionBar';

interface Props {
  ref: Ref<FlashListRef<MenuEntry>>;
  header: ReactElement;
  entries: MenuEntry[];
  anchors: SectionAnchor[];
  hiddenCount: number;
  avoided: readonly Allergen[];
  onScroll: FlashListProps<MenuEntry>['onScroll'];
  onJump(anchor: SectionAnchor): void;
  onOpen(item: MenuItem): void;
}

const STICKY_INDICES = [0];

const getEntryKey = (entry: MenuEntry) => entry.id;
const getEntryType = (entry: MenuEntry) => entry.type;

function DishList({
  ref,
  header,
  entries,
  anchors,
  hiddenCount,
  avoided,
  onScroll,
  onJump,
  onOpen,
}: Props) {
  const renderEntry = useCallback<ListRenderItem<MenuEntry>>(
    ({ item: entry, target }) => {
      switch (entry.type) {
        case 'dish':
          return <DishRow item={entry.item} avoided={avoided} onOpen={onOpen} />;
        case 'heading':
          return <Section title={entry.title} />;
        case 'sectionBar':
          return (
            <SectionBar anchors={anchors} isSticky={target === 'StickyHeader'} onJump={onJump} />
          );
      }
    },
    [avoided, onOpen, anchors, onJump],
  );

  return (
    <List
      ref={ref}
      data={entries}
      keyExtractor={getEntryKey}
      getItemType={getEntryType}
      renderItem={renderEntry}
      stickyHeaderIndices={entries[0]?.type === 'sectionBar' ? STICKY_INDICES : undefined}
      onScroll={onScroll}
      ListHeaderComponent={header}
      ListEmptyComponent={<NoDishes allHidden={hiddenCount > 0} />}
      ListFooterComponent={
        hiddenCount > 0 ? <HiddenDishesFooter hiddenCount={hiddenCount} /> : null
      }
    />
  );
}

export default memo(DishList);
