import { expect, test } from '../fixtures';

const STYLE_INJECTION_PATTERN = /injectData\)?\(\{\s*"\$compiled"/;

// Guards the private NativeWind setting in dev/metro.config.js.
for (const platform of ['ios', 'android']) {
  test(`the ${platform} development bundle includes the compiled styles`, async ({ request }) => {
    const response = await request.get('/index.bundle', {
      params: { platform, dev: true },
      timeout: 0,
    });
    await expect(response).toBeOK();
    expect(STYLE_INJECTION_PATTERN.test(await response.text())).toBe(true);
  });
}
