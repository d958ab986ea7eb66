import type { Vendor } from '@trundle/shared/api/vendors';
import { FIELDS } from '@trundle/shared/fields';
import FormField from '../../../components/forms/FormField';
import { KEYBOARDS } from '../../../components/forms/keyboards';
import RowGroup from '../../../components/RowGroup';
import Screen from '../../../components/Screen';
import Section from '../../../components/Section';
import { useToast } from '../../../components/Toast';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useSubmit } from '../../../hooks/useSubmit';
import { useSyncedForm } from '../../../hooks/vendor-mode/useSyncedForm';
import { useSaveVendor } from '../../../hooks/vendor-mode/useSaveVendor';
import { NEW_VENDOR, toVendorDraft } from '../../../utils/vendor-mode/vendorDraft';
import FormSwitch from '../FormSwitch';
import SaveButton from '../SaveButton';
import AdvanceOrdersField from './AdvanceOrdersField';
import CuisinesField from './CuisinesField';
import OrderingFields from './OrderingFields';

export default function VendorForm({ vendor }: { vendor: Vendor | null }) {
  const toast = useToast();
  const form = useSyncedForm(toVendorDraft(NEW_VENDOR), vendor ? toVendorDraft(vendor) : undefined);
  const { control, formState } = form;
  const leaveScreen = useLeaveGuard(formState.isDirty);
  const saveVendor = useSaveVendor(vendor);
  const submission = useSubmit(form, async draft => {
    if (!(await saveVendor(draft))) return;
    toast({ message: 'Vendor profile saved' });
    leaveScreen();
  });

  // The cuisines picker cannot take focus and scroll into view, so the footer shows a lone error.
  const { errors } = formState;
  const cuisinesError = Object.keys(errors).length === 1 ? errors.cuisines : undefined;

  return (
    <Screen
      title="Vendor profile"
      footer={<SaveButton {...submission} failure={cuisinesError ?? submission.failure} />}
    >
      <FormField
        control={control}
        name="name"
        label="Trading name"
        rule={FIELDS.name}
        autoCapitalize="words"
      />
      <FormField
        control={control}
        name="description"
        label="Description (optional)"
        placeholder="What you cook, and what makes it yours"
        rule={FIELDS.description}
        multiline
      />
      <CuisinesField control={control} />
      <Section title="Allergies" hint="Customers see both of these before they order.">
        <FormField
          control={control}
          name="phone"
          label="Phone"
          hint="For questions about allergens or an order."
          rule={FIELDS.phone}
          {...KEYBOARDS.phone}
        />
        <FormField
          control={control}
          name="crossContact"
          label="Cross-contact in your kitchen"
          hint="Say what shares a fryer, griddle or worktop, and which allergens you handle."
          rule={FIELDS.crossContact}
          multiline
        />
      </Section>
      <OrderingFields control={control} />
      <AdvanceOrdersField control={control} />
      <Section title="Your business">
        <RowGroup>
          <FormSwitch
            control={control}
            name="isIndependent"
            title="Independent"
            detail="Not a chain or franchise. Independents carry a badge."
          />
          <FormSwitch
            control={control}
            name="active"
            title="In business"
            detail="Turn this off to close down, for a season or for good."
          />
        </RowGroup>
      </Section>
    </Screen>
  );
}
