import { act, renderHook, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, StyleSheet } from 'react-native';
import { ToastProvider, useToast } from './Toast';

jest.mock('react-native-safe-area-context', () => ({ useSafeAreaInsets: () => ({ bottom: 0 }) }));

it('positions a toast above an open keyboard', () => {
  const keyboardHeight = 300;
  const { result } = renderHook(useToast, { wrapper: ToastProvider });
  const showToast = result.current;

  act(() =>
    DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: keyboardHeight } }),
  );
  act(() => showToast({ message: 'Saved' }));

  const toast = screen.UNSAFE_getByProps({ role: 'status' });
  expect(StyleSheet.flatten(toast.props.style).bottom).toBeGreaterThan(keyboardHeight);
});
