import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import type { MenuEntry, SectionAnchor } from '../../utils/menuEntries';
import { waitForPaint } from '../../utils/waitForPaint';

const SECTION_BAR_HEIGHT = 60;

/** The scroll offset at which the vendor's name leaves the viewport. */
const TITLE_OFFSET = 48;

/** Tracks the menu's scroll position, and scrolls to a section on request. */
export function useMenuScroll(anchors: SectionAnchor[]) {
  const listRef = useRef<FlashListRef<MenuEntry>>(null);
  const [sectionId, setSectionId] = useState<string>();
  const [isPastTitle, setIsPastTitle] = useState(false);
  const pendingJumpCount = useRef(0);

  const trackScroll = useCallback(
    ({ nativeEvent: { contentOffset } }: NativeSyntheticEvent<NativeScrollEvent>) => {
      const list = listRef.current;
      setIsPastTitle(contentOffset.y > TITLE_OFFSET);
      // A short last section cannot reach the top, but must stay selected after a jump to it.
      if (!list || pendingJumpCount.current > 0) return;
      const threshold = contentOffset.y - list.getFirstItemOffset() + SECTION_BAR_HEIGHT * 2;
      const passedAnchors = anchors.filter(
        ({ index }) => (list.getLayout(index)?.y ?? Infinity) <= threshold,
      );
      setSectionId(passedAnchors.pop()?.id);
    },
    [anchors],
  );

  const jumpToSection = useCallback(async ({ id, index }: SectionAnchor) => {
    setSectionId(id);
    pendingJumpCount.current += 1;
    // scrollToIndex renders several screens of rows synchronously, so the selected chip is painted first.
    await waitForPaint();
    await listRef.current?.scrollToIndex({
      index,
      viewOffset: -SECTION_BAR_HEIGHT,
      animated: false,
    });
    pendingJumpCount.current -= 1;
  }, []);

  return {
    listRef,
    sectionId: sectionId ?? anchors[0]?.id,
    isPastTitle,
    trackScroll,
    jumpToSection,
  };
}
