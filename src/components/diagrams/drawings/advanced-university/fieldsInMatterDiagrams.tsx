import {
  Animate,
  Arrow,
  Axes,
  Battery,
  Charge,
  Circle,
  createGrid,
  createPlot,
  createRange,
  CurvedArrow,
  Dot,
  Dots,
  Ellipse,
  getCosineOscillation,
  getOscillation,
  getPingPong,
  Group,
  type Interval,
  Label,
  Line,
  Lines,
  movePoint,
  OutOfPage,
  PlotCurve,
  type Point,
  Polygon,
  Ray,
  Rect,
  samplePoints,
  type Scenes,
  Wire,
} from '@/components/diagrams/kit';

const DIELECTRIC_CONSTANT = 3;

type FilledCapacitorProps = {
  plateXs?: Interval;
  slabXs?: Interval;
  ys: Interval;
  chargeCount: number;
};

/** One in every DIELECTRIC_CONSTANT field lines crosses the slab. The others end on its bound charge. */
function FilledCapacitor({
  plateXs = [34, 316],
  slabXs = [116, 234],
  ys: [top, bottom],
  chargeCount,
}: FilledCapacitorProps) {
  const margin = (bottom - top) / (2 * chargeCount);
  const rowYs = createRange(top + margin, bottom - margin, chargeCount);
  return (
    <>
      <Rect
        from={[slabXs[0] - 9, top]}
        to={[slabXs[1] + 9, bottom]}
        tint="link"
        color="link"
        strokeWidth={1}
      />
      {rowYs.map((y, index) => (
        <Group key={y} at={[0, y]}>
          {index % DIELECTRIC_CONSTANT === 1 ? (
            <Ray points={plateXs.map((x): Point => [x, 0])} />
          ) : (
            <>
              <Lines
                lines={[0, 1].map((side): Point[] => [
                  [plateXs[side], 0],
                  [slabXs[side], 0],
                ])}
                color="yellow"
              />
              <Charge at={[slabXs[0], 0]} sign="-" radius={7} color="link" />
              <Charge at={[slabXs[1], 0]} sign="+" radius={7} color="link" />
            </>
          )}
        </Group>
      ))}
      {plateXs.map((x, index) => (
        <Group key={x}>
          <Rect
            from={[x - 9, top - 2]}
            to={[x + 9, bottom + 2]}
            fill="canvas"
            color="outline"
            strokeWidth={1.5}
          />
          {rowYs.map((y) => (
            <Charge key={y} at={[x, y]} sign={index === 0 ? '+' : '-'} radius={7} />
          ))}
        </Group>
      ))}
    </>
  );
}

export const fieldsInMatterDiagrams: Scenes = {
  atom: {
    description:
      'As a field pointing right grows, an atom’s electron cloud shifts to the left of its nucleus. The atom gains a dipole moment along the field.',
    animation: { duration: 4, staticPhase: 0.5 },
    draw: () => (
      <>
        <Label at={[175, 20]} text="$E$" color="yellow" />
        <Label at={[270, 140]} text="Nucleus" side="right" gap={2} color="coral" />
        <Animate>
          {(phase) => {
            const strength = getPingPong(phase);
            const cloudCenter: Point = [190 - 46 * strength, 140];
            return (
              <>
                {[40, 240].map((y) => (
                  <Arrow
                    key={y}
                    from={[175 - 145 * strength, y]}
                    to={[175 + 145 * strength, y]}
                    color="yellow"
                  />
                ))}
                {[76, 56, 36].map((radius) => (
                  <Circle key={radius} at={cloudCenter} radius={radius} tint="blue" />
                ))}
                <Label at={movePoint(cloudCenter, 48, -90)} text="Electrons" color="foreground" />
                <Arrow
                  from={cloudCenter}
                  to={[190 - 12 * strength, 140]}
                  color="teal"
                  label="$p$"
                  labelAt={0.4}
                  opacity={strength}
                />
              </>
            );
          }}
        </Animate>
        <Line from={[204, 140]} to={[266, 140]} color="coral" strokeWidth={1} />
        <Charge at={[190, 140]} sign="+" />
      </>
    ),
  },

  polarization: {
    description:
      'Rows of aligned dipoles fill a slab. Inside, each positive end sits next to a negative end. A negative layer is left on the left face and a positive layer on the right.',
    draw: () => (
      <>
        <Rect from={[40, 62]} to={[310, 222]} fill="canvas" color="outline" strokeWidth={1.5} />
        {[40, 276].map((x) => (
          <Rect key={x} from={[x, 62]} to={[x + 34, 222]} tint="link" color="link" />
        ))}
        {createGrid([74, 86], [276, 198], 5, 4).map((at, index) => (
          <Group key={index} at={at}>
            <Ellipse at={[0, 0]} radiusX={23} radiusY={12} color="outline" strokeWidth={1.2} />
            <Charge at={[-12, 0]} sign="-" radius={7} />
            <Charge at={[12, 0]} sign="+" radius={7} />
          </Group>
        ))}
        <Arrow from={[116, 36]} to={[226, 36]} color="teal" label="$P$" />
        <Label at={[57, 240]} text="$-\sigma_b$" color="link" />
        <Label at={[293, 240]} text="$+\sigma_b$" color="link" />
        <Label at={[175, 240]} text="Neutral inside" color="muted" />
      </>
    ),
  },

  screening: {
    description:
      'Nine field lines leave a positive plate. Six end on bound charge at the face of a slab, and only three continue through it.',
    draw: () => (
      <>
        <FilledCapacitor ys={[50, 230]} chargeCount={9} />
        {[76, 274].map((x) => (
          <Label key={x} at={[x, 30]} text="$E_0$" color="yellow" />
        ))}
        <Label at={[175, 30]} text="$E_0/\kappa$" color="yellow" />
        <Label at={[175, 248]} text="Bound charge on each face" color="link" />
      </>
    ),
  },

  displacement: {
    description:
      'Below a capacitor with a slab, a graph shows D staying level from plate to plate. Inside the slab, epsilon zero E drops and the polarization P makes up the difference.',
    draw: () => (
      <>
        <FilledCapacitor ys={[22, 122]} chargeCount={6} />
        <Polygon
          points={[
            [43, 164],
            [107, 164],
            [107, 220],
            [243, 220],
            [243, 164],
            [307, 164],
            [307, 248],
            [43, 248],
          ]}
          tint="yellow"
          color="yellow"
          strokeWidth={1.5}
        />
        <Rect from={[109, 164]} to={[241, 218]} cornerRadius={0} tint="link" />
        <Line from={[43, 164]} to={[307, 164]} color="teal" strokeWidth={4} />
        <Label at={[175, 164]} text="$D$ is the same throughout" side="above" color="teal" />
        <Label at={[175, 192]} text="$P$" color="link" />
        {[75, 275].map((x) => (
          <Label key={x} at={[x, 208]} text="$\varepsilon_0 E$" color="yellow" />
        ))}
      </>
    ),
  },

  example: {
    description:
      'A slab fills a capacitor. The plates’ field of 90 kilovolts per meter points right, the bound charge’s 60 points left, and 30 remains.',
    draw: () => (
      <>
        <Label at={[22, 24]} text="+60 nC" side="right" gap={0} color="coral" />
        <Label at={[82, 24]} text="−40 nC" side="right" gap={0} color="link" />
        <FilledCapacitor plateXs={[62, 288]} slabXs={[82, 268]} ys={[42, 152]} chargeCount={6} />
        <Arrow from={[40, 184]} to={[190, 184]} color="coral" />
        <Arrow from={[190, 212]} to={[90, 212]} color="link" />
        <Arrow from={[40, 240]} to={[90, 240]} color="yellow" />
        <Label at={[198, 184]} text="Free: 90 kV/m" side="right" color="coral" />
        <Label at={[198, 212]} text="Bound: 60 kV/m" side="right" color="link" />
        <Label at={[198, 240]} text="Net: 30 kV/m" side="right" color="yellow" />
      </>
    ),
  },

  mistake: {
    description:
      'Two capacitors filled with the same dielectric. The isolated one keeps three charges and has one field line left. The one on a battery has drawn nine charges and keeps three field lines.',
    draw: () => (
      <>
        <Wire
          points={[
            [32, 200],
            [32, 230],
            [62, 230],
          ]}
        />
        <Wire
          points={[
            [148, 200],
            [148, 230],
            [118, 230],
          ]}
        />
        <Dots
          points={[
            [62, 230],
            [118, 230],
          ]}
          color="muted"
          radius={4}
        />
        <Wire
          points={[
            [202, 200],
            [202, 230],
          ]}
        />
        <Wire
          points={[
            [318, 200],
            [318, 230],
          ]}
        />
        <Battery from={[318, 230]} to={[202, 230]} color="teal" />
        <FilledCapacitor plateXs={[32, 148]} slabXs={[52, 128]} ys={[48, 200]} chargeCount={3} />
        <FilledCapacitor plateXs={[202, 318]} slabXs={[222, 298]} ys={[48, 200]} chargeCount={9} />
        <Label at={[90, 26]} text="Charge fixed" color="coral" />
        <Label at={[260, 26]} text="Voltage fixed" color="teal" />
      </>
    ),
  },

  magnetization: {
    description:
      'Atomic current loops all circulate the same way in a magnetized block. Neighbors cancel where they touch, leaving one current around the outside.',
    animation: { duration: 3, staticPhase: 0.1 },
    draw: () => {
      const centers = createGrid([79, 84], [271, 180], 5, 3);
      return (
        <>
          <Rect from={[48, 53]} to={[302, 211]} fill="canvas" />
          <Ray
            points={[
              [48, 211],
              [302, 211],
              [302, 53],
              [48, 53],
              [48, 211],
            ]}
            arrowsAt={[0.154, 0.404, 0.654, 0.904]}
            color="teal"
            strokeWidth={4}
          />
          {centers.map((at, index) => (
            <Group key={index} at={at}>
              <CurvedArrow
                at={[0, 0]}
                radius={19}
                angles={[120, 460]}
                color="outline"
                strokeWidth={1.5}
              />
              <OutOfPage at={[0, 0]} />
            </Group>
          ))}
          <Animate>
            {(phase) => (
              <Dots
                points={centers.map((center) => movePoint(center, 19, 360 * phase))}
                color="teal"
                radius={3.5}
              />
            )}
          </Animate>
          <Label at={[175, 28]} text="$M$ points out of the page" color="blue" />
          <Label at={[175, 238]} text="Bound surface current" color="teal" />
        </>
      );
    },
  },

  limits: {
    description:
      'The magnetization of iron against the applied field traces a loop. It saturates at both ends and stays nonzero when the field returns to zero.',
    animation: { duration: 6, staticPhase: 0.5 },
    draw: () => {
      const plot = createPlot({ x: [-1.05, 1.05], y: [-1.1, 1.1], left: 26, top: 54, bottom: 250 });
      // A schematic hysteresis loop: the magnetization lags the field, and tanh saturates it.
      const getState = (phase: number) =>
        plot.toCanvas(
          getOscillation(phase),
          Math.tanh(3.2 * getOscillation(phase) - 1.1 * getCosineOscillation(phase)),
        );
      return (
        <>
          <Polygon points={samplePoints(getState)} tint="blue" />
          <Axes plot={plot} xLabel="$H$" yLabel="$M$" />
          <PlotCurve
            plot={plot}
            getY={(field) => 1.5 * field}
            color="muted"
            dash="dashed"
            strokeWidth={1.5}
          />
          <Ray
            points={samplePoints(getState, [0, 1], 121)}
            arrowsAt={[0.12, 0.62]}
            color="blue"
            strokeWidth={3}
          />
          <Label at={[270, 42]} text="Linear model" color="muted" />
          <Label at={[150, 70]} text="Still magnetized" side="left" color="coral" />
          <Circle at={getState(0.5)} radius={8} color="coral" />
          <Animate>{(phase) => <Dot at={getState(phase)} radius={5} />}</Animate>
        </>
      );
    },
  },
};
