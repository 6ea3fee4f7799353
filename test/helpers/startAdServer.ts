import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

export const SAMPLE_AD = {
  title: 'Science museum',
  text: 'Free entry for students on Sundays',
  image: 'https://example.com/museum.png',
  link: 'https://example.com/museum',
};

export type AdServer = Awaited<ReturnType<typeof startAdServer>>;

/** Serves SAMPLE_AD on a loopback port until a test replaces `respond`. */
export async function startAdServer() {
  const server = createServer((request, response) => {
    adServer.requests.push(request);
    adServer.respond(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const adServer = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/ad.json`,
    requests: [] as IncomingMessage[],
    respond: (response: ServerResponse): unknown => response.end(JSON.stringify(SAMPLE_AD)),
    serveAd(overrides: object) {
      adServer.respond = (response) => response.end(JSON.stringify({ ...SAMPLE_AD, ...overrides }));
    },
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
  return adServer;
}
