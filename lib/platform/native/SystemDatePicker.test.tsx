import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { SystemDatePicker } from './SystemDatePicker';
import { mockPlatform } from './testing/mockPlatform';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const chosenValue = new Date('2026-03-01T08:30:00Z');
const onClose = jest.fn();
const createPicker = () => (
  <SystemDatePicker mode="time" title="Time" value={new Date(0)} onClose={onClose} />
);

beforeEach(() => jest.clearAllMocks());

describe('on Android', () => {
  mockPlatform('android');

  test('opens one dialog, however often it renders, and reports the choice', () => {
    render(createPicker()).rerender(createPicker());

    DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, chosenValue);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
    expect(onClose.mock.calls).toEqual([[chosenValue]]);
  });

  test('dismisses the dialog when it unmounts', () => {
    render(createPicker()).unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
  });
});

describe('on iOS', () => {
  mockPlatform('ios');

  test.each([
    ['Done', chosenValue],
    ['Cancel', null],
  ])('%s reports %p', (label, expectedValue) => {
    render(createPicker());
    fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, chosenValue);

    fireEvent.press(screen.getByRole('button', { name: label }));

    expect(onClose.mock.calls).toEqual([[expectedValue]]);
  });
});
