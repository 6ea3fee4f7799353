import {
  AngleArc,
  Arrow,
  Ball,
  Block,
  Circle,
  cosDegrees,
  CurvedArrow,
  Dimension,
  Dot,
  Dots,
  Ellipse,
  getMidpoint,
  Ground,
  Group,
  interpolatePoint,
  Label,
  Line,
  Lines,
  movePoint,
  Path,
  Planet,
  type Point,
  Polygon,
  type Scenes,
  Star,
} from '@/components/diagrams/kit';

import { Incline } from '../shared/Incline';
import { Satellite } from '../shared/Satellite';
import { SpinArrow } from '../shared/SpinArrow';

/** Arms out, then arms in. `arms` and `legs` are SVG path data. */
const SKATER_POSES = [
  {
    x: 98,
    arms: 'M-62 -102L-30 -96L0 -100L30 -96L62 -102',
    legs: 'M-4 -58L0 -4M4 -58L22 -36L36 -16',
    spinAngles: [215, 325],
  },
  {
    x: 258,
    arms: 'M-5 -78L-19 -82L-12 -100H12L19 -82L5 -78',
    legs: 'M-4 -58L0 -4M4 -58L10 -34L2 -16',
    spinAngles: [105, 345],
  },
] as const;

export const rotationSituationsDiagrams: Scenes = {
  'circular-motion': {
    description:
      'A mass m moves around a circle of radius r at angular speed omega. Its velocity v is along the tangent, and the force F sub c points to the center.',
    draw: () => {
      const center: Point = [168, 142];
      const radius = 106;
      const polarAngle = 22;
      const body = movePoint(center, radius, polarAngle);
      return (
        <>
          <Circle at={center} radius={radius} color="link" strokeWidth={22} opacity={0.15} />
          <Circle at={center} radius={radius} color="link" dash="dashed" />
          <Dimension from={movePoint(center, radius, 160)} to={center} label="$r$" />
          <Dot at={center} />
          <CurvedArrow
            at={center}
            radius={40}
            angles={[215, 325]}
            color="yellow"
            label="$\omega$"
          />
          <Arrow
            from={body}
            length={76}
            angle={polarAngle + 180}
            color="blue"
            label="$F_c$"
            labelAt={0.75}
            labelSide="above-left"
          />
          <Arrow
            from={body}
            length={80}
            angle={polarAngle + 90}
            color="teal"
            label="$v$"
            labelAt={0.8}
            labelSide="right"
            labelGap={12}
          />
          <Ball at={body} radius={17} color="brand" label="$m$" />
        </>
      );
    },
  },

  'circular-orbit': {
    description:
      'A satellite of mass m circles a planet of mass M and radius R at speed v, pulled inward by a force F. The orbit radius r is the planet radius plus the altitude h.',
    draw: () => {
      const center: Point = [170, 138];
      const orbitRadius = 114;
      const polarAngle = 30;
      const satellite = movePoint(center, orbitRadius, polarAngle);
      return (
        <>
          <Circle at={center} radius={orbitRadius} color="link" dash="dashed" />
          <Planet at={center} radius={46} />
          <Label at={[170, 84]} side="above" text="$M$" color="blue" />
          <Lines
            lines={[
              [center, [240, 138]],
              [
                [170, 184],
                [240, 184],
              ],
            ]}
            color="muted"
            dash="dotted"
            strokeWidth={1.5}
          />
          <Dimension from={[236, 138]} to={[236, 184]} label="$R$" />
          <Dimension from={[170, 184]} to={[170, 252]} label="$h$" />
          <Arrow
            from={center}
            length={orbitRadius}
            angle={180}
            strokeWidth={1.5}
            label="$r$"
            labelAt={0.7}
            labelSide="above"
          />
          <Dot at={center} radius={3} />
          <Arrow
            from={satellite}
            length={54}
            angle={polarAngle + 180}
            color="coral"
            label="$F$"
            labelAt={0.9}
            labelSide="below-right"
          />
          <Arrow
            from={satellite}
            length={68}
            angle={polarAngle + 90}
            color="teal"
            label="$v$"
            labelAt={0.8}
            labelSide="right"
            labelGap={14}
          />
          <Satellite at={satellite} scale={1.2} angle={polarAngle + 45} />
          <Label at={satellite} side="right" gap={20} text="$m$" color="link" />
        </>
      );
    },
  },

  'elliptical-orbit': {
    description:
      'A body follows an ellipse of semi-major axis a with a mass M at one focus. It is fastest, v sub p, at the nearest distance r sub p, and slowest, v sub a, at the farthest distance r sub a.',
    draw: () => {
      const semiMajorAxis = 140;
      const eccentricity = 0.6;
      const focus: Point = [-semiMajorAxis * eccentricity, 0];
      const periapsis: Point = [-semiMajorAxis, 0];
      const apoapsis: Point = [semiMajorAxis, 0];
      const periapsisSpeed = 116;
      const apoapsisSpeed = (periapsisSpeed * (1 - eccentricity)) / (1 + eccentricity);
      return (
        <Group at={[178, 135]}>
          <Ellipse
            at={[0, 0]}
            radiusX={semiMajorAxis}
            radiusY={semiMajorAxis * Math.sqrt(1 - eccentricity ** 2)}
            color="link"
            dash="dashed"
          />
          <Dimension
            from={periapsis}
            to={focus}
            offset={-28}
            color="coral"
            label="$r_p$"
            labelSide="below-right"
          />
          <Dimension from={focus} to={apoapsis} offset={-28} color="blue" label="$r_a$" />
          <Line from={periapsis} to={[0, 0]} dash="dotted" strokeWidth={1.5} />
          <Dimension from={[0, 0]} to={apoapsis} label="$a$" />
          <Star at={focus} radius={15} />
          <Label at={focus} text="$M$" color="scrim" />
          <Arrow
            from={periapsis}
            length={periapsisSpeed}
            angle={-90}
            color="teal"
            label="$v_p$"
            labelAt={0.9}
          />
          <Arrow
            from={apoapsis}
            length={apoapsisSpeed}
            angle={90}
            color="teal"
            label="$v_a$"
            labelSide={65}
          />
          <Dots points={[periapsis, apoapsis]} radius={7} color="blue" />
        </Group>
      );
    },
  },

  'rotating-body': {
    description:
      'A force F along the rim of a wheel of radius R and moment of inertia I turns it through an angle theta, at angular velocity omega. Counterclockwise is positive.',
    draw: () => {
      const center: Point = [165, 144];
      const radius = 88;
      return (
        <>
          <Circle at={center} radius={radius} tint="link" color="brand" strokeWidth={8} />
          <AngleArc at={center} angles={[0, 60]} radius={40} label="$\theta$" />
          <Line from={center} to={movePoint(center, radius, 0)} dash="dashed" strokeWidth={1.5} />
          <Line from={center} to={movePoint(center, radius, 60)} color="yellow" />
          <Dot at={movePoint(center, radius, 60)} radius={6} color="yellow" />
          <Dimension
            from={movePoint(center, radius, -90)}
            to={center}
            color="foreground"
            label="$R$"
          />
          <Dot at={center} radius={7} />
          <Label at={[122, 116]} text="$I$" color="link" />
          <Arrow
            from={movePoint(center, radius, -90)}
            length={112}
            angle={0}
            color="blue"
            label="$F$"
          />
          <CurvedArrow
            at={center}
            radius={radius + 20}
            angles={[5, 60]}
            color="teal"
            label="$\omega,\ \alpha$"
          />
          <CurvedArrow
            at={[42, 44]}
            radius={19}
            angles={[-50, 210]}
            color="muted"
            strokeWidth={1.5}
          />
          <Label at={[42, 44]} text="$+$" />
        </>
      );
    },
  },

  'rolling-downhill': {
    description:
      'A round body of mass M and radius R rolls from rest a distance s down a slope of angle theta, losing height h. It ends with speed v and angular speed omega.',
    draw: () => {
      const foot: Point = [330, 244];
      const slope = 26;
      const uphillAngle = 180 - slope;
      const radius = 28;
      const [start, end] = [296, 104].map((distance) => movePoint(foot, distance, uphillAngle));
      const [startCenter, endCenter] = [start, end].map((point) =>
        movePoint(point, radius + 2, 90 - slope),
      );
      return (
        <>
          <Incline foot={foot} top={movePoint(foot, 340, uphillAngle)} />
          <AngleArc at={foot} angles={[uphillAngle, 180]} radius={52} label="$\theta$" />
          <Line from={[start[0], end[1]]} to={end} dash="dotted" strokeWidth={1.5} />
          <Dimension from={[start[0], end[1]]} to={start} color="blue" label="$h$" />
          <Dimension from={start} to={end} offset={70} color="link" label="$s$" />
          <Circle at={startCenter} radius={radius} tint="link" color="link" />
          <Dimension from={startCenter} to={movePoint(startCenter, radius, 0)} color="foreground" />
          <Label
            at={movePoint(startCenter, radius, 0)}
            side="right"
            text="$R$"
            color="foreground"
          />
          <Arrow
            from={endCenter}
            length={80}
            angle={-slope}
            color="teal"
            label="$v$"
            labelSide="above-right"
            labelGap={4}
          />
          <Ball at={endCenter} radius={radius + 1} color="brand" label="$M$" />
          <CurvedArrow
            at={endCenter}
            radius={39}
            angles={[52, -6]}
            color="yellow"
            label="$\omega$"
          />
        </>
      );
    },
  },

  'spinning-skater': {
    description:
      'A skater with arms out has a large moment of inertia I sub 1 and spins slowly at omega sub 1. With arms in, the moment of inertia I sub 2 is smaller and the spin omega sub 2 is faster.',
    draw: () => (
      <>
        <Ellipse at={[175, 216]} radiusX={156} radiusY={17} tint="blue" />
        {SKATER_POSES.map(({ x, arms, legs, spinAngles }, index) => (
          <Group key={x} at={[x, 214]}>
            <Line from={[0, -190]} to={[0, 0]} dash="dotted" strokeWidth={1.5} />
            <Path d={legs} color="muted" strokeWidth={9} />
            <Path d="M0 -96V-64" color="coral" strokeWidth={22} />
            <Path d={arms} color="link" strokeWidth={8} />
            <Dot at={[0, -122]} radius={12} color="link" />
            <SpinArrow at={[0, -160]} radius={34} angles={spinAngles} />
            <Label at={[-38, -166]} side="left" text={`$\\omega_${index + 1}$`} color="teal" />
            <Label at={[0, 34]} text={`$I_${index + 1}$`} color="link" />
          </Group>
        ))}
        <Arrow from={[172, 160]} to={[212, 160]} color="muted" dash="dashed" />
      </>
    ),
  },

  gyroscope: {
    description:
      'A wheel of mass M spins at omega on a level axle, a distance r from a pivot. Its angular momentum L points along the axle, and its weight makes the axle sweep around at the rate capital omega.',
    draw: () => (
      <>
        <Ground from={[34, 240]} to={[134, 240]} />
        <Line from={[84, 24]} to={[84, 132]} dash="dotted" strokeWidth={1.5} />
        <Polygon
          points={[
            [84, 132],
            [100, 239],
            [68, 239],
          ]}
          fill="canvas"
          color="outline"
        />
        <SpinArrow at={[84, 86]} radius={40} angles={[110, 345]} color="yellow" />
        <Label at={[42, 84]} side="left" text="$\Omega$" color="yellow" />
        <Line from={[84, 132]} to={[210, 132]} color="muted" strokeWidth={5} />
        <Dot at={[84, 132]} radius={6} />
        <Ellipse at={[204, 132]} radiusX={22} radiusY={62} fill="panel" tint="link" color="link" />
        <Ellipse at={[214, 132]} radiusX={22} radiusY={62} fill="brand" />
        <Arrow from={[214, 132]} length={92} angle={0} color="blue" label="$L$" />
        <Dot at={[214, 132]} color="onBrand" />
        <Label at={[214, 102]} text="$M$" color="onBrand" />
        <Group at={[262, 132]} angle={-90}>
          <SpinArrow at={[0, 0]} radius={36} angles={[110, 345]} />
        </Group>
        <Label at={[262, 94]} side="above" text="$\omega$" color="teal" />
        <Arrow from={[209, 194]} length={52} angle={-90} color="coral" label="$Mg$" labelAt={0.6} />
        <Dimension from={[84, 42]} to={[209, 42]} color="foreground" label="$r$" />
        <Line from={[209, 42]} to={[209, 70]} dash="dotted" strokeWidth={1.5} />
      </>
    ),
  },

  'conical-pendulum': {
    description:
      'A bob of mass m on a string of length L moves at speed v around a level circle of radius r. The string makes an angle theta with the vertical and pulls with tension F sub T, whose upward part balances the weight.',
    draw: () => {
      const pivot: Point = [170, 26];
      const angle = 36;
      const bob = movePoint(pivot, 190, angle - 90);
      const center: Point = [pivot[0], bob[1]];
      const radius = bob[0] - center[0];
      const minorRadius = 0.3 * radius;
      const weight = 54;
      return (
        <>
          <Ground from={[230, 26]} to={[110, 26]} />
          <Ellipse at={center} radiusX={radius} radiusY={minorRadius} color="link" dash="dashed" />
          <Line from={pivot} to={center} dash="dotted" strokeWidth={1.5} />
          <AngleArc at={pivot} angles={[-90, angle - 90]} radius={50} label="$\theta$" />
          <Label at={getMidpoint(pivot, center)} side="left" text="$h$" />
          <Line from={pivot} to={bob} color="muted" />
          <Label
            at={interpolatePoint(pivot, bob, 0.35)}
            side="above-right"
            text="$L$"
            color="foreground"
          />
          <Dimension from={center} to={bob} color="foreground" label="$r$" />
          <Arrow
            from={bob}
            length={weight / cosDegrees(angle)}
            angle={angle + 90}
            color="blue"
            label="$F_T$"
            labelAt={0.8}
            labelSide="above-right"
          />
          <Arrow from={bob} length={weight} angle={-90} color="coral" label="$mg$" labelAt={0.75} />
          <Arrow
            from={movePoint(center, minorRadius, -90)}
            length={64}
            angle={0}
            color="teal"
            label="$v$"
            labelAt={0.5}
            labelSide="below"
          />
          <Ball at={bob} radius={16} color="brand" label="$m$" />
        </>
      );
    },
  },

  'mass-unwinding-wheel': {
    description:
      'A mass m hangs from a cord wound on a wheel of radius R and moment of inertia I. The tension T pulls up on the mass and down on the rim. The mass falls with acceleration a, and the wheel has angular acceleration alpha.',
    draw: () => {
      const axle: Point = [148, 86];
      const radius = 56;
      const rim = movePoint(axle, radius, 0);
      const hook: Point = [rim[0], 204];
      const tension = {
        length: 46,
        color: 'blue',
        label: '$T$',
        labelAt: 0.6,
        labelSide: 'right',
      } as const;
      return (
        <>
          <Ground from={[36, 46]} to={[36, 126]} />
          <Line from={[38, axle[1]]} to={axle} strokeWidth={5} />
          <Circle
            at={axle}
            radius={radius}
            fill="panel"
            tint="link"
            color="muted"
            strokeWidth={3}
          />
          <Line from={rim} to={hook} color="muted" />
          <Dimension from={axle} to={rim} color="foreground" label="$R$" />
          <Dot at={axle} radius={6} />
          <Label at={movePoint(axle, 32, 230)} text="$I$" color="foreground" />
          <CurvedArrow
            at={axle}
            radius={radius + 14}
            angles={[66, 14]}
            color="yellow"
            label="$\alpha$"
          />
          <Arrow from={rim} angle={-90} {...tension} />
          <Arrow from={hook} angle={90} {...tension} />
          <Block at={movePoint(hook, 20, -90)} label="$m$" />
          <Arrow
            from={[262, 198]}
            length={50}
            angle={-90}
            color="yellow"
            label="$a$"
            labelAt={0.5}
          />
        </>
      );
    },
  },
};
