import {
  addedAllergens,
  clashesWith,
  combineAllergens,
  listsAny,
  type Allergen,
  type AllergenInfo,
} from '@trundle/shared/allergens';
import { allergenTags } from '@trundle/shared/allergenWords';
import type { MenuItem } from '@trundle/shared/api/menu';
import { isOptionOnSale, optionsOf, unavoidableClashes } from '@trundle/shared/menuRules';
import { allergenPhrase, onYourList } from './allergenPhrase';

export interface DishWarning {
  severity: 'clash' | 'caution' | 'info';
  message: string;
}

const describeRequired = (info: AllergenInfo) => `A required choice ${allergenPhrase(info)}`;

/** The `optionAllergens` that every valid selection adds to `item`. */
function getRequiredAllergens(item: MenuItem, optionAllergens: AllergenInfo) {
  const tags = allergenTags([...optionAllergens.contains, ...optionAllergens.mayContain]);
  const unavoidable = tags.map(({ allergen }) => unavoidableClashes(item, [allergen]));
  return addedAllergens(item.allergens, combineAllergens(unavoidable));
}

/** Warnings to show with the item's own tags, which exclude its options. Ordered by severity. */
export function listDishWarnings(item: MenuItem, avoided: readonly Allergen[]): DishWarning[] {
  const options = optionsOf(item).filter(isOptionOnSale);
  const optionAllergens = combineAllergens(options.map(option => option.allergens));
  const unavoidable = unavoidableClashes(item, avoided);
  const itemClashes = clashesWith(item.allergens, avoided);
  const requiredClashes = addedAllergens(itemClashes, unavoidable);
  const optionalClashes = addedAllergens(unavoidable, clashesWith(optionAllergens, avoided));
  const otherRequired = addedAllergens(unavoidable, getRequiredAllergens(item, optionAllergens));

  const warnings: DishWarning[] = [];
  if (listsAny(itemClashes)) {
    warnings.push({ severity: 'clash', message: onYourList(itemClashes) });
  }
  if (listsAny(requiredClashes)) {
    warnings.push({ severity: 'clash', message: describeRequired(requiredClashes) });
  }
  if (listsAny(optionalClashes)) {
    const message = `At least one option ${allergenPhrase(optionalClashes)}`;
    warnings.push({ severity: 'caution', message });
  }
  if (listsAny(otherRequired)) {
    warnings.push({ severity: 'caution', message: describeRequired(otherRequired) });
  }
  if (warnings.length === 0 && listsAny(addedAllergens(item.allergens, optionAllergens))) {
    warnings.push({ severity: 'info', message: 'Options can add allergens' });
  }
  return warnings;
}
