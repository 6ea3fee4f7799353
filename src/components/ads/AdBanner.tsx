import { useKeyboardState } from 'react-native-keyboard-controller';

import { useServices } from '@/contexts/ServicesContext';

/** The ad row above the tab bar. It is unmounted while the keyboard is open. */
export function AdBanner() {
  const { adSlot } = useServices();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  return adSlot.isAvailable && !isKeyboardVisible ? adSlot.render() : null;
}
