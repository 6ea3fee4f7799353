import {
  Animate,
  Arrow,
  Arrowhead,
  Block,
  Callout,
  Car,
  Circle,
  cosDegrees,
  createRing,
  Curve,
  Dimension,
  Dots,
  getCosineOscillation,
  getLoopOpacity,
  getOscillation,
  getPoseAlong,
  getProgress,
  Group,
  Label,
  Line,
  movePoint,
  Person,
  type Point,
  Polygon,
  Rect,
  samplePoints,
  type Scenes,
  Sector,
  sinDegrees,
} from '@/components/diagrams/kit';

const START_X = 55;

function Road({ y }: { y: number }) {
  return <Rect from={[16, y]} to={[334, y + 12]} cornerRadius={6} fill="canvas" />;
}

/** `fraction` is the elapsed part of one revolution. */
function Clock({ at, fraction, radius = 24 }: { at: Point; fraction: number; radius?: number }) {
  const handAngle = 90 - 360 * fraction;
  return (
    <>
      <Circle at={at} radius={radius} fill="canvas" color="outline" />
      <Sector at={at} radius={radius - 2} angles={[90, handAngle]} fill="yellow" opacity={0.4} />
      <Dots points={createRing(at, radius - 6, 12)} radius={1} color="muted" />
      <Line from={at} to={movePoint(at, radius - 4, handAngle)} color="yellow" />
    </>
  );
}

/** `progress` is the fraction of the trip covered, and `speed` is relative to the average speed. */
function MovingCar({ y, progress, speed }: { y: number; progress: number; speed: number }) {
  return (
    <Group at={[START_X + 240 * progress, y]}>
      <Car at={[0, 0]} />
      <Arrow from={[-20, -48]} length={44 * speed} angle={0} color="teal" />
    </Group>
  );
}

export const speedDistanceTimeDiagrams: Scenes = {
  race: {
    description:
      'Two cars pass a line together and drive while one clock runs. The lower car covers twice the distance of the upper one.',
    animation: { duration: 5, staticPhase: 0.85 },
    draw: () => (
      <>
        <Road y={116} />
        <Road y={206} />
        <Label at={[258, 44]} text="Same time" side="left" color="yellow" />
        <Animate>
          {(phase) => {
            const progress = getProgress(phase, 0, 0.75);
            return (
              <Group opacity={getLoopOpacity(phase)}>
                <Clock at={[290, 44]} fraction={0.75 * progress} />
                {[
                  { y: 116, distance: 120, label: 'Slower' },
                  { y: 206, distance: 240, label: 'Faster' },
                ].map(({ y, distance, label }) => (
                  <Group key={y} at={[START_X, y]}>
                    <Car at={[distance * progress, 0]} />
                    <Dimension
                      from={[0, 22]}
                      to={[distance * progress, 22]}
                      color="link"
                      label={label}
                      labelSide="below"
                    />
                  </Group>
                ))}
              </Group>
            );
          }}
        </Animate>
      </>
    ),
  },

  'each-second': {
    description:
      'A runner crosses 20 meters in 4 seconds. The track is cut into four equal pieces of 5 meters, one for each second.',
    animation: { duration: 5, staticPhase: 0.62 },
    draw: () => {
      const getX = (time: number) => 39 + 68 * time;
      return (
        <>
          <Dimension from={[getX(0), 52]} to={[getX(4), 52]} color="link" label="$d$ = 20 m" />
          {[0, 1, 2, 3].map((time) => (
            <Block
              key={time}
              at={[getX(time + 0.5), 190]}
              width={65}
              height={28}
              fill="teal"
              label="5 m"
            />
          ))}
          {[0, 1, 2, 3, 4].map((time) => (
            <Callout
              key={time}
              from={[getX(time), 224]}
              to={[getX(time), 208]}
              color="yellow"
              label={`${time} s`}
            />
          ))}
          <Animate>
            {(phase) => {
              const time = 4 * getProgress(phase, 0, 0.8);
              return (
                <Person
                  at={[getX(time), 174]}
                  scale={1.6}
                  stride={getCosineOscillation(time)}
                  opacity={getLoopOpacity(phase)}
                />
              );
            }}
          </Animate>
        </>
      );
    },
  },

  predict: {
    description:
      'A car at 15 meters per second is shown after 1, 2 and 3 seconds. Each second adds another 15 meter piece of road.',
    draw: () => (
      <>
        {[1, 2, 3].map((time) => (
          <Group key={time} at={[START_X, 80 * time - 22]}>
            <Label at={[-4, 12]} text={`${time} s`} side="left" color="yellow" size={15} />
            {Array.from({ length: time }, (_, index) => (
              <Block
                key={index}
                at={[78 * index + 39, 12]}
                width={75}
                height={22}
                fill="teal"
                label="15 m"
              />
            ))}
            <Rect from={[78 * time + 2, 1]} to={[279, 23]} fill="canvas" />
            <Car at={[78 * time, 0]} />
          </Group>
        ))}
      </>
    ),
  },

  example: {
    description:
      'A jogger follows a 3 kilometer path around a lake while the minute hand of a clock sweeps out one third of an hour.',
    animation: { duration: 8, staticPhase: 0.92 },
    draw: () => {
      const getPathPoint = (fraction: number, scale = 1): Point => {
        const angle = 360 * fraction - 90;
        const radius = scale * (1 + 0.08 * sinDegrees(3 * angle + 40));
        return [132 + 100 * radius * cosDegrees(angle), 148 - 82 * radius * sinDegrees(angle)];
      };
      return (
        <>
          <Polygon
            points={samplePoints((fraction) => getPathPoint(fraction, 0.68))}
            tint="blue"
            color="blue"
          />
          <Curve getPoint={getPathPoint} dash="dashed" />
          <Label at={[132, 142]} text="Lake" color="blue" />
          <Label at={[132, 250]} text="One lap: 3 km" color="link" />
          <Label at={[288, 124]} text="20 min" color="yellow" size={15} />
          <Label at={[288, 146]} text="1/3 hour" color="yellow" />
          <Animate>
            {(phase) => {
              const progress = getProgress(phase, 0, 0.85);
              return (
                <>
                  <Clock at={[288, 68]} radius={40} fraction={progress / 3} />
                  <Person
                    at={getPathPoint(progress)}
                    scale={0.7}
                    color="teal"
                    facing={progress > 0.25 && progress < 0.75 ? 'left' : 'right'}
                    stride={getCosineOscillation(progress, 8)}
                  />
                </>
              );
            }}
          </Animate>
        </>
      );
    },
  },

  'catch-up': {
    description:
      'A runner chases a walker. Both move forward, and the gap between them shrinks steadily until the runner draws level.',
    animation: { duration: 6, staticPhase: 0.11 },
    draw: () => (
      <>
        <Road y={196} />
        <Animate>
          {(phase) => {
            const chaserX = 42 + 212 * phase;
            const leaderX = 201 + 53 * phase;
            return (
              <Group opacity={getLoopOpacity(phase)}>
                <Person
                  at={[leaderX, 194]}
                  scale={1.4}
                  color="blue"
                  stride={0.5 * getOscillation(phase, 3)}
                />
                <Person
                  at={[chaserX, 194]}
                  scale={1.4}
                  color="teal"
                  stride={getOscillation(phase, 6)}
                />
                <Arrow
                  from={[chaserX, 50]}
                  length={80}
                  angle={0}
                  color="teal"
                  label="$v_1$"
                  labelAt={0.5}
                />
                <Arrow
                  from={[leaderX, 92]}
                  length={20}
                  angle={0}
                  color="blue"
                  label="$v_2$"
                  labelAt={0.5}
                />
                <Dimension
                  from={[chaserX, 224]}
                  to={[leaderX, 224]}
                  color="link"
                  label="Gap"
                  labelSide="below"
                />
              </Group>
            );
          }}
        </Animate>
      </>
    ),
  },

  mistake: {
    description:
      'A runner climbs a hill at 2 meters per second and comes down at 6. A time bar shows 30 seconds of climbing and only 10 of descending.',
    animation: { duration: 8, staticPhase: 0.53 },
    draw: () => {
      const hill: Point[] = [
        [30, 170],
        [175, 90],
        [320, 170],
      ];
      return (
        <>
          <Polygon points={hill} fill="canvas" color="outline" />
          <Label at={[126, 148]} text="2 m/s" color="teal" size={15} />
          <Label at={[224, 148]} text="6 m/s" color="teal" size={15} />
          <Block at={[138, 226]} width={215} height={28} fill="yellow" label="30 s going up" />
          <Block at={[284, 226]} width={71} height={28} fill="yellow" label="10 s" />
          <Animate>
            {(phase) => {
              // The climb is half of the distance and three quarters of the time.
              const fraction = (getProgress(phase, 0, 0.75) + getProgress(phase, 0.75, 1)) / 2;
              return (
                <Group opacity={getLoopOpacity(phase)}>
                  <Person
                    at={movePoint(getPoseAlong(hill, fraction).at, 4, 90)}
                    stride={0.7 * getOscillation(fraction, 5)}
                  />
                  <Arrowhead
                    at={[30 + 290 * phase, 207]}
                    angle={-90}
                    color="foreground"
                    size={11}
                  />
                </Group>
              );
            }}
          </Animate>
        </>
      );
    },
  },

  limits: {
    description:
      'One car drives steadily. Another speeds up, stops halfway and speeds up again. They arrive together, so their average speeds are equal.',
    animation: { duration: 7, staticPhase: 0.7 },
    draw: () => (
      <>
        <Road y={96} />
        <Road y={216} />
        <Label at={[175, 124]} text="Steady all the way" color="muted" />
        <Label at={[175, 244]} text="Stop and go" color="muted" />
        <Animate>
          {(phase) => (
            <Group opacity={getLoopOpacity(phase)}>
              <MovingCar y={96} progress={phase} speed={1} />
              {/* progress is the integral of speed over the phase. */}
              <MovingCar
                y={216}
                progress={phase - getOscillation(phase, 2) / (4 * Math.PI)}
                speed={1 - getCosineOscillation(phase, 2)}
              />
            </Group>
          )}
        </Animate>
      </>
    ),
  },
};
