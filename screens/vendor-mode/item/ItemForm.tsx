import { FormProvider } from 'react-hook-form';
import { isDeclared } from '@trundle/shared/allergens';
import type { Menu } from '@trundle/shared/api/menu';
import { FIELDS } from '@trundle/shared/fields';
import { itemsOf } from '@trundle/shared/menuRules';
import Banner from '../../../components/Banner';
import FormField from '../../../components/forms/FormField';
import Screen from '../../../components/Screen';
import { useToast } from '../../../components/Toast';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useRepeatableSubmit } from '../../../hooks/vendor-mode/useRepeatableSubmit';
import { useSyncedForm } from '../../../hooks/vendor-mode/useSyncedForm';
import { useSaveItem } from '../../../hooks/vendor-mode/useSaveItem';
import type { StackParams } from '../../../navigation/types';
import { createEmptyItem, copyItem, toItemDraft } from '../../../utils/vendor-mode/itemDraft';
import { mergeItemEdits } from '../../../utils/vendor-mode/mergeItemEdits';
import AddAnotherButton from '../AddAnotherButton';
import AfterFirstPaint from '../AfterFirstPaint';
import SaveButton from '../SaveButton';
import FoodFields from './FoodFields';
import GroupsEditor from './GroupsEditor';
import RemoveDishButton from './RemoveDishButton';
import SectionField from './SectionField';

const CONFLICT_MESSAGE =
  "This dish was changed on another phone. We've kept those changes and yours: check it and save again.";

type Props = StackParams['ItemEditor'] & { menu: Menu; onAddAnother(sectionId: string): void };

export default function ItemForm({ menu, itemId, sourceItemId, sectionId, onAddAnother }: Props) {
  const toast = useToast();
  const items = itemsOf(menu);
  const item = items.find(each => each.id === itemId);
  const sourceItem = items.find(each => each.id === sourceItemId);
  const defaultValues = sourceItem
    ? copyItem({ ...toItemDraft(sourceItem), name: `${sourceItem.name} (copy)` })
    : createEmptyItem(sectionId ?? menu.sections.at(-1)?.id);
  const form = useSyncedForm(defaultValues, item && toItemDraft(item), mergeItemEdits);
  const leaveScreen = useLeaveGuard(form.formState.isDirty);
  const saveItem = useSaveItem(menu, item);
  const submission = useRepeatableSubmit(form, async (draft, addAnother) => {
    const savedSectionId = await saveItem(draft);
    toast({
      message: isDeclared(draft.allergens)
        ? `${draft.name} saved`
        : `${draft.name} saved as a draft, not on sale`,
    });
    if (addAnother) onAddAnother(savedSectionId);
    else leaveScreen();
  });

  const limitsError = form.formState.errors.groups?.find?.(group => group?.maxChoices)?.maxChoices;
  const failure =
    submission.failure?.code === 'conflict' ? { message: CONFLICT_MESSAGE } : submission.failure;

  return (
    <Screen
      title={itemId ? 'Edit dish' : 'New dish'}
      actions={item && <RemoveDishButton item={item} onRemoved={leaveScreen} />}
      footer={
        <SaveButton
          busy={submission.busy}
          failure={limitsError ?? failure}
          submit={submission.submit}
        >
          {!itemId && <AddAnotherButton submission={submission} />}
        </SaveButton>
      }
    >
      {!!itemId && !item && (
        <Banner
          tone="amber"
          title="This dish has been removed"
          detail="Saving puts it back on your menu."
        />
      )}
      <FormProvider {...form}>
        <FoodFields autoFocus={!itemId} />
        <FormField
          control={form.control}
          name="description"
          label="Description (optional)"
          rule={FIELDS.description}
          multiline
        />
        <SectionField control={form.control} sections={menu.sections} />
        <AfterFirstPaint>
          <GroupsEditor control={form.control} otherItems={items.filter(each => each !== item)} />
        </AfterFirstPaint>
      </FormProvider>
    </Screen>
  );
}
