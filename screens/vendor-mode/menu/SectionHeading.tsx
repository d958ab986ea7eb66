import { useNavigation } from '@react-navigation/native';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import type { MenuSection } from '@trundle/shared/api/menu';
import IconButton from '../../../components/IconButton';
import Text from '../../../components/Text';

/** Without `sectionId`, `name` creates a section and `reorder` applies to the list of sections. */
export interface MenuTask {
  kind: 'name' | 'reorder';
  sectionId?: string;
}

interface Props {
  section: MenuSection;
  onTask(task: MenuTask): void;
}

export default function SectionHeading({
  section: { id: sectionId, title, items },
  onTask,
}: Props) {
  const { navigate } = useNavigation();
  return (
    <View className="-mb-1 flex-row items-center pr-1 pt-1">
      <Text role="heading" aria-level={2} variant="heading" className="flex-1">
        {title}
      </Text>
      {items.length > 1 && (
        <IconButton
          bare
          tone="muted"
          icon={ArrowUpDown}
          label={`Reorder ${title}`}
          onPress={() => onTask({ kind: 'reorder', sectionId })}
        />
      )}
      <IconButton
        bare
        tone="muted"
        icon={Pencil}
        label={`Edit ${title}`}
        onPress={() => onTask({ kind: 'name', sectionId })}
      />
      <IconButton
        bare
        tone="bottle"
        icon={Plus}
        label={`Add a dish to ${title}`}
        onPress={() => navigate('ItemEditor', { sectionId })}
      />
    </View>
  );
}
