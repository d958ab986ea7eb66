import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shadows } from '../theme/shadows';
import type { Action } from './Button';
import Tap from './Tap';
import Text from './Text';
import { useAnnouncement } from './useAnnouncement';

interface Toast {
  message: string;
  action?: Action;
}

const SHOWN_MS = 4000;

/** Clears the tab bar or a screen's footer. */
const LIFT = 92;

const ShowContext = createContext<(toast: Toast) => void>(() => {});

/** A passing word on what just happened, with an action such as Undo. */
export const useToast = () => useContext(ShowContext);

// Only the action takes taps, so a toast never blocks the button beneath it.
const taps = StyleSheet.create({
  children: { pointerEvents: 'box-none' },
  none: { pointerEvents: 'none' },
});

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<Toast>();
  const { bottom } = useSafeAreaInsets();
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(undefined), toast.action ? SHOWN_MS * 2 : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  function act() {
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
          style={[taps.children, shadows.floating, { bottom: bottom + LIFT }]}
        >
          <View style={taps.none} className="flex-1 px-4 py-3">
            <Text variant="label" tone="white">
              {toast.message}
            </Text>
          </View>
          {toast.action && (
            <Tap onPress={act} className="justify-center px-4">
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
