import {
  addVectors,
  Animate,
  Arrow,
  Axes,
  Block,
  Callout,
  type ColorToken,
  createPlot,
  createRange,
  Dots,
  Flame,
  getLoopOpacity,
  getProgress,
  getTriangleWave,
  Group,
  interpolateNumber,
  Label,
  Line,
  Path,
  PlotArea,
  PlotCurve,
  PlotPoint,
  type Point,
  Polyline,
  Ray,
  Rect,
  scaleVector,
  scatterPoints,
  type Scenes,
  Thermometer,
} from '@/components/diagrams/kit';

import { createRectangularLoop } from '../shared/createRectangularLoop';
import { GasCylinder, PISTON_THICKNESS } from '../shared/GasCylinder';

const MONATOMIC_GAMMA = 5 / 3;
/** The fire piston's initial volume over its final volume. */
const COMPRESSION_RATIO = 20;
/** Volumes and pressures are relative to the initial state. */
const FINAL_VOLUME = 2.8;
const EXPANSION_PLOT = createPlot({ x: [0, 3.2], y: [0, 1.1], left: 62, top: 128, bottom: 234 });
const EXPANSION_ANIMATION = { duration: 6, staticPhase: 0.85 };

const getVolume = (phase: number) =>
  interpolateNumber(1, FINAL_VOLUME, getProgress(phase, 0.08, 0.8));

/** Integrates `getRate(volume)` from phase 0 to `phase`. */
function integrateRate(getRate: (volume: number) => number, phase: number): number {
  const sampleCount = 20;
  const rates = createRange(0, phase, sampleCount).map((time) => getRate(getVolume(time)));
  return (phase * rates.reduce((sum, rate) => sum + rate)) / sampleCount;
}

/** A cylinder whose piston is aligned with the volume axis of the plot below it. */
function Expansion({ getPressure }: { getPressure: (volume: number) => number }) {
  const plot = EXPANSION_PLOT;
  // Molecular speed is proportional to sqrt(T), and T to PV.
  const getSpeed = (volume: number) => 2 * Math.sqrt(getPressure(volume) * volume);
  return (
    <>
      <Axes
        plot={plot}
        xTicks={[
          [1, '$V_1$'],
          [FINAL_VOLUME, '$V_2$'],
        ]}
        yTicks={[[1, '$P_1$']]}
      />
      <Animate>
        {(phase) => {
          const volume = getVolume(phase);
          return (
            <Group opacity={getLoopOpacity(phase)}>
              <GasCylinder
                at={[plot.box.left, 60]}
                length={254}
                radius={30}
                gasLength={plot.toCanvas(volume, 0)[0] - plot.box.left}
                phase={integrateRate(getSpeed, phase)}
                axialPhase={integrateRate((value) => getSpeed(value) / value, phase)}
              />
              <PlotArea
                plot={plot}
                getY={getPressure}
                range={[1, volume]}
                sampleCount={21}
                color="teal"
              />
              <PlotPoint plot={plot} x={volume} y={getPressure(volume)} />
              <Label
                at={plot.toCanvas(1.45, 0.22)}
                text="$W$"
                color="foreground"
                opacity={getProgress(volume, 1.5, 1.8)}
              />
            </Group>
          );
        }}
      </Animate>
      <PlotCurve plot={plot} getY={getPressure} range={[1, FINAL_VOLUME]} color="yellow" />
    </>
  );
}

function HeatInflow() {
  return (
    <Arrow
      from={[20, 66]}
      to={[59, 66]}
      color="coral"
      strokeWidth={4}
      label="$Q$"
      labelAt={0.4}
      labelGap={10}
    />
  );
}

function Insulation({ points }: { points: Point[] }) {
  return <Polyline points={points} color="outline" strokeWidth={12} opacity={0.6} />;
}

type CompressedGasProps = { title: string; gasLength: number; color: ColorToken };

/** An upright cylinder on x = 0, with an arrow for the work done on its piston. */
function CompressedGas({ title, gasLength, color }: CompressedGasProps) {
  return (
    <>
      <Label at={[12, 26]} text={title} color="foreground" size={14} />
      <GasCylinder
        at={[0, 200]}
        angle={90}
        length={112}
        radius={40}
        gasLength={gasLength}
        color={color}
      />
      <Arrow
        from={[0, 138 - gasLength]}
        length={48}
        angle={-90}
        color="teal"
        strokeWidth={4}
        label="100 J"
        labelAt={0.1}
        labelSide="right"
      />
    </>
  );
}

export const thermodynamicProcessesDiagrams: Scenes = {
  'first-law': {
    description:
      'A flame sends heat into the gas in an upright cylinder. The gas does work by lifting a loaded piston, and keeps the rest as internal energy.',
    animation: { duration: 5, staticPhase: 0.8 },
    draw: () => (
      <>
        {[140, 175, 210].map((x) => (
          <Flame key={x} at={[x, 254]} />
        ))}
        <Arrow
          from={[92, 252]}
          length={70}
          angle={90}
          color="coral"
          strokeWidth={4}
          label="Heat in"
          labelAt={0.4}
          labelGap={11}
        />
        <Callout from={[262, 180]} to={[240, 180]} label="$\Delta U$" color="link" />
        <Animate>
          {(phase) => {
            const gasLength = 80 + 62 * phase;
            const pistonY = 216 - gasLength - PISTON_THICKNESS;
            // The integral of the molecular speed, which grows by a third as the gas warms.
            const moleculePhase = phase + 0.17 * phase ** 2;
            return (
              <Group opacity={getLoopOpacity(phase)}>
                <GasCylinder
                  at={[175, 216]}
                  angle={90}
                  length={176}
                  radius={62}
                  gasLength={gasLength}
                  phase={moleculePhase}
                />
                <Block at={[175, pistonY - 15]} height={28} fill="muted" />
                <Arrow
                  from={[256, pistonY + 12]}
                  length={28}
                  angle={90}
                  color="teal"
                  strokeWidth={4}
                  label="Work out"
                  labelAt={0.4}
                  labelSide="right"
                  labelGap={12}
                />
              </Group>
            );
          }}
        </Animate>
      </>
    ),
  },

  isobaric: {
    description:
      'Heated gas pushes a piston out at constant pressure. On the graph below, the point moves along a level line and sweeps out a rectangle of work.',
    animation: EXPANSION_ANIMATION,
    draw: () => (
      <>
        <HeatInflow />
        <Expansion getPressure={() => 1} />
      </>
    ),
  },

  paths: {
    description:
      'Two routes join the same states on a graph of pressure against volume. Route A expands at high pressure and has three times the area beneath it of route B, which expands at low pressure.',
    draw: () => {
      const plot = createPlot({ x: [0, 4.6], y: [0, 3.3], left: 36, bottom: 228 });
      const [start, end] = [plot.toCanvas(1, 3), plot.toCanvas(4, 1)];
      return (
        <>
          <PlotArea plot={plot} getY={() => 3} range={[1, 4]} color="teal" />
          <PlotArea plot={plot} getY={() => 1} range={[1, 4]} />
          <Axes plot={plot} xLabel="Volume" yLabel="Pressure" />
          <Ray
            points={[start, plot.toCanvas(4, 3), end]}
            arrowsAt={[0.35, 0.84]}
            color="teal"
            strokeWidth={3}
          />
          <Ray
            points={[start, plot.toCanvas(1, 1), end]}
            arrowsAt={[0.2, 0.7]}
            color="link"
            strokeWidth={3}
          />
          <PlotPoint plot={plot} x={1} y={3} label="1" labelSide="left" />
          <PlotPoint plot={plot} x={4} y={1} label="2" labelSide="right" />
          <Label at={plot.toCanvas(2.5, 3.35)} text="Route A" color="teal" />
          <Label at={plot.toCanvas(2.5, 2.1)} text="$W_A = 3W_B$" color="foreground" />
          <Label at={plot.toCanvas(2.5, 0.6)} text="Route B" color="foreground" />
        </>
      );
    },
  },

  isothermal: {
    description:
      'Heat flows in as gas expands at constant temperature. The pressure falls along a hyperbola, and the area beneath it is the work.',
    animation: EXPANSION_ANIMATION,
    draw: () => (
      <>
        <HeatInflow />
        <Expansion getPressure={(volume) => 1 / volume} />
        <Label at={[246, 154]} text="$P = nRT/V$" color="yellow" />
      </>
    ),
  },

  adiabatic: {
    description:
      'Gas expands in an insulated cylinder. Its pressure falls below the dashed isotherm, so the area of work is smaller.',
    animation: EXPANSION_ANIMATION,
    draw: () => (
      <>
        <Insulation
          points={[
            [310, 23],
            [55, 23],
            [55, 97],
            [310, 97],
          ]}
        />
        <PlotCurve
          plot={EXPANSION_PLOT}
          getY={(volume) => 1 / volume}
          range={[1, 3.1]}
          color="muted"
          dash="dashed"
          strokeWidth={1.5}
        />
        <Expansion getPressure={(volume) => volume ** -MONATOMIC_GAMMA} />
        <Label at={[266, 176]} text="Isotherm" />
      </>
    ),
  },

  example: {
    description:
      'Two tubes show a fire piston before and after the stroke. Air at 285 kelvins is squeezed to a twentieth of its volume and reaches 945 kelvins, hot enough for a flame.',
    draw: () => (
      <>
        <GasCylinder at={[28, 84]} length={262} radius={26} gasLength={240} color="blue" />
        <Path d="M280 84H326" color="brand" strokeWidth={10} />
        <Label at={[21, 38]} text="Before: 285 K" side="right" color="blue" size={14} />
        <GasCylinder
          at={[28, 192]}
          length={262}
          radius={26}
          gasLength={240 / COMPRESSION_RATIO}
          color="coral"
        />
        <Path d="M50 192H310M310 168V216" color="brand" strokeWidth={10} />
        <Flame at={[38, 160]} />
        <Label at={[52, 146]} text="After: 945 K" side="right" color="coral" size={14} />
        <Arrow from={[268, 240]} to={[150, 240]} color="teal" label="One fast stroke" />
      </>
    ),
  },

  comparison: {
    description:
      'Two cylinders each receive 100 joules of work. The bare one sheds 100 joules of heat and its thermometer stays low. The insulated one keeps the energy, and its thermometer is high.',
    draw: () => (
      <>
        <Group at={[68, 0]}>
          <CompressedGas title="Isothermal" gasLength={68} color="link" />
          <Arrow
            from={[0, 204]}
            length={48}
            angle={-90}
            color="coral"
            strokeWidth={4}
            label="100 J"
            labelAt={0.55}
            labelSide="right"
            labelGap={12}
          />
          <Thermometer at={[64, 192]} height={104} level={0.25} />
        </Group>
        <Group at={[238, 0]}>
          <Insulation
            points={[
              [-47, 94],
              [-47, 207],
              [47, 207],
              [47, 94],
            ]}
          />
          <CompressedGas title="Adiabatic" gasLength={76} color="coral" />
          <Label at={[0, 234]} text="No heat leaves" />
          <Thermometer at={[74, 192]} height={104} level={0.85} />
        </Group>
      </>
    ),
  },

  'free-expansion': {
    description:
      'Gas fills the left half of an insulated box. The dividing wall vanishes, and the molecules spread into the vacuum with no change in their speeds.',
    animation: { duration: 7, staticPhase: 0.36 },
    draw: () => {
      const releasePhase = 0.25;
      // Folds a free path into the interval from 0 to width, as elastic walls do.
      const reflectCoordinate = (value: number, width: number) =>
        width * (1 - getTriangleWave(value / (2 * width)));
      const positions = scatterPoints([0, 0], [132, 148], 40, 2);
      const velocities = scatterPoints([-900, -700], [900, 700], 40, 7);
      return (
        <>
          <Insulation points={createRectangularLoop([28, 30], [322, 202])} />
          <Rect from={[34, 36]} to={[316, 196]} fill="canvas" color="muted" />
          <Line from={[175, 38]} to={[175, 194]} dash="dashed" strokeWidth={1.2} />
          <Animate>
            {(phase) => {
              const time = phase - releasePhase;
              return (
                <Group opacity={getLoopOpacity(phase)}>
                  {time < 0 && (
                    <Line from={[176, 39]} to={[176, 193]} color="brand" strokeWidth={5} />
                  )}
                  <Dots
                    radius={4}
                    points={positions.map((position, index) => {
                      const [x, y] = addVectors(position, scaleVector(velocities[index], time));
                      return [
                        39 + reflectCoordinate(x, time < 0 ? 132 : 272),
                        42 + reflectCoordinate(y, 148),
                      ];
                    })}
                  />
                </Group>
              );
            }}
          </Animate>
          <Label
            at={[175, 236]}
            text="Same speeds, same temperature"
            color="foreground"
            size={14}
          />
        </>
      );
    },
  },
};
