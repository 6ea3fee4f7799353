import { convertFromSi, convertToSi } from '@/domain/units/convertUnit';
import { formatNumber } from '@/domain/units/formatNumber';
import { formatQuantity } from '@/domain/units/formatQuantity';
import {
  parseQuantity,
  type ParsedQuantity,
  type QuantityInput,
} from '@/domain/units/parseQuantity';
import type { QuantityError } from '@/domain/units/quantityError';
import { roundToSigFigs } from '@/domain/units/significantFigures';

import type { ChoiceQuestion, NumericQuestion } from '../question';
import { getAcceptedRange, isInRange, listAcceptedRanges } from './acceptedRange';
import { generalMisconceptions } from './generalMisconceptions';

/** The graded fields of an Attempt. A wrong answer that no rule matches has no misconceptionId. */
export type Grade = { correct: boolean; answerGiven: string; misconceptionId: string | null };

/** Declining to answer counts as a wrong answer. */
export const BLANK_GRADE: Grade = { correct: false, answerGiven: '', misconceptionId: null };

/** A failure is text that is not a quantity of the right dimension, which is not a wrong answer. */
type GradeResult = { ok: true; grade: Grade } | { ok: false; error: QuantityError };

function convertValue(
  value: number,
  fromUnitId: string,
  toUnitId: string,
  question: NumericQuestion,
) {
  const { kind } = question.variable;
  return convertFromSi(convertToSi(value, fromUnitId, kind), toUnitId, kind);
}

/** `target` is in the question's unit. The learner may have rounded it in either unit. */
function matchesTarget(
  { value, unitId }: Pick<ParsedQuantity, 'value' | 'unitId'>,
  target: number,
  question: NumericQuestion,
): boolean {
  const convertToQuestionUnit = (responseValue: number) =>
    convertValue(responseValue, unitId, question.unitId, question);
  const roundedTarget = convertToQuestionUnit(
    roundToSigFigs(convertValue(target, question.unitId, unitId, question), question.sigFigs),
  );
  return [
    ...listAcceptedRanges(target, question),
    getAcceptedRange(target, question, roundedTarget),
  ].some((range) => isInRange(convertToQuestionUnit(value), range));
}

function findGeneralMisconception({ value, unitId }: ParsedQuantity, question: NumericQuestion) {
  const isCorrect = (otherValue: number, otherUnitId = unitId) =>
    matchesTarget({ value: otherValue, unitId: otherUnitId }, question.answer, question);

  if (isCorrect(-value)) return generalMisconceptions.wrongSign;
  // A wrong prefix is also a power of ten, so the more specific rule comes first.
  if (isCorrect(value, question.unitId) || isCorrect(value, question.variable.siUnit)) {
    return generalMisconceptions.wrongUnit;
  }
  const answer = convertValue(question.answer, question.unitId, unitId, question);
  const exponent = Math.round(Math.log10(value / answer));
  const isPowerOfTen = Number.isFinite(exponent) && isCorrect(value / 10 ** exponent);
  return isPowerOfTen ? generalMisconceptions.powerOfTen : null;
}

function findMisconceptionId(response: ParsedQuantity, question: NumericQuestion): string | null {
  const rule = question.hintRules.find(({ wrongValue }) =>
    matchesTarget(response, wrongValue, question),
  );
  return rule?.misconceptionId ?? findGeneralMisconception(response, question)?.id ?? null;
}

/** A whole number that was typed in full stays so: 275000 Pa, not 2.75000 × 10⁵ Pa. */
function formatResponse({ value, unitId, sigFigs }: ParsedQuantity): string {
  const text = formatQuantity(value, unitId, sigFigs ?? undefined);
  const magnitude = Math.abs(value);
  const isTypedInFull = Number.isSafeInteger(value) && String(magnitude).length === sigFigs;
  return isTypedInFull ? text.replace(formatNumber(magnitude, sigFigs), String(magnitude)) : text;
}

export function gradeNumericAnswer(question: NumericQuestion, input: QuantityInput): GradeResult {
  const response = parseQuantity(input, question.variable);
  if (!response.ok) return response;
  const correct = matchesTarget(response, question.answer, question);
  const grade = {
    correct,
    answerGiven: formatResponse(response),
    misconceptionId: correct ? null : findMisconceptionId(response, question),
  };
  return { ok: true, grade };
}

export function gradeChoiceAnswer(question: ChoiceQuestion, choice: string): Grade {
  const rule = question.hintRules.find(({ pattern }) => pattern === choice);
  return {
    correct: choice === question.answer,
    answerGiven: choice,
    misconceptionId: rule?.misconceptionId ?? null,
  };
}
