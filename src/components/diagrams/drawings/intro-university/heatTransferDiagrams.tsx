import {
  addVectors,
  Animate,
  Arrow,
  Axes,
  Circle,
  createPlot,
  createRange,
  Curve,
  Dimension,
  Dots,
  Ellipse,
  Flow,
  getLoopOpacity,
  getOscillation,
  getProgress,
  Group,
  Label,
  Line,
  Lines,
  movePoint,
  Path,
  PathArrow,
  Photon,
  PlotArea,
  PlotCurve,
  PlotPoint,
  type Point,
  Polygon,
  Polyline,
  Rect,
  samplePoints,
  scatterPoints,
  type Scenes,
  Thermometer,
} from '@/components/diagrams/kit';

import { BrickWall } from '../shared/BrickWall';
import { getPlanckRadiance } from '../shared/getPlanckRadiance';
import { TIME_CONSTANT_TICKS } from '../shared/timeConstantTicks';

const SLAB_MODE_COUNT = 12;

/** In °C. Each drop is proportional to the thermal resistance of its layer. */
const ROOM_TEMPERATURE = 22;
const WINDOW_DROPS = { innerFilm: 17.76, glass: 0.56, outerFilm: 5.68 };

const GLASS_LEFT = 162;
const GLASS_RIGHT = 202;

/**
 * The Fourier series for a slab whose face at `depth` 0 is raised from 0 to 1 at `time` 0.
 * `time` is in units of the slowest mode's time constant.
 */
function getSlabTemperature(depth: number, time: number): number {
  const getTerm = (mode: number) =>
    (2 / (mode * Math.PI)) * Math.sin(mode * Math.PI * depth) * Math.exp(-(mode ** 2) * time);
  const modes = createRange(1, SLAB_MODE_COUNT, SLAB_MODE_COUNT);
  const transient = modes.reduce((sum, mode) => sum + getTerm(mode), 0);
  return 1 - depth - transient;
}

/** In °C. It falls linearly in the glass, and exponentially in the air film on each side. */
function getWindowTemperature(x: number): number {
  const innerDistance = Math.max(0, GLASS_LEFT - x);
  const outerDistance = Math.max(0, x - GLASS_RIGHT);
  return (
    ROOM_TEMPERATURE -
    WINDOW_DROPS.innerFilm * Math.exp(-innerDistance / 17) -
    WINDOW_DROPS.glass * getProgress(x, GLASS_LEFT, GLASS_RIGHT) -
    WINDOW_DROPS.outerFilm * (1 - Math.exp(-outerDistance / 6))
  );
}

/** `at` is the center of the base. */
function Mug({ at, scale = 1 }: { at: Point; scale?: number }) {
  return (
    <Group at={at} scale={scale}>
      <Path d="M42 -70C80 -74 80 -22 40 -24" color="brand" strokeWidth={10 * scale} />
      <Path d="M-46 -88H46L42 -12Q41 0 28 0H-28Q-41 0 -42 -12Z" fill="brand" />
      <Ellipse at={[0, -88]} radiusX={45} radiusY={8} fill="coral" color="link" />
    </Group>
  );
}

/** A laminar boundary layer, whose thickness is proportional to sqrt(distance / `speed`). */
function BoundaryLayer({ y, speed, label }: { y: number; speed: number; label: string }) {
  const getThickness = (x: number) => 3.3 * Math.sqrt((x - 24) / speed);
  return (
    <Group at={[0, y]}>
      <Polygon
        points={[...samplePoints((x) => [x, -getThickness(x)], [24, 300]), [300, 0]]}
        tint="yellow"
        color="yellow"
        strokeWidth={1.2}
      />
      <Animate>
        {(phase) =>
          [-66, -78].map((lineY, index) => (
            <Flow
              key={lineY}
              points={[
                [24, lineY],
                [300, lineY],
              ]}
              spacing={34}
              shift={2 * speed * phase + index / 2}
              radius={2.5}
            />
          ))
        }
      </Animate>
      <Arrow from={[24, -50]} length={18 * speed} angle={0} color="teal" />
      {[130, 195, 260].map((x) => (
        <Arrow key={x} from={[x, 0]} length={960 / getThickness(x)} angle={90} color="coral" />
      ))}
      <Rect from={[24, 0]} to={[300, 22]} fill="brand" />
      <Label at={[162, 11]} text={label} color="onBrand" />
      <Dimension
        from={[310, 0]}
        to={[310, -getThickness(300)]}
        color="yellow"
        label="$\delta$"
        labelSide="right"
      />
    </Group>
  );
}

/** An upward arrow with fixed ends, along which a ripple travels. */
function RisingAir({ from, phase }: { from: Point; phase: number }) {
  function getPoint(fraction: number): Point {
    const amplitude = 6 * Math.sin(Math.PI * fraction) ** 2;
    return addVectors(from, [amplitude * getOscillation(1.5 * fraction - phase), -68 * fraction]);
  }
  return <PathArrow points={samplePoints(getPoint, [0, 1], 25)} color="teal" />;
}

/** `eigenvalue` grows with the Biot number, from 0 toward π. */
function CoolingSphere({ name, x, eigenvalue }: { name: string; x: number; eigenvalue: number }) {
  // The slowest cooling mode of a sphere; `radius` is a nonzero fraction of the outer radius.
  const getTemperature = (radius: number) => Math.sin(eigenvalue * radius) / (eigenvalue * radius);
  const plot = createPlot({
    x: [-1, 1],
    y: [0, 1],
    left: -60,
    right: 60,
    top: 184,
    bottom: 246,
  });
  return (
    <Group at={[x, 0]}>
      <Label at={[0, 26]} text={name} color="foreground" size={14} />
      {createRange(0.05, 0.95, 10).map((radius) => (
        <Circle
          key={radius}
          at={[0, 104]}
          radius={60 * radius}
          color="coral"
          strokeWidth={6}
          opacity={getTemperature(radius) ** 2}
        />
      ))}
      <Circle at={[0, 104]} radius={60} color="outline" />
      <PlotArea plot={plot} getY={getTemperature} sampleCount={40} color="yellow" />
      <PlotCurve plot={plot} getY={getTemperature} sampleCount={40} color="yellow" />
      <Label at={[-14, 206]} text="$T$" color="yellow" />
      <Dimension from={[0, 246]} to={[60, 246]} color="link" label="$r$" />
    </Group>
  );
}

export const heatTransferDiagrams: Scenes = {
  mug: {
    description:
      'Heat leaves a mug of tea in three ways: down into the table by conduction, upward with rising air by convection, and sideways as waves of radiation.',
    animation: { duration: 3, staticPhase: 0.2 },
    draw: () => (
      <>
        <Rect from={[24, 198]} to={[326, 246]} fill="canvas" color="outline" />
        {[174, 196, 218].map((x) => (
          <Arrow key={x} from={[x, 198]} length={36} angle={-90} color="coral" />
        ))}
        <Mug at={[196, 197]} />
        <Animate>
          {(phase) =>
            [-1, 0, 1].map((offset) => (
              <Group key={offset}>
                <RisingAir from={[196 + 26 * offset, 92]} phase={phase} />
                <Group
                  at={movePoint([146, 146 - 20 * offset], 26 * phase, 180 - 10 * offset)}
                  angle={180 - 10 * offset}
                  opacity={getLoopOpacity(phase)}
                >
                  <Photon from={[0, 0]} to={[84, 0]} color="yellow" />
                </Group>
              </Group>
            ))
          }
        </Animate>
        <Label at={[160, 222]} text="Conduction" side="left" color="coral" />
        <Label at={[236, 54]} text="Convection" side="right" color="teal" />
        <Label at={[78, 84]} text="Radiation" color="yellow" />
      </>
    ),
  },

  slab: {
    description:
      'One face of a slab is heated. Its temperature profile starts as a steep curve and relaxes to a straight line, as the heat flows in and out become equal.',
    animation: { duration: 6, staticPhase: 0.9 },
    draw: () => {
      const plot = createPlot({
        x: [0, 1],
        y: [0, 1],
        left: 106,
        right: 262,
        top: 44,
        bottom: 200,
      });
      const sampleProfile = (time: number) =>
        samplePoints((depth) => plot.toCanvas(depth, getSlabTemperature(depth, time)), [0, 1], 31);
      const getFlux = (depth: number, time: number) =>
        (getSlabTemperature(depth, time) - getSlabTemperature(depth + 0.01, time)) / 0.01;
      return (
        <>
          <Rect from={[106, 26]} to={[262, 216]} fill="canvas" color="outline" />
          <Lines
            lines={[0.25, 0.6, 1.3].map(sampleProfile)}
            color="yellow"
            strokeWidth={1.2}
            dash="dashed"
            opacity={0.6}
          />
          <Label at={[102, 44]} text="Hot" side="left" color="coral" size={14} />
          <Label at={[266, 200]} text="Cold" side="right" color="blue" size={14} />
          <Label at={[216, 96]} text="$T(x)$" color="yellow" />
          <Label at={[84, 100]} text="$P_\text{in}$" color="coral" />
          <Label at={[290, 100]} text="$P_\text{out}$" color="coral" />
          <Dimension from={[106, 230]} to={[262, 230]} label="$d$" labelSide="below" />
          <Animate>
            {(phase) => {
              const time = 0.25 + 5 * phase;
              return (
                <Group opacity={getLoopOpacity(phase)}>
                  <Polyline points={sampleProfile(time)} color="yellow" strokeWidth={3} />
                  <Arrow from={[104 - 25 * getFlux(0, time), 124]} to={[104, 124]} color="coral" />
                  <Arrow
                    from={[264, 124]}
                    length={25 * getFlux(0.99, time)}
                    angle={0}
                    color="coral"
                  />
                </Group>
              );
            }}
          </Animate>
        </>
      );
    },
  },

  example: {
    description:
      'Across a thick brick wall the temperature falls only from 20 to 17.5 degrees Celsius. Across the thin foam outside it, the temperature plunges to zero.',
    draw: () => {
      const profile: Point[] = [
        [70, 60],
        [230, 79],
        [286, 212],
      ];
      return (
        <>
          <BrickWall from={[70, 43]} to={[230, 225]} brickWidth={80} rowCount={7} tint="coral" />
          <Rect from={[230, 44]} to={[286, 224]} tint="link" cornerRadius={2} />
          <Dots points={scatterPoints([235, 49], [281, 219], 70)} radius={1.8} opacity={0.4} />
          <Polyline points={profile} color="yellow" strokeWidth={3} />
          <Dots points={profile} radius={5} color="yellow" />
          <Label at={profile[0]} text="20 °C" side="left" gap={10} color="foreground" />
          <Label at={profile[1]} text="17.5 °C" side="below-left" gap={14} color="foreground" />
          <Label at={profile[2]} text="0 °C" side="right" gap={10} color="foreground" />
          <Label at={[150, 28]} text="Brick" color="coral" />
          <Label at={[258, 28]} text="Foam" color="link" />
          <Label at={[140, 244]} text="$R_1 = 0.25$" color="coral" size={16} />
          <Label at={[258, 244]} text="$R_2 = 1.75$" color="link" size={16} />
        </>
      );
    },
  },

  convection: {
    description:
      'Air flows over two warm plates. Where it moves four times as fast, the film of warm air is half as thick and the heat arrows are twice as long.',
    animation: { duration: 4, staticPhase: 0.1 },
    draw: () => (
      <>
        <BoundaryLayer y={104} speed={1} label="Light breeze" />
        <BoundaryLayer y={228} speed={4} label="Four times the wind" />
      </>
    ),
  },

  window: {
    description:
      'From a room at 22 degrees Celsius, the temperature falls steeply through a film of air to 4 degrees at the glass, barely changes inside the glass, and falls to minus 2 through the outer film.',
    draw: () => {
      const plot = createPlot({
        x: [24, 326],
        y: [-2, 22],
        left: 24,
        right: 326,
        top: 66,
        bottom: 214,
      });
      return (
        <>
          <Rect from={[108, 44]} to={[GLASS_LEFT, 226]} tint="teal" cornerRadius={0} />
          <Rect from={[GLASS_RIGHT, 44]} to={[222, 226]} tint="teal" cornerRadius={0} />
          <Rect
            from={[GLASS_LEFT, 44]}
            to={[GLASS_RIGHT, 226]}
            tint="blue"
            color="blue"
            cornerRadius={2}
          />
          <Path d="M172 78L192 58M176 90L192 74" color="blue" strokeWidth={1.5} />
          <Curve
            getPoint={(x) => plot.toCanvas(x, getWindowTemperature(x))}
            range={plot.x}
            sampleCount={152}
            color="yellow"
            strokeWidth={3}
          />
          <Label at={[62, 50]} text="Room, 22 °C" color="foreground" />
          <Label at={[280, 196]} text="Outside, −2 °C" color="foreground" />
          <Label at={[183, 158]} text="4 °C" color="foreground" />
          <Label at={[182, 28]} text="Glass" color="blue" />
          <Label at={[132, 242]} text="Air film" color="teal" />
          <Label at={[220, 242]} text="Air film" color="teal" />
        </>
      );
    },
  },

  spectrum: {
    description:
      'The spectrum of a surface at 450 kelvins towers over that of its surroundings at 300 kelvins, with five times the area. The area between them is the net loss.',
    draw: () => {
      const plot = createPlot({ x: [0.01, 16], y: [0, 5], left: 38 });
      // Temperatures are in units of the surroundings' 300 K.
      const getEmission = (frequency: number) => getPlanckRadiance(frequency, 1.5);
      const getAbsorption = (frequency: number) => getPlanckRadiance(frequency, 1);
      return (
        <>
          <PlotArea plot={plot} getY={getEmission} getBaseY={getAbsorption} color="yellow" />
          <PlotArea plot={plot} getY={getAbsorption} color="blue" />
          <Axes plot={plot} xLabel="Frequency" yLabel="Power per unit frequency" />
          <PlotCurve plot={plot} getY={getAbsorption} color="blue" />
          <PlotCurve plot={plot} getY={getEmission} color="yellow" />
          <Label at={plot.toCanvas(7, 4.4)} text="450 K" side="right" color="yellow" />
          <Label at={plot.toCanvas(7, 3.85)} text="5 times the power" side="right" color="yellow" />
          <Label at={plot.toCanvas(3.1, 0.55)} text="300 K" color="foreground" />
          <Label at={plot.toCanvas(4.8, 2.6)} text="Net loss" color="foreground" />
        </>
      );
    },
  },

  cooling: {
    description:
      'The temperature of a mug falls steeply at first and then ever more slowly toward room temperature. A bar marks the remaining gap, which is 37 percent after one time constant.',
    animation: { duration: 6, staticPhase: 1 / 3 },
    draw: () => {
      const plot = createPlot({ x: [0, 3], y: [0, 1.25], left: 60 });
      // The initial excess over ambientLevel is 1, and time is in time constants.
      const ambientLevel = 0.2;
      const getTemperature = (time: number) => ambientLevel + Math.exp(-time);
      return (
        <>
          <Axes
            plot={plot}
            xLabel="Time"
            yLabel="Temperature"
            xTicks={TIME_CONSTANT_TICKS}
            yTicks={[
              [ambientLevel, '$T_\\text{env}$'],
              [getTemperature(0), '$T_0$'],
            ]}
          />
          <PlotCurve
            plot={plot}
            getY={() => ambientLevel}
            color="blue"
            dash="dashed"
            strokeWidth={1.5}
          />
          <PlotCurve plot={plot} getY={getTemperature} color="yellow" />
          <Mug at={[222, 132]} scale={0.65} />
          <Animate>
            {(phase) => {
              const time = 3 * phase;
              return (
                <Group opacity={getLoopOpacity(phase)}>
                  <Thermometer at={[298, 122]} height={84} level={Math.exp(-time)} />
                  <Line
                    from={plot.toCanvas(time, ambientLevel)}
                    to={plot.toCanvas(time, getTemperature(time))}
                    color="coral"
                    strokeWidth={4}
                  />
                  <PlotPoint plot={plot} x={time} y={getTemperature(time)} color="coral" />
                </Group>
              );
            }}
          </Animate>
        </>
      );
    },
  },

  'biot-number': {
    description:
      'A cooling copper ball is equally warm throughout, with a flat temperature profile. A cooling potato is hot in the center and much cooler at the skin.',
    draw: () => (
      <>
        <CoolingSphere name="Copper" x={92} eigenvalue={0.1} />
        <CoolingSphere name="Potato" x={258} eigenvalue={2.2} />
      </>
    ),
  },
};
