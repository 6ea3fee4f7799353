import {
  Animate,
  Arc,
  Arrow,
  Axes,
  Circle,
  type ColorToken,
  Container,
  createPlot,
  createRange,
  Dimension,
  Dots,
  Flame,
  getLoopOpacity,
  getProgress,
  Ground,
  Group,
  Label,
  Particles,
  Path,
  Photon,
  PlotCurve,
  type Point,
  Rect,
  scatterPoints,
  type Scenes,
  Sun,
  Thermometer,
  wrapPhase,
} from '@/components/diagrams/kit';

/** In kJ/(kg·°C). */
const WATER_SPECIFIC_HEAT = 4.2;
/** The water of the worked example, in kg and °C. */
const WATER_MASS = 0.5;
const ROOM_TEMPERATURE = 20;
const BOILING_POINT = 100;

/** `at` is the middle of the base. */
function HeatedPot({ at, level, width = 116 }: { at: Point; level: number; width?: number }) {
  return (
    <Group at={at}>
      <Container from={[-width / 2, -104]} to={[width / 2, 0]} level={level} />
      {[-24, 0, 24].map((x) => (
        <Flame key={x} at={[x, 32]} scale={0.9} color="yellow" />
      ))}
    </Group>
  );
}

type GasBoxProps = { left: number; speed: number; label: string; color: ColorToken };

/** Each particle is followed by three fainter copies at earlier phases, which form its trail. */
function GasBox({ left, speed, label, color }: GasBoxProps) {
  return (
    <Group at={[left, 30]}>
      <Rect from={[0, 0]} to={[146, 186]} cornerRadius={12} fill="canvas" color="outline" />
      <Label at={[73, 210]} text={label} color={color} size={15} />
      <Animate>
        {(phase) =>
          [3, 2, 1, 0].map((lagIndex) => (
            <Particles
              key={lagIndex}
              from={[3, 3]}
              to={[143, 183]}
              count={12}
              radius={5}
              phase={phase - 0.005 * lagIndex}
              speed={speed}
              color={color}
              opacity={0.5 ** lagIndex}
            />
          ))
        }
      </Animate>
    </Group>
  );
}

type ContactBlockProps = { x: number; color: ColorToken; difference: number };

/**
 * Fades from `color` to the color of equilibrium as the temperature `difference` falls from 1 to 0.
 */
function ContactBlock({ x, color, difference }: ContactBlockProps) {
  const shape = { from: [-70, -43], to: [70, 43], cornerRadius: 8 } as const;
  return (
    <Group at={[x, 183]}>
      <Rect {...shape} fill="link" opacity={0.35 * (1 - difference)} />
      <Rect {...shape} fill={color} opacity={0.4 * difference} />
    </Group>
  );
}

export const temperatureHeatDiagrams: Scenes = {
  particles: {
    description:
      'Two boxes hold the same gas. The particles in the cold box drift slowly, and those in the hot box race around, with longer trails.',
    animation: { duration: 7, staticPhase: 0.07 },
    draw: () => (
      <>
        <GasBox left={20} speed={1} label="Colder: slower" color="blue" />
        <GasBox left={184} speed={2} label="Hotter: faster" color="coral" />
      </>
    ),
  },

  'heat-flow': {
    description:
      'A hot block touches a cold one. Heat flows from hot to cold, quickly at first and then more slowly, until their thermometers agree.',
    animation: { duration: 7, staticPhase: 0.09 },
    draw: () => (
      <>
        <Rect from={[35, 140]} to={[315, 226]} cornerRadius={8} fill="canvas" />
        <Label at={[105, 246]} text="Starts hot" color="coral" />
        <Label at={[245, 246]} text="Starts cold" color="blue" />
        <Animate>
          {(phase) => {
            const difference = Math.exp(-4 * getProgress(phase, 0.06, 0.94));
            return (
              <Group opacity={getLoopOpacity(phase)}>
                <ContactBlock x={105} color="coral" difference={difference} />
                <Thermometer at={[81, 183]} height={158} level={(1 + difference) / 2} />
                <ContactBlock x={245} color="blue" difference={difference} />
                <Thermometer at={[269, 183]} height={158} level={(1 - difference) / 2} />
                <Arrow
                  from={[175 - 60 * difference, 183]}
                  length={120 * difference}
                  angle={0}
                  color="yellow"
                  strokeWidth={7}
                />
              </Group>
            );
          }}
        </Animate>
        <Label at={[175, 122]} text="Heat $Q$" color="yellow" />
      </>
    ),
  },

  'two-pots': {
    description:
      'Equal flames heat 1 kilogram and 2 kilograms of water. The thermometer in the smaller amount rises twice as far.',
    animation: { duration: 5, staticPhase: 0.9 },
    draw: () => (
      <>
        {[1, 2].map((mass) => (
          <Group key={mass} at={[166 * mass - 74, 212]}>
            <HeatedPot at={[0, 0]} level={0.42 * mass} width={128} />
            <Label at={[22, -22]} text={`${mass} kg`} color="foreground" size={15} />
            <Label
              at={[-12, -50 - 120 / mass]}
              text={`+${20 / mass} °C`}
              side="right"
              color="coral"
              size={15}
            />
            <Animate>
              {(phase) => (
                <Thermometer
                  at={[-32, -22]}
                  height={166}
                  level={0.1 + (0.8 * getProgress(phase, 0, 0.8)) / mass}
                />
              )}
            </Animate>
          </Group>
        ))}
      </>
    ),
  },

  materials: {
    description:
      'The Sun gives 4200 joules each to a kilogram of water and a kilogram of sand. The water warms by 1 degree and the sand by about 5.',
    draw: () => (
      <>
        <Sun at={[175, 48]} radius={19} />
        <Container from={[36, 166]} to={[150, 228]} level={0.8} />
        <Path d="M200 228Q232 176 257 176Q290 176 322 228Z" tint="yellow" color="yellow" />
        <Dots points={scatterPoints([230, 196], [294, 224], 36)} radius={1.2} color="yellow" />
        {[
          { side: -1, label: 'Water: high $c$', rise: 1 },
          { side: 1, label: 'Sand: low $c$', rise: 5 },
        ].map(({ side, label, rise }) => (
          <Group key={label} at={[175, 0]}>
            <Photon from={[18 * side, 84]} to={[62 * side, 164]} color="yellow" />
            <Thermometer at={[108 * side, 210]} height={140} level={rise / 5.5} />
            <Label at={[108 * side, 54]} text={`+${rise} °C`} color="coral" size={15} />
            <Label at={[84 * side, 247]} text={label} color="teal" />
          </Group>
        ))}
        <Label at={[175, 140]} text="4200 J" color="yellow" />
        <Label at={[175, 157]} text="to each kg" color="yellow" />
      </>
    ),
  },

  example: {
    description:
      'Half a kilogram of water is heated in a pot. Its thermometer climbs from 20 to 100 degrees Celsius, a change of 80 degrees.',
    animation: { duration: 5, staticPhase: 0.9 },
    draw: () => {
      const getY = (temperature: number) => 172 - 1.4 * temperature;
      return (
        <>
          <HeatedPot at={[175, 216]} level={0.5} width={220} />
          <Label at={[226, 192]} text="0.5 kg" color="foreground" size={15} />
          {[ROOM_TEMPERATURE, BOILING_POINT].map((temperature) => (
            <Label
              key={temperature}
              at={[150, getY(temperature)]}
              text={`${temperature} °C`}
              side="left"
              color="muted"
            />
          ))}
          <Dimension
            from={[188, getY(BOILING_POINT)]}
            to={[188, getY(ROOM_TEMPERATURE)]}
            color="coral"
            label="80 °C warmer"
          />
          <Animate>
            {(phase) => (
              <Thermometer
                at={[160, 188]}
                height={164}
                level={0.2 + 0.8 * getProgress(phase, 0.05, 0.8)}
              />
            )}
          </Animate>
        </>
      );
    },
  },

  mistake: {
    description:
      'A small cup of tea at 90 degrees stands beside a bathtub at 40 degrees. Cooling to 20 degrees, the cup gives out 74 kilojoules and the bath 8400.',
    draw: () => (
      <>
        <Container from={[36, 164]} to={[74, 204]} level={0.8} color="coral" />
        <Arc at={[75, 183]} radius={10} angles={[-90, 90]} color="muted" strokeWidth={2.5} />
        <Container from={[122, 116]} to={[326, 194]} level={0.8} />
        <Path
          d="M146 195L140 205M302 195L308 205M326 116V98Q326 88 316 88Q306 88 306 98"
          color="muted"
          strokeWidth={4}
        />
        <Ground from={[16, 206]} to={[334, 206]} />
        <Photon from={[55, 158]} to={[55, 122]} color="yellow" amplitude={3} />
        {createRange(146, 282, 5).map((x) => (
          <Photon key={x} from={[x, 122]} to={[x, 52]} color="yellow" amplitude={4} />
        ))}
        <Label at={[55, 106]} text="74 kJ" color="yellow" size={15} />
        <Label at={[214, 34]} text="8400 kJ" color="yellow" size={15} />
        {[
          { x: 55, mass: 0.25, temperature: 90 },
          { x: 224, mass: 100, temperature: 40 },
        ].map(({ x, mass, temperature }) => (
          <Group key={x}>
            <Label at={[x, 228]} text={`${temperature} °C`} color="coral" />
            <Label at={[x, 248]} text={`${mass} kg`} color="blue" />
          </Group>
        ))}
      </>
    ),
  },

  limits: {
    description:
      'A graph of temperature against heat added rises to 100 degrees Celsius, then turns flat. Under the flat part, a pot of water bubbles.',
    animation: { duration: 3, staticPhase: 0.4 },
    draw: () => {
      const plot = createPlot({ x: [0, 420], y: [0, 110], bottom: 228 });
      const getTemperature = (heat: number) =>
        Math.min(BOILING_POINT, ROOM_TEMPERATURE + heat / (WATER_MASS * WATER_SPECIFIC_HEAT));
      return (
        <>
          <Axes
            plot={plot}
            xLabel="Heat added"
            yLabel="Temperature (°C)"
            yTicks={[ROOM_TEMPERATURE, BOILING_POINT]}
          />
          <PlotCurve plot={plot} getY={getTemperature} color="coral" />
          <Label at={plot.toCanvas(294, BOILING_POINT)} text="Boiling" side="above" color="coral" />
          <Group at={[232, 186]} scale={0.9}>
            <HeatedPot at={[0, 0]} level={0.8} />
            <Animate>
              {(phase) => (
                <>
                  {createRange(-44, 44, 8).map((x, index) => {
                    const progress = wrapPhase(2 * phase + 0.38 * index);
                    return (
                      <Circle
                        key={x}
                        at={[x, -7 - 70 * progress]}
                        radius={3 + 4 * progress}
                        color="blue"
                        opacity={getLoopOpacity(progress)}
                      />
                    );
                  })}
                </>
              )}
            </Animate>
          </Group>
        </>
      );
    },
  },
};
