import { useImperativeHandle, useRef } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { ALLERGENS } from '@trundle/shared/allergens';
import { findMentionedAllergens } from '@trundle/shared/allergyNotes';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import FieldError from '../../components/forms/FieldError';
import type { AnswersForm } from './useAnswers';
import type { ScrollToView } from './useScrollToView';

export interface AllergyNotePromptProps {
  form: AnswersForm;
  scrollToView: ScrollToView;
  onDeclared(): void;
}

/** Asks whether the note describes an allergy. The form is invalid while this is mounted. */
export default function AllergyNotePrompt({
  form,
  scrollToView,
  onDeclared,
}: AllergyNotePromptProps) {
  const { control, getValues, setValue, clearErrors } = form;
  const containerRef = useRef<View>(null);
  const { field, fieldState } = useController({
    control,
    name: 'clearedNote',
    rules: { validate: () => 'Choose one before you pay' },
  });
  useImperativeHandle(field.ref, () => ({ focus: () => scrollToView(containerRef.current) }));

  function declareAllergy() {
    const { note, allergy } = getValues();
    const selected = [...allergy.allergens, ...findMentionedAllergens(note)];
    setValue(
      'allergy.allergens',
      ALLERGENS.filter(allergen => selected.includes(allergen)),
    );
    setValue('allergy.details', `${allergy.details}\n${note}`.trim());
    setValue('allergy.declared', true);
    setValue('note', '');
    clearErrors(['clearedNote', 'note', 'allergy.details']);
    onDeclared();
  }

  function keepNote() {
    setValue('clearedNote', getValues('note'));
    clearErrors('clearedNote');
  }

  return (
    <View ref={containerRef} collapsable={false} className="gap-1.5">
      <Banner
        tone="amber"
        title="Is your note about an allergy?"
        detail="A note can be missed in a rush. The kitchen must confirm that they've read a declared allergy."
      >
        <View className="mt-1 flex-row flex-wrap gap-2">
          <Button label="Yes, declare it" size="small" onPress={declareAllergy} />
          <Button label="No, just a note" look="secondary" size="small" onPress={keepNote} />
        </View>
      </Banner>
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}
