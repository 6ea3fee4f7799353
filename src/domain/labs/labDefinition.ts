import type { LabType } from '@/domain/catalog/labTypes';
import type { QuantityKindId } from '@/domain/units/quantityKinds';
import type { ColorToken } from '@/theme/colors';

import type { LabUnit } from './formatLabQuantity';
import type { LabMeasurement, LabModel, LabParams, LabState } from './labModel';

export interface LabSliderDefinition {
  key: string;
  label: string;
  unit: LabUnit;
  min: number;
  max: number;
  /** The difference between adjacent stops; a logarithmic step grows with the value. */
  step: number | 'logarithmic';
  kind: QuantityKindId;
  symbol: string;
  shortcuts?: readonly { label: string; value: number }[];
}

/** A parameter with a fixed list of values. */
interface LabChoiceDefinition {
  key: string;
  label: string;
  options: readonly { label: string; value: number }[];
}

export interface LabReadout {
  label: string;
  /** One value, or the coordinates of a point. Empty where the quantity does not exist. */
  values: number[];
  unit: LabUnit;
  /** The largest magnitude of a changing value; it fixes the decimal count near zero. */
  peak?: number;
}

export interface LabGraph {
  label: string;
  unit: LabUnit;
  min: number;
  max: number;
  /** States in words how the curves change. */
  trend: string;
  series: { key: string; label: string; color: ColorToken; isDashed?: boolean }[];
}

interface LabNotice {
  tone: 'warning' | 'info';
  text: string;
}

export interface LabChallenge<Params = LabParams> {
  id: string;
  prompt: string;
  /** Shown once the challenge is complete. */
  explanation: string;
  isCompletedBy(run: Params, previousRuns: readonly Params[]): boolean;
}

/** A catalog formula that covers a setup, with its known values keyed by variable symbol. */
interface LabSolverSetup {
  formulaId: string;
  unknown: string;
  knownValues: Record<string, { value: number; unit: LabUnit }>;
}

export interface LabDefinition<Params = LabParams, State = LabState> {
  type: LabType;
  title: string;
  summary: string;
  model: LabModel<Params, State>;
  defaultParams: Params;
  sliders: readonly LabSliderDefinition[];
  choices: readonly LabChoiceDefinition[];
  /** The positive directions of a vector's `x` and `y` components. */
  axisNames: { x: string; y: string };
  /** States the values that no slider sets. */
  fixedValues: string;
  challenges: readonly LabChallenge<Params>[];
  getResults(params: Params): LabReadout[];
  getPositionReadout(measurement: LabMeasurement, params: Params): LabReadout;
  getGraphs(params: Params): LabGraph[];
  getNotice(params: Params): LabNotice | null;
  getIgnoredEffects(params: Params): string[];
  /** TeX source of the equations of motion. */
  getEquations(params: Params): string[];
  getSolverSetup(params: Params): LabSolverSetup;
  describeScene(params: Params): string;
}
