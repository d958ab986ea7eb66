import type { ComponentProps } from 'react';
import Pending from '../../components/Pending';
import Screen from '../../components/Screen';

export default function PendingScreen({
  title,
  ...pending
}: { title: string } & ComponentProps<typeof Pending>) {
  return (
    <Screen title={title}>
      <Pending {...pending} />
    </Screen>
  );
}
