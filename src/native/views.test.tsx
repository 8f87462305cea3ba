import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { DateDialog } from './android/DateDialog';
import { createDragSource } from './dragSource';
import { CalendarModal } from './ios/CalendarModal';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const INITIAL_DATE = new Date(2026, 2, 1);
const PICKED_DATE = new Date(2026, 2, 12);
const onClose = jest.fn();

beforeEach(() => {
  onClose.mockClear();
  DateTimePickerAndroid.open.mockClear();
});

describe('DateDialog', () => {
  const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

  test('a chosen date reaches onClose', () => {
    render(<DateDialog initialDate={INITIAL_DATE} onClose={onClose} />);
    getDialogOptions().onValueChange({}, PICKED_DATE);
    expect(onClose).toHaveBeenCalledWith(PICKED_DATE);
  });

  test('new props do not open the dialog again', () => {
    render(<DateDialog initialDate={INITIAL_DATE} onClose={onClose} />);
    screen.rerender(<DateDialog initialDate={PICKED_DATE} onClose={() => {}} />);
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('the dismissal that unmounting causes does not reach onClose', () => {
    render(<DateDialog initialDate={INITIAL_DATE} onClose={onClose} />).unmount();
    getDialogOptions().onDismiss();
    expect(onClose).not.toHaveBeenCalled();
  });
});

test.each([
  ['Done', PICKED_DATE],
  ['Cancel', null],
])('CalendarModal: choosing a date and pressing %s gives %p', (title, expectedDate) => {
  render(<CalendarModal initialDate={INITIAL_DATE} onClose={onClose} />);
  fireEvent(screen.getByTestId('calendar'), 'valueChange', {}, PICKED_DATE);
  fireEvent.press(screen.getByText(new RegExp(title, 'i')));
  expect(onClose.mock.calls).toEqual([[expectedDate]]);
});

test('DragSource resolves entries that two rows share once, and passes their addresses', () => {
  const getAddress = jest.fn((entry) => `/storage/${entry.name}`);
  const DragSource = createDragSource((props) => <View testID="drag" {...props} />, { getAddress });
  const entries = [{ name: 'a.jpg' }];
  render(
    <>
      <DragSource entries={entries} />
      <DragSource entries={entries} />
    </>,
  );
  expect(screen.getAllByTestId('drag')[1].props.addresses).toEqual(['/storage/a.jpg']);
  expect(getAddress).toHaveBeenCalledTimes(1);
});
