import { GREEK_LETTERS } from '@/domain/text/greekLetters';

import type { MathText } from './mathText';
import { convertToSubscript } from './unicodeScripts';

const NAMED_PARTS = new Map<string, MathText>([
  ...GREEK_LETTERS.map(({ name, character }): [string, MathText] => [
    name,
    { tex: `\\${name}`, plain: character, speech: name.toLowerCase() },
  ]),
  ['epsilon', { tex: '\\varepsilon', plain: 'ε', speech: 'epsilon' }],
  ['ell', { tex: '\\ell', plain: 'ℓ', speech: 'ell' }],
  ['emf', { tex: '\\mathcal{E}', plain: 'ℰ', speech: 'E M F' }],
  ['half', { tex: '1/2', plain: '½', speech: 'one half' }],
  ['inf', { tex: '\\infty', plain: '∞', speech: 'infinity' }],
  ['perp', { tex: '\\perp', plain: '⊥', speech: 'perpendicular' }],
  ['parallel', { tex: '\\parallel', plain: '∥', speech: 'parallel' }],
]);

const MODIFIERS = new Map([
  ['prime', { printTex: (base: string) => `${base}'`, plain: '′', speech: 'prime' }],
  ['bar', { printTex: (base: string) => `\\bar{${base}}`, plain: '\u0304', speech: 'bar' }],
  ['dot', { printTex: (base: string) => `\\dot{${base}}`, plain: '\u0307', speech: 'dot' }],
  [
    'ddot',
    { printTex: (base: string) => `\\ddot{${base}}`, plain: '\u0308', speech: 'double dot' },
  ],
]);

function printPart(part: string): MathText {
  const isWord = /[A-Za-z]{2}/.test(part);
  return (
    NAMED_PARTS.get(part) ?? {
      tex: isWord ? `\\mathrm{${part}}` : part,
      plain: part,
      speech: /[a-z]{2}/.test(part) || /^\d+$/.test(part) ? part : [...part].join(' '),
    }
  );
}

function appendSubscripts(base: MathText, subscripts: MathText[]): MathText {
  if (subscripts.length === 0) return base;
  const plainParts = subscripts.map((part) => part.plain);
  const glyphs = convertToSubscript(plainParts.join(''));
  return {
    tex: `${base.tex}_{${subscripts.map((part) => part.tex).join(',')}}`,
    plain: base.plain + (glyphs ?? `(${plainParts.join(',')})`),
    speech: `${base.speech} sub ${subscripts.map((part) => part.speech).join(' ')}`,
  };
}

/** Prints an identifier of the form `[Delta_]base[_modifier][_subscript...]`. */
export function printSymbol(symbol: string): MathText {
  const [baseName, ...suffixes] = symbol.split('_');
  if (baseName === 'Delta' && /^[A-Za-z]/.test(suffixes[0] ?? '')) {
    const { tex, plain, speech } = printSymbol(suffixes.join('_'));
    return { tex: `\\Delta ${tex}`, plain: `Δ${plain}`, speech: `delta ${speech}` };
  }

  let base = printPart(baseName);
  const subscripts: MathText[] = [];
  for (const suffix of suffixes) {
    const modifier = MODIFIERS.get(suffix);
    if (modifier) {
      base = {
        tex: modifier.printTex(base.tex),
        plain: base.plain + modifier.plain,
        speech: `${base.speech} ${modifier.speech}`,
      };
    } else {
      subscripts.push(printPart(suffix));
    }
  }
  return appendSubscripts(base, subscripts);
}

/** Prints a variable's symbol, honoring its `tex` override. */
export function printVariable(variable: { symbol: string; tex?: string }): MathText {
  const text = printSymbol(variable.symbol);
  return variable.tex ? { ...text, tex: variable.tex } : text;
}
