import {
  addVectors,
  AngleArc,
  Animate,
  Arrow,
  Axes,
  Circle,
  cosDegrees,
  createGrid,
  createPlot,
  createRing,
  createWireField,
  Curve,
  Dimension,
  Dot,
  Dots,
  FieldLines,
  getAngle,
  getLoopOpacity,
  getPingPong,
  Group,
  interpolateNumber,
  IntoPage,
  Label,
  Line,
  Lines,
  movePoint,
  OutOfPage,
  Path,
  PlotArea,
  PlotCurve,
  PlotPoint,
  type Point,
  Polygon,
  Ray,
  type RayProps,
  Rect,
  sampleArc,
  samplePoints,
  scaleVector,
  type Scenes,
  sinDegrees,
} from '@/components/diagrams/kit';

import { UniformField } from '../shared/UniformField';

const CENTER: Point = [175, 135];
/** Points north, and sets the unit of the wire's field at the compasses. */
const EARTH_FIELD: Point = [0, -1];

type WireSectionProps = { at: Point; isOutward?: boolean; radius?: number };

function WireSection({ at, isOutward = true, radius = 13 }: WireSectionProps) {
  return (
    <>
      <Dot at={at} radius={radius} color="canvas" />
      {isOutward ? (
        <OutOfPage at={at} radius={radius} color="teal" />
      ) : (
        <IntoPage at={at} radius={radius} color="teal" />
      )}
    </>
  );
}

/** A solenoid cut along its axis; its field points right. */
function SolenoidSection({ from, to, turnCount }: { from: Point; to: Point; turnCount: number }) {
  return createGrid(from, to, turnCount, 2).map((at, index) => (
    <WireSection key={index} at={at} isOutward={index < turnCount} radius={8} />
  ));
}

const createCables = (separation: number) =>
  [1, -1].map((strength) => ({
    at: movePoint(CENTER, (strength * separation) / 2, 180),
    strength,
  }));

function Cables({ separation }: { separation: number }) {
  return createCables(separation).map(({ at, strength }) => (
    <WireSection key={strength} at={at} isOutward={strength > 0} />
  ));
}

/** The field lines of a current that comes out of the page at CENTER. */
function CircularField({ radii, ...rayProps }: Omit<RayProps, 'points'> & { radii: number[] }) {
  return radii.map((radius) => (
    <Ray key={radius} points={sampleArc(CENTER, radius, [0, 360])} color="link" {...rayProps} />
  ));
}

export const sourcesOfMagneticFieldsDiagrams: Scenes = {
  compasses: {
    description:
      'Eight compasses surround a wire. With no current they point north. As a current out of the page grows, they turn to form a counterclockwise ring.',
    animation: { duration: 7, staticPhase: 0.5 },
    draw: () => {
      const compasses = createRing(CENTER, 92, 8, 22.5);
      return (
        <>
          <Animate>
            {(phase) => (
              <CircularField
                radii={[34, 56, 92]}
                strokeWidth={1.5}
                arrowsAt={[0.25, 0.75]}
                opacity={getPingPong(phase)}
              />
            )}
          </Animate>
          {compasses.map((at, index) => (
            <Circle key={index} at={at} radius={22} fill="canvas" color="outline" />
          ))}
          <WireSection at={CENTER} radius={15} />
          <Arrow
            from={[38, 84]}
            length={38}
            angle={90}
            color="muted"
            strokeWidth={2}
            label="North"
          />
          <Animate>
            {(phase) => {
              const field = createWireField([
                { at: CENTER, strength: 1200 * getPingPong(phase) ** 2 },
              ]);
              return compasses.map((at, index) => (
                <Group
                  key={index}
                  at={at}
                  angle={getAngle([0, 0], addVectors(field(at), EARTH_FIELD))}
                >
                  <Path d="M0 -5L18 0L0 5Z" fill="coral" />
                  <Path d="M0 -5L-18 0L0 5Z" fill="muted" />
                </Group>
              ));
            }}
          </Animate>
        </>
      );
    },
  },

  element: {
    description:
      'A short element of a curved wire carries current to the right. At a point a distance r away, at an angle theta above the current, its field comes out of the page.',
    draw: () => {
      const element: Point = [120, 186];
      const probe = movePoint(element, 184, 44);
      return (
        <>
          <Curve
            getPoint={(x) => [element[0] + x, element[1] + x ** 2 / 760]}
            range={[-98, 208]}
            color="outline"
            strokeWidth={7}
          />
          <Line from={element} to={movePoint(element, 168, 44)} color="blue" dash="dashed" />
          <Label at={movePoint(element, 116, 44)} side="above-left" text="$r$" color="blue" />
          <AngleArc at={element} angles={[0, 44]} radius={42} label="$\theta$" />
          <Arrow
            from={element}
            length={62}
            angle={44}
            color="blue"
            label="$\hat r$"
            labelAt={0.7}
            labelGap={11}
          />
          <Arrow
            from={movePoint(element, -22, 0)}
            length={50}
            angle={0}
            color="teal"
            strokeWidth={7}
            label="$I\,d\vec l$"
            labelAt={0.45}
            labelSide="below"
            labelGap={16}
          />
          <OutOfPage at={probe} radius={15} color="link" />
          <Label at={probe} side="right" gap={22} text="$d\vec B$" color="link" />
          <Label at={probe} side="above" gap={23} text="Out of the page" color="link" />
        </>
      );
    },
  },

  'straight-wire': {
    description:
      'An element slides along a straight wire below a fixed point. Its contribution to the field there traces a bell-shaped curve, whose area is the total field.',
    animation: { duration: 6, staticPhase: 0.7 },
    draw: () => {
      const probe: Point = [175, 40];
      const plot = createPlot({
        x: [-2.4, 2.4],
        y: [0, 1],
        left: 24,
        right: 326,
        top: 140,
        bottom: 228,
      });
      // The Biot–Savart integrand, with x in units of the distance from the wire to the probe.
      const getContribution = (x: number) => (1 + x ** 2) ** -1.5;
      return (
        <>
          <Line from={[20, 103]} to={[330, 103]} strokeWidth={6} />
          <Arrow from={[26, 126]} length={44} angle={0} color="teal" label="$I$" />
          <Line from={probe} to={[175, 100]} color="blue" />
          <Line from={[20, 228]} to={[330, 228]} strokeWidth={1.5} />
          <PlotCurve plot={plot} getY={getContribution} />
          <Label at={[175, 246]} text="Contribution of each element" color="link" />
          <Animate>
            {(phase) => {
              const x = interpolateNumber(-2.3, 2.3, phase);
              const marker = plot.toCanvas(x, getContribution(x));
              return (
                <Group opacity={getLoopOpacity(phase)}>
                  <PlotArea plot={plot} getY={getContribution} range={[-2.4, x]} sampleCount={41} />
                  <Line
                    from={probe}
                    to={[marker[0], 103]}
                    color="muted"
                    dash="dashed"
                    strokeWidth={1.5}
                  />
                  <Rect from={[marker[0] - 9, 97]} to={[marker[0] + 9, 109]} fill="teal" />
                  <Dot at={marker} radius={5.5} color="teal" />
                </Group>
              );
            }}
          </Animate>
          <Label at={[175, 78]} text="$r$" color="blue" backdrop="panel" />
          <Dot at={probe} radius={13} color="panel" />
          <OutOfPage at={probe} radius={13} color="link" />
          <Label at={probe} side={20} gap={20} text="$\vec B$" color="link" />
        </>
      );
    },
  },

  ampere: {
    description:
      'A point travels an irregular closed path around a wire. The field there always circles the wire, and is stronger where the path comes closer. The angle swept out reaches one full turn.',
    animation: { duration: 8, staticPhase: 0.16 },
    draw: () => {
      const getPoint = (angle: number) =>
        movePoint(CENTER, 98 + 28 * cosDegrees(2 * angle) + 10 * sinDegrees(3 * angle), angle);
      const field = createWireField([{ at: CENTER, strength: 4800 }]);
      return (
        <>
          <CircularField
            radii={[34, 62, 112]}
            strokeWidth={1.2}
            arrowsAt={[0.5, 0.75]}
            opacity={0.5}
          />
          <Ray
            points={samplePoints(getPoint, [0, 360], 91)}
            strokeWidth={2.5}
            arrowsAt={[0.4, 0.65, 0.9]}
          />
          <Animate>
            {(phase) => {
              const at = getPoint(360 * phase);
              return (
                <>
                  <Polygon
                    points={[CENTER, ...samplePoints(getPoint, [0, 360 * phase], 61)]}
                    tint="yellow"
                  />
                  <Arrow from={at} to={addVectors(at, field(at))} color="link" strokeWidth={4} />
                  <Dot at={at} radius={6} color="yellow" />
                </>
              );
            }}
          </Animate>
          <WireSection at={CENTER} />
          <Label at={movePoint(CENTER, 23, 180)} text="$I$" color="teal" />
          <Arrow from={[16, 26]} length={22} angle={0} color="link" label="$\vec B$" />
          <Arrow from={[16, 246]} length={22} angle={0} color="yellow" label="$d\vec l$" />
        </>
      );
    },
  },

  solenoid: {
    description:
      'A solenoid is cut along its axis, with a uniform field inside. A rectangular path has one side of length ell inside the coil and encloses five turns.',
    draw: () => (
      <>
        <Rect from={[20, 104]} to={[330, 228]} tint="link" opacity={0.5} />
        <UniformField
          from={[20, 126]}
          to={[330, 207]}
          lineCount={4}
          strokeWidth={1.5}
          arrowsAt={[0.13, 0.87]}
        />
        <SolenoidSection from={[31, 104]} to={[319, 228]} turnCount={13} />
        <Ray
          points={[
            [235, 166],
            [235, 58],
            [115, 58],
            [115, 166],
          ]}
          dash="dashed"
          arrowsAt={[0.26, 0.5, 0.74]}
        />
        <Arrow from={[115, 166]} to={[235, 166]} color="yellow" strokeWidth={4} />
        <Dimension from={[115, 42]} to={[235, 42]} label="$\ell$" color="yellow" />
        <Label at={[58, 62]} text="$B \approx 0$" color="link" />
        <Label at={[288, 76]} text="$n\ell$ turns" color="teal" />
      </>
    ),
  },

  example: {
    description:
      'Field lines circle two cables with opposite currents in opposite directions. Between the cables they all point up and add to 1.2 millitesla.',
    draw: () => {
      const field = createWireField(createCables(140));
      const bounds = { left: 16, top: 18, right: 334, bottom: 220 };
      const createStarts = (offsets: number[]) =>
        offsets.flatMap((offset) => createRing(CENTER, offset, 2));
      return (
        <>
          <FieldLines
            field={field}
            starts={createStarts([10, 22, 34, 46])}
            bounds={bounds}
            arrowsAt={[0.25]}
          />
          <FieldLines
            field={field}
            starts={createStarts([10, 22])}
            bounds={bounds}
            arrowsAt={[]}
            isReversed
          />
          <Cables separation={140} />
          <Arrow
            from={CENTER}
            length={92}
            angle={90}
            color="yellow"
            strokeWidth={4}
            label="1.2 mT"
          />
          <Dot at={CENTER} radius={5} color="yellow" />
          <Dimension from={[105, 230]} to={[245, 230]} label="10 cm" labelSide="below" />
          <Label at={[56, 240]} text="150 A out" color="teal" />
          <Label at={[292, 240]} text="150 A in" color="teal" />
        </>
      );
    },
  },

  mistake: {
    description:
      'A circular path surrounds two opposite currents. The field on it is nowhere zero: it runs with the path on the left and against it on the right.',
    draw: () => {
      const field = createWireField(createCables(56));
      return (
        <>
          <Ray
            points={sampleArc(CENTER, 84, [0, 360])}
            arrowsAt={[0.2, 0.3, 0.7, 0.8]}
            dash="dashed"
          />
          <Cables separation={56} />
          {createRing(CENTER, 84, 12).map((from, index) => (
            <Arrow
              key={index}
              from={from}
              to={addVectors(from, scaleVector(field(from), 4000))}
              color="link"
              strokeWidth={2.5}
            />
          ))}
          <Dots points={createRing(CENTER, 84, 12)} />
          <Label at={[46, 135]} text="With" color="foreground" />
          <Label at={[304, 135]} text="Against" color="foreground" />
        </>
      );
    },
  },

  limits: {
    description:
      'The field along the axis of a real solenoid is nearly level in the middle, falls to about half at each end and fades away outside.',
    draw: () => {
      const [halfLength, radius] = [84, 26];
      const plot = createPlot({
        x: [0, 256],
        y: [0, 1],
        left: 64,
        right: 320,
        top: 128,
        bottom: 226,
      });
      const ends = [128 - halfLength, 128 + halfLength];
      // On the axis, B is half the difference of the cosines of the angles to the two rims.
      const getCosine = (distance: number) => distance / Math.hypot(distance, radius);
      const getField = (x: number) => (getCosine(x - ends[0]) - getCosine(x - ends[1])) / 2;
      return (
        <>
          <Lines
            lines={ends.map((x) => [[64 + x, 82], plot.toCanvas(x, 0)])}
            color="yellow"
            dash="dotted"
            strokeWidth={1.5}
          />
          <SolenoidSection
            from={[192 - halfLength, 56 - radius]}
            to={[192 + halfLength, 56 + radius]}
            turnCount={9}
          />
          <Arrow from={[72, 56]} to={[316, 56]} color="link" strokeWidth={2} />
          <PlotArea plot={plot} getY={getField} />
          <Axes
            plot={plot}
            xLabel="Position along the axis"
            yTicks={[
              [1, '$\\mu_0 nI$'],
              [0.5, 'Half'],
            ]}
            hasGrid
          />
          <PlotCurve plot={plot} getY={getField} />
          {ends.map((x) => (
            <PlotPoint key={x} plot={plot} x={x} y={getField(x)} />
          ))}
        </>
      );
    },
  },
};
