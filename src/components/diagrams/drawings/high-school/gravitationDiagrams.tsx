import {
  addVectors,
  Animate,
  Arc,
  Arrow,
  Axes,
  Ball,
  Circle,
  createPlot,
  createRing,
  Dimension,
  Dot,
  Dots,
  getAngle,
  getLoopOpacity,
  Group,
  Label,
  Line,
  Lines,
  movePoint,
  Person,
  Planet,
  PlotCurve,
  type Point,
  Polygon,
  Polyline,
  Rect,
  rotatePoint,
  sampleArc,
  samplePoints,
  type Scenes,
  toDegrees,
} from '@/components/diagrams/kit';

import { InverseSquareBeam } from '../shared/InverseSquareBeam';
import { getOrbitPoint } from '../shared/keplerOrbit';
import { Satellite } from '../shared/Satellite';

const CENTER: Point = [175, 135];
/** In km. */
const EARTH_RADIUS = 6371;
const STATION_ALTITUDE = 400;

/**
 * The elliptical arc down to the surface from a horizontal launch above CENTER, at `speedRatio`
 * times the circular speed. The launch is at the apoapsis, so the periapsis lies below CENTER.
 */
function sampleFall(launchRadius: number, surfaceRadius: number, speedRatio: number) {
  const eccentricity = 1 - speedRatio ** 2;
  const semiLatusRectum = launchRadius * speedRatio ** 2;
  const impactAnomaly = toDegrees(Math.acos((semiLatusRectum / surfaceRadius - 1) / eccentricity));
  const points = samplePoints(
    (anomaly) => getOrbitPoint({ semiLatusRectum, eccentricity }, anomaly),
    [180, impactAnomaly],
  );
  return points.map((point) => addVectors(CENTER, rotatePoint(point, -90)));
}

export const gravitationDiagrams: Scenes = {
  throws: {
    description:
      'Balls are thrown sideways from a very tall tower on Earth. Each faster one lands farther around the globe, and the fastest falls all the way around without landing.',
    animation: { duration: 7, staticPhase: 0.82 },
    draw: () => {
      const earthRadius = 68;
      const launchRadius = 110;
      return (
        <>
          <Circle at={CENTER} radius={launchRadius} color="teal" />
          {[0.45, 0.73, 0.86].map((speedRatio) => (
            <Polyline
              key={speedRatio}
              points={sampleFall(launchRadius, earthRadius, speedRatio)}
              color="link"
              dash="dashed"
            />
          ))}
          <Polygon
            points={[
              movePoint(CENTER, launchRadius, 90),
              movePoint(CENTER, earthRadius, 84),
              movePoint(CENTER, earthRadius, 96),
            ]}
            fill="muted"
          />
          <Planet at={CENTER} radius={earthRadius} />
          <Arrow from={[16, 24]} length={18} angle={0} color="teal" label="Speed" />
          <Arrow from={[16, 246]} length={18} angle={0} color="coral" label="Falling" />
          <Animate>
            {(phase) => (
              <Group at={CENTER} angle={-360 * phase}>
                <Arrow from={[0, -launchRadius]} length={34} angle={-90} color="coral" />
                <Arrow from={[0, -launchRadius]} length={52} angle={0} color="teal" />
                <Ball at={[0, -launchRadius]} radius={8} />
              </Group>
            )}
          </Animate>
        </>
      );
    },
  },

  pair: {
    description:
      'Earth and the much smaller Moon pull on each other with equally long force arrows. The distance r runs from the center of one to the center of the other.',
    draw: () => {
      const earth: Point = [84, 124];
      const moon: Point = [308, 124];
      return (
        <>
          <Planet at={earth} radius={60} />
          <Planet at={moon} radius={18} color="muted" />
          <Lines
            lines={[earth, moon].map((center) => [center, movePoint(center, 94, -90)])}
            color="muted"
            dash="dotted"
            strokeWidth={1.5}
          />
          <Dots points={[earth, moon]} color="scrim" />
          <Arrow
            from={movePoint(earth, 60, 0)}
            length={60}
            angle={0}
            color="coral"
            label="$F$"
            labelAt={0.55}
            labelSide="above"
          />
          <Arrow
            from={movePoint(moon, 18, 180)}
            length={60}
            angle={180}
            color="coral"
            label="$F$"
            labelAt={0.55}
            labelSide="above"
          />
          <Label at={earth} text="$m_1$" side="above" gap={76} color="blue" />
          <Label at={moon} text="$m_2$" side="above" gap={28} color="blue" />
          <Dimension from={earth} to={moon} offset={-96} color="yellow" label="$r$" />
        </>
      );
    },
  },

  spreading: {
    description:
      'Lines spread out from Earth. They pass through one tile at distance r, four tiles at twice the distance and nine at three times, where the force is a quarter and a ninth as strong.',
    draw: () => (
      <InverseSquareBeam
        source={<Planet at={[0, 0]} radius={18} />}
        intensitySymbol="F"
        intensityColor="coral"
        distanceSymbol="r"
        distanceColor="yellow"
      />
    ),
  },

  field: {
    description:
      'Arrows all around Earth point toward its center. They are long near the surface and shrink with the square of the distance.',
    draw: () => (
      <>
        <Planet at={CENTER} radius={40} />
        {[76, 116, 156].flatMap((radius) =>
          createRing(CENTER, radius, 16)
            .filter(([, y]) => Math.abs(y - CENTER[1]) < 120)
            .map((from, index) => (
              <Arrow
                key={`${radius}-${index}`}
                from={from}
                length={32 * (76 / radius) ** 2}
                angle={getAngle(from, CENTER)}
                color="coral"
                strokeWidth={2}
              />
            )),
        )}
        <Label at={CENTER} text="$M$" backdrop="panel" />
        <Label at={movePoint(CENTER, 88, 0)} text="$g$" color="coral" />
      </>
    ),
  },

  orbits: {
    description:
      'Two satellites circle Earth. The inner one feels a stronger pull, moves faster and completes two orbits while the outer one completes one.',
    animation: { duration: 10, staticPhase: 0.06 },
    draw: () => (
      <>
        <Planet at={CENTER} radius={26} />
        {[1, 2].map((orbitCount) => {
          // Kepler's third law, for a period of 1 / orbitCount.
          const radiusRatio = orbitCount ** (-2 / 3);
          const radius = 112 * radiusRatio;
          const at: Point = [0, -radius];
          return (
            <Group key={orbitCount} at={CENTER}>
              <Circle at={[0, 0]} radius={radius} strokeWidth={1.5} opacity={0.7} />
              <Animate>
                {(phase) => (
                  <Group angle={orbitCount * (360 * phase + 100) - 180}>
                    <Arrow
                      from={at}
                      length={46 / Math.sqrt(radiusRatio)}
                      angle={180}
                      color="teal"
                      label={orbitCount === 2 ? '$v$' : undefined}
                      labelGap={3}
                    />
                    <Arrow
                      from={movePoint(at, 6, -90)}
                      length={14 / radiusRatio ** 2}
                      angle={-90}
                      color="coral"
                      label={orbitCount === 2 ? '$F$' : undefined}
                      labelAt={0.55}
                    />
                    <Satellite at={at} />
                  </Group>
                )}
              </Animate>
            </Group>
          );
        })}
      </>
    ),
  },

  station: {
    description:
      'Drawn to scale, the space station skims just above Earth. Its orbit radius is Earth’s radius of 6371 kilometers plus an altitude of only 400.',
    draw: () => {
      const center: Point = [128, 146];
      const earthRadius = 98;
      const orbitRadius = earthRadius * (1 + STATION_ALTITUDE / EARTH_RADIUS);
      const station = movePoint(center, orbitRadius, 90);
      const surface = movePoint(center, earthRadius, 90);
      return (
        <>
          <Planet at={center} radius={earthRadius} />
          {/* Masks the planet glow above 100 km, so that the orbit lies outside the atmosphere. */}
          <Circle at={center} radius={earthRadius + 8} color="panel" strokeWidth={13} />
          <Circle at={center} radius={orbitRadius} color="link" strokeWidth={1.5} />
          <Lines
            lines={[center, surface, station].map((point) => [point, movePoint(point, 126, 0)])}
            color="muted"
            dash="dotted"
            strokeWidth={1.2}
          />
          <Dimension
            from={center}
            to={surface}
            offset={-126}
            color="blue"
            label={`${EARTH_RADIUS} km`}
          />
          <Dimension
            from={surface}
            to={station}
            offset={-126}
            color="yellow"
            label={`${STATION_ALTITUDE} km`}
          />
          <Dot at={center} color="scrim" />
          <Arrow
            from={station}
            length={84}
            angle={180}
            color="teal"
            label="7.7 km/s"
            labelAt={0.7}
            labelSide="above"
          />
          <Satellite at={station} scale={0.8} />
        </>
      );
    },
  },

  'free-fall': {
    description:
      'A space station and the astronaut inside it travel along the same curved path. Both have the same acceleration toward Earth, so the astronaut never reaches the floor.',
    animation: { duration: 6, staticPhase: 0.5 },
    draw: () => {
      const earthCenter: Point = [175, 560];
      const orbitRadius = 470;
      return (
        <>
          <Polygon points={sampleArc(earthCenter, 345, [63, 117])} tint="blue" color="blue" />
          <Label at={[175, 236]} text="Earth" color="blue" />
          <Arc at={earthCenter} radius={orbitRadius} angles={[70.5, 109.5]} dash="dotted" />
          <Animate>
            {(phase) => {
              const angle = 8 - 16 * phase;
              return (
                <Group
                  at={movePoint(earthCenter, orbitRadius, 90 + angle)}
                  angle={angle}
                  opacity={getLoopOpacity(phase)}
                >
                  <Rect from={[-92, -18]} to={[92, 18]} fill="muted" />
                  <Rect
                    from={[-82, -50]}
                    to={[82, 50]}
                    cornerRadius={30}
                    fill="canvas"
                    color="muted"
                    strokeWidth={3}
                  />
                  <Circle at={[48, -14]} radius={14} tint="blue" color="muted" />
                  <Arrow
                    from={[-30, 8]}
                    length={64}
                    angle={-90}
                    color="coral"
                    label="$g_h$"
                    labelAt={0.9}
                    labelSide="left"
                    labelGap={11}
                  />
                  <Arrow
                    from={[46, 50]}
                    length={64}
                    angle={-90}
                    color="coral"
                    label="$g_h$"
                    labelAt={0.5}
                    labelGap={11}
                  />
                  <Person at={[-60, 16]} angle={-58} scale={1.15} stride={0.9} />
                </Group>
              );
            }}
          </Animate>
        </>
      );
    },
  },

  well: {
    description:
      'A graph of the energy needed to climb away from Earth. The straight line m g h rises without limit, while the true curve bends over and levels off at the escape energy.',
    draw: () => {
      const plot = createPlot({ x: [1, 7], y: [0, 1.3], left: 42, bottom: 210 });
      const getEnergy = (radius: number) => 1 - 1 / radius;
      return (
        <>
          <Axes
            plot={plot}
            xLabel="Distance from Earth’s center"
            yLabel="Energy to climb"
            xTicks={[
              [1, '$R$'],
              [3, '$3R$'],
              [5, '$5R$'],
              [7, '$7R$'],
            ]}
          />
          <Line from={plot.toCanvas(1, 1)} to={plot.toCanvas(7, 1)} color="teal" dash="dotted" />
          <PlotCurve
            plot={plot}
            getY={(radius) => radius - 1}
            color="coral"
            dash="dashed"
            strokeWidth={2}
          />
          <PlotCurve plot={plot} getY={getEnergy} color="blue" />
          <Label at={plot.toCanvas(2.3, 1.22)} text="$mgh$" side="right" color="coral" />
          <Label at={plot.toCanvas(5.6, 1)} text="Enough to escape" side="above" color="teal" />
          <Label at={plot.toCanvas(5.8, 0.68)} text="$\Delta U$" color="blue" />
        </>
      );
    },
  },
};
