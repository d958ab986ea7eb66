import type { ReactNode } from 'react';
import { View } from 'react-native';
import Text from '../Text';

/** Side by side where both fit, and one above the other where they don't. */
export default function WasNow({ was, now }: { was: ReactNode; now: ReactNode }) {
  return (
    <View className="flex-row flex-wrap gap-2">
      <View
        role="group"
        aria-label="Was"
        className="max-w-full grow gap-1 rounded-field border border-rule px-3 py-2"
      >
        <Text variant="tag" tone="muted">
          Was
        </Text>
        {was}
      </View>
      <View
        role="group"
        aria-label="Now"
        className="max-w-full grow gap-1 rounded-field border border-ink px-3 py-2"
      >
        <Text variant="tag">Now</Text>
        {now}
      </View>
    </View>
  );
}
