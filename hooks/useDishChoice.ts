import { useCallback, useState } from 'react';
import type { MenuItem, OptionGroup } from '@trundle/shared/api/menu';
import type { OrderLine } from '@trundle/shared/api/orders';
import { describeChoiceLimits, isItemOnSale, unmetGroups } from '@trundle/shared/menuRules';
import { buildLine, lineKey } from '@trundle/shared/orderLines';
import { selectBasket } from '../store/basket';
import { roomFor, withoutLine } from '../store/basketLines';
import { toggleOption } from '../utils/choosing';
import { useAppSelector } from './useStore';

/** A dish being put together, starting from the basket's `edited` line if there is one. */
export function useDishChoice(item: MenuItem, edited?: OrderLine) {
  const [optionIds, setOptionIds] = useState(edited?.optionIds ?? []);
  const [wanted, setQuantity] = useState(edited?.qty ?? 1);
  const others = withoutLine(useAppSelector(selectBasket)?.lines ?? [], edited && lineKey(edited));
  const { most, why } = roomFor(others, item, optionIds);
  const line = buildLine(item, optionIds, Math.max(1, Math.min(wanted, most)));
  const [unmet] = unmetGroups(item, optionIds);
  const toggle = useCallback(
    (group: OptionGroup, id: string) => setOptionIds(chosen => toggleOption(chosen, group, id)),
    [],
  );

  function hint() {
    if (!isItemOnSale(item)) return 'Sold out';
    if (unmet) return `${unmet.name}: ${describeChoiceLimits(unmet).toLowerCase()}`;
    return line.qty >= most ? why : undefined;
  }

  return {
    line,
    most,
    ready: isItemOnSale(item) && !unmet && most > 0,
    /** Why it cannot be added, or why no more can. */
    hint: hint(),
    setQuantity,
    toggle,
  };
}
