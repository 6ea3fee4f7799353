const BASE_CHARACTERS = '0123456789+-';
export const SUPERSCRIPTS = '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻';
export const SUBSCRIPTS = '₀₁₂₃₄₅₆₇₈₉';

const mapCharacters = (text: string, source: string, target: string) =>
  Array.from(text, (character) => target[source.indexOf(character)]).join('');

/** `script` is SUPERSCRIPTS or SUBSCRIPTS. */
export const convertToScript = (text: string, script: string) =>
  mapCharacters(text, BASE_CHARACTERS, script);

export const convertFromScript = (text: string, script: string) =>
  mapCharacters(text, script, BASE_CHARACTERS);
