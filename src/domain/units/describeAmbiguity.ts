import type { Ambiguity } from './findAmbiguity';
import { formatQuantity } from './formatQuantity';
import { formatUnit, formatUnitSpeech } from './formatUnit';
import { removeDirection } from './parsing/directionWords';
import type { MeasurementFailure } from './parsing/parseMeasurement';

const MAX_CHOICE_COUNT = 4;

type AmbiguousFailure = Ambiguity | Extract<MeasurementFailure, { code: `ambiguous${string}` }>;

/** `text` replaces the field's whole text. */
export type QuantityChoice = { label: string; text: string };

const createChoice = (text: string): QuantityChoice => ({ label: text, text });

function listChoices(failure: AmbiguousFailure, text: string): QuantityChoice[] {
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
    case 'ambiguousDirection': {
      const magnitudeText = removeDirection(text).replace(/^[+-] ?/, '');
      return [
        { label: 'Positive', text: magnitudeText },
        { label: 'Negative', text: `-${magnitudeText}` },
      ];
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

/** Returns a question about normalized `text`, and a choice for each of its meanings. */
export function describeAmbiguity(failure: AmbiguousFailure, text: string) {
  const choices = listChoices(failure, text);
  const message =
    failure.code === 'ambiguousDirection'
      ? `Is “${failure.direction}” positive or negative here?`
      : `${choices.map(({ label }) => label).join(' or ')}?`;
  return { message, choices };
}
