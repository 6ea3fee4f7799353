import {
  Circle,
  createRange,
  Dot,
  Label,
  Line,
  Lines,
  movePoint,
  type Point,
} from '@/components/diagrams/kit';

type PressureGaugeProps = { at: Point; label: string; needleAngle?: number };

/** A dial on a stem whose base is `at`. */
export function PressureGauge({ at, label, needleAngle = 60 }: PressureGaugeProps) {
  const center = movePoint(at, 35, 90);
  const ticks = createRange(-30, 210, 7).map((angle) =>
    [14, 18].map((radius) => movePoint(center, radius, angle)),
  );
  return (
    <>
      <Line from={movePoint(at, 2, 90)} to={center} color="muted" strokeWidth={6} />
      <Circle at={center} radius={22} fill="canvas" color="muted" strokeWidth={2.5} />
      <Lines lines={ticks} strokeWidth={1.5} />
      <Line
        from={center}
        to={movePoint(center, 15, needleAngle)}
        color="yellow"
        strokeWidth={2.5}
      />
      <Dot at={center} radius={3} color="yellow" />
      <Label at={center} side="right" gap={30} text={label} color="yellow" />
    </>
  );
}
