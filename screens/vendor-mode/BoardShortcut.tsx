import { View } from 'react-native';
import { useBoardLive } from '../../hooks/useBoardLive';
import BoardButton from './BoardButton';

/** Gives a trader whose board is live one tap to it after launching the app. */
export default function BoardShortcut() {
  const isBoardLive = useBoardLive();
  if (!isBoardLive) return null;
  return (
    <View className="px-4 pb-2">
      <BoardButton />
    </View>
  );
}
