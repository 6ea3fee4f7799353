const LEADING_LABEL = /^(?:[A-Za-zΑ-ω][^\s=≈~:]*(?: [A-Za-z]+)* ?)?(?:[=≈~] ?|: )/;
const LEADING_QUALIFIER = /^(?:about|around|roughly|approx(?:imately|\.)?) ?/i;
const TRAILING_PUNCTUATION = /([^ .,;]) ?[.,;?]$/;
const TRAILING_ADJECTIVE = / (?:long|wide|thick|tall|high|apart)$/i;
const ENCLOSING_BRACKETS = /^\( ?([^()]*?) ?\)$/;
const CURRENCY = /^[$£€₹] ?(?=[\d.])|(\d) ?(?:[$£€₹]|dollars?|euros?)(?=$|[ /])/i;

/** Drops what a quantity brings along from a sentence, as in `v = about 5 m/s.` or `(2 m long)`. */
export function removeSurroundingText(text: string): string {
  return text
    .replace(TRAILING_PUNCTUATION, '$1')
    .replace(LEADING_LABEL, '')
    .replace(ENCLOSING_BRACKETS, '$1')
    .replace(LEADING_QUALIFIER, '')
    .replace(TRAILING_ADJECTIVE, '')
    .replace(CURRENCY, '$1');
}
