import { EXPANSION_MODELS } from './expansionModels';

describe.each([
  { name: 'darkEnergy', matter: 0.3, curvature: 0, darkEnergy: 0.7 },
  { name: 'empty', matter: 0, curvature: 1, darkEnergy: 0 },
  { name: 'matterOnly', matter: 1, curvature: 0, darkEnergy: 0 },
] as const)('$name', ({ name, matter, curvature, darkEnergy }) => {
  const { age, getScale } = EXPANSION_MODELS[name];

  it('has a scale factor of 1 at its age', () => {
    expect(getScale(age)).toBeCloseTo(1, 10);
  });

  it('satisfies the Friedmann equation', () => {
    const [time, timeStep] = [0.4, 1e-7];
    const scale = getScale(time);
    const expansionRate = (getScale(time + timeStep) - scale) / (timeStep * scale);
    expect(expansionRate ** 2).toBeCloseTo(
      matter / scale ** 3 + curvature / scale ** 2 + darkEnergy,
      4,
    );
  });
});
