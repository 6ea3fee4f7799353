import {
  AngleArc,
  Animate,
  Arrow,
  Axes,
  Block,
  CANVAS_WIDTH,
  Car,
  type ColorToken,
  createPlot,
  createRange,
  Curve,
  Dimension,
  getEasedProgress,
  getLoopOpacity,
  getMidpoint,
  getPingPong,
  getProgress,
  Ground,
  Group,
  type Interval,
  Label,
  Line,
  Lines,
  movePoint,
  PlotCurve,
  type Point,
  Polygon,
  Rect,
  type Scenes,
  Spring,
  toDegrees,
} from '@/components/diagrams/kit';

import { CoasterCar } from '../shared/CoasterCar';
import { getInclination, type HeightProfile, simulateRide } from '../shared/simulateRide';
import { StackedBar } from '../shared/StackedBar';

const GROUND_Y = 244;
/** The kinetic energy of a 1000 kg car at 10 m/s, in kJ. */
const TILE_ENERGY = 50;

const getTrackPoint = (getHeight: HeightProfile, x: number): Point => [x, GROUND_Y - getHeight(x)];

/** At 8 units a meter: a 20 m crest at x = 36, a valley at x = 176 and an 8 m crest at x = 272. */
const getCoasterHeight: HeightProfile = (x) =>
  x < 176 ? 160 - 146 * getPingPong((x - 36) / 280) : 14 + 50 * getPingPong((x - 176) / 192);

const getBowlHeight: HeightProfile = (x) => 6 + (x - 175) ** 2 / 190;

function Rails({ getHeight }: { getHeight: HeightProfile }) {
  const posts = createRange(24, 326, 14).map((x): Point[] => [
    getTrackPoint(getHeight, x),
    [x, GROUND_Y],
  ]);
  return (
    <>
      <Lines lines={posts} strokeWidth={1.2} opacity={0.35} />
      <Slope getHeight={getHeight} />
    </>
  );
}

function Slope({ getHeight }: { getHeight: HeightProfile }) {
  return (
    <>
      <Ground from={[16, GROUND_Y]} to={[334, GROUND_Y]} />
      <Curve
        getPoint={(x) => getTrackPoint(getHeight, x)}
        range={[18, 332]}
        color="muted"
        strokeWidth={3}
      />
    </>
  );
}

type CarOnTrackProps = { getHeight: HeightProfile; x: number; opacity?: number };

function CarOnTrack({ getHeight, x, opacity }: CarOnTrackProps) {
  const angle = toDegrees(getInclination(getHeight, x));
  return <CoasterCar at={getTrackPoint(getHeight, x)} angle={angle} opacity={opacity} />;
}

type EnergyBarProps = { shares: { name: string; color: ColorToken; fraction: number }[] };

/** One bar of fixed length, divided among `shares`, whose fractions add up to 1. */
function EnergyBar({ shares }: EnergyBarProps) {
  const labelXs = createRange(126, 300, shares.length);
  return (
    <>
      <StackedBar from={[96, 44]} to={[326, 62]} shares={shares} />
      {shares.map(({ name, color }, index) => (
        <Label key={name} at={[labelXs[index], 30]} text={name} color={color} />
      ))}
    </>
  );
}

export const workEnergyDiagrams: Scenes = {
  coaster: {
    description:
      'A roller coaster car dives down one hill and climbs a smaller one. A bar of fixed length shows potential energy turning into kinetic energy and partly back.',
    animation: { duration: 5, staticPhase: 0.5 },
    draw: () => {
      const startX = 54;
      const getSample = simulateRide({ getHeight: getCoasterHeight, startX, duration: 36.5 });
      return (
        <>
          <Rails getHeight={getCoasterHeight} />
          <Animate>
            {(phase) => {
              const { x } = getSample(phase);
              const fraction = getCoasterHeight(x) / getCoasterHeight(startX);
              return (
                <>
                  <EnergyBar
                    shares={[
                      { name: 'Potential', color: 'blue', fraction },
                      { name: 'Kinetic', color: 'teal', fraction: 1 - fraction },
                    ]}
                  />
                  <CarOnTrack getHeight={getCoasterHeight} x={x} opacity={getLoopOpacity(phase)} />
                </>
              );
            }}
          </Animate>
        </>
      );
    },
  },

  work: {
    description:
      'A crate is dragged a distance d by a slanted force F. The part of the force along the floor, F cosine theta, is the part that does work.',
    draw: () => {
      const hitch: Point = [206, 164];
      const tip = movePoint(hitch, 150, 48);
      const corner: Point = [tip[0], hitch[1]];
      return (
        <>
          <Ground from={[16, 204]} to={[334, 204]} />
          <Block at={[54, 172]} width={68} height={62} tint="link" />
          <Block at={[172, 172]} width={68} height={62} />
          <Line from={tip} to={corner} dash="dotted" strokeWidth={1.5} />
          <AngleArc at={hitch} angles={[0, 48]} label="$\theta$" />
          <Arrow
            from={hitch}
            to={corner}
            color="blue"
            label="$F\cos\theta$"
            labelAt={0.55}
            labelSide="below"
            labelGap={11}
          />
          <Arrow from={hitch} to={tip} color="foreground" label="$F$" labelAt={0.65} />
          <Dimension from={[54, 204]} to={[172, 204]} offset={-22} color="link" label="$d$" />
        </>
      );
    },
  },

  theorem: {
    description:
      'A steady force pushes a moving block. A graph above it shows its kinetic energy rising in step with the distance, by an amount equal to the work.',
    animation: { duration: 4, staticPhase: 0.88 },
    draw: () => {
      const plot = createPlot({ x: [0, 1], y: [0, 4], left: 96, right: 262, top: 34, bottom: 160 });
      const getEnergy = (distance: number) => 1 + 3 * distance;
      const getBar = (distance: number, [startEnergy, endEnergy]: Interval) => ({
        from: plot.toCanvas(distance - 0.08, startEnergy),
        to: plot.toCanvas(distance + 0.08, endEnergy),
        cornerRadius: 0,
      });
      return (
        <>
          <Ground from={[16, 218]} to={[334, 218]} />
          <Dimension
            from={[96, 218]}
            to={[262, 218]}
            offset={-16}
            color="link"
            label="$d$"
            labelGap={5}
          />
          <PlotCurve
            plot={plot}
            getY={getEnergy}
            color="outline"
            dash="dotted"
            strokeWidth={1.5}
            sampleCount={2}
          />
          <Line from={[76, 160]} to={[282, 160]} strokeWidth={1.5} />
          <Rect {...getBar(0, [0, 1])} tint="teal" color="teal" strokeWidth={1.2} />
          <Label at={plot.toCanvas(-0.08, 0.5)} text="$\tfrac12 mu^2$" side="left" color="teal" />
          <Label at={plot.toCanvas(1.08, 3.9)} text="$\tfrac12 mv^2$" side="right" color="teal" />
          <Animate>
            {(phase) => {
              const time = getProgress(phase, 0.05, 0.8);
              // The speed doubles over the distance, so the kinetic energy quadruples.
              const distance = (2 * time + time ** 2) / 3;
              const [x] = plot.toCanvas(distance, 0);
              return (
                <Group opacity={getLoopOpacity(phase)}>
                  <Rect {...getBar(distance, [0, 1])} fill="teal" color="panel" />
                  <Rect {...getBar(distance, [1, getEnergy(distance)])} fill="blue" color="panel" />
                  <Label
                    at={plot.toCanvas(distance, getEnergy(distance / 2))}
                    text="$W$"
                    color="canvas"
                    opacity={getProgress(distance, 0.2, 0.3)}
                  />
                  <Arrow
                    from={[x - 76, 197]}
                    length={47}
                    angle={0}
                    color="blue"
                    label="$F$"
                    labelAt={0.35}
                  />
                  <Block at={[x, 197]} label="$m$" />
                </Group>
              );
            }}
          </Animate>
        </>
      );
    },
  },

  steps: {
    description:
      'A curved slide is traced by a staircase. Gravity does no work along the level treads, and the vertical drops add up to the full height h.',
    draw: () => {
      const getHeight: HeightProfile = (x) => 186 * (1 - getEasedProgress(x, 62, 330));
      const corners = createRange(62, 330, 8).map((x) => getTrackPoint(getHeight, x));
      return (
        <>
          <Slope getHeight={getHeight} />
          {corners.slice(1).map((end, index) => {
            const start = corners[index];
            const corner: Point = [end[0], start[1]];
            return (
              <Group key={index}>
                <Line from={start} to={corner} color="link" dash="dotted" />
                <Arrow from={corner} to={end} color="blue" strokeWidth={2.5} />
                <Line from={[52, end[1]]} to={end} strokeWidth={1} opacity={0.25} />
                <Arrow from={[52, start[1]]} to={[52, end[1]]} color="blue" strokeWidth={2.5} />
              </Group>
            );
          })}
          <Label at={[52, 150]} text="$h$" side="left" gap={12} color="blue" />
          <Label at={[196, 52]} text="Across: no work" side="right" color="link" />
          <Label at={[196, 76]} text="Down: full work" side="right" color="blue" />
          <CarOnTrack getHeight={getHeight} x={46} />
        </>
      );
    },
  },

  example: {
    description:
      'A coaster car starts from rest on a hill 20 meters high. On a second hill, 8 meters high, it is 12 meters lower and moves at 15 meters per second.',
    draw: () => {
      const [start, end] = [36, 272].map((x) => getTrackPoint(getCoasterHeight, x));
      return (
        <>
          <Slope getHeight={getCoasterHeight} />
          <Lines
            lines={[
              [start, [226, start[1]]],
              [[214, end[1]], end],
            ]}
            dash="dotted"
            strokeWidth={1.5}
          />
          <Dimension from={start} to={[start[0], GROUND_Y]} label="20 m" />
          <Dimension from={end} to={[end[0], GROUND_Y]} label="8 m" />
          <Dimension from={[220, end[1]]} to={[220, start[1]]} color="blue" label="12 m" />
          <CarOnTrack getHeight={getCoasterHeight} x={start[0]} opacity={0.55} />
          <CarOnTrack getHeight={getCoasterHeight} x={end[0]} />
          <Label at={[18, 38]} text="At rest" side="right" gap={0} />
          <Arrow
            from={[254, 136]}
            length={70}
            angle={0}
            color="teal"
            label="15 m/s"
            labelAt={0.45}
            labelGap={10}
          />
        </>
      );
    },
  },

  spring: {
    description:
      'A spring is stretched below a graph of its force. The force grows in proportion to the stretch, and the triangle under the line is the stored energy.',
    animation: { duration: 5, staticPhase: 0.5 },
    draw: () => {
      const plot = createPlot({
        x: [0, 1],
        y: [0, 1],
        left: 106,
        right: 282,
        top: 52,
        bottom: 168,
      });
      return (
        <>
          <Axes plot={plot} yLabel="Force" />
          <Ground from={[24, 194]} to={[24, 246]} />
          <Ground from={[24, 246]} to={[334, 246]} />
          <Animate>
            {(phase) => {
              const stretch = getPingPong(phase);
              const corner = plot.toCanvas(stretch, 0);
              const apex = plot.toCanvas(stretch, stretch);
              return (
                <>
                  <Polygon points={[plot.origin, corner, apex]} tint="yellow" color="yellow" />
                  <Group opacity={getProgress(stretch, 0.6, 0.8)}>
                    <Label
                      at={plot.toCanvas(0.7 * stretch, 0.27 * stretch)}
                      text="$\tfrac12 kx^2$"
                      color="yellow"
                    />
                    <Label at={getMidpoint(corner, apex)} text="$kx$" side="right" />
                    <Label at={getMidpoint(plot.origin, corner)} text="$x$" side="below" />
                  </Group>
                  <Line from={corner} to={[corner[0], 210]} dash="dotted" strokeWidth={1.5} />
                  <Spring from={[24, 226]} to={[corner[0], 226]} turnCount={9} radius={10} />
                  <Block at={[corner[0] + 22, 226]} width={44} height={38} />
                </>
              );
            }}
          </Animate>
        </>
      );
    },
  },

  squares: {
    description:
      'Kinetic energy is drawn as tiles above three cars. There is one tile at 10 meters per second, four at 20 and nine at 30, so each equal gain in speed costs more tiles.',
    draw: () => (
      <>
        <Ground from={[16, 218]} to={[334, 218]} />
        {[52, 150, 274].map((centerX, index) => {
          const sideCount = index + 1;
          const addedTileCount = sideCount ** 2 - (sideCount - 1) ** 2;
          const tiles = Array.from({ length: sideCount ** 2 }, (_, tileIndex) => [
            tileIndex % sideCount,
            Math.floor(tileIndex / sideCount),
          ]);
          return (
            <Group key={centerX} at={[centerX, 152]}>
              {tiles.map(([column, row]) => (
                <Block
                  key={`${column}-${row}`}
                  at={[36 * (column - index / 2), -36 * row]}
                  width={32}
                  height={32}
                  fill={Math.max(column, row) === index ? 'yellow' : 'teal'}
                />
              ))}
              <Label
                at={[0, -36 * index - 18]}
                text={`+${TILE_ENERGY * addedTileCount} kJ`}
                side="above"
                color="yellow"
              />
              <Car at={[0, 66]} scale={0.9} />
              <Label at={[0, 90]} text={`${10 * sideCount} m/s`} />
            </Group>
          );
        })}
      </>
    ),
  },

  friction: {
    description:
      'A coaster car rolls back and forth in a valley, lower each time. The bar of total energy keeps its length while a growing share of it becomes thermal energy.',
    animation: { duration: 9, staticPhase: 0.2 },
    draw: () => {
      const startX = 40;
      const totalEnergy = getBowlHeight(startX);
      const getSample = simulateRide({
        getHeight: getBowlHeight,
        startX,
        duration: 150,
        damping: 0.017,
      });
      return (
        <>
          <Rails getHeight={getBowlHeight} />
          <Line
            from={getTrackPoint(getBowlHeight, startX)}
            to={getTrackPoint(getBowlHeight, CANVAS_WIDTH - startX)}
            dash="dotted"
            strokeWidth={1.5}
          />
          <Label at={[175, GROUND_Y - totalEnergy]} text="Starting height" side="above" />
          <Animate>
            {(phase) => {
              const { x, kineticEnergy } = getSample(phase);
              const [potential, kinetic] = [getBowlHeight(x), kineticEnergy].map(
                (energy) => energy / totalEnergy,
              );
              return (
                <>
                  <EnergyBar
                    shares={[
                      { name: 'Potential', color: 'blue', fraction: potential },
                      { name: 'Kinetic', color: 'teal', fraction: kinetic },
                      { name: 'Thermal', color: 'coral', fraction: 1 - potential - kinetic },
                    ]}
                  />
                  <CarOnTrack getHeight={getBowlHeight} x={x} opacity={getLoopOpacity(phase)} />
                </>
              );
            }}
          </Animate>
        </>
      );
    },
  },
};
