import { useNavigation } from '@react-navigation/native';
import ConciergeBell from 'lucide-react-native/icons/concierge-bell';
import Button from '../../../components/Button';
import type { SetupStep } from '../../../utils/vendor-mode/setupSteps';

/** Opens the first incomplete setup step, or the board if there is none or `orderCount` > 0. */
export default function MainAction({
  steps,
  orderCount,
}: {
  steps: SetupStep[];
  orderCount: number;
}) {
  const { navigate } = useNavigation();
  const task = steps.find(step => step.task)?.task;
  if (task && orderCount === 0)
    return <Button label={task.label} onPress={() => navigate(task.screen)} />;
  return (
    <Button
      label={orderCount > 0 ? `Live orders (${orderCount})` : 'Live orders'}
      icon={ConciergeBell}
      onPress={() => navigate('Board')}
    />
  );
}
