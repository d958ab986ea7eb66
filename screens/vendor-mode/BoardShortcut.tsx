import { View } from 'react-native';
import { useBoardLive } from '../../hooks/useBoardLive';
import BoardButton from './BoardButton';

/** Gives a trader who is open, or has live orders, one tap to the board after launching the app. */
export default function BoardShortcut() {
  const isBoardLive = useBoardLive();
  if (!isBoardLive) return null;
  return (
    <View className="px-4 pb-2">
      <BoardButton />
    </View>
  );
}
