import {
  AngleArc,
  Animate,
  Arrow,
  Axes,
  Bars,
  Block,
  CheckMark,
  cosDegrees,
  createPlot,
  CrossMark,
  Dot,
  getLoopOpacity,
  getPingPong,
  getProgress,
  Ground,
  Group,
  Label,
  Line,
  movePoint,
  PlotArea,
  PlotCurve,
  PlotPoint,
  type Point,
  Polyline,
  Rect,
  type Scenes,
  sinDegrees,
} from '@/components/diagrams/kit';

import { Incline } from '../shared/Incline';

const FOOT: Point = [28, 238];
/** In degrees. */
const SLOPE = 30;
const KINETIC_COEFFICIENT = 0.3;
/** Within a scene, all force arrows share one scale. */
const WEIGHT_LENGTH = 100;

/** The center of a block that rests `distance` up a slope. */
const getBlockCenter = (distance: number, slope = SLOPE) =>
  movePoint(movePoint(FOOT, distance, slope), 21, slope + 90);

const CENTER = getBlockCenter(196);

function Ramp() {
  return (
    <>
      <Incline foot={FOOT} top={movePoint(FOOT, 340, SLOPE)} />
      <AngleArc at={FOOT} angles={[0, SLOPE]} radius={46} label="$\theta$" />
    </>
  );
}

function Board({ slope }: { slope: number }) {
  return (
    <>
      <Ground from={[18, FOOT[1] + 7]} to={[332, FOOT[1] + 7]} />
      <AngleArc at={[FOOT[0] + 2, FOOT[1] + 6]} angles={[0, slope]} radius={86} label="$\theta$" />
      <Group at={FOOT} angle={slope}>
        <Rect from={[0, 0]} to={[296, 7]} fill="muted" />
      </Group>
    </>
  );
}

export const frictionInclinedPlanesDiagrams: Scenes = {
  tilt: {
    description:
      'A board with a block on it tilts upward. The block holds still at first, then slides down once the board is steep enough.',
    animation: { duration: 5, staticPhase: 0.76 },
    draw: () => (
      <Animate>
        {(phase) => {
          const slope = 16 + 18 * getProgress(phase, 0.08, 0.5);
          const slideTime = getProgress(phase, 0.5, 1);
          const center = getBlockCenter(255 - 135 * slideTime ** 2, slope);
          return (
            <Group opacity={getLoopOpacity(phase)}>
              <Board slope={slope} />
              <Arrow
                from={movePoint(center, -30, slope)}
                length={70 * slideTime}
                angle={slope + 180}
                color="teal"
              />
              <Block at={center} angle={slope} />
              <Label
                at={[20, 34]}
                side="right"
                size={14}
                text={slideTime > 0 ? 'It slips' : 'Friction holds'}
                color={slideTime > 0 ? 'teal' : 'muted'}
              />
            </Group>
          );
        }}
      </Animate>
    ),
  },

  components: {
    description:
      'A block on a ramp. Its weight points straight down and splits into m g sine theta, down the slope, and m g cosine theta, into the ramp.',
    draw: () => {
      const alongTip = movePoint(CENTER, WEIGHT_LENGTH * sinDegrees(SLOPE), SLOPE + 180);
      const intoTip = movePoint(CENTER, WEIGHT_LENGTH * cosDegrees(SLOPE), SLOPE - 90);
      const weightTip = movePoint(CENTER, WEIGHT_LENGTH, -90);
      return (
        <>
          <Ramp />
          <Block at={CENTER} angle={SLOPE} />
          <Polyline points={[alongTip, weightTip, intoTip]} dash="dotted" strokeWidth={1.5} />
          <Arrow
            from={CENTER}
            to={weightTip}
            color="coral"
            label="$mg$"
            labelSide="left"
            labelGap={12}
          />
          <Arrow
            from={CENTER}
            to={alongTip}
            color="coral"
            dash="dashed"
            label="$mg\sin\theta$"
            labelSide="above-left"
          />
          <Arrow
            from={CENTER}
            to={intoTip}
            color="coral"
            dash="dashed"
            label="$mg\cos\theta$"
            labelSide="right"
          />
          <Dot at={CENTER} color="onBrand" />
        </>
      );
    },
  },

  normal: {
    description:
      'As the board tilts, the weight stays the same, but the normal force shrinks to match the part of the weight that presses into the board.',
    animation: { duration: 6, staticPhase: 0.33 },
    draw: () => (
      <Animate>
        {(phase) => {
          const slope = 18 + 15 * getPingPong(phase);
          const center = getBlockCenter(224, slope);
          const weightLength = 0.84 * WEIGHT_LENGTH;
          const normalLength = weightLength * cosDegrees(slope);
          return (
            <>
              <Board slope={slope} />
              <Block at={center} angle={slope} />
              <Arrow
                from={center}
                length={weightLength}
                angle={-90}
                color="coral"
                label="$mg$"
                labelAt={0.85}
                labelSide="left"
              />
              <Arrow
                from={center}
                length={normalLength}
                angle={slope - 90}
                color="coral"
                dash="dashed"
                label="$mg\cos\theta$"
                labelSide="right"
              />
              <Arrow
                from={center}
                length={normalLength}
                angle={slope + 90}
                color="blue"
                label="$N$"
              />
              <Dot at={center} color="onBrand" />
            </>
          );
        }}
      </Animate>
    ),
  },

  friction: {
    description:
      'A graph of friction against the pull on a block. Friction rises to match the pull up to a peak, then drops to a lower, steady value once the block slides.',
    draw: () => {
      const plot = createPlot({ x: [0, 10], y: [0, 6], left: 66, bottom: 226 });
      return (
        <>
          <PlotArea plot={plot} getY={(pull) => pull} range={[0, 5]} />
          <PlotArea plot={plot} getY={() => 3} range={[5, 10]} color="teal" />
          <Axes
            plot={plot}
            xLabel="Pull along the surface"
            yLabel="Friction $f$"
            yTicks={[
              [3, '$\\mu_k N$'],
              [5, '$\\mu_s N$'],
            ]}
          />
          <PlotCurve plot={plot} getY={(pull) => pull} range={[0, 5]} />
          <PlotCurve plot={plot} getY={() => 3} range={[5, 10]} color="teal" />
          <PlotPoint
            plot={plot}
            x={5}
            y={5}
            color="link"
            label="About to slip"
            labelSide="right"
            hasGuides
          />
          <Label at={plot.toCanvas(3.3, 1.2)} text="At rest" color="foreground" />
          <Label at={plot.toCanvas(7.5, 1.2)} text="Sliding" color="foreground" />
        </>
      );
    },
  },

  'net-force': {
    description:
      'A sliding block has two forces along the ramp: m g sine theta down the slope, and a smaller friction force up the slope.',
    draw: () => {
      const forceScale = 1.6 * WEIGHT_LENGTH;
      return (
        <>
          <Ramp />
          <Arrow
            from={movePoint(CENTER, -28, SLOPE)}
            length={forceScale * sinDegrees(SLOPE)}
            angle={SLOPE + 180}
            color="coral"
            label="$mg\sin\theta$"
            labelAt={0.5}
            labelSide="above-left"
          />
          <Arrow
            from={movePoint(CENTER, 28, SLOPE)}
            length={forceScale * KINETIC_COEFFICIENT * cosDegrees(SLOPE)}
            angle={SLOPE}
            color="teal"
            label="$\mu_k mg\cos\theta$"
            labelSide="above-left"
          />
          <Block at={CENTER} angle={SLOPE} label="$m$" />
        </>
      );
    },
  },

  example: {
    description:
      'A crate slides from rest down a 30 degree ramp. Outlines one second apart show it covering 1.2 meters in the first second and 4.7 meters in two.',
    animation: { duration: 3.5, staticPhase: 0.85 },
    draw: () => {
      const getCenter = (time: number) => getBlockCenter(308 - 62 * time ** 2);
      return (
        <>
          <Ramp />
          {[0, 1, 2].map((time) => (
            <Group key={time} at={getCenter(time)} angle={SLOPE}>
              <Rect from={[-28, -20]} to={[28, 20]} cornerRadius={7} tint="link" />
              <Label at={[0, -20]} text={`${time} s`} side={90} />
            </Group>
          ))}
          <Arrow
            from={[262, 136]}
            length={84}
            angle={SLOPE + 180}
            color="yellow"
            label="$a = 2.4\ \mathrm{m/s^2}$"
            labelAt={0.75}
            labelSide="below-right"
          />
          <Animate>
            {(phase) => (
              <Block
                at={getCenter(2 * getProgress(phase, 0.15, 0.72))}
                angle={SLOPE}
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
      'On level ground the normal force is as long as the weight. On a steep slope it is tilted and clearly shorter than the weight.',
    draw: () => (
      <>
        {[
          { x: 90, slope: 0 },
          { x: 262, slope: 45 },
        ].map(({ x, slope }) => (
          <Group key={x} at={[x, 122]}>
            <Group angle={slope}>
              <Ground from={[-62, 21]} to={[62, 21]} />
              <Block at={[0, 0]} />
              <Arrow
                from={[0, 0]}
                length={80 * cosDegrees(slope)}
                angle={90}
                color="blue"
                label="$N$"
              />
            </Group>
            <Arrow
              from={[0, 0]}
              length={80}
              angle={-90}
              color="coral"
              label="$mg$"
              labelAt={0.85}
              labelSide="right"
              labelGap={10}
            />
            <Dot at={[0, 0]} color="onBrand" />
            {slope === 0 ? <CheckMark at={[-38, 114]} /> : <CrossMark at={[-38, 114]} />}
            <Label at={[-27, 115]} text="$N = mg$" side="right" />
          </Group>
        ))}
        <Line from={[175, 30]} to={[175, 240]} strokeWidth={1} opacity={0.3} />
      </>
    ),
  },

  limits: {
    description:
      'Bars compare typical coefficients of sliding friction: 0.7 for a tire on a dry road, 0.5 on a wet road and 0.15 on ice.',
    draw: () => (
      <>
        <Label at={[175, 34]} text="A skidding tire" color="foreground" size={14} />
        <Bars
          from={[40, 84]}
          to={[310, 226]}
          maximum={0.7}
          bars={[
            { value: 0.7, label: 'Dry road' },
            { value: 0.5, label: 'Wet road' },
            { value: 0.15, label: 'Ice' },
          ].map((bar) => ({ ...bar, color: 'teal', valueLabel: `$\\mu_k \\approx ${bar.value}$` }))}
        />
      </>
    ),
  },
};
