import { useWatch, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { FIELDS } from '@trundle/shared/fields';
import FormField from '../../../components/forms/FormField';
import { KEYBOARDS } from '../../../components/forms/keyboards';
import RowGroup from '../../../components/RowGroup';
import Section from '../../../components/Section';
import { PRICE_OR_FREE } from '../../../utils/vendor-mode/priceInput';
import type { VendorDraft } from '../../../utils/vendor-mode/vendorDraft';
import FormSwitch from '../FormSwitch';

export default function OrderingFields({ control }: { control: Control<VendorDraft> }) {
  const deliveryEnabled = useWatch({ control, name: 'deliveryEnabled' });
  const numberFieldProps = { control, selectTextOnFocus: true, ...KEYBOARDS.decimal };
  return (
    <Section title="Orders">
      <FormField
        {...numberFieldProps}
        {...KEYBOARDS.whole}
        name="prepMinutes"
        label="Minutes to prepare"
        hint="The least notice that you need for an order."
        rule={FIELDS.prepMinutes}
      />
      <FormField
        {...numberFieldProps}
        name="minOrderPence"
        label="Minimum order (£)"
        placeholder="None"
        rule={PRICE_OR_FREE}
      />
      <RowGroup>
        <FormSwitch
          control={control}
          name="deliveryEnabled"
          title="We deliver"
          detail="With your own rider or driver."
        />
        {deliveryEnabled && (
          <View className="gap-3 py-4">
            <FormField
              {...numberFieldProps}
              name="deliveryRadiusKm"
              label="Delivery radius (km)"
              hint="In a straight line from that day's pitch."
              rule={FIELDS.deliveryRadiusKm}
            />
            <FormField
              {...numberFieldProps}
              name="deliveryFeePence"
              label="Delivery fee (£)"
              placeholder="Free"
              rule={PRICE_OR_FREE}
            />
          </View>
        )}
      </RowGroup>
    </Section>
  );
}
