import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Button, Modal, Platform, Pressable, Text, View } from 'react-native';
import { LIMITS } from '@trundle/shared/limits';
import { tones } from '../../theme/colours';
import type { DateTimePickerProps } from '../types';

type Mode = DateTimePickerProps['mode'];

// The picker runs in UTC, where no clock reading is skipped or repeated.
const CLOCK = { timeZoneName: 'UTC', minuteInterval: LIMITS.slotMinutes };

const toDate = (mode: Mode, value: string) =>
  new Date(mode === 'date' ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`);

const toReading = (mode: Mode, date: Date) =>
  mode === 'date' ? date.toISOString().slice(0, 10) : date.toISOString().slice(11, 16);

/** Opened by a call, since the library's component resets the dialog whenever its parent renders. */
function AndroidDialog({ mode, value, onPick, onCancel }: DateTimePickerProps) {
  const pick = useEffectEvent(onPick);
  const cancel = useEffectEvent(onCancel);
  const [start] = useState(value);

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...CLOCK,
      mode,
      value: toDate(mode, start),
      display: mode === 'time' ? 'spinner' : 'default',
      is24Hour: true,
      firstDayOfWeek: 1,
      onValueChange: (_, date) => pick(toReading(mode, date)),
      onDismiss: () => cancel(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode, start]);

  return null;
}

function IosSheet({ mode, title, value, onPick, onCancel }: DateTimePickerProps) {
  const [date, setDate] = useState(toDate(mode, value));
  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <Pressable accessible={false} className="flex-1 bg-scrim" onPress={onCancel} />
      <View className="items-center bg-card px-2 pb-10 pt-2" onAccessibilityEscape={onCancel}>
        <View className="flex-row items-center">
          <Button title="Cancel" color={tones.bottle} onPress={onCancel} />
          <Text role="heading" className="flex-1 text-center font-strong text-strong text-ink">
            {title}
          </Text>
          <Button title="Done" color={tones.bottle} onPress={() => onPick(toReading(mode, date))} />
        </View>
        <SystemPicker
          {...CLOCK}
          mode={mode}
          value={date}
          display={mode === 'time' ? 'spinner' : 'inline'}
          locale="en-GB"
          accentColor={tones.bottle}
          onValueChange={(_, picked) => setDate(picked)}
        />
      </View>
    </Modal>
  );
}

export default function DateTimePicker(props: DateTimePickerProps) {
  return Platform.OS === 'android' ? <AndroidDialog {...props} /> : <IosSheet {...props} />;
}
