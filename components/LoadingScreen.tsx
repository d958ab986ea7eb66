import { memo } from 'react';
import Screen from './Screen';
import Spinner from './Spinner';

/** A title and a spinner. It has no scroll view, so it is cheap enough for a screen's first frame. */
function LoadingScreen({ title }: { title: string }) {
  return (
    <Screen title={title} scroll={false}>
      <Spinner />
    </Screen>
  );
}

export default memo(LoadingScreen);
