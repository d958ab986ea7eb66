import { View } from 'react-native';
import Chip from '../../components/Chip';
import Strip from '../../components/Strip';
import type { MenuStop } from './useMenuPlace';

interface Props {
  sections: MenuStop[];
  currentId: string | undefined;
  /** Held at the top, where it is drawn outside the list's gutters. */
  stuck: boolean;
  onJump(section: MenuStop): void;
}

export default function SectionBar({ sections, currentId, stuck, onJump }: Props) {
  return (
    <View className={stuck ? 'border-b border-rule bg-paper py-2' : '-mx-4 pt-2'}>
      <Strip items={sections} currentId={currentId}>
        {(section, current) => (
          <Chip
            role="button"
            label={section.title}
            spokenLabel={`Go to ${section.title}`}
            selected={current}
            onPress={() => onJump(section)}
          />
        )}
      </Strip>
    </View>
  );
}
