import { convertSimpleTex } from '@/domain/text/convertSimpleTex';
import { speakTex } from '@/domain/text/speakTex';
import { splitInlineTex } from '@/domain/text/splitInlineTex';

function flattenTex(tex: string): string {
  const runs = convertSimpleTex(tex);
  return runs ? runs.map((run) => run.text).join('') : speakTex(tex);
}

/** Replaces inline `$TeX$` with Unicode, or with words where Unicode cannot express it. */
export function flattenRichText(text: string): string {
  return splitInlineTex(text)
    .map(({ isTex, source }) => (isTex ? flattenTex(source) : source))
    .join('');
}
