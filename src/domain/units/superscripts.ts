import { SUPERSCRIPT_CHARACTERS } from '@/domain/text/scriptCharacters';

const PLAIN_CHARACTERS = '0123456789+-';
const SUPERSCRIPT_RUN = new RegExp(`[${SUPERSCRIPT_CHARACTERS}]+`, 'g');

function translateCharacters(text: string, source: string, target: string): string {
  let translated = '';
  for (const character of text) translated += target[source.indexOf(character)];
  return translated;
}

export function formatSuperscript(integer: number): string {
  return translateCharacters(String(integer), PLAIN_CHARACTERS, SUPERSCRIPT_CHARACTERS);
}

/** Rewrites `s⁻²` as `s^-2`. */
export function replaceSuperscripts(text: string): string {
  return text.replace(
    SUPERSCRIPT_RUN,
    (run) => `^${translateCharacters(run, SUPERSCRIPT_CHARACTERS, PLAIN_CHARACTERS)}`,
  );
}
