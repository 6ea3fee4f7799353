import {
  addVectors,
  Animate,
  Arrow,
  Axes,
  Ball,
  Circle,
  type ColorToken,
  createPlot,
  Curve,
  Dimension,
  Dot,
  Dots,
  Ellipse,
  getAngle,
  getLength,
  getLoopOpacity,
  getMidpoint,
  getProgress,
  Group,
  type Interval,
  Label,
  Line,
  Lines,
  movePoint,
  type Paint,
  Path,
  Planet,
  PlotArea,
  PlotCurve,
  type Point,
  Polygon,
  Rocket,
  samplePoints,
  scaleVector,
  type Scenes,
  Star,
} from '@/components/diagrams/kit';

import {
  createEllipticOrbit,
  getOrbitPoint,
  getOrbitVelocity,
  getPositionAtTime,
  getTrueAnomaly,
  type KeplerOrbit,
} from '../shared/keplerOrbit';

const ORIGIN: Point = [0, 0];
const COMET_ORBIT = createEllipticOrbit(140, 0.7);
const COMET_FOCUS: Point = [271, 135];
/** The time in which the comet sweeps each wedge, in periods. */
const SWEEP_DURATION = 0.1;
const MARS_ORBIT_RADIUS_AU = 1.524;

function OrbitEllipse({
  orbit: { semiLatusRectum, eccentricity },
  ...paint
}: Paint & { orbit: KeplerOrbit }) {
  const semiMajorAxis = semiLatusRectum / (1 - eccentricity ** 2);
  return (
    <Ellipse
      at={[-semiMajorAxis * eccentricity, 0]}
      radiusX={semiMajorAxis}
      radiusY={Math.sqrt(semiMajorAxis * semiLatusRectum)}
      strokeWidth={1.8}
      {...paint}
    />
  );
}

/** The area that the comet sweeps in SWEEP_DURATION, centered on `time`. */
function SweptArea({ time, color }: { time: number; color: ColorToken }) {
  const edge = samplePoints(
    (sampleTime) => getPositionAtTime(COMET_ORBIT, sampleTime),
    [time - SWEEP_DURATION / 2, time + SWEEP_DURATION / 2],
    21,
  );
  return <Polygon points={[ORIGIN, ...edge]} tint={color} color={color} strokeWidth={1.5} />;
}

export const orbitsKeplersLawsDiagrams: Scenes = {
  comet: {
    description:
      'A comet follows an ellipse around the Sun. Marks at equal times crowd together at the far end, where it crawls, and spread out near the Sun, where it races.',
    animation: { duration: 8, staticPhase: 0.1 },
    draw: () => (
      <Group at={COMET_FOCUS}>
        <OrbitEllipse orbit={COMET_ORBIT} />
        <Dots points={samplePoints((time) => getPositionAtTime(COMET_ORBIT, time), [0, 1], 21)} />
        <Star at={ORIGIN} radius={14} />
        <Label at={[-98, 119]} text="Marks at equal times" />
        <Animate>
          {(phase) => {
            const anomaly = getTrueAnomaly(COMET_ORBIT, phase);
            const comet = getOrbitPoint(COMET_ORBIT, anomaly);
            return (
              <>
                <Line from={ORIGIN} to={comet} color="yellow" dash="dashed" strokeWidth={1.5} />
                <Arrow
                  from={comet}
                  to={addVectors(comet, scaleVector(getOrbitVelocity(COMET_ORBIT, anomaly), 44))}
                  color="teal"
                />
                <Dot at={comet} radius={6} color="teal" />
              </>
            );
          }}
        </Animate>
      </Group>
    ),
  },

  ellipse: {
    description:
      'An ellipse with the Sun at one focus, a distance a times e from the center. The closest and farthest distances together span the major axis, which is twice a.',
    draw: () => {
      const perihelion = getOrbitPoint(COMET_ORBIT, 0);
      const aphelion = getOrbitPoint(COMET_ORBIT, 180);
      const center = getMidpoint(perihelion, aphelion);
      return (
        <Group at={[273, 118]}>
          <OrbitEllipse orbit={COMET_ORBIT} color="outline" fill="canvas" />
          <Lines
            lines={[aphelion, ORIGIN, perihelion].map(([x]): Point[] => [
              [x, 0],
              [x, 112],
            ])}
            dash="dotted"
            strokeWidth={1.2}
          />
          <Dimension from={aphelion} to={center} color="link" label="$a$" />
          <Dimension from={center} to={ORIGIN} color="yellow" label="$ae$" />
          <Dimension from={aphelion} to={ORIGIN} offset={-112} color="blue" label="$r_a$" />
          <Dimension from={ORIGIN} to={perihelion} offset={-112} color="coral" label="$r_p$" />
          <Dot at={center} />
          <Label at={[center[0], 18]} text="Center" />
          <Star at={ORIGIN} radius={12} />
          <Dot at={aphelion} radius={6} color="blue" />
          <Dot at={perihelion} radius={6} color="coral" />
        </Group>
      );
    },
  },

  areas: {
    description:
      'The line from the Sun to the comet sweeps a short, wide wedge near the Sun and a long, thin one far away. Each takes the same time and has the same area.',
    animation: { duration: 8, staticPhase: 0.2 },
    draw: () => (
      <Group at={COMET_FOCUS}>
        <OrbitEllipse orbit={COMET_ORBIT} />
        <SweptArea time={0} color="coral" />
        <SweptArea time={0.5} color="blue" />
        <Animate>
          {(phase) => (
            <>
              <SweptArea time={phase} color="teal" />
              <Dot
                at={getPositionAtTime(COMET_ORBIT, phase + SWEEP_DURATION / 2)}
                radius={6}
                color="teal"
              />
            </>
          )}
        </Animate>
        <Star at={ORIGIN} radius={9} />
        <Label at={[-98, 117]} text="Each wedge takes a tenth of the period" />
      </Group>
    ),
  },

  energy: {
    description:
      'Against distance, the potential energy is a rising curve and the total energy a level line. The gap between them, the kinetic energy, is large at the closest point and small at the farthest.',
    animation: { duration: 6, staticPhase: 0.1 },
    draw: () => {
      // Units with GMm = a = 1.
      const orbit = createEllipticOrbit(1, 0.55);
      const plot = createPlot({ x: [0, 2], y: [-2.5, 0], left: 40, top: 58, bottom: 250 });
      const getPotential = (distance: number) => -1 / distance;
      const totalEnergy = -1 / 2;
      const range: Interval = [1 - orbit.eccentricity, 1 + orbit.eccentricity];
      return (
        <>
          <PlotArea
            plot={plot}
            getY={() => totalEnergy}
            getBaseY={getPotential}
            range={range}
            color="teal"
          />
          <Axes plot={plot} xLabel="$r$" yLabel="Energy" yTicks={[0, [totalEnergy, '$E$']]} />
          {range.map((distance, index) => (
            <Group key={distance}>
              <Line
                from={plot.toCanvas(distance, 0)}
                to={plot.toCanvas(distance, getPotential(distance))}
                dash="dashed"
                strokeWidth={1.2}
              />
              <Label
                at={plot.toCanvas(distance, 0)}
                text={index === 0 ? '$r_p$' : '$r_a$'}
                side="above"
              />
            </Group>
          ))}
          <PlotCurve plot={plot} getY={getPotential} range={[0.3, 2]} color="blue" />
          <PlotCurve plot={plot} getY={() => totalEnergy} range={[0, range[1]]} />
          <Label at={plot.toCanvas(1.3, -1.3)} text="Potential" color="blue" />
          <Label at={plot.toCanvas(1.35, -2.1)} text="The gap is kinetic energy" color="teal" />
          <Animate>
            {(phase) => {
              const distance = getLength(getPositionAtTime(orbit, phase));
              return (
                <Arrow
                  from={plot.toCanvas(distance, getPotential(distance))}
                  to={plot.toCanvas(distance, totalEnergy)}
                  color="teal"
                />
              );
            }}
          </Animate>
        </>
      );
    },
  },

  period: {
    description:
      'A circle and two ellipses share the same semi-major axis. Three bodies start in line, drift apart and complete each lap together.',
    animation: { duration: 8, staticPhase: 0.5 },
    draw: () => (
      <Group at={[214, 126]}>
        <Line from={[-184, 0]} to={[108, 0]} dash="dotted" strokeWidth={1.2} />
        {(['link', 'teal', 'coral'] as const).map((color, index) => {
          const orbit = createEllipticOrbit(100, 0.38 * index);
          return (
            <Group key={color}>
              <OrbitEllipse orbit={orbit} color={color} />
              <Animate>
                {(phase) => <Dot at={getPositionAtTime(orbit, phase)} radius={7} color={color} />}
              </Animate>
            </Group>
          );
        })}
        <Dimension
          from={ORIGIN}
          to={[0, -100]}
          color="link"
          label="$a$"
          labelSide="above-left"
          labelGap={9}
        />
        <Star at={ORIGIN} radius={10} />
        <Label at={[-38, 122]} text="Same long axis, same period" />
      </Group>
    ),
  },

  transfer: {
    description:
      'A probe leaves Earth and coasts along half an ellipse. Mars starts 44 degrees ahead, and both reach the far side of the Sun together.',
    animation: { duration: 6, staticPhase: 0.42 },
    draw: () => {
      const [earthRadius, marsRadius] = [74, 74 * MARS_ORBIT_RADIUS_AU];
      const semiMajorAxis = (earthRadius + marsRadius) / 2;
      const orbit = createEllipticOrbit(semiMajorAxis, 1 - earthRadius / semiMajorAxis);
      // The angle that a planet covers in half a period of the transfer orbit, by Kepler's third
      // law.
      const getSweptAngle = (radius: number) => 180 * (semiMajorAxis / radius) ** 1.5;
      return (
        <Group at={[185, 137]}>
          <Circle at={ORIGIN} radius={earthRadius} color="blue" strokeWidth={1.2} />
          <Circle at={ORIGIN} radius={marsRadius} color="coral" strokeWidth={1.2} />
          <Curve getPoint={(angle) => getOrbitPoint(orbit, angle)} range={[0, 180]} color="teal" />
          <Dimension from={ORIGIN} to={[earthRadius, 0]} color="blue" label="1 au" />
          <Dimension from={[-marsRadius, 0]} to={ORIGIN} color="coral" />
          <Label at={[-40, 18]} text="1.52 au" color="coral" size={12} />
          <Label at={[-marsRadius, 0]} text="Arrive" side="left" gap={12} color="teal" />
          <Star at={ORIGIN} radius={9} />
          <Animate>
            {(phase) => {
              const progress = getProgress(phase, 0.08, 0.85);
              return (
                <Group opacity={getLoopOpacity(phase)}>
                  <Planet
                    at={movePoint(ORIGIN, earthRadius, getSweptAngle(earthRadius) * progress)}
                    radius={10}
                  />
                  <Planet
                    at={movePoint(
                      ORIGIN,
                      marsRadius,
                      180 - getSweptAngle(marsRadius) * (1 - progress),
                    )}
                    radius={9}
                    color="coral"
                  />
                  <Dot at={getPositionAtTime(orbit, progress / 2)} radius={5} />
                </Group>
              );
            }}
          </Animate>
        </Group>
      );
    },
  },

  chase: {
    description:
      'A craft beside a station fires forward and rises onto a larger ellipse. When the station has completed one lap, the craft is still far behind.',
    animation: { duration: 7, staticPhase: 0.9 },
    draw: () => {
      // A boost from a circle multiplies the semi-latus rectum by the square of speedRatio.
      const [stationRadius, speedRatio] = [82, 1.07];
      const eccentricity = speedRatio ** 2 - 1;
      const periodRatio = (1 - eccentricity) ** -1.5;
      const orbit = createEllipticOrbit(stationRadius / (1 - eccentricity), eccentricity);
      return (
        <Group at={[160, 135]}>
          <Circle at={ORIGIN} radius={stationRadius} color="link" strokeWidth={1.8} />
          <OrbitEllipse orbit={orbit} color="teal" dash="dashed" />
          <Planet at={ORIGIN} radius={56} />
          <Arrow
            from={[98, 8]}
            length={52}
            angle={90}
            color="teal"
            label="Burn: +7%"
            labelAt={0.5}
            labelSide="right"
          />
          <Label at={[94, 28]} text="Station" side="right" color="link" />
          <Label at={[-26, 120]} text="Craft" side="right" color="teal" />
          <Animate>
            {(phase) => {
              const lap = getProgress(phase, 0.06, 0.84);
              const anomaly = getTrueAnomaly(orbit, lap / periodRatio);
              return (
                <Group opacity={getLoopOpacity(phase)}>
                  <Dot at={movePoint(ORIGIN, stationRadius, 360 * lap)} radius={8} color="link" />
                  <Rocket
                    at={getOrbitPoint(orbit, anomaly)}
                    angle={getAngle(ORIGIN, getOrbitVelocity(orbit, anomaly))}
                    scale={0.45}
                    color="teal"
                    thrust={1 - getProgress(phase, 0.06, 0.1)}
                  />
                </Group>
              );
            }}
          </Animate>
        </Group>
      );
    },
  },

  wobble: {
    description:
      'A star and its lighter companion circle their common center of mass on opposite sides, the star on a much smaller circle.',
    animation: { duration: 6, staticPhase: 0.1 },
    draw: () => (
      <Group at={[175, 135]}>
        <Circle at={ORIGIN} radius={108} color="teal" strokeWidth={1.5} />
        <Circle at={ORIGIN} radius={27} color="yellow" dash="dashed" strokeWidth={1.5} />
        <Animate>
          {(phase) => (
            <Group angle={360 * phase}>
              <Line from={[-27, 0]} to={[108, 0]} dash="dotted" strokeWidth={1.5} />
              <Ball at={[-27, 0]} radius={20} label="$M$" />
              <Ball at={[108, 0]} radius={14} color="teal" label="$m$" />
            </Group>
          )}
        </Animate>
        <Path d="M-4 0H4M0 -4V4" color="foreground" />
      </Group>
    ),
  },
};
