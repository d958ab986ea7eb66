import Banner from '../../components/Banner';
import Button from '../../components/Button';
import FooterNotice from '../../components/FooterNotice';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useAppSelector } from '../../hooks/useStore';
import { selectOnline } from '../../store/connection';
import { selectPaymentProblem, selectPaymentStage } from '../../store/payment';
import OfflineBanner from '../common/OfflineBanner';
import PaymentCheckBanner from '../common/PaymentCheckBanner';
import type { CheckoutBlocker } from './checkoutBlocker';
import PayButton from './PayButton';
import type { CheckoutState } from './useCheckout';

const PAYING_LABEL = 'Taking your payment';

interface Props {
  checkout: CheckoutState;
  blocker: CheckoutBlocker | null;
  onBlockerPress(): void;
}

/** The footer: at most one banner, above the Pay button or the action that resolves `blocker`. */
export default function PayBar({ checkout, blocker, onBlockerPress }: Props) {
  const isOnline = useAppSelector(selectOnline);
  const stage = useAppSelector(selectPaymentStage);
  const paymentError = useAppSelector(selectPaymentProblem);
  useAnnouncement(stage === 'paying' ? PAYING_LABEL : undefined);

  function renderBanner() {
    const errorMessage = blocker?.message ?? paymentError;
    if (stage === 'checking') return <PaymentCheckBanner />;
    if (!isOnline)
      return <OfflineBanner detail={errorMessage ?? "You can pay once you're back online."} />;
    if (errorMessage) return <Banner tone="chilli" title={errorMessage} />;
    return null;
  }

  function renderButton() {
    if (stage === 'paying')
      return <Button label={PAYING_LABEL} busy onPress={checkout.submitForm} />;
    if (stage === 'checking') return <Button label="Checking" busy onPress={checkout.submitForm} />;
    if (blocker)
      return <Button label={blocker.actionLabel} look="secondary" onPress={onBlockerPress} />;
    return <PayButton checkout={checkout} />;
  }

  const banner = renderBanner();
  return (
    <>
      {banner && <FooterNotice>{banner}</FooterNotice>}
      {renderButton()}
    </>
  );
}
