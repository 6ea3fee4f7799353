import {
  Animate,
  Arrow,
  Axes,
  Ball,
  Callout,
  createPlot,
  createRange,
  Dimension,
  Dot,
  Dots,
  getLoopOpacity,
  getPingPong,
  getProgress,
  Ground,
  Group,
  interpolateNumber,
  interpolatePoint,
  Label,
  Line,
  Particles,
  Path,
  PlotArea,
  PlotCurve,
  PlotPoint,
  type Point,
  Rect,
  type Scenes,
} from '@/components/diagrams/kit';

import { GasCylinder, PISTON_THICKNESS } from '../shared/GasCylinder';
import { PressureGauge } from '../shared/PressureGauge';

/** In °C, rounded as in the lesson. */
const ABSOLUTE_ZERO = -273;

const TANKS = [
  { x: 94, amountRatio: 1, amountLabel: '$n$', pressureLabel: '$P$' },
  { x: 256, amountRatio: 2, amountLabel: '$2n$', pressureLabel: '$2P$' },
];

const THERMOMETERS = [
  { celsius: 20, y: 104, color: 'blue' },
  { celsius: 40, y: 180, color: 'coral' },
] as const;

/** `pressure` is in kPa and `temperature` in K. */
type AirState = { pressure: number; temperature: number };

const GROUND_AIR: AirState = { pressure: 100, temperature: 290 };
const STRATOSPHERE_AIR: AirState = { pressure: 10, temperature: 217 };

/** The van der Waals isotherm is in reduced units: each quantity over its critical value. */
const REDUCED_TEMPERATURE = 0.9;
/** The coexistence values at REDUCED_TEMPERATURE. */
const SATURATION = { pressure: 0.647, liquidVolume: 0.6034, vaporVolume: 2.349 };

const toKelvin = (celsius: number) => celsius - ABSOLUTE_ZERO;

const getIdealPressure = (volume: number) => (8 * REDUCED_TEMPERATURE) / (3 * volume);

function getRealPressure(volume: number): number {
  const isCondensing = volume > SATURATION.liquidVolume && volume < SATURATION.vaporVolume;
  if (isCondensing) return SATURATION.pressure;
  return (8 * REDUCED_TEMPERATURE) / (3 * volume - 1) - 3 / volume ** 2;
}

/**
 * The normalized time integral of 1 / gasLength, for a gasLength that follows getPingPong down to
 * `lengthRatio` of its initial value. It keeps the molecular speed constant as the piston moves.
 */
const getAxialPhase = (phase: number, lengthRatio: number) =>
  Math.atan2(Math.sqrt(lengthRatio) * Math.sin(Math.PI * phase), Math.cos(Math.PI * phase)) /
  Math.PI;

/** `fraction` is the altitude divided by 16 km. */
function WeatherBalloon({ fraction, opacity }: { fraction: number; opacity: number }) {
  // Pressure falls exponentially with altitude, and temperature linearly.
  const pressureRatio = (STRATOSPHERE_AIR.pressure / GROUND_AIR.pressure) ** fraction;
  const temperatureRatio = interpolateNumber(
    1,
    STRATOSPHERE_AIR.temperature / GROUND_AIR.temperature,
    fraction,
  );
  const volumeRatio = temperatureRatio / pressureRatio;
  const radius = 25 * Math.cbrt(volumeRatio);
  return (
    <Group at={interpolatePoint([128, 194], [264, 72], fraction)} opacity={opacity}>
      <Line from={[0, radius]} to={[0, radius + 18]} color="muted" strokeWidth={1.5} />
      <Rect from={[-6, radius + 18]} to={[6, radius + 28]} fill="muted" cornerRadius={2} />
      <Ball at={[0, 0]} radius={radius} color="link" />
    </Group>
  );
}

function GasState({ at, volumeLabel, air }: { at: Point; volumeLabel: string; air: AirState }) {
  return (
    <Group at={at}>
      <Label at={[0, 0]} text={volumeLabel} side="right" color="link" size={14} />
      <Label at={[0, 18]} text={`${air.pressure} kPa`} side="right" color="yellow" size={14} />
      <Label at={[0, 36]} text={`${air.temperature} K`} side="right" color="coral" size={14} />
    </Group>
  );
}

export const idealGasesDiagrams: Scenes = {
  pump: {
    description:
      'Molecules bounce around inside a blocked pump. As the handle is pushed in they crowd together, and the force of the gas on the piston grows.',
    animation: { duration: 7, staticPhase: 0.2 },
    draw: () => (
      <Animate>
        {(phase) => {
          const gasLength = interpolateNumber(176, 100, getPingPong(phase));
          const rodX = 22 + gasLength + PISTON_THICKNESS;
          return (
            <>
              <GasCylinder
                at={[22, 135]}
                length={204}
                radius={78}
                gasLength={gasLength}
                phase={phase}
                axialPhase={2 * getAxialPhase(phase, 100 / 176)}
              />
              <Path at={[rodX, 135]} d="M0 0H114M114 -35V35" color="brand" strokeWidth={11} />
              <Arrow
                from={[rodX, 100]}
                length={8400 / gasLength}
                angle={0}
                color="blue"
                label="$F$"
              />
            </>
          );
        }}
      </Animate>
    ),
  },

  compression: {
    description:
      'A piston slides in and out above a graph of pressure against volume. Halving the volume doubles the pressure, and the rectangle under the moving point keeps its area.',
    animation: { duration: 7, staticPhase: 0.5 },
    draw: () => {
      const plot = createPlot({ x: [0, 2.3], y: [0, 2.8], top: 124, bottom: 232, left: 60 });
      return (
        <>
          <Axes
            plot={plot}
            xTicks={[
              [1, '$V_1/2$'],
              [2, '$V_1$'],
            ]}
            yTicks={[
              [1, '$P_1$'],
              [2, '$2P_1$'],
            ]}
            hasGrid
          />
          <PlotCurve plot={plot} getY={(volume) => 2 / volume} range={[0.6, 2.3]} color="yellow" />
          <Animate>
            {(phase) => {
              const volume = 2 - getPingPong(phase);
              const corner = plot.toCanvas(volume, 2 / volume);
              return (
                <>
                  <GasCylinder
                    at={[60, 58]}
                    length={256}
                    radius={34}
                    gasLength={corner[0] - 60}
                    phase={2 * phase}
                    axialPhase={2 * getAxialPhase(phase, 0.5)}
                  />
                  <Rect from={plot.origin} to={corner} tint="link" cornerRadius={0} />
                  <PlotPoint plot={plot} x={volume} y={2 / volume} hasGuides />
                </>
              );
            }}
          </Animate>
        </>
      );
    },
  },

  'absolute-zero': {
    description:
      'Pressure against Celsius temperature for three tanks of gas. The three straight lines, extended backward, all reach zero pressure at minus 273 degrees.',
    draw: () => {
      const plot = createPlot({ x: [-295, 150], y: [0, 430], left: 26 });
      return (
        <>
          <Axes
            plot={plot}
            xLabel="Temperature (°C)"
            yLabel="Pressure"
            xTicks={[ABSOLUTE_ZERO, -100, 0, 100]}
          />
          {[0.36, 0.66, 1].map((slope) => {
            const getPressure = (celsius: number) => slope * toKelvin(celsius);
            return (
              <Group key={slope}>
                <PlotCurve
                  plot={plot}
                  getY={getPressure}
                  range={[ABSOLUTE_ZERO, -40]}
                  color="yellow"
                  dash="dashed"
                  strokeWidth={1.5}
                />
                <PlotCurve plot={plot} getY={getPressure} range={[-40, 140]} color="yellow" />
                <Dots
                  points={createRange(-40, 140, 4).map((celsius) =>
                    plot.toCanvas(celsius, getPressure(celsius)),
                  )}
                  radius={4}
                  color="yellow"
                />
              </Group>
            );
          })}
          <Callout
            from={plot.toCanvas(ABSOLUTE_ZERO, 170)}
            to={plot.toCanvas(ABSOLUTE_ZERO, 0)}
            label="0 K"
            color="coral"
          />
          <PlotPoint plot={plot} x={ABSOLUTE_ZERO} y={0} color="coral" />
        </>
      );
    },
  },

  amount: {
    description:
      'Two equal tanks are at the same temperature. One holds twice as many molecules, and its gauge reads twice the pressure.',
    animation: { duration: 6, staticPhase: 0.2 },
    draw: () => (
      <>
        {TANKS.map(({ x, amountRatio, amountLabel, pressureLabel }) => (
          <Group key={x} at={[x, 82]}>
            <PressureGauge at={[0, 0]} label={pressureLabel} needleAngle={210 - 80 * amountRatio} />
            <Rect
              from={[-70, 0]}
              to={[70, 140]}
              fill="canvas"
              color="muted"
              strokeWidth={3}
              cornerRadius={10}
            />
            <Animate>
              {(phase) => (
                <Particles
                  from={[-67, 3]}
                  to={[67, 137]}
                  count={14 * amountRatio}
                  phase={phase}
                  radius={4}
                  color="teal"
                />
              )}
            </Animate>
            <Label at={[0, 160]} text={amountLabel} color="teal" />
          </Group>
        ))}
      </>
    ),
  },

  example: {
    description:
      'A weather balloon rises from the ground to 16 kilometers. It swells from 3 to 22 cubic meters, which nearly doubles its width.',
    animation: { duration: 6, staticPhase: 0.85 },
    draw: () => (
      <>
        <Ground from={[20, 248]} to={[330, 248]} />
        <WeatherBalloon fraction={0} opacity={0.4} />
        <WeatherBalloon fraction={1} opacity={0.2} />
        <GasState at={[22, 180]} volumeLabel="3.0 m³" air={GROUND_AIR} />
        <GasState at={[126, 32]} volumeLabel="22 m³" air={STRATOSPHERE_AIR} />
        <Dimension from={[264, 158]} to={[264, 242]} label="16 km" labelSide="right" />
        <Animate>
          {(phase) => (
            <WeatherBalloon
              fraction={getProgress(phase, 0.1, 0.75)}
              opacity={getLoopOpacity(phase)}
            />
          )}
        </Animate>
      </>
    ),
  },

  kelvin: {
    description:
      'Two long thermometers start at absolute zero. The one at 40 degrees Celsius, or 313 kelvins, is only slightly fuller than the one at 20 degrees, or 293 kelvins.',
    draw: () => {
      const getX = (kelvin: number) => 58 + 0.8 * kelvin;
      return (
        <>
          {THERMOMETERS.map(({ celsius, y, color }) => (
            <Group key={celsius} at={[0, y]}>
              <Path
                d="M52 -11H320a11 11 0 0 1 0 22H52A18 18 0 1 1 52 -11Z"
                fill="canvas"
                color="muted"
              />
              <Dot at={[38, 0]} radius={13} color={color} />
              <Rect
                from={[38, -6]}
                to={[getX(toKelvin(celsius)), 6]}
                fill={color}
                cornerRadius={2}
              />
              <Label
                at={[166, -26]}
                text={`${celsius} °C = ${toKelvin(celsius)} K`}
                color={color}
                size={15}
              />
            </Group>
          ))}
          {[
            { kelvin: 0, label: '−273 °C' },
            { kelvin: 273, label: '0 °C' },
          ].map(({ kelvin, label }) => (
            <Group key={kelvin} at={[getX(kelvin), 0]}>
              <Line
                from={[0, 54]}
                to={[0, 218]}
                color="foreground"
                dash="dashed"
                strokeWidth={1.2}
              />
              <Label at={[0, 40]} text={label} color="foreground" />
              <Label at={[0, 232]} text={`${kelvin} K`} color="foreground" />
            </Group>
          ))}
        </>
      );
    },
  },

  condensation: {
    description:
      'At large volumes a real gas runs close to the ideal curve of pressure against volume. Compressed, it falls below that curve, goes flat while it condenses, then shoots up as a liquid.',
    draw: () => {
      const plot = createPlot({ x: [0, 7], y: [0, 1.5], left: 36 });
      return (
        <>
          <PlotArea
            plot={plot}
            getY={() => SATURATION.pressure}
            range={[SATURATION.liquidVolume, SATURATION.vaporVolume]}
            color="teal"
          />
          <Axes plot={plot} xLabel="Volume" yLabel="Pressure" />
          <PlotCurve
            plot={plot}
            getY={getIdealPressure}
            range={[1, 7]}
            color="yellow"
            dash="dashed"
          />
          <PlotCurve
            plot={plot}
            getY={getRealPressure}
            range={[0.5, 7]}
            sampleCount={251}
            color="teal"
          />
          <Label at={plot.toCanvas(2.2, 1.2)} text="Ideal gas" side="right" color="yellow" />
          <Label at={plot.toCanvas(4.2, 0.28)} text="Real gas" color="teal" />
          <Label at={plot.toCanvas(1.48, 0)} text="Condensing" side="below" gap={10} color="teal" />
          <Label at={plot.toCanvas(0.6, 0.95)} text="Liquid" side="right" color="teal" />
        </>
      );
    },
  },
};
