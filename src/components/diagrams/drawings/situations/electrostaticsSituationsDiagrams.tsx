import {
  Arrow,
  Ball,
  Battery,
  Callout,
  Capacitor,
  Charge,
  Circle,
  createRange,
  Dimension,
  Dots,
  Ellipse,
  Group,
  interpolatePoint,
  Label,
  Line,
  movePoint,
  type Point,
  Rect,
  type Scenes,
  Wire,
} from '@/components/diagrams/kit';

import { Cuboid } from '../shared/Cuboid';
import { PositiveDirection } from '../shared/PositiveDirection';
import { UniformField } from '../shared/UniformField';
import { WirePair } from '../shared/WirePair';

type ChargedPlateProps = { from: Point; to: Point; sign: '+' | '-' };

function ChargedPlate({ from, to, sign }: ChargedPlateProps) {
  return (
    <>
      <Line from={from} to={to} color={sign === '+' ? 'coral' : 'blue'} strokeWidth={16} />
      {createRange(0.03, 0.97, 8).map((fraction) => (
        <Charge key={fraction} at={interpolatePoint(from, to, fraction)} sign={sign} radius={7.5} />
      ))}
    </>
  );
}

export const electrostaticsSituationsDiagrams: Scenes = {
  'point-charges': {
    description:
      'Field lines E spread from a positive source charge Q. A second positive charge q, a distance r away, is pushed outward with force F. Away from the source is positive.',
    draw: () => {
      const source: Point = [100, 116];
      return (
        <>
          <PositiveDirection at={[284, 32]} />
          <Circle at={source} radius={46} tint="coral" opacity={0.6} />
          {createRange(0, 330, 12).map((angle) => (
            <Arrow
              key={angle}
              from={movePoint(source, 28, angle)}
              length={54}
              angle={angle}
              color="link"
              strokeWidth={1.5}
              label={angle === 0 ? '$E$' : ''}
            />
          ))}
          <Ball at={source} radius={22} color="coral" label="$Q$" />
          <Arrow from={[246, 116]} length={80} angle={0} color="yellow" label="$F$" labelAt={0.6} />
          <Ball at={[246, 116]} radius={14} color="coral" label="$q$" />
          <Line from={[246, 136]} to={[246, 222]} dash="dotted" strokeWidth={1.5} />
          <Dimension from={[246, 222]} to={[100, 222]} color="foreground" label="$r$" />
        </>
      );
    },
  },

  'charge-in-electric-field': {
    description:
      'A positive charge q starts from rest at a positive plate. The field E pushes it with force F across a distance d and a voltage V, and it reaches the negative plate at speed v.',
    draw: () => (
      <>
        <UniformField
          from={[54, 76]}
          to={[296, 192]}
          lineCount={2}
          arrowsAt={[0.25, 0.75]}
          strokeWidth={1.5}
        />
        <ChargedPlate from={[46, 62]} to={[46, 206]} sign="+" />
        <ChargedPlate from={[304, 62]} to={[304, 206]} sign="-" />
        <Label at={[175, 92]} text="$E$" color="link" />
        <Line from={[130, 134]} to={[226, 134]} dash="dotted" />
        <Arrow from={[72, 134]} length={60} angle={0} color="yellow" label="$F$" labelAt={0.6} />
        <Ball at={[72, 134]} radius={14} color="coral" label="$q$" />
        <Arrow from={[238, 134]} length={52} angle={0} color="teal" label="$v$" labelAt={0.5} />
        <Charge at={[226, 134]} radius={14} sign="+" />
        <Dimension from={[54, 42]} to={[296, 42]} color="yellow" label="$V$" />
        <Dimension from={[296, 228]} to={[54, 228]} label="$d$" />
      </>
    ),
  },

  'parallel-plates': {
    description:
      'Two plates of area A, a gap d apart, hold charges plus Q and minus Q at a voltage V. A uniform field E points from the positive plate to the negative one.',
    draw: () => (
      <>
        <Battery from={[52, 204]} to={[52, 88]} color="yellow" label="$V$" labelGap={4} />
        <WirePair from={[52, 88]} to={[94, 204]} />
        <Cuboid from={[94, 200]} to={[254, 208]} depth={[50, -42]} color="blue" />
        {createRange(134, 242, 4).map((x) => (
          <Arrow key={x} from={[x, 88]} to={[x, 180]} color="foreground" strokeWidth={2} />
        ))}
        <Cuboid from={[94, 84]} to={[254, 92]} depth={[50, -42]} color="coral" />
        <Label at={[188, 126]} text="$E$" color="foreground" />
        <Callout from={[104, 42]} to={[150, 64]} label="$A$" color="foreground" />
        <Label at={[220, 26]} text="$+Q$" color="coral" />
        <Label at={[176, 228]} text="$-Q$" color="blue" />
        <Dimension from={[314, 50]} to={[314, 158]} label="$d$" />
      </>
    ),
  },

  'dielectric-capacitor': {
    description:
      'A dielectric of constant kappa fills the gap d between plates with free charge Q. Its molecules line up with the field E, leaving a bound charge Q sub i of the opposite sign beside each plate.',
    draw: () => (
      <>
        <Rect from={[46, 68]} to={[284, 202]} tint="link" />
        <ChargedPlate from={[52, 60]} to={[278, 60]} sign="+" />
        <ChargedPlate from={[52, 210]} to={[278, 210]} sign="-" />
        {[74, 114, 216, 256].flatMap((x) =>
          [103, 167].map((y) => (
            <Group key={`${x},${y}`} at={[x, y]}>
              <Ellipse at={[0, 0]} radiusX={13} radiusY={26} fill="canvas" />
              <Charge at={[0, -12]} sign="-" radius={7.5} />
              <Charge at={[0, 12]} sign="+" radius={7.5} />
            </Group>
          )),
        )}
        <Arrow from={[158, 84]} to={[158, 160]} color="yellow" label="$E$" labelAt={0.5} />
        <Label at={[164, 182]} text="$\kappa$" color="foreground" />
        <Label at={[165, 34]} text="$+Q$" color="coral" />
        <Label at={[165, 238]} text="$-Q$" color="blue" />
        <Label at={[286, 88]} side="right" text="$-Q_i$" color="blue" />
        <Label at={[286, 182]} side="right" text="$+Q_i$" color="coral" />
        <Dimension from={[34, 202]} to={[34, 68]} label="$d$" />
      </>
    ),
  },

  'charged-sphere': {
    description:
      'A metal sphere of radius R at potential V carries a charge Q spread over its surface. The field E points straight outward, and is marked at a distance r from the center.',
    draw: () => {
      const center: Point = [136, 135];
      const radius = 72;
      const fieldPoint: Point = [276, 135];
      return (
        <>
          <Circle at={center} radius={radius} fill="canvas" color="muted" strokeWidth={3} />
          {createRange(18, 342, 10).map((angle) => (
            <Group key={angle}>
              <Arrow
                from={movePoint(center, radius + 8, angle)}
                length={36}
                angle={angle}
                color="yellow"
                strokeWidth={1.5}
              />
              <Charge at={movePoint(center, radius, angle)} sign="+" radius={8} />
            </Group>
          ))}
          <Dimension from={movePoint(center, radius, 144)} to={center} color="link" label="$R$" />
          <Line from={center} to={fieldPoint} dash="dashed" strokeWidth={1.5} />
          <Label at={[256, 135]} side="below" text="$r$" />
          <Arrow from={fieldPoint} length={26} angle={0} color="yellow" label="$E$" />
          <Dots points={[center, fieldPoint]} color="foreground" />
          <Label at={[136, 166]} text="$Q,\ V$" color="coral" />
        </>
      );
    },
  },

  'series-capacitors': {
    description:
      'A battery of voltage V charges capacitors C sub 1 and C sub 2 in series. Each holds the same charge Q, and their voltages V sub 1 and V sub 2 add up to V.',
    draw: () => {
      const [left, top, right, bottom] = [34, 96, 316, 208];
      const halfSpan = (right - left) / 4;
      return (
        <>
          {[left, right].map((x) => (
            <Wire
              key={x}
              points={[
                [x, top],
                [x, bottom],
              ]}
            />
          ))}
          <Battery
            from={[right, bottom]}
            to={[left, bottom]}
            color="yellow"
            label="$V$"
            labelSide="below"
          />
          {[left + halfSpan, right - halfSpan].map((x, index) => (
            <Group key={x} at={[x, top]}>
              <Capacitor
                from={[-halfSpan, 0]}
                to={[halfSpan, 0]}
                color="link"
                label={`$C_${index + 1}$`}
                labelSide="below"
              />
              <Label at={[-28, -17]} text="$+Q$" color="coral" />
              <Label at={[28, -17]} text="$-Q$" color="blue" />
              <Dimension
                from={[-48, -44]}
                to={[48, -44]}
                color="yellow"
                label={`$V_${index + 1}$`}
              />
            </Group>
          ))}
        </>
      );
    },
  },
};
