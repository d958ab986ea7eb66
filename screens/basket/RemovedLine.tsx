import Undo from 'lucide-react-native/icons/undo-2';
import { View } from 'react-native';
import type { OrderLine } from '@trundle/shared/api/orders';
import Button from '../../components/Button';
import Text from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';

interface Props {
  line: OrderLine;
  onUndo(): void;
}

/** Replaces a removed line in the list. A toast would put Undo on top of the Checkout button. */
export default function RemovedLine({ line, onUndo }: Props) {
  const message = `${line.itemName} removed`;
  useAnnouncement(message);
  return (
    <View role="status" className="-mr-2 flex-row items-center gap-3 py-2">
      <Text tone="muted" className="flex-1">
        {message}
      </Text>
      <Button look="quiet" size="small" icon={Undo} label="Undo" onPress={onUndo} />
    </View>
  );
}
