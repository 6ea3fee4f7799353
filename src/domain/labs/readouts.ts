import { appendUnit, formatLabNumber } from './formatLabQuantity';
import type { LabDefinition, LabReadout } from './labDefinition';
import type { LabMeasurement, LabParams } from './labModel';
import { speakLabQuantity } from './speakLabQuantity';

/** Gives the clock two decimals from the start of a run. */
const TIME_READOUT_PEAK = 10;
/** Limits the velocity to three decimals, so that its cell does not outgrow the row. */
const MIN_VELOCITY_PEAK = 1;

export function getLiveReadouts(
  lab: LabDefinition,
  measurement: LabMeasurement,
  params: LabParams,
): LabReadout[] {
  const speeds = measurement.vectors
    .filter(({ id }) => id === 'velocity')
    .map(({ x, y }) => Math.hypot(x, y));
  return [
    { label: 'Time', values: [measurement.time], unit: 's', peak: TIME_READOUT_PEAK },
    lab.getPositionReadout(measurement, params),
    {
      label: 'Velocity',
      values: speeds,
      unit: 'm/s',
      peak: Math.max(lab.model.getPeakMagnitudes(params).velocity, MIN_VELOCITY_PEAK),
    },
    { label: 'Energy', values: [measurement.energy.total], unit: 'J' },
  ];
}

export function formatReadout({ label, values, unit, peak }: LabReadout) {
  if (values.length === 0) return { label, value: '—', spokenValue: 'none' };
  const text = values.map((value) => formatLabNumber(value, peak)).join(', ');
  return {
    label,
    // Without parentheses, the point "4, 104 m" reads as 4,104 m.
    value: appendUnit(values.length > 1 ? `(${text})` : text, unit),
    spokenValue: values.map((value) => speakLabQuantity(value, unit, peak)).join(', '),
  };
}

export function speakReadout(readout: LabReadout): string {
  return `${readout.label}: ${formatReadout(readout).spokenValue}`;
}
