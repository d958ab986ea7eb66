import { useNavigation } from '@react-navigation/native';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import type { MenuSection } from '@trundle/shared/api/menu';
import IconButton from '../../../components/IconButton';
import Text from '../../../components/Text';

interface Props {
  section: MenuSection;
  onEdit(sectionId: string): void;
}

export default function SectionHeading({
  section: { id: sectionId, title, items },
  onEdit,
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
          onPress={() => navigate('Reorder', { sectionId })}
        />
      )}
      <IconButton
        bare
        tone="muted"
        icon={Pencil}
        label={`Edit ${title}`}
        onPress={() => onEdit(sectionId)}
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
