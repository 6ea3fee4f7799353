import { useState } from 'react';
import { View } from 'react-native';
import Svg, { G, Rect } from 'react-native-svg';

import { useScaledFontSize } from '@/components/math/useScaledFontSize';
import { useTheme } from '@/contexts/ThemeContext';
import { WEEKDAY_INITIALS } from '@/domain/text/weekdayInitials';
import { TYPE_SCALE } from '@/theme/typography';

import { ChartLabel } from './ChartLabel';
import { HeatmapLegend } from './HeatmapLegend';
import { getHeatmapLevel } from './heatmapLevels';
import { listMonthCells } from './listMonthCells';

/** Two digits of this size fit a column on a screen that is 320 points wide. */
const MAX_FONT_SIZE = 20;
const HEADER_HEIGHT = 24;
const ROW_HEIGHT = 38;
const CELL_RADIUS = 13;
const FILL_INSET = 3;
const OUTLINE_INSET = 1;

type MonthHeatmapProps = {
  month: Date;
  /** 'yyyy-MM-dd', like the keys of `countsByDate`. */
  today: string;
  countsByDate: ReadonlyMap<string, number>;
  /** What a screen reader speaks. */
  label: string;
};

function getCellShape(columnWidth: number, inset: number) {
  return {
    x: inset,
    y: inset,
    width: Math.max(0, columnWidth - 2 * inset),
    height: ROW_HEIGHT - 2 * inset,
    rx: CELL_RADIUS - inset,
  };
}

export function MonthHeatmap({ month, today, countsByDate, label }: MonthHeatmapProps) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const fontSize = Math.min(useScaledFontSize(TYPE_SCALE.footnote.fontSize), MAX_FONT_SIZE);
  const columnWidth = width / WEEKDAY_INITIALS.length;
  const cells = listMonthCells(month);
  const rowCount = cells[cells.length - 1].rowIndex + 1;

  function renderCell({ date, dayOfMonth, columnIndex, rowIndex }: (typeof cells)[number]) {
    const count = countsByDate.get(date) ?? 0;
    const { fill, fillOpacity, textColor } = getHeatmapLevel(count);
    const isUpcoming = date > today && count === 0;
    const top = HEADER_HEIGHT + rowIndex * ROW_HEIGHT;
    return (
      <G key={date} transform={`translate(${columnIndex * columnWidth} ${top})`}>
        {!isUpcoming && (
          <Rect
            {...getCellShape(columnWidth, FILL_INSET)}
            fill={colors[fill]}
            fillOpacity={fillOpacity}
          />
        )}
        {date === today && (
          <Rect
            {...getCellShape(columnWidth, OUTLINE_INSET)}
            fill="none"
            stroke={colors.foreground}
          />
        )}
        <ChartLabel x={columnWidth / 2} y={ROW_HEIGHT / 2} fontSize={fontSize} color={textColor}>
          {String(dayOfMonth)}
        </ChartLabel>
      </G>
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="gap-2"
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <Svg width={width} height={HEADER_HEIGHT + rowCount * ROW_HEIGHT}>
        {WEEKDAY_INITIALS.map((initial, columnIndex) => (
          <ChartLabel
            key={columnIndex}
            x={(columnIndex + 0.5) * columnWidth}
            y={HEADER_HEIGHT / 2}
            fontSize={fontSize}
          >
            {initial}
          </ChartLabel>
        ))}
        {cells.map(renderCell)}
      </Svg>
      <HeatmapLegend />
    </View>
  );
}
