import { memo } from 'react';
import { useController } from 'react-hook-form';
import { FIELDS } from '@trundle/shared/fields';
import type { FieldRule } from '@trundle/shared/fields/rule';
import AllergenPicker from '../../components/allergens/AllergenPicker';
import Banner from '../../components/Banner';
import FormField from '../../components/forms/FormField';
import RowGroup from '../../components/RowGroup';
import Section from '../../components/Section';
import SwitchRow from '../../components/SwitchRow';
import type { Basket } from '../../store/basketRules';
import KitchenStatement from '../common/KitchenStatement';
import AllergyConsent from './AllergyConsent';
import { describeClashes } from './purchase';
import UnsharedAllergyWarning from './UnsharedAllergyWarning';
import type { AnswersForm } from './useAnswers';
import type { ScrollToView } from './useScrollToView';

interface Props {
  form: AnswersForm;
  basket: Basket;
  scrollToView: ScrollToView;
}

function AllergySection({ form, basket: { vendor, lines }, scrollToView }: Props) {
  const { control } = form;
  const { field: declared } = useController({ control, name: 'allergy.declared' });
  const { field: allergens } = useController({
    control,
    name: 'allergy.allergens',
    rules: { deps: 'allergy.details' },
  });
  const clashes = describeClashes(lines, allergens.value);

  const validateDetails: FieldRule<string> = text =>
    FIELDS.note(text).value === '' && form.getValues('allergy.allergens').length === 0
      ? { error: 'Pick an allergen, or describe the allergy here' }
      : FIELDS.note(text);

  return (
    <Section title="Allergies">
      <RowGroup>
        <SwitchRow
          title="Someone has an allergy"
          detail="Or an intolerance. The kitchen must confirm that they've read it."
          value={declared.value}
          onChange={declared.onChange}
        />
      </RowGroup>
      {declared.value ? (
        <>
          <AllergenPicker
            label="Allergic to"
            value={allergens.value}
            onChange={allergens.onChange}
          />
          {!!clashes && <Banner tone="chilli" title="Check your order" detail={clashes} />}
          <FormField
            control={control}
            name="allergy.details"
            label="Anything else about it"
            hint="Another food, or how severe it is"
            rule={validateDetails}
            multiline
            enterKeyHint="done"
            submitBehavior="blurAndSubmit"
          />
          <KitchenStatement vendor={vendor} />
          <AllergyConsent form={form} vendorName={vendor.name} scrollToView={scrollToView} />
        </>
      ) : (
        <UnsharedAllergyWarning form={form} vendorName={vendor.name} />
      )}
    </Section>
  );
}

export default memo(AllergySection);
