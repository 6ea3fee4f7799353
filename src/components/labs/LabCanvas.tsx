import { useCallback } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { clampNumber } from '@/domain/common/clampNumber';
import type { Simulation } from '@/domain/labs/simulation';
import type { LabSession } from '@/hooks/labs/useLabSession';

import type { Scene } from './canvas/scene';
import { SceneCanvas } from './canvas/SceneCanvas';
import { drawSimulation } from './scenes/drawSimulation';
import type { VectorVisibility } from './scenes/labScene';
import { SCENE_REGISTRY } from './scenes/sceneRegistry';

const WINDOW_HEIGHT_FRACTION = 0.28;
const MIN_HEIGHT = 196;
const MAX_HEIGHT = 320;

export function LabCanvas({
  session,
  visibility,
}: {
  session: LabSession;
  visibility: VectorVisibility;
}) {
  const { lab, params, playback, runLog } = session;
  const { model } = lab;
  const labScene = SCENE_REGISTRY[lab.type];
  const previousRuns = runLog.runs;
  const preferredHeight = Math.round(useWindowDimensions().height * WINDOW_HEIGHT_FRACTION);

  const drawScene = useCallback(
    (scene: Scene, simulation: Simulation) => {
      'worklet';
      drawSimulation(scene, simulation, { model, labScene, previousRuns, visibility });
    },
    [model, labScene, previousRuns, visibility],
  );

  return (
    <View className="overflow-hidden rounded-card bg-panel">
      <SceneCanvas
        description={lab.describeScene(params)}
        playback={playback}
        drawScene={drawScene}
        background="panel"
        height={clampNumber(preferredHeight, MIN_HEIGHT, MAX_HEIGHT)}
      />
    </View>
  );
}
