import AllergenChart from '../../components/allergens/AllergenChart';
import Banner from '../../components/Banner';
import Screen from '../../components/Screen';
import ScrollablePending from '../../components/ScrollablePending';
import Section from '../../components/Section';
import { useOffer } from '../../hooks/useOffer';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/types';
import { selectMyAllergens } from '../../store/myAllergens';
import CallKitchenButton from '../common/CallKitchenButton';
import KitchenStatement from '../common/KitchenStatement';
import StaleMenuBanner from '../common/StaleMenuBanner';

export default function AllergenChartScreen({ route }: ScreenProps<'AllergenChart'>) {
  const { offer, menu, query } = useOffer(route.params.vendorId);
  const avoided = useAppSelector(selectMyAllergens);
  return (
    <Screen title="Allergen chart" scroll={false}>
      {offer && menu ? (
        <AllergenChart
          menu={menu}
          avoided={avoided}
          header={
            <Section title={offer.vendor.name}>
              <StaleMenuBanner query={query} />
              <KitchenStatement vendor={offer.vendor} />
              <CallKitchenButton phone={offer.vendor.phone} />
              {offer.items.length === 0 && (
                <Banner tone="slate" title="This vendor has no dishes to chart yet" />
              )}
            </Section>
          }
        />
      ) : (
        <ScrollablePending what="the allergen chart" query={query} />
      )}
    </Screen>
  );
}
