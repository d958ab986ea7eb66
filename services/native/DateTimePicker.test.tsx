import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import DateTimePicker from './DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'SystemPicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

it('gives an iPhone’s reading on Done, even one that London’s clocks skip', () => {
  Platform.OS = 'ios';
  const onPick = jest.fn();
  render(
    <DateTimePicker
      mode="time"
      title="Starts"
      value="17:30"
      onPick={onPick}
      onCancel={jest.fn()}
    />,
  );
  const wheel = screen.UNSAFE_getByType('SystemPicker');
  expect(wheel.props).toMatchObject({ timeZoneName: 'UTC', value: new Date('2000-01-01T17:30Z') });

  fireEvent(wheel, 'valueChange', {}, new Date('2027-03-28T01:15Z'));
  expect(onPick).not.toHaveBeenCalled();
  fireEvent.press(screen.getByText('Done'));
  expect(onPick).toHaveBeenCalledWith('01:15');
});

it('leaves Android’s dialog alone when the screen behind it renders', () => {
  Platform.OS = 'android';
  const onPick = jest.fn();
  const picker = handler => (
    <DateTimePicker
      mode="date"
      title="Day"
      value="2027-03-26"
      onPick={handler}
      onCancel={jest.fn()}
    />
  );
  render(picker(jest.fn()));
  screen.rerender(picker(onPick));
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);

  DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, new Date('2027-04-02T12:00Z'));
  expect(onPick).toHaveBeenCalledWith('2027-04-02');
});
