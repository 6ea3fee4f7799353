import {
  AngleArc,
  Animate,
  Arrow,
  Axes,
  Block,
  Callout,
  type ColorToken,
  createPlot,
  Curve,
  Dimension,
  Dot,
  getAngle,
  getLoopOpacity,
  getPingPong,
  Ground,
  Group,
  type Interval,
  Label,
  Line,
  movePoint,
  Path,
  PlotArea,
  PlotCurve,
  PlotPoint,
  type Point,
  Rect,
  type Scenes,
  Spring,
} from '@/components/diagrams/kit';

import { DampedCosine } from '../shared/DampedCosine';

/** The camera mount of the worked example. Its natural frequency is in rad/s, and its F₀/k is 1 cm. */
const QUALITY_FACTOR = 5;
const NATURAL_FREQUENCY = 20;

const CEILING_Y = 28;
const REST_Y = 158;
const MAX_DISPLACEMENT = 30;

/** The displacement after release from rest at 1. `time` is in units of 1/ω₀. */
function getFreeResponse(time: number, dampingRatio: number): number {
  const decay = Math.exp(-dampingRatio * time);
  if (dampingRatio === 1) return decay * (1 + time);
  const rate = Math.sqrt(Math.abs(1 - dampingRatio ** 2));
  const [cosine, sine] = dampingRatio < 1 ? [Math.cos, Math.sin] : [Math.cosh, Math.sinh];
  return decay * (cosine(rate * time) + (dampingRatio / rate) * sine(rate * time));
}

/** The steady amplitude in units of F₀/k. `frequency` is ω/ω₀. */
const getGain = (frequency: number, qualityFactor: number) =>
  1 / Math.hypot(1 - frequency ** 2, frequency / qualityFactor);

/**
 * Harmonic balance for x'' + x'/Q + x + βx³ = cos ωt at the phase `lag`, in radians, by damped
 * fixed-point iteration. `stiffening` is 3β/4.
 */
function solveDuffingResponse(lag: number, qualityFactor: number, stiffening: number) {
  const iterationCount = 30;
  const getAmplitude = (frequency: number) => (qualityFactor * Math.sin(lag)) / frequency;
  let frequency = 1;
  for (let iteration = 0; iteration < iterationCount; iteration += 1) {
    const amplitude = getAmplitude(frequency);
    const estimate = Math.sqrt(1 + stiffening * amplitude ** 2 - Math.cos(lag) / amplitude);
    frequency = (frequency + estimate) / 2;
  }
  return { frequency, amplitude: getAmplitude(frequency) };
}

/** A block centered on `at` that hangs from a spring and a dashpot. */
function Oscillator({ at: [x, y] }: { at: Point }) {
  const pistonY = y - 82;
  return (
    <Group at={[x, 0]}>
      <Ground from={[38, CEILING_Y]} to={[-38, CEILING_Y]} />
      <Rect
        from={[7, CEILING_Y]}
        to={[25, 112]}
        cornerRadius={2}
        tint="coral"
        color="coral"
        strokeWidth={1.5}
      />
      <Path at={[16, pistonY]} d="M-5 0H5M0 0V68" color="coral" strokeWidth={3} />
      <Spring from={[-15, CEILING_Y]} to={[-15, y - 14]} color="blue" />
      <Block at={[0, y]} height={30} label="$m$" />
    </Group>
  );
}

export const dampedDrivenOscillatorsDiagrams: Scenes = {
  'ring-down': {
    description:
      'A block hangs from a spring and a piston in oil. It bounces with shrinking swings and traces a decaying wave.',
    animation: { duration: 6, staticPhase: 0.88 },
    draw: () => {
      const dampingRatio = 0.07;
      // In units of 1/ω₀.
      const duration = 30;
      const getY = (phase: number) =>
        REST_Y + MAX_DISPLACEMENT * getFreeResponse(duration * phase, dampingRatio);
      const getTracePoint = (phase: number): Point => [100 + 164 * phase, getY(phase)];
      return (
        <Group at={[0, -6]} scale={1.25}>
          <Line from={[92, REST_Y]} to={[266, REST_Y]} dash="dashed" strokeWidth={1.2} />
          <Label at={[104, 52]} text="Spring: $-kx$" side="right" color="blue" />
          <Label at={[104, 76]} text="Damper: $-bv$" side="right" color="coral" />
          <Arrow from={[196, 200]} to={[232, 200]} color="muted" strokeWidth={1.5} label="Time" />
          <Animate>
            {(phase) => (
              <Group opacity={getLoopOpacity(phase)}>
                <Oscillator at={[54, getY(phase)]} />
                <Curve getPoint={getTracePoint} range={[0, phase]} sampleCount={101} />
                <Dot at={getTracePoint(phase)} color="link" />
              </Group>
            )}
          </Animate>
        </Group>
      );
    },
  },

  envelope: {
    description:
      'Displacement against time. The peaks are evenly spaced, and they shrink inside an exponential envelope.',
    draw: () => {
      const plot = createPlot({ x: [0, 4.6], y: [-1, 1], left: 32, top: 50, bottom: 248 });
      const getEnvelope = (time: number) => Math.exp(-0.38 * time);
      return (
        <>
          <PlotArea
            plot={plot}
            getY={getEnvelope}
            getBaseY={(time) => -getEnvelope(time)}
            color="coral"
            opacity={0.5}
          />
          <Axes plot={plot} xLabel="$t$" yLabel="$x$" />
          <DampedCosine plot={plot} getAmplitude={getEnvelope} color="link" />
          <Label at={plot.toCanvas(2.6, 0.66)} text="$A_0 e^{-bt/2m}$" color="coral" />
          <Dimension
            from={plot.toCanvas(1.5, -0.72)}
            to={plot.toCanvas(2.5, -0.72)}
            color="link"
            label="$2\pi/\omega_d$"
            labelSide="below"
          />
        </>
      );
    },
  },

  regimes: {
    description:
      'Three returns to equilibrium. The underdamped curve overshoots, the overdamped curve creeps back, and the critically damped curve settles quickly without crossing zero.',
    draw: () => {
      const plot = createPlot({ x: [0, 13], y: [-0.6, 1], left: 32, top: 50, bottom: 248 });
      const regimes: { dampingRatio: number; color: ColorToken; text: string; at: Point }[] = [
        { dampingRatio: 0.2, color: 'link', text: 'Underdamped', at: [184, 228] },
        { dampingRatio: 3.5, color: 'coral', text: 'Overdamped', at: [206, 94] },
        { dampingRatio: 1, color: 'teal', text: 'Critical', at: [110, 124] },
      ];
      return (
        <>
          <Axes plot={plot} xLabel="$t$" yLabel="$x$" />
          {regimes.map(({ dampingRatio, ...label }) => (
            <Group key={dampingRatio}>
              <PlotCurve
                plot={plot}
                getY={(time) => getFreeResponse(time, dampingRatio)}
                color={label.color}
                strokeWidth={dampingRatio === 1 ? 4 : 2}
              />
              <Label {...label} />
            </Group>
          ))}
        </>
      );
    },
  },

  phasors: {
    description:
      'Arrows for the spring, damping and inertia terms join head to tail, and their sum is the driving force. As the frequency rises, the inertia arrow grows until it cancels and then exceeds the spring arrow.',
    animation: { duration: 8, staticPhase: 0.2 },
    draw: () => {
      const origin: Point = [126, 226];
      const springLength = 160;
      const springTip = movePoint(origin, springLength, 0);
      return (
        <>
          <Arrow
            from={origin}
            to={springTip}
            color="blue"
            label="$kA$"
            labelAt={0.5}
            labelSide="below"
          />
          <Animate>
            {(phase) => {
              const frequency = 0.62 + 0.6 * getPingPong(phase);
              const dampingTip = movePoint(springTip, 148 * frequency, 90);
              const inertiaTip = movePoint(dampingTip, springLength * frequency ** 2, 180);
              return (
                <>
                  <AngleArc
                    at={origin}
                    angles={[0, getAngle(origin, inertiaTip)]}
                    radius={30}
                    label="$\phi$"
                  />
                  <Arrow
                    from={springTip}
                    to={dampingTip}
                    color="coral"
                    label="$b\omega A$"
                    labelAt={0.5}
                    labelSide="right"
                  />
                  <Arrow
                    from={dampingTip}
                    to={inertiaTip}
                    color="teal"
                    label="$m\omega^2 A$"
                    labelAt={0.5}
                    labelSide="above"
                  />
                  <Arrow
                    from={origin}
                    to={inertiaTip}
                    color="yellow"
                    label="$F_0$"
                    labelAt={0.55}
                  />
                  <Dot at={[26, dampingTip[1]]} radius={5} color="link" />
                </>
              );
            }}
          </Animate>
          <Arrow from={[26, origin[1]]} to={[26, 32]} color="outline" strokeWidth={1.5} />
          <Label at={[26, 30]} text="$\omega$" side="above" gap={3} color="link" />
          <Line from={[21, 78]} to={[31, 78]} />
          <Label at={[30, 78]} text="$\omega_0$" side="right" color="muted" size={15} />
        </>
      );
    },
  },

  resonance: {
    description:
      'Steady amplitude against driving frequency for quality factors of 1, 2 and 5. The peak near the natural frequency grows taller and narrower as Q rises.',
    draw: () => {
      const plot = createPlot({ x: [0, 2], y: [0, 5.2], left: 64, top: 48, bottom: 226 });
      const halfPowerGain = QUALITY_FACTOR / Math.SQRT2;
      // The values of ω/ω₀ at which the gain equals halfPowerGain.
      const halfPowerBand: Interval = [0.88, 1.085];
      return (
        <>
          <PlotArea
            plot={plot}
            getY={(frequency) => getGain(frequency, QUALITY_FACTOR)}
            range={halfPowerBand}
            color="yellow"
          />
          <Axes
            plot={plot}
            yLabel="Amplitude"
            xTicks={[
              [1, '$\\omega_0$'],
              [2, '$2\\omega_0$'],
            ]}
            yTicks={[[1, '$F_0/k$']]}
          />
          {[1, 2, QUALITY_FACTOR].map((qualityFactor) => (
            <PlotCurve
              key={qualityFactor}
              plot={plot}
              getY={(frequency) => getGain(frequency, qualityFactor)}
              sampleCount={161}
              color={qualityFactor === QUALITY_FACTOR ? 'link' : 'muted'}
              strokeWidth={qualityFactor === QUALITY_FACTOR ? 3 : 1.5}
            />
          ))}
          <Dimension
            from={plot.toCanvas(halfPowerBand[0], halfPowerGain)}
            to={plot.toCanvas(halfPowerBand[1], halfPowerGain)}
            color="yellow"
            label="$\Delta\omega$"
            labelSide="right"
            labelGap={24}
          />
          <Label at={plot.toCanvas(1.1, 4.9)} text="$Q = 5$" side="right" color="link" />
          <Callout from={[134, 132]} to={plot.toCanvas(0.85, getGain(0.85, 2))} label="$Q = 2$" />
          <Label at={plot.toCanvas(0.6, 0.55)} text="$Q = 1$" color="muted" />
        </>
      );
    },
  },

  example: {
    description:
      'Three identical oscillators feel equal driving forces at 10, 20 and 40 radians per second. The slow one follows its force, the resonant one swings widely, and the fast one barely moves.',
    animation: { duration: 4, staticPhase: 0.08 },
    draw: () => (
      <>
        {[0.5, 1, 2].map((frequency, index) => {
          const x = 58 + 112 * index;
          const gain = getGain(frequency, QUALITY_FACTOR);
          const lag = Math.atan2(frequency / QUALITY_FACTOR, 1 - frequency ** 2);
          return (
            <Group key={frequency}>
              <Label at={[x, 222]} text={`${NATURAL_FREQUENCY * frequency} rad/s`} color="muted" />
              <Label at={[x, 243]} text={`${gain.toPrecision(2)} cm`} color="link" size={15} />
              <Animate>
                {(phase) => {
                  const driveAngle = 4 * Math.PI * frequency * phase;
                  const y =
                    REST_Y +
                    (MAX_DISPLACEMENT / QUALITY_FACTOR) * gain * Math.cos(driveAngle - lag);
                  return (
                    <>
                      <Oscillator at={[x, y]} />
                      <Arrow
                        from={[x + 40, y]}
                        to={[x + 40, y + 36 * Math.cos(driveAngle)]}
                        color="yellow"
                      />
                    </>
                  );
                }}
              </Animate>
            </Group>
          );
        })}
      </>
    ),
  },

  mistake: {
    description:
      'Amplitude and energy both decay exponentially. At the moment when the amplitude has fallen to one half, the energy is down to one quarter.',
    draw: () => {
      const plot = createPlot({ x: [0, 2.6], y: [0, 1], left: 58, bottom: 226 });
      return (
        <>
          <PlotArea
            plot={plot}
            getY={(time) => 2 ** -time * Math.abs(Math.cos(4 * Math.PI * time))}
            sampleCount={209}
            opacity={0.7}
          />
          <Axes
            plot={plot}
            xLabel="Time"
            yLabel="Fraction left"
            yTicks={[
              [0.25, '25%'],
              [0.5, '50%'],
              [1, '100%'],
            ]}
          />
          <PlotCurve plot={plot} getY={(time) => 2 ** -time} />
          <PlotCurve plot={plot} getY={(time) => 4 ** -time} color="teal" />
          <PlotPoint
            plot={plot}
            x={1}
            y={0.5}
            color="link"
            label="Amplitude"
            labelSide="above-right"
            hasGuides
          />
          <PlotPoint plot={plot} x={1} y={0.25} color="teal" hasGuides />
          <Callout from={[256, 152]} to={plot.toCanvas(1.5, 0.125)} label="Energy" color="teal" />
        </>
      );
    },
  },

  limits: {
    description:
      'The resonance peak of a linear spring stands upright. That of a stiffening spring leans toward higher frequencies and overhangs, so the amplitude drops suddenly from its tip.',
    draw: () => {
      const plot = createPlot({ x: [0.5, 1.8], y: [0, 10.5], left: 34, bottom: 226 });
      const qualityFactor = 10;
      const springStiffening = 0.025;
      const getResponse = (lag: number, stiffening: number) => {
        const { frequency, amplitude } = solveDuffingResponse(lag, qualityFactor, stiffening);
        return plot.toCanvas(frequency, amplitude);
      };
      const lagRange: Interval = [0.11, Math.PI - 0.085];
      const tip = getResponse(Math.PI / 2 + 0.08, springStiffening);
      return (
        <>
          <Axes plot={plot} xLabel="Driving frequency" yLabel="Amplitude" />
          <Curve
            getPoint={(lag) => getResponse(lag, 0)}
            range={lagRange}
            sampleCount={161}
            color="muted"
            dash="dashed"
            strokeWidth={1.5}
          />
          <Curve
            getPoint={(lag) => getResponse(lag, springStiffening)}
            range={lagRange}
            sampleCount={161}
            color="blue"
            strokeWidth={3}
          />
          <Arrow
            from={movePoint(tip, 6, -90)}
            length={86}
            angle={-90}
            color="coral"
            dash="dashed"
            label="Jump"
            labelAt={0.5}
          />
          <Label at={tip} text="Stiffening spring" side="above" gap={12} color="blue" />
          <Label at={[98, 80]} text="Linear" color="muted" />
        </>
      );
    },
  },
};
