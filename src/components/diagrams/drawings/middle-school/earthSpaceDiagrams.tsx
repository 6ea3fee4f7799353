import {
  AngleArc,
  Animate,
  Arc,
  Arrow,
  Callout,
  Circle,
  createRange,
  createRing,
  CurvedArrow,
  Dimension,
  Dot,
  Dots,
  Ellipse,
  getAngle,
  getDistance,
  getLoopOpacity,
  getMidpoint,
  Group,
  interpolatePoint,
  Label,
  Line,
  Lines,
  movePoint,
  Person,
  Photon,
  Planet,
  type Point,
  Polygon,
  Polyline,
  Rect,
  scatterPoints,
  type Scenes,
  Sector,
  sinDegrees,
  Star,
  subtractVectors,
} from '@/components/diagrams/kit';

import { createEllipticOrbit, getPositionAtTime } from '../shared/keplerOrbit';
import { Satellite } from '../shared/Satellite';
import { StarField } from '../shared/StarField';

/** In degrees. */
const AXIAL_TILT = 23.4;

const EARTH_RADIUS_KM = 6400;
const STATION_ALTITUDE_KM = 400;
const SUNLIGHT_DELAY_MINUTES = 8.3;
const COMET_ECCENTRICITY = 0.7;

type SunlitEarthProps = { at: Point; radius: number; sunAngle: number; spin?: number };

/** Earth, with the hemisphere that faces away from the direction `sunAngle` in shadow. */
function SunlitEarth({ at, radius, sunAngle, spin = 0 }: SunlitEarthProps) {
  return (
    <Group at={at}>
      <Group angle={spin}>
        <Planet at={[0, 0]} radius={radius} />
      </Group>
      <Group angle={sunAngle}>
        <Sector at={[0, 0]} radius={radius} angles={[90, 270]} fill="scrim" opacity={0.55} />
      </Group>
    </Group>
  );
}

type SolsticeEarthProps = { x: number; sunAngle: number; month: string; season: string };

function SolsticeEarth({ x, sunAngle, month, season }: SolsticeEarthProps) {
  const getAxisPoint = (distance: number) => movePoint([0, 0], distance, 90 - AXIAL_TILT);
  return (
    <Group at={[x, 128]}>
      <Line from={getAxisPoint(-56)} to={getAxisPoint(64)} color="coral" strokeWidth={3} />
      <SunlitEarth at={[0, 0]} radius={38} sunAngle={sunAngle} spin={-AXIAL_TILT} />
      <Line
        from={movePoint([0, 0], -38, -AXIAL_TILT)}
        to={movePoint([0, 0], 38, -AXIAL_TILT)}
        color="onBrand"
        strokeWidth={1.2}
      />
      <Label at={getAxisPoint(76)} text="N" color="coral" />
      <Arrow
        from={movePoint([0, 0], 78, sunAngle)}
        to={movePoint([0, 0], 47, sunAngle)}
        color="yellow"
      />
      <Label at={movePoint([0, 84], 14, sunAngle)} text={month} color="foreground" size={15} />
      <Label at={movePoint([0, 106], 14, sunAngle)} text={season} color="muted" />
    </Group>
  );
}

/** The tail points away from `sun`, and is longer closer to it. */
function Comet({ at, sun }: { at: Point; sun: Point }) {
  const tailLength = 220 / Math.sqrt(getDistance(sun, at));
  return (
    <Group at={at} angle={getAngle(sun, at)}>
      <Polygon
        points={[
          [0, -6],
          [tailLength, 0],
          [0, 6],
        ]}
        fill="teal"
        opacity={0.5}
      />
      <Dot at={[0, 0]} radius={6.5} color="teal" />
    </Group>
  );
}

export const earthSpaceDiagrams: Scenes = {
  spin: {
    description:
      'Seen from above the North Pole, Earth is cut into 24 slices, one for each hour, and half is sunlit. As the planet spins, a person on it is carried from the day side into the night side and back.',
    animation: { duration: 10, staticPhase: 0.12 },
    draw: () => {
      const center: Point = [218, 135];
      return (
        <>
          {createRange(75, 195, 4).map((y) => (
            <Arrow key={y} from={[22, y]} length={72} angle={0} color="yellow" strokeWidth={2} />
          ))}
          <Label at={[56, 52]} text="Sunlight" color="yellow" />
          <Label at={[130, 240]} text="Day" color="foreground" />
          <Label at={[308, 240]} text="Night" color="muted" />
          <CurvedArrow at={center} radius={122} angles={[25, 65]} color="teal" />
          <Dot at={center} radius={76} color="blue" />
          <Sector at={center} radius={76} angles={[-90, 90]} fill="scrim" opacity={0.55} />
          <Dot at={center} radius={13} color="onBrand" />
          <Animate>
            {(phase) => (
              <>
                <Lines
                  lines={createRing(center, 76, 24, 360 * phase).map((point) => [
                    interpolatePoint(center, point, 0.17),
                    point,
                  ])}
                  color="onBrand"
                  strokeWidth={1}
                  opacity={0.4}
                />
                <Person
                  at={movePoint(center, 76, 90 + 360 * phase)}
                  angle={360 * phase}
                  scale={0.55}
                  color="coral"
                />
              </>
            )}
          </Animate>
          <Label at={center} text="N" color="scrim" />
        </>
      );
    },
  },

  orbit: {
    description:
      'The Moon circles Earth at a radius r. Its path is traced as it goes, making one full circumference in each period.',
    animation: { duration: 8, staticPhase: 0.86 },
    draw: () => {
      const center: Point = [175, 135];
      return (
        <>
          <Circle at={center} radius={106} dash="dotted" strokeWidth={1.5} />
          <Planet at={center} radius={26} />
          <Animate>
            {(phase) => {
              const moon = movePoint(center, 106, 360 * phase);
              return (
                <>
                  <Arc
                    at={center}
                    radius={106}
                    angles={[0, 360 * phase]}
                    color="link"
                    strokeWidth={3.5}
                    opacity={getLoopOpacity(phase)}
                  />
                  <Dimension from={center} to={moon} color="coral" label="$r$" />
                  <Planet at={moon} radius={12} color="muted" />
                </>
              );
            }}
          </Animate>
          <Label at={[50, 34]} text="One lap:" color="link" />
          <Label at={[50, 54]} text="$2\pi r$" color="link" />
          <Label at={[54, 242]} text="27.3 days" color="yellow" />
        </>
      );
    },
  },

  example: {
    description:
      'Earth circles the Sun at a radius of 150 million kilometers once a year. Its velocity arrow always points along the orbit.',
    animation: { duration: 10, staticPhase: 0.1 },
    draw: () => {
      const center: Point = [175, 135];
      return (
        <>
          <Circle at={center} radius={106} color="link" dash="dashed" strokeWidth={1.5} />
          <Arrow from={center} length={106} angle={-90} color="coral" strokeWidth={2} />
          <Label at={[175, 194]} text="150 million km" color="coral" backdrop="panel" />
          <Star at={center} radius={25} />
          <Label at={[175, 74]} text="1 lap a year" color="yellow" />
          <Animate>
            {(phase) => {
              const angle = 360 * phase;
              const earth = movePoint(center, 106, angle);
              return (
                <>
                  <Arrow from={earth} length={56} angle={angle + 90} color="teal" />
                  <SunlitEarth at={earth} radius={13} sunAngle={angle + 180} />
                </>
              );
            }}
          </Animate>
        </>
      );
    },
  },

  mistake: {
    description:
      'Drawn to scale, the orbit of the space station hugs Earth. Its radius runs 6400 kilometers from the center to the ground, then only 400 more.',
    draw: () => {
      const center: Point = [138, 138];
      const earthRadius = 104;
      const orbitRadius = earthRadius * (1 + STATION_ALTITUDE_KM / EARTH_RADIUS_KM);
      const ground = movePoint(center, earthRadius, 0);
      const station = movePoint(center, orbitRadius, 52);
      return (
        <>
          <Circle at={center} radius={earthRadius} tint="blue" color="blue" />
          <Circle at={center} radius={orbitRadius} color="link" dash="dashed" strokeWidth={1.5} />
          <Label at={[138, 190]} text="Earth" color="foreground" size={15} />
          <Arrow from={center} to={ground} color="blue" />
          <Label
            at={getMidpoint(center, ground)}
            text="6400 km"
            side="below"
            gap={9}
            color="foreground"
          />
          <Line
            from={ground}
            to={movePoint(center, orbitRadius, 0)}
            color="yellow"
            strokeWidth={4}
          />
          <Callout
            from={[272, 166]}
            to={movePoint(center, orbitRadius - 3, 0)}
            color="yellow"
            label="400 km"
          />
          <Arrow
            from={center}
            to={movePoint(center, orbitRadius - 4, 52)}
            color="coral"
            label="$r$"
            labelAt={0.5}
          />
          <Dot at={center} />
          <Satellite at={station} angle={-38} scale={0.7} />
          <Label at={station} text="Space station" side={25} gap={20} color="foreground" />
        </>
      );
    },
  },

  'light-delay': {
    description:
      'A pulse of light crosses from the Sun to Earth. Marks along the way count the minutes, and it arrives just after the eighth.',
    animation: { duration: 8.3, staticPhase: 0.6 },
    draw: () => {
      const getX = (minutes: number) => 98 + 24.5 * minutes;
      return (
        <>
          <StarField
            points={[
              ...scatterPoints([20, 20], [330, 62], 14, 3),
              ...scatterPoints([20, 222], [330, 252], 10, 5),
            ]}
          />
          <Star at={[64, 128]} radius={34} />
          <SunlitEarth at={[getX(SUNLIGHT_DELAY_MINUTES) + 16, 128]} radius={16} sunAngle={180} />
          <Dimension
            from={[getX(0), 96]}
            to={[getX(SUNLIGHT_DELAY_MINUTES), 96]}
            color="coral"
            label="150 million km"
          />
          {createRange(0, 8, 9).map((minutes) => (
            <Callout
              key={minutes}
              from={[getX(minutes), 168]}
              to={[getX(minutes), 156]}
              color="link"
              label={`${minutes}`}
            />
          ))}
          <Label at={[getX(4), 202]} text="Minutes on the way" color="link" />
          <Animate>
            {(phase) => (
              <Photon
                from={[getX(SUNLIGHT_DELAY_MINUTES * phase) - 44, 128]}
                to={[getX(SUNLIGHT_DELAY_MINUTES * phase), 128]}
                color="yellow"
                opacity={getLoopOpacity(phase)}
              />
            )}
          </Animate>
        </>
      );
    },
  },

  eclipse: {
    description:
      'From one viewpoint, a small nearby Moon and a large distant Sun fill the same angle. Below, the Moon slides across the Sun and just covers it.',
    animation: { duration: 7, staticPhase: 0.41 },
    draw: () => {
      const eye: Point = [28, 96];
      const halfAngle = 11;
      const getRadius = (distance: number) => distance * sinDegrees(halfAngle);
      return (
        <>
          <AngleArc
            at={eye}
            angles={[-halfAngle, halfAngle]}
            radius={52}
            color="teal"
            label="$\theta$"
          />
          <Polyline
            points={[movePoint(eye, 304, halfAngle), eye, movePoint(eye, 304, -halfAngle)]}
            color="teal"
            strokeWidth={1.2}
          />
          <Planet at={movePoint(eye, 108, 0)} radius={getRadius(108)} color="muted" />
          <Dot at={movePoint(eye, 250, 0)} radius={getRadius(250)} color="yellow" />
          <Dot at={eye} />
          <Label at={[32, 72]} text="You" color="foreground" />
          <Label at={[132, 56]} text="Moon" color="muted" />
          <Label at={[270, 28]} text="Sun" color="yellow" />
          <Rect from={[140, 168]} to={[330, 254]} cornerRadius={14} tint="blue" />
          <Label at={[134, 211]} text="What you see" side="left" color="muted" />
          <Star at={[235, 211]} radius={26} />
          <Animate>
            {(phase) => (
              <Circle
                at={[173 + 124 * phase, 211]}
                radius={26}
                fill="scrim"
                color="outline"
                strokeWidth={1}
                opacity={getLoopOpacity(phase)}
              />
            )}
          </Animate>
        </>
      );
    },
  },

  seasons: {
    description:
      'Earth is shown on both sides of the Sun with its axis tilted the same way. The north leans toward the Sun in June and away from it in December.',
    draw: () => (
      <>
        <Ellipse at={[175, 128]} radiusX={114} radiusY={44} dash="dashed" strokeWidth={1.2} />
        <Star at={[175, 128]} radius={22} />
        <SolsticeEarth x={61} sunAngle={0} month="June" season="Northern summer" />
        <SolsticeEarth x={289} sunAngle={180} month="December" season="Northern winter" />
      </>
    ),
  },

  limits: {
    description:
      'A comet follows a long oval with the Sun near one end. It races past the Sun and crawls at the far end, where marks at equal times crowd together.',
    animation: { duration: 10, staticPhase: 0.06 },
    draw: () => {
      const semiMajorAxis = 138;
      const semiMinorAxis = semiMajorAxis * Math.sqrt(1 - COMET_ECCENTRICITY ** 2);
      const center: Point = [186, 135];
      const sun = movePoint(center, semiMajorAxis * COMET_ECCENTRICITY, 180);
      const orbit = createEllipticOrbit(semiMajorAxis, COMET_ECCENTRICITY);
      const getPosition = (phase: number) => subtractVectors(sun, getPositionAtTime(orbit, phase));
      return (
        <>
          <Ellipse at={center} radiusX={semiMajorAxis} radiusY={semiMinorAxis} strokeWidth={1.2} />
          <Dots points={createRange(0, 1, 25).map(getPosition)} />
          <Star at={sun} radius={15} />
          <Label at={[132, 135]} text="Fast" color="teal" />
          <Label at={[292, 135]} text="Slow" color="link" />
          <Animate>{(phase) => <Comet at={getPosition(phase)} sun={sun} />}</Animate>
        </>
      );
    },
  },
};
