import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import Awning from '../../../components/Awning';
import Button from '../../../components/Button';
import Screen from '../../../components/Screen';
import Text from '../../../components/Text';
import { useNow } from '../../../hooks/useNow';
import { colours } from '../../../theme/colours';
import { listSetupSteps } from '../../../utils/vendor-mode/setupSteps';
import SetupChecklist from './SetupChecklist';

export default function VendorOnboarding() {
  const { navigate } = useNavigation();
  const steps = listSetupSteps({}, useNow());
  return (
    <Screen
      title="Vendor mode"
      footer={<Button label="Create your profile" onPress={() => navigate('VendorProfile')} />}
    >
      <View className="overflow-hidden rounded-card bg-bottle">
        <Awning stripes={11} height={36} paint={colours.saffron} ground={colours.card} />
        <View className="gap-2 p-5">
          <Text role="heading" aria-level={2} variant="title" tone="white">
            Put your stall on the map
          </Text>
          <Text tone="white">People nearby find you, pay ahead and turn up when it's ready.</Text>
        </View>
      </View>
      <SetupChecklist steps={steps} />
    </Screen>
  );
}
