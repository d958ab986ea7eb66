import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { offerReceived, selectBasket, selectBasketCount } from '../store/basket';
import { useOffer } from './useOffer';
import { useAppDispatch, useAppSelector } from './useStore';

/**
 * The basket, held against today's menu while its screen is in front. Behind checkout it rests, or
 * the portions held for the customer's own payment would look sold out.
 */
export function useCheckedBasket() {
  const dispatch = useAppDispatch();
  const basket = useAppSelector(selectBasket);
  const count = useAppSelector(selectBasketCount);
  const { offer, query } = useOffer(useIsFocused() && count > 0 ? basket?.vendor.id : undefined);

  // An undone or edited line may be older than the last check.
  const contents = JSON.stringify(basket?.lines);
  useEffect(() => {
    if (offer) dispatch(offerReceived(offer));
  }, [dispatch, offer, contents]);

  return { basket, offer, query };
}
