import { Platform } from 'react-native';

/** Half the difference between the ascent and the descent of Poppins, in em. */
const BASELINE_BELOW_CENTER = 0.35;
/** In points: the descent of 12-point Helvetica, the default font of a text attachment. */
const IOS_ATTACHMENT_DESCENT = 2.76;
const NONLINEAR_FONT_SCALE_API_LEVEL = 34;

/**
 * The distance from the bottom of an inline view up to the baseline; all lengths are in points.
 * iOS positions the view from the bottom of its line, by the descent of the attachment's own font.
 */
export function getBaselineOffset(fontSize: number, lineHeight: number): number {
  if (Platform.OS !== 'ios') return 0;
  return lineHeight / 2 - BASELINE_BELOW_CENTER * fontSize - IOS_ATTACHMENT_DESCENT;
}

/**
 * The least factor by which the platform scales an inline view. Android reads the view's size as sp,
 * and a nonlinear `fontScale` above 1 leaves large sizes unchanged.
 */
export function getMinInlineViewScale(fontScale: number): number {
  if (Platform.OS !== 'android') return 1;
  return Platform.Version >= NONLINEAR_FONT_SCALE_API_LEVEL ? Math.min(fontScale, 1) : fontScale;
}
