import type { ReactNode } from 'react';

import {
  Animate,
  Arrow,
  Block,
  type ColorToken,
  Container,
  createGrid,
  createRange,
  Dimension,
  Dot,
  type DotStyle,
  getLoopOpacity,
  getPingPong,
  getProgress,
  Ground,
  Group,
  interpolateNumber,
  Label,
  Line,
  Lines,
  movePoint,
  Particles,
  Path,
  Pivot,
  type Point,
  Polygon,
  Rect,
  type Scenes,
} from '@/components/diagrams/kit';

import { vibratePoints } from '../shared/vibratePoints';

/** The canvas offset, right and up, of one unit of depth in the oblique projection. */
const DEPTH_FACTOR = 0.45;

const TANK_SURFACE_Y = 100;

/** Densities are in g/cm³. */
const WATER_DENSITY = 1;
const BLOCKS = [
  { x: 74, name: 'Cork', density: 0.25, fill: 'yellow' },
  { x: 172, name: 'Ice', density: 0.92, fill: 'teal' },
  { x: 272, name: 'Aluminum', density: 2.7, fill: 'brand' },
] as const;

type GriddedCuboidProps = {
  at: Point;
  size: readonly [width: number, height: number, depth: number];
  unit: number;
  color?: ColorToken;
};

/** A box ruled into cubes of edge `unit`. `at` is its front bottom left corner. */
function GriddedCuboid({
  at,
  size: [width, height, depth],
  unit,
  color = 'link',
}: GriddedCuboidProps) {
  const projectPoint = (x: number, y: number, z: number): Point => [
    unit * (x + DEPTH_FACTOR * z),
    -unit * (y + DEPTH_FACTOR * z),
  ];
  const lines = [
    ...createRange(0, width, width + 1).map((x) => [
      projectPoint(x, 0, 0),
      projectPoint(x, height, 0),
      projectPoint(x, height, depth),
    ]),
    ...createRange(0, height, height + 1).map((y) => [
      projectPoint(0, y, 0),
      projectPoint(width, y, 0),
      projectPoint(width, y, depth),
    ]),
    ...createRange(0, depth, depth + 1).map((z) => [
      projectPoint(0, height, z),
      projectPoint(width, height, z),
      projectPoint(width, 0, z),
    ]),
  ];
  const silhouette = [...lines[lines.length - 1], projectPoint(width, 0, 0), ...lines[0]];
  return (
    <Group at={at}>
      <Polygon points={silhouette} tint={color} />
      <Rect
        from={projectPoint(0, height, 0)}
        to={projectPoint(width, 0, 0)}
        cornerRadius={0}
        tint={color}
      />
      <Lines lines={lines} color={color} strokeWidth={1.5} />
    </Group>
  );
}

function LoadedPan({ at, label, color }: { at: Point; label: string; color: ColorToken }) {
  return (
    <Group at={at}>
      <Path d="M0 0V-30M-44 -30H44" color="muted" strokeWidth={4} />
      <GriddedCuboid at={[-32, -33]} size={[1, 1, 1]} unit={44} color={color} />
      <Label at={[0, -113]} text={label} color={color} />
    </Group>
  );
}

type SampleBoxProps = {
  x: number;
  name: string;
  caption: string;
  massLabel: string;
  color: ColorToken;
  /** Draws the particles around the origin. */
  children: (phase: number) => ReactNode;
};

function SampleBox({ x, name, caption, massLabel, color, children }: SampleBoxProps) {
  return (
    <Group at={[x, 118]}>
      <Rect from={[-49, -49]} to={[49, 49]} cornerRadius={10} fill="canvas" color="outline" />
      <Label at={[0, -70]} text={name} color={color} size={15} />
      <Label at={[0, 68]} text={caption} color="muted" />
      <Label at={[0, 96]} text={massLabel} color="coral" size={17} />
      <Animate>{children}</Animate>
    </Group>
  );
}

function VibratingLattice({ phase, ...style }: DotStyle & { phase: number }) {
  const sites = createGrid([-33, -33], [33, 33], 4, 4);
  return vibratePoints(sites, 1.2, phase).map((at, index) => (
    <Dot key={index} at={at} radius={9} {...style} />
  ));
}

function Stone({ at }: { at: Point }) {
  return (
    <Group at={at}>
      <Polygon
        points={[
          [-42, 4],
          [-26, -26],
          [14, -32],
          [42, -8],
          [32, 28],
          [-20, 32],
        ]}
        cornerRadius={12}
        fill="brand"
      />
      <Label at={[0, 0]} text="52 g" color="onBrand" size={15} />
    </Group>
  );
}

function WaterTank() {
  const [top, bottom] = [64, 244];
  return (
    <Container
      from={[20, top]}
      to={[330, bottom]}
      level={(bottom - TANK_SURFACE_Y) / (bottom - top)}
    />
  );
}

export const densityDiagrams: Scenes = {
  balance: {
    description:
      'A wooden cube and an iron cube of the same size sit on a balance. The side with the iron drops.',
    animation: { duration: 4, staticPhase: 0.7 },
    draw: () => (
      <>
        <Ground from={[24, 242]} to={[326, 242]} />
        <Pivot at={[175, 202]} height={39} />
        <Animate>
          {(phase) => {
            const angle = -21 * getProgress(phase, 0.15, 0.4) ** 2;
            const getEnd = (distance: number) => movePoint([175, 200], distance, angle);
            return (
              <Group opacity={getLoopOpacity(phase)}>
                <Line from={getEnd(-108)} to={getEnd(108)} color="muted" strokeWidth={6} />
                <LoadedPan at={getEnd(-108)} label="Wood: 60 g" color="yellow" />
                <LoadedPan at={getEnd(108)} label="Iron: 980 g" color="link" />
              </Group>
            );
          }}
        </Animate>
      </>
    ),
  },

  particles: {
    description:
      'Three equal boxes show particles. Air has a few, far apart. Aluminum is packed with light atoms, and gold with the same number of heavy atoms.',
    animation: { duration: 6, staticPhase: 0.2 },
    draw: () => (
      <>
        <SampleBox x={65} name="Air" caption="Far apart" massLabel="0.001 g" color="blue">
          {(phase) => (
            <Particles
              from={[-47, -47]}
              to={[47, 47]}
              count={2}
              seed={52}
              radius={9}
              phase={phase}
              color="blue"
            />
          )}
        </SampleBox>
        <SampleBox x={175} name="Aluminum" caption="Light atoms" massLabel="2.7 g" color="link">
          {(phase) => <VibratingLattice phase={phase} color="link" opacity={0.6} />}
        </SampleBox>
        <SampleBox x={285} name="Gold" caption="Heavy atoms" massLabel="19.3 g" color="yellow">
          {(phase) => <VibratingLattice phase={phase} color="yellow" />}
        </SampleBox>
        <Label at={[175, 243]} text="Mass of one cubic centimeter" color="muted" />
      </>
    ),
  },

  'unit-cubes': {
    description:
      'A 65 gram block, 4 by 3 by 2 centimeters, is ruled into 24 small cubes. One cube beside it has a mass of 2.7 grams.',
    draw: () => (
      <>
        <GriddedCuboid at={[66, 208]} size={[4, 3, 2]} unit={34} />
        <Dimension from={[66, 208]} to={[202, 208]} offset={-12} label="4 cm" />
        <Dimension from={[66, 208]} to={[66, 106]} offset={12} label="3 cm" />
        <Dimension from={[66, 106]} to={[97, 75]} offset={12} label="2 cm" />
        <Label at={[166, 52]} text="65 g" color="coral" size={18} />
        <Arrow from={[242, 140]} to={[270, 140]} color="muted" strokeWidth={2} />
        <GriddedCuboid at={[280, 162]} size={[1, 1, 1]} unit={34} color="teal" />
        <Label at={[306, 94]} text="2.7 g" color="teal" size={18} />
        <Label at={[300, 182]} text="1 cm³" color="muted" />
      </>
    ),
  },

  displacement: {
    description:
      'A stone on a thread is lowered into a measuring jar. The water level rises from 50 to 70 milliliters.',
    animation: { duration: 6, staticPhase: 0.5 },
    draw: () => {
      // Volumes are in mL.
      const [initialVolume, finalVolume, capacity] = [50, 70, 86];
      const getY = (volume: number) => 250 - 2 * volume;
      return (
        <>
          <Lines
            lines={createRange(10, 80, 8).map((volume): Point[] => [
              [110, getY(volume)],
              [119, getY(volume)],
            ])}
            color="muted"
            strokeWidth={1.5}
          />
          {[initialVolume, finalVolume].map((volume) => (
            <Label
              key={volume}
              at={[106, getY(volume)]}
              text={`${volume} mL`}
              side="left"
              color="blue"
            />
          ))}
          <Line
            from={[110, getY(initialVolume)]}
            to={[220, getY(initialVolume)]}
            dash="dashed"
            color="blue"
            strokeWidth={1.2}
          />
          <Dimension
            from={[234, getY(finalVolume)]}
            to={[234, getY(initialVolume)]}
            color="link"
            label="20 cm³"
            labelSide="right"
          />
          <Animate>
            {(phase) => {
              const centerY = 52 + 156 * getPingPong(phase);
              const immersedFraction = getProgress(
                centerY,
                getY(initialVolume) - 30,
                getY(finalVolume) + 30,
              );
              return (
                <>
                  <Container
                    from={[110, getY(capacity)]}
                    to={[220, getY(0)]}
                    level={
                      interpolateNumber(initialVolume, finalVolume, immersedFraction) / capacity
                    }
                  />
                  <Line from={[167, 12]} to={[167, centerY - 28]} color="muted" strokeWidth={1.5} />
                  <Stone at={[167, centerY]} />
                </>
              );
            }}
          </Animate>
        </>
      );
    },
  },

  float: {
    description:
      'In a tank of water, cork floats with a quarter of its height under the surface, ice floats almost fully under, and aluminum lies on the bottom.',
    draw: () => {
      const height = 52;
      const sunkenY = 216;
      // The immersed fraction of a floating block is its density relative to water.
      const getCenterY = (density: number) =>
        density < WATER_DENSITY
          ? TANK_SURFACE_Y + height * (density / WATER_DENSITY - 0.5)
          : sunkenY;
      return (
        <>
          <WaterTank />
          {BLOCKS.map(({ x, name, density, fill }) => (
            <Group key={name} at={[x, getCenterY(density)]}>
              <Block at={[0, 0]} width={68} height={height} fill={fill} label={`${density}`} />
              <Label at={[0, -27]} text={name} side="above" color="foreground" />
            </Group>
          ))}
          <Label at={[30, 222]} text="Water: 1.0 g/cm³" side="right" color="foreground" />
        </>
      );
    },
  },

  mistake: {
    description:
      'A block of 24 small cubes is cut into two halves of 12. Each half has half the mass and half the volume, and the small cubes are unchanged.',
    draw: () => (
      <>
        <Line from={[175, 24]} to={[175, 196]} dash="dashed" />
        {[92, 258].map((x) => (
          <Group key={x} at={[x, 180]}>
            <GriddedCuboid at={[-52, 0]} size={[2, 3, 2]} unit={36} />
            <Label at={[0, 26]} text="32.5 g" side="left" color="coral" size={15} />
            <Label at={[0, 26]} text="12 cm³" side="right" color="link" size={15} />
            <Label at={[0, 56]} text="Still 2.7 g/cm³" color="teal" size={15} />
          </Group>
        ))}
      </>
    ),
  },

  limits: {
    description:
      'A solid lump of steel lies at the bottom of the water. A thin steel hull, full of air, floats on the surface.',
    draw: () => {
      const hull = 'M128 56L146 132Q150 148 168 148H270Q288 148 292 132L310 56';
      return (
        <>
          <WaterTank />
          <Path d={hull} fill="panel" />
          <Path d={hull} color="link" strokeWidth={4} />
          <Line from={[128, 56]} to={[310, 56]} dash="dashed" color="link" strokeWidth={1.2} />
          <Label at={[219, 102]} text="Mostly air" color="muted" size={15} />
          <Label at={[219, 36]} text="The same steel as a hull" color="link" />
          <Block at={[72, 226]} width={36} height={32} fill="link" />
          <Label at={[72, 194]} text="Solid steel" color="foreground" />
        </>
      );
    },
  },
};
