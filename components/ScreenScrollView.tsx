import { useRef, type ReactNode, type RefObject } from 'react';
import { ScrollView, View } from 'react-native';
import { TrackFieldContext, useScrollToFocusedField } from './forms/useScrollToFocusedField';

interface Props {
  ref?: RefObject<ScrollView | null>;
  paddingBottom: number;
  children: ReactNode;
}

/** A screen's scrolling content, with the page's gutters. */
export default function ScreenScrollView({ ref, paddingBottom, children }: Props) {
  const defaultRef = useRef<ScrollView>(null);
  const scrollViewRef = ref ?? defaultRef;
  const { contentRef, trackField, scrollViewProps } = useScrollToFocusedField(scrollViewRef);
  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      contentContainerClassName="grow"
      {...scrollViewProps}
    >
      <View ref={contentRef} className="grow gap-4 px-4 pt-1" style={{ paddingBottom }}>
        <TrackFieldContext value={trackField}>{children}</TrackFieldContext>
      </View>
    </ScrollView>
  );
}
