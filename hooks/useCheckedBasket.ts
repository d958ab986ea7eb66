import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useValueAfterPaint } from '../components/useValueAfterPaint';
import { offerReceived, selectBasket, selectBasketCount } from '../store/basket';
import { useOffer } from './useOffer';
import { useAppDispatch, useAppSelector } from './useStore';

/**
 * Returns the basket, revalidated against the current menu while its screen is focused. During
 * checkout it is not, because portions held for the customer's own payment would appear sold out.
 */
export function useCheckedBasket() {
  const dispatch = useAppDispatch();
  const basket = useAppSelector(selectBasket);
  const itemCount = useAppSelector(selectBasketCount);
  // Delayed by a frame, so that navigation paints before the whole basket re-renders.
  const isFocused = useValueAfterPaint(useIsFocused());
  const { offer, query } = useOffer(isFocused && itemCount > 0 ? basket?.vendor.id : undefined);

  // An undone or edited line may be older than the last check.
  const serializedLines = JSON.stringify(basket?.lines);
  useEffect(() => {
    if (offer) dispatch(offerReceived(offer));
  }, [dispatch, offer, serializedLines]);

  return { basket, offer, query };
}
