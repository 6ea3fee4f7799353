import type { Stage } from '@/domain/catalog/stages';
import type { Formula } from '@/domain/solver/formula';

import { findFormula } from '../formulaCatalog';
import { topics } from '../topicCatalog';

type FormulaSection = { title: string; formulas: Formula[] };

/** Lists the formulas by topic, with the topics of `stage` first. */
export function listFormulaSections(stage: Stage): FormulaSection[] {
  return [
    ...topics.filter((topic) => topic.stage === stage),
    ...topics.filter((topic) => topic.stage !== stage),
  ].map(({ title, formulaIds }) => ({
    title,
    formulas: formulaIds.flatMap((formulaId) => findFormula(formulaId) ?? []),
  }));
}

export function listFormulasByStage(stage: Stage): Formula[] {
  return [...new Set(listFormulaSections(stage).flatMap((section) => section.formulas))];
}
