import type { AllergenInfo } from '../allergens';
import type { IsoTime } from './common';

export interface MenuOption {
  id: string;
  name: string;
  pricePence: number;
  allergens: AllergenInfo;
  soldOut: boolean;
}

export interface OptionGroup {
  id: string;
  name: string;
  minChoices: number;
  maxChoices: number;
  options: MenuOption[];
}

export interface MenuItem {
  id: string;
  sectionId: string;
  name: string;
  description: string;
  pricePence: number;
  allergens: AllergenInfo;
  soldOut: boolean;
  /** Null when portions are not counted. */
  portionsLeft: number | null;
  /** Rises with each edit of the item's content, so that an older form cannot undo a newer one. */
  revision: number;
  groups: OptionGroup[];
}

export interface MenuSection {
  id: string;
  title: string;
  items: MenuItem[];
}

/** Every list is in the vendor's order. */
export interface Menu {
  vendorId: string;
  sections: MenuSection[];
  allergensConfirmedAt: IsoTime | null;
}

/** With an id it edits that option; without, it adds one. The same goes for a group. */
export interface OptionInput extends Pick<MenuOption, 'name' | 'pricePence' | 'allergens'> {
  id?: string;
}

export interface GroupInput extends Pick<OptionGroup, 'name' | 'minChoices' | 'maxChoices'> {
  id?: string;
  options: OptionInput[];
}

/** Stock is set apart, so that saving a form never undoes a sale. */
export interface ItemInput extends Pick<
  MenuItem,
  'sectionId' | 'name' | 'description' | 'pricePence' | 'allergens'
> {
  groups: GroupInput[];
}

export interface ItemEdit extends ItemInput {
  /** The revision that was edited; `conflict` if the item has moved on. */
  revision: number;
}

export type StockEdit = Partial<Pick<MenuItem, 'soldOut' | 'portionsLeft'>>;

export interface SectionInput {
  title: string;
}

export interface Arrangement {
  ids: string[];
}

/** Each trader route answers with the trader's whole menu, undeclared drafts included. */
export interface MenuRoutes {
  'GET /v1/vendors/:id/menu': { reply: Menu };
  /** An HTML page to print. */
  'GET /v1/vendors/:id/allergen-chart': { reply: string };
  'GET /v1/trader/menu': { reply: Menu };
  'POST /v1/trader/menu/confirm-allergens': { reply: Menu };
  'PUT /v1/trader/menu/order': { body: Arrangement; reply: Menu };
  'POST /v1/trader/sections': { body: SectionInput; reply: Menu };
  'PUT /v1/trader/sections/:id': { body: SectionInput; reply: Menu };
  'PUT /v1/trader/sections/:id/order': { body: Arrangement; reply: Menu };
  /** Refused while the section has items. */
  'DELETE /v1/trader/sections/:id': { reply: Menu };
  'POST /v1/trader/items': { body: ItemInput; reply: Menu };
  'PUT /v1/trader/items/:id': { body: ItemEdit; reply: Menu };
  'DELETE /v1/trader/items/:id': { reply: Menu };
  'PATCH /v1/trader/items/:id/stock': { body: StockEdit; reply: Menu };
  'PATCH /v1/trader/options/:id/stock': { body: Pick<MenuOption, 'soldOut'>; reply: Menu };
}
