import type { Ambiguity } from './findAmbiguity';
import { formatQuantity } from './formatQuantity';
import { formatUnit, formatUnitSpeech } from './formatUnit';
import { removeDirection } from './parsing/directionWords';
import type { MeasurementFailure } from './parsing/parseMeasurement';
import { isSigned } from './valueRange';
import type { Variable } from './variable';

const MAX_CHOICE_COUNT = 4;

type AmbiguousFailure = Ambiguity | Extract<MeasurementFailure, { code: `ambiguous${string}` }>;

/** `text` replaces the field's whole text. */
export type QuantityChoice = { label: string; text: string };

const createChoice = (text: string): QuantityChoice => ({ label: text, text });

function listChoices(
  failure: Exclude<AmbiguousFailure, { code: 'ambiguousDirection' }>,
  text: string,
): QuantityChoice[] {
  switch (failure.code) {
    case 'ambiguousNumber':
      return ['', '.'].map((separator) => ({
        label: (text.startsWith('-') ? '−' : '') + failure.digits.replace(',', separator),
        text: text.replace(',', separator),
      }));
    case 'ambiguousDuration': {
      const [first, second] = text.split(/\D/);
      return [`${first} min ${second} s`, `${first} h ${second} min`].map(createChoice);
    }
    case 'ambiguousUnit': {
      const unitIndex = removeDirection(text).length - failure.unitText.length;
      const ending = text.slice(unitIndex + failure.unitText.length);
      return failure.units.slice(0, MAX_CHOICE_COUNT).map(({ id }) => ({
        label: `${formatUnit(id)} (${formatUnitSpeech(id)})`,
        text: `${text.slice(0, unitIndex).trim()} ${formatUnit(id)}${ending}`,
      }));
    }
    case 'ambiguousPercentage': {
      const percentage = 100 * failure.value;
      // Every integer digit counts, so that 0.5 gives 50% and not 5 × 10¹%.
      const sigFigs = Math.max(failure.sigFigs, percentage.toFixed(0).length);
      return [
        createChoice(formatQuantity(failure.value, '%', failure.sigFigs)),
        createChoice(formatQuantity(percentage, '%', sigFigs)),
      ];
    }
  }
}

function describeDirection(direction: string, text: string, variable: Variable) {
  const magnitudeText = removeDirection(text).replace(/^[+-] ?/, '');
  if (!isSigned(variable)) {
    return {
      message: 'This is a size, with no direction',
      detail: 'Check that the formula fits the directions in your problem.',
      choices: [{ label: `Leave out “${direction}”`, text: magnitudeText }],
    };
  }
  return {
    message: `Is “${direction}” positive or negative here?`,
    detail: 'A sign only tells opposite directions apart. Any other angle needs components.',
    choices: [
      { label: 'Positive', text: magnitudeText },
      { label: 'Negative', text: `-${magnitudeText}` },
    ],
  };
}

/** Returns a question about normalized `text`, and a choice for each of its meanings. */
export function describeAmbiguity(failure: AmbiguousFailure, text: string, variable: Variable) {
  if (failure.code === 'ambiguousDirection') {
    return describeDirection(failure.direction, text, variable);
  }
  const choices = listChoices(failure, text);
  return { message: `${choices.map(({ label }) => label).join(' or ')}?`, choices };
}
