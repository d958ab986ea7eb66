import { createContext, useCallback, useRef, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';

const FIELD_MARGIN = 12;

/** Keeps `field` inside the enclosing scroll view's viewport until the returned function is called. */
type TrackField = (field: View) => () => void;

export const TrackFieldContext = createContext<TrackField>(() => () => {});

/**
 * Scrolls the focused Field, with its label and error, into the viewport when it takes focus and
 * when the keyboard resizes the viewport. The platforms reveal only the caret.
 */
export function useScrollToFocusedField(
  scrollViewRef: RefObject<Pick<ScrollView, 'scrollTo'> | null>,
) {
  const contentRef = useRef<View>(null);
  const focusedField = useRef<View>(null);
  const scrollOffset = useRef(0);
  const viewportHeight = useRef(0);

  const scrollToFocusedField = useCallback(() => {
    if (!contentRef.current) return;
    focusedField.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const minOffset = top + height + FIELD_MARGIN - viewportHeight.current;
      const maxOffset = Math.max(0, top - FIELD_MARGIN);
      // A field taller than the viewport is left to the platform, which follows the caret.
      if (minOffset > maxOffset) return;
      const offset = Math.min(Math.max(scrollOffset.current, minOffset), maxOffset);
      if (offset === scrollOffset.current) return;
      scrollViewRef.current?.scrollTo({ y: offset, animated: false });
    });
  }, [scrollViewRef]);

  const trackField = useCallback<TrackField>(
    field => {
      focusedField.current = field;
      scrollToFocusedField();
      return () => {
        if (focusedField.current === field) focusedField.current = null;
      };
    },
    [scrollToFocusedField],
  );

  const scrollViewProps = {
    onScroll(event) {
      scrollOffset.current = event.nativeEvent.contentOffset.y;
    },
    onLayout(event) {
      viewportHeight.current = event.nativeEvent.layout.height;
      scrollToFocusedField();
    },
  } satisfies ScrollViewProps;

  return { contentRef, trackField, scrollViewProps };
}
