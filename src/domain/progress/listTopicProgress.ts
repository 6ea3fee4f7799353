import type { Attempt } from '@/domain/records/attempt';

import { calculateAccuracyPct, countAttempts, type AttemptCounts } from './accuracy';
import { groupAttempts } from './groupAttempts';

export type TopicProgress = AttemptCounts & { topicId: string; accuracyPct: number | null };

const getSortKey = (topic: TopicProgress) => topic.accuracyPct ?? Number.MAX_SAFE_INTEGER;

/** Weakest topic first. Topics without enough data come last, the closest to having it first. */
export function listTopicProgress(attempts: readonly Attempt[]): TopicProgress[] {
  return groupAttempts(attempts, (attempt) => attempt.topicId)
    .map(([topicId, topicAttempts]) => {
      const counts = countAttempts(topicAttempts);
      return { topicId, ...counts, accuracyPct: calculateAccuracyPct(counts) };
    })
    .sort(
      (first, second) =>
        getSortKey(first) - getSortKey(second) || second.attemptCount - first.attemptCount,
    );
}
