import { createRange } from '@/components/diagrams/kit';

import { simulateRide } from './simulateRide';

it('follows the closed form for a damped slide down a straight slope', () => {
  const [sine, cosine, damping, duration] = [0.6, 0.8, 0.1, 20];
  const getHeight = (x: number) => (-x * sine) / cosine;
  const speed = (sine / damping) * (1 - Math.exp(-damping * duration));
  const distance = (sine * duration - speed) / damping;

  expect(simulateRide({ getHeight, startX: 0, duration, damping })(1)).toEqual({
    x: expect.closeTo(distance * cosine),
    kineticEnergy: expect.closeTo(speed ** 2 / 2),
  });
});

it('conserves energy within 0.1% in a bowl without damping', () => {
  const getHeight = (x: number) => x ** 2 / 200;
  const startX = -140;
  const getSample = simulateRide({ getHeight, startX, duration: 150 });
  const relativeErrors = createRange(0, 1, 50)
    .map(getSample)
    .map(({ x, kineticEnergy }) =>
      Math.abs((getHeight(x) + kineticEnergy) / getHeight(startX) - 1),
    );

  expect(Math.max(...relativeErrors)).toBeLessThan(0.001);
});
