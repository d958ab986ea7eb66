import type { ComponentProps } from 'react';
import Pending from './Pending';
import ScreenScrollView from './ScreenScrollView';
import { useFootRoom } from './useFootRoom';

/** `Pending` for a Screen with `scroll={false}`, where large text would push its button off screen. */
export default function ScrollablePending(props: ComponentProps<typeof Pending>) {
  const paddingBottom = useFootRoom();
  return (
    <ScreenScrollView paddingBottom={paddingBottom}>
      <Pending {...props} />
    </ScreenScrollView>
  );
}
