import { View } from 'react-native';

import { useServices } from '@/contexts/ServicesContext';
import { useIsKeyboardOpen } from '@/hooks/ads/useIsKeyboardOpen';

/**
 * The ad row above the tab bar. The keyboard hides it without unmounting it, so that it is back
 * before the keyboard is gone. A later ad would take the position of the screen's footer button.
 */
export function AdBanner() {
  const { adSlot } = useServices();
  const isKeyboardOpen = useIsKeyboardOpen();
  if (!adSlot.isAvailable) return null;
  return <View style={{ display: isKeyboardOpen ? 'none' : 'flex' }}>{adSlot.render()}</View>;
}
