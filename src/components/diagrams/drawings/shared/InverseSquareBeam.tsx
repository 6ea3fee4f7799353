import type { ReactNode } from 'react';

import {
  addVectors,
  type ColorToken,
  createRange,
  Group,
  Label,
  Lines,
  type Point,
  Polygon,
  Star,
} from '@/components/diagrams/kit';

const SOURCE: Point = [34, 132];

/** In oblique projection. `depth` and `height` run from -1 to 1 over the patch at `distance`. */
const projectPoint = (distance: number, depth: number, height: number) =>
  addVectors(SOURCE, [distance * (84 + 13 * depth), -distance * (21 * height + 7 * depth)]);

const getPatchCorners = (distance: number) => [
  projectPoint(distance, -1, -1),
  projectPoint(distance, 1, -1),
  projectPoint(distance, 1, 1),
  projectPoint(distance, -1, 1),
];

type InverseSquareBeamProps = {
  /** TeX, like `distanceSymbol`. */
  intensitySymbol: string;
  intensityColor: ColorToken;
  distanceSymbol: string;
  distanceColor: ColorToken;
  /** Drawn around the origin, which is placed at the apex of the beam. */
  source?: ReactNode;
};

/** A beam from a point source, which covers 1, 4 and 9 unit squares. It fills the canvas. */
export function InverseSquareBeam({
  intensitySymbol,
  intensityColor,
  distanceSymbol,
  distanceColor,
  source = <Star at={[0, 0]} radius={12} />,
}: InverseSquareBeamProps) {
  return (
    <>
      <Lines lines={getPatchCorners(3).map((corner) => [SOURCE, corner])} strokeWidth={1} />
      {[1, 2, 3].map((distance) => (
        <Group key={distance}>
          <Polygon
            points={getPatchCorners(distance)}
            fill={intensityColor}
            opacity={1 / distance ** 2}
          />
          <Lines
            lines={createRange(-1, 1, distance + 1).flatMap((offset) => [
              [projectPoint(distance, offset, -1), projectPoint(distance, offset, 1)],
              [projectPoint(distance, -1, offset), projectPoint(distance, 1, offset)],
            ])}
            color={intensityColor}
            strokeWidth={1.5}
          />
          <Label
            at={projectPoint(distance, 0, 1.34)}
            text={distance === 1 ? `$${intensitySymbol}$` : `$${intensitySymbol}/${distance ** 2}$`}
            side="above"
            color={intensityColor}
          />
          <Label
            at={[projectPoint(distance, 0, 0)[0], 240]}
            text={distance === 1 ? `$${distanceSymbol}$` : `$${distance}${distanceSymbol}$`}
            color={distanceColor}
          />
        </Group>
      ))}
      <Group at={SOURCE}>{source}</Group>
    </>
  );
}
