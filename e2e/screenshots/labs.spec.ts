import type { Locator, Page } from '@playwright/test';

import type { LabPreset } from '@/domain/records/labPreset';

import { expect, test } from '../fixtures';
import { openTab, pressButton } from '../pageActions';

type Setup = Pick<LabPreset, 'labType' | 'name' | 'params'>;
type Corner = Setup & { stepPressCount: number };

const CORNERS: Corner[] = [
  { labType: 'incline', name: 'finished', params: { frictionCoefficient: 0 }, stepPressCount: 29 },
  { labType: 'projectile', name: 'at-rest', params: { speed: 0 }, stepPressCount: 0 },
  {
    labType: 'projectile',
    name: 'level',
    params: { angleDegrees: 0, height: 100 },
    stepPressCount: 8,
  },
  { labType: 'projectile', name: 'vertical', params: { angleDegrees: 90 }, stepPressCount: 8 },
  {
    labType: 'projectile',
    name: '10-km',
    params: { speed: 100, angleDegrees: 45, height: 100, gravity: 1 },
    stepPressCount: 1,
  },
  {
    labType: 'pendulum',
    name: 'short',
    params: { length: 0.1, amplitudeDegrees: 90 },
    stepPressCount: 9,
  },
  {
    labType: 'pendulum',
    name: 'long',
    params: { length: 10, amplitudeDegrees: 90, isSmallAngle: 1 },
    stepPressCount: 0,
  },
  { labType: 'incline', name: 'static', params: { frictionCoefficient: 0.9 }, stepPressCount: 0 },
  { labType: 'incline', name: 'flat', params: { angleDegrees: 0, mass: 100 }, stepPressCount: 0 },
  {
    labType: 'incline',
    name: 'steep',
    params: { angleDegrees: 80, frictionCoefficient: 1 },
    stepPressCount: 12,
  },
];

function createPreset({ labType, name, params }: Setup): LabPreset {
  return { id: name, labType, name, params, createdAt: '2027-01-01T12:00:00.000Z' };
}

const scrollToTop = (locator: Locator) =>
  locator.evaluate((element) => {
    element.style.scrollMarginTop = '8px';
    element.scrollIntoView();
  });

const waitForCanvases = (page: Page, count: number) =>
  expect(page.locator('canvas')).toHaveCount(count);

/** Waits for the three canvas fonts, without which a scene has no labels. */
async function openLab(page: Page, buttonName: string) {
  let fontCount = 0;
  const fontsLoaded = page.waitForEvent('requestfinished', (request) => {
    if (request.resourceType() === 'fetch' && request.url().includes('.ttf')) fontCount += 1;
    return fontCount === 3;
  });
  await pressButton(page, buttonName);
  await fontsLoaded;
  await waitForCanvases(page, 1);
}

async function stepForward(page: Page, pressCount: number) {
  if (pressCount > 0)
    await page.getByRole('button', { name: 'Step forward' }).click({ clickCount: pressCount });
}

test('labs list and presets, while an ad is available', async ({
  page,
  openApp,
  saveScreenshot,
}) => {
  await openApp({ hasAd: true, hasSampleData: true, data: { settings: { reduceMotion: true } } });
  await expect(page.getByText('Ad placeholder')).toBeVisible();
  await openTab(page, 'Labs');
  await saveScreenshot('labs-list');
  await scrollToTop(page.getByRole('button', { name: 'Pendulum lab' }));
  await saveScreenshot('labs-list-end');

  await openLab(page, 'Load Grandfather clock');
  await expect(page.getByText('Ad placeholder')).toHaveCount(0);
  await pressButton(page, 'Type length');
  await saveScreenshot('labs-typed-value-empty');
  await page.getByRole('textbox', { name: 'Length value' }).fill('12');
  await pressButton(page, 'Set value');
  await saveScreenshot('labs-typed-value');
  await pressButton(page, 'Close');

  await pressButton(page, 'Presets');
  await pressButton(page, 'Save preset');
  await saveScreenshot('labs-presets');
  await page.getByRole('textbox', { name: 'Name this setup' }).fill('Playground swing');
  await pressButton(page, 'Delete Grandfather clock');
  await saveScreenshot('labs-presets-empty');
});

test('long preset names and values', async ({ page, openApp, saveScreenshot }) => {
  const params = { speed: 27.7778, angleDegrees: 57.2958, height: 91.4411, gravity: 24.7901 };
  const names = ['The cannon on the castle wall from question 4 of my homework', 'W'.repeat(60)];
  const labPresets = names.map((name) => createPreset({ labType: 'projectile', name, params }));
  await openApp({ data: { labPresets, settings: { reduceMotion: true } } });
  await openTab(page, 'Labs');
  await saveScreenshot('labs-list-long');
  await openLab(page, `Load ${names[0]}`);
  await scrollToTop(page.getByRole('button', { name: 'Type launch height' }));
  await saveScreenshot('labs-setup-long');
  await pressButton(page, 'Presets');
  await saveScreenshot('labs-presets-long');
});

test('each lab mid-run, with every panel', async ({ page, openApp, saveScreenshot }) => {
  await openApp({ data: { settings: { reduceMotion: true } } });
  await openTab(page, 'Labs');
  for (const [labType, title, stepPressCount] of [
    ['projectile', 'Projectile', 60],
    ['pendulum', 'Pendulum', 78],
    ['incline', 'Inclined plane', 28],
  ] as const) {
    await openLab(page, `${title} lab`);
    await stepForward(page, stepPressCount);
    await saveScreenshot(`labs-${labType}`);
    if (labType === 'pendulum') {
      await page.getByRole('radio', { name: 'Small-angle' }).click();
      await stepForward(page, stepPressCount);
      await scrollToTop(page.getByRole('button', { name: 'Moon gravity' }));
      await saveScreenshot('labs-pendulum-warning');
    }
    for (const panel of ['Graphs', 'Energy', 'Model ignores', 'Vectors']) {
      await openTab(page, panel);
      await waitForCanvases(page, panel === 'Graphs' ? 2 : 1);
      if (panel === 'Vectors' && labType !== 'incline') {
        await pressButton(page, 'Show forces');
        await pressButton(page, 'Show components');
      }
      await saveScreenshot(`labs-${labType}-${panel.split(' ')[0].toLowerCase()}`);
      if (panel === 'Graphs') {
        await openTab(page, labType === 'pendulum' ? 'Acceleration' : 'Velocity');
        await saveScreenshot(`labs-${labType}-graphs-switched`);
      }
    }
    await pressButton(page, 'Go back');
  }
});

test('corners of the ranges', async ({ page, openApp, saveScreenshot }) => {
  const labPresets = CORNERS.map(createPreset);
  await openApp({ data: { labPresets, settings: { reduceMotion: true } } });
  await openTab(page, 'Labs');
  const expandButtons = page.getByRole('button', { name: /Show all/ });
  await expandButtons.last().click();
  await expandButtons.click();
  for (const { labType, name, stepPressCount } of CORNERS) {
    await openLab(page, `Load ${name}`);
    await stepForward(page, stepPressCount);
    await saveScreenshot(`labs-corner-${labType}-${name}`);
    await pressButton(page, 'Go back');
  }
});

test('the canvas, tabs and results stay in view beside each slider', async ({ page, openApp }) => {
  await openApp({ data: { settings: { reduceMotion: true } } });
  await openTab(page, 'Labs');
  await openLab(page, 'Projectile lab');
  const fixedElements = [
    page.getByRole('img', { name: /A ball is launched/ }),
    page.getByRole('tab', { name: 'Model ignores' }),
    page.getByLabel(/^Range: /),
  ];
  await expect(page.getByRole('slider', { name: 'Speed' })).toBeInViewport({ ratio: 1 });
  for (const slider of await page.getByRole('slider').all()) {
    await slider.scrollIntoViewIfNeeded();
    for (const element of [slider, ...fixedElements]) {
      await expect(element).toBeInViewport({ ratio: 0.98 });
    }
  }
});

test('dragging a slider and completing a challenge', async ({ page, openApp, saveScreenshot }) => {
  await openApp();
  await openTab(page, 'Labs');
  await openLab(page, 'Projectile lab');
  await page.getByLabel(/^(2|Change from 1) times speed/).click();
  const waitForLanding = () =>
    page.getByRole('button', { name: 'Play', exact: true }).waitFor({ timeout: 90_000 });
  await waitForLanding();

  const slider = page.getByRole('slider', { name: 'Angle' });
  const width = await slider.evaluate((element) => element.clientWidth);
  const getPosition = (angle: number) => ({ x: 13 + ((width - 26) * angle) / 90, y: 22 });
  for (const angle of [26, 64]) {
    await slider.dragTo(slider, {
      sourcePosition: getPosition(45),
      targetPosition: getPosition(angle),
      steps: 5,
    });
    await expect(slider).toHaveAttribute('aria-valuetext', `${angle} degrees`);
    await page.getByRole('button', { name: 'Pause' }).waitFor();
    await waitForLanding();
  }
  await scrollToTop(page.getByText(/^The ball has a mass/));
  await saveScreenshot('labs-challenge');
});
