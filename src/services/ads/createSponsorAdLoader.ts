import type { Clock } from '../clock';
import { fetchSponsorAd, type SponsorAd } from './fetchSponsorAd';

const AD_LIFETIME_MS = 30 * 60_000;
const RETRY_DELAY_MS = 60_000;

export type SponsorAdLoader = () => Promise<SponsorAd | null>;

/** Caches the response, so that request timing does not reveal when the banner is remounted. */
export function createSponsorAdLoader(url: string, clock: Clock): SponsorAdLoader {
  let request: Promise<SponsorAd | null> | undefined;
  let expiryTime = 0;

  return () => {
    const currentTime = clock.now().getTime();
    if (!request || currentTime >= expiryTime) {
      expiryTime = currentTime + RETRY_DELAY_MS;
      request = fetchSponsorAd(url).then((ad) => {
        if (ad) expiryTime = currentTime + AD_LIFETIME_MS;
        return ad;
      });
    }
    return request;
  };
}
