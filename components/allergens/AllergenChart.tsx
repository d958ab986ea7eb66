import type { ListRenderItem } from '@shopify/flash-list';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { buildChartSections, type ChartRow } from '@trundle/shared/allergenChart';
import { listsAny, type Allergen } from '@trundle/shared/allergens';
import type { Menu } from '@trundle/shared/api/menu';
import { formatLondon } from '@trundle/shared/londonTime';
import { MESSAGES } from '@trundle/shared/messages';
import Fact from '../Fact';
import List from '../List';
import Text from '../Text';
import { useHasPainted } from '../useValueAfterPaint';
import ChartColumns from './ChartColumns';
import ChartLine from './ChartLine';

interface Props {
  menu: Menu;
  avoided?: readonly Allergen[];
  onPressRow?(row: ChartRow): void;
  /** Scrolls away above the chart. */
  header?: ReactNode;
}

type ChartEntry =
  | { type: 'columns'; id: string }
  | { type: 'heading'; id: string; title: string }
  | { type: 'row'; id: string; row: ChartRow };

const STICKY_INDICES = [0];
const NO_ALLERGENS: Allergen[] = [];

function buildEntries(menu: Menu): ChartEntry[] {
  const entries: ChartEntry[] = [{ type: 'columns', id: 'columns' }];
  for (const { id, title, rows } of buildChartSections(menu)) {
    entries.push({ type: 'heading', id, title });
    for (const row of rows) entries.push({ type: 'row', id: row.id, row });
  }
  return entries;
}

const getEntryKey = (entry: ChartEntry) => entry.id;

/** Rows with cells are recycled separately, so that their SVG stays mounted. */
const getRecyclingType = (entry: ChartEntry) =>
  entry.type === 'row' && listsAny(entry.row.allergens) ? 'rowWithCells' : entry.type;

/** A scrolling list of every dish and option in `menu`, by allergen. */
export default function AllergenChart({ menu, avoided = NO_ALLERGENS, onPressRow, header }: Props) {
  const hasPainted = useHasPainted();
  const entries = useMemo(() => buildEntries(menu), [menu]);
  const confirmedAt = menu.allergensConfirmedAt;

  const renderEntry = useCallback<ListRenderItem<ChartEntry>>(
    ({ item: entry, target }) => {
      switch (entry.type) {
        case 'row':
          return <ChartLine row={entry.row} avoided={avoided} onPress={onPressRow} />;
        case 'heading':
          return (
            <Text role="heading" aria-level={2} variant="heading" className="pb-1 pt-5">
              {entry.title}
            </Text>
          );
        case 'columns':
          return (
            <View className={target === 'StickyHeader' ? 'px-4' : undefined}>
              <ChartColumns avoided={avoided} />
            </View>
          );
      }
    },
    [avoided, onPressRow],
  );

  if (!hasPainted) return null;
  return (
    <List
      data={entries}
      tabIndex={0}
      keyExtractor={getEntryKey}
      getItemType={getRecyclingType}
      renderItem={renderEntry}
      stickyHeaderIndices={STICKY_INDICES}
      ItemSeparatorComponent={null}
      ListHeaderComponent={
        <View className="gap-3 pb-3">
          {header}
          <Fact icon={CalendarCheck} tone={confirmedAt ? 'body' : 'amber'}>
            {confirmedAt
              ? `Last confirmed ${formatLondon(confirmedAt, 'd MMMM yyyy')}`
              : MESSAGES.chartNotConfirmed}
          </Fact>
          <Fact icon={Plus}>Options only add to a dish's allergens.</Fact>
        </View>
      }
    />
  );
}
