import { type ColorToken, interpolateNumber, Rect, type Segment } from '@/components/diagrams/kit';

type StackedBarProps = Segment & { shares: readonly { fraction: number; color: ColorToken }[] };

/**
 * A bar from the top left corner `from` to the bottom right corner `to`, divided from left to right
 * among `shares`, whose fractions add up to 1.
 */
export function StackedBar({ from: [left, top], to: [right, bottom], shares }: StackedBarProps) {
  function getEdgeX(shareCount: number): number {
    const fraction = shares.slice(0, shareCount).reduce((sum, share) => sum + share.fraction, 0);
    return interpolateNumber(left, right, fraction);
  }
  return shares.map(({ color }, index) => (
    <Rect
      key={index}
      from={[getEdgeX(index), top]}
      to={[getEdgeX(index + 1), bottom]}
      cornerRadius={0}
      fill={color}
      color="panel"
    />
  ));
}
