import { Dots, type Point } from '@/components/diagrams/kit';

export function StarField({ points }: { points: readonly Point[] }) {
  return <Dots points={points} radius={1.5} color="muted" />;
}
