import { useEffect, useRef } from 'react';
import { Keyboard, KeyboardAvoidingView, ScrollView, StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Awning from '../../components/Awning';
import Text from '../../components/Text';
import Van from '../../components/Van';
import { colours } from '../../theme/colours';
import PlaceSearch from './PlaceSearch';

export default function WelcomeScreen() {
  const { top, bottom } = useSafeAreaInsets();
  const page = useRef<ScrollView>(null);

  // The form is at the foot of the page, which is what the keyboard takes.
  useEffect(() => {
    const shown = Keyboard.addListener('keyboardDidShow', () => page.current?.scrollToEnd());
    return () => shown.remove();
  }, []);

  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <StatusBar barStyle="light-content" />
      <View className="bg-bottle" style={{ height: top }} />
      <ScrollView
        ref={page}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1, paddingBottom: bottom }}
      >
        <View className="grow justify-center gap-1 bg-bottle px-5 py-6">
          <View className="mb-3 max-h-48 min-h-20 grow">
            <Van />
          </View>
          <Text
            role="heading"
            aria-level={1}
            variant="hero"
            tone="white"
            maxFontSizeMultiplier={1.5}
            className="text-center"
          >
            Trundle
          </Text>
          <Text tone="white" className="px-4 text-center">
            Find independent street food near you, and order before you get there.
          </Text>
        </View>
        <Awning stripes={11} height={40} paint={colours.saffron} ground={colours.card} />
        <View className="p-5">
          <PlaceSearch />
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}
