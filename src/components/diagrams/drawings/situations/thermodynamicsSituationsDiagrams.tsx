import {
  Arrow,
  Block,
  Callout,
  Circle,
  type ColorToken,
  createGrid,
  CurvedArrow,
  Dot,
  Dots,
  Flame,
  Group,
  Label,
  Line,
  Lines,
  movePoint,
  Path,
  type Point,
  Rect,
  type Scenes,
  Thermometer,
  Wave,
} from '@/components/diagrams/kit';

import { GasCylinder } from '../shared/GasCylinder';
import { GOLDEN_ANGLE } from '../shared/goldenAngle';
import { jitterPoints } from '../shared/jitterPoints';
import { PressureGauge } from '../shared/PressureGauge';

const TANK_STATES = [
  { x: 84, needleAngle: 150, color: 'blue' },
  { x: 266, needleAngle: 35, color: 'coral' },
] as const;

type PistonStateProps = { x: number; pistonY: number; color: ColorToken; label: string };

function PistonState({ x, pistonY, color, label }: PistonStateProps) {
  return (
    <Group at={[x, 0]}>
      <GasCylinder
        at={[0, 198]}
        angle={90}
        length={142}
        radius={48}
        gasLength={198 - pistonY}
        color={color}
      />
      <Line from={[0, pistonY - 10]} to={[0, pistonY - 40]} color="brand" strokeWidth={8} />
      <Label at={[0, 246]} text={label} color={color} />
    </Group>
  );
}

/** In an engine. `width` is proportional to energy: the hot-side heat is the sum of the other two. */
const ENERGY_FLOWS = [
  { from: [160, 60], to: [160, 100], width: 10, color: 'coral', label: '$Q_h$', side: 'left' },
  { from: [160, 172], to: [160, 212], width: 6, color: 'blue', label: '$Q_c$', side: 'left' },
  { from: [198, 136], to: [290, 136], width: 4, color: 'yellow', label: '$W$', side: 'above' },
] as const;

const HOUSE_OUTLINE = 'M0 24L14 36H10V48H3V39H-3V48H-10V36H-14Z';

/** An engine between a fire and cooling water or, with `isReversed`, a pump that heats a house. */
function HeatEngine({ name, isReversed = false }: { name: string; isReversed?: boolean }) {
  return (
    <>
      <Block at={[160, 36]} width={210} height={38} fill="coral" label="$T_h$" />
      <Block at={[160, 235]} width={210} height={38} fill="blue" label="$T_c$" />
      {[84, 236].map((x) => (
        <Group key={x} at={[x, 0]}>
          {isReversed ? (
            <Path d={HOUSE_OUTLINE} fill="canvas" />
          ) : (
            <Flame at={[0, 49]} scale={0.85} color="yellow" />
          )}
          {[230, 240].map((y) => (
            <Wave
              key={y}
              from={[-16, y]}
              to={[16, y]}
              amplitude={2}
              wavelength={16}
              color="canvas"
              strokeWidth={2}
            />
          ))}
        </Group>
      ))}
      {ENERGY_FLOWS.map(({ from, to, width, color, label, side }) => (
        <Arrow
          key={label}
          from={isReversed ? to : from}
          to={isReversed ? from : to}
          strokeWidth={width}
          color={color}
          label={label}
          labelAt={0.5}
          labelSide={side}
          labelGap={8 + 1.5 * width}
        />
      ))}
      <Dot at={[160, 136]} radius={33} color="brand" />
      <Label at={[160, 136]} text={name} color="onBrand" />
      <CurvedArrow
        at={[160, 136]}
        radius={46}
        angles={isReversed ? [145, 215] : [215, 145]}
        color="link"
      />
    </>
  );
}

/** An empty box with a pressure gauge and a thermometer. */
function GasBox() {
  return (
    <>
      <PressureGauge at={[144, 84]} label="$P$" />
      <Rect
        from={[30, 84]}
        to={[258, 230]}
        cornerRadius={10}
        fill="canvas"
        color="muted"
        strokeWidth={2.5}
      />
      <Label at={[144, 248]} text="$V,\ n$" color="foreground" />
      <Thermometer at={[298, 216]} height={132} level={0.6} />
      <Label at={[298, 66]} text="$T$" color="coral" />
    </>
  );
}

export const thermodynamicsSituationsDiagrams: Scenes = {
  'ideal-gas': {
    description:
      'Molecules fly in all directions in a box of volume V that holds an amount n of gas. A gauge reads the pressure P and a thermometer the temperature T. One molecule, of mass m sub 0, moves at the root-mean-square speed.',
    draw: () => {
      const isClearOfLabels = ([x, y]: Point) => Math.abs(x - 144) > 60 || Math.abs(y - 158) > 20;
      const molecules = jitterPoints(createGrid([62, 114], [226, 202], 5, 3), [8, 8]).filter(
        isClearOfLabels,
      );
      return (
        <>
          <GasBox />
          <Lines
            lines={molecules.map((point, index) => [
              point,
              movePoint(point, 16, GOLDEN_ANGLE * index),
            ])}
            color="link"
            opacity={0.4}
            strokeWidth={3}
          />
          <Dots points={molecules} radius={4.5} />
          <Arrow
            from={[124, 162]}
            length={38}
            angle={8}
            color="teal"
            label="$v_\mathrm{rms}$"
            labelGap={4}
          />
          <Dot at={[124, 162]} radius={6} color="teal" />
          <Label at={[120, 162]} side="left" text="$m_0$" color="teal" />
        </>
      );
    },
  },

  'van-der-waals-gas': {
    description:
      'Molecules crowd a box of volume V that holds an amount n of gas at pressure P and temperature T. Two of them attract each other, which the constant a measures. A dashed ring around another marks the volume that it excludes, which b measures.',
    draw: () => {
      const radius = 10;
      const outerRows = jitterPoints(createGrid([56, 106], [232, 208], 5, 2), [9, 5]);
      const pair: Point[] = [
        [58, 162],
        [136, 162],
      ];
      const excludedCenter: Point = [196, 157];
      return (
        <>
          <GasBox />
          <Dots points={outerRows} radius={radius} />
          <Arrow from={pair[0]} length={35} angle={0} color="teal" />
          <Arrow from={pair[1]} length={35} angle={180} color="teal" />
          <Dots points={pair} radius={radius} color="teal" />
          <Label at={[97, 144]} text="$a$" color="teal" />
          <Circle
            at={excludedCenter}
            radius={2 * radius}
            tint="yellow"
            color="yellow"
            dash="dashed"
          />
          <Dot at={excludedCenter} radius={radius} color="yellow" />
          <Label at={excludedCenter} side="right" gap={2 * radius + 8} text="$b$" color="yellow" />
        </>
      );
    },
  },

  'gas-heated-in-tank': {
    description:
      'A sealed tank of fixed volume V holds gas at pressure P sub 1 and temperature T sub 1. A flame adds heat Q, and the gauge climbs to P sub 2 as the gas warms to T sub 2.',
    draw: () => (
      <>
        {TANK_STATES.map(({ x, needleAngle, color }, index) => (
          <Group key={x} at={[x, 0]}>
            <PressureGauge at={[0, 78]} needleAngle={needleAngle} label={`$P_${index + 1}$`} />
            <Rect
              from={[-52, 78]}
              to={[52, 198]}
              cornerRadius={26}
              tint={color}
              color="muted"
              strokeWidth={4}
            />
            <Dots
              points={jitterPoints(createGrid([-32, 98], [32, 178], 4, 5), [7, 7])}
              color={color}
            />
            <Label at={[0, 246]} text={`$V,\\ T_${index + 1}$`} color={color} />
          </Group>
        ))}
        <Arrow from={[152, 138]} to={[198, 138]} color="muted" strokeWidth={2} />
        <Flame at={[266, 231]} />
        <Label at={[280, 218]} side="right" text="$Q$" color="coral" />
      </>
    ),
  },

  'gas-under-piston': {
    description:
      'Gas under a free piston stays at pressure P. Heat Q goes in, and the gas expands from V sub 1 at T sub 1 to V sub 2 at T sub 2, doing work W. Heat in and work out are positive.',
    draw: () => (
      <>
        <PistonState x={80} pistonY={138} color="blue" label="$P,\ V_1,\ T_1$" />
        <PistonState x={252} pistonY={84} color="coral" label="$P,\ V_2,\ T_2$" />
        <Arrow from={[144, 138]} to={[188, 138]} color="muted" strokeWidth={2} />
        <Arrow from={[320, 138]} to={[320, 84]} color="yellow" label="$W$" />
        <Flame at={[252, 231]} />
        <Label at={[266, 218]} side="right" text="$Q$" color="coral" />
      </>
    ),
  },

  'adiabatic-compression': {
    description:
      'A piston squeezes gas in an insulated cylinder from pressure P sub 1, volume V sub 1 and temperature T sub 1 to a smaller volume V sub 2, with higher pressure P sub 2 and temperature T sub 2. The work W done by the gas is negative.',
    draw: () => (
      <>
        {[84, 266].map((x) => (
          <Path
            key={x}
            at={[x, 0]}
            d="M-56 62V194Q-56 206 -44 206H44Q56 206 56 194V62"
            color="yellow"
            strokeWidth={12}
            opacity={0.3}
          />
        ))}
        <PistonState x={84} pistonY={84} color="blue" label="$P_1,\ V_1,\ T_1$" />
        <PistonState x={266} pistonY={152} color="coral" label="$P_2,\ V_2,\ T_2$" />
        <Arrow from={[156, 138]} to={[194, 138]} color="muted" strokeWidth={2} />
        <Arrow
          from={[266, 46]}
          to={[266, 102]}
          color="yellow"
          label="$W < 0$"
          labelAt={0}
          labelSide="above"
        />
        <Callout from={[144, 36]} to={[140, 62]} label="Insulation" />
      </>
    ),
  },

  'heat-engine': {
    description:
      'An engine takes heat Q sub h from a hot reservoir at T sub h, puts out work W and rejects heat Q sub c to a cold reservoir at T sub c.',
    draw: () => <HeatEngine name="Engine" />,
  },

  'heat-pump': {
    description:
      'Work W drives a pump that takes heat Q sub c from the cold side at T sub c and delivers a larger heat Q sub h to the warm side at T sub h.',
    draw: () => <HeatEngine name="Pump" isReversed />,
  },
};
