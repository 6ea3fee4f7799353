export type UnitWord = {
  word: string;
  power: number;
  /** The part of `power` that comes from slashes and brackets, not from the word's own exponent. */
  outerPower: number;
};

/** In `J/kg*K`, a slash divides by the rest of the product or by the next factor only. */
type SlashScope = 'product' | 'factor';

const WORD = /^(?:g0|[A-Za-zÅåöΑ-ω°%_'"☉⊕]+)/;
// Without a caret, 0 and 1 are not powers: `5 ft1` is a typing error.
const POWER = /^(?: ?\^ ?\(([+-]?[1-9])\)| ?\^ ?([+-]?[1-9])|(-[1-9]|[2-9]))(?![.,]?\d)/;
const SEPARATOR = /^(?: ?[*.-] ?| )(?=[^ /)])/;
const SLASH = /^\.? *\/ */;
// The 5 of `30°5` is an unfinished second part, not a power.
const DIGIT_AFTER_SIGN = /[°%'"]-?\d/;
const LEADING_ONE = /^1(?= ?\/)/;

/** Flattens products, quotients, powers and brackets. Returns null for a syntax error. */
export function parseUnitExpression(text: string, slashScope: SlashScope): UnitWord[] | null {
  if (DIGIT_AFTER_SIGN.test(text)) return null;
  let remainder = text.trim();

  function consumeMatch(pattern: RegExp): RegExpExecArray | null {
    const match = pattern.exec(remainder);
    if (match) remainder = remainder.slice(match[0].length);
    return match;
  }

  function parseBase(): UnitWord[] | null {
    if (consumeMatch(/^\( ?/)) {
      const words = parseProduct();
      return consumeMatch(/^ ?\)/) && words;
    }
    const match = consumeMatch(WORD);
    return match && [{ word: match[0], power: 1, outerPower: 1 }];
  }

  function parseProduct(): UnitWord[] | null {
    const words: UnitWord[] = [];
    let sign = 1;
    consumeMatch(LEADING_ONE);
    do {
      if (consumeMatch(SLASH)) {
        sign = -1;
      } else if (words.length > 0) {
        consumeMatch(SEPARATOR);
        if (slashScope === 'factor') sign = 1;
      }
      const isGroup = remainder.startsWith('(');
      const base = parseBase();
      if (!base) return null;
      const exponent = sign * Number(consumeMatch(POWER)?.slice(1).join('') ?? 1);
      for (const { word, power, outerPower } of base) {
        words.push({
          word,
          power: power * exponent,
          outerPower: outerPower * (isGroup ? exponent : sign),
        });
      }
    } while (remainder !== '' && !/^ ?\)/.test(remainder));
    return words;
  }

  const words = parseProduct();
  return remainder === '' ? words : null;
}
