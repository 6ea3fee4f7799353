import {
  Animate,
  Arrow,
  Axes,
  Ball,
  Callout,
  Circle,
  clampNumber,
  createPlot,
  createRing,
  Curve,
  Dot,
  Dots,
  getEasedProgress,
  getLoopOpacity,
  Ground,
  Group,
  type Interval,
  Label,
  Line,
  movePoint,
  Path,
  Planet,
  PlotArea,
  PlotCurve,
  type Point,
  Polygon,
  Rect,
  type Scenes,
  Spring,
} from '@/components/diagrams/kit';

import { Cart } from '../shared/Cart';

/** The two carts of every collision. Masses are in kg and velocities in m/s. */
const HEAVY_CART = { mass: 3, label: '3 kg', width: 62, color: 'blue' } as const;
const LIGHT_CART = { mass: 1, label: '1 kg', width: 42, color: 'coral' } as const;
const APPROACH_VELOCITY = 4;
const TOTAL_MOMENTUM = HEAVY_CART.mass * APPROACH_VELOCITY;
const SHARED_VELOCITY = TOTAL_MOMENTUM / (HEAVY_CART.mass + LIGHT_CART.mass);
const ELASTIC_IMPULSE = 2 * LIGHT_CART.mass * SHARED_VELOCITY;
const TOUCHING_DISTANCE = (HEAVY_CART.width + LIGHT_CART.width) / 2;

/** The contact scene's phase at first touch, and the share of its loop that the contact lasts. */
const CONTACT_START = 0.35;
const CONTACT_DURATION = 0.4;

const OUTCOMES = [
  { name: 'Elastic', impulse: ELASTIC_IMPULSE, trackY: 96, heavyX: 150, separation: 130 },
  {
    name: 'Stuck',
    impulse: ELASTIC_IMPULSE / 2,
    trackY: 222,
    heavyX: 170,
    separation: TOUCHING_DISTANCE,
  },
];

const BOUNCE_VELOCITIES = [
  { x: 63, text: '−5 m/s', color: 'blue' },
  { x: 175, text: '0', color: 'muted' },
  { x: 287, text: '+5 m/s', color: 'teal' },
] as const;

/** The momentum that a spring bumper has transferred by `time`, where contact lasts from 0 to 1. */
const getTransfer = (time: number) => ELASTIC_IMPULSE * getEasedProgress(time, 0, 1);

/** The integral of `getTransfer` up to `time`. */
function integrateTransfer(time: number) {
  const contactTime = clampNumber(time, 0, 1);
  const duringContact = (contactTime - Math.sin(Math.PI * contactTime) / Math.PI) / 2;
  return ELASTIC_IMPULSE * (duringContact + Math.max(time - 1, 0));
}

/** The bumper force at `time`, relative to its peak. */
const getContactForce = (time: number) => Math.sin(Math.PI * clampNumber(time, 0, 1));

function BowlingBall({ at }: { at: Point }) {
  const holes: Point[] = [
    [4, -17],
    [16, -10],
    [2, 1],
  ];
  return (
    <Group at={at}>
      <Dot at={[0, 0]} radius={32} color="brand" />
      <Dots points={holes} radius={3.8} color="onBrand" opacity={0.8} />
    </Group>
  );
}

function SoccerBall({ at }: { at: Point }) {
  return (
    <>
      <Circle at={at} radius={32} fill="onBrand" color="outline" />
      <Polygon points={createRing(at, 12, 5, 90)} fill="brand" />
      {createRing(at, 24, 5, 90).map((center, index) => (
        <Polygon key={index} points={createRing(center, 8, 5, 270 + 72 * index)} fill="brand" />
      ))}
    </>
  );
}

function Track({ y }: { y: number }) {
  return <Line from={[16, y]} to={[334, y]} />;
}

/** An arrow that is centered on `at` and labeled with `velocity`. */
function VelocityArrow({ at, velocity }: { at: Point; velocity: number }) {
  return (
    <Arrow
      from={movePoint(at, -7 * velocity, 0)}
      length={14 * velocity}
      angle={0}
      color="teal"
      label={`${velocity} m/s`}
      labelAt={0.5}
      labelGap={9}
    />
  );
}

export const momentumCollisionsDiagrams: Scenes = {
  momentum: {
    description:
      'A 6 kilogram bowling ball creeps along at 1 meter per second while a 0.4 kilogram soccer ball flies at 15. Their momentum arrows are equally long.',
    draw: () => (
      <>
        <Ground from={[16, 116]} to={[334, 116]} />
        <BowlingBall at={[118, 83]} />
        <Path d="M74 70H79M70 83H76M74 96H79" color="teal" />
        <SoccerBall at={[118, 210]} />
        <Path d="M28 197H79M18 210H76M28 223H79" color="teal" />
        {[
          { y: 83, caption: '6 kg at 1 m/s' },
          { y: 210, caption: '0.4 kg at 15 m/s' },
        ].map(({ y, caption }) => (
          <Group key={y}>
            <Label at={[118, y - 48]} text={caption} color="foreground" size={14} />
            <Arrow
              from={[158, y]}
              length={164}
              angle={0}
              color="link"
              label="$p$ = 6 kg·m/s"
              labelAt={0.48}
              labelGap={10}
            />
          </Group>
        ))}
      </>
    ),
  },

  impulse: {
    description:
      'Two graphs of force against time for the same catch. Stiff hands give a tall, narrow spike, and hands that give way a low, wide hump of the same area.',
    draw: () => {
      const plot = createPlot({ x: [0, 6], y: [0, 1], left: 36, bottom: 226 });
      const pulses = [
        { start: 0.3, duration: 1, color: 'coral' },
        { start: 1.8, duration: 4, color: 'teal' },
      ] as const;
      return (
        <>
          {pulses.map(({ start, duration, color }) => {
            const getForce = (time: number) =>
              Math.abs(Math.sin((Math.PI * (time - start)) / duration)) / duration;
            const range: Interval = [start, start + duration];
            return (
              <Group key={color}>
                <PlotArea plot={plot} getY={getForce} range={range} color={color} />
                <PlotCurve plot={plot} getY={getForce} range={range} color={color} />
              </Group>
            );
          })}
          <Axes plot={plot} xLabel="Time" yLabel="Force" />
          <Label at={plot.toCanvas(1, 0.92)} text="Stiff hands" side="right" color="coral" />
          <Label at={plot.toCanvas(4.4, 0.33)} text="Hands that give" color="teal" />
          <Callout
            from={[150, 122]}
            to={plot.toCanvas(0.85, 0.45)}
            label="Same area"
            color="foreground"
          />
          <Line from={[150, 122]} to={plot.toCanvas(3, 0.1)} color="foreground" strokeWidth={1} />
        </>
      );
    },
  },

  contact: {
    description:
      'A heavy cart runs into a light one through a spring bumper. While the spring is squeezed, the forces on the two carts are equal and opposite at every instant.',
    animation: { duration: 5, staticPhase: 0.55 },
    draw: () => (
      <>
        <Ground from={[16, 110]} to={[334, 110]} />
        <Animate>
          {(phase) => {
            const time = (phase - CONTACT_START) / CONTACT_DURATION;
            const lengthPerMeter = 17;
            const shift = lengthPerMeter * integrateTransfer(time);
            const heavyX =
              108 + lengthPerMeter * APPROACH_VELOCITY * time - shift / HEAVY_CART.mass;
            const bumperLength = 40;
            const lightX = 108 + TOUCHING_DISTANCE + bumperLength + shift / LIGHT_CART.mass;
            const bumperX = heavyX + HEAVY_CART.width / 2;
            const force = getContactForce(time);
            return (
              <Group opacity={getLoopOpacity(phase)}>
                <Spring
                  from={[bumperX, 87]}
                  to={[Math.min(bumperX + bumperLength, lightX - LIGHT_CART.width / 2), 87]}
                  turnCount={3}
                />
                <Cart at={[heavyX, 110]} {...HEAVY_CART} />
                <Cart at={[lightX, 110]} {...LIGHT_CART} />
                <Group opacity={Math.min(4 * force, 1)}>
                  <Arrow
                    from={[heavyX, 50]}
                    length={64 * force}
                    angle={180}
                    color="blue"
                    label="$-F$"
                    labelSide="left"
                  />
                  <Arrow
                    from={[lightX, 50]}
                    length={64 * force}
                    angle={0}
                    color="coral"
                    label="$F$"
                    labelSide="right"
                  />
                </Group>
                <Dot at={[30 + 290 * phase, 196 - 52 * force]} radius={5.5} color="coral" />
                <Dot at={[30 + 290 * phase, 196 + 52 * force]} radius={5.5} color="blue" />
              </Group>
            );
          }}
        </Animate>
        <Arrow from={[24, 196]} to={[330, 196]} color="outline" strokeWidth={1.5} />
        <Label at={[312, 196]} text="Time" side="below" gap={11} />
        <Label at={[122, 156]} text="Force" />
        {[
          { sign: 1, color: LIGHT_CART.color, label: '$\\Delta p_2$' },
          { sign: -1, color: HEAVY_CART.color, label: '$\\Delta p_1$' },
        ].map(({ sign, color, label }) => (
          <Group key={color} at={[30 + 290 * CONTACT_START, 196]}>
            <Curve
              getPoint={(time) => [
                290 * CONTACT_DURATION * time,
                -52 * sign * getContactForce(time),
              ]}
              color={color}
              tint={color}
            />
            <Label at={[58, -22 * sign]} text={label} color={color} />
          </Group>
        ))}
      </>
    ),
  },

  total: {
    description:
      'A graph of momentum through the collision. The heavy cart’s share falls from 12 to 6 as the light cart’s share grows from 0 to 6, so the top of the stack stays level.',
    draw: () => {
      const plot = createPlot({ x: [0, 3.2], y: [0, 14], left: 46, bottom: 222 });
      const getHeavyMomentum = (time: number) => TOTAL_MOMENTUM - getTransfer(time - 1);
      return (
        <>
          <PlotArea plot={plot} getY={getHeavyMomentum} color="blue" />
          <PlotArea
            plot={plot}
            getY={() => TOTAL_MOMENTUM}
            getBaseY={getHeavyMomentum}
            color="coral"
          />
          <Axes
            plot={plot}
            yLabel="Momentum (kg·m/s)"
            xTicks={[
              [0.5, 'Before'],
              [1.5, 'Contact'],
              [2.6, 'After'],
            ]}
            yTicks={[6, 12]}
          />
          <PlotCurve plot={plot} getY={getHeavyMomentum} color="blue" />
          <PlotCurve plot={plot} getY={() => TOTAL_MOMENTUM} sampleCount={2} />
          <Label at={plot.toCanvas(2.6, TOTAL_MOMENTUM)} text="Total" side="above" color="link" />
          <Cart at={plot.toCanvas(0.6, 4.4)} {...HEAVY_CART} />
          <Cart at={plot.toCanvas(2.6, 1.3)} {...HEAVY_CART} />
          <Cart at={plot.toCanvas(2.6, 7.3)} {...LIGHT_CART} />
        </>
      );
    },
  },

  coupling: {
    description:
      'A 3 kilogram cart at 4 meters per second hits a resting 1 kilogram cart. They stick and roll on together at 3 meters per second.',
    animation: { duration: 4.5, staticPhase: 0.8 },
    draw: () => {
      const startX = 56;
      const targetX = 200;
      const impactX = targetX - TOUCHING_DISTANCE;
      const impactPhase = 0.36;
      const lengthPerMeter = (impactX - startX) / (APPROACH_VELOCITY * impactPhase);
      return (
        <>
          <Track y={108} />
          <Cart at={[startX, 108]} {...HEAVY_CART} />
          <Cart at={[targetX, 108]} {...LIGHT_CART} />
          <VelocityArrow at={[startX, 54]} velocity={APPROACH_VELOCITY} />
          <Label at={[targetX, 54]} text="At rest" />
          <Label at={[334, 123]} text="Before" side="left" gap={0} />
          <Track y={228} />
          <Animate>
            {(phase) => {
              const velocity = phase < impactPhase ? APPROACH_VELOCITY : SHARED_VELOCITY;
              const x = impactX + lengthPerMeter * velocity * (phase - impactPhase);
              return (
                <Group opacity={getLoopOpacity(phase)}>
                  <Cart at={[x, 228]} {...HEAVY_CART} />
                  <Cart at={[Math.max(targetX, x + TOUCHING_DISTANCE), 228]} {...LIGHT_CART} />
                  <VelocityArrow at={[x, 174]} velocity={velocity} />
                  <Label
                    at={[334, 243]}
                    text="After"
                    side="left"
                    gap={0}
                    opacity={phase < impactPhase ? 0 : 1}
                  />
                </Group>
              );
            }}
          </Animate>
        </>
      );
    },
  },

  outcomes: {
    description:
      'Two endings of the same collision. After a perfect bounce the carts move at 2 and 6 meters per second and keep all 24 joules. Stuck together at 3, they keep only 18.',
    draw: () => (
      <>
        {OUTCOMES.map(({ name, impulse, trackY, heavyX, separation }) => {
          const lightX = heavyX + separation;
          const heavyVelocity = (TOTAL_MOMENTUM - impulse) / HEAVY_CART.mass;
          const lightVelocity = impulse / LIGHT_CART.mass;
          const energy =
            (HEAVY_CART.mass * heavyVelocity ** 2 + LIGHT_CART.mass * lightVelocity ** 2) / 2;
          const initialEnergy = (TOTAL_MOMENTUM * APPROACH_VELOCITY) / 2;
          return (
            <Group key={name} at={[0, trackY]}>
              <Track y={0} />
              <Label at={[18, -22]} text={name} side="right" gap={0} color="foreground" size={15} />
              <Cart at={[heavyX, 0]} {...HEAVY_CART} />
              <Cart at={[lightX, 0]} {...LIGHT_CART} />
              <VelocityArrow at={[heavyX, -51]} velocity={heavyVelocity} />
              {lightVelocity > heavyVelocity && (
                <VelocityArrow at={[lightX, -51]} velocity={lightVelocity} />
              )}
              <Rect from={[16, 9]} to={[334, 31]} tint="yellow" />
              <Rect from={[16, 9]} to={[16 + (318 * energy) / initialEnergy, 31]} fill="yellow" />
              <Label
                at={[20, 20]}
                text={`Kinetic energy: ${energy} J`}
                side="right"
                color="scrim"
              />
            </Group>
          );
        })}
      </>
    ),
  },

  bounce: {
    description:
      'A ball hits a wall at plus 5 meters per second and returns at minus 5. On a number line, the change from one to the other is minus 10.',
    animation: { duration: 3.5, staticPhase: 0.78 },
    draw: () => (
      <>
        <Ground from={[318, 140]} to={[318, 22]} />
        <Arrow from={[175, 50]} length={112} angle={0} color="teal" label="Before" labelAt={0.45} />
        <Arrow
          from={[175, 118]}
          length={112}
          angle={180}
          color="blue"
          label="After"
          labelAt={0.45}
        />
        <Line from={[40, 84]} to={[316, 84]} dash="dotted" strokeWidth={1.5} />
        <Animate>
          {(phase) => (
            <Ball
              at={[301 - 500 * Math.abs(phase - 0.5), 84]}
              radius={16}
              opacity={getLoopOpacity(phase)}
            />
          )}
        </Animate>
        <Line from={[28, 220]} to={[322, 220]} strokeWidth={1.5} />
        {BOUNCE_VELOCITIES.map(({ x, text, color }) => (
          <Group key={x} at={[x, 220]}>
            <Dot at={[0, 0]} radius={5} color={color} />
            <Label at={[0, 0]} text={text} side="below" gap={12} color={color} />
          </Group>
        ))}
        <Arrow
          from={[287, 200]}
          to={[63, 200]}
          color="coral"
          label="Change: −10 m/s"
          labelAt={0.5}
          labelSide="above"
        />
      </>
    ),
  },

  system: {
    description:
      'A ball falls toward Earth. A boundary around the ball alone has an outside force acting on it. A larger boundary that includes Earth holds both forces of the pair.',
    draw: () => (
      <>
        <Rect from={[22, 18]} to={[328, 254]} cornerRadius={22} color="teal" dash="dashed" />
        <Label at={[178, 190]} text="Ball and Earth:" side="right" color="teal" />
        <Label at={[178, 210]} text="total is constant" side="right" color="teal" />
        <Circle at={[112, 54]} radius={25} color="coral" dash="dashed" />
        <Label at={[178, 46]} text="Ball alone:" side="right" color="coral" />
        <Label at={[178, 66]} text="momentum grows" side="right" color="coral" />
        <Planet at={[112, 200]} radius={42} />
        <Arrow
          from={[112, 65]}
          length={42}
          angle={-90}
          color="coral"
          label="$F$"
          labelAt={0.75}
          labelSide="left"
          labelGap={12}
        />
        <Arrow
          from={[112, 158]}
          length={42}
          angle={90}
          color="blue"
          label="$-F$"
          labelAt={0.6}
          labelSide="left"
          labelGap={12}
        />
        <Ball at={[112, 54]} />
      </>
    ),
  },
};
