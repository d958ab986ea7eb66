import type { ChartRow } from '@trundle/shared/allergenChart';
import { addedAllergens } from '@trundle/shared/allergens';
import type { MenuItem } from '@trundle/shared/api/menu';
import { optionsOf } from '@trundle/shared/menuRules';
import { useConfirm } from '../../../components/Confirm';
import { useSubmit } from '../../../hooks/useSubmit';
import { useTryMutation } from '../../../hooks/vendor-mode/useTryMutation';
import { useSyncedForm } from '../../../hooks/vendor-mode/useSyncedForm';
import { useUpdateMatchingOptions } from '../../../hooks/vendor-mode/useUpdateMatchingOptions';
import { useEditItemMutation } from '../../../store/vendor-mode/ownMenuApi';
import { mergeFoodEdits } from '../../../utils/vendor-mode/mergeItemEdits';
import { buildAllergenEdit } from '../../../utils/vendor-mode/buildAllergenEdit';
import SaveButton from '../SaveButton';
import DeclarationSheet from './DeclarationSheet';

interface Props {
  item: MenuItem;
  row: ChartRow;
  onClose(): void;
}

export default function ChartEditSheet({ item, row, onClose }: Props) {
  const [editItem] = useEditItemMutation();
  const confirm = useConfirm();
  const tryMutation = useTryMutation();
  const updateMatchingOptions = useUpdateMatchingOptions();
  const latest = [item, ...optionsOf(item)].find(part => part.id === row.id);
  const form = useSyncedForm(
    { allergens: row.allergens },
    latest && { allergens: latest.allergens },
    mergeFoodEdits,
  );
  const allergens = form.watch('allergens');
  const { isDirty } = form.formState;

  async function saveAllergens() {
    const result = await editItem(buildAllergenEdit(item, row.id, allergens));
    const option = optionsOf(item).find(each => each.id === row.id);
    if (result.data && option) {
      const addition = { name: option.name, allergens: addedAllergens(row.allergens, allergens) };
      // Not awaited: this option is saved, so the sheet closes while the dialog is open.
      updateMatchingOptions(result.data, [addition]);
    }
    return result;
  }

  const submission = useSubmit(form, async () => {
    const { error } = await saveAllergens();
    if (error) throw error;
    onClose();
  });

  async function closeSheet() {
    onClose();
    if (!isDirty) return;
    const shouldSave = await confirm({
      title: `Save the allergens in ${row.name}?`,
      message: "Customers won't see your changes until you do.",
      confirmLabel: 'Save',
      cancelLabel: 'Discard',
    });
    if (shouldSave)
      await tryMutation(saveAllergens(), `We couldn't save the allergens in ${row.name}`);
  }

  return (
    <DeclarationSheet
      name={row.name}
      value={allergens}
      onChange={value => form.setValue('allergens', value, { shouldDirty: true })}
      onClose={closeSheet}
      footer={<SaveButton {...submission} />}
    />
  );
}
