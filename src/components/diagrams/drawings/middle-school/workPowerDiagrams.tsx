import {
  Animate,
  Arrow,
  Axes,
  Block,
  createGrid,
  createPlot,
  createRange,
  Dimension,
  Dot,
  getLoopOpacity,
  getOscillation,
  getPingPong,
  getProgress,
  Ground,
  Group,
  interpolatePoint,
  Label,
  Line,
  Path,
  Person,
  PlotPoint,
  type Point,
  Polygon,
  Pulley,
  Rect,
  type Scenes,
  Spring,
  toDegrees,
} from '@/components/diagrams/kit';

import { BrickWall } from '../shared/BrickWall';

const FLOOR_Y = 226;
const LIFT_HEIGHT = 116;
/** The work of raising 20 kg by 3 m, in joules. */
const LIFT_WORK = 588;
/** In seconds. The two hoists play in real time. */
const HOIST_LOOP_DURATION = 7;

/** A gantry whose load hangs at `x`, raised by the fraction `progress` of LIFT_HEIGHT. */
function Hoist({ x, progress }: { x: number; progress: number }) {
  const rise = LIFT_HEIGHT * progress;
  return (
    <Group at={[x, 0]}>
      <Path d={`M-46 ${FLOOR_Y}V42H-15M-46 80L-15 42`} strokeWidth={5} />
      <Pulley at={[-15, 42]} radius={15} angle={toDegrees(rise / 15)} />
      <Line from={[0, 42]} to={[0, FLOOR_Y - 40 - rise]} color="muted" />
      <Block at={[0, FLOOR_Y - 21 - rise]} label="20 kg" />
    </Group>
  );
}

function EmptyWorkBar() {
  return (
    <>
      <Label at={[18, 42]} text="Work done" side="right" color="yellow" />
      <Rect from={[106, 32]} to={[326, 52]} fill="canvas" />
    </>
  );
}

export const workPowerDiagrams: Scenes = {
  push: {
    description:
      'A person pushes a crate across a floor with a steady force. A bar for the work done grows in step with the distance.',
    animation: { duration: 5, staticPhase: 0.8 },
    draw: () => (
      <>
        <Ground from={[16, 206]} to={[334, 206]} />
        <EmptyWorkBar />
        <Animate>
          {(phase) => {
            const x = 78 + 120 * phase;
            return (
              <Group opacity={getLoopOpacity(phase)}>
                <Rect from={[106, 32]} to={[106 + 220 * phase, 52]} fill="yellow" />
                <Person
                  at={[x - 52, 204]}
                  scale={1.7}
                  color="blue"
                  angle={-16}
                  armAngle={12}
                  stride={0.8 * getOscillation(phase, 3)}
                />
                <Block at={[x + 40, 161]} width={80} height={88} />
                <Arrow
                  from={[x + 80, 140]}
                  length={52}
                  angle={0}
                  color="blue"
                  label="$F$"
                  labelAt={0.5}
                />
                <Dimension
                  from={[78, 228]}
                  to={[x, 228]}
                  color="teal"
                  label="$d$"
                  labelSide="below"
                />
              </Group>
            );
          }}
        </Animate>
      </>
    ),
  },

  joules: {
    description:
      'A 3 newton force pulls a box 5 meters. Each meter adds a column of three tiles, one joule each, making 15 in all.',
    animation: { duration: 6, staticPhase: 0.9 },
    draw: () => {
      const tileSize = 44;
      const left = 50;
      return (
        <>
          <Ground from={[16, 68]} to={[334, 68]} />
          <Dimension
            from={[left, 230]}
            to={[left + 5 * tileSize, 230]}
            color="teal"
            label="5 m"
            labelSide="below"
          />
          <Dimension
            from={[282, 88]}
            to={[282, 88 + 3 * tileSize]}
            color="blue"
            label="3 N"
            labelSide="right"
          />
          <Animate>
            {(phase) => {
              const distance = 5 * getProgress(phase, 0.05, 0.75);
              return (
                <Group at={[left, 0]} opacity={getLoopOpacity(phase)}>
                  <Block at={[tileSize * distance, 51]} width={40} height={32} />
                  <Arrow
                    from={[tileSize * distance + 20, 51]}
                    length={42}
                    angle={0}
                    color="blue"
                    label="3 N"
                    labelAt={0.5}
                  />
                  {createGrid([0, 0], [4, 2], 5, 3).map(([columnIndex, rowIndex], index) => (
                    <Block
                      key={index}
                      at={[tileSize * (columnIndex + 0.5), 110 + tileSize * rowIndex]}
                      width={40}
                      height={40}
                      fill="yellow"
                      label="1 J"
                      opacity={getProgress(distance, columnIndex, columnIndex + 1)}
                    />
                  ))}
                </Group>
              );
            }}
          </Animate>
        </>
      );
    },
  },

  lift: {
    description:
      'A hoist has raised a 20 kilogram load by 3 meters. The upward pull of the rope equals the weight, 196 newtons.',
    draw: () => {
      const baseY = FLOOR_Y - LIFT_HEIGHT;
      return (
        <>
          <Ground from={[16, FLOOR_Y]} to={[334, FLOOR_Y]} />
          <Hoist x={156} progress={1} />
          <Rect from={[128, FLOOR_Y - 41]} to={[184, FLOOR_Y - 1]} cornerRadius={7} tint="link" />
          <Dimension from={[86, FLOOR_Y]} to={[86, baseY]} color="teal" label="$h$ = 3 m" />
          <Arrow
            from={[198, baseY - 25]}
            length={62}
            angle={90}
            color="blue"
            label="Pull: 196 N"
            labelAt={0.5}
            labelSide="right"
          />
          <Arrow
            from={[198, baseY - 17]}
            length={62}
            angle={-90}
            color="coral"
            label="Weight: 196 N"
            labelAt={0.5}
            labelSide="right"
          />
        </>
      );
    },
  },

  'two-hoists': {
    description:
      'Two hoists raise equal loads to the same height. One takes 6 seconds and has a power of 98 watts. The other takes 2 seconds and has 294 watts.',
    animation: { duration: HOIST_LOOP_DURATION, staticPhase: 0.3 },
    draw: () => (
      <>
        <Ground from={[16, FLOOR_Y]} to={[334, FLOOR_Y]} />
        {[
          { x: 76, duration: 6 },
          { x: 242, duration: 2 },
        ].map(({ x, duration }) => (
          <Group key={x}>
            <Label at={[x + 6, 248]} text={`${LIFT_WORK / duration} W`} color="coral" size={15} />
            <Rect from={[x + 44, FLOOR_Y - LIFT_HEIGHT]} to={[x + 66, FLOOR_Y - 1]} fill="canvas" />
            <Label at={[x + 55, 78]} text={`${LIFT_WORK} J`} color="yellow" />
            <Label at={[x + 55, 97]} text={`in ${duration} s`} color="link" />
            <Animate>
              {(phase) => {
                const progress = getProgress(HOIST_LOOP_DURATION * phase, 0, duration);
                return (
                  <Group opacity={getLoopOpacity(phase)}>
                    <Hoist x={x} progress={progress} />
                    <Rect
                      from={[x + 44, FLOOR_Y - 1 - LIFT_HEIGHT * progress]}
                      to={[x + 66, FLOOR_Y - 1]}
                      fill="yellow"
                    />
                  </Group>
                );
              }}
            </Animate>
          </Group>
        ))}
      </>
    ),
  },

  stairs: {
    description: 'A 50 kilogram student runs up a staircase that is 3 meters high in 5 seconds.',
    animation: { duration: 5, staticPhase: 0.55 },
    draw: () => {
      const treads = createRange(0, 9, 10).flatMap((index): Point[] => [
        [50 + 20 * index, 238 - 14 * index],
        [50 + 20 * index, 224 - 14 * index],
      ]);
      return (
        <>
          <Polygon points={[...treads, [280, 98], [280, 238]]} fill="canvas" color="outline" />
          <Ground from={[16, 238]} to={[334, 238]} />
          <Dimension from={[293, 98]} to={[293, 238]} color="teal" label="3 m" />
          <Label at={[20, 36]} text="$m$ = 50 kg" side="right" color="foreground" />
          <Label at={[20, 62]} text="$t$ = 5 s" side="right" color="link" />
          <Animate>
            {(phase) => (
              <Person
                at={interpolatePoint([30, 236], [230, 95], phase)}
                scale={1.2}
                angle={-10}
                color="coral"
                stride={getOscillation(phase, 5)}
                opacity={getLoopOpacity(phase)}
              />
            )}
          </Animate>
        </>
      );
    },
  },

  mistake: {
    description:
      'A person leans hard against a brick wall. The force is large, but the wall does not move, so the bar for the work done stays empty.',
    draw: () => (
      <>
        <EmptyWorkBar />
        <Label at={[108, 42]} text="0 J" side="right" color="yellow" />
        <BrickWall from={[169, 77]} to={[235, 221]} brickWidth={44} rowCount={8} fill="coral" />
        <Ground from={[16, 222]} to={[334, 222]} />
        <Person at={[101, 217]} scale={1.9} color="blue" angle={-22} armAngle={18} stride={0.6} />
        <Arrow
          from={[76, 90]}
          length={90}
          angle={0}
          color="blue"
          label="400 N"
          labelAt={0}
          labelSide="left"
        />
        <Label at={[202, 246]} text="Distance moved: 0 m" color="teal" />
      </>
    ),
  },

  limits: {
    description:
      'A spring is stretched, and the force grows with the stretch. Below it, the work is the area of a triangle, half of the dashed rectangle.',
    animation: { duration: 5, staticPhase: 0.5 },
    draw: () => {
      const plot = createPlot({
        x: [0, 1],
        y: [0, 1],
        left: 104,
        right: 262,
        top: 126,
        bottom: 230,
      });
      return (
        <>
          <Ground from={[26, 22]} to={[26, 78]} />
          <Axes plot={plot} xLabel="Stretch" yLabel="Force" />
          <Animate>
            {(phase) => {
              const stretch = 0.1 + 0.9 * getPingPong(phase);
              const corner = plot.toCanvas(stretch, stretch);
              return (
                <>
                  <Spring from={[26, 50]} to={[corner[0], 50]} radius={12} turnCount={9} />
                  <Arrow from={[corner[0], 50]} length={66 * stretch} angle={0} color="blue" />
                  <Dot at={[corner[0], 50]} radius={5} color="blue" />
                  <Polygon
                    points={[plot.origin, corner, plot.toCanvas(stretch, 0)]}
                    fill="yellow"
                    opacity={0.6}
                  />
                  <Line from={plot.origin} to={corner} color="blue" strokeWidth={3} />
                  <PlotPoint plot={plot} x={stretch} y={stretch} color="blue" hasGuides />
                  <Label
                    at={plot.toCanvas(stretch, 0.1 + stretch / 3)}
                    text="Work"
                    side="right"
                    color="yellow"
                  />
                </>
              );
            }}
          </Animate>
        </>
      );
    },
  },
};
