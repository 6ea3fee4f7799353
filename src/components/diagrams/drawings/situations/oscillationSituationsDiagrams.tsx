import {
  addVectors,
  AngleArc,
  Arc,
  Arrow,
  Ball,
  Block,
  Container,
  cosDegrees,
  createPlot,
  Dimension,
  Dot,
  Ellipse,
  getMidpoint,
  Ground,
  Label,
  Line,
  Lines,
  movePoint,
  Path,
  PlotPoint,
  type Point,
  Polygon,
  samplePoints,
  type Scenes,
  sinDegrees,
  Spring,
} from '@/components/diagrams/kit';

import { DampedCosine } from '../shared/DampedCosine';
import { PositiveDirection } from '../shared/PositiveDirection';
import { SpinArrow } from '../shared/SpinArrow';

export const oscillationSituationsDiagrams: Scenes = {
  'simple-pendulum': {
    description:
      'A bob of mass m on a string of length L is released at an angle theta sub 0, a height h above its lowest point. It passes the lowest point at speed v, where the tension is F sub T.',
    draw: () => {
      const pivot: Point = [190, 28];
      const length = 190;
      const amplitude = 38;
      const release = movePoint(pivot, length, 270 - amplitude);
      const lowest = movePoint(pivot, length, 270);
      return (
        <>
          <Ground from={[250, 28]} to={[130, 28]} />
          <Arc
            at={pivot}
            radius={length}
            angles={[270 - amplitude, 270 + amplitude]}
            color="link"
            dash="dashed"
            strokeWidth={1.5}
          />
          <AngleArc at={pivot} angles={[270 - amplitude, 270]} radius={54} label="$\theta_0$" />
          <Line from={pivot} to={lowest} dash="dashed" strokeWidth={1.5} />
          <Line from={pivot} to={release} color="muted" />
          <Label at={getMidpoint(pivot, release)} side="above-left" text="$L$" color="foreground" />
          <Lines
            lines={[release, lowest].map((point) => [point, [40, point[1]]])}
            dash="dotted"
            strokeWidth={1.5}
          />
          <Dimension from={[40, lowest[1]]} to={[40, release[1]]} color="link" label="$h$" />
          <Ball at={lowest} radius={17} color="brand" opacity={0.55} />
          <Arrow
            from={lowest}
            length={74}
            angle={90}
            color="blue"
            label="$F_T$"
            labelAt={0.75}
            labelSide="right"
          />
          <Arrow from={lowest} length={74} angle={0} color="teal" label="$v$" />
          <Ball at={release} radius={17} color="brand" label="$m$" />
        </>
      );
    },
  },

  'spring-oscillator': {
    description:
      'A mass m on a spring of constant k moves between minus A and plus A. It is shown at displacement x from its rest position, moving at speed v.',
    draw: () => (
      <>
        <Ground from={[26, 96]} to={[26, 180]} />
        <Ground from={[26, 180]} to={[332, 180]} />
        <Line from={[196, 66]} to={[196, 212]} dash="dashed" strokeWidth={1.5} />
        <Spring from={[26, 154]} to={[220, 154]} turnCount={9} radius={12} color="link" />
        <Label at={[116, 138]} side="above" text="$k$" color="link" />
        <Arrow from={[280, 154]} length={46} angle={0} color="teal" label="$v$" labelAt={0.6} />
        <Block at={[250, 154]} width={62} height={50} label="$m$" />
        <Arrow
          from={[196, 104]}
          to={[250, 104]}
          color="yellow"
          strokeWidth={2}
          label="$x$"
          labelAt={0.5}
        />
        <Dimension from={[96, 212]} to={[296, 212]} />
        <Label at={[96, 232]} text="$-A$" color="foreground" />
        <Label at={[196, 232]} text="Rest" />
        <Label at={[296, 232]} text="$+A$" color="foreground" />
        <PositiveDirection at={[24, 36]} />
      </>
    ),
  },

  'damped-oscillator': {
    description:
      'A mass m hangs from a spring of constant k, with a paddle in liquid that gives damping b. Beside it, a graph shows its swings shrinking from amplitude A sub 0 to A in a time t.',
    draw: () => {
      const plot = createPlot({
        x: [0, 4.4],
        y: [-1, 1],
        left: 152,
        right: 330,
        top: 46,
        bottom: 222,
      });
      const getAmplitude = (cycleCount: number) => Math.exp(-0.36 * cycleCount);
      return (
        <>
          <Ground from={[100, 26]} to={[24, 26]} />
          <Spring from={[62, 26]} to={[62, 116]} turnCount={6} radius={10} color="link" />
          <Label at={[48, 70]} side="left" text="$k$" color="link" />
          <Container from={[36, 178]} to={[88, 248]} level={0.8} />
          <Path d="M62 150V220M46 220H78" color="muted" strokeWidth={3.5} />
          <Label at={[90, 220]} side="right" text="$b$" color="blue" />
          <Block at={[62, 134]} label="$m$" />
          <Line from={[96, 134]} to={[332, 134]} strokeWidth={1} />
          <DampedCosine plot={plot} getAmplitude={getAmplitude} color="teal" />
          <PlotPoint plot={plot} x={0} y={1} color="yellow" label="$A_0$" labelSide="left" />
          <PlotPoint
            plot={plot}
            x={3}
            y={getAmplitude(3)}
            color="yellow"
            label="$A$"
            labelSide="above"
          />
          <Dimension
            from={plot.toCanvas(0, -1)}
            to={plot.toCanvas(3, -1)}
            offset={-10}
            label="$t$"
          />
        </>
      );
    },
  },

  'torsion-pendulum': {
    description:
      'A disk of radius R and moment of inertia I hangs by its center from a wire with torsion constant kappa. It twists back and forth by up to an angle theta sub 0.',
    draw: () => {
      const center: Point = [175, 166];
      const disk = { radiusX: 118, radiusY: 44 };
      const getRimPoint = (angle: number) =>
        addVectors(center, [disk.radiusX * cosDegrees(angle), -disk.radiusY * sinDegrees(angle)]);
      return (
        <>
          <Ground from={[235, 26]} to={[115, 26]} />
          <Ellipse at={[175, 178]} {...disk} fill="brand" />
          <Ellipse at={center} {...disk} fill="panel" tint="link" color="link" />
          <Polygon
            points={[center, ...samplePoints(getRimPoint, [-80, -40], 15)]}
            tint="yellow"
            color="yellow"
          />
          <Label at={getRimPoint(-58)} side="below" gap={22} text="$\theta_0$" color="yellow" />
          <Dimension from={getRimPoint(180)} to={center} color="foreground" label="$R$" />
          <Label at={[240, 154]} text="$m,\ I$" color="foreground" />
          <Line from={[175, 26]} to={center} color="muted" strokeWidth={3.5} />
          <Dot at={center} />
          <Label at={[177, 50]} side="right" text="$\kappa$" color="foreground" />
          <SpinArrow at={[175, 86]} radius={44} angles={[270, 400]} />
          <SpinArrow at={[175, 86]} radius={44} angles={[270, 140]} />
        </>
      );
    },
  },
};
