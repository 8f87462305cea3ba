import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PAGE_MARGIN } from '@/theme';

import { overlayStyles } from './overlayStyles';
import { SheetBackground, SheetHandle } from './SheetChrome';
import { SheetContainer } from './SheetHost';
import { hideToast } from './toast';
import { useBackButton } from './useBackButton';

const MAX_HEIGHT_RATIO = 0.85;
const MAX_WIDTH = 560;

interface ModalSheetProps {
  isOpen: boolean;
  /** Called when the user closes the sheet, and not when `isOpen` turns false. */
  onClose: () => void;
  /** When false, the backdrop, a drag and Back do nothing. */
  isDismissible?: boolean;
  children: ReactNode;
}

/** A bottom sheet as high as its content. It keeps its last content while it slides out. */
export function ModalSheet({ isOpen, children, ...sheetProps }: ModalSheetProps) {
  const [shown, setShown] = useState({ isOpen: false, openCount: 0, children });
  if (shown.isOpen !== isOpen || (isOpen && shown.children !== children)) {
    setShown({
      isOpen,
      openCount: shown.openCount + (isOpen && !shown.isOpen ? 1 : 0),
      children: isOpen ? children : shown.children,
    });
  }

  if (shown.openCount === 0) return null;
  // A modal that is presented again while it is closing stays closed, so each opening gets its own.
  return (
    <PresentedSheet key={shown.openCount} isOpen={isOpen} {...sheetProps}>
      {shown.children}
    </PresentedSheet>
  );
}

function PresentedSheet({ isOpen, onClose, isDismissible = true, children }: ModalSheetProps) {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);

  useEffect(() => {
    if (!isOpen) return;
    const modal = modalRef.current;
    Keyboard.dismiss();
    // An earlier toast would cover the sheet's buttons.
    hideToast();
    modal?.present();
    isPresentedRef.current = true;
    return () => {
      if (!isPresentedRef.current) return;
      isPresentedRef.current = false;
      Keyboard.dismiss();
      modal?.dismiss();
    };
  }, [isOpen]);

  function requestClose(): void {
    if (isDismissible) onClose();
  }

  useBackButton(isOpen, requestClose);

  function handleDismiss(): void {
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    onClose();
  }

  const renderBackdrop = useCallback(
    (backdropProps: BottomSheetBackdropProps) => (
      // A screen reader would activate it by a tap on its center, which may be a row of the sheet.
      <View aria-hidden style={[StyleSheet.absoluteFill, overlayStyles.passThrough]}>
        <BottomSheetBackdrop
          {...backdropProps}
          appearsOnIndex={0}
          disappearsOnIndex={-1}
          pressBehavior={isDismissible ? 'close' : 'none'}
        />
      </View>
    ),
    [isDismissible],
  );

  const renderHandle = useCallback(
    () => <SheetHandle isDismissible={isDismissible} />,
    [isDismissible],
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      // An accessible sheet would hide its children from VoiceOver.
      accessible={false}
      onDismiss={handleDismiss}
      enablePanDownToClose={isDismissible}
      keyboardBlurBehavior="restore"
      topInset={insets.top}
      maxDynamicContentSize={window.height * MAX_HEIGHT_RATIO}
      containerComponent={SheetContainer}
      backdropComponent={renderBackdrop}
      style={{ marginHorizontal: Math.max(0, (window.width - MAX_WIDTH) / 2) }}
      backgroundComponent={SheetBackground}
      handleComponent={renderHandle}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          collapsable={false}
          onAccessibilityEscape={requestClose}
          style={{ paddingBottom: insets.bottom + PAGE_MARGIN }}
        >
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
