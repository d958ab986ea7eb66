import { useForm } from 'react-hook-form';
import type { Order } from '@trundle/shared/api/orders';
import { FIELDS } from '@trundle/shared/fields';
import { formatPence } from '@trundle/shared/money';
import Chip from '../../../components/Chip';
import FormField from '../../../components/forms/FormField';
import Sheet from '../../../components/Sheet';
import Text from '../../../components/Text';
import { useSubmit } from '../../../hooks/useSubmit';
import { useTicketStepMutation } from '../../../store/vendor-mode/boardApi';
import { clean } from '../../../utils/clean';
import ChipGroup from '../ChipGroup';
import SaveButton from '../SaveButton';

function listQuickReasons(order: Order) {
  const reasons = ["We've sold out", "We're too busy", "We've had to close"];
  if (order.allergy) reasons.unshift("We can't cater for your allergy");
  if (order.fulfilment === 'delivery') reasons.push("We can't deliver just now");
  return reasons;
}

/** Rejects a new order, or cancels an accepted one. */
export default function ReasonSheet({ order, onClose }: { order: Order; onClose(): void }) {
  const [submitStep] = useTicketStepMutation();
  const isNew = order.status === 'placed';
  const verb = isNew ? 'Reject' : 'Cancel';
  const form = useForm({ defaultValues: { reason: '' } });
  const submission = useSubmit(form, async ({ reason }) => {
    const nextStatus = isNew ? 'rejected' : 'cancelled';
    await submitStep({
      id: order.id,
      step: { to: nextStatus, reason: clean(FIELDS.reason, reason) },
    }).unwrap();
    onClose();
  });

  return (
    <Sheet
      title={`${verb} ${order.publicRef}?`}
      onClose={onClose}
      footer={
        <SaveButton
          {...submission}
          label={`${verb} and refund ${formatPence(order.totalPence)}`}
          look="danger"
        />
      }
    >
      <Text>The customer sees your reason and gets their money back.</Text>
      <ChipGroup label="Quick reasons">
        {listQuickReasons(order).map(reason => (
          <Chip
            key={reason}
            role="radio"
            label={reason}
            selected={reason === form.watch('reason')}
            onPress={() => form.setValue('reason', reason, { shouldValidate: true })}
          />
        ))}
      </ChipGroup>
      <FormField
        control={form.control}
        name="reason"
        label="Reason"
        placeholder="Or type your own"
        rule={FIELDS.reason}
      />
    </Sheet>
  );
}
