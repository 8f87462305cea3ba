import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { SheetContainer, SheetHost } from './SheetHost';

test('a sheet drawn inside the children of SheetHost stays accessible', () => {
  render(
    <SheetHost>
      <BottomSheetModalProvider>
        <SheetContainer>
          <Text>Sheet content</Text>
        </SheetContainer>
      </BottomSheetModalProvider>
    </SheetHost>,
  );
  expect(screen.getByText('Sheet content')).toBeOnTheScreen();
});
