import { current } from '@reduxjs/toolkit';
import type { QueryReturnValue } from '@reduxjs/toolkit/query';
import type { Menu, MenuItem, MenuOption, StockEdit } from '@trundle/shared/api/menu';
import { searchKey } from '@trundle/shared/discovery';
import { itemsOf, optionsOf } from '@trundle/shared/menuRules';
import type { Failure } from '../../services/http';
import { api, route, send } from '../api';
import type { Thunk } from '../slices';

type Context = Parameters<typeof send>[0];

const readApi = api.injectEndpoints({
  endpoints: build => ({
    ownMenu: build.query({ ...route('GET /v1/trader/menu'), providesTags: ['OwnMenu'] }),
  }),
});

const cacheMenu = (value: Menu) =>
  readApi.util.upsertQueryEntries([{ endpointName: 'ownMenu', arg: undefined, value }]);

const selectOwnMenu = readApi.endpoints.ownMenu.select();

/** Refetches the menu without subscribing, so it needs no mounted component. */
export const refetchOwnMenu = () =>
  readApi.endpoints.ownMenu.initiate(undefined, { subscribe: false, forceRefetch: true });

const findPart = (item: MenuItem, id: string) =>
  [item, ...optionsOf(item)].find(part => part.id === id);

/** Applies `stock` to the cached dish or option with `id`. */
const patchCachedStock = (id: string, stock: StockEdit) =>
  readApi.util.updateQueryData('ownMenu', undefined, draft => {
    // Searches a snapshot, because reading the draft creates a proxy for every dish and option.
    current(draft).sections.forEach((section, sectionIndex) => {
      const itemIndex = section.items.findIndex(item => findPart(item, id));
      const draftItem = draft.sections[sectionIndex]?.items[itemIndex];
      const draftPart = draftItem && findPart(draftItem, id);
      if (draftPart) Object.assign(draftPart, stock);
    });
  });

/** Finds the cached menu's other options with the same `name` and `soldOut` value. */
export const findMatchingOptions =
  ({ id, name, soldOut }: MenuOption): Thunk<MenuOption[]> =>
  (_, getState) => {
    const menu = selectOwnMenu(getState()).data;
    if (!menu) return [];
    const nameKey = searchKey(name);
    return itemsOf(menu)
      .flatMap(optionsOf)
      .filter(
        other => other.id !== id && other.soldOut === soldOut && searchKey(other.name) === nameKey,
      );
  };

type MenuResult = QueryReturnValue<Menu, Failure, undefined>;

/** Caches the whole menu that an edit returns. On an error, refetches it, as it may be stale. */
const defineMenuEdit = <Input>(endpoint: {
  queryFn(input: Input, context: Context): Promise<MenuResult>;
}) => ({
  async queryFn(input: Input, context: Context): Promise<MenuResult> {
    const result = await endpoint.queryFn(input, context);
    context.dispatch(result.data ? cacheMenu(result.data) : api.util.invalidateTags(['OwnMenu']));
    return result;
  },
  invalidatesTags: ['Menu' as const],
});

export const {
  useOwnMenuQuery,
  useAddSectionMutation,
  useRenameSectionMutation,
  useRemoveSectionMutation,
  useArrangeSectionsMutation,
  useArrangeItemsMutation,
  useAddItemMutation,
  useEditItemMutation,
  useRemoveItemMutation,
  useConfirmAllergensMutation,
  useSetStockMutation,
} = readApi.injectEndpoints({
  endpoints: build => ({
    addSection: build.mutation(defineMenuEdit(route('POST /v1/trader/sections'))),
    renameSection: build.mutation(defineMenuEdit(route('PUT /v1/trader/sections/:id'))),
    removeSection: build.mutation(defineMenuEdit(route('DELETE /v1/trader/sections/:id'))),
    arrangeSections: build.mutation(defineMenuEdit(route('PUT /v1/trader/menu/order'))),
    arrangeItems: build.mutation(defineMenuEdit(route('PUT /v1/trader/sections/:id/order'))),
    addItem: build.mutation(defineMenuEdit(route('POST /v1/trader/items'))),
    editItem: build.mutation(defineMenuEdit(route('PUT /v1/trader/items/:id'))),
    removeItem: build.mutation(defineMenuEdit(route('DELETE /v1/trader/items/:id'))),
    confirmAllergens: build.mutation(
      defineMenuEdit(route('POST /v1/trader/menu/confirm-allergens')),
    ),
    setStock: build.mutation<Menu, { resource: 'items' | 'options'; id: string; body: StockEdit }>({
      queryFn: ({ resource, ...input }, context) =>
        send(context, `PATCH /v1/trader/${resource}/:id/stock`, input),
      onQueryStarted({ id, body }, { dispatch, queryFulfilled }) {
        const patch = dispatch(patchCachedStock(id, body));
        queryFulfilled.catch(patch.undo);
      },
      invalidatesTags: ['OwnMenu', 'Menu'],
    }),
  }),
});
