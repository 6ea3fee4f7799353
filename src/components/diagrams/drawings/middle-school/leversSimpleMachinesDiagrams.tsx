import {
  Animate,
  Arrow,
  Block,
  CheckMark,
  cosDegrees,
  CrossMark,
  CurvedArrow,
  Dimension,
  Dot,
  getEasedProgress,
  getLoopOpacity,
  getPingPong,
  getProgress,
  Ground,
  Group,
  Label,
  Line,
  movePoint,
  Path,
  Person,
  Pivot,
  type Point,
  Polygon,
  Polyline,
  Pulley,
  Rect,
  sampleArc,
  type Scenes,
  type Side,
  toDegrees,
} from '@/components/diagrams/kit';

import { Incline } from '../shared/Incline';
import { Wrench } from '../shared/Wrench';

/** In newtons. */
const WRENCH_FORCE = 50;

const AXLE_X = 52;
const LOAD_X = AXLE_X + 84;
const HANDLE_X = AXLE_X + 3 * 84;

function Beam({ left, right }: { left: number; right: number }) {
  return <Rect from={[left, -8]} to={[right, 0]} fill="muted" />;
}

/** The arrows and the distances are both in the ratio 3. */
function Wheelbarrow({ loadLabel, effortLabel }: { loadLabel: string; effortLabel: string }) {
  return (
    <Group at={[0, 124]}>
      <Pulley at={[AXLE_X, 0]} radius={26} />
      <Polygon
        points={[
          [66, -82],
          [210, -82],
          [184, -26],
          [100, -10],
        ]}
        cornerRadius={8}
        tint="link"
        color="link"
      />
      <Path
        d={`M${AXLE_X} 0L${HANDLE_X + 10} -46M196 -25L222 14L232 -31`}
        color="muted"
        strokeWidth={5}
      />
      <Arrow
        from={[LOAD_X, -62]}
        length={102}
        angle={-90}
        color="coral"
        label={loadLabel}
        labelAt={0.85}
        labelGap={10}
      />
      <Arrow from={[HANDLE_X, -48]} length={34} angle={90} color="blue" label={effortLabel} />
      <Dot at={[AXLE_X, 0]} radius={6} color="yellow" />
      <Line from={[AXLE_X, 8]} to={[AXLE_X, 102]} color="yellow" dash="dotted" strokeWidth={1.5} />
    </Group>
  );
}

type WrenchMomentProps = { y: number; arm: number; forceLabelSide: Side };

/** WRENCH_FORCE on a wrench, `arm` meters from the bolt. */
function WrenchMoment({ y, arm, forceLabelSide }: WrenchMomentProps) {
  const moment = WRENCH_FORCE * arm;
  const gripX = 1200 * arm;
  return (
    <Group at={[62, y]}>
      <Wrench at={[0, 0]} length={gripX + 12} headRadius={23} />
      <CurvedArrow
        at={[0, 0]}
        radius={35}
        angles={[40 + 17 * moment, 40]}
        color="yellow"
        strokeWidth={1.5 + moment / 5}
      />
      <Label at={[30, -38]} text={`${moment} N·m`} side="right" color="yellow" />
      <Arrow
        from={[gripX, -52]}
        length={42}
        angle={-90}
        color="blue"
        label={`${WRENCH_FORCE} N`}
        labelAt={0.3}
        labelSide={forceLabelSide}
      />
      <Dimension
        from={[0, 32]}
        to={[gripX, 32]}
        color="teal"
        label={`${arm} m`}
        labelSide="below"
      />
    </Group>
  );
}

export const leversSimpleMachinesDiagrams: Scenes = {
  boulder: {
    description:
      'A long bar rests on a pivot close to a boulder. A small push moves the long end far down, and the boulder rises a little.',
    animation: { duration: 4, staticPhase: 0.1 },
    draw: () => {
      const pivot: Point = [122, 172];
      return (
        <>
          <Ground from={[16, 200]} to={[334, 200]} />
          <Pivot at={pivot} height={27} fill="yellow" />
          <Label at={[pivot[0], 222]} text="Pivot" color="yellow" />
          <Animate>
            {(phase) => {
              const angle = 20 - 24 * getPingPong(phase);
              const loadPoint = movePoint(movePoint(pivot, -50, angle), 38, angle + 90);
              const effortPoint = movePoint(movePoint(pivot, 200, angle), 38, 90);
              return (
                <>
                  <Group at={pivot} angle={angle}>
                    <Beam left={-78} right={208} />
                    <Polygon
                      points={[
                        [-76, -8],
                        [-88, -42],
                        [-62, -74],
                        [-24, -66],
                        [-12, -32],
                        [-26, -8],
                      ]}
                      cornerRadius={12}
                      tint="link"
                      color="link"
                    />
                  </Group>
                  <Arrow
                    from={loadPoint}
                    length={104}
                    angle={-90}
                    color="coral"
                    label="Load"
                    labelAt={0.88}
                    labelSide="left"
                  />
                  <Arrow
                    from={effortPoint}
                    length={26}
                    angle={-90}
                    color="blue"
                    label="Effort"
                    labelAt={0}
                    labelSide="above"
                  />
                </>
              );
            }}
          </Animate>
        </>
      );
    },
  },

  moment: {
    description:
      'The same 50 newton force acts on two wrenches. At 0.1 meters from the nut its moment is 5 newton meters, and at 0.2 meters it is 10.',
    draw: () => (
      <>
        <WrenchMoment y={74} arm={0.1} forceLabelSide="right" />
        <WrenchMoment y={200} arm={0.2} forceLabelSide="left" />
      </>
    ),
  },

  seesaw: {
    description:
      'A 600 newton adult stands 1 meter from the pivot of a seesaw. A 300 newton child walks outward, and the seesaw levels when she is 2 meters away.',
    animation: { duration: 6, staticPhase: 0.85 },
    draw: () => {
      const pivot: Point = [175, 160];
      const unitsPerMeter = 68;
      return (
        <>
          <Ground from={[16, 192]} to={[334, 192]} />
          <Pivot at={pivot} fill="yellow" />
          <Dimension
            from={[175 - unitsPerMeter, 218]}
            to={[175, 218]}
            color="coral"
            label="1 m"
            labelSide="below"
          />
          <Dimension
            from={[175, 218]}
            to={[175 + 2 * unitsPerMeter, 218]}
            color="blue"
            label="2 m"
            labelSide="below"
          />
          <Animate>
            {(phase) => {
              const distance = 0.5 + 1.5 * getProgress(phase, 0.05, 0.45);
              const angle = 12 * (1 - getEasedProgress(phase, 0.45, 0.75));
              return (
                <Group at={pivot} angle={angle} opacity={getLoopOpacity(phase)}>
                  <Beam left={-152} right={152} />
                  <Group at={[-unitsPerMeter, -8]} angle={-angle}>
                    <Person at={[0, 0]} scale={1.55} color="coral" />
                    <Label at={[0, -110]} text="600 N" color="coral" />
                  </Group>
                  <Group at={[unitsPerMeter * distance, -8]} angle={-angle}>
                    <Person
                      at={[0, 0]}
                      scale={1.1}
                      color="blue"
                      stride={0.5 * cosDegrees(360 * distance)}
                    />
                    <Label at={[0, -82]} text="300 N" color="blue" />
                  </Group>
                </Group>
              );
            }}
          </Animate>
        </>
      );
    },
  },

  wheelbarrow: {
    description:
      'A wheelbarrow carries 600 newtons at 0.4 meters from its axle. An upward force of 200 newtons at the handles, 1.2 meters from the axle, holds it.',
    draw: () => (
      <>
        <Wheelbarrow loadLabel="600 N" effortLabel="200 N" />
        <Line from={[HANDLE_X, 88]} to={[HANDLE_X, 226]} dash="dotted" strokeWidth={1.5} />
        <Dimension
          from={[AXLE_X, 180]}
          to={[LOAD_X, 180]}
          color="coral"
          label="0.4 m"
          labelSide="below"
        />
        <Dimension
          from={[AXLE_X, 226]}
          to={[HANDLE_X, 226]}
          color="blue"
          label="1.2 m"
          labelSide="below"
        />
      </>
    ),
  },

  mistake: {
    description:
      'Under the wheelbarrow, the distance from the load to the handles is marked wrong. The distance from the axle to the handles is marked right.',
    draw: () => (
      <>
        <Wheelbarrow loadLabel="Load" effortLabel="Effort" />
        <Dimension
          from={[LOAD_X, 180]}
          to={[HANDLE_X, 180]}
          color="coral"
          label="From the load"
          labelSide="below"
          labelGap={12}
        />
        <CrossMark at={[156, 197]} />
        <Dimension
          from={[AXLE_X, 226]}
          to={[HANDLE_X, 226]}
          color="teal"
          label="From the pivot"
          labelSide="below"
          labelGap={12}
        />
        <CheckMark at={[110, 243]} />
      </>
    ),
  },

  pulley: {
    description:
      'A load hangs from a moving pulley on two sections of rope. The free end is pulled down twice as far as the load rises, with half the force.',
    animation: { duration: 5, staticPhase: 0.4 },
    draw: () => (
      <>
        <Ground from={[300, 22]} to={[50, 22]} />
        <Line from={[204, 22]} to={[204, 58]} strokeWidth={4} />
        <Animate>
          {(phase) => {
            const rise = 52 * getPingPong(phase);
            const [axleY, handY] = [172 - rise, 92 + 2 * rise];
            const rope: Point[] = [
              [126, 22],
              ...sampleArc([152, axleY], 26, [180, 360]),
              ...sampleArc([204, 58], 26, [180, 0]),
              [230, handY],
            ];
            return (
              <>
                <Pulley at={[204, 58]} radius={24} angle={-toDegrees((2 * rise) / 26)} />
                <Pulley at={[152, axleY]} radius={24} angle={toDegrees(rise / 26)} />
                <Polyline points={rope} color="yellow" strokeWidth={3} />
                <Line from={[152, axleY]} to={[152, axleY + 42]} color="muted" strokeWidth={3} />
                <Block at={[152, axleY + 60]} width={68} fill="coral" label="$W$" />
                <Arrow from={[230, handY]} length={34} angle={-90} color="blue" label="$F$" />
                <Dot at={[230, handY]} radius={6} color="blue" />
                <Dimension from={[104, 172]} to={[104, axleY]} label="Rise" labelSide="left" />
                <Dimension from={[252, 92]} to={[252, handY]} label="Pull" labelSide="right" />
              </>
            );
          }}
        </Animate>
      </>
    ),
  },

  limits: {
    description:
      'A 600 newton crate is on a ramp 3 meters long and 1 meter high. The effort arrow has a 200 newton ideal part and an extra 100 newtons for friction.',
    draw: () => {
      const foot: Point = [20, 210];
      const slope = toDegrees(Math.asin(1 / 3));
      const top = movePoint(foot, 288, slope);
      const corner: Point = [top[0], foot[1]];
      return (
        <>
          <Incline foot={foot} top={top} />
          <Dimension from={top} to={corner} offset={10} label="1 m" />
          <Group at={foot} angle={slope}>
            <Ground from={[30, 0]} to={[284, 0]} color="yellow" />
            <Label at={[176, 24]} text="3 m" color="muted" />
            <Block at={[74, -29]} width={70} height={56} label="600 N" />
            <Arrow
              from={[110, -30]}
              length={116}
              angle={0}
              color="blue"
              label="Ideal: 200 N"
              labelAt={0.45}
              labelSide="above"
              labelGap={25}
            />
            <Arrow
              from={[226, -30]}
              length={58}
              angle={0}
              color="yellow"
              label="To beat friction: 100 N"
              labelAt={0.5}
              labelSide="above"
              labelGap={26}
            />
          </Group>
        </>
      );
    },
  },
};
