import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { FIELDS } from '@trundle/shared/fields';
import FormField from '../../components/forms/FormField';
import { KEYBOARDS } from '../../components/forms/keyboards';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import Section from '../../components/Section';
import type { AnswersForm } from './useAnswers';

const CONTACT = [
  { name: 'customerName', label: 'Name', rule: FIELDS.name, ...KEYBOARDS.name },
  {
    name: 'phone',
    label: 'Phone',
    hint: 'In case the vendor needs to reach you',
    rule: FIELDS.phone,
    ...KEYBOARDS.phone,
  },
  {
    name: 'email',
    label: 'E-mail',
    hint: 'For your receipt and reference',
    rule: FIELDS.email,
    ...KEYBOARDS.email,
  },
] as const;

/** Details that are already known fold into one row. */
export default function ContactSection({ form }: { form: AnswersForm }) {
  const answers = form.getValues();
  const [open, setOpen] = useState(() =>
    CONTACT.some(({ name, rule }) => rule(answers[name]).error),
  );
  if (open) {
    return (
      <Section title="Your details">
        {CONTACT.map(field => (
          <FormField key={field.name} control={form.control} {...field} />
        ))}
      </Section>
    );
  }
  return (
    <Section title="Your details" action={{ label: 'Change', onPress: () => setOpen(true) }}>
      <RowGroup>
        <Row
          icon={UserRound}
          title={answers.customerName}
          detail={`${answers.phone}\n${answers.email}`}
        />
      </RowGroup>
    </Section>
  );
}
