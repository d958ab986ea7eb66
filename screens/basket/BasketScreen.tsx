import Screen from '../../components/Screen';
import Spinner from '../../components/Spinner';
import { useHasPainted } from '../../components/useValueAfterPaint';
import { useCheckedBasket } from '../../hooks/useCheckedBasket';
import BasketContent from './BasketContent';

/** Holds the focus and request subscriptions, so that their updates skip the memoised content. */
export default function BasketScreen() {
  const { basket, offer, query } = useCheckedBasket();
  const hasPainted = useHasPainted();
  if (!hasPainted)
    return (
      <Screen title="Basket">
        <Spinner />
      </Screen>
    );
  return <BasketContent basket={basket} offer={offer} query={query} />;
}
