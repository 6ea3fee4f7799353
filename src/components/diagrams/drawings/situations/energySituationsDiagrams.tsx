import {
  Arrow,
  Ball,
  Block,
  Curve,
  Dimension,
  getEasedProgress,
  Ground,
  Group,
  interpolateNumber,
  Label,
  Line,
  Lines,
  movePoint,
  Person,
  type Point,
  Polyline,
  Pulley,
  Rect,
  sampleArc,
  type Scenes,
  Spring,
} from '@/components/diagrams/kit';

import { CoasterCar } from '../shared/CoasterCar';
import { Incline } from '../shared/Incline';

export const energySituationsDiagrams: Scenes = {
  'ramp-as-machine': {
    description:
      'A load of mass m is pushed up a ramp of length L and height h. The push F along the ramp is smaller than the weight F sub g.',
    draw: () => {
      const foot: Point = [52, 244];
      const slope = 28;
      const top = movePoint(foot, 274, slope);
      const center = movePoint(movePoint(foot, 172, slope), 21, slope + 90);
      return (
        <>
          <Incline foot={foot} top={top} />
          <Lines
            lines={[foot, top].map((point) => [point, movePoint(point, 70, slope + 90)])}
            dash="dotted"
            strokeWidth={1.5}
          />
          <Dimension from={foot} to={top} offset={70} color="link" label="$L$" />
          <Dimension from={top} to={[top[0], foot[1]]} offset={16} color="link" label="$h$" />
          <Person at={movePoint(foot, 104, slope)} angle={-10} armAngle={10} stride={0.8} />
          <Arrow
            from={movePoint(center, 20, -90)}
            length={68}
            angle={-90}
            color="coral"
            label="$F_g$"
            labelAt={0.6}
          />
          <Arrow
            from={movePoint(center, 28, slope)}
            length={42}
            angle={slope}
            color="blue"
            label="$F$"
          />
          <Block at={center} angle={slope} label="$m$" />
        </>
      );
    },
  },

  'roller-coaster': {
    description:
      'A roller coaster car leaves a hilltop of height h sub 1 at speed u, and crosses a lower hill of height h sub 2 at a greater speed v. Both heights are measured from the same level.',
    draw: () => {
      const groundY = 240;
      const extrema: Point[] = [
        [-40, 190],
        [66, 82],
        [178, 220],
        [256, 166],
        [350, 226],
      ];
      const getTrackPoint = (x: number): Point => {
        const index = extrema.findIndex(([extremumX]) => extremumX > x);
        const [[startX, startY], [endX, endY]] = extrema.slice(index - 1);
        return [x, interpolateNumber(startY, endY, getEasedProgress(x, startX, endX))];
      };
      return (
        <>
          <Lines
            lines={[22, 40, 114, 134, 154, 178, 202, 224, 304, 326].map((x) => [
              getTrackPoint(x),
              [x, groundY],
            ])}
            strokeWidth={1.5}
            opacity={0.45}
          />
          <Ground from={[16, groundY]} to={[334, groundY]} />
          <Curve getPoint={getTrackPoint} range={[18, 332]} color="muted" strokeWidth={4} />
          <Dimension from={extrema[1]} to={[66, groundY]} color="blue" label="$h_1$" />
          <Dimension from={extrema[3]} to={[256, groundY]} color="blue" label="$h_2$" />
          {[
            { at: extrema[1], length: 30, label: '$u$' },
            { at: extrema[3], length: 56, label: '$v$' },
          ].map(({ at, length, label }) => (
            <Group key={label} at={at}>
              <Arrow
                from={[22, -16]}
                length={length}
                angle={0}
                color="teal"
                label={label}
                labelAt={0.6}
              />
              <CoasterCar at={[0, 3]} angle={0} scale={1.4} />
              <Label at={[0, -16]} text="$m$" color="onBrand" />
            </Group>
          ))}
        </>
      );
    },
  },

  'spring-launch': {
    description:
      'A spring of constant k, compressed by x, fires a mass m along a level track at speed v sub 0. The track curves up. The mass passes height h at speed v and stops at height H.',
    draw: () => {
      const bendCenter: Point = [150, 62];
      const [passing, highest] = [-50, -8].map((angle) => movePoint(bendCenter, 132, angle));
      return (
        <>
          <Ground from={[24, 156]} to={[24, 210]} />
          <Polyline
            points={[[24, 210], ...sampleArc(bendCenter, 148, [-90, 8])]}
            color="muted"
            strokeWidth={3}
          />
          <Lines
            lines={[
              [
                [150, 194],
                [318, 194],
              ],
              [highest, [318, highest[1]]],
              [passing, [278, passing[1]]],
              [
                [112, 200],
                [112, 226],
              ],
            ]}
            dash="dotted"
            strokeWidth={1.5}
          />
          <Spring from={[24, 194]} to={[72, 194]} turnCount={5} color="link" />
          <Label at={[48, 182]} side="above" text="$k$" color="link" />
          <Arrow from={[108, 166]} length={58} angle={0} color="teal" label="$v_0$" labelAt={0.5} />
          <Ball at={[86, 194]} radius={14} color="brand" label="$m$" />
          <Arrow
            from={movePoint(passing, 14, 40)}
            length={30}
            angle={40}
            color="teal"
            label="$v$"
            labelAt={0.6}
          />
          <Ball at={passing} radius={14} color="brand" opacity={0.7} />
          <Ball at={highest} radius={14} color="brand" opacity={0.5} />
          <Dimension from={[112, 226]} to={[72, 226]} color="link" label="$x$" />
          <Dimension from={[278, passing[1]]} to={[278, 194]} color="blue" label="$h$" />
          <Dimension
            from={[314, highest[1]]}
            to={[314, 194]}
            color="blue"
            label="$H$"
            labelGap={5}
          />
        </>
      );
    },
  },

  'work-energy-power': {
    description:
      'A motor with useful power P winds up a cable that pulls with force F. It lifts a mass m from rest through a height h in a time t, and the mass reaches speed v.',
    draw: () => (
      <>
        <Ground from={[24, 244]} to={[326, 244]} />
        <Polyline
          points={[
            [130, 244],
            [130, 40],
            [196, 40],
          ]}
          strokeWidth={5}
        />
        <Line from={[130, 86]} to={[170, 40]} strokeWidth={3} />
        <Line from={[70, 204]} to={[116, 35]} color="muted" />
        <Line from={[130, 25]} to={[196, 25]} color="muted" />
        <Line from={[211, 40]} to={[211, 116]} color="muted" />
        <Pulley at={[130, 40]} radius={15} />
        <Pulley at={[196, 40]} radius={15} />
        <Pulley at={[82, 206]} radius={13} />
        <Block at={[72, 225]} width={66} height={36} fill="yellow" label="$P$" />
        <Rect
          from={[183, 203]}
          to={[239, 243]}
          cornerRadius={7}
          color="link"
          dash="dashed"
          opacity={0.6}
        />
        <Arrow
          from={[211, 112]}
          length={46}
          angle={90}
          color="blue"
          label="$F$"
          labelAt={0.5}
          labelSide="right"
        />
        <Block at={[211, 130]} label="$m$" />
        <Arrow from={[166, 154]} length={48} angle={90} color="teal" label="$v$" labelAt={0.4} />
        <Dimension from={[256, 130]} to={[256, 223]} color="link" label="$h$ in time $t$" />
      </>
    ),
  },
};
