import type { LabType } from '@/domain/catalog/labTypes';

import { inclineScene } from './inclineScene';
import type { LabScene } from './labScene';
import { pendulumScene } from './pendulumScene';
import { projectileScene } from './projectileScene';

export const SCENE_REGISTRY: Record<LabType, LabScene> = {
  projectile: projectileScene,
  pendulum: pendulumScene,
  incline: inclineScene,
};
