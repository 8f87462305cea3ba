import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { View, type TextInputProps } from 'react-native';

import { AppText } from './AppText';
import { useInputTextProps } from './useInputTextProps';

interface SheetTextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  errorMessage?: string | null;
}

/** The focused text field of a `ModalSheet`, which rises with the keyboard. */
export function SheetTextField({ label, errorMessage, ...inputProps }: SheetTextFieldProps) {
  const inputTextProps = useInputTextProps();
  return (
    <View className="gap-1.5">
      <AppText aria-hidden size="label" color="foregroundSecondary">
        {label}
      </AppText>
      <View
        className={`min-h-12 flex-row rounded-block border bg-recessed px-4 ${errorMessage ? 'border-error' : 'border-primary'}`}
      >
        <BottomSheetTextInput
          autoFocus
          aria-label={label}
          returnKeyType="done"
          {...inputTextProps}
          {...inputProps}
        />
      </View>
      <AppText aria-live="polite" size="note" color="error" className="min-h-[18px]">
        {errorMessage}
      </AppText>
    </View>
  );
}
