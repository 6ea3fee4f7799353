import { movePoint, type Point } from '@/domain/geometry/vectors';

import { Label } from '../scene/nodes';
import { Arrow } from './arrows';
import type { Plot } from './createPlot';
import { Lines } from './shapes';

/** A data value, or a data value and its label. */
type Tick = number | readonly [value: number, label: string];

type AxesProps = {
  plot: Plot;
  xLabel?: string;
  yLabel?: string;
  xTicks?: readonly Tick[];
  yTicks?: readonly Tick[];
  hasGrid?: boolean;
};

const AXIS_OVERHANG = 14;
const TICK_LENGTH = 4;

const getTickValue = (tick: Tick) => (typeof tick === 'number' ? tick : tick[0]);
const getTickText = (tick: Tick) =>
  typeof tick === 'number' ? String(Number(tick.toPrecision(10))).replace('-', '−') : tick[1];

export function Axes({
  plot,
  xLabel = '',
  yLabel = '',
  xTicks = [],
  yTicks = [],
  hasGrid = false,
}: AxesProps) {
  const { left, top, right, bottom } = plot.box;
  const [originX, originY] = plot.origin;
  const tickXs = xTicks.map((tick) => plot.toCanvas(getTickValue(tick), 0)[0]);
  const tickYs = yTicks.map((tick) => plot.toCanvas(0, getTickValue(tick))[1]);
  const ticks = [
    ...xTicks.map((tick, index) => ({
      at: [tickXs[index], originY] as const,
      text: getTickText(tick),
      side: 270,
    })),
    ...yTicks.map((tick, index) => ({
      at: [originX, tickYs[index]] as const,
      text: getTickText(tick),
      side: 180,
    })),
  ];
  const gridLines = [
    ...tickXs.map((x): Point[] => [
      [x, top],
      [x, bottom],
    ]),
    ...tickYs.map((y): Point[] => [
      [left, y],
      [right, y],
    ]),
  ];
  const xTip: Point = [right + AXIS_OVERHANG, originY];
  const yTip: Point = [originX, top - AXIS_OVERHANG];
  return (
    <>
      {hasGrid && <Lines lines={gridLines} strokeWidth={1} opacity={0.25} />}
      <Arrow from={[left, originY]} to={xTip} color="outline" strokeWidth={1.5} />
      <Arrow from={[originX, bottom]} to={yTip} color="outline" strokeWidth={1.5} />
      <Lines
        lines={ticks.map(({ at, side }) => [at, movePoint(at, TICK_LENGTH, side)])}
        strokeWidth={1.5}
      />
      {ticks.map((tick, index) => (
        <Label
          key={index}
          {...tick}
          gap={9}
          color="muted"
          size={tick.text.startsWith('$') ? 15 : 12}
        />
      ))}
      <Label
        at={[xTip[0], originY + (xTicks.length > 0 ? 27 : 10)]}
        text={xLabel}
        side="below-left"
        gap={0}
        color="muted"
      />
      <Label
        at={[originX - 12, yTip[1] - 7]}
        text={yLabel}
        side="above-right"
        gap={0}
        color="muted"
      />
    </>
  );
}
