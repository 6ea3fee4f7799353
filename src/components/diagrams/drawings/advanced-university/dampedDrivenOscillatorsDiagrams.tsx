import {
  AngleArc,
  Animate,
  Arrow,
  Axes,
  Block,
  Callout,
  type ColorToken,
  cosDegrees,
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

const CEILING_Y = 28;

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

const REST_Y = 158;
const MAX_DISPLACEMENT = 30;

export const dampedDrivenOscillatorsDiagrams: Scenes = {
  'ring-down': {
    description:
      'A block hangs from a spring and a piston in oil. It bounces with shrinking swings and traces a decaying wave.',
    animation: { duration: 6, staticPhase: 0.88 },
    draw: () => {
      const getY = (phase: number) => REST_Y + MAX_DISPLACEMENT * getFreeResponse(30 * phase, 0.07);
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
                <Curve
                  getPoint={(time) => [100 + 164 * time, getY(time)]}
                  range={[0, phase]}
                  sampleCount={101}
                />
                <Dot at={[100 + 164 * phase, getY(phase)]} color="link" />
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
          {[1, -1].map((sign) => (
            <PlotCurve
              key={sign}
              plot={plot}
              getY={(time) => sign * getEnvelope(time)}
              color="coral"
              dash="dashed"
              strokeWidth={2}
            />
          ))}
          <PlotCurve
            plot={plot}
            getY={(time) => getEnvelope(time) * cosDegrees(360 * time)}
            sampleCount={185}
          />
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
      const regimes: { ratio: number; color: ColorToken; text: string; at: Point }[] = [
        { ratio: 0.2, color: 'link', text: 'Underdamped', at: [184, 228] },
        { ratio: 3.5, color: 'coral', text: 'Overdamped', at: [206, 94] },
        { ratio: 1, color: 'teal', text: 'Critical', at: [110, 124] },
      ];
      return (
        <>
          <Axes plot={plot} xLabel="$t$" yLabel="$x$" />
          {regimes.map(({ ratio, ...label }) => (
            <Group key={ratio}>
              <PlotCurve
                plot={plot}
                getY={(time) => getFreeResponse(time, ratio)}
                color={label.color}
                strokeWidth={ratio === 1 ? 4 : 2}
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
      const halfPowerGain = 5 / Math.SQRT2;
      return (
        <>
          <PlotArea
            plot={plot}
            getY={(frequency) => getGain(frequency, 5)}
            range={[0.88, 1.085]}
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
          {[1, 2, 5].map((qualityFactor) => (
            <PlotCurve
              key={qualityFactor}
              plot={plot}
              getY={(frequency) => getGain(frequency, qualityFactor)}
              sampleCount={161}
              color={qualityFactor === 5 ? 'link' : 'muted'}
              strokeWidth={qualityFactor === 5 ? 3 : 1.5}
            />
          ))}
          <Dimension
            from={plot.toCanvas(0.88, halfPowerGain)}
            to={plot.toCanvas(1.085, halfPowerGain)}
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
          const gain = getGain(frequency, 5);
          const lag = Math.atan2(frequency / 5, 1 - frequency ** 2);
          return (
            <Group key={frequency}>
              <Label at={[x, 222]} text={`${20 * frequency} rad/s`} color="muted" />
              <Label at={[x, 243]} text={`${gain.toPrecision(2)} cm`} color="link" size={15} />
              <Animate>
                {(phase) => {
                  const driveAngle = 4 * Math.PI * frequency * phase;
                  const y = REST_Y + (MAX_DISPLACEMENT / 5) * gain * Math.cos(driveAngle - lag);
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
      // Harmonic balance for x'' + x'/10 + x + βx³ = cos ωt, parametrized by the phase lag; stiffening is 3β/4.
      const getResponse = (lag: number, stiffening: number) => {
        let frequency = 1;
        for (let iteration = 0; iteration < 30; iteration += 1) {
          const amplitude = (10 * Math.sin(lag)) / frequency;
          frequency =
            (frequency + Math.sqrt(1 + stiffening * amplitude ** 2 - Math.cos(lag) / amplitude)) /
            2;
        }
        return plot.toCanvas(frequency, (10 * Math.sin(lag)) / frequency);
      };
      const lagRange: Interval = [0.11, Math.PI - 0.085];
      const tip = getResponse(Math.PI / 2 + 0.08, 0.025);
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
            getPoint={(lag) => getResponse(lag, 0.025)}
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
