import { configureStore } from '@reduxjs/toolkit';
import type { MenuItem } from '@trundle/shared/api/menu';
import type { OrderLine } from '@trundle/shared/api/orders';
import { itemsOf } from '@trundle/shared/menuRules';
import { buildLine, lineKey } from '@trundle/shared/orderLines';
import {
  basketSlice,
  lineAdded,
  lineEdited,
  lineRemoved,
  offerReceived,
  removalUndone,
} from '../../store/basket';
import { createRemoval, type Offer } from '../../store/basketRules';
import { toggleOption } from '../../utils/choosing';
import type { ApiClient } from './api-client';

/** The item sheet's line after tapping the options at `tapIndices` in the item's first group. */
function buildSheetLine(item: MenuItem, initialOptionIds: string[], tapIndices: number[]) {
  const group = item.groups[0]!;
  let optionIds = initialOptionIds;
  for (const index of tapIndices) {
    optionIds = toggleOption(optionIds, group, group.options[index]!.id);
  }
  return buildLine(item, optionIds, 1);
}

/** Drives the app's basket reducer and item sheet functions without rendering a screen. */
export class AppBasket {
  private readonly store = configureStore({ reducer: basketSlice.reducer });
  private cachedOffer!: Offer;

  constructor(
    private readonly client: ApiClient,
    private readonly vendorId: string,
  ) {}

  get state() {
    return this.store.getState().current!;
  }

  async refreshMenu() {
    const id = this.vendorId;
    const { vendor, sessions } = await this.client.call('GET /v1/vendors/:id', { id });
    const menu = await this.client.call('GET /v1/vendors/:id/menu', { id });
    this.cachedOffer = { vendor, sessions, items: itemsOf(menu) };
    this.store.dispatch(offerReceived(this.cachedOffer));
  }

  /** Returns the line that the item sheet showed. */
  addDish(dishIndex: number, tapIndices: number[]) {
    const { vendor, sessions, items } = this.cachedOffer;
    const line = buildSheetLine(items[dishIndex]!, [], tapIndices);
    this.store.dispatch(lineAdded({ vendor, session: sessions[0]!, line }));
    return line;
  }

  editLine(editedLine: OrderLine, tapIndices: number[]) {
    const item = this.cachedOffer.items.find(({ id }) => id === editedLine.itemId)!;
    const line = buildSheetLine(item, editedLine.optionIds, tapIndices);
    this.store.dispatch(lineEdited({ key: lineKey(editedLine), line }));
  }

  removeAndRestoreLine(line: OrderLine) {
    const removal = createRemoval(this.state, line);
    this.store.dispatch(lineRemoved(lineKey(line)));
    this.store.dispatch(removalUndone(removal));
  }
}
