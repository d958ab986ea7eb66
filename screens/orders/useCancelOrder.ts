import type { Order } from '@trundle/shared/api/orders';
import { formatPence } from '@trundle/shared/money';
import { useConfirm } from '../../components/Confirm';
import { useToast } from '../../components/Toast';
import { asFailure } from '../../services/http';
import { useCancelOrderMutation } from '../../store/orderApi';

export function useCancelOrder({ id, totalPence, vendor }: Order) {
  const confirm = useConfirm();
  const toast = useToast();
  const [cancelOrder, { isLoading }] = useCancelOrderMutation();

  async function cancel() {
    const sure = await confirm({
      title: 'Cancel this order?',
      message: `We'll tell ${vendor.name}, and return your ${formatPence(totalPence)} in full.`,
      confirmLabel: 'Yes, cancel it',
      cancelLabel: 'Keep my order',
      danger: true,
    });
    const { error } = sure ? await cancelOrder({ id }) : {};
    if (!error) return;
    const { code, message } = asFailure(error);
    toast({
      message:
        code === 'wrong_status'
          ? `It's too late to cancel here. Please call ${vendor.name}.`
          : message,
    });
  }

  return { cancel, cancelling: isLoading };
}
