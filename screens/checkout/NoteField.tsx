import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { readsLikeAllergy } from '@trundle/shared/allergyNotes';
import { FIELDS } from '@trundle/shared/fields';
import type { FieldRule } from '@trundle/shared/fields/rule';
import { LIMITS } from '@trundle/shared/limits';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import FormField from '../../components/forms/FormField';
import type { AnswersForm } from './useAnswers';

/** A note that reads like an allergy holds up payment until the customer says whether it is one. */
export default function NoteField({ form, onDeclared }: { form: AnswersForm; onDeclared(): void }) {
  const { control, getValues, setValue, clearErrors } = form;
  const [note] = useWatch({ control, name: ['note', 'clearedNote'] });
  const isInDoubt = (text: string) => text !== getValues('clearedNote') && readsLikeAllergy(text);
  const rule: FieldRule<string> = text =>
    isInDoubt(String(text)) ? { error: 'Say whether this is about an allergy' } : FIELDS.note(text);

  function declare() {
    setValue('allergy.details', `${getValues('allergy.details')}\n${note}`.trim());
    setValue('allergy.declared', true);
    setValue('note', '');
    clearErrors(['note', 'allergy.details']);
    onDeclared();
  }

  function keepAsNote() {
    setValue('clearedNote', note);
    clearErrors('note');
  }

  return (
    <View className="gap-3">
      <FormField
        control={control}
        name="note"
        label="Note for the vendor"
        placeholder="Optional"
        hint={note && `${[...note].length} of ${LIMITS.note} characters`}
        rule={rule}
        multiline
      />
      {isInDoubt(note) && (
        <Banner
          tone="amber"
          title="Is this about an allergy?"
          detail="A note can be missed in a rush. The kitchen must confirm that they've read a declared allergy."
        >
          <View className="mt-1 flex-row flex-wrap gap-2">
            <Button label="Yes, declare it" size="small" onPress={declare} />
            <Button label="No, just a note" look="secondary" size="small" onPress={keepAsNote} />
          </View>
        </Banner>
      )}
    </View>
  );
}
