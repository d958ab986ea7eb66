import { createContext, useCallback, useContext, useState, type ReactNode } from 'react';
import { Modal, ScrollView, View } from 'react-native';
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
  const [[asked], setWaiting] = useState<(Question & { resolve(yes: boolean): void })[]>([]);
  const ask = useCallback<Ask>(
    question =>
      new Promise(resolve => setWaiting(earlier => [...earlier, { ...question, resolve }])),
    [],
  );

  function answer(yes: boolean) {
    setWaiting(all => all.filter(each => each !== asked));
    asked?.resolve(yes);
  }

  return (
    <AskContext value={ask}>
      {children}
      {asked && (
        <Modal
          transparent
          statusBarTranslucent
          navigationBarTranslucent
          aria-label={asked.title}
          onRequestClose={() => answer(false)}
        >
          <ScrollView className="bg-scrim" contentContainerStyle={CENTRED}>
            <View className="gap-2 rounded-card bg-card p-5">
              <Text role="heading" aria-level={2} variant="heading">
                {asked.title}
              </Text>
              <Text className="mb-3">{asked.message}</Text>
              <Button
                label={asked.confirmLabel}
                look={asked.danger ? 'danger' : 'primary'}
                onPress={() => answer(true)}
              />
              <Button
                label={asked.cancelLabel ?? 'Not now'}
                look="secondary"
                onPress={() => answer(false)}
              />
            </View>
          </ScrollView>
        </Modal>
      )}
    </AskContext>
  );
}
