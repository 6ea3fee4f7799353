import {
  Animate,
  Arrow,
  Axes,
  Battery,
  Bulb,
  Charge,
  type ColorToken,
  createPlot,
  Dots,
  Ellipse,
  Flow,
  getMidpoint,
  getProgress,
  Group,
  Label,
  Meter,
  PlotCurve,
  type Point,
  Rect,
  Resistor,
  type Scenes,
  Switch,
  Wire,
  wrapPhase,
} from '@/components/diagrams/kit';

import { createRectangularLoop } from '../shared/createRectangularLoop';

const TOP_LEFT: Point = [80, 62];
const TOP_RIGHT: Point = [270, 62];
const BOTTOM_RIGHT: Point = [270, 214];
const BOTTOM_LEFT: Point = [80, 214];

/** Clockwise, which is the direction of conventional current. */
const LOOP = [BOTTOM_LEFT, TOP_LEFT, TOP_RIGHT, BOTTOM_RIGHT, BOTTOM_LEFT];

const LEFT_SIDE = { from: BOTTOM_LEFT, to: TOP_LEFT };
const TOP_SIDE = { from: TOP_LEFT, to: TOP_RIGHT };
const RIGHT_SIDE = { from: TOP_RIGHT, to: BOTTOM_RIGHT };
const BOTTOM_SIDE = { from: BOTTOM_LEFT, to: BOTTOM_RIGHT };

const BATTERY_CENTER = getMidpoint(BOTTOM_LEFT, TOP_LEFT);
const TOP_CENTER = getMidpoint(TOP_LEFT, TOP_RIGHT);
const LOAD_CENTER = getMidpoint(TOP_RIGHT, BOTTOM_RIGHT);
const BOTTOM_CENTER = getMidpoint(BOTTOM_LEFT, BOTTOM_RIGHT);

/**
 * The charge in LOOP. `gaps` holds the centers of the parts other than the battery and the load.
 */
function LoopCurrent({ shift, gaps }: { shift: number; gaps: Point[] }) {
  return <Flow points={LOOP} shift={shift} gaps={[BATTERY_CENTER, LOAD_CENTER, ...gaps]} />;
}

const CHARGE_LANE_YS = [111, 161, 136];

/** In volts. */
const CELL_VOLTAGE = 1.5;
const BULB_RATED_VOLTAGE = 3;

/** A bulb and `cellCount` cells in series, 110 wide and 120 high. */
function BulbLoop({ at, cellCount, label }: { at: Point; cellCount: number; label: string }) {
  const voltage = CELL_VOLTAGE * cellCount;
  const cellLength = 60 / cellCount;
  const currentLength = 20 * voltage;
  return (
    <Group at={at}>
      <Bulb
        from={[0, 0]}
        to={[110, 0]}
        brightness={(voltage / BULB_RATED_VOLTAGE) ** 2}
        label={label}
        labelGap={12}
      />
      <Wire
        points={[
          [0, 0],
          [0, 120],
          [25, 120],
        ]}
      />
      <Wire
        points={[
          [110, 0],
          [110, 120],
          [85, 120],
        ]}
      />
      {Array.from({ length: cellCount }, (_, index) => (
        <Battery
          key={index}
          from={[85 - cellLength * index, 120]}
          to={[85 - cellLength * (index + 1), 120]}
          color="link"
        />
      ))}
      <Label at={[55, 144]} text={`$${voltage}\\ \\mathrm{V}$`} side="below" gap={0} color="link" />
      <Arrow
        from={[18, 60 + currentLength / 2]}
        length={currentLength}
        angle={90}
        color="teal"
        label="$I$"
        labelAt={0.5}
        labelSide="right"
      />
    </Group>
  );
}

type ResistorLoopProps = { at: Point; voltage: number; resistance: number };

/** A loop, 110 wide and 120 high, whose dots move at a speed proportional to its current. */
function ResistorLoop({ at, voltage, resistance }: ResistorLoopProps) {
  const current = voltage / resistance;
  const corners = createRectangularLoop([0, 0], [110, 120]);
  const [topLeft, topRight, bottomRight, bottomLeft] = corners;
  return (
    <Group at={at}>
      <Resistor from={topLeft} to={topRight} color="coral" label={`$${resistance}\\ \\Omega$`} />
      <Wire points={[topRight, bottomRight]} />
      <Battery
        from={bottomRight}
        to={bottomLeft}
        color="link"
        label={`$${voltage}\\ \\mathrm{V}$`}
        labelSide="below"
      />
      <Wire points={[bottomLeft, topLeft]} />
      <Animate>
        {(phase) => (
          <Flow
            points={corners}
            shift={2 * current * phase}
            gaps={[getMidpoint(topLeft, topRight), getMidpoint(bottomLeft, bottomRight)]}
          />
        )}
      </Animate>
      <Label at={[55, 58]} text={`$${current}\\ \\mathrm{A}$`} color="teal" size={22} />
    </Group>
  );
}

const TOP_JUNCTION: Point = [166, 57];
const BOTTOM_JUNCTION: Point = [166, 213];
const SUPPLY_PATH: Point[] = [BOTTOM_JUNCTION, [62, 213], [62, 57], TOP_JUNCTION];

type ParallelBranchProps = { x: number; voltage: number; resistance: number; color: ColorToken };

/** A branch whose dots move at a speed proportional to its current. */
function ParallelBranch({ x, voltage, resistance, color }: ParallelBranchProps) {
  const current = voltage / resistance;
  const top: Point = [x, TOP_JUNCTION[1]];
  const bottom: Point = [x, BOTTOM_JUNCTION[1]];
  return (
    <>
      <Resistor from={top} to={bottom} color="coral" label={`$${resistance}\\ \\Omega$`} />
      <Label at={[x, 88]} text={`$${current}\\ \\mathrm{A}$`} side="right" gap={10} color={color} />
      <Animate>
        {(phase) => (
          <Flow
            points={[TOP_JUNCTION, top, bottom, BOTTOM_JUNCTION]}
            shift={4 * current * phase}
            gaps={[[x, 135]]}
            color={color}
          />
        )}
      </Animate>
    </>
  );
}

export const simpleCircuitsDiagrams: Scenes = {
  loop: {
    description:
      'A battery, a switch and a bulb form one loop. When the switch closes, charge moves all around the loop at once and the bulb lights.',
    animation: { duration: 5, staticPhase: 0.5 },
    draw: () => (
      <>
        <Battery {...LEFT_SIDE} color="link" label="Battery" labelSide="right" />
        <Wire points={[BOTTOM_LEFT, BOTTOM_RIGHT]} />
        <Animate>
          {(phase) => {
            const isClosed = phase > 0.25;
            return (
              <>
                <Switch
                  {...TOP_SIDE}
                  isClosed={isClosed}
                  label={isClosed ? 'Switch closed' : 'Switch open'}
                />
                <Bulb
                  {...RIGHT_SIDE}
                  brightness={isClosed ? 1 : 0}
                  label="Bulb"
                  labelSide="left"
                  labelGap={11}
                />
                <LoopCurrent shift={6 * getProgress(phase, 0.25, 1)} gaps={[TOP_CENTER]} />
              </>
            );
          }}
        </Animate>
      </>
    ),
  },

  current: {
    description:
      'A close-up of a wire. Charges drift to the right through a ring, where the charge that passes each second is counted.',
    animation: { duration: 8, staticPhase: 0.04 },
    draw: () => (
      <>
        <Rect from={[20, 92]} to={[330, 180]} cornerRadius={22} fill="canvas" color="outline" />
        <Ellipse at={[175, 136]} radiusX={15} radiusY={54} color="yellow" tint="yellow" />
        <Label
          at={[175, 82]}
          text="Count what passes here each second"
          side="above"
          gap={14}
          color="yellow"
        />
        <Animate>
          {(phase) =>
            Array.from({ length: 15 }, (_, index) => {
              const fraction = wrapPhase(phase + index / 15);
              const edgeOpacity = Math.min(1, 14 * fraction, 14 * (1 - fraction));
              const laneY = CHARGE_LANE_YS[index % CHARGE_LANE_YS.length];
              return (
                <Charge
                  key={index}
                  at={[36 + 278 * fraction, laneY]}
                  sign="+"
                  radius={8}
                  color="blue"
                  opacity={edgeOpacity}
                />
              );
            })
          }
        </Animate>
        <Arrow from={[120, 216]} to={[230, 216]} color="teal" label="$I$" />
      </>
    ),
  },

  voltage: {
    description:
      'Two loops with the same bulb. One cell of 1.5 volts makes it glow dimly. Two cells, 3 volts, make it shine brightly.',
    draw: () => (
      <>
        <BulbLoop at={[40, 78]} cellCount={1} label="Dim" />
        <BulbLoop at={[200, 78]} cellCount={2} label="Bright" />
      </>
    ),
  },

  resistance: {
    description:
      'Two loops, each with a 6 volt battery. With 2 ohms the current is 3 amperes. With 6 ohms it is only 1 ampere, and the charge moves a third as fast.',
    animation: { duration: 3, staticPhase: 0 },
    draw: () => (
      <>
        <ResistorLoop at={[40, 72]} voltage={6} resistance={2} />
        <ResistorLoop at={[200, 72]} voltage={6} resistance={6} />
      </>
    ),
  },

  example: {
    description:
      'A 9 volt battery drives a current through an 18 ohm resistor. An ammeter in the loop reads 0.5 amperes.',
    animation: { duration: 3, staticPhase: 0 },
    draw: () => (
      <>
        <Battery {...LEFT_SIDE} color="link" label="$9\ \mathrm{V}$" />
        <Meter {...TOP_SIDE} symbol="A" color="teal" label="$0.5\ \mathrm{A}$" />
        <Resistor {...RIGHT_SIDE} color="coral" label="$18\ \Omega$" />
        <Wire points={[BOTTOM_LEFT, BOTTOM_RIGHT]} />
        <Animate>{(phase) => <LoopCurrent shift={3 * phase} gaps={[TOP_CENTER]} />}</Animate>
      </>
    ),
  },

  mistake: {
    description:
      'One ammeter sits before a glowing bulb and another after it. Both read 0.5 amperes.',
    animation: { duration: 3, staticPhase: 0 },
    draw: () => (
      <>
        <Battery {...LEFT_SIDE} color="link" />
        <Meter {...TOP_SIDE} symbol="A" color="teal" label="0.5 A going in" />
        <Bulb {...RIGHT_SIDE} label="Energy leaves here" labelSide="left" labelGap={11} />
        <Meter
          {...BOTTOM_SIDE}
          symbol="A"
          color="teal"
          label="0.5 A coming out"
          labelSide="below"
        />
        <Animate>
          {(phase) => <LoopCurrent shift={3 * phase} gaps={[TOP_CENTER, BOTTOM_CENTER]} />}
        </Animate>
      </>
    ),
  },

  parallel: {
    description:
      'The path from a 9 volt battery forks into two branches. An 18 ohm resistor carries 0.5 amperes and a 9 ohm resistor carries 1 ampere, so the battery supplies 1.5 amperes.',
    animation: { duration: 3, staticPhase: 0.2 },
    draw: () => (
      <Group at={[10, 0]}>
        <Battery from={SUPPLY_PATH[1]} to={SUPPLY_PATH[2]} color="link" label="$9\ \mathrm{V}$" />
        <Wire points={[SUPPLY_PATH[2], [270, 57]]} />
        <Wire points={[SUPPLY_PATH[1], [270, 213]]} />
        <Label at={[114, 57]} text="$1.5\ \mathrm{A}$" side="above" gap={10} color="teal" />
        <Label at={[114, 213]} text="$1.5\ \mathrm{A}$" side="below" gap={10} color="teal" />
        <ParallelBranch x={166} voltage={9} resistance={18} color="blue" />
        <ParallelBranch x={270} voltage={9} resistance={9} color="yellow" />
        <Animate>
          {(phase) => <Flow points={SUPPLY_PATH} shift={6 * phase} gaps={[[62, 135]]} />}
        </Animate>
        <Dots points={[TOP_JUNCTION, BOTTOM_JUNCTION]} radius={5} color="outline" />
      </Group>
    ),
  },

  limits: {
    description:
      'A graph of current against voltage. A resistor gives a straight line. The curve for a filament bulb starts along that line, then flattens as the bulb heats up.',
    draw: () => {
      const plot = createPlot({ x: [0, 9], y: [0, 0.5] });
      // In ohms. Above 2 V, the filament's resistance approaches a square-root law.
      const coldResistance = 18;
      const getBulbResistance = (voltage: number) =>
        coldResistance * (1 + (voltage / 2) ** 2) ** 0.25;
      return (
        <>
          <Axes
            plot={plot}
            xLabel="Voltage (V)"
            yLabel="Current (A)"
            xTicks={[0, 3, 6, 9]}
            yTicks={[0.25, 0.5]}
            hasGrid
          />
          <PlotCurve plot={plot} getY={(voltage) => voltage / coldResistance} color="coral" />
          <PlotCurve
            plot={plot}
            getY={(voltage) => voltage / getBulbResistance(voltage)}
            color="yellow"
          />
          <Label
            at={plot.toCanvas(7, 7 / coldResistance)}
            text="Resistor"
            side="above-left"
            color="coral"
          />
          <Label at={plot.toCanvas(7.3, 0.14)} text="Hot bulb" color="yellow" />
        </>
      );
    },
  },
};
