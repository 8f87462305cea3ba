import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { SheetTextField } from './SheetTextField';

const getInput = () => screen.getByLabelText('Name');

function renderField(props = {}) {
  render(<SheetTextField label="Name" value="Taxes" onChangeText={() => {}} {...props} />);
}

test('without initialSelectionEnd, all of value starts selected', () => {
  renderField();
  expect(getInput().props.selection).toEqual({ start: 0, end: 5 });
});

test('after a text change, the selection is uncontrolled', async () => {
  renderField();
  fireEvent.changeText(getInput(), 'T');
  await waitFor(() => expect(getInput().props.selection).toBeUndefined());
});

test('with the keyboard visible, autoFocus waits until it has closed', async () => {
  KeyboardController.isVisible.mockReturnValueOnce(true);
  renderField();
  expect(getInput().props.autoFocus).toBe(false);
  await waitFor(() => expect(getInput().props.autoFocus).toBe(true));
});

test('errorMessage is announced to screen readers', () => {
  renderField({ errorMessage: 'Enter a name' });
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter a name');
});
