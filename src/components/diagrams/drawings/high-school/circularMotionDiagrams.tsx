import {
  AngleArc,
  Animate,
  Arc,
  Arrow,
  Ball,
  Block,
  Circle,
  cosDegrees,
  CrossMark,
  CurvedArrow,
  Dimension,
  Dot,
  getLoopOpacity,
  getMidpoint,
  getProgress,
  Ground,
  Group,
  type Interval,
  Label,
  Line,
  movePoint,
  Path,
  type Point,
  Polygon,
  Polyline,
  sampleArc,
  type Scenes,
  Sector,
  toRadians,
} from '@/components/diagrams/kit';

import { CoasterCar } from '../shared/CoasterCar';
import { Incline } from '../shared/Incline';

const CENTER: Point = [175, 135];

const SPEED_CASES = [
  { x: 90, speedRatio: 1, speedLabel: 'Speed $v$', forceLabel: 'Force $F$' },
  { x: 252, speedRatio: 2, speedLabel: 'Speed $2v$', forceLabel: 'Force $4F$' },
];

/** A top view, with the hood toward the top of the canvas. */
function OverheadCar() {
  return (
    <>
      <Block at={[0, 0]} width={26} height={50} />
      <Path d="M-10 -12Q0 -17 10 -12L8 -4H-8ZM-8 13H8L9 18H-9Z" fill="onBrand" opacity={0.75} />
    </>
  );
}

/** A rear view, whose tires touch the road 26 below the origin. */
function CarRear() {
  const bodyCorners: Point[] = [
    [-35, 15],
    [-35, -9],
    [-23, -29],
    [23, -29],
    [35, -9],
    [35, 15],
  ];
  return (
    <>
      <Path d="M-24 12V20M24 12V20" color="muted" strokeWidth={11} />
      <Polygon points={bodyCorners} cornerRadius={6} fill="brand" />
      <Path
        d="M-25 -11L-18 -23H18L25 -11ZM-30 0H-19V5H-30ZM19 0H30V5H19Z"
        fill="onBrand"
        opacity={0.4}
      />
    </>
  );
}

export const circularMotionDiagrams: Scenes = {
  release: {
    description:
      'Seen from above, a ball whirls on a string that pulls it toward the center. When the string is released, the ball leaves in a straight line along the tangent.',
    animation: { duration: 5, staticPhase: 0.9 },
    draw: () => {
      const center: Point = [122, 146];
      const radius = 94;
      const releasePoint = movePoint(center, radius, 90);
      const releasePhase = 0.8;
      return (
        <>
          <Circle at={center} radius={radius} strokeWidth={1.5} opacity={0.6} />
          <Dot at={center} color="muted" />
          <Animate>
            {(phase) => {
              const turnCount = phase / releasePhase;
              const angle = 90 - 360 * Math.min(turnCount, 1);
              const stringEnd = movePoint(center, radius, angle);
              const flightDistance = 2 * Math.PI * radius * Math.max(turnCount - 1, 0);
              const at = movePoint(stringEnd, flightDistance, 0);
              const fade = getProgress(phase, releasePhase, releasePhase + 0.03);
              return (
                <Group opacity={getLoopOpacity(phase)}>
                  <Group opacity={1 - 0.6 * fade}>
                    <Line from={center} to={stringEnd} color="muted" strokeWidth={1.5} />
                    <Arrow from={stringEnd} length={54} angle={angle + 180} color="blue" />
                    <Ball at={stringEnd} color="link" />
                  </Group>
                  <Line from={stringEnd} to={at} color="teal" dash="dotted" />
                  <Arrow from={at} length={58} angle={angle - 90} color="teal" />
                  <Ball at={at} color="link" />
                  <Label
                    at={releasePoint}
                    text="Released"
                    side="above"
                    gap={20}
                    color="foreground"
                    opacity={fade}
                  />
                </Group>
              );
            }}
          </Animate>
          <Label at={[332, 214]} text="Velocity" side="left" gap={0} color="teal" />
          <Label at={[332, 238]} text="Pull of the string" side="left" gap={0} color="blue" />
        </>
      );
    },
  },

  carousel: {
    description:
      'Three riders sit along one spoke of a turning carousel. All sweep the same angle, so their velocity arrows grow in proportion to their distance from the center.',
    animation: { duration: 7, staticPhase: 0 },
    draw: () => (
      <>
        <Circle at={CENTER} radius={112} fill="canvas" color="outline" />
        <Animate>
          {(phase) => (
            <Group at={CENTER} angle={360 * phase}>
              <Sector at={[0, 0]} radius={112} angles={[-45, 0]} tint="link" />
              <Line from={[0, 0]} to={[112, 0]} />
              <CurvedArrow
                at={[0, 0]}
                radius={50}
                angles={[120, 240]}
                color="yellow"
                label="$\omega$"
              />
              {[32, 64, 96].map((radius) => (
                <Group key={radius} at={[radius, 0]}>
                  <Arrow
                    from={[0, 0]}
                    length={0.8 * radius}
                    angle={90}
                    color="teal"
                    label={radius === 64 ? '$v$' : ''}
                  />
                  <Ball at={[0, 0]} radius={8} color="link" />
                </Group>
              ))}
            </Group>
          )}
        </Animate>
        <Dot at={CENTER} color="muted" />
      </>
    ),
  },

  triangles: {
    description:
      'Two velocities a moment apart have the same length but different directions. Placed tail to tail, they form a triangle with the same shape as the slice between the two radii, and their difference points toward the center.',
    draw: () => {
      const center: Point = [104, 240];
      const radius = 168;
      const angles = [108, 72];
      const speedLength = 84;
      const positions = angles.map((angle) => movePoint(center, radius, angle));
      const tail: Point = [206, 190];
      const tips = angles.map((angle) => movePoint(tail, speedLength, angle - 90));
      return (
        <>
          <Arc at={center} radius={radius} angles={[44, 121]} strokeWidth={1.5} />
          <Polygon points={[center, ...positions]} tint="link" color="link" strokeWidth={1.5} />
          <Label
            at={getMidpoint(center, positions[0])}
            text="$r$"
            side="left"
            gap={11}
            color="link"
          />
          <Label
            at={getMidpoint(center, positions[1])}
            text="$r$"
            side="right"
            gap={11}
            color="link"
          />
          <Label
            at={getMidpoint(positions[0], positions[1])}
            text="$v\,\Delta t$"
            side="below"
            color="link"
          />
          <Polygon points={[tail, ...tips]} tint="teal" />
          {angles.map((angle, index) => (
            <Group key={angle}>
              <Arrow
                from={positions[index]}
                length={speedLength}
                angle={angle - 90}
                color="teal"
                label="$v$"
                labelAt={0.6}
              />
              <Ball at={positions[index]} radius={9} color="link" />
              <Arrow
                from={tail}
                to={tips[index]}
                color="teal"
                label="$v$"
                labelAt={0.5}
                labelSide={index === 0 ? 'above' : 'below'}
                labelGap={10}
              />
            </Group>
          ))}
          <Arrow from={tips[0]} to={tips[1]} color="yellow" label="$\Delta v$" labelAt={0.5} />
          <Dot at={center} color="muted" />
        </>
      );
    },
  },

  'double-speed': {
    description:
      'Two equal balls travel around equal circles. The second moves twice as fast, and the inward force on it is four times as large.',
    animation: { duration: 7, staticPhase: 0.125 },
    draw: () => (
      <>
        {SPEED_CASES.map(({ x, speedRatio, speedLabel, forceLabel }) => (
          <Group key={x} at={[x, 116]}>
            <Circle at={[0, 0]} radius={66} strokeWidth={1.5} fill="canvas" color="outline" />
            <Label at={[0, 102]} text={speedLabel} color="teal" size={15} />
            <Label at={[0, 126]} text={forceLabel} color="blue" size={15} />
            <Animate>
              {(phase) => (
                <Group angle={360 * speedRatio * phase}>
                  <Arrow from={[66, 0]} length={29 * speedRatio} angle={90} color="teal" />
                  <Arrow from={[57, 0]} length={14 * speedRatio ** 2} angle={180} color="blue" />
                  <Dot at={[66, 0]} radius={9} color="link" />
                </Group>
              )}
            </Animate>
          </Group>
        ))}
      </>
    ),
  },

  bend: {
    description:
      'Seen from above, a car rounds a bend of radius 50 meters at 15 meters per second. Friction from the road points toward the center of the bend.',
    animation: { duration: 4, staticPhase: 0.6 },
    draw: () => {
      const center: Point = [70, 228];
      const radius = 180;
      const roadAngles: Interval = [-6, 104];
      return (
        <>
          <Polygon
            points={[
              ...sampleArc(center, radius + 28, roadAngles),
              ...sampleArc(center, radius - 28, roadAngles).reverse(),
            ]}
            fill="canvas"
            color="outline"
          />
          <Dimension
            from={center}
            to={movePoint(center, radius, 0)}
            label="50 m"
            labelSide="below"
          />
          <Dot at={center} color="muted" />
          <Label at={[284, 52]} text="15 m/s" color="teal" size={15} />
          <Animate>
            {(phase) => {
              const angle = 14 + 56 * phase;
              return (
                <Group
                  at={movePoint(center, radius, angle)}
                  angle={angle}
                  opacity={getLoopOpacity(phase)}
                >
                  <Arrow from={[0, 0]} length={80} angle={90} color="teal" />
                  <Arrow from={[0, 0]} length={80} angle={180} color="blue" label="Friction" />
                  <OverheadCar />
                </Group>
              );
            }}
          </Animate>
        </>
      );
    },
  },

  bank: {
    description:
      'A car is seen from behind on a banked road. The normal force leans toward the center of the curve. Its vertical part balances the weight, and its horizontal part turns the car.',
    draw: () => {
      const bankAngle = 28;
      const weightLength = 96;
      const foot: Point = [56, 248];
      const top = movePoint(foot, 308, bankAngle);
      const center = movePoint(movePoint(foot, 190, bankAngle), 26, bankAngle + 90);
      const normalTip = movePoint(center, weightLength / cosDegrees(bankAngle), 90 + bankAngle);
      const corner = movePoint(center, weightLength, 90);
      return (
        <>
          <Incline foot={foot} top={top} />
          <AngleArc at={foot} angles={[0, bankAngle]} radius={54} label="$\theta$" />
          <Group at={center} angle={bankAngle}>
            <CarRear />
          </Group>
          <Line from={center} to={corner} color="muted" dash="dotted" />
          <Arrow
            from={corner}
            to={normalTip}
            color="blue"
            label="$mv^2/r$"
            labelAt={0}
            labelSide="right"
          />
          <Arrow from={center} to={normalTip} color="foreground" label="$N$" labelAt={0.7} />
          <Arrow
            from={center}
            length={weightLength}
            angle={-90}
            color="coral"
            label="$mg$"
            labelAt={0.75}
          />
          <Dot at={center} color="onBrand" />
          <Arrow
            from={[112, center[1]]}
            to={[24, center[1]]}
            color="muted"
            dash="dashed"
            label="To the center"
            labelAt={0.5}
            labelSide="above"
            labelGap={10}
          />
        </>
      );
    },
  },

  loop: {
    description:
      'A coaster car is upside down at the top of a loop. Only two forces act on it, its weight and the push of the track, and both point down toward the center.',
    draw: () => (
      <>
        <Ground from={[16, 248]} to={[334, 248]} />
        <Circle at={[175, 140]} radius={106} color="muted" strokeWidth={4} />
        <Dot at={[175, 140]} color="muted" />
        <Arrow from={[175, 54]} length={128} angle={180} color="teal" label="$v$" />
        <Arrow
          from={[155, 60]}
          length={66}
          angle={-90}
          color="coral"
          label="$mg$"
          labelAt={0.65}
          labelSide="left"
          labelGap={11}
        />
        <Arrow
          from={[195, 60]}
          length={46}
          angle={-90}
          color="blue"
          label="$N$"
          labelAt={0.7}
          labelGap={11}
        />
        <CoasterCar at={[175, 36]} angle={180} scale={1.6} />
        <CrossMark at={[175, 178]} />
        <Label at={[175, 204]} text="No third force" color="foreground" />
      </>
    ),
  },

  'speeding-up': {
    description:
      'A ball speeds up around a circle. Its acceleration has a steady part along the path and a growing part toward the center, so the total points ahead of the center.',
    animation: { duration: 4.5, staticPhase: 0.85 },
    draw: () => {
      const center: Point = [160, 236];
      const radius = 176;
      const tangentialLength = 58;
      return (
        <>
          <Arc at={center} radius={radius} angles={[14, 144]} strokeWidth={1.5} />
          <Dot at={center} color="muted" />
          <Label at={center} text="Center" side="right" gap={14} />
          <Animate>
            {(phase) => {
              const sweptAngle = 64 * (0.55 + 0.45 * phase) ** 2;
              // From rest, v²/r equals twice the tangential acceleration times the swept angle in radians.
              const inwardLength = 2 * tangentialLength * toRadians(sweptAngle);
              return (
                <Group
                  at={movePoint(center, radius, 138 - sweptAngle)}
                  angle={48 - sweptAngle}
                  opacity={getLoopOpacity(phase)}
                >
                  <Line from={[0, 0]} to={[0, radius]} strokeWidth={1} opacity={0.5} />
                  <Polyline
                    points={[
                      [tangentialLength, 0],
                      [tangentialLength, inwardLength],
                      [0, inwardLength],
                    ]}
                    dash="dotted"
                    strokeWidth={1.5}
                  />
                  <Arrow
                    from={[0, 0]}
                    to={[tangentialLength, 0]}
                    color="teal"
                    label="$a_t$"
                    labelAt={0.7}
                  />
                  <Arrow
                    from={[0, 0]}
                    to={[0, inwardLength]}
                    color="blue"
                    label="$a_c$"
                    labelAt={0.8}
                    labelSide={180}
                  />
                  <Arrow
                    from={[0, 0]}
                    to={[tangentialLength, inwardLength]}
                    color="yellow"
                    label="$a$"
                  />
                  <Ball at={[0, 0]} color="link" />
                </Group>
              );
            }}
          </Animate>
        </>
      );
    },
  },
};
