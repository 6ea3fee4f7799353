type ProseSegment = { isTex: boolean; source: string };

/** Separates prose from the TeX between its dollar signs. `\$` is a literal dollar sign. */
export function splitInlineTex(prose: string): ProseSegment[] {
  return Array.from(prose.matchAll(/\$((?:\\.|[^$\\])+)\$|(?:\\\$|[^$])+|\$/g), ([text, tex]) =>
    tex ? { isTex: true, source: tex } : { isTex: false, source: text.replace(/\\\$/g, '$') },
  );
}
