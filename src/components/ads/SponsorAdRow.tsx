import { useState } from 'react';
import { Image, Linking, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useToast } from '@/contexts/ToastContext';
import { useSponsorAd } from '@/hooks/ads/useSponsorAd';
import type { SponsorAdLoader } from '@/services/ads/createSponsorAdLoader';

export function SponsorAdRow({ loadAd }: { loadAd: SponsorAdLoader }) {
  const ad = useSponsorAd(loadAd);
  const { showToast } = useToast();
  const [failedImageUrl, setFailedImageUrl] = useState<string | null>();
  if (!ad) return null;

  const openLink = () =>
    Linking.openURL(ad.link).catch(() =>
      showToast({ message: 'Couldn’t open the link', tone: 'error' }),
    );

  return (
    <Touchable
      role="link"
      label={`Ad: ${ad.title}. ${ad.text}`}
      accessibilityHint="Opens the sponsor’s website in your browser"
      onPress={openLink}
      className="min-h-14 flex-row items-center gap-3 border-t border-divider px-screen py-2"
    >
      {ad.image && ad.image !== failedImageUrl ? (
        <Image
          source={{ uri: ad.image }}
          onError={() => setFailedImageUrl(ad.image)}
          className="h-10 w-10 rounded-xl bg-panel"
        />
      ) : null}
      <View className="flex-1">
        <View className="flex-row items-center gap-2">
          <Badge label="Ad" />
          <Text variant="caption" font="semibold" numberOfLines={1} className="flex-1">
            {ad.title}
          </Text>
        </View>
        <Text variant="footnote" color="muted" numberOfLines={1}>
          {ad.text}
        </Text>
      </View>
      <Icon name="open-outline" size={18} color="muted" />
    </Touchable>
  );
}
