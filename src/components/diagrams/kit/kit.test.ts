import { flattenDrawing } from '../scene/flattenDrawing';
import { Mirror } from './optics';
import { getEasedProgress, getStageIndex } from './timing';

it.each([
  [0, 0],
  [0.34, 1],
  [0.99, 2],
  [1, 2],
])('puts phase %d in stage %d of three', (phase, expectedIndex) => {
  expect(getStageIndex(phase, 3)).toBe(expectedIndex);
});

it.each([
  [0.1, 0],
  [0.4, 0.25],
  [0.5, 0.5],
  [0.9, 1],
])('eases phase %d to %d between 0.2 and 0.8', (phase, expectedProgress) => {
  expect(getEasedProgress(phase, 0.2, 0.8)).toBeCloseTo(expectedProgress);
});

it('draws a concave mirror whose latus rectum passes through its focus', () => {
  const mirror = Mirror({ at: [0, 0], kind: 'concave', focalLength: 30, height: 120 });
  const [, surface] = flattenDrawing(mirror);
  expect(surface.kind === 'path' && surface.outline.coordinates.slice(0, 2)).toEqual([-30, -60]);
});
