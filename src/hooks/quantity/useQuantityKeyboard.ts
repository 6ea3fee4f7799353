import { useEffect, useRef, useState } from 'react';
import type { TextInputProps } from 'react-native';
import { create } from 'zustand';

type TextEdit = (text: string, caretIndex: number) => string;

type FocusedField = {
  symbol: string;
  isShowingLetters: boolean;
  toggleLetters: () => void;
  editText: (edit: TextEdit) => void;
};

// There is one keyboard, and its toolbar is mounted outside the fields that it edits.
const useFocusStore = create<{ field: FocusedField | null }>(() => ({ field: null }));

export const useFocusedQuantityField = () => useFocusStore((state) => state.field);

export const useIsQuantityFieldFocused = () => useFocusStore((state) => state.field !== null);

/** Connects a text input to the keyboard toolbar while it has focus. */
export function useQuantityKeyboard(
  symbol: string,
  text: string,
  onChangeText: (text: string) => void,
) {
  const [isFocused, setIsFocused] = useState(false);
  const [isShowingLetters, setIsShowingLetters] = useState(false);
  // An absolute index, since a selection event can arrive before or after its text change.
  const caretIndexRef = useRef(Infinity);
  const editTextRef = useRef<FocusedField['editText']>(null);

  useEffect(() => {
    editTextRef.current = (edit) => {
      const editedText = edit(text, caretIndexRef.current);
      caretIndexRef.current = Math.max(0, caretIndexRef.current + editedText.length - text.length);
      onChangeText(editedText);
    };
  });

  useEffect(() => {
    if (!isFocused) return;
    const field: FocusedField = {
      symbol,
      isShowingLetters,
      toggleLetters: () => setIsShowingLetters(!isShowingLetters),
      editText: (edit) => editTextRef.current?.(edit),
    };
    useFocusStore.setState({ field });
    return () =>
      useFocusStore.setState((state) => (state.field === field ? { field: null } : state));
  }, [symbol, isFocused, isShowingLetters]);

  const inputProps = {
    value: text,
    keyboardType: isShowingLetters ? 'default' : 'decimal-pad',
    // On iOS, React Native 0.86 reloads an open keyboard after a change of keyboardType only for an
    // input with an accessory view id. No view has this id.
    inputAccessoryViewID: 'quantity-keyboard',
    onChangeText,
    onFocus: () => setIsFocused(true),
    onBlur: () => setIsFocused(false),
    onSelectionChange: ({ nativeEvent }) => {
      caretIndexRef.current = nativeEvent.selection.end;
    },
  } satisfies TextInputProps;

  return { isFocused, inputProps };
}
