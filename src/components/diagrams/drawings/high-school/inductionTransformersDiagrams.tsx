import {
  AcSource,
  AngleArc,
  Animate,
  Arrow,
  Arrowhead,
  Axes,
  Bulb,
  Circle,
  clampNumber,
  Coil,
  type ColorToken,
  cosDegrees,
  createGrid,
  createPlot,
  createRange,
  createRing,
  CurvedArrow,
  Dimension,
  Dot,
  Dots,
  getLoopOpacity,
  getOscillation,
  getPingPong,
  getProgress,
  Group,
  IntoPage,
  Label,
  Line,
  Lines,
  Magnet,
  Meter,
  movePoint,
  OutOfPage,
  Path,
  PlotArea,
  PlotCurve,
  type Point,
  Polyline,
  Rect,
  type Scenes,
  sinDegrees,
  tanDegrees,
} from '@/components/diagrams/kit';

import { UniformField } from '../shared/UniformField';

/** A wire loop seen edge on; `angle` is the direction of its normal. */
function EdgeOnLoop({ at, radius, angle }: { at: Point; radius: number; angle: number }) {
  const ends = createRing(at, radius, 2, angle + 90);
  return (
    <>
      <Polyline points={ends} color="yellow" strokeWidth={4} />
      <Dots points={ends} color="yellow" radius={6} />
    </>
  );
}

const TURN_PITCH = 11;

type WindingProps = { x: number; leadX: number; turnCount: number; color: ColorToken };

function Winding({ x, leadX, turnCount, color }: WindingProps) {
  const halfHeight = (TURN_PITCH * turnCount) / 2;
  const side = Math.sign(leadX - x);
  const top = 130 - halfHeight;
  const bottom = 130 + halfHeight;
  const getTurnPath = (y: number) => `M${x + 20 * side} ${y}q${-20 * side} 7 ${-40 * side} 5`;
  const turnsPath = createRange(top, bottom - TURN_PITCH, turnCount)
    .map(getTurnPath)
    .join('');
  const leadsPath = `M${x + 20 * side} ${top}H${leadX}M${x + 19 * side} ${bottom}H${leadX}`;
  return (
    <>
      <Path d={turnsPath} color={color} strokeWidth={4} />
      <Path d={leadsPath} color={color} strokeWidth={2.5} />
    </>
  );
}

/** A current loop that runs `inset` inside the edges of a sheet. */
type Eddy = { inset: number; strokeWidth: number; cornerRadius: number; headSize: number };

const STRONG_EDDIES = [12, 30, 48].map((inset): Eddy => ({
  inset,
  strokeWidth: 5 - inset / 16,
  cornerRadius: 20,
  headSize: 12,
}));
const WEAK_EDDIES: Eddy[] = [{ inset: 7, strokeWidth: 1, cornerRadius: 9, headSize: 6 }];

type CoreSectionProps = { left: number; sheetCount: number; eddies: Eddy[]; label: string };

/** The flux out of the page grows, so the eddies run clockwise. */
function CoreSection({ left, sheetCount, eddies, label }: CoreSectionProps) {
  const width = 136 / sheetCount;
  return (
    <Group at={[left, 58]}>
      <Label at={[68, -22]} text={label} color="foreground" size={14} />
      {Array.from({ length: sheetCount }, (_, index) => (
        <Group key={index} at={[index * width, 0]}>
          <Rect
            from={[1, 0]}
            to={[width - 1, 146]}
            fill="canvas"
            color="outline"
            strokeWidth={1.2}
          />
          {eddies.map(({ inset, headSize, ...loop }) => (
            <Group key={inset}>
              <Rect
                from={[inset, inset]}
                to={[width - inset, 146 - inset]}
                color="coral"
                {...loop}
              />
              <Arrowhead at={[inset, 48 + inset / 3]} angle={90} color="coral" size={headSize} />
            </Group>
          ))}
          <OutOfPage at={[width / 2, 73]} radius={6} color="link" />
        </Group>
      ))}
    </Group>
  );
}

/** `velocity` runs from -1 to 1, and is positive toward the coil. */
function describeMagnetMotion(velocity: number): string {
  if (Math.abs(velocity) < 0.2) return 'Still';
  return velocity > 0 ? 'Moving in' : 'Moving out';
}

export const inductionTransformersDiagrams: Scenes = {
  magnet: {
    description:
      'A bar magnet moves toward a coil and away again. A meter needle swings one way, then the other, and passes zero whenever the magnet stops.',
    animation: { duration: 4, staticPhase: 0.32 },
    draw: () => {
      const pivot: Point = [248, 236];
      return (
        <>
          <Path d="M190 84H180V222H194M306 84H316V222H302" strokeWidth={2.5} />
          <Rect from={[194, 160]} to={[302, 250]} cornerRadius={12} fill="canvas" color="outline" />
          <Lines
            lines={createRange(45, 135, 7).map((angle) => [
              movePoint(pivot, 46, angle),
              movePoint(pivot, 53, angle),
            ])}
            strokeWidth={1.5}
          />
          <Label at={[248, 172]} text="0" size={12} />
          <Animate>
            {(phase) => {
              const x = 64 + 62 * getPingPong(phase);
              const velocity = getOscillation(phase);
              // The axial flux of a dipole is proportional to (1 + distance²)^(-3/2).
              const distance = (248 - x) / 140;
              const emf = (velocity * distance) / (1 + distance ** 2) ** 2.5;
              return (
                <>
                  <Magnet at={[x, 84]} width={92} />
                  <Arrow from={[x, 50]} to={[x + 48 * velocity, 50]} color="teal" />
                  <Line
                    from={pivot}
                    to={movePoint(pivot, 48, 90 - 230 * emf)}
                    color="yellow"
                    strokeWidth={3}
                  />
                  <Label
                    at={[92, 132]}
                    text={describeMagnetMotion(velocity)}
                    color="teal"
                    size={15}
                  />
                </>
              );
            }}
          </Animate>
          <Coil
            from={[190, 84]}
            to={[306, 84]}
            radius={48}
            turnCount={6}
            color="coral"
            strokeWidth={2.5}
          />
          <Dot at={pivot} radius={5} color="yellow" />
        </>
      );
    },
  },

  flux: {
    description:
      'A loop, seen edge on, tilts in a uniform field. The lines that pass through it are bright, and there are fewer of them as its normal turns away from the field.',
    animation: { duration: 7, staticPhase: 0.27 },
    draw: () => {
      const center: Point = [170, 135];
      const radius = 104;
      const ys = createRange(36, 234, 10);
      return (
        <>
          <UniformField
            from={[20, 36]}
            to={[308, 234]}
            lineCount={ys.length}
            strokeWidth={1.2}
            arrowsAt={[0.97]}
            opacity={0.4}
          />
          <Label at={[324, 135]} text="$B$" color="link" />
          <Animate>
            {(phase) => {
              const angle = 2 + 86 * getPingPong(phase);
              return (
                <>
                  {ys.map((y) => {
                    // A field line is highlighted up to the plane of the loop, if it threads the loop.
                    const offsetY = y - center[1];
                    const offsetX = clampNumber(offsetY * tanDegrees(angle), -radius, radius);
                    const clearance = radius * cosDegrees(angle) - Math.abs(offsetY);
                    return (
                      <Line
                        key={y}
                        from={[20, y]}
                        to={[center[0] + offsetX, y]}
                        color="link"
                        strokeWidth={3}
                        opacity={getProgress(clearance, 0, 2)}
                      />
                    );
                  })}
                  <AngleArc at={center} angles={[0, angle]} radius={44} color="teal" />
                  {angle > 28 && (
                    <Label
                      at={movePoint(center, 58, angle / 2)}
                      text="$\theta$"
                      color="teal"
                      backdrop="panel"
                    />
                  )}
                  <Arrow from={center} length={84} angle={angle} color="teal" dash="dashed" />
                  <Label
                    at={movePoint(center, 84, angle)}
                    side="right"
                    text="Normal"
                    color="teal"
                    backdrop="panel"
                  />
                  <EdgeOnLoop at={center} radius={radius} angle={angle} />
                </>
              );
            }}
          </Animate>
        </>
      );
    },
  },

  generator: {
    description:
      'A coil spins in a field. Its flux follows a cosine curve and its emf a sine curve, so the emf is greatest as the flux passes through zero.',
    animation: { duration: 6, staticPhase: 0.17 },
    draw: () => {
      const [fluxPlot, emfPlot] = [52, 178].map((top) =>
        createPlot({ x: [0, 360], y: [-1, 1], left: 146, right: 316, top, bottom: top + 70 }),
      );
      return (
        <>
          <UniformField
            from={[18, 87]}
            to={[122, 183]}
            lineCount={5}
            strokeWidth={1.2}
            arrowsAt={[0.95]}
          />
          <Circle at={[66, 135]} radius={40} dash="dotted" />
          <CurvedArrow at={[66, 135]} radius={68} angles={[60, 120]} color="teal" />
          <Axes plot={fluxPlot} yLabel="Flux" xLabel="$t$" />
          <Axes plot={emfPlot} yLabel="Emf" xLabel="$t$" />
          <PlotCurve plot={fluxPlot} getY={cosDegrees} />
          <PlotCurve plot={emfPlot} getY={sinDegrees} color="yellow" />
          <Animate>
            {(phase) => {
              const angle = 360 * phase;
              const markers = [
                fluxPlot.toCanvas(angle, cosDegrees(angle)),
                emfPlot.toCanvas(angle, sinDegrees(angle)),
              ];
              return (
                <>
                  <EdgeOnLoop at={[66, 135]} radius={40} angle={angle} />
                  <Dots points={markers} radius={5.5} color="foreground" />
                </>
              );
            }}
          </Animate>
        </>
      );
    },
  },

  rails: {
    description:
      'A rod slides right along two rails in a field into the page. Current flows up the rod and lights a bulb, and the magnetic force on the rod points left.',
    animation: { duration: 4, staticPhase: 0.5 },
    draw: () => (
      <>
        {createGrid([88, 32], [316, 238], 5, 4).map((at, index) => (
          <IntoPage key={index} at={at} radius={6} color="link" opacity={0.7} />
        ))}
        <Path d="M46 62H332M46 208H332" strokeWidth={3.5} />
        <Bulb from={[46, 62]} to={[46, 208]} brightness={0.8} />
        <Arrow
          from={[132, 62]}
          to={[96, 62]}
          color="yellow"
          label="$I$"
          labelAt={0.4}
          labelSide="above"
        />
        <Arrow from={[96, 208]} to={[132, 208]} color="yellow" />
        <Animate>
          {(phase) => {
            const x = 176 + 80 * phase;
            return (
              <Group opacity={getLoopOpacity(phase)}>
                <Rect from={[175, 62]} to={[x, 208]} cornerRadius={0} tint="link" />
                <Arrow from={[x, 135]} length={54} angle={0} color="teal" label="$v$" />
                <Arrow from={[x, 135]} length={54} angle={180} color="coral" label="Drag" />
                <Rect from={[x - 8, 50]} to={[x + 8, 220]} cornerRadius={8} fill="brand" />
                <Label at={[x, 176]} text="$I$" color="onBrand" size={15} />
                <Arrow from={[x, 160]} to={[x, 110]} color="onBrand" strokeWidth={2} />
              </Group>
            );
          }}
        </Animate>
      </>
    ),
  },

  transformer: {
    description:
      'An iron ring carries a primary coil of eight turns and a secondary of four. The flux in the ring keeps reversing, and it passes through both coils.',
    animation: { duration: 3, staticPhase: 0.17 },
    draw: () => (
      <>
        <Rect from={[88, 40]} to={[262, 220]} cornerRadius={16} fill="canvas" color="outline" />
        <Rect from={[124, 76]} to={[226, 184]} cornerRadius={6} fill="panel" color="outline" />
        <Rect
          from={[106, 58]}
          to={[244, 202]}
          cornerRadius={12}
          color="link"
          dash="dotted"
          strokeWidth={1.5}
        />
        <Winding x={106} leadX={38} turnCount={8} color="coral" />
        <Winding x={244} leadX={312} turnCount={4} color="yellow" />
        <AcSource from={[38, 86]} to={[38, 174]} color="coral" />
        <Meter from={[312, 108]} to={[312, 152]} symbol="V" color="yellow" />
        <Label at={[52, 66]} text="$V_p$" color="coral" />
        <Label at={[298, 88]} text="$V_s$" color="yellow" />
        <Label at={[175, 130]} text="Shared flux" color="link" />
        <Label at={[86, 242]} text="Primary: 8 turns" color="coral" />
        <Label at={[256, 242]} text="Secondary: 4 turns" color="yellow" />
        <Animate>
          {(phase) =>
            [1, -1].map((side) => {
              const halfLength = 40 * side * getOscillation(phase);
              return (
                <Arrow
                  key={side}
                  from={[175 - halfLength, 130 - 72 * side]}
                  to={[175 + halfLength, 130 - 72 * side]}
                  color="link"
                  strokeWidth={4.5}
                />
              );
            })
          }
        </Animate>
      </>
    ),
  },

  example: {
    description:
      'Power is drawn as the area of a rectangle. The primary is tall and narrow, 120 volts by 0.4 amperes. The secondary is low and wide, 24 volts by 2 amperes. Both are 48 watts.',
    draw: () => (
      <>
        {createRange(0, 4, 5).map((index) => (
          <Group key={index}>
            <Rect from={[74, 44 + 33 * index]} to={[105, 75 + 33 * index]} fill="coral" />
            <Rect from={[166 + 33 * index, 176]} to={[197 + 33 * index, 207]} fill="yellow" />
          </Group>
        ))}
        <Dimension from={[64, 207]} to={[64, 44]} label="120 V" color="coral" />
        <Dimension
          from={[74, 218]}
          to={[105, 218]}
          label="0.40 A"
          labelSide="below"
          color="coral"
        />
        <Dimension from={[157, 207]} to={[157, 176]} label="24 V" color="yellow" />
        <Dimension
          from={[166, 218]}
          to={[329, 218]}
          label="2.0 A"
          labelSide="below"
          color="yellow"
        />
        <Label at={[90, 28]} text="Primary" color="coral" />
        <Label at={[290, 160]} text="Secondary" color="yellow" />
        <CurvedArrow at={[124, 170]} radius={96} angles={[88, 6]} label="The same 48 W" />
      </>
    ),
  },

  mistake: {
    description:
      'With a battery on the primary, the flux rises, holds steady and later falls. The secondary emf has a brief pulse at each change and is zero between them.',
    draw: () => {
      const fluxPlot = createPlot({ x: [0, 10], y: [0, 1], left: 34, top: 56, bottom: 108 });
      const emfPlot = createPlot({ x: [0, 10], y: [-1, 1], left: 34, top: 162, bottom: 248 });
      const getRise = (time: number) => 1 - Math.exp(-3 * Math.max(time, 0));
      const getPulse = (time: number) => (time < 0 ? 0 : 1 - getRise(time));
      const getFlux = (time: number) => getRise(time - 1.5) - getRise(time - 7.5);
      return (
        <>
          <PlotArea plot={fluxPlot} getY={getFlux} sampleCount={201} />
          <Axes plot={fluxPlot} yLabel="Flux in the core" xLabel="$t$" />
          <Axes plot={emfPlot} yLabel="Secondary emf" xLabel="$t$" />
          <PlotCurve plot={fluxPlot} getY={getFlux} sampleCount={201} />
          <PlotCurve
            plot={emfPlot}
            getY={(time) => getPulse(time - 7.5) - getPulse(time - 1.5)}
            sampleCount={201}
            color="yellow"
          />
          <Label at={fluxPlot.toCanvas(4.8, 0.5)} text="Large but steady" color="foreground" />
          <Label at={emfPlot.toCanvas(4.8, 0)} side="above" text="Nothing" color="yellow" />
          <Label at={emfPlot.toCanvas(1.8, -0.85)} side="right" text="Switch on" />
          <Label at={emfPlot.toCanvas(7.7, 0.9)} side="right" text="Switch off" />
        </>
      );
    },
  },

  'eddy-currents': {
    description:
      'Two cores are cut across a growing flux. Strong currents swirl around the solid one. In the one made of thin sheets, only weak, narrow loops fit.',
    draw: () => (
      <>
        <CoreSection left={24} sheetCount={1} eddies={STRONG_EDDIES} label="Solid iron" />
        <CoreSection left={190} sheetCount={4} eddies={WEAK_EDDIES} label="Insulated sheets" />
        <Label at={[92, 230]} text="Strong eddies" color="coral" />
        <Label at={[258, 230]} text="Weak eddies" color="coral" />
      </>
    ),
  },
};
