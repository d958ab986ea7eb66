import clsx from 'clsx';
import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import Icon from '../../../components/Icon';
import RowContent, { ROW } from '../../../components/RowContent';
import RowGroup from '../../../components/RowGroup';
import Section from '../../../components/Section';
import Text from '../../../components/Text';
import type { SetupStep } from '../../../utils/vendor-mode/setupSteps';

export default function SetupChecklist({ steps }: { steps: SetupStep[] }) {
  if (!steps.some(step => step.task)) return null;
  return (
    <Section title="Before customers can order">
      <RowGroup>
        {steps.map(({ title, task }, index) => (
          <View key={title} accessible className={ROW}>
            <View
              className={clsx(
                'min-h-8 min-w-8 items-center justify-center rounded-full',
                task ? 'bg-saffron' : 'bg-bottle',
              )}
            >
              {task ? (
                <Text variant="strong">{index + 1}</Text>
              ) : (
                <Icon as={Check} size={18} tone="white" />
              )}
            </View>
            <RowContent title={title} detail={task?.detail ?? 'Done'} />
          </View>
        ))}
      </RowGroup>
    </Section>
  );
}
