import { satisfiesConstraint } from '@/domain/expression/constraint';
import { evaluateExpression } from '@/domain/expression/evaluateExpression';
import { resolvePrecision } from '@/domain/solver/resolvePrecision';
import type { Known } from '@/domain/solver/solution';
import { preventLineBreaks } from '@/domain/text/preventLineBreaks';
import { convertFromSi } from '@/domain/units/convertUnit';
import { formatQuantity, formatQuantityTex } from '@/domain/units/formatQuantity';

import { doRangesOverlap, listAcceptedRanges } from '../grading/acceptedRange';
import type { NumericQuestion } from '../question';
import type { RandomSource } from '../random/createMulberry32';
import { pickIndex, pickItem } from '../random/seededRandom';
import type { CompiledTemplate } from './compileTemplate';
import { createKnown } from './createKnown';
import { fillPrompt } from './fillPrompt';
import { solveSteps, type Rejection } from './solveSteps';

const DEFAULT_TOLERANCE_PCT = 2;

function formatGiven({ quantity: { value, unitId, sigFigs } }: Known): string {
  const text = formatQuantity(value, unitId, sigFigs ?? undefined);
  // In plain text ☉ and ⊕ are inline views, so a line could break inside M☉.
  if (/[☉⊕]/.test(text)) return `$${formatQuantityTex(value, unitId, sigFigs ?? undefined)}$`;
  return preventLineBreaks(text);
}

function createPrompt(prompt: string, words: Record<string, string>, givens: Known[]): string {
  const texts = { ...words };
  for (const given of givens) texts[given.variable.symbol] = formatGiven(given);
  return fillPrompt(prompt, texts);
}

/** Returns why a response to `question` could not be graded unambiguously, or null if it can. */
function findGradingDefect(question: NumericQuestion): string | null {
  if (question.answer === 0 && question.absoluteTolerance === 0) {
    return 'The answer is zero, which needs an `absoluteTolerance`';
  }
  const targets = [{ name: 'the answer', ranges: listAcceptedRanges(question.answer, question) }];
  for (const { wrongValue, misconceptionId: name } of question.hintRules) {
    if (!Number.isFinite(wrongValue)) return `The wrong value of ${name} is not finite`;
    const ranges = listAcceptedRanges(wrongValue, question);
    const overlap = targets.find((target) => doRangesOverlap(target.ranges, ranges));
    if (overlap) return `The wrong value of ${name} is within tolerance of ${overlap.name}`;
    targets.push({ name, ranges });
  }
  return null;
}

/** Samples each parameter once and solves the template with those values. */
export function sampleQuestion(
  compiled: CompiledTemplate,
  random: RandomSource,
): { ok: true; question: NumericQuestion } | Rejection {
  const { template, answerVariable: variable } = compiled;
  const { words, parameters } = pickItem(compiled.variants, random);
  const givens = parameters.map((parameter) =>
    createKnown(parameter.variable, parameter.getValue(pickIndex(parameter.valueCount, random))),
  );
  const defaultKnowns = compiled.steps.flatMap((step) => step.defaultKnowns);

  const solved = solveSteps(compiled.steps, [...givens, ...defaultKnowns]);
  if (!solved.ok) return solved;
  const { steps, scope } = solved;
  const violated = compiled.constraints.find(
    (constraint) => !satisfiesConstraint(constraint, scope),
  );
  if (violated) return { ok: false, reason: `Constraint "${violated.source}" does not hold` };

  const unitId = variable.defaultUnit;
  const usedGivens = givens.filter((given) =>
    steps.some(({ equation }) => equation.variables.includes(given.variable)),
  );
  const question: NumericQuestion = {
    id: template.id,
    topicId: template.topicId,
    stage: template.stage,
    diagramId: template.diagramId,
    type: 'numeric',
    prompt: createPrompt(template.prompt, words, givens),
    answer: convertFromSi(steps[steps.length - 1].siValue, unitId, variable.kind),
    unitId,
    variable,
    sigFigs: resolvePrecision([...givens, ...defaultKnowns]).sigFigs,
    tolerancePct: template.tolerancePct ?? DEFAULT_TOLERANCE_PCT,
    absoluteTolerance: template.absoluteTolerance ?? 0,
    hintRules: compiled.hintRules.map(({ misconceptionId, node }) => ({
      misconceptionId,
      wrongValue: convertFromSi(evaluateExpression(node, scope), unitId, variable.kind),
    })),
    knowns: [
      ...usedGivens,
      ...defaultKnowns,
      ...compiled.steps.flatMap((step) => step.fixedKnowns),
    ],
    defaultKnowns,
    steps,
  };
  const defect = findGradingDefect(question);
  return defect ? { ok: false, reason: defect } : { ok: true, question };
}
