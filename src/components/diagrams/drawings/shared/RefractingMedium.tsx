import { Line, Rect } from '@/components/diagrams/kit';

type RefractingMediumProps = { surfaceY: number; bottomY: number };

/** Water or glass across the canvas, below a level surface. */
export function RefractingMedium({ surfaceY, bottomY }: RefractingMediumProps) {
  return (
    <>
      <Rect from={[18, surfaceY]} to={[332, bottomY]} tint="blue" />
      <Line from={[18, surfaceY]} to={[332, surfaceY]} color="blue" />
    </>
  );
}
