import {
  AngleArc,
  Animate,
  Arc,
  Arrow,
  asinDegrees,
  Axes,
  Car,
  Circle,
  clampNumber,
  cosDegrees,
  createPlot,
  createRange,
  Dimension,
  Dot,
  getAngle,
  getLoopOpacity,
  getOscillation,
  getProgress,
  Ground,
  Group,
  type Interval,
  Label,
  Line,
  movePoint,
  Path,
  Person,
  PlotCurve,
  PlotPoint,
  type Point,
  Polygon,
  Polyline,
  RightAngle,
  type Scenes,
  Sector,
  Wave,
} from '@/components/diagrams/kit';

import { Wavefronts } from '../shared/Wavefronts';

/** In m/s. */
const SOUND_SPEED = 343;
const CAR_SPEED = 30;
/** In Hz. */
const SIREN_FREQUENCY = 700;

/** `direction` is 1 for a listener ahead of the car, and -1 for one behind it. */
const LISTENERS = [
  { direction: 1, groundY: 116, color: 'yellow', facing: 'left' },
  { direction: -1, groundY: 244, color: 'link', facing: 'right' },
] as const;

/** In dB at `distance` meters, for a siren that gives 90 dB at 10 m. */
const getSoundLevel = (distance: number) => 90 - 20 * Math.log10(distance / 10);

/** Relative to the wavelength of a siren at rest. `approachSpeed` is in m/s. */
const getWavelengthRatio = (approachSpeed: number) => 1 - approachSpeed / SOUND_SPEED;

/** The wedge of sound out to `distance` meters from `source`, with its level and its scale tick. */
function SoundWedge({ source, distance }: { source: Point; distance: number }) {
  const radius = 6.8 * distance;
  const angles: Interval = [-18, 18];
  return (
    <Group at={source}>
      <Sector at={[0, 0]} radius={radius} angles={angles} tint="blue" />
      <Arc at={[0, 0]} radius={radius} angles={angles} color="blue" strokeWidth={60 / distance} />
      <Label
        at={movePoint([0, 0], radius, angles[1])}
        text={`${Math.round(getSoundLevel(distance))} dB`}
        side="above"
        gap={12}
        color="yellow"
        size={15}
      />
      <Line from={[radius, 97]} to={[radius, 107]} color="teal" />
      <Label at={[radius, 119]} text={`${distance} m`} color="teal" />
    </Group>
  );
}

/** `at` is the siren on the roof. */
function PatrolCar({ at }: { at: Point }) {
  return (
    <>
      <Dot at={at} radius={4.5} color="coral" />
      <Car at={[at[0] + 3, at[1] + 27]} scale={0.8} />
    </>
  );
}

export const soundDopplerEffectDiagrams: Scenes = {
  'at-rest': {
    description:
      'Evenly spaced rings of sound spread from a parked car. They reach listeners in front and behind at the same rate.',
    animation: { duration: 1.2, staticPhase: 0.4 },
    draw: () => (
      <>
        <Animate>
          {(phase) => <Wavefronts source={[175, 135]} spacing={31} count={4} phase={phase} />}
        </Animate>
        <PatrolCar at={[175, 135]} />
        <Person at={[44, 182]} color="yellow" />
        <Person at={[306, 182]} color="yellow" facing="left" />
        {[32, 318].map((x) => (
          <Label key={x} at={[x, 100]} text="$f_o$" color="yellow" />
        ))}
      </>
    ),
  },

  spreading: {
    description:
      'A wedge of sound widens and fades with distance. The level is 90 decibels at 10 meters, 84 at 20 meters and 78 at 40 meters.',
    draw: () => (
      <>
        {[10, 20, 40].map((distance) => (
          <SoundWedge key={distance} source={[46, 128]} distance={distance} />
        ))}
        <Line from={[46, 230]} to={[318, 230]} color="teal" />
        <Label at={[46, 230]} text="$r$" side="left" color="teal" />
        <PatrolCar at={[46, 128]} />
      </>
    ),
  },

  'moving-source': {
    description:
      'Rings of sound around a car that drives to the right are bunched together ahead of it and spread apart behind it.',
    animation: { duration: 4, staticPhase: 0.85 },
    draw: () => (
      <>
        <Animate>
          {(phase) => {
            // The source advances machNumber * spacing in each of the loop's four periods.
            const source: Point = [184 + 56 * phase, 126];
            return (
              <Group opacity={getLoopOpacity(phase)}>
                <Wavefronts
                  source={source}
                  spacing={28}
                  count={4}
                  machNumber={0.5}
                  phase={4 * phase - 3}
                />
                <PatrolCar at={source} />
              </Group>
            );
          }}
        </Animate>
        <Arrow from={[240, 244]} length={54} angle={0} color="teal" label="$v_s$" />
        <Person at={[40, 172]} color="link" />
        <Person at={[312, 172]} color="yellow" facing="left" />
        <Label at={[40, 190]} text="Lower" color="link" />
        <Label at={[310, 190]} text="Higher" color="yellow" />
      </>
    ),
  },

  wavelength: {
    description:
      'In one period a crest moves out by v T while the source advances by v s T. The gap left between them is the wavelength ahead.',
    draw: () => (
      <>
        <Arc at={[50, 140]} radius={260} angles={[-25, 25]} color="blue" strokeWidth={3.5} />
        <Circle at={[170, 140]} radius={11} color="blue" strokeWidth={3.5} />
        <Path d="M50 74V206M170 140V206M310 74V206" dash="dotted" strokeWidth={1.5} />
        <Group opacity={0.4}>
          <PatrolCar at={[50, 140]} />
        </Group>
        <PatrolCar at={[170, 140]} />
        <Label at={[170, 112]} text="New crest" />
        <Label at={[304, 140]} text="Last crest" side="left" />
        <Dimension from={[50, 68]} to={[310, 68]} color="blue" label="$vT$" />
        <Dimension
          from={[50, 212]}
          to={[170, 212]}
          color="teal"
          label="$v_s T$"
          labelSide="below"
        />
        <Dimension
          from={[170, 212]}
          to={[310, 212]}
          color="yellow"
          label="$\lambda$"
          labelSide="below"
        />
      </>
    ),
  },

  example: {
    description:
      'A car with a 700 hertz siren drives at 30 meters per second. Shorter waves reach the listener ahead at 767 hertz, and longer waves reach the one behind at 644 hertz.',
    draw: () => (
      <>
        {LISTENERS.map(({ direction, groundY, color, facing }) => {
          const wavelengthRatio = getWavelengthRatio(direction * CAR_SPEED);
          return (
            <Group key={direction} at={[175, groundY]}>
              <Ground from={[-157, 0]} to={[157, 0]} />
              <PatrolCar at={[-118 * direction, -27]} />
              <Arrow
                from={[-118 * direction - 24, -62]}
                length={52}
                angle={0}
                color="teal"
                label="30 m/s"
                labelAt={0.45}
              />
              <Wave
                from={[-96 * direction, -40]}
                to={[116 * direction, -50]}
                wavelength={30 * wavelengthRatio}
                amplitude={11}
                color={color}
              />
              <Person at={[134 * direction, 0]} color={color} facing={facing} />
              <Label
                at={[50 * direction, -78]}
                text={`${Math.round(SIREN_FREQUENCY / wavelengthRatio)} Hz`}
                color={color}
                size={16}
              />
            </Group>
          );
        })}
      </>
    ),
  },

  mistake: {
    description:
      'As a car drives past a listener, a graph of the pitch stays level and high, drops quickly at the moment of passing, then stays level and low.',
    animation: { duration: 5, staticPhase: 0.27 },
    draw: () => {
      const plot = createPlot({ x: [0, 120], y: [620, 780], left: 58, top: 48, bottom: 168 });
      // In meters, with the lane along the x axis.
      const listener: Point = [60, 5];
      const getApproachSpeed = (x: number) => CAR_SPEED * cosDegrees(getAngle([x, 0], listener));
      const getFrequency = (x: number) => SIREN_FREQUENCY / getWavelengthRatio(getApproachSpeed(x));
      return (
        <>
          <Axes
            plot={plot}
            xLabel="Position"
            yLabel="Pitch heard (Hz)"
            yTicks={[644, 700, 767]}
            hasGrid
          />
          <PlotCurve plot={plot} getY={getFrequency} color="yellow" />
          <Ground from={[18, 246]} to={[332, 246]} />
          <Person at={[184, 246]} color="yellow" facing="left" scale={0.85} />
          <Animate>
            {(phase) => (
              <Group opacity={getLoopOpacity(phase)}>
                <PlotPoint
                  plot={plot}
                  x={120 * phase}
                  y={getFrequency(120 * phase)}
                  color="coral"
                />
                <PatrolCar at={[58 + 252 * phase, 219]} />
              </Group>
            )}
          </Animate>
        </>
      );
    },
  },

  'moving-listener': {
    description:
      'A runner heads toward a parked siren. The crests keep their even spacing, but she meets them more often.',
    animation: { duration: 4, staticPhase: 0.3 },
    draw: () => (
      <>
        <Ground from={[18, 214]} to={[332, 214]} />
        <Arrow
          from={[70, 50]}
          length={120}
          angle={0}
          color="blue"
          label="Sound $v$"
          labelAt={0.5}
        />
        <Arrow
          from={[310, 50]}
          length={60}
          angle={180}
          color="teal"
          label="$v_o$"
          labelAt={0.5}
          labelSide="above"
        />
        <Animate>
          {(phase) => (
            <>
              {createRange(-5, 5, 11).map((index) => {
                const radius = clampNumber(46 * (index + 5 * phase), 0, 276);
                return (
                  <Arc
                    key={index}
                    at={[48, 187]}
                    radius={radius}
                    angles={[-4, 23]}
                    color="blue"
                    strokeWidth={3}
                    opacity={1 - getProgress(radius, 250, 276)}
                  />
                );
              })}
              <Person
                at={[310 - 115 * phase, 214]}
                color="teal"
                facing="left"
                scale={1.15}
                stride={getOscillation(phase, 4)}
                opacity={getLoopOpacity(phase)}
              />
            </>
          )}
        </Animate>
        <PatrolCar at={[48, 187]} />
        <Label at={[175, 243]} text="Same wavelength, more crests per second" />
      </>
    ),
  },

  'shock-cone': {
    description:
      'A jet flies at twice the speed of sound. The rings it leaves behind all touch a cone with a half-angle of 30 degrees.',
    draw: () => {
      const nose: Point = [316, 135];
      const machNumber = 2;
      const halfAngle = asinDegrees(1 / machNumber);
      const cone = [
        movePoint(nose, 232, 180 - halfAngle),
        nose,
        movePoint(nose, 232, 180 + halfAngle),
      ];
      const center = movePoint(nose, 88 * machNumber, 180);
      const tangent = movePoint(center, 88, 90 - halfAngle);
      return (
        <>
          <Polygon points={cone} tint="coral" opacity={0.5} />
          <Group opacity={0.6}>
            <Wavefronts source={nose} spacing={22} count={4} machNumber={machNumber} />
          </Group>
          <AngleArc at={nose} angles={[180 - halfAngle, 180]} radius={56} />
          <Label at={[278, 94]} text="$\theta$" color="yellow" />
          <Polyline points={cone} color="coral" strokeWidth={3} />
          <Line from={center} to={nose} color="teal" strokeWidth={3} />
          <Line from={center} to={tangent} color="blue" strokeWidth={3} />
          <RightAngle at={tangent} angle={270 - halfAngle} />
          <Label at={[206, 135]} text="$v_s t$" side="below" color="teal" />
          <Label at={[141, 108]} text="$vt$" color="blue" />
          <Label at={[262, 208]} text="Shock wave" color="coral" />
          <Path
            at={nose}
            d="M2 0L-14 -3L-32 -13H-36L-32 -3L-42 -6V6L-32 3L-36 13H-32L-14 3Z"
            fill="link"
          />
        </>
      );
    },
  },
};
