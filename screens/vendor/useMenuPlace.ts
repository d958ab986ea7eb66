import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useMemo, useRef, useState, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import type { MenuEntry } from '../../utils/choosing';

export interface MenuStop {
  id: string;
  title: string;
  index: number;
}

/** The height of the section bar, which covers the top of the list. */
const BAR = 60;

/** How far the list scrolls before the vendor's name has left the signboard. */
const SIGN = 48;

/** Where the reader is in the menu, and a way to send them to a section. */
export function useMenuPlace(
  list: RefObject<FlashListRef<MenuEntry> | null>,
  entries: MenuEntry[],
) {
  const [sectionId, setSectionId] = useState<string>();
  const [pastSign, setPastSign] = useState(false);
  const jumping = useRef(false);
  const sections = useMemo<MenuStop[]>(
    () => entries.flatMap(({ id, title }, index) => (title ? [{ id, title, index }] : [])),
    [entries],
  );

  const follow = useCallback(
    ({ nativeEvent: { contentOffset } }: NativeSyntheticEvent<NativeScrollEvent>) => {
      setPastSign(contentOffset.y > SIGN);
      // A short last section cannot reach the top, but is still the one that was asked for.
      if (jumping.current || !list.current) return;
      const top = contentOffset.y - list.current.getFirstItemOffset() + BAR * 2;
      const passed = sections.filter(
        ({ index }) => (list.current?.getLayout(index)?.y ?? Infinity) <= top,
      );
      setSectionId(passed.pop()?.id);
    },
    [list, sections],
  );

  const jumpTo = useCallback(
    async ({ id, index }: MenuStop) => {
      setSectionId(id);
      jumping.current = true;
      await list.current?.scrollToIndex({ index, viewOffset: -BAR, animated: false });
      jumping.current = false;
    },
    [list],
  );

  return { sections, sectionId: sectionId ?? sections[0]?.id, pastSign, follow, jumpTo };
}
