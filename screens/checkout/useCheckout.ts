import { Keyboard } from 'react-native';
import type { Profile } from '@trundle/shared/api/account';
import { totalsOf } from '@trundle/shared/money';
import { useConfirm } from '../../components/Confirm';
import { useAppDispatch } from '../../hooks/useStore';
import { useSubmit } from '../../hooks/useSubmit';
import type { Basket } from '../../store/basketRules';
import type { CheckoutAnswers } from '../../store/checkoutDraft';
import { pay, type Purchase } from '../../store/pay';
import { buildPurchase, describeClashes } from './purchase';
import { useAnswers } from './useAnswers';
import { useDelivery } from './useDelivery';
import { usePayer } from './usePayer';
import { useReadyTime } from './useReadyTime';

export type CheckoutState = ReturnType<typeof useCheckout>;

/** Top to bottom. The form's own order is mount order, which differs for conditional fields. */
const FIELD_ORDER = [
  'address.line1',
  'address.town',
  'address.postcode',
  'customerName',
  'phone',
  'email',
  'allergy.details',
  'allergy.consent',
  'note',
  'clearedNote',
] as const;

export function useCheckout(basket: Basket, profile?: Profile) {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const form = useAnswers(basket, profile);
  const delivery = useDelivery(form, basket, profile);
  const readyTime = useReadyTime(form, basket);
  const payer = usePayer();

  async function confirmClashes({ allergy }: Purchase) {
    const message = describeClashes(basket.lines, allergy?.allergens ?? []);
    if (!message) return true;
    return confirm({
      title: 'Your order has an allergen that you declared',
      message,
      confirmLabel: 'Order anyway',
      cancelLabel: 'Go back',
      danger: true,
    });
  }

  async function placeOrder(formValues: CheckoutAnswers) {
    const { readyAt } = readyTime;
    if (!readyAt) return;
    const purchase = buildPurchase(basket, { ...formValues, readyAt }, delivery.place.position);
    const validPayer = await payer.getPayer(purchase.customerName);
    if (!validPayer) return;
    Keyboard.dismiss();
    if (await confirmClashes(purchase)) await dispatch(pay(purchase, validPayer));
  }

  const submission = useSubmit(form, placeOrder);
  async function submitForm() {
    await submission.submit();
    const firstInvalidField = FIELD_ORDER.find(name => form.getFieldState(name).invalid);
    if (firstInvalidField) form.setFocus(firstInvalidField);
  }

  const totals = totalsOf(basket.lines, delivery.fulfilment, basket.vendor.deliveryFeePence);
  return { basket, form, delivery, readyTime, payer, totals, submitForm };
}
