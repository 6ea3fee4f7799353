import { splitAtRelations } from './splitTex';
import { type TypesetMath, typesetTex } from './typesetTex';

/** Typesets `tex` in text style, in parts between which a line of prose can wrap. */
export function typesetInlineTex(tex: string): TypesetMath[] {
  // The empty group keeps the space before a leading relation.
  return splitAtRelations(tex).map((part, index) =>
    typesetTex(`\\textstyle ${index > 0 ? '{}' : ''}${part}`),
  );
}
