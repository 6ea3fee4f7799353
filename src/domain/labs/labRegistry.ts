import type { LabType } from '@/domain/catalog/labTypes';

import { inclineLab } from './incline/inclineLab';
import type { LabDefinition } from './labDefinition';
import { pendulumLab } from './pendulum/pendulumLab';
import { projectileLab } from './projectile/projectileLab';

export const LAB_REGISTRY: Record<LabType, LabDefinition> = {
  projectile: projectileLab,
  pendulum: pendulumLab,
  incline: inclineLab,
};
