import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { BackHandler, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import IconButton from './IconButton';
import { InSheet } from './InSheet';
import Text from './Text';

const Backdrop = (props: BottomSheetBackdropProps) => (
  <BottomSheetBackdrop
    {...props}
    appearsOnIndex={0}
    disappearsOnIndex={-1}
    opacity={0.45}
    accessible={false}
    accessibilityRole={null}
    accessibilityLabel={null}
  />
);

const SLIDE = { duration: 220 };

// The part that slides is clear and fills the screen. The panel sits at its foot and needs no measuring.
const FULL_HEIGHT = ['100%'];
const HUG = { flexGrow: 0, flexShrink: 1, flexBasis: 'auto' } as const;

interface Props {
  title: string;
  onClose(): void;
  footer?: ReactNode;
  children: ReactNode;
}

/**
 * Open for as long as it is mounted, and as tall as its content. That content is drawn outside the
 * screen and a moment after it, so a field must follow its own value, as FormField does.
 */
export default function Sheet({ title, onClose, footer, children }: Props) {
  const sheet = useRef<BottomSheetModal>(null);
  const insets = useSafeAreaInsets();
  const close = useEffectEvent(onClose);

  useEffect(() => {
    sheet.current?.present();
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => back.remove();
  }, []);

  return (
    <BottomSheetModal
      ref={sheet}
      snapPoints={FULL_HEIGHT}
      enableDynamicSizing={false}
      enableOverDrag={false}
      topInset={insets.top}
      animationConfigs={SLIDE}
      handleComponent={null}
      backgroundComponent={null}
      backdropComponent={Backdrop}
      keyboardBlurBehavior="restore"
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      // It also reports sliding away after an unmount, when another sheet may already be open.
      onDismiss={() => sheet.current && onClose()}
    >
      <InSheet value>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} className="min-h-6 flex-1" />
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          className="shrink rounded-t-card bg-paper"
          style={{ paddingBottom: insets.bottom }}
        >
          <View className="mt-2 h-1 w-9 self-center rounded-full bg-rule-strong" />
          <View className="flex-row items-center gap-3 px-4 py-2">
            <Text
              role="heading"
              aria-level={2}
              variant="heading"
              maxFontSizeMultiplier={1.5}
              className="flex-1"
            >
              {title}
            </Text>
            <IconButton icon={X} label="Close" onPress={onClose} />
          </View>
          <BottomSheetScrollView keyboardShouldPersistTaps="handled" style={HUG}>
            <View className="gap-4 px-4 pb-4">{children}</View>
          </BottomSheetScrollView>
          {footer && <View className="gap-2 border-t border-rule px-4 py-3">{footer}</View>}
        </View>
      </InSheet>
    </BottomSheetModal>
  );
}
