import {
  Animate,
  Arrow,
  Axes,
  Battery,
  Bulb,
  Capacitor,
  cosDegrees,
  createChargeField,
  createGrid,
  createPlot,
  createRange,
  Dimension,
  Dot,
  Ellipse,
  FieldLines,
  Flow,
  getLoopOpacity,
  getProgress,
  getStageIndex,
  Group,
  Label,
  Line,
  Lines,
  movePoint,
  Path,
  PlotCurve,
  PlotPoint,
  type Point,
  Polygon,
  Rect,
  type Scenes,
  sinDegrees,
  Switch,
  Wire,
} from '@/components/diagrams/kit';

import { createRectangularLoop } from '../shared/createRectangularLoop';
import { GOLDEN_ANGLE } from '../shared/goldenAngle';

const PLATE_THICKNESS = 16;
const FLASH_PHASE = 0.8;
/** The reciprocals of the two RC time constants, per unit of phase. */
const CHARGE_RATE = 5;
const DISCHARGE_RATE = 22;
/** In volts. */
const BATTERY_VOLTAGES = [3, 6, 9];
/** Below 1, because thermal motion keeps molecules from aligning fully. */
const MAX_ALIGNMENT = 0.93;

type PlatesProps = { at: Point; width: number; gap: number; chargeCount: number };

/** Horizontal plates with the positive one on top, and one field line for each charge. */
function Plates({ at, width, gap, chargeCount }: PlatesProps) {
  const halfWidth = width / 2;
  const halfGap = gap / 2;
  const signY = halfGap + PLATE_THICKNESS / 2;
  const outermostX = halfWidth - halfWidth / chargeCount;
  const chargeXs = createRange(-outermostX, outermostX, chargeCount);
  const getSignsPath = (x: number) => `M${x - 4} ${-signY}h8m-4 -4v8M${x - 4} ${signY}h8`;
  const getFieldLinePath = (x: number) =>
    `M${x} ${2 - halfGap}v${gap - 4}M${x - 3.5} -2l3.5 5l3.5 -5`;
  return (
    <Group at={at}>
      <Rect
        from={[-halfWidth, -halfGap - PLATE_THICKNESS]}
        to={[halfWidth, -halfGap]}
        fill="coral"
      />
      <Rect from={[-halfWidth, halfGap]} to={[halfWidth, halfGap + PLATE_THICKNESS]} fill="blue" />
      <Path d={chargeXs.map(getSignsPath).join('')} color="canvas" />
      <Path d={chargeXs.map(getFieldLinePath).join('')} color="link" strokeWidth={1.5} />
    </Group>
  );
}

function PolarMolecule({ at, angle }: { at: Point; angle: number }) {
  return (
    <Group at={at} angle={angle}>
      <Dot at={[7, 0]} radius={7.5} color="coral" />
      <Dot at={[-7, 0]} radius={7.5} color="blue" />
      <Path d="M4 0H10M7 -3V3M-7 -3V3" color="canvas" strokeWidth={1.5} />
    </Group>
  );
}

/** From -180 to 180 degrees, without a visible pattern across indexes. */
const getInitialTilt = (index: number) => ((index * GOLDEN_ANGLE) % 360) - 180;

export const capacitorsDiagrams: Scenes = {
  flash: {
    description:
      'A battery slowly fills a capacitor with energy. Then a switch connects the capacitor to a flash lamp, which empties it in an instant.',
    animation: { duration: 5, staticPhase: 0.81 },
    draw: () => (
      <>
        <Battery from={[44, 186]} to={[44, 52]} color="teal" label="Battery" labelSide="right" />
        <Capacitor
          from={[172, 52]}
          to={[172, 186]}
          color="link"
          label="Capacitor"
          labelSide="right"
        />
        <Wire
          points={[
            [44, 186],
            [304, 186],
          ]}
        />
        <Rect from={[44, 208]} to={[304, 228]} fill="canvas" />
        <Label at={[175, 245]} text="Energy in the capacitor" color="yellow" />
        <Animate>
          {(phase) => {
            const isFiring = phase > FLASH_PHASE;
            const chargedFraction = 1 - Math.exp(-CHARGE_RATE * Math.min(phase, FLASH_PHASE));
            const remainingFraction = Math.exp(-DISCHARGE_RATE * Math.max(phase - FLASH_PHASE, 0));
            const charge = chargedFraction * remainingFraction;
            return (
              <>
                <Switch from={[44, 52]} to={[172, 52]} isClosed={!isFiring} />
                <Switch from={[172, 52]} to={[304, 52]} isClosed={isFiring} />
                <Bulb
                  from={[304, 52]}
                  to={[304, 186]}
                  brightness={isFiring ? remainingFraction : 0}
                />
                {!isFiring && (
                  <Flow
                    points={createRectangularLoop([44, 52], [172, 186])}
                    gaps={[
                      [44, 119],
                      [108, 52],
                      [172, 119],
                    ]}
                    shift={5 * charge}
                  />
                )}
                <Rect from={[44, 208]} to={[45 + 259 * charge ** 2, 228]} fill="yellow" />
              </>
            );
          }}
        </Animate>
      </>
    ),
  },

  charge: {
    description:
      'As a battery steps from 3 to 6 to 9 volts, the opposite charges on two plates double and triple.',
    animation: { duration: 5, staticPhase: 0.5 },
    draw: () => (
      <>
        <Path d="M74 36H206V76M74 234H206V194" strokeWidth={2.5} />
        <Battery from={[74, 234]} to={[74, 36]} color="teal" />
        <Label at={[294, 83]} side="right" text="$+Q$" color="coral" />
        <Label at={[294, 187]} side="right" text="$-Q$" color="blue" />
        <Animate>
          {(phase) => {
            const voltage = BATTERY_VOLTAGES[getStageIndex(phase, BATTERY_VOLTAGES.length)];
            return (
              <>
                <Plates at={[206, 135]} width={172} gap={88} chargeCount={voltage} />
                <Label at={[36, 135]} text={`${voltage} V`} color="teal" size={16} />
              </>
            );
          }}
        </Animate>
      </>
    ),
  },

  geometry: {
    description:
      'Two flat plates of area A, seen at a slant, face each other across a gap d. Field lines run straight from the upper plate to the lower one.',
    draw: () => {
      const getCorners = (y: number): Point[] => [
        [56, y],
        [250, y],
        [328, y - 76],
        [134, y - 76],
      ];
      const fieldLineStarts = [
        ...createGrid([70, 132], [244, 132], 6, 1),
        movePoint([244, 132], 48, 44),
        movePoint([244, 132], 96, 44),
      ];
      return (
        <>
          <Line from={[192, 206]} to={[192, 248]} strokeWidth={2.5} />
          <Polygon points={getCorners(206)} tint="blue" color="blue" cornerRadius={4} />
          {fieldLineStarts.map((from, index) => (
            <Arrow key={index} from={from} length={68} angle={-90} color="link" strokeWidth={1.6} />
          ))}
          <Polygon points={getCorners(136)} fill="panel" />
          <Polygon points={getCorners(136)} tint="coral" color="coral" cornerRadius={4} />
          <Line from={[192, 22]} to={[192, 92]} strokeWidth={2.5} />
          <Label at={[150, 112]} text="Area $A$" color="coral" size={16} />
          <Dimension from={[44, 206]} to={[44, 136]} color="yellow" label="$d$" />
        </>
      );
    },
  },

  dielectric: {
    description:
      'Molecules between charged plates turn from random directions until their negative ends face the positive plate. Their own field opposes that of the plates.',
    animation: { duration: 5, staticPhase: 0.8 },
    draw: () => (
      <>
        <Rect from={[70, 64]} to={[280, 206]} tint="yellow" color="yellow" strokeWidth={1} />
        <Plates at={[175, 135]} width={210} gap={150} chargeCount={5} />
        <Arrow from={[40, 80]} to={[40, 190]} color="link" label="Plates" />
        <Label at={[310, 190]} text="Filling" color="yellow" />
        <Animate>
          {(phase) => {
            const alignment = 1 - Math.exp(-6 * getProgress(phase, 0.15, 1));
            const disorder = 1 - MAX_ALIGNMENT * alignment;
            return (
              <Group opacity={getLoopOpacity(phase)}>
                {createGrid([112, 90], [238, 180], 4, 3).map((at, index) => (
                  <PolarMolecule
                    key={index}
                    at={at}
                    angle={-90 + disorder * getInitialTilt(index)}
                  />
                ))}
                <Arrow from={[310, 172]} length={70 * alignment} angle={90} color="yellow" />
              </Group>
            );
          }}
        </Animate>
        <Label at={[175, 244]} text="The two fields point opposite ways" />
      </>
    ),
  },

  energy: {
    description:
      'Voltage rises in a straight line with charge. Each added bit of charge costs a taller strip of energy, and the strips fill a triangle: half of Q times V.',
    animation: { duration: 5, staticPhase: 0.9 },
    draw: () => {
      const plot = createPlot({ x: [0, 10], y: [0, 10] });
      return (
        <>
          <Animate>
            {(phase) =>
              createRange(0, 9, 10).map((index) => (
                <Rect
                  key={index}
                  from={plot.toCanvas(index + 0.06, index + 0.5)}
                  to={plot.toCanvas(index + 0.94, 0)}
                  cornerRadius={2}
                  tint="yellow"
                  color="yellow"
                  strokeWidth={1}
                  opacity={getProgress(13 * phase, index, index + 1)}
                />
              ))
            }
          </Animate>
          <Axes
            plot={plot}
            xLabel="Charge moved"
            yLabel="Voltage"
            xTicks={[[10, '$Q$']]}
            yTicks={[
              [5, '$V/2$'],
              [10, '$V$'],
            ]}
          />
          <PlotCurve plot={plot} getY={() => 5} color="muted" dash="dotted" strokeWidth={1.5} />
          <PlotCurve plot={plot} getY={(charge) => charge} color="teal" />
          <PlotPoint plot={plot} x={10} y={10} color="teal" hasGuides />
          <Label at={plot.toCanvas(1.8, 5)} side="above" text="Average" />
        </>
      );
    },
  },

  example: {
    description:
      'A can-shaped capacitor marked 160 microfarads and charged to 300 volts is wired to a flash tube that releases 7.2 joules in a millisecond.',
    draw: () => (
      <>
        <Path d="M66 190V238H286V112M98 190V216H196V112" strokeWidth={2.5} />
        <Ellipse at={[82, 184]} radiusX={44} radiusY={12} fill="brand" />
        <Rect from={[38, 76]} to={[126, 184]} cornerRadius={0} fill="brand" />
        <Ellipse at={[82, 76]} radiusX={44} radiusY={12} fill="muted" />
        <Label at={[82, 138]} text="160 µF" color="onBrand" size={16} />
        <Label at={[82, 42]} text="300 V" color="teal" size={16} />
        <Ellipse at={[241, 112]} radiusX={64} radiusY={32} tint="yellow" />
        <Lines
          lines={createRange(20, 160, 8).map((angle) =>
            [1, 1.45].map((factor): Point => [
              241 + 64 * factor * cosDegrees(angle),
              106 - 46 * factor * sinDegrees(angle),
            ]),
          )}
          color="yellow"
          strokeWidth={3}
        />
        <Rect from={[192, 101]} to={[290, 123]} cornerRadius={11} fill="yellow" />
        <Label at={[241, 168]} text="7.2 J" color="yellow" size={16} />
        <Label at={[241, 190]} text="in 1 ms" />
      </>
    ),
  },

  combinations: {
    description:
      'Two equal capacitors in parallel have twice the plate area and twice the capacitance. In series they have twice the gap and half the capacitance.',
    draw: () => (
      <>
        <Path
          d="M102 46V66M60 92V66H144V92M60 156V182H144V156M102 182V202M270 44V52M270 116V132M270 196V204"
          strokeWidth={2.5}
        />
        {[60, 144].map((x) => (
          <Plates key={x} at={[x, 124]} width={74} gap={32} chargeCount={4} />
        ))}
        {[84, 164].map((y) => (
          <Plates key={y} at={[270, y]} width={74} gap={32} chargeCount={2} />
        ))}
        <Label at={[102, 27]} text="Parallel" color="teal" size={14} />
        <Label at={[270, 27]} text="Series" color="yellow" size={14} />
        <Label at={[102, 222]} text="Twice the area" />
        <Label at={[270, 222]} text="Twice the gap" />
        <Label at={[102, 244]} text="$2C$" color="teal" />
        <Label at={[270, 244]} text="$C/2$" color="yellow" />
      </>
    ),
  },

  limits: {
    description:
      'Field lines are straight in the middle of two plates and bulge outward at their edges. A spark jumps across the gap.',
    draw: () => {
      const field = createChargeField(
        createRange(98, 252, 30).flatMap((x) => [
          { at: [x, 88] as const, strength: 1 },
          { at: [x, 182] as const, strength: -1 },
        ]),
      );
      const starts = [30, 60, 82, 268, 290, 320].map((x): Point => [x, 135]);
      const sparkPath = 'M175 97L168 119L182 127L169 147L180 153L175 173';
      return (
        <>
          <FieldLines field={field} starts={starts} arrowsAt={[0.02]} />
          <FieldLines field={field} starts={starts} arrowsAt={[]} isReversed />
          <Plates at={[175, 135]} width={164} gap={78} chargeCount={6} />
          <Path d={sparkPath} color="yellow" strokeWidth={11} opacity={0.25} />
          <Path d={sparkPath} color="yellow" strokeWidth={3} />
          <Label at={[175, 34]} text="The field spills past the edges" color="link" />
          <Label at={[175, 238]} text="Too strong a field makes a spark" color="yellow" />
        </>
      );
    },
  },
};
