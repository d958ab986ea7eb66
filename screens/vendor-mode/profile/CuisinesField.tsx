import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { CUISINE_LABELS, CUISINES } from '@trundle/shared/cuisines';
import { LIMITS } from '@trundle/shared/limits';
import Button from '../../../components/Button';
import Chip from '../../../components/Chip';
import Sheet from '../../../components/Sheet';
import type { VendorDraft } from '../../../utils/vendor-mode/vendorDraft';
import ChipGroup from '../ChipGroup';
import PickerField from '../PickerField';

export default function CuisinesField({ control }: { control: Control<VendorDraft> }) {
  const { field, fieldState } = useController({
    control,
    name: 'cuisines',
    rules: { required: 'Choose at least one cuisine' },
  });
  const [isSheetOpen, setSheetOpen] = useState(false);
  const closeSheet = () => setSheetOpen(false);
  const cuisines = field.value;

  return (
    <>
      <PickerField
        label="Cuisines"
        value={cuisines.map(cuisine => CUISINE_LABELS[cuisine]).join(', ')}
        error={fieldState.error?.message}
        onPress={() => setSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet
          title="What do you serve?"
          onClose={closeSheet}
          footer={<Button label="Done" onPress={closeSheet} />}
        >
          <ChipGroup
            role="group"
            label={`Choose up to ${LIMITS.cuisinesPerVendor}, your main one first`}
          >
            {CUISINES.map(cuisine => {
              const selected = cuisines.includes(cuisine);
              return (
                <Chip
                  key={cuisine}
                  label={CUISINE_LABELS[cuisine]}
                  selected={selected}
                  disabled={!selected && cuisines.length >= LIMITS.cuisinesPerVendor}
                  onPress={() =>
                    field.onChange(
                      selected ? cuisines.filter(each => each !== cuisine) : [...cuisines, cuisine],
                    )
                  }
                />
              );
            })}
          </ChipGroup>
        </Sheet>
      )}
    </>
  );
}
