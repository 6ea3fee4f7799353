import { useCallback, useMemo, useState } from 'react';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { TabStrip } from '@/components/ui/TabStrip';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/contexts/ThemeContext';
import { describeGraph } from '@/domain/labs/describeGraph';
import { formatLabQuantity, type LabUnit } from '@/domain/labs/formatLabQuantity';
import type { LabGraph } from '@/domain/labs/labDefinition';
import type { Simulation } from '@/domain/labs/simulation';
import { speakLabQuantity } from '@/domain/labs/speakLabQuantity';
import { preventLineBreaks } from '@/domain/text/preventLineBreaks';
import type { LabSession } from '@/hooks/labs/useLabSession';

import { DASHED, type Scene } from './canvas/scene';
import { SceneCanvas } from './canvas/SceneCanvas';
import type { CanvasFonts } from './canvas/useCanvasFonts';
import { ChartCard } from './ChartCard';
import { drawGraph } from './scenes/drawGraph';

const formatUnbrokenQuantity = (value: number, unit: LabUnit) =>
  preventLineBreaks(formatLabQuantity(value, unit));

function GraphLegend({ series }: Pick<LabGraph, 'series'>) {
  const { colors } = useTheme();
  return (
    <View aria-hidden className="shrink flex-row flex-wrap gap-x-2.5">
      {series.map(({ key, label, color, isDashed }) => (
        <View key={key} className="flex-row items-center gap-1">
          <Svg width={13} height={4}>
            <Line
              x2={13}
              y1={2}
              y2={2}
              stroke={colors[color]}
              strokeWidth={3}
              strokeDasharray={isDashed ? DASHED : undefined}
            />
          </Svg>
          <Text variant="caption" color="muted">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

interface GraphPanelProps {
  session: LabSession;
  canvasFonts: CanvasFonts;
  graphHeight: number;
}

export function GraphPanel({ session, canvasFonts, graphHeight }: GraphPanelProps) {
  const { lab, params, playback } = session;
  const { model } = lab;
  const [graphIndex, setGraphIndex] = useState(0);
  const graphs = useMemo(() => lab.getGraphs(params), [lab, params]);
  const graph = graphs[graphIndex];
  const duration = model.getGraphDuration(params);

  const drawScene = useCallback(
    (scene: Scene, simulation: Simulation) => {
      'worklet';
      drawGraph(scene, simulation, { model, graph });
    },
    [model, graph],
  );

  return (
    <>
      <ChartCard
        title={`${graph.label} (${graph.unit})`}
        detail={<GraphLegend series={graph.series} />}
      >
        <SceneCanvas
          description={`Graph of ${graph.label.toLowerCase()} against time. ${graph.trend} ${describeGraph(graph, duration, speakLabQuantity)}.`}
          playback={playback}
          drawScene={drawScene}
          background="canvas"
          canvasFonts={canvasFonts}
          height={graphHeight}
        />
        <TabStrip
          label="Graph"
          indicatorEdge="top"
          options={graphs.map(({ label }, value) => ({ label, value }))}
          value={graphIndex}
          onChange={setGraphIndex}
        />
      </ChartCard>
      <Text variant="caption" color="muted" className="text-center">
        {describeGraph(graph, duration, formatUnbrokenQuantity)}
      </Text>
    </>
  );
}
