import { useCallback, useRef } from 'react';
import { Keyboard, type ScrollView, type View } from 'react-native';

export type ScrollToView = (view: View | null) => void;

/** `scrollToView` dismisses the keyboard and scrolls a descendant of `contentRef` to the top of `scrollRef`. */
export function useScrollToView() {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  const scrollToView = useCallback<ScrollToView>(view => {
    if (!view || !contentRef.current) return;
    Keyboard.dismiss();
    view.measureLayout(contentRef.current, (_left, top) =>
      scrollRef.current?.scrollTo({ y: top, animated: false }),
    );
  }, []);

  return { scrollRef, contentRef, scrollToView };
}
