import { clampNumber } from '@/domain/common/clampNumber';
import { preventLineBreaks } from '@/domain/text/preventLineBreaks';
import { formatQuantitySpeech } from '@/domain/units/formatQuantity';

import { appendUnit, formatExactNumber } from './formatLabQuantity';
import { getUnitId } from './getUnitId';
import type { LabDefinition, LabSliderDefinition } from './labDefinition';
import type { LabParams } from './labModel';

/** Limits `value` to the slider's range and removes floating-point residue. */
export function clampSliderValue({ min, max }: LabSliderDefinition, value: number): number {
  return clampNumber(Number(value.toFixed(4)), min, max);
}

export function formatSliderValue({ unit }: LabSliderDefinition, value: number): string {
  return appendUnit(formatExactNumber(value), unit);
}

export function speakSliderValue({ unit }: LabSliderDefinition, value: number): string {
  return formatQuantitySpeech(value, getUnitId(unit));
}

/** Makes stored or imported parameters safe to run: fills gaps, clamps and drops unknown keys. */
export function normalizeParams(lab: LabDefinition, storedParams: LabParams): LabParams {
  const params = { ...lab.defaultParams };
  for (const slider of lab.sliders) {
    const value = storedParams[slider.key];
    if (Number.isFinite(value)) params[slider.key] = clampSliderValue(slider, value);
  }
  for (const { key, options } of lab.choices) {
    if (options.some(({ value }) => value === storedParams[key])) params[key] = storedParams[key];
  }
  return params;
}

export function areParamsEqual(first: LabParams, second: LabParams): boolean {
  'worklet';
  return Object.keys(first).every((key) => first[key] === second[key]);
}

export function summarizeParams(lab: LabDefinition, storedParams: LabParams): string {
  const params = normalizeParams(lab, storedParams);
  const values = lab.sliders.map((slider) => {
    const text = preventLineBreaks(formatSliderValue(slider, params[slider.key]));
    return slider.unit === '' ? `${slider.label} ${text}` : text;
  });
  const selectedOptions = lab.choices.flatMap(({ key, options }) =>
    options.filter(({ value }) => value === params[key]),
  );
  return [...values, ...selectedOptions.map(({ label }) => label)].join(' · ');
}
