import { calculateLabLayout } from './calculateLabLayout';

it.each([
  [390, 763, 1, { isHeaderCompact: false, arePanelsCompact: false, areResultsFixed: true }],
  [360, 752, 1, { isHeaderCompact: false, arePanelsCompact: false, areResultsFixed: true }],
  [390, 763, 1.25, { isHeaderCompact: false, arePanelsCompact: true, areResultsFixed: true }],
  [375, 647, 1, { isHeaderCompact: true, arePanelsCompact: true, areResultsFixed: true }],
  [360, 592, 1.25, { isHeaderCompact: true, arePanelsCompact: true, areResultsFixed: true }],
  [390, 763, 2, { isHeaderCompact: true, arePanelsCompact: true, areResultsFixed: false }],
])('lays out %d × %d at text scale %d', (width, height, textScale, expectedLayout) => {
  expect(calculateLabLayout({ width, height, textScale })).toMatchObject(expectedLayout);
});

it.each([
  [592, 196],
  [800, 216],
  [1300, 320],
])('gives a safe area of height %d a canvas of height %d', (height, expectedHeight) => {
  expect(calculateLabLayout({ width: 390, height, textScale: 1 }).canvasHeight).toBe(
    expectedHeight,
  );
});
