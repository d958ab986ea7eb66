import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The space to leave under content so that it clears the tab bar, or else the home bar. */
export function useFootRoom() {
  const { bottom } = useSafeAreaInsets();
  return (useContext(BottomTabBarHeightContext) ?? bottom) + 12;
}
