import { TextInput } from 'react-native';

/** The bottom sheet's text field calls `currentlyFocusedInput`, which react-native-web lacks. */
export function installFocusApi(): void {
  Object.assign(TextInput.State, {
    currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
  });
}
