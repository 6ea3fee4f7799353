import { Block, type ColorToken, Dots, Group, type Point } from '@/components/diagrams/kit';

type CartProps = { at: Point; label: string; color: ColorToken; width?: number };

/** `at` is on the track, midway between the wheels. */
export function Cart({ at, label, color, width = 60 }: CartProps) {
  return (
    <Group at={at}>
      <Block at={[0, -23]} width={width} height={32} fill={color} label={label} />
      <Dots
        points={[
          [11 - width / 2, -6],
          [width / 2 - 11, -6],
        ]}
        radius={5}
        color="foreground"
      />
    </Group>
  );
}
