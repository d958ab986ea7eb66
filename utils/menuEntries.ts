import { listsAny, type Allergen } from '@trundle/shared/allergens';
import type { Menu, MenuItem } from '@trundle/shared/api/menu';
import { itemsOf, unavoidableClashes } from '@trundle/shared/menuRules';

export type MenuEntry =
  | { type: 'sectionBar'; id: string }
  | { type: 'heading'; id: string; title: string }
  | { type: 'dish'; id: string; item: MenuItem };

export interface SectionAnchor {
  id: string;
  title: string;
  /** The index of the section's heading in the entries. */
  index: number;
}

/** Flattens `menu` for a list, omitting dishes that cannot be ordered without one of `hiddenAllergens`. */
export function buildMenuEntries(menu: Menu, hiddenAllergens: readonly Allergen[]) {
  const isVisible = (item: MenuItem) =>
    hiddenAllergens.length === 0 || !listsAny(unavoidableClashes(item, hiddenAllergens));
  const visibleSections = menu.sections
    .map(section => ({ ...section, items: section.items.filter(isVisible) }))
    .filter(section => section.items.length > 0);

  const entries: MenuEntry[] = [];
  const anchors: SectionAnchor[] = [];
  if (visibleSections.length > 1) entries.push({ type: 'sectionBar', id: 'sectionBar' });
  for (const { id, title, items } of visibleSections) {
    anchors.push({ id, title, index: entries.length });
    entries.push({ type: 'heading', id, title });
    for (const item of items) entries.push({ type: 'dish', id: item.id, item });
  }

  const hiddenCount = itemsOf(menu).length - itemsOf({ sections: visibleSections }).length;
  return { entries, anchors, hiddenCount };
}
