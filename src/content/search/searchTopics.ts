import type { Topic } from '@/domain/catalog/topic';
import type { Formula } from '@/domain/solver/formula';

import { listFormulaTopics } from '../listFormulaTopics';
import { searchCatalog } from './searchCatalog';

/** `formula` is set when that formula, and not the topic's own text, is the best match. */
export type TopicMatch = { topic: Topic; formula?: Formula };

export function searchTopics(query: string): TopicMatch[] {
  const matches = new Map<Topic, TopicMatch>();
  for (const item of searchCatalog(query)) {
    const itemMatches =
      'variables' in item
        ? listFormulaTopics(item.id).map((topic) => ({ topic, formula: item }))
        : [{ topic: item }];
    for (const match of itemMatches) {
      if (!matches.has(match.topic)) matches.set(match.topic, match);
    }
  }
  return [...matches.values()];
}
