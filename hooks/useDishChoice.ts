import { useCallback, useState } from 'react';
import type { MenuItem, OptionGroup } from '@trundle/shared/api/menu';
import type { OrderLine } from '@trundle/shared/api/orders';
import { describeChoiceLimits, isItemOnSale, unmetGroups } from '@trundle/shared/menuRules';
import { buildLine, lineKey } from '@trundle/shared/orderLines';
import { selectBasket } from '../store/basket';
import { getQuantityLimit, withoutLine } from '../store/basketLines';
import { toggleOption } from '../utils/choosing';
import { useAppSelector } from './useStore';

/** The item sheet's state, initialised from `editedLine` when a basket line is being edited. */
export function useDishChoice(item: MenuItem, editedLine?: OrderLine) {
  const [optionIds, setOptionIds] = useState(editedLine?.optionIds ?? []);
  const [quantity, setQuantity] = useState(editedLine?.qty ?? 1);
  const basket = useAppSelector(selectBasket);
  const otherLines = withoutLine(basket?.lines ?? [], editedLine && lineKey(editedLine));
  const { maxQuantity, reason } = getQuantityLimit(otherLines, item, optionIds);
  const line = buildLine(item, optionIds, Math.max(1, Math.min(quantity, maxQuantity)));
  const [unmetGroup] = unmetGroups(item, optionIds);
  const onToggle = useCallback(
    (group: OptionGroup, id: string) => setOptionIds(current => toggleOption(current, group, id)),
    [],
  );

  function getHint() {
    if (!isItemOnSale(item)) return 'Sold out';
    if (unmetGroup) return `${unmetGroup.name}: ${describeChoiceLimits(unmetGroup).toLowerCase()}`;
    return line.qty >= maxQuantity ? reason : undefined;
  }

  return {
    line,
    maxQuantity,
    hasRequiredChoices: !unmetGroup,
    isValid: isItemOnSale(item) && !unmetGroup && maxQuantity > 0,
    /** Why the line is invalid, or why its quantity cannot increase. */
    hint: getHint(),
    setQuantity,
    onToggle,
  };
}
