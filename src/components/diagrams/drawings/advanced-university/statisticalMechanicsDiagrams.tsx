import {
  Animate,
  Arrow,
  Axes,
  Bars,
  Circle,
  type ColorToken,
  createGrid,
  createPlot,
  createRange,
  Dimension,
  Dot,
  Dots,
  getPingPong,
  getProgress,
  Group,
  interpolateNumber,
  interpolatePoint,
  Label,
  Line,
  Lines,
  movePoint,
  PlotArea,
  PlotCurve,
  type Point,
  Polygon,
  Rect,
  type Scenes,
  Thermometer,
  wrapPhase,
} from '@/components/diagrams/kit';

import { countCombinations } from '../shared/countCombinations';
import { jitterPoints } from '../shared/jitterPoints';

/** Six quanta shared among six atoms. Each row differs from the one before by one hop, and the last leads back to the first. */
const MICROSTATES = [
  [1, 0, 3, 0, 2, 0],
  [1, 1, 2, 0, 2, 0],
  [0, 2, 2, 0, 2, 0],
  [0, 2, 2, 0, 1, 1],
  [0, 1, 3, 0, 1, 1],
  [0, 1, 2, 1, 1, 1],
  [1, 0, 2, 1, 1, 1],
  [1, 0, 2, 1, 2, 0],
];

/** The number of ways to share `quantumCount` quanta among `atomCount` atoms. */
function countMicrostates(quantumCount: number, atomCount: number): number {
  return countCombinations(quantumCount + atomCount - 1, atomCount - 1);
}

type PopulatedStateProps = { at: Point; count: number; columnCount: number; color: ColorToken };

/** A state drawn as a line centered on `at`, with `count` systems in rows of `columnCount` above it. */
function PopulatedState({ at, count, columnCount, color }: PopulatedStateProps) {
  const spacing = 13;
  const halfWidth = (spacing * columnCount) / 2;
  const points = Array.from({ length: count }, (_, index): Point => [
    spacing * ((index % columnCount) + 0.5) - halfWidth,
    -9 - spacing * Math.floor(index / columnCount),
  ]);
  return (
    <Group at={at}>
      <Line from={[-halfWidth - 3, 0]} to={[halfWidth + 3, 0]} color="muted" strokeWidth={3} />
      <Dots points={points} radius={5} color={color} />
    </Group>
  );
}

export const statisticalMechanicsDiagrams: Scenes = {
  microstates: {
    description:
      'Six atoms each have a ladder of energy levels. Quanta hop between neighbors, so one atom steps down whenever another steps up, and the total stays at six.',
    animation: { duration: 8, staticPhase: 0 },
    draw: () => {
      const getX = (atomIndex: number) => 66 + 48 * atomIndex;
      const getY = (level: number) => 226 - 42 * level;
      const levels = [0, 1, 2, 3, 4];
      return (
        <>
          <Label at={[186, 24]} text="6 quanta, 462 arrangements" color="link" size={14} />
          {MICROSTATES[0].map((_, atomIndex) => (
            <Group key={atomIndex} at={[getX(atomIndex), 0]}>
              <Rect from={[-20, 44]} to={[20, 246]} cornerRadius={10} fill="canvas" />
              <Lines lines={levels.map((level) => [-13, 13].map((x): Point => [x, getY(level)]))} />
            </Group>
          ))}
          {levels.map((level) => (
            <Label key={level} at={[28, getY(level)]} text={`${level}`} color="muted" />
          ))}
          <Animate>
            {(phase) => {
              const position = phase * MICROSTATES.length;
              const [current, next] = [0, 1].map(
                (offset) => MICROSTATES[(Math.floor(position) + offset) % MICROSTATES.length],
              );
              const hopProgress = getProgress(wrapPhase(position), 0.6, 1);
              return (
                <Dots
                  points={current.map((level, atomIndex) => [
                    getX(atomIndex),
                    getY(interpolateNumber(level, next[atomIndex], hopProgress)),
                  ])}
                  radius={10}
                />
              );
            }}
          </Animate>
        </>
      );
    },
  },

  counting: {
    description:
      'Bars count the arrangements in which one chosen atom holds zero to six quanta: 210, 126, 70, 35, 15, 5 and 1.',
    draw: () => (
      <>
        <Bars
          from={[24, 46]}
          to={[326, 208]}
          maximum={210}
          bars={[0, 1, 2, 3, 4, 5, 6].map((level) => {
            const value = countMicrostates(6 - level, 5);
            return { value, color: 'link', label: `${level}`, valueLabel: `${value}` };
          })}
        />
        <Label at={[175, 248]} text="Quanta in the chosen atom" color="yellow" />
        <Rect
          from={[190, 46]}
          to={[326, 82]}
          cornerRadius={18}
          tint="link"
          color="link"
          strokeWidth={1}
        />
        <Dots points={createRange(210, 306, 5).map((x): Point => [x, 64])} radius={9} />
        <Dot at={[166, 64]} radius={9} color="yellow" />
        <Label at={[258, 82]} text="Ways for the rest" side="below" color="link" />
      </>
    ),
  },

  reservoir: {
    description:
      'The entropy of a reservoir rises with its energy, with a slope of one over T. Giving up an energy E lowers the entropy by E over T.',
    draw: () => {
      const plot = createPlot({ x: [0, 1], y: [0, 1.05], left: 32, bottom: 228 });
      const [start, end] = [0.78, 0.46].map((energy) => plot.toCanvas(energy, Math.sqrt(energy)));
      const corner: Point = [start[0], end[1]];
      return (
        <>
          <Axes plot={plot} xLabel="Reservoir energy" yLabel="Reservoir entropy" />
          <Polygon points={[start, corner, end]} tint="coral" />
          <PlotCurve plot={plot} getY={Math.sqrt} sampleCount={201} />
          <Line
            from={interpolatePoint(start, end, -0.7)}
            to={interpolatePoint(start, end, 2.3)}
            color="coral"
            dash="dashed"
            strokeWidth={1.5}
          />
          <Arrow
            from={corner}
            to={movePoint(end, 6, 0)}
            color="yellow"
            label="$E$"
            labelAt={0.5}
            labelSide="below"
          />
          <Arrow
            from={start}
            to={corner}
            color="coral"
            label="$E/T$"
            labelAt={0.7}
            labelSide="right"
          />
          <Dots points={[start, end]} radius={5} color="foreground" />
          <Label at={[96, 98]} text="Slope $1/T$" color="coral" />
        </>
      );
    },
  },

  partition: {
    description:
      'Bars show the probability of five evenly spaced states. As a thermometer rises, probability moves from the lowest state to the higher ones, but each bar stays shorter than the one below.',
    animation: { duration: 6, staticPhase: 0.3 },
    draw: () => {
      const levels = [0, 1, 2, 3, 4];
      const getY = (level: number) => 208 - 42 * level;
      return (
        <>
          {levels.map((level) => (
            <Group key={level} at={[112, getY(level)]}>
              <Rect from={[0, -13]} to={[216, 13]} fill="canvas" />
              <Label at={[0, 0]} text={`$E_${level}$`} side="left" color="muted" />
            </Group>
          ))}
          <Label at={[220, 242]} text="Probability" color="link" />
          <Label at={[40, 242]} text="$T$" color="coral" />
          <Animate>
            {(phase) => {
              // k_B·T, in units of the level spacing.
              const temperature = 0.35 + 2.2 * getPingPong(phase) ** 2;
              const weights = levels.map((level) => Math.exp(-level / temperature));
              const partitionFunction = weights.reduce((sum, weight) => sum + weight);
              return (
                <>
                  <Thermometer at={[40, 208]} height={176} level={temperature / 2.7} />
                  {weights.map((weight, level) => (
                    <Rect
                      key={level}
                      from={[112, getY(level) - 13]}
                      to={[112 + (216 * weight) / partitionFunction, getY(level) + 13]}
                      cornerRadius={0}
                      fill="link"
                    />
                  ))}
                </>
              );
            }}
          </Animate>
        </>
      );
    },
  },

  example: {
    description:
      'Of one hundred defects at 300 kelvins, 82 are in the ground state and 18 are in the state 40 millielectronvolts higher.',
    draw: () => (
      <>
        <PopulatedState at={[208, 226]} count={82} columnCount={18} color="blue" />
        <PopulatedState at={[208, 66]} count={18} columnCount={18} color="coral" />
        <Dimension from={[76, 226]} to={[76, 66]} label="40 meV" color="yellow" />
        <Label at={[208, 32]} text="18% excited" color="coral" size={15} />
        <Label at={[208, 245]} text="82% in the ground state" color="blue" size={15} />
        <Label at={[208, 112]} text="300 K" color="muted" />
      </>
    ),
  },

  mistake: {
    description:
      'A ground state holds 20 atoms. Each of three excited states holds only 10, but together that level holds 30.',
    draw: () => (
      <>
        <Rect from={[32, 50]} to={[318, 106]} cornerRadius={12} tint="coral" opacity={0.6} />
        {[80, 175, 270].map((x) => (
          <Group key={x}>
            <PopulatedState at={[x, 92]} count={10} columnCount={5} color="coral" />
            <Arrow
              from={[175 + (x - 175) / 4, 158]}
              to={[x, 114]}
              color="muted"
              strokeWidth={1.5}
            />
          </Group>
        ))}
        <PopulatedState at={[175, 222]} count={20} columnCount={5} color="blue" />
        <Label at={[175, 30]} text="Three states: 30 atoms" color="coral" size={15} />
        <Label at={[175, 243]} text="One state: 20 atoms" color="blue" size={15} />
        <Label at={[276, 162]} text="Half as many" color="muted" />
      </>
    ),
  },

  overlap: {
    description:
      'Each atom in a box is surrounded by a halo the size of its thermal wavelength. As the gas cools, the halos swell until they overlap.',
    animation: { duration: 6, staticPhase: 0.45 },
    draw: () => {
      const centers = jitterPoints(createGrid([126, 76], [282, 180], 4, 3), [9, 9]);
      return (
        <>
          <Rect from={[78, 26]} to={[330, 228]} cornerRadius={12} fill="canvas" color="outline" />
          <Label at={[40, 244]} text="$T$" color="coral" />
          <Label at={[204, 245]} text="Wave packets of size $\lambda$" color="link" />
          <Animate>
            {(phase) => {
              const temperature = 0.09 ** getPingPong(phase);
              const thermalWavelength = 11 / Math.sqrt(temperature);
              return (
                <>
                  <Thermometer at={[40, 210]} height={176} level={temperature} />
                  {centers.map((at, index) => (
                    <Circle
                      key={index}
                      at={at}
                      radius={thermalWavelength}
                      tint="link"
                      color="link"
                      strokeWidth={1}
                    />
                  ))}
                </>
              );
            }}
          </Animate>
          <Dots points={centers} />
        </>
      );
    },
  },

  'quantum-statistics': {
    description:
      'Mean occupation against energy. The fermion curve never exceeds one, the boson curve soars near the chemical potential, and both merge with the Boltzmann curve at high energy.',
    draw: () => {
      const plot = createPlot({ x: [0, 8], y: [0, 2.4], left: 38, bottom: 222 });
      // Energies are in units of k_B·T.
      const chemicalPotential = 4;
      const getBoltzmannOccupation = (energy: number) => Math.exp(chemicalPotential - energy);
      const getBoseOccupation = (energy: number) => 1 / (Math.exp(energy - chemicalPotential) - 1);
      const getFermiOccupation = (energy: number) => 1 / (Math.exp(energy - chemicalPotential) + 1);
      return (
        <>
          <PlotArea plot={plot} getY={getFermiOccupation} color="teal" />
          <Axes
            plot={plot}
            xLabel="Energy"
            yLabel="Particles per state"
            xTicks={[[chemicalPotential, '$\\mu$']]}
            yTicks={[0, 1, 2]}
          />
          <PlotCurve
            plot={plot}
            getY={getBoltzmannOccupation}
            color="muted"
            dash="dashed"
            strokeWidth={2}
          />
          <PlotCurve
            plot={plot}
            getY={getBoseOccupation}
            range={[chemicalPotential + 0.2, 8]}
            color="yellow"
          />
          <PlotCurve plot={plot} getY={getFermiOccupation} color="teal" />
          <Label at={plot.toCanvas(1.5, 1.18)} text="Fermions" color="teal" />
          <Label at={plot.toCanvas(1.8, 2)} text="Boltzmann" color="muted" />
          <Label at={plot.toCanvas(5.5, 2)} text="Bosons" color="yellow" />
        </>
      );
    },
  },
};
