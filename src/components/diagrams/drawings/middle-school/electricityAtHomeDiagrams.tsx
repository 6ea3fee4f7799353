import {
  AcSource,
  Animate,
  Arrow,
  Axes,
  Bulb,
  Circle,
  type ColorToken,
  createGrid,
  createPlot,
  createRange,
  createRing,
  Dot,
  Dots,
  Flow,
  getProgress,
  Group,
  Label,
  Line,
  Path,
  PlotCurve,
  type Point,
  Polyline,
  Rect,
  type Scenes,
  Sector,
  Switch,
  Wave,
  Wire,
} from '@/components/diagrams/kit';

/** In amperes, at 120 V. */
const KETTLE_CURRENT = 12;
const TOASTER_CURRENT = 7;
const LAMP_CURRENT = 0.1;
const BREAKER_RATING = 15;

/** In ohms. */
const WIRE_RESISTANCE = 0.2;

/** In watts, while the compressor runs. */
const REFRIGERATOR_POWER = 150;
const REFRIGERATOR_DUTY_CYCLE = 1 / 3;

type ApplianceProps = { at: Point; scale?: number; isOn?: boolean };

function Kettle({ isOn = true, ...placement }: ApplianceProps) {
  return (
    <Group {...placement}>
      <Path d="M14 -11Q36 -10 18 13M0 -18V-22" color="link" strokeWidth={3.5} />
      <Path d="M-19 22L-17 4L-26 -14H-14Q0 -23 14 -14L19 22Z" fill="brand" />
      <Dot at={[0, 13]} color={isOn ? 'onBrand' : 'scrim'} radius={3} />
    </Group>
  );
}

function Toaster({ isOn = true, ...placement }: ApplianceProps) {
  return (
    <Group {...placement}>
      <Rect from={[-15, isOn ? -17 : -27]} to={[15, 0]} cornerRadius={6} fill="yellow" />
      <Rect from={[-25, -12]} to={[25, 22]} cornerRadius={9} fill="brand" />
      <Line from={[25, isOn ? 2 : -4]} to={[30, isOn ? 2 : -4]} color="link" strokeWidth={5} />
      <Dot at={[-13, 13]} color={isOn ? 'onBrand' : 'scrim'} radius={3} />
    </Group>
  );
}

type HeatWavesProps = { at: Point; count: number; spacing: number };

/** `at` is the middle of the row's base. */
function HeatWaves({ at: [centerX, y], count, spacing }: HeatWavesProps) {
  const halfWidth = (spacing * (count - 1)) / 2;
  return createRange(centerX - halfWidth, centerX + halfWidth, count).map((x) => (
    <Wave key={x} from={[x, y]} to={[x, y - 30]} amplitude={3} wavelength={20} color="coral" />
  ));
}

/** `current` is in amperes. */
function HeatedWire({ y, current }: { y: number; current: number }) {
  const power = Math.round(current ** 2 * WIRE_RESISTANCE);
  const wattsPerWave = 10;
  return (
    <Group at={[0, y]}>
      <HeatWaves at={[175, -22]} count={power / wattsPerWave} spacing={34} />
      <Rect
        from={[26, -14]}
        to={[324, 14]}
        cornerRadius={14}
        fill="canvas"
        color={current > BREAKER_RATING ? 'coral' : 'outline'}
      />
      <Animate>
        {(phase) => (
          <Flow
            points={[
              [38, 0],
              [312, 0],
            ]}
            shift={0.4 * current * phase}
            radius={5}
          />
        )}
      </Animate>
      <Label at={[26, 33]} side="right" text={`${current} A`} color="teal" size={15} />
      <Label at={[324, 33]} side="left" text={`${power} W of heat`} color="coral" size={15} />
    </Group>
  );
}

function getCaption(isLive: boolean, isToasting: boolean): { text: string; color: ColorToken } {
  if (!isLive) return { text: 'The breaker opens the circuit', color: 'coral' };
  if (isToasting) return { text: 'Toaster on: too much current', color: 'yellow' };
  return { text: 'A safe current', color: 'teal' };
}

function KitchenCircuit({ phase }: { phase: number }) {
  const [toasterStartPhase, tripPhase] = [0.3, 0.7];
  const isLive = phase < tripPhase;
  const isToasting = isLive && phase > toasterStartPhase;
  const toasterTime = Math.max(phase - toasterStartPhase, 0);
  // The dots move at a speed proportional to the current.
  const shift = (KETTLE_CURRENT + LAMP_CURRENT) * phase + TOASTER_CURRENT * toasterTime;
  return (
    <>
      <Switch
        from={[40, 76]}
        to={[136, 76]}
        isClosed={isLive}
        color={isLive ? 'foreground' : 'coral'}
      />
      <Bulb from={[136, 76]} to={[136, 206]} brightness={isLive ? 0.8 : 0} />
      <Kettle at={[216, 140]} isOn={isLive} />
      <Toaster at={[298, 140]} isOn={isToasting} />
      {isLive && (
        <Flow
          points={[
            [136, 206],
            [40, 206],
            [40, 76],
            [136, 76],
          ]}
          gaps={[
            [40, 141],
            [88, 76],
          ]}
          shift={shift}
        />
      )}
      <Label at={[175, 238]} {...getCaption(isLive, isToasting)} />
    </>
  );
}

export const electricityAtHomeDiagrams: Scenes = {
  kitchen: {
    description:
      'A lamp, a kettle and a toaster are wired side by side behind one breaker. When the toaster starts, the current grows, the breaker opens and all three go off.',
    animation: { duration: 8, staticPhase: 0.5 },
    draw: () => (
      <>
        <AcSource from={[40, 206]} to={[40, 76]} color="link" />
        <Path d="M136 76H298V206H40M216 76V206" strokeWidth={2.5} />
        <Label at={[88, 44]} text="Breaker" color="foreground" />
        <Animate>{(phase) => <KitchenCircuit phase={phase} />}</Animate>
      </>
    ),
  },

  power: {
    description:
      'Charges enter a toaster carrying 120 joules each and leave without them. Seven coulombs pass each second, so 840 joules of heat come out each second.',
    animation: { duration: 3, staticPhase: 0.15 },
    draw: () => (
      <>
        <Wire
          points={[
            [18, 160],
            [332, 160],
          ]}
        />
        <Animate>
          {(phase) => {
            const points = createRange(0, 9, 10).map((index): Point => [
              26 + 30 * ((index + 4 * phase) % 10),
              160,
            ]);
            return (
              <>
                <Dots
                  points={points}
                  isVisible={([x]) => x < 175}
                  radius={11}
                  color="yellow"
                  opacity={0.55}
                />
                <Dots points={points} radius={5} color="teal" />
              </>
            );
          }}
        </Animate>
        <Toaster at={[185, 140]} scale={2.2} />
        <HeatWaves at={[185, 92]} count={4} spacing={20} />
        <Label at={[185, 40]} text="840 joules each second" color="coral" size={14} />
        <Label at={[68, 112]} text="120 joules" color="yellow" />
        <Label at={[68, 130]} text="per coulomb" color="yellow" />
        <Arrow
          from={[125, 212]}
          to={[245, 212]}
          color="teal"
          label="7 coulombs each second"
          labelAt={0.5}
          labelSide="below"
          labelGap={12}
        />
      </>
    ),
  },

  currents: {
    description:
      'Bars for the currents of a kettle, a toaster and a lamp are laid end to end. They reach 19.1 amperes, past the breaker limit of 15.',
    draw: () => {
      const getX = (current: number) => 92 + 11.5 * current;
      const kettleEnd = getX(KETTLE_CURRENT);
      const toasterEnd = getX(KETTLE_CURRENT + TOASTER_CURRENT);
      const limitX = getX(BREAKER_RATING);
      return (
        <>
          <Rect from={[limitX, 48]} to={[332, 246]} tint="coral" />
          <Line from={[limitX, 48]} to={[limitX, 246]} color="coral" dash="dashed" />
          <Label at={[limitX, 32]} text="15 A limit" color="coral" />
          <Line from={[getX(0), 48]} to={[getX(0), 246]} />
          <Kettle at={[48, 82]} />
          <Toaster at={[48, 146]} />
          <Bulb from={[26, 216]} to={[70, 216]} brightness={0.7} />
          <Rect from={[getX(0), 70]} to={[kettleEnd, 100]} fill="teal" />
          <Rect from={[kettleEnd, 135]} to={[toasterEnd, 165]} fill="teal" />
          <Line from={[toasterEnd, 201]} to={[toasterEnd, 231]} color="teal" />
          <Path d={`M${kettleEnd} 100V135M${toasterEnd} 165V201`} dash="dotted" />
          <Label at={[getX(KETTLE_CURRENT / 2), 85]} text="Kettle: 12 A" color="canvas" />
          <Label at={[kettleEnd, 150]} side="left" text="Toaster: 7 A" color="teal" />
          <Label at={[kettleEnd, 216]} side="left" text="Lamp: 0.1 A" color="teal" />
          <Arrow
            from={[kettleEnd, 216]}
            to={[toasterEnd - 6, 216]}
            color="teal"
            strokeWidth={1.2}
          />
        </>
      );
    },
  },

  heating: {
    description:
      'Two identical wires. One carries 10 amperes and gives off 20 watts of heat. The other carries 20 amperes and gives off 80 watts.',
    animation: { duration: 4, staticPhase: 0.1 },
    draw: () => (
      <>
        <HeatedWire y={78} current={10} />
        <HeatedWire y={198} current={20} />
      </>
    ),
  },

  energy: {
    description:
      'A graph of a steady 2 kilowatts over three hours. The area under it fills six tiles, each worth one kilowatt-hour.',
    animation: { duration: 5, staticPhase: 0.85 },
    draw: () => {
      const plot = createPlot({ x: [0, 3], y: [0, 2.2] });
      return (
        <>
          <Animate>
            {(phase) => (
              <Rect
                from={plot.toCanvas(0, 2)}
                to={plot.toCanvas(3 * getProgress(phase, 0, 0.8), 0)}
                cornerRadius={0}
                tint="yellow"
              />
            )}
          </Animate>
          <Axes
            plot={plot}
            xLabel="Time (hours)"
            yLabel="Power (kW)"
            xTicks={[1, 2, 3]}
            yTicks={[1, 2]}
            hasGrid
          />
          <PlotCurve plot={plot} getY={() => 2} color="coral" />
          <Label at={plot.toCanvas(2.5, 2)} side="above" text="Dryer" color="coral" />
          {createGrid(plot.toCanvas(0.5, 1.5), plot.toCanvas(2.5, 0.5), 3, 2).map((at, index) => (
            <Label key={index} at={at} text="1 kWh" color="yellow" size={15} />
          ))}
        </>
      );
    },
  },

  cost: {
    description:
      'A 1.5 kilowatt heater beside a clock shaded from 6 to 10. Below are six coins of 20 cents, one for each kilowatt-hour.',
    draw: () => {
      const clock: Point = [256, 84];
      return (
        <>
          <HeatWaves at={[95, 54]} count={4} spacing={22} />
          <Rect from={[40, 62]} to={[150, 130]} cornerRadius={12} fill="brand" />
          <Path d="M56 80H134M56 96H134M56 112H134" color="onBrand" strokeWidth={4} />
          <Path d="M60 132V137M130 132V137" strokeWidth={5} />
          <Label at={[95, 158]} text="1.5 kW" color="coral" size={15} />
          <Circle at={clock} radius={54} fill="canvas" color="outline" />
          <Sector at={clock} radius={42} angles={[150, 270]} tint="link" color="link" />
          <Dots points={createRing(clock, 48, 12)} radius={1.8} color="muted" />
          <Label at={[256, 158]} text="4 hours" color="link" size={15} />
          {createRange(45, 305, 6).map((x) => (
            <Group key={x} at={[x, 206]}>
              <Circle at={[0, 0]} radius={21} tint="yellow" color="yellow" />
              <Label at={[0, 0]} text="20¢" color="yellow" />
              <Label at={[0, 36]} text="1 kWh" size={12} />
            </Group>
          ))}
        </>
      );
    },
  },

  mistake: {
    description:
      'On a graph of power against time, the kettle is a tall, thin sliver. The television is a low, long strip with four times the area.',
    draw: () => {
      const plot = createPlot({ x: [0, 5], y: [0, 1500], left: 60 });
      return (
        <>
          <Rect
            from={plot.toCanvas(0.4, 1440)}
            to={plot.toCanvas(0.4 + 5 / 60, 0)}
            cornerRadius={1}
            fill="coral"
          />
          <Rect
            from={plot.toCanvas(1, 120)}
            to={plot.toCanvas(5, 0)}
            cornerRadius={1}
            fill="blue"
          />
          <Axes
            plot={plot}
            xLabel="Time (hours)"
            yLabel="Power (W)"
            xTicks={[1, 2, 3, 4, 5]}
            yTicks={[120, 1440]}
          />
          <Kettle at={[122, 80]} scale={0.9} />
          <Label at={[150, 82]} side="right" text="0.12 kWh" color="coral" size={15} />
          <Rect from={[236, 142]} to={[306, 184]} tint="blue" color="blue" />
          <Path d="M271 184V192M258 192H284" color="blue" />
          <Label at={[230, 170]} side="left" text="0.48 kWh" color="blue" size={15} />
        </>
      );
    },
  },

  thermostat: {
    description:
      'A refrigerator draws 150 watts for twenty minutes of each hour, an average of 50. Its temperature falls while it runs and rises while it rests.',
    draw: () => {
      const plot = createPlot({ x: [0, 3], y: [0, 160], top: 130, right: 270 });
      const hours = [0, 1, 2];
      const [warmY, coldY] = [48, 78];
      const getX = (time: number) => plot.toCanvas(time, 0)[0];
      const coolingRuns = hours.flatMap((hour): Point[] => [
        [getX(hour), warmY],
        [getX(hour + REFRIGERATOR_DUTY_CYCLE), coldY],
      ]);
      const averagePower = REFRIGERATOR_POWER * REFRIGERATOR_DUTY_CYCLE;
      return (
        <>
          <Label at={[161, 28]} text="Temperature inside" color="blue" />
          <Polyline
            points={[...coolingRuns, [getX(hours.length), warmY]]}
            color="blue"
            strokeWidth={3}
          />
          <Label at={[274, warmY]} side="right" text="4 °C" color="blue" />
          <Label at={[274, coldY]} side="right" text="2 °C" color="blue" />
          {hours.map((hour) => (
            <Rect
              key={hour}
              from={plot.toCanvas(hour, REFRIGERATOR_POWER)}
              to={plot.toCanvas(hour + REFRIGERATOR_DUTY_CYCLE, 0)}
              cornerRadius={1}
              tint="coral"
              color="coral"
            />
          ))}
          <Axes
            plot={plot}
            xLabel="Time (hours)"
            yLabel="Power (W)"
            xTicks={[1, 2, 3]}
            yTicks={[averagePower, REFRIGERATOR_POWER]}
          />
          <PlotCurve plot={plot} getY={() => averagePower} color="yellow" dash="dashed" />
          <Label at={plot.toCanvas(3, averagePower)} side="right" text="Average" color="yellow" />
        </>
      );
    },
  },
};
