import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Polygon, Polyline } from 'react-native-svg';

import { useScaledFontSize } from '@/components/math/useScaledFontSize';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/contexts/ThemeContext';
import { interpolateNumber } from '@/domain/geometry/vectors';
import { TYPE_SCALE } from '@/theme/typography';

import { ChartLabel } from './ChartLabel';

const CHART_HEIGHT = 132;
const MARKER_RADIUS = 5;
const AXIS_GAP = 8;
const AXIS_LABEL_WIDTH_EM = 2.6;
const AREA_OPACITY = 0.15;
const GRID_PERCENTS = [0, 50, 100];

type ChartPoint = { x: number; percent: number };

type PercentLineChartProps = {
  /** At least one point, in ascending order of `x`. A single point is centered. */
  points: ChartPoint[];
  /** Spread along the x axis from its start to its end. */
  xLabels: string[];
  /** What a screen reader speaks. */
  label: string;
};

export function PercentLineChart({ points, xLabels, label }: PercentLineChartProps) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);

  const fontSize = useScaledFontSize(TYPE_SCALE.footnote.fontSize);
  const plotLeft = fontSize * AXIS_LABEL_WIDTH_EM + AXIS_GAP;
  const plotRight = width - MARKER_RADIUS;
  const lastPoint = points[points.length - 1];
  const xSpan = lastPoint.x - points[0].x;
  const scaleX = (x: number) =>
    interpolateNumber(plotLeft, plotRight, xSpan === 0 ? 0.5 : (x - points[0].x) / xSpan);
  const scaleY = (percent: number) =>
    interpolateNumber(CHART_HEIGHT - fontSize / 2, fontSize / 2, percent / 100);
  const formatPoints = (chartPoints: ChartPoint[]) =>
    chartPoints.map(({ x, percent }) => `${scaleX(x)},${scaleY(percent)}`).join(' ');
  const areaPoints = [{ ...points[0], percent: 0 }, ...points, { ...lastPoint, percent: 0 }];

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <Svg width={width} height={CHART_HEIGHT}>
        {GRID_PERCENTS.map((percent) => (
          <G key={percent} transform={`translate(0 ${scaleY(percent)})`}>
            <Line x1={plotLeft} x2={plotRight} stroke={colors.divider} />
            <ChartLabel x={plotLeft - AXIS_GAP} y={0} textAnchor="end" fontSize={fontSize}>
              {`${percent}%`}
            </ChartLabel>
          </G>
        ))}
        <Polygon points={formatPoints(areaPoints)} fill={colors.link} fillOpacity={AREA_OPACITY} />
        <Polyline
          points={formatPoints(points)}
          fill="none"
          stroke={colors.link}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle
          cx={scaleX(lastPoint.x)}
          cy={scaleY(lastPoint.percent)}
          r={MARKER_RADIUS}
          fill={colors.link}
        />
      </Svg>
      <View
        className={`flex-row ${xLabels.length > 1 ? 'justify-between' : 'justify-center'}`}
        style={{ paddingLeft: plotLeft }}
      >
        {xLabels.map((xLabel) => (
          <Text key={xLabel} variant="footnote" font="regular" color="muted">
            {xLabel}
          </Text>
        ))}
      </View>
    </View>
  );
}
