import { type Paint, Rect, type Segment } from '@/components/diagrams/kit';

type BrickWallProps = Segment & Paint & { brickWidth: number; rowCount: number };

const HALF_JOINT_WIDTH = 1;

/** Fills the box from the top left corner `from` to `to`. Odd rows start with half a brick. */
export function BrickWall({
  from: [left, top],
  to: [right, bottom],
  brickWidth,
  rowCount,
  ...paint
}: BrickWallProps) {
  const rowHeight = (bottom - top) / rowCount;
  const bricks: Segment[] = [];
  for (let rowIndex = 0; rowIndex < rowCount; rowIndex++) {
    const y = top + rowIndex * rowHeight;
    const startX = rowIndex % 2 === 0 ? left : left - brickWidth / 2;
    for (let x = startX; x < right; x += brickWidth) {
      bricks.push({
        from: [Math.max(x, left) + HALF_JOINT_WIDTH, y + HALF_JOINT_WIDTH],
        to: [Math.min(x + brickWidth, right) - HALF_JOINT_WIDTH, y + rowHeight - HALF_JOINT_WIDTH],
      });
    }
  }
  return bricks.map((brick, index) => <Rect key={index} {...brick} cornerRadius={2} {...paint} />);
}
