import type { Order } from '@trundle/shared/api/orders';
import { asFailure } from '../../services/http';
import { useTicketStepMutation } from '../../store/vendor-mode/boardApi';
import type { TicketStep } from '../../utils/vendor-mode/tickets';

/** Mutation state is keyed by `id` and `updatedAt`: it survives row recycling and resets on update. */
export function useTicketStep({ id, updatedAt }: Order) {
  const [sendStep, { isLoading, error }] = useTicketStepMutation({
    fixedCacheKey: `${id} ${updatedAt}`,
  });

  /** Resolves to the failure, or to undefined on success. */
  async function submitStep(step: TicketStep) {
    const result = await sendStep({ id, step });
    return result.error && asFailure(result.error);
  }

  return {
    submitStep,
    isSubmitting: isLoading,
    errorMessage: error && asFailure(error).message,
  };
}
