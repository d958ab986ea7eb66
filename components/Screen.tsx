import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import TitleBar from './TitleBar';
import { useFootRoom } from './useFootRoom';

interface Props {
  title: string;
  /** Buttons at the end of the title bar. */
  actions?: ReactNode;
  /** The main action, held at the foot, above the keyboard. */
  footer?: ReactNode;
  /** False when the content is a list or map that scrolls and pads itself. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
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
  const { top } = useSafeAreaInsets();
  const footRoom = useFootRoom();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  return (
    <KeyboardAvoidingView behavior="padding" style={FILL}>
      <View className="flex-1 bg-paper" style={{ paddingTop: top }}>
        <TitleBar title={title} large={isTab} actions={actions} />
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{
              flexGrow: 1,
              gap: 16,
              padding: 16,
              paddingTop: 4,
              paddingBottom: footer ? 24 : footRoom,
            }}
          >
            {children}
          </ScrollView>
        ) : (
          <View className="flex-1">{children}</View>
        )}
        {footer && (
          <View
            className="gap-2 border-t border-rule bg-paper px-4 pt-3"
            style={{ paddingBottom: footRoom }}
          >
            {footer}
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}
