import {
  Animate,
  Arrow,
  Axes,
  Battery,
  Charge,
  type ColorToken,
  createGrid,
  createPlot,
  createRange,
  Dimension,
  Dots,
  getLoopOpacity,
  getPingPong,
  getProgress,
  Group,
  Label,
  Line,
  Meter,
  movePoint,
  Photon,
  PlotArea,
  PlotCurve,
  PlotPoint,
  type Point,
  Polygon,
  Polyline,
  Rect,
  type Scenes,
  Span,
  Wave,
  Wire,
  wrapPhase,
} from '@/components/diagrams/kit';

/** The product hc, in eV·nm. */
const ENERGY_WAVELENGTH_PRODUCT = 1240;
/** In eV per 10¹⁴ Hz. */
const PLANCK_CONSTANT = 0.4136;
/** In eV. */
const POTASSIUM_WORK_FUNCTION = 2.3;
const ZINC_WORK_FUNCTION = 4.3;

const METALS = [
  { metal: 'Potassium', workFunction: POTASSIUM_WORK_FUNCTION, color: 'teal' },
  { metal: 'Zinc', workFunction: ZINC_WORK_FUNCTION, color: 'blue' },
] as const;

/** `wavelength` is in nm. */
const RED_LIGHT = { wavelength: 700, color: 'coral', name: 'Red' } as const;
const GREEN_LIGHT = { wavelength: 530, color: 'teal', name: 'Green' } as const;
const VIOLET_LIGHT = { wavelength: 400, color: 'link', name: 'Violet' } as const;

const PHOTON_LENGTH = 48;
const VACUUM_LEVEL_Y = 108;
const FERMI_LEVEL_Y = 176;
const PHOTON_ENERGY_HEIGHT = 126;

/** In eV, for a `wavelength` in nm. */
const getPhotonEnergy = (wavelength: number) => ENERGY_WAVELENGTH_PRODUCT / wavelength;

type MovingPhotonProps = {
  from: Point;
  to: Point;
  phase: number;
  color: ColorToken;
  wavelength: number;
};

function MovingPhoton({ from, to, phase, ...style }: MovingPhotonProps) {
  return (
    <Span from={from} to={to}>
      {(length) => (
        <Group at={[phase * (length - PHOTON_LENGTH), 0]} opacity={getLoopOpacity(phase)}>
          <Photon from={[0, 0]} to={[PHOTON_LENGTH, 0]} amplitude={5} {...style} />
        </Group>
      )}
    </Span>
  );
}

type IlluminatedPlateProps = { color: ColorToken; brightness: number; label: string };

function IlluminatedPlate({ color, brightness, label }: IlluminatedPlateProps) {
  return (
    <>
      <Polygon
        points={[
          [28, 56],
          [62, 48],
          [146, 204],
          [26, 204],
        ]}
        tint={color}
        opacity={brightness}
      />
      <Group at={[45, 52]} angle={13}>
        <Polygon
          points={[
            [-21, 0],
            [-11, -28],
            [11, -28],
            [21, 0],
          ]}
          cornerRadius={4}
          fill="outline"
        />
        <Line from={[-17, 1]} to={[17, 1]} color={color} strokeWidth={5} />
      </Group>
      <Rect from={[16, 204]} to={[156, 228]} fill="brand" />
      <Dots points={createRange(28, 144, 9).map((x) => [x, 216])} color="onBrand" />
      <Label at={[86, 246]} text={label} color={color} />
    </>
  );
}

function EnergyWell() {
  return (
    <>
      <Rect from={[24, FERMI_LEVEL_Y]} to={[190, 246]} tint="teal" cornerRadius={0} />
      <Dots points={createGrid([38, 192], [176, 234], 9, 4)} color="teal" opacity={0.3} />
      <Polyline
        points={[
          [24, VACUUM_LEVEL_Y],
          [24, 246],
          [190, 246],
          [190, VACUUM_LEVEL_Y],
          [332, VACUUM_LEVEL_Y],
        ]}
        strokeWidth={3}
      />
      <Line
        from={[24, VACUUM_LEVEL_Y]}
        to={[190, VACUUM_LEVEL_Y]}
        dash="dotted"
        strokeWidth={1.5}
      />
      <Label at={[192, 232]} text="Inside the metal" side="right" />
      <Label at={[304, VACUUM_LEVEL_Y]} text="Outside" side="below" />
    </>
  );
}

export const photonsPhotoelectricEffectDiagrams: Scenes = {
  'two-lamps': {
    description:
      'Two lamps shine on identical metal plates. A flood of red light frees nothing, while a trickle of violet light knocks out an electron.',
    animation: { duration: 2.4, staticPhase: 0.7 },
    draw: () => (
      <>
        <IlluminatedPlate color="coral" brightness={1} label="Bright red" />
        <Group at={[176, 0]}>
          <IlluminatedPlate color="link" brightness={0.45} label="Dim violet" />
        </Group>
        <Animate>
          {(phase) => (
            <>
              {[0, 1, 2, 3].map((index) => (
                <MovingPhoton
                  key={index}
                  from={[33 + 9 * index, 58]}
                  to={[40 + 30 * index, 204]}
                  phase={wrapPhase(phase + 0.57 * index)}
                  color="coral"
                  wavelength={16}
                />
              ))}
              <MovingPhoton
                from={[222, 58]}
                to={[258, 204]}
                phase={phase}
                color="link"
                wavelength={9}
              />
              <Group at={movePoint([258, 200], 105 * phase, 64)} opacity={getLoopOpacity(phase)}>
                <Arrow from={[0, 0]} length={34} angle={64} color="teal" />
                <Charge at={[0, 0]} sign="-" radius={8} color="teal" />
              </Group>
            </>
          )}
        </Animate>
      </>
    ),
  },

  packets: {
    description:
      'Red, green and violet wave packets with ever shorter wavelengths. Beside each, a bar shows its energy: 1.77, 2.34 and 3.10 electronvolts.',
    draw: () => (
      <>
        {[RED_LIGHT, GREEN_LIGHT, VIOLET_LIGHT].map(({ wavelength, color, name }, index) => {
          const energy = getPhotonEnergy(wavelength);
          return (
            <Group key={name} at={[0, 54 + 80 * index]}>
              <Wave
                from={[20, 0]}
                to={[176, 0]}
                wavelength={wavelength / 20}
                amplitude={28}
                envelope={(fraction) => Math.sin(Math.PI * fraction) ** 2}
                color={color}
              />
              <Label at={[192, -18]} text={`${name}, ${wavelength} nm`} side="right" gap={0} />
              <Rect from={[192, -4]} to={[192 + 44 * energy, 24]} fill={color} cornerRadius={6} />
              <Label at={[194, 10]} text={`${energy.toFixed(2)} eV`} side="right" color="canvas" />
            </Group>
          );
        })}
      </>
    ),
  },

  escape: {
    description:
      'An energy pit filled with electrons. A photon lifts the top electron by h f. The climb to the rim is the work function, and the height left above the rim is its kinetic energy.',
    animation: { duration: 4.5, staticPhase: 0.9 },
    draw: () => {
      const start: Point = [140, FERMI_LEVEL_Y];
      const finalY = FERMI_LEVEL_Y - PHOTON_ENERGY_HEIGHT;
      return (
        <>
          <EnergyWell />
          <Line
            from={[140, finalY]}
            to={[332, finalY]}
            color="teal"
            dash="dotted"
            strokeWidth={1.5}
          />
          <Arrow
            from={start}
            to={[140, finalY]}
            color="link"
            label="$hf$"
            labelAt={0.75}
            labelGap={15}
          />
          <Dimension
            from={[210, FERMI_LEVEL_Y]}
            to={[210, VACUUM_LEVEL_Y + 3]}
            color="blue"
            label="$\phi$"
            labelSide="right"
          />
          <Dimension
            from={[210, VACUUM_LEVEL_Y - 3]}
            to={[210, finalY]}
            color="teal"
            label="$K_\text{max}$"
            labelSide="right"
          />
          <Animate>
            {(phase) => (
              <>
                <MovingPhoton
                  from={[34, 56]}
                  to={start}
                  phase={getProgress(phase, 0, 0.38)}
                  color="link"
                  wavelength={9}
                />
                <Charge
                  at={[
                    start[0] + 180 * getProgress(phase, 0.52, 1),
                    start[1] - PHOTON_ENERGY_HEIGHT * getProgress(phase, 0.36, 0.5),
                  ]}
                  sign="-"
                  color="teal"
                  opacity={getLoopOpacity(phase)}
                />
              </>
            )}
          </Animate>
        </>
      );
    },
  },

  threshold: {
    description:
      'Greatest kinetic energy against frequency. Two parallel straight lines rise from the axis, potassium’s from a threshold in visible light and zinc’s from one in the ultraviolet.',
    draw: () => {
      const plot = createPlot({ x: [0, 16], y: [0, 4.4], left: 46, bottom: 208 });
      return (
        <>
          <PlotArea plot={plot} getY={() => 4.4} range={[4.3, 7.5]} color="yellow" opacity={0.6} />
          <Label at={plot.toCanvas(5.9, 4)} text="Visible" color="yellow" />
          <Axes
            plot={plot}
            xLabel="Frequency (10¹⁴ Hz)"
            yLabel="$K_\text{max}$ (eV)"
            xTicks={[5, 10, 15]}
            yTicks={[2, 4]}
          />
          {METALS.map(({ metal, workFunction, color }) => {
            const threshold = workFunction / PLANCK_CONSTANT;
            const getEnergy = (frequency: number) => PLANCK_CONSTANT * frequency - workFunction;
            return (
              <Group key={metal}>
                <PlotCurve plot={plot} getY={getEnergy} range={[threshold, 16]} color={color} />
                <PlotPoint plot={plot} x={threshold} y={0} label="$f_0$" labelSide={105} />
                <Label
                  at={plot.toCanvas(15, getEnergy(15))}
                  text={metal}
                  side="above-left"
                  color={color}
                />
              </Group>
            );
          })}
        </>
      );
    },
  },

  stopping: {
    description:
      'In a vacuum tube, light frees electrons from one plate. A battery makes the opposite plate negative, so the electrons slow down and turn back, the fastest just short of it.',
    animation: { duration: 4, staticPhase: 0.16 },
    draw: () => (
      <>
        <Rect from={[48, 54]} to={[302, 174]} cornerRadius={40} fill="canvas" color="outline" />
        <Wire
          points={[
            [76, 114],
            [24, 114],
            [24, 218],
            [80, 218],
          ]}
        />
        <Wire
          points={[
            [274, 114],
            [326, 114],
            [326, 218],
            [280, 218],
          ]}
        />
        <Battery from={[180, 218]} to={[80, 218]} color="yellow" label="$V_0$" labelSide="below" />
        <Meter from={[180, 218]} to={[280, 218]} symbol="A" label="No current" labelSide="below" />
        <Rect from={[72, 72]} to={[90, 156]} fill="brand" />
        <Rect from={[260, 72]} to={[278, 156]} fill="brand" />
        <Label at={[81, 101]} text="$+$" color="onBrand" />
        <Label at={[269, 101]} text="$-$" color="onBrand" />
        <Photon from={[166, 20]} to={[93, 80]} color="link" />
        <Animate>
          {(phase) =>
            [0.6, 1, 0.8].map((launchSpeed, index) => {
              // Under uniform deceleration the flight time is proportional to launchSpeed.
              const time = Math.min(phase, launchSpeed);
              return (
                <Group
                  key={index}
                  at={[96 + 620 * time * (launchSpeed - time), 88 + 27 * index]}
                  opacity={getLoopOpacity(time / launchSpeed)}
                >
                  <Arrow from={[0, 0]} to={[72 * (launchSpeed - 2 * time), 0]} color="teal" />
                  <Charge at={[0, 0]} sign="-" radius={7} color="teal" />
                </Group>
              );
            })
          }
        </Animate>
      </>
    ),
  },

  example: {
    description:
      'A red photon’s bar of 1.77 electronvolts ends below a line at the work function, 2.30 electronvolts. A violet photon’s bar of 3.10 electronvolts rises 0.80 above it.',
    draw: () => {
      const getY = (energy: number) => 226 - 60 * energy;
      const thresholdY = getY(POTASSIUM_WORK_FUNCTION);
      const violetEnergy = getPhotonEnergy(VIOLET_LIGHT.wavelength);
      return (
        <>
          <Rect
            from={[20, thresholdY]}
            to={[330, 226]}
            tint="blue"
            cornerRadius={0}
            opacity={0.6}
          />
          {[RED_LIGHT, VIOLET_LIGHT].map(({ wavelength, color }, index) => {
            const energy = getPhotonEnergy(wavelength);
            return (
              <Group key={wavelength} at={[118 + 112 * index, 0]}>
                <Rect from={[-26, getY(energy)]} to={[26, 226]} fill="canvas" color={color} />
                <Photon
                  from={[0, 220]}
                  to={[0, getY(energy) + 4]}
                  wavelength={wavelength / 28}
                  amplitude={13}
                  color={color}
                />
                <Label
                  at={[0, getY(energy)]}
                  text={`${energy.toFixed(2)} eV`}
                  side="above"
                  color={color}
                />
                <Label at={[0, 244]} text={`${wavelength} nm`} color={color} />
              </Group>
            );
          })}
          <Line from={[20, thresholdY]} to={[330, thresholdY]} color="blue" dash="dashed" />
          <Label
            at={[72, thresholdY]}
            text="$\phi = 2.30\ \mathrm{eV}$"
            side="above"
            color="blue"
          />
          <Dimension
            from={[268, thresholdY]}
            to={[268, getY(violetEnergy)]}
            color="teal"
            label={`${(violetEnergy - POTASSIUM_WORK_FUNCTION).toFixed(2)} eV`}
            labelSide="right"
          />
        </>
      );
    },
  },

  brightness: {
    description:
      'Photocurrent against voltage. As the light brightens the curve grows to twice its height, but it always starts from the same stopping potential.',
    animation: { duration: 5, staticPhase: 0.5 },
    draw: () => {
      const plot = createPlot({ x: [-1.6, 3], y: [0, 2.2], left: 24 });
      // A schematic saturation curve, with voltage in units of the stopping potential.
      const getCurrent = (voltage: number) => 1 - Math.exp(-0.7 * (voltage + 1) ** 2);
      return (
        <>
          <PlotArea plot={plot} getY={getCurrent} range={[-1, 3]} />
          <Axes plot={plot} xLabel="Voltage" yLabel="Current" />
          <PlotCurve plot={plot} getY={getCurrent} range={[-1, 3]} dash="dashed" />
          <Animate>
            {(phase) => (
              <>
                <PlotCurve
                  plot={plot}
                  getY={(voltage) => (1 + getPingPong(phase)) * getCurrent(voltage)}
                  range={[-1, 3]}
                />
                <Label
                  at={plot.toCanvas(2.1, 2)}
                  text="Twice as bright"
                  side="above"
                  color="link"
                  opacity={getProgress(getPingPong(phase), 0.7, 0.9)}
                />
              </>
            )}
          </Animate>
          <PlotPoint plot={plot} x={-1} y={0} label="$-V_0$" labelSide="below" />
          <Label at={plot.toCanvas(2.1, 1)} text="Dim" side="below" color="foreground" />
        </>
      );
    },
  },

  limits: {
    description:
      'Three equal photons lift electrons from different depths of the energy pit. The top electron ends far above the rim, and the deepest barely clears it.',
    draw: () => (
      <>
        <EnergyWell />
        {[0, 26, 48].map((depth, index) => {
          const x = 62 + 48 * index;
          const finalY = FERMI_LEVEL_Y + depth - PHOTON_ENERGY_HEIGHT;
          return (
            <Group key={depth}>
              <Arrow
                from={[x, FERMI_LEVEL_Y + depth]}
                to={[x, finalY]}
                color="link"
                label={index === 0 ? '$hf$' : ''}
                labelAt={0.75}
              />
              <Charge at={[x, FERMI_LEVEL_Y + depth]} sign="-" radius={8} color="muted" />
              <Line
                from={[x, finalY]}
                to={[208, finalY]}
                color="teal"
                dash="dotted"
                strokeWidth={1.5}
              />
              <Arrow
                from={[208, finalY]}
                length={9 * Math.sqrt(VACUUM_LEVEL_Y - finalY)}
                angle={0}
                color="teal"
                label={index === 0 ? '$K_\\text{max}$' : ''}
              />
              <Charge at={[208, finalY]} sign="-" radius={8} color="teal" />
            </Group>
          );
        })}
      </>
    ),
  },
};
