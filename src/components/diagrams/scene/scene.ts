import type { ReactNode } from 'react';

import type { Box } from '@/domain/geometry/box';

export const CANVAS_WIDTH = 350;
export const CANVAS_HEIGHT = 270;
export const CANVAS_BOX: Box = { left: 0, top: 0, right: CANVAS_WIDTH, bottom: CANVAS_HEIGHT };

export type SceneAnimation = {
  /** Seconds for the phase to run from 0 to 1, after which it restarts. */
  duration: number;
  /** The phase that is shown when reduce motion is on. */
  staticPhase: number;
};

export type Scene = {
  /** Read by screen readers: plain words, without TeX. */
  description: string;
  /** Required if the drawing contains `<Animate>`. */
  animation?: SceneAnimation;
  draw: () => ReactNode;
};

/** The export of a drawing file, keyed by scene name. */
export type Scenes = Record<string, Scene>;
