import { useCallback } from 'react';
import type { MenuItem, MenuOption } from '@trundle/shared/api/menu';
import { useToast } from '../../components/Toast';
import { findMatchingOptions, useSetStockMutation } from '../../store/vendor-mode/ownMenuApi';
import { countOf } from '../../utils/countOf';
import { useAppDispatch } from '../useStore';
import { useTryMutation } from './useTryMutation';

/** Toggles `soldOut` on a dish or option, and offers the same for matching options on other dishes. */
export function useToggleSoldOut() {
  const [setStock] = useSetStockMutation();
  const dispatch = useAppDispatch();
  const tryMutation = useTryMutation();
  const toast = useToast();

  return useCallback(
    (part: MenuItem | MenuOption) => {
      const resource = 'groups' in part ? 'items' : 'options';
      const updateStock = ({ id }: { id: string }) =>
        tryMutation(setStock({ resource, id, body: { soldOut: !part.soldOut } }));
      updateStock(part);
      if (resource === 'items') return;

      const matches = dispatch(findMatchingOptions(part));
      if (matches.length === 0) return;
      toast({
        message: `${part.name} is on ${countOf(matches.length, 'other dish', 'other dishes')}`,
        action: {
          label: part.soldOut ? 'All back on' : 'All sold out',
          onPress: () => matches.forEach(updateStock),
        },
      });
    },
    [tryMutation, dispatch, setStock, toast],
  );
}
