import { GRAVITY_SLIDER } from './gravity';
import { LAB_REGISTRY } from './labRegistry';
import { findAdjacentStops, findNearestStopIndex, listSliderStops } from './sliderStops';

const gravityStops = listSliderStops(GRAVITY_SLIDER);
const [, massSlider] = LAB_REGISTRY.incline.sliders;
const massStops = listSliderStops(massSlider);

describe('listSliderStops', () => {
  it('lists each multiple of a fixed step without floating-point residue', () => {
    expect(gravityStops).toEqual(Array.from({ length: 241 }, (_item, index) => (10 + index) / 10));
  });

  it('gives each decade of a logarithmic slider the same length', () => {
    expect([0.1, 1, 10, 100].map((mass) => massStops.indexOf(mass))).toEqual([0, 40, 80, 120]);
  });

  it('keeps logarithmic stops to two significant figures', () => {
    expect(massStops.map((mass) => Number(mass.toPrecision(2)))).toEqual(massStops);
  });
});

it.each([
  [9.81, 9.8],
  [24.79, 24.8],
])('finds that %d is nearest to the stop %d', (value, expectedStop) => {
  expect(gravityStops[findNearestStopIndex(gravityStops, value)]).toBe(expectedStop);
});

it.each([
  [9.8, 9.7, 9.9],
  [9.81, 9.8, 9.9],
  [1, undefined, 1.1],
  [25, 24.9, undefined],
])('finds %d between the stops %s and %s', (value, previousStop, nextStop) => {
  expect(findAdjacentStops(gravityStops, value)).toEqual({ previousStop, nextStop });
});
