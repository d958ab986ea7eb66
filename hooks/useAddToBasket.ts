import type { OrderLine } from '@trundle/shared/api/orders';
import type { TradingSession, Vendor } from '@trundle/shared/api/vendors';
import { useConfirm } from '../components/Confirm';
import { lineAdded, selectBasket } from '../store/basket';
import { dayAndHours } from '../utils/sessionChoice';
import { useNewBasketQuestion } from './useNewBasketQuestion';
import { useNow } from './useNow';
import { useAppDispatch, useAppSelector } from './useStore';

/** Asks before losing a basket or moving it to another day. Resolves with its session, or null if nothing was added. */
export function useAddToBasket() {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const mayReplace = useNewBasketQuestion();
  const basket = useAppSelector(selectBasket);
  const now = useNow();

  async function agreeSession(wanted: TradingSession) {
    const held = basket?.lines.length ? basket.session : wanted;
    if (held.id === wanted.id || held.vendorId !== wanted.vendorId) return wanted;
    const describe = (session: TradingSession) =>
      `${session.placeLabel} (${dayAndHours(session, now)})`;
    const move = await confirm({
      title: 'Move your basket?',
      message: `Your basket is for ${describe(held)}. You are looking at ${describe(wanted)}.`,
      confirmLabel: 'Move my basket',
      cancelLabel: 'Leave it where it is',
    });
    return move ? wanted : held;
  }

  return async (vendor: Vendor, wanted: TradingSession, line: OrderLine) => {
    if (!(await mayReplace(held => held.vendor.id !== vendor.id))) return null;
    const session = await agreeSession(wanted);
    dispatch(lineAdded({ vendor, session, line }));
    return session;
  };
}
