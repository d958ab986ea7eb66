import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { OrderLine } from '@trundle/shared/api/orders';
import { lineKey } from '@trundle/shared/orderLines';
import { useAppDispatch } from '../../hooks/useStore';
import { lineRemoved, removalUndone } from '../../store/basket';
import { createRemoval, type Basket, type Removal } from '../../store/basketRules';

/** Removes basket lines. The latest removal can be undone until the screen loses focus. */
export function useLineRemoval(basket: Basket | null) {
  const dispatch = useAppDispatch();
  const [removal, setRemoval] = useState<Removal>();

  useFocusEffect(
    useCallback(() => {
      return () => setRemoval(undefined);
    }, []),
  );

  function removeLine(line: OrderLine) {
    if (!basket) return;
    setRemoval(createRemoval(basket, line));
    dispatch(lineRemoved(lineKey(line)));
  }

  function undoRemoval() {
    if (!removal) return;
    dispatch(removalUndone(removal));
    setRemoval(undefined);
  }

  return { removal, removeLine, undoRemoval };
}
