import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useValueAfterPaint } from '../components/useValueAfterPaint';
import { offerReceived, selectBasket, selectBasketCount } from '../store/basket';
import { useOffer } from './useOffer';
import { useAppDispatch, useAppSelector } from './useStore';

export type CheckedBasket = ReturnType<typeof useCheckedBasket>;

/**
 * Returns the basket, revalidated against the current menu while its screen is focused. During
 * checkout it is not, because portions held for the customer's own payment would appear sold out.
 */
export function useCheckedBasket() {
  const dispatch = useAppDispatch();
  const basket = useAppSelector(selectBasket);
  const itemCount = useAppSelector(selectBasketCount);
  const isFocused = useIsFocused();
  // Delayed by a frame, so that navigation paints before the whole basket re-renders.
  const shouldCheck = useValueAfterPaint(isFocused) && itemCount > 0;
  const { offer, query } = useOffer(shouldCheck ? basket?.vendor.id : undefined);
  // Rendered only while the screen is hidden, so that adding a dish on a menu paints first.
  const delayedBasket = useValueAfterPaint(basket);

  // An undone or edited line may be older than the last check.
  const serializedLines = JSON.stringify(basket?.lines);
  useEffect(() => {
    if (offer) dispatch(offerReceived(offer));
  }, [dispatch, offer, serializedLines]);

  return { basket: isFocused ? basket : delayedBasket, offer, query };
}
