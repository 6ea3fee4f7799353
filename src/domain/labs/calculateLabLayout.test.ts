import { calculateLabLayout } from './calculateLabLayout';

it.each([
  { width: 390, height: 763, textScale: 1, isCompact: false, areResultsFixed: true },
  { width: 390, height: 763, textScale: 1.25, isCompact: false, areResultsFixed: true },
  { width: 360, height: 592, textScale: 1.25, isCompact: true, areResultsFixed: true },
  { width: 390, height: 763, textScale: 2, isCompact: true, areResultsFixed: false },
])(
  'gives isCompact $isCompact and areResultsFixed $areResultsFixed at $width × $height, text scale $textScale',
  ({ width, height, textScale, ...expectedLayout }) => {
    expect(calculateLabLayout({ width, height, textScale })).toMatchObject(expectedLayout);
  },
);

it.each([
  [592, 196],
  [800, 224],
  [1300, 320],
])('gives a safe area of height %d a canvas of height %d', (height, expectedHeight) => {
  expect(calculateLabLayout({ width: 390, height, textScale: 1 }).canvasHeight).toBe(
    expectedHeight,
  );
});
