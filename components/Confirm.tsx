import { createContext, useCallback, useContext, useState, type ReactNode } from 'react';
import { Keyboard, Modal, ScrollView, View } from 'react-native';
import Button from './Button';
import Text from './Text';

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

type Ask = (question: Question) => Promise<boolean>;

const AskContext = createContext<Ask>(async () => false);

/** Asks before something that is hard to undo. */
export const useConfirm = () => useContext(AskContext);

const CENTRED = {
  flexGrow: 1,
  justifyContent: 'center',
  paddingHorizontal: 20,
  paddingVertical: 56,
} as const;

export function ConfirmProvider({ children }: { children: ReactNode }) {
  const [queue, setQueue] = useState<(Question & { resolve(confirmed: boolean): void })[]>([]);
  const [current] = queue;

  const enqueueQuestion = useCallback<Ask>(question => {
    Keyboard.dismiss();
    return new Promise(resolve => setQueue(previous => [...previous, { ...question, resolve }]));
  }, []);

  function resolveQuestion(confirmed: boolean) {
    current?.resolve(confirmed);
    // iOS can fail to present a Modal while another is being dismissed. Deferring the removal lets
    // the caller enqueue a follow-up question, which then reuses this Modal.
    setTimeout(() => setQueue(previous => previous.filter(question => question !== current)));
  }

  return (
    <AskContext value={enqueueQuestion}>
      {children}
      {current && (
        <Modal
          transparent
          statusBarTranslucent
          navigationBarTranslucent
          aria-label={current.title}
          onRequestClose={() => resolveQuestion(false)}
        >
          <ScrollView className="bg-scrim" contentContainerStyle={CENTRED}>
            <View className="gap-2 rounded-card bg-card p-5">
              <Text role="heading" aria-level={2} variant="heading">
                {current.title}
              </Text>
              <Text className="mb-3">{current.message}</Text>
              <Button
                label={current.confirmLabel}
                look={current.danger ? 'danger' : 'primary'}
                onPress={() => resolveQuestion(true)}
              />
              <Button
                label={current.cancelLabel ?? 'Not now'}
                look="secondary"
                onPress={() => resolveQuestion(false)}
              />
            </View>
          </ScrollView>
        </Modal>
      )}
    </AskContext>
  );
}
