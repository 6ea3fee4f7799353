import type { Dimension } from './dimension';
import type { VariableDefaults } from './quantityKind';
import { quantityKinds, type QuantityKindId } from './quantityKinds';
import type { ValueRange } from './valueRange';

export type VariableOptions = VariableDefaults & {
  /** Overrides the TeX that is derived from `symbol`. */
  tex?: string;
};

export type Variable = VariableOptions &
  ValueRange & {
    /** The ASCII identifier that expressions use, such as `v0` or `theta`. */
    symbol: string;
    name: string;
    kind: QuantityKindId;
    dimension: Dimension;
    siUnit: string;
    allowedUnits: readonly string[];
    defaultUnit: string;
    isInteger: boolean;
  };

/** `options` override the defaults of `kind`; `min: null` makes a magnitude signed. */
export function defineVariable(
  symbol: string,
  name: string,
  kind: QuantityKindId,
  options: VariableOptions = {},
): Variable {
  const { dimension, siUnit, allowedUnits, defaults } = quantityKinds[kind];
  const defaultUnit = options.defaultUnit ?? defaults.defaultUnit ?? siUnit;
  return {
    symbol,
    name,
    kind,
    dimension,
    siUnit,
    allowedUnits: allowedUnits.includes(defaultUnit)
      ? allowedUnits
      : [...allowedUnits, defaultUnit],
    min: null,
    max: null,
    isMinExclusive: false,
    isMaxExclusive: false,
    isInteger: false,
    ...defaults,
    ...options,
    defaultUnit,
  };
}
