import { clampNumber } from '@/domain/common/clampNumber';

const CANVAS_HEIGHT_FRACTION = 0.27;
export const MIN_CANVAS_HEIGHT = 196;
const MAX_CANVAS_HEIGHT = 320;
const GRAPH_TO_CANVAS_RATIO = 0.6;
/** With the largest canvas text, a shorter graph can have zero as its only value label. */
export const MIN_GRAPH_HEIGHT = 130;
/** Below this height, the regular layout leaves less than two sliders in view. */
const MIN_REGULAR_HEIGHT = 700;
/** At the default text size, the width at which the tabs fit with their full labels. */
const MIN_REGULAR_WIDTH = 352;
/** At the default text size, the width at which the results and the playback row fit one line. */
const MIN_UNWRAPPED_WIDTH = 276;

interface LabViewport {
  /** Of the safe area, in points. */
  width: number;
  height: number;
  /** The large-text scale times the system font scale. */
  textScale: number;
}

/** Decides what stays fixed on the lab screen, so that its scrolling panel keeps a usable height. */
export function calculateLabLayout({ width, height, textScale }: LabViewport) {
  const isShort = height < MIN_REGULAR_HEIGHT;
  const doRowsWrap = width < MIN_UNWRAPPED_WIDTH * textScale;
  const preferredCanvasHeight = Math.round(height * CANVAS_HEIGHT_FRACTION);
  const canvasHeight = clampNumber(preferredCanvasHeight, MIN_CANVAS_HEIGHT, MAX_CANVAS_HEIGHT);
  return {
    canvasHeight,
    graphHeight: Math.max(Math.round(canvasHeight * GRAPH_TO_CANVAS_RATIO), MIN_GRAPH_HEIGHT),
    isHeaderCompact: isShort || doRowsWrap,
    arePanelsCompact: isShort || width < MIN_REGULAR_WIDTH * textScale,
    areResultsFixed: !doRowsWrap,
  };
}
