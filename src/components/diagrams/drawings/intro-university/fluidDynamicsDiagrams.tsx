import {
  Animate,
  Arrow,
  type ColorToken,
  createGrid,
  createPlot,
  createRange,
  Curve,
  Dimension,
  Dot,
  Dots,
  getEasedProgress,
  getLoopOpacity,
  getProgress,
  Group,
  interpolateNumber,
  type Interval,
  Label,
  Line,
  Lines,
  movePoint,
  PlotArea,
  PlotCurve,
  type Point,
  Polygon,
  Ray,
  Rect,
  samplePoints,
  type Scenes,
  wrapPhase,
} from '@/components/diagrams/kit';

type PipeShape = { getCenterY: (x: number) => number; getRadius: (x: number) => number };

const PIPE_RANGE: Interval = [20, 330];
const HOSE_RADIUS = 13;

/** `offset` runs from -1 at the upper wall to 1 at the lower wall. */
const getPipePoint = (shape: PipeShape, x: number, offset: number): Point => [
  x,
  shape.getCenterY(x) + offset * shape.getRadius(x),
];

const sampleWalls = (shape: PipeShape, range: Interval) =>
  [-1, 1].map((offset) => samplePoints((x) => getPipePoint(shape, x, offset), range, 61));

const createVenturi = (centerY: number, throatRadius: number): PipeShape => ({
  getCenterY: () => centerY,
  getRadius: (x) =>
    interpolateNumber(
      40,
      throatRadius,
      getEasedProgress(x, 88, 164) - getEasedProgress(x, 216, 300),
    ),
});

/** ½ρv², relative to its value at the inlet. The speed is inversely proportional to the area. */
const getDynamicPressure = ({ getRadius }: PipeShape, x: number) =>
  (getRadius(PIPE_RANGE[0]) / getRadius(x)) ** 4;

/** Maps a fraction of the transit time to x. In steady flow, equal times sweep equal volumes. */
function createTrajectory({ getRadius }: PipeShape): (fraction: number) => number {
  const [start, end] = PIPE_RANGE;
  // volumes[index] is proportional to the volume upstream of x = start + index.
  const volumes = [0];
  for (let x = start; x < end; x++) volumes.push(volumes[volumes.length - 1] + getRadius(x) ** 2);
  return (fraction) => {
    const volume = fraction * volumes[volumes.length - 1];
    const index = Math.max(
      1,
      volumes.findIndex((value) => value >= volume),
    );
    return start + index - 1 + getProgress(volume, volumes[index - 1], volumes[index]);
  };
}

type FluidSegmentProps = { shape: PipeShape; range: Interval; color: ColorToken; opacity?: number };

function FluidSegment({ shape, range, color, opacity }: FluidSegmentProps) {
  const [upperWall, lowerWall] = sampleWalls(shape, range);
  return <Polygon points={[...upperWall, ...lowerWall.reverse()]} fill={color} opacity={opacity} />;
}

function Pipe({ shape, range = PIPE_RANGE }: { shape: PipeShape; range?: Interval }) {
  return (
    <>
      <FluidSegment shape={shape} range={range} color="blue" opacity={0.14} />
      <Lines lines={sampleWalls(shape, range)} color="muted" strokeWidth={2.5} />
    </>
  );
}

/** The jet's horizontal speed is inversely proportional to the outlet area. */
function Hose({ y, outletRadius }: { y: number; outletRadius: number }) {
  const shape: PipeShape = {
    getCenterY: () => y,
    getRadius: (x) => interpolateNumber(HOSE_RADIUS, outletRadius, getEasedProgress(x, 54, 90)),
  };
  const reach = 36 * (HOSE_RADIUS / outletRadius) ** 2;
  const getJetPoint = (time: number): Point => [90 + reach * time, y + 62 * time ** 2];
  return (
    <>
      <Curve getPoint={getJetPoint} color="blue" strokeWidth={1.5 * outletRadius} opacity={0.25} />
      <Pipe shape={shape} range={[20, 90]} />
      <Animate>
        {(phase) => (
          <Dots
            points={createRange(0, 0.9, 10).map((time) => getJetPoint(wrapPhase(time + phase)))}
            color="blue"
          />
        )}
      </Animate>
      <Arrow from={[90, y - 24]} length={0.55 * reach} angle={0} color="teal" label="$v$" />
    </>
  );
}

function Standpipe({ shape, x, surfaceY }: { shape: PipeShape; x: number; surfaceY: number }) {
  const wallY = getPipePoint(shape, x, -1)[1];
  return (
    <Group at={[x, 0]}>
      <Rect from={[-9, surfaceY]} to={[9, wallY + 2]} fill="blue" cornerRadius={0} />
      <Lines
        lines={[-9, 9].map((wallX): Point[] => [
          [wallX, 24],
          [wallX, wallY],
        ])}
        color="muted"
        strokeWidth={2.5}
      />
    </Group>
  );
}

/**
 * A point of the dye thread at `offset`, displaced by a large and a small eddy that grow
 * downstream.
 */
function getTurbulentPoint(x: number, offset: number, phase: number): Point {
  const amplitude = getEasedProgress(x, 50, 230);
  const center: Point = [x, 208 + offset * (16 - 10 * amplitude)];
  const largeEddyAngle = (3.4 + 0.7 * offset) * x - 2 * 360 * phase;
  const smallEddyAngle = (offset - 10) * x + 5 * 360 * phase;
  const smallEddyCenter = movePoint(center, 16 * amplitude, largeEddyAngle);
  return movePoint(smallEddyCenter, 10 * amplitude, smallEddyAngle);
}

export const fluidDynamicsDiagrams: Scenes = {
  hose: {
    description:
      'Two hoses carry the same flow. Water from the open one falls close by, while water from the one with a narrow nozzle flies six times as far.',
    animation: { duration: 2, staticPhase: 0.05 },
    draw: () => (
      <>
        <Hose y={54} outletRadius={HOSE_RADIUS} />
        <Hose y={180} outletRadius={0.4 * HOSE_RADIUS} />
        <Label at={[50, 86]} text="Open" />
        <Label at={[50, 212]} text="Nozzle" />
        <Label at={[248, 76]} text="Same flow rate $Q$" color="foreground" size={14} />
      </>
    ),
  },

  continuity: {
    description:
      'A marked slice of water moves slowly along a wide pipe. Where the radius halves, the slice becomes four times as long and moves four times as fast.',
    animation: { duration: 6, staticPhase: 0.94 },
    draw: () => {
      const shape: PipeShape = {
        getCenterY: () => 138,
        getRadius: (x) => 64 - 32 * getEasedProgress(x, 112, 196),
      };
      const getX = createTrajectory(shape);
      return (
        <>
          <Pipe shape={shape} />
          <FluidSegment shape={shape} range={[getX(0.2), getX(0.3)]} color="link" opacity={0.25} />
          <Animate>
            {(phase) => (
              <>
                <FluidSegment
                  shape={shape}
                  range={[getX(0.9 * phase), getX(0.9 * phase + 0.1)]}
                  color="link"
                  opacity={0.6 * getLoopOpacity(phase)}
                />
                <Dots
                  points={createGrid([0, -0.72], [0.9, 0.72], 10, 4).map(([time, offset]) =>
                    getPipePoint(shape, getX(wrapPhase(time + 0.9 * phase)), offset),
                  )}
                  color="blue"
                />
              </>
            )}
          </Animate>
          <Arrow from={[48, 52]} length={24} angle={0} color="teal" label="$v_1$" />
          <Arrow from={[204, 82]} length={96} angle={0} color="teal" label="$v_2$" />
          <Label at={[64, 224]} text="$A_1$" color="link" />
          <Label at={[262, 194]} text="$A_2 = A_1/4$" color="link" />
        </>
      );
    },
  },

  work: {
    description:
      'A tube rises and narrows. Pressure pushes a short, wide slice in at the bottom, while a longer, thinner slice of equal volume leaves against the pressure at the top.',
    draw: () => {
      const shape: PipeShape = {
        getCenterY: (x) => 186 - 98 * getEasedProgress(x, 108, 238),
        getRadius: (x) => 36 - 12 * getEasedProgress(x, 150, 238),
      };
      return (
        <>
          <Pipe shape={shape} />
          <FluidSegment shape={shape} range={[84, 104]} color="brand" />
          <FluidSegment shape={shape} range={[240, 285]} color="brand" />
          <Arrow
            from={[24, 196]}
            to={[83, 196]}
            color="blue"
            label="$P_1A_1$"
            labelAt={0.45}
            labelGap={11}
          />
          <Arrow from={[308, 88]} to={[286, 88]} color="blue" />
          <Label at={[308, 48]} text="$P_2A_2$" color="blue" />
          <Arrow from={[84, 134]} length={20} angle={0} color="teal" label="$v_1$" labelAt={0.5} />
          <Arrow from={[228, 48]} length={45} angle={0} color="teal" label="$v_2$" labelAt={0.5} />
          <Dimension from={[84, 232]} to={[104, 232]} label="$dx_1$" labelSide="below" />
          <Dimension from={[240, 122]} to={[285, 122]} label="$dx_2$" labelSide="below" />
          <Line from={[106, 186]} to={[326, 186]} dash="dotted" strokeWidth={1.2} />
          <Dimension from={[322, 88]} to={[322, 186]} color="coral" />
          <Label at={[322, 168]} text="$h_2 - h_1$" side="left" color="coral" />
        </>
      );
    },
  },

  energy: {
    description:
      'A pipe first climbs and then narrows. Below it, three stacked bands keep a constant total: pressure gives way first to potential energy and then to kinetic energy.',
    draw: () => {
      const shape: PipeShape = {
        getCenterY: (x) => 78 - 36 * getEasedProgress(x, 70, 160),
        getRadius: (x) => 21 - 7 * getEasedProgress(x, 200, 254),
      };
      const plot = createPlot({
        x: PIPE_RANGE,
        y: [0, 1],
        left: 20,
        right: 330,
        top: 120,
        bottom: 248,
      });
      const getPotentialEnergy = (x: number) => (88 - shape.getCenterY(x)) / 150;
      const getMechanicalEnergy = (x: number) =>
        getPotentialEnergy(x) + 0.08 * getDynamicPressure(shape, x);
      return (
        <>
          <Pipe shape={shape} />
          <Ray
            points={samplePoints((x) => getPipePoint(shape, x, 0), PIPE_RANGE)}
            arrowsAt={[0.12, 0.5, 0.9]}
            color="teal"
            strokeWidth={1.5}
          />
          <PlotArea plot={plot} getY={getPotentialEnergy} color="coral" />
          <PlotArea
            plot={plot}
            getY={getMechanicalEnergy}
            getBaseY={getPotentialEnergy}
            color="teal"
          />
          <PlotArea plot={plot} getY={() => 1} getBaseY={getMechanicalEnergy} color="blue" />
          <PlotCurve plot={plot} getY={getPotentialEnergy} color="coral" />
          <PlotCurve plot={plot} getY={getMechanicalEnergy} color="teal" />
          <PlotCurve plot={plot} getY={() => 1} color="blue" />
          <Label at={[80, 166]} text="$P$" color="blue" />
          <Label at={[288, 184]} text="$\tfrac12\rho v^2$" color="teal" />
          <Label at={[200, 229]} text="$\rho gh$" color="coral" />
          <Label at={[336, 106]} text="Constant total" side="left" />
        </>
      );
    },
  },

  example: {
    description:
      'Water speeds up from 0.5 to 2 meters per second in the throat of a pipe. It stands 19 centimeters lower in an upright tube on the throat than in one on the wide part.',
    draw: () => {
      const shape = createVenturi(208, 20);
      return (
        <>
          <Pipe shape={shape} />
          <Standpipe shape={shape} x={58} surfaceY={48} />
          <Standpipe shape={shape} x={190} surfaceY={128} />
          <Line from={[70, 48]} to={[216, 48]} dash="dashed" strokeWidth={1.2} />
          <Dimension
            from={[216, 48]}
            to={[216, 128]}
            color="yellow"
            label="19 cm"
            labelSide="right"
          />
          <Arrow from={[48, 208]} length={19} angle={0} color="teal" />
          <Label at={[62, 228]} text="0.50 m/s" color="teal" />
          <Arrow from={[152, 208]} length={76} angle={0} color="teal" label="2.0 m/s" />
        </>
      );
    },
  },

  parcel: {
    description:
      'A parcel of water accelerates into a throat and decelerates out of it. A graph below shows the pressure falling to its lowest in the throat, then recovering.',
    animation: { duration: 6, staticPhase: 0.445 },
    draw: () => {
      const shape = createVenturi(68, 26);
      const getX = createTrajectory(shape);
      const plot = createPlot({
        x: PIPE_RANGE,
        y: [0, 6],
        left: 20,
        right: 330,
        top: 152,
        bottom: 248,
      });
      const getPressure = (x: number) => 7 - getDynamicPressure(shape, x);
      return (
        <>
          <Pipe shape={shape} />
          <PlotArea plot={plot} getY={getPressure} color="blue" />
          <Curve
            getPoint={(x) => plot.toCanvas(x, getPressure(x))}
            range={PIPE_RANGE}
            color="blue"
            strokeWidth={3}
          />
          <Label at={[62, 202]} text="High $P$" color="foreground" />
          <Label at={[190, 237]} text="Low $P$" color="foreground" />
          <Label at={[294, 202]} text="High $P$" color="foreground" />
          <Animate>
            {(phase) => {
              const x = getX(phase);
              const acceleration = 230 * (getPressure(x - 1) - getPressure(x + 1));
              const graphPoint = plot.toCanvas(x, getPressure(x));
              return (
                <Group opacity={getLoopOpacity(phase)}>
                  <Line from={[x, 68]} to={graphPoint} dash="dotted" strokeWidth={1.5} />
                  <Dot at={graphPoint} radius={5} color="link" />
                  <Arrow from={[x, 68]} to={[x + acceleration, 68]} color="yellow" />
                  <Dot at={[x, 68]} radius={10} color="link" />
                </Group>
              );
            }}
          </Animate>
          <Label at={[126, 16]} text="Speeds up" color="yellow" />
          <Label at={[254, 16]} text="Slows down" color="yellow" />
        </>
      );
    },
  },

  viscosity: {
    description:
      'Velocity arrows across a pipe form a parabola: zero at the walls and greatest on the axis. A straight line of markers is drawn out into the same shape.',
    animation: { duration: 4, staticPhase: 0.8 },
    draw: () => {
      const shape: PipeShape = { getCenterY: () => 132, getRadius: () => 76 };
      const getProfilePoint = (startX: number, distance: number, offset: number) =>
        getPipePoint(shape, startX + distance * (1 - offset ** 2), offset);
      return (
        <>
          <Pipe shape={shape} />
          <Curve
            getPoint={(offset) => getProfilePoint(40, 104, offset)}
            range={[-1, 1]}
            color="teal"
            strokeWidth={1.5}
          />
          {createRange(-0.75, 0.75, 7).map((offset) => (
            <Arrow
              key={offset}
              from={getPipePoint(shape, 40, offset)}
              to={getProfilePoint(40, 104, offset)}
              color="teal"
              strokeWidth={2}
            />
          ))}
          <Animate>
            {(phase) => (
              <Dots
                points={createRange(-1, 1, 17).map((offset) =>
                  getProfilePoint(164, 124 * phase, offset),
                )}
                radius={3.5}
                opacity={getLoopOpacity(phase)}
              />
            )}
          </Animate>
          <Dimension
            from={[306, 132]}
            to={[306, 59]}
            color="yellow"
            label="$r$"
            labelSide="right"
          />
          <Label at={[14, 36]} text="$P + \Delta P$" side="right" color="blue" />
          <Label at={[336, 36]} text="$P$" side="left" color="blue" />
          <Dimension from={[20, 226]} to={[330, 226]} label="$L$" labelSide="below" />
        </>
      );
    },
  },

  turbulence: {
    description:
      'In a slow pipe, three threads of dye stay straight. In a fast one, they start to waver and then tangle across the whole pipe.',
    animation: { duration: 4, staticPhase: 0.3 },
    draw: () => (
      <>
        {[
          { name: 'Laminar', y: 82, speed: 20 },
          { name: 'Turbulent', y: 208, speed: 110 },
        ].map(({ name, y, speed }) => (
          <Group key={name}>
            <Pipe shape={{ getCenterY: () => y, getRadius: () => 36 }} />
            <Arrow from={[22, y - 52]} length={speed} angle={0} color="teal" label="$v$" />
            <Label at={[336, y - 52]} text={name} side="left" color="foreground" />
          </Group>
        ))}
        <Lines
          lines={[66, 82, 98].map((y): Point[] => [
            [24, y],
            [326, y],
          ])}
          color="link"
        />
        <Animate>
          {(phase) => (
            <Lines
              color="link"
              lines={[-1, 0, 1].map((offset) =>
                samplePoints((x) => getTurbulentPoint(x, offset, phase), [24, 306], 121),
              )}
            />
          )}
        </Animate>
      </>
    ),
  },
};
