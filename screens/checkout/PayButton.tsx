import { formatPence } from '@trundle/shared/money';
import Button from '../../components/Button';
import { describeDue } from '../../components/orders/orderPhrases';
import Text from '../../components/Text';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../hooks/useStore';
import { selectOnline } from '../../store/connection';
import type { CheckoutState } from './useCheckout';

/** The card or Google Pay button, under a summary of the ready time and the delivery fee. */
export default function PayButton({ checkout }: { checkout: CheckoutState }) {
  const { totals, readyTime, delivery, payer, submitForm } = checkout;
  const { readyAt, now } = readyTime;
  const { googlePay } = useServices();
  const isOnline = useAppSelector(selectOnline);
  const isDisabled = !isOnline || !readyAt;
  const usesGooglePay = payer.method === 'google_pay';
  const total = formatPence(totals.totalPence);

  const summaryParts = [];
  if (readyAt) summaryParts.push(describeDue({ fulfilment: delivery.fulfilment, readyAt }, now));
  else summaryParts.push('Finding the earliest time…');
  // Google's button cannot show an amount.
  if (usesGooglePay) summaryParts.push(total);
  if (totals.deliveryFeePence > 0)
    summaryParts.push(`includes ${formatPence(totals.deliveryFeePence)} delivery`);

  return (
    <>
      <Text
        variant={usesGooglePay ? 'label' : 'small'}
        tone="body"
        maxFontSizeMultiplier={1.3}
        className="text-center"
      >
        {summaryParts.join(' · ')}
      </Text>
      {usesGooglePay ? (
        <googlePay.Button onPress={submitForm} disabled={isDisabled} />
      ) : (
        <Button label={`Pay ${total}`} disabled={isDisabled} onPress={submitForm} />
      )}
    </>
  );
}
