import { useStore } from 'react-redux';
import { useConfirm } from '../components/Confirm';
import { selectBasket } from '../store/basket';
import { quantityOf } from '../store/basketLines';
import type { Basket } from '../store/basketRules';
import type { RootState } from '../store/slices';
import { countOf } from '../utils/countOf';

/** Resolves with whether to go on. It asks only when there are lines to lose and `wouldLose` says so. */
export function useNewBasketQuestion() {
  const store = useStore<RootState>();
  const confirm = useConfirm();
  return async (wouldLose: (basket: Basket) => boolean) => {
    const basket = selectBasket(store.getState());
    if (!basket?.lines.length || !wouldLose(basket)) return true;
    return confirm({
      title: 'Start a new basket?',
      message: `This removes the ${countOf(quantityOf(basket.lines), 'item')} you chose from ${basket.vendor.name}.`,
      confirmLabel: 'Start a new basket',
      cancelLabel: 'Keep my basket',
    });
  };
}
