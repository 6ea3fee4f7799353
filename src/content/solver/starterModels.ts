import type { Stage } from '@/domain/catalog/stages';
import type { EquationSet } from '@/domain/solver/equationSet';
import type { Formula } from '@/domain/solver/formula';

import { findEquationSet } from '../equationSetCatalog';
import { findFormula } from '../formulaCatalog';

const FORMULA_IDS: Record<Stage, string> = {
  'middle-school': 'average-speed',
  'high-school': 'average-acceleration',
  'intro-university': 'average-acceleration',
  'advanced-university': 'energy-momentum-relation',
};

const EQUATION_SET_IDS: Record<Stage, string[]> = {
  'middle-school': ['two-part-trip', 'series-circuit', 'electric-kettle'],
  'high-school': ['projectile', 'block-on-incline', 'battery-and-load'],
  'intro-university': ['rotating-body', 'heat-engine', 'series-rlc'],
  'advanced-university': ['damped-oscillator', 'elliptical-orbit', 'particle-in-box'],
};

/** Returns the formula that the solver opens on while the history is empty. */
export function getStarterFormula(stage: Stage): Formula {
  const formula = findFormula(FORMULA_IDS[stage]);
  if (!formula) throw new Error(`Unknown formula id "${FORMULA_IDS[stage]}" for stage "${stage}"`);
  return formula;
}

export function listStarterEquationSets(stage: Stage): EquationSet[] {
  return EQUATION_SET_IDS[stage].flatMap((id) => findEquationSet(id) ?? []);
}
