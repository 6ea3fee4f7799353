import { type Point, Polygon } from '@/components/diagrams/kit';

/** A solid wedge whose slope runs from `foot` up to `top`. */
export function Incline({ foot, top }: { foot: Point; top: Point }) {
  return <Polygon points={[foot, top, [top[0], foot[1]]]} fill="canvas" color="outline" />;
}
