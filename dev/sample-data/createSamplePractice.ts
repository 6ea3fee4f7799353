import { addDays } from 'date-fns/addDays';

import { generateCatalogQuestion } from '@/content/generateCatalogQuestion';
import { questionTemplates } from '@/content/questionCatalog';
import type { Question } from '@/domain/practice/question';
import { createSeededRandom } from '@/domain/practice/random/seededRandom';
import { createDailySet } from '@/domain/practice/sessions/dailySet';
import type { PracticeSession } from '@/domain/practice/sessions/practiceSession';
import { resolveTopicSession } from '@/domain/practice/sessions/resolveTopicSession';
import type { Attempt } from '@/domain/records/attempt';
import type { DailySet } from '@/domain/records/dailySet';
import { formatDateKey } from '@/domain/records/formatDateKey';
import { formatQuantity } from '@/domain/units/formatQuantity';

const HISTORY_DAY_COUNT = 56;
const STREAK_DAY_COUNT = 12;
const ANSWERED_TODAY_COUNT = 2;
const INITIAL_SUCCESS_RATE = 0.45;
const FINAL_SUCCESS_RATE = 0.92;
const PRACTICED_TOPIC_IDS = ['friction-inclined-planes', 'dc-circuits', 'ideal-gases'];

function getAnswerText(question: Question, correct: boolean): string {
  if (question.type === 'choice') return correct ? question.answer : question.hintRules[0].pattern;
  const value = correct ? question.answer : question.hintRules[0].wrongValue;
  return formatQuantity(value, question.unitId, question.sigFigs);
}

/** Eight weeks of a high school learner who improves, and who is partway through today's set. */
export function createSamplePractice(now: Date): { attempts: Attempt[]; dailySets: DailySet[] } {
  const random = createSeededRandom('sample practice');
  const attempts: Attempt[] = [];
  const dailySets: DailySet[] = [];

  function answerSession({ seed, questionIds }: PracticeSession, day: Date, successRate: number) {
    for (const questionId of questionIds) {
      const question = generateCatalogQuestion(questionId, seed);
      for (const hintShown of [false, true]) {
        const correct = random() < successRate;
        attempts.push({
          id: `sample-attempt-${attempts.length}`,
          questionId,
          topicId: question.topicId,
          correct,
          answerGiven: getAnswerText(question, correct),
          hintShown,
          misconceptionId: correct ? null : question.hintRules[0].misconceptionId,
          seed,
          createdAt: day.toISOString(),
        });
        if (correct) break;
      }
    }
  }

  for (let age = HISTORY_DAY_COUNT; age > 0; age -= 1) {
    if (age > STREAK_DAY_COUNT && age % 3 === 1) continue;
    const day = addDays(now, -age);
    const successRate =
      FINAL_SUCCESS_RATE - ((FINAL_SUCCESS_RATE - INITIAL_SUCCESS_RATE) * age) / HISTORY_DAY_COUNT;
    const dailySet = createDailySet(formatDateKey(day), 'high-school', questionTemplates);
    dailySets.push({ ...dailySet, state: 'done' });
    answerSession(dailySet, day, successRate);
    const topicId = PRACTICED_TOPIC_IDS[age % 7];
    if (topicId) {
      answerSession(resolveTopicSession(topicId, attempts, questionTemplates), day, successRate);
    }
  }

  const todaySet = createDailySet(formatDateKey(now), 'high-school', questionTemplates);
  dailySets.push({ ...todaySet, state: 'inProgress' });
  const questionIds = todaySet.questionIds.slice(0, ANSWERED_TODAY_COUNT);
  answerSession({ seed: todaySet.seed, questionIds }, now, 1);
  return { attempts, dailySets };
}
