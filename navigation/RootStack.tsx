import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';
import { useAppSelector } from '../hooks/useStore';
import DeleteDataScreen from '../screens/account/DeleteDataScreen';
import PrivacyScreen from '../screens/account/PrivacyScreen';
import ProfileScreen from '../screens/account/ProfileScreen';
import SignInScreen from '../screens/account/SignInScreen';
import CheckoutScreen from '../screens/checkout/CheckoutScreen';
import FindOrderScreen from '../screens/orders/FindOrderScreen';
import TrackingScreen from '../screens/orders/TrackingScreen';
import AllergenChartScreen from '../screens/allergens/AllergenChartScreen';
import MyAllergensScreen from '../screens/allergens/MyAllergensScreen';
import FavouritesScreen from '../screens/favourites/FavouritesScreen';
import NearbyAlertsScreen from '../screens/favourites/NearbyAlertsScreen';
import LocationScreen from '../screens/location/LocationScreen';
import WelcomeScreen from '../screens/location/WelcomeScreen';
import VendorScreen from '../screens/vendor/VendorScreen';
import OwnChartScreen from '../screens/vendor-mode/allergens/OwnChartScreen';
import BoardScreen from '../screens/vendor-mode/board/BoardScreen';
import VendorHomeScreen from '../screens/vendor-mode/home/VendorHomeScreen';
import ItemEditorScreen from '../screens/vendor-mode/item/ItemEditorScreen';
import MenuEditorScreen from '../screens/vendor-mode/menu/MenuEditorScreen';
import ReorderScreen from '../screens/vendor-mode/menu/ReorderScreen';
import VendorProfileScreen from '../screens/vendor-mode/profile/VendorProfileScreen';
import RushScreen from '../screens/vendor-mode/rush/RushScreen';
import PitchesScreen from '../screens/vendor-mode/sessions/PitchesScreen';
import SessionEditorScreen from '../screens/vendor-mode/sessions/SessionEditorScreen';
import SessionOrdersScreen from '../screens/vendor-mode/sessions/SessionOrdersScreen';
import SessionsScreen from '../screens/vendor-mode/sessions/SessionsScreen';
import { selectSearchLocation } from '../store/searchLocation';
import { selectSignedIn } from '../store/session';
import Tabs from './Tabs';
import type { StackParams } from './types';
import { useArrivals } from './useArrivals';
import { useFavouritesSync } from './useFavouritesSync';
import { usePaymentOutcome } from './usePaymentOutcome';

const Stack = createNativeStackNavigator<StackParams>();

/** Inner screens cover the tabs, so one stack serves them all. */
export default function RootStack() {
  const signedIn = useAppSelector(selectSignedIn);
  const hasLocation = useAppSelector(state => !!selectSearchLocation(state));
  const reducedMotion = useReducedMotion();
  useArrivals();
  usePaymentOutcome();
  useFavouritesSync();

  if (!hasLocation)
    return (
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
      </Stack.Navigator>
    );

  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, animation: reducedMotion ? 'none' : 'default' }}
    >
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="Location" component={LocationScreen} />
      <Stack.Screen
        name="Vendor"
        component={VendorScreen}
        getId={({ params }) => params.vendorId}
      />
      <Stack.Screen name="AllergenChart" component={AllergenChartScreen} />
      <Stack.Screen name="MyAllergens" component={MyAllergensScreen} />
      <Stack.Screen name="Checkout" component={CheckoutScreen} />
      <Stack.Screen name="Tracking" component={TrackingScreen} />
      <Stack.Screen name="FindOrder" component={FindOrderScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="DeleteData" component={DeleteDataScreen} />
      {signedIn && (
        <Stack.Group>
          <Stack.Screen name="Profile" component={ProfileScreen} />
          <Stack.Screen name="Favourites" component={FavouritesScreen} />
          <Stack.Screen name="NearbyAlerts" component={NearbyAlertsScreen} />
          <Stack.Screen name="VendorHome" component={VendorHomeScreen} />
          <Stack.Screen name="Board" component={BoardScreen} />
          <Stack.Screen name="Rush" component={RushScreen} />
          <Stack.Screen name="VendorProfile" component={VendorProfileScreen} />
          <Stack.Screen name="MenuEditor" component={MenuEditorScreen} />
          <Stack.Screen name="ItemEditor" component={ItemEditorScreen} />
          <Stack.Screen name="Reorder" component={ReorderScreen} />
          <Stack.Screen name="OwnChart" component={OwnChartScreen} />
          <Stack.Screen name="Sessions" component={SessionsScreen} />
          <Stack.Screen name="SessionEditor" component={SessionEditorScreen} />
          <Stack.Screen name="SessionOrders" component={SessionOrdersScreen} />
          <Stack.Screen name="Pitches" component={PitchesScreen} />
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
}
