import { useFormContext } from 'react-hook-form';
import { View } from 'react-native';
import { FIELDS } from '@trundle/shared/fields';
import FormField from '../../../components/forms/FormField';
import { getNextKeyProps } from '../../../components/forms/getNextKeyProps';
import { KEYBOARDS } from '../../../components/forms/keyboards';
import type { ItemDraft } from '../../../utils/vendor-mode/itemDraft';
import { PRICE_OR_FREE } from '../../../utils/vendor-mode/priceInput';
import AllergenField, { type FoodPath } from './AllergenField';

interface Props {
  path?: FoodPath;
  autoFocus?: boolean;
}

const DISH_LABELS = { name: 'Dish name', price: { label: 'Price (£)', rule: FIELDS.price } };
const OPTION_LABELS = {
  name: 'Option name',
  price: { label: 'Extra (£)', placeholder: 'Free', rule: PRICE_OR_FREE },
};

/** The name, price and allergen fields of the dish or option at `path`. */
export default function FoodFields({ path = '', autoFocus }: Props) {
  const { control, setFocus } = useFormContext<ItemDraft>();
  const labels = path ? OPTION_LABELS : DISH_LABELS;
  return (
    <>
      <View className="flex-row flex-wrap gap-3">
        <FormField
          control={control}
          name={`${path}name`}
          label={labels.name}
          rule={FIELDS.name}
          autoFocus={autoFocus}
          {...getNextKeyProps(() => setFocus(`${path}pricePence`))}
          className="max-w-full grow-[6] basis-scaled-32"
        />
        <FormField
          control={control}
          name={`${path}pricePence`}
          {...labels.price}
          {...KEYBOARDS.decimal}
          className="grow basis-scaled-24"
        />
      </View>
      <AllergenField control={control} path={path} />
    </>
  );
}
