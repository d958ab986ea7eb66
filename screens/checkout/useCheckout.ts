import { Keyboard } from 'react-native';
import type { Profile } from '@trundle/shared/api/account';
import { totalsOf } from '@trundle/shared/money';
import { useConfirm } from '../../components/Confirm';
import { useAppDispatch } from '../../hooks/useStore';
import { useSubmit } from '../../hooks/useSubmit';
import type { Basket } from '../../store/basketRules';
import { pay, type Purchase } from '../../store/pay';
import { describeClashes, purchaseOf } from './purchase';
import { useAnswers } from './useAnswers';
import { useDelivery } from './useDelivery';
import { usePayer } from './usePayer';
import { useReadyTime } from './useReadyTime';

export type CheckoutState = ReturnType<typeof useCheckout>;

export function useCheckout(basket: Basket, profile?: Profile) {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const form = useAnswers(basket, profile);
  const delivery = useDelivery(form, basket, profile);
  const time = useReadyTime(form, basket);
  const payer = usePayer();

  async function acceptsClashes({ allergy }: Purchase) {
    const message = describeClashes(basket.lines, allergy?.allergens ?? []);
    const title = 'Your order has an allergen that you declared';
    return (
      !message ||
      confirm({
        title,
        message,
        confirmLabel: 'Order anyway',
        cancelLabel: 'Go back',
        danger: true,
      })
    );
  }

  const { submit } = useSubmit(form, async answers => {
    const { readyAt } = time;
    if (!readyAt) return;
    const purchase = purchaseOf(basket, { ...answers, readyAt }, delivery.place.position);
    await payer.withPayer(purchase.customerName, async chosen => {
      Keyboard.dismiss();
      if (await acceptsClashes(purchase)) await dispatch(pay(purchase, chosen));
    });
  });

  const totals = totalsOf(basket.lines, delivery.fulfilment, basket.vendor.deliveryFeePence);
  return { basket, form, delivery, time, payer, totals, submit };
}
