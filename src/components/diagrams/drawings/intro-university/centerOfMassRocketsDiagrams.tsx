import {
  Animate,
  Arrow,
  Axes,
  Block,
  Callout,
  createPlot,
  createRange,
  Curve,
  Dimension,
  Dot,
  Dots,
  getLoopOpacity,
  getPingPong,
  getProgress,
  Ground,
  Group,
  type Interval,
  Label,
  Line,
  Person,
  PlotArea,
  PlotCurve,
  PlotPoint,
  type Point,
  Rect,
  Rocket,
  type Scenes,
  Star,
} from '@/components/diagrams/kit';
import { SURFACE_GRAVITY } from '@/domain/labs/gravity';

/** The stage of the worked example, in km/s, metric tons and seconds. */
const EXHAUST_SPEED = 3.4;
const INITIAL_MASS = 20;
const PROPELLANT_MASS = 16;
const BURN_TIME = 160;
/** In km/s². */
const GRAVITY = SURFACE_GRAVITY.earth / 1000;

const getSpeedGain = (burnedMass: number) =>
  EXHAUST_SPEED * Math.log(INITIAL_MASS / (INITIAL_MASS - burnedMass));

/** `at` is the center of mass. */
function Hammer({ at, angle, opacity }: { at: Point; angle: number; opacity: number }) {
  return (
    <Group at={at} angle={angle} opacity={opacity}>
      <Rect from={[-46, -4]} to={[12, 4]} fill="muted" />
      <Rect from={[7, -17]} to={[25, 17]} fill="brand" />
      <Dot at={[0, 0]} radius={5} color="yellow" />
    </Group>
  );
}

export const centerOfMassRocketsDiagrams: Scenes = {
  hammer: {
    description:
      'A thrown hammer tumbles end over end, while one marked point near its head follows a smooth parabola.',
    animation: { duration: 3.5, staticPhase: 0.5 },
    draw: () => {
      const getPose = (time: number): { at: Point; angle: number } => ({
        at: [56 + 238 * time, 206 - 580 * time * (1 - time)],
        angle: 40 + 460 * time,
      });
      return (
        <>
          <Ground from={[18, 248]} to={[332, 248]} />
          <Curve
            getPoint={(time) => getPose(time).at}
            color="yellow"
            dash="dashed"
            strokeWidth={2}
          />
          {createRange(0, 1, 5).map((time) => (
            <Hammer key={time} {...getPose(time)} opacity={0.3} />
          ))}
          <Callout from={[232, 44]} to={getPose(0.64).at} label="Center of mass" color="yellow" />
          <Animate>
            {(phase) => <Hammer {...getPose(phase)} opacity={getLoopOpacity(phase)} />}
          </Animate>
        </>
      );
    },
  },

  raft: {
    description:
      'A person walks back and forth on a floating raft. The raft slides the opposite way, so that their shared center of mass stays on one vertical line.',
    animation: { duration: 7, staticPhase: 0.44 },
    draw: () => (
      <>
        <Rect from={[16, 190]} to={[334, 252]} cornerRadius={12} tint="blue" />
        <Line from={[175, 46]} to={[175, 244]} color="yellow" dash="dashed" />
        <Label at={[175, 30]} text="Center of mass" color="yellow" />
        <Animate>
          {(phase) => {
            // The raft has twice the walker's mass, so it moves half as far.
            const offset = 140 * (getPingPong(phase) - 0.5);
            const [walker, raft]: Point[] = [
              [175 + offset, 128],
              [175 - offset / 2, 188],
            ];
            return (
              <>
                <Block at={raft} width={240} height={26} />
                <Person
                  at={[walker[0], 175]}
                  scale={1.5}
                  facing={phase < 0.5 ? 'right' : 'left'}
                  stride={0.8 * Math.sin(offset / 9)}
                />
                <Line from={walker} to={raft} color="yellow" strokeWidth={1.2} />
                <Dots points={[walker, raft]} color="onBrand" />
              </>
            );
          }}
        </Animate>
        <Dot at={[175, 168]} radius={6} color="yellow" />
      </>
    ),
  },

  recoil: {
    description:
      'Before: a rocket of mass m at rest in our frame. After: a puff of exhaust moves backward at the exhaust speed, and the rocket moves forward at a small speed d v.',
    draw: () => (
      <>
        <Label at={[14, 30]} text="Before" side="right" />
        <Rocket at={[205, 76]} angle={0} scale={1.7} thrust={0} />
        <Label at={[212, 38]} text="$m$" color="foreground" />
        <Line from={[20, 128]} to={[330, 128]} strokeWidth={1} opacity={0.3} />
        <Label at={[14, 148]} text="After" side="right" />
        <Rocket at={[213, 198]} angle={0} scale={1.7} thrust={0} />
        <Arrow
          from={[112, 198]}
          length={88}
          angle={180}
          color="coral"
          label="$v_e$"
          labelAt={0.5}
          labelSide="above"
        />
        <Star at={[130, 198]} radius={10} color="coral" />
        <Label at={[124, 230]} text="$-dm$" color="coral" />
        <Arrow
          from={[276, 198]}
          length={36}
          angle={0}
          color="teal"
          label="$dv$"
          labelAt={0.5}
          labelGap={11}
        />
      </>
    ),
  },

  integral: {
    description:
      'The curve of exhaust speed over mass rises toward small masses. The area under it fills from the initial mass down to the final mass, and equals the speed gained.',
    animation: { duration: 5, staticPhase: 0.85 },
    draw: () => {
      const plot = createPlot({ x: [0, 22], y: [0, 1.05] });
      const getGainRate = (mass: number) => EXHAUST_SPEED / mass;
      return (
        <>
          <Axes
            plot={plot}
            xLabel="Mass of the rocket"
            yLabel="Speed gained per kilogram"
            xTicks={[
              [INITIAL_MASS - PROPELLANT_MASS, '$m_f$'],
              [INITIAL_MASS, '$m_0$'],
            ]}
          />
          <Animate>
            {(phase) => {
              const mass = INITIAL_MASS - PROPELLANT_MASS * getProgress(phase, 0, 0.75);
              return (
                <Group opacity={getLoopOpacity(phase)}>
                  <PlotArea
                    plot={plot}
                    getY={getGainRate}
                    range={[mass, INITIAL_MASS]}
                    color="teal"
                    sampleCount={25}
                  />
                  <PlotPoint plot={plot} x={mass} y={getGainRate(mass)} color="coral" />
                </Group>
              );
            }}
          </Animate>
          <PlotCurve plot={plot} getY={getGainRate} range={[3, 22]} color="coral" />
          <Label at={plot.toCanvas(7.2, 0.8)} text="$v_e/m$" color="coral" />
          <Label at={plot.toCanvas(8.6, 0.14)} text="Area = $\Delta v$" color="teal" />
          <Arrow
            from={[290, 146]}
            to={[200, 146]}
            color="muted"
            strokeWidth={2}
            label="Burning"
            labelAt={0.5}
            labelSide="above"
          />
        </>
      );
    },
  },

  example: {
    description:
      'Speed against propellant burned curves upward. It reaches 1.7 kilometers per second after 8 tons and 5.5 after all 16 tons.',
    draw: () => {
      const plot = createPlot({ x: [0, 17], y: [0, 6] });
      const markedMasses = [PROPELLANT_MASS / 2, PROPELLANT_MASS];
      return (
        <>
          <Axes
            plot={plot}
            xLabel="Propellant burned (t)"
            yLabel="Speed gained (km/s)"
            xTicks={[0, ...markedMasses]}
            yTicks={markedMasses.map(getSpeedGain).map((speed) => [speed, speed.toFixed(1)])}
          />
          <PlotCurve plot={plot} getY={getSpeedGain} range={[0, PROPELLANT_MASS]} color="teal" />
          {markedMasses.map((mass) => (
            <PlotPoint
              key={mass}
              plot={plot}
              x={mass}
              y={getSpeedGain(mass)}
              color="teal"
              hasGuides
            />
          ))}
          <Rocket at={[150, 116]} angle={0} scale={1.15} />
        </>
      );
    },
  },

  mistake: {
    description:
      'Three moments seen from the starting frame. The rocket’s velocity grows, and the exhaust’s velocity, always less by the exhaust speed, goes from backward to zero to forward.',
    draw: () => (
      <>
        <Label at={[82, 26]} text="Exhaust" color="coral" />
        <Label at={[200, 26]} text="Rocket" color="teal" />
        {[
          { speedRatio: 0.3, exhaustLabel: 'Backward' },
          { speedRatio: 1, exhaustLabel: 'At rest' },
          { speedRatio: 1.6, exhaustLabel: 'Forward' },
        ].map(({ speedRatio, exhaustLabel }, index) => (
          <Group key={speedRatio} at={[82, 74 + 74 * index]}>
            <Arrow from={[0, 0]} length={66 * (speedRatio - 1)} angle={0} color="coral" />
            <Star at={[0, 0]} radius={8} color="coral" />
            <Label at={[0, 25]} text={exhaustLabel} size={12} />
            <Rocket at={[104, 0]} angle={0} thrust={0.8} />
            <Arrow from={[142, 0]} length={66 * speedRatio} angle={0} color="teal" />
            <Label
              at={[136, -19]}
              text={`$${speedRatio.toFixed(1)}\\,v_e$`}
              side="right"
              color="teal"
              size={16}
            />
          </Group>
        ))}
      </>
    ),
  },

  limits: {
    description:
      'Speed against time for a 160 second burn. Climbing straight up, the curve falls ever further below the one for deep space, ending 1.6 kilometers per second lower.',
    draw: () => {
      const plot = createPlot({ x: [0, 170], y: [0, 6], right: 300 });
      const getIdealSpeed = (time: number) => getSpeedGain((PROPELLANT_MASS * time) / BURN_TIME);
      const getClimbSpeed = (time: number) => getIdealSpeed(time) - GRAVITY * time;
      const range: Interval = [0, BURN_TIME];
      return (
        <>
          <PlotArea
            plot={plot}
            getY={getIdealSpeed}
            getBaseY={getClimbSpeed}
            range={range}
            color="coral"
          />
          <Axes
            plot={plot}
            xLabel="Time (s)"
            yLabel="Speed gained (km/s)"
            xTicks={[BURN_TIME / 2, BURN_TIME]}
            yTicks={[2, 4, 6]}
          />
          <PlotCurve plot={plot} getY={getIdealSpeed} range={range} color="teal" />
          <PlotCurve plot={plot} getY={getClimbSpeed} range={range} />
          <Dimension
            from={plot.toCanvas(BURN_TIME, getIdealSpeed(BURN_TIME))}
            to={plot.toCanvas(BURN_TIME, getClimbSpeed(BURN_TIME))}
            offset={10}
            color="coral"
            label="$gt$"
          />
          <Label at={plot.toCanvas(80, 3.3)} text="Deep space" color="teal" />
          <Label at={plot.toCanvas(145, 1)} text="Straight up" color="link" />
        </>
      );
    },
  },
};
