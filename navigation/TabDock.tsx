import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import clsx from 'clsx';
import Compass from 'lucide-react-native/icons/compass';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import UserRound from 'lucide-react-native/icons/user-round';
import { useContext } from 'react';
import { View } from 'react-native';
import Icon from '../components/Icon';
import Tap from '../components/Tap';
import Text from '../components/Text';
import { shadows } from '../theme/shadows';
import type { TabParams } from './types';

const ICONS = {
  Discover: Compass,
  Basket: ShoppingBasket,
  Orders: ReceiptText,
  Account: UserRound,
};

/**
 * The tab bar, floating over the page. Each tab's width follows its label, whose scale is capped so
 * that all four fit in 320 points. At the largest text sizes iOS enlarges a label on a long press.
 */
export default function TabDock({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  return (
    <View
      className="absolute inset-x-4 bottom-0"
      style={{ paddingBottom: Math.max(insets.bottom, 12) }}
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && reportHeight?.(layout.height)}
    >
      <View
        role="tablist"
        className="flex-row rounded-full border border-rule bg-card p-1.5"
        style={shadows.floating}
      >
        {state.routes.map(({ key, name }, index) => {
          const selected = index === state.index;
          const count = descriptors[key]?.options.tabBarBadge;
          const tone = selected ? 'white' : 'muted';
          const openTab = () => {
            navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
            navigation.navigate(name);
          };
          return (
            <Tap
              key={key}
              role="tab"
              aria-selected={selected}
              aria-label={count ? `${name}, ${count}` : name}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={name}
              onPress={openTab}
              className={clsx(
                'shrink grow items-center rounded-full py-1.5',
                selected && 'bg-bottle',
              )}
            >
              <Icon as={ICONS[name as keyof TabParams]} size={22} tone={tone} />
              <Text variant="tag" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.2}>
                {name}
              </Text>
              {!!count && (
                <View className="absolute left-1/2 top-0 ml-1.5 min-w-5 items-center rounded-full bg-saffron px-1 py-0.5">
                  <Text variant="tag" maxFontSizeMultiplier={1.2}>
                    {count}
                  </Text>
                </View>
              )}
            </Tap>
          );
        })}
      </View>
    </View>
  );
}
