import { addedAllergens, combineAllergens, listsAny } from '@trundle/shared/allergens';
import { FIELDS } from '@trundle/shared/fields';
import {
  copyGroup,
  copyOption,
  type FoodDraft,
  type GroupDraft,
  type ItemDraft,
} from './itemDraft';
import { isJsonEqual, mergeEdits } from './mergeEdits';
import { PRICE_OR_FREE } from './priceInput';

/** Like `mergeEdits`, but an allergen added in `remote` is kept even if `local` changed the list. */
export function mergeFoodEdits<Food extends Pick<FoodDraft, 'allergens'>>(
  base: Food,
  local: Food,
  remote: Food,
): Food {
  const merged = mergeEdits(base, local, remote);
  const added = addedAllergens(base.allergens, remote.allergens);
  if (!listsAny(added)) return merged;
  return { ...merged, allergens: combineAllergens([merged.allergens, added]) };
}

/** Normalises names and prices and omits ids, so that a row serialises the same once saved. */
const serialiseRow = (row: object) =>
  JSON.stringify(row, (key, value) => {
    if (key === 'pricePence') return PRICE_OR_FREE(value).value;
    if (key === 'name') return FIELDS.name(value).value;
    return key === 'savedId' ? undefined : value;
  });

function mergeRowEdits<Row extends { savedId: string | null }>(
  [base, local, remote]: [Row[], Row[], Row[]],
  mergeRow: typeof mergeEdits<Row>,
  copyRow: (row: Row) => Row,
): Row[] {
  if (isJsonEqual(base, local)) return remote;
  const findRow = (rows: Row[], { savedId }: Row) => rows.find(row => row.savedId === savedId);
  const addedRemotely = remote.filter(row => !findRow(base, row));

  const mergedRows = local.flatMap(localRow => {
    const baseRow = findRow(base, localRow);
    if (!baseRow) {
      // After a save whose response was lost, a new local row also appears in `remote`.
      const isAlreadySaved = addedRemotely.some(
        row => serialiseRow(row) === serialiseRow(localRow),
      );
      return isAlreadySaved ? [] : [localRow];
    }
    const remoteRow = findRow(remote, localRow);
    if (remoteRow) return [mergeRow(baseRow, localRow, remoteRow)];
    // A row deleted remotely is recreated only if it has local edits.
    return isJsonEqual(baseRow, localRow) ? [] : [copyRow(localRow)];
  });
  return [...mergedRows, ...addedRemotely];
}

const mergeGroupEdits = (base: GroupDraft, local: GroupDraft, remote: GroupDraft) => ({
  ...mergeEdits(base, local, remote),
  options: mergeRowEdits([base.options, local.options, remote.options], mergeFoodEdits, copyOption),
});

/** `mergeEdits` for a dish, applied recursively to its groups and options. */
export const mergeItemEdits = (base: ItemDraft, local: ItemDraft, remote: ItemDraft) => ({
  ...mergeFoodEdits(base, local, remote),
  groups: mergeRowEdits([base.groups, local.groups, remote.groups], mergeGroupEdits, copyGroup),
});
