import {
  addVectors,
  Arc,
  Arrow,
  Axes,
  Block,
  Car,
  Container,
  createPlot,
  createRing,
  Dimension,
  Dot,
  Dots,
  Ellipse,
  Flame,
  getMidpoint,
  getProgress,
  Ground,
  Group,
  interpolateNumber,
  Label,
  Line,
  movePoint,
  Path,
  Photon,
  PlotArea,
  PlotCurve,
  PlotPoint,
  type Point,
  Polygon,
  Rect,
  rotatePoint,
  type Scenes,
  Spring,
  Star,
  Thermometer,
} from '@/components/diagrams/kit';

import { Cuboid } from '../shared/Cuboid';
import { Incline } from '../shared/Incline';

function IceCube({ at, angle }: { at: Point; angle?: number }) {
  return (
    <Group at={at} angle={angle}>
      <Block at={[0, 0]} width={30} height={30} tint="blue" color="blue" />
      <Path d="M-8 1V-5Q-8 -8 -5 -8H1" color="blue" strokeWidth={1.5} />
    </Group>
  );
}

/** Each stage runs between two points [heat, temperature in °C]. The heats are not to scale. */
const WATER_HEATING_STAGES = [
  { name: 'Ice', start: [0, -40], end: [1.5, 0], color: 'coral', side: 'above' },
  { name: 'Melting', start: [1.5, 0], end: [3.7, 0], color: 'blue', side: 'below' },
  { name: 'Water', start: [3.7, 0], end: [5.6, 100], color: 'coral', side: 'above-left' },
  { name: 'Boiling', start: [5.6, 100], end: [8.7, 100], color: 'blue', side: 'below' },
  { name: 'Steam', start: [8.7, 100], end: [10, 150], color: 'coral', side: 'above-left' },
] as const;

export const heatSituationsDiagrams: Scenes = {
  'electric-kettle': {
    description:
      'A heater of power P puts heat Q into a kettle that holds a mass m with specific heat c. Two thermometers show the temperature rising from T sub 1 to T sub 2.',
    draw: () => (
      <>
        <Path d="M74 84H46Q28 84 28 104V160Q28 182 62 186" color="brand" strokeWidth={9} />
        <Path d="M71 108H187L200 226H58Z" fill="blue" opacity={0.3} />
        <Path d="M76 66H206L186 98L200 226H58Z" color="muted" strokeWidth={2.5} />
        <Path d="M80 64Q130 36 180 64Z" fill="brand" />
        <Dot at={[130, 44]} radius={7} color="brand" />
        <Spring from={[76, 214]} to={[182, 214]} radius={5} color="coral" />
        {[96, 162].map((x) => (
          <Photon
            key={x}
            from={[x, 202]}
            to={[x, 152]}
            color="coral"
            wavelength={18}
            amplitude={4}
          />
        ))}
        <Label at={[129, 180]} text="$Q$" color="foreground" />
        <Label at={[129, 130]} text="$m,\ c$" color="foreground" />
        <Block at={[129, 239]} width={156} height={26} label="$P$" />
        <Thermometer at={[250, 206]} height={146} level={0.2} color="blue" />
        <Thermometer at={[304, 206]} height={146} level={0.9} />
        <Label at={[250, 238]} text="$T_1$" color="blue" />
        <Label at={[304, 238]} text="$T_2$" color="coral" />
      </>
    ),
  },

  calorimetry: {
    description:
      'A hot object of mass m sub 1 at temperature T sub 1 is lowered into a cool liquid of mass m sub 2 at T sub 2. Heat Q passes between them until both are at temperature T.',
    draw: () => (
      <>
        <Container from={[22, 130]} to={[142, 240]} level={0.68} />
        <Line from={[82, 20]} to={[82, 58]} color="muted" />
        <Block at={[82, 78]} width={64} height={44} fill="coral" label="$m_1, c_1$" />
        <Label at={[116, 78]} side="right" text="$T_1$" color="coral" />
        <Arrow from={[82, 108]} length={40} angle={-90} color="muted" dash="dashed" />
        <Label at={[82, 202]} text="$m_2, c_2, T_2$" color="foreground" />
        <Arrow from={[156, 186]} to={[192, 186]} color="muted" strokeWidth={2} />
        <Container from={[206, 130]} to={[326, 240]} level={0.89} color="link" />
        <Block at={[248, 216]} width={64} height={44} />
        {[226, 270].map((x) => (
          <Photon
            key={x}
            from={[x, 192]}
            to={[x, 150]}
            color="coral"
            wavelength={15}
            amplitude={4}
          />
        ))}
        <Label at={[248, 170]} text="$Q$" color="foreground" />
        <Thermometer at={[302, 212]} height={146} level={0.6} color="link" />
        <Label at={[302, 50]} text="$T$" color="link" />
      </>
    ),
  },

  'heating-and-melting': {
    description:
      'A graph of temperature against heat added. Heat Q sub 1 warms a solid from T sub 1 to its melting point T sub 2. Heat Q sub 2 then melts it while the temperature stays the same.',
    draw: () => {
      const plot = createPlot({ x: [0, 10], y: [0, 6], bottom: 226 });
      const [initialTemperature, meltingPoint] = [1.2, 4];
      const [warmingHeat, totalHeat] = [3.5, 9.5];
      const getTemperature = (heat: number) =>
        interpolateNumber(initialTemperature, meltingPoint, getProgress(heat, 0, warmingHeat));
      const stages = [
        { start: 0, end: warmingHeat, color: 'coral', label: '$Q_1$' },
        { start: warmingHeat, end: totalHeat, color: 'blue', label: '$Q_2$' },
      ] as const;
      return (
        <>
          {stages.map(({ start, end, color, label }) => (
            <Group key={color}>
              <PlotArea plot={plot} getY={getTemperature} range={[start, end]} color={color} />
              <PlotCurve plot={plot} getY={getTemperature} range={[start, end]} color={color} />
              <Dimension
                from={plot.toCanvas(start, 0.5)}
                to={plot.toCanvas(end, 0.5)}
                label={label}
                color="foreground"
              />
            </Group>
          ))}
          <Axes
            plot={plot}
            xLabel="Heat added"
            yLabel="Temperature"
            yTicks={[
              [initialTemperature, '$T_1$'],
              [meltingPoint, '$T_2$'],
            ]}
          />
          <PlotPoint plot={plot} x={warmingHeat} y={meltingPoint} color="link" hasGuides />
          <IceCube at={[156, 82]} />
          <Arrow
            from={[184, 84]}
            to={[244, 84]}
            color="muted"
            dash="dashed"
            label="$m,\ L$"
            labelAt={0.5}
          />
          <Ellipse at={[282, 92]} radiusX={27} radiusY={6} tint="blue" color="blue" />
          <Path at={[282, 78]} d="M0 -22Q14 -2 0 0Q-14 -2 0 -22Z" fill="blue" />
        </>
      );
    },
  },

  'conduction-and-melting': {
    description:
      'Heat flows at a rate P through a wall of thickness d, area A and conductivity k, from a hot side at T sub h to a cold side at T sub c, where it melts a mass m of ice.',
    draw: () => (
      <>
        <Flame at={[52, 218]} scale={2} />
        <Label at={[52, 70]} text="$T_h$" color="coral" />
        <Label at={[290, 70]} text="$T_c$" color="blue" />
        <Line from={[60, 126]} to={[130, 126]} color="coral" strokeWidth={6} />
        <Cuboid from={[124, 64]} to={[166, 220]} depth={[48, -36]} />
        <Arrow
          from={[190, 126]}
          to={[282, 126]}
          color="coral"
          strokeWidth={6}
          label="$P$"
          labelAt={0.55}
          labelGap={12}
        />
        <Label at={[145, 170]} text="$k$" color="onBrand" />
        <Label at={[190, 84]} text="$A$" color="foreground" />
        <Dimension from={[166, 232]} to={[124, 232]} label="$d$" />
        <Ellipse at={[280, 214]} radiusX={50} radiusY={9} fill="blue" opacity={0.4} />
        <IceCube at={[263, 198]} />
        <IceCube at={[297, 198]} />
        <IceCube at={[281, 167]} angle={-8} />
        <Label at={[280, 240]} text="$m,\ L$" color="blue" />
      </>
    ),
  },

  'expanding-rod': {
    description:
      'A rod has length L sub 0 at temperature T sub 1. Heated to T sub 2, it grows by delta L to a length L.',
    draw: () => (
      <>
        <Ground from={[30, 40]} to={[30, 210]} />
        <Dimension from={[32, 52]} to={[262, 52]} label="$L_0$" />
        <Block at={[147, 80]} width={230} height={28} fill="blue" label="$T_1$" />
        <Rect from={[250, 140]} to={[314, 168]} cornerRadius={7} fill="yellow" />
        <Block at={[147, 154]} width={230} height={28} fill="coral" label="$T_2$" />
        <Line from={[262, 60]} to={[262, 140]} dash="dotted" strokeWidth={1.5} />
        <Dimension from={[262, 126]} to={[314, 126]} color="yellow" label="$\Delta L$" />
        {[84, 144, 204, 264].map((x) => (
          <Flame key={x} at={[x, 208]} scale={1.1} />
        ))}
        <Dimension from={[314, 226]} to={[32, 226]} label="$L$" />
      </>
    ),
  },

  'brake-heating': {
    description:
      'A car of mass M slows from speed u to speed v while it loses height h. A magnified brake disk, of mass m and specific heat c, takes in the heat Q and warms by delta T.',
    draw: () => {
      const foot: Point = [332, 246];
      const slope = 21;
      const [start, end] = [276, 72].map((distance) => movePoint(foot, distance, 180 - slope));
      const rearHub = rotatePoint(addVectors(end, [-21, -7.5]), -slope, end);
      const brake: Point = [246, 66];
      return (
        <>
          <Incline foot={foot} top={movePoint(foot, 334, 180 - slope)} />
          {[
            { at: start, length: 68, label: '$u$', opacity: 0.55 },
            { at: end, length: 32, label: '$v$', opacity: 1 },
          ].map(({ at, length, label, opacity }) => (
            <Group key={label} at={at} angle={-slope}>
              <Car at={[0, 0]} opacity={opacity} />
              <Arrow
                from={[-8, -46]}
                length={length}
                angle={0}
                color="teal"
                label={label}
                labelAt={0.5}
              />
            </Group>
          ))}
          <Label at={[42, 100]} text="$M$" color="link" />
          <Line from={[start[0], end[1]]} to={end} dash="dotted" strokeWidth={1.5} />
          <Dimension from={[start[0], end[1]]} to={start} color="blue" label="$h$" />
          <Line from={brake} to={rearHub} color="coral" strokeWidth={1} />
          <Star at={brake} radius={32} color="coral" />
          <Dots points={createRing(brake, 22, 10)} radius={2.2} color="canvas" />
          <Dot at={brake} radius={11} color="canvas" />
          <Arc at={brake} radius={29} angles={[15, 70]} color="muted" strokeWidth={14} />
          <Label at={[198, 48]} side="left" text="$m,\ c$" color="foreground" />
          <Label at={[314, 54]} text="$Q$" color="coral" />
          <Label at={[314, 82]} text="$\Delta T$" color="coral" />
        </>
      );
    },
  },

  'ice-to-steam': {
    description:
      'A graph of temperature against heat added. Heat Q sub 1 warms ice from T sub i, and Q sub 2 melts it at zero degrees Celsius. Q sub 3 warms the water through T sub w to its boiling point T sub b, Q sub 4 boils it, and Q sub 5 warms the steam to T sub s.',
    draw: () => {
      // The y axis starts at axisTemperature, in °C, which keeps the x axis below the whole curve.
      const axisTemperature = -90;
      const getY = (temperature: number) => temperature - axisTemperature;
      const plot = createPlot({ x: [0, 10], y: [0, getY(150)], left: 66, right: 316, bottom: 226 });
      const toCanvas = ([heat, temperature]: Point) => plot.toCanvas(heat, getY(temperature));
      return (
        <>
          {WATER_HEATING_STAGES.map(({ name, start, end, color, side }, index) => {
            const [from, to] = [start, end].map(toCanvas);
            const [baseStart, baseEnd] = [start, end].map(([heat]) => plot.toCanvas(heat, 0));
            return (
              <Group key={name}>
                <Polygon points={[baseStart, from, to, baseEnd]} tint={color} />
                <Line from={from} to={to} color={color} strokeWidth={3} />
                <Label
                  at={getMidpoint(from, to)}
                  side={side}
                  gap={11}
                  text={name}
                  color="foreground"
                />
                <Label
                  at={getMidpoint(baseStart, baseEnd)}
                  side="above"
                  text={`$Q_${index + 1}$`}
                  color="foreground"
                />
              </Group>
            );
          })}
          <Axes
            plot={plot}
            xLabel="Heat added (not to scale)"
            yLabel="Temperature"
            yTicks={[
              [getY(-40), '$T_i$'],
              [getY(0), '0 °C'],
              [getY(50), '$T_w$'],
              [getY(100), '$T_b$'],
              [getY(150), '$T_s$'],
            ]}
          />
        </>
      );
    },
  },
};
