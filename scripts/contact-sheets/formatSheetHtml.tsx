import { readFileSync } from 'node:fs';

import { renderToStaticMarkup } from 'react-dom/server';

import { flattenDrawing } from '@/components/diagrams/scene/flattenDrawing';
import { type Mark, resolveMarks } from '@/components/diagrams/scene/mark';
import { CANVAS_HEIGHT, CANVAS_WIDTH } from '@/components/diagrams/scene/scene';
import {
  getOpacityAttributes,
  getPathAttributes,
  getRelativeFillOpacity,
  getRunAttributes,
  getTextAttributes,
} from '@/components/diagrams/scene/svgAttributes';
import { getMathAttributes } from '@/components/math/getMathAttributes';
import { DEFAULT_MATH_FONT_SIZE } from '@/components/math/mathStyle';
import { formatOutline } from '@/domain/geometry/outline';
import { layoutTex } from '@/domain/text/layoutTex';
import { typesetTex } from '@/domain/text/typesetTex';
import { type ColorScheme, type Palette, PALETTES } from '@/theme/colors';
import { FONT_FAMILIES } from '@/theme/typography';

import { getFontPath } from './fonts';
import type { SheetEntry } from './loadSheetEntries';

export type SheetCell = SheetEntry & { scheme: ColorScheme; phase: number };

const COLUMN_COUNT = 4;
const CELL_PADDING = 6;
export const SHEET_WIDTH = COLUMN_COUNT * (CANVAS_WIDTH + 2 * CELL_PADDING);
/** A 360-point screen, less the screen's and the formula card's padding. */
export const FORMULA_WIDTH_EM = 280 / DEFAULT_MATH_FONT_SIZE;

function MarkElement({ mark, colors }: { mark: Mark; colors: Palette }) {
  const placement = {
    transform: `translate(${mark.origin.join(' ')})`,
    ...getOpacityAttributes(mark.opacity, getRelativeFillOpacity(mark)),
  };
  return mark.kind === 'path' ? (
    <path
      d={formatOutline(mark.outline)}
      {...placement}
      {...getPathAttributes(mark.style, colors)}
    />
  ) : (
    <text {...placement} {...getTextAttributes(mark.style, colors)}>
      {mark.style.runs.map((run, index) => (
        <tspan key={index} {...getRunAttributes(run, mark.style)}>
          {run.text}
        </tspan>
      ))}
    </text>
  );
}

function Formula({ tex, colors }: { tex: string; colors: Palette }) {
  const { lines, scale } = layoutTex(tex, FORMULA_WIDTH_EM);
  return lines.map((line, lineIndex) => {
    const { svg, rects, paths } = getMathAttributes(
      typesetTex(line),
      DEFAULT_MATH_FONT_SIZE * scale,
      'foreground',
      colors,
    );
    return (
      <svg key={lineIndex} {...svg}>
        {rects.map((rect, index) => (
          <rect key={index} {...rect} />
        ))}
        {paths.map((path, index) => (
          <path key={index} {...path} />
        ))}
      </svg>
    );
  });
}

function Cell({ title, scene, tex, scheme, phase }: SheetCell) {
  const colors = PALETTES[scheme];
  return (
    <section style={{ background: colors.canvas, color: colors.foreground }}>
      {title}
      <svg
        width={CANVAS_WIDTH}
        height={CANVAS_HEIGHT}
        style={{ background: colors.panel, borderRadius: 28 }}
      >
        {resolveMarks(flattenDrawing(scene.draw()), phase).map((mark, index) => (
          <MarkElement key={index} mark={mark} colors={colors} />
        ))}
      </svg>
      {tex && <Formula tex={tex} colors={colors} />}
    </section>
  );
}

export function formatSheetHtml(cells: SheetCell[]): string {
  const fontFaces = [FONT_FAMILIES.medium, FONT_FAMILIES.math, FONT_FAMILIES.mathItalic].map(
    (family) =>
      `@font-face { font-family: ${family}; src: url(data:font/ttf;base64,${readFileSync(getFontPath(family), 'base64')}); }`,
  );
  return `<!doctype html>
    <style>
      ${fontFaces.join('\n')}
      body { display: grid; grid-template-columns: repeat(${COLUMN_COUNT}, minmax(0, 1fr)); margin: 0; font: 15px/18px ${FONT_FAMILIES.medium}; }
      section { display: flex; flex-direction: column; align-items: center; gap: 6px; padding: ${CELL_PADDING}px; }
    </style>
    ${renderToStaticMarkup(cells.map((cell, index) => <Cell key={index} {...cell} />))}`;
}
