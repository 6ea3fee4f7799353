import type { Page } from '@playwright/test';

import { topics } from '@/content/topicCatalog';

import { expect, test } from '../fixtures';
import { getButton, pressButton } from '../pageActions';

const LONG_TOPIC_ID = 'electromagnetic-waves-polarization';

/** Finishes every lesson that is taught before the topic with the longest texts. */
const lessonProgress = topics
  .slice(
    0,
    topics.findIndex(({ id }) => id === LONG_TOPIC_ID),
  )
  .map(({ id }) => ({ lessonId: id, completedAt: '2027-01-04T16:00:00.000Z' }));

async function showLastStep(page: Page) {
  while (await getButton(page, 'Next').isVisible()) await pressButton(page, 'Next');
}

test('atlas', async ({ page, openApp, saveScreenshot }) => {
  await openApp({ hasSampleData: true });
  await saveScreenshot('learn-atlas');
  for (const [name, query] of Object.entries({
    results: 'pendlum',
    'best-match': 'density',
    'other-stages': 'e=mc2',
    empty: 'giraffe',
  })) {
    await page.getByRole('searchbox').fill(query);
    await saveScreenshot(`learn-search-${name}`);
  }
});

test('finished stage', async ({ page, openApp, saveScreenshot }) => {
  await openApp({ data: { lessonProgress } });
  await page.getByRole('radio', { name: 'All stages' }).click();
  await saveScreenshot('learn-atlas-done');
});

test('topic and lesson', async ({ page, openApp, saveScreenshot }) => {
  await openApp();
  await page.getByRole('searchbox').fill('friction');
  await pressButton(page, /^Friction and inclined planes/);
  await saveScreenshot('learn-topic');
  await getButton(page, 'Verified').first().click();
  await saveScreenshot('learn-verified');
  await pressButton(page, 'Close');
  await pressButton(page, 'Show tips');
  await saveScreenshot('learn-tips');
  await pressButton(page, 'Close');
  await getButton(page, /^Solve with this formula/)
    .nth(1)
    .scrollIntoViewIfNeeded();
  await saveScreenshot('learn-formula');

  await pressButton(page, 'Start lesson');
  await pressButton(page, 'Next');
  await pressButton(page, 'Next');
  await saveScreenshot('learn-lesson');
  await pressButton(page, 'Close lesson');
  await pressButton(page, 'Go back');
  await saveScreenshot('learn-search-in-progress');

  await pressButton(page, /^Friction and inclined planes/);
  await pressButton(page, 'Continue lesson');
  await pressButton(page, 'Next');
  await showLastStep(page);
  await pressButton(page, 'Finish');
  await saveScreenshot('learn-topic-done');
});

test('long texts with an ad', async ({ page, openApp, saveScreenshot }) => {
  const scrollToHeading = (name: string) =>
    page.getByRole('heading', { name }).evaluate((heading) => heading.scrollIntoView());

  await openApp({ hasAd: true, data: { settings: { stage: 'intro-university' }, lessonProgress } });
  await pressButton(page, /^Start lesson/);
  await pressButton(page, 'Pause animation');
  await showLastStep(page);
  await expect(page.getByLabel(/^tan.* equals/)).toBeInViewport({ ratio: 1 });
  await saveScreenshot('learn-lesson-long');
  await pressButton(page, 'Scroll down');
  await saveScreenshot('learn-lesson-scrolled');
  await pressButton(page, 'Close lesson');
  await saveScreenshot('learn-atlas-long');

  await page.getByRole('searchbox').fill('intensity from the electric field');
  await pressButton(page, /^Electromagnetic waves and polarization/);
  await saveScreenshot('learn-topic-long');
  await scrollToHeading('Intensity from the electric field');
  await saveScreenshot('learn-formula-constants');
  await pressButton(page, 'Hide details');
  await scrollToHeading('formulas');
  await saveScreenshot('learn-formulas-only');
});
