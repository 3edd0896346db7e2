import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import DatePicker from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => {
  const { View } = jest.requireActual('react-native');
  return {
    __esModule: true,
    default: (props) => <View testID="calendar" {...props} />,
    DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
  };
});

const CHANGE_EVENT = { nativeEvent: { timestamp: 0, utcOffset: 0 } };

function renderPicker(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  const props = {
    title: 'Receipt date',
    date: '2026-08-28',
    minDate: '2026-01-10',
    maxDate: '2027-01-10',
    onConfirm: jest.fn(),
    onDismiss: jest.fn(),
  };
  render(<DatePicker {...props} />);
  return props;
}

const getAndroidOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

describe('on Android', () => {
  test('the dialog opens on the local date, and allows all of the last day', () => {
    renderPicker('android');

    expect(getAndroidOptions()).toMatchObject({
      value: new Date(2026, 7, 28),
      minimumDate: new Date(2026, 0, 10),
      maximumDate: new Date(2027, 0, 10, 23, 59, 59, 999),
    });
  });

  test('the chosen day is confirmed as a local date', () => {
    const { onConfirm } = renderPicker('android');

    getAndroidOptions().onValueChange(CHANGE_EVENT, new Date(2026, 10, 3, 23, 30));

    expect(onConfirm).toHaveBeenCalledWith('2026-11-03');
  });

  test('a re-render does not reopen the dialog', () => {
    const props = renderPicker('android');

    screen.rerender(<DatePicker {...props} onConfirm={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('unmounting closes the dialog', () => {
    renderPicker('android');

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});

describe('on iOS', () => {
  function selectDay(date) {
    fireEvent(screen.getByTestId('calendar'), 'valueChange', CHANGE_EVENT, date);
  }

  test('Done confirms the selected day as a local date', () => {
    const { onConfirm } = renderPicker('ios');

    selectDay(new Date(2026, 10, 3, 0, 10));
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(onConfirm.mock.calls).toEqual([['2026-11-03']]);
  });

  test('Cancel discards the selected day', () => {
    const { onConfirm, onDismiss } = renderPicker('ios');

    selectDay(new Date(2026, 10, 3));
    fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

    expect(onDismiss).toHaveBeenCalledTimes(1);
    expect(onConfirm).not.toHaveBeenCalled();
  });
});
