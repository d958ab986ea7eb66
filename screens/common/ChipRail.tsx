import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

const RAIL = { alignItems: 'center', gap: 8, paddingHorizontal: 16 } as const;

/** One line of chips that scrolls from edge to edge. */
export default function ChipRail({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View role="group" aria-label={label} className="pb-2">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={RAIL}
      >
        {children}
      </ScrollView>
    </View>
  );
}
