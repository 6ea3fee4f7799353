import {
  AngleArc,
  Animate,
  Arrow,
  Axes,
  Ball,
  Bars,
  Circle,
  cosDegrees,
  createPlot,
  createRing,
  Curve,
  CurvedArrow,
  Dimension,
  Dot,
  Dots,
  Ellipse,
  getAngle,
  getLoopOpacity,
  getOscillation,
  getPingPong,
  getProgress,
  Ground,
  Group,
  Label,
  Line,
  movePoint,
  PlotArea,
  PlotCurve,
  PlotPoint,
  type Point,
  Polygon,
  Rect,
  RightAngle,
  samplePoints,
  type Scenes,
  sinDegrees,
  toDegrees,
} from '@/components/diagrams/kit';

import { Incline } from '../shared/Incline';

const FRICTION_COEFFICIENT = 0.3;
/** The elevation of the orthographic view of the gyroscope, in degrees. */
const VIEW_ELEVATION = 20;

/** `shapeFactor` is I/MR². The fastest shape is first. */
const SHAPES = [
  { name: 'Ball', shapeFactor: 2 / 5 },
  { name: 'Cylinder', shapeFactor: 1 / 2 },
  { name: 'Hoop', shapeFactor: 1 },
];

/** The acceleration down a slope, relative to that of the fastest shape. */
const getRelativeAcceleration = (shapeFactor: number) =>
  (1 + SHAPES[0].shapeFactor) / (1 + shapeFactor);

type RollerProps = { distance: number; radius: number; isHollow?: boolean };

/** A body that has rolled `distance` to the right along the x axis from the origin. */
function Roller({ distance, radius, isHollow = false }: RollerProps) {
  return (
    <Group at={[distance, -radius - 1]} angle={-toDegrees(distance / radius)}>
      <Circle
        at={[0, 0]}
        radius={radius - 2.5}
        color="brand"
        fill={isHollow ? 'canvas' : 'brand'}
        strokeWidth={5}
      />
      <Dot at={[0, radius - 3]} radius={Math.sqrt(radius) - 1} color="yellow" />
    </Group>
  );
}

/** Coordinates are relative to the gyroscope's pivot, and `depth` points away from the viewer. */
const projectPoint = (x: number, depth: number, height = 0): Point => [
  175 + x,
  116 - sinDegrees(VIEW_ELEVATION) * depth - cosDegrees(VIEW_ELEVATION) * height,
];

/** The wheel and its axle, with arrows for its weight, its angular momentum and the torque. */
function Gyroscope({ azimuth, spinAngle }: { azimuth: number; spinAngle: number }) {
  const [cosine, sine] = [cosDegrees(azimuth), sinDegrees(azimuth)];
  const getPoint = (along: number, across = 0, height = 0) =>
    projectPoint(along * cosine - across * sine, along * sine + across * cosine, height);
  const getRimPoint = (angle: number) =>
    getPoint(66, 42 * cosDegrees(angle), 42 * sinDegrees(angle));
  return (
    <>
      <Arrow from={getPoint(66)} length={80} angle={-90} color="coral" />
      <Line from={getPoint(0)} to={getPoint(66)} color="muted" strokeWidth={4} />
      <Polygon
        points={samplePoints(getRimPoint, [0, 350], 36)}
        tint="brand"
        color="brand"
        strokeWidth={6}
      />
      <Dot at={getRimPoint(spinAngle)} radius={4} />
      <Arrow from={getPoint(66)} to={getPoint(134)} color="link" />
      <Arrow from={getPoint(134)} to={getPoint(134, 62)} color="yellow" />
    </>
  );
}

export const angularMomentumRollingDiagrams: Scenes = {
  spin: {
    description:
      'Seen from above, a person on a swivel chair draws two weights in and spins faster. Bars show the moment of inertia falling and the spin rising, while their product stays fixed.',
    animation: { duration: 8, staticPhase: 0.06 },
    draw: () => (
      <>
        <Label at={[116, 250]} text="Seen from above" />
        <Circle at={[116, 135]} radius={88} dash="dotted" strokeWidth={1.5} />
        <Animate>
          {(phase) => {
            const spinRate = 0.5 + getPingPong(phase);
            // The integral of spinRate, scaled to three turns a loop.
            const angle = 3 * 360 * (phase - getOscillation(phase) / (4 * Math.PI));
            // I = 1/spinRate, of which the torso contributes 0.4 and the weights up to 1.6.
            const reach = 88 * Math.sqrt((1 / spinRate - 0.4) / 1.6);
            return (
              <>
                <Group at={[116, 135]} angle={angle}>
                  <CurvedArrow
                    at={[0, 0]}
                    radius={58}
                    angles={[90 - 44 * spinRate, 90 + 44 * spinRate]}
                    color="teal"
                  />
                  <Line from={[-reach, 0]} to={[reach, 0]} color="brand" strokeWidth={9} />
                  <Ellipse at={[0, 0]} radiusX={29} radiusY={16} fill="brand" />
                  <Dot at={[0, -3]} radius={12} color="muted" />
                  <Dots points={createRing([0, 0], reach, 2)} radius={10} color="coral" />
                </Group>
                <Bars
                  from={[226, 60]}
                  to={[336, 212]}
                  maximum={2}
                  bars={[
                    { value: 1 / spinRate, color: 'coral', label: '$I$' },
                    { value: spinRate, color: 'teal', label: '$\\omega$' },
                    { value: 1, color: 'link', label: '$L$' },
                  ]}
                />
              </>
            );
          }}
        </Animate>
      </>
    ),
  },

  particle: {
    description:
      'A free particle passes a fixed point in a straight line. Its distance and its angle both change, but r sine theta, the distance to its path, does not.',
    animation: { duration: 5, staticPhase: 0.88 },
    draw: () => {
      const origin: Point = [104, 228];
      return (
        <>
          <Line from={[18, 92]} to={[332, 92]} dash="dashed" strokeWidth={1.5} />
          <Line from={origin} to={[104, 92]} color="link" strokeWidth={3} />
          <RightAngle at={[104, 92]} angle={180} />
          <Label at={[104, 160]} text="$r\sin\theta$" side="left" color="link" />
          <Animate>
            {(phase) => {
              const position: Point = [104 + 160 * phase, 92];
              const direction = getAngle(origin, position);
              return (
                <Group opacity={getLoopOpacity(phase)}>
                  <Polygon points={[origin, [104, 92], position]} tint="link" />
                  <Line from={position} to={movePoint(position, 62, direction)} dash="dotted" />
                  <AngleArc at={position} angles={[0, direction]} label="$\theta$" />
                  <Arrow
                    from={origin}
                    to={movePoint(position, -14, direction)}
                    color="muted"
                    label="$r$"
                    labelAt={0.5}
                    labelSide="below-right"
                  />
                  <Arrow
                    from={position}
                    length={66}
                    angle={0}
                    color="teal"
                    label="$mv$"
                    labelAt={0.65}
                    labelSide="below"
                    labelGap={10}
                  />
                  <Ball at={position} color="brand" radius={14} />
                </Group>
              );
            }}
          </Animate>
          <Dot at={origin} radius={5} />
          <Label at={origin} text="Fixed point" side="below" gap={11} />
        </>
      );
    },
  },

  gyroscope: {
    description:
      'A spinning wheel is held up at one end of its level axle. Its weight pulls down, but its angular momentum arrow sweeps around in a horizontal circle.',
    animation: { duration: 7, staticPhase: 0.91 },
    draw: () => (
      <>
        <Label at={[66, 28]} text="Weight $Mg$" color="coral" />
        <Label at={[175, 28]} text="Spin $L$" color="link" />
        <Label at={[284, 28]} text="Torque $\tau$" color="yellow" />
        <Ellipse at={[175, 236]} radiusX={46} radiusY={15} fill="canvas" color="outline" />
        <Line from={[175, 236]} to={projectPoint(0, 0)} strokeWidth={5} />
        <Ellipse
          at={projectPoint(0, 0)}
          radiusX={134}
          radiusY={134 * sinDegrees(VIEW_ELEVATION)}
          dash="dashed"
          strokeWidth={1.2}
        />
        <Animate>
          {(phase) => <Gyroscope azimuth={360 * phase} spinAngle={8 * 360 * phase} />}
        </Animate>
        <Dot at={projectPoint(0, 0)} radius={5} />
      </>
    ),
  },

  rolling: {
    description:
      'A wheel rolls, and a point on its rim comes straight down, stops and lifts off again. The top moves at twice the speed of the center, while the point on the ground is at rest.',
    animation: { duration: 5, staticPhase: 0.7 },
    draw: () => {
      const radius = 76;
      const contact: Point = [0, 0];
      const axle: Point = [0, -radius];
      const top: Point = [0, -2 * radius];
      return (
        <Group at={[160, 214]}>
          <Ground from={[-144, 0]} to={[174, 0]} />
          <Animate>
            {(phase) => {
              const distance = 150 * phase - 66;
              return (
                <Group opacity={getLoopOpacity(phase)}>
                  <Roller distance={distance} radius={radius} isHollow />
                  <Group at={[distance, -1]}>
                    <Polygon points={[contact, top, [84, -2 * radius]]} tint="teal" />
                    <Arrow
                      from={top}
                      length={84}
                      angle={0}
                      color="teal"
                      label="$2v$"
                      labelAt={0.7}
                    />
                    <Arrow
                      from={axle}
                      length={42}
                      angle={0}
                      color="teal"
                      label="$v$"
                      labelAt={0.5}
                    />
                    <CurvedArrow
                      at={axle}
                      radius={radius + 14}
                      angles={[140, 100]}
                      color="link"
                      label="$\omega$"
                    />
                    <Dots points={[contact, axle, top]} color="teal" radius={4} />
                    <Label at={[0, 24]} text="At rest" color="teal" />
                  </Group>
                </Group>
              );
            }}
          </Animate>
          <Curve
            getPoint={(angle) => [
              radius * angle - (radius - 3) * Math.sin(angle),
              (radius - 3) * Math.cos(angle) - radius - 1,
            ]}
            range={[-0.87, 1.1]}
            color="yellow"
            dash="dotted"
            strokeWidth={2}
          />
        </Group>
      );
    },
  },

  slope: {
    description:
      'A wheel on a slope. The downhill part of its weight acts at the center, a distance R from the surface. Friction acts along the surface, on a line through the fixed point O.',
    draw: () => (
      <>
        <Incline foot={movePoint([20, 134], 332, -20)} top={[20, 134]} />
        <Group at={[20, 134]} angle={-20}>
          <Circle at={[120, -59]} radius={56} tint="brand" color="brand" strokeWidth={5} />
          <Line from={[120, -59]} to={[120, 0]} color="link" strokeWidth={3} />
          <Label at={[120, -30]} text="$R$" side={180} color="link" />
          <Arrow
            from={[120, -59]}
            length={108}
            angle={0}
            color="coral"
            label="$Mg\sin\theta$"
            labelSide={90}
            labelGap={14}
          />
          <Arrow
            from={[120, 0]}
            length={54}
            angle={180}
            color="blue"
            label="$f$"
            labelSide={270}
            labelGap={12}
          />
          <CurvedArrow
            at={[120, -59]}
            radius={72}
            angles={[150, 90]}
            color="teal"
            label="$\omega$"
          />
          <Dots
            points={[
              [120, -59],
              [270, 0],
            ]}
            color="foreground"
            radius={4.5}
          />
          <Label at={[270, 0]} text="$O$" side={70} gap={10} color="foreground" />
        </Group>
      </>
    ),
  },

  race: {
    description:
      'A ball, a cylinder and a hoop roll down identical 15 degree ramps. The ball finishes just ahead of the cylinder, and the hoop is far behind.',
    animation: { duration: 4, staticPhase: 0.85 },
    draw: () => (
      <>
        {SHAPES.map(({ name, shapeFactor }, index) => (
          <Group key={name} at={[80, 52 + 66 * index]} angle={-15}>
            <Rect from={[0, 0]} to={[262, 5]} fill="outline" />
            <Line from={[236, 0]} to={[236, -44]} color="yellow" dash="dashed" strokeWidth={1.5} />
            <Label at={[-4, -12]} text={name} side={195} color="foreground" />
            <Animate>
              {(phase) => (
                <Group at={[18, 0]} opacity={getLoopOpacity(phase)}>
                  <Roller
                    distance={
                      218 * getRelativeAcceleration(shapeFactor) * getProgress(phase, 0.1, 0.7) ** 2
                    }
                    radius={17}
                    isHollow={shapeFactor === 1}
                  />
                </Group>
              )}
            </Animate>
          </Group>
        ))}
        <Label at={[312, 54]} text="2.0 m" color="yellow" />
      </>
    ),
  },

  energy: {
    description:
      'Four bars of equal length split the same energy between travel and spin. Spin takes none for a sliding block, 29 percent for a ball, 33 for a cylinder and 50 for a hoop.',
    draw: () => (
      <>
        <Dimension from={[92, 42]} to={[328, 42]} color="blue" label="$Mgh$" />
        {[{ name: 'Ice cube', shapeFactor: 0 }, ...SHAPES].map(({ name, shapeFactor }, index) => {
          const split = 236 / (1 + shapeFactor);
          const travelPct = Math.round(100 / (1 + shapeFactor));
          return (
            <Group key={name} at={[92, 78 + 50 * index]}>
              <Label at={[0, 0]} text={name} side="left" gap={12} />
              <Rect from={[0, -18]} to={[split, 18]} fill="teal" />
              <Label at={[4, 0]} text={`Travel ${travelPct}%`} side="right" color="canvas" />
              {shapeFactor > 0 && (
                <>
                  <Rect from={[split + 2, -18]} to={[236, 18]} fill="link" />
                  <Label at={[(split + 238) / 2, 0]} text="Spin" color="canvas" />
                </>
              )}
            </Group>
          );
        })}
      </>
    ),
  },

  limits: {
    description:
      'As a slope steepens, the friction that a hoop needs rises and the friction available falls. With a coefficient of 0.30 they cross at 31 degrees, where it starts to slip.',
    draw: () => {
      const plot = createPlot({ x: [0, 60], y: [0, 0.45] });
      // The friction on a hoop, in units of Mg.
      const getRequiredFriction = (angle: number) => sinDegrees(angle) / 2;
      const getMaximumFriction = (angle: number) => FRICTION_COEFFICIENT * cosDegrees(angle);
      const slipAngle = toDegrees(Math.atan(2 * FRICTION_COEFFICIENT));
      return (
        <>
          <PlotArea
            plot={plot}
            getY={getMaximumFriction}
            getBaseY={getRequiredFriction}
            range={[0, slipAngle]}
            color="blue"
          />
          <PlotArea
            plot={plot}
            getY={getMaximumFriction}
            getBaseY={getRequiredFriction}
            range={[slipAngle, 60]}
            color="coral"
          />
          <Axes
            plot={plot}
            xLabel="Slope"
            yLabel="Friction $f/Mg$"
            xTicks={[
              [slipAngle, '31°'],
              [60, '60°'],
            ]}
            yTicks={[0.2, 0.4]}
          />
          <PlotCurve plot={plot} getY={getRequiredFriction} color="coral" />
          <PlotCurve plot={plot} getY={getMaximumFriction} color="blue" />
          <PlotPoint plot={plot} x={slipAngle} y={getRequiredFriction(slipAngle)} />
          <Label at={plot.toCanvas(11, 0.335)} text="Available" color="blue" />
          <Label at={plot.toCanvas(42, 0.41)} text="Needed" color="coral" />
          <Label at={plot.toCanvas(10, 0.2)} text="Rolls" color="foreground" />
          <Label at={plot.toCanvas(51, 0.28)} text="Slips" color="foreground" />
        </>
      );
    },
  },
};
