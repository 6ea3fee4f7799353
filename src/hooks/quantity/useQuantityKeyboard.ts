import { useEffect, useRef, useState } from 'react';
import type { TextInputProps } from 'react-native';
import { create } from 'zustand';

type TextEdit = (text: string, caretIndex: number) => string;

type FocusedField = {
  isShowingLetters: boolean;
  toggleLetters: () => void;
  editText: (edit: TextEdit) => void;
};

// There is one keyboard, and its toolbar is mounted outside the fields that it edits.
const useFocusStore = create<{ field: FocusedField | null }>(() => ({ field: null }));

export const useFocusedQuantityField = () => useFocusStore((state) => state.field);

export const useIsQuantityFieldFocused = () => useFocusStore((state) => state.field !== null);

/** Connects a text input to the keyboard toolbar while it has focus. */
export function useQuantityKeyboard(text: string, onChangeText: (text: string) => void) {
  const [isFocused, setIsFocused] = useState(false);
  const [isShowingLetters, setIsShowingLetters] = useState(false);
  // Counted from the end, so that an edit before the caret leaves it valid.
  const caretOffsetRef = useRef(0);
  const editTextRef = useRef<FocusedField['editText']>(null);

  useEffect(() => {
    editTextRef.current = (edit) => onChangeText(edit(text, text.length - caretOffsetRef.current));
  });

  useEffect(() => {
    if (!isFocused) return;
    const field: FocusedField = {
      isShowingLetters,
      toggleLetters: () => setIsShowingLetters(!isShowingLetters),
      editText: (edit) => editTextRef.current?.(edit),
    };
    useFocusStore.setState({ field });
    return () =>
      useFocusStore.setState((state) => (state.field === field ? { field: null } : state));
  }, [isFocused, isShowingLetters]);

  const inputProps = {
    value: text,
    keyboardType: isShowingLetters ? 'default' : 'decimal-pad',
    onChangeText,
    onFocus: () => setIsFocused(true),
    onBlur: () => setIsFocused(false),
    onSelectionChange: ({ nativeEvent }) => {
      caretOffsetRef.current = Math.max(0, text.length - nativeEvent.selection.end);
    },
  } satisfies TextInputProps;

  return { isFocused, inputProps };
}
