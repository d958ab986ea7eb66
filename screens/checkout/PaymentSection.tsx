import Section from '../../components/Section';
import Segmented from '../../components/Segmented';
import { useAppDispatch } from '../../hooks/useStore';
import { outcomeSeen } from '../../store/payment';
import CardFields from './CardFields';
import type { PayerChoice } from './usePayer';

const METHODS = [
  { value: 'google_pay', label: 'Google Pay' },
  { value: 'card', label: 'Card' },
] as const;

export default function PaymentSection({ payer }: { payer: PayerChoice }) {
  const dispatch = useAppDispatch();
  return (
    <Section title="Payment" hint="The money is held now, and taken when the vendor accepts.">
      {payer.hasGooglePay && (
        <Segmented
          label="Pay with"
          options={METHODS}
          value={payer.method}
          onChange={payer.choose}
        />
      )}
      {payer.method === 'card' && (
        <CardFields form={payer.cardForm} onType={() => dispatch(outcomeSeen())} />
      )}
    </Section>
  );
}
