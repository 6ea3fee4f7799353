import type { LabSliderDefinition } from './labDefinition';

/** In m/s². */
export const SURFACE_GRAVITY = { moon: 1.62, mars: 3.71, earth: 9.81, jupiter: 24.79 };

export const GRAVITY_SLIDER: LabSliderDefinition = {
  key: 'gravity',
  label: 'Gravity',
  symbol: 'g',
  kind: 'acceleration',
  unit: 'm/s²',
  min: 1,
  max: 25,
  step: 0.1,
  shortcuts: [
    { label: 'Moon', value: SURFACE_GRAVITY.moon },
    { label: 'Mars', value: SURFACE_GRAVITY.mars },
    { label: 'Earth', value: SURFACE_GRAVITY.earth },
    { label: 'Jupiter', value: SURFACE_GRAVITY.jupiter },
  ],
};
