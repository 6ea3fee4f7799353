import { movePoint, type Point } from '@/domain/geometry/vectors';
import type { ColorToken } from '@/theme/colors';

import { Group, Label } from '../scene/nodes';
import { getContrastColor } from './getContrastColor';
import { createRing } from './particles';
import { Arc, Circle, Dot, Lines, Path } from './shapes';

type FigureProps = {
  at: Point;
  color?: ColorToken;
  scale?: number;
  angle?: number;
  opacity?: number;
};
type SphereProps = { at: Point; radius?: number; color?: ColorToken; opacity?: number };

/** 72 wide and 32 high. `at` is on the road, midway between the wheels. */
export function Car({ color = 'brand', ...placement }: Omit<FigureProps, 'angle'>) {
  return (
    <Group {...placement}>
      <Path
        d="M-32 -6Q-36 -6 -36 -10V-16Q-36 -20 -31 -21L-26 -22L-19 -30Q-17 -32 -13 -32H5Q9 -32 11 -30L19 -21L31 -19Q36 -18 36 -13V-10Q36 -6 32 -6Z"
        fill={color}
      />
      <Path
        d="M-21 -21.5L-15.5 -28.5H-6V-21.5ZM-3 -21.5V-28.5H7L13.5 -21.5Z"
        fill="onBrand"
        opacity={0.75}
      />
      <Path d="M30 -16.5H35.3L36 -12.5H32Q30 -12.5 30 -14.5Z" fill="onBrand" opacity={0.9} />
      {[-21, 21].map((x) => (
        <Group key={x} at={[x, -7.5]}>
          <Circle at={[0, 0]} radius={7} fill="scrim" color="muted" strokeWidth={1.2} />
          <Dot at={[0, 0]} radius={2.8} color="onBrand" />
        </Group>
      ))}
    </Group>
  );
}

type PersonProps = FigureProps & {
  facing?: 'left' | 'right';
  /** The swing of the limbs, from -1 to 1. Oscillate it for a walk. */
  stride?: number;
  /** Points both arms in this direction: 0 is forward and 90 is up. */
  armAngle?: number;
};

/** 62 high, with shoulders 43 above the feet at `at` and arms 19 long. */
export function Person({
  color = 'link',
  scale = 1,
  facing = 'right',
  stride = 0.45,
  armAngle,
  ...placement
}: PersonProps) {
  const hip: Point = [0, -26];
  const shoulder: Point = [0, -43];
  const swings = [-26 * stride, 26 * stride];
  const legs = swings.map((swing) => {
    const knee = movePoint(hip, 12, swing - 86);
    return [hip, knee, movePoint(knee, 12, swing - 95)];
  });
  const arms = swings.map((swing, index) => {
    const direction = armAngle === undefined ? 2 * swing - 96 : armAngle - 14 * index;
    const elbow = movePoint(shoulder, 10, direction);
    return [shoulder, elbow, movePoint(elbow, 9, direction + 14)];
  });
  return (
    <Group {...placement} scale={[facing === 'right' ? scale : -scale, scale]}>
      <Lines lines={legs} color="muted" strokeWidth={5.5 * scale} />
      <Path d="M0 -42V-29" color={color} strokeWidth={11 * scale} />
      <Lines lines={arms} color={color} strokeWidth={4.2 * scale} />
      <Dot at={[1, -55.5]} radius={6.5} color={color} />
    </Group>
  );
}

export function Ball({
  at,
  radius = 12,
  color = 'yellow',
  label = '',
  opacity,
}: SphereProps & { label?: string }) {
  return (
    <Group at={at} opacity={opacity}>
      <Dot at={[0, 0]} radius={radius} color={color} />
      {!label && (
        <Arc at={[0, 0]} radius={0.64 * radius} angles={[105, 160]} color="onBrand" opacity={0.6} />
      )}
      <Label at={[0, 0]} text={label} color={getContrastColor(color)} />
    </Group>
  );
}

const CONTINENTS =
  'M-62 -66Q-40 -84 -16 -76Q-4 -62 -20 -48Q-22 -30 -42 -24Q-40 -8 -20 -2Q4 8 -4 30Q-18 48 -22 72Q-38 66 -40 38Q-58 22 -54 -4Q-84 -30 -62 -66ZM26 -72Q56 -76 76 -44Q88 -22 70 -18Q78 14 58 44Q42 56 40 26Q40 6 22 0Q10 -20 34 -32Q16 -50 26 -72Z';
const CRATERS: [center: Point, radius: number][] = [
  [[-35, -35], 22],
  [[40, -10], 14],
  [[-5, 48], 18],
];

/** Earth by default. Any other `color` gives a cratered moon or planet. */
export function Planet({ at, radius = 28, color = 'blue', opacity }: SphereProps) {
  return (
    <Group at={at} scale={radius / 100} opacity={opacity}>
      {color === 'blue' && <Circle at={[0, 0]} radius={112} tint={color} />}
      <Dot at={[0, 0]} radius={100} color={color} />
      {color === 'blue' ? (
        <>
          <Path d={CONTINENTS} fill="teal" />
          <Path d={CONTINENTS} fill="onBrand" opacity={0.4} />
        </>
      ) : (
        CRATERS.map(([center, craterRadius]) => (
          <Circle key={craterRadius} at={center} radius={craterRadius} tint="canvas" />
        ))
      )}
    </Group>
  );
}

/** A glowing disc, whose glow reaches 1.45 times `radius`. */
export function Star({ at, radius = 20, color = 'yellow', opacity }: SphereProps) {
  return (
    <Group opacity={opacity}>
      <Circle at={at} radius={1.45 * radius} tint={color} opacity={0.5} />
      <Circle at={at} radius={1.22 * radius} tint={color} />
      <Dot at={at} radius={radius} color={color} />
    </Group>
  );
}

/** A disc with rays, which reach 1.6 times `radius`. */
export function Sun({ at, radius = 20, opacity }: Omit<SphereProps, 'color'>) {
  const tips = createRing(at, 1.6 * radius, 12);
  const rays = createRing(at, 1.3 * radius, 12).map((base, index) => [base, tips[index]]);
  return (
    <Group opacity={opacity}>
      <Lines lines={rays} color="yellow" strokeWidth={2.5} />
      <Dot at={at} radius={radius} color="yellow" />
    </Group>
  );
}

/** 30 high. `at` is its base. */
export function Flame({ at, scale, color = 'coral' }: Pick<FigureProps, 'at' | 'scale' | 'color'>) {
  return (
    <Group at={at} scale={scale}>
      <Path
        d="M0 0C-13 0 -12 -13 -6 -19C-5 -16 -4 -15 -3 -15C-4 -21 -2 -27 2 -30C2 -22 10 -18 10 -9C10 -3 6 0 0 0Z"
        fill={color}
      />
      <Path d="M0 -1C-7 -1 -5 -9 1 -14C2 -9 9 -2 0 -1Z" fill="onBrand" opacity={0.65} />
    </Group>
  );
}

/** 64 long and centered on `at`, with its nose along `angle`. `thrust`, from 0 to 1, sizes the flame. */
export function Rocket({
  color = 'brand',
  angle = 90,
  thrust = 1,
  ...placement
}: FigureProps & { thrust?: number }) {
  return (
    <Group {...placement} angle={angle}>
      <Group at={[-26, 0]} scale={[thrust, 1]}>
        <Path d="M0 -6Q-14 -9 -30 0Q-14 9 0 6Z" fill="coral" />
        <Path d="M0 -3Q-8 -5 -17 0Q-8 5 0 3Z" fill="onBrand" opacity={0.7} />
      </Group>
      <Path d="M-8 -10Q-20 -22 -32 -19L-24 -6V6L-32 19Q-20 22 -8 10Z" fill={color} />
      <Path d="M-26 -7Q8 -19 32 0Q8 19 -26 7Z" fill="onBrand" color="outline" strokeWidth={1.2} />
      <Path d="M18 -8.2Q26 -5 32 0Q26 5 18 8.2Z" fill={color} color={color} strokeWidth={1.2} />
      <Dot at={[5, 0]} radius={5} color="blue" />
    </Group>
  );
}
