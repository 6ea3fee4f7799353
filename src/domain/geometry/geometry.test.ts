import { createChargeField, createWireField, traceFieldLine } from './fieldLines';
import { formatOutline, parseOutline } from './outline';
import { getPoseAlong } from './polyline';
import { getDistance, intersectLines, rotatePoint } from './vectors';

const BOUNDS = { left: -200, top: -200, right: 200, bottom: 200 };

it('rotates counterclockwise on screen', () => {
  expect(rotatePoint([12, 10], 90, [10, 10])).toEqual([10, 8]);
});

it('intersects lines beyond their points', () => {
  expect(intersectLines([0, 0], [1, 1], [0, 8], [1, 7])).toEqual([4, 4]);
});

it('finds a pose by length along a polyline', () => {
  expect(
    getPoseAlong(
      [
        [0, 0],
        [10, 0],
        [10, 30],
      ],
      0.625,
    ),
  ).toEqual({ at: [10, 15], angle: -90 });
});

it('normalizes relative and shorthand path commands', () => {
  expect(formatOutline(parseOutline('m1 2h3v4z'))).toBe('M1 2 L4 2 L4 6 Z');
});

describe('traceFieldLine', () => {
  it('ends on the negative charge of a dipole', () => {
    const field = createChargeField([
      { at: [-50, 0], strength: 1 },
      { at: [50, 0], strength: -1 },
    ]);
    const points = traceFieldLine(field, [-43, -7], BOUNDS);
    expect(getDistance(points[points.length - 1], [50, 0])).toBeLessThan(4);
  });

  it('closes a counterclockwise circle around a current out of the page', () => {
    const points = traceFieldLine(createWireField([{ at: [0, 0], strength: 1 }]), [40, 0], BOUNDS);
    expect(points[1][1]).toBeLessThan(0);
    expect(points[points.length - 1]).toEqual([40, 0]);
    points.forEach((point) => expect(getDistance(point, [0, 0])).toBeCloseTo(40, 1));
  });
});
