import type { LabModel } from '@/domain/labs/labModel';
import type { Simulation } from '@/domain/labs/simulation';

import type { Scene } from '../canvas/scene';
import type { LabScene, SceneFrame } from './labScene';

export interface SimulationDrawOptions extends Pick<SceneFrame, 'previousRuns' | 'visibility'> {
  model: LabModel;
  labScene: LabScene;
}

export function drawSimulation(
  scene: Scene,
  { params, state }: Simulation,
  { model, labScene, previousRuns, visibility }: SimulationDrawOptions,
): void {
  'worklet';
  labScene.drawFrame(scene, {
    params,
    measurement: model.measureState(state, params),
    peakMagnitudes: model.getPeakMagnitudes(params),
    previousRuns,
    visibility,
  });
}
