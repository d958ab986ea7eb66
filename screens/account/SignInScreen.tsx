import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { FIELDS } from '@trundle/shared/fields';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import FormField from '../../components/forms/FormField';
import { KEYBOARDS } from '../../components/forms/keyboards';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import { useSaveFavourite } from '../../hooks/useSaveFavourite';
import { useSubmit } from '../../hooks/useSubmit';
import type { ScreenProps } from '../../navigation/types';
import { useRequestCodeMutation, useSignInMutation } from '../../store/accountApi';
import { clean } from '../../utils/clean';
import CodeStep from '../common/CodeStep';

export default function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>) {
  const { vendorToSave, nextScreen } = route.params ?? {};
  const isForFavourites = !!vendorToSave || nextScreen === 'Favourites';
  const saveFavourite = useSaveFavourite();
  const [requestCode] = useRequestCodeMutation();
  const [signIn] = useSignInMutation();
  const [sentTo, setSentTo] = useState<string>();
  const form = useForm({ defaultValues: { email: '' } });

  async function sendCode(email: string) {
    await requestCode({ body: { email } }).unwrap();
    setSentTo(email);
  }
  const { submit, busy, failure } = useSubmit(form, ({ email }) =>
    sendCode(clean(FIELDS.email, email)),
  );

  async function submitCode(email: string, code: string) {
    await signIn({ email, code }).unwrap();
    if (vendorToSave) saveFavourite(vendorToSave);
    if (!navigation.isFocused()) return;
    if (nextScreen) navigation.replace(nextScreen);
    else navigation.goBack();
  }

  if (sentTo) {
    return (
      <CodeStep
        title="Sign in"
        submitLabel="Sign in"
        onCode={code => submitCode(sentTo, code)}
        onResend={() => sendCode(sentTo)}
        startAgain={{ label: 'Use another e-mail', onPress: () => setSentTo(undefined) }}
      >
        We've sent a code to <Text variant="label">{sentTo}</Text>.
      </CodeStep>
    );
  }
  return (
    <Screen title="Sign in" footer={<Button label="Send me a code" busy={busy} onPress={submit} />}>
      <Text variant="title">
        {isForFavourites ? 'Sign in to save favourites' : 'Sign in or create an account'}
      </Text>
      <Text>
        There's no password: we e-mail you a code. If you're new, that makes your free account.
      </Text>
      <FormField
        control={form.control}
        name="email"
        label="E-mail"
        rule={FIELDS.email}
        {...KEYBOARDS.email}
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      {failure && <Banner tone="chilli" title={failure.message} />}
      <Button
        label="How we use your data"
        look="quiet"
        size="small"
        className="-ml-2 self-start"
        onPress={() => navigation.navigate('Privacy')}
      />
    </Screen>
  );
}
