import { useForm } from 'react-hook-form';
import type { Menu, MenuSection } from '@trundle/shared/api/menu';
import { FIELDS } from '@trundle/shared/fields';
import Button from '../../../components/Button';
import FormField from '../../../components/forms/FormField';
import Sheet from '../../../components/Sheet';
import { useSubmit } from '../../../hooks/useSubmit';
import { useTryMutation } from '../../../hooks/vendor-mode/useTryMutation';
import {
  useAddSectionMutation,
  useRemoveSectionMutation,
  useRenameSectionMutation,
} from '../../../store/vendor-mode/ownMenuApi';
import { clean } from '../../../utils/clean';
import { findSectionByTitle } from '../../../utils/vendor-mode/findSectionByTitle';
import SaveButton from '../SaveButton';

interface Props {
  menu: Menu;
  section: MenuSection | undefined;
  onClose(): void;
}

export default function SectionSheet({ menu, section, onClose }: Props) {
  const [addSection] = useAddSectionMutation();
  const [renameSection] = useRenameSectionMutation();
  const [removeSection, removal] = useRemoveSectionMutation();
  const tryMutation = useTryMutation();
  const form = useForm({ defaultValues: { title: section?.title ?? '' } });
  const submission = useSubmit(form, async ({ title }) => {
    const body = { title: clean(FIELDS.name, title) };
    if (section) await renameSection({ id: section.id, body }).unwrap();
    else await addSection({ body }).unwrap();
    onClose();
  });

  async function removeAndClose(id: string) {
    if (await tryMutation(removeSection({ id }), "We couldn't remove the section")) onClose();
  }

  function validateUniqueTitle(input: unknown) {
    const name = FIELDS.name(input);
    const duplicate = name.value && findSectionByTitle(menu, name.value);
    return duplicate && duplicate !== section ? { error: 'You already have that section' } : name;
  }

  return (
    <Sheet
      title={section ? 'Edit section' : 'New section'}
      onClose={onClose}
      footer={
        <SaveButton {...submission}>
          {section?.items.length === 0 && (
            <Button
              label="Remove"
              look="quietDanger"
              className="grow"
              busy={removal.isLoading}
              onPress={() => removeAndClose(section.id)}
            />
          )}
        </SaveButton>
      }
    >
      <FormField
        control={form.control}
        name="title"
        label="Section name"
        placeholder="Sides, Drinks, Puddings"
        hint={
          section?.items.length
            ? 'To remove a section, first move or remove its dishes.'
            : undefined
        }
        rule={validateUniqueTitle}
        onSubmitEditing={submission.submit}
      />
    </Sheet>
  );
}
