import { useRef } from 'react';
import type { Menu, MenuItem } from '@trundle/shared/api/menu';
import { FIELDS } from '@trundle/shared/fields';
import { itemsOf } from '@trundle/shared/menuRules';
import {
  useAddItemMutation,
  useAddSectionMutation,
  useEditItemMutation,
  useOwnMenuQuery,
} from '../../store/vendor-mode/ownMenuApi';
import { clean } from '../../utils/clean';
import { copyItem, toItemInput, type ItemDraft } from '../../utils/vendor-mode/itemDraft';
import { findSectionByTitle } from '../../utils/vendor-mode/findSectionByTitle';
import { listAdditions } from '../../utils/vendor-mode/matchingOptions';
import { useUpdateMatchingOptions } from './useUpdateMatchingOptions';

/** Updates `item`, or creates a dish when it is undefined. Resolves to the dish's section id. */
export function useSaveItem(menu: Menu, item: MenuItem | undefined) {
  const { refetch } = useOwnMenuQuery();
  const [addSection] = useAddSectionMutation();
  const [addItem] = useAddItemMutation();
  const [editItem] = useEditItemMutation();
  const updateMatchingOptions = useUpdateMatchingOptions();
  const menuBeforeFirstAttempt = useRef<Menu>(undefined);

  async function findOrCreateSection(latest: Menu, titleInput: string) {
    const title = clean(FIELDS.name, titleInput);
    const existingSection = findSectionByTitle(latest, title);
    if (existingSection) return existingSection.id;
    const updatedMenu = await addSection({ body: { title } }).unwrap();
    return findSectionByTitle(updatedMenu, title)?.id ?? '';
  }

  return async (draft: ItemDraft) => {
    // An attempt whose response was lost may have created the dish, so a retry checks for it.
    const latest = menuBeforeFirstAttempt.current ? await refetch().unwrap() : menu;
    menuBeforeFirstAttempt.current ??= menu;
    const previousMenu = menuBeforeFirstAttempt.current;
    const knownIds = itemsOf(previousMenu).map(each => each.id);

    const sectionId = draft.sectionId || (await findOrCreateSection(latest, draft.newSection));
    const body = toItemInput({ ...(item ? draft : copyItem(draft)), sectionId });
    const saved =
      item ?? itemsOf(latest).find(each => each.name === body.name && !knownIds.includes(each.id));
    const request = saved
      ? editItem({ id: saved.id, body: { ...body, revision: saved.revision } })
      : addItem({ body });
    const savedMenu = await request.unwrap();
    menuBeforeFirstAttempt.current = undefined;
    // Not awaited: this dish is saved, so its form closes while the dialog is open.
    updateMatchingOptions(savedMenu, listAdditions(previousMenu, body));
    return sectionId;
  };
}
