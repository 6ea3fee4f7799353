import {
  AngleArc,
  Animate,
  Arrow,
  Arrowhead,
  Battery,
  Charge,
  Circle,
  type ColorToken,
  cosDegrees,
  createGrid,
  createRange,
  Dimension,
  Ellipse,
  Flow,
  getLoopOpacity,
  Group,
  IntoPage,
  Label,
  Line,
  Lines,
  movePoint,
  OutOfPage,
  Path,
  type Point,
  Polygon,
  Polyline,
  Rect,
  Resistor,
  samplePoints,
  type Scenes,
  sinDegrees,
} from '@/components/diagrams/kit';

import { createKinkedFieldLine } from '../shared/createKinkedFieldLine';
import { getGaussian } from '../shared/getGaussian';
import { traceDipoleField } from '../shared/traceDipoleField';
import { WirePair } from '../shared/WirePair';

const CENTER: Point = [175, 135];

/** The point where a ray from CENTER along `angle` reaches the margin of the canvas. */
function getEdgePoint(angle: number): Point {
  const distance = Math.min(159 / Math.abs(cosDegrees(angle)), 121 / Math.abs(sinDegrees(angle)));
  return movePoint(CENTER, distance, angle);
}

function ChargingCapacitor() {
  return (
    <>
      <Lines
        lines={[
          [
            [18, 135],
            [140, 135],
          ],
          [
            [240, 135],
            [332, 135],
          ],
        ]}
        strokeWidth={3}
      />
      <Rect from={[136, 70]} to={[144, 200]} fill="muted" />
      <Rect from={[236, 70]} to={[244, 200]} fill="muted" />
      <Arrow from={[266, 116]} length={50} angle={0} color="teal" label="$I$" labelAt={0.5} />
    </>
  );
}

/** A magnetic field line around a rightward current. Its left half is nearer, and runs downward. */
function MagneticLoop({ x, radius }: { x: number; radius: number }) {
  return (
    <Group at={[x, 135]}>
      <Ellipse at={[0, 0]} radiusX={20} radiusY={radius} color="blue" opacity={0.45} />
      <Polyline
        points={samplePoints(
          (angle) => [20 * cosDegrees(angle), radius * sinDegrees(angle)],
          [90, 270],
          31,
        )}
        color="blue"
        strokeWidth={3.5}
      />
      <Arrowhead at={[-19, 28]} angle={-86} color="blue" size={11} />
      <Label at={[0, -radius]} text="$B$" side="above" color="blue" />
    </Group>
  );
}

type RadiationPatternProps = { at: Point; speed: number; size: number; color: ColorToken };

/** Power per solid angle for velocity and acceleration to the right, scaled to peak at `size`. `speed` is v/c. */
function RadiationPattern({ at, speed, size, color }: RadiationPatternProps) {
  const angles = createRange(0, 360, 241);
  const powers = angles.map(
    (angle) => sinDegrees(angle) ** 2 / (1 - speed * cosDegrees(angle)) ** 5,
  );
  const peakPower = Math.max(...powers);
  return (
    <Polygon
      points={angles.map((angle, index) =>
        movePoint(at, (size * powers[index]) / peakPower, angle),
      )}
      tint={color}
      color={color}
      strokeWidth={2.5}
    />
  );
}

const BEAMING_PATTERNS = [
  { x: 62, speed: 0, size: 80, color: 'yellow', caption: '$v \\ll c$', captionX: 0 },
  { x: 168, speed: 0.8, size: 166, color: 'link', caption: '$v = 0.8c$', captionX: 80 },
] as const;

export const maxwellsEquationsRadiationDiagrams: Scenes = {
  'two-surfaces': {
    description:
      'A loop circles the wire of a charging capacitor. The wire pierces a flat surface on the loop, but a bulging surface on the same loop passes between the plates and meets no current.',
    draw: () => (
      <>
        <Path
          d="M66 71C110 20 196 14 196 135C196 256 110 250 66 199A20 64 0 0 0 66 71Z"
          tint="link"
          color="link"
          dash="dashed"
        />
        <Ellipse at={[66, 135]} radiusX={20} radiusY={64} tint="teal" />
        <ChargingCapacitor />
        <MagneticLoop x={66} radius={64} />
        <Label at={[66, 110]} text="$S_1$" color="teal" />
        <Label at={[194, 42]} text="$S_2$" color="link" />
        {createRange(84, 186, 4).map((y) => (
          <Group key={y}>
            <Charge at={[155, y]} sign="+" radius={7} />
            <Charge at={[225, y]} sign="-" radius={7} />
          </Group>
        ))}
      </>
    ),
  },

  'displacement-current': {
    description:
      'A steady current makes the electric field between two plates grow. A magnetic field circles the gap just as it circles the wire.',
    animation: { duration: 4, staticPhase: 0.9 },
    draw: () => (
      <>
        <ChargingCapacitor />
        <Animate>
          {(phase) => (
            <>
              {[
                [20, 136],
                [244, 331],
              ].map((wireXs, index) => (
                <Flow
                  key={index}
                  points={wireXs.map((x) => [x, 135])}
                  spacing={29}
                  shift={4 * phase}
                />
              ))}
              {createRange(83, 187, 4).map((y) => (
                <Arrow
                  key={y}
                  from={[148, y]}
                  length={4 + 82 * phase}
                  angle={0}
                  color="coral"
                  opacity={getLoopOpacity(phase)}
                />
              ))}
            </>
          )}
        </Animate>
        <MagneticLoop x={66} radius={88} />
        <MagneticLoop x={190} radius={88} />
        <Label at={[190, 244]} text="Growing $E$" color="coral" />
      </>
    ),
  },

  pulses: {
    description:
      'A brief downward current in a sheet launches two pulses that keep traveling after it stops. In both, the electric field points up. The magnetic field points out of the page on the right and into it on the left.',
    animation: { duration: 4, staticPhase: 0.78 },
    draw: () => (
      <>
        <Rect from={[171, 42]} to={[179, 230]} tint="teal" />
        <Label at={[175, 26]} text="A brief sheet of current" color="teal" />
        <Label at={[26, 62]} text="$E$" color="coral" />
        <Label at={[26, 232]} text="$B$" color="blue" />
        <Animate>
          {(phase) => {
            // The pulses' distance from the sheet is negative until the current peaks.
            const pulseDistance = 200 * phase - 52;
            const getField = (x: number) => getGaussian(Math.abs(x - 175) - pulseDistance, 18.4);
            const getTip = (x: number): Point => [x, 176 - 96 * getField(x)];
            const positions = createRange(31, 319, 16);
            const profile = samplePoints(getTip, [20, 330]);
            return (
              <Group opacity={getLoopOpacity(phase)}>
                <Polygon points={[[20, 176], ...profile, [330, 176]]} tint="coral" />
                <Lines
                  lines={positions.map((x) => [[x, 176], getTip(x)])}
                  color="coral"
                  strokeWidth={1.2}
                />
                <Polyline points={profile} color="coral" strokeWidth={3} />
                {positions.map((x) => {
                  const FieldSymbol = x > 175 ? OutOfPage : IntoPage;
                  return <FieldSymbol key={x} at={[x, 202]} radius={8} opacity={getField(x)} />;
                })}
                <Arrow
                  from={[175, 90]}
                  length={110}
                  angle={-90}
                  color="teal"
                  strokeWidth={5}
                  opacity={getField(175)}
                />
              </Group>
            );
          }}
        </Animate>
        {[0, 180].map((angle) => (
          <Arrow
            key={angle}
            from={movePoint([175, 244], 50, angle)}
            length={52}
            angle={angle}
            color="link"
            label="$c$"
          />
        ))}
      </>
    ),
  },

  poynting: {
    description:
      'Between the two conductors that join a battery to a resistor, the electric field points down and the magnetic field into the page. Energy flows through that space, from the battery to the resistor.',
    animation: { duration: 1.5, staticPhase: 0.5 },
    draw: () => (
      <>
        <WirePair from={[40, 50]} to={[310, 220]} strokeWidth={4} />
        <Battery from={[40, 220]} to={[40, 50]} />
        <Resistor from={[310, 50]} to={[310, 220]} />
        <Arrow from={[150, 32]} length={50} angle={0} color="teal" label="$I$" />
        <Arrow from={[200, 238]} length={50} angle={180} color="teal" label="$I$" />
        {[100, 175, 250].map((x) => (
          <Arrow key={x} from={[x, 58]} to={[x, 212]} color="coral" strokeWidth={1.8} />
        ))}
        {createGrid([137, 74], [213, 196], 2, 2).map((point, index) => (
          <IntoPage key={index} at={point} radius={8} />
        ))}
        <Label at={[84, 74]} text="$E$" color="coral" />
        <Label at={[157, 74]} text="$B$" color="blue" />
        <Label at={[274, 84]} text="$S$" color="yellow" />
        {[105, 135, 165].map((y) => (
          <Group key={y}>
            <Arrow from={[70, y]} to={[290, y]} color="yellow" strokeWidth={2.5} />
            <Animate>
              {(phase) => (
                <Flow
                  points={[
                    [70, y],
                    [278, y],
                  ]}
                  spacing={42}
                  shift={phase}
                  radius={4.5}
                  color="yellow"
                />
              )}
            </Animate>
          </Group>
        ))}
      </>
    ),
  },

  kink: {
    description:
      'A charge has been kicked to the right. Near it the field lines point from its new position, and far away from its old one. Sideways kinks join them in a shell that expands at the speed of light.',
    animation: { duration: 4, staticPhase: 0.8 },
    draw: () => {
      const kick = { start: CENTER, speedRatio: 0.3, shellThickness: 12 };
      const angles = createRange(0, 337.5, 16);
      return (
        <Animate>
          {(phase) => {
            const radius = kick.shellThickness + 106 * phase;
            const lines = angles.map((angle) => [
              ...createKinkedFieldLine(kick, angle, radius),
              getEdgePoint(angle),
            ]);
            const kinks = lines.map(([, kinkStart, kinkEnd]) => [kinkStart, kinkEnd]);
            const [charge] = lines[0];
            return (
              <Group opacity={getLoopOpacity(phase)}>
                <Circle
                  at={CENTER}
                  radius={radius - kick.shellThickness / 2}
                  color="yellow"
                  strokeWidth={kick.shellThickness}
                  opacity={0.16}
                />
                <Lines lines={lines} color="coral" strokeWidth={1.6} />
                <Lines lines={kinks} color="yellow" strokeWidth={3} />
                <Label
                  at={movePoint(CENTER, radius + 16, 146)}
                  text="$E_\theta$"
                  color="yellow"
                  backdrop="panel"
                />
                <Label at={[318, 106]} text="$E_r$" color="coral" />
                <Charge at={charge} sign="+" />
              </Group>
            );
          }}
        </Animate>
      );
    },
  },

  larmor: {
    description:
      'A polar plot of the power radiated by an accelerating charge has two lobes at right angles to the acceleration, and nothing along it.',
    draw: () => (
      <>
        <Line from={[20, 135]} to={[330, 135]} dash="dotted" />
        <RadiationPattern at={CENTER} speed={0} size={116} color="yellow" />
        {[60, 90, 120, 240, 270, 300].map((angle) => (
          <Arrow
            key={angle}
            from={CENTER}
            length={116 * sinDegrees(angle) ** 2}
            angle={angle}
            color="yellow"
            strokeWidth={1.8}
          />
        ))}
        <AngleArc at={CENTER} angles={[0, 60]} radius={50} color="link" label="$\theta$" />
        <Arrow
          from={CENTER}
          length={120}
          angle={0}
          color="teal"
          strokeWidth={4}
          label="$a$"
          labelAt={0.85}
          labelSide="below"
          labelGap={12}
        />
        <Charge at={CENTER} sign="+" />
        <Label at={[268, 34]} text="Strongest" color="yellow" />
        <Label at={[72, 120]} text="None on axis" />
      </>
    ),
  },

  dipole: {
    description:
      'Closed loops of electric field have broken away from a short vertical antenna. They alternate in direction, and repeat every 3 meters.',
    draw: () => {
      const wavelength = 80;
      const scale = 1.2;
      const lines = [0.2, 0.5, 0.8].flatMap((level) =>
        traceDipoleField(level, wavelength, 1.5 * wavelength),
      );
      const selectLines = (isReversed: boolean) =>
        lines.filter((line) => line.isReversed === isReversed).map(({ points }) => points);
      // Each mirrors the traced quadrant into one of the four.
      const reflections = createGrid([-scale, -scale], [scale, scale], 2, 2);
      return (
        <>
          {reflections.map((reflection, index) => (
            <Group key={index} at={[175, 124]} scale={reflection}>
              <Lines lines={selectLines(false)} color="coral" />
              <Lines lines={selectLines(true)} color="link" />
            </Group>
          ))}
          <Arrow from={[175, 140]} length={32} angle={90} color="teal" strokeWidth={5} />
          <Label at={[175, 64]} text="$p_0$" color="teal" />
          <Dimension from={[222, 240]} to={[222 + scale * wavelength, 240]} />
          <Label at={[218, 244]} text="$\lambda$ = 3.0 m" side="left" />
        </>
      );
    },
  },

  beaming: {
    description:
      'Two radiation patterns, each scaled to fit. A slow charge radiates sideways. At 80 percent of the speed of light, the lobes sweep forward into a narrow cone.',
    draw: () => (
      <>
        {BEAMING_PATTERNS.map(({ x, caption, captionX, ...pattern }) => (
          <Group key={x} at={[x, 132]}>
            <RadiationPattern at={[0, 0]} {...pattern} />
            <Arrow from={[0, 0]} length={56} angle={0} color="teal" strokeWidth={2.5} />
            <Charge at={[0, 0]} sign="+" radius={9} />
            <Label at={[captionX, -100]} text={caption} color={pattern.color} />
          </Group>
        ))}
        <Label at={[108, 150]} text="$a$" color="teal" />
        <Label at={[175, 244]} text="Each pattern is scaled to fit" size={12} />
      </>
    ),
  },
};
