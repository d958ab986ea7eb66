import { useCallback, useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  ALLERGENS,
  hasClash,
  kindsOf,
  listsAny,
  UNDECLARED,
  type Allergen,
  type AllergenInfo,
  type AllergenKind,
} from '@trundle/shared/allergens';
import { NONE_OF_THE_14 } from '@trundle/shared/allergenWords';
import ChoiceRow from '../../../components/ChoiceRow';
import RowGroup from '../../../components/RowGroup';
import Sheet from '../../../components/Sheet';
import Text from '../../../components/Text';
import {
  isChecked,
  toggleAllergen,
  type AllergenCheckbox,
} from '../../../utils/vendor-mode/toggleAllergen';
import DeclarationRow from './DeclarationRow';

interface Props {
  name: string;
  value: AllergenInfo;
  onChange(value: AllergenInfo): void;
  onClose(): void;
  footer: ReactNode;
}

export default function DeclarationSheet({ name, value, onChange, onClose, footer }: Props) {
  // Read through a ref, so that `toggleCheckbox` is stable and a tap re-renders one row.
  const latestProps = useRef({ value, onChange });
  useEffect(() => {
    latestProps.current = { value, onChange };
  });
  const toggleCheckbox = useCallback((checkbox: AllergenCheckbox) => {
    const latest = latestProps.current;
    latest.onChange(toggleAllergen(latest.value, checkbox));
  }, []);

  const renderRow = (allergen: Allergen, kind?: AllergenKind) => (
    <DeclarationRow
      key={kind ?? allergen}
      allergen={allergen}
      kind={kind}
      contains={isChecked(value, { level: 'contains', allergen, kind })}
      mayContain={isChecked(value, { level: 'mayContain', allergen, kind })}
      onToggle={toggleCheckbox}
    />
  );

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
            {renderRow(allergen)}
            {hasClash(value, [allergen]) &&
              kindsOf(allergen).map(kind => renderRow(allergen, kind))}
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
