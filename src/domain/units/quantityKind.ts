import type { CommonValueListId } from './commonValues';
import { createDimension, type Dimension } from './dimension';
import type { ValueRange } from './valueRange';

/** Settings that a kind supplies and a variable may override. */
export type VariableDefaults = Partial<ValueRange> & {
  /** Whole numbers only. Such an input is exact and never limits significant figures. */
  isInteger?: boolean;
  /** The field accepts ∞, as for a distant object or a flat surface. */
  canBeInfinite?: boolean;
  /** A typed minus sign is dropped. Set this only where no result depends on that sign. */
  isSignIgnored?: boolean;
  /** The unit id that the picker starts on. */
  defaultUnit?: string;
  /** Prefilled text, in `defaultUnit`. */
  defaultText?: string;
  commonValues?: CommonValueListId;
  /** A learner's sentence on why the range ends where it does. */
  limitReason?: string;
};

export type QuantityKind = {
  label: string;
  dimension: Dimension;
  siUnit: string;
  allowedUnits: readonly string[];
  defaults: VariableDefaults;
};

/** `unitIds` is a space-separated list that starts with the coherent SI unit. */
export function defineKind(
  label: string,
  exponents: Partial<Dimension>,
  unitIds: string,
  defaults: VariableDefaults = {},
): QuantityKind {
  const allowedUnits = unitIds.split(' ');
  const dimension = createDimension(exponents);
  return { label, dimension, siUnit: allowedUnits[0], allowedUnits, defaults };
}

/** Takes the dimension and units of `baseKind`, and none of its defaults. */
export function deriveKind(
  label: string,
  baseKind: QuantityKind,
  defaults: VariableDefaults = {},
): QuantityKind {
  return { ...baseKind, label, defaults };
}
