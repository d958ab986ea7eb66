import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';
import { useAppSelector } from '../hooks/useStore';
import DeleteDataScreen from '../screens/account/DeleteDataScreen';
import PrivacyScreen from '../screens/account/PrivacyScreen';
import ProfileScreen from '../screens/account/ProfileScreen';
import SignInScreen from '../screens/account/SignInScreen';
import { selectSignedIn } from '../store/session';
import Tabs from './Tabs';
import type { StackParams } from './types';
import { useArrivals } from './useArrivals';

const Stack = createNativeStackNavigator<StackParams>();

/** Inner screens cover the tabs, so one stack serves them all. */
export default function RootStack() {
  const signedIn = useAppSelector(selectSignedIn);
  const still = useReducedMotion();
  useArrivals();

  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animation: still ? 'none' : 'default' }}>
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="DeleteData" component={DeleteDataScreen} />
      {signedIn && (
        <Stack.Group>
          <Stack.Screen name="Profile" component={ProfileScreen} />
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
}
