import type { OrderLine } from '@trundle/shared/api/orders';
import type { TradingSession } from '@trundle/shared/api/vendors';
import { useConfirm } from '../components/Confirm';
import { lineAdded, offerReceived, selectBasket } from '../store/basket';
import type { Offer } from '../store/basketRules';
import { dayAndHours } from '../utils/sessionChoice';
import { useNewBasketQuestion } from './useNewBasketQuestion';
import { useNow } from './useNow';
import { useAppDispatch, useAppSelector } from './useStore';

/**
 * `confirmAddition` asks about any replacement of the basket or change of its session. It resolves
 * with the session to pass to `addLine`, or null if the customer cancelled.
 */
export function useAddToBasket() {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const confirmReplacement = useNewBasketQuestion();
  const basket = useAppSelector(selectBasket);
  const now = useNow();

  const describeSession = (session: TradingSession) =>
    `${session.placeLabel} (${dayAndHours(session, now)})`;

  async function resolveSession(requested: TradingSession) {
    const current = basket?.lines.length ? basket.session : requested;
    if (current.id === requested.id || current.vendorId !== requested.vendorId) return requested;
    const shouldMove = await confirm({
      title: 'Move your basket?',
      message: `Your basket is for ${describeSession(current)}. You are looking at ${describeSession(requested)}.`,
      confirmLabel: 'Move my basket',
      cancelLabel: 'Leave it where it is',
    });
    return shouldMove ? requested : current;
  }

  async function confirmAddition(requestedSession: TradingSession) {
    const { vendorId } = requestedSession;
    if (!(await confirmReplacement(current => current.vendor.id !== vendorId))) return null;
    return resolveSession(requestedSession);
  }

  function addLine(offer: Offer, session: TradingSession, line: OrderLine) {
    dispatch(lineAdded({ vendor: offer.vendor, session, line }));
    // `line` may have merged into an equal line that holds older allergens.
    dispatch(offerReceived(offer));
  }

  return { confirmAddition, addLine };
}
