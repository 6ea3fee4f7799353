import {
  AngleArc,
  Animate,
  Arc,
  Arrow,
  Axes,
  Block,
  Charge,
  Circle,
  clampNumber,
  cosDegrees,
  createPlot,
  createRange,
  CurvedArrow,
  Dimension,
  Dot,
  Dots,
  Ellipse,
  Flow,
  getAngle,
  getPingPong,
  getProgress,
  Group,
  Label,
  Lines,
  movePoint,
  OutOfPage,
  Photon,
  PlotCurve,
  type Point,
  Polygon,
  Polyline,
  Rect,
  sampleArc,
  samplePoints,
  scaleVector,
  type Scenes,
  sinDegrees,
} from '@/components/diagrams/kit';

import { OrbitalCloud } from '../shared/OrbitalCloud';

/** The vertical foreshortening of a horizontal circle. */
const DEPTH_SCALE = 0.24;

type Orbital = {
  name: string;
  extent: number;
  getAmplitude: (radius: number, height: number) => number;
};

/** States with m = 0, unnormalized. Lengths are in Bohr radii. */
const ORBITALS: Orbital[] = [
  { name: '1s', extent: 4.4, getAmplitude: (radius) => Math.exp(-radius) },
  { name: '2p', extent: 11.5, getAmplitude: (radius, height) => height * Math.exp(-radius / 2) },
  {
    name: '3d',
    extent: 22,
    getAmplitude: (radius, height) => (3 * height ** 2 - radius ** 2) * Math.exp(-radius / 3),
  },
];

type ConeSize = { radius: number; height: number };

const SPIN_CONE: ConeSize = { radius: 66, height: 92 };

/** `azimuth` is counterclockwise as seen from above. */
const getRimPoint = ({ radius, height }: ConeSize, azimuth: number): Point => [
  radius * cosDegrees(azimuth),
  -height - DEPTH_SCALE * radius * sinDegrees(azimuth),
];

/** A cone about the vertical axis, with its apex at the origin. */
function Cone(size: ConeSize) {
  const farRim = samplePoints((azimuth) => getRimPoint(size, azimuth), [-12, 192], 35);
  return (
    <>
      <Polygon points={[[0, 0], ...farRim]} tint="teal" />
      <Ellipse
        at={[0, -size.height]}
        radiusX={size.radius}
        radiusY={DEPTH_SCALE * size.radius}
        color="teal"
        strokeWidth={1.2}
      />
    </>
  );
}

/** The magnetic quantum numbers from −`maximum` to `maximum`. */
const listProjections = (maximum: number) =>
  Array.from({ length: 2 * maximum + 1 }, (_, index) => index - maximum);

/** The vector in the plane of the page, in units of ħ, with z upward. */
function getAngularMomentum(orbital: number, projection: number): Point {
  return [Math.sqrt(orbital * (orbital + 1) - projection ** 2), -projection];
}

const formatSignedNumber = (value: number) => (value > 0 ? `+${value}` : `${value}`);

/** μ_B in units of the spin-orbit constant of the 2p level, 30 µeV, per tesla. */
const BOHR_MAGNETON = 1.92;

/**
 * The energy of a 2p state, in units of the spin-orbit constant. `totalMomentum` is its J at zero
 * field, `projection` is m_J, and `field` is in T.
 */
function getFineStructureEnergy(totalMomentum: number, projection: number, field: number): number {
  const zeemanEnergy = BOHR_MAGNETON * field;
  // The states with m_J = ±3/2 mix with no other, so they shift linearly.
  if (Math.abs(projection) > 1) return 0.5 + (4 / 3) * projection * zeemanEnergy;
  const meanEnergy = projection * zeemanEnergy - 0.25;
  const splitting = Math.sqrt(zeemanEnergy ** 2 + 2 * projection * zeemanEnergy + 2.25);
  return totalMomentum > 1 ? meanEnergy + splitting / 2 : meanEnergy - splitting / 2;
}

export const hydrogenSpinDiagrams: Scenes = {
  orbitals: {
    description:
      'Slices through three electron clouds of hydrogen, each at its own scale. The 1s cloud is round, the 2p cloud has two lobes, and the 3d cloud has two lobes and a belt.',
    draw: () => (
      <>
        {ORBITALS.map((orbital, index) => (
          <Group key={orbital.name} at={[60 + 108 * index, 134]}>
            <OrbitalCloud {...orbital} />
            <Dot at={[0, 0]} radius={3} color="coral" />
            <Label at={[0, -108]} text={orbital.name} size={15} color="foreground" />
            <Label at={[0, 108]} text={`$\\ell = ${index}$`} color="link" />
          </Group>
        ))}
      </>
    ),
  },

  ring: {
    description:
      'A wave travels around the z axis, which points out of the page. Exactly three wavelengths fit around the circle, so it joins up with itself.',
    animation: { duration: 3, staticPhase: 0.25 },
    draw: () => (
      <Group at={[175, 138]}>
        <Circle at={[0, 0]} radius={90} color="outline" dash="dashed" strokeWidth={1.5} />
        <OutOfPage at={[0, 0]} radius={9} color="yellow" />
        <Label at={[0, 10]} text="$L_z$" side="below" color="yellow" />
        <CurvedArrow
          at={[0, 0]}
          radius={30}
          angles={[-10, 130]}
          color="muted"
          strokeWidth={1.5}
          label="$\phi$"
        />
        <Label at={[-122, 104]} text="$m_\ell = 3$" color="link" />
        <Animate>
          {(phase) => {
            const points = samplePoints(
              (angle) => movePoint([0, 0], 90 + 24 * cosDegrees(3 * angle - 360 * phase), angle),
              [0, 360],
              91,
            );
            return (
              <>
                <Polygon points={[...points, ...sampleArc([0, 0], 90, [360, 0])]} tint="link" />
                <Polyline points={points} color="link" strokeWidth={3} />
              </>
            );
          }}
        </Animate>
      </Group>
    ),
  },

  states: {
    description:
      'The orbitals of hydrogen’s first three shells, each drawn as its angular momentum. An s level has one with none, a p level has three directions and the d level five, for totals of 1, 4 and 9.',
    draw: () => {
      const columnXs = [104, 158, 228];
      const unitLength = 16;
      return (
        <>
          {columnXs.map((x, orbital) => (
            <Label
              key={x}
              at={[x + 8 * orbital, 24]}
              text={`$\\ell = ${orbital}$`}
              size={16}
              color="teal"
            />
          ))}
          <Label at={[308, 24]} text="Total" color="link" />
          {[230, 168, 84].map((y, shellIndex) => (
            <Group key={y} at={[0, y]}>
              <Rect
                from={[18, -20 - 12 * shellIndex]}
                to={[332, 20 + 12 * shellIndex]}
                cornerRadius={12}
                fill="canvas"
              />
              <Label at={[50, 0]} text={`$n = ${shellIndex + 1}$`} size={16} />
              <Label at={[308, 0]} text={`${(shellIndex + 1) ** 2}`} size={17} color="link" />
              {columnXs.slice(0, shellIndex + 1).map((x, orbital) => (
                <Group key={x} at={[x, 0]}>
                  {listProjections(orbital).map((projection) => (
                    <Arrow
                      key={projection}
                      from={[0, 0]}
                      to={scaleVector(getAngularMomentum(orbital, projection), unitLength)}
                      color="teal"
                      strokeWidth={1.5}
                    />
                  ))}
                  <Dot at={[0, 0]} color="teal" />
                </Group>
              ))}
            </Group>
          ))}
        </>
      );
    },
  },

  cones: {
    description:
      'Five angular momentum arrows of equal length have vertical components from minus two to plus two h bar. Even the highest lies on a cone 35 degrees from the z axis.',
    draw: () => {
      const unitLength = 45;
      const getTip = (projection: number) =>
        scaleVector(getAngularMomentum(2, projection), unitLength);
      return (
        <Group at={[150, 146]}>
          <Cone radius={getTip(2)[0]} height={2 * unitLength} />
          <Arc
            at={[0, 0]}
            radius={unitLength * Math.sqrt(6)}
            angles={[-90, 90]}
            dash="dotted"
            strokeWidth={1.5}
          />
          <Arrow
            from={[0, 110]}
            to={[0, -130]}
            color="muted"
            strokeWidth={1.5}
            label="$z$"
            labelAt={0.98}
            labelSide="left"
          />
          <AngleArc
            at={[0, 0]}
            angles={[getAngle([0, 0], getTip(2)), 90]}
            radius={40}
            label="35°"
            labelGap={9}
          />
          {listProjections(2).map((projection) => (
            <Arrow
              key={projection}
              from={[0, 0]}
              to={getTip(projection)}
              color={projection === 2 ? 'teal' : 'muted'}
              strokeWidth={projection === 2 ? 3.5 : 2}
              label={`$m_\\ell = ${projection}$`}
              labelSide="right"
              labelGap={14}
            />
          ))}
          <Dimension from={[-80, 0]} to={[-80, -2 * unitLength]} label="$2\hbar$" color="yellow" />
          <Label at={[-66, 56]} text="$L = \sqrt{6}\,\hbar$" color="teal" />
        </Group>
      );
    },
  },

  zeeman: {
    description:
      'As the magnetic field grows, one p level fans out into three, with equal gaps that are proportional to the field.',
    animation: { duration: 5, staticPhase: 0.4 },
    draw: () => {
      const plot = createPlot({ x: [0, 1], y: [0, 2.5], left: 30, right: 300, bottom: 228 });
      const projections = listProjections(1);
      const getLevel = (projection: number, field: number) =>
        plot.toCanvas(0.8 * field, 1.35 + projection * field);
      return (
        <>
          <Axes plot={plot} xLabel="Magnetic field $B$" yLabel="Energy" />
          <Lines
            lines={projections.map((projection) => [
              getLevel(projection, 0),
              getLevel(projection, 1),
            ])}
            color="link"
            strokeWidth={3}
          />
          {projections.map((projection) => (
            <Label
              key={projection}
              at={getLevel(projection, 1)}
              text={`$m_\\ell = ${formatSignedNumber(projection)}$`}
              side="right"
              gap={10}
              size={16}
              color="link"
            />
          ))}
          <Animate>
            {(phase) => {
              const field = 0.08 + 0.9 * getPingPong(phase);
              const points = projections.map((projection) => getLevel(projection, field));
              return (
                <>
                  <Arrow from={plot.origin} to={plot.toCanvas(0.8 * field, 0)} color="blue" />
                  <Polyline points={points} color="yellow" />
                  <Dots points={points} radius={5.5} color="yellow" />
                  <Label
                    at={getLevel(0.35, field)}
                    text="$\mu_\mathrm{B} B$"
                    side="left"
                    color="yellow"
                    opacity={getProgress(field, 0.6, 0.8)}
                  />
                </>
              );
            }}
          </Animate>
        </>
      );
    },
  },

  'stern-gerlach': {
    description:
      'Atoms from an oven pass between a pointed magnetic pole and a flat one. The beam splits in two and makes two spots on a screen, with nothing between them.',
    animation: { duration: 3, staticPhase: 0.1 },
    draw: () => {
      // The path is a parabola between the poles, from x = 100 to 200, and straight outside them.
      const getDeflection = (x: number) =>
        0.0017 * clampNumber(x - 100, 0, 100) ** 2 + 0.34 * Math.max(x - 200, 0);
      // An electron's moment opposes its spin, so spin up is pushed down, into the weaker field.
      const beams = [
        { sign: 1, color: 'teal', label: '$m_s = +\\tfrac12$' },
        { sign: -1, color: 'yellow', label: '$m_s = -\\tfrac12$' },
      ] as const;
      return (
        <>
          <Polygon
            points={[
              [100, 30],
              [200, 30],
              [200, 72],
              [150, 102],
              [100, 72],
            ]}
            cornerRadius={5}
            fill="blue"
          />
          <Label at={[150, 60]} text="S" size={17} color="canvas" />
          <Block at={[150, 206]} width={100} height={64} fill="coral" />
          <Label at={[150, 206]} text="N" size={17} color="canvas" />
          <Lines
            lines={createRange(-1, 1, 5).map((offset): Point[] => [
              [150 + 10 * offset, 104 - 5 * Math.abs(offset)],
              [150 + 44 * offset, 172],
            ])}
            strokeWidth={1}
            opacity={0.6}
          />
          <Rect from={[312, 44]} to={[328, 226]} fill="canvas" color="outline" strokeWidth={1.5} />
          {beams.map(({ sign, color, label }) => {
            const points = samplePoints((x) => [x, 135 + sign * getDeflection(x)], [50, 320], 28);
            return (
              <Group key={sign}>
                <Polyline points={points} color={color} strokeWidth={1} opacity={0.6} />
                <Animate>
                  {(phase) => <Flow points={points} shift={4 * phase + sign / 4} color={color} />}
                </Animate>
                <Ellipse at={points[points.length - 1]} radiusX={6} radiusY={11} fill={color} />
                <Label at={[260, 135 + sign * 74]} text={label} size={16} color={color} />
              </Group>
            );
          })}
          <Block at={[42, 135]} width={50} label="Oven" />
        </>
      );
    },
  },

  resonance: {
    description:
      'An electron’s spin precesses on a cone around a vertical magnetic field. Beside it, a 9.8 gigahertz photon lifts the spin across a gap of 40.5 microelectronvolts.',
    animation: { duration: 2.5, staticPhase: 0.95 },
    draw: () => (
      <>
        <Group at={[90, 196]}>
          <Arrow from={[0, 48]} to={[0, -150]} color="blue" label="0.35 T" />
          <Cone {...SPIN_CONE} />
          <Animate>
            {(phase) => (
              <Arrow
                from={[0, 0]}
                to={getRimPoint(SPIN_CONE, 360 * phase)}
                color="teal"
                strokeWidth={4}
              />
            )}
          </Animate>
          <Charge at={[0, 0]} sign="-" color="brand" />
        </Group>
        <Lines
          lines={[72, 208].map((y) => [
            [200, y],
            [330, y],
          ])}
          color="teal"
          strokeWidth={3}
        />
        <Label at={[265, 72]} text="$m_s = +\tfrac12$" side="above" color="teal" />
        <Label at={[265, 208]} text="$m_s = -\tfrac12$" side="below" color="teal" />
        <Arrow
          from={[268, 206]}
          to={[268, 75]}
          color="link"
          label="40.5 µeV"
          labelAt={0.5}
          labelSide="right"
        />
        <Photon from={[180, 150]} to={[260, 150]} wavelength={16} />
        <Label at={[218, 174]} text="9.8 GHz" color="yellow" />
      </>
    ),
  },

  limits: {
    description:
      'The six 2p states of hydrogen against magnetic field. They start in two groups, split by spin-orbit coupling, and fan out along lines that bend as the field approaches one tesla.',
    draw: () => {
      const plot = createPlot({ x: [0, 1], y: [0, 8.8], left: 84, top: 50, bottom: 222 });
      const multiplets = [
        { totalMomentum: 1.5, label: '$J = 3/2$', color: 'link' },
        { totalMomentum: 0.5, label: '$J = 1/2$', color: 'coral' },
      ] as const;
      // The offset keeps every level above the field axis.
      const energyOffset = 4.45;
      return (
        <>
          <Axes plot={plot} yLabel="Energy of 2p" xTicks={[0, [0.5, '0.5 T'], [1, '1 T']]} />
          {multiplets.map(({ totalMomentum, label, color }) => {
            const getY = (projection: number, field: number) =>
              energyOffset + getFineStructureEnergy(totalMomentum, projection, field);
            return (
              <Group key={label}>
                {listProjections(totalMomentum).map((projection) => (
                  <PlotCurve
                    key={projection}
                    plot={plot}
                    getY={(field) => getY(projection, field)}
                    color={color}
                    strokeWidth={2.5}
                  />
                ))}
                <Label
                  at={plot.toCanvas(0, getY(totalMomentum, 0))}
                  text={label}
                  side="left"
                  size={15}
                  color={color}
                />
              </Group>
            );
          })}
        </>
      );
    },
  },
};
