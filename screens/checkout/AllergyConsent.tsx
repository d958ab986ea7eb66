import { useImperativeHandle, useRef } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import ChoiceRow from '../../components/ChoiceRow';
import FieldError from '../../components/forms/FieldError';
import RowGroup from '../../components/RowGroup';
import type { AnswersForm } from './useAnswers';
import type { ScrollToView } from './useScrollToView';

interface Props {
  form: AnswersForm;
  vendorName: string;
  scrollToView: ScrollToView;
}

export default function AllergyConsent({ form: { control }, vendorName, scrollToView }: Props) {
  const containerRef = useRef<View>(null);
  const { field, fieldState } = useController({
    control,
    name: 'allergy.consent',
    rules: {
      validate: hasConsented =>
        hasConsented || 'Tick this to tell the kitchen, or turn off "Someone has an allergy"',
    },
  });
  // A checkbox cannot take keyboard focus, so focusing this field scrolls to it.
  useImperativeHandle(field.ref, () => ({ focus: () => scrollToView(containerRef.current) }));

  return (
    <View ref={containerRef} collapsable={false} className="gap-1.5">
      <RowGroup>
        <ChoiceRow
          role="checkbox"
          checked={field.value}
          onPress={() => field.onChange(!field.value)}
          title={`I agree to share this with ${vendorName}`}
          detail="Allergies are health information. We keep them with this order, for this vendor alone. Delete my data, under Account, withdraws them."
        />
      </RowGroup>
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}
