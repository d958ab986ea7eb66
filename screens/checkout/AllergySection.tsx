import { useController, useWatch } from 'react-hook-form';
import type { View } from 'react-native';
import { listAllergens } from '@trundle/shared/allergenWords';
import { FIELDS } from '@trundle/shared/fields';
import type { FieldRule } from '@trundle/shared/fields/rule';
import AllergenPicker from '../../components/allergens/AllergenPicker';
import Banner from '../../components/Banner';
import FormField from '../../components/forms/FormField';
import RowGroup from '../../components/RowGroup';
import Section from '../../components/Section';
import SwitchRow from '../../components/SwitchRow';
import type { Basket } from '../../store/basketRules';
import AllergyConsent from './AllergyConsent';
import { describeClashes } from './purchase';
import type { AnswersForm } from './useAnswers';

interface Props {
  form: AnswersForm;
  basket: Basket;
  reveal(part: View | null): void;
}

export default function AllergySection({ form, basket: { vendor, lines }, reveal }: Props) {
  const { control } = form;
  const { field: declared } = useController({ control, name: 'allergy.declared' });
  const { field: allergens } = useController({
    control,
    name: 'allergy.allergens',
    rules: { deps: 'allergy.details' },
  });
  const details = useWatch({ control, name: 'allergy.details' }).trim();
  const clashes = describeClashes(lines, allergens.value);
  const withheld = [listAllergens(allergens.value), details].filter(Boolean).join(', ');

  const saysSomething: FieldRule<string> = text =>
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
            rule={saysSomething}
            multiline
          />
          <Banner tone="body" title={`In ${vendor.name}'s words`} detail={vendor.crossContact} />
          <AllergyConsent form={form} vendorName={vendor.name} reveal={reveal} />
        </>
      ) : (
        !!withheld && (
          <Banner tone="amber" title={`${vendor.name} won't be told about: ${withheld}`} />
        )
      )}
    </Section>
  );
}
