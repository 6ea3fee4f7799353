import { memoizeByIdentity } from '@/domain/common/memoizeByIdentity';
import { findViolatedBound, type ValueRange } from '@/domain/units/valueRange';

type Residual = (value: number) => number;
type Sample = { value: number; residual: number };

// Physical SI values lie between these powers of ten.
const MIN_EXPONENT = -48;
const MAX_EXPONENT = 54;
const SAMPLES_PER_DECADE = 3;
const LINEAR_INTERVAL_COUNT = 120;
const MAX_ITERATION_COUNT = 100;
// A smaller relative dip in the residual is rounding noise on a plateau.
const MIN_RELATIVE_DIP = 1e-9;

/** Logarithmic steps away from zero and from each bound, plus linear steps in a bounded range. */
function createGrid(range: ValueRange): number[] {
  const { min, max } = range;
  const values = new Set<number>();
  for (const origin of new Set([0, min ?? 0, max ?? 0])) {
    values.add(origin);
    const lastIndex = MAX_EXPONENT * SAMPLES_PER_DECADE;
    for (let index = MIN_EXPONENT * SAMPLES_PER_DECADE; index <= lastIndex; index += 1) {
      const offset = 10 ** (index / SAMPLES_PER_DECADE);
      values.add(origin + offset).add(origin - offset);
    }
  }
  if (min !== null && max !== null) {
    for (let index = 1; index < LINEAR_INTERVAL_COUNT; index += 1) {
      values.add(min + ((max - min) * index) / LINEAR_INTERVAL_COUNT);
    }
  }
  return [...values]
    .filter((value) => findViolatedBound(value, range) === null)
    .sort((first, second) => first - second);
}

const getGrid = memoizeByIdentity(createGrid);

/** Returns the value nearest to `outside` for which `isInside` still holds. */
function bisectInterval(inside: number, outside: number, isInside: (value: number) => boolean) {
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration += 1) {
    const midpoint = (inside + outside) / 2;
    if (midpoint === inside || midpoint === outside) break;
    if (isInside(midpoint)) inside = midpoint;
    else outside = midpoint;
  }
  return inside;
}

/** Ternary search for the minimum of a unimodal function. */
function findMinimum(calculate: Residual, lower: number, upper: number): number {
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT / 2; iteration += 1) {
    const third = (upper - lower) / 3;
    if (calculate(lower + third) < calculate(upper - third)) upper -= third;
    else lower += third;
  }
  return (lower + upper) / 2;
}

/** Lists the edges of the domain, each of which lies between a defined and an undefined sample. */
function listDomainEdges(samples: Sample[], calculateResidual: Residual): number[] {
  const isDefined = (value: number) => !Number.isNaN(calculateResidual(value));
  return samples.slice(1).flatMap((current, index) => {
    const previous = samples[index];
    const isOutside = Number.isNaN(current.residual);
    if (isOutside === Number.isNaN(previous.residual)) return [];
    const [inside, outside] = isOutside ? [previous, current] : [current, previous];
    return [bisectInterval(inside.value, outside.value, isDefined)];
  });
}

/** Lists the turning points toward zero, each of which can hide two roots between samples. */
function listTurningPoints(samples: Sample[], calculateResidual: Residual): number[] {
  return samples.slice(1, -1).flatMap((current, index) => {
    const [previous, next] = [samples[index], samples[index + 2]];
    const sign = Math.sign(current.residual);
    const neighborMagnitude = Math.min(sign * previous.residual, sign * next.residual);
    const isDip = sign * current.residual < neighborMagnitude * (1 - MIN_RELATIVE_DIP);
    const calculateMagnitude = (value: number) => sign * calculateResidual(value);
    return isDip ? [findMinimum(calculateMagnitude, previous.value, next.value)] : [];
  });
}

/** Returns the isolated zeros of `calculateResidual` within `range`, in ascending order. */
export function findNumericRoots(calculateResidual: Residual, range: ValueRange): number[] {
  const createSample = (value: number) => ({ value, residual: calculateResidual(value) });
  const samples = getGrid(range).map(createSample);
  for (const listValues of [listDomainEdges, listTurningPoints]) {
    samples.push(...listValues(samples, calculateResidual).map(createSample));
    samples.sort((first, second) => first.value - second.value);
  }

  const roots: number[] = [];
  samples.forEach(({ value, residual }, index) => {
    const next: Sample | undefined = samples[index + 1];
    const sign = Math.sign(residual);
    if (residual === 0) {
      // Adjacent zeros are an identity or an underflow, not a root.
      const isPlateau = [samples[index - 1], next].some(
        (neighbor) => neighbor?.residual === 0 && neighbor.value !== value,
      );
      if (!isPlateau) roots.push(value);
    } else if (next && sign * next.residual < 0) {
      const root = bisectInterval(value, next.value, (x) => sign * calculateResidual(x) >= 0);
      // The residual also changes sign across a pole, where its magnitude grows.
      if (Math.abs(calculateResidual(root)) <= Math.abs(residual)) roots.push(root);
    }
  });
  return roots;
}
