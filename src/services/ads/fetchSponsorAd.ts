import { z } from 'zod';

const REQUEST_TIMEOUT_MS = 5000;
const MAX_TITLE_LENGTH = 60;
const MAX_TEXT_LENGTH = 120;

const httpsUrlSchema = z.url({ protocol: /^https$/ });

const sponsorAdSchema = z.object({
  title: z.string().trim().min(1).max(MAX_TITLE_LENGTH),
  text: z.string().trim().min(1).max(MAX_TEXT_LENGTH),
  image: httpsUrlSchema.nullish(),
  link: httpsUrlSchema,
});

export type SponsorAd = z.infer<typeof sponsorAdSchema>;

/** Resolves to null on a network error, an HTTP error, a timeout or an invalid response. */
export async function fetchSponsorAd(
  url: string,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<SponsorAd | null> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    // Without credentials the server cannot recognize a device by a cookie.
    const response = await fetch(url, { credentials: 'omit', signal: controller.signal });
    return response.ok ? sponsorAdSchema.parse(await response.json()) : null;
  } catch {
    return null;
  } finally {
    clearTimeout(timer);
  }
}
