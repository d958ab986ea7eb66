import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import type { MenuItem } from '@trundle/shared/api/menu';
import Pending from '../../components/Pending';
import Screen from '../../components/Screen';
import { useOffer } from '../../hooks/useOffer';
import type { ScreenProps } from '../../navigation/types';
import AddSheet from './AddSheet';
import BasketBar from './BasketBar';
import MenuList from './MenuList';

export default function VendorScreen({ route: { params } }: ScreenProps<'Vendor'>) {
  const { offer, menu, query } = useOffer(params.vendorId);
  const inFront = useIsFocused();
  // A copy, so that nothing changes while it is being read. The basket shows any difference.
  const [opened, setOpened] = useState<MenuItem>();

  if (!offer || !menu) {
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
        onOpen={setOpened}
      />
      <BasketBar vendor={offer.vendor} />
      {opened && inFront && (
        <AddSheet
          offer={offer}
          item={opened}
          sessionId={params.sessionId}
          onClose={() => setOpened(undefined)}
        />
      )}
    </View>
  );
}
