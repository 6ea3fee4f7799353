import {
  Animate,
  Arrow,
  Block,
  Dimension,
  Dots,
  getLoopOpacity,
  getProgress,
  Ground,
  Group,
  Label,
  Line,
  movePoint,
  Path,
  Person,
  Planet,
  type Point,
  Rocket,
  type Scenes,
  Spring,
} from '@/components/diagrams/kit';
import { SURFACE_GRAVITY } from '@/domain/labs/gravity';

/** In N/kg, rounded as in the lesson. */
const GRAVITY = 9.8;
const EARTH_RADIUS_KM = 6371;
/** In kilograms and newtons. */
const CRATE_MASS = 10;
const BOX_MASS = 6;
const PUSH_FORCE = 20;
/** In N/cm. */
const SPRING_CONSTANT = 0.5;

const WORLDS = [
  { x: 122, name: 'Earth', gravity: GRAVITY, color: 'blue' },
  { x: 288, name: 'Moon', gravity: SURFACE_GRAVITY.moon, color: 'muted' },
] as const;

const ALTITUDES = [
  { heightKm: 0, angle: 0, caption: 'On the ground', labelSide: 'right', labelY: -9 },
  { heightKm: 6400, angle: 28, caption: '6400 km up', labelSide: 'right', labelY: -9 },
  { heightKm: 12800, angle: -18, caption: '12 800 km up', labelSide: 'left', labelY: 22 },
] as const;

/** The origin is on the floor, midway between the wheels. */
function CartWheels({ wheelbase }: { wheelbase: number }) {
  return (
    <Dots points={[-wheelbase / 2, wheelbase / 2].map((x) => [x, -7])} radius={6} color="muted" />
  );
}

/** A cart that PUSH_FORCE accelerates from rest along a floor at `y`. */
function PushedCart({ y, crateCount }: { y: number; crateCount: number }) {
  const acceleration = PUSH_FORCE / (CRATE_MASS * crateCount);
  return (
    <Group at={[0, y]}>
      <Ground from={[16, 0]} to={[334, 0]} />
      <Label at={[175, 25]} text={`$a$ = ${acceleration} m/s²`} color="yellow" />
      <Animate>
        {(phase) => (
          <Group at={[100 + 100 * acceleration * phase ** 2, 0]} opacity={getLoopOpacity(phase)}>
            {Array.from({ length: crateCount }, (_, index) => (
              <Block
                key={index}
                at={[0, -27 - 30 * index]}
                width={60}
                height={28}
                label={`${CRATE_MASS} kg`}
              />
            ))}
            <CartWheels wheelbase={36} />
            <Arrow
              from={[-82, -27]}
              length={50}
              angle={0}
              color="blue"
              label={`${PUSH_FORCE} N`}
              labelAt={0.4}
            />
          </Group>
        )}
      </Animate>
    </Group>
  );
}

export const forcesWeightDiagrams: Scenes = {
  'tug-of-war': {
    description:
      'Two people pull a cart in opposite directions, with 200 newtons to the left and 300 to the right. It speeds up toward the right.',
    animation: { duration: 3.5, staticPhase: 0.6 },
    draw: () => (
      <>
        <Ground from={[16, 190]} to={[334, 190]} />
        <Animate>
          {(phase) => (
            <Group at={[152 + 44 * phase ** 2, 190]} opacity={getLoopOpacity(phase)}>
              <Line from={[-92, -50]} to={[92, -50]} color="muted" />
              <Person at={[-98, -1]} scale={1.4} angle={12} armAngle={-30} color="blue" />
              <Person
                at={[92, -1]}
                scale={1.4}
                angle={-20}
                armAngle={-34}
                color="teal"
                facing="left"
              />
              <Block at={[0, -42]} width={68} height={58} />
              <CartWheels wheelbase={40} />
              <Arrow
                from={[-4, -122]}
                length={80}
                angle={180}
                color="blue"
                label="200 N"
                labelAt={0.5}
                labelSide="above"
              />
              <Arrow
                from={[4, -122]}
                length={120}
                angle={0}
                color="teal"
                label="300 N"
                labelAt={0.5}
              />
              <Arrow
                from={[0, 30]}
                length={40}
                angle={0}
                color="yellow"
                label="Net force: 100 N"
                labelAt={0.5}
                labelSide="below"
                labelGap={12}
              />
            </Group>
          )}
        </Animate>
      </>
    ),
  },

  'two-carts': {
    description:
      'Equal forces of 20 newtons push a 10 kilogram cart and a 20 kilogram cart from rest. The lighter one speeds up twice as quickly.',
    animation: { duration: 3.5, staticPhase: 0.88 },
    draw: () => (
      <>
        <PushedCart y={82} crateCount={1} />
        <PushedCart y={216} crateCount={2} />
      </>
    ),
  },

  weight: {
    description:
      'Stacks of 1, 2 and 3 kilograms above the curve of Earth have weight arrows of 9.8, 19.6 and 29.4 newtons.',
    draw: () => (
      <>
        <Path d="M20 256Q175 204 330 256Z" tint="blue" color="blue" />
        <Label at={[175, 244]} text="Earth" color="blue" />
        {[1, 2, 3].map((mass) => (
          <Group key={mass} at={[104 * mass - 44, 108]}>
            <Arrow
              from={[0, 0]}
              length={38 * mass}
              angle={-90}
              color="coral"
              label={`${(mass * GRAVITY).toFixed(1)} N`}
              labelAt={0.55}
              labelSide="right"
              labelGap={10}
            />
            {Array.from({ length: mass }, (_, index) => (
              <Block key={index} at={[0, -14 - 30 * index]} height={28} label="1 kg" />
            ))}
          </Group>
        ))}
      </>
    ),
  },

  spring: {
    description:
      'Three identical springs hang side by side. One is empty, a 2 newton load stretches the next by 4 centimeters, and 4 newtons stretch the last by 8.',
    draw: () => (
      <>
        <Ground from={[326, 28]} to={[24, 28]} />
        <Line from={[24, 100]} to={[326, 100]} dash="dashed" strokeWidth={1.2} />
        <Label at={[58, 118]} text="No load" color="muted" />
        {[0, 2, 4].map((force) => {
          const endY = 100 + 26 * force;
          const height = 11 * force + 2;
          return (
            <Group key={force} at={[58 + 49 * force, 0]}>
              <Spring from={[0, 28]} to={[0, endY]} radius={11} />
              {force > 0 && (
                <>
                  <Block
                    at={[0, endY + height / 2]}
                    width={40}
                    height={height}
                    fill="coral"
                    label={`${force} N`}
                  />
                  <Dimension
                    from={[27, 100]}
                    to={[27, endY]}
                    color="link"
                    label={`${force / SPRING_CONSTANT} cm`}
                    labelSide="right"
                  />
                </>
              )}
            </Group>
          );
        })}
      </>
    ),
  },

  rocket: {
    description:
      'A model rocket speeds upward. Beside it, a 12 newton thrust arrow points up and a 4.9 newton weight arrow points down, leaving 7.1 newtons upward.',
    animation: { duration: 3, staticPhase: 0.7 },
    draw: () => {
      // Forces are in newtons.
      const [thrust, weight] = [12, 4.9];
      const netForce = thrust - weight;
      const getY = (force: number) => 226 - 15 * force;
      return (
        <>
          <Ground from={[18, 244]} to={[106, 244]} />
          <Line
            from={[160, getY(thrust)]}
            to={[252, getY(thrust)]}
            dash="dotted"
            strokeWidth={1.2}
          />
          <Line from={[160, getY(0)]} to={[252, getY(0)]} dash="dotted" strokeWidth={1.2} />
          <Arrow
            from={[176, getY(0)]}
            to={[176, getY(thrust)]}
            color="blue"
            label="Thrust"
            labelAt={0.55}
            labelSide="left"
          />
          <Label at={[176, getY(5.3)]} text="12 N" side="left" color="blue" />
          <Arrow
            from={[226, getY(thrust)]}
            to={[226, getY(netForce)]}
            color="coral"
            label="Weight 4.9 N"
            labelAt={0.5}
            labelSide="right"
          />
          <Arrow
            from={[226, getY(0)]}
            to={[226, getY(netForce)]}
            color="yellow"
            label="Net 7.1 N"
            labelAt={0.5}
            labelSide="right"
          />
          <Animate>
            {(phase) => (
              <Rocket
                at={[62, 210 - 160 * phase ** 2]}
                thrust={getProgress(phase, 0, 0.3)}
                opacity={getLoopOpacity(phase)}
              />
            )}
          </Animate>
        </>
      );
    },
  },

  mistake: {
    description:
      'The same 6 kilogram box hangs from a spring on Earth and on the Moon. It weighs 59 newtons on Earth and 10 on the Moon, where the spring barely stretches.',
    draw: () => (
      <>
        {WORLDS.map(({ x, name, gravity, color }) => {
          const endY = 76 + 5.5 * gravity;
          return (
            <Group key={name} at={[x, 0]}>
              <Planet at={[-74, 66]} radius={24} color={color} />
              <Label at={[-74, 108]} text={name} color={color} />
              <Ground from={[34, 26]} to={[-34, 26]} />
              <Spring from={[0, 26]} to={[0, endY]} turnCount={6} radius={10} />
              <Arrow
                from={[0, endY + 40]}
                length={8 * gravity}
                angle={-90}
                color="coral"
                label={`${Math.round(BOX_MASS * gravity)} N`}
                labelSide="left"
                labelGap={11}
              />
              <Block at={[0, endY + 20]} label={`${BOX_MASS} kg`} />
            </Group>
          );
        })}
      </>
    ),
  },

  limits: {
    description:
      'The pull on one kilogram fades with height above Earth: 9.8 newtons on the ground, 2.4 at 6400 kilometers and 1.1 at 12800 kilometers.',
    draw: () => {
      const center: Point = [96, 135];
      const radius = 76;
      return (
        <>
          <Planet at={center} radius={radius - 4} opacity={0.3} />
          {ALTITUDES.map(({ heightKm, angle, caption, labelSide, labelY }) => {
            const distanceRatio = 1 + heightKm / EARTH_RADIUS_KM;
            const weight = GRAVITY / distanceRatio ** 2;
            return (
              <Group key={heightKm} at={movePoint(center, radius * distanceRatio, angle)}>
                <Arrow
                  from={movePoint([0, 0], -7, angle)}
                  length={12 * weight}
                  angle={angle + 180}
                  color="coral"
                />
                <Block at={[0, 0]} width={14} height={14} angle={angle} />
                <Label
                  at={[10, labelY]}
                  text={`${weight.toFixed(1)} N`}
                  side={labelSide}
                  color="coral"
                />
                <Label at={[10, labelY + 18]} text={caption} side={labelSide} color="muted" />
              </Group>
            );
          })}
        </>
      );
    },
  },
};
