/** @jsxImportSource react */
import { createRoot } from 'react-dom/client';
import type { DevSettings } from '../../webServer';
import './desk.css';
import Inbox from './Inbox';
import Samples from './Samples';

const CARD_LABELS = { accepted: 'Pays', declined: 'Is declined', threeDSecure: 'Asks the bank' };

/** Two separate phones, with the inbox, the test cards and the sample traders beside them. */
export function showDesk(root: HTMLElement, { testCards }: DevSettings) {
  createRoot(root).render(
    <div className="desk">
      <figure>
        <figcaption>Customer’s phone</figcaption>
        <iframe title="Customer’s phone" src="/?phone=customer&googlePay" />
      </figure>
      <figure>
        <figcaption>Trader’s phone</figcaption>
        <iframe title="Trader’s phone" src="/?phone=trader" />
      </figure>
      <div className="panel">
        <h1>Trundle</h1>
        <Samples />
        <h2>Test cards</h2>
        <dl>
          {Object.entries(CARD_LABELS).map(([card, label]) => (
            <div key={card}>
              <dt>{label}</dt>
              <dd>{testCards[card as keyof typeof CARD_LABELS]}</dd>
            </div>
          ))}
        </dl>
        <p>Any future expiry date and any security code.</p>
        <Inbox />
      </div>
    </div>,
  );
}
