import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { memo } from 'react';
import { useValueAfterPaint } from '../components/useValueAfterPaint';
import { useAppSelector } from '../hooks/useStore';
import AccountScreen from '../screens/account/AccountScreen';
import BasketScreen from '../screens/basket/BasketScreen';
import DiscoverScreen from '../screens/discover/DiscoverScreen';
import OrdersScreen from '../screens/orders/OrdersScreen';
import { selectBasketCount } from '../store/basket';
import TabDock from './TabDock';
import type { TabParams } from './types';

const Tab = createBottomTabNavigator<TabParams>();

const TabNavigator = memo(function TabNavigator({ basketCount }: { basketCount: number }) {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={props => <TabDock {...props} />}>
      <Tab.Screen name="Discover" component={DiscoverScreen} />
      <Tab.Screen name="Basket" component={BasketScreen} options={{ tabBarBadge: basketCount }} />
      <Tab.Screen name="Orders" component={OrdersScreen} />
      <Tab.Screen name="Account" component={AccountScreen} />
    </Tab.Navigator>
  );
});

export default function Tabs() {
  // Delayed by a frame, so that adding a dish paints before the covered navigator re-renders.
  const basketCount = useValueAfterPaint(useAppSelector(selectBasketCount));
  return <TabNavigator basketCount={basketCount} />;
}
