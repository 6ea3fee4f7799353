import { buildNumericTemplate } from '@test/builders/questions';
import { buildAttempt } from '@test/builders/records';

import { findFormula } from '@/content/formulaCatalog';
import type { Attempt } from '@/domain/records/attempt';

import { generateQuestion } from '../templates/generateQuestion';
import { listMistakes } from './listMistakes';
import { findOpenQuestionIndex, getSessionProgress, type PracticeSession } from './practiceSession';
import { resolveReviewSession } from './resolveReviewSession';
import { resolveTopicSession } from './resolveTopicSession';

const templates = Array.from({ length: 10 }, (_, index) =>
  buildNumericTemplate({ id: `q${index}`, parameters: { m: '2.0 kg', v: '10, 20, 30 m/s' } }),
);

let attempts: Attempt[];
beforeEach(() => {
  attempts = [];
});

/** Records one attempt for each of `results`, a minute apart. */
function recordAttempts(seed: string, questionId: string, ...results: boolean[]) {
  results.forEach((correct, index) => {
    const createdAt = new Date(Date.UTC(2027, 2, 1, 10, attempts.length)).toISOString();
    attempts.push(
      buildAttempt({
        topicId: 'energy',
        questionId,
        seed,
        correct,
        hintShown: index > 0,
        createdAt,
      }),
    );
  });
}

function finishSession({ seed, questionIds }: PracticeSession, ...results: boolean[]) {
  for (const questionId of questionIds) recordAttempts(seed, questionId, ...results);
}

const openTopic = () => resolveTopicSession('energy', attempts, templates);
const openReview = () => resolveReviewSession(attempts, templates, findFormula);
const listMistakeIds = () => listMistakes(attempts, templates).map(({ template }) => template.id);

it('derives the status of each question from the attempts with the session’s seed', () => {
  recordAttempts('s', 'q0', true);
  recordAttempts('s', 'q1', false, true);
  recordAttempts('s', 'q2', false, false);
  recordAttempts('s', 'q3', false);
  recordAttempts('other', 'q4', true);
  const progress = getSessionProgress(
    { seed: 's', questionIds: ['q0', 'q1', 'q2', 'q3', 'q4'] },
    attempts,
  );

  expect(progress.map(({ status }) => status)).toEqual([
    'correct',
    'correctAfterHint',
    'revealed',
    'hinted',
    'unanswered',
  ]);
  expect(findOpenQuestionIndex(progress)).toBe(3);
});

describe('a topic session', () => {
  it('stays the same until it is finished', () => {
    const session = openTopic();
    recordAttempts(session.seed, session.questionIds[0], true);
    recordAttempts(session.seed, session.questionIds[1], false);
    expect(openTopic()).toEqual(session);
  });

  it('is followed by one with the other templates and a new seed', () => {
    const first = openTopic();
    finishSession(first, true);
    const second = openTopic();
    expect(second.seed).not.toBe(first.seed);
    expect(new Set([...first.questionIds, ...second.questionIds]).size).toBe(10);
  });
});

describe('mistakes', () => {
  it('are the templates whose latest attempt was wrong, oldest first', () => {
    recordAttempts('s', 'q5', false, false);
    recordAttempts('s', 'q1', false, true);
    recordAttempts('s', 'q2', true);
    recordAttempts('t', 'q2', false);
    expect(listMistakeIds()).toEqual(['q5', 'q2']);
  });

  it('follow the time of the attempts, not the order in which they were imported', () => {
    recordAttempts('s', 'q1', false, true);
    attempts.reverse();
    expect(listMistakeIds()).toEqual([]);
  });

  it('omit a template that the catalog lacks', () => {
    recordAttempts('s', 'unknown', false);
    expect(openReview().questionIds).toEqual([]);
  });
});

describe('a review session', () => {
  it('takes the five oldest mistakes', () => {
    for (const { id } of templates) recordAttempts('s', id, false, false);
    expect(openReview().questionIds).toEqual(['q0', 'q1', 'q2', 'q3', 'q4']);
  });

  it('stays the same after one of its mistakes is corrected', () => {
    finishSession({ seed: 's', questionIds: ['q0', 'q1', 'q2'] }, false, false);
    const session = openReview();
    recordAttempts(session.seed, 'q0', true);
    expect(openReview()).toEqual(session);
  });

  it('is not reopened by a later mistake', () => {
    recordAttempts('s', 'q0', false, false);
    finishSession(openReview(), true);
    recordAttempts('t', 'q1', false, false);
    expect(openReview().questionIds).toEqual(['q1']);
  });

  it('does not depend on the order in which its attempts were imported', () => {
    finishSession({ seed: 's', questionIds: ['q0', 'q1', 'q2'] }, false, false);
    const session = openReview();
    recordAttempts(session.seed, 'q0', true);
    recordAttempts('t', 'q9', false, false);
    recordAttempts(session.seed, 'q1', true);
    attempts.reverse();
    expect(openReview()).toEqual(session);
  });

  it('always has new numbers, even for a template with only three variations', () => {
    let session: PracticeSession = { seed: 's', questionIds: ['q0'] };
    for (let index = 0; index < 20; index += 1) {
      const previousAnswer = generateQuestion(templates[0], session.seed, findFormula).answer;
      finishSession(session, false, false);
      session = openReview();
      expect(generateQuestion(templates[0], session.seed, findFormula).answer).not.toBe(
        previousAnswer,
      );
    }
  });
});
