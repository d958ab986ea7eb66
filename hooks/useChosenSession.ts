import { featuredSession } from '@trundle/shared/discovery';
import { isListed } from '@trundle/shared/trading';
import { selectBasket } from '../store/basket';
import type { Offer } from '../store/basketRules';
import { sessionToOrderFor } from '../utils/sessionChoice';
import { useNow } from './useNow';
import { useAppSelector } from './useStore';

/** The session that a menu is ordered from: the one asked for, else the basket's, else the next that takes orders. */
export function useChosenSession(offer: Offer, askedId: string | undefined) {
  const now = useNow();
  const basketsId = useAppSelector(state => {
    const basket = selectBasket(state);
    return basket?.lines.length ? basket.session.id : undefined;
  });
  const session =
    offer.sessions.find(each => each.id === askedId && isListed(each, now)) ??
    sessionToOrderFor(offer, now, each => each.id === basketsId) ??
    featuredSession(offer.sessions, now);
  return { session, now };
}
