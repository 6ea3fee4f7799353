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
  type Interval,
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
  toDegrees,
  Wire,
} from '@/components/diagrams/kit';

const CENTER: Point = [175, 135];
/** The final speed of the kicked charge over c. */
const KICK_SPEED = 0.3;
/** The distance that light travels during the kick. */
const SHELL_THICKNESS = 12;
const DIPOLE_WAVELENGTH = 80;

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

/**
 * One electric field line of a charge kicked to the right from CENTER, when the start of the kick has
 * propagated to `radius`. `angle` is the line's direction before the kick.
 */
function getKinkedLine(angle: number, radius: number) {
  const innerRadius = radius - SHELL_THICKNESS;
  const kickEnd = movePoint(CENTER, (KICK_SPEED * SHELL_THICKNESS) / 2, 0);
  // Flux conservation joins the line to the inner sphere at the aberrated angle.
  const innerAngle = toDegrees(
    Math.atan2(Math.sqrt(1 - KICK_SPEED ** 2) * sinDegrees(angle), cosDegrees(angle) + KICK_SPEED),
  );
  const edgeDistance = Math.min(
    159 / Math.abs(cosDegrees(angle)),
    121 / Math.abs(sinDegrees(angle)),
  );
  return [
    movePoint(kickEnd, KICK_SPEED * innerRadius, 0),
    movePoint(kickEnd, innerRadius, innerAngle),
    movePoint(CENTER, radius, angle),
    movePoint(CENTER, edgeDistance, angle),
  ];
}

type PatternProps = { at: Point; speed: number; size: number; color: ColorToken };

/** Power per solid angle for velocity and acceleration to the right, scaled to peak at `size`. `speed` is v/c. */
function RadiationPattern({ at, speed, size, color }: PatternProps) {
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

/**
 * One quadrant of the electric field lines of a vertical oscillating dipole at its peak moment: the
 * contours |sin(kr) + cos(kr) / kr| sin²(theta) = `level`.
 */
function traceDipoleLines(level: number): Point[][] {
  const getFlux = (radius: number) => {
    const wavePhase = (2 * Math.PI * radius) / DIPOLE_WAVELENGTH;
    return Math.abs(Math.sin(wavePhase) + Math.cos(wavePhase) / wavePhase);
  };
  const crossings = [
    0.1,
    ...createRange(1, 119, 1181).filter(
      (radius) => (getFlux(radius) - level) * (getFlux(radius + 0.1) - level) < 0,
    ),
  ];
  const intervals = crossings.flatMap((radius, index): Interval[] =>
    index % 2 ? [[crossings[index - 1], radius + 0.1]] : [],
  );
  return intervals.map(([start, end]) =>
    samplePoints(
      (angle) => {
        const radius = start + (end - start) * sinDegrees(angle) ** 2;
        return movePoint(
          [0, 0],
          radius,
          toDegrees(Math.acos(Math.sqrt(Math.min(1, level / getFlux(radius))))),
        );
      },
      [0, 90],
      41,
    ),
  );
}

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
              {[20, 244].map((x) => (
                <Flow
                  key={x}
                  points={[
                    [x, 135],
                    [x === 20 ? 136 : 331, 135],
                  ]}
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
            const getField = (x: number) =>
              Math.exp(-(((Math.abs(x - 175) + 52 - 200 * phase) / 26) ** 2));
            const positions = createRange(31, 319, 16);
            const profile = samplePoints((x) => [x, 176 - 96 * getField(x)], [20, 330]);
            return (
              <Group opacity={getLoopOpacity(phase)}>
                <Polygon points={[[20, 176], ...profile, [330, 176]]} tint="coral" />
                <Lines
                  lines={positions.map((x) => [
                    [x, 176],
                    [x, 176 - 96 * getField(x)],
                  ])}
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
        <Wire
          points={[
            [40, 50],
            [310, 50],
          ]}
          strokeWidth={4}
        />
        <Wire
          points={[
            [40, 220],
            [310, 220],
          ]}
          strokeWidth={4}
        />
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
    draw: () => (
      <Animate>
        {(phase) => {
          const radius = SHELL_THICKNESS + 106 * phase;
          const lines = createRange(0, 337.5, 16).map((angle) => getKinkedLine(angle, radius));
          return (
            <Group opacity={getLoopOpacity(phase)}>
              <Circle
                at={CENTER}
                radius={radius - SHELL_THICKNESS / 2}
                color="yellow"
                strokeWidth={SHELL_THICKNESS}
                opacity={0.16}
              />
              <Lines lines={lines} color="coral" strokeWidth={1.6} />
              <Lines lines={lines.map((line) => line.slice(1, 3))} color="yellow" strokeWidth={3} />
              <Label
                at={movePoint(CENTER, radius + 16, 146)}
                text="$E_\theta$"
                color="yellow"
                backdrop="panel"
              />
              <Label at={[318, 106]} text="$E_r$" color="coral" />
              <Charge at={lines[0][0]} sign="+" />
            </Group>
          );
        }}
      </Animate>
    ),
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
      const lines = [0.2, 0.5, 0.8].flatMap(traceDipoleLines);
      const isReversed = ([[radius]]: Point[]) =>
        Math.floor((2 * radius) / DIPOLE_WAVELENGTH + 0.2) === 1;
      return (
        <>
          {createGrid([-1, -1], [1, 1], 2, 2).map((scale, index) => (
            <Group key={index} at={[175, 124]} scale={[1.2 * scale[0], 1.2 * scale[1]]}>
              <Lines lines={lines.filter((line) => !isReversed(line))} color="coral" />
              <Lines lines={lines.filter(isReversed)} color="link" />
            </Group>
          ))}
          <Arrow from={[175, 140]} length={32} angle={90} color="teal" strokeWidth={5} />
          <Label at={[175, 64]} text="$p_0$" color="teal" />
          <Dimension from={[222, 240]} to={[222 + 1.2 * DIPOLE_WAVELENGTH, 240]} />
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
        {(
          [
            { x: 62, speed: 0, size: 80, color: 'yellow', caption: '$v \\ll c$' },
            { x: 168, speed: 0.8, size: 166, color: 'link', caption: '$v = 0.8c$' },
          ] as const
        ).map(({ x, caption, ...pattern }) => (
          <Group key={x} at={[x, 132]}>
            <RadiationPattern at={[0, 0]} {...pattern} />
            <Arrow from={[0, 0]} length={56} angle={0} color="teal" strokeWidth={2.5} />
            <Charge at={[0, 0]} sign="+" radius={9} />
            <Label at={[100 * pattern.speed, -100]} text={caption} color={pattern.color} />
          </Group>
        ))}
        <Label at={[108, 150]} text="$a$" color="teal" />
        <Label at={[175, 244]} text="Each pattern is scaled to fit" size={12} />
      </>
    ),
  },
};
