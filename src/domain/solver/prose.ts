import type { MathText } from '@/domain/expression/mathText';
import { printVariable } from '@/domain/expression/printSymbol';
import type { Variable } from '@/domain/units/variable';

import { flattenRichText } from './flattenRichText';

/** A sentence in two forms: `rich` holds inline TeX between dollar signs, `plain` holds none. */
export type Prose = { rich: string; plain: string };

type ProsePart = string | MathText | Prose;

function convertPart(part: ProsePart): Prose {
  if (typeof part === 'string') return { rich: part, plain: flattenRichText(part) };
  if ('rich' in part) return part;
  return { rich: `$${part.tex}$`, plain: part.plain };
}

export function createProse(...parts: ProsePart[]): Prose {
  const converted = parts.map(convertPart);
  return {
    rich: converted.map((part) => part.rich).join(''),
    plain: converted.map((part) => part.plain).join(''),
  };
}

/** Gives "v (Final velocity)". The name keeps its case, since it may start with a proper noun. */
export function describeVariable(variable: Variable): Prose {
  return createProse(printVariable(variable), ` (${variable.name})`);
}

/** Gives "a, b and c". */
export function joinProse(items: ProsePart[], conjunction: 'and' | 'or'): Prose {
  const getSeparator = (index: number) => (index === items.length - 1 ? ` ${conjunction} ` : ', ');
  return createProse(
    ...items.flatMap((item, index) => (index === 0 ? [item] : [getSeparator(index), item])),
  );
}
