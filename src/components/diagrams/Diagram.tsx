import { memo, useMemo } from 'react';
import { View, type ViewStyle } from 'react-native';
import Svg from 'react-native-svg';

import { useTheme } from '@/contexts/ThemeContext';

import { AnimatedLayers } from './AnimatedLayers';
import { findScene } from './findScene';
import { flattenDrawing } from './scene/flattenDrawing';
import { CANVAS_HEIGHT, CANVAS_WIDTH } from './scene/scene';
import { StaticLayers } from './StaticLayers';

type DiagramProps = {
  diagramId: string;
  isPaused?: boolean;
  /** Replaces the canvas's aspect ratio. The drawing is scaled to fit, and centered. */
  size?: Pick<ViewStyle, 'height' | 'maxHeight' | 'flexGrow'>;
};

export const Diagram = memo(function Diagram({ diagramId, isPaused = false, size }: DiagramProps) {
  const { colors, isReduceMotionEnabled } = useTheme();
  const scene = findScene(diagramId);
  if (!scene) throw new Error(`Unknown diagramId "${diagramId}"`);

  const layers = useMemo(() => flattenDrawing(scene.draw()), [scene]);
  const animation = isReduceMotionEnabled ? undefined : scene.animation;

  return (
    <View
      accessible
      role="img"
      aria-label={scene.description}
      testID={animation ? 'diagram-animated' : 'diagram-static'}
      className="w-full overflow-hidden rounded-card bg-panel"
      style={size ?? { aspectRatio: CANVAS_WIDTH / CANVAS_HEIGHT }}
    >
      <Svg
        key={diagramId}
        width="100%"
        height="100%"
        viewBox={`0 0 ${CANVAS_WIDTH} ${CANVAS_HEIGHT}`}
      >
        {animation ? (
          <AnimatedLayers
            layers={layers}
            animation={animation}
            isPaused={isPaused}
            colors={colors}
          />
        ) : (
          <StaticLayers layers={layers} phase={scene.animation?.staticPhase ?? 0} colors={colors} />
        )}
      </Svg>
    </View>
  );
});
