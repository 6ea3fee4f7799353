import {
  Animate,
  Arrow,
  Axes,
  Ball,
  CheckMark,
  clampNumber,
  type ColorToken,
  createPlot,
  createRange,
  CrossMark,
  Curve,
  Dimension,
  Dot,
  getCosineOscillation,
  getDistance,
  getLoopOpacity,
  getOscillation,
  getProgress,
  Ground,
  Group,
  type Interval,
  Label,
  Line,
  Path,
  type Plot,
  PlotArea,
  PlotCurve,
  PlotPoint,
  type Point,
  Rect,
  type Scenes,
  type Segment,
} from '@/components/diagrams/kit';

import { solveFiniteWell } from '../shared/solveFiniteWell';

/** In eV, for an electron in a box 1.0 nm wide. */
const GROUND_STATE_ENERGY = 0.376;

/** Impenetrable walls at x = 0 and x = 1 of `plot`. */
function Walls({ plot }: { plot: Plot }) {
  const { left, top, right, bottom } = plot.box;
  return (
    <>
      <Rect from={[left, top]} to={[right, bottom]} cornerRadius={0} fill="canvas" />
      <Ground from={[left, top]} to={[left, bottom]} color="blue" />
      <Ground from={[right, bottom]} to={[right, top]} color="blue" />
    </>
  );
}

/** A region of raised potential between the data points `from` and `to`. */
function Barrier({ plot, from, to }: Segment & { plot: Plot }) {
  return (
    <Rect
      from={plot.toCanvas(...from)}
      to={plot.toCanvas(...to)}
      cornerRadius={2}
      tint="blue"
      color="blue"
      strokeWidth={1.5}
    />
  );
}

/** The real part of the scattering state for a barrier from 0 to 1, with a transmitted amplitude of 1. */
function getScatteringWave(x: number, phase: number): number {
  const waveNumber = 3.6;
  const decayConstant = 1.3;
  const exitValue = getCosineOscillation(phase);
  const exitSlope = waveNumber * getOscillation(phase);
  // The solution is continued from the exit to barrierX, and from there to x as a free wave.
  const barrierX = clampNumber(x, 0, 1);
  const exponent = decayConstant * (barrierX - 1);
  const value = exitValue * Math.cosh(exponent) + (exitSlope / decayConstant) * Math.sinh(exponent);
  const slope = exitValue * decayConstant * Math.sinh(exponent) + exitSlope * Math.cosh(exponent);
  const freeAngle = waveNumber * (x - barrierX);
  return value * Math.cos(freeAngle) + (slope / waveNumber) * Math.sin(freeAngle);
}

/** Exact, for a square barrier. `energy` is E/U₀, other than 1, and `width` is in units of ħ/√(2mU₀). */
function getTransmission(energy: number, width: number): number {
  const energyGap = Math.abs(energy - 1);
  const argument = width * Math.sqrt(energyGap);
  const factor = energy < 1 ? Math.sinh(argument) : Math.sin(argument);
  return 1 / (1 + factor ** 2 / (4 * energy * energyGap));
}

export const quantumWellsTunnelingDiagrams: Scenes = {
  box: {
    description:
      'The real and imaginary parts of a wave function oscillate in turn between two walls. Below them, the probability density stays still, with two humps and a zero in the middle.',
    animation: { duration: 3, staticPhase: 0.08 },
    draw: () => {
      const plot = createPlot({
        x: [0, 1],
        y: [0, 3.2],
        left: 36,
        right: 314,
        top: 22,
        bottom: 246,
      });
      const getShape = (x: number) => Math.sin(2 * Math.PI * x);
      return (
        <>
          <Walls plot={plot} />
          <Line from={plot.toCanvas(0, 2)} to={plot.toCanvas(1, 2)} dash="dashed" strokeWidth={1} />
          <PlotArea plot={plot} getY={(x) => getShape(x) ** 2} color="teal" />
          <PlotCurve plot={plot} getY={(x) => getShape(x) ** 2} color="teal" />
          <Label at={plot.toCanvas(0.5, 1)} text="$|\psi|^2$" color="teal" />
          <Label at={plot.toCanvas(0.25, 3)} text="Real part of $\psi$" color="link" />
          <Label at={plot.toCanvas(0.75, 3)} text="Imaginary part" color="muted" />
          <Animate>
            {(phase) => (
              <>
                <PlotCurve
                  plot={plot}
                  getY={(x) => 2 - 0.72 * getShape(x) * getOscillation(phase)}
                  sampleCount={49}
                  color="muted"
                  strokeWidth={1.5}
                />
                <PlotCurve
                  plot={plot}
                  getY={(x) => 2 + 0.72 * getShape(x) * getCosineOscillation(phase)}
                  sampleCount={49}
                />
              </>
            )}
          </Animate>
        </>
      );
    },
  },

  boundary: {
    description:
      'A sine wave starts at zero on the left wall while its wavelength shrinks. Its other end rises and falls, and lands on zero only when a whole number of half waves fits.',
    animation: { duration: 9, staticPhase: 0.6 },
    draw: () => {
      const plot = createPlot({
        x: [0, 1],
        y: [-1.2, 1.2],
        left: 30,
        right: 290,
        top: 26,
        bottom: 216,
      });
      return (
        <>
          <Walls plot={plot} />
          <Line from={plot.origin} to={plot.toCanvas(1, 0)} strokeWidth={1} />
          {[1, 2].map((level) => (
            <PlotCurve
              key={level}
              plot={plot}
              getY={(x) => Math.sin(level * Math.PI * x)}
              color="outline"
              dash="dotted"
              strokeWidth={1.5}
            />
          ))}
          <Dimension from={[30, 230]} to={[290, 230]} label="$L$" labelSide="below" color="blue" />
          <Animate>
            {(phase) => {
              // The count pauses at each whole number.
              const halfWaveCount =
                1 +
                getProgress(phase, 0.12, 0.27) +
                getProgress(phase, 0.39, 0.54) +
                getProgress(phase, 0.68, 0.83);
              return (
                <Group opacity={getLoopOpacity(phase)}>
                  <PlotCurve plot={plot} getY={(x) => Math.sin(halfWaveCount * Math.PI * x)} />
                  <Dot
                    at={plot.toCanvas(1, Math.sin(halfWaveCount * Math.PI))}
                    radius={6}
                    color="link"
                  />
                  {Number.isInteger(halfWaveCount) ? (
                    <CheckMark at={[320, 121]} />
                  ) : (
                    <CrossMark at={[320, 121]} />
                  )}
                </Group>
              );
            }}
          </Animate>
        </>
      );
    },
  },

  levels: {
    description:
      'The first three levels of an electron in a box one nanometer wide, at 0.38, 1.50 and 3.38 electronvolts, each drawn with its standing wave.',
    draw: () => {
      const plot = createPlot({
        x: [0, 1],
        y: [0, 10.5],
        left: 76,
        right: 262,
        top: 20,
        bottom: 228,
      });
      return (
        <>
          <Walls plot={plot} />
          {[1, 2, 3].map((level) => {
            const energy = level ** 2;
            const getY = (x: number) => energy + Math.sin(level * Math.PI * x);
            return (
              <Group key={level}>
                <PlotArea plot={plot} getY={getY} getBaseY={() => energy} />
                <PlotCurve
                  plot={plot}
                  getY={() => energy}
                  sampleCount={2}
                  color="yellow"
                  strokeWidth={1.5}
                />
                <PlotCurve plot={plot} getY={getY} />
                <Label
                  at={plot.toCanvas(0, energy)}
                  text={`$n = ${level}$`}
                  side="left"
                  gap={14}
                  size={16}
                  color="link"
                />
                <Label
                  at={plot.toCanvas(1, energy)}
                  text={`${(GROUND_STATE_ENERGY * energy).toFixed(2)} eV`}
                  side="right"
                  gap={16}
                  color="yellow"
                />
              </Group>
            );
          })}
          <Label at={[169, 245]} text="$L$ = 1.0 nm" color="blue" />
        </>
      );
    },
  },

  'finite-well': {
    description:
      'Three bound states in a well with walls of finite height. Each wave has exponential tails inside the walls, and the highest state reaches farthest.',
    draw: () => {
      const depth = 16;
      const plot = createPlot({
        x: [-2.6, 2.6],
        y: [0, 17],
        left: 20,
        right: 330,
        top: 30,
        bottom: 248,
      });
      return (
        <>
          <Barrier plot={plot} from={[-2.6, depth]} to={[-1, 0]} />
          <Barrier plot={plot} from={[1, depth]} to={[2.6, 0]} />
          <Label at={plot.toCanvas(-1.8, depth)} text="$U_0$" side="above" gap={5} color="blue" />
          <Label at={plot.toCanvas(2.1, 14.6)} text="$e^{-\kappa x}$" color="coral" />
          {[1, 2, 3].map((level) => {
            const { energy, getAmplitude } = solveFiniteWell(level, depth);
            const getY = (x: number) => energy + 2.1 * getAmplitude(x);
            return (
              <Group key={level}>
                <PlotArea plot={plot} getY={getY} getBaseY={() => energy} />
                <PlotCurve
                  plot={plot}
                  getY={() => energy}
                  sampleCount={2}
                  color="outline"
                  strokeWidth={1}
                />
                <PlotCurve plot={plot} getY={getY} range={[-2.6, -1]} color="coral" />
                <PlotCurve plot={plot} getY={getY} range={[1, 2.6]} color="coral" />
                <PlotCurve plot={plot} getY={getY} range={[-1, 1]} />
              </Group>
            );
          })}
        </>
      );
    },
  },

  tunneling: {
    description:
      'A wave meets a thin barrier and partly reflects. It decays inside, and a smaller wave of the same wavelength travels on beyond it.',
    animation: { duration: 2, staticPhase: 0.78 },
    draw: () => {
      const plot = createPlot({
        x: [-3.6, 4.6],
        y: [-7, 7],
        left: 20,
        right: 330,
        top: 62,
        bottom: 226,
      });
      const getMagnitude = (x: number) =>
        Math.hypot(getScatteringWave(x, 0), getScatteringWave(x, 0.25));
      const regions: [Interval, ColorToken][] = [
        [[-3.6, 0], 'link'],
        [[0, 1], 'coral'],
        [[1, 4.6], 'teal'],
      ];
      return (
        <>
          <Barrier plot={plot} from={[0, 9.5]} to={[1, -7]} />
          <Label at={plot.toCanvas(0.5, -7)} text="$L$" side="below" color="blue" />
          <Arrow from={[40, 48]} to={[130, 48]} color="link" label="Incident" labelAt={0.5} />
          <Arrow
            from={[124, 232]}
            to={[46, 232]}
            color="link"
            label="Reflected"
            labelAt={0.5}
            labelGap={10}
          />
          <Arrow
            from={[246, 106]}
            to={[278, 106]}
            color="teal"
            label="Transmitted"
            labelAt={0.5}
            labelGap={11}
          />
          {regions.map(([range, color]) => (
            <PlotArea
              key={color}
              plot={plot}
              range={range}
              getY={getMagnitude}
              getBaseY={(x) => -getMagnitude(x)}
              color={color}
            />
          ))}
          <Animate>
            {(phase) =>
              regions.map(([range, color]) => (
                <PlotCurve
                  key={color}
                  plot={plot}
                  range={range}
                  getY={(x) => getScatteringWave(x, phase)}
                  color={color}
                  sampleCount={61}
                />
              ))
            }
          </Animate>
        </>
      );
    },
  },

  microscope: {
    description:
      'A sharp tip glides at a fixed height over a row of atoms. The tunneling current, graphed above, peaks sharply each time the gap narrows over an atom.',
    animation: { duration: 6, staticPhase: 0.5 },
    draw: () => {
      const atomXs = createRange(55, 295, 5);
      const [tipY, atomY, atomRadius] = [160, 224, 29];
      // 2κ, per canvas unit.
      const decayRate = 0.33;
      // Relative to the current directly over an atom.
      const getCurrent = (x: number) => {
        const distance = Math.min(...atomXs.map((atomX) => getDistance([x, tipY], [atomX, atomY])));
        return Math.exp(-decayRate * (distance - (atomY - tipY)));
      };
      const getTracePoint = (x: number): Point => [x, 96 - 54 * getCurrent(x)];
      return (
        <>
          <Label at={[24, 24]} text="Tunneling current" side="right" gap={0} color="teal" />
          <Line from={[25, 96]} to={[325, 96]} strokeWidth={1} />
          <Curve getPoint={getTracePoint} range={[25, 325]} sampleCount={151} color="teal" />
          {atomXs.map((x) => (
            <Ball key={x} at={[x, atomY]} radius={atomRadius} color="brand" />
          ))}
          <Animate>
            {(phase) => {
              const x = 55 + 240 * phase;
              return (
                <Group opacity={getLoopOpacity(phase)}>
                  <Path at={[x, tipY]} d="M0 0L-20 -36V-52H20V-36Z" fill="muted" />
                  <Arrow from={[x, tipY + 4]} to={[x, 192]} color="teal" opacity={getCurrent(x)} />
                  <Label at={[x + 10, 176]} text="Gap" side="right" color="muted" />
                  <Dot at={getTracePoint(x)} radius={5} />
                </Group>
              );
            }}
          </Animate>
        </>
      );
    },
  },

  mistake: {
    description:
      'Across a barrier, the amplitude of the wave falls to one third. The probability density, its square, falls to one ninth.',
    draw: () => {
      const plot = createPlot({
        x: [0, 1.5],
        y: [0, 1.08],
        left: 40,
        right: 312,
        top: 36,
        bottom: 228,
      });
      const getAmplitude = (x: number) => 3 ** -Math.min(x, 1);
      return (
        <>
          <Barrier plot={plot} from={[0, 1.08]} to={[1, 0]} />
          <PlotArea plot={plot} getY={(x) => getAmplitude(x) ** 2} color="teal" />
          <Axes plot={plot} xTicks={[[1, '$L$']]} yTicks={[0, 1]} />
          <PlotCurve plot={plot} getY={getAmplitude} color="coral" />
          <PlotCurve plot={plot} getY={(x) => getAmplitude(x) ** 2} color="teal" />
          <Label at={plot.toCanvas(0.66, 0.74)} text="Amplitude" color="coral" />
          <Label at={plot.toCanvas(0.3, 0.16)} text="Probability" color="foreground" />
          <PlotPoint plot={plot} x={1.25} y={1 / 3} color="coral" label="$1/3$" labelGap={8} />
          <PlotPoint plot={plot} x={1.25} y={1 / 9} color="teal" label="$1/9$" labelGap={8} />
        </>
      );
    },
  },

  limits: {
    description:
      'Transmission against energy. The exponential estimate shoots up to one at the top of the barrier. The exact curve is still low there, and ripples below one at higher energies.',
    draw: () => {
      const plot = createPlot({ x: [0, 3], y: [0, 1.02], left: 40, bottom: 216 });
      const width = 5;
      return (
        <>
          <PlotArea plot={plot} getY={() => 1} range={[0, 1]} color="blue" opacity={0.6} />
          <Axes
            plot={plot}
            xLabel="Energy"
            yLabel="Transmission $T$"
            xTicks={[[1, '$U_0$']]}
            yTicks={[0, 1]}
          />
          <PlotCurve
            plot={plot}
            getY={(energy) => Math.exp(-2 * width * Math.sqrt(1 - energy))}
            range={[0, 1]}
            color="coral"
            dash="dashed"
            strokeWidth={2}
          />
          <PlotCurve
            plot={plot}
            getY={(energy) => getTransmission(energy, width)}
            range={[0.01, 3]}
            sampleCount={161}
            color="teal"
          />
          <Label at={plot.toCanvas(0.55, 0.7)} text="Estimate" color="coral" />
          <Label at={plot.toCanvas(1.95, 0.72)} text="Exact" color="teal" />
        </>
      );
    },
  },
};
