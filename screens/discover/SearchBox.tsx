import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { TextInput, useWindowDimensions, View } from 'react-native';
import { LIMITS } from '@trundle/shared/limits';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import { tones } from '../../theme/colours';

interface Props {
  value: string;
  onChange(value: string): void;
}

export default function SearchBox({ value, onChange }: Props) {
  const { fontScale } = useWindowDimensions();
  // A placeholder cannot wrap, and the longer one fits 320 points only at the default text size.
  const placeholder = fontScale > 1 ? 'Search' : 'Search vendors';
  return (
    <View className="flex-1 flex-row items-center rounded-full border border-rule-strong bg-card pl-3">
      <Icon as={Search} size={18} tone="muted" />
      <TextInput
        aria-label="Search vendors"
        placeholder={placeholder}
        placeholderTextColor={tones.muted}
        value={value}
        onChangeText={onChange}
        maxLength={LIMITS.query}
        maxFontSizeMultiplier={2}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        className="min-h-11 min-w-0 flex-1 px-2 font-text text-input text-ink"
      />
      {!!value && <IconButton bare icon={X} label="Clear search" onPress={() => onChange('')} />}
    </View>
  );
}
