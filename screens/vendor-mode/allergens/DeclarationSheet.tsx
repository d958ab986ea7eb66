import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  ALLERGENS,
  hasClash,
  kindsOf,
  listsAny,
  UNDECLARED,
  type AllergenInfo,
} from '@trundle/shared/allergens';
import { NONE_OF_THE_14 } from '@trundle/shared/allergenWords';
import ChoiceRow from '../../../components/ChoiceRow';
import RowGroup from '../../../components/RowGroup';
import Sheet from '../../../components/Sheet';
import Text from '../../../components/Text';
import DeclarationRow from './DeclarationRow';

interface Props {
  name: string;
  value: AllergenInfo;
  onChange(value: AllergenInfo): void;
  onClose(): void;
  footer: ReactNode;
}

export default function DeclarationSheet({ name, onClose, footer, ...declaration }: Props) {
  const { value, onChange } = declaration;
  return (
    <Sheet title="Allergens" onClose={onClose} footer={footer}>
      <Text variant="strong">What's in {name}?</Text>
      <RowGroup>
        <ChoiceRow
          role="checkbox"
          title={NONE_OF_THE_14}
          checked={value.none}
          disabled={listsAny(value)}
          onPress={() => onChange({ ...UNDECLARED, none: !value.none })}
        />
      </RowGroup>
      <View>
        {ALLERGENS.map(allergen => (
          <View key={allergen} className="border-t border-rule">
            <DeclarationRow allergen={allergen} {...declaration} />
            {hasClash(value, [allergen]) &&
              kindsOf(allergen).map(kind => (
                <DeclarationRow key={kind} allergen={allergen} kind={kind} {...declaration} />
              ))}
          </View>
        ))}
      </View>
      <Text variant="small">
        Name the cereal or nut when you know it. Keep “may contain” for cross-contact that you can't
        prevent.
      </Text>
    </Sheet>
  );
}
