import {
  addVectors,
  AngleArc,
  Animate,
  Arc,
  Arrow,
  Circle,
  CurvedArrow,
  Dimension,
  Dot,
  getAngle,
  getDistance,
  getEasedProgress,
  getLoopOpacity,
  getPingPong,
  getProgress,
  Ground,
  Group,
  interpolatePoint,
  Label,
  Line,
  Lines,
  movePoint,
  Path,
  type Point,
  Polygon,
  Polyline,
  Rect,
  RightAngle,
  scaleVector,
  type Scenes,
} from '@/components/diagrams/kit';

import { Boat } from '../shared/Boat';

const ORIGIN: Point = [45, 220];

const RIPPLE_STARTS: Point[] = [
  [20, 46],
  [22, 176],
  [34, 224],
  [206, 226],
  [208, 60],
  [208, 150],
];

export const vectorsDiagrams: Scenes = {
  river: {
    description:
      'A boat points straight across a river while the current carries it downstream, so it follows a slanted line to the far bank.',
    animation: { duration: 5, staticPhase: 0.4 },
    draw: () => {
      const start: Point = [92, 214];
      const velocity: Point = [63, -72];
      const getPosition = (time: number) => addVectors(start, scaleVector(velocity, time));
      return (
        <>
          <Rect from={[16, 32]} to={[334, 238]} cornerRadius={0} tint="blue" opacity={0.6} />
          <Ground from={[334, 32]} to={[16, 32]} />
          <Ground from={[16, 238]} to={[334, 238]} />
          <Line from={start} to={getPosition(2.5)} color="teal" dash="dotted" />
          <Animate>
            {(phase) => {
              const at = getPosition(1.45 * phase);
              return (
                <Group opacity={getLoopOpacity(phase)}>
                  {RIPPLE_STARTS.map(([x, y]) => (
                    <Path
                      key={y}
                      at={[x + at[0] - start[0], y]}
                      d="M0 0Q5 -5 10 0Q15 5 20 0Q25 -5 30 0"
                      color="blue"
                      opacity={0.5}
                    />
                  ))}
                  <Boat at={at} />
                  <Arrow
                    from={at}
                    length={-velocity[1]}
                    angle={90}
                    color="coral"
                    label="Boat"
                    labelAt={0.7}
                    labelSide="left"
                  />
                  <Arrow from={at} length={velocity[0]} angle={0} color="blue" label="Water" />
                  <Arrow
                    from={at}
                    to={addVectors(at, velocity)}
                    color="teal"
                    label="$\vec v$"
                    labelSide="below-right"
                  />
                  <Dot at={at} color="onBrand" />
                </Group>
              );
            }}
          </Animate>
        </>
      );
    },
  },

  'tip-to-tail': {
    description:
      'Two force arrows start at one point. The second slides, without turning, to the tip of the first, and the resultant joins the start to the final tip.',
    animation: { duration: 5, staticPhase: 0.85 },
    draw: () => {
      const firstTip = movePoint(ORIGIN, 205, 10);
      const secondForce = movePoint([0, 0], 155, 68);
      return (
        <>
          <Arrow
            from={ORIGIN}
            to={addVectors(ORIGIN, secondForce)}
            color="coral"
            dash="dashed"
            opacity={0.6}
          />
          <Arrow
            from={ORIGIN}
            to={firstTip}
            color="blue"
            label="$\vec F_1$"
            labelAt={0.55}
            labelSide="below"
            labelGap={12}
          />
          <Animate>
            {(phase) => {
              const tail = interpolatePoint(ORIGIN, firstTip, getEasedProgress(phase, 0.12, 0.5));
              const growth = getProgress(phase, 0.52, 0.7);
              return (
                <Group opacity={getLoopOpacity(phase)}>
                  <Arrow
                    from={tail}
                    to={addVectors(tail, secondForce)}
                    color="coral"
                    label="$\vec F_2$"
                    labelAt={0.5}
                    labelSide="right"
                    labelGap={14}
                  />
                  <Arrow
                    from={ORIGIN}
                    to={interpolatePoint(ORIGIN, addVectors(firstTip, secondForce), growth)}
                    color="teal"
                    label="$\vec F$"
                    labelAt={0.55}
                    labelSide="above-left"
                    opacity={growth}
                  />
                </Group>
              );
            }}
          </Animate>
          <Dot at={ORIGIN} radius={5} />
        </>
      );
    },
  },

  components: {
    description:
      'A force of fixed size tilts up and down, and its shadows on the x and y axes grow and shrink. A second force, past 90 degrees, has an x shadow that points backward.',
    animation: { duration: 6, staticPhase: 0.3 },
    draw: () => {
      const center: Point = [175, 210];
      const radius = 136;
      const obtuseTip = movePoint(center, radius, 154);
      const obtuseXTip: Point = [obtuseTip[0], center[1]];
      return (
        <>
          <Arc at={center} radius={radius} angles={[0, 180]} strokeWidth={1} opacity={0.3} />
          <Arrow from={[20, center[1]]} to={[324, center[1]]} color="outline" strokeWidth={1.5} />
          <Arrow from={center} to={[center[0], 42]} color="outline" strokeWidth={1.5} />
          <Label at={[322, center[1]]} text="$x$" side="below" gap={10} />
          <Label at={[center[0], 42]} text="$y$" side="above" />
          <Line from={obtuseTip} to={obtuseXTip} dash="dotted" strokeWidth={1.5} />
          <Arrow from={center} to={obtuseTip} color="teal" dash="dashed" />
          <Arrow
            from={center}
            to={obtuseXTip}
            color="blue"
            dash="dashed"
            label="$F_x < 0$"
            labelAt={0.6}
            labelSide="below"
            labelGap={12}
          />
          <Animate>
            {(phase) => {
              const angle = 26 + 36 * getPingPong(phase);
              const tip = movePoint(center, radius, angle);
              const xTip: Point = [tip[0], center[1]];
              const yTip: Point = [center[0], tip[1]];
              return (
                <>
                  <AngleArc at={center} angles={[0, angle]} label="$\theta$" />
                  <Polyline points={[xTip, tip, yTip]} dash="dotted" strokeWidth={1.5} />
                  <Arrow
                    from={center}
                    to={xTip}
                    color="blue"
                    label="$F_x$"
                    labelAt={0.6}
                    labelSide="below"
                    labelGap={12}
                  />
                  <Arrow
                    from={center}
                    to={yTip}
                    color="coral"
                    label="$F_y$"
                    labelAt={0.7}
                    labelSide="left"
                    labelGap={10}
                  />
                  <Arrow from={center} to={tip} color="teal" label="$F$" />
                </>
              );
            }}
          </Animate>
        </>
      );
    },
  },

  triangle: {
    description:
      'The x and y components are the legs of a right triangle. The force itself is the hypotenuse, at the angle theta to the x component.',
    draw: () => {
      const corner: Point = [285, ORIGIN[1]];
      const tip: Point = [285, 40];
      return (
        <>
          <Polygon points={[ORIGIN, corner, tip]} tint="teal" opacity={0.5} />
          <AngleArc at={ORIGIN} angles={[0, getAngle(ORIGIN, tip)]} radius={56} label="$\theta$" />
          <RightAngle at={corner} angle={90} />
          <Arrow
            from={ORIGIN}
            to={corner}
            color="blue"
            label="$F_x$"
            labelAt={0.5}
            labelSide="below"
          />
          <Arrow
            from={corner}
            to={tip}
            color="coral"
            label="$F_y$"
            labelAt={0.5}
            labelSide="right"
          />
          <Arrow from={ORIGIN} to={tip} color="teal" label="$F$" labelAt={0.5} />
        </>
      );
    },
  },

  example: {
    description:
      'Pulls of 60 and 40 newtons are drawn tip to tail. Their x components add to 70 newtons and their y components to 58, for a resultant of 91 newtons.',
    draw: () => {
      const lengthPerNewton = 3.3;
      const start: Point = [34, 222];
      const joint = movePoint(start, 60 * lengthPerNewton, 20);
      const tip = movePoint(joint, 40 * lengthPerNewton, 70);
      const corner: Point = [tip[0], start[1]];
      const xSplit: Point = [joint[0], start[1]];
      const ySplit: Point = [tip[0], joint[1]];
      return (
        <>
          <Lines
            lines={[
              [xSplit, joint, ySplit],
              [start, corner, tip],
            ]}
            dash="dotted"
            strokeWidth={1.5}
          />
          <Dimension from={start} to={xSplit} offset={-10} color="blue" label="56.4 N" />
          <Dimension from={xSplit} to={corner} offset={-10} color="blue" label="13.7 N" />
          <Dimension from={corner} to={ySplit} offset={-12} color="coral" label="20.5 N" />
          <Dimension from={ySplit} to={tip} offset={-12} color="coral" label="37.6 N" />
          <Arrow
            from={start}
            to={joint}
            color="link"
            label="60 N"
            labelAt={0.62}
            labelSide={-70}
            labelGap={12}
          />
          <Arrow from={joint} to={tip} color="link" label="40 N" labelAt={0.25} labelGap={11} />
          <Arrow from={start} to={tip} color="teal" label="91 N" labelAt={0.55} />
        </>
      );
    },
  },

  mistake: {
    description:
      'A 3 newton arrow swings around the tip of a 4 newton arrow. Their resultant changes from 7 newtons when they line up to 1 newton when they oppose.',
    animation: { duration: 8, staticPhase: 0.25 },
    draw: () => {
      const lengthPerNewton = 40;
      const start: Point = [34, 158];
      const joint = movePoint(start, 4 * lengthPerNewton, 0);
      const getScaleX = (force: number) => start[0] + force * lengthPerNewton;
      return (
        <>
          <Arc
            at={joint}
            radius={3 * lengthPerNewton}
            angles={[0, 180]}
            strokeWidth={1}
            opacity={0.3}
          />
          <Arrow from={start} to={joint} color="blue" label="4 N" labelAt={0.5} labelSide="below" />
          <Label at={movePoint(joint, 18, 0)} text="$\theta$" side="below" color="yellow" />
          <Rect from={[start[0], 210]} to={[getScaleX(7), 224]} tint="teal" />
          {[1, 3, 5, 7].map((force) => (
            <Label key={force} at={[getScaleX(force), 224]} text={`${force} N`} side="below" />
          ))}
          <Animate>
            {(phase) => {
              const angle = 180 * getPingPong(phase);
              const tip = movePoint(joint, 3 * lengthPerNewton, angle);
              return (
                <>
                  <AngleArc at={joint} angles={[0, angle]} radius={26} />
                  <Arrow
                    from={joint}
                    to={tip}
                    color="coral"
                    label="3 N"
                    labelAt={0.6}
                    labelSide={angle - 90}
                  />
                  <Arrow from={start} to={tip} color="teal" label="$F$" labelAt={0.2} />
                  <Rect
                    from={[start[0], 210]}
                    to={[start[0] + getDistance(start, tip), 224]}
                    fill="teal"
                  />
                </>
              );
            }}
          </Animate>
        </>
      );
    },
  },

  limits: {
    description:
      'Equal and opposite forces act on the two sides of a steering wheel. They add to zero, yet the wheel turns.',
    animation: { duration: 3.5, staticPhase: 0.6 },
    draw: () => (
      <Animate>
        {(phase) => (
          <Group at={[175, 135]} angle={-36 * phase ** 2} opacity={getLoopOpacity(phase)}>
            <Path d="M-78 0H78M0 0V78" color="outline" strokeWidth={9} />
            <Circle at={[0, 0]} radius={78} color="brand" strokeWidth={13} />
            <Dot at={[0, 0]} radius={21} color="brand" />
            <CurvedArrow at={[0, 0]} radius={47} angles={[145, 35]} color="yellow" />
            <Arrow
              from={[-86, 0]}
              length={76}
              angle={90}
              color="blue"
              label="$\vec F_1$"
              labelAt={0.6}
              labelGap={11}
            />
            <Arrow
              from={[86, 0]}
              length={76}
              angle={-90}
              color="coral"
              label="$\vec F_2$"
              labelAt={0.6}
              labelGap={11}
            />
            <Dot at={[-86, 0]} radius={6} color="blue" />
            <Dot at={[86, 0]} radius={6} color="coral" />
          </Group>
        )}
      </Animate>
    ),
  },
};
