import {
  AcSource,
  AngleArc,
  Animate,
  Arrow,
  Axes,
  Bars,
  Capacitor,
  CheckMark,
  Circle,
  createPlot,
  createRange,
  CrossMark,
  Curve,
  Dot,
  Dots,
  Flow,
  getCosineOscillation,
  getOscillation,
  getPingPong,
  getProgress,
  Group,
  Inductor,
  Label,
  Line,
  movePoint,
  PlotArea,
  PlotCurve,
  PlotPoint,
  type Point,
  Polygon,
  Resistor,
  samplePoints,
  type Scenes,
  sinDegrees,
  toDegrees,
} from '@/components/diagrams/kit';

import { createRectangularLoop } from '../shared/createRectangularLoop';
import { WirePair } from '../shared/WirePair';

/** The rms voltages of the worked example, in volts. */
const RESISTOR_VOLTAGE = 20;
const INDUCTOR_VOLTAGE = 30;
const CAPACITOR_VOLTAGE = 15;
const SOURCE_VOLTAGE = Math.hypot(RESISTOR_VOLTAGE, INDUCTOR_VOLTAGE - CAPACITOR_VOLTAGE);
const PHASE_ANGLE = toDegrees(Math.acos(RESISTOR_VOLTAGE / SOURCE_VOLTAGE));

/** The rms current of the worked example, in amperes. */
const SERIES_CURRENT = 0.5;

/** In volts. */
const OUTLET_RMS_VOLTAGE = 120;
const OUTLET_PEAK_VOLTAGE = 170;

const PHASORS = [
  { voltage: RESISTOR_VOLTAGE, angle: 0, color: 'coral', label: '$V_R$' },
  { voltage: INDUCTOR_VOLTAGE, angle: 90, color: 'link', label: '$V_L$' },
  { voltage: CAPACITOR_VOLTAGE, angle: -90, color: 'blue', label: '$V_C$' },
  { voltage: SOURCE_VOLTAGE, angle: PHASE_ANGLE, color: 'yellow', label: '$V$' },
] as const;

const WAVEFORMS = [
  { lead: 90, color: 'link', label: 'Coil voltage: early' },
  { lead: 0, color: 'teal', label: 'Current' },
  { lead: -90, color: 'blue', label: 'Capacitor voltage: late' },
] as const;

/** `displacement` is clockwise: rightward in the upper wire and leftward in the lower one. */
function OscillatingCharges({ displacement }: { displacement: number }) {
  const createRow = (offset: number, y: number) =>
    createRange(144, 216, 4).map((x): Point => [x + offset, y]);
  return (
    <Dots
      points={[...createRow(displacement, 22), ...createRow(-displacement, 84)]}
      color="teal"
      radius={3.5}
    />
  );
}

export const acCircuitsDiagrams: Scenes = {
  rms: {
    description:
      'The outlet voltage is a sine wave that peaks at 170 volts, with a line at its rms value of 120. A resistor above it gives off heat on both the positive and the negative swing.',
    animation: { duration: 6, staticPhase: 0.125 },
    draw: () => {
      const plot = createPlot({
        x: [0, 720],
        y: [-OUTLET_PEAK_VOLTAGE, OUTLET_PEAK_VOLTAGE],
        left: 68,
        top: 108,
        bottom: 248,
      });
      const getVoltage = (angle: number) => OUTLET_PEAK_VOLTAGE * sinDegrees(angle);
      return (
        <>
          <Axes
            plot={plot}
            xLabel="$t$"
            yTicks={[
              [OUTLET_PEAK_VOLTAGE, '170 V'],
              [OUTLET_RMS_VOLTAGE, '120 V'],
              [-OUTLET_PEAK_VOLTAGE, '−170 V'],
            ]}
          />
          <PlotCurve
            plot={plot}
            getY={() => OUTLET_RMS_VOLTAGE}
            color="yellow"
            dash="dashed"
            strokeWidth={2}
          />
          <Label at={plot.toCanvas(660, 120)} side="above" text="rms" color="yellow" />
          <PlotCurve plot={plot} getY={getVoltage} />
          <AcSource from={[120, 84]} to={[120, 22]} color="link" label="Outlet" />
          <WirePair from={[120, 22]} to={[240, 84]} />
          <Animate>
            {(phase) => (
              <>
                <Dot
                  at={[240, 53]}
                  radius={26}
                  color="coral"
                  opacity={0.35 * getOscillation(phase, 2) ** 2}
                />
                <OscillatingCharges displacement={-14 * getCosineOscillation(phase, 2)} />
                <PlotPoint
                  plot={plot}
                  x={720 * phase}
                  y={getVoltage(720 * phase)}
                  color="foreground"
                />
              </>
            )}
          </Animate>
          <Resistor from={[240, 22]} to={[240, 84]} color="coral" label="Toaster" labelGap={22} />
        </>
      );
    },
  },

  'phase-shifts': {
    description:
      'Three waves share a time axis. The coil voltage peaks a quarter cycle before the current, and the capacitor voltage peaks a quarter cycle after it.',
    draw: () => (
      <>
        <Line from={[112, 24]} to={[112, 252]} color="teal" dash="dotted" strokeWidth={1.5} />
        {WAVEFORMS.map(({ lead, color, label }, index) => {
          const top = 42 + 80 * index;
          const plot = createPlot({
            x: [-90, 540],
            y: [-1, 1],
            left: 26,
            right: 327,
            top,
            bottom: top + 48,
          });
          return (
            <Group key={label}>
              <Line from={plot.toCanvas(-90, 0)} to={plot.toCanvas(540, 0)} strokeWidth={1} />
              <PlotCurve plot={plot} getY={(angle) => sinDegrees(angle + lead)} color={color} />
              <PlotPoint plot={plot} x={90 - lead} y={1} color={color} />
              <Label at={[336, top - 14]} side="left" text={label} color={color} />
            </Group>
          );
        })}
      </>
    ),
  },

  phasors: {
    description:
      'Four arrows rotate together: the resistor, coil and capacitor voltages, and their sum. The height of the sum traces the sine wave of the source.',
    animation: { duration: 10, staticPhase: 0.03 },
    draw: () => {
      const center: Point = [126, 135];
      const scale = 2.9;
      const amplitude = scale * SOURCE_VOLTAGE;
      const getWavePoint = (phase: number): Point => [
        236 + 94 * phase,
        center[1] - amplitude * sinDegrees(360 * phase + PHASE_ANGLE),
      ];
      return (
        <>
          <Circle at={center} radius={amplitude} strokeWidth={1} opacity={0.3} />
          <Line from={[236, 135]} to={[330, 135]} strokeWidth={1} />
          <Curve getPoint={getWavePoint} color="yellow" />
          <Label at={[283, 226]} text="Source" color="yellow" />
          <Animate>
            {(phase) => (
              <>
                <Line
                  from={movePoint(center, amplitude, 360 * phase + PHASE_ANGLE)}
                  to={getWavePoint(phase)}
                  color="yellow"
                  strokeWidth={1.2}
                  opacity={0.3}
                />
                {PHASORS.map(({ voltage, angle, ...style }) => (
                  <Arrow
                    key={angle}
                    from={center}
                    length={scale * voltage}
                    angle={angle + 360 * phase}
                    labelGap={3}
                    {...style}
                  />
                ))}
                <Dot at={getWavePoint(phase)} radius={5.5} color="yellow" />
              </>
            )}
          </Animate>
          <Dot at={center} />
        </>
      );
    },
  },

  example: {
    description:
      'A 25 volt source drives half an ampere back and forth through a 40 ohm resistor, a coil of reactance 60 ohms and a capacitor of reactance 30 ohms.',
    animation: { duration: 3, staticPhase: 0.1 },
    draw: () => (
      <>
        <AcSource from={[76, 206]} to={[76, 58]} color="yellow" label="25 V" />
        <Resistor from={[76, 58]} to={[276, 58]} color="coral" label="40 Ω" />
        <Inductor from={[276, 58]} to={[276, 206]} color="link" label="60 Ω" />
        <Capacitor from={[276, 206]} to={[76, 206]} color="blue" label="30 Ω" labelSide="below" />
        <Label at={[180, 132]} text="0.50 A rms" color="teal" size={16} />
        <Animate>
          {(phase) => (
            <Flow
              points={createRectangularLoop([76, 58], [276, 206])}
              gaps={[
                [76, 132],
                [176, 58],
                [276, 132],
                [176, 206],
              ]}
              shift={1 + getOscillation(phase)}
            />
          )}
        </Animate>
      </>
    ),
  },

  mistake: {
    description:
      'Laid in one line, 20, 30 and 15 volts make 65, which is wrong. As phasors, 20 to the right, 30 up and 15 down end only 25 volts from the start.',
    draw: () => {
      const scale = 4.4;
      const start: Point = [112, 170];
      const corner = movePoint(start, scale * RESISTOR_VOLTAGE, 0);
      const top = movePoint(corner, scale * INDUCTOR_VOLTAGE, 90);
      const offsets = [0, RESISTOR_VOLTAGE, RESISTOR_VOLTAGE + INDUCTOR_VOLTAGE];
      return (
        <>
          <AngleArc at={start} angles={[0, PHASE_ANGLE]} label="$\phi$" />
          <Arrow
            from={start}
            to={corner}
            color="coral"
            label="20 V"
            labelAt={0.5}
            labelSide="below"
          />
          <Arrow
            from={movePoint(corner, 10, 0)}
            to={movePoint(top, 10, 0)}
            color="link"
            label="30 V"
            labelAt={0.5}
            labelSide="right"
          />
          <Arrow
            from={top}
            length={scale * CAPACITOR_VOLTAGE}
            angle={-90}
            color="blue"
            label="15 V"
            labelAt={0.35}
            labelSide="left"
          />
          <Arrow
            from={start}
            length={scale * SOURCE_VOLTAGE}
            angle={PHASE_ANGLE}
            color="yellow"
            label="25 V"
            labelAt={0.5}
          />
          <CheckMark at={[96, 122]} />
          <Line from={[20, 204]} to={[330, 204]} strokeWidth={1} opacity={0.3} />
          {offsets.map((offset, index) => (
            <Arrow
              key={offset}
              from={[46 + scale * offset, 226]}
              length={scale * PHASORS[index].voltage}
              angle={0}
              color={PHASORS[index].color}
            />
          ))}
          <CrossMark at={[28, 226]} />
          <Label at={[190, 246]} text="Not 65 V" color="foreground" />
        </>
      );
    },
  },

  power: {
    description:
      'Power pulses twice a cycle. It is mostly positive, delivered to the circuit, with small negative dips in which energy returns. Its average is 10 watts.',
    draw: () => {
      const plot = createPlot({ x: [0, 400], y: [-4, 24], bottom: 226, right: 280 });
      const getPower = (angle: number) =>
        2 * SOURCE_VOLTAGE * SERIES_CURRENT * sinDegrees(angle + PHASE_ANGLE) * sinDegrees(angle);
      return (
        <>
          <PlotArea plot={plot} getY={(angle) => Math.max(getPower(angle), 0)} color="coral" />
          {[180, 360].map((end) => (
            <Polygon
              key={end}
              points={samplePoints(
                (angle) => plot.toCanvas(angle, getPower(angle)),
                [end - PHASE_ANGLE, end],
                15,
              )}
              fill="blue"
            />
          ))}
          <Axes plot={plot} xLabel="$t$" yLabel="Power (W)" yTicks={[0, 10, 20]} />
          <PlotCurve plot={plot} getY={getPower} color="coral" strokeWidth={2} />
          <PlotCurve plot={plot} getY={() => 10} color="yellow" dash="dashed" />
          <Label at={plot.toCanvas(400, 10)} side="right" text="Mean" color="yellow" />
          <Label at={plot.toCanvas(252, 3)} text="Delivered" color="coral" size={12} />
          <Label at={plot.toCanvas(162, -3)} side="below" text="Returned" color="blue" />
        </>
      );
    },
  },

  resonance: {
    description:
      'Current peaks at the resonant frequency, more sharply for a small resistance. As a marker sweeps across, bars show the two reactances becoming equal at the peak.',
    animation: { duration: 8, staticPhase: 0.25 },
    draw: () => {
      const plot = createPlot({ x: [0, 2.8], y: [0, 5.2], left: 32 });
      // frequency is in units of f₀, and resistance in units of the reactance at resonance.
      const [smallResistance, largeResistance] = [0.2, 0.7];
      const getCurrent = (frequency: number, resistance: number) =>
        1 / Math.hypot(resistance, frequency - 1 / frequency);
      return (
        <>
          <Axes plot={plot} xLabel="Frequency" yLabel="Current" xTicks={[[1, '$f_0$']]} />
          <PlotCurve
            plot={plot}
            getY={(frequency) => getCurrent(frequency, largeResistance)}
            color="muted"
            dash="dashed"
            strokeWidth={2}
          />
          <PlotCurve
            plot={plot}
            getY={(frequency) => getCurrent(frequency, smallResistance)}
            color="teal"
            sampleCount={141}
          />
          <Label at={plot.toCanvas(1.12, 4.6)} side="right" text="Small $R$" color="teal" />
          <Label at={plot.toCanvas(1.08, 0.5)} text="Large $R$" />
          <Animate>
            {(phase) => {
              const frequency = 2 ** (2 * getPingPong(phase) - 1);
              return (
                <>
                  <PlotPoint plot={plot} x={frequency} y={getCurrent(frequency, smallResistance)} />
                  <Bars
                    from={[240, 34]}
                    to={[326, 126]}
                    maximum={2}
                    bars={[
                      { value: frequency, color: 'link', label: '$X_L$' },
                      { value: 1 / frequency, color: 'blue', label: '$X_C$' },
                    ]}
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
      'The voltage is a smooth sine wave, but the current of a simple charger flows only in narrow pulses just before each voltage peak.',
    draw: () => {
      const plot = createPlot({ x: [0, 540], y: [-1, 1], left: 30, top: 46, bottom: 248 });
      // The rectifier conducts only above conductionThreshold, a fraction of the peak voltage.
      const [conductionThreshold, leadAngle] = [0.96, 8];
      function getCurrent(angle: number): number {
        const drive = sinDegrees(angle + leadAngle);
        return Math.sign(drive) * 0.8 * getProgress(Math.abs(drive), conductionThreshold, 1);
      }
      return (
        <>
          <Axes plot={plot} xLabel="$t$" />
          <PlotCurve plot={plot} getY={sinDegrees} strokeWidth={2} />
          <PlotArea plot={plot} getY={getCurrent} color="teal" sampleCount={271} />
          <PlotCurve plot={plot} getY={getCurrent} color="teal" sampleCount={271} />
          <Label at={plot.toCanvas(90, 1)} side="above" text="Voltage" color="link" />
          <Label at={plot.toCanvas(86, 0)} side="below" text="Current" color="teal" />
        </>
      );
    },
  },
};
