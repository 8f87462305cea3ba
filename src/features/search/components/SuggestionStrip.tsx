import { useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { applySuggestion, completeDateSuggestion, type Suggestion } from '@/query';
import type { InvalidToken } from '@/query/types';
import { useContainer, useSearch } from '@/state';
import { OptionChip, type IconName } from '@/ui';

import type { QueryEdit } from '../hooks/useQueryInput';
import { useTokenSuggestions } from '../hooks/useTokenSuggestions';

const SUGGESTION_ICONS: Partial<Record<Suggestion['type'], IconName>> = {
  directory: 'folder-outline',
  date: 'calendar-outline',
};

interface SuggestionStripProps {
  text: string;
  cursor: number;
  isDisabled: boolean;
  onEdit: (edit: QueryEdit) => void;
}

function removeToken(text: string, { start, end }: InvalidToken): QueryEdit {
  return { text: text.slice(0, start) + text.slice(end).trimStart(), cursor: start };
}

export function SuggestionStrip({ text, cursor, isDisabled, onEdit }: SuggestionStripProps) {
  const { clock, views } = useContainer().services;
  const scrollViewRef = useRef<ScrollView>(null);
  const invalidTokens = useSearch((state) => state.query.invalidTokens);
  const suggestions = useTokenSuggestions(text, cursor);
  const [pendingDateSuggestion, setPendingDateSuggestion] = useState<Suggestion | null>(null);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: 0, animated: false });
  }, [text]);

  function chooseSuggestion(suggestion: Suggestion): void {
    if (suggestion.type === 'date') setPendingDateSuggestion(suggestion);
    else onEdit(applySuggestion(text, suggestion));
  }

  function closeDatePicker(date: Date | null): void {
    setPendingDateSuggestion(null);
    if (date && pendingDateSuggestion) {
      chooseSuggestion(completeDateSuggestion(pendingDateSuggestion, date));
    }
  }

  return (
    <View
      aria-hidden={isDisabled}
      className="w-full max-w-readable self-center"
      style={isDisabled && { opacity: 0.4, pointerEvents: 'none' }}
    >
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
        contentContainerClassName="gap-2 px-4"
      >
        {invalidTokens.map((token) => (
          <OptionChip
            key={token.start}
            label={token.text}
            accessibilityLabel={`Remove ${token.text}`}
            appearance="invalid"
            trailingIcon="close"
            onPress={() => onEdit(removeToken(text, token))}
          />
        ))}
        {suggestions.map((suggestion) => (
          <OptionChip
            key={suggestion.label}
            label={suggestion.label}
            leadingIcon={SUGGESTION_ICONS[suggestion.type]}
            onPress={() => chooseSuggestion(suggestion)}
          />
        ))}
      </ScrollView>
      {pendingDateSuggestion && (
        <views.DatePicker initialDate={new Date(clock.getTime())} onClose={closeDatePicker} />
      )}
    </View>
  );
}
