import type { Menu, StockEdit } from '@trundle/shared/api/menu';
import { itemsOf, optionsOf } from '@trundle/shared/menuRules';
import type { Result } from '../../services/http';
import { api, route, send } from '../api';

type Context = Parameters<typeof send>[0];

const readApi = api.injectEndpoints({
  endpoints: build => ({
    ownMenu: build.query({ ...route('GET /v1/trader/menu'), providesTags: ['OwnMenu'] }),
  }),
});

const received = (value: Menu) =>
  readApi.util.upsertQueryEntries([{ endpointName: 'ownMenu', arg: undefined, value }]);

const restocked = (id: string, stock: StockEdit) =>
  readApi.util.updateQueryData('ownMenu', undefined, menu => {
    const items = itemsOf(menu);
    const isMeant = (part: { id: string }) => part.id === id;
    Object.assign(items.find(isMeant) ?? items.flatMap(optionsOf).find(isMeant) ?? {}, stock);
  });

/** An edit answers with the whole menu. A refusal may mean that ours is out of date. */
const edit = <Input>(call: { queryFn(input: Input, context: Context): Promise<Result<Menu>> }) => ({
  async queryFn(input: Input, context: Context) {
    const result = await call.queryFn(input, context);
    context.dispatch(result.data ? received(result.data) : api.util.invalidateTags(['OwnMenu']));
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
    addSection: build.mutation(edit(route('POST /v1/trader/sections'))),
    renameSection: build.mutation(edit(route('PUT /v1/trader/sections/:id'))),
    removeSection: build.mutation(edit(route('DELETE /v1/trader/sections/:id'))),
    arrangeSections: build.mutation(edit(route('PUT /v1/trader/menu/order'))),
    arrangeItems: build.mutation(edit(route('PUT /v1/trader/sections/:id/order'))),
    addItem: build.mutation(edit(route('POST /v1/trader/items'))),
    editItem: build.mutation(edit(route('PUT /v1/trader/items/:id'))),
    removeItem: build.mutation(edit(route('DELETE /v1/trader/items/:id'))),
    confirmAllergens: build.mutation(edit(route('POST /v1/trader/menu/confirm-allergens'))),
    setStock: build.mutation<Menu, { of: 'items' | 'options'; id: string; body: StockEdit }>({
      queryFn: ({ of, ...input }, context) =>
        send(context, `PATCH /v1/trader/${of}/:id/stock`, input),
      onQueryStarted({ id, body }, { dispatch, queryFulfilled }) {
        queryFulfilled.catch(dispatch(restocked(id, body)).undo);
      },
      invalidatesTags: ['OwnMenu', 'Menu'],
    }),
  }),
});
