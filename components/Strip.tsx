import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

interface Props<T> {
  items: readonly T[];
  currentId: string | undefined;
  children(item: T, isCurrent: boolean): ReactNode;
}

const ROW = { gap: 8, paddingHorizontal: 16 };

/** Leaves the edge of the one before in sight, so that it is plain there are more. */
const PEEK = 40;

/** A row that scrolls sideways, and keeps its current item in sight. */
export default function Strip<T extends { id: string }>({ items, currentId, children }: Props<T>) {
  const row = useRef<ScrollView>(null);
  const { width } = useWindowDimensions();
  const [starts, setStarts] = useState<Record<string, number>>({});
  const start = starts[currentId ?? ''] ?? 0;

  useEffect(() => {
    row.current?.scrollTo({ x: Math.max(0, start - PEEK), animated: false });
  }, [start]);

  return (
    <ScrollView
      ref={row}
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={ROW}
    >
      {items.map(item => (
        <View
          key={item.id}
          style={{ maxWidth: width - PEEK - ROW.paddingHorizontal }}
          onLayout={({ nativeEvent: { layout } }) =>
            setStarts(known => ({ ...known, [item.id]: layout.x }))
          }
        >
          {children(item, item.id === currentId)}
        </View>
      ))}
    </ScrollView>
  );
}
