import { useEffect, useState } from 'react';
import { KeyboardController, KeyboardEvents } from 'react-native-keyboard-controller';

/** Turns false when the keyboard starts to close, whereas useKeyboardState waits until it is gone. */
export function useIsKeyboardOpen(): boolean {
  const [isOpen, setIsOpen] = useState(() => KeyboardController.isVisible());

  useEffect(() => {
    const subscriptions = [
      KeyboardEvents.addListener('keyboardWillShow', () => setIsOpen(true)),
      KeyboardEvents.addListener('keyboardWillHide', () => setIsOpen(false)),
      // A component that mounts while the keyboard closes has missed keyboardWillHide.
      KeyboardEvents.addListener('keyboardDidHide', () => setIsOpen(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  return isOpen;
}
