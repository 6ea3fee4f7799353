import { findDuplicateFormula } from '@test/verification/findDuplicateFormula';
import { solveExample } from '@test/verification/formulaStates';
import { listDimensionProblems } from '@test/verification/listDimensionProblems';
import { listExampleProblems } from '@test/verification/listExampleProblems';
import { listPrintingProblems } from '@test/verification/listPrintingProblems';
import {
  listRearrangementProblems,
  listRecoveryProblems,
} from '@test/verification/listRearrangementProblems';

import { inferDimension } from '@/domain/expression/inferDimension';
import { getEquation } from '@/domain/solver/compileEquation';
import { printFormula } from '@/domain/solver/printFormula';
import { typesetTex } from '@/domain/text/typesetTex';

import { formulas } from './formulaCatalog';

const listRepeated = (values: string[]) =>
  values.filter((value, index) => values.indexOf(value) !== index);

it('has unique formula ids', () => {
  expect(listRepeated(formulas.map((formula) => formula.id))).toEqual([]);
});

it('has unique formula names', () => {
  expect(listRepeated(formulas.map((formula) => formula.name))).toEqual([]);
});

describe.each(formulas.map((formula) => [formula.id, formula] as const))('%s', (_, formula) => {
  it('has the same dimension on both sides and in every rearrangement', () => {
    expect(listDimensionProblems(formula)).toEqual([]);
  });

  it('returns roots that satisfy the original equation for seeded random inputs', () => {
    expect(listRearrangementProblems(formula)).toEqual([]);
  });

  it('reproduces its example', () => {
    expect(listExampleProblems(formula.example, solveExample(formula))).toEqual([]);
  });

  it('declares, uses and can solve for the same symbols', () => {
    const declared = formula.variables.map((variable) => variable.symbol).sort();
    const used = getEquation(formula).variables.map((variable) => variable.symbol);
    const solvable = Object.keys(formula.solvable);
    expect({ used: used.sort(), solvable: solvable.sort() }).toEqual({
      used: declared,
      solvable: declared,
    });
  });

  it("recovers every variable from its example's state", () => {
    expect(listRecoveryProblems(formula)).toEqual([]);
  });

  it('does not duplicate or merely rearrange an earlier formula', () => {
    const earlierFormulas = formulas.slice(0, formulas.indexOf(formula));
    expect(findDuplicateFormula(formula, earlierFormulas)?.id).toBeUndefined();
  });

  it('has conditions that use its own symbols and compare equal dimensions', () => {
    const { conditions, variables } = getEquation(formula);
    expect(conditions.filter(({ node }) => !inferDimension(node, variables).ok)).toEqual([]);
  });

  it('typesets', () => {
    expect(typesetTex(printFormula(formula).tex).error).toBeNull();
  });

  it('copies its worked example without source syntax', () => {
    expect(listPrintingProblems(formula, solveExample(formula))).toEqual([]);
  });
});
