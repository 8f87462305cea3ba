import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useEffect, useState } from 'react';
import { View, type TextInputProps } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { AppText } from './AppText';
import { useAnnouncement } from './useAnnouncement';
import { useInputTextProps } from './useInputTextProps';

interface PreselectedInputProps extends Omit<
  TextInputProps,
  'style' | 'selection' | 'onSelectionChange'
> {
  value: string;
  onChangeText: (text: string) => void;
  /** The text before this offset starts selected. The default is all of `value`. */
  initialSelectionEnd?: number;
}

/** Sets `selection` until the first event, since iOS ignores `selectTextOnFocus` with `autoFocus`. */
function PreselectedInput({
  initialSelectionEnd,
  onChangeText,
  ...inputProps
}: PreselectedInputProps) {
  const inputTextProps = useInputTextProps();
  const [selection, setSelection] = useState<TextInputProps['selection']>({
    start: 0,
    end: initialSelectionEnd ?? inputProps.value.length,
  });

  return (
    <BottomSheetTextInput
      {...inputTextProps}
      {...inputProps}
      selection={selection}
      onSelectionChange={() => setSelection(undefined)}
      onChangeText={(text) => {
        setSelection(undefined);
        onChangeText(text);
      }}
    />
  );
}

/**
 * False until the keyboard of the screen below has closed. A sheet rises only on a keyboard event,
 * and Android sends none for a keyboard that passes from one field to the next.
 */
function useCanAutoFocus(): boolean {
  const [canAutoFocus, setCanAutoFocus] = useState(() => !KeyboardController.isVisible());
  useEffect(() => {
    if (!canAutoFocus) void KeyboardController.dismiss().then(() => setCanAutoFocus(true));
  }, [canAutoFocus]);
  return canAutoFocus;
}

interface SheetTextFieldProps extends PreselectedInputProps {
  label: string;
  errorMessage?: string | null;
}

/** The focused text field of a `ModalSheet`, which rises with the keyboard. */
export function SheetTextField({ label, errorMessage, ...inputProps }: SheetTextFieldProps) {
  const canAutoFocus = useCanAutoFocus();
  useAnnouncement(errorMessage);

  return (
    <View className="gap-1.5">
      <AppText aria-hidden size="label" color="foregroundSecondary">
        {label}
      </AppText>
      <View
        className={`min-h-12 flex-row rounded-block border bg-recessed px-4 ${errorMessage ? 'border-error' : 'border-primary'}`}
      >
        <PreselectedInput
          // `autoFocus` takes effect only on mount.
          key={String(canAutoFocus)}
          autoFocus={canAutoFocus}
          aria-label={label}
          returnKeyType="done"
          {...inputProps}
        />
      </View>
      <AppText size="note" color="error" className="min-h-[18px]">
        {errorMessage}
      </AppText>
    </View>
  );
}
