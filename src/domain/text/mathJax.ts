import type { LiteElement } from 'mathjax-full/js/adaptors/lite/Element';
import { liteAdaptor } from 'mathjax-full/js/adaptors/liteAdaptor';
import { STATE } from 'mathjax-full/js/core/MathItem';
import type { MmlNode } from 'mathjax-full/js/core/MmlTree/MmlNode';
import { RegisterHTMLHandler } from 'mathjax-full/js/handlers/html';
import { TeX } from 'mathjax-full/js/input/tex';
import 'mathjax-full/js/input/tex/ams/AmsConfiguration';
import 'mathjax-full/js/input/tex/bbox/BboxConfiguration';
import 'mathjax-full/js/input/tex/boldsymbol/BoldsymbolConfiguration';
import 'mathjax-full/js/input/tex/color/ColorConfiguration';
import 'mathjax-full/js/input/tex/configmacros/ConfigMacrosConfiguration';
import { mathjax } from 'mathjax-full/js/mathjax';
import { SVG } from 'mathjax-full/js/output/svg';

import { normalizeTex } from './normalizeTex';

// Metro's inline requires defer this module, and MathJax with it, until the first conversion.

function createDocument() {
  RegisterHTMLHandler(liteAdaptor());
  return mathjax.document('', {
    InputJax: new TeX({
      packages: ['base', 'ams', 'bbox', 'boldsymbol', 'color', 'configmacros'],
      // \bbox truncates its horizontal padding to an integer, so the padding is given in mu.
      macros: { hl: ['{\\bbox[#1,4mu]{\\textcolor{#1}{\\kern0.06em{#2}\\kern0.06em}}}', 2] },
    }),
    OutputJax: new SVG({ fontCache: 'none' }),
  });
}

let mathDocument: ReturnType<typeof createDocument> | undefined;

function convertTex(tex: string, endState: number): unknown {
  mathDocument ??= createDocument();
  return mathDocument.convert(normalizeTex(tex), { display: true, end: endState });
}

/** Returns the `<svg>` element, whose viewBox is in thousandths of an em. */
export function convertTexToSvg(tex: string): LiteElement {
  const container = convertTex(tex, STATE.LAST) as LiteElement;
  return container.children[0] as LiteElement;
}

export function convertTexToMathMl(tex: string): MmlNode {
  return convertTex(tex, STATE.CONVERT) as MmlNode;
}
