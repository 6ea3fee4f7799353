import type { Stage } from '@/domain/catalog/stages';
import type { DailySet } from '@/domain/records/dailySet';

import { createSeededRandom, pickItem, shuffleItems } from '../random/seededRandom';
import type { TemplateIdentity } from '../templates/questionTemplate';
import {
  isQuestionFinished,
  QUESTIONS_PER_SESSION,
  type QuestionProgress,
} from './practiceSession';

/** Picks one question per topic. A topic repeats only after every topic of the stage has had one. */
export function createDailySet(
  date: string,
  stage: Stage,
  templates: readonly TemplateIdentity[],
): DailySet {
  const seed = date + stage;
  const random = createSeededRandom(seed);
  const pool = templates.filter((template) => template.stage === stage);
  const questionCount = Math.min(QUESTIONS_PER_SESSION, pool.length);
  const questionIds: string[] = [];

  while (questionIds.length < questionCount) {
    const candidates = pool.filter((template) => !questionIds.includes(template.id));
    const topicIds = shuffleItems([...new Set(candidates.map(({ topicId }) => topicId))], random);
    for (const topicId of topicIds.slice(0, questionCount - questionIds.length)) {
      const topicCandidates = candidates.filter((template) => template.topicId === topicId);
      questionIds.push(pickItem(topicCandidates, random).id);
    }
  }
  return { date, stage, seed, questionIds, state: 'notStarted' };
}

/** Returns the set for `date`: the stored one once it is started, otherwise a new one for `stage`. */
export function resolveDailySet(
  date: string,
  stage: Stage,
  storedSets: readonly DailySet[],
  templates: readonly TemplateIdentity[],
): DailySet {
  const startedSet = storedSets.find((set) => set.date === date && set.state !== 'notStarted');
  return startedSet ?? createDailySet(date, stage, templates);
}

export function getDailySetState(progress: readonly QuestionProgress[]): DailySet['state'] {
  if (progress.every(({ status }) => status === 'unanswered')) return 'notStarted';
  return progress.every(isQuestionFinished) ? 'done' : 'inProgress';
}
