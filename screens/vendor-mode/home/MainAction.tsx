import { useNavigation } from '@react-navigation/native';
import Button from '../../../components/Button';
import { useBoardOrderCount } from '../../../hooks/vendor-mode/useBoardOrderCount';
import type { SetupStep } from '../../../utils/vendor-mode/setupSteps';
import BoardButton from '../BoardButton';

/** Opens the first incomplete setup step, or the board if setup is complete or it has orders. */
export default function MainAction({ steps }: { steps: SetupStep[] }) {
  const { navigate } = useNavigation();
  const orderCount = useBoardOrderCount();
  const task = steps.find(step => step.task)?.task;
  if (!task || orderCount > 0) return <BoardButton />;
  return <Button label={task.label} onPress={() => navigate(task.screen)} />;
}
