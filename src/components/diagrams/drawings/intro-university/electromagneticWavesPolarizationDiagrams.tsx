import {
  AngleArc,
  Animate,
  Arrow,
  Circle,
  cosDegrees,
  createGrid,
  createRange,
  Dimension,
  Dots,
  Ellipse,
  getLoopOpacity,
  getPingPong,
  getProgress,
  Group,
  Label,
  Line,
  Lines,
  movePoint,
  OutOfPage,
  Photon,
  type Point,
  Ray,
  Rect,
  RightAngle,
  type Scenes,
  toDegrees,
  Wave,
} from '@/components/diagrams/kit';

import { DoubleArrow } from '../shared/DoubleArrow';
import { FieldWave } from '../shared/FieldWave';
import { RefractingMedium } from '../shared/RefractingMedium';
import { WATER_REFRACTIVE_INDEX } from '../shared/waterRefractiveIndex';

/** In W/m². */
const SOURCE_INTENSITY = 800;

const WAVE_GEOMETRY = { from: [48, 135], length: 248, wavelength: 165 } as const;

/**
 * A disc at the origin, ruled along its transmission axis, `tilt` degrees clockwise from vertical.
 */
function Polarizer({ radius, tilt }: { radius: number; tilt: number }) {
  const rulings = createRange(-0.8, 0.8, 9).map((offset) =>
    [-1, 1].map((side): Point => [radius * offset, side * radius * Math.sqrt(1 - offset ** 2)]),
  );
  return (
    <Group angle={-tilt}>
      <Circle at={[0, 0]} radius={radius} fill="canvas" color="link" />
      <Lines lines={rulings} color="link" strokeWidth={1.2} opacity={0.4} />
    </Group>
  );
}

/** The fraction of unpolarized light that ideal polarizers at `tilts` transmit, by Malus's law. */
function getTransmission(tilts: number[]): number {
  let transmission = 1 / 2;
  for (let index = 1; index < tilts.length; index++) {
    transmission *= cosDegrees(tilts[index] - tilts[index - 1]) ** 2;
  }
  return transmission;
}

function IntensityBar({ x, transmission }: { x: number; transmission: number }) {
  const topY = -84 * transmission;
  return (
    <Group at={[x, 250]}>
      <Rect from={[-22, topY]} to={[22, 0]} fill="yellow" cornerRadius={3} />
      <Label
        at={[0, topY]}
        text={`${Math.round(SOURCE_INTENSITY * transmission)} W/m²`}
        side="above"
        color="yellow"
      />
    </Group>
  );
}

/** Unpolarized light through ideal polarizers, each drawn face on with the field that leaves it. */
function PolarizerSequence({ tilts }: { tilts: number[] }) {
  const spacing = 246 / tilts.length;
  const radius = Math.min(0.43 * spacing, 48);
  const stages = tilts.map((tilt, index) => ({
    tilt,
    x: 92 + spacing * (index + 0.5),
    transmission: getTransmission(tilts.slice(0, index + 1)),
  }));
  return (
    <>
      <Line from={[48, 92]} to={[300, 92]} color="yellow" strokeWidth={10} opacity={0.3} />
      {[90, 45, 0, -45].map((angle) => (
        <DoubleArrow
          key={angle}
          at={[48, 92]}
          length={30}
          angle={angle}
          color="coral"
          strokeWidth={2.5}
        />
      ))}
      {stages.map(({ tilt, x, transmission }) => (
        <Group key={tilt} at={[x, 92]}>
          <Polarizer radius={radius} tilt={tilt} />
          <DoubleArrow
            at={[0, 0]}
            length={1.3 * radius * Math.sqrt(transmission)}
            angle={90 - tilt}
            color="teal"
            strokeWidth={2.5}
          />
          <Label at={[0, -radius]} text={`${tilt}°`} side="above" color="link" size={15} />
        </Group>
      ))}
      <IntensityBar x={48} transmission={1} />
      {stages.map(({ x, transmission }) => (
        <IntensityBar key={x} x={x} transmission={transmission} />
      ))}
      <Line from={[18, 250]} to={[332, 250]} strokeWidth={1.5} />
    </>
  );
}

/**
 * A pulse of light strikes a plate at phase 0.5. A mirror reflects it, and gains twice the
 * momentum.
 */
function IlluminatedPlate({ y, isMirror = false }: { y: number; isMirror?: boolean }) {
  const color = isMirror ? 'blue' : 'link';
  const momentumRatio = isMirror ? 2 : 1;
  return (
    <Group at={[200, y]}>
      <Label
        at={[-180, -44]}
        text={isMirror ? 'Reflected' : 'Absorbed'}
        side="right"
        gap={0}
        color={color}
        size={14}
      />
      <Arrow
        from={[-70, -28]}
        to={[-8, -28]}
        color="yellow"
        strokeWidth={2}
        label="$U$"
        labelAt={0.45}
      />
      <Rect from={[-180, -19]} to={[0, 19]} tint="yellow" opacity={0.6} cornerRadius={0} />
      <Animate>
        {(phase) => {
          const impactProgress = getProgress(phase, 0.46, 0.54);
          return (
            <Group opacity={getLoopOpacity(phase)}>
              <Group at={[-110 * (1 - getProgress(phase, 0, 0.5)), 0]} opacity={1 - impactProgress}>
                <Photon from={[-70, 0]} to={[0, 0]} amplitude={16} wavelength={14} />
              </Group>
              {isMirror && (
                <Group at={[-110 * getProgress(phase, 0.5, 1), 0]} opacity={impactProgress}>
                  <Photon from={[0, 0]} to={[-70, 0]} amplitude={16} wavelength={14} />
                </Group>
              )}
              <Arrow
                from={[16, 0]}
                length={54 * momentumRatio}
                angle={0}
                color={color}
                strokeWidth={4}
                label={isMirror ? '$2U/c$' : '$U/c$'}
                labelAt={0.55}
                labelGap={12}
                opacity={impactProgress}
              />
            </Group>
          );
        }}
      </Animate>
      <Rect from={[0, -48]} to={[14, 48]} fill={isMirror ? 'blue' : 'scrim'} color={color} />
    </Group>
  );
}

export const electromagneticWavesPolarizationDiagrams: Scenes = {
  fields: {
    description:
      'A vertical electric field and a horizontal magnetic field oscillate in step as the wave travels to the right.',
    animation: { duration: 3, staticPhase: 0 },
    draw: () => (
      <>
        <Arrow
          from={[48, 135]}
          length={96}
          angle={90}
          color="coral"
          strokeWidth={1.5}
          label="$E$"
        />
        <Arrow
          from={[48, 135]}
          length={54}
          angle={235}
          color="blue"
          strokeWidth={1.5}
          label="$B$"
          labelSide={290}
        />
        <Animate>
          {(phase) => (
            <>
              <FieldWave {...WAVE_GEOMETRY} phase={phase} angle={235} amplitude={50} color="blue" />
              <FieldWave {...WAVE_GEOMETRY} phase={phase} angle={90} amplitude={84} color="coral" />
            </>
          )}
        </Animate>
        <Arrow
          from={[48, 135]}
          to={[334, 135]}
          color="teal"
          strokeWidth={2}
          label="$c$"
          labelAt={0.97}
          labelSide="below"
          labelGap={12}
        />
      </>
    ),
  },

  wavefront: {
    description:
      'A region with an upward electric field and a magnetic field out of the page advances at speed c into a fixed rectangular loop of height h.',
    draw: () => (
      <>
        <Rect from={[18, 30]} to={[226, 226]} fill="canvas" />
        {createGrid([46, 116], [166, 210], 3, 2).map((point, index) => (
          <Arrow key={index} from={point} length={70} angle={90} color="coral" strokeWidth={2.5} />
        ))}
        {createGrid([76, 56], [196, 200], 3, 4).map((point, index) => (
          <OutOfPage key={index} at={point} />
        ))}
        <Label at={[31, 84]} text="$E$" color="coral" />
        <Label at={[76, 128]} text="$B$" color="blue" />
        <Rect from={[226, 82]} to={[262, 176]} tint="teal" cornerRadius={0} />
        <Line from={[226, 30]} to={[226, 226]} color="teal" strokeWidth={3} />
        <Arrow from={[226, 52]} length={62} angle={0} color="teal" label="$c$" />
        <Rect from={[180, 82]} to={[300, 176]} color="yellow" dash="dashed" strokeWidth={2.5} />
        <Label at={[300, 129]} text="$h$" side="right" color="yellow" />
        <Dimension
          from={[226, 192]}
          to={[262, 192]}
          color="teal"
          label="$c\,dt$"
          labelSide="below"
        />
        <Label at={[122, 244]} text="Inside the wave" />
        <Label at={[282, 244]} text="No field yet" />
      </>
    ),
  },

  intensity: {
    description:
      'A cylinder of light, c times delta t long, is about to pass through a window of area A. All the field energy inside it will cross in that time.',
    draw: () => (
      <>
        <Rect from={[54, 62]} to={[244, 198]} tint="yellow" cornerRadius={0} />
        <Lines
          lines={[62, 198].map((y) => [
            [54, y],
            [244, y],
          ])}
          color="yellow"
        />
        <Ellipse
          at={[54, 130]}
          radiusX={24}
          radiusY={68}
          fill="panel"
          color="yellow"
          dash="dashed"
        />
        <Ellipse
          at={[244, 130]}
          radiusX={24}
          radiusY={68}
          fill="canvas"
          color="link"
          strokeWidth={3}
        />
        <Wave
          from={[54, 130]}
          to={[244, 130]}
          amplitude={42}
          wavelength={95}
          shift={0.5}
          color="coral"
          strokeWidth={3}
        />
        <Arrow
          from={[125, 130]}
          length={40}
          angle={90}
          color="coral"
          strokeWidth={2}
          label="$E_0$"
        />
        <Label at={[244, 44]} text="Area $A$" color="link" />
        <Arrow
          from={[244, 130]}
          to={[330, 130]}
          color="yellow"
          strokeWidth={5}
          label="$I$"
          labelAt={0.56}
          labelGap={12}
        />
        <Dimension
          from={[54, 220]}
          to={[244, 220]}
          color="teal"
          label="$c\,\Delta t$"
          labelSide="below"
        />
      </>
    ),
  },

  pressure: {
    description:
      'Equal pulses of light strike a black plate and a mirror. The plate absorbs its pulse. The mirror sends its pulse back and gains twice the momentum.',
    animation: { duration: 4, staticPhase: 0.8 },
    draw: () => (
      <>
        <IlluminatedPlate y={78} />
        <IlluminatedPlate y={202} isMirror />
      </>
    ),
  },

  malus: {
    description:
      'A polarizer turns in front of a vertical electric field. The component along its axis shrinks as the cosine of the angle, and a bar of intensity as the cosine squared.',
    animation: { duration: 7, staticPhase: 0.22 },
    draw: () => (
      <>
        <Rect from={[284, 50]} to={[316, 222]} fill="canvas" />
        <Label at={[300, 32]} text="$I_0$" />
        <Label at={[300, 240]} text="$I$" color="yellow" />
        <Animate>
          {(phase) => {
            const tilt = 26 + 58 * getPingPong(phase);
            const component = movePoint([0, 0], 104 * cosDegrees(tilt), 90 - tilt);
            return (
              <>
                <Group at={[134, 148]}>
                  <Polarizer radius={104} tilt={tilt} />
                  <Line
                    from={movePoint([0, 0], -104, 90 - tilt)}
                    to={movePoint([0, 0], 104, 90 - tilt)}
                    color="link"
                  />
                  <Line from={[0, -104]} to={component} dash="dashed" color="muted" />
                  <AngleArc at={[0, 0]} angles={[90 - tilt, 90]} radius={30} color="link" />
                  <Label
                    at={movePoint([0, 0], 44, 90 - tilt / 2)}
                    text="$\theta$"
                    color="link"
                    backdrop="canvas"
                  />
                  <Label
                    at={movePoint(component, 18, -tilt)}
                    text="$E$"
                    color="teal"
                    backdrop="canvas"
                  />
                  <Arrow from={[0, 0]} to={[0, -104]} color="coral" strokeWidth={4} label="$E_0$" />
                  <Arrow from={[0, 0]} to={component} color="teal" strokeWidth={4} />
                </Group>
                <Rect
                  from={[284, 222 - 172 * cosDegrees(tilt) ** 2]}
                  to={[316, 222]}
                  fill="yellow"
                />
              </>
            );
          }}
        </Animate>
      </>
    ),
  },

  example: {
    description:
      'Unpolarized light of 800 watts per square meter drops to 400 at a vertical polarizer, then to 300 at a second one turned by 30 degrees.',
    draw: () => <PolarizerSequence tilts={[0, 30]} />,
  },

  mistake: {
    description:
      'Polarizers at 0, 30 and 90 degrees pass 400, 300 and then 75 watts per square meter. The field leaves each one along that polarizer’s axis.',
    draw: () => <PolarizerSequence tilts={[0, 30, 90]} />,
  },

  brewster: {
    description:
      'Unpolarized light meets water at 53 degrees. The reflected and refracted rays are at right angles, and the reflected field only points out of the page, parallel to the surface.',
    draw: () => {
      const center: Point = [175, 140];
      const incidence = toDegrees(Math.atan(WATER_REFRACTIVE_INDEX));
      const [incoming, reflected, refracted] = [90 + incidence, 90 - incidence, -incidence];
      const getMarkers = (angle: number) =>
        [64, 86, 108].map((distance) => movePoint(center, distance, angle));
      return (
        <>
          <RefractingMedium surfaceY={center[1]} bottomY={254} />
          <Line from={[175, 34]} to={[175, 244]} dash="dashed" color="muted" strokeWidth={1.5} />
          <AngleArc
            at={center}
            angles={[90, incoming]}
            radius={44}
            color="teal"
            label="$\theta_B$"
          />
          <RightAngle at={center} angle={refracted} color="foreground" />
          <Ray
            points={[movePoint(center, 176, incoming), center, movePoint(center, 176, reflected)]}
            arrowsAt={[0.09, 0.92]}
            strokeWidth={2.5}
          />
          <Ray
            points={[center, movePoint(center, 136, refracted)]}
            arrowsAt={[0.96]}
            strokeWidth={2.5}
          />
          {[incoming, refracted].map((angle) => (
            <Lines
              key={angle}
              lines={getMarkers(angle).map((point) =>
                [-12, 12].map((length) => movePoint(point, length, angle + 90)),
              )}
              color="coral"
            />
          ))}
          <Dots
            points={[incoming, reflected, refracted].flatMap(getMarkers)}
            radius={4.5}
            color="coral"
          />
          <Label at={[288, 112]} text="Polarized" color="coral" />
          <Label at={[22, 236]} text="Water, $n$ = 1.33" side="right" color="blue" />
        </>
      );
    },
  },
};
