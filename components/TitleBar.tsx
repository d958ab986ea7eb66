import { useNavigation } from '@react-navigation/native';
import clsx from 'clsx';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import IconButton from './IconButton';
import Text from './Text';

interface Props {
  title: string;
  /** A tab's large title, with no way back. */
  large: boolean;
  actions?: ReactNode;
}

function TitleBar({ title, large, actions }: Props) {
  const navigation = useNavigation();
  return (
    <View className="min-h-16 flex-row flex-wrap content-center items-center gap-x-3 px-4 py-2">
      {!large && <IconButton icon={ChevronLeft} label="Back" onPress={navigation.goBack} />}
      <Text
        role="heading"
        aria-level={1}
        variant={large ? 'title' : 'heading'}
        numberOfLines={2}
        maxFontSizeMultiplier={1.5}
        className={large ? undefined : 'grow basis-scaled-16'}
      >
        {title}
      </Text>
      {actions && (
        <View
          className={clsx(
            'ml-auto flex-row items-center justify-end gap-2',
            large && 'grow basis-32',
          )}
        >
          {actions}
        </View>
      )}
    </View>
  );
}

export default memo(TitleBar);
