import {
  AngleArc,
  Animate,
  Arrow,
  Axes,
  type ColorToken,
  createGrid,
  createPlot,
  createRange,
  Dimension,
  Ellipse,
  getAngle,
  getCosineOscillation,
  getDistance,
  getLoopOpacity,
  getOscillation,
  getProgress,
  Group,
  interpolatePoint,
  Label,
  Line,
  Lines,
  movePoint,
  Planet,
  PlotCurve,
  PlotPoint,
  type Point,
  samplePoints,
  scatterPoints,
  type Scenes,
  Star,
  Wave,
} from '@/components/diagrams/kit';

import { EXPANSION_MODELS } from '../shared/expansionModels';
import { InverseSquareBeam } from '../shared/InverseSquareBeam';
import { StarField } from '../shared/StarField';

/** In K. */
const SOLAR_TEMPERATURE = 5772;
/** In km/s per Mpc. */
const HUBBLE_CONSTANT = 70;
/** 1/H₀, in billions of years. */
const HUBBLE_TIME = 14;

/** `temperature` is in K, `luminosity` in solar units and `radius` in canvas units. */
const NAMED_STARS = [
  {
    name: 'Sun',
    temperature: SOLAR_TEMPERATURE,
    luminosity: 1,
    radius: 7,
    color: 'yellow',
    side: 'below',
  },
  {
    name: 'Betelgeuse',
    temperature: 3600,
    luminosity: 9e4,
    radius: 14,
    color: 'coral',
    side: 'above',
  },
  { name: 'Sirius B', temperature: 25000, luminosity: 0.025, radius: 3.5, color: 'blue', side: 60 },
] as const;

type GalaxyProps = { at: Point; radius?: number; color?: ColorToken };

function Galaxy({ at, radius = 10, color = 'link' }: GalaxyProps) {
  const getArm = (startAngle: number) =>
    samplePoints(
      (fraction) => movePoint([0, 0], radius * fraction, startAngle + 250 * fraction),
      [0, 1],
      12,
    );
  return (
    <Group at={at}>
      <Lines lines={[getArm(0), getArm(180)]} color={color} strokeWidth={radius / 4.5} />
    </Group>
  );
}

type GalaxyGridProps = { scale: number; observerIndex: number; color: ColorToken };

/** Five columns and three rows of galaxies, with velocities relative to the one at observerIndex. */
function GalaxyGrid({ scale, observerIndex, color }: GalaxyGridProps) {
  const [halfWidth, halfHeight] = [112 * scale, 76 * scale];
  const galaxies = createGrid([-halfWidth, -halfHeight], [halfWidth, halfHeight], 5, 3);
  return (
    <>
      <Lines
        lines={[
          ...createRange(-halfWidth, halfWidth, 5).map((x): Point[] => [
            [x, -halfHeight],
            [x, halfHeight],
          ]),
          ...createRange(-halfHeight, halfHeight, 3).map((y): Point[] => [
            [-halfWidth, y],
            [halfWidth, y],
          ]),
        ]}
        strokeWidth={1}
        opacity={0.3}
      />
      {galaxies.map((at, index) => {
        const angle = getAngle(galaxies[observerIndex], at);
        return (
          <Group key={index}>
            {index !== observerIndex && (
              <Arrow
                from={movePoint(at, 11, angle)}
                length={0.24 * getDistance(galaxies[observerIndex], at)}
                angle={angle}
                color={color}
                strokeWidth={2}
              />
            )}
            <Galaxy at={at} color={index === observerIndex ? 'yellow' : 'link'} />
          </Group>
        );
      })}
    </>
  );
}

/** Light between two galaxies, whose distance doubles as `progress` runs from 0 to 1. */
function RedshiftingWave({ progress }: { progress: number }) {
  const scale = 1 + progress;
  // With a linear scale factor, the coordinate distance covered is proportional to log(scale).
  const waveStart = scale * (-54 + 54 * Math.log2(scale));
  return (
    <>
      <Lines
        lines={createRange(-68, 68, 9).map((x) => [
          [scale * x, -32],
          [scale * x, 32],
        ])}
        strokeWidth={1}
        opacity={0.4}
      />
      <Galaxy at={[-68 * scale, 0]} radius={15} />
      <Galaxy at={[68 * scale, 0]} radius={15} color="yellow" />
      {(['blue', 'coral'] as const).map((color) => (
        <Group
          key={color}
          at={[waveStart, 0]}
          scale={[scale, 1]}
          opacity={color === 'coral' ? progress : 1 - progress}
        >
          <Wave from={[0, 0]} to={[56, 0]} wavelength={14} amplitude={16} color={color} />
        </Group>
      ))}
    </>
  );
}

export const starsCosmologyDiagrams: Scenes = {
  parallax: {
    description:
      'As Earth circles the Sun, the line of sight to a nearby star swings, so the star seems to slide back and forth against distant ones. The parallax is the angle at the star between the Sun and Earth.',
    animation: { duration: 6, staticPhase: 0 },
    draw: () => {
      const sun: Point = [76, 135];
      const star: Point = [222, 135];
      const orbitRadius = 92;
      const orbitTop = movePoint(sun, orbitRadius, 90);
      return (
        <>
          <StarField points={scatterPoints([292, 24], [332, 222], 26, 4)} />
          <Label at={[334, 244]} text="Distant stars" side="left" gap={0} />
          <Ellipse
            at={sun}
            radiusX={48}
            radiusY={orbitRadius}
            color="outline"
            dash="dashed"
            strokeWidth={1.5}
          />
          <AngleArc at={star} angles={[getAngle(star, orbitTop), 180]} radius={50} />
          <Label at={[196, 94]} text="$p$" color="yellow" />
          <Line from={orbitTop} to={star} strokeWidth={1} />
          <Line from={sun} to={orbitTop} color="blue" />
          <Line from={sun} to={star} color="link" />
          <Dimension from={[sun[0], 246]} to={[star[0], 246]} color="link" label="$d$" />
          <Star at={sun} radius={13} />
          <Animate>
            {(phase) => {
              const earth: Point = [
                sun[0] - 48 * getOscillation(phase),
                sun[1] - orbitRadius * getCosineOscillation(phase),
              ];
              const image = interpolatePoint(earth, star, (312 - earth[0]) / (star[0] - earth[0]));
              return (
                <>
                  <Line from={earth} to={image} color="coral" strokeWidth={1.5} opacity={0.7} />
                  <Star at={image} radius={5} color="coral" opacity={0.7} />
                  <Planet at={earth} radius={10} />
                </>
              );
            }}
          </Animate>
          <Star at={star} radius={8} color="coral" />
          <Label at={[76, 98]} text="1 au" side="left" color="blue" backdrop="panel" />
        </>
      );
    },
  },

  'inverse-square': {
    description:
      'A bundle of starlight covers one square at distance d, four squares at twice the distance and nine at three times, growing fainter as it spreads.',
    draw: () => (
      <InverseSquareBeam
        intensitySymbol="F"
        intensityColor="yellow"
        distanceSymbol="d"
        distanceColor="link"
      />
    ),
  },

  'stellar-sizes': {
    description:
      'Luminosity against temperature, hottest on the left, with slanted lines of equal radius. The Sun lies on the middle line, cool Betelgeuse far above it, and hot Sirius B on the line a hundred times smaller.',
    draw: () => {
      // Both axes are logarithmic. Luminosities and radii are in solar units.
      const plot = createPlot({ x: [0, 1.2], y: [0, 11], left: 54, top: 48, bottom: 212 });
      const getX = (temperature: number) => Math.log10(40000 / temperature);
      const getY = (luminosity: number) => 5 + Math.log10(luminosity);
      // The luminosity is proportional to R²T⁴.
      const getRadiusLineY = (x: number, radius: number) =>
        getY(radius ** 2) + 4 * (getX(SOLAR_TEMPERATURE) - x);
      return (
        <>
          <Axes
            plot={plot}
            xLabel="Temperature (K)"
            yLabel="$L/L_\odot$"
            xTicks={[
              [getX(30000), '30 000'],
              [getX(10000), '10 000'],
              [getX(3000), '3000'],
            ]}
            yTicks={[
              [getY(1e-4), '10⁻⁴'],
              [getY(1), '1'],
              [getY(1e4), '10⁴'],
            ]}
          />
          {[
            { radius: 0.01, x: 0.62 },
            { radius: 1, x: 0.22 },
            { radius: 100, x: 0.56 },
          ].map(({ radius, x }) => (
            <Group key={radius}>
              <PlotCurve
                plot={plot}
                getY={(position) => getRadiusLineY(position, radius)}
                dash="dashed"
                strokeWidth={1.5}
              />
              <Label
                at={plot.toCanvas(x, getRadiusLineY(x, radius))}
                text={`$${radius}\\,R_\\odot$`}
                size={15}
                color="link"
                backdrop="panel"
              />
            </Group>
          ))}
          {NAMED_STARS.map(({ name, temperature, luminosity, radius, color, side }) => (
            <Group key={name} at={plot.toCanvas(getX(temperature), getY(luminosity))}>
              <Star at={[0, 0]} radius={radius} color={color} />
              <Label at={[0, 0]} text={name} side={side} gap={1.45 * radius + 6} color={color} />
            </Group>
          ))}
        </>
      );
    },
  },

  expansion: {
    description:
      'A grid of galaxies grows while each galaxy keeps its size. Arrows point away from our galaxy in the middle, and are twice as long for galaxies twice as far.',
    animation: { duration: 5, staticPhase: 0.88 },
    draw: () => (
      <Group at={[175, 135]}>
        <Animate>
          {(phase) => (
            <Group opacity={getLoopOpacity(phase)}>
              <GalaxyGrid scale={0.75 + 0.33 * phase} observerIndex={7} color="teal" />
            </Group>
          )}
        </Animate>
        <Label at={[0, 22]} text="Us" color="yellow" backdrop="panel" />
      </Group>
    ),
  },

  redshift: {
    description:
      'Above, a short blue wave leaves a galaxy. Below, the space between the galaxies doubles as the wave crosses it, and the wave arrives red and twice as long.',
    animation: { duration: 6, staticPhase: 0.88 },
    draw: () => (
      <>
        <Label at={[175, 28]} text="Then: the light sets out" color="blue" />
        <Group at={[175, 78]}>
          <RedshiftingWave progress={0} />
        </Group>
        <Group at={[175, 186]}>
          <Animate>
            {(phase) => (
              <Group opacity={getLoopOpacity(phase)}>
                <RedshiftingWave progress={getProgress(phase, 0.05, 0.8)} />
              </Group>
            )}
          </Animate>
        </Group>
        <Label at={[175, 238]} text="It arrives twice as long: $z$ = 1" color="coral" />
      </>
    ),
  },

  'hubble-diagram': {
    description:
      'Recession speed against distance. Galaxies scatter about a straight line through the origin, on which a supernova sits at 100 megaparsecs and 7000 kilometers per second.',
    draw: () => {
      const plot = createPlot({ x: [0, 140], y: [0, 10000], left: 62, bottom: 208 });
      const getSpeed = (distance: number) => HUBBLE_CONSTANT * distance;
      // A deterministic scatter, in km/s.
      const getPeculiarSpeed = (index: number) => 600 * Math.cos(2.7 * index);
      const supernova = plot.toCanvas(100, getSpeed(100));
      return (
        <>
          <Axes
            plot={plot}
            xLabel="Distance (Mpc)"
            yLabel="Speed (km/s)"
            xTicks={[50, 100]}
            yTicks={[3500, 7000]}
          />
          <PlotCurve plot={plot} getY={getSpeed} color="yellow" />
          {[18, 33, 47, 62, 79, 118, 133].map((distance, index) => (
            <Galaxy
              key={distance}
              at={plot.toCanvas(distance, getSpeed(distance) + getPeculiarSpeed(index))}
              radius={7}
              color="muted"
            />
          ))}
          <Line from={plot.origin} to={plot.toCanvas(100, 0)} color="link" strokeWidth={4} />
          <Line from={plot.toCanvas(100, 0)} to={supernova} color="teal" strokeWidth={4} />
          <Label at={plot.toCanvas(100, 3200)} text="7000 km/s" side="right" color="teal" />
          <Label at={plot.toCanvas(68, 0)} text="100 Mpc" side="above" color="link" />
          <Star at={supernova} radius={9} />
          <Label at={supernova} text="Supernova" side="above-left" gap={16} color="yellow" />
        </>
      );
    },
  },

  'no-center': {
    description:
      'The same grid of galaxies, seen from a neighbor called B. Now every arrow points away from B, our own galaxy’s included, and again grows with distance.',
    draw: () => (
      <Group at={[164, 135]}>
        <GalaxyGrid scale={1.02} observerIndex={6} color="coral" />
        <Label at={[-57, 22]} text="B" color="yellow" backdrop="panel" />
        <Label at={[0, 22]} text="Us" color="link" backdrop="panel" />
      </Group>
    ),
  },

  'scale-factor': {
    description:
      'Three histories of the universe’s scale share today’s slope. With matter alone it starts 9.3 billion years ago. At a steady rate it starts 14 billion years ago. With dark energy it slows, then speeds up, and starts at nearly the same time.',
    draw: () => {
      // x is in billions of years, with the present at presentX.
      const presentX = 15;
      const plot = createPlot({ x: [0, 25], y: [0, 2], left: 34, bottom: 208 });
      const getHubbleTimes = (x: number) => (x - presentX) / HUBBLE_TIME;
      const { darkEnergy, empty, matterOnly } = EXPANSION_MODELS;
      const curves = [
        { ...darkEnergy, name: 'With dark energy', color: 'teal', strokeWidth: 2.5 },
        { ...empty, name: 'Steady speeds', color: 'muted', strokeWidth: 1.5, dash: 'dashed' },
        { ...matterOnly, name: 'Critical, all matter', color: 'coral', strokeWidth: 2.5 },
      ] as const;
      return (
        <>
          <Axes
            plot={plot}
            xLabel="Billions of years from now"
            yLabel="$a$"
            xTicks={[
              [1, '−14'],
              [5.7, '−9.3'],
              [presentX, '0'],
              [22, '7'],
            ]}
            yTicks={[1, 2]}
          />
          {curves.map(({ name, age, getScale, ...stroke }, index) => (
            <Group key={name}>
              <PlotCurve
                plot={plot}
                getY={(x) => getScale(Math.max(0, getHubbleTimes(x) + age))}
                range={[presentX - age * HUBBLE_TIME, 25]}
                {...stroke}
              />
              <Label at={[46, 60 + 20 * index]} text={name} side="right" color={stroke.color} />
            </Group>
          ))}
          <PlotPoint plot={plot} x={presentX} y={1} label="Now" labelSide="below-right" />
        </>
      );
    },
  },
};
