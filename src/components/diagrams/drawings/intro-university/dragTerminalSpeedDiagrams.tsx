import {
  Animate,
  Arrow,
  Axes,
  Ball,
  createPlot,
  createRange,
  Dimension,
  Dot,
  Dots,
  Ellipse,
  getLoopOpacity,
  getProgress,
  Group,
  Label,
  Line,
  movePoint,
  Path,
  Person,
  PlotArea,
  PlotCurve,
  PlotPoint,
  type Point,
  Polygon,
  Polyline,
  Rect,
  scatterPoints,
  type Scenes,
} from '@/components/diagrams/kit';

import { simulateParachuteJump } from '../shared/simulateParachuteJump';

/** The worked example, in m/s and seconds. */
const JUMP = {
  freeFallSpeed: 54,
  canopySpeed: 5.1,
  openingInterval: [18, 24],
  duration: 30,
} as const;

const getStokesDragCoefficient = (reynolds: number) => 24 / reynolds;

/** White's fit for a smooth sphere, valid below a Reynolds number of 200000. */
const getSphereDragCoefficient = (reynolds: number) =>
  getStokesDragCoefficient(reynolds) + 6 / (1 + Math.sqrt(reynolds)) + 0.4;

/** `at` is at the jumper's shoulders. */
function Parachutist({ at, scale = 1 }: { at: Point; scale?: number }) {
  return (
    <>
      <Group at={at} scale={scale}>
        <Path d="M-60 -70L0 0L60 -70M-20 -70L0 0L20 -70" strokeWidth={1.2} />
        <Path
          d="M-60 -70C-56 -128 56 -128 60 -70Q40 -82 20 -70Q0 -82 -20 -70Q-40 -82 -60 -70Z"
          fill="brand"
        />
      </Group>
      <Person at={[at[0], at[1] + 43 * scale]} scale={scale} stride={0.25} />
    </>
  );
}

export const dragTerminalSpeedDiagrams: Scenes = {
  fall: {
    description:
      'Two balls fall side by side and leave marks at equal times. In a vacuum the gaps keep growing. In air the drag grows to match the weight and the gaps become equal.',
    animation: { duration: 4, staticPhase: 0.85 },
    draw: () => {
      // time is in units of v_t / g.
      const getVacuumPoint = (time: number): Point => [80, 58 + (40 * time ** 2) / 2];
      const getAirPoint = (time: number): Point => [220, 58 + 40 * Math.log(Math.cosh(time))];
      const times = createRange(0, 3, 6);
      return (
        <>
          <Rect from={[28, 40]} to={[132, 256]} cornerRadius={14} fill="canvas" />
          <Rect from={[156, 40]} to={[322, 256]} cornerRadius={14} tint="blue" opacity={0.5} />
          <Label at={[80, 24]} text="Vacuum" />
          <Label at={[239, 24]} text="Air" />
          <Dots
            points={[...times.map(getVacuumPoint), ...times.map(getAirPoint)]}
            radius={4}
            opacity={0.6}
          />
          <Animate>
            {(phase) => {
              const time = 3 * getProgress(phase, 0.1, 0.8);
              const forceOrigin = movePoint(getAirPoint(time), 30, 0);
              return (
                <Group opacity={getLoopOpacity(phase)}>
                  <Arrow
                    from={forceOrigin}
                    length={62}
                    angle={-90}
                    color="coral"
                    label="$mg$"
                    labelSide="right"
                    labelGap={11}
                  />
                  <Arrow
                    from={forceOrigin}
                    length={62 * Math.tanh(time) ** 2}
                    angle={90}
                    color="blue"
                    label="$F_D$"
                    labelSide="right"
                    labelGap={11}
                  />
                  <Ball at={getVacuumPoint(time)} color="brand" />
                  <Ball at={getAirPoint(time)} color="brand" />
                </Group>
              );
            }}
          </Animate>
        </>
      );
    },
  },

  'swept-air': {
    description:
      'A disk of area A moves through a tube of air of length v delta t, and pushes along all the air that was inside it.',
    animation: { duration: 4, staticPhase: 0.25 },
    draw: () => {
      const particles = scatterPoints([74, 90], [282, 180], 60, 3);
      return (
        <>
          <Path d="M66 80H286M66 190H286" color="blue" dash="dashed" strokeWidth={1.5} />
          <Path
            d="M66 80H286C310 84 310 186 286 190H66C42 186 42 84 66 80Z"
            tint="blue"
            opacity={0.5}
          />
          {[66, 286].map((x) => (
            <Ellipse
              key={x}
              at={[x, 135]}
              radiusX={18}
              radiusY={55}
              color="blue"
              dash="dashed"
              strokeWidth={1.5}
            />
          ))}
          <Dimension
            from={[66, 190]}
            to={[286, 190]}
            offset={-24}
            color="teal"
            label="$v\,\Delta t$"
          />
          <Label at={[175, 30]} text="Air of mass $\rho A v\,\Delta t$" color="blue" />
          <Animate>
            {(phase) => {
              const diskX = 66 + 220 * phase;
              // Swept particles keep their order, in a thin layer ahead of the disk.
              const getSweptX = (x: number) => diskX + 14 + x / 14;
              return (
                <Group opacity={getLoopOpacity(phase)}>
                  <Dots
                    points={particles.map(([x, y]): Point => [Math.max(x, getSweptX(x)), y])}
                    color="blue"
                    radius={2.5}
                  />
                  <Ellipse at={[diskX, 135]} radiusX={18} radiusY={55} fill="brand" />
                  <Label at={[diskX, 135]} text="$A$" color="onBrand" />
                  <Arrow from={[diskX - 20, 64]} length={44} angle={0} color="teal" label="$v$" />
                </Group>
              );
            }}
          </Animate>
        </>
      );
    },
  },

  balance: {
    description:
      'Against speed, the weight is a level line and the drag a rising parabola. The gap between them is the net force, which closes at the terminal speed.',
    draw: () => {
      const plot = createPlot({ x: [0, 1.25], y: [0, 1.4], bottom: 224 });
      return (
        <>
          <PlotArea
            plot={plot}
            getY={() => 1}
            getBaseY={(speed) => speed ** 2}
            range={[0, 1]}
            color="yellow"
          />
          <Axes plot={plot} xLabel="Speed" yLabel="Force" />
          <PlotCurve plot={plot} getY={() => 1} color="coral" />
          <PlotCurve plot={plot} getY={(speed) => speed ** 2} color="blue" />
          <Line from={plot.toCanvas(1, 1)} to={plot.toCanvas(1, 0)} color="teal" dash="dashed" />
          <PlotPoint plot={plot} x={1} y={1} color="teal" />
          <Label at={plot.toCanvas(1, 0)} text="$v_t$" side="below" color="teal" />
          <Label at={plot.toCanvas(0.3, 1)} text="Weight" side="above" color="coral" />
          <Label at={plot.toCanvas(0.78, 0.3)} text="Drag" color="blue" />
          <Label at={plot.toCanvas(0.33, 0.62)} text="Gap = net force" color="yellow" />
        </>
      );
    },
  },

  approach: {
    description:
      'Speed against time starts along the straight free-fall line and bends over toward the terminal speed. A tangent rides along the curve and flattens.',
    animation: { duration: 5, staticPhase: 0.36 },
    draw: () => {
      const plot = createPlot({ x: [0, 3.2], y: [0, 1.2] });
      return (
        <>
          <Axes
            plot={plot}
            xLabel="Time"
            yLabel="Speed"
            xTicks={[
              [1, '$v_t/g$'],
              [2, '$2v_t/g$'],
            ]}
            yTicks={[[1, '$v_t$']]}
          />
          <PlotCurve plot={plot} getY={() => 1} color="outline" dash="dashed" strokeWidth={1.5} />
          <PlotCurve
            plot={plot}
            getY={(time) => time}
            color="coral"
            dash="dashed"
            strokeWidth={2}
          />
          <Label at={plot.toCanvas(1.2, 1.2)} text="No drag: $v = gt$" side="right" color="coral" />
          <PlotCurve plot={plot} getY={Math.tanh} color="teal" />
          <Animate>
            {(phase) => {
              const time = 0.2 + 2.7 * phase;
              const speed = Math.tanh(time);
              return (
                <Group opacity={getLoopOpacity(phase)}>
                  <Polyline
                    points={[-0.22, 0.22].map((step) =>
                      plot.toCanvas(time + step, speed + step * (1 - speed ** 2)),
                    )}
                    color="yellow"
                    strokeWidth={3}
                  />
                  <PlotPoint plot={plot} x={time} y={speed} />
                </Group>
              );
            }}
          </Animate>
          <Label at={plot.toCanvas(2, 0.45)} text="Slope = acceleration" color="yellow" />
        </>
      );
    },
  },

  example: {
    description:
      'A skydiver’s speed levels off at 54 meters per second. When the canopy opens it drops quickly to a new plateau of 5.1 meters per second.',
    draw: () => {
      const plot = createPlot({ x: [0, JUMP.duration], y: [0, 62], left: 40 });
      const points = simulateParachuteJump(JUMP).map(([time, speed]) => plot.toCanvas(time, speed));
      return (
        <>
          <Polygon
            points={[...points, plot.toCanvas(JUMP.duration, 0)]}
            tint="teal"
            opacity={0.6}
          />
          <Axes plot={plot} xLabel="Time (s)" yLabel="Speed" xTicks={[10, 20, 30]} />
          <Polyline points={points} color="teal" strokeWidth={3} />
          <Label
            at={plot.toCanvas(15, JUMP.freeFallSpeed)}
            text="54 m/s"
            side="above"
            color="teal"
          />
          <Label at={plot.toCanvas(28, 7)} text="5.1 m/s" side="above" color="teal" />
          <Person at={[112, 146]} angle={-90} stride={1} armAngle={150} />
          <Parachutist at={[288, 134]} scale={0.6} />
        </>
      );
    },
  },

  mistake: {
    description:
      'Just after the canopy opens, the upward drag is much longer than the weight. The acceleration points up, while the velocity still points down.',
    draw: () => (
      <>
        <Parachutist at={[175, 176]} scale={1.25} />
        <Arrow from={[54, 176]} length={120} angle={90} color="blue" label="$F_D$" />
        <Arrow from={[54, 176]} length={40} angle={-90} color="coral" label="$mg$" />
        <Dot at={[54, 176]} />
        <Arrow from={[296, 136]} length={80} angle={90} color="yellow" label="$a$" />
        <Arrow from={[296, 156]} length={60} angle={-90} color="teal" label="$v$" />
      </>
    ),
  },

  limits: {
    description:
      'A logarithmic graph of a sphere’s drag coefficient against Reynolds number. It follows Stokes’ falling line for a fog droplet and flattens near one half for a raindrop and a hailstone.',
    draw: () => {
      // Each axis counts decades from its minimum, so that the axes cross at the bottom left.
      const [minReynolds, minCoefficient] = [0.01, 0.1];
      const plot = createPlot({ x: [0, 7], y: [0, 4.6] });
      const createLogGraph = (getCoefficient: (reynolds: number) => number) => (x: number) =>
        Math.log10(getCoefficient(minReynolds * 10 ** x) / minCoefficient);
      const getSphereY = createLogGraph(getSphereDragCoefficient);
      return (
        <>
          <Axes
            plot={plot}
            xLabel="Reynolds number"
            yLabel="Drag coefficient $C$"
            xTicks={[
              [0, '0.01'],
              [2, '1'],
              [4, '100'],
              [6, '10 000'],
            ]}
            yTicks={[
              [1, '1'],
              [2, '10'],
              [3, '100'],
              [4, '1000'],
            ]}
          />
          <PlotCurve plot={plot} getY={getSphereY} color="blue" />
          <PlotCurve
            plot={plot}
            getY={createLogGraph(getStokesDragCoefficient)}
            color="yellow"
            dash="dashed"
            strokeWidth={2}
          />
          <Label at={plot.toCanvas(2.2, 1)} text="Stokes" color="yellow" />
          <PlotPoint
            plot={plot}
            x={0.4}
            y={getSphereY(0.4)}
            label="Fog droplet"
            labelSide="right"
            labelGap={14}
          />
          <PlotPoint plot={plot} x={5} y={getSphereY(5)} color="blue" label="Rain" />
          <PlotPoint plot={plot} x={6.5} y={getSphereY(6.5)} color="blue" label="Hail" />
        </>
      );
    },
  },
};
