import type { Page } from '@playwright/test';

import { generateCatalogQuestion } from '@/content/generateCatalogQuestion';
import type { DailySet } from '@/domain/records/dailySet';
import { formatDateKey } from '@/domain/records/formatDateKey';
import { speakRichText } from '@/domain/text/speakTex';
import { DOUBLE_TAP_INTERVAL_MS } from '@/hooks/useDoubleTapGuard';

import { expect, test } from '../fixtures';
import { getButton, openTab, pressButton } from '../pageActions';

const dailySet: DailySet = {
  date: formatDateKey(new Date()),
  stage: 'high-school',
  seed: 'screenshots',
  state: 'inProgress',
  questionIds: [
    'friction-inclined-planes/cart-on-ramp',
    'friction-inclined-planes/playground-slide',
    'friction-inclined-planes/two-crates',
    'simple-circuits/flashlight-current',
    'simple-circuits/current-after-bulb',
  ],
};

/** Waits on the page's own timer queue, which lags on a busy machine. */
async function pressGuardedButton(page: Page, name: string | RegExp) {
  await getButton(page, name).waitFor();
  await page.evaluate(
    (delayMs) => new Promise((resolve) => setTimeout(resolve, delayMs)),
    DOUBLE_TAP_INTERVAL_MS,
  );
  await pressButton(page, name);
}

/** Enters the answer, or with `ruleIndex` the wrong answer of that hint rule. */
async function enterAnswer(page: Page, questionIndex: number, ruleIndex = -1) {
  const question = generateCatalogQuestion(dailySet.questionIds[questionIndex], dailySet.seed);
  if (question.type === 'choice') {
    const name = question.hintRules[ruleIndex]?.pattern ?? question.answer;
    await page.getByRole('radio').filter({ hasText: name }).click();
  } else {
    const value = question.hintRules[ruleIndex]?.wrongValue ?? question.answer;
    await page.getByRole('textbox').fill(String(Number(value.toPrecision(3))));
  }
}

async function submitAnswer(page: Page, questionIndex: number, ruleIndex?: number) {
  await enterAnswer(page, questionIndex, ruleIndex);
  await pressButton(page, 'Check answer');
}

test('a new learner', async ({ page, openApp, saveScreenshot }) => {
  await openApp();
  await openTab(page, 'Practice');
  await saveScreenshot('practice-new');
  await pressButton(page, /^Review mistakes/);
  await saveScreenshot('practice-no-mistakes');
  await openTab(page, 'Me');
  await pressButton(page, /^Progress/);
  await saveScreenshot('progress-empty');
});

test('a daily set', async ({ page, openApp, saveScreenshot }) => {
  await openApp({ data: { dailySets: [dailySet] } });
  await openTab(page, 'Practice');
  await pressButton(page, /^Continue/);
  await saveScreenshot('question-numeric');
  await page.getByRole('textbox').fill('120 km');
  await pressButton(page, 'Check answer');
  await saveScreenshot('question-invalid');
  await submitAnswer(page, 0, 0);
  await saveScreenshot('question-hint');
  await submitAnswer(page, 0);
  await saveScreenshot('question-correct');
  await pressButton(page, 'Show solution');
  await saveScreenshot('question-correct-solution');

  await pressGuardedButton(page, 'Next question');
  await submitAnswer(page, 1, 0);
  await submitAnswer(page, 1, 1);
  await saveScreenshot('question-solution');
  await page.getByRole('button', { name: /^Review the lesson/ }).scrollIntoViewIfNeeded();
  await saveScreenshot('question-solution-end');

  await pressGuardedButton(page, 'Next question');
  await submitAnswer(page, 2, 0);
  await enterAnswer(page, 2);
  await saveScreenshot('question-choice-hint');
  await pressButton(page, 'Check answer');
  await saveScreenshot('question-choice-correct');

  await pressGuardedButton(page, 'Next question');
  await saveScreenshot('question-diagram');
  await pressGuardedButton(page, 'Enter answer');
  await expect(page.getByRole('textbox')).toBeFocused();
  await expect(page.getByRole('heading', { name: /flashlight/ })).toBeInViewport({ ratio: 1 });
  await saveScreenshot('question-focused');
  await submitAnswer(page, 3);
  await pressGuardedButton(page, 'Next question');
  await submitAnswer(page, 4);
  await pressGuardedButton(page, 'See summary');
  await saveScreenshot('practice-summary');
  await pressGuardedButton(page, 'See progress');
  await saveScreenshot('progress-not-enough-data');
  await openTab(page, 'Practice');
  await saveScreenshot('practice-done');
});

test('eight weeks of practice', async ({ page, openApp, saveScreenshot }) => {
  await openApp({ hasSampleData: true });
  await openTab(page, 'Practice');
  await saveScreenshot('practice');
  await openTab(page, 'Me');
  await pressButton(page, /^Progress/);
  await saveScreenshot('progress');
  await openTab(page, 'Activity');
  await saveScreenshot('progress-activity');
  await openTab(page, 'Mistakes');
  await page
    .getByRole('button', { name: /times?$/ })
    .first()
    .click();
  await saveScreenshot('progress-mistakes');
});

test('long and wide questions above the ad', async ({ page, openApp, saveScreenshot }) => {
  const questionIds = [
    'nuclear-binding-reactions/dismantle-a-nucleus',
    'lagrangian-mechanics/cyclic-angle',
    'blackbody-radiation/high-frequency-cutoff',
    'central-forces/star-near-black-hole',
    'density/gold-bar',
  ];
  await openApp({ hasAd: true, data: { dailySets: [{ ...dailySet, questionIds }] } });
  await openTab(page, 'Practice');
  await pressButton(page, /^Continue/);
  for (const questionId of questionIds) {
    const name = `question-${questionId.split('/')[1]}`;
    const question = generateCatalogQuestion(questionId, dailySet.seed);
    await saveScreenshot(name);
    for (const [ruleIndex, state] of ['hint', 'solution'].entries()) {
      if (question.type === 'numeric') {
        await pressGuardedButton(page, /^(I don’t know|Give up)/);
      } else {
        const choiceName = speakRichText(question.hintRules[ruleIndex].pattern);
        await page.getByRole('radio', { name: choiceName, exact: true }).click();
        await pressButton(page, 'Check answer');
      }
      await saveScreenshot(`${name}-${state}`);
    }
    if (question.type === 'numeric') {
      await page.mouse.move(180, 300);
      await page.mouse.wheel(0, 330);
      await saveScreenshot(`${name}-steps`);
    }
    await pressGuardedButton(page, /^(Next question|See summary)$/);
  }
  await saveScreenshot('practice-summary-missed');
});
