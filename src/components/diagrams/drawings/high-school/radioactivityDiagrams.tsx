import {
  Animate,
  Arrow,
  Axes,
  CheckMark,
  Circle,
  type ColorToken,
  createGrid,
  createPlot,
  CrossMark,
  Dots,
  Flame,
  getLoopOpacity,
  getProgress,
  Group,
  interpolatePoint,
  Label,
  Line,
  movePoint,
  Path,
  PlotArea,
  PlotCurve,
  PlotPoint,
  type Point,
  Polyline,
  Rect,
  samplePoints,
  scatterPoints,
  type Scenes,
  Sector,
} from '@/components/diagrams/kit';

import { jitterPoints } from '../shared/jitterPoints';
import { Nucleus } from '../shared/Nucleus';

/** In thousands of years. */
const CARBON_14_HALF_LIFE = 5.73;
const SAMPLE_CARBON_14_PERCENTAGE = 18;
/** The time for which a decayed nucleus stays lit, in half-lives. */
const FLASH_DURATION = 0.12;

const RUN_LEGEND = [
  { text: 'One run', color: 'link' },
  { text: 'Another', color: 'yellow' },
  { text: 'Average', color: 'teal' },
] as const;

const getRemainingFraction = (halfLifeCount: number) => 0.5 ** halfLifeCount;

/** Exponentially distributed decay times, in half-lives. */
const sampleDecayTimes = (count: number, seed: number) =>
  scatterPoints([0, 0], [1, 1], count, seed).map(([fraction]) => -Math.log2(1 - fraction));

type FractionRowProps = { y: number; fractions: number[]; color: ColorToken };

function FractionRow({ y, fractions, color }: FractionRowProps) {
  return (
    <>
      {fractions.map((fraction, index) => (
        <Group key={index} at={[98 + 96 * index, y]}>
          <Circle at={[0, 0]} radius={34} fill="canvas" color="outline" strokeWidth={1.5} />
          {fraction > 0 && (
            <Sector at={[0, 0]} radius={34} angles={[90, 90 + 360 * fraction]} fill={color} />
          )}
          <Label at={[0, 34]} text={`${100 * fraction}%`} side="below" color={color} />
        </Group>
      ))}
    </>
  );
}

export const radioactivityDiagrams: Scenes = {
  'alpha-decay': {
    description:
      'A large nucleus of protons and neutrons sits still, then throws out a cluster of two protons and two neutrons and recoils slightly the other way.',
    animation: { duration: 4.5, staticPhase: 0.85 },
    draw: () => {
      const center: Point = [112, 152];
      const angle = 26;
      return (
        <>
          <Nucleus at={[246, 214]} protonCount={1} neutronCount={0} />
          <Label at={[254, 214]} text="Proton" side="right" />
          <Nucleus at={[246, 238]} protonCount={0} neutronCount={1} />
          <Label at={[254, 238]} text="Neutron" side="right" />
          <Animate>
            {(phase) => {
              const flight = getProgress(phase, 0.35, 1);
              return (
                <Group opacity={getLoopOpacity(phase)}>
                  <Nucleus
                    at={movePoint(center, -5 * flight, angle)}
                    protonCount={37}
                    neutronCount={54}
                  />
                  <Group at={movePoint(center, 80 + 100 * flight, angle)}>
                    <Group opacity={getProgress(flight, 0.25, 0.45)}>
                      <Circle
                        at={[0, 0]}
                        radius={23}
                        tint="yellow"
                        color="yellow"
                        strokeWidth={1.5}
                      />
                      <Arrow
                        from={movePoint([0, 0], 23, angle)}
                        length={36}
                        angle={angle}
                        color="yellow"
                      />
                      <Label at={[0, -30]} text="Alpha particle" side="above" color="yellow" />
                    </Group>
                    <Nucleus at={[0, 0]} protonCount={2} neutronCount={2} />
                  </Group>
                </Group>
              );
            }}
          </Animate>
        </>
      );
    },
  },

  sample: {
    description:
      'A grid of 140 nuclei. At random, each flashes and goes dark. The flashes are frequent at first and grow rarer as a bar showing the number left shrinks.',
    animation: { duration: 8, staticPhase: 0.2 },
    draw: () => {
      const points = createGrid([32, 28], [318, 208], 14, 10);
      const decayTimes = sampleDecayTimes(points.length, 4);
      return (
        <>
          <Dots points={points} color="outline" opacity={0.6} />
          <Label at={[24, 242]} text="$N$ left" side="right" gap={0} color="teal" />
          <Line from={[84, 242]} to={[318, 242]} color="canvas" strokeWidth={14} />
          <Animate>
            {(phase) => {
              const time = 3.5 * phase;
              const fraction =
                decayTimes.filter((decayTime) => decayTime > time).length / points.length;
              return (
                <Group opacity={getLoopOpacity(phase)}>
                  <Dots
                    points={points}
                    radius={6.5}
                    color="teal"
                    isVisible={(_, index) => decayTimes[index] > time}
                  />
                  <Dots
                    points={points}
                    radius={9}
                    color="yellow"
                    isVisible={(_, index) =>
                      decayTimes[index] <= time && decayTimes[index] > time - FLASH_DURATION
                    }
                  />
                  <Line
                    from={[84, 242]}
                    to={[84 + 234 * fraction, 242]}
                    color="teal"
                    strokeWidth={14}
                  />
                </Group>
              );
            }}
          </Animate>
        </>
      );
    },
  },

  halving: {
    description:
      'Stacks of 64, 32, 16, 8 and 4 dots stand one half-life apart. A smooth decay curve runs across their tops.',
    draw: () => {
      const plot = createPlot({
        x: [0, 4.3],
        y: [0, 64],
        left: 48,
        right: 322,
        top: 44,
        bottom: 208,
      });
      return (
        <>
          <PlotCurve plot={plot} getY={(time) => 64 * getRemainingFraction(time)} />
          {[0, 1, 2, 3, 4].map((time) => {
            const count = 64 * getRemainingFraction(time);
            const [x, top] = plot.toCanvas(time, count);
            const points = Array.from({ length: count }, (_, index): Point => [
              x - 15 + 10 * (index % 4),
              203 - 10.25 * Math.floor(index / 4),
            ]);
            return (
              <Group key={time}>
                <Dots points={points} radius={4.2} color="teal" />
                <Label at={[x + 4, top - 5]} text={`${count}`} side="above" color="teal" />
                <Label at={[x, 212]} text={`${time}`} side="below" color="link" />
              </Group>
            );
          })}
          <Line from={[20, 210]} to={[330, 210]} strokeWidth={1.5} />
          <Label at={[175, 248]} text="Half-lives elapsed" color="link" />
          <Label at={[330, 60]} text="Each dot is a million nuclei" side="left" gap={0} />
        </>
      );
    },
  },

  'two-isotopes': {
    description:
      'Activity against time for equal numbers of two isotopes. The short-lived one starts three times as high and soon falls below the long-lived one.',
    draw: () => {
      const plot = createPlot({ x: [0, 7], y: [0, 1.02] });
      return (
        <>
          {(
            [
              { halfLife: 3, color: 'link' },
              { halfLife: 1, color: 'yellow' },
            ] as const
          ).map(({ halfLife, color }) => {
            const getActivity = (time: number) => getRemainingFraction(time / halfLife) / halfLife;
            return (
              <Group key={halfLife}>
                <PlotArea plot={plot} getY={getActivity} color={color} />
                <PlotCurve plot={plot} getY={getActivity} color={color} />
                <PlotPoint
                  plot={plot}
                  x={halfLife}
                  y={getActivity(halfLife)}
                  color={color}
                  label={`Halved after ${halfLife} h`}
                  labelSide="above-right"
                />
              </Group>
            );
          })}
          <Axes
            plot={plot}
            xLabel="Time (h)"
            yLabel="Activity"
            xTicks={[1, 3, 5]}
            yTicks={[
              [1 / 3, '1×'],
              [1, '3×'],
            ]}
          />
        </>
      );
    },
  },

  dating: {
    description:
      'The decay curve of carbon-14 beside a campfire. A marker slides down the curve until 18 percent is left, at 14200 years.',
    animation: { duration: 5, staticPhase: 0.85 },
    draw: () => {
      const plot = createPlot({ x: [0, 22], y: [0, 100], left: 62, bottom: 208 });
      const getPercentage = (millennia: number) =>
        100 * getRemainingFraction(millennia / CARBON_14_HALF_LIFE);
      const age = CARBON_14_HALF_LIFE * Math.log2(100 / SAMPLE_CARBON_14_PERCENTAGE);
      return (
        <>
          <PlotArea plot={plot} getY={getPercentage} color="teal" />
          <Axes
            plot={plot}
            xLabel="Thousands of years"
            yLabel="Carbon-14 left"
            xTicks={[5, 10, 15, 20]}
            yTicks={[SAMPLE_CARBON_14_PERCENTAGE, 50, 100].map((value) => [value, `${value}%`])}
          />
          <PlotCurve plot={plot} getY={getPercentage} color="teal" />
          <Path d="M226 116L294 102M226 102L294 116" strokeWidth={9} />
          <Flame at={[260, 102]} scale={2.2} />
          <Animate>
            {(phase) => {
              const time = age * getProgress(phase, 0.05, 0.65);
              return (
                <Group opacity={getLoopOpacity(phase)}>
                  <PlotPoint plot={plot} x={time} y={getPercentage(time)} hasGuides />
                  <Label
                    at={plot.toCanvas(age, SAMPLE_CARBON_14_PERCENTAGE)}
                    text="14 200 years"
                    side="above-right"
                    gap={10}
                    color="yellow"
                    opacity={getProgress(phase, 0.62, 0.7)}
                  />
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
      'Two rows of pie charts over two half-lives. The wrong row goes from full to half to empty. The right row goes from full to half to a quarter.',
    draw: () => (
      <>
        {['Start', '1 half-life', '2 half-lives'].map((text, index) => (
          <Label key={text} at={[98 + 96 * index, 28]} text={text} color="foreground" />
        ))}
        <CrossMark at={[32, 84]} />
        <FractionRow y={84} fractions={[1, 0.5, 0]} color="coral" />
        <CheckMark at={[32, 192]} />
        <FractionRow y={192} fractions={[0, 1, 2].map(getRemainingFraction)} color="teal" />
      </>
    ),
  },

  dose: {
    description:
      'Two patches of cells absorb the same energy. An alpha particle leaves one short, dense track through two cells. Beta or gamma radiation leaves as many hits, scattered thinly over all of them.',
    draw: () => {
      const hitCount = 30;
      const alphaTrack = samplePoints(
        (fraction) => interpolatePoint([24, 60], [118, 68], fraction),
        [0, 1],
        hitCount,
      );
      return (
        <>
          {[
            { y: 46, name: 'Alpha: one dense track', factor: 20 },
            { y: 170, name: 'Beta or gamma: spread out', factor: 1 },
          ].map(({ y, name, factor }) => (
            <Group key={y} at={[22, y]}>
              <Label at={[0, -16]} text={name} side="right" gap={0} color="foreground" />
              <Label
                at={[306, -16]}
                text={`$w_R = ${factor}$`}
                side="left"
                gap={0}
                color="yellow"
              />
              {createGrid([24, 19], [282, 61], 6, 2).map((center, index) => (
                <Group key={index} at={center}>
                  <Rect
                    from={[-24, -19]}
                    to={[24, 19]}
                    cornerRadius={14}
                    fill="canvas"
                    color="outline"
                    strokeWidth={1}
                  />
                  <Circle at={[0, 0]} radius={9} tint="link" />
                </Group>
              ))}
            </Group>
          ))}
          <Dots points={jitterPoints(alphaTrack, [0, 3])} radius={2.5} color="yellow" />
          <Dots
            points={scatterPoints([28, 176], [322, 244], hitCount, 6)}
            radius={2.5}
            color="yellow"
          />
        </>
      );
    },
  },

  limits: {
    description:
      'Two runs with twelve nuclei each fall in uneven steps, straying above and below the smooth average curve.',
    draw: () => {
      const count = 12;
      const endTime = 4;
      const plot = createPlot({ x: [0, endTime], y: [0, count], bottom: 208 });
      const getStaircase = (seed: number) => {
        const times = sampleDecayTimes(count, seed)
          .filter((time) => time < endTime)
          .sort((first, second) => first - second);
        return [0, ...times].flatMap((time, index) => [
          plot.toCanvas(time, count - index),
          plot.toCanvas(times[index] ?? endTime, count - index),
        ]);
      };
      return (
        <>
          <Axes
            plot={plot}
            xLabel="Half-lives"
            yLabel="Nuclei left"
            xTicks={[1, 2, 3]}
            yTicks={[3, 6, 9, 12]}
            hasGrid
          />
          <Polyline points={getStaircase(2)} color="link" />
          <Polyline points={getStaircase(7)} color="yellow" />
          <PlotCurve
            plot={plot}
            getY={(time) => count * getRemainingFraction(time)}
            color="teal"
            strokeWidth={3.5}
          />
          {RUN_LEGEND.map(({ text, color }, index) => (
            <Label
              key={text}
              at={[252, 64 + 19 * index]}
              text={text}
              side="right"
              color={color}
              backdrop="panel"
            />
          ))}
        </>
      );
    },
  },
};
