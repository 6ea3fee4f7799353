import { applyReplacements, type Replacement } from './applyReplacements';

const NUMBER_PHRASES: readonly Replacement[] = [
  [/^(?:minus|negative) ?/i, '-'],
  [/^(?:zero|(?:at |from )?rest)$/i, '0'],
  [/(\d) times (?=10)/i, '$1*'],
  // A magnification, such as `4×`.
  [/^([+-]?[\d.]+)[x*]$/i, '$1 times'],
  // The hyphen of `5.0-kg` and the product sign of `0.8*c` only join the number to its unit.
  [/^([+-]?[\d.,]+)(?:-(?!pi|sqrt|root)| ?\* ?)(?=[a-zμΩ])/i, '$1 '],
  [/(\d) ?thousand\b/i, '$1e3'],
  [/(\d) ?million\b/i, '$1e6'],
  [/(\d) ?billion\b/i, '$1e9'],
  [/(\d) ?trillion\b/i, '$1e12'],
  [/(\d) ?(?:¢|cents?\b|pence\b|[cp](?= ?(?:\/|per) ?kWh))/i, '$1e-2'],
  [/(\d) ?% ?(?:of )?(?:c|the speed of light)$/, '$1e-2 c'],
  // `c`, `-e`, `c/2` and `3c/5` become exact fractions of the unit.
  [/^([+-]?)([ce])$/, '$1$2/1'],
  [/^([+-]?)(?=[ce] ?\/ ?\d+$)/, '$&1'],
  [/^([+-]?\d+) ?([ce]) ?\/ ?(\d+)$/, '$1/$3 $2'],
  [/^(\d+):([0-5]\d):([0-5]\d(?:\.\d+)?)$/, '$1 h $2 min $3 s'],
  [/^(\d+):([0-5]\d\.\d+)$/, '$1 min $2 s'],
];

/** Rewrites number words, fractions of a constant and clock times as digits before a unit. */
export function replaceNumberPhrases(text: string): string {
  return applyReplacements(text, NUMBER_PHRASES);
}
