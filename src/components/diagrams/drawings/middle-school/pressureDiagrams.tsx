import {
  Animate,
  Arrow,
  Ball,
  Block,
  Callout,
  Car,
  Circle,
  type ColorToken,
  Container,
  createRange,
  createRing,
  Dimension,
  Ellipse,
  getAngle,
  getEasedProgress,
  getLoopOpacity,
  getPingPong,
  Group,
  Label,
  Line,
  Lines,
  movePoint,
  Path,
  Person,
  type Point,
  Polygon,
  Rect,
  type Scenes,
} from '@/components/diagrams/kit';

/** In newtons. */
const PERSON_WEIGHT = 600;
const BRICK_WEIGHT = 20;

const FOOTPRINT =
  'M56 135C56 100 96 102 126 114C156 126 176 92 216 88C256 84 264 128 250 156C236 186 176 176 130 170C90 168 56 170 56 135Z';

const TOES = [
  { radius: 17, angle: 26 },
  { radius: 11, angle: -1 },
  { radius: 10, angle: -20 },
  { radius: 9, angle: -39 },
  { radius: 8, angle: -58 },
];

/** A square of side `size`, ruled into 10 by 10 cells. `at` is its top left corner. */
function HundredGrid({ at, size, color }: { at: Point; size: number; color: ColorToken }) {
  const lines = createRange(0, size, 11).flatMap((offset): Point[][] => [
    [
      [offset, 0],
      [offset, size],
    ],
    [
      [0, offset],
      [size, offset],
    ],
  ]);
  return (
    <Group at={at}>
      <Rect from={[0, 0]} to={[size, size]} cornerRadius={0} tint={color} color={color} />
      <Lines lines={lines} color={color} strokeWidth={1} opacity={0.5} />
    </Group>
  );
}

/** Sinks to a depth proportional to the pressure, and so inversely proportional to `soleWidth`. */
function SinkingPerson({ x, soleWidth, label }: { x: number; soleWidth: number; label: string }) {
  return (
    <Group at={[x, 166]}>
      <Label at={[0, 76]} text={label} color="teal" size={15} />
      <Animate>
        {(phase) => {
          const depth = (900 / soleWidth) * getEasedProgress(phase, 0.1, 0.5);
          return (
            <Group opacity={getLoopOpacity(phase)}>
              <Rect
                from={[-soleWidth / 2 - 3, -2]}
                to={[soleWidth / 2 + 3, depth]}
                cornerRadius={0}
                fill="panel"
              />
              <Person at={[0, depth - 4]} scale={2} stride={0.4} />
              <Line
                from={[-soleWidth / 2, depth - 3]}
                to={[soleWidth / 2, depth - 3]}
                color="teal"
                strokeWidth={6}
              />
              <Arrow
                from={[38, depth - 104]}
                length={56}
                angle={-90}
                color="coral"
                label="$F$"
                labelAt={0.4}
              />
            </Group>
          );
        }}
      </Animate>
    </Group>
  );
}

/** PERSON_WEIGHT shared among two rows of one-square-meter tiles, in oblique projection. */
function LoadedTiles({ x, columnCount }: { x: number; columnCount: number }) {
  const halfWidth = 22 * (columnCount - 1);
  const rowCenters: Point[] = [
    [10, 156],
    [-10, 188],
  ];
  const centers = rowCenters.flatMap((rowCenter) =>
    createRange(-halfWidth, halfWidth, columnCount).map((offset) =>
      movePoint(rowCenter, offset, 0),
    ),
  );
  const area = centers.length;
  const pressure = PERSON_WEIGHT / area;
  return (
    <Group at={[x, 0]}>
      <Label at={[0, 28]} text={`${PERSON_WEIGHT} N in all`} color="coral" size={15} />
      {centers.map((center, index) => (
        <Group key={index} at={center}>
          <Path d="M-32 16H12L32 -16H-12Z" tint="teal" color="teal" strokeWidth={1.5} />
          <Arrow from={[0, -pressure / 3]} to={[0, 0]} color="blue" />
        </Group>
      ))}
      <Label at={[-10, 223]} text={`${area} m²`} color="teal" size={15} />
      <Label at={[-10, 246]} text={`${pressure} N on each`} color="blue" />
    </Group>
  );
}

export const pressureDiagrams: Scenes = {
  snow: {
    description:
      'Two people of equal weight stand on deep snow. The one in boots sinks to the knees. The one on wide snowshoes stays near the top.',
    animation: { duration: 4, staticPhase: 0.7 },
    draw: () => (
      <>
        <Rect
          from={[16, 166]}
          to={[334, 224]}
          cornerRadius={10}
          fill="onBrand"
          color="outline"
          strokeWidth={1}
        />
        <SinkingPerson x={88} soleWidth={28} label="Boots" />
        <SinkingPerson x={244} soleWidth={90} label="Snowshoes" />
      </>
    ),
  },

  'shared-force': {
    description:
      'A force of 600 newtons is shared over six floor squares, giving each a short arrow, and over two squares, giving each an arrow three times as long.',
    draw: () => (
      <>
        <LoadedTiles x={100} columnCount={3} />
        <LoadedTiles x={276} columnCount={1} />
      </>
    ),
  },

  brick: {
    description:
      'A 20 newton brick lies flat on foam and barely dents it. Standing on its small end, the same brick makes a dent four times as deep.',
    draw: () => (
      <>
        <Rect from={[16, 160]} to={[334, 226]} cornerRadius={12} fill="muted" opacity={0.3} />
        {[
          { x: 110, width: 148, height: 37, area: 0.02 },
          { x: 270, width: 37, height: 148, area: 0.005 },
        ].map(({ x, width, height, area }) => {
          const pressure = BRICK_WEIGHT / area;
          const depth = pressure / 140;
          const edge = width / 2;
          return (
            <Group key={x} at={[x, 160]}>
              <Path
                d={`M${-edge - 14} -1Q${-edge} -1 ${-edge} ${depth - 3}H${edge}Q${edge} -1 ${edge + 14} -1Z`}
                fill="panel"
              />
              <Block
                at={[0, depth - height / 2]}
                width={width}
                height={height}
                fill="coral"
                label="20 N"
              />
              <Line from={[3 - edge, depth]} to={[edge - 3, depth]} color="teal" strokeWidth={4} />
              <Label at={[0, depth + 18]} text={`${area} m²`} color="foreground" />
              <Label at={[0, 85]} text={`${pressure} Pa`} color="blue" size={16} />
            </Group>
          );
        })}
      </>
    ),
  },

  mistake: {
    description:
      'A square meter is ruled into 100 tiles. One tile is magnified to show that it alone holds 100 square centimeters.',
    draw: () => (
      <>
        <HundredGrid at={[22, 54]} size={170} color="teal" />
        <Dimension from={[22, 54]} to={[192, 54]} offset={11} label="1 m = 100 cm" color="teal" />
        <Polygon
          points={[
            [192, 122],
            [232, 82],
            [232, 182],
            [192, 139],
          ]}
          tint="yellow"
          opacity={0.5}
        />
        <Rect from={[175, 122]} to={[192, 139]} cornerRadius={0} fill="yellow" />
        <HundredGrid at={[232, 82]} size={100} color="yellow" />
        <Dimension from={[232, 82]} to={[332, 82]} offset={11} label="10 cm" color="yellow" />
        <Label at={[107, 244]} text="10 000 cm²" color="teal" size={15} />
        <Label at={[282, 202]} text="100 cm²" color="yellow" size={15} />
      </>
    ),
  },

  depth: {
    description:
      'A ball is lowered through deep water. Arrows press on it from every side, and they grow longer as it goes deeper.',
    animation: { duration: 6, staticPhase: 0.45 },
    draw: () => {
      const surfaceY = 32;
      return (
        <>
          <Container from={[30, 20]} to={[320, 254]} level={0.95} />
          <Animate>
            {(phase) => {
              const center: Point = [196, 86 + 92 * getPingPong(phase)];
              return (
                <>
                  <Dimension
                    from={[84, surfaceY]}
                    to={[84, center[1]]}
                    color="yellow"
                    label="$h$"
                    labelSide="left"
                  />
                  <Ball at={center} radius={22} color="brand" />
                  {createRing(center, 25, 8).map((tip, index) => (
                    <Arrow
                      key={index}
                      from={movePoint(tip, 0.25 * (tip[1] - surfaceY), getAngle(center, tip))}
                      to={tip}
                      color="coral"
                    />
                  ))}
                </>
              );
            }}
          </Animate>
        </>
      );
    },
  },

  hydraulic: {
    description:
      'A small force pushes a narrow piston a long way down. The liquid raises a wide piston, with a car on it, a short way.',
    animation: { duration: 5, staticPhase: 0.3 },
    draw: () => (
      <>
        <Animate>
          {(phase) => {
            // The piston widths are 36 and 144, so forces and strokes are in the ratio 4.
            const stroke = 72 * getPingPong(phase);
            const [inputY, outputY] = [104 + stroke, 116 - stroke / 4];
            return (
              <>
                <Polygon
                  points={[
                    [56, inputY],
                    [92, inputY],
                    [92, 214],
                    [156, 214],
                    [156, outputY],
                    [300, outputY],
                    [300, 246],
                    [56, 246],
                  ]}
                  fill="blue"
                  opacity={0.3}
                />
                <Rect from={[57, inputY - 10]} to={[91, inputY]} cornerRadius={2} fill="teal" />
                <Rect from={[157, outputY - 10]} to={[299, outputY]} cornerRadius={2} fill="teal" />
                <Label at={[54, inputY - 5]} text="$A_1$" side="left" color="teal" />
                <Label at={[302, outputY - 5]} text="$A_2$" side="right" color="teal" />
                <Arrow
                  from={[74, inputY - 36]}
                  length={24}
                  angle={-90}
                  color="coral"
                  label="$F_1$"
                  labelAt={0.3}
                  labelGap={26}
                />
                <Arrow
                  from={[228, outputY + 98]}
                  length={96}
                  angle={90}
                  color="coral"
                  label="$F_2$"
                  labelAt={0.5}
                  labelSide="right"
                />
                <Car at={[228, outputY - 10]} scale={1.8} />
              </>
            );
          }}
        </Animate>
        <Path d="M56 80V246H300V80M92 80V214H156V80" color="muted" strokeWidth={2.5} />
      </>
    ),
  },

  limits: {
    description:
      'A pressure map of a footprint. The heel and the ball of the foot press hardest, and the arch presses very little.',
    draw: () => (
      <>
        <Path d={FOOTPRINT} tint="teal" color="teal" />
        {TOES.map(({ radius, angle }) => (
          <Circle
            key={angle}
            at={movePoint([212, 128], 62 + radius / 2, angle)}
            radius={radius}
            tint="teal"
            color="teal"
          />
        ))}
        {[1, 0.7, 0.4].map((scale) => (
          <Group key={scale}>
            <Ellipse
              at={[91, 136]}
              radiusX={28 * scale}
              radiusY={23 * scale}
              fill="coral"
              opacity={0.4}
            />
            <Ellipse
              at={[220, 130]}
              radiusX={25 * scale}
              radiusY={33 * scale}
              fill="coral"
              opacity={0.28}
            />
          </Group>
        ))}
        <Callout from={[91, 218]} to={[91, 140]} label="Heel: highest" color="coral" />
        <Callout from={[220, 218]} to={[220, 136]} label="Ball: high" color="coral" />
        <Callout from={[150, 54]} to={[150, 128]} label="Arch: low" color="teal" />
      </>
    ),
  },
};
