import { SAMPLE_AD, startAdServer, type AdServer } from '@test/helpers/startAdServer';

import { fetchSponsorAd } from './fetchSponsorAd';

let server: AdServer;
beforeEach(async () => {
  server = await startAdServer();
});
afterEach(() => server.close());

describe('fetchSponsorAd', () => {
  it('returns the known fields of a valid ad', async () => {
    server.serveAd({ trackingPixel: 'https://example.com/pixel' });
    expect(await fetchSponsorAd(server.url)).toEqual(SAMPLE_AD);
  });

  it.each([undefined, null])('accepts an ad whose image is %s', async (image) => {
    server.serveAd({ image });
    expect(await fetchSponsorAd(server.url)).toEqual({ ...SAMPLE_AD, image });
  });

  it('sends a plain GET without a query, a body or credentials', async () => {
    const fetchSpy = jest.spyOn(globalThis, 'fetch');
    await fetchSponsorAd(server.url);
    expect(server.requests.map(({ method, url }) => `${method} ${url}`)).toEqual(['GET /ad.json']);
    expect(fetchSpy.mock.calls[0][1]).toEqual({ credentials: 'omit', signal: expect.anything() });
    fetchSpy.mockRestore();
  });

  it.each([
    { link: 'http://example.com' },
    { link: 'tel:5550100' },
    { link: undefined },
    { image: 'http://example.com/a.png' },
    { title: '  ' },
    { title: 'x'.repeat(61) },
    { text: 42 },
  ])('rejects an ad with %p', async (overrides) => {
    server.serveAd(overrides);
    expect(await fetchSponsorAd(server.url)).toBeNull();
  });

  it.each<[string, AdServer['respond']]>([
    ['an HTTP error', (response) => response.writeHead(500).end(JSON.stringify(SAMPLE_AD))],
    ['no content', (response) => response.writeHead(204).end()],
    ['HTML', (response) => response.end('<html>Sign in to Wi-Fi</html>')],
    ['a dropped connection', (response) => response.destroy()],
  ])('returns null for %s', async (_, respond) => {
    server.respond = respond;
    expect(await fetchSponsorAd(server.url)).toBeNull();
  });

  it.each<[string, AdServer['respond']]>([
    ['headers', () => undefined],
    ['body', (response) => response.write('{')],
  ])('times out while waiting for the %s', async (_, respond) => {
    server.respond = respond;
    expect(await fetchSponsorAd(server.url, 100)).toBeNull();
  });
});
