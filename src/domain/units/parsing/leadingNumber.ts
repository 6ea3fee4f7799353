export type LeadingNumber = {
  ok: true;
  value: number;
  /** Null for zero and for an exact value. */
  sigFigs: number | null;
  /** The trimmed text after the number. */
  remainder: string;
  /** A mixed number such as `33 1/3` is not a `fraction`. */
  form?: 'fraction' | 'piMultiple';
};

export type NumberFailure =
  | { ok: false; code: 'notANumber' | 'numberOutOfRange' | 'zeroDenominator' }
  | { ok: false; code: 'ambiguousNumber'; digits: string };

export type NumberResult = LeadingNumber | NumberFailure;

export const NOT_A_NUMBER: NumberFailure = { ok: false, code: 'notANumber' };

export function getRemainder(text: string, match: RegExpExecArray | null): string {
  return match ? text.slice(match[0].length).trim() : text;
}
