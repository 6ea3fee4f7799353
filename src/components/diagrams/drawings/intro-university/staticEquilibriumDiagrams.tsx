import {
  AngleArc,
  Animate,
  Arrow,
  Axes,
  Block,
  type ColorToken,
  createPlot,
  CurvedArrow,
  Dimension,
  Dot,
  getLoopOpacity,
  getMidpoint,
  getPingPong,
  getProgress,
  Ground,
  Group,
  interpolateNumber,
  Label,
  Line,
  Lines,
  movePoint,
  Person,
  Pivot,
  PlotCurve,
  PlotPoint,
  type Point,
  Rect,
  RightAngle,
  type Scenes,
  sinDegrees,
  Spring,
  tanDegrees,
} from '@/components/diagrams/kit';
import { SURFACE_GRAVITY } from '@/domain/labs/gravity';

/** The worked example, in kilograms and meters. */
const PAINTER_MASS = 70;
const PLANK_MASS = 20;
const TOTAL_MASS = PAINTER_MASS + PLANK_MASS;
const SPAN = 3;
const MIDSPAN = SPAN / 2;
const PAINTER_POSITION = 2;

const PLANK_Y = 124;
/** Arrow length per kilogram of weight. */
const FORCE_SCALE = 1.1;
/** The drawn compression of a spring per kilogram. */
const SPRING_COMPLIANCE = 0.3;

/** `position` is in meters from support A. */
const getPlankPoint = (position: number, offsetY = 0): Point => [
  79 + 64 * position,
  PLANK_Y + offsetY,
];
/** The share of the total mass that a support carries, in kilograms. */
const getLoadB = (position: number) => (PAINTER_MASS * position) / SPAN + PLANK_MASS / 2;
const getLoadA = (position: number) => TOTAL_MASS - getLoadB(position);

function Plank() {
  return <Rect from={getPlankPoint(-0.9, -10)} to={getPlankPoint(SPAN + 0.9)} fill="brand" />;
}

function Supports() {
  return [0, SPAN].map((position) => (
    <Pivot key={position} at={getPlankPoint(position)} height={28} fill="outline" />
  ));
}

type ReactionProps = { position: number; load: number; color: ColorToken; label?: string };

/** An upward force whose tip touches the base of the support at `position`. */
function Reaction({ position, load, color, label }: ReactionProps) {
  return (
    <Arrow
      from={getPlankPoint(position, 32 + FORCE_SCALE * load)}
      to={getPlankPoint(position, 32)}
      color={color}
      label={label}
      labelAt={0}
      labelSide="right"
      labelGap={11}
    />
  );
}

export const staticEquilibriumDiagrams: Scenes = {
  plank: {
    description:
      'A painter walks along a plank on two supports. The force from the nearer support grows as the other shrinks, and their sum stays the same.',
    animation: { duration: 8, staticPhase: 0.34 },
    draw: () => (
      <>
        <Supports />
        <Plank />
        <Animate>
          {(phase) => {
            const position = 0.3 + 2.4 * getPingPong(phase);
            return (
              <>
                <Person
                  at={getPlankPoint(position, -11)}
                  scale={1.5}
                  stride={0.7 * Math.sin(6 * position + 1)}
                  facing={phase < 0.5 ? 'right' : 'left'}
                />
                <Reaction position={0} load={getLoadA(position)} color="teal" label="$F_A$" />
                <Reaction position={SPAN} load={getLoadB(position)} color="blue" label="$F_B$" />
              </>
            );
          }}
        </Animate>
      </>
    ),
  },

  couple: {
    description:
      'Equal and opposite forces push on the two ends of a plank. Its center stays still, yet it spins faster and faster.',
    animation: { duration: 4, staticPhase: 0.3 },
    draw: () => (
      <Group at={[175, 135]}>
        <Rect from={[-104, -7]} to={[104, 7]} tint="link" />
        <Animate>
          {(phase) => (
            <Group angle={270 * phase ** 2} opacity={getLoopOpacity(phase)}>
              <Rect from={[-104, -7]} to={[104, 7]} fill="brand" />
              {[0, 180].map((angle) => (
                <Group key={angle} angle={angle}>
                  <Arrow
                    from={[92, -8]}
                    length={56}
                    angle={90}
                    color="blue"
                    label="$F$"
                    labelGap={5}
                  />
                  <CurvedArrow at={[0, 0]} radius={44} angles={[35, 135]} color="yellow" />
                </Group>
              ))}
            </Group>
          )}
        </Animate>
        <Dot at={[0, 0]} color="onBrand" />
      </Group>
    ),
  },

  pivot: {
    description:
      'A force diagram of the plank, with torques taken about support A. The plank’s weight acts at half the span, the painter’s at x and the force from support B at the full span L.',
    draw: () => (
      <>
        <Plank />
        <Arrow
          from={getPlankPoint(0, -10)}
          length={FORCE_SCALE * getLoadA(PAINTER_POSITION)}
          angle={90}
          color="teal"
          label="$F_A$"
        />
        <Arrow
          from={getPlankPoint(SPAN, -10)}
          length={FORCE_SCALE * getLoadB(PAINTER_POSITION)}
          angle={90}
          color="blue"
          label="$F_B$"
        />
        <Arrow
          from={getPlankPoint(PAINTER_POSITION, -11 - FORCE_SCALE * PAINTER_MASS)}
          to={getPlankPoint(PAINTER_POSITION, -11)}
          color="coral"
          label="$mg$"
          labelAt={0.1}
        />
        <Arrow
          from={getPlankPoint(MIDSPAN, -11 - FORCE_SCALE * PLANK_MASS)}
          to={getPlankPoint(MIDSPAN, -11)}
          color="link"
          label="$Mg$"
          labelAt={0}
          labelSide="above"
        />
        <Line
          from={getPlankPoint(0)}
          to={getPlankPoint(0, 122)}
          color="yellow"
          dash="dashed"
          strokeWidth={1.5}
        />
        <Dimension
          from={getPlankPoint(0, 38)}
          to={getPlankPoint(MIDSPAN, 38)}
          color="link"
          label="$L/2$"
          labelGap={5}
        />
        <Dimension
          from={getPlankPoint(0, 74)}
          to={getPlankPoint(PAINTER_POSITION, 74)}
          color="coral"
          label="$x$"
        />
        <Dimension
          from={getPlankPoint(0, 110)}
          to={getPlankPoint(SPAN, 110)}
          color="blue"
          label="$L$"
        />
        <Lines
          lines={[MIDSPAN, PAINTER_POSITION, SPAN].map((position, index) => [
            getPlankPoint(position, 3),
            getPlankPoint(position, 38 + 36 * index),
          ])}
          dash="dotted"
          strokeWidth={1.2}
        />
        <Dot at={getPlankPoint(0, -5)} radius={7} color="yellow" />
        <Label at={getPlankPoint(0, 18)} text="Pivot" side="left" color="yellow" />
      </>
    ),
  },

  example: {
    description:
      'The two support forces against the painter’s position are straight lines that cross at the middle. At 2 meters, support B gives 556 newtons and support A 327.',
    draw: () => {
      const plot = createPlot({ x: [0, SPAN], y: [0, 95], right: 290 });
      const loadA = getLoadA(PAINTER_POSITION);
      const loadB = getLoadB(PAINTER_POSITION);
      return (
        <>
          <Axes
            plot={plot}
            xLabel="Distance from A (m)"
            yLabel="Force (N)"
            xTicks={[0, 1, 2, 3]}
            yTicks={[loadA, loadB, TOTAL_MASS].map(
              (load) => [load, (SURFACE_GRAVITY.earth * load).toFixed(0)] as const,
            )}
          />
          <PlotCurve plot={plot} getY={() => TOTAL_MASS} color="coral" strokeWidth={2} />
          <Label
            at={plot.toCanvas(2.4, TOTAL_MASS)}
            text="Total weight"
            side="above"
            color="coral"
          />
          <PlotCurve plot={plot} getY={getLoadA} color="teal" />
          <PlotCurve plot={plot} getY={getLoadB} color="blue" />
          <PlotPoint plot={plot} x={PAINTER_POSITION} y={loadB} color="blue" hasGuides />
          <PlotPoint plot={plot} x={PAINTER_POSITION} y={loadA} color="teal" hasGuides />
          <Label at={plot.toCanvas(SPAN, getLoadA(SPAN))} text="$F_A$" side="right" color="teal" />
          <Label at={plot.toCanvas(SPAN, getLoadB(SPAN))} text="$F_B$" side="right" color="blue" />
        </>
      );
    },
  },

  tipping: {
    description:
      'The painter walks past support B. The force from support A shrinks to nothing, and at 0.43 meters beyond B the far end of the plank lifts.',
    animation: { duration: 5, staticPhase: 0.88 },
    draw: () => {
      const tippingPosition = SPAN * (1 + PLANK_MASS / (2 * PAINTER_MASS));
      return (
        <>
          <Supports />
          <Animate>
            {(phase) => {
              const position = interpolateNumber(1.8, tippingPosition, getProgress(phase, 0, 0.6));
              return (
                <Group opacity={getLoopOpacity(phase)}>
                  <Group
                    pivot={getPlankPoint(SPAN)}
                    angle={-12 * getProgress(phase, 0.6, 0.88) ** 2}
                  >
                    <Plank />
                    <Person
                      at={getPlankPoint(position, -11)}
                      scale={1.5}
                      stride={0.7 * Math.sin(6 * position)}
                    />
                  </Group>
                  <Reaction position={0} load={getLoadA(position)} color="teal" />
                  <Label
                    at={getPlankPoint(0.2, 46)}
                    text={phase < 0.6 ? '$F_A$' : '$F_A = 0$'}
                    side="right"
                    gap={0}
                    color="teal"
                  />
                  <Reaction position={SPAN} load={getLoadB(position)} color="blue" />
                  <Label
                    at={getPlankPoint(SPAN, 80)}
                    text="$F_B$"
                    side="right"
                    gap={11}
                    color="blue"
                  />
                </Group>
              );
            }}
          </Animate>
        </>
      );
    },
  },

  mistake: {
    description:
      'A cable holds a level boom with a sign at its tip. The cable’s lever arm runs from the hinge to meet the cable at a right angle, and is much shorter than the boom.',
    draw: () => {
      const hinge: Point = [44, 176];
      const [boomLength, cableAngle] = [250, 30];
      const cableDirection = 180 - cableAngle;
      const tip = movePoint(hinge, boomLength, 0);
      const anchor = movePoint(hinge, boomLength * tanDegrees(cableAngle), 90);
      const foot = movePoint(hinge, boomLength * sinDegrees(cableAngle), 90 - cableAngle);
      return (
        <>
          <Ground from={[44, 18]} to={[44, 252]} />
          <Line from={tip} to={anchor} color="muted" />
          <Line from={tip} to={[294, 212]} color="muted" />
          <Block at={[294, 228]} label="$m$" />
          <AngleArc at={tip} angles={[cableDirection, 180]} radius={58} label="$\theta$" />
          <Line from={hinge} to={tip} color="brand" strokeWidth={9} />
          <Arrow
            from={tip}
            length={110}
            angle={cableDirection}
            color="blue"
            label="$T$"
            labelAt={0.7}
            labelSide="above-right"
          />
          <Line from={hinge} to={foot} color="teal" strokeWidth={3} />
          <RightAngle at={foot} angle={240} color="teal" />
          <Label
            at={getMidpoint(hinge, foot)}
            text="$L\sin\theta$"
            side="right"
            gap={14}
            color="teal"
          />
          <Label at={[169, 196]} text="Length $L$, mass $M$" />
          <Dot at={hinge} radius={7} />
        </>
      );
    },
  },

  limits: {
    description:
      'A plank on three springy supports. As the base of the middle one rises slightly, it takes load from the outer two. Every one of these splits balances the plank.',
    animation: { duration: 5, staticPhase: 0.5 },
    draw: () => (
      <Animate>
        {(phase) => {
          const middleLoad = 26 + 30 * getPingPong(phase);
          const outerLoad = (TOTAL_MASS - middleLoad) / 2;
          // The two outer bases are fixed.
          const plankOffset = SPRING_COMPLIANCE * outerLoad - 24;
          const supports = [
            { position: 0, load: outerLoad, color: 'teal', label: '$F_A$' },
            { position: MIDSPAN, load: middleLoad, color: 'yellow', label: '$F_C$' },
            { position: SPAN, load: outerLoad, color: 'blue', label: '$F_B$' },
          ] as const;
          return (
            <>
              <Group at={[0, plankOffset]}>
                <Plank />
                <Block
                  at={getPlankPoint(MIDSPAN, -40)}
                  width={80}
                  height={58}
                  fill="link"
                  label="$m$"
                />
              </Group>
              {supports.map((support) => {
                const top = getPlankPoint(support.position, plankOffset);
                const base = movePoint(top, 48 - SPRING_COMPLIANCE * support.load, -90);
                return (
                  <Group key={support.label}>
                    <Spring from={top} to={base} turnCount={3} radius={11} />
                    <Rect
                      from={[base[0] - 18, base[1]]}
                      to={[base[0] + 18, PLANK_Y + 29]}
                      cornerRadius={2}
                      fill="outline"
                    />
                    <Reaction {...support} />
                  </Group>
                );
              })}
            </>
          );
        }}
      </Animate>
    ),
  },
};
