import { useController, type Control } from 'react-hook-form';
import { LIMITS } from '@trundle/shared/limits';
import ChoiceRow from '../../../components/ChoiceRow';
import RowGroup from '../../../components/RowGroup';
import Section from '../../../components/Section';
import type { VendorDraft } from '../../../utils/vendor-mode/vendorDraft';

export default function AdvanceOrdersField({ control }: { control: Control<VendorDraft> }) {
  const { field } = useController({ control, name: 'autoAcceptAdvance' });
  const getRadioProps = (autoAccept: boolean) =>
    ({
      role: 'radio',
      checked: field.value === autoAccept,
      onPress: () => field.onChange(autoAccept),
    }) as const;
  return (
    <Section
      title="Orders placed before you open"
      hint={`Customers can order up to ${LIMITS.daysAhead} days ahead, at any hour.`}
    >
      <RowGroup>
        <ChoiceRow
          {...getRadioProps(false)}
          title="Ask me each time"
          detail={`One that you don't accept within ${LIMITS.minutesToAccept} minutes is cancelled, even at night.`}
        />
        <ChoiceRow
          {...getRadioProps(true)}
          title="Accept them for me"
          detail="You can still cancel one, with a refund. Once you're open, you accept each order yourself."
        />
      </RowGroup>
    </Section>
  );
}
