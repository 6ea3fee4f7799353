import {
  Animate,
  Arrow,
  Ball,
  Block,
  Circle,
  createRange,
  Dot,
  Dots,
  getLoopOpacity,
  getProgress,
  getStageIndex,
  Ground,
  Group,
  Label,
  Line,
  Path,
  Person,
  type Point,
  Pulley,
  Rect,
  type Scenes,
  toDegrees,
} from '@/components/diagrams/kit';
import { SURFACE_GRAVITY } from '@/domain/labs/gravity';

/** `deceleration` is in initial speeds per loop. */
const SURFACES = [
  { surface: 'Carpet', deceleration: 2.6 },
  { surface: 'Wood', deceleration: 0.9 },
  { surface: 'No friction', deceleration: 0 },
];

const PULLED_BLOCKS = [
  { force: 1, mass: 1, forceLabel: '$F$', massLabel: '$m$', accelerationLabel: '$a$' },
  { force: 2, mass: 1, forceLabel: '$2F$', massLabel: '$m$', accelerationLabel: '$2a$' },
  { force: 1, mass: 2, forceLabel: '$F$', massLabel: '$2m$', accelerationLabel: '$a/2$' },
];

/** In kg. */
const ADULT_MASS = 80;
const CHILD_MASS = 40;
const RIDER_MASS = 60;

/** One leg of an upward elevator ride. `acceleration` is in m/s². */
const RIDE_STAGES = [
  { name: 'Speeding up', acceleration: 2 },
  { name: 'Steady speed', acceleration: 0 },
  { name: 'Slowing down', acceleration: -2 },
];

/** The fraction of the ride's height at `time`, where each stage lasts 1. */
function getRideFraction(time: number) {
  if (time < 1) return time ** 2 / 4;
  if (time < 2) return (2 * time - 1) / 4;
  return 1 - (3 - time) ** 2 / 4;
}

/** `at` is the center of the base. */
function Crate({ at, size }: { at: Point; size: number }) {
  return (
    <Group at={at} scale={size / 80}>
      <Rect from={[-40, -80]} to={[40, 0]} cornerRadius={7} fill="brand" />
      <Path d="M-31 -71H31V-9H-31ZM-31 -9L31 -71" color="onBrand" opacity={0.25} />
    </Group>
  );
}

/** A cutaway side view that faces right. The origin is at the rear, 22 above the road. */
function Bus() {
  return (
    <>
      <Path
        d="M12 -112H196Q212 -112 216 -96L226 -50V-8Q226 4 214 4H12Q0 4 0 -8V-100Q0 -112 12 -112Z"
        fill="canvas"
        color="link"
        strokeWidth={2.5}
      />
      {[14, 64, 114, 164].map((x) => (
        <Rect key={x} from={[x, -98]} to={[x + 40, -64]} cornerRadius={6} tint="link" />
      ))}
      <Line from={[2, -14]} to={[224, -14]} color="link" />
      {[46, 180].map((x) => (
        <Circle key={x} at={[x, 6]} radius={13} fill="canvas" color="muted" strokeWidth={5} />
      ))}
    </>
  );
}

export const newtonsLawsDiagrams: Scenes = {
  inertia: {
    description:
      'Three pucks start at the same speed. The one on carpet stops quickly, the one on wood slides farther, and the one without friction never slows.',
    animation: { duration: 4, staticPhase: 0.8 },
    draw: () => (
      <>
        {SURFACES.map(({ surface, deceleration }, index) => {
          const stopTime = deceleration > 0 ? 1 / deceleration : Infinity;
          const getSpeed = (time: number) => Math.max(1 - deceleration * time, 0);
          function getCenter(time: number): Point {
            const meanSpeed = (1 + getSpeed(time)) / 2;
            return [42 + 216 * meanSpeed * Math.min(time, stopTime), -12];
          }
          return (
            <Group key={surface} at={[0, 62 + 80 * index]}>
              {deceleration > 0 ? (
                <Ground from={[18, 0]} to={[332, 0]} />
              ) : (
                <Line from={[18, 0]} to={[332, 0]} color="blue" />
              )}
              <Label at={[18, 21]} text={surface} side="right" gap={0} />
              <Dots points={createRange(0, 1, 9).map(getCenter)} radius={2} opacity={0.7} />
              <Animate>
                {(phase) => (
                  <Group at={getCenter(phase)} opacity={getLoopOpacity(phase)}>
                    <Block at={[0, 0]} width={44} height={22} />
                    <Arrow from={[26, 0]} length={52 * getSpeed(phase)} angle={0} color="teal" />
                  </Group>
                )}
              </Animate>
            </Group>
          );
        })}
      </>
    ),
  },

  'second-law': {
    description:
      'Three blocks are pulled from rest. Doubling the force doubles the distance covered in the same time, and doubling the mass halves it.',
    animation: { duration: 4, staticPhase: 0.88 },
    draw: () => (
      <>
        {PULLED_BLOCKS.map(({ force, mass, forceLabel, massLabel, accelerationLabel }, index) => (
          <Group key={index} at={[0, 80 + 84 * index]}>
            <Line from={[16, 0]} to={[334, 0]} />
            <Block at={[98 - 20 * mass, -17]} width={40 * mass} height={32} tint="link" />
            <Animate>
              {(phase) => (
                <Group
                  at={[98 + ((66 * force) / mass) * getProgress(phase, 0.08, 0.85) ** 2, -17]}
                  opacity={getLoopOpacity(phase)}
                >
                  <Arrow
                    from={[0, 0]}
                    length={34 * force}
                    angle={0}
                    color="blue"
                    label={forceLabel}
                  />
                  <Block at={[-20 * mass, 0]} width={40 * mass} height={32} label={massLabel} />
                  <Arrow
                    from={[-20 * mass - 18, -30]}
                    length={(38 * force) / mass}
                    angle={0}
                    color="yellow"
                    strokeWidth={2}
                    label={accelerationLabel}
                  />
                </Group>
              )}
            </Animate>
          </Group>
        ))}
      </>
    ),
  },

  'free-body': {
    description:
      'Four forces act on a crate. The normal force and the weight are equal and opposite, while the forward pull is longer than the friction behind.',
    draw: () => {
      const center: Point = [148, 134];
      return (
        <>
          <Ground from={[20, 175]} to={[330, 175]} />
          <Crate at={[center[0], 174]} size={80} />
          <Arrow from={center} length={86} angle={90} color="foreground" label="$N$" />
          <Arrow from={center} length={86} angle={-90} color="coral" label="$mg$" />
          <Arrow from={center} length={150} angle={0} color="blue" label="$F$" />
          <Arrow from={center} length={84} angle={180} color="teal" label="$f$" />
          <Dot at={center} color="onBrand" />
          <Arrow from={[224, 76]} length={62} angle={0} color="yellow" label="$a$" labelAt={0.45} />
        </>
      );
    },
  },

  skaters: {
    description:
      'An adult and a child push off each other on ice. The two forces are equally large, but the lighter child glides away twice as fast.',
    animation: { duration: 5, staticPhase: 0.3 },
    draw: () => (
      <>
        <Rect from={[16, 214]} to={[334, 228]} tint="blue" />
        <Animate>
          {(phase) => {
            const releasePhase = 0.36;
            const pushTime = getProgress(phase, 0, releasePhase);
            const glideTime = Math.max(phase / releasePhase - 1, 0);
            const distance = 8 * (pushTime ** 2 + 2 * glideTime);
            const armAngle = 56 - 54 * pushTime ** 2;
            const adultX = 137 - distance;
            const childX = 187 + (ADULT_MASS / CHILD_MASS) * distance;
            return (
              <Group opacity={getLoopOpacity(phase)}>
                <Person
                  at={[adultX, 214]}
                  scale={2.05}
                  color="blue"
                  armAngle={-armAngle / 1.3 - 14}
                />
                <Person
                  at={[childX, 214]}
                  scale={1.65}
                  color="coral"
                  facing="left"
                  armAngle={14 - 0.75 * armAngle}
                />
                <Label at={[adultX, 244]} text={`${ADULT_MASS} kg`} color="blue" />
                <Label at={[childX, 244]} text={`${CHILD_MASS} kg`} color="coral" />
                <Group opacity={1 - getProgress(phase, releasePhase, releasePhase + 0.05)}>
                  <Arrow
                    from={[adultX, 66]}
                    length={92}
                    angle={180}
                    color="blue"
                    label="On the adult"
                    labelAt={0.5}
                    labelSide="above"
                    labelGap={12}
                  />
                  <Arrow
                    from={[childX, 66]}
                    length={92}
                    angle={0}
                    color="coral"
                    label="On the child"
                    labelAt={0.5}
                    labelSide="above"
                    labelGap={12}
                  />
                </Group>
              </Group>
            );
          }}
        </Animate>
      </>
    ),
  },

  elevator: {
    description:
      'A person rides up in an elevator on a scale. The scale pushes with 709 newtons while speeding up, 589 at a steady speed and 469 while slowing. The weight never changes.',
    animation: { duration: 7.5, staticPhase: 0.3 },
    draw: () => {
      const weight = RIDER_MASS * SURFACE_GRAVITY.earth;
      const lengthPerNewton = 0.135;
      const center: Point = [206, 164];
      return (
        <>
          <Path d="M24 18V254M144 18V254" strokeWidth={1.5} opacity={0.5} />
          <Arrow
            from={center}
            length={lengthPerNewton * weight}
            angle={-90}
            color="coral"
            label={`$mg$ = ${Math.round(weight)} N`}
            labelAt={0.6}
            labelGap={12}
          />
          <Animate>
            {(phase) => {
              const { name, acceleration } = RIDE_STAGES[getStageIndex(phase, RIDE_STAGES.length)];
              const normalForce = weight + RIDER_MASS * acceleration;
              const floorY = 250 - 96 * getRideFraction(RIDE_STAGES.length * phase);
              return (
                <Group opacity={getLoopOpacity(phase)}>
                  <Line from={[84, 18]} to={[84, floorY - 124]} color="muted" />
                  <Group at={[84, floorY]}>
                    <Rect
                      from={[-52, -124]}
                      to={[52, 0]}
                      cornerRadius={8}
                      fill="canvas"
                      color="outline"
                    />
                    <Rect from={[-25, -12]} to={[25, -2]} fill="blue" />
                    <Person at={[0, -12]} scale={1.5} stride={0.3} />
                  </Group>
                  <Label at={[244, 36]} text={name} color="yellow" size={15} />
                  <Arrow
                    from={center}
                    length={lengthPerNewton * normalForce}
                    angle={90}
                    color="blue"
                    label={`$N$ = ${Math.round(normalForce)} N`}
                    labelAt={0.6}
                    labelSide="right"
                    labelGap={12}
                  />
                </Group>
              );
            }}
          </Animate>
          <Dot at={center} radius={7} color="link" />
        </>
      );
    },
  },

  pulley: {
    description:
      'Two unequal masses hang from a pulley. The same tension pulls up on each. It is less than the weight of the heavy one, which sinks, and more than that of the light one, which rises.',
    animation: { duration: 3.5, staticPhase: 0.9 },
    draw: () => {
      const axle: Point = [175, 56];
      const radius = 31;
      const lengthPerKilogram = 20;
      /** The Atwood tension for masses of 3 kg and 1.5 kg equals the weight of 2 kg. */
      const tensionLength = 2 * lengthPerKilogram;
      const loads = [
        { mass: 3, direction: -1, side: 'left', symbol: 'm_1' },
        { mass: 1.5, direction: 1, side: 'right', symbol: 'm_2' },
      ] as const;
      return (
        <Animate>
          {(phase) => {
            const drop = 44 * phase ** 2 - 22;
            return (
              <>
                <Pulley at={axle} radius={radius} angle={toDegrees(drop / radius)} />
                <Ground from={[250, 18]} to={[100, 18]} />
                <Line from={[axle[0], 20]} to={axle} color="muted" strokeWidth={5} />
                {loads.map(({ mass, direction, side, symbol }) => {
                  const y = 158 - direction * drop;
                  const height = 16 + 8 * mass;
                  return (
                    <Group
                      key={symbol}
                      at={[axle[0] + direction * radius, y]}
                      opacity={getLoopOpacity(phase)}
                    >
                      <Line from={[0, 0]} to={[0, axle[1] - y]} color="muted" />
                      <Arrow
                        from={[0, -height / 2]}
                        length={tensionLength}
                        angle={90}
                        color="blue"
                        label="$T$"
                        labelAt={0.6}
                        labelSide={side}
                        labelGap={12}
                      />
                      <Arrow
                        from={[0, height / 2]}
                        length={mass * lengthPerKilogram}
                        angle={-90}
                        color="coral"
                        label={`$${symbol}g$`}
                        labelAt={0.7}
                        labelSide={side}
                        labelGap={12}
                      />
                      <Block
                        at={[0, 0]}
                        width={height + 12}
                        height={height}
                        label={`$${symbol}$`}
                      />
                      <Arrow
                        from={[direction * 74, direction * 20]}
                        length={40}
                        angle={90 * direction}
                        color="yellow"
                        label="$a$"
                        labelAt={0.5}
                        labelSide={side}
                      />
                    </Group>
                  );
                })}
              </>
            );
          }}
        </Animate>
      );
    },
  },

  pairs: {
    description:
      'A person and a crate are drawn apart. The push acts on the crate, where it beats a small friction force. The equal push back acts on the person, whose shoes grip the floor.',
    draw: () => (
      <>
        <Rect from={[16, 24]} to={[170, 246]} cornerRadius={14} dash="dashed" strokeWidth={1.2} />
        <Rect from={[180, 24]} to={[334, 246]} cornerRadius={14} dash="dashed" strokeWidth={1.2} />
        <Label at={[93, 44]} text="On you" color="foreground" size={14} />
        <Label at={[257, 44]} text="On the crate" color="foreground" size={14} />
        <Person at={[72, 198]} scale={1.5} angle={-14} armAngle={8} stride={1} />
        <Crate at={[257, 198]} size={82} />
        <Arrow
          from={[134, 94]}
          length={80}
          angle={180}
          color="coral"
          label="Crate’s push"
          labelAt={0.5}
          labelSide="above"
          labelGap={11}
        />
        <Arrow
          from={[217, 94]}
          length={80}
          angle={0}
          color="blue"
          label="Your push $F$"
          labelAt={0.5}
          labelSide="above"
          labelGap={11}
        />
        <Arrow
          from={[44, 208]}
          length={104}
          angle={0}
          color="teal"
          label="Floor’s grip"
          labelAt={0.48}
          labelSide="below"
          labelGap={11}
        />
        <Arrow
          from={[280, 208]}
          length={48}
          angle={180}
          color="teal"
          label="Friction $f$"
          labelAt={0.5}
          labelSide="below"
          labelGap={11}
        />
      </>
    ),
  },

  bus: {
    description:
      'A bus brakes while a ball on its floor keeps a steady velocity. The ball drifts toward the front of the bus although nothing pushes it.',
    animation: { duration: 4, staticPhase: 0.7 },
    draw: () => (
      <>
        <Ground from={[16, 218]} to={[334, 218]} />
        <Label at={[175, 244]} text="Seen from the sidewalk" />
        <Animate>
          {(phase) => (
            <Group opacity={getLoopOpacity(phase)}>
              <Group at={[18 + 170 * (phase - phase ** 2 / 2), 196]}>
                <Bus />
                <Label at={[96, -136]} text="Bus" side="left" color="link" />
                <Arrow from={[96, -136]} length={76 * (1 - phase)} angle={0} color="link" />
              </Group>
              <Group at={[52 + 170 * phase, 168]}>
                <Arrow from={[0, 0]} length={76} angle={0} color="teal" label="$v$" />
                <Ball at={[0, 0]} radius={13} />
              </Group>
            </Group>
          )}
        </Animate>
      </>
    ),
  },
};
