import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  use,
  useEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type SetStateAction,
} from 'react';
import { View } from 'react-native';

const SheetCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Draws the sheets that `children` open, and hides `children` from screen readers meanwhile. */
export function SheetHost({ children }: PropsWithChildren) {
  const [sheetCount, setSheetCount] = useState(0);

  return (
    <SheetCountContext value={setSheetCount}>
      <BottomSheetModalProvider>
        {/* Otherwise each change of `aria-hidden` would reparent the navigator's native views. */}
        <View collapsable={false} aria-hidden={sheetCount > 0} className="flex-1">
          {children}
        </View>
      </BottomSheetModalProvider>
    </SheetCountContext>
  );
}

/** Counts a sheet in its `SheetHost` for as long as it is on screen. */
export function SheetContainer({ children }: PropsWithChildren) {
  const setSheetCount = use(SheetCountContext);
  useEffect(() => {
    setSheetCount?.((count) => count + 1);
    return () => setSheetCount?.((count) => count - 1);
  }, [setSheetCount]);
  return children;
}
