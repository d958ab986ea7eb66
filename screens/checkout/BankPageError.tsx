import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { View } from 'react-native';
import Notice from '../../components/Notice';
import ScreenScrollView from '../../components/ScreenScrollView';
import { useAnnouncement } from '../../components/useAnnouncement';

const TITLE = "We couldn't reach your bank";

/** Covers the web view, which stays mounted after its page fails to load. */
export default function BankPageError({ onRetry }: { onRetry(): void }) {
  useAnnouncement(TITLE);
  return (
    <View className="absolute inset-0 bg-paper">
      <ScreenScrollView paddingBottom={0}>
        <Notice
          icon={CloudAlert}
          tone="chilli"
          title={TITLE}
          hint="Check your signal and try again."
          action={{ label: 'Try again', onPress: onRetry }}
        />
      </ScreenScrollView>
    </View>
  );
}
