import type { LabMeasurement, LabParams, VectorQuantity } from '@/domain/labs/labModel';

import type { Scene } from '../canvas/scene';

export type VectorVisibility = Record<VectorQuantity | 'components', boolean>;

export interface SceneFrame<Params = LabParams> {
  params: Params;
  measurement: LabMeasurement;
  peakMagnitudes: Record<VectorQuantity, number>;
  /** Setups that ran to the end, oldest first. */
  previousRuns: readonly Params[];
  visibility: VectorVisibility;
}

export interface LabScene<Params = LabParams> {
  defaultVisibility: VectorVisibility;
  /** A worklet that adds the shapes and labels of one frame to `scene`. */
  drawFrame(scene: Scene, frame: SceneFrame<Params>): void;
}
