import { useState } from 'react';
import { Keyboard } from 'react-native';

/** The state of a sheet that opens from a form, where an open keyboard would cover it. */
export function usePickerSheet() {
  const [isOpen, setIsOpen] = useState(false);

  function openSheet() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return { isOpen, openSheet, closeSheet: () => setIsOpen(false) };
}
