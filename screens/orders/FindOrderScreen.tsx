import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { FIELDS } from '@trundle/shared/fields';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import FormField from '../../components/forms/FormField';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import { useSubmit } from '../../hooks/useSubmit';
import type { ScreenProps } from '../../navigation/types';
import { useFindOrderMutation, useRequestOrderCodeMutation } from '../../store/orderApi';
import { clean } from '../../utils/clean';
import CodeStep from '../common/CodeStep';

const TITLE = 'Find my order';

export default function FindOrderScreen({ navigation }: ScreenProps<'FindOrder'>) {
  const [requestCode] = useRequestOrderCodeMutation();
  const [findOrder] = useFindOrderMutation();
  const [sentFor, setSentFor] = useState<string>();
  const form = useForm({ defaultValues: { publicRef: '' } });

  async function sendCode(publicRef: string) {
    await requestCode({ body: { publicRef } }).unwrap();
    setSentFor(publicRef);
  }
  const { submit, busy, failure } = useSubmit(form, ({ publicRef }) =>
    sendCode(clean(FIELDS.orderReference, publicRef)),
  );

  async function open(publicRef: string, code: string) {
    const { id } = await findOrder({ body: { publicRef, code } }).unwrap();
    if (navigation.isFocused()) navigation.replace('Tracking', { orderId: id });
  }

  if (sentFor) {
    return (
      <CodeStep
        title={TITLE}
        submitLabel="Show my order"
        onCode={code => open(sentFor, code)}
        onResend={() => sendCode(sentFor)}
        startAgain={{ label: 'Change the reference', onPress: () => setSentFor(undefined) }}
      >
        If there's an order <Text variant="label">{sentFor}</Text>, we've sent a code to the address
        that it was placed with.
      </CodeStep>
    );
  }
  return (
    <Screen title={TITLE} footer={<Button label="Send me a code" busy={busy} onPress={submit} />}>
      <Text variant="title">Ordered on another phone?</Text>
      <Text>
        Enter the reference from your confirmation e-mail. We'll send a code to the same address, to
        check that it's you.
      </Text>
      <FormField
        control={form.control}
        name="publicRef"
        label="Order reference"
        rule={FIELDS.orderReference}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      {failure && <Banner tone="chilli" title={failure.message} />}
    </Screen>
  );
}
