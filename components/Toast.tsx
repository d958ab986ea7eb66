import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shadows } from '../theme/shadows';
import type { Action } from './Button';
import Tap from './Tap';
import Text from './Text';
import { useAnnouncement } from './useAnnouncement';
import { useKeyboardHeight } from './useKeyboardHeight';

interface Toast {
  message: string;
  action?: Action;
}

const DURATION_MS = 4000;

/** Clears the tab bar or a screen's footer. */
const BOTTOM_OFFSET = 92;

const ShowContext = createContext<(toast: Toast | undefined) => void>(() => {});

/** Returns a function that shows a toast, or dismisses the current one when passed `undefined`. */
export const useToast = () => useContext(ShowContext);

// Only the action takes taps, so a toast never blocks the button beneath it.
const styles = StyleSheet.create({
  container: { pointerEvents: 'box-none' },
  message: { pointerEvents: 'none' },
});

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<Toast>();
  const { bottom } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(
      () => setToast(undefined),
      toast.action ? DURATION_MS * 2 : DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  function handleActionPress() {
    setToast(undefined);
    toast?.action?.onPress();
  }

  return (
    <ShowContext value={setToast}>
      {children}
      {toast && (
        <View
          role="status"
          className="absolute inset-x-4 flex-row items-center rounded-field bg-ink"
          style={[
            styles.container,
            shadows.floating,
            { bottom: keyboardHeight + bottom + BOTTOM_OFFSET },
          ]}
        >
          <View style={styles.message} className="flex-1 px-4 py-3">
            <Text variant="label" tone="white">
              {toast.message}
            </Text>
          </View>
          {toast.action && (
            <Tap onPress={handleActionPress} className="justify-center px-4">
              <Text variant="strong" tone="saffron">
                {toast.action.label}
              </Text>
            </Tap>
          )}
        </View>
      )}
    </ShowContext>
  );
}
