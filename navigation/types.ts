import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { OwnSession } from '@trundle/shared/api/trader';
import type { Vendor } from '@trundle/shared/api/vendors';

export type TabParams = {
  Discover: undefined;
  Basket: undefined;
  Orders: undefined;
  Account: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Welcome: undefined;
  Location: undefined;
  Vendor: { vendorId: string; sessionId?: string };
  AllergenChart: { vendorId: string };
  MyAllergens: undefined;
  Checkout: undefined;
  Tracking: { orderId: string };
  FindOrder: undefined;
  /** After sign-in, `vendorToSave` becomes a favourite and `nextScreen` replaces this screen. */
  SignIn: { vendorToSave?: Pick<Vendor, 'id' | 'name'>; nextScreen?: 'Favourites' } | undefined;
  Privacy: undefined;
  DeleteData: undefined;
  Profile: undefined;
  Favourites: undefined;
  NearbyAlerts: undefined;
  VendorHome: undefined;
  /** `orderId` selects the lane that holds that order. */
  Board: { orderId: string } | undefined;
  Rush: undefined;
  VendorProfile: undefined;
  MenuEditor: undefined;
  /** Edits `itemId`, duplicates `sourceItemId`, or else adds a dish. */
  ItemEditor: { itemId?: string; sourceItemId?: string; sectionId?: string } | undefined;
  Reorder: { sectionId: string } | undefined;
  OwnChart: undefined;
  Sessions: undefined;
  SessionEditor: { session: OwnSession } | undefined;
  SessionOrders: { session: OwnSession };
  Pitches: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

declare global {
  // React Navigation reads this to type useNavigation.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
