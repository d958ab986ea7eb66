import { KeyboardAvoidingView, Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Button from '../../components/Button';
import Text from '../../components/Text';
import { useServices } from '../../hooks/useServices';
import BankPageError from './BankPageError';
import type { BankVisit } from './usePayer';

const TITLE = 'Confirm with your bank';
const FILL = { flex: 1 };

export default function BankCheck({ url, returnUrl, end }: BankVisit) {
  const { ThreeDSecureView } = useServices();
  const { top, bottom } = useSafeAreaInsets();
  const cancel = () => end(false);
  return (
    <Modal statusBarTranslucent navigationBarTranslucent aria-label={TITLE} onRequestClose={cancel}>
      <KeyboardAvoidingView behavior="padding" style={FILL}>
        <View className="flex-1 bg-paper" style={{ paddingTop: top, paddingBottom: bottom }}>
          <View className="min-h-16 flex-row items-center gap-3 border-b border-rule px-4 py-2">
            <Text
              role="heading"
              aria-level={1}
              variant="heading"
              maxFontSizeMultiplier={1.5}
              className="flex-1"
            >
              {TITLE}
            </Text>
            <Button
              label="Cancel"
              spokenLabel="Cancel payment"
              look="quiet"
              size="small"
              onPress={cancel}
            />
          </View>
          <ThreeDSecureView
            url={url}
            returnUrl={returnUrl}
            onReturn={() => end(true)}
            renderError={retry => <BankPageError onRetry={retry} />}
          />
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
