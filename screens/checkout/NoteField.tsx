import { memo } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { readsLikeAllergy } from '@trundle/shared/allergyNotes';
import { FIELDS } from '@trundle/shared/fields';
import { LIMITS } from '@trundle/shared/limits';
import FormField from '../../components/forms/FormField';
import AllergyNotePrompt, { type AllergyNotePromptProps } from './AllergyNotePrompt';

function NoteField(props: AllergyNotePromptProps) {
  const { control } = props.form;
  const [note, clearedNote] = useWatch({ control, name: ['note', 'clearedNote'] });
  return (
    <View className="gap-3">
      <FormField
        control={control}
        name="note"
        label="Note for the vendor"
        placeholder="Optional"
        hint={note && `${[...note].length} of ${LIMITS.note} characters`}
        rule={FIELDS.note}
        multiline
        enterKeyHint="done"
        submitBehavior="blurAndSubmit"
      />
      {note !== clearedNote && readsLikeAllergy(note) && <AllergyNotePrompt {...props} />}
    </View>
  );
}

export default memo(NoteField);
