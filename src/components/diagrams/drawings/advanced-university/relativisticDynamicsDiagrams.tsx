import {
  addVectors,
  AngleArc,
  Animate,
  Arc,
  Arrow,
  Axes,
  Ball,
  Charge,
  Circle,
  cosDegrees,
  createGrid,
  createPlot,
  createRange,
  Curve,
  Dot,
  Dots,
  getAngle,
  getLoopOpacity,
  getOscillation,
  getPingPong,
  getProgress,
  Group,
  Label,
  Line,
  movePoint,
  Photon,
  PlotArea,
  PlotCurve,
  PlotPoint,
  type Point,
  Rect,
  scaleVector,
  type Scenes,
  Star,
  subtractVectors,
} from '@/components/diagrams/kit';

import { getLorentzFactor } from '../shared/getLorentzFactor';

/** In degrees, between each pion and the kaon's path. */
const PION_ANGLE = 33.4;
const PIONS = [
  { sign: 1, color: 'coral', symbol: '$\\pi^+$' },
  { sign: -1, color: 'blue', symbol: '$\\pi^-$' },
] as const;

/** `energy` is in units of the rest energy, with c = 1. `direction` is 1 for rightward and -1 for leftward. */
const createProton = (energy: number, direction: number) => ({
  energy,
  direction,
  momentum: Math.sqrt(energy ** 2 - 1),
});

type ProtonCollisionProps = { y: number; title: string; leftEnergy: number; rightEnergy: number };

/** Energies are in units of the proton's rest energy. The protons meet at phase 0.5. */
function ProtonCollision({ y, title, leftEnergy, rightEnergy }: ProtonCollisionProps) {
  const left = createProton(leftEnergy, 1);
  const right = createProton(rightEnergy, -1);
  const totalEnergy = leftEnergy + rightEnergy;
  const debrisSpeed = (left.momentum - right.momentum) / totalEnergy;
  const availableEnergy = totalEnergy / getLorentzFactor(debrisSpeed);
  return (
    <Group at={[175, y]}>
      <Label at={[-153, -38]} text={title} side="right" gap={0} color="foreground" />
      <Rect from={[-153, 30]} to={[153, 54]} cornerRadius={6} tint="teal" />
      <Rect
        from={[-153, 30]}
        to={[-153 + (306 * availableEnergy) / totalEnergy, 54]}
        cornerRadius={6}
        fill="yellow"
      />
      <Label
        at={[-150, 42]}
        text={`${Math.round((100 * availableEnergy) / totalEnergy)}% available`}
        side="right"
        color="scrim"
      />
      {debrisSpeed > 0 && (
        <Label at={[150, 42]} text="Motion of the debris" side="left" color="foreground" />
      )}
      <Animate>
        {(phase) => {
          const approach = 130 * (1 - getProgress(phase, 0, 0.5));
          const merged = getProgress(phase, 0.48, 0.53);
          return (
            <Group opacity={getLoopOpacity(phase)}>
              {[left, right].map(({ direction, momentum, energy }) => (
                <Group
                  key={direction}
                  at={[-direction * (10 + (approach * momentum) / energy), 0]}
                  opacity={1 - merged}
                >
                  <Arrow from={[0, 0]} to={[direction * 11 * momentum, 0]} color="teal" />
                  <Ball at={[0, 0]} color="coral" />
                </Group>
              ))}
              <Star
                at={[130 * debrisSpeed * getProgress(phase, 0.5, 1), 0]}
                radius={5.6 * Math.sqrt(availableEnergy)}
                opacity={merged}
              />
            </Group>
          );
        }}
      </Animate>
    </Group>
  );
}

/** A photon along the x axis. Unlike in Photon, the sample count is fixed, so `wavelength` can be animated. */
function ScatteredPhoton({ wavelength }: { wavelength: number }) {
  const length = 96;
  const getPoint = (fraction: number): Point => [
    12 + length * fraction,
    9 * Math.sin(Math.PI * fraction) * getOscillation(fraction, length / wavelength),
  ];
  return (
    <>
      <Curve getPoint={getPoint} color="coral" strokeWidth={2} />
      <Arrow
        from={[108, 0]}
        to={[118, 0]}
        color="coral"
        strokeWidth={2}
        label="$\lambda'$"
        labelGap={4}
      />
    </>
  );
}

export const relativisticDynamicsDiagrams: Scenes = {
  'decay-tracks': {
    description:
      'An unseen neutral particle crosses a detector and decays. A positive and a negative pion leave the spot on tracks that curve in opposite directions.',
    animation: { duration: 4.5, staticPhase: 0.9 },
    draw: () => {
      const vertex: Point = [128, 135];
      const trackRadius = 520;
      // In degrees, along the whole track.
      const deflection = 19;
      const getTrackPoint = (sign: number, fraction: number) => {
        const center = movePoint(vertex, trackRadius, sign * (PION_ANGLE - 90));
        return movePoint(center, trackRadius, sign * (PION_ANGLE + 90 - deflection * fraction));
      };
      return (
        <>
          <Rect from={[18, 18]} to={[332, 252]} cornerRadius={16} fill="canvas" />
          <Dots points={createGrid([40, 36], [274, 234], 10, 8)} radius={1.3} color="outline" />
          <Line from={[28, 135]} to={vertex} color="yellow" dash="dotted" />
          <Label
            at={[68, 135]}
            text="$M = {?}$"
            side="above"
            gap={16}
            color="yellow"
            backdrop="canvas"
          />
          <Animate>
            {(phase) => {
              const progress = getProgress(phase, 0.36, 0.88);
              return (
                <Group opacity={getLoopOpacity(phase)}>
                  {PIONS.map(({ sign, color, symbol }) => (
                    <Group key={sign} opacity={getProgress(phase, 0.35, 0.37)}>
                      <Curve
                        getPoint={(fraction) => getTrackPoint(sign, fraction * progress)}
                        sampleCount={16}
                        color={color}
                      />
                      <Dot at={getTrackPoint(sign, progress)} radius={7} color={color} />
                      <Label
                        at={getTrackPoint(sign, 1)}
                        text={symbol}
                        side="right"
                        gap={12}
                        color={color}
                        opacity={getProgress(progress, 0.7, 0.9)}
                      />
                    </Group>
                  ))}
                  <Star
                    at={[28 + 100 * getProgress(phase, 0, 0.36), 135]}
                    radius={8 - 4 * getProgress(phase, 0.36, 0.42)}
                  />
                </Group>
              );
            }}
          </Animate>
        </>
      );
    },
  },

  worldline: {
    description:
      'An accelerating particle’s path through spacetime, with dots at equal steps of its own time. The four-momentum is tangent to the path. Its upward part is E over c and its sideways part is p.',
    draw: () => {
      const plot = createPlot({
        x: [0, 2.5],
        y: [0, 1.8],
        left: 50,
        right: 300,
        top: 48,
        bottom: 228,
      });
      // Constant proper acceleration: rapidity is proportional to proper time.
      const getEvent = (rapidity: number) =>
        plot.toCanvas(Math.cosh(rapidity) - 0.3, Math.sinh(rapidity));
      const eventRapidity = 0.66;
      // The length of mc on the canvas.
      const restMomentum = 92;
      const event = getEvent(eventRapidity);
      const corner: Point = [event[0], event[1] - restMomentum * Math.cosh(eventRapidity)];
      const tip: Point = [event[0] + restMomentum * Math.sinh(eventRapidity), corner[1]];
      return (
        <>
          <Axes plot={plot} xLabel="$x$" yLabel="$ct$" />
          <Line
            from={plot.toCanvas(0.7, 0)}
            to={plot.toCanvas(2.4, 1.7)}
            dash="dashed"
            strokeWidth={1.5}
          />
          <Label at={plot.toCanvas(2, 1.3)} text="Light" side="below-right" />
          <Curve getPoint={getEvent} range={[0, 1.34]} color="muted" />
          <Dots points={createRange(0, 1.32, 7).map(getEvent)} radius={4} color="muted" />
          <Label at={getEvent(0.33)} text="$d\tau$" side="left" gap={10} />
          <Arrow from={event} to={corner} color="link" label="$E/c$" labelAt={0.5} />
          <Arrow from={corner} to={tip} color="teal" label="$p$" labelAt={0.45} />
          <Arrow from={event} to={tip} color="yellow" strokeWidth={3.5} label="$P^\mu$" />
          <Dot at={event} radius={6} color="yellow" />
        </>
      );
    },
  },

  'mass-shell': {
    description:
      'Energy against momentum. As the frame changes, a point slides along a hyperbola whose lowest point is the rest energy and whose arms approach the lines for light.',
    animation: { duration: 7, staticPhase: 0.19 },
    draw: () => {
      const plot = createPlot({
        x: [-2.4, 2.4],
        y: [0, 2.8],
        left: 26,
        right: 314,
        top: 56,
        bottom: 224,
      });
      const getEnergy = (momentum: number) => Math.hypot(1, momentum);
      return (
        <>
          <PlotArea plot={plot} getY={getEnergy} getBaseY={Math.abs} opacity={0.6} />
          <Axes plot={plot} xLabel="$pc$" yLabel="$E$" />
          <PlotCurve plot={plot} getY={Math.abs} color="outline" dash="dashed" strokeWidth={1.5} />
          <PlotCurve plot={plot} getY={getEnergy} color="yellow" />
          <Dot at={plot.toCanvas(0, 1)} color="yellow" />
          <Label at={plot.toCanvas(-0.38, 1.52)} text="$mc^2$" color="yellow" />
          <Label at={[26, 244]} text="Dashed: light" side="right" gap={0} />
          <Animate>
            {(phase) => {
              const rapidity = 1.45 * getOscillation(phase);
              const momentum = Math.sinh(rapidity);
              const foot = plot.toCanvas(momentum, 0);
              return (
                <>
                  <Line from={plot.origin} to={foot} color="teal" strokeWidth={4} />
                  <Line
                    from={foot}
                    to={plot.toCanvas(momentum, getEnergy(momentum))}
                    color="link"
                    strokeWidth={4}
                  />
                  <PlotPoint plot={plot} x={momentum} y={getEnergy(momentum)} color="foreground" />
                </>
              );
            }}
          </Animate>
        </>
      );
    },
  },

  'momentum-sum': {
    description:
      'Two pion momenta of 375 MeV over c, each at 33.4 degrees to the horizontal, form a parallelogram. Its diagonal is the parent’s momentum, 626 MeV over c.',
    draw: () => {
      const vertex: Point = [30, 135];
      const length = 172;
      const sumTip = movePoint(vertex, 2 * length * cosDegrees(PION_ANGLE), 0);
      return (
        <>
          <AngleArc at={vertex} angles={[0, PION_ANGLE]} radius={56} color="muted" label="33.4°" />
          {PIONS.map(({ sign, color }) => {
            const tip = movePoint(vertex, length, sign * PION_ANGLE);
            return (
              <Group key={sign}>
                <Line from={tip} to={sumTip} dash="dotted" strokeWidth={1.5} />
                <Arrow
                  from={vertex}
                  to={tip}
                  color={color}
                  label="375 MeV/c"
                  labelAt={0.6}
                  labelSide={sign > 0 ? 'above-left' : 'below-left'}
                />
              </Group>
            );
          })}
          <Arrow
            from={vertex}
            to={sumTip}
            color="yellow"
            strokeWidth={3.5}
            label="626 MeV/c"
            labelAt={0.55}
            labelSide="below"
          />
          <Star at={vertex} radius={6} />
        </>
      );
    },
  },

  compton: {
    description:
      'A photon scatters from an electron. As the scattering angle grows, the outgoing wave lengthens and the electron recoils harder.',
    animation: { duration: 7, staticPhase: 0.4 },
    draw: () => {
      const target: Point = [160, 158];
      const wavelength = 13;
      const incomingMomentum = 108;
      return (
        <>
          <Line from={target} to={[330, 158]} dash="dashed" strokeWidth={1.2} />
          <Photon from={[20, 158]} to={[148, 158]} wavelength={wavelength} amplitude={10} />
          <Label at={[76, 186]} text="$\lambda$" color="yellow" />
          <Animate>
            {(phase) => {
              const angle = 42 + 78 * getPingPong(phase);
              // The incoming wavelength equals the Compton wavelength.
              const wavelengthRatio = 2 - cosDegrees(angle);
              const recoil = subtractVectors(
                [incomingMomentum, 0],
                movePoint([0, 0], incomingMomentum / wavelengthRatio, angle),
              );
              return (
                <>
                  <AngleArc
                    at={target}
                    angles={[0, angle]}
                    radius={44}
                    color="muted"
                    label="$\theta$"
                  />
                  <Group at={target} angle={angle}>
                    <ScatteredPhoton wavelength={wavelength * wavelengthRatio} />
                  </Group>
                  <Arrow
                    from={target}
                    to={addVectors(target, recoil)}
                    color="teal"
                    label="Recoil"
                    labelSide="below"
                  />
                </>
              );
            }}
          </Animate>
          <Charge at={target} sign="-" color="teal" />
        </>
      );
    },
  },

  collider: {
    description:
      'Two collisions with the same total energy. Head-on, the debris stays put and all the energy is available. Against a resting target, the debris races onward and only 45 percent is available.',
    animation: { duration: 4, staticPhase: 0.1 },
    draw: () => (
      <>
        <ProtonCollision y={68} title="Head-on" leftEnergy={5} rightEnergy={5} />
        <ProtonCollision y={194} title="Fixed target" leftEnergy={9} rightEnergy={1} />
      </>
    ),
  },

  'missing-momentum': {
    description:
      'A detector seen along the beam. Three measured momenta all point to the left. A dashed arrow to the right, opposite their sum, marks an unseen neutrino.',
    draw: () => {
      const center: Point = [148, 135];
      const momenta = [
        movePoint([0, 0], 80, 128),
        movePoint([0, 0], 64, 186),
        movePoint([0, 0], 84, 248),
      ];
      const missingMomentum = scaleVector(
        momenta.reduce((sum, momentum) => addVectors(sum, momentum)),
        -1,
      );
      return (
        <>
          <Circle at={center} radius={94} fill="canvas" />
          {[28, 56, 84].map((radius) => (
            <Circle
              key={radius}
              at={center}
              radius={radius}
              color="outline"
              strokeWidth={1}
              opacity={0.5}
            />
          ))}
          {createRange(7, 347, 18).map((angle) => {
            const isHit = momenta.some(
              (momentum) => cosDegrees(getAngle([0, 0], momentum) - angle) > cosDegrees(10),
            );
            return (
              <Arc
                key={angle}
                at={center}
                radius={107}
                angles={[angle - 5, angle + 5]}
                color={isHit ? 'teal' : 'outline'}
                strokeWidth={15}
                opacity={isHit ? 1 : 0.4}
              />
            );
          })}
          {momenta.map((momentum, index) => (
            <Arrow key={index} from={center} to={addVectors(center, momentum)} color="teal" />
          ))}
          <Arrow
            from={center}
            to={addVectors(center, missingMomentum)}
            color="coral"
            dash="dashed"
            label="Neutrino"
            labelSide={70}
            labelGap={12}
          />
          <Star at={center} radius={6} />
        </>
      );
    },
  },
};
