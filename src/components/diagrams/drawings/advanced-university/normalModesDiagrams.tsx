import {
  Animate,
  Arrow,
  Axes,
  Bars,
  Block,
  Callout,
  type ColorToken,
  createPlot,
  createRange,
  Curve,
  Dimension,
  Dot,
  Dots,
  getCosineOscillation,
  getPingPong,
  Ground,
  Group,
  Label,
  Line,
  PlotArea,
  PlotCurve,
  type Point,
  Polyline,
  Rect,
  type Scenes,
  sinDegrees,
  Spring,
} from '@/components/diagrams/kit';

const WALL_XS = [24, 326];
const REST_XS = [117, 233];
const CART_HALF_WIDTH = 21;

type Displacements = readonly [first: number, second: number];

/** The modes complete 5 and 6 cycles as `phase` runs from 0 to 1. */
const getModeCoordinates = (phase: number, amplitude: number) => ({
  slow: amplitude * getCosineOscillation(phase, 5),
  fast: amplitude * getCosineOscillation(phase, 6),
});

/** Both displacements after cart 1 alone is released. */
function getDisplacements(phase: number, amplitude = 1): Displacements {
  const { slow, fast } = getModeCoordinates(phase, amplitude / 2);
  return [slow + fast, slow - fast];
}

/** Two carts between walls, centered on the height `y`. */
function Carts({ y, displacements }: { y: number; displacements: Displacements }) {
  const [first, second] = REST_XS.map((x, index) => x + displacements[index]);
  const [left, right] = WALL_XS;
  return (
    <Group at={[0, y]}>
      <Ground from={[left, -26]} to={[left, 26]} />
      <Ground from={[left, 26]} to={[right, 26]} />
      <Ground from={[right, 26]} to={[right, -26]} />
      <Spring from={[left, 0]} to={[first - CART_HALF_WIDTH, 0]} turnCount={5} color="blue" />
      <Spring
        from={[first + CART_HALF_WIDTH, 0]}
        to={[second - CART_HALF_WIDTH, 0]}
        turnCount={5}
        radius={6}
        color="yellow"
      />
      <Spring from={[second + CART_HALF_WIDTH, 0]} to={[right, 0]} turnCount={5} color="blue" />
      <Dots
        points={[first, second].flatMap((x): Point[] => [
          [x - 11, 20],
          [x + 11, 20],
        ])}
        radius={5}
        color="muted"
      />
      {[first, second].map((x, index) => (
        <Block
          key={index}
          at={[x, 0]}
          width={2 * CART_HALF_WIDTH}
          height={36}
          label={`${index + 1}`}
        />
      ))}
    </Group>
  );
}

type DisplacementArrowsProps = {
  y: number;
  displacements: Displacements;
  color?: ColorToken;
  labels?: string[];
};

/** Arrows from each cart's rest position, above carts centered on the height `y`. */
function DisplacementArrows({
  y,
  displacements,
  color = 'link',
  labels = [],
}: DisplacementArrowsProps) {
  return (
    <>
      {REST_XS.map((x, index) => (
        <Group key={x} at={[x, y - 32]}>
          <Line from={[0, -7]} to={[0, 7]} strokeWidth={1.5} />
          <Arrow
            from={[0, 0]}
            to={[displacements[index], 0]}
            color={color}
            label={labels[index]}
            labelAt={0.5}
            labelSide="above"
            labelGap={12}
          />
        </Group>
      ))}
    </>
  );
}

/** The springs of a chain of four masses between walls. */
const CHAIN_SPRING_COUNT = 5;
/** The chain's cutoff frequency, 2√(k/m), in cycles per loop. */
const CUTOFF_CYCLE_COUNT = 7;

/** The mode with `halfWaveCount` half waves, with its displacements drawn sideways from y = 0. */
function ChainMode({ halfWaveCount }: { halfWaveCount: number }) {
  // In degrees per spring.
  const waveNumber = (180 * halfWaveCount) / CHAIN_SPRING_COUNT;
  const cycleCount = CUTOFF_CYCLE_COUNT * sinDegrees(waveNumber / 2);
  const getPoint = (index: number, amplitude = 1): Point => [
    78 + 49 * index,
    -20 * amplitude * sinDegrees(waveNumber * index),
  ];
  return (
    <>
      <Label at={[40, 0]} text={`$n = ${halfWaveCount}$`} size={15} color="link" />
      <Ground from={[78, -18]} to={[78, 18]} />
      <Ground from={[323, 18]} to={[323, -18]} />
      <Curve
        getPoint={getPoint}
        range={[0, CHAIN_SPRING_COUNT]}
        color="outline"
        dash="dotted"
        strokeWidth={1.5}
      />
      <Animate>
        {(phase) => {
          // cycleCount is not an integer. Symmetry about phase 0.5 keeps positions continuous at the restart.
          const amplitude = getCosineOscillation(phase - 0.5, cycleCount);
          const points = createRange(0, CHAIN_SPRING_COUNT, CHAIN_SPRING_COUNT + 1).map((index) =>
            getPoint(index, amplitude),
          );
          return (
            <>
              <Polyline points={points} color="blue" />
              <Dots points={points.slice(1, -1)} radius={7} />
            </>
          );
        }}
      </Animate>
    </>
  );
}

export const normalModesDiagrams: Scenes = {
  exchange: {
    description:
      'Two carts are tied to walls by springs and to each other by a weaker spring. The motion passes from the first cart to the second and back, and a bar above each shows its share of the energy.',
    animation: { duration: 9, staticPhase: 0.18 },
    draw: () => (
      <>
        <Label at={[175, 28]} text="Energy of each cart" color="muted" />
        <Label at={[175, 244]} text="Coupling spring" color="yellow" />
        <Animate>
          {(phase) => (
            <>
              <Bars
                from={[59, 48]}
                to={[291, 144]}
                maximum={1}
                bars={[
                  { value: 1 - getPingPong(phase), color: 'link' },
                  { value: getPingPong(phase), color: 'link' },
                ]}
              />
              <Carts y={192} displacements={getDisplacements(phase, 32)} />
            </>
          )}
        </Animate>
      </>
    ),
  },

  forces: {
    description:
      'Both carts are displaced to the right, the second one farther. Below, cart 1 is shown alone: its wall spring pulls it left and the stretched coupling spring pulls it right.',
    draw: () => (
      <>
        <Carts y={96} displacements={[20, 44]} />
        <DisplacementArrows y={96} displacements={[20, 44]} labels={['$x_1$', '$x_2$']} />
        <Line from={[137, 138]} to={[137, 180]} dash="dotted" />
        <Arrow
          from={[116, 206]}
          to={[30, 206]}
          color="blue"
          label="$kx_1$"
          labelAt={0.5}
          labelSide="above"
        />
        <Arrow from={[158, 206]} to={[192, 206]} color="yellow" label="$k_c(x_2 - x_1)$" />
        <Block at={[137, 206]} width={2 * CART_HALF_WIDTH} height={36} label="1" />
      </>
    ),
  },

  modes: {
    description:
      'The two normal modes. Above, the carts move together and the middle spring keeps its length. Below, they move in opposite directions and oscillate faster.',
    animation: { duration: 9, staticPhase: 0 },
    draw: () => (
      <>
        <Label at={[20, 24]} text="Together: slower" side="right" gap={0} color="teal" />
        <Label at={[20, 152]} text="Opposed: faster" side="right" gap={0} color="coral" />
        <Animate>
          {(phase) => {
            const { slow, fast } = getModeCoordinates(phase, 22);
            return (
              <>
                <Carts y={84} displacements={[slow, slow]} />
                <DisplacementArrows y={84} displacements={[slow, slow]} color="teal" />
                <Carts y={212} displacements={[-fast, fast]} />
                <DisplacementArrows y={212} displacements={[-fast, fast]} color="coral" />
              </>
            );
          }}
        </Animate>
      </>
    ),
  },

  eigenvectors: {
    description:
      'A point whose coordinates are the two displacements traces a tangled figure. Its shadows on the two diagonal axes, which are the normal modes, each move in simple harmonic motion.',
    animation: { duration: 10, staticPhase: 0.165 },
    draw: () => {
      const getPoint = (phase: number): Point => {
        const [first, second] = getDisplacements(phase, 98);
        return [first, -second];
      };
      return (
        <Group at={[165, 142]}>
          <Curve
            getPoint={getPoint}
            range={[0, 0.5]}
            sampleCount={181}
            strokeWidth={1.5}
            opacity={0.6}
          />
          <Arrow from={[-130, 0]} to={[134, 0]} color="muted" strokeWidth={1.2} label="$x_1$" />
          <Arrow
            from={[0, 110]}
            to={[0, -118]}
            color="muted"
            strokeWidth={1.2}
            label="$x_2$"
            labelSide="left"
          />
          <Arrow
            from={[-86, 86]}
            to={[86, -86]}
            color="teal"
            strokeWidth={2}
            label="$(1, 1)$"
            labelSide="right"
          />
          <Arrow
            from={[-86, -86]}
            to={[86, 86]}
            color="coral"
            strokeWidth={2}
            label="$(1, -1)$"
            labelSide="right"
          />
          <Animate>
            {(phase) => {
              const [x, y] = getPoint(phase);
              const slowProjection: Point = [(x - y) / 2, (y - x) / 2];
              const fastProjection: Point = [(x + y) / 2, (x + y) / 2];
              return (
                <>
                  <Polyline
                    points={[slowProjection, [x, y], fastProjection]}
                    color="foreground"
                    dash="dashed"
                    strokeWidth={1.2}
                  />
                  <Dot at={slowProjection} radius={6} color="teal" />
                  <Dot at={fastProjection} radius={6} color="coral" />
                  <Dot at={[x, y]} radius={6} />
                </>
              );
            }}
          </Animate>
        </Group>
      );
    },
  },

  beats: {
    description:
      'The displacements of both carts against time. The first cart’s oscillation shrinks to nothing after 1.6 seconds, just as the second cart’s reaches its greatest size.',
    draw: () => (
      <>
        {[Math.cos, Math.sin].map((getEnvelope, index) => {
          const plot = createPlot({
            x: [0, 1],
            y: [-1.01, 1.01],
            left: 50,
            right: 326,
            top: 24 + 106 * index,
            bottom: 114 + 106 * index,
          });
          return (
            <Group key={index}>
              <PlotArea
                plot={plot}
                getY={(phase) => getEnvelope(Math.PI * phase)}
                getBaseY={(phase) => -getEnvelope(Math.PI * phase)}
              />
              <Line from={plot.origin} to={plot.toCanvas(1, 0)} strokeWidth={1} />
              <PlotCurve
                plot={plot}
                getY={(phase) => getDisplacements(phase)[index]}
                sampleCount={181}
                strokeWidth={2.5}
              />
              <Label at={plot.origin} text={`$x_${index + 1}$`} side="left" />
            </Group>
          );
        })}
        <Line from={[188, 28]} to={[188, 230]} color="yellow" dash="dashed" />
        <Label at={[188, 230]} text="1.6 s" side="below" color="yellow" size={15} />
      </>
    ),
  },

  mistake: {
    description:
      'Above, the carts are at rest. Below, each has moved outward by x, so the spring between them is longer by two x.',
    draw: () => (
      <>
        <Carts y={62} displacements={[0, 0]} />
        <Dimension from={[138, 38]} to={[212, 38]} label="$d$" labelGap={4} />
        <Carts y={178} displacements={[-28, 28]} />
        <DisplacementArrows
          y={178}
          displacements={[-28, 28]}
          labels={['$x$', '$x$']}
          color="coral"
        />
        <Dimension
          from={[110, 224]}
          to={[240, 224]}
          label="$d + 2x$"
          labelSide="below"
          color="yellow"
        />
      </>
    ),
  },

  chain: {
    description:
      'The four modes of a chain of four masses, with displacements drawn sideways. In each the masses lie on a sine curve, and modes with more half waves oscillate faster.',
    animation: { duration: 10, staticPhase: 0.5 },
    draw: () => (
      <>
        {[1, 2, 3, 4].map((halfWaveCount) => (
          <Group key={halfWaveCount} at={[0, 61 * halfWaveCount - 18]}>
            <ChainMode halfWaveCount={halfWaveCount} />
          </Group>
        ))}
      </>
    ),
  },

  limits: {
    description:
      'The restoring force of a chemical bond against its stretch. It follows a straight line only near equilibrium, then levels off and weakens.',
    draw: () => {
      const plot = createPlot({ x: [-0.4, 1.3], y: [-0.4, 0.5], left: 26, top: 52, bottom: 248 });
      const getMorseForce = (stretch: number) => Math.exp(-stretch) - Math.exp(-2 * stretch);
      return (
        <>
          <Rect
            from={plot.toCanvas(-0.1, 0.12)}
            to={plot.toCanvas(0.1, -0.12)}
            tint="teal"
            color="teal"
            strokeWidth={1}
          />
          <Axes plot={plot} xLabel="Stretch $x$" yLabel="Restoring force" />
          <PlotCurve plot={plot} getY={(x) => x} color="blue" dash="dashed" strokeWidth={2} />
          <PlotCurve plot={plot} getY={getMorseForce} color="coral" />
          <Label at={plot.toCanvas(0.5, 0.43)} text="Ideal spring" side="right" color="blue" />
          <Label at={plot.toCanvas(0.95, 0.15)} text="Real bond" color="coral" />
          <Callout
            from={[146, 204]}
            to={plot.toCanvas(0.1, -0.12)}
            label="Independent modes"
            color="teal"
          />
        </>
      );
    },
  },
};
