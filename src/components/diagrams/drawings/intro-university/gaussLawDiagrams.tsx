import {
  addVectors,
  AngleArc,
  Animate,
  Arrow,
  Axes,
  Charge,
  Circle,
  cosDegrees,
  createChargeField,
  createGrid,
  createPlot,
  createRange,
  Dimension,
  Dots,
  Ellipse,
  FieldLines,
  getPingPong,
  Group,
  Label,
  Line,
  Lines,
  movePoint,
  PlotCurve,
  PlotPoint,
  type Point,
  Polygon,
  Polyline,
  Rect,
  samplePoints,
  type Scenes,
  sinDegrees,
} from '@/components/diagrams/kit';

import { Cylinder } from '../shared/Cylinder';
import { DoubleArrow } from '../shared/DoubleArrow';
import { GOLDEN_ANGLE } from '../shared/goldenAngle';

const CENTER: Point = [175, 135];
const LINE_ANGLES = createRange(15, 345, 12);

/** The charged ball of the worked example, in cm and kN/C. */
const BALL_RADIUS = 10;
const GAUSSIAN_RADIUS = 5;
const SURFACE_FIELD = 18;

function getBallField(radius: number): number {
  const radiusRatio = radius / BALL_RADIUS;
  return SURFACE_FIELD * (radiusRatio < 1 ? radiusRatio : radiusRatio ** -2);
}

/** An irregular closed surface, in polar coordinates, that deforms with `phase`. */
const getSurfaceRadius = (angle: number, phase: number) =>
  88 +
  20 * cosDegrees(2 * angle) +
  18 * sinDegrees(3 * angle + 360 * phase) +
  14 * cosDegrees(angle - 360 * phase);

function PointChargeField({ at, angles = LINE_ANGLES }: { at: Point; angles?: number[] }) {
  return (
    <FieldLines
      field={createChargeField([{ at, strength: 1 }])}
      starts={angles.map((angle) => movePoint(at, 14, angle))}
      arrowsAt={[0.94]}
    />
  );
}

function Pillbox({ x }: { x: number }) {
  return (
    <>
      <Line from={[x, 50]} to={[x, 220]} color="coral" strokeWidth={3} />
      <Rect from={[x - 32, 86]} to={[x + 32, 184]} tint="teal" color="teal" />
      {createRange(75, 195, 6).map((y) => (
        <Charge key={y} at={[x, y]} sign="+" radius={7} />
      ))}
    </>
  );
}

export const gaussLawDiagrams: Scenes = {
  spheres: {
    description:
      'A sphere around a positive charge grows and shrinks. The field lines spread apart, but the same twelve always cross it.',
    animation: { duration: 6, staticPhase: 0.33 },
    draw: () => (
      <>
        <PointChargeField at={CENTER} />
        <Animate>
          {(phase) => {
            const radius = 42 + 60 * getPingPong(phase);
            return (
              <>
                <Circle at={CENTER} radius={radius} tint="teal" color="teal" />
                <Ellipse
                  at={CENTER}
                  radiusX={radius}
                  radiusY={0.42 * radius}
                  color="teal"
                  dash="dotted"
                  strokeWidth={1.2}
                />
                <Dots
                  points={LINE_ANGLES.map((angle) => movePoint(CENTER, radius, angle))}
                  radius={4.5}
                  color="yellow"
                />
                <Label at={movePoint(CENTER, radius + 14, 180)} text="$A$" color="teal" />
              </>
            );
          }}
        </Animate>
        <Label at={movePoint(CENTER, 31, 0)} text="$q$" color="coral" />
        <Label at={[286, 46]} text="$E$" color="link" />
        <Charge at={CENTER} sign="+" radius={15} />
      </>
    ),
  },

  flux: {
    description:
      'A curved surface is divided into patches. On one patch, the area vector stands along the normal and the electric field leans away from it by an angle theta.',
    draw: () => {
      const projectPoint = (u: number, v: number): Point => [
        170 + 46 * u + 14 * v,
        166 - 17 * v + 6 * u ** 2,
      ];
      const edges = createRange(-2.5, 2.5, 6);
      const createPatch = (size: number) => [
        ...samplePoints((u) => projectPoint(u, size), [-size, size], 21),
        ...samplePoints((u) => projectPoint(u, -size), [size, -size], 21),
      ];
      const origin = projectPoint(0, 0);
      const fieldTip = movePoint(origin, 156, 50);
      return (
        <>
          <Polygon points={createPatch(2.5)} tint="teal" />
          <Lines
            lines={edges.flatMap((edge) => [
              samplePoints((u) => projectPoint(u, edge), [-2.5, 2.5], 21),
              [projectPoint(edge, -2.5), projectPoint(edge, 2.5)],
            ])}
            color="teal"
            strokeWidth={1}
            opacity={0.5}
          />
          <Polygon points={createPatch(0.5)} fill="teal" />
          <Polyline
            points={[origin, [origin[0], fieldTip[1]], fieldTip]}
            color="link"
            dash="dotted"
            strokeWidth={1.5}
          />
          <Label at={[origin[0], fieldTip[1]]} side="left" text="$E\cos\theta$" color="link" />
          <AngleArc at={origin} angles={[50, 90]} radius={58} label="$\theta$" />
          <Arrow
            from={origin}
            length={80}
            angle={90}
            color="teal"
            label="$d\vec A$"
            labelAt={0.88}
            labelGap={12}
          />
          <Arrow from={origin} to={fieldTip} color="link" label="$\vec E$" labelSide="right" />
        </>
      );
    },
  },

  'any-surface': {
    description:
      'A lumpy closed surface keeps changing shape around a positive charge. Each of the twelve field lines still crosses it exactly once.',
    animation: { duration: 8, staticPhase: 0.1 },
    draw: () => (
      <>
        <PointChargeField at={CENTER} />
        <Animate>
          {(phase) => {
            const getPoint = (angle: number) =>
              movePoint(CENTER, getSurfaceRadius(angle, phase), angle);
            return (
              <>
                <Polygon points={samplePoints(getPoint, [0, 355], 72)} tint="teal" color="teal" />
                <Dots points={LINE_ANGLES.map(getPoint)} radius={4.5} color="yellow" />
                <Label at={getPoint(180)} side="left" gap={10} text="$A$" color="teal" />
              </>
            );
          }}
        </Animate>
        <Label at={movePoint(CENTER, 56, 0)} text="$Q_\text{enc}$" color="coral" />
        <Label at={[286, 46]} text="$\vec E$" color="link" />
        <Charge at={CENTER} sign="+" radius={15} />
      </>
    ),
  },

  cylinder: {
    description:
      'A cylinder of radius r and length L surrounds a long line of charge. Equal field arrows leave its curved side at right angles, and none pass through its ends.',
    draw: () => (
      <Group at={[175, 122]}>
        <Line from={[-156, 0]} to={[156, 0]} color="coral" strokeWidth={6} />
        <Cylinder from={[90, 0]} to={[-90, 0]} radius={52} color="teal" />
        {createRange(-140, 140, 8).map((x) => (
          <Charge key={x} at={[x, 0]} sign="+" radius={7} />
        ))}
        {createGrid([-66, -52], [66, 52], 4, 2).map((from, index) => (
          <Arrow key={index} from={from} length={42} angle={from[1] < 0 ? 90 : -90} color="link" />
        ))}
        <Label at={[88, -84]} text="$\vec E$" color="link" />
        <Label at={[140, 24]} text="$\lambda$" color="coral" />
        <Dimension from={[-122, 0]} to={[-122, -52]} color="teal" label="$r$" />
        <Dimension from={[-90, 106]} to={[90, 106]} color="teal" label="$L$" labelSide="below" />
      </Group>
    ),
  },

  pillbox: {
    description:
      'A box through a charged sheet has two field lines leaving each side. The same box at the surface of a metal has no field inside, and all four lines leave on the outer side.',
    draw: () => (
      <>
        <Rect from={[186, 50]} to={[262, 220]} fill="canvas" />
        {[111, 159].map((y) => (
          <DoubleArrow key={y} at={[92, y]} length={70} color="link" />
        ))}
        {createRange(99, 171, 4).map((y) => (
          <Arrow key={y} from={[262, y]} length={70} angle={0} color="yellow" strokeWidth={2} />
        ))}
        <Pillbox x={92} />
        <Pillbox x={262} />
        <Label at={[219, 202]} text="$E = 0$" color="foreground" size={16} />
        <Label at={[92, 30]} text="Thin sheet" color="foreground" size={14} />
        <Label at={[256, 30]} text="Metal surface" color="foreground" size={14} />
        <Label at={[92, 243]} text="$\Phi = 2EA$" color="link" />
        <Label at={[256, 243]} text="$\Phi = EA$" color="yellow" />
      </>
    ),
  },

  example: {
    description:
      'A sphere of half the radius lies inside a charged ball. The graph below shows the field rising in a straight line to 18 kilonewtons per coulomb at the surface, then falling as an inverse square.',
    draw: () => {
      const center: Point = [86, 76];
      // The ball and the x axis share their origin and their scale.
      const unitsPerCm = 5.8;
      const plot = createPlot({
        x: [0, 38],
        y: [0, SURFACE_FIELD],
        left: center[0],
        right: center[0] + 38 * unitsPerCm,
        top: 160,
        bottom: 230,
      });
      return (
        <>
          <Circle at={center} radius={unitsPerCm * BALL_RADIUS} tint="coral" color="coral" />
          <Dots
            points={createRange(0.5, 63.5, 64).map((index) =>
              movePoint(center, 6.8 * Math.sqrt(index), GOLDEN_ANGLE * index),
            )}
            color="coral"
            radius={1.8}
          />
          <Circle
            at={center}
            radius={unitsPerCm * GAUSSIAN_RADIUS}
            tint="teal"
            color="teal"
            strokeWidth={2.5}
          />
          <Lines
            lines={[GAUSSIAN_RADIUS, BALL_RADIUS].map((radius) => [
              movePoint(center, unitsPerCm * radius, 0),
              plot.toCanvas(radius, getBallField(radius)),
            ])}
            dash="dotted"
            strokeWidth={1.5}
          />
          <Label at={[160, 52]} side="right" text="Whole ball: 20 nC" color="coral" size={14} />
          <Label at={[160, 80]} side="right" text="Enclosed: 2.5 nC" color="teal" size={14} />
          <Axes
            plot={plot}
            xTicks={[5, 10, 20, [30, '30 cm']]}
            yTicks={[
              [9, '9 kN/C'],
              [18, '18 kN/C'],
            ]}
          />
          <PlotCurve plot={plot} getY={getBallField} sampleCount={77} />
          <PlotPoint
            plot={plot}
            x={GAUSSIAN_RADIUS}
            y={getBallField(GAUSSIAN_RADIUS)}
            color="teal"
            hasGuides
          />
          <Label at={plot.toCanvas(25, 11)} text="$E \propto 1/r^2$" color="link" />
        </>
      );
    },
  },

  mistake: {
    description:
      'Field lines from a charge outside a sphere pass right through it. Four enter on the near side and the same four leave on the far side.',
    draw: () => {
      const source: Point = [80, 135];
      const [distance, radius] = [146, 72];
      const chords = createRange(-22.5, 22.5, 4).map((angle) => {
        const midpoint = movePoint(source, distance * cosDegrees(angle), angle);
        const halfLength = Math.sqrt(radius ** 2 - (distance * sinDegrees(angle)) ** 2);
        return {
          entry: movePoint(midpoint, -halfLength, angle),
          exit: movePoint(midpoint, halfLength, angle),
        };
      });
      return (
        <>
          <Circle at={movePoint(source, distance, 0)} radius={radius} tint="teal" color="teal" />
          <PointChargeField at={source} angles={createRange(7.5, 352.5, 24)} />
          <Charge at={source} sign="+" radius={15} />
          <Dots points={chords.map(({ entry }) => entry)} radius={5.5} color="blue" />
          <Dots points={chords.map(({ exit }) => exit)} radius={5.5} color="yellow" />
          <Label at={[184, 135]} text="4 in" color="blue" size={15} />
          <Label at={[268, 135]} text="4 out" color="yellow" size={15} />
        </>
      );
    },
  },

  limits: {
    description:
      'On a cylinder around a short charged rod, the field arrows have different lengths and cross the surface at different angles.',
    draw: () => {
      const elements = createRange(130, 220, 6).map((x): Point => [x, 135]);
      const field = createChargeField(elements.map((at) => ({ at, strength: 30000 })));
      const probes: Point[] = [
        ...createGrid([75, 94], [275, 176], 9, 2),
        ...createGrid([75, 121], [275, 149], 2, 2),
      ];
      return (
        <>
          <Rect from={[75, 94]} to={[275, 176]} tint="teal" color="teal" />
          <Rect from={[119, 124]} to={[231, 146]} cornerRadius={11} tint="coral" color="coral" />
          {elements.map((at) => (
            <Charge key={at[0]} at={at} sign="+" radius={7} />
          ))}
          {probes.map((from, index) => (
            <Arrow
              key={index}
              from={from}
              to={addVectors(from, field(from))}
              color="link"
              strokeWidth={2}
            />
          ))}
          <Label at={[231, 135]} side="right" text="$dq$" color="coral" />
          <Label at={[266, 42]} text="$\vec E$" color="link" />
        </>
      );
    },
  },
};
