import { memo } from 'react';
import { listsAny, type Allergen } from '@trundle/shared/allergens';
import { ADDS_NONE_OF_THE_14, OPTION_LEVEL_LABELS } from '@trundle/shared/allergenWords';
import type { MenuOption, OptionGroup } from '@trundle/shared/api/menu';
import { isOptionOnSale } from '@trundle/shared/menuRules';
import { formatPence } from '@trundle/shared/money';
import AllergenTags from '../../components/allergens/AllergenTags';
import ClashNote from '../../components/allergens/ClashNote';
import ChoiceRow from '../../components/ChoiceRow';
import { isPickOne } from '../../utils/choosing';

interface Props {
  group: OptionGroup;
  option: MenuOption;
  avoided: readonly Allergen[];
  checked: boolean;
  /** The group has reached `maxChoices`. */
  isGroupFull: boolean;
  onToggle(group: OptionGroup, id: string): void;
}

function OptionRow({ group, option, avoided, checked, isGroupFull, onToggle }: Props) {
  const isOnSale = isOptionOnSale(option);
  const price = option.pricePence > 0 ? `+${formatPence(option.pricePence)}` : undefined;
  return (
    <ChoiceRow
      role={isPickOne(group) ? 'radio' : 'checkbox'}
      title={option.name}
      detail={option.allergens.none ? ADDS_NONE_OF_THE_14 : undefined}
      aside={isOnSale ? price : 'Sold out'}
      checked={checked}
      disabled={!checked && (isGroupFull || !isOnSale)}
      onPress={() => onToggle(group, option.id)}
    >
      {listsAny(option.allergens) && (
        <AllergenTags info={option.allergens} avoided={avoided} labels={OPTION_LEVEL_LABELS} />
      )}
      <ClashNote info={option.allergens} avoided={avoided} />
    </ChoiceRow>
  );
}

export default memo(OptionRow);
