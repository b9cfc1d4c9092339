import { fireEvent, render, screen } from '@testing-library/react-native';
import { DatePicker } from './DatePicker';

const onConfirm = jest.fn();
const onCancel = jest.fn();

const getNativePicker = () => screen.UNSAFE_getByType('RNDateTimePicker');

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  // react-native-modal-datetime-picker uses the picker's deprecated onChange.
  jest.spyOn(console, 'warn').mockImplementation();
  render(
    <DatePicker
      value="2027-01-05"
      maximumDate="2027-01-07"
      locale="fr"
      title="Date de début"
      confirmLabel="Valider"
      cancelLabel="Annuler"
      onConfirm={onConfirm}
      onCancel={onCancel}
    />,
  );
});

test('opens on value and allows the whole of maximumDate, in local time', () => {
  expect(screen.getByRole('header', { name: 'Date de début' })).toBeOnTheScreen();
  expect(getNativePicker().props).toMatchObject({
    locale: 'fr',
    date: new Date(2027, 0, 5, 12).getTime(),
    maximumDate: new Date(2027, 0, 7, 23, 59, 59).getTime(),
  });
});

test.each([0, 23])('confirms the local date of a selection at hour %d', hour => {
  const timestamp = new Date(2026, 11, 31, hour, 30).getTime();
  fireEvent(getNativePicker(), 'change', { nativeEvent: { timestamp } });
  fireEvent.press(screen.getByText('Valider'));

  expect(onConfirm.mock.calls).toEqual([['2026-12-31']]);
});

test('calls only onCancel when the cancel button is pressed', () => {
  fireEvent.press(screen.getByText('Annuler'));

  expect(onCancel).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});
