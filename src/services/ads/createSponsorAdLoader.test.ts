import { createFixedClock } from '@test/fakes/createFixedClock';
import { startAdServer, type AdServer } from '@test/helpers/startAdServer';

import { createSponsorAdLoader } from './createSponsorAdLoader';

let server: AdServer;
beforeEach(async () => {
  server = await startAdServer();
});
afterEach(() => server.close());

describe('createSponsorAdLoader', () => {
  it.each([
    ['an ad', {}, '10:29', 1],
    ['an ad', {}, '10:30', 2],
    ['a failure', { link: null }, '10:00:59', 1],
    ['a failure', { link: null }, '10:01', 2],
  ])(
    'after %s at 10:00 (%j) and a reload at %s has made %i requests',
    async (_, overrides, time, expectedCount) => {
      server.serveAd(overrides);
      const clock = createFixedClock('2027-03-01T10:00');
      const loadAd = createSponsorAdLoader(server.url, clock);
      await loadAd();
      clock.setTime(`2027-03-01T${time}`);
      await loadAd();
      expect(server.requests).toHaveLength(expectedCount);
    },
  );
});
