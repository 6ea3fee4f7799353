import {
  AngleArc,
  Animate,
  Arc,
  Arrow,
  CheckMark,
  Circle,
  cosDegrees,
  createRing,
  CrossMark,
  CurvedArrow,
  Dimension,
  Dot,
  Dots,
  Ellipse,
  getLoopOpacity,
  getOscillation,
  getPingPong,
  getProgress,
  Ground,
  Group,
  Label,
  Line,
  Lines,
  movePoint,
  Path,
  type Point,
  Polygon,
  Rect,
  type Scenes,
  Sector,
  sinDegrees,
  toDegrees,
} from '@/components/diagrams/kit';

import { SpinArrow } from '../shared/SpinArrow';
import { Wrench } from '../shared/Wrench';

/** The merry-go-round of the worked example, in rad/s². */
const ANGULAR_ACCELERATION = 0.5;

function Wheel({ at, radius, angle }: { at: Point; radius: number; angle: number }) {
  return (
    <>
      <Circle at={at} radius={radius} fill="canvas" color="brand" strokeWidth={5} />
      <Lines
        lines={createRing(at, radius - 3, 6, angle).map((tip) => [at, tip])}
        strokeWidth={1.5}
        opacity={0.5}
      />
      <Dot at={at} radius={6} color="muted" />
    </>
  );
}

/**
 * A door seen from above, hinged at `x`. Its angular acceleration is proportional to `armRatio`.
 */
function PushedDoor({ x, armRatio, label }: { x: number; armRatio: number; label: string }) {
  const pushX = 40 * armRatio;
  return (
    <Group at={[x, 196]}>
      <Label at={[66, 54]} text={label} />
      <Animate>
        {(phase) => {
          const angle = 25 * armRatio * getProgress(phase, 0.1, 0.8) ** 2;
          return (
            <Group opacity={getLoopOpacity(phase)}>
              <Sector at={[0, 0]} radius={132} angles={[0, angle]} tint="yellow" />
              <Group angle={angle}>
                <Rect from={[0, -5]} to={[132, 5]} fill="brand" />
                <Dimension from={[0, 0]} to={[pushX, 0]} offset={15} color="link" label="$r$" />
                <Arrow
                  from={[pushX, 42]}
                  to={[pushX, 6]}
                  color="blue"
                  label="$F$"
                  labelAt={0.2}
                  labelSide={180}
                  labelGap={10}
                />
              </Group>
            </Group>
          );
        }}
      </Animate>
      <Dot at={[0, 0]} radius={7} color="muted" />
    </Group>
  );
}

type LoadedRodProps = { x: number; radiusRatio: number; label: string; accelerationLabel: string };

/**
 * A rod with two masses, whose moment of inertia is proportional to the square of `radiusRatio`.
 */
function LoadedRod({ x, radiusRatio, label, accelerationLabel }: LoadedRodProps) {
  return (
    <Group at={[x, 136]}>
      <Label at={[0, 96]} text={label} color="link" />
      <Label at={[0, 116]} text={accelerationLabel} color="yellow" />
      <Animate>
        {(phase) => {
          const angle = (160 * getProgress(phase, 0.1, 0.8) ** 2) / radiusRatio ** 2;
          return (
            <Group opacity={getLoopOpacity(phase)}>
              <AngleArc at={[0, 0]} radius={68} angles={[0, angle]} />
              <Group angle={angle}>
                <Line from={[-68, 0]} to={[68, 0]} color="muted" strokeWidth={4} />
                <Dots points={createRing([0, 0], 34 * radiusRatio, 2)} radius={14} />
              </Group>
            </Group>
          );
        }}
      </Animate>
      <Dot at={[0, 0]} radius={5} />
    </Group>
  );
}

export const rotationTorqueDiagrams: Scenes = {
  doors: {
    description:
      'Two doors seen from above get the same push. The one pushed three times as far from its hinge swings through three times the angle.',
    animation: { duration: 3.5, staticPhase: 0.85 },
    draw: () => (
      <>
        <PushedDoor x={32} armRatio={1} label="Near the hinge" />
        <PushedDoor x={194} armRatio={3} label="At the handle" />
        <Label at={[175, 32]} text="Same push, same time" color="foreground" />
      </>
    ),
  },

  'shared-angle': {
    description:
      'A wheel turns. Three points on one spoke share the same angle, but their arcs and their velocity arrows grow in proportion to their distance from the axis.',
    animation: { duration: 6, staticPhase: 0.3 },
    draw: () => (
      <Group at={[175, 135]}>
        <Circle at={[0, 0]} radius={108} fill="canvas" color="outline" />
        <Line from={[0, 0]} to={[108, 0]} dash="dashed" strokeWidth={1.5} />
        <Animate>
          {(phase) => (
            <Group opacity={getLoopOpacity(phase)}>
              <AngleArc at={[0, 0]} angles={[0, 360 * phase]} label="$\theta$" />
              <Label at={movePoint([0, 0], 92, 180 * phase)} text="$s$" color="link" />
              <Line from={[0, 0]} to={movePoint([0, 0], 108, 360 * phase)} color="muted" />
              {[72, 108].map((radius) => (
                <Arc
                  key={radius}
                  at={[0, 0]}
                  radius={radius}
                  angles={[0, 360 * phase]}
                  color="link"
                  strokeWidth={3}
                />
              ))}
              {[36, 72, 108].map((radius) => (
                <Group key={radius} angle={360 * phase}>
                  <Arrow from={[radius, 0]} length={0.55 * radius} angle={90} color="teal" />
                  <Dot at={[radius, 0]} radius={5.5} />
                </Group>
              ))}
            </Group>
          )}
        </Animate>
        <Dot at={[0, 0]} radius={5} color="muted" />
      </Group>
    ),
  },

  wrench: {
    description:
      'A force pulls on the end of a wrench at an angle theta to the handle. Only its component at right angles to the handle, F sine theta, turns the nut.',
    draw: () => {
      const bolt: Point = [66, 180];
      const grip: Point = [228, 180];
      const tip = movePoint(grip, 150, 56);
      return (
        <>
          <Wrench at={bolt} length={174} headRadius={28} />
          <CurvedArrow at={bolt} radius={46} angles={[50, 160]} color="link" label="$\tau$" />
          <Dimension from={bolt} to={grip} offset={-44} color="link" label="$r$" />
          <Line from={grip} to={[322, 180]} dash="dashed" strokeWidth={1.5} />
          <Line from={tip} to={[grip[0], tip[1]]} dash="dotted" strokeWidth={1.5} />
          <AngleArc at={grip} angles={[0, 56]} radius={42} label="$\theta$" />
          <Arrow from={grip} to={tip} color="blue" label="$F$" />
          <Arrow
            from={grip}
            to={[grip[0], tip[1]]}
            color="blue"
            dash="dashed"
            label="$F\sin\theta$"
            labelAt={0.6}
          />
          <Dot at={grip} color="onBrand" />
        </>
      );
    },
  },

  inertia: {
    description:
      'Equal torques spin up two rods that carry equal masses. The rod with its masses twice as far out turns through only a quarter of the angle.',
    animation: { duration: 4, staticPhase: 0.85 },
    draw: () => (
      <>
        <Label at={[175, 26]} text="Same mass, same torque" color="foreground" />
        <LoadedRod x={88} radiusRatio={1} label="Close in" accelerationLabel="$\alpha$" />
        <LoadedRod
          x={254}
          radiusRatio={2}
          label="Twice as far out"
          accelerationLabel="$\alpha/4$"
        />
      </>
    ),
  },

  example: {
    description:
      'Seen from above, a 60 newton push along the rim of a merry-go-round of radius 1.5 meters speeds it up. Marks one second apart grow ever farther apart.',
    animation: { duration: 5, staticPhase: 0.9 },
    draw: () => {
      const center: Point = [175, 138];
      const getRotation = (time: number) => toDegrees((ANGULAR_ACCELERATION * time ** 2) / 2);
      return (
        <>
          <Animate>
            {(phase) => {
              const angle = getRotation(4 * getProgress(phase, 0.06, 0.86));
              return (
                <Group at={center} angle={angle} opacity={getLoopOpacity(phase)}>
                  <Wheel at={[0, 0]} radius={90} angle={0} />
                  <Line from={[0, 0]} to={[90, 0]} color="link" strokeWidth={3} />
                  <Label at={movePoint([0, 0], 60, 30)} text="1.5 m" color="link" />
                  <Arrow from={[90, 0]} length={56} angle={90} color="blue" />
                  <Dot at={[90, 0]} radius={6} color="blue" />
                </Group>
              );
            }}
          </Animate>
          <Label at={[286, 246]} text="Push: 60 N" color="blue" />
          <Arc
            at={center}
            radius={102}
            angles={[0, getRotation(4)]}
            color="yellow"
            strokeWidth={1.5}
          />
          {[1, 2, 3, 4].map((time) => (
            <Group key={time} at={movePoint(center, 102, getRotation(time))}>
              <Dot at={[0, 0]} color="yellow" />
              <Label
                at={[0, 0]}
                text={`${time} s`}
                side={getRotation(time)}
                gap={9}
                color="yellow"
              />
            </Group>
          ))}
        </>
      );
    },
  },

  mistake: {
    description:
      'A bucket unwinds a rope from a drum as it speeds up downward. The rope’s tension is shorter than the bucket’s weight.',
    animation: { duration: 3, staticPhase: 0.8 },
    draw: () => (
      <>
        <Rect from={[92, 76]} to={[108, 248]} fill="outline" />
        <Ground from={[30, 248]} to={[132, 248]} />
        <Animate>
          {(phase) => {
            const drop = 50 * phase ** 2;
            return (
              <Group opacity={getLoopOpacity(phase)}>
                <Wheel at={[100, 76]} radius={60} angle={-toDegrees(drop / 62)} />
                <Line from={[162, 76]} to={[162, 120 + drop]} color="blue" />
                <Group at={[162, 144 + drop]}>
                  <Path d="M-17 -10Q0 -38 17 -10" color="muted" />
                  <Polygon
                    points={[
                      [-20, -12],
                      [20, -12],
                      [15, 22],
                      [-15, 22],
                    ]}
                    cornerRadius={4}
                    fill="link"
                  />
                  <Arrow from={[46, 0]} length={36} angle={90} color="blue" label="$T$" />
                  <Arrow
                    from={[46, 0]}
                    length={62}
                    angle={-90}
                    color="coral"
                    label="$mg$"
                    labelAt={0.6}
                    labelGap={10}
                  />
                  <Dot at={[46, 0]} />
                </Group>
              </Group>
            );
          }}
        </Animate>
        <CheckMark at={[244, 44]} />
        <Label at={[254, 44]} text="$\tau = rT$" side="right" />
        <CrossMark at={[244, 78]} />
        <Label at={[254, 80]} text="$\tau = rmg$" side="right" />
      </>
    ),
  },

  limits: {
    description:
      'Two weights hang on hinged arms from a spinning shaft. As the spin grows they swing outward, so their distance from the axis changes.',
    animation: { duration: 6, staticPhase: 0.5 },
    draw: () => {
      const hinge: Point = [175, 62];
      return (
        <>
          <Ground from={[110, 246]} to={[240, 246]} />
          <Line from={[175, 24]} to={[175, 246]} color="muted" strokeWidth={5} />
          <SpinArrow at={[175, 34]} radius={32} angles={[110, 320]} />
          <Label at={[222, 32]} text="$\omega$" color="teal" />
          <Animate>
            {(phase) => {
              const spread = 22 + 36 * getPingPong(phase);
              const radius = 156 * sinDegrees(spread);
              const centerY = hinge[1] + 156 * cosDegrees(spread);
              // The spin rate of a conical pendulum is proportional to 1/sqrt(cos(spread)): it
              // varies by 14% about its mean.
              const azimuth = 3 * 360 * phase - 24 * getOscillation(phase);
              const weights = [azimuth, azimuth + 180].map((angle): Point => [
                175 + radius * cosDegrees(angle),
                centerY - 0.2 * radius * sinDegrees(angle),
              ]);
              return (
                <>
                  <Ellipse
                    at={[175, centerY]}
                    radiusX={radius}
                    radiusY={0.2 * radius}
                    color="link"
                    tint="link"
                    dash="dashed"
                    strokeWidth={1.5}
                  />
                  <Lines
                    lines={weights.map((weight) => [hinge, weight])}
                    color="muted"
                    strokeWidth={3}
                  />
                  <Dots points={weights} radius={15} />
                </>
              );
            }}
          </Animate>
          <Dot at={hinge} radius={6} />
        </>
      );
    },
  },
};
