import type { LabGraph } from './labDefinition';
import type { LabUnit } from './formatLabQuantity';

/** Summarizes the span of a graph; `formatValue` gives the written or the spoken form. */
export function describeGraph(
  { min, max, unit }: LabGraph,
  duration: number,
  formatValue: (value: number, unit: LabUnit) => string,
): string {
  if (duration === 0) return 'No motion to plot';
  if (min === max) return `Stays at ${formatValue(min, unit)}`;
  return `${formatValue(min, '')} to ${formatValue(max, unit)} over ${formatValue(duration, 's')}`;
}
