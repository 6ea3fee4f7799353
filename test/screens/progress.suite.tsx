import { screen } from '@testing-library/react-native';

import type { Attempt } from '@/domain/records/attempt';
import type { PartialUserData } from '@/store/upsertUserData';
import { openDailySet, submitChoice } from '@test/actions/practiceActions';
import { openTab, pressButton, pressControl } from '@test/actions/userActions';
import { buildAttempt, buildDailySet } from '@test/builders/records';
import { renderApp } from '@test/rendering/renderApp';

// The test clock starts on March 1, 2027.
const TOPIC_ID = 'friction-inclined-planes';
let nextId = 0;

function buildResults(
  date: string,
  correctCount: number,
  wrongCount: number,
  overrides: Partial<Attempt> = {},
) {
  const createdAt = new Date(`${date}T09:00`).toISOString();
  return Array.from({ length: correctCount + wrongCount }, (_, index) =>
    buildAttempt({
      id: `attempt-${nextId++}`,
      topicId: TOPIC_ID,
      correct: index < correctCount,
      createdAt,
      ...overrides,
    }),
  );
}

async function openProgress(data: PartialUserData) {
  await renderApp({ data });
  await openTab('Me');
  await pressButton(/^Progress/);
}

const history = [
  ...buildResults('2027-01-10', 4, 6),
  ...buildResults('2027-02-27', 9, 1, { topicId: 'simple-circuits' }),
];

it('acceptance check 8: a topic shows "Not enough data" at 9 attempts and its accuracy at 10', async () => {
  const questionIds = [`${TOPIC_ID}/stuck-sofa`];
  await openProgress({
    attempts: buildResults('2027-02-27', 6, 3),
    dailySets: [buildDailySet({ date: '2027-03-01', state: 'inProgress', questionIds })],
  });
  expect(
    screen.getByRole('button', {
      name: 'Friction and inclined planes, Not enough data, 1 more answer needed',
    }),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Accuracy: Not enough data')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Accuracy chart/)).toBeNull();

  await openDailySet();
  await submitChoice(/^100/);
  await openTab('Me');
  expect(
    screen.getByRole('button', { name: 'Friction and inclined planes, 70% correct' }),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Accuracy: 70%')).toBeOnTheScreen();
  expect(screen.queryByText('Not enough data')).toBeNull();
});

it('invites the first set when no attempt belongs to a known topic', async () => {
  await openProgress({ attempts: buildResults('2027-02-27', 1, 0, { topicId: 'unknown' }) });
  await pressButton('Start today’s set');
  expect(screen.getByLabelText('Question 1 of 5')).toBeOnTheScreen();
});

it('lists the weakest topic first, and opens its practice', async () => {
  await openProgress({ attempts: [...history].reverse() });
  const [weakest, strongest] = screen.getAllByRole('button', { name: /% correct$/ });
  expect(weakest).toHaveAccessibleName('Friction and inclined planes, 40% correct');
  expect(strongest).toHaveAccessibleName('Simple circuits, 90% correct');
  await pressButton(/^Simple circuits/);
  expect(screen.getByLabelText('Question 1 of 5')).toBeOnTheScreen();
});

it('gives the accuracy chart a label and a text summary', async () => {
  await openProgress({ attempts: history });
  expect(
    screen.getByLabelText('Accuracy chart: 40% from Jan 10; 90% from Feb 27'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Up from 40% to 90% since Jan 10')).toBeOnTheScreen();
});

it('limits the answers, but not the streak, to the selected period', async () => {
  const dailySets = ['2027-02-27', '2027-02-28'].map((date) => buildDailySet({ date }));
  await openProgress({ attempts: history, dailySets });
  expect(screen.getByLabelText('Accuracy: 65%')).toBeOnTheScreen();
  await pressControl('radio', 'Week');
  expect(screen.getByLabelText('Answers: 10')).toBeOnTheScreen();
  expect(screen.getByLabelText('Accuracy: 90%')).toBeOnTheScreen();
  expect(screen.getByLabelText('Day streak: 2')).toBeOnTheScreen();
});

it('pages the activity map back to the first month with an answer', async () => {
  await openProgress({ attempts: history });
  await pressControl('tab', 'Activity');
  expect(screen.getByText('No answers in March')).toBeOnTheScreen();
  await pressButton('Previous month');
  await pressButton('Previous month');
  expect(screen.getByLabelText('Activity map: 10 answers on 1 day in January')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Previous month' })).toBeDisabled();
});

it('ranks the known misconceptions and shows the hint of one on request', async () => {
  await openProgress({
    attempts: [
      ...buildResults('2027-02-27', 0, 1, { misconceptionId: 'general/wrong-sign' }),
      ...buildResults('2027-02-27', 0, 3, { misconceptionId: `${TOPIC_ID}/mass-for-weight` }),
      ...buildResults('2027-02-27', 0, 5, { misconceptionId: 'unknown/misconception' }),
    ],
  });
  await pressControl('tab', 'Mistakes');
  expect(screen.getByText('The cause of 4 of your 9 wrong answers')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /\d times?$/ })[0]).toHaveAccessibleName(
    'Using mass as a force, 3 times',
  );
  await pressButton(/^Using mass as a force/);
  expect(screen.getByText(/^Kilograms measure mass/)).toBeOnTheScreen();
});
