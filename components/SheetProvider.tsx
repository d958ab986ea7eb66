import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, useCallback, useState, type ReactNode } from 'react';
import { View } from 'react-native';

/** Counts a sheet as open until the returned function is called. */
export const RegisterSheetContext = createContext<() => () => void>(() => () => {});

/** Hosts sheets above `children`, and hides `children` from screen readers while a sheet is open. */
export function SheetProvider({ children }: { children: ReactNode }) {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const hasOpenSheet = openSheetCount > 0;

  const registerSheet = useCallback(() => {
    setOpenSheetCount(count => count + 1);
    return () => setOpenSheetCount(count => count - 1);
  }, []);

  return (
    <RegisterSheetContext value={registerSheet}>
      <BottomSheetModalProvider>
        <View
          // Without this, view flattening would reparent the navigator when the props below change.
          collapsable={false}
          accessibilityElementsHidden={hasOpenSheet}
          importantForAccessibility={hasOpenSheet ? 'no-hide-descendants' : 'auto'}
          className="flex-1"
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </RegisterSheetContext>
  );
}
