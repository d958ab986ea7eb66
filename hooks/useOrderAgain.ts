import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import type { Order, OrderLine } from '@trundle/shared/api/orders';
import { MESSAGES } from '@trundle/shared/messages';
import { lineKey } from '@trundle/shared/orderLines';
import { useToast } from '../components/Toast';
import { asFailure } from '../services/http';
import { basketReplaced } from '../store/basket';
import { basketFromOrder } from '../store/repeatOrder';
import { useNewBasketQuestion } from './useNewBasketQuestion';
import { useAppDispatch } from './useStore';

const contentsOf = (lines: OrderLine[]) => lines.map(line => `${line.qty}×${lineKey(line)}`).join();

/** Rebuilds a past order from today's menu, and opens the basket on whatever has changed. */
export function useOrderAgain() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const toast = useToast();
  const mayReplace = useNewBasketQuestion();
  const [busyOrderId, setBusyOrderId] = useState<string>();
  const running = useRef(false);

  async function orderAgain(order: Order | string) {
    if (running.current) return;
    running.current = true;
    setBusyOrderId(typeof order === 'string' ? order : order.id);
    try {
      const basket = await dispatch(basketFromOrder(order));
      if (!basket) return toast({ message: MESSAGES.notTakingOrders });
      if (basket.lines.length === 0)
        return toast({
          message: 'Nothing from that order is on sale today',
          action: {
            label: 'See menu',
            onPress: () => navigation.navigate('Vendor', { vendorId: basket.vendor.id }),
          },
        });
      if (!(await mayReplace(held => contentsOf(held.lines) !== contentsOf(basket.lines)))) return;
      dispatch(basketReplaced(basket));
      navigation.navigate('Tabs', { screen: 'Basket' }, { pop: true });
    } catch (error) {
      toast({ message: asFailure(error).message });
    } finally {
      running.current = false;
      setBusyOrderId(undefined);
    }
  }

  return { orderAgain, busyOrderId };
}
