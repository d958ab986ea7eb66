import { memo } from 'react';
import { listsAny, type Allergen } from '@trundle/shared/allergens';
import type { MenuOption, OptionGroup } from '@trundle/shared/api/menu';
import { isOptionOnSale } from '@trundle/shared/menuRules';
import { formatPence } from '@trundle/shared/money';
import AllergenTags from '../../components/allergens/AllergenTags';
import ClashNote from '../../components/allergens/ClashNote';
import ChoiceRow from '../../components/ChoiceRow';
import { ADDS_NONE } from '../../utils/allergenPhrase';
import { isPickOne } from '../../utils/choosing';

interface Props {
  group: OptionGroup;
  option: MenuOption;
  avoided: readonly Allergen[];
  checked: boolean;
  /** The group has all the choices that it allows. */
  full: boolean;
  onToggle(group: OptionGroup, id: string): void;
}

const ADDS = { contains: 'Adds', mayContain: 'May add' };

function OptionRow({ group, option, avoided, checked, full, onToggle }: Props) {
  const onSale = isOptionOnSale(option);
  const price = option.pricePence > 0 ? `+${formatPence(option.pricePence)}` : undefined;
  return (
    <ChoiceRow
      role={isPickOne(group) ? 'radio' : 'checkbox'}
      title={option.name}
      detail={option.allergens.none ? ADDS_NONE : undefined}
      aside={onSale ? price : 'Sold out'}
      checked={checked}
      disabled={!checked && (full || !onSale)}
      onPress={() => onToggle(group, option.id)}
    >
      {listsAny(option.allergens) && (
        <AllergenTags info={option.allergens} avoided={avoided} labels={ADDS} />
      )}
      <ClashNote info={option.allergens} avoided={avoided} />
    </ChoiceRow>
  );
}

export default memo(OptionRow);
