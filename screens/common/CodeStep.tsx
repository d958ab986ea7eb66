import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { FIELDS } from '@trundle/shared/fields';
import { LIMITS } from '@trundle/shared/limits';
import Banner from '../../components/Banner';
import Button, { type Action } from '../../components/Button';
import FormField from '../../components/forms/FormField';
import { KEYBOARDS } from '../../components/forms/keyboards';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import { useToast } from '../../components/Toast';
import { useSubmit } from '../../hooks/useSubmit';
import { asFailure } from '../../services/http';
import { clean } from '../../utils/clean';

interface Props {
  title: string;
  submitLabel: string;
  onCode(code: string): Promise<unknown>;
  onResend(): Promise<unknown>;
  /** Back to the step that asked for the code. */
  startAgain: Action;
  /** Says where the code went. */
  children: ReactNode;
}

/** Takes an e-mailed code, and sends it off as soon as it is whole. */
export default function CodeStep({
  title,
  submitLabel,
  onCode,
  onResend,
  startAgain,
  children,
}: Props) {
  const toast = useToast();
  const form = useForm({ defaultValues: { code: '' } });
  const { submit, busy, failure } = useSubmit(form, ({ code }) =>
    onCode(clean(FIELDS.emailedCode, code)),
  );

  function type(code: string) {
    form.setValue('code', code);
    form.clearErrors();
    if (FIELDS.emailedCode(code).value) void submit();
  }

  const resend = () =>
    onResend().then(
      () => toast({ message: 'A new code is on its way' }),
      error => toast({ message: asFailure(error).message }),
    );

  return (
    <Screen title={title} footer={<Button label={submitLabel} busy={busy} onPress={submit} />}>
      <Text variant="title">Check your e-mail</Text>
      <Text>
        {children} It lasts for {LIMITS.codeMinutes} minutes.
      </Text>
      <FormField
        control={form.control}
        name="code"
        label="Code"
        rule={FIELDS.emailedCode}
        {...KEYBOARDS.code}
        autoFocus
        onChangeText={type}
      />
      {failure && <Banner tone="chilli" title={failure.message} />}
      <View className="-mx-2 flex-row flex-wrap justify-between">
        <Button label="Send a new code" look="quiet" size="small" onPress={resend} />
        <Button {...startAgain} look="quiet" size="small" />
      </View>
    </Screen>
  );
}
