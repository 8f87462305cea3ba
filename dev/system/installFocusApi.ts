import { TextInput } from 'react-native';

/** Supplies what the bottom sheet's text field expects of a phone, and the browser lacks. */
export function installFocusApi(): void {
  Object.assign(TextInput.State, {
    currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
  });
  Object.assign(HTMLInputElement.prototype, {
    // The sheet finds a field's node through this, since react-native-web has no `findNodeHandle`.
    getNativeScrollRef(this: HTMLInputElement) {
      return this;
    },
    // Scrolling to a field whose sheet is still off screen would leave the sheet displaced.
    focus(this: HTMLInputElement) {
      HTMLElement.prototype.focus.call(this, { preventScroll: true });
    },
  });
}
