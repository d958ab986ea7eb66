import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useContext, useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { BackHandler, Keyboard, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TrackFieldContext, useScrollToFocusedField } from './forms/useScrollToFocusedField';
import IconButton from './IconButton';
import { InSheet } from './InSheet';
import { RegisterSheetContext } from './SheetProvider';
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

const ANIMATION_CONFIG = { duration: 220 };

// The library's sheet is transparent and full-height. The visible panel is aligned to its bottom
// edge, so it needs no measuring.
const SNAP_POINTS = ['100%'];
const FIT_CONTENT = { flexGrow: 0, flexShrink: 1, flexBasis: 'auto' } as const;

function SheetScrollView({ children }: { children: ReactNode }) {
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const { contentRef, trackField, scrollViewProps } = useScrollToFocusedField(scrollViewRef);
  return (
    <BottomSheetScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      style={FIT_CONTENT}
      {...scrollViewProps}
    >
      <View ref={contentRef} className="gap-4 px-4 pb-4">
        <TrackFieldContext value={trackField}>{children}</TrackFieldContext>
      </View>
    </BottomSheetScrollView>
  );
}

interface Props {
  title: string;
  onClose(): void;
  footer?: ReactNode;
  children: ReactNode;
}

function SheetModal({ title, onClose, footer, children }: Props) {
  const modalRef = useRef<BottomSheetModal>(null);
  const insets = useSafeAreaInsets();
  const registerSheet = useContext(RegisterSheetContext);
  const onBackPress = useEffectEvent(onClose);

  useEffect(() => registerSheet(), [registerSheet]);

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBackPress();
      return true;
    });
    return () => subscription.remove();
  }, []);

  function handleDismiss() {
    // onDismiss also fires after an unmount, when the parent may already show another sheet.
    if (modalRef.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      snapPoints={SNAP_POINTS}
      enableDynamicSizing={false}
      enableOverDrag={false}
      topInset={insets.top}
      animationConfigs={ANIMATION_CONFIG}
      handleComponent={null}
      backgroundComponent={null}
      backdropComponent={Backdrop}
      keyboardBlurBehavior="restore"
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      onDismiss={handleDismiss}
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
          <SheetScrollView>{children}</SheetScrollView>
          {footer && <View className="gap-2 border-t border-rule px-4 py-3">{footer}</View>}
        </View>
      </InSheet>
    </BottomSheetModal>
  );
}

/**
 * A bottom sheet sized to its content, open while it is mounted and its screen is focused.
 * `children` render in a portal one commit after the parent, so a controlled input must subscribe
 * to its own value, as FormField does.
 */
export default function Sheet(props: Props) {
  // The portal is above the navigator, so it would cover a screen opened by a notification.
  return useIsFocused() ? <SheetModal {...props} /> : null;
}
