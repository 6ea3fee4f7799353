import { getAngle, getLength } from '@/components/diagrams/kit';

import { createKinkedFieldLine } from './createKinkedFieldLine';

const createLine = (angle: number) =>
  createKinkedFieldLine({ start: [0, 0], speedRatio: 0.6, shellThickness: 10 }, angle, 110);

it('moves the charge at half its final speed during the kick, and at that speed afterward', () => {
  const [charge] = createLine(45);
  expect(charge).toEqual([expect.closeTo(0.3 * 10 + 0.6 * 100), expect.closeTo(0)]);
});

// Equal flux inside and outside the shell requires tan(innerAngle) = γ tan(angle), with γ = 1.25.
it.each([
  [45, 51.34],
  [90, 90],
  [135, 128.66],
])('joins an outer line at %d degrees to an inner line at %d', (angle, expectedInnerAngle) => {
  const [charge, kinkStart] = createLine(angle);
  expect(getAngle(charge, kinkStart)).toBeCloseTo(expectedInnerAngle);
});

it('ends the kink on the light sphere of the start of the kick', () => {
  const [, , kinkEnd] = createLine(45);
  expect(getLength(kinkEnd)).toBeCloseTo(110);
});
