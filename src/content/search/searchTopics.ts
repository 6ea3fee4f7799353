import { BRANCH_LABELS } from '@/domain/catalog/branches';
import type { Topic } from '@/domain/catalog/topic';
import type { Formula } from '@/domain/solver/formula';

import { listFormulaTopics } from '../listFormulaTopics';
import { topics } from '../topicCatalog';
import { searchCatalog } from './searchCatalog';

const MIN_BRANCH_QUERY_LENGTH = 4;

/** `formula` is set when that formula, and not the topic's own text, is the best match. */
export type TopicMatch = { topic: Topic; formula?: Formula };

function listBranchTopics(query: string): Topic[] {
  const prefix = query.trim().toLowerCase();
  if (prefix.length < MIN_BRANCH_QUERY_LENGTH) return [];
  return topics.filter(({ branch }) => BRANCH_LABELS[branch].toLowerCase().startsWith(prefix));
}

/** Lists the matching topics, best first, and then the other topics of a branch that `query` names. */
export function searchTopics(query: string): TopicMatch[] {
  const matches = new Map<Topic, TopicMatch>();
  for (const item of [...searchCatalog(query), ...listBranchTopics(query)]) {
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
