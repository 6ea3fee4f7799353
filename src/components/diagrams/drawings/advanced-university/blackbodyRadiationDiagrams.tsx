import {
  Animate,
  Arc,
  Arrow,
  Arrowhead,
  Axes,
  Callout,
  Circle,
  type ColorToken,
  createGrid,
  createPlot,
  createRange,
  Dimension,
  Dots,
  getCosineOscillation,
  getDistance,
  getLoopOpacity,
  getPingPong,
  getPoseAlong,
  Group,
  interpolateNumber,
  interpolatePoint,
  Label,
  Line,
  Lines,
  movePoint,
  PlotArea,
  PlotCurve,
  PlotPoint,
  type Point,
  Polyline,
  Ray,
  Rect,
  type Scenes,
  Star,
  Sun,
  Wave,
} from '@/components/diagrams/kit';

import { getGaussian } from '../shared/getGaussian';
import { getPlanckRadiance } from '../shared/getPlanckRadiance';

/** hc/k_B and Wien's constant, in µm·K. */
const SECOND_RADIATION_CONSTANT = 14388;
const WIEN_CONSTANT = 2898;
/** In K. */
const SOLAR_TEMPERATURE = 5770;

const getPlanckShape = (wavelength: number, temperature: number) =>
  wavelength > 0
    ? wavelength ** -5 / Math.expm1(SECOND_RADIATION_CONSTANT / (wavelength * temperature))
    : 0;

/** Wien's law, in µm. */
const getPeakWavelength = (temperature: number) => WIEN_CONSTANT / temperature;

/** Spectral radiance relative to the solar peak. `wavelength` is in µm. */
const getRadiance = (wavelength: number, temperature = SOLAR_TEMPERATURE) =>
  getPlanckShape(wavelength, temperature) /
  getPlanckShape(getPeakWavelength(SOLAR_TEMPERATURE), SOLAR_TEMPERATURE);

/** The x axis is wavelength in µm. */
const createSpectrumPlot = (maxWavelength: number, maxRadiance: number) =>
  createPlot({ x: [0, maxWavelength], y: [0, maxRadiance], left: 34, top: 50, bottom: 208 });

/** Schematic: a metal's emissivity falls with `wavelength`, in µm. */
const getMetalEmissivity = (wavelength: number) => 0.5 / (1 + 0.3 * wavelength);

/** Schematic: the bands of CO₂ at 2.7 and 4.3 µm. */
const getGasEmissivity = (wavelength: number) =>
  0.6 * getGaussian(wavelength - 2.7, 0.08) + 0.92 * getGaussian(wavelength - 4.3, 0.1);

type SolarHistogramProps = {
  bottom: number;
  edges: number[];
  color: ColorToken;
  title: string;
  peakLabel: string;
};

/** The height of a bar is the power between two ascending `edges`, in µm. */
function SolarHistogram({ bottom, edges, color, title, peakLabel }: SolarHistogramProps) {
  const bins = edges.slice(1).map((end, index) => {
    const start = edges[index];
    return { start, end, power: getRadiance(Math.sqrt(start * end)) * (end - start) };
  });
  const peakPower = Math.max(...bins.map(({ power }) => power));
  const plot = createPlot({
    x: [0.2, 2],
    y: [0, peakPower],
    left: 22,
    right: 328,
    top: bottom - 72,
    bottom,
  });
  return (
    <>
      {bins.map(({ start, end, power }) => (
        <Group key={start}>
          <Rect
            from={plot.toCanvas(start + 0.004, power)}
            to={plot.toCanvas(end - 0.004, 0)}
            cornerRadius={1.5}
            fill={color}
            opacity={power === peakPower ? 1 : 0.45}
          />
          {power === peakPower && (
            <Label
              at={plot.toCanvas((start + end) / 2, power)}
              text={peakLabel}
              side="above"
              gap={5}
              color={color}
            />
          )}
        </Group>
      ))}
      <Line from={[22, bottom]} to={[328, bottom]} strokeWidth={1.5} />
      <Label at={[330, bottom - 84]} text={title} side="left" gap={0} color="foreground" />
    </>
  );
}

export const blackbodyRadiationDiagrams: Scenes = {
  cavity: {
    description:
      'A ray enters a round cavity through a small hole and reflects from wall to wall, growing fainter at each bounce, without finding the way out.',
    animation: { duration: 6, staticPhase: 0.3 },
    draw: () => {
      const center: Point = [212, 135];
      // Specular reflection inside a circle advances the contact point by a constant angle.
      const contacts = createRange(0, 6, 7).map((index) =>
        movePoint(center, 98, 180 + 139 * index),
      );
      const points = [interpolatePoint(contacts[0], contacts[1], -0.52), ...contacts.slice(1)];
      return (
        <>
          <Circle at={center} radius={100} fill="canvas" />
          <Arc at={center} radius={107} angles={[-167, 167]} color="coral" strokeWidth={16} />
          {points.slice(1).map((end, index) => (
            <Ray key={index} points={[points[index], end]} color="yellow" opacity={0.66 ** index} />
          ))}
          <Callout from={[80, 176]} to={[98, 140]} label="Peephole" />
          <Animate>
            {(phase) => (
              <Star
                at={getPoseAlong(points, phase).at}
                radius={7 - 5 * phase}
                opacity={getLoopOpacity(phase)}
              />
            )}
          </Animate>
        </>
      );
    },
  },

  modes: {
    description:
      'Standing waves with one to four half-wavelengths vibrate between two walls. Beside them, a slice through the lattice of modes, with a curved shell picking out those of nearly equal frequency.',
    animation: { duration: 5, staticPhase: 0 },
    draw: () => {
      const plot = createPlot({
        x: [0, 11],
        y: [0, 11],
        left: 146,
        right: 311,
        top: 53,
        bottom: 218,
      });
      const points = createGrid(plot.toCanvas(1, 11), plot.toCanvas(11, 1), 11, 11);
      const [shellRadius, shellWidth] = [136, 20];
      return (
        <>
          <Animate>
            {(phase) =>
              [1, 2, 3, 4].map((order) => (
                <Wave
                  key={order}
                  from={[24, 240 - 44 * order]}
                  to={[112, 240 - 44 * order]}
                  wavelength={176 / order}
                  amplitude={16 * getCosineOscillation(phase, order)}
                  color="yellow"
                />
              ))
            }
          </Animate>
          <Lines
            lines={[24, 112].map((x) => [
              [x, 40],
              [x, 218],
            ])}
            strokeWidth={4}
          />
          <Dimension from={[24, 230]} to={[112, 230]} label="$L$" labelSide="below" />
          <Axes plot={plot} xLabel="$n_x$" yLabel="$n_y$" />
          {[-0.5, 0.5].map((offset) => (
            <Arc
              key={offset}
              at={plot.origin}
              radius={shellRadius + offset * shellWidth}
              angles={[0, 90]}
              color="teal"
              strokeWidth={1.2}
            />
          ))}
          <Dots points={points} radius={2} color="outline" />
          <Dots
            points={points.filter(
              (point) => Math.abs(getDistance(point, plot.origin) - shellRadius) < shellWidth / 2,
            )}
            radius={4}
            color="teal"
          />
        </>
      );
    },
  },

  catastrophe: {
    description:
      'Energy density against frequency. The classical parabola follows the measured curve at first, then shoots upward, while the measured curve peaks and falls to zero.',
    draw: () => {
      const plot = createPlot({ x: [0, 10], y: [0, 2.8], left: 40 });
      // energyRatio is hf/k_B·T.
      const getDensity = (energyRatio: number) => getPlanckRadiance(energyRatio, 1);
      const getClassicalDensity = (energyRatio: number) => energyRatio ** 2;
      return (
        <>
          <PlotArea
            plot={plot}
            getY={getClassicalDensity}
            getBaseY={getDensity}
            color="coral"
            opacity={0.5}
            sampleCount={161}
          />
          <PlotArea plot={plot} getY={getDensity} color="yellow" />
          <Axes plot={plot} xLabel="Frequency" yLabel="$u_f$" />
          <PlotCurve plot={plot} getY={getDensity} color="yellow" />
          <PlotCurve plot={plot} getY={getClassicalDensity} range={[0, 1.67]} color="coral" />
          <Label
            at={plot.toCanvas(1.8, 2.45)}
            text="Classical: never comes down"
            side="right"
            color="coral"
          />
          <Label at={plot.toCanvas(3.2, 0.55)} text="Measured" color="foreground" />
        </>
      );
    },
  },

  ladders: {
    description:
      'Two energy ladders at one temperature, with a bar for each rung’s Boltzmann weight. On the fine ladder many rungs are occupied and the mean is near k T. On the coarse ladder nearly everything sits on the bottom rung.',
    draw: () => {
      // Energies are in units of k_B·T.
      const getY = (energy: number) => 220 - 44 * energy;
      return (
        <>
          <Line
            from={[60, getY(1)]}
            to={[332, getY(1)]}
            color="coral"
            dash="dashed"
            strokeWidth={1.5}
          />
          <Label at={[60, getY(1)]} text="$k_\mathrm{B} T$" side="left" color="coral" />
          {[
            { left: 68, step: 0.4, title: 'Low frequency' },
            { left: 210, step: 4, title: 'High frequency' },
          ].map(({ left, step, title }) => {
            const energies = createRange(0, 4, Math.round(4 / step) + 1);
            const meanY = getY(step / Math.expm1(step));
            return (
              <Group key={title} at={[left, 0]}>
                <Lines
                  lines={energies.map((energy) => [
                    [0, getY(energy)],
                    [92, getY(energy)],
                  ])}
                  strokeWidth={1}
                />
                <Lines
                  lines={energies.map((energy) => [
                    [0, getY(energy)],
                    [88 * Math.exp(-energy), getY(energy)],
                  ])}
                  color="teal"
                  strokeWidth={8}
                />
                <Arrowhead at={[96, meanY]} angle={180} color="yellow" />
                <Label at={[104, meanY + 3]} text="$E$" side="right" gap={4} color="yellow" />
                <Label at={[48, 244]} text={title} color="foreground" />
              </Group>
            );
          })}
          <Dimension
            from={[256, getY(0) - 8]}
            to={[256, getY(4) + 3]}
            label="$hf$"
            labelSide="right"
          />
        </>
      );
    },
  },

  spectrum: {
    description:
      'Planck’s curve as the temperature rises from 3500 to 6000 kelvins. It grows at every wavelength, and its peak climbs along a dotted path toward shorter wavelengths.',
    animation: { duration: 7, staticPhase: 0.33 },
    draw: () => {
      const plot = createSpectrumPlot(2, 1.25);
      // In K.
      const minTemperature = 3500;
      const maxTemperature = 6000;
      const getPeak = (temperature: number) => {
        const wavelength = getPeakWavelength(temperature);
        return plot.toCanvas(wavelength, getRadiance(wavelength, temperature));
      };
      return (
        <>
          <Axes plot={plot} xLabel="Wavelength (µm)" yLabel="$B$" xTicks={[0.5, 1, 1.5]} />
          {[minTemperature, maxTemperature].map((temperature) => (
            <PlotCurve
              key={temperature}
              plot={plot}
              getY={(wavelength) => getRadiance(wavelength, temperature)}
              color="outline"
              strokeWidth={1.5}
            />
          ))}
          <Callout
            from={[186, 70]}
            to={plot.toCanvas(0.68, getRadiance(0.68, maxTemperature))}
            label={`${maxTemperature} K`}
          />
          <Callout
            from={[240, 150]}
            to={plot.toCanvas(1.1, getRadiance(1.1, minTemperature))}
            label={`${minTemperature} K`}
          />
          <Polyline
            points={createRange(3000, 6100, 30).map(getPeak)}
            color="yellow"
            dash="dotted"
            strokeWidth={1.5}
          />
          <Animate>
            {(phase) => {
              const temperature = interpolateNumber(
                minTemperature,
                maxTemperature,
                getPingPong(phase),
              );
              const getY = (wavelength: number) => getRadiance(wavelength, temperature);
              return (
                <>
                  <PlotArea plot={plot} getY={getY} color="coral" />
                  <PlotCurve plot={plot} getY={getY} color="coral" />
                  <Star at={getPeak(temperature)} radius={5} />
                </>
              );
            }}
          </Animate>
        </>
      );
    },
  },

  sun: {
    description:
      'The Sun beside its blackbody curve, which peaks at 502 nanometers. The shaded area under the curve is 63 megawatts per square meter.',
    draw: () => {
      const plot = createSpectrumPlot(2, 1.05);
      return (
        <>
          <PlotArea plot={plot} getY={getRadiance} color="yellow" />
          <Axes plot={plot} xLabel="Wavelength (µm)" yLabel="$\pi B$" xTicks={[0.5, 1, 1.5]} />
          <PlotCurve plot={plot} getY={getRadiance} color="yellow" />
          <PlotPoint
            plot={plot}
            x={getPeakWavelength(SOLAR_TEMPERATURE)}
            y={1}
            color="teal"
            label="502 nm"
          />
          <Label at={plot.toCanvas(0.62, 0.22)} text="63 MW/m²" color="foreground" />
          <Sun at={[258, 78]} radius={32} />
          <Label at={[258, 78]} text={`${SOLAR_TEMPERATURE} K`} color="scrim" />
        </>
      );
    },
  },

  'two-peaks': {
    description:
      'Sunlight sorted into bins along one wavelength axis. With equal wavelength bins the tallest is at 502 nanometers. With equal frequency bins, which widen toward the red, the tallest is at 884 nanometers.',
    draw: () => (
      <>
        <SolarHistogram
          bottom={116}
          edges={createRange(0.252, 1.952, 18)}
          color="teal"
          title="Equal wavelength bins"
          peakLabel="502 nm"
        />
        <SolarHistogram
          bottom={226}
          edges={createRange(4.001, 0.501, 26).map((wavenumber) => 1 / wavenumber)}
          color="coral"
          title="Equal frequency bins"
          peakLabel="884 nm"
        />
        <Arrow
          from={[206, 244]}
          to={[246, 244]}
          color="muted"
          strokeWidth={1.5}
          label="Wavelength"
          labelAt={0}
          labelSide="left"
        />
      </>
    ),
  },

  emissivity: {
    description:
      'Sketched spectra at one temperature. A metal’s curve lies well under the blackbody curve, and a thin gas emits only in narrow bands that also stay beneath it.',
    draw: () => {
      // In K.
      const temperature = 1500;
      const getBlackbody = (wavelength: number) => getRadiance(wavelength, temperature);
      const getMetal = (wavelength: number) =>
        getMetalEmissivity(wavelength) * getBlackbody(wavelength);
      const getGas = (wavelength: number) =>
        getGasEmissivity(wavelength) * getBlackbody(wavelength);
      const plot = createSpectrumPlot(6, 1.02 * getBlackbody(getPeakWavelength(temperature)));
      return (
        <>
          <Axes plot={plot} xLabel="Wavelength (µm)" yLabel="$B$" xTicks={[2, 4]} />
          <PlotArea plot={plot} getY={getMetal} color="blue" />
          <PlotCurve plot={plot} getY={getMetal} color="blue" />
          <PlotArea plot={plot} getY={getGas} range={[2.3, 4.8]} sampleCount={161} color="teal" />
          <PlotCurve
            plot={plot}
            getY={getGas}
            range={[2.3, 4.8]}
            sampleCount={161}
            color="teal"
            strokeWidth={2}
          />
          <PlotCurve plot={plot} getY={getBlackbody} color="coral" />
          <Label
            at={plot.toCanvas(2.7, getBlackbody(2.7))}
            text={`Blackbody, ${temperature} K`}
            side="above-right"
            color="coral"
          />
          <Label at={plot.toCanvas(1.8, getMetal(1.8))} text="Metal" side="above" color="blue" />
          <Callout
            from={[262, 140]}
            to={plot.toCanvas(4.3, getGas(4.3))}
            label="Thin gas"
            color="teal"
          />
        </>
      );
    },
  },
};
