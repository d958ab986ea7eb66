import { View } from 'react-native';
import Text from '../../components/Text';

/** A card footer of statistics. The keys of `stats` are the labels. */
export default function StatRow({ stats }: { stats: Record<string, string | number> }) {
  return (
    <View className="flex-row flex-wrap gap-3 border-t border-rule pt-3">
      {Object.entries(stats).map(([label, value]) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          className="grow"
        >
          <Text variant="heading">{value}</Text>
          <Text variant="small">{label}</Text>
        </View>
      ))}
    </View>
  );
}
