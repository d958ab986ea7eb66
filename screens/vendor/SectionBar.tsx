import { createContext, memo, useContext } from 'react';
import { View } from 'react-native';
import Chip from '../../components/Chip';
import Strip from '../../components/Strip';
import type { SectionAnchor } from '../../utils/menuEntries';

/** A context rather than a prop, so that scrolling into another section does not re-render the list. */
export const CurrentSectionId = createContext<string | undefined>(undefined);

interface ChipProps {
  anchor: SectionAnchor;
  isCurrent: boolean;
  onJump(anchor: SectionAnchor): void;
}

const SectionChip = memo(function SectionChip({ anchor, isCurrent, onJump }: ChipProps) {
  return (
    <Chip
      role="button"
      label={anchor.title}
      spokenLabel={`Go to ${anchor.title}`}
      selected={isCurrent}
      onPress={() => onJump(anchor)}
    />
  );
});

interface Props {
  anchors: SectionAnchor[];
  /** The sticky copy is rendered outside the list's horizontal padding. */
  isSticky: boolean;
  onJump(anchor: SectionAnchor): void;
}

function SectionBar({ anchors, isSticky, onJump }: Props) {
  const currentId = useContext(CurrentSectionId);
  return (
    <View className={isSticky ? 'border-b border-rule bg-paper py-2' : '-mx-4 pt-2'}>
      <Strip items={anchors} currentId={currentId}>
        {(anchor, isCurrent) => (
          <SectionChip anchor={anchor} isCurrent={isCurrent} onJump={onJump} />
        )}
      </Strip>
    </View>
  );
}

export default memo(SectionBar);
