import {
  addVectors,
  AngleArc,
  Arrow,
  Ball,
  Car,
  cosDegrees,
  Curve,
  Dimension,
  Dot,
  getAngle,
  Ground,
  Group,
  intersectLines,
  Label,
  Line,
  Lines,
  movePoint,
  Person,
  type Point,
  Rect,
  scaleVector,
  type Scenes,
  tanDegrees,
} from '@/components/diagrams/kit';

import { Boat } from '../shared/Boat';
import { PositiveDirection } from '../shared/PositiveDirection';

/** `speed` is the length of the velocity arrow. */
const TRIP_PARTS = [
  { start: 24, end: 148, speed: 44, color: 'blue' },
  { start: 148, end: 326, speed: 88, color: 'link' },
] as const;

/** `speed` and `acceleration` are the lengths of their arrows. */
const VEHICLES = [
  { x: 78, speed: 100, acceleration: 30, color: 'brand' },
  { x: 272, speed: 46, acceleration: 56, color: 'blue' },
] as const;

export const kinematicsSituationsDiagrams: Scenes = {
  'constant-acceleration': {
    description:
      'A car on a straight road speeds up from velocity u to velocity v with acceleration a, covering a displacement s in a time t. Forward is positive.',
    draw: () => (
      <>
        <PositiveDirection at={[24, 36]} />
        <Ground from={[18, 190]} to={[332, 190]} />
        <Car at={[68, 190]} scale={1.25} opacity={0.45} />
        <Car at={[266, 190]} scale={1.25} />
        <Arrow from={[46, 132]} length={44} angle={0} color="teal" label="$u$" labelAt={0.5} />
        <Arrow from={[218, 132]} length={100} angle={0} color="teal" label="$v$" labelAt={0.5} />
        <Arrow from={[134, 82]} length={70} angle={0} color="yellow" label="$a$" labelAt={0.5} />
        <Dimension
          from={[68, 190]}
          to={[266, 190]}
          offset={-28}
          color="link"
          label="$s$ in time $t$"
        />
      </>
    ),
  },

  projectile: {
    description:
      'A ball launched at speed v sub 0 and angle theta follows a parabola of height H and range R. Later it is at x and y, moving at speed v. Up is positive, and gravity g points down.',
    draw: () => {
      const launch: Point = [30, 204];
      const launchAngle = 64;
      const launchSpeed = 90;
      const range = 280;
      const launchSlope = tanDegrees(launchAngle);
      const getPoint = (fraction: number): Point => [
        launch[0] + range * fraction,
        launch[1] - range * launchSlope * fraction * (1 - fraction),
      ];
      const ballFraction = 0.72;
      const ball = getPoint(ballFraction);
      const horizontalSpeed = launchSpeed * cosDegrees(launchAngle);
      const ballVelocity = scaleVector([1, launchSlope * (2 * ballFraction - 1)], horizontalSpeed);
      const apex = getPoint(0.5);
      return (
        <>
          <PositiveDirection at={[28, 70]} angle={90} />
          <Ground from={[18, launch[1]]} to={[332, launch[1]]} />
          <Curve getPoint={getPoint} dash="dashed" strokeWidth={2} />
          <AngleArc at={launch} angles={[0, launchAngle]} label="$\theta$" />
          <Arrow
            from={launch}
            length={launchSpeed}
            angle={launchAngle}
            color="teal"
            label="$v_0$"
            labelSide="above-left"
            labelGap={3}
          />
          <Dimension from={[apex[0], launch[1]]} to={apex} label="$H$" />
          <Dimension from={[ball[0], launch[1]]} to={ball} color="link" label="$y$" />
          <Dimension from={launch} to={[ball[0], launch[1]]} offset={-18} color="link" />
          <Label at={[ball[0], launch[1] + 18]} side="right" text="$x$" color="link" />
          <Dimension from={launch} to={getPoint(1)} offset={-36} label="$R$" labelGap={5} />
          <Arrow
            from={ball}
            to={addVectors(ball, ballVelocity)}
            color="teal"
            label="$v$"
            labelSide="right"
          />
          <Arrow
            from={[314, 28]}
            length={44}
            angle={-90}
            color="yellow"
            label="$g$"
            labelAt={0.5}
            labelSide="left"
          />
          <Ball at={ball} radius={10} color="brand" />
        </>
      );
    },
  },

  'vertical-throw': {
    description:
      'A ball thrown straight up at velocity u has slowed to velocity v at height y, and stops rising at height H above the hand. Up is positive, and gravity g points down.',
    draw: () => {
      const [releaseY, ballY, apexY] = [184, 104, 32];
      const launchSpeed = 56;
      const ballSpeed = launchSpeed * Math.sqrt((ballY - apexY) / (releaseY - apexY));
      return (
        <>
          <PositiveDirection at={[28, 70]} angle={90} />
          <Ground from={[40, 246]} to={[310, 246]} />
          <Lines
            lines={[
              [
                [150, releaseY],
                [270, releaseY],
              ],
              [
                [150, ballY],
                [215, ballY],
              ],
              [
                [150, apexY],
                [270, apexY],
              ],
            ]}
            dash="dotted"
            strokeWidth={1.5}
          />
          <Person at={[122, 246]} scale={1.25} armAngle={0} />
          <Arrow
            from={[150, releaseY]}
            length={launchSpeed}
            angle={90}
            color="teal"
            label="$u$"
            labelAt={0.6}
            labelSide="right"
          />
          <Arrow
            from={[150, ballY]}
            length={ballSpeed}
            angle={90}
            color="teal"
            label="$v$"
            labelAt={0.6}
            labelSide="right"
          />
          <Ball at={[150, releaseY]} radius={9} color="brand" />
          <Ball at={[150, ballY]} radius={9} color="brand" />
          <Ball at={[150, apexY]} radius={9} color="brand" opacity={0.5} />
          <Dimension from={[215, ballY]} to={[215, releaseY]} color="link" label="$y$" />
          <Dimension from={[270, apexY]} to={[270, releaseY]} label="$H$" />
          <Arrow from={[82, 84]} length={48} angle={-90} color="yellow" label="$g$" />
        </>
      );
    },
  },

  'two-part-trip': {
    description:
      'A car covers a distance d sub 1 at speed v sub 1, then a distance d sub 2 at a higher speed v sub 2. The whole trip is a distance d in a time t.',
    draw: () => (
      <>
        {TRIP_PARTS.map(({ start, end, speed, color }, index) => {
          const middle = (start + end) / 2;
          return (
            <Group key={start}>
              <Rect from={[start + 1, 140]} to={[end - 1, 148]} fill={color} />
              <Car at={[middle, 140]} scale={1.2} />
              <Arrow
                from={[middle - speed / 2, 80]}
                to={[middle + speed / 2, 80]}
                color="teal"
                label={`$v_${index + 1}$`}
                labelAt={0.5}
              />
              <Dimension
                from={[end, 168]}
                to={[start, 168]}
                color={color}
                label={`$d_${index + 1},\\ t_${index + 1}$`}
              />
            </Group>
          );
        })}
        <Line from={[148, 60]} to={[148, 140]} dash="dotted" strokeWidth={1.5} />
        <Dimension from={[326, 216]} to={[24, 216]} color="foreground" label="$d,\ t$" />
      </>
    ),
  },

  'skid-to-stop': {
    description:
      'A car keeps its speed v for a distance d sub r while the driver reacts. Friction f then stops it in a braking distance d. Together these make the total stopping distance.',
    draw: () => (
      <>
        <Ground from={[16, 146]} to={[334, 146]} />
        <Line from={[130, 145]} to={[274, 145]} color="coral" strokeWidth={4} />
        {[54, 150].map((x) => (
          <Group key={x}>
            <Car at={[x, 146]} opacity={0.5} />
            <Arrow
              from={[x - 28, 96]}
              length={58}
              angle={0}
              color="teal"
              label="$v$"
              labelAt={0.5}
            />
          </Group>
        ))}
        <Car at={[294, 146]} />
        <Label at={[54, 48]} text="Sees danger" />
        <Label at={[150, 48]} text="Brakes" />
        <Label at={[294, 48]} text="Stops" />
        <Arrow
          from={[246, 130]}
          length={48}
          angle={180}
          color="blue"
          label="$f$"
          labelAt={0.5}
          labelSide="above"
        />
        <Dimension from={[150, 174]} to={[54, 174]} color="link" label="$d_r$" />
        <Dimension from={[294, 174]} to={[150, 174]} color="coral" label="$d$" />
        <Dimension from={[294, 218]} to={[54, 218]} color="foreground" label="$d_\mathrm{total}$" />
      </>
    ),
  },

  'two-vehicles': {
    description:
      'Two cars start a distance d apart on one road. The rear one has velocity u sub 1 and acceleration a sub 1, and the front one has u sub 2 and a sub 2. Forward is positive.',
    draw: () => (
      <>
        <PositiveDirection at={[24, 36]} />
        <Ground from={[18, 196]} to={[332, 196]} />
        {VEHICLES.map(({ x, speed, acceleration, color }, index) => (
          <Group key={x} at={[x, 196]}>
            <Car at={[0, 0]} scale={1.25} color={color} />
            <Arrow
              from={[-speed / 2, -58]}
              length={speed}
              angle={0}
              color="teal"
              label={`$u_${index + 1}$`}
              labelAt={0.5}
            />
            <Arrow
              from={[-acceleration / 2, -102]}
              length={acceleration}
              angle={0}
              color="yellow"
              label={`$a_${index + 1}$`}
              labelAt={0.5}
            />
          </Group>
        ))}
        <Dimension from={[VEHICLES[1].x, 224]} to={[VEHICLES[0].x, 224]} color="link" label="$d$" />
      </>
    ),
  },

  'river-crossing': {
    description:
      'Seen from above, a boat heads at speed v sub b and an angle theta upstream of straight across a river of width w. The current v sub c adds to this to give its velocity v, and it lands a distance x downstream.',
    draw: () => {
      const [farBankY, nearBankY] = [52, 236];
      const start: Point = [150, nearBankY];
      const opposite: Point = [start[0], farBankY];
      const heading = 116;
      const headingTip = movePoint(start, 146, heading);
      const velocityTip = movePoint(headingTip, 148, 0);
      const landing = intersectLines(start, velocityTip, opposite, [0, farBankY]);
      return (
        <>
          <Rect
            from={[18, farBankY]}
            to={[332, nearBankY]}
            cornerRadius={0}
            tint="blue"
            opacity={0.6}
          />
          <Ground from={[332, farBankY]} to={[18, farBankY]} />
          <Ground from={[18, nearBankY]} to={[332, nearBankY]} />
          <Line from={start} to={opposite} dash="dotted" strokeWidth={1.5} />
          <Line from={velocityTip} to={landing} color="teal" dash="dashed" strokeWidth={1.5} />
          <AngleArc at={start} angles={[90, heading]} radius={68} label="$\theta$" />
          <AngleArc
            at={start}
            angles={[getAngle(start, landing), 90]}
            radius={56}
            color="teal"
            label="$\phi$"
          />
          <Arrow from={start} to={headingTip} color="link" label="$v_b$" labelAt={0.65} />
          <Arrow
            from={headingTip}
            to={velocityTip}
            color="foreground"
            label="$v_c$"
            labelAt={0.65}
          />
          <Arrow
            from={start}
            to={velocityTip}
            color="teal"
            label="$v$"
            labelAt={0.6}
            labelSide="below-right"
          />
          <Boat at={start} angle={heading} />
          <Dot at={landing} color="teal" />
          <Dimension from={opposite} to={landing} offset={18} color="foreground" label="$x$" />
          <Dimension from={[316, nearBankY]} to={[316, farBankY]} color="foreground" label="$w$" />
        </>
      );
    },
  },
};
