import { getFresnelIntensity } from './getFresnelIntensity';

// The intensities are from SciPy's Fresnel integrals.
it.each([
  [0, 16, 0.7923],
  [0.5, 16, 0.2232],
  [1.5, 16, 0.0004],
  [0, 0.9, 0.8608],
  [1, 0.9, 0.0278],
])(
  'finds the intensity at position %d and Fresnel number %d',
  (position, fresnelNumber, expectedIntensity) => {
    expect(getFresnelIntensity(position, fresnelNumber)).toBeCloseTo(expectedIntensity);
  },
);
