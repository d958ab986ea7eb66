import Plus from 'lucide-react-native/icons/plus';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';
import type { MenuSection } from '@trundle/shared/api/menu';
import { FIELDS } from '@trundle/shared/fields';
import Chip from '../../../components/Chip';
import FormField from '../../../components/forms/FormField';
import type { ItemDraft } from '../../../utils/vendor-mode/itemDraft';
import ChipGroup from '../ChipGroup';

export default function SectionField({
  control,
  sections,
}: {
  control: Control<ItemDraft>;
  sections: MenuSection[];
}) {
  const { field } = useController({ control, name: 'sectionId' });
  const getRadioProps = (id: string) =>
    ({ role: 'radio', selected: field.value === id, onPress: () => field.onChange(id) }) as const;
  return (
    <View className="gap-3">
      {sections.length > 0 && (
        <ChipGroup label="Section">
          {sections.map(({ id, title }) => (
            <Chip key={id} label={title} {...getRadioProps(id)} />
          ))}
          <Chip label="New section" icon={Plus} {...getRadioProps('')} />
        </ChipGroup>
      )}
      {field.value === '' && (
        <FormField control={control} name="newSection" label="Section name" rule={FIELDS.name} />
      )}
    </View>
  );
}
