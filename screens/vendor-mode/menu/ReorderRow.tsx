import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import { memo } from 'react';
import { View } from 'react-native';
import Card from '../../../components/Card';
import IconButton from '../../../components/IconButton';
import Text from '../../../components/Text';

export interface Move {
  id: string;
  direction: 'top' | 'up' | 'down';
}

interface Props {
  id: string;
  name: string;
  isFirst: boolean;
  isLast: boolean;
  onMove(move: Move): void;
}

function ReorderRow({ id, name, isFirst, isLast, onMove }: Props) {
  return (
    <Card flush className="flex-row flex-wrap items-center gap-x-3 px-4 py-3">
      <Text variant="strong" className="grow basis-scaled-24">
        {name}
      </Text>
      <View className="-mr-3 ml-auto flex-row">
        <IconButton
          bare
          icon={ArrowUpToLine}
          label={`Move ${name} to the top`}
          disabled={isFirst}
          onPress={() => onMove({ id, direction: 'top' })}
        />
        <IconButton
          bare
          icon={ArrowUp}
          label={`Move ${name} up`}
          disabled={isFirst}
          onPress={() => onMove({ id, direction: 'up' })}
        />
        <IconButton
          bare
          icon={ArrowDown}
          label={`Move ${name} down`}
          disabled={isLast}
          onPress={() => onMove({ id, direction: 'down' })}
        />
      </View>
    </Card>
  );
}

export default memo(ReorderRow);
