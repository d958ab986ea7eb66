import { formatPence } from '@trundle/shared/money';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import { describeDue } from '../../components/orders/orderPhrases';
import Text from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../hooks/useStore';
import { selectOnline } from '../../store/connection';
import { selectPaymentProblem, selectPaymentStage } from '../../store/payment';
import OfflineBanner from '../common/OfflineBanner';
import PaymentCheckBanner from '../common/PaymentCheckBanner';
import { obstacleOf, type Obstacle } from './obstacle';
import type { CheckoutState } from './useCheckout';

interface Props {
  checkout: CheckoutState;
  goTo(where: Obstacle['where']): void;
}

/** The Pay button, or the way to whatever must be mended first. */
export default function PayBar({ checkout, goTo }: Props) {
  const { googlePay } = useServices();
  const online = useAppSelector(selectOnline);
  const stage = useAppSelector(selectPaymentStage);
  const problem = useAppSelector(selectPaymentProblem);
  useAnnouncement(stage === 'paying' ? 'Taking your payment' : undefined);

  const {
    totals,
    time: { readyAt, now },
    delivery: { fulfilment },
    payer,
    submit,
  } = checkout;
  const total = formatPence(totals.totalPence);
  const busy = stage !== 'idle';
  const obstacle = busy ? null : obstacleOf(checkout);
  const warning = obstacle?.why ?? problem;
  const disabled = !online || !readyAt;
  const byGoogle = payer.method === 'google_pay' && !busy;

  const summary = [
    readyAt && describeDue({ fulfilment, readyAt }, now),
    byGoogle && total,
    totals.deliveryFeePence > 0 && `includes ${formatPence(totals.deliveryFeePence)} delivery`,
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <>
      {stage === 'checking' ? (
        <PaymentCheckBanner />
      ) : (
        <OfflineBanner detail="You can pay once you're back online." />
      )}
      {!!warning && <Banner tone="chilli" title={warning} />}
      {obstacle ? (
        <Button label={obstacle.label} look="secondary" onPress={() => goTo(obstacle.where)} />
      ) : (
        <>
          {online && stage !== 'checking' && (
            <Text variant="small" tone="body" maxFontSizeMultiplier={1.3} className="text-center">
              {busy ? 'Taking your payment…' : summary}
            </Text>
          )}
          {byGoogle ? (
            <googlePay.Button onPress={submit} disabled={disabled} />
          ) : (
            <Button
              label={`Pay ${total}`}
              busy={busy}
              disabled={disabled && !busy}
              onPress={submit}
            />
          )}
        </>
      )}
    </>
  );
}
