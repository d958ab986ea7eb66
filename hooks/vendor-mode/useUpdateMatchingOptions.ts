import type { Menu, MenuItem } from '@trundle/shared/api/menu';
import { useConfirm } from '../../components/Confirm';
import { useToast } from '../../components/Toast';
import { refetchOwnMenu, useEditItemMutation } from '../../store/vendor-mode/ownMenuApi';
import { allergenPhrase } from '../../utils/allergenPhrase';
import { countOf } from '../../utils/countOf';
import { toItemDraft, toItemInput } from '../../utils/vendor-mode/itemDraft';
import {
  applyAdditions,
  listOutdatedItems,
  needsAddition,
  type AllergenAddition,
} from '../../utils/vendor-mode/matchingOptions';
import { useAppDispatch } from '../useStore';

// One name per line, because a name can contain a comma.
const formatNames = (items: MenuItem[]) => items.map(item => `• ${item.name}`).join('\n');

function buildUpdateQuestion(items: MenuItem[], additions: AllergenAddition[]) {
  const changes = additions
    .filter(addition => items.some(item => needsAddition(item, addition)))
    .map(addition => `${addition.name} now ${allergenPhrase(addition.allergens)}.`);
  return {
    title: `Update ${countOf(items.length, 'other dish', 'other dishes')}?`,
    message: `${changes.join(' ')} That isn't declared yet on:\n${formatNames(items)}`,
    confirmLabel: items.length === 1 ? 'Add to that dish' : 'Add to them all',
    cancelLabel: "Don't add",
  };
}

const buildRetryQuestion = (failedItems: MenuItem[]) => ({
  title: `${countOf(failedItems.length, "dish wasn't", "dishes weren't")} updated`,
  message: `Customers may still see the old allergens on:\n${formatNames(failedItems)}`,
  confirmLabel: 'Try again',
});

/**
 * Offers to copy `additions` to the options of the same name in `savedMenu`. The returned function
 * keeps working after the calling component unmounts.
 */
export function useUpdateMatchingOptions() {
  const [editItem] = useEditItemMutation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const toast = useToast();

  /** Resolves to the dishes that could not be saved. */
  async function saveAdditions(menu: Menu, additions: AllergenAddition[]) {
    const failedItems: MenuItem[] = [];
    for (const item of listOutdatedItems(menu, additions)) {
      const input = toItemInput(toItemDraft(applyAdditions(item, additions)));
      const { error } = await editItem({
        id: item.id,
        body: { ...input, revision: item.revision },
      });
      if (error) failedItems.push(item);
    }
    return failedItems;
  }

  return async (savedMenu: Menu, additions: AllergenAddition[]) => {
    const items = listOutdatedItems(savedMenu, additions);
    if (items.length === 0) return;
    if (!(await confirm(buildUpdateQuestion(items, additions)))) return;

    let failedItems = await saveAdditions(savedMenu, additions);
    while (failedItems.length > 0) {
      if (!(await confirm(buildRetryQuestion(failedItems)))) return;
      const { data: latestMenu = savedMenu } = await dispatch(refetchOwnMenu());
      failedItems = await saveAdditions(latestMenu, additions);
    }
    toast({ message: `Allergens updated on ${countOf(items.length, 'dish', 'dishes')}` });
  };
}
