import { BRANCH_LABELS } from '@/domain/catalog/branches';
import type { Topic } from '@/domain/catalog/topic';
import { normalizeSearchText } from '@/domain/search/normalizeSearchText';
import type { Formula } from '@/domain/solver/formula';

import { listFormulaTopics } from '../listFormulaTopics';
import { topics } from '../topicCatalog';
import { isFormula, searchCatalog } from './searchCatalog';

const MIN_BRANCH_QUERY_LENGTH = 4;

/** `formula` is the topic's best matching formula. It is omitted if the title contains the query. */
export type TopicMatch = { topic: Topic; formula?: Formula };

function listBranchTopics(prefix: string): Topic[] {
  if (prefix.length < MIN_BRANCH_QUERY_LENGTH) return [];
  return topics.filter(({ branch }) => BRANCH_LABELS[branch].toLowerCase().startsWith(prefix));
}

/** A topic that lists the formula nearer its start is more about it. */
function rankFormulaTopics({ id }: Formula): Topic[] {
  return [...listFormulaTopics(id)].sort(
    (first, second) => first.formulaIds.indexOf(id) - second.formulaIds.indexOf(id),
  );
}

/** Lists the matching topics, best first. A branch that `query` names contributes all its topics. */
export function searchTopics(query: string): TopicMatch[] {
  const typedText = normalizeSearchText(query.trim());
  const isInTitle = ({ title }: Topic) => normalizeSearchText(title).includes(typedText);
  const branchTopics = listBranchTopics(typedText);
  const formulaByTopic = new Map<Topic, Formula | undefined>();
  // A query of one letter lists first the topics whose title starts with it.
  const initialMatches = topics.filter(({ title }) => title[0].toLowerCase() === typedText);
  for (const item of [...initialMatches, ...searchCatalog(query), ...branchTopics]) {
    const formula = isFormula(item) ? item : undefined;
    for (const topic of isFormula(item) ? rankFormulaTopics(item) : [item]) {
      formulaByTopic.set(topic, formulaByTopic.get(topic) ?? formula);
    }
  }
  const matches = Array.from(formulaByTopic, ([topic, formula]) =>
    isInTitle(topic) ? { topic } : { topic, formula },
  );
  if (branchTopics.length === 0) return matches;

  // A branch's name need not be in the index, which then corrects "modern" to "modes".
  const getRank = ({ topic }: TopicMatch) =>
    branchTopics.includes(topic) || isInTitle(topic) ? 0 : 1;
  return matches.sort((first, second) => getRank(first) - getRank(second));
}
