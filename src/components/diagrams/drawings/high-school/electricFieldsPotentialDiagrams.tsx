import {
  addVectors,
  Animate,
  Arrow,
  Axes,
  Charge,
  Circle,
  cosDegrees,
  createChargeField,
  createPlot,
  createRange,
  createRing,
  Curve,
  Dimension,
  Dot,
  Dots,
  Ellipse,
  FieldLines,
  getAngle,
  getDistance,
  getLoopOpacity,
  getPingPong,
  getPoseAlong,
  getProgress,
  Group,
  interpolateNumber,
  Label,
  Line,
  movePoint,
  PlotArea,
  PlotCurve,
  PlotPoint,
  type Point,
  Polyline,
  Rect,
  samplePoints,
  scaleVector,
  type Scenes,
  sinDegrees,
} from '@/components/diagrams/kit';

import { UniformField } from '../shared/UniformField';

const PLATE_LEFT = 56;
const PLATE_RIGHT = 280;
/** In volts. */
const PLATE_VOLTAGE = 200;

/** `potential` is in volts. */
const EQUIPOTENTIALS = [
  { potential: 100, labelY: 240 },
  { potential: 200, labelY: 205 },
  { potential: 300, labelY: 157 },
];

/** The acceleration at a radius of 1, in canvas units per time step squared. */
const REPULSION_STRENGTH = 48;

/** The canvas y of the potential surface at `radius`; its height is proportional to 1/radius. */
const getSurfaceY = (radius: number) => 242 - 3600 / radius;

/** Radii at equal time steps of a charge released from rest in a repulsive inverse-square field. */
function integrateRepulsion(startRadius: number, stepCount: number): number[] {
  const radii = [startRadius];
  let speed = 0;
  for (let index = 0; index < stepCount; index++) {
    speed += REPULSION_STRENGTH / radii[index] ** 2;
    radii.push(radii[index] + speed);
  }
  return radii;
}

function Plate({ x, sign, ys }: { x: number; sign: '+' | '-'; ys: number[] }) {
  const color = sign === '+' ? 'coral' : 'blue';
  return (
    <>
      <Rect
        from={[x - 10, ys[0] - 14]}
        to={[x + 10, ys[ys.length - 1] + 14]}
        tint={color}
        color={color}
      />
      {ys.map((y) => (
        <Charge key={y} at={[x, y]} sign={sign} radius={6} />
      ))}
    </>
  );
}

export const electricFieldsPotentialDiagrams: Scenes = {
  force: {
    description:
      'Two positive charges are moved apart and together. The equal and opposite forces on them shrink to a quarter when the distance doubles, following the curve below.',
    animation: { duration: 6, staticPhase: 0.08 },
    draw: () => {
      const plot = createPlot({ x: [0, 2.6], y: [0, 1.2], top: 142, bottom: 228, left: 62 });
      return (
        <>
          <Axes
            plot={plot}
            xTicks={[
              [1, 'Near'],
              [2, 'Twice as far'],
            ]}
            yTicks={[
              [1, '$F$'],
              [0.25, '$F/4$'],
            ]}
            hasGrid
          />
          <PlotCurve
            plot={plot}
            getY={(distance) => distance ** -2}
            range={[0.8, 2.6]}
            color="yellow"
          />
          <Animate>
            {(phase) => {
              const distance = 1 + getPingPong(phase);
              const left: Point = [175 - 50 * distance, 78];
              const right: Point = [175 + 50 * distance, 78];
              const length = 84 / distance ** 2;
              return (
                <>
                  <Dimension from={left} to={right} offset={32} label="$r$" color="link" />
                  <Arrow
                    from={movePoint(left, 18, 180)}
                    length={length}
                    angle={180}
                    color="yellow"
                  />
                  <Arrow from={movePoint(right, 18, 0)} length={length} angle={0} color="yellow" />
                  <Charge at={left} sign="+" radius={17} />
                  <Charge at={right} sign="+" radius={17} />
                  <PlotPoint plot={plot} x={distance} y={distance ** -2} color="link" />
                </>
              );
            }}
          </Animate>
        </>
      );
    },
  },

  field: {
    description:
      'Field lines arch from a positive charge to a negative one. A test charge is carried around them, and the force on it always lies along the local line.',
    animation: { duration: 10, staticPhase: 0.4 },
    draw: () => {
      const positive: Point = [115, 135];
      const negative: Point = [235, 135];
      const lengthPerFieldUnit = 125000;
      const field = createChargeField([
        { at: positive, strength: 1 },
        { at: negative, strength: -1 },
      ]);
      return (
        <>
          <FieldLines
            field={field}
            starts={createRing(positive, 14, 12, 15)}
            bounds={{ left: 16, top: 16, right: 177, bottom: 254 }}
            arrowsAt={[0.7]}
          />
          <FieldLines
            field={field}
            starts={createRing(negative, 14, 12, 15)}
            bounds={{ left: 173, top: 16, right: 334, bottom: 254 }}
            arrowsAt={[0.3]}
            isReversed
          />
          <Charge at={positive} sign="+" radius={15} />
          <Charge at={negative} sign="-" radius={15} />
          <Label at={[175, 135]} text="$E$" color="link" />
          <Animate>
            {(phase) => {
              const at: Point = [
                175 + 122 * cosDegrees(360 * phase),
                135 - 66 * sinDegrees(360 * phase),
              ];
              const tip = addVectors(at, scaleVector(field(at), lengthPerFieldUnit));
              return (
                <>
                  <Arrow from={at} to={tip} color="yellow" strokeWidth={3.5} />
                  <Label
                    at={movePoint(tip, 17, getAngle(at, tip) - 110)}
                    text="$F$"
                    color="yellow"
                    backdrop="panel"
                  />
                  <Charge at={at} sign="+" radius={7} color="teal" />
                </>
              );
            }}
          </Animate>
        </>
      );
    },
  },

  potential: {
    description:
      'The potential around a positive charge is drawn as a steep peak with a wide skirt. A small positive charge released on it speeds up as it slides away.',
    animation: { duration: 4, staticPhase: 0.42 },
    draw: () => {
      const stepCount = 100;
      const radii = integrateRepulsion(26, stepCount);
      return (
        <>
          {createRange(1, 7, 7).map((level) => {
            const radius = 146 / level;
            return (
              <Ellipse
                key={level}
                at={[175, getSurfaceY(radius)]}
                radiusX={radius}
                radiusY={0.2 * radius}
                tint="blue"
                color="blue"
                strokeWidth={1.2}
              />
            );
          })}
          {[-1, 1].map((side) => (
            <Curve
              key={side}
              getPoint={(radius) => [175 + side * radius, getSurfaceY(radius)]}
              range={[146 / 7, 146]}
              color="blue"
            />
          ))}
          <Charge at={[175, 44]} sign="+" radius={15} />
          <Label at={[192, 42]} side="right" text="$Q$" color="coral" />
          <Arrow
            from={[60, 160]}
            to={[60, 70]}
            color="blue"
            strokeWidth={2}
            label="Potential $V$"
          />
          <Animate>
            {(phase) => {
              const radius = radii[Math.round(stepCount * phase)];
              return (
                <Charge
                  at={[181 + radius, getSurfaceY(radius) - 6]}
                  sign="+"
                  radius={8}
                  color="teal"
                  opacity={getLoopOpacity(phase)}
                />
              );
            }}
          </Animate>
          <Label at={[280, 96]} text="Steep: strong field" size={12} />
          <Label at={[300, 172]} text="Flat: weak" size={12} />
        </>
      );
    },
  },

  paths: {
    description:
      'Rings at 100, 200 and 300 volts surround a positive charge. A straight path and a winding one both lead from the outer ring to the same point on the inner ring.',
    animation: { duration: 5, staticPhase: 0.42 },
    draw: () => {
      const center: Point = [175, 135];
      const getRadius = (potential: number) => 11700 / potential;
      const [start, end] = [100, 300].map((potential) =>
        movePoint(center, getRadius(potential), 180),
      );
      const detour = samplePoints((fraction) =>
        movePoint(
          center,
          interpolateNumber(getRadius(100), getRadius(300), fraction),
          180 - 150 * sinDegrees(180 * fraction),
        ),
      );
      return (
        <>
          {EQUIPOTENTIALS.map(({ potential }) => (
            <Group key={potential}>
              <Circle at={center} radius={getRadius(potential)} tint="blue" opacity={0.5} />
              <Circle at={center} radius={getRadius(potential)} color="blue" strokeWidth={1.4} />
            </Group>
          ))}
          {EQUIPOTENTIALS.map(({ potential, labelY }) => (
            <Label key={potential} at={[175, labelY]} text={`${potential} V`} color="blue" />
          ))}
          <Charge at={center} sign="+" />
          {[[start, end], detour].map((points, index) => (
            <Group key={index}>
              <Polyline points={points} color="teal" dash="dashed" />
              <Animate>
                {(phase) => (
                  <Charge
                    at={getPoseAlong(points, getProgress(phase, 0.1, 0.85)).at}
                    sign="+"
                    radius={8}
                    color="teal"
                    opacity={getLoopOpacity(phase)}
                  />
                )}
              </Animate>
            </Group>
          ))}
          <Dots points={[start, end]} radius={4} color="foreground" />
          <Label at={start} side="left" gap={12} text="Start" color="foreground" />
        </>
      );
    },
  },

  plates: {
    description:
      'Evenly spaced field lines cross from a positive plate to a negative one. Dashed lines mark the potential falling from 200 volts to zero in equal steps.',
    draw: () => {
      const ys = createRange(72, 192, 5);
      const potentials = createRange(0, PLATE_VOLTAGE, 5);
      return (
        <>
          {createRange(PLATE_LEFT + 10, PLATE_RIGHT - 10, potentials.length).map((x, index) => (
            <Group key={x}>
              <Line from={[x, 50]} to={[x, 206]} color="blue" dash="dashed" strokeWidth={1.3} />
              <Label at={[x, 36]} text={`${potentials[index]} V`} color="blue" />
            </Group>
          ))}
          <UniformField
            from={[PLATE_RIGHT - 10, 72]}
            to={[PLATE_LEFT + 10, 192]}
            lineCount={ys.length}
            arrowsAt={[0.375, 0.875]}
          />
          <Plate x={PLATE_LEFT} sign="-" ys={ys} />
          <Plate x={PLATE_RIGHT} sign="+" ys={ys} />
          <Label at={[142, 117]} text="$E$" color="link" />
          <Dimension
            from={[PLATE_LEFT + 10, 222]}
            to={[PLATE_RIGHT - 10, 222]}
            label="$d$"
            labelSide="below"
          />
        </>
      );
    },
  },

  example: {
    description:
      'An electron speeds up from a negative plate toward a hole in a plate at 200 volts. Marks left at equal times grow farther apart.',
    animation: { duration: 3, staticPhase: 0.8 },
    draw: () => {
      const getPosition = (time: number): Point => [
        interpolateNumber(PLATE_LEFT + 20, PLATE_RIGHT - 6, time ** 2),
        144,
      ];
      return (
        <>
          <Plate x={PLATE_LEFT} sign="-" ys={createRange(70, 218, 6)} />
          <Plate x={PLATE_RIGHT} sign="+" ys={[70, 90, 110]} />
          <Plate x={PLATE_RIGHT} sign="+" ys={[178, 198, 218]} />
          {[80, 208].map((y) => (
            <Arrow
              key={y}
              from={[250, y]}
              to={[86, y]}
              color="link"
              strokeWidth={1.5}
              label="$E$"
              labelAt={0.5}
              labelSide={y < 144 ? 'above' : 'below'}
            />
          ))}
          <Label at={[PLATE_LEFT, 38]} text="0 V" color="blue" size={15} />
          <Label at={[PLATE_RIGHT, 38]} text={`${PLATE_VOLTAGE} V`} color="blue" size={15} />
          <Dots points={createRange(0, 1, 8).map(getPosition)} color="muted" radius={2.5} />
          <Animate>
            {(phase) => (
              <Group at={getPosition(phase)} opacity={getLoopOpacity(phase)}>
                <Arrow from={[0, 0]} length={60 * phase} angle={0} color="teal" />
                <Charge at={[0, 0]} sign="-" radius={9} />
              </Group>
            )}
          </Animate>
        </>
      );
    },
  },

  mistake: {
    description:
      'Two equal positive charges make two peaks of potential. At the midpoint their field arrows cancel and the curve is level, but well above zero.',
    draw: () => {
      const plot = createPlot({
        x: [-1.7, 1.7],
        y: [0, 5.5],
        left: 22,
        right: 328,
        top: 26,
        bottom: 186,
      });
      const getPotential = (x: number) => 1 / Math.abs(x - 1) + 1 / Math.abs(x + 1);
      return (
        <>
          <PlotArea plot={plot} getY={getPotential} color="blue" sampleCount={160} />
          <PlotCurve plot={plot} getY={getPotential} color="blue" sampleCount={160} />
          <Line from={[22, 186]} to={[328, 186]} />
          <Dimension
            from={plot.toCanvas(0, 0)}
            to={plot.toCanvas(0, 2)}
            color="foreground"
            label="$V$"
            labelSide="right"
          />
          <PlotPoint plot={plot} x={0} y={2} color="blue" label="Level" labelGap={14} />
          {[-1, 1].map((side) => (
            <Group key={side}>
              <Charge at={[plot.toCanvas(side, 0)[0], 214]} sign="+" radius={15} />
              <Arrow from={[175, 214]} to={[175 + 52 * side, 214]} color="link" />
            </Group>
          ))}
          <Dot at={[175, 214]} />
          <Label at={[175, 240]} text="The fields cancel" color="link" />
        </>
      );
    },
  },

  limits: {
    description:
      'Field lines from a positive charge bend onto a neutral metal ball. The near side of the ball is negative, its far side is positive, and it is pulled toward the charge.',
    draw: () => {
      const source: Point = [84, 135];
      const center: Point = [220, 135];
      const radius = 58;
      const nearSideAngles = [152, 180, 208];
      const farSideAngles = [-55, 0, 55];
      // Two image charges make the surface an equipotential with no net charge.
      const ratio = radius / getDistance(source, center);
      const field = createChargeField([
        { at: source, strength: 1 },
        { at: movePoint(center, ratio * radius, 180), strength: -ratio },
        { at: center, strength: ratio },
      ]);
      return (
        <>
          <FieldLines field={field} starts={createRing(source, 15, 15)} arrowsAt={[0.4]} />
          <FieldLines
            field={field}
            starts={farSideAngles.map((angle) => movePoint(center, radius, angle))}
          />
          <Circle at={center} radius={radius} fill="canvas" color="outline" />
          {nearSideAngles.map((angle) => (
            <Charge key={angle} at={movePoint(center, radius - 10, angle)} sign="-" radius={7} />
          ))}
          {farSideAngles.map((angle) => (
            <Charge key={angle} at={movePoint(center, radius - 10, angle)} sign="+" radius={7} />
          ))}
          <Charge at={source} sign="+" radius={16} />
          <Arrow
            from={[240, 135]}
            to={[194, 135]}
            color="yellow"
            label="$F$"
            labelAt={0.4}
            labelSide="above"
          />
        </>
      );
    },
  },
};
