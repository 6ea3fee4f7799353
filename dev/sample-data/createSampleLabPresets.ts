import { subDays } from 'date-fns/subDays';

import type { LabPreset } from '@/domain/records/labPreset';

const SETUPS: Pick<LabPreset, 'labType' | 'name' | 'params'>[] = [
  {
    labType: 'projectile',
    name: 'Golf on the Moon',
    params: { speed: 40, angleDegrees: 35, height: 0, gravity: 1.62 },
  },
  {
    labType: 'projectile',
    name: 'Off the cliff',
    params: { speed: 15, angleDegrees: 0, height: 20, gravity: 9.81 },
  },
  {
    labType: 'pendulum',
    name: 'Grandfather clock',
    params: { length: 0.994, amplitudeDegrees: 4, gravity: 9.81, isSmallAngle: 1 },
  },
  {
    labType: 'incline',
    name: 'Crate on a loading ramp',
    params: { angleDegrees: 20, mass: 40, frictionCoefficient: 0.5 },
  },
];

export function createSampleLabPresets(now: Date): LabPreset[] {
  return SETUPS.map((setup, index) => ({
    ...setup,
    id: `sample-preset-${index}`,
    createdAt: subDays(now, index + 1).toISOString(),
  }));
}
