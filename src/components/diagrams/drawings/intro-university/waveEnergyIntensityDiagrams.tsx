import {
  Animate,
  Arrow,
  Axes,
  createGrid,
  createPlot,
  createRange,
  Curve,
  Dimension,
  Dot,
  Dots,
  getCosineOscillation,
  getOscillation,
  Ground,
  Group,
  Label,
  Line,
  movePoint,
  PlotArea,
  PlotCurve,
  type Point,
  Polyline,
  Rect,
  type Scenes,
  toDegrees,
  Wave,
} from '@/components/diagrams/kit';

import { InverseSquareBeam } from '../shared/InverseSquareBeam';
import { jitterPoints } from '../shared/jitterPoints';

const LEFT = 44;
const RIGHT = 324;
const WAVELENGTH = 160;
const WAVE_NUMBER = (2 * Math.PI) / WAVELENGTH;

/** kx - omega t in radians, with x measured from LEFT. */
const getWavePhase = (x: number, phase: number) => WAVE_NUMBER * (x - LEFT) - 2 * Math.PI * phase;

type DrivenStringProps = { y: number; amplitude: number; phase: number; wavelength?: number };

function DrivenString({ y, amplitude, phase, wavelength = WAVELENGTH }: DrivenStringProps) {
  return (
    <>
      <Line from={[LEFT, y]} to={[RIGHT, y]} dash="dotted" opacity={0.6} />
      <Wave
        from={[LEFT, y]}
        to={[RIGHT, y]}
        amplitude={amplitude}
        wavelength={wavelength}
        shift={phase}
        strokeWidth={3.5}
      />
    </>
  );
}

function Shaker({ tipY }: { tipY: number }) {
  return (
    <>
      <Line from={[LEFT, 210]} to={[LEFT, tipY]} color="muted" strokeWidth={5} />
      <Rect from={[LEFT - 22, 204]} to={[LEFT + 22, 240]} fill="brand" cornerRadius={7} />
      <Ground from={[18, 241]} to={[332, 241]} />
    </>
  );
}

export const waveEnergyIntensityDiagrams: Scenes = {
  'traveling-wave': {
    description:
      'A shaker drives a sine wave along a cord. The pattern moves right, while a marked element of the cord only moves up and down.',
    animation: { duration: 2.4, staticPhase: 0.6 },
    draw: () => (
      <>
        <Arrow from={[130, 48]} to={[240, 48]} color="teal" label="$v = \omega/k$" labelAt={0.5} />
        <Line
          from={[LEFT + WAVELENGTH, 82]}
          to={[LEFT + WAVELENGTH, 178]}
          dash="dashed"
          color="yellow"
          strokeWidth={1.5}
        />
        <Label at={[LEFT + WAVELENGTH, 196]} text="$y(x, t)$" color="yellow" />
        <Animate>
          {(phase) => (
            <>
              <Shaker tipY={130 + 46 * getOscillation(phase)} />
              <DrivenString y={130} amplitude={46} phase={phase} />
              <Dot
                at={[LEFT + WAVELENGTH, 130 + 46 * getOscillation(phase)]}
                radius={7}
                color="yellow"
              />
            </>
          )}
        </Animate>
      </>
    ),
  },

  work: {
    description:
      'At a point on the front of a crest, the cord on the left pulls up and to the left. The point is moving up, so the upward part of that pull does positive work.',
    draw: () => {
      const point: Point = [200, 150];
      const slopeAngle = toDegrees(Math.atan(70 / 80));
      const tip = movePoint(point, 140, 180 - slopeAngle);
      const getPoint = (x: number): Point => [x, point[1] + 70 * Math.sin((x - point[0]) / 80)];
      return (
        <>
          <Curve getPoint={getPoint} range={[20, 200]} color="outline" strokeWidth={3.5} />
          <Curve getPoint={getPoint} range={[200, 330]} strokeWidth={5} />
          <Line from={tip} to={[point[0], tip[1]]} dash="dotted" />
          <Arrow from={point} to={tip} color="blue" label="$F_T$" />
          <Arrow
            from={point}
            to={[point[0], tip[1]]}
            color="blue"
            dash="dashed"
            label="$-F_T\,\partial y/\partial x$"
          />
          <Arrow
            from={[218, 146]}
            length={56}
            angle={90}
            color="teal"
            label="$\partial y/\partial t$"
            labelAt={0.5}
            labelSide="right"
          />
          <Dot at={point} radius={7} color="yellow" />
          <Arrow
            from={[40, 226]}
            length={130}
            angle={0}
            color="coral"
            label="Energy flow"
            labelAt={0.5}
          />
        </>
      );
    },
  },

  power: {
    description:
      'Under a traveling sine wave, humps of power move along with it. The power is never negative, and a dashed line marks its average at half the peak.',
    animation: { duration: 3.5, staticPhase: 0 },
    draw: () => {
      const plot = createPlot({
        x: [LEFT, RIGHT],
        y: [0, 1.01],
        left: LEFT,
        right: RIGHT,
        top: 150,
        bottom: 232,
      });
      return (
        <>
          <Label at={[26, 64]} text="$y$" color="link" />
          <Axes plot={plot} xLabel="$x$" yLabel="Power passing each point" />
          <Animate>
            {(phase) => {
              const getPower = (x: number) => Math.cos(getWavePhase(x, phase)) ** 2;
              return (
                <>
                  <DrivenString y={64} amplitude={38} phase={phase} />
                  <PlotArea plot={plot} getY={getPower} color="coral" />
                  <PlotCurve plot={plot} getY={getPower} color="coral" />
                </>
              );
            }}
          </Animate>
          <PlotCurve plot={plot} getY={() => 0.5} color="yellow" dash="dashed" strokeWidth={2} />
          <Label at={plot.toCanvas(LEFT, 0.5)} text="$P$" side="left" color="yellow" />
        </>
      );
    },
  },

  example: {
    description:
      'A shaker running at 50 hertz sends a wave of amplitude 1 centimeter along a cord at 40 meters per second, delivering 3.9 watts.',
    draw: () => (
      <>
        <Shaker tipY={120} />
        <DrivenString y={120} amplitude={42} wavelength={112} phase={0} />
        <Dimension from={[72, 120]} to={[72, 78]} color="yellow" />
        <Label at={[72, 60]} text="$A$ = 1.0 cm" color="yellow" size={14} />
        <Arrow from={[200, 52]} length={100} angle={0} color="teal" label="40 m/s" labelAt={0.5} />
        <Label at={[72, 222]} text="50 Hz" side="right" color="foreground" />
        <Arrow
          from={[170, 216]}
          length={140}
          angle={0}
          color="coral"
          strokeWidth={7}
          label="3.9 J every second"
          labelAt={0.42}
          labelGap={14}
        />
      </>
    ),
  },

  mistake: {
    description:
      'Beads on a traveling wave carry velocity arrows. At the crest the cord is flat and at rest. Where it crosses the middle it is most stretched and moves fastest.',
    draw: () => {
      const getPoint = (fraction: number): Point => [
        31 + 288 * fraction,
        138 - 64 * getOscillation(fraction),
      ];
      return (
        <>
          <Line from={[20, 138]} to={[330, 138]} dash="dotted" opacity={0.6} />
          <Curve getPoint={getPoint} strokeWidth={3} />
          <Curve
            getPoint={getPoint}
            range={[0.44, 0.56]}
            color="coral"
            strokeWidth={18}
            opacity={0.35}
          />
          {createRange(0, 1, 17).map((fraction) => (
            <Group key={fraction} at={getPoint(fraction)}>
              <Arrow
                from={[0, 0]}
                to={[0, Math.round(42 * getCosineOscillation(fraction))]}
                color="teal"
                strokeWidth={2}
              />
              <Dot at={[0, 0]} color="link" radius={4.5} />
            </Group>
          ))}
          <Label at={[112, 50]} text="Flat and still: no energy" color="foreground" />
          <Label at={[196, 94]} text="Steep and fast:" side="right" color="coral" />
          <Label at={[196, 112]} text="most energy" side="right" color="coral" />
          <Arrow
            from={[40, 232]}
            length={80}
            angle={0}
            color="muted"
            strokeWidth={2}
            label="Wave"
            labelAt={0.5}
          />
        </>
      );
    },
  },

  sound: {
    description:
      'Bands of compressed air move along a duct. Below, the curves of excess pressure and of air velocity rise and fall together.',
    animation: { duration: 3, staticPhase: 0.5 },
    draw: () => {
      const restPoints = jitterPoints(createGrid([42, 40], [312, 102], 29, 6), [0, 4]);
      // In a traveling wave, the pressure and the velocity are in phase.
      const wave = {
        from: [LEFT, 176],
        to: [RIGHT, 176],
        wavelength: WAVELENGTH,
        strokeWidth: 3,
      } as const;
      return (
        <>
          <Rect from={[20, 26]} to={[334, 116]} fill="canvas" cornerRadius={10} />
          <Line from={wave.from} to={wave.to} strokeWidth={1.2} />
          <Animate>
            {(phase) => (
              <>
                <Dots
                  points={restPoints.map(([x, y]) => [
                    x - 16 * Math.sin(getWavePhase(x, phase)),
                    y,
                  ])}
                  radius={2.2}
                  color="blue"
                />
                <Wave {...wave} amplitude={44} shift={phase - 0.25} color="blue" />
                <Wave {...wave} amplitude={24} shift={phase - 0.25} color="teal" />
              </>
            )}
          </Animate>
          <Label at={[104, 244]} text="Excess pressure $p$" color="blue" />
          <Label at={[256, 244]} text="Air velocity $u$" color="teal" />
        </>
      );
    },
  },

  'inverse-square': {
    description:
      'A beam from a small source covers one square at distance r, four squares at twice the distance and nine at three times the distance.',
    draw: () => (
      <>
        <InverseSquareBeam
          intensitySymbol="I"
          intensityColor="coral"
          distanceSymbol="r"
          distanceColor="teal"
        />
        <Label at={[34, 166]} text="$P$" color="yellow" />
      </>
    ),
  },

  absorption: {
    description:
      'A wave travels into an absorbing material, where its amplitude dies away exponentially.',
    animation: { duration: 1.4, staticPhase: 0 },
    draw: () => {
      const getDecay = (x: number) => Math.exp(-Math.max(0, x - 120) / 80);
      return (
        <>
          <Rect from={[120, 50]} to={[332, 244]} tint="coral" opacity={0.6} cornerRadius={8} />
          <Label at={[68, 34]} text="No loss" />
          <Label at={[226, 34]} text="Energy becomes heat" color="coral" />
          {[-74, 74].map((amplitude) => (
            <Polyline
              key={amplitude}
              points={createRange(20, 330, 32).map((x) => [x, 147 + amplitude * getDecay(x)])}
              color="coral"
              dash="dashed"
            />
          ))}
          <Animate>
            {(phase) => (
              <Wave
                from={[20, 147]}
                to={[330, 147]}
                amplitude={74}
                wavelength={56}
                shift={phase}
                envelope={(fraction) => getDecay(20 + 310 * fraction)}
                strokeWidth={3}
              />
            )}
          </Animate>
        </>
      );
    },
  },
};
