import UserRound from 'lucide-react-native/icons/user-round';
import { memo, useState } from 'react';
import { FIELDS } from '@trundle/shared/fields';
import FormField from '../../components/forms/FormField';
import { getNextKeyProps } from '../../components/forms/getNextKeyProps';
import { KEYBOARDS } from '../../components/forms/keyboards';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import Section from '../../components/Section';
import type { AnswersForm } from './useAnswers';

/** Starts collapsed to one row when the prefilled details are all valid. */
function ContactSection({ form: { control, getValues, setFocus } }: { form: AnswersForm }) {
  const { customerName, phone, email } = getValues();
  const [isExpanded, setIsExpanded] = useState(() =>
    [FIELDS.name(customerName), FIELDS.phone(phone), FIELDS.email(email)].some(
      result => result.error,
    ),
  );

  if (!isExpanded) {
    return (
      <Section
        title="Your details"
        action={{ label: 'Change', onPress: () => setIsExpanded(true) }}
      >
        <RowGroup>
          <Row icon={UserRound} title={customerName} detail={`${phone}\n${email}`} />
        </RowGroup>
      </Section>
    );
  }
  return (
    <Section title="Your details">
      <FormField
        control={control}
        name="customerName"
        label="Name"
        rule={FIELDS.name}
        {...KEYBOARDS.name}
        {...getNextKeyProps(() => setFocus('phone'))}
      />
      <FormField
        control={control}
        name="phone"
        label="Phone"
        hint="In case the vendor needs to reach you"
        rule={FIELDS.phone}
        {...KEYBOARDS.phone}
        {...getNextKeyProps(() => setFocus('email'))}
      />
      <FormField
        control={control}
        name="email"
        label="E-mail"
        hint="For your receipt and reference"
        rule={FIELDS.email}
        {...KEYBOARDS.email}
        enterKeyHint="done"
      />
    </Section>
  );
}

export default memo(ContactSection);
