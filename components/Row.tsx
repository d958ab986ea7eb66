import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Icon from './Icon';
import RowContent, { ROW, type RowContentProps } from './RowContent';
import Tap from './Tap';

interface Props extends RowContentProps {
  onPress?(): void;
  /** Takes the chevron's place. It lies outside the tappable part, so it may hold buttons. */
  trailing?: ReactNode;
}

export default function Row({ onPress, trailing, ...content }: Props) {
  return (
    <View className="flex-row items-center gap-2">
      {onPress ? (
        <Tap onPress={() => onPress()} className={`flex-1 ${ROW}`}>
          <RowContent {...content} />
          {!trailing && <Icon as={ChevronRight} tone="muted" />}
        </Tap>
      ) : (
        <View className={`flex-1 ${ROW}`}>
          <RowContent {...content} />
        </View>
      )}
      {trailing}
    </View>
  );
}
