import Printer from 'lucide-react-native/icons/printer';
import Table from 'lucide-react-native/icons/table';
import { useState } from 'react';
import type { ChartRow } from '@trundle/shared/allergenChart';
import { itemsOf } from '@trundle/shared/menuRules';
import AllergenChart from '../../../components/allergens/AllergenChart';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import IconButton from '../../../components/IconButton';
import Notice from '../../../components/Notice';
import Screen from '../../../components/Screen';
import Text from '../../../components/Text';
import { useToast } from '../../../components/Toast';
import { usePrintChart } from '../../../hooks/vendor-mode/usePrintChart';
import { useTryMutation } from '../../../hooks/vendor-mode/useTryMutation';
import type { ScreenProps } from '../../../navigation/types';
import {
  useConfirmAllergensMutation,
  useOwnMenuQuery,
} from '../../../store/vendor-mode/ownMenuApi';
import { countOf } from '../../../utils/countOf';
import { listDrafts } from '../../../utils/vendor-mode/saleState';
import StaleBanner from '../../common/StaleBanner';
import PendingScreen from '../PendingScreen';
import ChartEditSheet from './ChartEditSheet';

const TITLE = 'Allergen chart';

export default function OwnChartScreen({ navigation }: ScreenProps<'OwnChart'>) {
  const query = useOwnMenuQuery(undefined, { refetchOnMountOrArgChange: true });
  const [confirmAllergens, confirmation] = useConfirmAllergensMutation();
  const [row, setRow] = useState<ChartRow>();
  const tryMutation = useTryMutation();
  const toast = useToast();
  const printChart = usePrintChart();

  const menu = query.data;
  if (!menu) return <PendingScreen title={TITLE} what="your menu" query={query} />;
  if (itemsOf(menu).length === 0)
    return (
      <Screen title={TITLE}>
        <Notice
          icon={Table}
          title="Nothing to chart yet"
          hint="The chart fills in from your menu."
          action={{ label: 'Add dish', onPress: () => navigation.navigate('ItemEditor') }}
        />
      </Screen>
    );

  const draftCount = listDrafts(menu).length;
  const item = itemsOf(menu).find(each => each.id === row?.itemId);

  async function confirmChart() {
    if (await tryMutation(confirmAllergens(), "We couldn't confirm the chart"))
      toast({ message: "Confirmed. Customers now see today's date." });
  }

  return (
    <Screen
      title={TITLE}
      scroll={false}
      actions={
        <IconButton
          icon={Printer}
          label="Open the page to print"
          onPress={() => printChart(menu.vendorId)}
        />
      }
      footer={
        <Button
          label="Confirm this chart is right"
          busy={confirmation.isLoading}
          onPress={confirmChart}
        />
      }
    >
      <AllergenChart
        menu={menu}
        onPressRow={setRow}
        header={
          <>
            <StaleBanner error={query.error} hasCachedData />
            <Text tone="muted">
              Tap a line to change it. Check it again whenever a recipe or supplier changes.
            </Text>
            {draftCount > 0 && (
              <Banner
                tone="amber"
                title={`${countOf(draftCount, 'line is', 'lines are')} not on sale until declared`}
              />
            )}
          </>
        }
      />
      {row && item && <ChartEditSheet item={item} row={row} onClose={() => setRow(undefined)} />}
    </Screen>
  );
}
