import { addedAllergens, clashesWith, listsAny, UNDECLARED } from '@trundle/shared/allergens';
import type { OrderLine } from '@trundle/shared/api/orders';
import { useConfirm } from '../components/Confirm';
import { selectMyAllergens } from '../store/myAllergens';
import { allergenPhrase } from '../utils/allergenPhrase';
import { formatLineName } from '../utils/formatLineName';
import { useAppSelector } from './useStore';

/** Resolves with whether a line may go in the basket, asking about any clash that it did not have `before`. */
export function useClashQuestion() {
  const avoided = useAppSelector(selectMyAllergens);
  const confirm = useConfirm();
  return async (line: OrderLine, before?: OrderLine) => {
    const clashes = clashesWith(line.allergens, avoided);
    if (!listsAny(addedAllergens(before?.allergens ?? UNDECLARED, clashes))) return true;
    return confirm({
      title: `This ${allergenPhrase(clashes)}`,
      message: `${formatLineName(line)} has something on your allergen list. Add it only if it's for someone else.`,
      confirmLabel: 'Add anyway',
      cancelLabel: "Don't add it",
      danger: true,
    });
  };
}
