import { useCallback } from 'react';
import { View } from 'react-native';

import type { Simulation } from '@/domain/labs/simulation';
import type { LabSession } from '@/hooks/labs/useLabSession';

import type { Scene } from './canvas/scene';
import { SceneCanvas } from './canvas/SceneCanvas';
import type { CanvasFonts } from './canvas/useCanvasFonts';
import { ChallengeBanner } from './ChallengeBanner';
import { drawSimulation } from './scenes/drawSimulation';
import type { VectorVisibility } from './scenes/labScene';
import { SCENE_REGISTRY } from './scenes/sceneRegistry';

interface LabCanvasProps {
  session: LabSession;
  visibility: VectorVisibility;
  canvasFonts: CanvasFonts;
  height: number;
}

export function LabCanvas({ session, visibility, canvasFonts, height }: LabCanvasProps) {
  const { lab, params, playback, runLog } = session;
  const { model } = lab;
  const labScene = SCENE_REGISTRY[lab.type];
  const previousRuns = runLog.runs;
  const completedCount = runLog.completedChallengeIds.length;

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
        canvasFonts={canvasFonts}
        height={height}
      />
      {completedCount > 0 && (
        <ChallengeBanner
          key={completedCount}
          message={`Challenge done: ${completedCount} of ${lab.challenges.length}`}
        />
      )}
    </View>
  );
}
