import {
  Animate,
  Arrow,
  Ball,
  Circle,
  type ColorToken,
  createPlot,
  createRange,
  CurvedArrow,
  Dimension,
  Dot,
  getCosineOscillation,
  getOscillation,
  Ground,
  Group,
  Label,
  Line,
  Lines,
  movePoint,
  OutOfPage,
  Photon,
  Pivot,
  PlotArea,
  PlotCurve,
  PlotPoint,
  type Point,
  Polygon,
  Polyline,
  Rect,
  samplePoints,
  scatterPoints,
  type Scenes,
  type Segment,
  Spring,
} from '@/components/diagrams/kit';

import { StarField } from '../shared/StarField';

/** `mass` is in atomic mass units. */
type Atom = { symbol: string; mass: number; radius: number; color: ColorToken };

const CARBON_MONOXIDE: Atom[] = [
  { symbol: 'C', mass: 12, radius: 21, color: 'brand' },
  { symbol: 'O', mass: 16, radius: 22, color: 'coral' },
];
const HYDROGEN_CHLORIDE: Atom[] = [
  { symbol: 'H', mass: 1, radius: 14, color: 'yellow' },
  { symbol: 'Cl', mass: 35, radius: 32, color: 'teal' },
];

/** Each atom's x coordinate when the center of mass is at 0. */
function getAtomXs([first, second]: Atom[], bondLength: number): number[] {
  return [-second.mass, first.mass].map((mass) => (bondLength * mass) / (first.mass + second.mass));
}

type MoleculeProps = {
  at: Point;
  bondLength: number;
  atoms?: Atom[];
  angle?: number;
  isRigid?: boolean;
};

/** `at` is the center of mass. */
function Molecule({
  at,
  bondLength,
  atoms = CARBON_MONOXIDE,
  angle,
  isRigid = false,
}: MoleculeProps) {
  const xs = getAtomXs(atoms, bondLength);
  const bond: Segment = { from: [xs[0] + atoms[0].radius, 0], to: [xs[1] - atoms[1].radius, 0] };
  return (
    <Group at={at} angle={angle}>
      {isRigid ? (
        <Line {...bond} color="muted" strokeWidth={5} />
      ) : (
        <Spring {...bond} turnCount={5} color="blue" />
      )}
      {atoms.map(({ symbol, radius, color }, index) => (
        <Ball key={symbol} at={[xs[index], 0]} radius={radius} color={color} label={symbol} />
      ))}
    </Group>
  );
}

/** In units of ħω, with x in units of x₀. */
const getHarmonicPotential = (x: number) => x ** 2 / 2;

/** In units of ħω. */
const getLevelEnergy = (level: number) => level + 0.5;

/** In units of the well depth. */
const getMorsePotential = (x: number) => (1 - Math.exp(-x)) ** 2;

/** The oscillator eigenfunction, from the Hermite recurrence. The ground state peaks at 1. */
function getEigenfunction(level: number, x: number): number {
  let [previous, current] = [0, Math.exp(-(x ** 2) / 2)];
  for (let index = 1; index <= level; index += 1) {
    [previous, current] = [
      current,
      Math.sqrt(2 / index) * x * current - Math.sqrt(1 - 1 / index) * previous,
    ];
  }
  return current;
}

export const quantumOscillatorRotorDiagrams: Scenes = {
  bond: {
    description:
      'A carbon monoxide molecule vibrates. Below it, a point rocks in the bottom of the bond’s energy curve, where a parabola fits closely.',
    animation: { duration: 2, staticPhase: 0.2 },
    draw: () => {
      const plot = createPlot({
        x: [-1.2, 3.4],
        y: [0, 1.05],
        left: 24,
        right: 326,
        top: 96,
        bottom: 246,
      });
      return (
        <>
          <PlotCurve plot={plot} getY={getMorsePotential} color="muted" />
          <PlotCurve
            plot={plot}
            getY={(x) => x ** 2}
            color="blue"
            dash="dashed"
            strokeWidth={2.5}
          />
          <Label at={[112, 118]} text="Parabola" color="blue" />
          <Label at={[268, 160]} text="Bond energy" color="muted" />
          <Arrow
            from={[196, 240]}
            to={[244, 240]}
            color="muted"
            strokeWidth={1.5}
            label="Stretch $x$"
          />
          <Animate>
            {(phase) => {
              const stretch = 0.32 * getOscillation(phase);
              return (
                <>
                  <Molecule at={[184, 48]} bondLength={126 + 70 * stretch} />
                  <PlotPoint plot={plot} x={stretch} y={stretch ** 2} />
                </>
              );
            }}
          </Animate>
        </>
      );
    },
  },

  'ground-state': {
    description:
      'A bell-shaped wave function sits on the lowest level of a parabolic well, above its bottom. Its tails reach past the classical turning points at plus and minus x zero.',
    draw: () => {
      const plot = createPlot({
        x: [-2.8, 2.8],
        y: [0, 1.7],
        left: 22,
        right: 328,
        top: 24,
        bottom: 218,
      });
      const energy = getLevelEnergy(0);
      const getY = (x: number) => energy + 0.85 * getEigenfunction(0, x);
      return (
        <>
          <PlotArea plot={plot} getY={getY} getBaseY={() => energy} />
          <Line from={[22, 218]} to={[328, 218]} strokeWidth={1} />
          <PlotCurve plot={plot} getY={getHarmonicPotential} color="blue" />
          <PlotCurve
            plot={plot}
            getY={() => energy}
            sampleCount={2}
            color="yellow"
            strokeWidth={2}
          />
          <PlotCurve plot={plot} getY={getY} />
          <Label at={plot.toCanvas(0, getY(0))} text="$\psi_0$" side="above" color="link" />
          <Dimension
            from={plot.toCanvas(-1.7, 0)}
            to={plot.toCanvas(-1.7, energy)}
            label="$\tfrac12\hbar\omega$"
            color="yellow"
          />
          <Line
            from={plot.toCanvas(1, energy)}
            to={plot.toCanvas(1, 0)}
            color="teal"
            dash="dashed"
            strokeWidth={1.2}
          />
          <Dimension
            from={plot.origin}
            to={plot.toCanvas(1, 0)}
            offset={-12}
            label="$x_0$"
            color="teal"
          />
        </>
      );
    },
  },

  ladder: {
    description:
      'Four evenly spaced levels in a parabolic well. Each carries a standing wave with one more node than the level below.',
    animation: { duration: 8, staticPhase: 0 },
    draw: () => {
      const plot = createPlot({
        x: [-4, 4],
        y: [0, 4.3],
        left: 66,
        right: 292,
        top: 20,
        bottom: 250,
      });
      const levels = [0, 1, 2, 3];
      // The frequency is proportional to the energy, with one cycle per loop in the ground state.
      const getRealPart = (level: number, x: number, phase: number) =>
        getEigenfunction(level, x) * getCosineOscillation(phase, 2 * getLevelEnergy(level));
      return (
        <>
          <PlotArea
            plot={plot}
            getY={getHarmonicPotential}
            getBaseY={() => 4.3}
            color="blue"
            opacity={0.5}
          />
          <PlotCurve plot={plot} getY={getHarmonicPotential} color="blue" strokeWidth={2} />
          <Lines
            lines={levels.map((level) =>
              plot.x.map((x) => plot.toCanvas(x, getLevelEnergy(level))),
            )}
            strokeWidth={1}
          />
          {levels.map((level) => (
            <Label
              key={level}
              at={plot.toCanvas(-4, getLevelEnergy(level))}
              text={`$n = ${level}$`}
              side="left"
              size={15}
              color="link"
            />
          ))}
          {[1, 2, 3].map((level) => (
            <Dimension
              key={level}
              from={plot.toCanvas(4.3, getLevelEnergy(level))}
              to={plot.toCanvas(4.3, getLevelEnergy(level - 1))}
              label="$\hbar\omega$"
              color="yellow"
            />
          ))}
          <Animate>
            {(phase) =>
              levels.map((level) => (
                <PlotCurve
                  key={level}
                  plot={plot}
                  sampleCount={61}
                  getY={(x) => getLevelEnergy(level) + 0.48 * getRealPart(level, x, phase)}
                />
              ))
            }
          </Animate>
        </>
      );
    },
  },

  rotor: {
    description:
      'A carbon monoxide molecule turns end over end about its center of mass. The lighter carbon atom travels the larger circle.',
    animation: { duration: 4, staticPhase: 0.08 },
    draw: () => {
      const center: Point = [175, 135];
      const bondLength = 168;
      return (
        <>
          {getAtomXs(CARBON_MONOXIDE, bondLength).map((x) => (
            <Circle
              key={x}
              at={center}
              radius={Math.abs(x)}
              color="outline"
              dash="dotted"
              strokeWidth={1.5}
            />
          ))}
          {[-24, 156].map((start) => (
            <CurvedArrow
              key={start}
              at={center}
              radius={136}
              angles={[start, start + 48]}
              color="teal"
            />
          ))}
          <Animate>
            {(phase) => (
              <>
                <Molecule at={center} bondLength={bondLength} angle={360 * phase} isRigid />
                <Label at={movePoint(center, 28, 360 * phase + 90)} text="$L$" color="teal" />
              </>
            )}
          </Animate>
          <Dot at={center} radius={11} color="panel" />
          <OutOfPage at={center} radius={11} color="teal" />
        </>
      );
    },
  },

  spectrum: {
    description:
      'Rotational levels spread farther apart as J rises. The jumps between neighbors have lengths in the ratio 1, 2, 3, 4, and make evenly spaced lines in the spectrum below.',
    draw: () => {
      const getLevelY = (level: number) => 188 - 8.2 * level * (level + 1);
      return (
        <>
          <Rect from={[72, 206]} to={[326, 234]} fill="canvas" color="outline" strokeWidth={1} />
          {[0, 1, 2, 3, 4].map((level) => (
            <Group key={level} at={[72, getLevelY(level)]}>
              <Line from={[0, 0]} to={[254, 0]} color="teal" />
              <Label at={[0, 0]} text={`$J = ${level}$`} side="left" size={14} color="teal" />
            </Group>
          ))}
          {[1, 2, 3, 4].map((level) => (
            <Group key={level} at={[72 + 56 * level, 0]}>
              <Line
                from={[0, getLevelY(level - 1)]}
                to={[0, 206]}
                dash="dotted"
                strokeWidth={1.2}
              />
              <Arrow
                from={[0, getLevelY(level)]}
                to={[0, getLevelY(level - 1)]}
                color="yellow"
                strokeWidth={2.5}
              />
              <Line from={[0, 210]} to={[0, 230]} color="yellow" strokeWidth={4} />
              <Label at={[0, 234]} text={`$${2 * level}B$`} side="below" size={15} color="yellow" />
            </Group>
          ))}
          <Label at={[72, 220]} text="Lines" side="left" color="muted" />
        </>
      );
    },
  },

  example: {
    description:
      'A carbon monoxide molecule, with a bond 0.113 nanometers long, sends a 115 gigahertz photon to a radio dish.',
    draw: () => (
      <>
        <StarField points={scatterPoints([230, 20], [330, 100], 12, 4)} />
        <Molecule at={[122, 90]} bondLength={126} isRigid />
        <Dimension from={[50, 54]} to={[176, 54]} label="$r$ = 0.113 nm" color="teal" />
        <Photon from={[140, 118]} to={[234, 172]} wavelength={18} amplitude={9} />
        <Label at={[138, 172]} text="115 GHz" color="yellow" size={15} />
        <Ground from={[24, 246]} to={[328, 246]} />
        <Pivot at={[282, 200]} height={45} fill="outline" />
        <Group at={[282, 200]} angle={60}>
          <Polyline
            points={[
              [-44, -14],
              [0, -36],
              [44, -14],
            ]}
            color="muted"
            strokeWidth={1.5}
          />
          <Polygon points={samplePoints((x) => [x, -(x ** 2) / 144], [-52, 52], 25)} fill="muted" />
          <Dot at={[0, -36]} color="yellow" />
        </Group>
      </>
    ),
  },

  mistake: {
    description:
      'Two molecules vibrate about a fixed center of mass. In carbon monoxide both atoms move. In hydrogen chloride the heavy chlorine barely moves, and the reduced mass is almost that of hydrogen.',
    animation: { duration: 5, staticPhase: 0 },
    draw: () => (
      <>
        <Line from={[220, 38]} to={[220, 250]} dash="dashed" strokeWidth={1.5} />
        <Label at={[220, 24]} text="Center of mass" color="muted" />
        <Label
          at={[22, 116]}
          text="12 u and 16 u: $\mu$ = 6.9 u"
          side="right"
          gap={0}
          color="link"
        />
        <Label
          at={[22, 238]}
          text="1 u and 35 u: $\mu$ = 0.97 u"
          side="right"
          gap={0}
          color="yellow"
        />
        <Animate>
          {(phase) => (
            <>
              <Molecule at={[220, 72]} bondLength={150 + 30 * getOscillation(phase, 3)} />
              <Molecule
                at={[220, 182]}
                atoms={HYDROGEN_CHLORIDE}
                bondLength={158 + 30 * getOscillation(phase, 4)}
              />
            </>
          )}
        </Animate>
      </>
    ),
  },

  limits: {
    description:
      'The energy curve of a real bond flattens at large stretch. Its levels crowd together toward the energy at which the molecule breaks apart.',
    draw: () => {
      const plot = createPlot({
        x: [-1.2, 4.6],
        y: [0, 1.12],
        left: 22,
        right: 328,
        top: 24,
        bottom: 248,
      });
      // quanta is n + ½, and the levels of this Morse well reach its top at dissociationQuanta.
      const dissociationQuanta = 9.5;
      const levels = createRange(0.5, 7.5, 8).map((quanta) => {
        const energy = 1 - (1 - quanta / dissociationQuanta) ** 2;
        const turningPoints = [1, -1].map((sign) => -Math.log(1 + sign * Math.sqrt(energy)));
        return turningPoints.map((x) => plot.toCanvas(x, energy));
      });
      return (
        <>
          <PlotCurve
            plot={plot}
            getY={(x) => x ** 2}
            color="blue"
            dash="dashed"
            strokeWidth={1.5}
          />
          <Lines lines={levels} color="coral" />
          <PlotCurve plot={plot} getY={getMorsePotential} sampleCount={161} color="muted" />
          <Line from={plot.toCanvas(-0.69, 1)} to={plot.toCanvas(4.6, 1)} dash="dotted" />
          <Label at={plot.toCanvas(3.3, 1)} text="The bond breaks" side="above" color="muted" />
          <Label at={[246, 130]} text="Levels crowd" color="coral" />
          <Label at={[196, 214]} text="Nearly harmonic" color="blue" />
        </>
      );
    },
  },
};
