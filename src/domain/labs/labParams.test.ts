import { getUnitId } from './getUnitId';
import { formatExactNumber } from './formatLabQuantity';
import { normalizeParams, summarizeParams } from './labParams';
import { LAB_REGISTRY } from './labRegistry';
import { parseSliderInput } from './parseSliderInput';

const { projectile, pendulum, incline } = LAB_REGISTRY;
const [speedSlider, angleSlider] = projectile.sliders;
const [lengthSlider] = pendulum.sliders;

function parseText(slider: typeof speedSlider, text: string) {
  return parseSliderInput({ text, unitId: getUnitId(slider.unit) }, slider);
}

describe('parseSliderInput', () => {
  it.each([
    ['36 km/h', speedSlider, 10],
    [' 12,5 ', speedSlider, 12.5],
    ['37.5°', angleSlider, 37.5],
    ['1 rad', angleSlider, 57.2958],
    ['10 cm', lengthSlider, 0.1],
    ['3/4', incline.sliders[2], 0.75],
  ])('reads "%s"', (text, slider, expectedValue) => {
    expect(parseText(slider, text)).toEqual({ ok: true, value: expectedValue });
  });

  it.each([
    ['101', 'aboveMax'],
    ['-1', 'belowMin'],
    ['5 kg', 'unitMismatch'],
    ['', 'empty'],
  ])('rejects the speed "%s" as %s', (text, code) => {
    expect(parseText(speedSlider, text)).toMatchObject({ ok: false, error: { code } });
  });

  it.each(Object.values(LAB_REGISTRY).flatMap(({ sliders }) => sliders))(
    'accepts the $label limits $min and $max',
    (slider) => {
      for (const value of [slider.min, slider.max]) {
        expect(parseText(slider, formatExactNumber(value))).toEqual({ ok: true, value });
      }
    },
  );
});

it('repairs missing, out-of-range and unknown stored parameters', () => {
  expect(
    normalizeParams(pendulum, { length: -3, gravity: 1e9, isSmallAngle: 7, damping: 1 }),
  ).toEqual({
    length: 0.1,
    amplitudeDegrees: 40,
    gravity: 25,
    isSmallAngle: 0,
  });
});

it('summarizes a setup in one line', () => {
  expect(summarizeParams(pendulum, { isSmallAngle: 1 })).toBe(
    '1\u00a0m · 40° · 9.81\u00a0m/s² · Small-angle',
  );
});

it.each([
  { amplitudeDegrees: 15, isSmallAngle: 1, expectedTone: undefined },
  { amplitudeDegrees: 15.1, isSmallAngle: 1, expectedTone: 'warning' },
  { amplitudeDegrees: 90, isSmallAngle: 0, expectedTone: undefined },
])(
  'gives the notice $expectedTone at $amplitudeDegrees° with isSmallAngle $isSmallAngle',
  ({ expectedTone, ...patch }) => {
    expect(pendulum.getNotice(normalizeParams(pendulum, patch))?.tone).toBe(expectedTone);
  },
);
