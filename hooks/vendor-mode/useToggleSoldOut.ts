import { useCallback } from 'react';
import type { MenuItem, MenuOption } from '@trundle/shared/api/menu';
import { useToast } from '../../components/Toast';
import { asFailure } from '../../services/http';
import { findMatchingOptions, useSetStockMutation } from '../../store/vendor-mode/ownMenuApi';
import { countOf } from '../../utils/countOf';
import { useAppDispatch } from '../useStore';

/** Toggles `soldOut` on a dish or option, and offers the same for matching options elsewhere. */
export function useToggleSoldOut() {
  // No mutation state is selected, so a request does not re-render the caller's list.
  const [setStock] = useSetStockMutation({ selectFromResult: () => ({}) });
  const dispatch = useAppDispatch();
  const toast = useToast();

  return useCallback(
    (part: MenuItem | MenuOption) => {
      const resource = 'groups' in part ? 'items' : 'options';

      async function updateStock({ id }: { id: string }) {
        const { error } = await setStock({ resource, id, body: { soldOut: !part.soldOut } });
        if (!error) return;
        const state = part.soldOut ? 'sold out' : 'on sale';
        toast({ message: `${part.name} is still ${state}. ${asFailure(error).message}` });
      }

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
    [dispatch, setStock, toast],
  );
}
