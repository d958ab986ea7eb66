import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode, type RefObject } from 'react';
import { KeyboardAvoidingView, View, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ScreenScrollView from './ScreenScrollView';
import TitleBar from './TitleBar';
import { useFootRoom } from './useFootRoom';

interface Props {
  title: string;
  /** Buttons at the end of the title bar. */
  actions?: ReactNode;
  /** The main action, pinned to the bottom edge or above the keyboard. */
  footer?: ReactNode;
  /** False when the content is a list or map that scrolls and pads itself. */
  scroll?: boolean;
  scrollRef?: RefObject<ScrollView | null>;
  children: ReactNode;
}

const FILL = { flex: 1 };

export default function Screen({
  title,
  actions,
  footer,
  scroll = true,
  scrollRef,
  children,
}: Props) {
  const insets = useSafeAreaInsets();
  const bottomPadding = useFootRoom();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  return (
    // The keyboard covers the bottom inset, which bottomPadding already includes.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={FILL}>
      <View className="flex-1 bg-paper" style={{ paddingTop: insets.top }}>
        <TitleBar title={title} large={isTab} actions={actions} />
        {scroll ? (
          <ScreenScrollView ref={scrollRef} paddingBottom={footer ? 24 : bottomPadding}>
            {children}
          </ScreenScrollView>
        ) : (
          <View className="flex-1">{children}</View>
        )}
        {footer && (
          <View
            className="gap-2 border-t border-rule bg-paper px-4 pt-3"
            style={{ paddingBottom: bottomPadding }}
          >
            {footer}
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}
