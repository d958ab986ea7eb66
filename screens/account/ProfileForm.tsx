import Plus from 'lucide-react-native/icons/plus';
import { useForm } from 'react-hook-form';
import type { Profile } from '@trundle/shared/api/account';
import { FIELDS } from '@trundle/shared/fields';
import { formatPhone } from '@trundle/shared/fields/contact';
import { optional } from '@trundle/shared/fields/rule';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import FormField from '../../components/forms/FormField';
import { KEYBOARDS } from '../../components/forms/keyboards';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import Text from '../../components/Text';
import { useToast } from '../../components/Toast';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { usePostcodePlace } from '../../hooks/usePostcodePlace';
import { useSubmit } from '../../hooks/useSubmit';
import { useEditProfileMutation } from '../../store/accountApi';
import { clean } from '../../utils/clean';
import { cleanAddress, typedAddress } from '../../utils/typedAddress';
import AddressFields from '../common/AddressFields';
import PositionPrompt from '../common/PositionPrompt';

const NAME = optional(FIELDS.name);
const PHONE = optional(FIELDS.phone);

export default function ProfileForm({ profile }: { profile: Profile }) {
  const saved = profile.defaultAddress;
  const toast = useToast();
  const [editProfile] = useEditProfileMutation();
  const form = useForm({
    defaultValues: {
      name: profile.name,
      phone: formatPhone(profile.phone),
      hasAddress: !!saved,
      address: typedAddress(saved),
    },
  });
  const leave = useLeaveGuard(form.formState.isDirty);
  const hasAddress = form.watch('hasAddress');
  const place = usePostcodePlace(form.watch('address.postcode'), saved);
  const toggleAddress = () => form.setValue('hasAddress', !hasAddress, { shouldDirty: true });

  const { submit, busy, failure } = useSubmit(form, async ({ name, phone, address }) => {
    await editProfile({
      name: clean(NAME, name),
      phone: clean(PHONE, phone),
      defaultAddress: hasAddress ? cleanAddress(address, place.position) : null,
    }).unwrap();
    toast({ message: 'Profile saved' });
    leave();
  });

  return (
    <Screen
      title="Profile"
      footer={
        <>
          {failure && <Banner tone="chilli" title={failure.message} />}
          <Button label="Save" busy={busy} onPress={submit} />
        </>
      }
    >
      <Text tone="muted">We fill these in for you at checkout.</Text>
      <FormField control={form.control} name="name" label="Name" rule={NAME} {...KEYBOARDS.name} />
      <FormField
        control={form.control}
        name="phone"
        label="Phone"
        rule={PHONE}
        {...KEYBOARDS.phone}
      />
      <Section
        title="Default address"
        hint="For deliveries and nearby alerts."
        action={hasAddress ? { label: 'Remove', onPress: toggleAddress } : undefined}
      >
        {hasAddress ? (
          <AddressFields form={form} />
        ) : (
          <Button label="Add an address" icon={Plus} look="secondary" onPress={toggleAddress} />
        )}
        {hasAddress && place.unknown && <PositionPrompt {...place} />}
        {!hasAddress && profile.nearbyAlerts && (
          <Banner tone="amber" title="Without an address, nearby alerts will be turned off" />
        )}
      </Section>
    </Screen>
  );
}
