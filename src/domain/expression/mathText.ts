/** One piece of mathematics for the typesetter, for the clipboard and for a screen reader. */
export type MathText = { tex: string; plain: string; speech: string };

export function joinWithEquals(...sides: MathText[]): MathText {
  return {
    tex: sides.map((side) => side.tex).join(' = '),
    plain: sides.map((side) => side.plain).join(' = '),
    speech: sides.map((side) => side.speech).join(' equals '),
  };
}
