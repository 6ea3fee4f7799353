import type { ReactNode } from 'react';

import {
  Animate,
  Arrow,
  Axes,
  Circle,
  type ColorToken,
  createPlot,
  createRange,
  Dimension,
  Dot,
  Dots,
  getLoopOpacity,
  getPingPong,
  getProgress,
  getTriangleWave,
  Ground,
  Group,
  interpolateNumber,
  Label,
  Line,
  Lines,
  PlotArea,
  PlotCurve,
  PlotPoint,
  type Point,
  Polygon,
  Polyline,
  Rect,
  RightAngle,
  Rocket,
  scatterPoints,
  type Scenes,
  Star,
} from '@/components/diagrams/kit';

import { getLorentzFactor } from '../shared/getLorentzFactor';

/** v/c for the ship, the moving clock and the traveling twin. */
const SPEED_RATIO = 0.6;
/** v/c at a Lorentz factor of 2. */
const MAX_SPEED_RATIO = 0.866;

const ATMOSPHERE_TOP = 52;
const ATMOSPHERE_DEPTH = 182;
const GROUND_Y = ATMOSPHERE_TOP + ATMOSPHERE_DEPTH;
const MUON_LORENTZ_FACTOR = 10;
/** The rank of each muon's lifetime, from left to right. */
const MUON_RANKS = [0, 4, 8, 1, 5, 9, 2, 6, 10, 3, 7];

/** `at` is the center of the lower mirror. */
function LightClock({ at, height, opacity }: { at: Point; height: number; opacity?: number }) {
  return (
    <Group at={at} opacity={opacity}>
      <Rect from={[-17, -height]} to={[17, 0]} tint="link" cornerRadius={0} />
      <Rect from={[-22, -height - 9]} to={[22, -height]} fill="brand" />
      <Rect from={[-22, 0]} to={[22, 9]} fill="brand" />
    </Group>
  );
}

function TrainCar({ at, halfLength }: { at: Point; halfLength: number }) {
  return (
    <Group at={at}>
      <Dots
        points={[-0.75, -0.5, 0.5, 0.75].map((fraction) => [fraction * halfLength, 19])}
        radius={5}
        color="outline"
      />
      <Rect
        from={[-halfLength, -16]}
        to={[halfLength, 16]}
        cornerRadius={7}
        fill="canvas"
        color="link"
      />
    </Group>
  );
}

type ContractedBodyProps = { at: Point; speedRatio: number; children: ReactNode };

/** Shortens its children along x by the Lorentz factor of `speedRatio`. */
function ContractedBody({ at, speedRatio, children }: ContractedBodyProps) {
  return (
    <Group at={at} scale={[1 / getLorentzFactor(speedRatio), 1]}>
      {children}
    </Group>
  );
}

/** The lamp is at the origin. */
function Beacon() {
  return (
    <>
      <Polygon
        points={[
          [0, 0],
          [10, 32],
          [-10, 32],
        ]}
        fill="blue"
        cornerRadius={2}
      />
      <Dot at={[0, 0]} radius={6} color="yellow" />
    </>
  );
}

type MuonShowerProps = { left: number; decayLength: number; distance: number; color: ColorToken };

/** `decayLength` is the mean length of a track, and the surviving muons have fallen `distance`. */
function MuonShower({ left, decayLength, distance, color }: MuonShowerProps) {
  // Evenly spaced quantiles of the exponential distribution.
  const trackLengths = MUON_RANKS.map(
    (rank) => -decayLength * Math.log((rank + 0.5) / MUON_RANKS.length),
  );
  const tips = trackLengths.map((length, index): Point => [
    left + 12 * index,
    ATMOSPHERE_TOP + Math.min(distance, length),
  ]);
  return (
    <>
      <Lines
        lines={tips.map((tip) => [[tip[0], ATMOSPHERE_TOP], tip])}
        color={color}
        strokeWidth={1.5}
      />
      <Dots
        points={tips}
        radius={4.5}
        color={color}
        isVisible={(_, index) => trackLengths[index] > distance}
      />
    </>
  );
}

export const specialRelativityDiagrams: Scenes = {
  flash: {
    description:
      'The same flash in two frames. For the keeper, the circle of light is centered on the beacon while the ship moves right. For the pilot, it is centered on the ship while the beacon moves left.',
    animation: { duration: 4, staticPhase: 0.9 },
    draw: () => (
      <>
        {[
          { x: 90, title: 'For the keeper', frameSpeed: 0, radiusLabel: '$r = ct$' },
          { x: 260, title: 'For the pilot', frameSpeed: SPEED_RATIO, radiusLabel: "$r' = ct'$" },
        ].map(({ x, title, frameSpeed, radiusLabel }) => (
          <Group key={x} at={[x, 136]}>
            <Label at={[0, -102]} text={title} color="foreground" />
            <Label at={[0, 102]} text={radiusLabel} color="yellow" />
            <Animate>
              {(phase) => {
                const distance = 80 * phase;
                const shipSpeed = SPEED_RATIO - frameSpeed;
                return (
                  <Group opacity={getLoopOpacity(phase)}>
                    <Circle at={[0, 0]} radius={distance} tint="yellow" color="yellow" />
                    <ContractedBody at={[-frameSpeed * distance, 0]} speedRatio={frameSpeed}>
                      <Beacon />
                    </ContractedBody>
                    <ContractedBody at={[shipSpeed * distance, 0]} speedRatio={shipSpeed}>
                      <Rocket at={[0, 0]} angle={0} scale={0.7} thrust={0} />
                    </ContractedBody>
                  </Group>
                );
              }}
            </Animate>
          </Group>
        ))}
      </>
    ),
  },

  'light-clocks': {
    description:
      'Two light clocks start together. The resting clock’s pulse goes straight up and down. The moving clock’s pulse follows a longer zigzag at the same speed and falls behind.',
    animation: { duration: 5, staticPhase: 0.72 },
    draw: () => {
      const height = 128;
      const gamma = getLorentzFactor(SPEED_RATIO);
      const getPulseY = (tickCount: number) => 196 - height * (1 - getTriangleWave(tickCount / 2));
      const getMovingPulse = (tickCount: number): Point => [
        114 + SPEED_RATIO * gamma * height * tickCount,
        getPulseY(tickCount),
      ];
      return (
        <>
          <LightClock at={[46, 196]} height={height} />
          <Line from={[46, 196]} to={[46, 196 - height]} color="blue" dash="dotted" />
          <Polyline points={[0, 1, 2].map(getMovingPulse)} color="yellow" dash="dotted" />
          <Label at={[46, 232]} text="At rest" color="blue" />
          <Dimension from={[78, 196]} to={[78, 196 - height]} label="$D$" labelSide="right" />
          <Label at={[210, 232]} text="Moving: a longer path" color="yellow" />
          <Arrow from={[176, 34]} to={[236, 34]} color="teal" label="$v$" />
          <Animate>
            {(phase) => (
              <Group opacity={getLoopOpacity(phase)}>
                <LightClock at={[getMovingPulse(2 * phase)[0], 196]} height={height} />
                <Star at={[46, getPulseY(2 * gamma * phase)]} radius={7} color="blue" />
                <Star at={getMovingPulse(2 * phase)} radius={7} />
              </Group>
            )}
          </Animate>
        </>
      );
    },
  },

  triangle: {
    description:
      'One tick of the moving clock forms a right triangle. The base is v delta t, the upright is c delta t zero, and the light’s slanted path is c delta t.',
    draw: () => {
      const height = 176;
      const start: Point = [96, 214];
      const corner: Point = [
        start[0] + SPEED_RATIO * getLorentzFactor(SPEED_RATIO) * height,
        start[1],
      ];
      const end: Point = [corner[0], start[1] - height];
      return (
        <>
          <LightClock at={start} height={height} opacity={0.4} />
          <LightClock at={corner} height={height} />
          <RightAngle at={corner} angle={90} />
          <Line from={corner} to={end} color="blue" strokeWidth={3} />
          <Label at={[corner[0] + 18, 126]} text="$c\Delta t_0$" side="right" color="blue" />
          <Arrow
            from={start}
            to={corner}
            color="teal"
            label="$v\Delta t$"
            labelAt={0.5}
            labelSide="below"
          />
          <Arrow from={start} to={end} color="yellow" label="$c\Delta t$" labelAt={0.6} />
        </>
      );
    },
  },

  'lorentz-factor': {
    description:
      'The Lorentz factor against speed. It stays near 1 at low speed, is 1.25 at 0.6 c, 2.3 at 0.9 c and 5 at 0.98 c, and climbs without limit toward c.',
    draw: () => {
      const plot = createPlot({ x: [0, 1], y: [0, 6], left: 42, bottom: 208 });
      return (
        <>
          <PlotArea plot={plot} getY={getLorentzFactor} range={[0, 0.999]} sampleCount={200} />
          <Axes
            plot={plot}
            xLabel="Speed $v/c$"
            yLabel="$\gamma$"
            xTicks={[0.2, 0.4, 0.6, 0.8, 1]}
            yTicks={[1, 3, 5]}
          />
          <Line
            from={plot.toCanvas(1, 0)}
            to={plot.toCanvas(1, 6.6)}
            color="yellow"
            dash="dashed"
            strokeWidth={1.5}
          />
          <PlotCurve plot={plot} getY={getLorentzFactor} range={[0, 0.986]} sampleCount={200} />
          {[0.1, 0.6, 0.9, 0.98].map((speed) => (
            <PlotPoint
              key={speed}
              plot={plot}
              x={speed}
              y={getLorentzFactor(speed)}
              color="link"
              label={getLorentzFactor(speed).toFixed(speed < 0.5 ? 3 : 2)}
              labelSide={speed < 0.8 ? 'above' : 'above-left'}
            />
          ))}
        </>
      );
    },
  },

  muons: {
    description:
      'Two showers of muons fall from 6.6 kilometers. Without time dilation they would all decay near the top. With it, over a third reach the ground.',
    animation: { duration: 5, staticPhase: 0.85 },
    draw: () => (
      <>
        <Rect
          from={[18, ATMOSPHERE_TOP]}
          to={[332, GROUND_Y]}
          tint="blue"
          opacity={0.5}
          cornerRadius={0}
        />
        <Polygon
          points={[
            [18, GROUND_Y],
            [62, 168],
            [84, 196],
            [104, 180],
            [150, GROUND_Y],
          ]}
          fill="outline"
          cornerRadius={3}
        />
        <Ground from={[18, GROUND_Y]} to={[332, GROUND_Y]} />
        <Dimension
          from={[178, GROUND_Y]}
          to={[178, ATMOSPHERE_TOP]}
          label="6.6 km"
          labelSide="left"
        />
        <Label at={[90, 32]} text="Without dilation" color="coral" />
        <Label at={[258, 32]} text="As observed" color="teal" />
        <Animate>
          {(phase) => {
            const distance = ATMOSPHERE_DEPTH * getProgress(phase, 0.05, 0.8);
            return (
              <Group opacity={getLoopOpacity(phase)}>
                <MuonShower
                  left={32}
                  decayLength={ATMOSPHERE_DEPTH / MUON_LORENTZ_FACTOR}
                  distance={distance}
                  color="coral"
                />
                <MuonShower
                  left={198}
                  decayLength={ATMOSPHERE_DEPTH}
                  distance={distance}
                  color="teal"
                />
              </Group>
            );
          }}
        </Animate>
      </>
    ),
  },

  contraction: {
    description:
      'A ship at rest above an identical moving ship. As its speed rises toward 0.87 c, the moving ship shrinks to half the length but keeps its height.',
    animation: { duration: 6, staticPhase: 0.5 },
    draw: () => (
      <>
        <Dots
          points={[
            ...scatterPoints([18, 20], [60, 250], 9, 3),
            ...scatterPoints([250, 20], [332, 150], 9, 5),
          ]}
          radius={1.3}
          color="muted"
        />
        <Rocket at={[150, 84]} angle={0} scale={2.2} thrust={0} />
        <Dimension from={[80, 36]} to={[220, 36]} color="blue" label="$L_0$" labelGap={4} />
        <Animate>
          {(phase) => {
            const speed = interpolateNumber(0.2, MAX_SPEED_RATIO, getPingPong(phase));
            const halfLength = 70 / getLorentzFactor(speed);
            return (
              <Group at={[150, 180]}>
                <ContractedBody at={[0, 0]} speedRatio={speed}>
                  <Rocket at={[0, 0]} angle={0} scale={2.2} thrust={0} />
                </ContractedBody>
                <Arrow
                  from={[halfLength + 10, 0]}
                  length={120 * speed}
                  angle={0}
                  color="teal"
                  label="$v$"
                />
                <Dimension
                  from={[-halfLength, 50]}
                  to={[halfLength, 50]}
                  color="yellow"
                  label="$L$"
                  labelSide="below"
                />
              </Group>
            );
          }}
        </Animate>
      </>
    ),
  },

  simultaneity: {
    description:
      'Three snapshots of a moving train, seen from the platform. A lamp flashes in the middle. The light reaches the rear first, and the front later and farther down the track.',
    draw: () => {
      const [sourceX, halfLength, speed] = [116, 84, 0.5];
      const rearDistance = halfLength / (1 + speed);
      const frontDistance = halfLength / (1 - speed);
      const [rearX, frontX] = [sourceX - rearDistance, sourceX + frontDistance];
      return (
        <>
          {[
            { distance: 0, text: 'The lamp flashes' },
            { distance: rearDistance, text: 'The rear is lit first' },
            { distance: frontDistance, text: 'The front is lit later' },
          ].map(({ distance, text }, index) => (
            <Group key={text} at={[0, 52 + 72 * index]}>
              <Line from={[18, 25]} to={[332, 25]} strokeWidth={1} />
              <TrainCar at={[sourceX + speed * distance, 0]} halfLength={halfLength} />
              <Label at={[sourceX + speed * distance, -28]} text={text} color="foreground" />
              <Arrow from={[sourceX, 0]} to={[sourceX + distance, 0]} color="yellow" />
              {index === 1 && <Arrow from={[sourceX, 0]} to={[rearX, 0]} color="yellow" />}
            </Group>
          ))}
          <Star at={[sourceX, 52]} radius={7} />
          <Arrow from={[210, 52]} to={[260, 52]} color="teal" label="$v$" />
          <Lines
            lines={[
              [
                [rearX, 124],
                [rearX, 234],
              ],
              [
                [frontX, 196],
                [frontX, 234],
              ],
            ]}
            color="coral"
            dash="dotted"
            strokeWidth={1.5}
          />
          <Dots
            points={[
              [rearX, 124],
              [frontX, 196],
            ]}
            radius={5}
            color="coral"
          />
          <Dimension
            from={[rearX, 234]}
            to={[frontX, 234]}
            color="coral"
            label="$\Delta x$"
            labelSide="below"
            labelGap={4}
          />
        </>
      );
    },
  },

  twins: {
    description:
      'Distance from Earth against Earth time, with a dot for each birthday. The twin at home counts ten years along a straight path. The traveler counts eight along a path that goes out three light-years and back.',
    animation: { duration: 8, staticPhase: 0.31 },
    draw: () => {
      const tripYears = 10;
      const plot = createPlot({ x: [0, tripYears], y: [0, 3.3], left: 50, bottom: 204 });
      const getTravelerPoint = (time: number) =>
        plot.toCanvas(time, SPEED_RATIO * Math.min(time, tripYears - time));
      return (
        <>
          <Axes
            plot={plot}
            xLabel="Earth time (years)"
            yLabel="Light-years"
            xTicks={[5, 10]}
            yTicks={[1, 2, 3]}
          />
          <Line from={plot.origin} to={plot.toCanvas(tripYears, 0)} color="blue" strokeWidth={3} />
          <Polyline
            points={[0, tripYears / 2, tripYears].map(getTravelerPoint)}
            color="teal"
            strokeWidth={3}
          />
          <Dots
            points={createRange(1, tripYears, tripYears).map((year) => plot.toCanvas(year, 0))}
            radius={5}
            color="blue"
          />
          <Dots
            points={createRange(1, 8, 8).map((year) =>
              getTravelerPoint(year * getLorentzFactor(SPEED_RATIO)),
            )}
            radius={5}
            color="teal"
          />
          <Label
            at={getTravelerPoint(tripYears / 2)}
            text="Traveler: 8 years"
            side="above"
            gap={18}
            color="teal"
          />
          <Label
            at={plot.toCanvas(5, 0)}
            text="At home: 10 years"
            side="above"
            gap={12}
            color="blue"
          />
          <Animate>
            {(phase) => (
              <Rocket
                at={getTravelerPoint(tripYears * phase)}
                angle={46 - 92 * getProgress(phase, 0.47, 0.53)}
                scale={0.5}
                thrust={0}
                opacity={getLoopOpacity(phase)}
              />
            )}
          </Animate>
        </>
      );
    },
  },
};
