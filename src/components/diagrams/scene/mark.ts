import type { Outline } from '@/domain/geometry/outline';
import type { Point } from '@/domain/geometry/vectors';
import type { TextRun } from '@/domain/text/splitByFont';
import type { ColorToken } from '@/theme/colors';

import type { Paint } from './nodes';

export type Placement = {
  /** The element's position in the drawing. Keys sort in painting order. */
  key: string;
  origin: Point;
  opacity: number;
};

export type PathStyle = {
  stroke?: ColorToken;
  strokeWidth?: number;
  dash?: Paint['dash'];
  fill?: ColorToken;
  isTinted?: boolean;
  /** The source of a label that is drawn as glyph outlines. */
  tex?: string;
};

export type TextStyle = {
  runs: TextRun[];
  fill: ColorToken;
  fontSize: number;
  textAnchor: 'start' | 'middle' | 'end';
};

/** `outline` is relative to `origin`. */
export type PathMark = Placement & { kind: 'path'; outline: Outline; style: PathStyle };
export type TextMark = Placement & { kind: 'text'; style: TextStyle };

/** One SVG element of a flattened drawing. */
export type Mark = PathMark | TextMark;

export type AnimatedLayer = { kind: 'animated'; getMarks: (phase: number) => Mark[] };
export type Layer = Mark | AnimatedLayer;

export const resolveMarks = (layers: Layer[], phase: number): Mark[] =>
  layers.flatMap((layer) => (layer.kind === 'animated' ? layer.getMarks(phase) : layer));
