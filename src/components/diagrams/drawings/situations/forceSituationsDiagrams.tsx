import {
  AngleArc,
  Arrow,
  Block,
  Callout,
  Circle,
  cosDegrees,
  Dimension,
  Dot,
  Ground,
  Label,
  Line,
  Lines,
  movePoint,
  Person,
  type Point,
  Polygon,
  Polyline,
  Pulley,
  Rect,
  type Scenes,
} from '@/components/diagrams/kit';

import { Cuboid } from '../shared/Cuboid';
import { Incline } from '../shared/Incline';
import { PositiveDirection } from '../shared/PositiveDirection';

export const forceSituationsDiagrams: Scenes = {
  'block-on-floor': {
    description:
      'A solid block of length l, width w, height h and density rho stands on a floor. Its weight W presses down on its base, of area A.',
    draw: () => (
      <>
        <Polygon
          points={[
            [16, 212],
            [254, 212],
            [334, 132],
            [96, 132],
          ]}
          fill="canvas"
          color="outline"
          cornerRadius={6}
        />
        <Cuboid from={[96, 94]} to={[222, 180]} depth={[38, -38]} />
        <Polyline
          points={[
            [96, 180],
            [222, 180],
            [260, 142],
          ]}
          color="teal"
          strokeWidth={4}
        />
        <Callout from={[272, 228]} to={[224, 183]} label="Base $A$" color="teal" />
        <Dimension from={[134, 56]} to={[260, 56]} offset={13} label="$l$" />
        <Dimension from={[96, 94]} to={[134, 56]} offset={13} label="$w$" />
        <Dimension from={[260, 56]} to={[260, 142]} offset={15} label="$h$" />
        <Label at={[159, 118]} text="$m,\ \rho$" color="onBrand" />
        <Arrow from={[159, 142]} length={88} angle={-90} color="coral" label="$W$" />
      </>
    ),
  },

  'block-on-incline': {
    description:
      'A block slides a distance s down a slope of angle theta and loses height h. Weight W pulls down, the normal force N pushes out of the slope and friction f points up the slope. Down the slope is positive.',
    draw: () => {
      const foot: Point = [36, 244];
      const slope = 31;
      const top = movePoint(foot, 300, slope);
      const contact = movePoint(foot, 246, slope);
      const center = movePoint(contact, 21, slope + 90);
      const weight = 76;
      const normalForce = weight * cosDegrees(slope);
      const frictionCoefficient = 0.45;
      return (
        <>
          <Incline foot={foot} top={top} />
          <AngleArc at={foot} angles={[0, slope]} radius={48} label="$\theta$" />
          <Line from={contact} to={[310, contact[1]]} dash="dotted" strokeWidth={1.5} />
          <Dimension from={[310, contact[1]]} to={[310, foot[1]]} label="$h$" />
          <Dimension from={foot} to={contact} offset={21} color="link" label="$s$" />
          <Block at={center} angle={slope} />
          <Arrow from={center} length={weight} angle={-90} color="coral" label="$W$" />
          <Arrow from={center} length={normalForce} angle={slope + 90} color="blue" label="$N$" />
          <Arrow
            from={movePoint(center, 28, slope)}
            length={frictionCoefficient * normalForce}
            angle={slope}
            color="teal"
            label="$f$"
          />
          <Dot at={center} color="onBrand" />
          <Arrow
            from={[166, 72]}
            length={58}
            angle={slope + 180}
            color="yellow"
            label="$a$"
            labelAt={0.5}
            labelSide="above-left"
          />
          <PositiveDirection at={[66, 30]} angle={slope + 180} />
        </>
      );
    },
  },

  elevator: {
    description:
      'A person of mass m stands on a scale in an elevator with upward acceleration a. The scale pushes up with a force N that is larger than the weight W. Up is positive.',
    draw: () => (
      <>
        <PositiveDirection at={[28, 70]} angle={90} />
        <Lines
          lines={[92, 258].map((x) => [
            [x, 16],
            [x, 254],
          ])}
          dash="dashed"
          strokeWidth={1.5}
        />
        <Line from={[175, 16]} to={[175, 54]} color="muted" strokeWidth={4} />
        <Rect
          from={[102, 54]}
          to={[248, 240]}
          cornerRadius={8}
          fill="canvas"
          color="muted"
          strokeWidth={2.5}
        />
        <Block at={[175, 231]} width={70} height={14} />
        <Person at={[175, 224]} scale={1.9} stride={0.3} />
        <Label at={[175, 100]} side="above" text="$m$" color="link" />
        <Arrow from={[222, 214]} length={104} angle={90} color="blue" label="$N$" />
        <Arrow
          from={[128, 138]}
          length={76}
          angle={-90}
          color="coral"
          label="$W$"
          labelAt={0}
          labelSide="above"
        />
        <Arrow from={[296, 180]} length={64} angle={90} color="yellow" label="$a$" />
      </>
    ),
  },

  pulley: {
    description:
      'A string over a pulley holds a heavier mass m sub 1 and a lighter mass m sub 2. The tension T pulls up on both. The heavier one accelerates down at a, and the lighter one up.',
    draw: () => (
      <>
        <Ground from={[235, 22]} to={[115, 22]} />
        <Pulley at={[175, 74]} radius={38} />
        <Line from={[175, 22]} to={[175, 74]} color="muted" strokeWidth={4} />
        <Line from={[137, 74]} to={[137, 200]} color="muted" />
        <Line from={[213, 74]} to={[213, 170]} color="muted" />
        <Arrow from={[137, 196]} length={50} angle={90} color="blue" label="$T$" labelAt={0.6} />
        <Arrow
          from={[213, 164]}
          length={50}
          angle={90}
          color="blue"
          label="$T$"
          labelAt={0.6}
          labelSide="right"
        />
        <Block at={[137, 222]} width={62} height={54} label="$m_1$" />
        <Block at={[213, 182]} width={44} height={38} label="$m_2$" />
        <Arrow
          from={[80, 194]}
          length={54}
          angle={-90}
          color="yellow"
          label="$a$"
          labelAt={0.5}
          labelSide="left"
        />
        <Arrow
          from={[266, 208]}
          length={54}
          angle={90}
          color="yellow"
          label="$a$"
          labelAt={0.5}
          labelSide="right"
        />
      </>
    ),
  },

  'table-pulley': {
    description:
      'A hanging mass m sub 2 drags a block m sub 1 across a table by a string over a pulley. Tension T pulls on both, friction f holds the block back, and both have acceleration a.',
    draw: () => (
      <>
        <Rect from={[40, 118]} to={[52, 250]} fill="canvas" color="outline" />
        <Rect from={[190, 118]} to={[202, 250]} fill="canvas" color="outline" />
        <Line from={[222, 117]} to={[258, 106]} color="muted" strokeWidth={5} />
        <Rect from={[22, 110]} to={[228, 124]} fill="canvas" color="outline" />
        <Pulley at={[258, 106]} radius={20} />
        <Line from={[130, 86]} to={[258, 86]} color="muted" />
        <Line from={[278, 106]} to={[278, 200]} color="muted" />
        <Arrow from={[140, 86]} length={52} angle={0} color="blue" label="$T$" labelAt={0.7} />
        <Arrow
          from={[278, 198]}
          length={52}
          angle={90}
          color="blue"
          label="$T$"
          labelAt={0.7}
          labelSide="right"
        />
        <Arrow
          from={[76, 100]}
          length={32}
          angle={180}
          color="teal"
          label="$f$"
          labelAt={0.7}
          labelSide="above"
        />
        <Block at={[108, 86]} width={66} height={46} label="$m_1$" />
        <Block at={[278, 218]} width={46} height={42} label="$m_2$" />
        <Arrow from={[86, 44]} length={46} angle={0} color="yellow" label="$a$" labelAt={0.5} />
        <Arrow
          from={[320, 200]}
          length={46}
          angle={-90}
          color="yellow"
          label="$a$"
          labelAt={0}
          labelSide="above"
        />
      </>
    ),
  },

  'pushed-crate': {
    description:
      'A person pushes a crate of mass m across a floor with force F, against friction f. The floor pushes up with N. The crate has acceleration a over a distance s. Forward is positive.',
    draw: () => (
      <>
        <PositiveDirection at={[24, 36]} />
        <Ground from={[18, 190]} to={[332, 190]} />
        <Person at={[54, 190]} scale={1.7} angle={-16} armAngle={0} stride={0.9} />
        <Rect
          from={[254, 116]}
          to={[328, 189]}
          cornerRadius={7}
          color="link"
          dash="dashed"
          opacity={0.6}
        />
        <Arrow from={[143, 118]} length={62} angle={90} color="blue" label="$N$" />
        <Arrow from={[180, 140]} length={62} angle={0} color="coral" label="$F$" labelAt={0.5} />
        <Block at={[143, 152]} width={74} height={74} label="$m$" />
        <Arrow from={[143, 208]} length={36} angle={180} color="teal" label="$f$" />
        <Arrow from={[222, 76]} length={58} angle={0} color="yellow" label="$a$" labelAt={0.5} />
        <Dimension from={[291, 230]} to={[143, 230]} color="link" label="$s$" />
      </>
    ),
  },

  'stretched-wire': {
    description:
      'A wire of original length L sub 0 hangs beside the same wire carrying a mass m. The force F stretches it by delta L. A magnified cross section shows its diameter d and area A.',
    draw: () => (
      <>
        <Ground from={[214, 26]} to={[40, 26]} />
        <Lines
          lines={[82, 166].map((x) => [
            [x, 27],
            [x, 130],
          ])}
          color="link"
          strokeWidth={4}
        />
        <Line from={[166, 130]} to={[166, 168]} color="yellow" strokeWidth={4} />
        <Line from={[82, 130]} to={[166, 130]} dash="dotted" strokeWidth={1.5} />
        <Dimension from={[62, 130]} to={[62, 26]} color="link" label="$L_0$" />
        <Dimension from={[126, 168]} to={[126, 130]} color="yellow" label="$\Delta L$" />
        <Arrow from={[166, 206]} length={44} angle={-90} color="coral" label="$F$" labelAt={0.6} />
        <Block at={[166, 188]} label="$m$" />
        <Line from={[168, 84]} to={[262, 56]} strokeWidth={1} />
        <Line from={[168, 88]} to={[262, 116]} strokeWidth={1} />
        <Circle at={[272, 86]} radius={32} fill="panel" tint="link" color="link" />
        <Label at={[272, 86]} text="$A$" color="link" />
        <Dimension from={[304, 134]} to={[240, 134]} label="$d$" />
      </>
    ),
  },

  'angled-pull': {
    description:
      'A force F pulls a crate of mass m at an angle theta above the floor. Its forward part, F sub x, acts against friction f, and the floor pushes up with N. The crate moves a distance s. Forward is positive.',
    draw: () => {
      const hook: Point = [160, 146];
      const pullAngle = 34;
      const tip = movePoint(hook, 136, pullAngle);
      return (
        <>
          <PositiveDirection at={[24, 36]} />
          <Ground from={[18, 190]} to={[332, 190]} />
          <Line from={tip} to={[tip[0], hook[1]]} dash="dotted" strokeWidth={1.5} />
          <AngleArc at={hook} angles={[0, pullAngle]} radius={46} label="$\theta$" />
          <Arrow from={hook} to={[tip[0], hook[1]]} color="coral" dash="dashed" label="$F_x$" />
          <Arrow from={hook} to={tip} color="coral" label="$F$" />
          <Arrow from={[123, 118]} length={54} angle={90} color="blue" label="$N$" />
          <Arrow from={[86, 176]} length={42} angle={180} color="teal" label="$f$" />
          <Block at={[123, 152]} width={74} height={74} label="$m$" />
          <Dimension from={[300, 224]} to={[123, 224]} color="link" label="$s$" />
        </>
      );
    },
  },

  'block-up-incline': {
    description:
      'A force F pushes a block a distance s up a slope of angle theta, and it gains height h. Its weight pulls down, the normal force N pushes out of the slope and friction f points down the slope. Up the slope is positive.',
    draw: () => {
      const foot: Point = [24, 244];
      const slope = 29;
      const [start, end, top] = [140, 290, 310].map((length) => movePoint(foot, length, slope));
      const center = movePoint(start, 21, slope + 90);
      const weight = 64;
      const normalForce = weight * cosDegrees(slope);
      return (
        <>
          <Incline foot={foot} top={top} />
          <AngleArc at={foot} angles={[0, slope]} radius={48} label="$\theta$" />
          <Line from={start} to={[310, start[1]]} dash="dotted" strokeWidth={1.5} />
          <Line from={end} to={[310, end[1]]} dash="dotted" strokeWidth={1.5} />
          <Dimension from={[310, end[1]]} to={[310, start[1]]} label="$h$" />
          <Dimension from={end} to={start} offset={12} color="link" label="$s$" />
          <Block at={center} angle={slope} />
          <Arrow
            from={center}
            length={weight}
            angle={-90}
            color="coral"
            label="$mg$"
            labelSide="right"
          />
          <Arrow from={center} length={normalForce} angle={slope + 90} color="blue" label="$N$" />
          <Arrow
            from={movePoint(center, 28, slope)}
            length={72}
            angle={slope}
            color="yellow"
            label="$F$"
          />
          <Arrow
            from={movePoint(center, -28, slope)}
            length={26}
            angle={slope + 180}
            color="teal"
            label="$f$"
          />
          <Dot at={center} color="onBrand" />
          <PositiveDirection at={[30, 56]} angle={slope} />
        </>
      );
    },
  },

  'incline-pulley': {
    description:
      'A hanging mass m sub 2 pulls a block m sub 1 up a slope of angle theta by a string over a pulley at the top. Tension T pulls on both, and friction f points down the slope. The acceleration a is positive when the block moves up the slope.',
    draw: () => {
      const foot: Point = [24, 244];
      const slope = 34;
      const pulleyRadius = 20;
      const top = movePoint(foot, 256, slope);
      const pulley = movePoint(top, 30, slope);
      // The block's center is one pulley radius above the slope, so the string is parallel to it.
      const getStringPoint = (contact: Point) => movePoint(contact, pulleyRadius, slope + 90);
      const block = getStringPoint(movePoint(foot, 140, slope));
      const hook: Point = [pulley[0] + pulleyRadius, 184];
      return (
        <>
          <Line from={top} to={pulley} color="muted" strokeWidth={5} />
          <Incline foot={foot} top={top} />
          <AngleArc at={foot} angles={[0, slope]} radius={48} label="$\theta$" />
          <Pulley at={pulley} radius={pulleyRadius} />
          <Line from={block} to={getStringPoint(pulley)} color="muted" />
          <Line from={[hook[0], pulley[1]]} to={hook} color="muted" />
          <Arrow
            from={movePoint(block, 28, slope)}
            length={52}
            angle={slope}
            color="blue"
            label="$T$"
            labelAt={0.7}
          />
          <Arrow
            from={hook}
            length={52}
            angle={90}
            color="blue"
            label="$T$"
            labelAt={0.7}
            labelSide="right"
          />
          <Arrow
            from={movePoint(block, -28, slope)}
            length={26}
            angle={slope + 180}
            color="teal"
            label="$f$"
          />
          <Block at={block} height={38} angle={slope} label="$m_1$" />
          <Block at={movePoint(hook, 21, -90)} width={46} height={42} label="$m_2$" />
          <Arrow
            from={[86, 128]}
            length={46}
            angle={slope}
            color="yellow"
            label="$a$"
            labelAt={0.5}
          />
          <Arrow
            from={[322, 186]}
            length={46}
            angle={-90}
            color="yellow"
            label="$a$"
            labelAt={0}
            labelSide="above"
          />
        </>
      );
    },
  },
};
