import { createRange, Ray, type RayProps, type Segment } from '@/components/diagrams/kit';

type UniformFieldProps = Segment & Omit<RayProps, 'points'> & { lineCount: number };

/** Evenly spaced horizontal field lines. The first starts at `from`, and the last ends at `to`. */
export function UniformField({ from, to, lineCount, ...rayProps }: UniformFieldProps) {
  return createRange(from[1], to[1], lineCount).map((y) => (
    <Ray
      key={y}
      points={[
        [from[0], y],
        [to[0], y],
      ]}
      color="link"
      {...rayProps}
    />
  ));
}
