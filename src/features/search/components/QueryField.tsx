import { useState, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { MAX_QUERY_LENGTH } from '@/query';
import { useContainer, useSearch } from '@/state';
import { AppIcon, IconButton, useInputTextProps } from '@/ui';

import { recordRecentQuery } from '../recentQueries';

interface QueryFieldProps extends TextInputProps {
  ref: Ref<TextInput>;
  onClear: () => void;
}

export function QueryField({ onClear, ...inputProps }: QueryFieldProps) {
  const container = useContainer();
  const inputTextProps = useInputTextProps();
  const isInvalid = useSearch((state) => state.query.invalidTokens.length > 0);
  const [isFocused, setIsFocused] = useState(false);
  const validBorderClassName = isFocused ? 'border-primary' : 'border-container';

  return (
    <View
      className={`min-h-12 flex-1 flex-row items-center gap-2.5 rounded-full border-[1.5px] bg-container ps-4 ${isInvalid ? 'border-error' : validBorderClassName}`}
    >
      <AppIcon name="search" size={20} color={isFocused ? 'foreground' : 'foregroundTertiary'} />
      <TextInput
        aria-label="Search files"
        placeholder="Search files"
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        smartInsertDelete={false}
        disableFullscreenUI
        returnKeyType="search"
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        onSubmitEditing={() => recordRecentQuery(container)}
        {...inputTextProps}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          color="foregroundTertiary"
          onPress={onClear}
        />
      )}
    </View>
  );
}
