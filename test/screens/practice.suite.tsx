import { screen } from '@testing-library/react-native';

import { questionTemplates } from '@/content/questionCatalog';
import { createDailySet } from '@/domain/practice/sessions/dailySet';
import { resolveTopicSession } from '@/domain/practice/sessions/resolveTopicSession';
import {
  finishSession,
  openDailySet,
  readPrompt,
  submitChoice,
  submitText,
} from '@test/actions/practiceActions';
import { pressGuardedButton } from '@test/actions/pressGuardedButton';
import { returnToForeground } from '@test/actions/returnToForeground';
import { enterText, openTab, pressButton, pressControl } from '@test/actions/userActions';
import { buildDailySet, buildExamPlan, buildPlanTask } from '@test/builders/records';
import { loadUserData } from '@test/helpers/openStore';
import { renderApp, restartApp } from '@test/rendering/renderApp';

// The test clock starts on this date, and the test learner is in high school.
const TODAY = '2027-03-01';
const TOPIC_ID = 'friction-inclined-planes';
const CART_ID = `${TOPIC_ID}/cart-on-ramp`;
const SOFA_ID = `${TOPIC_ID}/stuck-sofa`;
const SWAPPED_COMPONENTS_HINT = /^Picture the slope going flat/;
const GENERIC_HINT = /^List what you know/;

/** Opens a started set that holds `questionIds`, whatever else the catalog has. */
async function openQuestions(...questionIds: string[]) {
  const dailySet = buildDailySet({ date: TODAY, state: 'inProgress', questionIds });
  const { services } = await renderApp({ data: { dailySets: [dailySet] } });
  await openDailySet();
  return services;
}

/** Calculates a component of the cart's weight from the numbers on screen. The answer takes the sine. */
function calculateCartForce(getComponent: (angle: number) => number): string {
  const [mass, degrees] = (readPrompt().match(/\d+/g) ?? []).map(Number);
  return (mass * 9.81 * getComponent((degrees * Math.PI) / 180)).toFixed(0);
}

describe('a numeric question', () => {
  it('acceptance check 7: a matching wrong value shows its hint, and a second reveals the solution', async () => {
    const { storage } = await openQuestions(CART_ID);
    await submitText(calculateCartForce(Math.cos));
    expect(screen.getByText(SWAPPED_COMPONENTS_HINT)).toBeOnTheScreen();
    expect(screen.queryByText('Worked solution')).toBeNull();

    await submitText('1e-3');
    expect(screen.getByText('Worked solution')).toBeOnTheScreen();
    expect(screen.getByText(/^Her push balances/)).toBeOnTheScreen();
    expect((await loadUserData(storage)).attempts).toMatchObject([
      { correct: false, hintShown: false, misconceptionId: `${TOPIC_ID}/swapped-components` },
      { correct: false, hintShown: true, answerGiven: '0.001 N' },
    ]);

    await pressButton(/^Review the lesson/);
    expect(screen.getByRole('button', { name: 'Close lesson' })).toBeOnTheScreen();
  });

  it('accepts the answer in another unit and shows the solution on request', async () => {
    await openQuestions(CART_ID);
    await submitText(`${Number(calculateCartForce(Math.sin)) / 1000} kN`);
    expect(screen.getByText('Correct')).toBeOnTheScreen();
    await pressButton('Show solution');
    expect(screen.getByText('Worked solution')).toBeOnTheScreen();
  });

  it('ignores a double tap, but grades the same answer when it is submitted again later', async () => {
    await openQuestions(CART_ID);
    await submitText('0');
    await pressButton('Check answer');
    expect(screen.getByText(GENERIC_HINT)).toBeOnTheScreen();
    await pressGuardedButton('Check answer');
    expect(screen.getByText('Worked solution')).toBeOnTheScreen();
  });

  it('still shows the first answer after the learner gives up', async () => {
    await openQuestions(CART_ID);
    await submitText('0');
    await pressGuardedButton('Give up and see the solution');
    expect(screen.getByLabelText(/^Wrong answer: 0/)).toBeOnTheScreen();
  });

  it('explains text that cannot be graded and records no attempt', async () => {
    const { storage } = await openQuestions(CART_ID);
    await submitText('abc');
    expect(screen.getByRole('alert')).toHaveTextContent(/a number/);
    await submitText('120 km');
    expect(screen.getByRole('alert')).toHaveTextContent("Units don't match for your answer");
    expect((await loadUserData(storage)).attempts).toEqual([]);
  });
});

it('gives a wrong choice its own hint, and explains the answer after a second one', async () => {
  await openQuestions(SOFA_ID);
  expect(screen.getByRole('button', { name: 'Pick one of 4' })).toBeDisabled();
  await submitChoice(/^240/);
  expect(screen.getByText(/^Kinetic friction acts only/)).toBeOnTheScreen();
  expect(screen.getAllByRole('radio')).toHaveLength(3);

  await submitChoice(/^300/);
  expect(screen.getByLabelText(/^Correct answer: 100/)).toBeOnTheScreen();
  expect(screen.getByText(/^The sofa stays at rest/)).toBeOnTheScreen();
});

describe('today’s set', () => {
  it('acceptance check 6: the same five questions appear in the same order after reopening', async () => {
    const { seed, questionIds } = createDailySet(TODAY, 'high-school', questionTemplates);
    const { services } = await renderApp();
    await openDailySet();
    for (const nextIds of [questionIds.slice(0, 2), questionIds.slice(2)]) {
      const prompt = readPrompt();
      await restartApp(services);
      await openDailySet();
      expect(readPrompt()).toBe(prompt);
      await finishSession({ seed, questionIds: nextIds });
    }
    expect(screen.getByRole('heading', { name: '5 of 5 correct' })).toBeOnTheScreen();
    expect((await loadUserData(services.storage)).dailySets).toMatchObject([
      { date: TODAY, questionIds, state: 'done' },
    ]);
  });

  it('resumes at the same question, with the same answer and hint', async () => {
    const services = await openQuestions(SOFA_ID, CART_ID);
    await submitChoice(/^100/);
    await pressGuardedButton('Next question');
    const wrongText = calculateCartForce(Math.cos);
    await submitText(wrongText);

    await restartApp(services);
    await openDailySet();
    expect(screen.getByLabelText('Question 2 of 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('Your answer')).toHaveDisplayValue(wrongText);
    expect(screen.getByText(SWAPPED_COMPONENTS_HINT)).toBeOnTheScreen();
  });

  it('follows a change of stage until it is started', async () => {
    await renderApp();
    await openTab('Practice');
    await openTab('Me');
    await pressButton(/^Change stage/);
    await pressControl('radio', /^Middle school/);
    await openTab('Practice');
    expect(screen.getByText(/^5 questions.*Middle school$/)).toBeOnTheScreen();
  });

  it('counts for the date on which it was generated when midnight passes', async () => {
    const { services } = await renderApp();
    await openDailySet();
    services.clock.setTime('2027-03-02T00:01:00');
    await returnToForeground();
    await finishSession(createDailySet(TODAY, 'high-school', questionTemplates));
    await pressGuardedButton('Done');

    expect((await loadUserData(services.storage)).dailySets).toMatchObject([
      { date: TODAY, state: 'done' },
    ]);
    expect(screen.getByLabelText('1-day streak')).toBeOnTheScreen();
    expect(screen.getByLabelText('Sets finished this week: Monday')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start today’s set' })).toBeOnTheScreen();
  });

  it('skips a question that the catalog lacks', async () => {
    await openQuestions('unknown/question', SOFA_ID);
    expect(screen.getByLabelText('Question 1 of 1')).toBeOnTheScreen();
  });

  it('ends in a summary that reopens a question and leads to Progress', async () => {
    await openQuestions(SOFA_ID);
    await submitChoice(/^300/);
    await submitChoice(/^100/);
    await pressGuardedButton('See summary');
    await pressButton(/^Correct after a hint: A sofa/);
    expect(screen.getByText(/^The sofa stays at rest/)).toBeOnTheScreen();

    await pressButton('Close question');
    await pressGuardedButton('See progress');
    expect(screen.getByLabelText('Answers: 2')).toBeOnTheScreen();
  });
});

it('asks a missed question again with new numbers, and clears it once it is right', async () => {
  await openQuestions(CART_ID);
  const missedPrompt = readPrompt();
  await pressGuardedButton('I don’t know');
  expect(screen.getByText(/^Her push balances/)).toBeOnTheScreen();
  await pressGuardedButton('Give up and see the solution');
  expect(screen.getByLabelText('Wrong answer: No answer')).toBeOnTheScreen();
  await pressGuardedButton('See summary');

  await pressButton('Retry 1 mistake');
  expect(readPrompt()).toMatch(/^A mover holds/);
  expect(readPrompt()).not.toBe(missedPrompt);
  await submitText(calculateCartForce(Math.sin));
  await pressButton('Close practice');
  await pressButton('Review mistakes, Nothing to retry');
  expect(screen.getByRole('heading', { name: 'Nothing to retry' })).toBeOnTheScreen();
});

it('completes the plan task when topic practice is finished', async () => {
  const planTasks = [buildPlanTask({ date: TODAY, topicId: TOPIC_ID, kind: 'practice' })];
  const { services } = await renderApp({ data: { examPlans: [buildExamPlan()], planTasks } });
  await openTab('Practice');
  await pressButton('Friction and inclined planes, Not started');
  await finishSession(resolveTopicSession(TOPIC_ID, [], questionTemplates));
  await pressButton('Practice more');
  expect(screen.getByLabelText('Question 1 of 5')).toBeOnTheScreen();
  await pressButton('Close practice');

  expect(
    screen.getByRole('button', { name: 'Friction and inclined planes, Not enough data' }),
  ).toBeOnTheScreen();
  expect(await loadUserData(services.storage)).toMatchObject({
    planTasks: [{ done: true }],
    dailySets: [],
  });
});

it('opens topic practice from the topic page and returns there', async () => {
  await renderApp();
  await enterText(/^Search/, 'inclined');
  await pressButton(/^Friction and inclined planes/);
  await pressButton('Practice this topic');
  expect(screen.getByLabelText('Question 1 of 5')).toBeOnTheScreen();
  await pressButton('Close practice');
  expect(screen.getByRole('button', { name: 'Practice this topic' })).toBeOnTheScreen();
});
