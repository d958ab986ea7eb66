import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { BannerMaxFontScaleContext } from './BannerMaxFontScaleContext';

const MAX_HEIGHT_RATIO = 0.3;
const MAX_FONT_SCALE = 1.3;

/** Limits the text size and height of a banner in the footer, which with large text would cover the form. */
export default function FooterNotice({ children }: { children: ReactNode }) {
  const { height } = useWindowDimensions();
  return (
    <ScrollView style={{ flexGrow: 0, maxHeight: height * MAX_HEIGHT_RATIO }}>
      <BannerMaxFontScaleContext value={MAX_FONT_SCALE}>{children}</BannerMaxFontScaleContext>
    </ScrollView>
  );
}
