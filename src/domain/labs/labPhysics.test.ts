import { listCornerParams, runSimulation } from '@test/helpers/runSimulation';

import { calculateSlide } from './incline/inclineModel';
import { LAB_REGISTRY } from './labRegistry';
import { pendulumModel } from './pendulum/pendulumModel';
import { VECTOR_STYLES } from './vectorStyles';

const TEN_MINUTE_STEP_COUNT = 10 * 60 * 240;

describe('pendulum', () => {
  const { model } = LAB_REGISTRY.pendulum;

  it.each(listCornerParams(LAB_REGISTRY.pendulum))(
    'keeps its energy within 0.2 percent for ten minutes with %j',
    (params) => {
      let state = model.createInitialState(params);
      const initialEnergy = model.measureState(state, params).energy.total;
      let minEnergy = initialEnergy;
      let maxEnergy = initialEnergy;
      while (state.stepCount < TEN_MINUTE_STEP_COUNT) {
        state = model.advanceState(state, params);
        const { total } = model.measureState(state, params).energy;
        if (total < minEnergy) minEnergy = total;
        if (total > maxEnergy) maxEnergy = total;
      }
      expect((maxEnergy - minEnergy) / initialEnergy).toBeLessThan(0.002);
    },
  );

  it('moves the comparison bob as the other equation moves the main bob', () => {
    const params = { length: 1, amplitudeDegrees: 80, gravity: 9.81 };
    const [fullState, smallAngleState] = [0, 1].map((isSmallAngle) =>
      pendulumModel.advanceState(pendulumModel.createInitialState({ ...params, isSmallAngle }), {
        ...params,
        isSmallAngle,
      }),
    );
    expect(fullState.comparisonBob).toEqual(smallAngleState.bob);
    expect(fullState.comparisonBob).not.toEqual(fullState.bob);
  });
});

it('supports a ball that never leaves the ground with a normal force', () => {
  const { model, defaultParams } = LAB_REGISTRY.projectile;
  const params = { ...defaultParams, speed: 0 };
  expect(model.measureState(model.createInitialState(params), params).vectors).toEqual(
    expect.arrayContaining([
      { id: 'acceleration', x: 0, y: 0 },
      { id: 'normal', x: 0, y: 9.81 },
    ]),
  );
});

it('starts the block sliding just above its slip angle', () => {
  const params = { angleDegrees: 0, mass: 3, frictionCoefficient: 0.75 };
  const { slipAngleDegrees } = calculateSlide(params);
  expect(slipAngleDegrees).toBeCloseTo(36.8699, 4);
  expect(calculateSlide({ ...params, angleDegrees: slipAngleDegrees }).isStatic).toBe(true);
  expect(calculateSlide({ ...params, angleDegrees: slipAngleDegrees + 1e-6 }).isStatic).toBe(false);
});

describe.each(Object.values(LAB_REGISTRY))('$title', ({ model, defaultParams: params }) => {
  const measureAt = (runFraction: number) =>
    model.measureState(runSimulation(model, params, runFraction).state, params);

  it.each(['x', 'y'] as const)(
    'has forces that sum to mass times acceleration along %s',
    (axis) => {
      const sumComponents = (quantity: string) =>
        measureAt(0.4)
          .vectors.filter(({ id }) => VECTOR_STYLES[id].quantity === quantity)
          .reduce((sum, vector) => sum + vector[axis], 0);
      expect(sumComponents('force')).toBeCloseTo(
        (params.mass ?? 1) * sumComponents('acceleration'),
        9,
      );
    },
  );

  it('conserves the sum of kinetic, potential and thermal energy', () => {
    expect(measureAt(0.7).energy.total / measureAt(0).energy.total).toBeCloseTo(1, 3);
    expect(measureAt(0.7).energy.kinetic).not.toBeCloseTo(measureAt(0).energy.kinetic);
  });
});
