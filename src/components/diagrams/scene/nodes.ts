import type { FunctionComponent, ReactNode } from 'react';

import type { Outline } from '@/domain/geometry/outline';
import type { Point } from '@/domain/geometry/vectors';
import type { ColorToken } from '@/theme/colors';

// Every drawing reduces to these four elements. React never renders them: flattenDrawing reads
// their props.

export type Paint = {
  /** The stroke. Defaults to `outline` if there is no `fill` or `tint`. */
  color?: ColorToken;
  /** An opaque fill. */
  fill?: ColorToken;
  /** A translucent fill, drawn over `fill`. */
  tint?: ColorToken;
  strokeWidth?: number;
  dash?: 'dashed' | 'dotted';
  opacity?: number;
};

export type ShapeProps = Paint & { outline: Outline; at?: Point };

export type SideName =
  'center' | 'left' | 'right' | `${'above' | 'below'}${'' | '-left' | '-right'}`;
/** A name is a side on screen. A number is an angle, which turns with the enclosing Group. */
export type Side = SideName | number;

export type LabelProps = {
  at: Point;
  /** Words, `$TeX$`, or words with inline `$TeX$`. */
  text: string;
  side?: Side;
  /** The distance from `at`, unless `side` is `center`. */
  gap?: number;
  color?: ColorToken;
  size?: number;
  /** Fills a pill behind the label, which hides the strokes under it. */
  backdrop?: ColorToken;
  opacity?: number;
};

export type GroupProps = {
  /** Where the children's origin lands. */
  at?: Point;
  angle?: number;
  /** One factor, or one per axis. Stroke widths and labels keep their size. */
  scale?: number | Point;
  /** The fixed point of `angle` and `scale`, in the children's coordinates. */
  pivot?: Point;
  opacity?: number;
  children: ReactNode;
};

export type AnimateProps = { children: (phase: number) => ReactNode };

export const Shape: FunctionComponent<ShapeProps> = () => null;
export const Label: FunctionComponent<LabelProps> = () => null;
export const Group: FunctionComponent<GroupProps> = () => null;
export const Animate: FunctionComponent<AnimateProps> = () => null;
