import type { Locator, Page } from '@playwright/test';

import type { LabPreset } from '@/domain/records/labPreset';

import { expect, test } from '../fixtures';
import { openTab, pressButton } from '../pageActions';

type Corner = Pick<LabPreset, 'labType' | 'name' | 'params'> & { stepPressCount: number };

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

const scrollToTop = (locator: Locator) => locator.evaluate((element) => element.scrollIntoView());

async function stepForward(page: Page, pressCount: number) {
  if (pressCount > 0)
    await page.getByRole('button', { name: 'Step forward' }).click({ clickCount: pressCount });
}

test('labs list and presets', async ({ page, openApp, saveScreenshot }) => {
  await openApp({ hasSampleData: true, data: { settings: { reduceMotion: true } } });
  await openTab(page, 'Labs');
  await saveScreenshot('labs-list');
  await scrollToTop(page.getByRole('button', { name: 'Pendulum lab' }));
  await saveScreenshot('labs-list-end');

  await pressButton(page, 'Load Grandfather clock');
  await pressButton(page, 'Presets');
  await pressButton(page, 'Save preset');
  await saveScreenshot('labs-presets');
  await page.getByRole('textbox', { name: 'Name this setup' }).fill('Playground swing');
  await pressButton(page, 'Delete Grandfather clock');
  await saveScreenshot('labs-presets-empty');
  await pressButton(page, 'Close');

  await pressButton(page, 'Type length');
  await page.getByRole('textbox', { name: 'Length value' }).fill('12');
  await pressButton(page, 'Set value');
  await saveScreenshot('labs-typed-value');
});

test('each lab mid-run, with every panel', async ({ page, openApp, saveScreenshot }) => {
  await openApp({ data: { settings: { reduceMotion: true } } });
  await openTab(page, 'Labs');
  for (const [labType, title, stepPressCount] of [
    ['projectile', 'Projectile', 60],
    ['pendulum', 'Pendulum', 78],
    ['incline', 'Inclined plane', 28],
  ] as const) {
    await pressButton(page, `${title} lab`);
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
      if (panel === 'Vectors' && labType !== 'incline') {
        await pressButton(page, 'Show forces');
        await pressButton(page, 'Show components');
      }
      await scrollToTop(page.getByRole('tab', { name: panel }));
      await saveScreenshot(`labs-${labType}-${panel.toLowerCase().replace(' ', '-')}`);
    }
    await pressButton(page, 'Go back');
  }
});

test('corners of the ranges', async ({ page, openApp, saveScreenshot }) => {
  const labPresets = CORNERS.map(({ labType, name, params }) => ({
    id: name,
    labType,
    name,
    params,
    createdAt: '2027-01-01T12:00:00.000Z',
  }));
  await openApp({ data: { labPresets, settings: { reduceMotion: true } } });
  await openTab(page, 'Labs');
  const expandButtons = page.getByRole('button', { name: /Show all/ });
  await expandButtons.last().click();
  await expandButtons.click();
  for (const { labType, name, stepPressCount } of CORNERS) {
    await pressButton(page, `Load ${name}`);
    await stepForward(page, stepPressCount);
    await saveScreenshot(`labs-corner-${labType}-${name}`);
    await pressButton(page, 'Go back');
  }
});

test('dragging a slider and completing a challenge', async ({ page, openApp, saveScreenshot }) => {
  await openApp();
  await openTab(page, 'Labs');
  await pressButton(page, 'Projectile lab');
  await page.getByRole('radio', { name: '2 times speed' }).click();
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
    await expect(page.getByRole('img', { name: /A ball is launched/ })).toBeInViewport({
      ratio: 1,
    });
    await page.getByRole('button', { name: 'Pause' }).waitFor();
    await waitForLanding();
  }
  await scrollToTop(page.getByText('1 of 3 done'));
  await saveScreenshot('labs-challenge');
});
