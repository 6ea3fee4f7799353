import {
  addVectors,
  AngleArc,
  Arrow,
  Ball,
  Block,
  Circle,
  cosDegrees,
  Dimension,
  Ground,
  Group,
  type Interval,
  Label,
  Line,
  Lines,
  movePoint,
  Path,
  type Point,
  Rocket,
  type Scenes,
} from '@/components/diagrams/kit';

import { Cart } from '../shared/Cart';
import { PositiveDirection } from '../shared/PositiveDirection';
import { StarField } from '../shared/StarField';

const BEFORE_Y = 112;
const AFTER_Y = 240;

function CartVelocity({ at: [x, y], length, label }: { at: Point; length: number; label: string }) {
  return (
    <Arrow
      from={[x - length / 2, y - 56]}
      length={length}
      angle={0}
      color="teal"
      label={label}
      labelAt={0.5}
    />
  );
}

function Carts({ xs: [firstX, secondX], y }: { xs: Interval; y: number }) {
  return (
    <>
      <Cart at={[firstX, y]} label="$m_1$" color="brand" />
      <Cart at={[secondX, y]} label="$m_2$" color="blue" />
    </>
  );
}

/** Both tracks, and the carts before the impact. Their equal masses have velocities 84 and 24. */
function CollisionSetup() {
  return (
    <>
      <PositiveDirection at={[284, 26]} />
      <Label at={[14, 26]} side="right" text="Before" />
      <Label at={[14, 154]} side="right" text="After" />
      {[BEFORE_Y, AFTER_Y].map((y) => (
        <Ground key={y} from={[20, y]} to={[330, y]} />
      ))}
      <Carts xs={[104, 224]} y={BEFORE_Y} />
      <CartVelocity at={[104, BEFORE_Y]} length={84} label="$u_1$" />
      <CartVelocity at={[224, BEFORE_Y]} length={24} label="$u_2$" />
    </>
  );
}

function Bullet({ at }: { at: Point }) {
  return <Path at={at} d="M-10 -5H2Q12 -3 13 0Q12 3 2 5H-10Z" fill="yellow" />;
}

export const momentumSituationsDiagrams: Scenes = {
  'bouncing-collision': {
    description:
      'Cart m sub 1, at velocity u sub 1, catches up with cart m sub 2, at velocity u sub 2. They bounce apart with velocities v sub 1 and v sub 2. To the right is positive.',
    draw: () => (
      <>
        <CollisionSetup />
        <Carts xs={[156, 272]} y={AFTER_Y} />
        <CartVelocity at={[156, AFTER_Y]} length={30} label="$v_1$" />
        <CartVelocity at={[272, AFTER_Y]} length={78} label="$v_2$" />
      </>
    ),
  },

  'sticking-collision': {
    description:
      'Cart m sub 1, at velocity u sub 1, catches up with cart m sub 2, at velocity u sub 2. They lock together and move on at one velocity v. To the right is positive.',
    draw: () => (
      <>
        <CollisionSetup />
        <Line from={[220, AFTER_Y - 24]} to={[236, AFTER_Y - 24]} color="yellow" strokeWidth={10} />
        <Carts xs={[195, 261]} y={AFTER_Y} />
        <CartVelocity at={[228, AFTER_Y]} length={54} label="$v$" />
      </>
    ),
  },

  'ballistic-pendulum': {
    description:
      'A projectile of mass m and speed u lodges in a hanging block of mass M. They move off together at speed v and swing up through a height h, on strings of length L that reach an angle theta.',
    draw: () => {
      const pivot: Point = [150, 28];
      const stringAngles: Interval = [-90, -46];
      const [lowest, highest] = stringAngles.map((angle) => movePoint(pivot, 150, angle));
      const createStrings = (end: Point) =>
        [-22, 22].map((offset) => [pivot, end].map((point) => addVectors(point, [offset, 0])));
      return (
        <>
          <Ground from={[230, 28]} to={[80, 28]} />
          <AngleArc at={addVectors(pivot, [22, 0])} angles={stringAngles} radius={30} />
          <Label at={[212, 46]} text="$\theta$" color="yellow" />
          <Label at={[128, 102]} side="left" text="$L$" color="foreground" />
          <Lines lines={createStrings(lowest)} color="muted" />
          <Lines lines={createStrings(highest)} dash="dashed" strokeWidth={1.5} />
          <Block at={addVectors(lowest, [0, 22])} width={72} height={44} label="$M$" />
          <Block at={addVectors(highest, [0, 22])} width={72} height={44} opacity={0.5} />
          <Bullet at={[34, 200]} />
          <Bullet at={addVectors(highest, [-18, 22])} />
          <Label at={[34, 208]} side="below" text="$m$" color="yellow" />
          <Arrow from={[24, 180]} length={78} angle={0} color="teal" label="$u$" labelAt={0.5} />
          <Arrow from={[134, 240]} length={32} angle={0} color="teal" label="$v$" />
          <Line from={[186, 222]} to={[308, 222]} dash="dotted" strokeWidth={1.5} />
          <Dimension from={[304, highest[1] + 44]} to={[304, 222]} color="blue" label="$h$" />
        </>
      );
    },
  },

  'rocket-burn': {
    description:
      'A rocket of initial mass m sub 0 throws exhaust down at speed v sub e and feels a thrust F upward. After the burn its mass is m sub f, and it has gained speed delta v.',
    draw: () => (
      <>
        <StarField
          points={[
            [28, 40],
            [58, 84],
            [30, 170],
            [170, 34],
            [196, 222],
            [318, 44],
            [300, 214],
            [250, 246],
            [326, 160],
          ]}
        />
        <Rocket at={[108, 128]} scale={1.4} />
        <Arrow from={[108, 76]} length={50} angle={90} color="blue" label="$F$" labelAt={0.5} />
        <Arrow
          from={[108, 212]}
          length={42}
          angle={-90}
          color="coral"
          label="$v_e$"
          labelAt={0.5}
        />
        <Label at={[84, 122]} side="left" text="$m_0$" color="foreground" />
        <Arrow
          from={[152, 140]}
          to={[210, 140]}
          color="muted"
          dash="dashed"
          label="$t$"
          labelAt={0.5}
        />
        <Rocket at={[254, 136]} scale={1.4} thrust={0} />
        <Arrow
          from={[254, 84]}
          length={62}
          angle={90}
          color="teal"
          label="$\Delta v$"
          labelAt={0.5}
        />
        <Label at={[278, 126]} side="right" text="$m_f$" color="foreground" />
      </>
    ),
  },

  'glancing-collision': {
    description:
      'Seen from above, a ball m sub 1 at speed u strikes a ball m sub 2 at rest. They leave on opposite sides of its path, at speeds v sub 1 and v sub 2 and angles theta sub 1 and theta sub 2.',
    draw: () => {
      const impact: Point = [156, 128];
      const speed = 76;
      // With equal masses and no energy lost, the paths are 90° apart and each speed is u cos θ.
      const balls = [
        { angle: 36, color: 'brand' },
        { angle: -54, color: 'blue' },
      ] as const;
      return (
        <>
          <Line from={[56, 128]} to={[330, 128]} dash="dashed" strokeWidth={1.5} />
          <Arrow from={[56, 128]} length={speed} angle={0} color="teal" label="$u$" labelAt={0.5} />
          <Ball at={[38, 128]} radius={19} color="brand" label="$m_1$" />
          <Circle at={impact} radius={19} color="blue" dash="dashed" />
          {balls.map(({ angle, color }, index) => (
            <Group key={angle} at={impact}>
              <AngleArc
                at={[0, 0]}
                angles={[0, angle]}
                radius={44}
                label={`$\\theta_${index + 1}$`}
              />
              <Group angle={angle}>
                <Line from={[0, 0]} to={[92, 0]} dash="dotted" strokeWidth={1.5} />
                <Ball at={[92, 0]} radius={19} color={color} label={`$m_${index + 1}$`} />
              </Group>
              <Arrow
                from={movePoint([0, 0], 111, angle)}
                length={speed * cosDegrees(angle)}
                angle={angle}
                color="teal"
                label={`$v_${index + 1}$`}
                labelAt={0.5}
              />
            </Group>
          ))}
        </>
      );
    },
  },
};
