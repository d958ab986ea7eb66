import { combineAllergens, UNDECLARED, type AllergenInfo } from '@trundle/shared/allergens';
import type { ItemInput, MenuItem, OptionGroup, OptionInput } from '@trundle/shared/api/menu';
import { FIELDS } from '@trundle/shared/fields';
import { clean } from '../clean';
import { PRICE_OR_FREE, formatPriceInput } from './priceInput';

export interface FoodDraft {
  name: string;
  pricePence: string;
  allergens: AllergenInfo;
}

// Named `savedId` because useFieldArray overwrites each row's `id`.
export interface OptionDraft extends FoodDraft {
  savedId: string | null;
}

export interface GroupDraft extends Pick<OptionGroup, 'name' | 'minChoices' | 'maxChoices'> {
  savedId: string | null;
  options: OptionDraft[];
}

/** The dish form's values. An empty `sectionId` means a section titled `newSection`. */
export interface ItemDraft extends FoodDraft {
  description: string;
  sectionId: string;
  newSection: string;
  groups: GroupDraft[];
}

const EMPTY_FOOD: FoodDraft = { name: '', pricePence: '', allergens: UNDECLARED };

export const EMPTY_OPTION: OptionDraft = { ...EMPTY_FOOD, savedId: null };

export const EMPTY_GROUP: GroupDraft = {
  savedId: null,
  name: '',
  minChoices: 0,
  maxChoices: 1,
  options: [EMPTY_OPTION],
};

export const createEmptyItem = (sectionId = ''): ItemDraft => ({
  ...EMPTY_FOOD,
  description: '',
  sectionId,
  newSection: sectionId ? '' : 'Mains',
  groups: [],
});

const toFoodDraft = ({ name, pricePence, allergens }: OptionInput): FoodDraft => ({
  name,
  pricePence: formatPriceInput(pricePence),
  allergens: combineAllergens([allergens]),
});

export const toGroupDraft = ({
  id,
  name,
  minChoices,
  maxChoices,
  options,
}: OptionGroup): GroupDraft => ({
  savedId: id,
  name,
  minChoices,
  maxChoices,
  options: options.map(option => ({ ...toFoodDraft(option), savedId: option.id })),
});

export const toItemDraft = (item: MenuItem): ItemDraft => ({
  ...createEmptyItem(item.sectionId),
  ...toFoodDraft(item),
  description: item.description,
  groups: item.groups.map(toGroupDraft),
});

export const copyOption = (option: OptionDraft): OptionDraft => ({ ...option, savedId: null });

export const copyGroup = (group: GroupDraft): GroupDraft => ({
  ...group,
  savedId: null,
  options: group.options.map(copyOption),
});

export const copyItem = (item: ItemDraft): ItemDraft => ({
  ...item,
  groups: item.groups.map(copyGroup),
});

const toFoodInput = ({ name, pricePence, allergens }: FoodDraft) => ({
  name: clean(FIELDS.name, name),
  pricePence: clean(PRICE_OR_FREE, pricePence),
  allergens,
});

export const toItemInput = (draft: ItemDraft): ItemInput => ({
  ...toFoodInput(draft),
  sectionId: draft.sectionId,
  description: clean(FIELDS.description, draft.description),
  groups: draft.groups.map(({ savedId, name, minChoices, maxChoices, options }) => ({
    id: savedId ?? undefined,
    name: clean(FIELDS.name, name),
    minChoices,
    maxChoices,
    options: options.map(option => ({ id: option.savedId ?? undefined, ...toFoodInput(option) })),
  })),
});
