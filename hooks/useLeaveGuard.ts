import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useConfirm } from '../components/Confirm';

/** Asks before unsaved typing is left behind. The function it returns goes back without asking. */
export function useLeaveGuard(unsaved: boolean) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const finished = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    const leave =
      finished.current ||
      (await confirm({
        title: 'Discard your changes?',
        message: "What you've entered hasn't been saved.",
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        danger: true,
      }));
    if (leave) navigation.dispatch(data.action);
  });

  return () => {
    finished.current = true;
    navigation.goBack();
  };
}
