import { clashesWith, hasClash, type Allergen } from '@trundle/shared/allergens';
import type { IsoTime } from '@trundle/shared/api/common';
import type { OrderLine } from '@trundle/shared/api/orders';
import type { Point } from '@trundle/shared/distance';
import { FIELDS } from '@trundle/shared/fields';
import { totalsOf } from '@trundle/shared/money';
import { pitchOf } from '@trundle/shared/trading';
import type { Basket } from '../../store/basketRules';
import type { CheckoutAnswers } from '../../store/checkoutDraft';
import type { Purchase } from '../../store/pay';
import { allergenPhrase } from '../../utils/allergenPhrase';
import { clean } from '../../utils/clean';
import { cleanAddress } from '../../utils/typedAddress';

/** `Taco contains Peanuts.` for each line that clashes, or blank. */
export const describeClashes = (lines: OrderLine[], avoided: Allergen[]) =>
  lines
    .filter(line => hasClash(line.allergens, avoided))
    .map(line => `${line.itemName} ${allergenPhrase(clashesWith(line.allergens, avoided))}.`)
    .join(' ');

function declaredIn({ allergy: { declared, allergens, details, consent } }: CheckoutAnswers) {
  if (!declared) return undefined;
  if (!consent) throw new Error('An allergy can be neither sent nor dropped without consent');
  return { allergens, details: clean(FIELDS.note, details), consent };
}

/** The order exactly as it stands on the screen, from answers that the form has validated. */
export function buildPurchase(
  { vendor, session, lines }: Basket,
  answers: CheckoutAnswers & { readyAt: IsoTime },
  position?: Point,
): Purchase {
  const { fulfilment, readyAt } = answers;
  const { deliveryFeePence, totalPence } = totalsOf(lines, fulfilment, vendor.deliveryFeePence);
  return {
    sessionId: session.id,
    pitch: pitchOf(session),
    lines,
    fulfilment,
    address: fulfilment === 'delivery' ? cleanAddress(answers.address, position) : undefined,
    readyAt,
    note: clean(FIELDS.note, answers.note),
    allergy: declaredIn(answers),
    customerName: clean(FIELDS.name, answers.customerName),
    phone: clean(FIELDS.phone, answers.phone),
    email: clean(FIELDS.email, answers.email),
    deliveryFeePence,
    totalPence,
  };
}
