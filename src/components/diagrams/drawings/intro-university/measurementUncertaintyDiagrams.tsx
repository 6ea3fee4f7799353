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
  interpolateNumber,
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
import { SURFACE_GRAVITY } from '@/domain/labs/gravity';

import { getGaussian } from '../shared/getGaussian';
import { GOLDEN_ANGLE } from '../shared/goldenAngle';

/** In seconds. */
const MEAN_PERIOD = 1.79;
const STANDARD_DEVIATION = 0.055;
/** The readings that have this mean and deviation, in bins 0.04 s wide. */
const BIN_COUNTS = [1, 2, 6, 7, 6, 2, 1];
const READING_COUNT = 25;

/** The result of the worked example, in m/s². */
const MEASURED_GRAVITY = 9.86;
const GRAVITY_UNCERTAINTY = 0.13;

type TargetProps = { at: Point; bias: Point; spread: number; color: ColorToken; label: string };

function Target({ at, bias, spread, color, label }: TargetProps) {
  // Rayleigh quantiles at multiples of the golden angle sample a two-dimensional normal
  // distribution.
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

type QuadratureTriangleProps = {
  base: number;
  height: number;
  baseLabel: string;
  heightLabel: string;
  sumLabel: string;
};

/**
 * Two independent uncertainties and their combination, as a right triangle that starts at the
 * origin.
 */
function QuadratureTriangle({
  base,
  height,
  baseLabel,
  heightLabel,
  sumLabel,
}: QuadratureTriangleProps) {
  const start: Point = [0, 0];
  const corner: Point = [base, 0];
  const end: Point = [base, -height];
  return (
    <>
      <Polygon points={[start, corner, end]} tint="link" opacity={0.6} />
      <RightAngle at={corner} angle={90} />
      <Arrow
        from={start}
        to={corner}
        color="teal"
        label={baseLabel}
        labelAt={0.5}
        labelSide="below"
      />
      <Arrow
        from={corner}
        to={end}
        color="blue"
        label={heightLabel}
        labelAt={0.3}
        labelSide="right"
      />
      <Arrow
        from={start}
        to={end}
        color="yellow"
        label={sumLabel}
        labelAt={0.6}
        labelSide="above-left"
      />
    </>
  );
}

export const measurementUncertaintyDiagrams: Scenes = {
  scatter: {
    description:
      'A pendulum swings while 25 timings of its period pile up in columns. They form a mound around 1.79 seconds, with a spread marked s.',
    animation: { duration: 7.2, staticPhase: 0.8 },
    draw: () => {
      // Rows fill from the bottom, each in a tenth of the loop, and in a scattered order of bins.
      const binDelays = [0.8, 0.2, 0.6, 0.1, 0.4, 0.9, 0.5];
      const readings = BIN_COUNTS.flatMap((count, binIndex) =>
        Array.from({ length: count }, (_, rowIndex) => ({
          at: [146 + 27 * binIndex, 206 - 19 * rowIndex] as const,
          arrivalPhase: (rowIndex + binDelays[binIndex]) / 10,
        })),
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
                    points={readings.map(({ at }) => at)}
                    radius={8}
                    isVisible={(_, index) => phase > readings[index].arrivalPhase}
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
              const [start, , middle, , end] = edge;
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
                  <Label at={[middle[0], bottom]} text="$\Delta x$" side="below" color="teal" />
                  <Label at={[left, middle[1]]} text="$\Delta z$" side="left" color="yellow" />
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
        <Arc at={[160, 0]} radius={120} angles={[0, 90]} dash="dotted" strokeWidth={1.5} />
        <Line from={[160, 0]} to={[280, 0]} color="blue" dash="dashed" />
        <QuadratureTriangle
          base={160}
          height={120}
          baseLabel="$\Delta x$ = 4 mm"
          heightLabel="$\Delta y$ = 3 mm"
          sumLabel="$\Delta z$ = 5 mm"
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
        Math.sqrt(count) * getGaussian(period - MEAN_PERIOD, STANDARD_DEVIATION / Math.sqrt(count));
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
              // count steps through the perfect squares.
              const count =
                Math.round(interpolateNumber(1, Math.sqrt(READING_COUNT), getPingPong(phase))) ** 2;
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
      const getPosition = (gravity: number): Point => [
        175 + 900 * (gravity - MEASURED_GRAVITY),
        204,
      ];
      const lowerLimit = MEASURED_GRAVITY - GRAVITY_UNCERTAINTY;
      const upperLimit = MEASURED_GRAVITY + GRAVITY_UNCERTAINTY;
      return (
        <>
          <Group at={[42, 112]}>
            <QuadratureTriangle
              base={192}
              height={80}
              baseLabel="Period: 2 × 0.6%"
              heightLabel="Length: 0.5%"
              sumLabel="1.3%"
            />
          </Group>
          <Rect
            from={[getPosition(lowerLimit)[0], 190]}
            to={[getPosition(upperLimit)[0], 218]}
            tint="yellow"
          />
          <Dimension from={getPosition(lowerLimit)} to={getPosition(upperLimit)} color="yellow" />
          <Dot at={getPosition(MEASURED_GRAVITY)} radius={7} color="yellow" />
          {[lowerLimit, MEASURED_GRAVITY, upperLimit].map((gravity) => (
            <Label
              key={gravity}
              at={getPosition(gravity)}
              text={gravity.toFixed(2)}
              side="below"
              gap={24}
              color="yellow"
            />
          ))}
          <Path
            at={getPosition(SURFACE_GRAVITY.earth)}
            d="M0 -22V22"
            color="foreground"
            dash="dashed"
          />
          <Label
            at={getPosition(SURFACE_GRAVITY.earth)}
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
