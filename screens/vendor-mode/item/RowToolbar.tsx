import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash from 'lucide-react-native/icons/trash';
import type { UseFieldArrayReturn } from 'react-hook-form';
import { View } from 'react-native';
import IconButton from '../../../components/IconButton';
import Text from '../../../components/Text';

export type RowActions = Pick<UseFieldArrayReturn, 'move' | 'remove'>;

interface Props {
  title: string;
  variant: 'heading' | 'strong';
  index: number;
  rows: RowActions;
}

/** The header of a group or option, with buttons that move or remove the row at `index`. */
export default function RowToolbar({ title, variant, index, rows }: Props) {
  const name = title.toLowerCase();
  return (
    <View className="-my-2 -mr-2 flex-row items-center">
      <Text variant={variant} tone="bottle" className="flex-1">
        {title}
      </Text>
      {index > 0 && (
        <IconButton
          bare
          tone="muted"
          icon={ArrowUp}
          label={`Move ${name} up`}
          onPress={() => rows.move(index, index - 1)}
        />
      )}
      <IconButton
        bare
        tone="muted"
        icon={Trash}
        label={`Remove ${name}`}
        onPress={() => rows.remove(index)}
      />
    </View>
  );
}
