import { useEffect, useRef, useState } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

import { navigateToSearch, useContainer, useOverlays, useSearch } from '@/state';

import { getCursorAfterEdit } from '../cursor';

export interface QueryEdit {
  text: string;
  cursor: number;
}

/** The query field's text and cursor, which typing and suggestions both change. */
export function useQueryInput() {
  const { overlays, search, selection } = useContainer();
  const inputRef = useRef<TextInput>(null);
  const text = useSearch((state) => state.query.text);
  const isFocusRequested = useOverlays((state) => state.isQueryFocusRequested);
  // `isImposed` holds only from a suggestion to the next event: a selection that stayed controlled
  // would interrupt input-method composition.
  const [lastEdit, setLastEdit] = useState({ text, cursor: text.length, isImposed: false });
  const isLastEditCurrent = lastEdit.text === text;
  const cursor = isLastEditCurrent ? lastEdit.cursor : text.length;

  useEffect(() => {
    if (!isFocusRequested) return;
    selection.getState().clearSelection();
    navigateToSearch();
    // The field can take the focus only once its tab is on screen.
    const frame = requestAnimationFrame(() => {
      // Android raises no keyboard for a field that kept the focus while the app was away.
      inputRef.current?.blur();
      inputRef.current?.focus();
      overlays.setState({ isQueryFocusRequested: false });
    });
    return () => cancelAnimationFrame(frame);
  }, [isFocusRequested, overlays, selection]);

  function applyEdit(edit: QueryEdit): void {
    setLastEdit({ ...edit, isImposed: true });
    search.getState().setQueryText(edit.text);
    inputRef.current?.focus();
  }

  const inputProps: TextInputProps = {
    value: text,
    selection: isLastEditCurrent && lastEdit.isImposed ? { start: cursor, end: cursor } : undefined,
    onChangeText(nextText) {
      setLastEdit({ text: nextText, cursor: getCursorAfterEdit(text, nextText), isImposed: false });
      search.getState().setQueryText(nextText);
    },
    onSelectionChange({ nativeEvent }) {
      const { start, end } = nativeEvent.selection;
      const nextCursor = Math.min(end, text.length);
      if (nextCursor === cursor && start === end) return;
      setLastEdit({ text, cursor: nextCursor, isImposed: false });
    },
  };

  return { text, cursor, inputRef, inputProps, applyEdit };
}
