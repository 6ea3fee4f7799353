import type { Misconception } from '../question';

export const generalMisconceptions = {
  wrongSign: {
    id: 'general/wrong-sign',
    topicId: null,
    title: 'Wrong sign',
    hintText:
      'The size is right, but the sign is not. Check which direction counts as positive, and the order of any subtraction.',
  },
  wrongUnit: {
    id: 'general/wrong-unit',
    topicId: null,
    title: 'Right number, wrong unit',
    hintText:
      'That number would be right in a different unit. Which unit did your calculation give?',
  },
  powerOfTen: {
    id: 'general/power-of-ten',
    topicId: null,
    title: 'Off by a power of ten',
    hintText:
      'Your digits are right, but the answer is off by a power of ten. Check each exponent, unit prefix and decimal point.',
  },
} satisfies Record<string, Misconception>;

/** Shown when no rule matches the answer. */
export const GENERIC_HINT_TEXT =
  'List what you know and what is asked. Find the formula that links them, and check that your units match.';
