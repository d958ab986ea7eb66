import { useState } from 'react';
import { View } from 'react-native';
import type { MenuItem } from '@trundle/shared/api/menu';
import LoadingScreen from '../../components/LoadingScreen';
import Pending from '../../components/Pending';
import Screen from '../../components/Screen';
import { useHasPainted } from '../../components/useValueAfterPaint';
import { useOffer } from '../../hooks/useOffer';
import type { ScreenProps } from '../../navigation/types';
import AddSheet from './AddSheet';
import BasketBar from './BasketBar';
import MenuList from './MenuList';

export default function VendorScreen({ route: { params } }: ScreenProps<'Vendor'>) {
  const { offer, menu, query } = useOffer(params.vendorId);
  const hasPainted = useHasPainted();
  // A snapshot, so that a refetch cannot change an open sheet. The basket reports any difference.
  const [openItem, setOpenItem] = useState<MenuItem>();

  if (!offer || !menu || !hasPainted) {
    if (!query.error) return <LoadingScreen title="Menu" />;
    return (
      <Screen title="Menu">
        <Pending what="this menu" query={query} />
      </Screen>
    );
  }
  return (
    <View className="flex-1 bg-paper">
      <MenuList
        offer={offer}
        menu={menu}
        query={query}
        sessionId={params.sessionId}
        onOpen={setOpenItem}
      />
      <BasketBar vendor={offer.vendor} />
      {openItem && (
        <AddSheet
          offer={offer}
          item={openItem}
          sessionId={params.sessionId}
          onClose={() => setOpenItem(undefined)}
        />
      )}
    </View>
  );
}
