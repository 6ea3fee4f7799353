import { useNetworkState } from 'expo-network';
import { useEffect, useState } from 'react';

import type { SponsorAdLoader } from '@/services/ads/createSponsorAdLoader';
import type { SponsorAd } from '@/services/ads/fetchSponsorAd';
import { subscribeToForeground } from '@/services/subscribeToForeground';

/** Returns null while offline, while loading and after a failed request. */
export function useSponsorAd(loadAd: SponsorAdLoader): SponsorAd | null {
  const isOnline = useNetworkState().isInternetReachable === true;
  const [ad, setAd] = useState<SponsorAd | null>(null);

  useEffect(() => {
    if (!isOnline) return;
    const refreshAd = () => void loadAd().then(setAd);
    refreshAd();
    return subscribeToForeground(refreshAd);
  }, [isOnline, loadAd]);

  return isOnline ? ad : null;
}
