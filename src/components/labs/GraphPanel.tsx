import { useCallback, useMemo, useState } from 'react';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { ChartHeader } from '@/components/charts/ChartHeader';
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
import { LiveReadoutRow } from './LiveReadoutRow';
import { drawGraph } from './scenes/drawGraph';

const formatUnbrokenQuantity = (value: number, unit: LabUnit) =>
  preventLineBreaks(formatLabQuantity(value, unit));

function GraphLegend({ series }: Pick<LabGraph, 'series'>) {
  const { colors } = useTheme();
  return (
    <View aria-hidden className="flex-row flex-wrap justify-center gap-x-4 pb-1">
      {series.map(({ key, label, color, isDashed }) => (
        <View key={key} className="flex-row items-center gap-1.5">
          <Svg width={22} height={4}>
            <Line
              x2={22}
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

export function GraphPanel({ session, graphHeight }: { session: LabSession; graphHeight: number }) {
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
      <View className="rounded-card border border-divider px-4 pb-1 pt-3">
        <ChartHeader
          title={`${graph.label} (${graph.unit})`}
          summary={describeGraph(graph, duration, formatUnbrokenQuantity)}
        />
        <SceneCanvas
          description={`Graph of ${graph.label.toLowerCase()} against time. ${graph.trend} ${describeGraph(graph, duration, speakLabQuantity)}.`}
          playback={playback}
          drawScene={drawScene}
          background="canvas"
          height={graphHeight}
        />
        <GraphLegend series={graph.series} />
        <TabStrip
          label="Graph"
          indicatorEdge="top"
          options={graphs.map(({ label }, value) => ({ label, value }))}
          value={graphIndex}
          onChange={setGraphIndex}
        />
      </View>
      <LiveReadoutRow session={session} />
    </>
  );
}
