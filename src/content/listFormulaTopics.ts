import type { Topic } from '@/domain/catalog/topic';

import { topics } from './topicCatalog';

let topicsByFormulaId: Map<string, Topic[]> | undefined;

function groupTopicsByFormulaId() {
  const groups = new Map<string, Topic[]>();
  for (const topic of topics) {
    for (const formulaId of topic.formulaIds) {
      groups.set(formulaId, [...(groups.get(formulaId) ?? []), topic]);
    }
  }
  return groups;
}

/** Lists the topics that show the formula, in teaching order. */
export function listFormulaTopics(formulaId: string): Topic[] {
  topicsByFormulaId ??= groupTopicsByFormulaId();
  return topicsByFormulaId.get(formulaId) ?? [];
}
