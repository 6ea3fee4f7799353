import {
  addVectors,
  AngleArc,
  Arc,
  Arrow,
  Block,
  Callout,
  cosDegrees,
  Curve,
  Dimension,
  Dot,
  Dots,
  Ellipse,
  getAngle,
  Group,
  intersectLines,
  Label,
  Lens,
  Line,
  Lines,
  Mirror,
  movePoint,
  Path,
  type Point,
  Polygon,
  Ray,
  Rect,
  samplePoints,
  type Scenes,
  Star,
  Sun,
  toDegrees,
} from '@/components/diagrams/kit';

import { FieldWave } from '../shared/FieldWave';
import { getAiryIntensity } from '../shared/getAiryIntensity';
import { getImageDistance } from '../shared/getImageDistance';
import { getRefractedAngle } from '../shared/getRefractedAngle';
import { getSincSquared } from '../shared/getSincSquared';
import { RefractingMedium } from '../shared/RefractingMedium';
import { StarField } from '../shared/StarField';

const AXIS_Y = 126;
const SLIT: Point = [84, AXIS_Y];
const SCREEN_X = 258;
const OBJECT_HEIGHT = 54;
const GLASS_INDEX = 1.5;

/** The tip of the real image that a converging lens at `lensX` forms of an object on its left. */
function getImageTip(objectTip: Point, lensX: number, focalLength: number): Point {
  const objectDistance = lensX - objectTip[0];
  const imageDistance = getImageDistance(focalLength, objectDistance);
  return [
    lensX + imageDistance,
    AXIS_Y + ((AXIS_Y - objectTip[1]) * imageDistance) / objectDistance,
  ];
}

type ObjectAndImageProps = { x: number; objectTip: Point; imageTip: Point };

/** The axis, object and inverted real image of a lens or mirror at `x`. */
function ObjectAndImage({ x, objectTip, imageTip }: ObjectAndImageProps) {
  return (
    <>
      <Line from={[16, AXIS_Y]} to={[334, AXIS_Y]} strokeWidth={1} />
      <Arrow
        from={[objectTip[0], AXIS_Y]}
        to={objectTip}
        color="link"
        strokeWidth={4}
        label="$h_o$"
        labelAt={0.4}
      />
      <Arrow from={[imageTip[0], AXIS_Y]} to={imageTip} color="coral" strokeWidth={4} />
      <Dimension from={[x, 228]} to={[objectTip[0], 228]} color="link" label="$d_o$" />
    </>
  );
}

/** Marks the distance from a lens or mirror at `x` to its focus. */
function FocalLength({ x, focusX }: { x: number; focusX: number }) {
  return (
    <>
      <Line from={[focusX, 42]} to={[focusX, AXIS_Y]} dash="dotted" strokeWidth={1.5} />
      <Dimension
        from={[Math.min(x, focusX), 42]}
        to={[Math.max(x, focusX), 42]}
        color="blue"
        label="$f > 0$"
      />
    </>
  );
}

/** The direction from the slit to `fringe`, and its angle to the axis. */
function FringeAngle({ fringe, radius, label }: { fringe: Point; radius: number; label: string }) {
  return (
    <>
      <Line from={SLIT} to={fringe} color="teal" strokeWidth={1.5} />
      <AngleArc
        at={SLIT}
        angles={[0, getAngle(SLIT, fringe)]}
        radius={radius}
        color="teal"
        label={label}
      />
    </>
  );
}

/** `getIntensity` maps a distance from the screen's center to a value from 0 to 1. */
function SlitBench({ getIntensity }: { getIntensity: (offset: number) => number }) {
  const profile = samplePoints(
    (offset) => [SCREEN_X + 48 * getIntensity(offset), AXIS_Y + offset],
    [-102, 102],
    160,
  );
  return (
    <>
      <Lines
        lines={[22, 40].map((x) => [
          [x, 86],
          [x, 166],
        ])}
        color="yellow"
      />
      <Dimension from={[22, 74]} to={[40, 74]} color="yellow" label="$\lambda$" />
      <Line from={SLIT} to={[SCREEN_X, AXIS_Y]} dash="dashed" strokeWidth={1.5} />
      <Polygon
        points={[[SCREEN_X, 24], ...profile, [SCREEN_X, 228]]}
        tint="yellow"
        color="yellow"
      />
      <Line from={[SCREEN_X, 22]} to={[SCREEN_X, 230]} color="muted" strokeWidth={3} />
      <Dimension from={[SLIT[0], 246]} to={[SCREEN_X, 246]} label="$L$" />
    </>
  );
}

export const opticsSituationsDiagrams: Scenes = {
  'thin-lens': {
    description:
      'An object of height h sub o stands a distance d sub o before a converging lens of focal length f. Its rays meet behind the lens in a real, inverted image, so d sub i is positive and h sub i is negative.',
    draw: () => {
      const lensX = 186;
      const focalLength = 60;
      const objectTip: Point = [46, AXIS_Y - OBJECT_HEIGHT];
      const imageTip = getImageTip(objectTip, lensX, focalLength);
      return (
        <>
          <Lens at={[lensX, AXIS_Y]} kind="converging" height={150} />
          {[objectTip[1], AXIS_Y, imageTip[1]].map((y) => (
            <Ray
              key={y}
              points={[objectTip, [lensX, y], imageTip]}
              arrowsAt={[0.25]}
              strokeWidth={1.5}
            />
          ))}
          <ObjectAndImage x={lensX} objectTip={objectTip} imageTip={imageTip} />
          <Dots
            points={[
              [lensX - focalLength, AXIS_Y],
              [lensX + focalLength, AXIS_Y],
            ]}
            radius={4}
            color="blue"
          />
          <FocalLength x={lensX} focusX={lensX + focalLength} />
          <Dimension from={[imageTip[0], 228]} to={[lensX, 228]} color="coral" label="$d_i > 0$" />
          <Label at={imageTip} side="below" text="$h_i < 0$" color="coral" />
        </>
      );
    },
  },

  'curved-mirror': {
    description:
      'An object of height h sub o stands a distance d sub o before a concave mirror of focal length f. Its rays meet in front of the mirror in a real, inverted image, so d sub i is positive and h sub i is negative.',
    draw: () => {
      const mirrorX = 316;
      const objectDistance = 270;
      const focalLength = 100;
      const imageDistance = getImageDistance(focalLength, objectDistance);
      const imageHeight = (OBJECT_HEIGHT * imageDistance) / objectDistance;
      const objectTip: Point = [mirrorX - objectDistance, AXIS_Y - OBJECT_HEIGHT];
      const imageTip: Point = [mirrorX - imageDistance, AXIS_Y + imageHeight];
      const getSurfacePoint = (y: number): Point => [
        mirrorX - (y - AXIS_Y) ** 2 / (4 * focalLength),
        y,
      ];
      return (
        <>
          {[objectTip[1], imageTip[1]].map((y) => (
            <Ray
              key={y}
              points={[objectTip, getSurfacePoint(y), imageTip]}
              arrowsAt={[0.25, 0.75]}
              strokeWidth={1.5}
            />
          ))}
          <Mirror at={[mirrorX, AXIS_Y]} kind="concave" focalLength={focalLength} />
          <ObjectAndImage x={mirrorX} objectTip={objectTip} imageTip={imageTip} />
          <Dot at={[mirrorX - focalLength, AXIS_Y]} color="blue" />
          <FocalLength x={mirrorX} focusX={mirrorX - focalLength} />
          <Dimension
            from={[imageTip[0], 210]}
            to={[mirrorX, 210]}
            color="coral"
            label="$d_i > 0$"
          />
          <Label at={[imageTip[0] - 4, 148]} side="left" text="$h_i < 0$" color="coral" />
        </>
      );
    },
  },

  refraction: {
    description:
      'A ray in a material of index n sub 1 meets a boundary at angle theta sub 1 from the normal. In the second material, of higher index n sub 2, it is slower and bends to a smaller angle theta sub 2.',
    draw: () => {
      const incidence: Point = [175, 130];
      const incidentAngle = 54;
      const refractedAngle = getRefractedAngle(incidentAngle, 1 / GLASS_INDEX);
      return (
        <>
          <RefractingMedium surfaceY={130} bottomY={252} />
          <Line from={[175, 22]} to={[175, 246]} color="muted" dash="dashed" strokeWidth={1.5} />
          <AngleArc
            at={incidence}
            angles={[90, 90 + incidentAngle]}
            radius={50}
            color="link"
            label="$\theta_1$"
          />
          <AngleArc
            at={incidence}
            angles={[-90, refractedAngle - 90]}
            radius={60}
            color="link"
            label="$\theta_2$"
          />
          <Ray
            points={[
              movePoint(incidence, 164, 90 + incidentAngle),
              incidence,
              movePoint(incidence, 136, refractedAngle - 90),
            ]}
            arrowsAt={[0.25, 0.88]}
            strokeWidth={3}
          />
          <Block
            at={movePoint(incidence, 152, 90 + incidentAngle)}
            width={38}
            height={18}
            angle={90 + incidentAngle}
          />
          <Label at={[322, 108]} side="left" text="$n_1,\ v_1$" color="foreground" />
          <Label at={[322, 152]} side="left" text="$n_2,\ v_2$" color="foreground" />
        </>
      );
    },
  },

  'single-slit': {
    description:
      'Light of wavelength lambda passes a slit of width a and spreads onto a screen a distance L away. The central bright band has width w and ends at the first dark fringe, at angle theta sub 1.',
    draw: () => {
      const halfWidth = 50;
      const [upper, lower] = [-halfWidth, halfWidth].map((offset): Point => [
        SCREEN_X,
        AXIS_Y + offset,
      ]);
      return (
        <>
          <Polygon points={[SLIT, upper, lower]} tint="yellow" opacity={0.7} />
          <SlitBench getIntensity={(offset) => getSincSquared((Math.PI * offset) / halfWidth)} />
          <Path at={SLIT} d="M0 -90V-15M0 15V90" color="link" strokeWidth={6} />
          <Dimension
            from={[72, AXIS_Y + 12]}
            to={[72, AXIS_Y - 12]}
            color="foreground"
            label="$a$"
          />
          <FringeAngle fringe={upper} radius={104} label="$\theta_1$" />
          <Lines
            lines={[upper, lower].map((point) => [point, [314, point[1]]])}
            dash="dotted"
            strokeWidth={1.5}
          />
          <Dimension from={upper} to={lower} offset={56} color="foreground" label="$w$" />
        </>
      );
    },
  },

  'slit-interference': {
    description:
      'Light of wavelength lambda passes slits a distance d apart and makes bright fringes on a screen a distance L away. The fringe of order m lies at angle theta, a distance y from the center.',
    draw: () => {
      const fringeSpacing = 41;
      const fringe: Point = [SCREEN_X, AXIS_Y - 2 * fringeSpacing];
      return (
        <>
          <SlitBench
            getIntensity={(offset) =>
              cosDegrees((180 * offset) / fringeSpacing) ** 2 * getSincSquared(offset / 70)
            }
          />
          {[-18, 18].map((offset) => (
            <Group key={offset} at={addVectors(SLIT, [0, offset])}>
              {[18, 36, 54].map((radius) => (
                <Arc
                  key={radius}
                  at={[0, 0]}
                  radius={radius}
                  angles={[-75, 75]}
                  color="yellow"
                  strokeWidth={1.5}
                  opacity={1 - radius / 75}
                />
              ))}
            </Group>
          ))}
          <Path at={SLIT} d="M0 -90V-24M0 -12V12M0 24V90" color="link" strokeWidth={6} />
          <Dimension
            from={[72, AXIS_Y + 18]}
            to={[72, AXIS_Y - 18]}
            color="foreground"
            label="$d$"
          />
          <FringeAngle fringe={fringe} radius={96} label="$\theta$" />
          <Label at={fringe} side="above-left" gap={10} text="Order $m$" color="teal" />
          <Dimension
            from={fringe}
            to={[SCREEN_X, AXIS_Y]}
            offset={56}
            color="foreground"
            label="$y$"
          />
        </>
      );
    },
  },

  'resolving-power': {
    description:
      'Two points a distance s apart are a distance L from a lens of diameter D, where they span an angle theta. A focal length f behind the lens, their blurred images are x apart and just separate.',
    draw: () => {
      const lens: Point = [196, AXIS_Y];
      const [sourceX, imageX] = [52, 270];
      const sources = [
        { sign: -1, color: 'yellow' },
        { sign: 1, color: 'teal' },
      ] as const;
      const sourceOffset = 36;
      const imageOffset = (sourceOffset * (imageX - lens[0])) / (lens[0] - sourceX);
      // At Rayleigh's limit, each image lies on the first zero of the other's Airy pattern.
      const firstZero = 1.22 * Math.PI;
      const getIntensity = (offset: number) =>
        getAiryIntensity((firstZero * offset) / (2 * imageOffset));
      const halfAngle = toDegrees(Math.atan(sourceOffset / (lens[0] - sourceX)));
      return (
        <>
          <Lens at={lens} kind="converging" height={108} />
          <Path at={lens} d="M0 -96V-56M0 56V90" color="link" strokeWidth={6} />
          <AngleArc
            at={lens}
            angles={[180 - halfAngle, 180 + halfAngle]}
            radius={76}
            color="link"
            label="$\theta$"
          />
          {sources.map(({ sign, color }) => {
            const source: Point = [sourceX, AXIS_Y + sign * sourceOffset];
            const imageY = AXIS_Y - sign * imageOffset;
            return (
              <Group key={color}>
                <Ray
                  points={[source, [imageX, imageY]]}
                  color={color}
                  arrowsAt={[0.2]}
                  strokeWidth={1.5}
                />
                <Star at={source} radius={7} color={color} />
                <Curve
                  getPoint={(y) => [imageX + 36 * getIntensity(y - imageY), y]}
                  range={[46, 206]}
                  color={color}
                  strokeWidth={2}
                />
              </Group>
            );
          })}
          <Line from={[imageX, 40]} to={[imageX, 212]} color="muted" strokeWidth={3} />
          <Dimension
            from={[34, AXIS_Y + sourceOffset]}
            to={[34, AXIS_Y - sourceOffset]}
            color="foreground"
            label="$s$"
          />
          <Dimension
            from={[315, AXIS_Y - imageOffset]}
            to={[315, AXIS_Y + imageOffset]}
            color="foreground"
            label="$x$"
          />
          <Dimension from={[216, AXIS_Y - 54]} to={[216, AXIS_Y + 54]} color="blue" />
          <Label at={[216, 86]} side="right" text="$D$" color="blue" />
          <Dimension from={[lens[0], 230]} to={[sourceX, 230]} label="$L$" />
          <Dimension from={[imageX, 230]} to={[lens[0], 230]} label="$f$" />
        </>
      );
    },
  },

  'light-beam': {
    description:
      'A light wave of intensity I, with peak electric field E sub 0 at right angles to its peak magnetic field B sub 0, is absorbed by a surface of area A and pushes it with force F.',
    draw: () => (
      <>
        <Rect from={[20, 66]} to={[268, 210]} cornerRadius={0} tint="yellow" opacity={0.5} />
        <Arrow from={[286, 138]} length={46} angle={0} color="teal" label="$F$" labelAt={0.6} />
        <Ellipse at={[268, 138]} radiusX={22} radiusY={72} fill="brand" />
        <Label at={[268, 96]} text="$A$" color="onBrand" />
        <FieldWave
          from={[32, 138]}
          length={208}
          wavelength={104}
          amplitude={34}
          angle={234}
          color="blue"
        />
        <FieldWave
          from={[32, 138]}
          length={208}
          wavelength={104}
          amplitude={56}
          angle={90}
          color="coral"
        />
        <Line from={[20, 138]} to={[268, 138]} color="muted" strokeWidth={1.5} />
        <Callout from={[58, 56]} to={[58, 80]} label="$E_0$" color="coral" />
        <Callout from={[38, 220]} to={[38, 168]} label="$B_0$" color="blue" />
        <Arrow from={[132, 46]} length={76} angle={0} color="yellow" label="$I$" labelAt={0.5} />
      </>
    ),
  },

  'light-sail': {
    description:
      'Light from a source of power P sub s has intensity I at a distance r. It bounces off a sail of area A and pushes the craft, of mass m, away with force F.',
    draw: () => (
      <>
        <StarField
          points={[
            [30, 36],
            [110, 28],
            [186, 44],
            [320, 36],
            [326, 206],
            [120, 200],
            [24, 204],
          ]}
        />
        <Sun at={[56, 126]} radius={24} />
        <Label at={[56, 126]} text="$P_s$" color="scrim" />
        <Lines
          lines={[
            [
              [226, 38],
              [284, 126],
              [226, 214],
            ],
            [
              [250, 126],
              [284, 126],
            ],
          ]}
          strokeWidth={1.2}
        />
        <Polygon
          points={[
            [226, 38],
            [252, 116],
            [226, 214],
            [200, 136],
          ]}
          fill="panel"
          tint="blue"
          color="blue"
        />
        {[94, 150].map((y) => (
          <Ray
            key={y}
            points={[
              [104, y],
              [226, y + 6],
              [124, y + 16],
            ]}
            arrowsAt={[0.2, 0.96]}
          />
        ))}
        <Label at={[150, 76]} text="$I$" color="yellow" />
        <Label at={[254, 50]} text="$A$" color="blue" />
        <Arrow from={[292, 126]} length={42} angle={0} color="teal" label="$F$" labelAt={0.6} />
        <Block at={[282, 126]} width={28} height={28} label="$m$" />
        <Dimension from={[226, 232]} to={[56, 232]} label="$r$" />
      </>
    ),
  },

  'lamp-over-table': {
    description:
      'A lamp with luminous flux phi hangs at height h above a table. The illuminance is E sub 0 directly below it. A patch a distance x along the table is a distance d from the lamp, at an angle theta, and has illuminance E.',
    draw: () => {
      const lamp: Point = [96, 56];
      const patch: Point = [268, 196];
      return (
        <>
          <Polygon points={[lamp, [244, 196], [292, 196]]} fill="yellow" opacity={0.2} />
          <Rect from={[24, 196]} to={[326, 224]} fill="canvas" color="outline" />
          <Ray points={[lamp, [96, 196]]} />
          <Ray points={[lamp, patch]} />
          <AngleArc
            at={lamp}
            angles={[-90, getAngle(lamp, patch)]}
            radius={50}
            color="link"
            label="$\theta$"
          />
          <Line from={[96, 14]} to={lamp} color="muted" />
          <Star at={lamp} radius={15} />
          <Rect from={[88, 28]} to={[104, 44]} fill="muted" />
          <Line from={[244, 196]} to={[292, 196]} color="coral" strokeWidth={5} />
          <Label at={[152, 38]} text="$\Phi,\ I$" color="yellow" />
          <Label at={[204, 114]} text="$d$" color="yellow" />
          <Label at={[96, 210]} text="$E_0$" color="foreground" />
          <Label at={[268, 211]} text="$E,\ A$" color="coral" />
          <Dimension from={[48, 196]} to={[48, 56]} label="$h$" />
          <Dimension from={[268, 236]} to={[96, 236]} label="$x$" />
        </>
      );
    },
  },

  'two-lenses': {
    description:
      'An object stands a distance d sub o before a converging lens of focal length f sub 1, which forms an inverted image. A second lens of focal length f sub 2, a distance L behind the first, turns that into an upright image a distance d sub i behind itself.',
    draw: () => {
      const first = { x: 100, focalLength: 34, label: '$f_1$' };
      const second = { x: 232, focalLength: 38, label: '$f_2$' };
      const objectTip: Point = [28, AXIS_Y - 34];
      const firstImageTip = getImageTip(objectTip, first.x, first.focalLength);
      const finalImageTip = getImageTip(firstImageTip, second.x, second.focalLength);
      const traceRay = (entryY: number) => {
        const entry: Point = [first.x, entryY];
        const exit = intersectLines(entry, firstImageTip, [second.x, 0], [second.x, AXIS_Y]);
        return [objectTip, entry, exit, finalImageTip];
      };
      const arrows = [
        { tip: objectTip, color: 'link' },
        { tip: firstImageTip, color: 'teal' },
        { tip: finalImageTip, color: 'coral' },
      ] as const;
      return (
        <>
          <Line from={[16, AXIS_Y]} to={[334, AXIS_Y]} strokeWidth={1} />
          {[first, second].map(({ x, focalLength, label }) => (
            <Group key={x} at={[x, AXIS_Y]}>
              <Lens at={[0, 0]} kind="converging" height={156} />
              <Dots
                points={[-focalLength, focalLength].map((offset) => [offset, 0])}
                color="blue"
              />
              <Label at={[0, -94]} text={label} color="blue" />
            </Group>
          ))}
          {[AXIS_Y, firstImageTip[1]].map((entryY) => (
            <Ray key={entryY} points={traceRay(entryY)} arrowsAt={[0.08, 0.57]} strokeWidth={1.5} />
          ))}
          {arrows.map(({ tip, color }) => (
            <Arrow key={color} from={[tip[0], AXIS_Y]} to={tip} color={color} strokeWidth={4} />
          ))}
          <Label
            at={[firstImageTip[0], AXIS_Y]}
            side="above"
            gap={10}
            text="Image 1"
            color="teal"
          />
          <Dimension from={[first.x, 228]} to={[objectTip[0], 228]} color="link" label="$d_o$" />
          <Dimension from={[second.x, 228]} to={[first.x, 228]} color="foreground" label="$L$" />
          <Dimension
            from={[finalImageTip[0], 228]}
            to={[second.x, 228]}
            color="coral"
            label="$d_i$"
          />
        </>
      );
    },
  },
};
