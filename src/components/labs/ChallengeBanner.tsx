import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { playHaptic } from '@/services/playHaptic';

const DURATION_MS = 3500;

/** Shows `message` briefly over the canvas. A toast would cover the compact header's controls. */
export function ChallengeBanner({ message }: { message: string }) {
  const [isVisible, setIsVisible] = useState(true);
  useAnnouncement(message);

  useEffect(() => {
    playHaptic();
    const timer = setTimeout(() => setIsVisible(false), DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isVisible) return null;
  return (
    <View className="absolute bottom-0 left-0 right-0 flex-row items-center justify-center gap-2 bg-brand px-5 py-1.5">
      <Icon name="checkmark-circle" color="onBrand" />
      <Text role="alert" variant="caption" font="semibold" color="onBrand" className="shrink">
        {message}
      </Text>
    </View>
  );
}
