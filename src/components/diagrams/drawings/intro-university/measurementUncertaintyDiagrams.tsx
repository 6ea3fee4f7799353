import {
  Animate,
  Arc,
  Arrow,
  Axes,
  Ball,
  Block,
  Circle,
  type ColorToken,
  createPlot,
  createRange,
  Dimension,
  Dot,
  Dots,
  getLoopOpacity,
  getOscillation,
  getPingPong,
  Ground,
  Group,
  Label,
  Line,
  movePoint,
  Path,
  PlotArea,
  PlotCurve,
  type Point,
  Polygon,
  Rect,
  RightAngle,
  samplePoints,
  type Scenes,
} from '@/components/diagrams/kit';

import { getGaussian } from '../shared/getGaussian';
import { GOLDEN_ANGLE } from '../shared/goldenAngle';

/** 25 readings in bins 0.04 s wide: their mean is 1.79 s and their standard deviation 0.055 s. */
const BIN_COUNTS = [1, 2, 6, 7, 6, 2, 1];
const READING_COUNT = 25;

function Target({
  at,
  bias,
  spread,
  color,
  label,
}: {
  at: Point;
  bias: Point;
  spread: number;
  color: ColorToken;
  label: string;
}) {
  // Rayleigh quantiles at multiples of the golden angle sample a two-dimensional normal distribution.
  const readings = createRange(0.04, 0.94, 15).map((quantile, index) =>
    movePoint(bias, spread * Math.sqrt(-2 * Math.log(1 - quantile)), GOLDEN_ANGLE * index),
  );
  return (
    <Group at={at}>
      {[72, 48, 24].map((radius) => (
        <Circle
          key={radius}
          at={[0, 0]}
          radius={radius}
          fill="canvas"
          color="outline"
          strokeWidth={1.2}
        />
      ))}
      <Path d="M-6 0H6M0 -6V6" color="foreground" />
      <Dots points={readings} color={color} radius={3} />
      <Label at={[0, 96]} text={label} color={color} />
    </Group>
  );
}

export const measurementUncertaintyDiagrams: Scenes = {
  scatter: {
    description:
      'A pendulum swings while 25 timings of its period pile up in columns. They form a mound around 1.79 seconds, with a spread marked s.',
    animation: { duration: 7.2, staticPhase: 0.8 },
    draw: () => {
      const readings = BIN_COUNTS.flatMap((count, bin) =>
        Array.from({ length: count }, (_, row): Point => [146 + 27 * bin, 206 - 19 * row]),
      );
      return (
        <>
          <Ground from={[100, 42]} to={[30, 42]} />
          <Rect from={[190, 66]} to={[264, 218]} tint="yellow" opacity={0.6} />
          <Dimension from={[227, 56]} to={[264, 56]} color="yellow" label="$s$" />
          <Line from={[128, 218]} to={[326, 218]} />
          {['1.67', '1.79', '1.91'].map((text, index) => (
            <Label key={text} at={[146 + 81 * index, 231]} text={text} size={12} />
          ))}
          <Label at={[227, 251]} text="Timed period (s)" />
          <Animate>
            {(phase) => {
              const bob = movePoint([65, 42], 150, -90 + 12 * getOscillation(phase, 4));
              return (
                <>
                  <Line from={[65, 42]} to={bob} />
                  <Ball at={bob} color="brand" radius={14} />
                  <Dots
                    points={readings}
                    radius={8}
                    isVisible={([x, y]) => 206 - y + ((7 * x) % 19) < 190 * phase}
                    opacity={getLoopOpacity(phase)}
                  />
                </>
              );
            }}
          </Animate>
        </>
      );
    },
  },

  slope: {
    description:
      'A narrow band of x values slides along the graph of x squared. Where the curve is steeper, it maps to a wider band of z values.',
    animation: { duration: 6, staticPhase: 0.45 },
    draw: () => {
      const plot = createPlot({ x: [0, 2], y: [0, 4], left: 62, top: 50, bottom: 224 });
      return (
        <>
          <Axes plot={plot} xLabel="$x$" yLabel="$z = x^2$" />
          <Animate>
            {(phase) => {
              const center = 0.75 + 0.9 * getPingPong(phase);
              const edge = samplePoints(
                (x) => plot.toCanvas(x, x ** 2),
                [center - 0.12, center + 0.12],
                5,
              );
              const [start, end] = [edge[0], edge[4]];
              const [left, bottom] = plot.origin;
              return (
                <>
                  <Polygon
                    points={[...edge, [end[0], bottom], [start[0], bottom]]}
                    tint="teal"
                    color="teal"
                    strokeWidth={1}
                  />
                  <Polygon
                    points={[...edge, [left, end[1]], [left, start[1]]]}
                    tint="yellow"
                    color="yellow"
                    strokeWidth={1}
                  />
                  <Label at={[edge[2][0], bottom]} text="$\Delta x$" side="below" color="teal" />
                  <Label at={[left, edge[2][1]]} text="$\Delta z$" side="left" color="yellow" />
                </>
              );
            }}
          </Animate>
          <PlotCurve plot={plot} getY={(x) => x ** 2} />
        </>
      );
    },
  },

  quadrature: {
    description:
      'Uncertainties of 4 and 3 millimeters form the legs of a right triangle. Its hypotenuse, 5 millimeters, is shorter than the 7 of the two laid end to end.',
    draw: () => (
      <Group at={[35, 166]}>
        <Polygon
          points={[
            [0, 0],
            [160, 0],
            [160, -120],
          ]}
          tint="link"
          opacity={0.6}
        />
        <RightAngle at={[160, 0]} angle={90} />
        <Arc at={[160, 0]} radius={120} angles={[0, 90]} dash="dotted" strokeWidth={1.5} />
        <Line from={[160, 0]} to={[280, 0]} color="blue" dash="dashed" />
        <Arrow
          from={[0, 0]}
          to={[160, 0]}
          color="teal"
          label="$\Delta x$ = 4 mm"
          labelAt={0.5}
          labelSide="below"
        />
        <Arrow
          from={[160, 0]}
          to={[160, -120]}
          color="blue"
          label="$\Delta y$ = 3 mm"
          labelAt={0.3}
          labelSide="right"
        />
        <Arrow
          from={[0, 0]}
          to={[160, -120]}
          color="yellow"
          label="$\Delta z$ = 5 mm"
          labelAt={0.6}
          labelSide="above-left"
        />
        <Dimension from={[0, 0]} to={[280, 0]} offset={-48} label="Plain sum: 7 mm" />
      </Group>
    ),
  },

  averaging: {
    description:
      'A wide bell curve shows single readings. The curve for their mean grows taller and five times narrower as the number of readings rises to 25.',
    animation: { duration: 6, staticPhase: 0.5 },
    draw: () => {
      const plot = createPlot({ x: [1.63, 1.95], y: [0, 5], left: 32 });
      const getDensity = (period: number, count: number) =>
        Math.sqrt(count) * getGaussian(period - 1.79, 0.055 / Math.sqrt(count));
      return (
        <>
          <PlotArea plot={plot} getY={(period) => getDensity(period, 1)} color="yellow" />
          <Axes
            plot={plot}
            xLabel="Period (s)"
            yLabel="Probability density"
            xTicks={[1.68, 1.79, [1.9, '1.90']]}
          />
          <PlotCurve plot={plot} getY={(period) => getDensity(period, 1)} color="yellow" />
          <Label at={[80, 180]} text="One reading" color="yellow" />
          <Label at={[256, 76]} text="Mean of" color="teal" />
          <Animate>
            {(phase) => {
              const count =
                (1 + Math.round((Math.sqrt(READING_COUNT) - 1) * getPingPong(phase))) ** 2;
              return (
                <>
                  <PlotCurve
                    plot={plot}
                    getY={(period) => getDensity(period, count)}
                    color="teal"
                    sampleCount={140}
                  />
                  <Label at={[256, 98]} text={`$N = ${count}$`} color="teal" />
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
      'A right triangle combines 1.2 percent from the period and 0.5 percent from the length into 1.3 percent. Below, the error bar of 9.86 plus or minus 0.13 covers the accepted 9.81.',
    draw: () => {
      const getPosition = (gravity: number): Point => [175 + 900 * (gravity - 9.86), 204];
      return (
        <>
          <Group at={[42, 112]}>
            <Polygon
              points={[
                [0, 0],
                [192, 0],
                [192, -80],
              ]}
              tint="link"
              opacity={0.6}
            />
            <Arrow
              from={[0, 0]}
              to={[192, 0]}
              color="teal"
              label="Period: 2 × 0.6%"
              labelAt={0.5}
              labelSide="below"
            />
            <Arrow
              from={[192, 0]}
              to={[192, -80]}
              color="blue"
              label="Length: 0.5%"
              labelAt={0.5}
              labelSide="right"
            />
            <Arrow from={[0, 0]} to={[192, -80]} color="yellow" label="1.3%" labelAt={0.5} />
          </Group>
          <Rect from={[getPosition(9.73)[0], 190]} to={[getPosition(9.99)[0], 218]} tint="yellow" />
          <Dimension from={getPosition(9.73)} to={getPosition(9.99)} color="yellow" />
          <Dot at={getPosition(9.86)} radius={7} color="yellow" />
          {[9.73, 9.86, 9.99].map((gravity) => (
            <Label
              key={gravity}
              at={getPosition(gravity)}
              text={String(gravity)}
              side="below"
              gap={24}
              color="yellow"
            />
          ))}
          <Path at={getPosition(9.81)} d="M0 -22V22" color="foreground" dash="dashed" />
          <Label
            at={getPosition(9.81)}
            text="Accepted: 9.81"
            side="above"
            gap={28}
            color="foreground"
          />
        </>
      );
    },
  },

  mistake: {
    description:
      'As the side of a square grows by delta x, two equal strips appear together along its top and its right edge, each of area x delta x.',
    animation: { duration: 4, staticPhase: 0.5 },
    draw: () => (
      <Group at={[66, 232]}>
        <Block at={[78, -78]} width={156} height={156} label="$x^2$" />
        <Label at={[78, 0]} text="$x$" side="below" />
        <Label at={[0, -78]} text="$x$" side="left" />
        <Animate>
          {(phase) => {
            const edge = 163 + 21 * getPingPong(phase);
            return (
              <>
                <Rect from={[159, -156]} to={[edge, 0]} fill="coral" />
                <Rect from={[0, -edge]} to={[156, -159]} fill="coral" />
                <Rect from={[159, -edge]} to={[edge, -159]} tint="coral" />
                <Label at={[edge, -78]} text="$x\,\Delta x$" side="right" color="coral" />
                <Label at={[78, -edge]} text="$x\,\Delta x$" side="above" color="coral" />
              </>
            );
          }}
        </Animate>
      </Group>
    ),
  },

  limits: {
    description:
      'Two targets. On the left, widely scattered shots average to the center. On the right, a tight group sits well off center, displaced by a bias b.',
    draw: () => (
      <>
        <Label at={[175, 30]} text="The cross is the true value" color="foreground" />
        <Target at={[92, 132]} bias={[0, 0]} spread={27} color="teal" label="Random error" />
        <Target
          at={[258, 132]}
          bias={[35, -32]}
          spread={7}
          color="coral"
          label="Systematic error"
        />
        <Arrow from={[258, 132]} to={[284, 108]} color="coral" strokeWidth={2} />
        <Label at={[258, 96]} text="$b$" color="coral" />
      </>
    ),
  },
};
