import { useConfirm } from '../../components/Confirm';
import { asFailure } from '../../services/http';

/**
 * Sends a request unconfirmed. On a `has_live_orders` error, prompts the trader and resends it with
 * `confirmed` set. Resolves to false if the trader declines.
 */
export function useLiveOrdersConfirmation(confirmLabel: string) {
  const confirm = useConfirm();
  return async (sendRequest: (confirmed: boolean) => Promise<unknown>) => {
    try {
      await sendRequest(false);
      return true;
    } catch (error) {
      const { code, message } = asFailure(error);
      if (code !== 'has_live_orders') throw error;
      const isConfirmed = await confirm({
        title: 'Customers have already ordered',
        message,
        confirmLabel,
        danger: true,
      });
      if (isConfirmed) await sendRequest(true);
      return isConfirmed;
    }
  };
}
