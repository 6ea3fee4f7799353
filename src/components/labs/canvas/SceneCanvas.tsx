import { Canvas, Picture } from '@shopify/react-native-skia';
import { memo, useState } from 'react';
import { View } from 'react-native';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';

import { useTheme } from '@/contexts/ThemeContext';
import type { Playback } from '@/domain/labs/playback';
import type { Simulation } from '@/domain/labs/simulation';

import { paintScene, type PaintResources } from './paintScene';
import { createScene, type Scene } from './scene';
import type { CanvasFonts } from './useCanvasFonts';

interface SceneSource {
  playback: SharedValue<Playback>;
  /** A memoized worklet; it runs on the UI thread each time `playback` changes. */
  drawScene: (scene: Scene, simulation: Simulation) => void;
  background: PaintResources['background'];
  canvasFonts: CanvasFonts;
  height: number;
}

const ScenePicture = memo(function ScenePicture({
  playback,
  drawScene,
  background,
  canvasFonts: { fonts, fontMetrics },
  width,
  height,
}: SceneSource & { width: number }) {
  const { colors } = useTheme();
  const picture = useDerivedValue(() => {
    const scene = createScene({ width, height, fontMetrics });
    drawScene(scene, playback.get().simulation);
    return paintScene(scene, { colors, background, fonts });
  });
  return (
    <Canvas style={{ width, height }}>
      <Picture picture={picture} />
    </Canvas>
  );
});

export function SceneCanvas({ description, ...source }: SceneSource & { description: string }) {
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={description}
      style={{ height: source.height }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && <ScenePicture {...source} width={width} />}
    </View>
  );
}
