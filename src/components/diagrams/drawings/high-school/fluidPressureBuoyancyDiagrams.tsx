import {
  Animate,
  Arrow,
  Block,
  Circle,
  clampNumber,
  Container,
  createRange,
  Curve,
  Dimension,
  Dot,
  getLoopOpacity,
  getPingPong,
  getProgress,
  Group,
  Label,
  Line,
  movePoint,
  Path,
  type Point,
  Polygon,
  Rect,
  type Scenes,
  Sector,
} from '@/components/diagrams/kit';
import { SURFACE_GRAVITY } from '@/domain/labs/gravity';

const FLOOR_Y = 252;
const DEEP_TANK_SURFACE_Y = 30;

const BEACH_BALL_FILLS = ['coral', 'onBrand', 'brand', 'onBrand', 'teal', 'onBrand'] as const;

/** `angle` is the direction of the outward normal. */
const TOP_AND_SIDE_FACES = [
  { angle: 90, color: 'link' },
  { angle: 0, color: 'muted' },
  { angle: 180, color: 'muted' },
] as const;
const BOTTOM_FACE = { angle: 270, color: 'blue' } as const;

/** In newtons. */
const ROCK_WEIGHT = 49;
const ROCK_BUOYANCY = 19.6;

const LENGTH_PER_NEWTON = 1.9;

/** `density` is in kg/L, so it is also the submerged fraction of a block that floats. */
const FLOATING_BLOCKS = [
  { name: 'Cork', density: 0.25, x: 77 },
  { name: 'Pine', density: 0.5, x: 175 },
  { name: 'Ice', density: 0.92, x: 273 },
];

/** `mass` is in kg, and each block displaces 1 kg of water. */
const SUBMERGED_BLOCKS = [
  { name: 'Pine', mass: 0.5, x: 96 },
  { name: 'Aluminum', mass: 2.7, x: 240 },
];

type TankProps = { surfaceY: number; right?: number; rimHeight?: number };

/** The water is fainter than a filled Container's, so that labels on it keep their contrast. */
function Tank({ surfaceY, right = 330, rimHeight = 12 }: TankProps) {
  return (
    <>
      <Rect
        from={[20, surfaceY]}
        to={[right, FLOOR_Y]}
        fill="blue"
        opacity={0.1}
        cornerRadius={7}
      />
      <Line from={[20, surfaceY]} to={[right, surfaceY]} color="blue" />
      <Container from={[20, surfaceY - rimHeight]} to={[right, FLOOR_Y]} level={0} />
    </>
  );
}

/** Each arrow's length is proportional to the depth of its tip below DEEP_TANK_SURFACE_Y. */
function PressedBlock({ at, isSealed = false }: { at: Point; isSealed?: boolean }) {
  const wetFaces = isSealed ? TOP_AND_SIDE_FACES : [...TOP_AND_SIDE_FACES, BOTTOM_FACE];
  return (
    <>
      <Block at={at} width={76} height={76} />
      {wetFaces.flatMap(({ angle, color }) =>
        [-26, 0, 26].map((offset) => {
          const tip = movePoint(movePoint(at, 40, angle), offset, angle + 90);
          return (
            <Arrow
              key={`${angle}/${offset}`}
              from={movePoint(tip, 0.31 * (tip[1] - DEEP_TANK_SURFACE_Y), angle)}
              to={tip}
              color={color}
            />
          );
        }),
      )}
    </>
  );
}

function BeachBall({ radius }: { radius: number }) {
  return (
    <>
      {BEACH_BALL_FILLS.map((fill, index) => (
        <Sector
          key={index}
          at={[0, 0]}
          radius={radius}
          angles={[60 * index + 15, 60 * index + 75]}
          fill={fill}
        />
      ))}
      <Circle at={[0, 0]} radius={radius} color="outline" strokeWidth={1.5} />
      <Dot at={[0, 0]} radius={7} color="onBrand" />
    </>
  );
}

export const fluidPressureBuoyancyDiagrams: Scenes = {
  'beach-ball': {
    description:
      'A beach ball is pushed down into a pool. The upward buoyant force grows as the ball goes under, then stays constant once it is covered.',
    animation: { duration: 6, staticPhase: 0.26 },
    draw: () => (
      <>
        <Tank surfaceY={122} />
        <Animate>
          {(phase) => {
            const radius = 42;
            const y = 94 + 102 * getPingPong(phase);
            const depthFraction = clampNumber((y + radius - 122) / (2 * radius), 0, 1);
            // The force is proportional to the volume of the submerged spherical cap.
            const force = 76 * depthFraction ** 2 * (3 - 2 * depthFraction);
            return (
              <Group at={[160, y]}>
                <BeachBall radius={radius} />
                <Arrow from={[0, -radius - force]} to={[0, -radius]} color="link" />
                <Label at={[-8, -radius - force - 12]} text="Your push" side="left" color="link" />
                <Arrow from={[58, radius]} length={force} angle={90} color="blue" />
                <Label at={[62, radius]} text="$F_b$" side="right" color="blue" />
              </Group>
            );
          }}
        </Animate>
      </>
    ),
  },

  column: {
    description:
      'A column of water of height h stands on a level patch. Air presses on its top and the water below presses up harder. Arrows on the tank wall lengthen steadily with depth.',
    draw: () => (
      <>
        <Tank surfaceY={66} />
        <Rect
          from={[100, 66]}
          to={[176, 186]}
          tint="blue"
          opacity={0.6}
          color="blue"
          dash="dashed"
          strokeWidth={1.2}
          cornerRadius={0}
        />
        <Line from={[100, 186]} to={[176, 186]} color="foreground" strokeWidth={4} />
        <Label at={[178, 186]} text="$A$" side="right" color="foreground" />
        <Arrow
          from={[138, 42]}
          to={[138, 64]}
          color="link"
          label="$P_0$"
          labelAt={0}
          labelSide="above"
        />
        <Arrow
          from={[138, 126]}
          length={36}
          angle={-90}
          color="coral"
          label="$\rho Ahg$"
          labelAt={0}
          labelSide="above"
        />
        <Arrow
          from={[138, 247]}
          to={[138, 189]}
          color="blue"
          label="$P$"
          labelAt={0.4}
          labelSide="right"
        />
        <Dimension from={[80, 68]} to={[80, 186]} color="yellow" label="$h$" labelSide="left" />
        {createRange(82, 232, 7).map((y) => (
          <Arrow
            key={y}
            from={[305 - 0.3 * (y - 66), y]}
            to={[327, y]}
            color="blue"
            strokeWidth={2}
          />
        ))}
      </>
    ),
  },

  'pressure-difference': {
    description:
      'Pressure arrows push on all sides of a sunken block. They all lengthen as it goes deeper, and those underneath are always longer than those on top by the same amount.',
    animation: { duration: 6, staticPhase: 0.45 },
    draw: () => (
      <>
        <Tank surfaceY={DEEP_TANK_SURFACE_Y} />
        <Animate>
          {(phase) => {
            const y = 108 + 46 * getPingPong(phase);
            return (
              <>
                <PressedBlock at={[185, y]} />
                <Label at={[220, y - 56]} text="$P_\text{top}$" side="right" color="link" />
                <Label at={[220, y + 66]} text="$P_\text{bottom}$" side="right" color="blue" />
                <Dimension
                  from={[72, y - 38]}
                  to={[72, y + 38]}
                  color="foreground"
                  label="$H$"
                  labelSide="left"
                />
              </>
            );
          }}
        </Animate>
      </>
    ),
  },

  displacement: {
    description:
      'A block is lowered into a brim-full tank. Water of exactly the submerged volume spills into a beaker, and the buoyant force grows in step with it.',
    animation: { duration: 6, staticPhase: 0.85 },
    draw: () => (
      <>
        <Tank surfaceY={120} right={184} rimHeight={0} />
        <Animate>
          {(phase) => {
            const fraction = getProgress(phase, 0.1, 0.75);
            const y = 88 + 64 * fraction;
            return (
              <Group opacity={getLoopOpacity(phase)}>
                <Line from={[100, 18]} to={[100, y]} color="muted" />
                <Block at={[100, y]} width={72} height={64} label="$V$" />
                <Arrow from={[100, y + 34 + 56 * fraction]} to={[100, y + 34]} color="blue" />
                <Label
                  at={[106, y + 60]}
                  text="$F_b$"
                  side="right"
                  color="blue"
                  opacity={fraction}
                />
                {fraction > 0 && fraction < 1 && (
                  <Curve
                    getPoint={(time) => [228 + 48 * time, 128 + 10 * time + 110 * time ** 2]}
                    color="teal"
                  />
                )}
                <Rect
                  from={[244, 251 - 64 * fraction]}
                  to={[316, 251]}
                  fill="teal"
                  cornerRadius={8}
                />
                <Label
                  at={[280, 220]}
                  text="$V$"
                  color="canvas"
                  opacity={getProgress(fraction, 0.7, 1)}
                />
              </Group>
            );
          }}
        </Animate>
        <Path d="M20 120V96M184 120L228 130" color="muted" strokeWidth={2.5} />
        <Container from={[243, 172]} to={[317, FLOOR_Y]} level={0} />
        <Label at={[270, 98]} text="Displaced water" color="teal" />
      </>
    ),
  },

  example: {
    description:
      'A rock hangs on a rope underwater. Its weight of 49 newtons is balanced by a buoyant force of 20 newtons and a pull of 29 newtons from the rope.',
    draw: () => (
      <>
        <Tank surfaceY={40} />
        <Line from={[175, 16]} to={[175, 118]} color="muted" />
        <Polygon
          points={[
            [128, 146],
            [144, 116],
            [184, 108],
            [220, 124],
            [224, 156],
            [190, 174],
            [146, 170],
          ]}
          cornerRadius={10}
          fill="brand"
        />
        <Label at={[176, 132]} text="2.0 L" color="onBrand" />
        <Arrow
          from={[175, 110]}
          length={LENGTH_PER_NEWTON * (ROCK_WEIGHT - ROCK_BUOYANCY)}
          angle={90}
          color="teal"
          label="Rope 29 N"
          labelAt={0.8}
          labelSide="left"
          labelGap={12}
        />
        <Arrow
          from={[204, 116]}
          length={LENGTH_PER_NEWTON * ROCK_BUOYANCY}
          angle={90}
          color="blue"
          label="Water 20 N"
          labelAt={0.7}
          labelSide="right"
          labelGap={12}
        />
        <Arrow
          from={[175, 148]}
          length={LENGTH_PER_NEWTON * ROCK_WEIGHT}
          angle={-90}
          color="coral"
          label="Weight 49 N"
          labelAt={0.7}
          labelSide="right"
          labelGap={12}
        />
      </>
    ),
  },

  floating: {
    description:
      'Three equal blocks float in water. Cork has 25 percent of its volume under the surface, pine 50 percent and ice 92 percent.',
    draw: () => (
      <>
        <Tank surfaceY={122} />
        {FLOATING_BLOCKS.map(({ name, density, x }) => {
          const height = 84;
          const bottom = height * density;
          const top = bottom - height;
          return (
            <Group key={name} at={[x, 122]}>
              <Rect from={[-36, top]} to={[36, 0]} fill="brand" cornerRadius={0} />
              <Rect from={[-36, 0]} to={[36, bottom]} fill="teal" cornerRadius={0} />
              <Label at={[0, top]} text={name} side="above" color="foreground" />
              <Label
                at={[0, bottom + 3]}
                text={`${Math.round(100 * density)}% under`}
                side="below"
                color="foreground"
              />
            </Group>
          );
        })}
      </>
    ),
  },

  'equal-volumes': {
    description:
      'Equal blocks of pine and aluminum underwater have equal buoyant forces. The weight of the pine is half that force, and the weight of the aluminum is 2.7 times it.',
    draw: () => (
      <>
        <Tank surfaceY={28} />
        {SUBMERGED_BLOCKS.map(({ name, mass, x }) => (
          <Group key={name} at={[x, 112]}>
            <Block at={[0, 0]} width={88} height={56} label={name} />
            <Arrow
              from={[0, -28]}
              length={38}
              angle={90}
              color="blue"
              label="9.8 N"
              labelAt={0.6}
              labelSide="right"
              labelGap={12}
            />
            <Arrow
              from={[0, 28]}
              length={38 * mass}
              angle={-90}
              color="coral"
              label={`${(mass * SURFACE_GRAVITY.earth).toFixed(1)} N`}
              labelAt={0.8}
              labelSide="right"
              labelGap={12}
            />
          </Group>
        ))}
      </>
    ),
  },

  sealed: {
    description:
      'A block is sealed to the floor of a tank. Water presses on its top and sides, but nothing presses up from underneath.',
    draw: () => (
      <>
        <Tank surfaceY={DEEP_TANK_SURFACE_Y} />
        <PressedBlock at={[175, 211]} isSealed />
        <Line from={[135, 250]} to={[215, 250]} color="yellow" strokeWidth={6} />
        <Label at={[175, 232]} text="Sealed" color="onBrand" />
        <Label at={[175, 122]} text="$P_\text{top}$" side="above" color="link" />
        <Label at={[175, 62]} text="No water below, no lift" color="foreground" size={14} />
      </>
    ),
  },
};
