import {
  AngleArc,
  Animate,
  asinDegrees,
  Ball,
  Circle,
  cosDegrees,
  createRange,
  Dimension,
  Ellipse,
  getLoopOpacity,
  getPingPong,
  getProgress,
  Group,
  interpolatePoint,
  intersectLines,
  Label,
  Line,
  Lines,
  Mirror,
  movePoint,
  Path,
  Photon,
  Planet,
  type Point,
  Polygon,
  Polyline,
  Ray,
  Rect,
  scatterPoints,
  type Scenes,
  type Segment,
  sinDegrees,
  Star,
  Sun,
} from '@/components/diagrams/kit';

import { getRefractedAngle } from '../shared/getRefractedAngle';
import { RefractingMedium } from '../shared/RefractingMedium';
import { StarField } from '../shared/StarField';
import { WATER_REFRACTIVE_INDEX } from '../shared/waterRefractiveIndex';

/** Where the middle of a beam enters water, and its angle of incidence in degrees. */
const BEAM_ENTRY: Point = [180, 136];
const BEAM_INCIDENCE = 55;

const MIRROR_CENTER: Point = [175, 216];
/** The spread of the refractive indices is exaggerated so that the colors separate visibly. */
const SPECTRUM = [
  { color: 'coral', refractiveIndex: 1.44 },
  { color: 'yellow', refractiveIndex: 1.48 },
  { color: 'teal', refractiveIndex: 1.52 },
  { color: 'blue', refractiveIndex: 1.56 },
  { color: 'link', refractiveIndex: 1.6 },
] as const;

const TREE_HEIGHT = 150;

/** TREE_HEIGHT high at `scale` 1, centered on `at`. */
function Tree({ at, scale }: { at: Point; scale: number }) {
  return (
    <Group at={at} scale={scale}>
      <Path d="M-6 45H6V75H-6Z" fill="muted" />
      <Path d="M0 -75L20 -32H11L28 8H17L34 48H-34L-17 8H-28L-11 -32H-20Z" fill="teal" />
    </Group>
  );
}

type ReflectionProps = { incidence: number; incidenceLabel: string; reflectionLabel: string };

function Reflection({ incidence, incidenceLabel, reflectionLabel }: ReflectionProps) {
  const source = movePoint(MIRROR_CENTER, 168, 90 + incidence);
  return (
    <>
      <AngleArc
        at={MIRROR_CENTER}
        angles={[90, 90 + incidence]}
        radius={78}
        color="coral"
        label={incidenceLabel}
      />
      <AngleArc
        at={MIRROR_CENTER}
        angles={[90 - incidence, 90]}
        radius={78}
        color="teal"
        label={reflectionLabel}
      />
      <Line from={MIRROR_CENTER} to={[175, 50]} dash="dashed" color="muted" />
      <Label at={[175, 50]} text="Normal" side="above" />
      <Mirror at={MIRROR_CENTER} kind="plane" height={300} angle={-90} />
      <Ray
        points={[source, MIRROR_CENTER, movePoint(MIRROR_CENTER, 168, 90 - incidence)]}
        arrowsAt={[0.13, 0.88]}
        strokeWidth={3}
      />
      <Star at={source} radius={9} />
      <Label at={[175, 242]} text="Mirror" color="blue" />
    </>
  );
}

/** The optical path at which the ray `offset` to the right of BEAM_ENTRY meets the surface. */
const getEntryPath = (offset: number) => offset * sinDegrees(BEAM_INCIDENCE);

/** A point of that ray. `path` is the optical path beyond the wavefront through BEAM_ENTRY. */
function getBeamPoint(offset: number, path: number): Point {
  const entry = movePoint(BEAM_ENTRY, offset, 0);
  const pathInWater = path - getEntryPath(offset);
  if (pathInWater < 0) return movePoint(entry, pathInWater, BEAM_INCIDENCE - 90);
  const refractedAngle = getRefractedAngle(BEAM_INCIDENCE, 1 / WATER_REFRACTIVE_INDEX);
  return movePoint(entry, pathInWater / WATER_REFRACTIVE_INDEX, refractedAngle - 90);
}

function Eye({ at }: { at: Point }) {
  return (
    <Group at={at}>
      <Path d="M-20 0Q0 -20 20 0Q0 20 -20 0Z" fill="onBrand" color="outline" />
      <Circle at={[0, 2]} radius={5} fill="scrim" color="brand" strokeWidth={3} />
    </Group>
  );
}

export const lightDiagrams: Scenes = {
  shadow: {
    description:
      'A ball moves between a lamp and a wall. Two straight rays skim its edges, and the shadow between them grows as the ball nears the lamp.',
    animation: { duration: 6, staticPhase: 0.33 },
    draw: () => {
      const lamp: Point = [38, 135];
      return (
        <>
          <Polygon points={[lamp, [318, 22], [318, 248]]} tint="yellow" />
          <Rect from={[318, 22]} to={[330, 248]} fill="yellow" cornerRadius={2} />
          <Animate>
            {(phase) => {
              const distance = 175 - 105 * getPingPong(phase);
              const halfAngle = asinDegrees(21 / distance);
              const [upper, lower] = [halfAngle, -halfAngle].map((angle) => ({
                tangent: movePoint(lamp, distance * cosDegrees(angle), angle),
                wall: movePoint(lamp, 293 / cosDegrees(angle), angle),
              }));
              return (
                <>
                  <Polygon
                    points={[upper.tangent, upper.wall, lower.wall, lower.tangent]}
                    fill="scrim"
                  />
                  <Ray points={[lamp, upper.wall]} arrowsAt={[0.78]} />
                  <Ray points={[lamp, lower.wall]} arrowsAt={[0.78]} />
                  <Ball at={movePoint(lamp, distance, 0)} radius={20} color="brand" />
                  <Label at={[290, 135]} text="Shadow" color="onBrand" />
                </>
              );
            }}
          </Animate>
          <Star at={lamp} radius={11} />
          <Label at={[38, 170]} text="Lamp" />
        </>
      );
    },
  },

  pinhole: {
    description:
      'Rays from the top and bottom of a tree cross at a pinhole and form a small, upside-down tree on a screen inside a box.',
    draw: () => {
      const [treeX, pinholeX, imageX, axisY] = [55, 244, 307, 120];
      const magnification = -(imageX - pinholeX) / (pinholeX - treeX);
      const [top, bottom] = [-TREE_HEIGHT / 2, TREE_HEIGHT / 2].map((offset): Segment => ({
        from: [treeX, axisY + offset],
        to: [imageX, axisY + magnification * offset],
      }));
      return (
        <>
          <Rect from={[pinholeX, 78]} to={[326, 162]} fill="canvas" />
          <Path at={[pinholeX, axisY]} d="M0 -5V-42H82V42H0V5" color="outline" strokeWidth={3} />
          <Polygon
            points={[top.from, top.to, bottom.to, bottom.from]}
            tint="yellow"
            opacity={0.6}
          />
          <Line from={[imageX, 78]} to={[imageX, 162]} />
          <Tree at={[treeX, axisY]} scale={1} />
          <Tree at={[imageX, axisY]} scale={magnification} />
          <Ray points={[top.from, top.to]} arrowsAt={[0.4]} />
          <Ray points={[bottom.from, bottom.to]} arrowsAt={[0.4]} />
          <Label at={[treeX, 42]} text="$h_o$" side="above" color="teal" />
          <Label at={[imageX, 76]} text="$h_i$" side="above" color="teal" />
          <Dimension
            from={[treeX, 220]}
            to={[pinholeX, 220]}
            color="link"
            label="$d_o$"
            labelSide="below"
          />
          <Dimension
            from={[pinholeX, 220]}
            to={[imageX, 220]}
            color="coral"
            label="$d_i$"
            labelSide="below"
          />
        </>
      );
    },
  },

  'travel-time': {
    description:
      'A flash of light crosses 240 million kilometers from the Sun to Mars, passing time marks up to 800 seconds.',
    animation: { duration: 5, staticPhase: 0.6 },
    draw: () => (
      <>
        <StarField
          points={scatterPoints([20, 18], [330, 252], 70, 4).filter(([, y]) => y < 46 || y > 222)}
        />
        <Sun at={[52, 130]} radius={25} />
        <Dimension from={[80, 78]} to={[295, 78]} color="link" label="240 000 000 km" />
        <Line from={[98, 130]} to={[292, 130]} dash="dotted" opacity={0.5} />
        <Lines
          lines={[
            [
              [80, 186],
              [295, 186],
            ],
            ...createRange(80, 295, 5).map((x): Point[] => [
              [x, 181],
              [x, 191],
            ]),
          ]}
          color="yellow"
          strokeWidth={1.5}
        />
        {createRange(0, 800, 5).map((time) => (
          <Label
            key={time}
            at={[80 + (215 * time) / 800, 205]}
            text={`${time} s`}
            color="yellow"
            size={12}
          />
        ))}
        <Animate>
          {(phase) => (
            <Group
              at={[80 + 215 * getProgress(phase, 0.04, 0.92), 130]}
              opacity={getLoopOpacity(phase)}
            >
              <Photon from={[-52, 0]} to={[0, 0]} amplitude={10} />
            </Group>
          )}
        </Animate>
        <Planet at={[313, 130]} radius={18} color="coral" />
      </>
    ),
  },

  reflection: {
    description:
      'A ray swings to different angles above a flat mirror. The reflected ray always makes the same angle with the normal.',
    animation: { duration: 6, staticPhase: 0.25 },
    draw: () => (
      <Animate>
        {(phase) => (
          <Reflection
            incidence={24 + 36 * getPingPong(phase)}
            incidenceLabel="$\theta_i$"
            reflectionLabel="$\theta_r$"
          />
        )}
      </Animate>
    ),
  },

  mistake: {
    description:
      'A ray at 30 degrees to a mirror is at 60 degrees to the normal, and leaves at 60 degrees to the normal.',
    draw: () => (
      <>
        <AngleArc
          at={MIRROR_CENTER}
          angles={[150, 180]}
          radius={92}
          color="link"
          label="$30^\circ$"
        />
        <Reflection incidence={60} incidenceLabel="$60^\circ$" reflectionLabel="$60^\circ$" />
      </>
    ),
  },

  refraction: {
    description:
      'A slanted beam enters water. Its wavefronts slow down and crowd together, one edge first, which turns the beam toward the normal.',
    animation: { duration: 1.2, staticPhase: 0.3 },
    draw: () => {
      const [left, right] = [-40, 40].map((offset) =>
        [-150, getEntryPath(offset), 150].map((path) => getBeamPoint(offset, path)),
      );
      return (
        <>
          <RefractingMedium surfaceY={BEAM_ENTRY[1]} bottomY={252} />
          <Line from={[180, 40]} to={[180, 240]} dash="dashed" color="muted" strokeWidth={1.5} />
          <Ray points={left} arrowsAt={[0.2, 0.9]} />
          <Ray points={right} arrowsAt={[0.2, 0.9]} />
          <Polygon points={[...left, ...[...right].reverse()]} tint="yellow" />
          <Animate>
            {(phase) => (
              <Lines
                lines={createRange(-150, 125, 12).map((path) =>
                  createRange(-40, 40, 17).map((offset) => getBeamPoint(offset, path + 25 * phase)),
                )}
                color="yellow"
              />
            )}
          </Animate>
          <Label at={[326, 112]} text="Air: faster" side="left" color="yellow" size={14} />
          <Label at={[24, 228]} text="Water: slower" side="right" color="blue" size={14} />
        </>
      );
    },
  },

  'apparent-depth': {
    description:
      'Two rays from a coin 2 meters underwater bend apart at the surface. Traced straight back from the eyes, they meet only 1.5 meters down.',
    draw: () => {
      const coin: Point = [175, 240];
      const rays = [-10, 10].map((angle) => {
        const exit = movePoint(coin, 140 / cosDegrees(angle), 90 + angle);
        return {
          exit,
          eye: movePoint(exit, 62, 90 + getRefractedAngle(angle, WATER_REFRACTIVE_INDEX)),
        };
      });
      const image = intersectLines(rays[0].exit, rays[0].eye, rays[1].exit, rays[1].eye);
      return (
        <>
          <RefractingMedium surfaceY={100} bottomY={248} />
          <Polyline points={[rays[0].exit, image, rays[1].exit]} color="coral" dash="dashed" />
          {rays.map(({ exit, eye }, index) => (
            <Group key={index}>
              <Ray points={[coin, exit, eye]} arrowsAt={[0.82]} />
              <Eye at={eye} />
            </Group>
          ))}
          <Ellipse at={coin} radiusX={18} radiusY={5} fill="yellow" />
          <Ellipse at={image} radiusX={18} radiusY={5} tint="coral" color="coral" />
          <Dimension from={[96, 240]} to={[96, 100]} color="blue" label="2.0 m" />
          <Dimension from={[254, 100]} to={[254, image[1]]} color="coral" label="1.5 m" />
          <Label at={[70, 150]} text="Real" color="blue" />
          <Label at={[281, 133]} text="Looks" color="coral" />
        </>
      );
    },
  },

  prism: {
    description:
      'A white ray enters a glass prism and leaves as a fan of colors, with red bent least and violet most.',
    draw: () => {
      // In degrees. Each face of the prism leans half of apexAngle from the vertical.
      const [apexAngle, incidence] = [60, 50];
      const faceTilt = apexAngle / 2;
      const apex: Point = [160, 40];
      const leftCorner = movePoint(apex, 200, -90 - faceTilt);
      const rightCorner = movePoint(apex, 200, -90 + faceTilt);
      const entry = interpolatePoint(apex, leftCorner, 0.44);
      const source = movePoint(entry, -100, incidence - faceTilt);
      return (
        <>
          <Polygon
            points={[apex, rightCorner, leftCorner]}
            fill="canvas"
            color="outline"
            cornerRadius={3}
          />
          {SPECTRUM.map(({ color, refractiveIndex }) => {
            const refractedAngle = getRefractedAngle(incidence, 1 / refractiveIndex);
            const innerPoint = movePoint(entry, 1, refractedAngle - faceTilt);
            const exit = intersectLines(entry, innerPoint, apex, rightCorner);
            const direction =
              faceTilt - getRefractedAngle(apexAngle - refractedAngle, refractiveIndex);
            return (
              <Polyline
                key={color}
                points={[entry, exit, movePoint(exit, 128, direction)]}
                color={color}
                strokeWidth={3.5}
              />
            );
          })}
          <Line from={source} to={entry} color="outline" strokeWidth={8} />
          <Line from={source} to={entry} color="onBrand" strokeWidth={5} />
          <Label at={[56, 106]} text="White light" color="foreground" />
          <Label at={[306, 120]} text="Red" color="coral" />
          <Label at={[300, 190]} text="Violet" color="link" />
          <Label at={[160, 192]} text="Glass" />
          <Label at={[175, 242]} text="Spread exaggerated" size={12} />
        </>
      );
    },
  },
};
