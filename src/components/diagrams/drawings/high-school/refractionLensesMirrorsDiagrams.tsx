import {
  AngleArc,
  Animate,
  Arrow,
  asinDegrees,
  cosDegrees,
  createRange,
  Dimension,
  Dot,
  Dots,
  Flow,
  getPingPong,
  intersectLines,
  Label,
  Lens,
  Line,
  Lines,
  Mirror,
  movePoint,
  type Point,
  Polygon,
  Polyline,
  Ray,
  Rect,
  sampleArc,
  type Scenes,
  Star,
} from '@/components/diagrams/kit';

import { getImageDistance } from '../shared/getImageDistance';
import { getRefractedAngle } from '../shared/getRefractedAngle';
import { RefractingMedium } from '../shared/RefractingMedium';

const GLASS_INDEX = 1.5;
const AXIS_Y = 130;
const INCIDENCE_POINT: Point = [175, 135];

/** The point at `x` on the line through `from` and `through`. */
const extendLine = (from: Point, through: Point, x: number) =>
  intersectLines(from, through, [x, 0], [x, 1]);

/** The Fresnel reflectance of unpolarized light that meets air from inside the glass. */
function getReflectance(incidence: number) {
  const insideCosine = cosDegrees(incidence);
  const outsideCosine = cosDegrees(getRefractedAngle(incidence, GLASS_INDEX));
  const perpendicularAmplitude =
    (GLASS_INDEX * insideCosine - outsideCosine) / (GLASS_INDEX * insideCosine + outsideCosine);
  const parallelAmplitude =
    (GLASS_INDEX * outsideCosine - insideCosine) / (GLASS_INDEX * outsideCosine + insideCosine);
  return (perpendicularAmplitude ** 2 + parallelAmplitude ** 2) / 2;
}

function Boundary() {
  return (
    <>
      <RefractingMedium surfaceY={135} bottomY={254} />
      <Line from={[175, 26]} to={[175, 244]} dash="dashed" color="muted" strokeWidth={1.5} />
      <Label at={[22, 118]} text="Air, $n$ = 1.00" side="right" />
      <Label at={[22, 152]} text="Glass, $n$ = 1.50" side="right" color="blue" />
    </>
  );
}

function OpticalAxis({ foci }: { foci: number[] }) {
  return (
    <>
      <Line from={[16, AXIS_Y]} to={[334, AXIS_Y]} strokeWidth={1.2} opacity={0.7} />
      <Dots points={foci.map((x) => [x, AXIS_Y])} radius={4} color="link" />
    </>
  );
}

type RayDiagramProps = {
  lensX: number;
  focalLength: number;
  objectDistance: number;
  objectHeight: number;
  rayLength?: number;
};

/** The rays end at a real image, or `rayLength` beyond the lens. */
function RayDiagram({
  lensX,
  focalLength,
  objectDistance,
  objectHeight,
  rayLength,
}: RayDiagramProps) {
  const imageDistance = getImageDistance(focalLength, objectDistance);
  const objectTip: Point = [lensX - objectDistance, AXIS_Y - objectHeight];
  const imageTip: Point = [
    lensX + imageDistance,
    AXIS_Y + (objectHeight * imageDistance) / objectDistance,
  ];
  const crossings = [objectTip[1], AXIS_Y].map((y): Point => [lensX, y]);
  return (
    <>
      <OpticalAxis foci={[lensX - focalLength, lensX + focalLength]} />
      <Lens at={[lensX, AXIS_Y]} kind="converging" height={170} />
      {imageDistance < 0 && (
        <Lines
          lines={[
            [crossings[0], imageTip],
            [objectTip, imageTip],
          ]}
          color="teal"
          dash="dashed"
          strokeWidth={1.5}
        />
      )}
      {crossings.map((crossing, index) => (
        <Ray
          key={index}
          points={[
            objectTip,
            crossing,
            extendLine(crossing, imageTip, lensX + (rayLength ?? imageDistance)),
          ]}
          arrowsAt={[0.2, 0.84]}
        />
      ))}
      <Arrow from={[objectTip[0], AXIS_Y]} to={objectTip} color="coral" strokeWidth={4} />
      <Arrow from={[imageTip[0], AXIS_Y]} to={imageTip} color="teal" strokeWidth={4} />
    </>
  );
}

export const refractionLensesMirrorsDiagrams: Scenes = {
  snell: {
    description:
      'A ray swings to different angles as it passes from air into glass. Inside the glass it is always closer to the normal.',
    animation: { duration: 6, staticPhase: 0.33 },
    draw: () => (
      <>
        <Boundary />
        <Animate>
          {(phase) => {
            const incidence = 30 + 34 * getPingPong(phase);
            const refraction = getRefractedAngle(incidence, 1 / GLASS_INDEX);
            const source = movePoint(INCIDENCE_POINT, 122, 90 + incidence);
            return (
              <>
                <AngleArc
                  at={INCIDENCE_POINT}
                  angles={[90, 90 + incidence]}
                  radius={58}
                  color="coral"
                  label="$\theta_1$"
                />
                <AngleArc
                  at={INCIDENCE_POINT}
                  angles={[-90, refraction - 90]}
                  radius={72}
                  color="teal"
                  label="$\theta_2$"
                />
                <Ray
                  points={[
                    source,
                    INCIDENCE_POINT,
                    movePoint(INCIDENCE_POINT, 122, refraction - 90),
                  ]}
                  arrowsAt={[0.18, 0.96]}
                  strokeWidth={3}
                />
                <Star at={source} radius={8} />
              </>
            );
          }}
        </Animate>
      </>
    ),
  },

  'critical-angle': {
    description:
      'A ray inside glass tilts further from the normal. The escaping ray leans toward the surface and fades, until past 42 degrees all the light is reflected.',
    animation: { duration: 8, staticPhase: 0.267 },
    draw: () => (
      <>
        <Boundary />
        <AngleArc
          at={INCIDENCE_POINT}
          angles={[270 - getRefractedAngle(90, 1 / GLASS_INDEX), 270]}
          radius={66}
          color="coral"
        />
        <Label at={[159, 217]} text="$\theta_c$" color="coral" />
        <Animate>
          {(phase) => {
            const incidence = 25 + 30 * getPingPong(phase);
            const reflectance = getReflectance(incidence);
            const source = movePoint(INCIDENCE_POINT, 116, 270 - incidence);
            return (
              <>
                <Ray points={[source, INCIDENCE_POINT]} arrowsAt={[0.27]} strokeWidth={3} />
                <Ray
                  points={[
                    INCIDENCE_POINT,
                    movePoint(INCIDENCE_POINT, 140, 90 - getRefractedAngle(incidence, GLASS_INDEX)),
                  ]}
                  strokeWidth={3}
                  opacity={1 - reflectance ** 2}
                />
                <Ray
                  points={[INCIDENCE_POINT, movePoint(INCIDENCE_POINT, 122, 270 + incidence)]}
                  strokeWidth={3}
                  opacity={Math.sqrt(reflectance)}
                />
                <Star at={source} radius={8} />
              </>
            );
          }}
        </Animate>
      </>
    ),
  },

  focus: {
    description:
      'Parallel rays pass through a converging lens. The outer ones bend most, and all meet at the focal point, one focal length beyond it.',
    animation: { duration: 1.6, staticPhase: 0.5 },
    draw: () => {
      const rays = createRange(58, 202, 7).map((y): Point[] => [
        [20, y],
        [130, y],
        extendLine([130, y], [260, AXIS_Y], 330),
      ]);
      return (
        <>
          <Lens at={[130, AXIS_Y]} kind="converging" height={184} />
          <Lines lines={rays} color="yellow" strokeWidth={1.6} />
          <Animate>
            {(phase) =>
              rays.map((points, index) => (
                <Flow
                  key={index}
                  points={points}
                  shift={phase}
                  spacing={80}
                  radius={3}
                  color="yellow"
                />
              ))
            }
          </Animate>
          <Dot at={[260, AXIS_Y]} radius={6} color="link" />
          <Label at={[260, 88]} text="Focal point" color="link" />
          <Dimension from={[130, 232]} to={[260, 232]} color="link" label="$f$" />
        </>
      );
    },
  },

  image: {
    description:
      'Two rays from the tip of an object cross beyond a lens and form an inverted image. As the object nears the focal point, the image moves away and grows.',
    animation: { duration: 7, staticPhase: 0.1 },
    draw: () => {
      const lensX = 170;
      const focalLength = 54;
      return (
        <>
          <Dimension
            from={[lensX, 38]}
            to={[lensX + focalLength, 38]}
            color="link"
            label="$f$"
            labelSide="below"
          />
          <Animate>
            {(phase) => {
              const objectDistance = 146 - 62 * getPingPong(phase);
              return (
                <>
                  <RayDiagram
                    lensX={lensX}
                    focalLength={focalLength}
                    objectDistance={objectDistance}
                    objectHeight={48}
                  />
                  <Dimension
                    from={[lensX - objectDistance, 228]}
                    to={[lensX, 228]}
                    color="coral"
                    label="$d_o$"
                    labelSide="below"
                  />
                  <Dimension
                    from={[lensX, 228]}
                    to={[lensX + getImageDistance(focalLength, objectDistance), 228]}
                    color="teal"
                    label="$d_i$"
                    labelSide="below"
                  />
                </>
              );
            }}
          </Animate>
        </>
      );
    },
  },

  example: {
    description:
      'An object 15 centimeters from a lens of focal length 10 centimeters forms an inverted image, twice as tall, on a screen 30 centimeters beyond it.',
    draw: () => (
      <>
        <Rect from={[306, 60]} to={[326, 222]} fill="canvas" color="outline" strokeWidth={1.2} />
        <Label at={[313, 46]} text="Screen" />
        <RayDiagram lensX={124} focalLength={64} objectDistance={96} objectHeight={42} />
        <Dimension from={[124, 38]} to={[188, 38]} color="link" label="10 cm" />
        <Dimension from={[28, 230]} to={[124, 230]} color="coral" label="15 cm" labelSide="below" />
        <Dimension from={[124, 230]} to={[316, 230]} color="teal" label="30 cm" labelSide="below" />
      </>
    ),
  },

  virtual: {
    description:
      'With the object inside the focal length, rays leave the lens still spreading. Dashed lines trace them back to a larger, upright image on the same side as the object.',
    draw: () => (
      <>
        <RayDiagram
          lensX={204}
          focalLength={104}
          objectDistance={62.4}
          objectHeight={36}
          rayLength={126}
        />
        <Label at={[62, 26]} text="Virtual image" color="teal" />
        <Dimension
          from={[141.6, 158]}
          to={[204, 158]}
          color="coral"
          label="6.0 cm"
          labelSide={250}
        />
        <Dimension from={[48, 228]} to={[204, 228]} color="teal" label="−15 cm" labelSide="below" />
      </>
    ),
  },

  mirror: {
    description:
      'Two rays from an object reflect off a concave mirror and cross in front of it, forming a smaller, inverted image.',
    draw: () => {
      const vertex: Point = [314, AXIS_Y];
      const focalLength = 100;
      const objectHeight = 68;
      const focus = movePoint(vertex, focalLength, 180);
      const objectTip: Point = [40, AXIS_Y - objectHeight];
      // The ray parallel to the axis meets the parabola here, and is reflected through the focus.
      const hit: Point = [vertex[0] - objectHeight ** 2 / (4 * focalLength), objectTip[1]];
      const imageTip = intersectLines(hit, focus, vertex, [objectTip[0], AXIS_Y + objectHeight]);
      return (
        <>
          <OpticalAxis foci={[focus[0]]} />
          <Mirror at={vertex} kind="concave" focalLength={focalLength} height={190} />
          {[hit, vertex].map((point, index) => (
            <Ray
              key={index}
              points={[objectTip, point, extendLine(point, imageTip, 104)]}
              arrowsAt={[0.25, 0.66]}
            />
          ))}
          <Arrow
            from={[objectTip[0], AXIS_Y]}
            to={objectTip}
            color="coral"
            strokeWidth={4}
            label="Object"
          />
          <Arrow
            from={[imageTip[0], AXIS_Y]}
            to={imageTip}
            color="teal"
            strokeWidth={4}
            label="Image"
            labelAt={0.4}
            labelSide="left"
          />
          <Dimension from={[focus[0], 238]} to={[vertex[0], 238]} color="link" label="$f$" />
        </>
      );
    },
  },

  aberration: {
    description:
      'Parallel rays cross a thick lens with a spherical face. Rays near its edge cross the axis much sooner than rays near its center, so there is no single focus.',
    draw: () => {
      const center: Point = [-22, AXIS_Y];
      const radius = 112;
      return (
        <>
          <OpticalAxis foci={[]} />
          <Polygon points={sampleArc(center, radius, [-50, 50])} tint="blue" color="blue" />
          {[-66, -52, -24, -10, 10, 24, 52, 66].map((height) => {
            const normal = asinDegrees(height / radius);
            const exit = movePoint(center, radius, normal);
            const direction = normal - getRefractedAngle(normal, GLASS_INDEX);
            const isMarginal = Math.abs(height) > 30;
            return (
              <Polyline
                key={height}
                points={[[18, exit[1]], exit, movePoint(exit, 244, direction)]}
                color={isMarginal ? 'coral' : 'yellow'}
                strokeWidth={1.6}
              />
            );
          })}
          <Label at={[196, 60]} text="Edge rays meet early" color="coral" />
          <Dimension
            from={[202, 196]}
            to={[314, 196]}
            label="The focus is smeared"
            labelSide="below"
          />
        </>
      );
    },
  },
};
