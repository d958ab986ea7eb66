import LoadingScreen from '../../components/LoadingScreen';
import { useHasPainted } from '../../components/useValueAfterPaint';
import { useCheckedBasket } from '../../hooks/useCheckedBasket';
import BasketContent from './BasketContent';

/** Holds the focus and request subscriptions, so that their updates skip the memoised content. */
export default function BasketScreen() {
  const { basket, offer, query } = useCheckedBasket();
  const hasPainted = useHasPainted();
  if (!hasPainted) return <LoadingScreen title="Basket" />;
  return <BasketContent basket={basket} offer={offer} query={query} />;
}
