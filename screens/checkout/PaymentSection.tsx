import Section from '../../components/Section';
import Segmented from '../../components/Segmented';
import CardFields from './CardFields';
import type { PayerChoice } from './usePayer';

const METHODS = [
  { value: 'google_pay', label: 'Google Pay' },
  { value: 'card', label: 'Card' },
] as const;

export default function PaymentSection({ payer }: { payer: PayerChoice }) {
  return (
    <Section title="Payment" hint="Held now, and only taken if the vendor accepts.">
      {payer.hasGooglePay && (
        <Segmented
          label="Pay with"
          options={METHODS}
          value={payer.method}
          onChange={method => payer.selectMethod(method)}
        />
      )}
      {payer.method === 'card' && <CardFields form={payer.cardForm} />}
    </Section>
  );
}
