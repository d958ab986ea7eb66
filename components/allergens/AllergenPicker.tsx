import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { ALLERGEN_LABELS, ALLERGENS, type Allergen } from '@trundle/shared/allergens';
import Chip from '../Chip';
import { ALLERGEN_ICONS } from './allergenIcons';

interface Props {
  label: string;
  value: readonly Allergen[];
  onChange(value: Allergen[]): void;
}

export default function AllergenPicker({ label, value, onChange }: Props) {
  const toggle = (allergen: Allergen) =>
    onChange(ALLERGENS.filter(each => value.includes(each) !== (each === allergen)));
  return (
    <View role="group" aria-label={label} className="flex-row flex-wrap gap-2">
      {ALLERGENS.map(allergen => (
        <Chip
          key={allergen}
          label={ALLERGEN_LABELS[allergen]}
          icon={value.includes(allergen) ? Check : ALLERGEN_ICONS[allergen]}
          selected={value.includes(allergen)}
          onPress={() => toggle(allergen)}
        />
      ))}
    </View>
  );
}
