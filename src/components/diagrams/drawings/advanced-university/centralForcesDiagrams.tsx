import {
  addVectors,
  AngleArc,
  Animate,
  Arrow,
  Axes,
  Ball,
  CheckMark,
  Circle,
  createPlot,
  CrossMark,
  Curve,
  Dimension,
  Dot,
  Dots,
  getAngle,
  getLength,
  getLoopOpacity,
  getMidpoint,
  Group,
  type Interval,
  Label,
  Line,
  movePoint,
  Planet,
  type Plot,
  PlotArea,
  PlotCurve,
  type Point,
  Polyline,
  rotatePoint,
  scaleVector,
  type Scenes,
  sinDegrees,
  Star,
  type Stroke,
  subtractVectors,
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

// Energies are in units with L = mu = k = 1, where the circular orbit has radius 1.
const getBarrier = (radius: number) => 1 / (2 * radius ** 2);
const getAttraction = (radius: number) => -1 / radius;
const getEffectivePotential = (radius: number) => getBarrier(radius) + getAttraction(radius);

function PotentialWell({ plot }: { plot: Plot }) {
  return (
    <>
      <Axes plot={plot} yLabel="Energy" />
      <Label
        at={[plot.box.right + 10, plot.origin[1]]}
        text="$r$"
        side="above"
        gap={10}
        color="muted"
      />
      <PlotCurve
        plot={plot}
        getY={getEffectivePotential}
        range={[0.2, plot.x[1]]}
        sampleCount={140}
      />
    </>
  );
}

/** The whole of a closed orbit, with its focus at the origin. */
function OrbitPath({ orbit, ...stroke }: Stroke & { orbit: KeplerOrbit }) {
  return <Curve getPoint={(angle) => getOrbitPoint(orbit, angle)} range={[0, 360]} {...stroke} />;
}

export const centralForcesDiagrams: Scenes = {
  binary: {
    description:
      'Two stars follow ellipses of the same shape on opposite sides of their center of mass. The heavier one has the smaller ellipse, and an arrow r joins them.',
    animation: { duration: 7, staticPhase: 0.24 },
    draw: () => {
      // m_2/m_1. The first star's orbit is the second's, inverted and scaled by this ratio.
      const massRatio = 0.5;
      const orbit = createEllipticOrbit(124, 0.55);
      return (
        <Group at={[222, 135]}>
          <OrbitPath orbit={orbit} color="coral" strokeWidth={1.5} />
          <Group scale={-massRatio}>
            <OrbitPath orbit={orbit} color="yellow" strokeWidth={1.5} />
          </Group>
          <Label at={[62, -108]} text="Separation $r$" color="link" />
          <Animate>
            {(phase) => {
              const light = getPositionAtTime(orbit, phase);
              const heavy = scaleVector(light, -massRatio);
              return (
                <>
                  <Arrow
                    from={heavy}
                    to={movePoint(light, 15, getAngle(light, heavy))}
                    color="link"
                  />
                  <Ball at={heavy} radius={19} label="$m_1$" />
                  <Ball at={light} radius={15} color="coral" label="$m_2$" />
                </>
              );
            }}
          </Animate>
          <Dot at={ORIGIN} />
        </Group>
      );
    },
  },

  polar: {
    description:
      'A body orbits in a plane. Its velocity splits into a part along the radius and a part across it.',
    draw: () => {
      const orbit = createEllipticOrbit(128, 0.6);
      const anomaly = 128;
      const velocityScale = 100;
      const body = getOrbitPoint(orbit, anomaly);
      const tip = addVectors(body, scaleVector(getOrbitVelocity(orbit, anomaly), velocityScale));
      const radialTip = movePoint(
        body,
        velocityScale * orbit.eccentricity * sinDegrees(anomaly),
        anomaly,
      );
      const transverseTip = addVectors(body, subtractVectors(tip, radialTip));
      return (
        <Group at={[262, 214]} scale={1.25}>
          <Curve
            getPoint={(angle) => getOrbitPoint(orbit, angle)}
            range={[-30, 188]}
            color="outline"
            strokeWidth={1.5}
          />
          <Line from={ORIGIN} to={getOrbitPoint(orbit, 0)} dash="dashed" strokeWidth={1.2} />
          <AngleArc at={ORIGIN} angles={[0, anomaly]} radius={22} label="$\theta$" />
          <Line from={ORIGIN} to={body} color="link" strokeWidth={2.5} />
          <Label at={getMidpoint(ORIGIN, body)} text="$r$" side="below-left" color="link" />
          <Polyline points={[radialTip, tip, transverseTip]} dash="dotted" strokeWidth={1.5} />
          <Arrow from={body} to={tip} color="muted" label="$v$" />
          <Arrow from={body} to={radialTip} color="teal" label="$\dot r$" />
          <Arrow from={body} to={transverseTip} color="coral" label="$r\dot\theta$" />
          <Ball at={body} radius={11} color="brand" label="$\mu$" />
          <Dot at={ORIGIN} />
        </Group>
      );
    },
  },

  potential: {
    description:
      'A positive barrier that falls as one over r squared and a negative attraction that goes as one over r add up to a well with a steep inner wall.',
    draw: () => {
      const plot = createPlot({ x: [0, 4], y: [-1.1, 0.9], left: 36, bottom: 250 });
      return (
        <>
          <PlotArea plot={plot} getY={getEffectivePotential} range={[0.5, 4]} />
          <PlotCurve
            plot={plot}
            getY={getBarrier}
            range={[0.5, 4]}
            color="coral"
            dash="dashed"
            strokeWidth={2}
          />
          <PlotCurve
            plot={plot}
            getY={getAttraction}
            range={[0.5, 4]}
            color="blue"
            dash="dashed"
            strokeWidth={2}
          />
          <PotentialWell plot={plot} />
          <Label
            at={plot.toCanvas(1, 0.62)}
            text="Centrifugal barrier"
            side="right"
            color="coral"
          />
          <Label at={plot.toCanvas(1.35, -0.88)} text="Attraction" side="right" color="blue" />
          <Label at={plot.toCanvas(1.25, -0.22)} text="$U_\text{eff}$" color="link" />
        </>
      );
    },
  },

  'turning-points': {
    description:
      'A point slides back and forth along a level energy line in the well. Above it, the same body circles its orbit between an inner and an outer radius without ever stopping.',
    animation: { duration: 6, staticPhase: 0.25 },
    draw: () => {
      const plot = createPlot({ x: [0, 2.6], y: [-0.55, 0], left: 36, top: 142, bottom: 254 });
      const orbit = { semiLatusRectum: 1, eccentricity: 0.5 };
      const energy = (orbit.eccentricity ** 2 - 1) / 2;
      const turningRadii: Interval = [1 / (1 + orbit.eccentricity), 1 / (1 - orbit.eccentricity)];
      const focus: Point = [214, 74];
      const insetScale = 29;
      return (
        <>
          <PlotArea
            plot={plot}
            getY={() => energy}
            getBaseY={getEffectivePotential}
            range={turningRadii}
            color="teal"
          />
          <PotentialWell plot={plot} />
          <PlotCurve
            plot={plot}
            getY={() => energy}
            range={turningRadii}
            color="teal"
            strokeWidth={2}
          />
          <Label at={plot.toCanvas(1.33, energy)} text="$E$" side="above" gap={12} color="teal" />
          {(['coral', 'blue'] as const).map((color, index) => (
            <Group key={color}>
              <Circle
                at={focus}
                radius={insetScale * turningRadii[index]}
                color={color}
                dash="dashed"
                strokeWidth={1.5}
              />
              <Line
                from={plot.toCanvas(turningRadii[index], 0)}
                to={plot.toCanvas(turningRadii[index], energy)}
                color={color}
                dash="dashed"
                strokeWidth={1.5}
              />
            </Group>
          ))}
          <Group at={focus} scale={insetScale}>
            <OrbitPath orbit={orbit} color="teal" strokeWidth={2} />
          </Group>
          <Dot at={focus} radius={3} />
          <Label at={[148, 50]} text="The real orbit" side="left" />
          <Animate>
            {(phase) => {
              const position = getPositionAtTime(orbit, phase);
              return (
                <Dots
                  points={[
                    addVectors(focus, scaleVector(position, insetScale)),
                    plot.toCanvas(getLength(position), energy),
                  ]}
                  radius={6}
                  color="yellow"
                />
              );
            }}
          </Animate>
        </>
      );
    },
  },

  conics: {
    description:
      'Four orbits with the same angular momentum share a focus and cross at a distance p from it: a circle, an ellipse, a parabola and a hyperbola.',
    draw: () => {
      const conics = [
        { eccentricity: 0, maxAnomaly: 180, color: 'blue', labelAt: [-84, 0] },
        { eccentricity: 0.75, maxAnomaly: 180, color: 'teal', labelAt: [-176, 0] },
        { eccentricity: 1, maxAnomaly: 129, color: 'yellow', labelAt: [-122, -112] },
        { eccentricity: 2, maxAnomaly: 104, color: 'coral', labelAt: [8, -108] },
      ] as const;
      return (
        <Group at={[256, 135]}>
          {conics.map(({ eccentricity, maxAnomaly, color, labelAt }) => (
            <Group key={color}>
              <Curve
                getPoint={(angle) => getOrbitPoint({ semiLatusRectum: 56, eccentricity }, angle)}
                range={[-maxAnomaly, maxAnomaly]}
                color={color}
                sampleCount={181}
              />
              <Label at={labelAt} text={`$e = ${eccentricity}$`} color={color} size={16} />
            </Group>
          ))}
          <Dimension from={ORIGIN} to={[0, -56]} color="link" label="$p$" />
          <Dot at={ORIGIN} radius={5} />
        </Group>
      );
    },
  },

  example: {
    description:
      'A probe moving sideways at 9 kilometers per second, 7000 kilometers from Earth’s center, follows an ellipse that reaches 17200 kilometers on the far side.',
    animation: { duration: 7, staticPhase: 0 },
    draw: () => {
      // One canvas unit is 100 km.
      const orbit = { semiLatusRectum: 99.6, eccentricity: 0.4225 };
      const earthRadius = 63.7;
      const perigee: Point = [70, 0];
      return (
        <Group at={[192, 135]}>
          <OrbitPath orbit={orbit} strokeWidth={2} />
          <Planet at={ORIGIN} radius={earthRadius} />
          <Dimension from={getOrbitPoint(orbit, 180)} to={ORIGIN} color="foreground" />
          <Dimension from={ORIGIN} to={perigee} color="foreground" />
          <Label at={[-118, -13]} text="17 200 km" color="foreground" />
          <Label at={[74, 14]} text="7000 km" side="right" color="foreground" />
          <Arrow
            from={perigee}
            length={80}
            angle={90}
            color="teal"
            label="9.0 km/s"
            labelAt={0.7}
            labelSide="right"
          />
          <Animate>
            {(phase) => <Dot at={getPositionAtTime(orbit, phase)} radius={6} color="yellow" />}
          </Animate>
        </Group>
      );
    },
  },

  mistake: {
    description:
      'With the correct sign, the effective potential has a well and an inner wall. With the wrong sign it plunges at small distances and has no minimum.',
    draw: () => {
      const plot = createPlot({ x: [0, 4], y: [-1.4, 0.8], left: 36, bottom: 250 });
      return (
        <>
          <PotentialWell plot={plot} />
          <PlotCurve
            plot={plot}
            getY={(radius) => getAttraction(radius) - getBarrier(radius)}
            range={[0.5, 4]}
            color="coral"
            dash="dashed"
          />
          <CheckMark at={[92, 80]} />
          <Label at={[102, 80]} text="The barrier turns it back" side="right" color="link" />
          <CrossMark at={[168, 218]} />
          <Label at={[178, 218]} text="Nothing stops the fall" side="right" color="coral" />
        </>
      );
    },
  },

  precession: {
    description:
      'When the force is not exactly an inverse square, the ellipse turns on every lap and the path draws a rosette. The turn is greatly exaggerated.',
    animation: { duration: 10, staticPhase: 0.875 },
    draw: () => {
      const orbit = createEllipticOrbit(116, 0.68);
      const lapCount = 4;
      // An added inverse-cube force turns the ellipse by this fraction of the anomaly.
      const precessionRate = 0.07;
      // The ellipse is upright midway through the laps, which makes the rosette symmetric.
      const getPoint = (anomaly: number) =>
        rotatePoint(
          getOrbitPoint(orbit, anomaly),
          precessionRate * (anomaly - 180 * lapCount) - 90,
        );
      return (
        <Group at={[175, 210]}>
          <Curve
            getPoint={getPoint}
            range={[0, 360 * lapCount]}
            sampleCount={481}
            strokeWidth={1.8}
          />
          <AngleArc
            at={ORIGIN}
            radius={195}
            angles={[90 - precessionRate * 180, 90 + precessionRate * 180]}
          />
          <Label at={[0, -100]} text="$\Delta\phi$" color="yellow" />
          <Star at={ORIGIN} radius={10} />
          <Animate>
            {(phase) => (
              <Dot
                at={getPoint(getTrueAnomaly(orbit, lapCount * phase))}
                radius={6}
                color="teal"
                opacity={getLoopOpacity(phase)}
              />
            )}
          </Animate>
        </Group>
      );
    },
  },
};
