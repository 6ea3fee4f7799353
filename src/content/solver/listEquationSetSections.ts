import { BRANCH_LABELS, BRANCHES } from '@/domain/catalog/branches';
import { STAGE_LABELS, STAGES, type Stage } from '@/domain/catalog/stages';
import type { EquationSet } from '@/domain/solver/equationSet';

import { equationSets } from '../equationSetCatalog';

type EquationSetSection = { title: string; equationSets: EquationSet[] };

/** Lists the sets by stage and branch, with those of `firstStage` first. */
export function listEquationSetSections(firstStage: Stage): EquationSetSection[] {
  return [...new Set([firstStage, ...STAGES])]
    .flatMap((stage) =>
      BRANCHES.map((branch) => ({
        title: `${BRANCH_LABELS[branch]} · ${STAGE_LABELS[stage]}`,
        equationSets: equationSets.filter((set) => set.stage === stage && set.branch === branch),
      })),
    )
    .filter((section) => section.equationSets.length > 0);
}
