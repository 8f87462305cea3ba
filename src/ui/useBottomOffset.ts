import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The taller of the two floating bars: the selection bar. */
const FLOATING_BAR_HEIGHT = 60;
const EDGE_GAP = 12;

/** The distance from the window's bottom to a floating bar. */
export function useFloatingBarMargin(): number {
  return Math.max(useSafeAreaInsets().bottom, EDGE_GAP);
}

/** How much of the window's bottom the keyboard or a floating bar takes, with a gap above it. */
export function useBottomOffset(): number {
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const floatingBarTop = useFloatingBarMargin() + FLOATING_BAR_HEIGHT;
  return Math.max(keyboardHeight, floatingBarTop) + EDGE_GAP;
}
