import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { allergenChart, type ChartRow } from '@trundle/shared/allergenChart';
import type { Allergen } from '@trundle/shared/allergens';
import type { Menu } from '@trundle/shared/api/menu';
import { formatLondon } from '@trundle/shared/londonTime';
import Fact from '../Fact';
import List from '../List';
import Text from '../Text';
import ChartColumns from './ChartColumns';
import ChartLine from './ChartLine';

interface Props {
  menu: Menu;
  avoided?: readonly Allergen[];
  onPressRow?(row: ChartRow): void;
  /** Scrolls away above the chart. */
  header?: ReactNode;
}

const COLUMNS = { id: 'columns' };
const STICKY = [0];

/** A whole menu by allergen. It scrolls itself. */
export default function AllergenChart({ menu, avoided, onPressRow, header }: Props) {
  const entries = useMemo<{ id: string; title?: string; row?: ChartRow }[]>(
    () => [
      COLUMNS,
      ...allergenChart(menu).flatMap(({ id, title, rows }) => [
        { id, title },
        ...rows.map(row => ({ id: row.id, row })),
      ]),
    ],
    [menu],
  );
  const confirmedAt = menu.allergensConfirmedAt;

  return (
    <List
      data={entries}
      tabIndex={0}
      keyExtractor={entry => entry.id}
      getItemType={({ row, title }) => (row ? 'row' : title ? 'section' : 'columns')}
      stickyHeaderIndices={STICKY}
      ItemSeparatorComponent={null}
      ListHeaderComponent={
        <View className="gap-3 pb-3">
          {header}
          <Fact icon={CalendarCheck} tone={confirmedAt ? 'body' : 'amber'}>
            {confirmedAt
              ? `Last confirmed ${formatLondon(confirmedAt, 'd MMMM yyyy')}`
              : 'Not yet confirmed by the vendor'}
          </Fact>
        </View>
      }
      renderItem={({ item: { row, title }, target }) => {
        if (row) return <ChartLine row={row} avoided={avoided} onPress={onPressRow} />;
        if (!title)
          return (
            <View className={target === 'StickyHeader' ? 'px-4' : undefined}>
              <ChartColumns avoided={avoided} />
            </View>
          );
        return (
          <Text role="heading" aria-level={2} variant="heading" className="pb-1 pt-5">
            {title}
          </Text>
        );
      }}
    />
  );
}
