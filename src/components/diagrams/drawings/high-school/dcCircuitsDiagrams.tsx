import {
  Animate,
  Arrow,
  Axes,
  Battery,
  Bulb,
  createGrid,
  createPlot,
  createRange,
  Dimension,
  Dot,
  Dots,
  Ellipse,
  Flow,
  getPoseAlong,
  getProgress,
  Group,
  interpolateNumber,
  Label,
  Meter,
  Path,
  PlotArea,
  PlotCurve,
  PlotPoint,
  type Point,
  Polyline,
  Rect,
  Resistor,
  scatterPoints,
  type Scenes,
  Switch,
  Wire,
  wrapPhase,
} from '@/components/diagrams/kit';

import { createRectangularLoop } from '../shared/createRectangularLoop';
import { vibratePoints } from '../shared/vibratePoints';

/** In volts. */
const CAR_EMF = 12;
/** In ohms. */
const CAR_INTERNAL_RESISTANCE = 0.02;
/** In amperes. */
const STARTER_CURRENT = 150;

/** In volts. */
const DIVIDER_VOLTAGE = 12;
/** Of each resistor and of the lamp, in ohms. */
const DIVIDER_RESISTANCE = 10;

/** `current` is in amperes. */
const JUNCTION_BRANCHES = [
  { y: 68, current: 2, color: 'yellow' },
  { y: 202, current: 1, color: 'link' },
] as const;
const JUNCTION_CURRENT = 3;

const EXAMPLE_CURRENT_ARROWS = [
  { from: [150, 230], to: [96, 230], label: '1.5 A', labelSide: 'below' },
  { from: [190, 178], to: [190, 214], label: '1.0 A', labelSide: 'right' },
  { from: [280, 187], to: [280, 205], label: '0.5 A', labelSide: 'right' },
] as const;

/** `crossingCount` is the number of times that the electron crosses the metal in one loop. */
const LATTICES = [
  {
    top: 44,
    label: 'Cool: few collisions',
    color: 'blue',
    amplitude: 1.5,
    collisionCount: 5,
    crossingCount: 2,
  },
  {
    top: 166,
    label: 'Hot: many collisions',
    color: 'coral',
    amplitude: 5,
    collisionCount: 17,
    crossingCount: 1,
  },
] as const;

const getTerminalVoltage = (current: number) => CAR_EMF - current * CAR_INTERNAL_RESISTANCE;

type WireSampleProps = { y: number; length: number; radius: number; label: string };

function WireSample({ y, length, radius, label }: WireSampleProps) {
  return (
    <Group at={[84, y]}>
      <Ellipse at={[0, 0]} radiusX={0.45 * radius} radiusY={radius} fill="brand" />
      <Rect from={[0, -radius]} to={[length, radius]} cornerRadius={0} fill="brand" />
      <Ellipse at={[length, 0]} radiusX={0.45 * radius} radiusY={radius} fill="yellow" />
      <Label at={[-42, 0]} text={label} color="foreground" />
    </Group>
  );
}

function VoltageDivider({ x, hasLoad }: { x: number; hasLoad: boolean }) {
  const lowerResistance = hasLoad ? DIVIDER_RESISTANCE / 2 : DIVIDER_RESISTANCE;
  const lowerVoltage = (DIVIDER_VOLTAGE * lowerResistance) / (DIVIDER_RESISTANCE + lowerResistance);
  const upperVoltage = DIVIDER_VOLTAGE - lowerVoltage;
  const splitY = interpolateNumber(224, 48, lowerVoltage / DIVIDER_VOLTAGE);
  const label = `${DIVIDER_RESISTANCE} Ω`;
  return (
    <Group at={[x, 0]}>
      <Rect from={[-54, 48]} to={[-22, splitY - 1]} tint="coral" />
      <Rect from={[-54, splitY + 1]} to={[-22, 224]} tint="yellow" />
      <Label at={[-38, (48 + splitY) / 2]} text={`${upperVoltage} V`} color="coral" />
      <Label at={[-38, (224 + splitY) / 2]} text={`${lowerVoltage} V`} color="yellow" />
      <Resistor from={[0, 48]} to={[0, 136]} color="coral" label={label} labelSide="right" />
      <Resistor from={[0, 136]} to={[0, 224]} color="yellow" label={label} labelSide="right" />
      {hasLoad && <Path d="M0 136H74M0 224H74" strokeWidth={2.5} />}
      {hasLoad && <Bulb from={[74, 136]} to={[74, 224]} brightness={0.35} />}
      <Dots points={createGrid([0, 48], [0, 224], 1, 3)} radius={4} color="foreground" />
      <Label at={[0, 30]} text={`${DIVIDER_VOLTAGE} V`} color="link" />
      <Label at={[0, 243]} text="0 V" color="link" />
    </Group>
  );
}

function Lattice({
  top,
  label,
  color,
  amplitude,
  collisionCount,
  crossingCount,
}: (typeof LATTICES)[number]) {
  const ions = createGrid([44, top + 16], [306, top + 68], 9, 3);
  const collisionXs = createRange(42, 308, collisionCount);
  const electronPath = scatterPoints([-9, top + 12], [9, top + 72], collisionCount, 4).map(
    ([offsetX, y], index): Point => [collisionXs[index] + offsetX, y],
  );
  return (
    <>
      <Label at={[20, top - 14]} side="right" text={label} color={color} />
      <Rect from={[22, top]} to={[328, top + 84]} cornerRadius={12} fill="canvas" />
      <Polyline points={electronPath} color="teal" strokeWidth={1.5} />
      <Animate>
        {(phase) => (
          <>
            <Dots points={vibratePoints(ions, amplitude, phase)} radius={6} color={color} />
            <Dot
              at={getPoseAlong(electronPath, wrapPhase(crossingCount * phase)).at}
              color="teal"
              radius={5}
            />
          </>
        )}
      </Animate>
    </>
  );
}

export const dcCircuitsDiagrams: Scenes = {
  headlights: {
    description:
      'A headlight and a starter motor are connected in parallel to a battery. When the starter switch closes, a large current flows and the headlight dims.',
    animation: { duration: 5, staticPhase: 0.7 },
    draw: () => (
      <>
        <Battery from={[50, 220]} to={[50, 64]} color="link" label="Battery" labelSide="right" />
        <Path d="M50 64H180M50 220H300" strokeWidth={2.5} />
        <Meter from={[300, 64]} to={[300, 220]} symbol="M" label="Starter" labelSide="left" />
        <Animate>
          {(phase) => {
            const isCranking = phase > 0.45;
            return (
              <>
                <Switch from={[180, 64]} to={[300, 64]} isClosed={isCranking} />
                <Bulb from={[180, 64]} to={[180, 220]} brightness={isCranking ? 0.35 : 1} />
                <Label
                  at={[180, 242]}
                  text={`Headlight: ${getTerminalVoltage(isCranking ? STARTER_CURRENT : 0)} V`}
                  color="yellow"
                  size={14}
                />
                {isCranking && (
                  <Flow
                    points={createRectangularLoop([50, 64], [300, 220])}
                    gaps={[
                      [50, 142],
                      [240, 64],
                      [300, 142],
                    ]}
                    shift={14 * phase}
                  />
                )}
                {isCranking && (
                  <Arrow
                    from={[76, 42]}
                    to={[140, 42]}
                    color="teal"
                    label={`${STARTER_CURRENT} A`}
                  />
                )}
              </>
            );
          }}
        </Animate>
      </>
    ),
  },

  junction: {
    description:
      'A current of 3 amperes splits at a junction. Two amperes pass through 5 ohms and one through 10 ohms, and they rejoin as 3 amperes.',
    animation: { duration: 4, staticPhase: 0.1 },
    draw: () => (
      <>
        <Path d="M20 135H90M260 135H330M120 68H90V202H120M230 68H260V202H230" strokeWidth={2.5} />
        <Resistor from={[120, 68]} to={[230, 68]} label="5 Ω" />
        <Resistor from={[120, 202]} to={[230, 202]} label="10 Ω" labelSide="below" />
        <Label at={[175, 100]} text="$I_1 = 2\ \mathrm{A}$" color="yellow" />
        <Label at={[175, 170]} text="$I_2 = 1\ \mathrm{A}$" color="link" />
        {[50, 300].map((x) => (
          <Label key={x} at={[x, 112]} text="$3\ \mathrm{A}$" color="teal" />
        ))}
        <Animate>
          {(phase) => (
            <>
              {[20, 260].map((x) => (
                <Flow
                  key={x}
                  points={[
                    [x, 135],
                    [x + 70, 135],
                  ]}
                  shift={2 * JUNCTION_CURRENT * phase}
                  radius={4.5}
                />
              ))}
              {JUNCTION_BRANCHES.map(({ y, current, color }) => (
                <Flow
                  key={y}
                  points={[
                    [90, 135],
                    [90, y],
                    [260, y],
                    [260, 135],
                  ]}
                  gaps={[[175, y]]}
                  shift={2 * current * phase}
                  color={color}
                  radius={4.5}
                />
              ))}
            </>
          )}
        </Animate>
        <Dots
          points={[
            [90, 135],
            [260, 135],
          ]}
          radius={6}
          color="foreground"
        />
      </>
    ),
  },

  loop: {
    description:
      'Above a loop with a battery and two resistors, a profile shows the potential: up at the battery, level along the wires, and down at each resistor to where it began.',
    animation: { duration: 7, staticPhase: 0.22 },
    draw: () => {
      const plot = createPlot({
        x: [24, 326],
        y: [0, 3],
        left: 24,
        right: 326,
        top: 36,
        bottom: 150,
      });
      // The potential changes only across the x range of the battery and of each resistor.
      const getPotential = (x: number) =>
        3 * getProgress(x, 68, 82) - getProgress(x, 144, 186) - 2 * getProgress(x, 239, 281);
      const loop = createRectangularLoop([24, 196], [326, 242]);
      return (
        <>
          <PlotArea plot={plot} getY={getPotential} color="blue" sampleCount={152} />
          <PlotCurve plot={plot} getY={getPotential} color="blue" sampleCount={152} />
          <Arrow
            from={plot.toCanvas(52, 0.1)}
            to={plot.toCanvas(52, 3)}
            color="link"
            label="$\mathcal{E}$"
            labelAt={0.5}
          />
          <Arrow
            from={plot.toCanvas(196, 3)}
            to={plot.toCanvas(196, 2.05)}
            color="coral"
            label="$IR_1$"
            labelAt={0.4}
          />
          <Arrow
            from={plot.toCanvas(290, 2)}
            to={plot.toCanvas(290, 0.05)}
            color="yellow"
            label="$IR_2$"
            labelAt={0.4}
          />
          <Battery from={[24, 196]} to={[126, 196]} color="link" />
          <Resistor from={[126, 196]} to={[204, 196]} color="coral" label="$R_1$" />
          <Resistor from={[204, 196]} to={[316, 196]} color="yellow" label="$R_2$" />
          <Wire points={[[316, 196], ...loop.slice(1)]} />
          <Animate>
            {(phase) => {
              const [x, y] = getPoseAlong(loop, phase).at;
              const isOnReturnWire = y > 197;
              return (
                <Dots
                  points={[[x, y], plot.toCanvas(x, isOnReturnWire ? 0 : getPotential(x))]}
                  radius={6}
                  color="teal"
                />
              );
            }}
          </Animate>
        </>
      );
    },
  },

  'internal-resistance': {
    description:
      'A battery is drawn as an emf in series with a small resistor. Its terminal voltage falls along a straight line from 12 volts at no current to 9 volts at 150 amperes.',
    draw: () => {
      const plot = createPlot({ x: [0, 250], y: [0, 12.5] });
      const crankingVoltage = getTerminalVoltage(STARTER_CURRENT);
      return (
        <>
          <PlotArea plot={plot} getY={() => CAR_EMF} getBaseY={getTerminalVoltage} color="coral" />
          <Axes
            plot={plot}
            xLabel="Current (A)"
            yLabel="Terminal voltage (V)"
            xTicks={[0, STARTER_CURRENT]}
            yTicks={[crankingVoltage, CAR_EMF]}
          />
          <PlotCurve plot={plot} getY={() => CAR_EMF} dash="dashed" strokeWidth={2} />
          <PlotCurve plot={plot} getY={getTerminalVoltage} color="yellow" />
          <PlotPoint plot={plot} x={STARTER_CURRENT} y={crankingVoltage} hasGuides />
          <Label at={plot.toCanvas(200, 10.4)} text="Lost: $Ir$" color="coral" />
          <Label at={plot.toCanvas(240, 12)} side="above" text="$\mathcal{E}$" color="link" />
          <Rect from={[74, 126]} to={[186, 198]} cornerRadius={10} fill="canvas" color="outline" />
          <Battery from={[84, 172]} to={[118, 172]} color="link" label="$\mathcal{E}$" />
          <Resistor from={[118, 172]} to={[182, 172]} color="coral" label="$r$" />
          <Path d="M66 172H84M182 172H194" strokeWidth={2.5} />
          <Dots
            points={[
              [66, 172],
              [194, 172],
            ]}
            radius={4}
            color="yellow"
          />
        </>
      );
    },
  },

  wires: {
    description:
      'Three wires of one metal. Doubling the length doubles the resistance. Doubling the diameter gives four times the area and a quarter of the resistance.',
    draw: () => (
      <>
        <WireSample y={62} length={116} radius={13} label="$R$" />
        <Dimension from={[84, 62]} to={[200, 62]} offset={23} label="$L$" color="link" />
        <Label at={[210, 62]} side="right" text="$A$" color="yellow" />
        <WireSample y={136} length={232} radius={13} label="$2R$" />
        <Dimension from={[84, 136]} to={[316, 136]} offset={23} label="$2L$" color="link" />
        <WireSample y={210} length={116} radius={26} label="$R/4$" />
        <Label at={[216, 198]} side="right" text="$4A$" color="yellow" />
        <Label at={[216, 222]} side="right" text="Twice as wide" />
      </>
    ),
  },

  example: {
    description:
      'A 12 volt battery with 1 ohm inside drives 1.5 amperes through 3 ohms. The current splits into 1 ampere through 6 ohms and half an ampere through 12 ohms.',
    draw: () => (
      <>
        <Rect from={[22, 78]} to={[116, 214]} cornerRadius={12} fill="canvas" />
        <Battery from={[50, 210]} to={[50, 150]} color="link" label="12 V" labelSide="right" />
        <Resistor from={[50, 150]} to={[50, 84]} color="coral" label="1 Ω" labelSide="right" />
        <Resistor from={[50, 56]} to={[200, 56]} label="3 Ω" />
        <Resistor from={[190, 56]} to={[190, 230]} label="6 Ω" labelSide="left" />
        <Resistor from={[280, 56]} to={[280, 230]} label="12 Ω" labelSide="left" />
        <Path d="M50 84V56M200 56H280M50 210V230H280" strokeWidth={2.5} />
        {EXAMPLE_CURRENT_ARROWS.map((arrow) => (
          <Arrow key={arrow.label} {...arrow} color="teal" labelAt={0.5} />
        ))}
        <Dots
          points={[
            [190, 56],
            [190, 230],
          ]}
          radius={4}
          color="foreground"
        />
      </>
    ),
  },

  mistake: {
    description:
      'Two equal resistors split 12 volts into 6 and 6. With a lamp across the lower resistor, the split becomes 8 and 4.',
    draw: () => (
      <>
        <VoltageDivider x={74} hasLoad={false} />
        <VoltageDivider x={236} hasLoad />
      </>
    ),
  },

  temperature: {
    description:
      'An electron crosses a cool metal with few collisions. In a hot metal the ions shake widely, and the electron zigzags and takes longer.',
    animation: { duration: 6, staticPhase: 0.35 },
    draw: () => LATTICES.map((lattice) => <Lattice key={lattice.label} {...lattice} />),
  },
};
