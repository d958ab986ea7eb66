import clsx from 'clsx';
import { useState } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { isDeclared } from '@trundle/shared/allergens';
import AllergenTags from '../../../components/allergens/AllergenTags';
import Button from '../../../components/Button';
import Row from '../../../components/Row';
import Text from '../../../components/Text';
import type { ItemDraft } from '../../../utils/vendor-mode/itemDraft';
import DeclarationSheet from '../allergens/DeclarationSheet';

/** A form field prefix: empty for the dish, or the path of one of its options. */
export type FoodPath = '' | `groups.${number}.options.${number}.`;

export default function AllergenField({
  control,
  path,
}: {
  control: Control<ItemDraft>;
  path: FoodPath;
}) {
  const { field } = useController({ control, name: `${path}allergens` });
  const name = useWatch({ control, name: `${path}name` });
  const [isSheetOpen, setSheetOpen] = useState(false);
  const closeSheet = () => setSheetOpen(false);
  const declared = isDeclared(field.value);

  return (
    <View
      className={clsx(
        'rounded-field border px-4',
        declared ? 'border-rule-strong bg-card' : 'border-amber bg-amber-tint',
      )}
    >
      <Row title={declared ? 'Allergens' : 'Declare allergens'} onPress={() => setSheetOpen(true)}>
        {declared ? (
          <AllergenTags info={field.value} />
        ) : (
          <Text variant="small" tone="amber">
            Not on sale until you do
          </Text>
        )}
      </Row>
      {isSheetOpen && (
        <DeclarationSheet
          name={name.trim() || (path ? 'this option' : 'this dish')}
          value={field.value}
          onChange={field.onChange}
          onClose={closeSheet}
          footer={<Button label="Done" onPress={closeSheet} />}
        />
      )}
    </View>
  );
}
