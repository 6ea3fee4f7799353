import {
  Animate,
  Arrow,
  Axes,
  CheckMark,
  Circle,
  createGrid,
  createPlot,
  createRange,
  CrossMark,
  Dimension,
  Dot,
  Dots,
  getLoopOpacity,
  getMidpoint,
  getPingPong,
  getProgress,
  Ground,
  Group,
  Label,
  Line,
  Lines,
  movePoint,
  Path,
  PlotArea,
  PlotCurve,
  PlotPoint,
  type Point,
  Polygon,
  Ray,
  Rect,
  type Scenes,
  Spring,
  Star,
} from '@/components/diagrams/kit';

/** Young's modulus in GPa. */
const MATERIALS = [
  { name: 'Steel', modulus: 200, color: 'teal' },
  { name: 'Copper', modulus: 120, color: 'coral' },
  { name: 'Aluminum', modulus: 70, color: 'blue' },
  { name: 'Bone', modulus: 15, color: 'link' },
] as const;

/** Both `strain` and the returned stress are relative to their values at the elastic limit. */
function getLoadingStress(strain: number): number {
  if (strain < 1) return strain;
  // A schematic ductile metal: the slope is continuous at the limit, and work hardening follows.
  const excessStrain = strain - 1;
  return 1 + 0.4 * (1 - Math.exp(-excessStrain / 0.4)) + 0.012 * excessStrain ** 2;
}

/** A rod of `sideCount` by `sideCount` atom chains, whose force arrows have a fixed total length. */
function CutRod({ x, sideCount, label }: { x: number; sideCount: number; label: string }) {
  const projectPoint = (across: number, depth: number): Point => [
    x + 40 * across + 22 * depth,
    166 - 20 * depth,
  ];
  const half = sideCount / 2;
  const face = [
    projectPoint(-half, -half),
    projectPoint(half, -half),
    projectPoint(half, half),
    projectPoint(-half, half),
  ];
  const createSide = (start: Point, end: Point) => [
    start,
    end,
    movePoint(end, 62, -90),
    movePoint(start, 62, -90),
  ];
  const offsets = createRange(0.5 - half, half - 0.5, sideCount);
  const chains = offsets.flatMap((across) => offsets.map((depth) => projectPoint(across, depth)));
  return (
    <>
      <Polygon points={createSide(face[0], face[1])} fill="brand" />
      <Polygon points={createSide(face[1], face[2])} fill="brand" opacity={0.6} />
      <Polygon points={face} tint="teal" color="teal" />
      {chains.map((at, index) => (
        <Arrow key={index} from={at} length={120 / chains.length} angle={90} color="blue" />
      ))}
      <Dots points={chains} color="blue" radius={4} />
      <Label
        at={getMidpoint(face[0], face[3])}
        text={label}
        side="above-left"
        gap={12}
        color="teal"
      />
    </>
  );
}

type StrainedRodProps = { y: number; lengthRatio: number; strain: number };

function StrainedRod({ y, lengthRatio, strain }: StrainedRodProps) {
  const sectionCount = 3 * lengthRatio;
  const length = 38 * sectionCount;
  const stretchedLength = length * (1 + strain);
  const coefficient = lengthRatio === 1 ? '' : lengthRatio;
  return (
    <Group at={[30, y]}>
      <Rect from={[0, -15]} to={[stretchedLength, 15]} fill="brand" />
      <Lines
        lines={createRange(0, stretchedLength, sectionCount + 1)
          .slice(1, -1)
          .map((x): Point[] => [
            [x, -14],
            [x, 14],
          ])}
        color="onBrand"
        opacity={0.6}
      />
      <Dimension
        from={[3, -15]}
        to={[length, -15]}
        offset={10}
        color="link"
        label={`$${coefficient}L_0$`}
      />
      <Dimension
        from={[length, 15]}
        to={[stretchedLength, 15]}
        offset={-10}
        color="yellow"
        label={`$${coefficient}\\Delta L$`}
      />
      <Arrow from={[stretchedLength, 0]} length={150 * strain} angle={0} color="blue" />
    </Group>
  );
}

export const materialsElasticityDiagrams: Scenes = {
  bonds: {
    description:
      'Three rows of atoms joined by springs are fixed to a wall. A growing force stretches every bond equally, and the rows shorten again as it eases.',
    animation: { duration: 4, staticPhase: 0.5 },
    draw: () => (
      <>
        <Ground from={[28, 48]} to={[28, 206]} />
        <Animate>
          {(phase) => {
            const load = 0.15 + 0.85 * getPingPong(phase);
            const spacing = 50 + 11 * load;
            const endX = 28 + 4 * spacing;
            return (
              <>
                {createGrid([28, 74], [endX - spacing, 180], 4, 3).map(([x, y], index) => (
                  <Spring
                    key={index}
                    from={[x, y]}
                    to={[x + spacing, y]}
                    turnCount={4}
                    radius={6}
                    color="muted"
                    strokeWidth={1.5}
                  />
                ))}
                <Dots
                  points={createGrid([28 + spacing, 74], [endX - spacing, 180], 3, 3)}
                  radius={10}
                />
                <Rect from={[endX - 5, 56]} to={[endX + 5, 198]} fill="brand" />
                <Arrow
                  from={[endX + 5, 127]}
                  length={54 * load}
                  angle={0}
                  color="blue"
                  label="$F$"
                  labelSide="above"
                  labelGap={12}
                />
                <Dimension
                  from={[228, 214]}
                  to={[endX, 214]}
                  color="yellow"
                  label="$\Delta L$"
                  labelSide="below"
                />
              </>
            );
          }}
        </Animate>
      </>
    ),
  },

  stress: {
    description:
      'Two rods are cut across. In the thin one, a single patch of area carries the whole force. In the thick one, four such patches carry a quarter each.',
    draw: () => (
      <>
        <CutRod x={82} sideCount={1} label="$A$" />
        <CutRod x={246} sideCount={2} label="$4A$" />
        <Label at={[82, 46]} text="$F$" side="above" color="blue" />
        <Label at={[250, 102]} text="$F/4$ each" color="blue" />
      </>
    ),
  },

  strain: {
    description:
      'A rod of three sections and a rod of six are pulled equally hard. Every section stretches alike, so the longer rod gains twice as much length.',
    animation: { duration: 4, staticPhase: 0.5 },
    draw: () => (
      <>
        <Ground from={[29, 30]} to={[29, 240]} />
        <Animate>
          {(phase) => {
            const strain = 0.02 + 0.18 * getPingPong(phase);
            return (
              <>
                <StrainedRod y={76} lengthRatio={1} strain={strain} />
                <StrainedRod y={194} lengthRatio={2} strain={strain} />
              </>
            );
          }}
        </Animate>
      </>
    ),
  },

  modulus: {
    description:
      'Stress against strain gives four straight lines. Steel is steepest at 200 gigapascals, then copper at 120, aluminum at 70 and bone at 15.',
    draw: () => {
      const plot = createPlot({ x: [0, 0.001], y: [0, 205], right: 240, bottom: 212 });
      return (
        <>
          <Axes
            plot={plot}
            xLabel="Strain"
            yLabel="Stress (MPa)"
            xTicks={[0.0005, 0.001]}
            yTicks={[100, 200]}
            hasGrid
          />
          {MATERIALS.map(({ name, modulus, color }) => {
            const end = plot.toCanvas(0.001, modulus);
            return (
              <Group key={name}>
                <Line from={plot.origin} to={end} color={color} strokeWidth={3} />
                <Label at={[254, end[1] - 12]} text={name} side="right" color={color} />
                <Label at={[254, end[1] + 4]} text={`${modulus} GPa`} side="right" size={12} />
              </Group>
            );
          })}
        </>
      );
    },
  },

  example: {
    description:
      'A lamp weighing 78.5 newtons hangs from a wire 2 meters long. A magnified view shows that the end of the wire has moved down by 1 millimeter.',
    draw: () => (
      <>
        <Ground from={[170, 28]} to={[40, 28]} />
        <Line from={[105, 28]} to={[105, 160]} color="muted" />
        <Dimension from={[80, 33]} to={[80, 156]} color="link" label="2.0 m" labelSide="left" />
        <Star at={[105, 198]} radius={11} />
        <Path at={[105, 160]} d="M-7 0H7V6Q40 12 44 38H-44Q-40 12 -7 6Z" fill="brand" />
        <Arrow
          from={[105, 214]}
          length={40}
          angle={-90}
          color="coral"
          label="78.5 N"
          labelAt={0.6}
          labelSide="right"
          labelGap={12}
        />
        <Circle at={[105, 154]} radius={10} color="outline" strokeWidth={1.2} />
        <Lines
          lines={[
            [
              [103, 144],
              [220, 63],
            ],
            [
              [107, 164],
              [238, 196],
            ],
          ]}
          strokeWidth={1}
          dash="dotted"
        />
        <Circle at={[256, 126]} radius={72} fill="canvas" color="outline" />
        <Rect from={[218, 70]} to={[252, 120]} fill="muted" cornerRadius={0} />
        <Rect from={[218, 120]} to={[252, 154]} fill="yellow" cornerRadius={0} />
        <Line from={[196, 120]} to={[316, 120]} dash="dashed" strokeWidth={1.2} />
        <Label at={[286, 106]} text="Before" />
        <Dimension
          from={[261, 120]}
          to={[261, 154]}
          color="yellow"
          label="1.0 mm"
          labelSide="right"
        />
      </>
    ),
  },

  diameter: {
    description:
      'A circle of diameter d is the true cross section. Beside it, a circle of radius d is twice as wide and has four times the area.',
    draw: () => (
      <>
        <Circle at={[76, 116]} radius={44} tint="teal" color="teal" />
        <Dimension from={[32, 116]} to={[120, 116]} color="foreground" label="$d$" />
        <Circle at={[240, 116]} radius={88} tint="coral" color="coral" />
        <Dimension from={[240, 116]} to={[328, 116]} color="foreground" label="$d$" />
        <Dot at={[240, 116]} />
        <CheckMark at={[42, 234]} />
        <Label at={[53, 234]} text="The wire" side="right" color="teal" />
        <CrossMark at={[184, 234]} />
        <Label at={[195, 234]} text="4 times the area" side="right" color="coral" />
      </>
    ),
  },

  yield: {
    description:
      'A point climbs a stress-strain graph, straight up to the elastic limit and then bending over. Unloaded, it comes down a parallel line and stops at a permanent strain.',
    animation: { duration: 6, staticPhase: 0.7 },
    draw: () => {
      const plot = createPlot({ x: [0, 5], y: [0, 1.6], left: 40 });
      const peakStrain = 4.6;
      const peakStress = getLoadingStress(peakStrain);
      const unloadedPoint = plot.toCanvas(peakStrain - peakStress, 0);
      return (
        <>
          <PlotArea plot={plot} getY={getLoadingStress} range={[0, 1]} color="teal" />
          <Axes plot={plot} xLabel="Strain" yLabel="Stress" />
          <PlotCurve plot={plot} getY={getLoadingStress} range={[0, 1]} color="teal" />
          <PlotCurve plot={plot} getY={getLoadingStress} range={[1, peakStrain]} color="coral" />
          <Ray
            points={[plot.toCanvas(peakStrain, peakStress), unloadedPoint]}
            color="link"
            dash="dashed"
          />
          <Label at={[240, 162]} text="Unloading" side="right" color="link" />
          <PlotPoint
            plot={plot}
            x={1}
            y={1}
            color="coral"
            label="Elastic limit"
            labelSide="right"
          />
          <Dimension
            from={plot.origin}
            to={unloadedPoint}
            offset={-12}
            color="yellow"
            label="Permanent stretch"
          />
          <Animate>
            {(phase) => {
              const strain = peakStrain * getProgress(phase, 0.05, 0.62);
              const recovery = peakStress * getProgress(phase, 0.65, 0.88);
              return (
                <Dot
                  at={plot.toCanvas(strain - recovery, getLoadingStress(strain) - recovery)}
                  radius={6}
                  opacity={getLoopOpacity(phase)}
                />
              );
            }}
          </Animate>
        </>
      );
    },
  },
};
