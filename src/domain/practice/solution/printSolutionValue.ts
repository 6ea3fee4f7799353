import type { Label } from '@/domain/expression/layoutRules';
import type { MathText } from '@/domain/expression/mathText';
import { printResultQuantity } from '@/domain/solver/worked/buildWorkedResult';
import {
  GUARD_FIGURE_COUNT,
  printIntermediate,
  printQuantity,
} from '@/domain/solver/worked/printQuantity';
import { formatNumber, formatNumberSpeech, formatNumberTex } from '@/domain/units/formatNumber';
import { MIN_SIG_FIGS, roundToSigFigs } from '@/domain/units/significantFigures';

import type { NumericQuestion } from '../question';

const MIN_GROUPED_VALUE = 10_000;
const MAX_GROUPED_VALUE = 9_999_999;
/** Givens with more figures, such as atomic masses, lose them in a subtraction. */
const MAX_ANSWER_SIG_FIGS = 5;

/** Middle school solutions omit significant figures, and group digits up to MAX_GROUPED_VALUE. */
export function usesPlainNotation({ stage }: NumericQuestion): boolean {
  return stage === 'middle-school';
}

/** Prints 275 000 Pa. Returns null for a `value` outside the grouped range. */
function printGroupedQuantity(value: number, unitId: string): Label | null {
  if (value < MIN_GROUPED_VALUE || value > MAX_GROUPED_VALUE) return null;
  const groups = String(Math.round(value)).split(/(?=(?:\d{3})+$)/);
  const label = printQuantity(value, unitId);
  return {
    ...label,
    tex: label.tex.replace(formatNumberTex(value), groups.join('\\,')),
    plain: label.plain.replace(formatNumber(value), groups.join(' ')),
    speech: label.speech.replace(formatNumberSpeech(value), groups.join('')),
  };
}

/** Prints a given or an intermediate result, with at least `minSigFigs`. `value` is in `unitId`. */
export function printSolutionValue(
  value: number,
  unitId: string,
  question: NumericQuestion,
  minSigFigs = usesPlainNotation(question) ? MIN_SIG_FIGS : question.sigFigs,
): Label {
  const grouped = usesPlainNotation(question) ? printGroupedQuantity(value, unitId) : null;
  return grouped ?? printIntermediate(value, unitId, question.sigFigs, minSigFigs);
}

/** In plain notation, 588.6 N to two figures is 590 N and not 5.9 × 10² N. */
export function printRoundedAnswer(question: NumericQuestion): MathText {
  const { answer, steps, unitId } = question;
  const sigFigs = Math.min(question.sigFigs, MAX_ANSWER_SIG_FIGS);
  const { siValue, variable } = steps[steps.length - 1];
  return usesPlainNotation(question) && !variable.isInteger
    ? printSolutionValue(roundToSigFigs(answer, sigFigs), unitId, question)
    : printResultQuantity(siValue, variable, unitId, sigFigs);
}

/** Plain notation shows the rounding, as in 1452 J ≈ 1500 J, which otherwise reads as an error. */
export function printFinalResult(question: NumericQuestion): MathText {
  const rounded = printRoundedAnswer(question);
  const { answer, unitId, sigFigs } = question;
  const isExact =
    roundToSigFigs(answer, sigFigs + GUARD_FIGURE_COUNT) === roundToSigFigs(answer, sigFigs);
  if (isExact || !usesPlainNotation(question)) return rounded;
  const precise = printSolutionValue(answer, unitId, question);
  return {
    tex: `${precise.tex} \\approx ${rounded.tex}`,
    plain: `${precise.plain} ≈ ${rounded.plain}`,
    speech: `${precise.speech}, or about ${rounded.speech}`,
  };
}
