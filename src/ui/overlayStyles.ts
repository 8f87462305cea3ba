import { StyleSheet } from 'react-native';

export const overlayStyles = StyleSheet.create({
  /** Touches beside the overlay's children reach the screen below. */
  passThrough: { pointerEvents: 'box-none' },
});
