import type { ReactNode } from 'react';
import { View } from 'react-native';
import Banner from '../../components/Banner';
import Button from '../../components/Button';

interface Props {
  submit(): void;
  busy: boolean;
  failure?: { message?: string };
  label?: string;
  look?: 'primary' | 'danger';
  /** A secondary button, rendered before the submit button. */
  children?: ReactNode;
}

/** A form's footer: the last submission's `failure`, and the submit button. */
export default function SaveButton({
  submit,
  busy,
  failure,
  label = 'Save',
  look,
  children,
}: Props) {
  return (
    <>
      {!!failure?.message && <Banner tone="chilli" title={failure.message} />}
      <View className="flex-row flex-wrap gap-2">
        {children}
        <Button label={label} look={look} busy={busy} onPress={submit} className="grow" />
      </View>
    </>
  );
}
