import {
  addVectors,
  type ColorToken,
  Group,
  type Point,
  Polygon,
  Rect,
} from '@/components/diagrams/kit';

type CuboidProps = { from: Point; to: Point; depth: Point; color?: ColorToken };

/** `from` and `to` are the front face's top left and bottom right; `depth` offsets the back face. */
export function Cuboid({ from, to, depth, color = 'brand' }: CuboidProps) {
  const corner: Point = [to[0], from[1]];
  const extrudeEdge = (start: Point, end: Point) => [
    start,
    end,
    addVectors(end, depth),
    addVectors(start, depth),
  ];
  const faces = [
    { points: extrudeEdge(from, corner), opacity: 0.72 },
    { points: extrudeEdge(corner, to), opacity: 0.5 },
  ];
  return (
    <>
      {faces.map(({ points, opacity }) => (
        <Group key={opacity}>
          <Polygon points={points} fill="panel" />
          <Polygon points={points} fill={color} opacity={opacity} />
        </Group>
      ))}
      <Rect from={from} to={to} cornerRadius={0} fill={color} />
    </>
  );
}
