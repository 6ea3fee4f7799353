import {
  addVectors,
  AngleArc,
  Animate,
  Arc,
  Arrow,
  Callout,
  Charge,
  Circle,
  cosDegrees,
  createGrid,
  createRange,
  createRing,
  Curve,
  Dimension,
  Dot,
  Dots,
  getCosineOscillation,
  getLoopOpacity,
  getOscillation,
  getPingPong,
  getProgress,
  Group,
  IntoPage,
  Label,
  Line,
  movePoint,
  OutOfPage,
  Path,
  PathArrow,
  type Point,
  Polygon,
  Polyline,
  Ray,
  Rect,
  samplePoints,
  type Scenes,
  sinDegrees,
  subtractVectors,
} from '@/components/diagrams/kit';

import { UniformField } from '../shared/UniformField';

const CENTER: Point = [175, 135];

const IONS = [
  { name: 'Proton', massNumber: 1, color: 'coral' },
  { name: 'Deuteron', massNumber: 2, color: 'yellow' },
] as const;
/** In cm. The radius and the period are both proportional to the mass number. */
const PROTON_ORBIT_RADIUS = 4.2;

type FieldRegionProps = {
  from: Point;
  to: Point;
  columnCount: number;
  rowCount: number;
  opacity?: number;
};

/** A uniform field into the page. */
function FieldRegion({ from, to, columnCount, rowCount, opacity = 0.6 }: FieldRegionProps) {
  const points = createGrid(
    addVectors(from, [18, 18]),
    subtractVectors(to, [18, 18]),
    columnCount,
    rowCount,
  );
  return (
    <>
      <Rect from={from} to={to} cornerRadius={14} fill="canvas" />
      {points.map((at, index) => (
        <IntoPage key={index} at={at} color="link" radius={6} opacity={opacity} />
      ))}
    </>
  );
}

/** The position after `distance` along an arc that starts rightward; a positive `radius` bends up. */
const getArcPoint = ([x, y]: Point, radius: number, distance: number): Point => [
  x + radius * Math.sin(distance / radius),
  y - radius * (1 - Math.cos(distance / radius)),
];

/** In the magnetic bottle, B is proportional to 1 + (z / BOTTLE_SCALE)², with z along its axis. */
const BOTTLE_SCALE = 80;
const TURNING_POINT_Z = 118;
const GYRATIONS_PER_BOUNCE = 18;

/** Field lines and the gyration radius both scale as 1/sqrt(B). */
const getRadiusFactor = (z: number) => 1 / Math.hypot(1, z / BOTTLE_SCALE);

/** The bounce is harmonic, with one round trip per unit of `phase`. The gyration rate follows B. */
function getTrappedPosition(phase: number): Point {
  const z = -TURNING_POINT_Z * getCosineOscillation(phase);
  const rateModulation = TURNING_POINT_Z ** 2 / (2 * BOTTLE_SCALE ** 2 + TURNING_POINT_Z ** 2);
  const gyrationPhase = phase + (rateModulation * getOscillation(phase, 2)) / (4 * Math.PI);
  const angle = 360 * GYRATIONS_PER_BOUNCE * gyrationPhase;
  const radius = 46 * getRadiusFactor(z);
  return addVectors(CENTER, [z + 0.5 * radius * cosDegrees(angle), radius * sinDegrees(angle)]);
}

const STROBE_INTERVAL = 1 / 6;

type StrobedPathProps = { getPoint: (time: number) => Point; endTime: number; dotCount: number };

/** A trajectory with a dot at each of its first `dotCount` multiples of STROBE_INTERVAL. */
function StrobedPath({ getPoint, endTime, dotCount }: StrobedPathProps) {
  const dots = samplePoints(getPoint, [0, STROBE_INTERVAL * (dotCount - 1)], dotCount);
  return (
    <>
      <PathArrow points={samplePoints(getPoint, [0, endTime], 40)} color="teal" strokeWidth={1.5} />
      <Dots points={dots} color="teal" radius={4.5} />
    </>
  );
}

/** A side of a motor's loop and its force. The commutator keeps the right side's current outward. */
function LoopSide({ at }: { at: Point }) {
  const isOutward = at[0] > CENTER[0];
  // Separate elements switch at a keyframe, whereas one element would be interpolated.
  return (
    <Group at={at}>
      <Dot at={[0, 0]} radius={13} color="canvas" />
      {isOutward && <OutOfPage at={[0, 0]} radius={13} color="teal" />}
      {!isOutward && <IntoPage at={[0, 0]} radius={13} color="teal" />}
      {isOutward && <Arrow from={[0, -15]} to={[0, -58]} color="yellow" />}
      {!isOutward && <Arrow from={[0, 15]} to={[0, 58]} color="yellow" />}
    </Group>
  );
}

export const magneticForcesDiagrams: Scenes = {
  deflection: {
    description:
      'Three particles move to the right in a field that points into the page. The positive one curves up, the negative one curves down and the neutral one goes straight.',
    animation: { duration: 3.5, staticPhase: 0.75 },
    draw: () => {
      const start: Point = [30, 135];
      const pathLength = 222;
      const radius = 300;
      const getPositivePosition = (time: number) => getArcPoint(start, radius, pathLength * time);
      const getNegativePosition = (time: number) => getArcPoint(start, -radius, pathLength * time);
      return (
        <>
          <FieldRegion from={[18, 18]} to={[252, 252]} columnCount={4} rowCount={4} />
          <Curve getPoint={getPositivePosition} color="coral" />
          <Curve getPoint={getNegativePosition} color="blue" />
          <Line from={start} to={[252, 135]} color="muted" dash="dashed" />
          <Label at={[260, 56]} side="right" text="Positive" color="coral" />
          <Label at={[260, 135]} side="right" text="Neutral" />
          <Label at={[260, 214]} side="right" text="Negative" color="blue" />
          <Animate>
            {(phase) => (
              <Group opacity={getLoopOpacity(phase)}>
                <Dot at={movePoint(start, pathLength * phase, 0)} radius={9} color="muted" />
                <Charge at={getPositivePosition(phase)} sign="+" />
                <Charge at={getNegativePosition(phase)} sign="-" />
              </Group>
            )}
          </Animate>
        </>
      );
    },
  },

  angle: {
    description:
      'A velocity arrow swings from along the field lines to straight across them. A bar for the size of the force grows with the part of the velocity that crosses the lines.',
    animation: { duration: 7, staticPhase: 0.26 },
    draw: () => {
      const origin: Point = [62, 204];
      return (
        <>
          {createRange(36, 246, 6).map((y) => (
            <Ray
              key={y}
              points={[
                [20, y],
                [262, y],
              ]}
              color="link"
              strokeWidth={1.3}
              arrowsAt={[0.95]}
              opacity={y === origin[1] ? 1 : 0.3}
            />
          ))}
          <Label at={[248, 224]} text="$B$" color="link" />
          <Rect from={[286, 64]} to={[320, 204]} fill="canvas" />
          <Label at={[303, 222]} text="Force" color="yellow" />
          <Animate>
            {(phase) => {
              const angle = 2 + 88 * getPingPong(phase);
              const tip = movePoint(origin, 140, angle);
              return (
                <>
                  <AngleArc at={origin} angles={[0, angle]} color="muted" />
                  <Line from={tip} to={[tip[0], origin[1]]} color="teal" dash="dashed" />
                  <Label
                    at={[tip[0], (tip[1] + origin[1]) / 2]}
                    side="right"
                    gap={10}
                    text="$v\sin\theta$"
                    color="teal"
                    opacity={getProgress(angle, 12, 24)}
                  />
                  {angle > 34 && (
                    <Label at={movePoint(origin, 50, angle / 2)} text="$\theta$" backdrop="panel" />
                  )}
                  <Arrow from={origin} to={tip} color="teal" label="$v$" />
                  <Charge at={origin} sign="+" />
                  <Rect from={[286, tip[1]]} to={[320, 204]} fill="yellow" />
                </>
              );
            }}
          </Animate>
        </>
      );
    },
  },

  direction: {
    description:
      'On a level plane, the velocity points right and the field points away from you. The force is straight up for a positive charge and straight down for a negative one.',
    draw: () => {
      const origin: Point = [128, 156];
      return (
        <>
          <Arrow
            from={origin}
            length={92}
            angle={-90}
            color="yellow"
            dash="dashed"
            label="$F$ if negative"
            labelAt={0.8}
            labelSide="right"
            labelGap={12}
          />
          <Polygon
            points={[
              [20, 186],
              [240, 186],
              [332, 92],
              [112, 92],
            ]}
            tint="link"
            cornerRadius={6}
          />
          <Arrow
            from={origin}
            to={[246, 156]}
            color="teal"
            label="$v$"
            labelSide="above"
            labelGap={10}
          />
          <Arrow from={origin} to={[182, 102]} color="link" label="$B$" labelSide="right" />
          <PathArrow
            points={samplePoints(
              (angle) => [
                128 + 72 * cosDegrees(angle) + 34 * sinDegrees(angle),
                156 - 34 * sinDegrees(angle),
              ],
              [10, 82],
              20,
            )}
            color="foreground"
            strokeWidth={1.8}
          />
          <Callout from={[246, 66]} to={[204, 130]} label="Fingers curl" color="foreground" />
          <Arrow
            from={origin}
            length={92}
            angle={90}
            color="yellow"
            strokeWidth={4}
            label="$F$ if positive"
          />
          <Label at={[128, 28]} text="Thumb" color="foreground" />
          <Dot at={origin} radius={9} />
        </>
      );
    },
  },

  orbit: {
    description:
      'A positive charge circles counterclockwise in a field into the page. Its velocity is along the circle, and the force always points to the center.',
    animation: { duration: 5, staticPhase: 0.04 },
    draw: () => (
      <>
        <FieldRegion from={[18, 16]} to={[332, 254]} columnCount={6} rowCount={4} opacity={0.3} />
        <Circle at={CENTER} radius={88} color="muted" dash="dashed" strokeWidth={1.5} />
        <Animate>
          {(phase) => (
            <Group at={CENTER} angle={360 * phase}>
              <Dimension from={[-88, 0]} to={[0, 0]} color="blue" label="$r$" />
              <Arrow from={[88, 0]} length={60} angle={90} color="teal" label="$v$" labelGap={4} />
              <Arrow
                from={[88, 0]}
                length={52}
                angle={180}
                color="yellow"
                label="$F$"
                labelGap={4}
              />
              <Group at={[88, 0]} angle={-360 * phase}>
                <Charge at={[0, 0]} sign="+" />
              </Group>
            </Group>
          )}
        </Animate>
      </>
    ),
  },

  example: {
    description:
      'A proton and a deuteron enter a field through one slit at the same speed. They follow half circles of radius 4.2 and 8.4 centimeters to a detector.',
    animation: { duration: 4, staticPhase: 0.3 },
    draw: () => (
      <>
        <FieldRegion from={[18, 22]} to={[332, 196]} columnCount={6} rowCount={3} opacity={0.45} />
        <Path d="M18 198H292M316 198H332" strokeWidth={5} />
        <Arrow from={[304, 250]} to={[304, 206]} color="teal" label="$v$" labelAt={0.4} />
        {IONS.map(({ name, massNumber, color }) => {
          const radius = 62 * massNumber;
          const center: Point = [304 - radius, 196];
          return (
            <Group key={name}>
              <Arc at={center} radius={radius} angles={[0, 180]} color={color} />
              <Label at={[304 - 2 * radius, 222]} text={name} color={color} />
              <Label
                at={[304 - 2 * radius, 242]}
                text={`$r$ = ${PROTON_ORBIT_RADIUS * massNumber} cm`}
                color={color}
              />
              <Animate>
                {(phase) => (
                  <Charge
                    at={movePoint(center, radius, 180 * getProgress(phase, 0, 0.42 * massNumber))}
                    sign="+"
                    color={color}
                    radius={9}
                    opacity={getLoopOpacity(phase)}
                  />
                )}
              </Animate>
            </Group>
          );
        })}
      </>
    ),
  },

  motor: {
    description:
      'A wire loop is seen end on between a north pole and a south pole. The side whose current comes out of the page is pushed up and the other side down, so the loop spins.',
    animation: { duration: 6, staticPhase: 0.06 },
    draw: () => (
      <>
        <UniformField
          from={[64, 75]}
          to={[286, 195]}
          lineCount={4}
          strokeWidth={1.3}
          arrowsAt={[0.1, 0.9]}
        />
        <Rect from={[18, 56]} to={[64, 214]} cornerRadius={8} fill="coral" />
        <Rect from={[286, 56]} to={[332, 214]} cornerRadius={8} fill="blue" />
        <Label at={[41, 135]} text="N" color="canvas" size={20} />
        <Label at={[309, 135]} text="S" color="canvas" size={20} />
        <IntoPage at={[26, 242]} color="teal" />
        <Label at={[32, 242]} side="right" text="Current in" color="teal" />
        <OutOfPage at={[324, 242]} color="teal" />
        <Label at={[318, 242]} side="left" text="Current out" color="teal" />
        <Animate>
          {(phase) => {
            const sides = createRing(CENTER, 58, 2, 360 * phase);
            return (
              <>
                <Polyline points={sides} color="muted" strokeWidth={5} />
                {sides.map((at, index) => (
                  <LoopSide key={index} at={at} />
                ))}
              </>
            );
          }}
        </Animate>
        <Dot at={CENTER} radius={6} />
      </>
    ),
  },

  mistake: {
    description:
      'Dots mark a positive charge at equal times. In an electric field they spread apart as it speeds up. In a magnetic field the path bends, but the dots stay evenly spaced.',
    draw: () => {
      const getElectricPosition = (time: number): Point => [32 + 100 * time, 200 - 112 * time ** 2];
      const getMagneticPosition = (time: number) => getArcPoint([222, 186], 70, 100 * time);
      return (
        <>
          <Rect from={[18, 44]} to={[168, 224]} cornerRadius={14} fill="canvas" />
          {[42, 93, 154].map((x) => (
            <Ray
              key={x}
              points={[
                [x, 214],
                [x, 54],
              ]}
              color="coral"
              strokeWidth={1.2}
              arrowsAt={[0.6]}
              opacity={0.5}
            />
          ))}
          <FieldRegion from={[182, 44]} to={[332, 224]} columnCount={3} rowCount={4} />
          <StrobedPath getPoint={getElectricPosition} endTime={1.14} dotCount={7} />
          <StrobedPath getPoint={getMagneticPosition} endTime={1.85} dotCount={11} />
          <Label at={[93, 28]} text="Electric field" color="coral" />
          <Label at={[257, 28]} text="Magnetic field" color="link" />
          <Label at={[93, 242]} text="Speeds up" color="foreground" />
          <Label at={[257, 242]} text="Only turns" color="foreground" />
        </>
      );
    },
  },

  spiral: {
    description:
      'A particle spirals along field lines that squeeze together at both ends. Where the field is strong, its loops tighten and its forward motion stops.',
    animation: { duration: 8, staticPhase: 0.3 },
    draw: () => (
      <>
        {[-96, -60, 0, 60, 96].map((offset) => (
          <Ray
            key={offset}
            points={samplePoints(
              (z) => [175 + z, 135 + offset * getRadiusFactor(z)],
              [-156, 156],
              50,
            )}
            color="link"
            strokeWidth={1.3}
          />
        ))}
        <Curve
          getPoint={getTrappedPosition}
          range={[0, 0.5]}
          sampleCount={360}
          color="teal"
          strokeWidth={2}
        />
        <Animate>
          {(phase) => (
            <Charge
              at={getTrappedPosition(phase / 2)}
              sign="+"
              radius={8}
              opacity={getLoopOpacity(phase)}
            />
          )}
        </Animate>
        <Label at={[175, 247]} text="Weak field" />
        {[44, 306].map((x) => (
          <Label key={x} at={[x, 214]} text="Strong" />
        ))}
      </>
    ),
  },
};
