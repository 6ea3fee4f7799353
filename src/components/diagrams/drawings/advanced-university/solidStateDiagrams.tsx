import {
  addVectors,
  AngleArc,
  Animate,
  Arrow,
  Axes,
  Charge,
  Circle,
  createGrid,
  createPlot,
  createRange,
  Dimension,
  Dot,
  Dots,
  Flow,
  getDistance,
  getLoopOpacity,
  getPoseAlong,
  Group,
  Label,
  Lines,
  movePoint,
  PlotArea,
  PlotCurve,
  type Point,
  Polygon,
  Polyline,
  Ray,
  Rect,
  sampleArc,
  samplePoints,
  type Scenes,
  sinDegrees,
} from '@/components/diagrams/kit';

const FERMI_RADIUS = 84;
/** The shift of the Fermi circle in an electric field, greatly exaggerated. */
const DRIFT_SHIFT = 16;
/** In eV. */
const COPPER_FERMI_ENERGY = 7;
/** In units of the free-electron energy at the zone boundary. */
const BAND_GAP = 0.5;

/** Two free waves mixed by the lattice. `waveNumber` is in units of π/a, and `branch` is -1 or 1. */
function getBandEnergy(waveNumber: number, branch: number): number {
  const detuning = 1 - Math.abs(waveNumber);
  return 1 + detuning ** 2 + branch * Math.hypot(2 * detuning, BAND_GAP / 2);
}

/** Allowed wave vectors about the origin. Those within the Fermi circle, centered on x = `shift`, are filled. */
function FilledStates({ shift = 0 }: { shift?: number }) {
  const points = createGrid([-128, -96], [128, 96], 17, 13);
  return (
    <>
      <Arrow
        from={[-140, 0]}
        to={[146, 0]}
        color="muted"
        strokeWidth={1}
        label="$k_x$"
        labelGap={4}
      />
      <Arrow
        from={[0, 104]}
        to={[0, -118]}
        color="muted"
        strokeWidth={1}
        label="$k_y$"
        labelSide="left"
      />
      <Circle at={[shift, 0]} radius={FERMI_RADIUS} tint="link" color="link" />
      <Dots points={points} radius={2} color="outline" />
      <Dots
        points={points.filter((point) => getDistance(point, [shift, 0]) < FERMI_RADIUS)}
        radius={4}
      />
    </>
  );
}

const STANDING_WAVES = [
  { title: 'Between the ions: higher energy', color: 'yellow', getAmplitude: Math.sin },
  { title: 'On the ions: lower energy', color: 'teal', getAmplitude: Math.cos },
] as const;

export const solidStateDiagrams: Scenes = {
  bragg: {
    description:
      'Two X-rays reflect from neighboring planes of atoms. The lower ray travels an extra d sine theta on the way in and again on the way out, and the crests leave in step.',
    animation: { duration: 3, staticPhase: 0.2 },
    draw: () => {
      const angle = 32;
      const spacing = 58;
      const upper: Point = [175, 124];
      const lower = movePoint(upper, spacing, -90);
      const extraLength = spacing * sinDegrees(angle);
      const createPath = (atom: Point, length: number) => [
        movePoint(atom, length, 180 - angle),
        atom,
        movePoint(atom, length, angle),
      ];
      // The paths are 5 and 6 wavelengths long, and one wavelength is twice extraLength.
      const paths = [createPath(upper, 5 * extraLength), createPath(lower, 6 * extraLength)];
      const extraPath = createPath(lower, extraLength);
      return (
        <>
          <Lines
            lines={[124, 182, 240].map((y): Point[] => [
              [20, y],
              [330, y],
            ])}
            strokeWidth={1}
            opacity={0.6}
          />
          <Dots points={createGrid([59, 124], [291, 240], 5, 3)} radius={9} color="brand" />
          <AngleArc at={upper} angles={[180 - angle, 180]} radius={72} label="$\theta$" />
          {paths.map((points, index) => (
            <Ray key={index} points={points} arrowsAt={[0.14, 0.95]} />
          ))}
          <Polyline
            points={[extraPath[0], upper, extraPath[2]]}
            color="muted"
            dash="dashed"
            strokeWidth={1.2}
          />
          <Polyline points={extraPath} color="coral" strokeWidth={5} />
          <Label at={lower} text="$2d\sin\theta$" side="below" gap={18} color="coral" />
          <Dimension from={[312, 182]} to={[312, 240]} label="$d$" />
          <Animate>
            {(phase) =>
              paths.map((points, index) => (
                <Flow
                  key={index}
                  points={points}
                  spacing={2 * extraLength}
                  shift={2 * phase}
                  color="yellow"
                  radius={4}
                />
              ))
            }
          </Animate>
        </>
      );
    },
  },

  'fermi-sphere': {
    description:
      'A grid of allowed wave vectors. Every point inside a circle of radius k F is filled, and every point outside is empty.',
    draw: () => (
      <Group at={[165, 144]}>
        <FilledStates />
        <Arrow from={[0, 0]} length={FERMI_RADIUS} angle={38} color="yellow" />
        <Label at={movePoint([0, 0], 108, 38)} text="$k_F$" color="yellow" backdrop="panel" />
      </Group>
    ),
  },

  copper: {
    description:
      'The number of states in copper rises as the square root of energy. They are filled up to 7 electronvolts, and only a thin strip at that edge is disturbed at room temperature.',
    draw: () => {
      const plot = createPlot({ x: [0, 10], y: [0, 3.3], left: 32, bottom: 216 });
      const fermiDensity = Math.sqrt(COPPER_FERMI_ENERGY);
      // In eV: a few times k_B·T at room temperature.
      const thermalSpread = 0.07;
      return (
        <>
          <PlotArea plot={plot} getY={Math.sqrt} range={[0, COPPER_FERMI_ENERGY]} />
          <Axes
            plot={plot}
            xLabel="Energy (eV)"
            yLabel="States per unit energy"
            xTicks={[0, 2, 4, 6, 8, 10]}
          />
          <PlotCurve
            plot={plot}
            getY={Math.sqrt}
            range={[COPPER_FERMI_ENERGY, 10]}
            color="muted"
            dash="dashed"
            strokeWidth={2}
          />
          <PlotCurve
            plot={plot}
            getY={Math.sqrt}
            range={[0, COPPER_FERMI_ENERGY]}
            sampleCount={141}
          />
          <Rect
            from={plot.toCanvas(COPPER_FERMI_ENERGY - thermalSpread, fermiDensity)}
            to={plot.toCanvas(COPPER_FERMI_ENERGY + thermalSpread, 0)}
            cornerRadius={0}
            fill="yellow"
          />
          <Label
            at={plot.toCanvas(COPPER_FERMI_ENERGY, fermiDensity)}
            text="$E_F$"
            side="above"
            gap={10}
            color="yellow"
          />
          <Label at={plot.toCanvas(4, 0.9)} text="Filled" color="link" size={15} />
          <Label at={plot.toCanvas(8.6, 0.9)} text="Empty" color="muted" size={15} />
        </>
      );
    },
  },

  drift: {
    description:
      'An electric field pointing left shifts the whole Fermi circle slightly to the right. States fill on its right edge and empty on its left.',
    draw: () => (
      <Group at={[165, 144]}>
        <FilledStates shift={DRIFT_SHIFT} />
        <Circle at={[0, 0]} radius={FERMI_RADIUS} color="muted" dash="dashed" strokeWidth={1.5} />
        <Polygon
          points={[
            ...sampleArc([DRIFT_SHIFT, 0], FERMI_RADIUS, [-95, 95]),
            ...sampleArc([0, 0], FERMI_RADIUS, [85, -85]),
          ]}
          fill="teal"
          opacity={0.7}
        />
        <Arrow from={[-60, -118]} to={[-116, -118]} color="yellow" label="$E$" />
        <Arrow from={[60, -118]} to={[100, -118]} color="teal" label="Drift" />
      </Group>
    ),
  },

  scattering: {
    description:
      'An electron passes straight through many rows of regularly spaced ions, and changes direction only at an impurity and at a displaced ion.',
    animation: { duration: 4, staticPhase: 0.22 },
    draw: () => {
      const impurity: Point = [279, 83];
      const emptySite: Point = [97, 187];
      const displacedIon = addVectors(emptySite, [8, -9]);
      const path: Point[] = [[22, 64], impurity, displacedIon, [328, 206]];
      return (
        <>
          <Dots
            points={createGrid([45, 57], [305, 213], 11, 7)}
            isVisible={(point) => getDistance(point, emptySite) > 1}
            radius={6}
            color="brand"
          />
          <Circle at={emptySite} radius={6} color="muted" strokeWidth={1} />
          <Ray points={path} arrowsAt={[0.1, 0.52, 0.86]} color="teal" />
          <Dot at={impurity} radius={10} color="coral" />
          <Dot at={displacedIon} radius={7} color="yellow" />
          <Label at={[279, 30]} text="Impurity" color="coral" />
          <Label at={[97, 240]} text="Vibrating ion" color="yellow" />
          <Animate>
            {(phase) => (
              <Charge
                at={getPoseAlong(path, phase).at}
                sign="-"
                radius={8}
                color="teal"
                opacity={getLoopOpacity(phase)}
              />
            )}
          </Animate>
        </>
      );
    },
  },

  'standing-waves': {
    description:
      'Two standing electron waves of the same wavelength in a row of ions. One piles up between the ions and has higher energy. The other piles up on them and has lower energy.',
    draw: () => (
      <>
        {STANDING_WAVES.map(({ title, color, getAmplitude }, index) => {
          const plot = createPlot({
            x: [-0.5, 4.5],
            y: [0, 1],
            left: 24,
            right: 326,
            top: 44 + 118 * index,
            bottom: 104 + 118 * index,
          });
          const getDensity = (x: number) => getAmplitude(Math.PI * x) ** 2;
          return (
            <Group key={color}>
              <Label at={plot.toCanvas(2, 1)} text={title} side="above" gap={10} color={color} />
              <PlotArea plot={plot} getY={getDensity} sampleCount={121} color={color} />
              <PlotCurve
                plot={plot}
                getY={getDensity}
                sampleCount={121}
                color={color}
                strokeWidth={2.5}
              />
              {[0, 1, 2, 3, 4].map((x) => (
                <Charge key={x} at={plot.toCanvas(x, -0.18)} sign="+" radius={8} color="brand" />
              ))}
            </Group>
          );
        })}
        <Dimension from={[175, 248]} to={[235.4, 248]} label="$a$" labelGap={4} />
      </>
    ),
  },

  bands: {
    description:
      'Energy against wave number for two crystals, each with two bands and a gap. In the metal the lower band is half full. In the insulator it is full up to the gap.',
    draw: () => (
      <>
        {[
          { name: 'Metal', filling: 0.5 },
          { name: 'Insulator', filling: 1 },
        ].map(({ name, filling }, index) => {
          const plot = createPlot({
            x: [-1, 1],
            y: [-0.1, 2.1],
            left: 40 + 154 * index,
            right: 174 + 154 * index,
            top: 22,
            bottom: 204,
          });
          return (
            <Group key={name}>
              <Rect from={plot.toCanvas(-1, 2.1)} to={plot.toCanvas(1, -0.1)} fill="canvas" />
              <PlotArea
                plot={plot}
                getY={() => 1 + BAND_GAP / 2}
                getBaseY={() => 1 - BAND_GAP / 2}
                sampleCount={2}
                color="coral"
              />
              {[-1, 1].map((branch) => (
                <PlotCurve
                  key={branch}
                  plot={plot}
                  getY={(waveNumber) => getBandEnergy(waveNumber, branch)}
                  color="muted"
                  strokeWidth={2}
                />
              ))}
              <Dots
                points={createRange(-filling, filling, 16 * filling + 1).map((waveNumber) =>
                  plot.toCanvas(waveNumber, getBandEnergy(waveNumber, -1)),
                )}
                radius={4}
              />
              <Label at={plot.toCanvas(0, 1)} text="Gap" color="coral" />
              <Label at={plot.toCanvas(0, 1.62)} text={name} size={15} color="foreground" />
              <Arrow
                from={plot.toCanvas(-1, -0.28)}
                to={plot.toCanvas(1, -0.28)}
                color="muted"
                strokeWidth={1.5}
                label="Wave number"
                labelAt={0.5}
                labelSide="below"
              />
            </Group>
          );
        })}
        <Arrow from={[23, 204]} to={[23, 50]} color="muted" strokeWidth={1.5} label="$E$" />
      </>
    ),
  },

  limits: {
    description:
      'Resistivity against temperature. An ordinary metal levels off at a value set by its impurities. A superconductor drops abruptly to zero at its critical temperature.',
    draw: () => {
      const plot = createPlot({ x: [0, 1], y: [0, 1.01], left: 36, bottom: 216 });
      const criticalTemperature = 0.48;
      const getResistivity = (temperature: number) => 0.3 + 0.7 * temperature ** 5;
      return (
        <>
          <Axes
            plot={plot}
            xLabel="Temperature"
            yLabel="Resistivity"
            xTicks={[[criticalTemperature, '$T_c$']]}
          />
          <PlotCurve
            plot={plot}
            getY={getResistivity}
            range={[0, criticalTemperature]}
            color="muted"
            dash="dashed"
            strokeWidth={2}
          />
          <Polyline
            points={[
              plot.origin,
              plot.toCanvas(criticalTemperature, 0),
              ...samplePoints(
                (temperature) => plot.toCanvas(temperature, getResistivity(temperature)),
                [criticalTemperature, 1],
              ),
            ]}
            color="teal"
            strokeWidth={3.5}
          />
          <Label at={plot.toCanvas(0.24, 0.41)} text="Ordinary metal" color="muted" />
          <Label at={plot.toCanvas(0.24, 0.09)} text="Superconductor" color="teal" />
        </>
      );
    },
  },
};
