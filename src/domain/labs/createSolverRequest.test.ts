import { listCornerParams } from '@test/helpers/runSimulation';

import { findFormula } from '@/content/formulaCatalog';
import { solveFormula } from '@/domain/solver/solveFormula';

import { createSolverRequest } from './createSolverRequest';
import type { LabDefinition } from './labDefinition';
import type { LabParams } from './labModel';
import { LAB_REGISTRY } from './labRegistry';

/** The lab's own value for the quantity that the solver is asked for. */
function getLabValue({ model, getResults }: LabDefinition, params: LabParams, unknown: string) {
  if (unknown === 'v') return model.getPeakMagnitudes(params).velocity;
  if (unknown !== 'F_parallel') return getResults(params)[0].values[0];
  const { vectors } = model.measureState(model.createInitialState(params), params);
  return vectors.find(({ id }) => id === 'weight')?.x ?? NaN;
}

describe.each(Object.values(LAB_REGISTRY))('$title', (lab) => {
  it.each([lab.defaultParams, ...listCornerParams(lab)])(
    'agrees with the solver for %j',
    (params) => {
      const request = createSolverRequest(lab, params);
      const formula = findFormula(request.formulaId);
      expect(formula && solveFormula(formula, request)).toMatchObject({
        ok: true,
        sigFigs: 3,
        roots: [{ siValue: expect.closeTo(getLabValue(lab, params, request.unknown), 8) }],
      });
    },
  );
});
