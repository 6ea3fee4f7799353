import { createSponsorAdLoader } from '@/services/ads/createSponsorAdLoader';
import type { AdSlot } from '@/services/adSlot';
import { deviceClock } from '@/services/device/deviceClock';

import { SponsorAdRow } from './SponsorAdRow';

/** `url` serves one banner as JSON. Without it the slot is unavailable and makes no request. */
export function createSponsorAdSlot(url: string | undefined): AdSlot {
  if (!url) return { isAvailable: false, render: () => null };

  const loadAd = createSponsorAdLoader(url, deviceClock);
  return { isAvailable: true, render: () => <SponsorAdRow loadAd={loadAd} /> };
}
