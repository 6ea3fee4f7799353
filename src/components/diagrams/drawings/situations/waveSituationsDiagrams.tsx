import {
  addVectors,
  Arc,
  Arrow,
  asinDegrees,
  Block,
  Car,
  Circle,
  createRange,
  Dimension,
  Dot,
  Ground,
  Group,
  Label,
  Line,
  movePoint,
  Path,
  Person,
  type Point,
  Polygon,
  Polyline,
  Pulley,
  Rect,
  sampleArc,
  type Scenes,
  sinDegrees,
  Star,
  Wave,
} from '@/components/diagrams/kit';

import { DoubleArrow } from '../shared/DoubleArrow';
import { Wavefronts } from '../shared/Wavefronts';

type StandingWaveProps = { from: Point; to: Point; wavelength: number; shift?: number };

/** The two extreme shapes of a standing wave. With no `shift`, `from` is a node. */
function StandingWave(props: StandingWaveProps) {
  return (
    <>
      <Wave {...props} amplitude={21} color="teal" />
      <Wave {...props} amplitude={-21} color="teal" dash="dashed" strokeWidth={1.5} />
    </>
  );
}

const PIPE_LEFT = 28;
const PIPE_LENGTH = 264;
const OPEN_PIPE_WALLS = `M${PIPE_LENGTH} -28H0M0 28H${PIPE_LENGTH}`;
const CLOSED_PIPE_WALLS = `M${PIPE_LENGTH} -28H0V28H${PIPE_LENGTH}`;

/** Air displacement in the fundamental and in a higher harmonic. An open end is an antinode. */
function PipeModes({ isClosed = false }: { isClosed?: boolean }) {
  const fundamentalWavelength = (isClosed ? 4 : 2) * PIPE_LENGTH;
  const harmonicWavelength = fundamentalWavelength / (isClosed ? 5 : 3);
  const modes = [
    { y: 88, wavelength: fundamentalWavelength, label: '$f_1$' },
    { y: 178, wavelength: harmonicWavelength, label: '$f_n$' },
  ];
  return (
    <Group at={[PIPE_LEFT, 0]}>
      <Dimension from={[0, 44]} to={[PIPE_LENGTH, 44]} color="foreground" label="$L$" />
      {modes.map(({ y, wavelength, label }) => (
        <Group key={y} at={[0, y]}>
          <Rect from={[0, -28]} to={[PIPE_LENGTH, 28]} cornerRadius={0} fill="canvas" />
          <StandingWave
            from={[0, 0]}
            to={[PIPE_LENGTH, 0]}
            wavelength={wavelength}
            shift={isClosed ? 0 : -0.25}
          />
          <Path d={isClosed ? CLOSED_PIPE_WALLS : OPEN_PIPE_WALLS} color="link" strokeWidth={5} />
          <Label at={[PIPE_LENGTH + 4, 0]} side="right" text={label} color="teal" />
        </Group>
      ))}
      <Dimension from={[harmonicWavelength, 224]} to={[0, 224]} color="teal" label="$\lambda_n$" />
    </Group>
  );
}

export const waveSituationsDiagrams: Scenes = {
  'open-pipe': {
    description:
      'A pipe of length L is open at both ends, where the air moves most. Half a wave fits at the fundamental f sub 1. Below, a higher harmonic f sub n has a shorter wavelength lambda sub n.',
    draw: () => <PipeModes />,
  },

  'closed-pipe': {
    description:
      'A pipe of length L is closed at one end, where the air is still. A quarter of a wave fits at the fundamental f sub 1. Below, an odd harmonic f sub n has a shorter wavelength lambda sub n.',
    draw: () => <PipeModes isClosed />,
  },

  'string-with-hanging-mass': {
    description:
      'A string of length L and mass per length mu runs from a wall to a bridge, then over a pulley to a hanging mass m, which gives it tension F sub T. It vibrates in three loops, and two loops make one wavelength.',
    draw: () => (
      <>
        <Ground from={[28, 62]} to={[28, 160]} />
        <Line from={[246, 164]} to={[274, 122]} strokeWidth={5} />
        <Rect from={[22, 158]} to={[252, 170]} fill="canvas" color="outline" />
        <Pulley at={[274, 122]} radius={20} />
        <Polygon
          points={[
            [238, 102],
            [247, 157],
            [229, 157],
          ]}
          fill="link"
        />
        <StandingWave from={[28, 102]} to={[238, 102]} wavelength={140} />
        <Polyline
          points={[[238, 102], ...sampleArc([274, 122], 20, [90, 0]), [294, 212]]}
          color="teal"
          strokeWidth={2.5}
        />
        <Arrow
          from={[294, 210]}
          length={52}
          angle={90}
          color="blue"
          label="$F_T$"
          labelAt={0.5}
          labelSide="right"
        />
        <Block at={[294, 230]} width={44} label="$m$" />
        <Dimension from={[28, 50]} to={[168, 50]} color="teal" label="$\lambda_n$" />
        <Label at={[203, 66]} text="$\mu$" color="foreground" />
        <Dimension from={[238, 192]} to={[28, 192]} color="foreground" label="$L$" />
      </>
    ),
  },

  'sine-wave-on-string': {
    description:
      'A vibrator at frequency f sends a wave of amplitude A and wavelength lambda along a string at speed v. The string is pulled with tension F sub T.',
    draw: () => (
      <>
        <Line from={[52, 136]} to={[292, 136]} dash="dashed" strokeWidth={1.5} />
        <Line from={[52, 136]} to={[52, 206]} color="muted" strokeWidth={5} />
        <Block at={[52, 222]} label="$f$" />
        <DoubleArrow at={[30, 136]} length={30} angle={90} color="muted" />
        <Wave
          from={[52, 136]}
          to={[322, 136]}
          wavelength={120}
          amplitude={48}
          color="link"
          strokeWidth={3.5}
        />
        <Dot at={[52, 136]} radius={5} />
        <Dimension from={[82, 64]} to={[202, 64]} color="foreground" label="$\lambda$" />
        <Dimension
          from={[202, 88]}
          to={[202, 136]}
          color="yellow"
          label="$A$"
          labelSide="below-right"
          labelGap={4}
        />
        <Arrow
          from={[262, 184]}
          length={46}
          angle={0}
          color="blue"
          label="$F_T$"
          labelAt={0.8}
          labelSide="below"
        />
        <Arrow from={[140, 222]} length={72} angle={0} color="teal" label="$v$" />
      </>
    ),
  },

  'traveling-wave': {
    description:
      'A wave of frequency f and wavelength lambda travels at speed v to a wall a distance d away, which takes a time t. A weaker echo comes back.',
    draw: () => (
      <>
        <Ground from={[312, 206]} to={[312, 30]} color="muted" />
        <Path
          at={[50, 106]}
          d="M-26 -9H-15L0 -21V21L-15 9H-26Z"
          fill="brand"
          color="brand"
          strokeWidth={4}
        />
        <Label at={[36, 70]} text="$f$" color="link" />
        <Wave from={[56, 106]} to={[311, 106]} wavelength={51} color="teal" />
        <Dimension from={[120, 70]} to={[171, 70]} color="foreground" label="$\lambda$" />
        <Arrow from={[214, 62]} length={66} angle={0} color="teal" label="$v$" labelAt={0.5} />
        <Wave from={[311, 160]} to={[56, 160]} wavelength={51} amplitude={10} color="link" />
        <Arrow
          from={[170, 190]}
          length={66}
          angle={180}
          color="link"
          label="Echo"
          labelAt={0}
          labelSide="right"
        />
        <Dimension from={[312, 224]} to={[52, 224]} color="foreground" label="$d,\ t$" />
      </>
    ),
  },

  'passing-siren': {
    description:
      'A siren of frequency f sub s moves right at speed v sub s. Its wavefronts bunch up ahead, where a listener hears a higher frequency f sub a, and spread out behind, where one hears a lower f sub r.',
    draw: () => {
      const source: Point = [218, 134];
      const machNumber = 0.42;
      const wavelength = 28;
      const rearWavelength = wavelength * (1 + machNumber);
      return (
        <>
          <Group opacity={0.65}>
            <Wavefronts
              source={source}
              spacing={wavelength}
              count={4}
              machNumber={machNumber}
              color="link"
            />
          </Group>
          <Car at={addVectors(source, [2, 24])} scale={0.68} />
          <Star at={source} radius={4.5} color="coral" />
          <Label at={[203, 122]} text="$f_s$" color="foreground" />
          <Arrow
            from={[244, 148]}
            length={50}
            angle={0}
            color="teal"
            label="$v_s$"
            labelSide="below"
            labelGap={9}
          />
          <Person at={[30, 176]} color="coral" />
          <Person at={[322, 176]} color="blue" facing="left" />
          <Label at={[30, 96]} text="$f_r$" color="coral" />
          <Label at={[322, 96]} text="$f_a$" color="blue" />
          <Dimension
            from={movePoint(source, 3 * rearWavelength, 180)}
            to={movePoint(source, 2 * rearWavelength, 180)}
            color="coral"
            label="$\lambda_r$"
          />
        </>
      );
    },
  },

  'sound-level': {
    description:
      'Sound spreads in spheres from a source of power P. At distance r it has intensity I and level beta. At a greater distance r sub 2 it has a lower intensity I sub 2 and level beta sub 2.',
    draw: () => {
      const source: Point = [52, 122];
      return (
        <>
          {[18, 32].map((radius) => (
            <Circle key={radius} at={source} radius={radius} color="teal" strokeWidth={3} />
          ))}
          {createRange(56, 248, 9).map((radius) => {
            const halfHeight = Math.min(radius * sinDegrees(50), 62);
            const halfAngle = asinDegrees(halfHeight / radius);
            return (
              <Arc
                key={radius}
                at={source}
                radius={radius}
                angles={[-halfAngle, halfAngle]}
                color="teal"
                strokeWidth={3}
                opacity={48 / radius}
              />
            );
          })}
          <Dot at={source} radius={9} color="brand" />
          <Label at={[52, 72]} text="$P$" color="foreground" />
          <Person at={[168, 177]} facing="left" />
          <Person at={[288, 177]} facing="left" />
          <Label at={[168, 40]} text="$I,\ \beta$" color="foreground" />
          <Label at={[288, 40]} text="$I_2,\ \beta_2$" color="foreground" />
          <Dimension from={[168, 198]} to={[52, 198]} label="$r$" />
          <Dimension from={[288, 232]} to={[52, 232]} label="$r_2$" />
        </>
      );
    },
  },
};
