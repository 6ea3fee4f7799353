import { flattenDrawing } from '@/components/diagrams/scene/flattenDrawing';
import { type Mark, resolveMarks } from '@/components/diagrams/scene/mark';
import { sampleTracks, type Track } from '@/components/diagrams/scene/sampleTracks';
import type { Scene } from '@/components/diagrams/scene/scene';
import { typesetTex } from '@/domain/text/typesetTex';

import { isTrackFinite } from '../../scripts/contact-sheets/markGeometry';
import { findEscapeProblems, findGlyphProblems } from './textProblems';

const MAX_DURATION_SECONDS = 10;
/** Gives a keyframe at every multiple of 0.05 of the phase. */
const SAMPLING_DURATION_SECONDS = 1;

export const getStaticMarks = ({ draw, animation }: Scene) =>
  resolveMarks(flattenDrawing(draw()), animation?.staticPhase ?? 0);

function findLabelProblems(mark: Mark): string[] {
  if (mark.kind === 'text') {
    return mark.style.runs.flatMap((run) =>
      /[\\$^_]|NaN|undefined/.test(run.text)
        ? `Markup or a missing value in label "${run.text}"`
        : findGlyphProblems(run),
    );
  }
  const { tex } = mark.style;
  if (!tex) return [];
  // A JSX attribute string takes backslashes literally.
  if (/\\\\[a-zA-Z,]/.test(tex) && !tex.includes('\\begin'))
    return [`Doubled backslash in label "${tex}"`];
  const { error } = typesetTex(tex);
  return error ? [`${error} in label "${tex}"`] : findEscapeProblems(tex);
}

function findTrackProblems(track: Track): string[] {
  return isTrackFinite(track)
    ? findLabelProblems(track.mark)
    : [`Non-finite number in ${JSON.stringify(track.mark.style)}`];
}

/** Checks the static frame and 21 phases of `scene`. */
export function findSceneProblems({ draw, animation }: Scene): string[] {
  const layers = flattenDrawing(draw());
  const { duration = 0, staticPhase = 0 } = animation ?? {};
  const animatedLayers = layers.filter((layer) => layer.kind === 'animated');
  const tracks = sampleTracks(
    [...resolveMarks(layers, staticPhase), ...animatedLayers],
    SAMPLING_DURATION_SECONDS,
  );

  const problems = tracks.flatMap(findTrackProblems);
  if (tracks.length === 0) problems.push('The drawing is empty');
  if (!animation && animatedLayers.length > 0) problems.push('<Animate> requires scene.animation');
  if (animation && !tracks.some((track) => track.keyframes))
    problems.push('scene.animation is set, but nothing moves');
  if (duration > MAX_DURATION_SECONDS)
    problems.push(`duration exceeds ${MAX_DURATION_SECONDS} seconds`);
  if (staticPhase < 0 || staticPhase > 1) problems.push('staticPhase is outside 0 to 1');
  return problems;
}
