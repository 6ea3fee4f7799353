import {
  addVectors,
  Animate,
  Arrow,
  Axes,
  Callout,
  Charge,
  Circle,
  createPlot,
  createRange,
  Dots,
  getDistance,
  getLoopOpacity,
  getPingPong,
  getProgress,
  Ground,
  Group,
  Label,
  Line,
  Lines,
  movePoint,
  PathArrow,
  Pivot,
  PlotArea,
  PlotCurve,
  PlotPoint,
  type Point,
  Polygon,
  Polyline,
  type Scenes,
  Star,
} from '@/components/diagrams/kit';

import { Nucleus } from '../shared/Nucleus';

const NEUTRON = { protonCount: 0, neutronCount: 1 };
const DEUTERIUM = { protonCount: 1, neutronCount: 1 };
const TRITIUM = { protonCount: 1, neutronCount: 2 };
const HELIUM = { protonCount: 2, neutronCount: 2 };

/** In MeV. */
const MASS_FORMULA_COEFFICIENTS = { volume: 15.75, surface: 17.8, coulomb: 0.711, asymmetry: 23.7 };

/** The semi-empirical mass formula along the valley of stability, without pairing, in MeV. */
function getBindingPerNucleon(massNumber: number) {
  const { volume, surface, coulomb, asymmetry } = MASS_FORMULA_COEFFICIENTS;
  const protonFraction = 1 / (2 + 0.015 * massNumber ** (2 / 3));
  return (
    volume -
    surface / Math.cbrt(massNumber) -
    coulomb * protonFraction ** 2 * massNumber ** (2 / 3) -
    asymmetry * (1 - 2 * protonFraction) ** 2
  );
}

/** Helium's four nucleons, each at `distance` from the center. */
function HeliumNucleons({ at, distance, radius }: { at: Point; distance: number; radius: number }) {
  return (
    <>
      <Dots
        points={[45, 225].map((angle) => movePoint(at, distance, angle))}
        radius={radius}
        color="coral"
      />
      <Dots
        points={[135, 315].map((angle) => movePoint(at, distance, angle))}
        radius={radius}
        color="blue"
      />
    </>
  );
}

function BalancePan({ at, name, mass }: { at: Point; name: string; mass: string }) {
  return (
    <Group at={at}>
      <Polyline
        points={[
          [-58, 104],
          [0, 0],
          [58, 104],
        ]}
        strokeWidth={1.2}
      />
      <Line from={[-58, 104]} to={[58, 104]} color="muted" strokeWidth={5} />
      <Label at={[0, 122]} text={name} />
      <Label at={[0, 141]} text={mass} color="foreground" />
    </Group>
  );
}

export const nuclearBindingReactionsDiagrams: Scenes = {
  balance: {
    description:
      'A balance tips toward two hydrogen atoms and two neutrons, at 4.0330 atomic mass units, and away from one helium atom, at 4.0026.',
    draw: () => {
      const pivot: Point = [175, 84];
      const [left, right] = [-98, 98].map((distance) => movePoint(pivot, distance, -10));
      return (
        <>
          <Line from={pivot} to={[175, 226]} strokeWidth={5} />
          <Pivot at={[175, 212]} />
          <Ground from={[140, 244]} to={[210, 244]} />
          <BalancePan at={left} name="Helium" mass="4.0026 u" />
          <BalancePan at={right} name="Its parts" mass="4.0330 u" />
          <Line from={left} to={right} color="brand" strokeWidth={8} />
          <HeliumNucleons at={addVectors(left, [0, 81])} distance={14} radius={10} />
          {(['coral', 'coral', 'blue', 'blue'] as const).map((color, index) => (
            <Dots
              key={index}
              points={[addVectors(right, [24 * index - 36, 91])]}
              radius={10}
              color={color}
            />
          ))}
          <Label at={[175, 36]} text="$\Delta m = 0.0304\ \mathrm{u}$" color="yellow" />
        </>
      );
    },
  },

  separation: {
    description:
      'Helium’s four nucleons are pulled apart and let back together. A gauge of the work done climbs quickly, then levels off at 28.3 MeV once they are out of each other’s reach.',
    animation: { duration: 6, staticPhase: 0.45 },
    draw: () => {
      const center: Point = [122, 135];
      return (
        <>
          <Circle
            at={center}
            radius={46}
            tint="link"
            color="link"
            dash="dashed"
            strokeWidth={1.2}
          />
          <Line from={[286, 216]} to={[286, 62]} color="canvas" strokeWidth={22} />
          <Label at={[286, 34]} text="28.3 MeV" color="yellow" />
          <Label at={[286, 244]} text="Work done" />
          <Animate>
            {(phase) => {
              const gap = 62 * getPingPong(phase);
              // A Gaussian well stands for the short-range attraction.
              const workFraction = 1 - Math.exp(-((gap / 28) ** 2));
              return (
                <>
                  {[45, 135, 225, 315].map((angle) => (
                    <Arrow
                      key={angle}
                      from={movePoint(center, 24 + gap, angle)}
                      length={46}
                      angle={angle}
                      color="muted"
                    />
                  ))}
                  <HeliumNucleons at={center} distance={24 + gap} radius={17} />
                  <Label
                    at={center}
                    text="Unbound"
                    color="link"
                    opacity={getProgress(gap, 44, 56)}
                  />
                  <Line
                    from={[286, 216]}
                    to={[286, 216 - 154 * workFraction]}
                    color="yellow"
                    strokeWidth={22}
                  />
                </>
              );
            }}
          </Animate>
        </>
      );
    },
  },

  'liquid-drop': {
    description:
      'A slice through a packed nucleus. An inner nucleon is bonded to neighbors on all sides, a surface nucleon to only half as many, and two distant protons still push each other apart.',
    draw: () => {
      const spacing = 30;
      const getSite = (column: number, row: number) =>
        movePoint([128 + spacing * column, 135], spacing * row, 60);
      // A hexagon of a triangular lattice.
      const indexes = [-3, -2, -1, 0, 1, 2, 3];
      const sites = indexes.flatMap((column) =>
        indexes.filter((row) => Math.abs(column + row) <= 3).map((row) => getSite(column, row)),
      );
      const bondedNucleons = [
        { site: getSite(1, 0), color: 'teal', label: 'Interior' },
        { site: getSite(0, 3), color: 'yellow', label: 'Surface' },
      ] as const;
      return (
        <>
          <Circle at={getSite(0, 0)} radius={108} tint="link" />
          <Dots points={sites} radius={12} color="outline" opacity={0.6} />
          {bondedNucleons.map(({ site, color, label }) => (
            <Group key={label}>
              <Callout from={[252, site[1] - 20]} to={site} label={label} color={color} />
              <Lines
                lines={sites
                  .filter((other) => getDistance(site, other) < 1.1 * spacing)
                  .map((other) => [site, other])}
                color={color}
                strokeWidth={4}
              />
              <Dots points={[site]} radius={12} color={color} />
            </Group>
          ))}
          <Callout from={[252, 226]} to={getSite(3, -2)} label="Repulsion" color="coral" />
          {[
            { site: getSite(-1, -2), angle: 180 },
            { site: getSite(3, -2), angle: 0 },
          ].map(({ site, angle }) => (
            <Group key={angle}>
              <Arrow from={site} length={50} angle={angle} color="coral" />
              <Charge at={site} sign="+" radius={12} />
            </Group>
          ))}
        </>
      );
    },
  },

  'binding-curve': {
    description:
      'Binding energy per nucleon against mass number. It climbs steeply to a peak near iron and falls gently to uranium. Fusion moves up the curve from the left, and fission from the right.',
    draw: () => {
      const plot = createPlot({ x: [0, 245], y: [0, 9.5], left: 44, bottom: 208 });
      const getOffsetPath = (start: number, end: number, xOffset: number, yOffset: number) =>
        createRange(start, end, 30).map((massNumber) =>
          plot.toCanvas(massNumber + xOffset, getBindingPerNucleon(massNumber) + yOffset),
        );
      return (
        <>
          <PlotArea
            plot={plot}
            getY={getBindingPerNucleon}
            range={[2, 245]}
            sampleCount={244}
            opacity={0.6}
          />
          <Axes
            plot={plot}
            xLabel="Mass number $A$"
            yLabel="$B$ (MeV)"
            xTicks={[50, 100, 150, 200]}
            yTicks={[2, 4, 6, 8]}
          />
          <PlotCurve plot={plot} getY={getBindingPerNucleon} range={[2, 245]} sampleCount={244} />
          <PathArrow points={getOffsetPath(3, 36, 14, -1.1)} color="teal" />
          <PathArrow points={getOffsetPath(230, 110, 0, -1.1)} color="coral" />
          <Label at={plot.toCanvas(50, 5)} text="Fusion" color="teal" />
          <Label at={plot.toCanvas(170, 5.7)} text="Fission" color="coral" />
          <PlotPoint
            plot={plot}
            x={2}
            y={1.11}
            color="foreground"
            label="Deuterium"
            labelSide="right"
          />
          <PlotPoint plot={plot} x={56} y={8.79} label="Iron" labelSide={60} />
          <PlotPoint plot={plot} x={235} y={7.59} color="foreground" label="Uranium" />
        </>
      );
    },
  },

  fusion: {
    description:
      'Deuterium and tritium meet in a flash. A helium nucleus leaves one way with 3.5 MeV, and a neutron leaves the opposite way four times as fast, with 14.1 MeV.',
    animation: { duration: 5, staticPhase: 0.9 },
    draw: () => {
      const center: Point = [126, 146];
      const angle = 18;
      // The total momentum is zero, so each distance is inversely proportional to the mass.
      const reactants = [
        { name: 'Deuterium', nuclide: DEUTERIUM, distance: 102 },
        { name: 'Tritium', nuclide: TRITIUM, distance: -68 },
      ];
      const products = [
        { nuclide: HELIUM, distance: 42, direction: angle + 180 },
        { nuclide: NEUTRON, distance: 168, direction: angle },
      ];
      return (
        <>
          {reactants.map(({ name, nuclide, distance }) => {
            const start = movePoint(center, distance, angle + 90);
            return (
              <Group key={name}>
                <Line from={start} to={center} dash="dotted" strokeWidth={1.5} />
                <Nucleus at={start} {...nuclide} nucleonRadius={11} opacity={0.4} />
                <Label at={start} text={name} side="right" gap={30} />
              </Group>
            );
          })}
          <Animate>
            {(phase) => {
              const approach = getProgress(phase, 0, 0.47);
              const fused = getProgress(phase, 0.42, 0.47);
              const flight = getProgress(phase, 0.45, 1);
              return (
                <Group opacity={getLoopOpacity(phase)}>
                  {reactants.map(({ name, nuclide, distance }) => (
                    <Nucleus
                      key={name}
                      at={movePoint(center, distance * (1 - approach), angle + 90)}
                      {...nuclide}
                      nucleonRadius={11}
                      opacity={1 - fused}
                    />
                  ))}
                  <Group opacity={fused}>
                    <Star at={center} radius={26 - 23 * flight} />
                    {products.map(({ nuclide, distance, direction }) => (
                      <Group key={direction} at={movePoint(center, distance * flight, direction)}>
                        <Arrow from={[0, 0]} length={46} angle={direction} color="teal" />
                        <Nucleus at={[0, 0]} {...nuclide} nucleonRadius={11} />
                      </Group>
                    ))}
                    <Label at={[56, 204]} text="3.5 MeV" color="teal" />
                    <Label at={[282, 132]} text="14.1 MeV" color="teal" />
                  </Group>
                </Group>
              );
            }}
          </Animate>
        </>
      );
    },
  },

  fission: {
    description:
      'A neutron strikes a uranium nucleus, which stretches and splits. Two unequal fragments fly apart, the lighter one faster, and two neutrons escape.',
    animation: { duration: 6, staticPhase: 0.9 },
    draw: () => (
      <Group at={[172, 135]}>
        <Animate>
          {(phase) => {
            const elongation = 1 + 0.5 * getProgress(phase, 0.25, 0.55) ** 2;
            const split = getProgress(phase, 0.52, 0.57);
            const flight = getProgress(phase, 0.55, 1);
            // In the heavy nuclei, one drawn nucleon stands for four.
            const uranium = { protonCount: 23, neutronCount: 36 };
            const fragments = [
              { name: 'Xenon', protonCount: 13, neutronCount: 21, x: -38 - 40 * flight },
              { name: 'Strontium', protonCount: 10, neutronCount: 14, x: 34 + 60 * flight },
            ];
            return (
              <Group opacity={getLoopOpacity(phase)}>
                <Nucleus
                  at={[-148 + 96 * getProgress(phase, 0, 0.25), 0]}
                  {...NEUTRON}
                  nucleonRadius={6}
                  opacity={1 - getProgress(phase, 0.25, 0.3)}
                />
                <Group scale={[elongation, 1 / Math.sqrt(elongation)]} opacity={1 - split}>
                  <Nucleus at={[0, 0]} {...uranium} nucleonRadius={6} />
                </Group>
                <Label
                  at={[0, 76]}
                  text="Uranium-235"
                  opacity={1 - getProgress(phase, 0.42, 0.5)}
                />
                <Group opacity={split}>
                  <Star at={[0, 0]} radius={38 - 24 * flight} />
                  {fragments.map(({ name, x, ...counts }) => (
                    <Group key={name} at={[x, 0]}>
                      <Arrow
                        from={[Math.sign(x) * 42, 0]}
                        to={[Math.sign(x) * 72, 0]}
                        color="teal"
                      />
                      <Nucleus at={[0, 0]} nucleonRadius={6} {...counts} />
                      <Label at={[0, 60]} text={name} opacity={getProgress(flight, 0.3, 0.5)} />
                    </Group>
                  ))}
                  {[72, 266].map((angle) => (
                    <Group key={angle} at={movePoint([0, 0], 90 * flight, angle)}>
                      <Arrow from={[0, 0]} length={28} angle={angle} color="teal" />
                      <Nucleus at={[0, 0]} {...NEUTRON} nucleonRadius={6} />
                    </Group>
                  ))}
                </Group>
              </Group>
            );
          }}
        </Animate>
      </Group>
    ),
  },

  mistake: {
    description:
      'Energy levels below that of five free nucleons. Deuterium and tritium lie 10.7 MeV down, and helium with a neutron lies 28.3 MeV down. The drop between them is the energy released.',
    draw: () => {
      // Binding energies are in MeV.
      const getY = (bindingEnergy: number) => 44 + 6.4 * bindingEnergy;
      const [freeY, fuelY, productY] = [0, 10.7, 28.3].map(getY);
      return (
        <>
          <Line from={[20, freeY]} to={[330, freeY]} dash="dashed" strokeWidth={1.5} />
          <Label at={[175, freeY]} text="Five free nucleons" side="above" />
          <Polygon
            points={[
              [20, fuelY],
              [164, fuelY],
              [164, productY],
              [330, productY],
              [330, 250],
              [20, 250],
            ]}
            fill="canvas"
            color="outline"
            cornerRadius={4}
          />
          <Arrow
            from={[30, freeY]}
            to={[30, fuelY]}
            color="link"
            label="10.7 MeV"
            labelAt={0.22}
            labelSide="right"
          />
          <Arrow
            from={[320, freeY]}
            to={[320, productY]}
            color="yellow"
            label="28.3 MeV"
            labelAt={0.25}
            labelSide="left"
          />
          <Arrow
            from={[180, fuelY]}
            to={[180, productY]}
            color="teal"
            label="$Q$"
            labelAt={0.4}
            labelSide="right"
          />
          <Nucleus at={[84, fuelY - 18]} {...DEUTERIUM} nucleonRadius={9} />
          <Nucleus at={[132, fuelY - 19]} {...TRITIUM} nucleonRadius={9} />
          <Nucleus at={[236, productY - 21]} {...HELIUM} nucleonRadius={9} />
          <Nucleus at={[282, productY - 10]} {...NEUTRON} nucleonRadius={9} />
          <Label at={[106, fuelY + 14]} text="Fuel" />
          <Label at={[250, productY + 13]} text="Products" />
        </>
      );
    },
  },

  barrier: {
    description:
      'Potential energy against separation. A repulsive hill about 400 keV high guards a deep, narrow well. An approaching nucleus has far less energy and must tunnel through the hill.',
    draw: () => {
      // Separations are in fm and energies in keV.
      const plot = createPlot({ x: [0, 42], y: [-160, 460], left: 50, bottom: 250 });
      const contactRadius = 3.4;
      const energy = 60;
      // e²/4πε₀, in keV·fm.
      const coulombStrength = 1440;
      const getPotential = (radius: number) => coulombStrength / radius;
      const turningPoint = plot.toCanvas(coulombStrength / energy, energy);
      return (
        <>
          <PlotArea
            plot={plot}
            getY={getPotential}
            getBaseY={() => energy}
            range={[contactRadius, coulombStrength / energy]}
            color="coral"
          />
          <Axes
            plot={plot}
            xLabel="Separation (fm)"
            yLabel="$U$ (keV)"
            xTicks={[10, 20, 30]}
            yTicks={[200, 400]}
          />
          <PlotCurve plot={plot} getY={getPotential} range={[contactRadius, 42]} color="coral" />
          <Line
            from={plot.toCanvas(contactRadius, getPotential(contactRadius))}
            to={plot.toCanvas(contactRadius, -160)}
            color="coral"
          />
          <Label at={plot.toCanvas(contactRadius, -136)} text="Nuclear well" side="right" />
          <Label at={plot.toCanvas(5, 340)} text="Electric barrier" side="right" color="coral" />
          <Arrow
            from={plot.toCanvas(38, energy)}
            to={turningPoint}
            color="teal"
            label="$E$"
            labelAt={0.5}
            labelSide="above"
          />
          <Arrow from={turningPoint} to={plot.toCanvas(0.8, energy)} color="teal" dash="dotted" />
          <Callout
            from={[168, 136]}
            to={plot.toCanvas(10, energy)}
            label="Tunneling"
            color="teal"
          />
          <Nucleus at={plot.toCanvas(38, energy + 6)} {...DEUTERIUM} />
        </>
      );
    },
  },
};
