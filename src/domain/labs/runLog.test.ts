import type { LabType } from '@/domain/catalog/labTypes';

import type { LabParams } from './labModel';
import { LAB_REGISTRY } from './labRegistry';
import { EMPTY_RUN_LOG, MAX_RUN_COUNT, recordRun } from './runLog';

function recordRuns(labType: LabType, patches: LabParams[]) {
  const { defaultParams, challenges } = LAB_REGISTRY[labType];
  return patches.reduce(
    (log, patch) => recordRun(log, { ...defaultParams, ...patch }, challenges),
    EMPTY_RUN_LOG,
  );
}

it.each<[LabType, string, LabParams[]]>([
  ['projectile', 'two-angles', [{ angleDegrees: 26 }, { angleDegrees: 64 }]],
  ['projectile', 'best-angle', [{ speed: 20, angleDegrees: 45 }]],
  [
    'projectile',
    'equal-fall-time',
    [
      { angleDegrees: 0, height: 9 },
      { angleDegrees: 0, height: 9, speed: 4 },
    ],
  ],
  ['pendulum', 'one-second-period', [{ length: 0.25, amplitudeDegrees: 10 }]],
  ['pendulum', 'moon-clock', [{ length: 0.15, gravity: 1.62 }]],
  ['pendulum', 'five-percent-gap', [{ amplitudeDegrees: 50 }]],
  ['incline', 'steep-and-static', [{ angleDegrees: 40, frictionCoefficient: 0.84 }]],
  ['incline', 'mass-independence', [{ mass: 2 }, { mass: 4 }]],
  ['incline', 'half-to-heat', [{ angleDegrees: 45, frictionCoefficient: 0.5 }]],
])('completes the %s challenge %s', (labType, challengeId, patches) => {
  expect(recordRuns(labType, patches).completedChallengeIds).toEqual([challengeId]);
});

it.each<[LabType, LabParams[]]>([
  ['projectile', [{}, { angleDegrees: 26 }, { angleDegrees: 26 }, { speed: 22, angleDegrees: 45 }]],
  [
    'projectile',
    [
      { speed: 20, angleDegrees: 30 },
      { speed: 20, gravity: 1.62 },
      { speed: 20, height: 50 },
    ],
  ],
  [
    'projectile',
    [
      { angleDegrees: 0, height: 9 },
      { angleDegrees: 0, height: 8, speed: 4 },
    ],
  ],
  ['pendulum', [{}, { length: 0.3 }, { gravity: 1.62 }, { amplitudeDegrees: 48 }]],
  ['incline', [{}, { mass: 3 }, { angleDegrees: 40, frictionCoefficient: 0.83 }]],
  ['incline', [{ angleDegrees: 0 }, { angleDegrees: 0, mass: 50 }]],
])('completes no %s challenge with %j', (labType, patches) => {
  expect(recordRuns(labType, patches).completedChallengeIds).toEqual([]);
});

it('keeps a challenge completed once, whatever runs follow', () => {
  const log = recordRuns('pendulum', [{ amplitudeDegrees: 50 }, {}, { amplitudeDegrees: 50 }, {}]);
  expect(log.completedChallengeIds).toEqual(['five-percent-gap']);
});

it('moves a repeated run to the end of the log', () => {
  const { runs } = recordRuns('projectile', [{ speed: 1 }, { speed: 2 }, { speed: 1 }]);
  expect(runs.map(({ speed }) => speed)).toEqual([2, 1]);
});

it('bounds the log', () => {
  const patches = Array.from({ length: 100 }, (_item, speed) => ({ speed }));
  expect(recordRuns('projectile', patches).runs).toHaveLength(MAX_RUN_COUNT);
});
