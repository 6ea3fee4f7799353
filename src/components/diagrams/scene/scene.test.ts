import { findSceneProblems, getStaticMarks } from '@test/content/findSceneProblems';
import { kitGallery } from '@test/fixtures/kitGallery';
import { kitScenes } from '@test/fixtures/kitScenes';

import { flattenDrawing } from './flattenDrawing';
import { interpolateKeyframes } from './interpolateKeyframes';
import { createTrackSampler, sampleTracks } from './sampleTracks';
import type { Scene } from './scene';

const getFrame = (scene: Scene, phase: number) =>
  sampleTracks(flattenDrawing(scene.draw()), 1).flatMap(({ keyframes }) =>
    keyframes ? interpolateKeyframes(keyframes, phase) : [],
  );

describe('flattening', () => {
  it('scales, rotates and then moves the children of a group', () => {
    expect(getStaticMarks(kitScenes.rotatedGroup)[0].origin).toEqual([100, 80]);
  });

  it('rejects text outside a Label', () => {
    expect(() => flattenDrawing('Weight')).toThrow('only kit elements');
  });

  it.each(Object.entries(kitGallery))('draws the %s elements', (_name, scene) => {
    expect(findSceneProblems(scene)).toEqual([]);
  });

  it('draws an arrow whose length passes through zero', () => {
    expect(findSceneProblems(kitScenes.reversingArrow)).toEqual([]);
  });

  it('splits a graph at a pole', () => {
    expect(getStaticMarks(kitScenes.pole)).toMatchObject([
      { outline: { commands: expect.stringMatching(/^ML+ML+$/) } },
    ]);
  });
});

describe('animation', () => {
  it('interpolates the position of a rigid mark without rebuilding its path', () => {
    expect(getFrame(kitScenes.movingDot, 0.125)).toEqual([
      { matrix: [1, 0, 0, 1, 60, 50], translate: [60, 50], opacity: 1 },
    ]);
  });

  it('shows the first frame for a negative phase', () => {
    expect(getFrame(kitScenes.movingDot, -0.002)).toEqual(getFrame(kitScenes.movingDot, 0));
  });

  it('interpolates a changing outline', () => {
    expect(getFrame(kitScenes.growingLine, 0.125)[0].d).toBe('M0 0 L12.5 0 ');
  });

  it('does not sweep back when a position wraps around', () => {
    expect(getFrame(kitScenes.wrappingDot, 0.475)[0].translate[0]).toBeCloseTo(99.5);
  });

  it.each([
    [0.25, [1, 0]],
    [0.49, [1, 0]],
    [0.75, [0, 1]],
  ])('shows one text at phase %d', (phase, expectedOpacities) => {
    expect(getFrame(kitScenes.changingText, phase).map((props) => props.opacity)).toEqual(
      expectedOpacities,
    );
  });

  it('returns the same frame object for as long as a mark is hidden', () => {
    expect(getFrame(kitScenes.changingText, 0.1)[1]).toBe(getFrame(kitScenes.changingText, 0.3)[1]);
  });

  it('samples the same tracks in slices as in one call', () => {
    const layers = flattenDrawing(kitScenes.growingLine.draw());
    const continueSampling = createTrackSampler(layers, 1);
    expect([continueSampling(0), continueSampling(0), continueSampling(Infinity)]).toEqual([
      null,
      null,
      sampleTracks(layers, 1),
    ]);
  });

  it('reports a non-finite number outside the static frame', () => {
    expect(findSceneProblems(kitScenes.nonFiniteKeyframe)[0]).toContain('Non-finite');
  });
});
