import {
  AcSource,
  Arrow,
  Ball,
  Block,
  type ColorToken,
  cosDegrees,
  createGrid,
  createRange,
  Dimension,
  Dot,
  Ellipse,
  getDistance,
  Group,
  type Interval,
  IntoPage,
  Label,
  Line,
  Lines,
  movePoint,
  Path,
  type Point,
  Polygon,
  Ray,
  Rect,
  Resistor,
  sampleArc,
  samplePoints,
  type Scenes,
  sinDegrees,
  Wire,
} from '@/components/diagrams/kit';

import { CurrentMarker } from '../shared/CurrentMarker';
import { SpinArrow } from '../shared/SpinArrow';
import { UniformField } from '../shared/UniformField';
import { WirePair } from '../shared/WirePair';

function FieldIntoPage({ points }: { points: readonly Point[] }) {
  return points.map((point) => <IntoPage key={point.join()} at={point} opacity={0.6} />);
}

type WindingProps = { x: number; top: number; turnCount: number; color: ColorToken };

const TURN_PITCH = 12;

/** The front strands of a winding on a vertical core limb centered on `x`. */
function Winding({ x, top, turnCount, color }: WindingProps) {
  const strands = createRange(top, top + TURN_PITCH * (turnCount - 1), turnCount).map(
    (y): Point[] => [
      [x - 18, y],
      [x + 18, y + TURN_PITCH / 2],
    ],
  );
  return <Lines lines={strands} color={color} strokeWidth={4.5} />;
}

export const magnetismSituationsDiagrams: Scenes = {
  'charge-in-magnetic-field': {
    description:
      'In a magnetic field B that points into the page, a positive charge q moves counterclockwise around a circle of radius r at speed v. The magnetic force F points to the center.',
    draw: () => {
      const center: Point = [175, 135];
      const radius = 96;
      const charge = movePoint(center, radius, 0);
      return (
        <>
          <FieldIntoPage
            points={createGrid([34, 34], [316, 236], 6, 5).filter(
              (point) => getDistance(point, center) > radius + 16,
            )}
          />
          <FieldIntoPage points={createGrid([147, 84], [203, 186], 2, 2)} />
          <Label at={[42, 34]} side="right" text="$B$" color="blue" />
          <Ray
            points={sampleArc(center, radius, [0, 360])}
            color="link"
            dash="dashed"
            arrowsAt={[0.3, 0.8]}
          />
          <Dimension
            from={movePoint(center, radius, 205)}
            to={center}
            color="foreground"
            label="$r$"
          />
          <Dot at={center} radius={3} />
          <Arrow
            from={charge}
            length={64}
            angle={180}
            color="yellow"
            label="$F$"
            labelAt={0.6}
            labelSide="above"
          />
          <Arrow
            from={charge}
            length={76}
            angle={90}
            color="teal"
            label="$v$"
            labelAt={0.7}
            labelSide="right"
          />
          <Ball at={charge} radius={17} color="coral" label="$+q$" />
        </>
      );
    },
  },

  'rod-on-rails': {
    description:
      'A force F pulls a rod of length L to the right at speed v along two rails, through a field B that points into the page. A current I flows counterclockwise through the rod and a resistor R.',
    draw: () => (
      <>
        <Rect from={[58, 60]} to={[204, 214]} cornerRadius={0} tint="blue" opacity={0.5} />
        <FieldIntoPage
          points={[
            ...createGrid([106, 92], [160, 182], 2, 3),
            ...createGrid([214, 30], [322, 242], 3, 2),
            ...createGrid([52, 30], [160, 242], 3, 2),
          ]}
        />
        <Label at={[133, 114]} text="$B$" color="blue" />
        <Lines
          lines={[60, 214].map((y) => [
            [58, y],
            [328, y],
          ])}
          color="muted"
          strokeWidth={4}
        />
        <Resistor from={[58, 60]} to={[58, 214]} color="link" label="$R$" />
        <Arrow from={[208, 114]} length={66} angle={0} color="teal" label="$v$" labelAt={0.6} />
        <Arrow from={[208, 168]} length={52} angle={0} color="coral" label="$F$" labelAt={0.6} />
        <Block at={[204, 137]} width={14} height={180} />
        <Arrow from={[204, 160]} to={[204, 112]} color="onBrand" strokeWidth={2} />
        <CurrentMarker at={[58, 88]} angle={-90} />
        <Dimension from={[306, 64]} to={[306, 210]} color="foreground" label="$L$" />
      </>
    ),
  },

  'coil-in-changing-field': {
    description:
      'An upward field through a coil of N turns and area A grows from B sub 1 to B sub 2 in a time delta t. The induced current I runs clockwise seen from above, which opposes the rise and counts as positive.',
    draw: () => (
      <>
        {[3, 5].map((lineCount, index) => {
          const offsets = createRange(-34, 34, lineCount);
          return (
            <Group key={lineCount} at={[84 + 182 * index, 140]}>
              <Lines
                lines={offsets.map((x) => [
                  [x, 0],
                  [x, 58],
                ])}
                color="blue"
              />
              <Ellipse at={[0, -8]} radiusX={58} radiusY={20} tint="yellow" />
              {[8, 0, -8].map((y) => (
                <Ellipse
                  key={y}
                  at={[0, y]}
                  radiusX={58}
                  radiusY={20}
                  color="yellow"
                  strokeWidth={3}
                />
              ))}
              {offsets.map((x) => (
                <Arrow key={x} from={[x, 2]} to={[x, -84]} color="blue" strokeWidth={2} />
              ))}
              <Label at={[0, -102]} text={`$B_${index + 1}$`} color="blue" />
            </Group>
          );
        })}
        <Arrow
          from={[150, 92]}
          to={[200, 92]}
          color="muted"
          dash="dashed"
          label="$\Delta t$"
          labelAt={0.5}
        />
        <Label at={[84, 236]} text="$N,\ A$" color="yellow" />
        <SpinArrow at={[266, 198]} radius={58} angles={[340, 200]} />
        <Label at={[266, 238]} text="$\mathcal{E},\ I$" color="teal" />
      </>
    ),
  },

  generator: {
    description:
      'A coil of N turns and area A spins at angular speed omega in the field B between a north and a south pole. It drives an alternating current through a resistor R.',
    draw: () => (
      <>
        <UniformField
          from={[66, 82]}
          to={[284, 154]}
          lineCount={3}
          color="blue"
          strokeWidth={1.5}
          arrowsAt={[0.12, 0.9]}
        />
        <Block at={[42, 118]} width={48} height={112} fill="coral" label="North" />
        <Block at={[308, 118]} width={48} height={112} fill="blue" label="South" />
        <Label at={[258, 64]} text="$B$" color="blue" />
        <Line from={[175, 18]} to={[175, 68]} dash="dotted" strokeWidth={1.5} />
        <Polygon
          points={[
            [128, 80],
            [222, 56],
            [222, 156],
            [128, 180],
          ]}
          fill="panel"
          tint="yellow"
        />
        <Path d="M168 194V170L128 180V80L222 56V156L182 166V210" color="yellow" strokeWidth={4} />
        <Label at={[175, 118]} text="$N,\ A$" color="foreground" />
        <SpinArrow at={[175, 32]} radius={32} angles={[110, 345]} />
        <Label at={[140, 32]} side="left" text="$\omega$" color="teal" />
        {[194, 210].map((y) => (
          <Ellipse key={y} at={[175, y]} radiusX={14} radiusY={5} color="muted" strokeWidth={2.5} />
        ))}
        <Wire
          points={[
            [160, 194],
            [112, 194],
            [112, 244],
            [256, 244],
          ]}
        />
        <Wire
          points={[
            [190, 210],
            [222, 210],
            [222, 188],
            [256, 188],
          ]}
        />
        <Resistor from={[256, 188]} to={[256, 244]} color="link" label="$R$" />
        <Label at={[110, 220]} side="left" text="$\mathcal{E}_0$" color="yellow" />
      </>
    ),
  },

  solenoid: {
    description:
      'A current I flows through a long coil of N turns, length ell and radius r. It makes a uniform field B along the inside of the coil.',
    draw: () => {
      const left = 70;
      const axisY = 124;
      const radius = 44;
      const pitch = 24;
      const turnCount = 9;
      const turnStarts = createRange(left, left + (turnCount - 1) * pitch, turnCount);
      /** A front strand carries the current downward, so the field inside points right. */
      const createStrand = (x: number, angles: Interval) =>
        samplePoints(
          (angle) => [
            x + (pitch * angle) / 360 - 9 * sinDegrees(angle),
            axisY - radius * cosDegrees(angle),
          ],
          angles,
          17,
        );
      const inletX = left - pitch / 2;
      const outletX = inletX + turnCount * pitch;
      return (
        <>
          <Lines
            lines={turnStarts.map((x) => createStrand(x, [-180, 0]))}
            color="yellow"
            strokeWidth={3}
            opacity={0.35}
          />
          {[-22, 0, 22].map((offset) => (
            <Arrow
              key={offset}
              from={[44, axisY + offset]}
              to={[312, axisY + offset]}
              color="blue"
              strokeWidth={2}
              label={offset === 0 ? '$B$' : ''}
            />
          ))}
          <Lines
            lines={turnStarts.map((x) => createStrand(x, [0, 180]))}
            color="yellow"
            strokeWidth={3.5}
          />
          <Lines
            lines={[inletX, outletX].map((x) => [
              [x, axisY + radius],
              [x, 232],
            ])}
            color="yellow"
            strokeWidth={3}
          />
          <CurrentMarker at={[inletX, 204]} angle={90} />
          <CurrentMarker at={[outletX, 204]} angle={-90} />
          <Label at={[166, 192]} text="$N$ turns" color="yellow" />
          <Dimension from={[inletX, 58]} to={[outletX, 58]} color="foreground" label="$\ell$" />
          <Dimension from={[34, axisY]} to={[34, axisY - radius]} color="foreground" label="$r$" />
        </>
      );
    },
  },

  transformer: {
    description:
      'An alternating voltage V sub p drives a current I sub p through a primary coil of N sub p turns on an iron core. A secondary coil of N sub s turns gives a voltage V sub s and a current I sub s to a load R.',
    draw: () => (
      <>
        <Rect
          from={[120, 46]}
          to={[232, 224]}
          cornerRadius={10}
          color="outline"
          strokeWidth={26}
          opacity={0.45}
        />
        <Rect
          from={[120, 46]}
          to={[232, 224]}
          cornerRadius={10}
          color="blue"
          dash="dashed"
          strokeWidth={1.5}
        />
        <AcSource from={[56, 186]} to={[56, 78]} color="yellow" label="$V_p$" labelGap={4} />
        <WirePair from={[56, 78]} to={[102, 186]} />
        <Wire
          points={[
            [250, 114],
            [260, 114],
            [260, 78],
            [304, 78],
          ]}
        />
        <Wire
          points={[
            [250, 162],
            [260, 162],
            [260, 186],
            [304, 186],
          ]}
        />
        <Winding x={120} top={78} turnCount={10} color="yellow" />
        <Winding x={232} top={108} turnCount={5} color="coral" />
        <Resistor from={[304, 78]} to={[304, 186]} color="link" label="$R$" />
        <Label at={[156, 112]} text="$N_p$" color="yellow" />
        <Label at={[196, 156]} text="$N_s$" color="coral" />
        <Label at={[274, 138]} text="$V_s$" color="coral" />
        <CurrentMarker at={[78, 78]} label="$I_p$" />
        <CurrentMarker at={[282, 78]} label="$I_s$" />
      </>
    ),
  },
};
