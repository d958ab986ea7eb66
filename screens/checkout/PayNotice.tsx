import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

const MAX_HEIGHT_RATIO = 0.25;

/** Limits the height of a banner in the footer, which with large text would cover the form. */
export default function PayNotice({ children }: { children: ReactNode }) {
  const { height } = useWindowDimensions();
  return (
    <ScrollView style={{ flexGrow: 0, maxHeight: height * MAX_HEIGHT_RATIO }}>
      {children}
    </ScrollView>
  );
}
