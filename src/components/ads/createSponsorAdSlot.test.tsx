import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useNetworkState } from 'expo-network';
import { runInThisContext } from 'node:vm';
import type { ReactNode } from 'react';
import { Image, Linking } from 'react-native';

import { ThemeContext, type Theme } from '@/contexts/ThemeContext';
import { ToastProvider } from '@/contexts/ToastContext';
import { PALETTES } from '@/theme/colors';
import { SAMPLE_AD, startAdServer, type AdServer } from '@test/helpers/startAdServer';

import { createSponsorAdSlot } from './createSponsorAdSlot';

jest.mock('expo-network', () => ({ useNetworkState: jest.fn() }));

// The preset's fetch has no network, so requests use Node's own, from outside the Jest sandbox.
// The body is read eagerly, which lets a test await the whole exchange.
const nodeFetch = jest.fn(async (url: string, options: RequestInit) => {
  const response: Response = await runInThisContext('fetch')(url, options);
  const text = await response.text();
  return { ok: response.ok, json: async () => JSON.parse(text) };
});
let server: AdServer;

const setOnline = (isInternetReachable: boolean) =>
  jest.mocked(useNetworkState).mockReturnValue({ isInternetReachable });
const waitForResponse = () => act(async () => nodeFetch.mock.results[0].value);

async function findBanner() {
  await waitForResponse();
  return screen.getByRole('link', { name: /^Ad: Science museum/ });
}

const theme: Theme = {
  scheme: 'dark',
  colors: PALETTES.dark,
  textScale: 1,
  isReduceMotionEnabled: false,
};

function Providers({ children }: { children: ReactNode }) {
  return (
    <ThemeContext value={theme}>
      <ToastProvider>{children}</ToastProvider>
    </ThemeContext>
  );
}

function renderSlot() {
  const slot = createSponsorAdSlot(server.url);
  render(<>{slot.render()}</>, { wrapper: Providers });
  return () => screen.rerender(<>{slot.render()}</>);
}

beforeEach(async () => {
  Object.assign(globalThis, { fetch: nodeFetch.mockClear() });
  setOnline(true);
  server = await startAdServer();
});
afterEach(() => server.close());

it.each([undefined, ''])('is unavailable when the URL is %p', (url) => {
  const slot = createSponsorAdSlot(url);
  expect([slot.isAvailable, slot.render()]).toEqual([false, null]);
});

it('labels the banner as an ad and opens its link', async () => {
  jest.mocked(Linking.openURL).mockResolvedValue(undefined);
  renderSlot();
  fireEvent.press(await findBanner());
  expect(screen.getByText('Ad')).toBeVisible();
  expect(Linking.openURL).toHaveBeenCalledWith(SAMPLE_AD.link);
});

it('drops an image that fails to load', async () => {
  renderSlot();
  await findBanner();
  fireEvent(screen.UNSAFE_getByType(Image), 'error');
  expect(JSON.stringify(screen.toJSON())).not.toContain(SAMPLE_AD.image);
});

it('renders nothing after an HTTP error', async () => {
  server.respond = (response) => response.writeHead(503).end(JSON.stringify(SAMPLE_AD));
  renderSlot();
  await waitForResponse();
  expect(screen.toJSON()).toBeNull();
});

it('makes no request until the device is online', async () => {
  setOnline(false);
  const rerender = renderSlot();
  expect(nodeFetch).not.toHaveBeenCalled();
  setOnline(true);
  rerender();
  expect(await findBanner()).toBeVisible();
});

it('renders nothing once the device goes offline', async () => {
  const rerender = renderSlot();
  await findBanner();
  setOnline(false);
  rerender();
  expect(screen.toJSON()).toBeNull();
});
