import {
  Animate,
  Arc,
  Arrow,
  Charge,
  Circle,
  createPlot,
  createRange,
  Curve,
  Dimension,
  Dot,
  Dots,
  getDistance,
  getLoopOpacity,
  getPingPong,
  getProgress,
  Group,
  interpolateNumber,
  Label,
  Line,
  Lines,
  movePoint,
  Photon,
  PlotArea,
  PlotCurve,
  type Point,
  Ray,
  Rect,
  sampleArc,
  scatterPoints,
  type Scenes,
  Wave,
} from '@/components/diagrams/kit';

const CENTER: Point = [175, 135];
/** In eV. */
const RYDBERG_ENERGY = 13.6;
/** The series limit, in nm. */
const BALMER_LIMIT = 364.6;

/** `labelOffset` separates the labels of lines that lie close together. */
const BALMER_LINES = [
  { upperLevel: 3, color: 'coral', labelOffset: 0 },
  { upperLevel: 4, color: 'teal', labelOffset: -2 },
  { upperLevel: 5, color: 'blue', labelOffset: 0 },
  { upperLevel: 6, color: 'link', labelOffset: 10 },
] as const;

const getBalmerWavelength = (upperLevel: number) => BALMER_LIMIT / (1 - (2 / upperLevel) ** 2);
const getLevelEnergy = (level: number) => -RYDBERG_ENERGY / level ** 2;

/** Rejection sampling of the two-slit intensity under a single-slit envelope. */
function sampleScreenHits(): Point[] {
  const candidateCount = 700;
  const getIntensity = (offset: number) =>
    (Math.cos((Math.PI * offset) / 48) * Math.cos(offset / 130)) ** 2;
  const thresholds = scatterPoints([0, 0], [1, 1], candidateCount, 2).map(([x]) => x);
  return scatterPoints([244, 24], [326, 246], candidateCount, 9).filter(
    ([, y], index) => thresholds[index] < getIntensity(y - CENTER[1]),
  );
}

/**
 * The radial density r²·exp(−2r/a₀) around CENTER is that of a sum of three exponential variates.
 */
function sampleGroundState(bohrRadius: number): Point[] {
  const [firstPairs, secondPairs] = [3, 8].map((seed) => scatterPoints([0, 0], [1, 1], 900, seed));
  return firstPairs.map(([first, second], index) => {
    const [third, turn] = secondPairs[index];
    return movePoint(CENTER, (-bohrRadius / 2) * Math.log(first * second * third), 360 * turn);
  });
}

function Electron({ at }: { at: Point }) {
  return <Charge at={at} sign="-" radius={7} color="teal" />;
}

export const matterWavesBohrAtomDiagrams: Scenes = {
  spectrum: {
    description:
      'Light from a hydrogen lamp passes through a grating and splits into four rays, which reach a screen as lines at 656, 486, 434 and 410 nanometers.',
    draw: () => {
      const grating: Point = [106, 214];
      const slitSpacingNm = 900;
      return (
        <>
          <Rect from={[20, 130]} to={[56, 250]} cornerRadius={18} tint="coral" color="outline" />
          <Line from={[38, 148]} to={[38, 232]} color="coral" strokeWidth={9} />
          <Label at={[20, 114]} text="Hydrogen" side="right" gap={0} />
          <Ray points={[[56, 214], grating]} color="muted" />
          <Rect from={[270, 18]} to={[298, 232]} fill="canvas" />
          {BALMER_LINES.map(({ upperLevel, color, labelOffset }) => {
            const wavelength = getBalmerWavelength(upperLevel);
            const y = grating[1] - 164 * Math.tan(Math.asin(wavelength / slitSpacingNm));
            return (
              <Group key={color}>
                <Line from={grating} to={[270, y]} color={color} strokeWidth={1.5} />
                <Line from={[271, y]} to={[297, y]} color={color} strokeWidth={4} />
                <Label
                  at={[298, y + labelOffset]}
                  text={wavelength.toFixed(0)}
                  side="right"
                  color={color}
                />
              </Group>
            );
          })}
          <Line
            from={[106, 186]}
            to={[106, 236]}
            color="foreground"
            dash="dotted"
            strokeWidth={4}
          />
          <Label at={[106, 250]} text="Grating" />
          <Label at={[292, 248]} text="$\lambda$ (nm)" />
        </>
      );
    },
  },

  fringes: {
    description:
      'An electron wave passes through two slits. Single dots appear at random on a screen and gradually build up five bright fringes.',
    animation: { duration: 8, staticPhase: 0.9 },
    draw: () => {
      const wavelength = 16;
      const slitYs = [113, 157];
      const hits = sampleScreenHits();
      return (
        <>
          <Lines
            lines={createRange(28, 92, 5).map((x) => [
              [x, 84],
              [x, 186],
            ])}
            color="link"
          />
          <Dimension from={[44, 72]} to={[44 + wavelength, 72]} color="link" label="$\lambda$" />
          <Lines
            lines={slitYs.flatMap((y) =>
              createRange(1, 7, 7).map((count) =>
                sampleArc([108, y], count * wavelength, [-48, 48]),
              ),
            )}
            color="link"
            strokeWidth={1.5}
            opacity={0.6}
          />
          <Lines
            lines={[
              [24, 106],
              [120, 150],
              [164, 246],
            ].map((ends) => ends.map((y) => [108, y]))}
            strokeWidth={5}
          />
          <Arrow
            from={[36, 214]}
            to={[84, 214]}
            color="teal"
            label="$p$"
            labelAt={0.6}
            labelSide="below"
          />
          <Electron at={[36, 214]} />
          <Rect from={[238, 18]} to={[332, 252]} cornerRadius={8} fill="canvas" />
          <Animate>
            {(phase) => (
              <Dots
                points={hits}
                radius={1.8}
                color="teal"
                opacity={getLoopOpacity(phase)}
                isVisible={(_, index) => index < hits.length * getProgress(phase, 0, 0.8) ** 2}
              />
            )}
          </Animate>
        </>
      );
    },
  },

  'standing-wave': {
    description:
      'A wave is wrapped around a nucleus. With exactly five or six wavelengths it joins up smoothly. In between, a second lap runs out of step with the first.',
    animation: { duration: 8, staticPhase: 0.5 },
    draw: () => {
      const center: Point = [175, 124];
      return (
        <>
          <Circle at={center} radius={88} color="outline" dash="dashed" strokeWidth={1.5} />
          <Arrow
            from={center}
            length={88}
            angle={15}
            color="muted"
            strokeWidth={1.5}
            label="$r$"
            labelAt={0.5}
          />
          <Charge at={center} sign="+" />
          <Animate>
            {(phase) => {
              const waveCount = 5 + getProgress(getPingPong(phase), 0.1, 0.9);
              const isClosed = Number.isInteger(waveCount);
              const color = isClosed ? 'teal' : 'coral';
              return (
                <>
                  <Curve
                    getPoint={(lap) =>
                      movePoint(
                        center,
                        88 + 16 * Math.sin(2 * Math.PI * waveCount * lap),
                        360 * lap,
                      )
                    }
                    range={[0, 2]}
                    sampleCount={241}
                    color={color}
                    strokeWidth={3}
                  />
                  <Label
                    at={[175, 246]}
                    text={isClosed ? `${waveCount} wavelengths fit` : 'Out of step'}
                    color={color}
                  />
                </>
              );
            }}
          </Animate>
        </>
      );
    },
  },

  orbits: {
    description:
      'The first three orbits have radii in the ratio 1 to 4 to 9. The inner electron races around while the outer one crawls, pulled toward the nucleus.',
    animation: { duration: 9, staticPhase: 0.3 },
    draw: () => {
      const center: Point = [144, 135];
      const getRadius = (level: number) => 13 * level ** 2;
      return (
        <>
          {[1, 2, 3].map((level) => {
            const anchor = movePoint(center, getRadius(level), -40);
            return (
              <Group key={level}>
                <Circle at={center} radius={getRadius(level)} color="link" strokeWidth={1.5} />
                <Line from={anchor} to={[284, anchor[1]]} dash="dotted" strokeWidth={1.2} />
                <Label
                  at={[284, anchor[1]]}
                  text={`$${level === 1 ? '' : level ** 2}a_0$`}
                  side="right"
                  color="link"
                />
              </Group>
            );
          })}
          <Dot at={center} radius={5} color="coral" />
          <Animate>
            {(phase) => {
              // Angular speed is proportional to 1/n³.
              const getOrbitAngle = (level: number) => 110 + (8 * 360 * phase) / level ** 3;
              const getPosition = (level: number) =>
                movePoint(center, getRadius(level), getOrbitAngle(level));
              return (
                <>
                  <Dot at={getPosition(1)} radius={4.5} color="teal" />
                  <Electron at={getPosition(2)} />
                  <Group opacity={getLoopOpacity(phase)}>
                    <Arrow
                      from={getPosition(3)}
                      length={48}
                      angle={getOrbitAngle(3) + 180}
                      color="coral"
                      label="$F$"
                      labelAt={0.65}
                    />
                    <Arrow
                      from={getPosition(3)}
                      length={42}
                      angle={getOrbitAngle(3) + 90}
                      color="teal"
                      label="$v$"
                    />
                    <Electron at={getPosition(3)} />
                  </Group>
                </>
              );
            }}
          </Animate>
        </>
      );
    },
  },

  levels: {
    description:
      'Energy levels inside the funnel of the proton’s potential. The lowest lies at minus 13.6 electronvolts, the next at minus 3.40, and the rest crowd together just under zero.',
    draw: () => {
      const plot = createPlot({
        x: [-20, 20],
        y: [-15, 0],
        left: 72,
        right: 256,
        top: 34,
        bottom: 250,
      });
      // radius is in Bohr radii.
      const getPotential = (radius: number) =>
        (-2 * RYDBERG_ENERGY) / Math.max(Math.abs(radius), 1);
      return (
        <>
          <PlotArea plot={plot} getY={getPotential} color="blue" sampleCount={161} />
          <PlotCurve plot={plot} getY={getPotential} range={[-20, -1.82]} color="blue" />
          <PlotCurve plot={plot} getY={getPotential} range={[1.82, 20]} color="blue" />
          <Line from={[72, 34]} to={[256, 34]} dash="dashed" strokeWidth={1.5} />
          <Label at={[260, 32]} text="0: free" side="right" />
          {[1, 2, 3, 4, 5, 6].map((level) => {
            const energy = getLevelEnergy(level);
            // Each level ends at its classical turning points, or at the edge of the plot.
            const radius = Math.min(2 * level ** 2, 20);
            const [, y] = plot.toCanvas(0, energy);
            const isLabeled = level <= 3;
            return (
              <Group key={level}>
                {isLabeled && (
                  <>
                    <Line from={[72, y]} to={[256, y]} dash="dotted" strokeWidth={1} />
                    <Label at={[72, y]} text={`$n = ${level}$`} side="left" size={16} />
                    <Label
                      at={[260, y]}
                      text={`−${(-energy).toPrecision(3)} eV`}
                      side="right"
                      color="teal"
                    />
                  </>
                )}
                <Line
                  from={plot.toCanvas(-radius, energy)}
                  to={plot.toCanvas(radius, energy)}
                  color="teal"
                  strokeWidth={isLabeled ? 3 : 1}
                />
              </Group>
            );
          })}
          <Label at={[186, 156]} text="$-k_\mathrm{e}e^2/r$" side="right" color="blue" />
          <Electron at={plot.toCanvas(0, getLevelEnergy(1))} />
        </>
      );
    },
  },

  transition: {
    description:
      'An electron drops from the third orbit to the second, losing 1.89 electronvolts, and a red photon of 656 nanometers flies away.',
    animation: { duration: 4.5, staticPhase: 0.9 },
    draw: () => {
      const center: Point = [40, 216];
      const getRadius = (level: number) => 21 * level ** 2;
      const [innerRadius, outerRadius] = [2, 3].map(getRadius);
      const getJumpPoint = (radius: number) => movePoint(center, radius, 52);
      return (
        <>
          {[2, 3].map((level) => (
            <Group key={level}>
              <Arc at={center} radius={getRadius(level)} angles={[-3, 94]} color="link" />
              <Label
                at={[center[0] + getRadius(level), 242]}
                text={`−${(-getLevelEnergy(level)).toFixed(2)} eV`}
                color="link"
              />
              <Label
                at={[52, center[1] - getRadius(level) + 22]}
                text={`$n = ${level}$`}
                color="link"
              />
            </Group>
          ))}
          <Charge at={center} sign="+" />
          <Circle
            at={getJumpPoint(outerRadius)}
            radius={7}
            fill="panel"
            color="teal"
            strokeWidth={1.5}
          />
          <Arrow
            from={getJumpPoint(outerRadius - 9)}
            to={getJumpPoint(innerRadius + 9)}
            color="yellow"
            label="1.89 eV"
            labelAt={0.4}
            labelSide="above-left"
          />
          <Animate>
            {(phase) => (
              <Group opacity={getLoopOpacity(phase)}>
                <Electron
                  at={getJumpPoint(
                    interpolateNumber(outerRadius, innerRadius, getProgress(phase, 0.25, 0.35)),
                  )}
                />
                <Group
                  at={[134 + 116 * getProgress(phase, 0.3, 1), 116]}
                  opacity={getProgress(phase, 0.28, 0.36)}
                >
                  <Photon from={[0, 0]} to={[86, 0]} wavelength={19} amplitude={11} color="coral" />
                </Group>
                <Label
                  at={[280, 88]}
                  text="656 nm"
                  color="coral"
                  opacity={getProgress(phase, 0.55, 0.65)}
                />
              </Group>
            )}
          </Animate>
        </>
      );
    },
  },

  mistake: {
    description:
      'Two waves drawn to one scale. A 10 kiloelectronvolt photon has a wavelength of 124 picometers. An electron with the same kinetic energy has a wavelength ten times shorter.',
    draw: () => (
      <>
        {(
          [
            { y: 82, name: 'Photon, 10 keV', picometers: 124, color: 'yellow' },
            { y: 208, name: 'Electron, 10 keV', picometers: 12.3, color: 'teal' },
          ] as const
        ).map(({ y, name, picometers, color }) => {
          const wavelength = 1.6 * picometers;
          return (
            <Group key={name} at={[22, y]}>
              <Wave
                from={[0, 0]}
                to={[306, 0]}
                amplitude={24}
                wavelength={wavelength}
                shift={30 / wavelength - 0.25}
                color={color}
              />
              <Dimension
                from={[30, -34]}
                to={[30 + wavelength, -34]}
                color={color}
                label={`${picometers.toFixed(0)} pm`}
                labelGap={10}
              />
              <Label at={[306, 40]} text={name} side="left" gap={0} color="foreground" />
            </Group>
          );
        })}
      </>
    ),
  },

  cloud: {
    description:
      'Hundreds of possible electron positions form a fuzzy cloud around the nucleus. Bohr’s first orbit, a dashed circle, runs through the cloud but does not contain it.',
    draw: () => {
      const bohrRadius = 42;
      const points = sampleGroundState(bohrRadius).filter(
        (point) => getDistance(CENTER, point) < 120,
      );
      return (
        <>
          <Dots points={points} radius={1.6} color="teal" opacity={0.8} />
          <Circle at={CENTER} radius={bohrRadius} color="foreground" dash="dashed" />
          <Line
            from={movePoint(CENTER, bohrRadius, 35)}
            to={movePoint(CENTER, 142, 35)}
            color="foreground"
            strokeWidth={1}
          />
          <Label
            at={movePoint(CENTER, 142, 35)}
            text="Bohr’s orbit"
            side="above"
            color="foreground"
          />
          <Charge at={CENTER} sign="+" radius={7} />
        </>
      );
    },
  },
};
