import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';
import { View } from 'react-native';
import { useFootRoom } from './useFootRoom';

const Gap = () => <View className="h-3" />;

// Left on, a row that arrives at the top (a new order, a nearer vendor) would land out of sight.
const UNANCHORED = { disabled: true };

/** A screen's long list, with the page's gutters and a gap between rows. */
export default function List<T>(props: FlashListProps<T> & { ref?: Ref<FlashListRef<T>> }) {
  const footRoom = useFootRoom();
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={UNANCHORED}
      ItemSeparatorComponent={Gap}
      contentContainerStyle={{ paddingHorizontal: 16, paddingTop: 4, paddingBottom: footRoom }}
      {...props}
    />
  );
}
