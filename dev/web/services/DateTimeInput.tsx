import { useState } from 'react';
import { Modal, View } from 'react-native';
import Button from '../../../components/Button';
import Text from '../../../components/Text';
import type { DateTimePickerProps } from '../../../services/types';

export default function DateTimeInput({
  mode,
  title,
  value,
  onPick,
  onCancel,
}: DateTimePickerProps) {
  const [chosen, setChosen] = useState(value);
  return (
    <Modal transparent aria-label={title} onRequestClose={onCancel}>
      <View className="flex-1 justify-center bg-scrim p-5">
        <View className="gap-3 rounded-card bg-card p-5">
          <Text variant="heading">{title}</Text>
          <input
            type={mode}
            step={mode === 'time' ? 900 : 1}
            aria-label={title}
            value={chosen}
            onChange={event => setChosen(event.target.value)}
            className="rounded-field border border-rule-strong p-3 font-text"
          />
          <Button label="Done" disabled={!chosen} onPress={() => onPick(chosen)} />
          <Button label="Cancel" look="secondary" onPress={onCancel} />
        </View>
      </View>
    </Modal>
  );
}
