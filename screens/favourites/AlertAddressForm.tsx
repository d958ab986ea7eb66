import { useForm, useWatch } from 'react-hook-form';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Section from '../../components/Section';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { usePostcodePlace } from '../../hooks/usePostcodePlace';
import { useSubmit } from '../../hooks/useSubmit';
import { useEditProfileMutation } from '../../store/accountApi';
import { cleanAddress, typedAddress } from '../../utils/typedAddress';
import AddressFields from '../common/AddressFields';
import PositionPrompt from '../common/PositionPrompt';

/** Saves the default address and turns alerts on in one go. */
export default function AlertAddressForm() {
  const form = useForm({ defaultValues: { address: typedAddress() } });
  const place = usePostcodePlace(useWatch({ control: form.control, name: 'address.postcode' }));
  const [editProfile] = useEditProfileMutation();
  useLeaveGuard(form.formState.isDirty);

  const { submit, busy, failure } = useSubmit(form, ({ address }) =>
    editProfile({
      defaultAddress: cleanAddress(address, place.position),
      nearbyAlerts: true,
    }).unwrap(),
  );

  return (
    <Section
      title="First, near where?"
      hint="Alerts are measured from your address. We'll keep it in your profile, for deliveries too."
    >
      <AddressFields form={form} />
      {place.unknown && <PositionPrompt {...place} />}
      {failure && <Banner tone="chilli" title={failure.message} />}
      <Button label="Turn on alerts" busy={busy} onPress={submit} />
    </Section>
  );
}
