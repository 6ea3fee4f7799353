import {
  addVectors,
  Arrow,
  Axes,
  Ball,
  Charge,
  Circle,
  createGrid,
  createPlot,
  Dimension,
  Dot,
  Dots,
  Group,
  Label,
  Line,
  movePoint,
  Path,
  Photon,
  Planet,
  PlotArea,
  PlotCurve,
  PlotPoint,
  type Point,
  Polyline,
  Rect,
  type Scenes,
  Star,
  toDegrees,
} from '@/components/diagrams/kit';

import { GOLDEN_ANGLE } from '../shared/goldenAngle';
import { StarField } from '../shared/StarField';

const NUCLEON_COUNT = 16;

function Nucleon({ at, isProton }: { at: Point; isProton: boolean }) {
  return (
    <>
      <Dot at={at} radius={12.5} color="panel" />
      {isProton ? <Charge at={at} sign="+" /> : <Ball at={at} radius={11} color="blue" />}
    </>
  );
}

/** The indexes of a sample's nuclei, from the last to decay to the first. */
const SURVIVAL_ORDER = [0, 7, 14, 5, 12, 3, 10, 1, 8, 15, 6, 13, 4, 11, 2, 9];

function Sample({ at, remainingFraction }: { at: Point; remainingFraction: number }) {
  const undecayedIndexes = SURVIVAL_ORDER.slice(0, SURVIVAL_ORDER.length * remainingFraction);
  return (
    <Group at={at}>
      <Rect from={[-29, -29]} to={[29, 29]} cornerRadius={10} fill="canvas" />
      {createGrid([-18, -18], [18, 18], 4, 4).map((point, index) =>
        undecayedIndexes.includes(index) ? (
          <Dot key={index} at={point} radius={4.5} color="coral" />
        ) : (
          <Dot key={index} at={point} radius={2.5} color="outline" />
        ),
      )}
    </Group>
  );
}

export const highEnergySituationsDiagrams: Scenes = {
  nucleus: {
    description:
      'A nucleus of radius r holds A nucleons. Adding the binding energy E sub B splits it into Z protons and N neutrons, which are heavier by the mass defect delta m.',
    draw: () => {
      const center: Point = [78, 128];
      // Reversed, so that inner nucleons cover outer ones.
      const boundNucleons = Array.from({ length: NUCLEON_COUNT }, (_, index) => ({
        at: movePoint(center, 10.5 * Math.sqrt(index), GOLDEN_ANGLE * index),
        isProton: index % 2 === 0,
      })).reverse();
      const freeGroups = [
        { x: 236, isProton: true, label: '$Z$', color: 'coral' },
        { x: 304, isProton: false, label: '$N$', color: 'blue' },
      ] as const;
      return (
        <>
          <Circle at={center} radius={54} tint="link" />
          {boundNucleons.map((nucleon, index) => (
            <Nucleon key={index} {...nucleon} />
          ))}
          <Dimension from={[78, 62]} to={[132, 62]} label="$r$" />
          <Label at={[78, 200]} text="$A$ nucleons" />
          <Label at={[78, 236]} text="$M$" color="foreground" />
          <Arrow from={[146, 128]} to={[198, 128]} color="yellow" label="$E_B$" labelAt={0.45} />
          {freeGroups.map(({ x, isProton, label, color }) => (
            <Group key={x} at={[x, 0]}>
              {createGrid([-15, 80], [15, 185], 2, NUCLEON_COUNT / 4).map((point) => (
                <Nucleon key={point.join()} at={point} isProton={isProton} />
              ))}
              <Label at={[0, 48]} text={label} color={color} />
            </Group>
          ))}
          <Label at={[270, 236]} text="$M + \Delta m$" color="foreground" />
        </>
      );
    },
  },

  'radioactive-decay': {
    description:
      'A curve shows the number of nuclei falling from N sub 0, to half after one half-life, and to N at time t. Samples above the curve show fewer and fewer nuclei left.',
    draw: () => {
      const plot = createPlot({ x: [0, 3], y: [0, 1], top: 82, bottom: 216 });
      const getFraction = (halfLifeCount: number) => 0.5 ** halfLifeCount;
      return (
        <>
          <PlotArea plot={plot} getY={getFraction} color="coral" />
          <Axes
            plot={plot}
            xLabel="Time"
            xTicks={[
              [1, '$t_{1/2}$'],
              [2, '$t$'],
            ]}
            yTicks={[
              [1, '$N_0$'],
              [0.25, '$N$'],
            ]}
          />
          <PlotCurve plot={plot} getY={getFraction} color="coral" />
          {[0, 1, 2].map((time) => (
            <Group key={time}>
              <PlotPoint
                plot={plot}
                x={time}
                y={getFraction(time)}
                color="link"
                hasGuides={time > 0}
              />
              <Sample
                at={addVectors(plot.toCanvas(time, getFraction(time)), [42, -34])}
                remainingFraction={getFraction(time)}
              />
            </Group>
          ))}
        </>
      );
    },
  },

  'relativistic-particle': {
    description:
      'In the lab, a particle of mass m moves at speed v over a distance L sub 0 in a time delta t. As the particle sees it, the track moves the other way, is a shorter length L, and passes in a shorter time delta t sub 0.',
    draw: () => {
      const lorentzFactor = 1.8;
      const frames = [
        { y: 88, name: 'In the lab', contraction: 1, label: '$L_0,\\ \\Delta t$' },
        {
          y: 214,
          name: 'As the particle sees it',
          contraction: 1 / lorentzFactor,
          label: '$L,\\ \\Delta t_0$',
        },
      ];
      return (
        <>
          {frames.map(({ y, name, contraction, label }) => (
            <Group key={y} at={[44, y]}>
              <Label at={[-26, -60]} side="right" text={name} />
              <Group scale={[contraction, 1]}>
                <Rect from={[0, -4]} to={[256, 2]} cornerRadius={2} fill="blue" />
                <Line from={[256, -2]} to={[256, -42]} color="muted" />
                <Path d="M256 -42L282 -33L256 -24Z" fill="coral" />
              </Group>
              <Ball at={[0, -23]} radius={15} color="brand" label="$m$" />
              <Dimension
                from={[256 * contraction, 14]}
                to={[0, 14]}
                color="foreground"
                label={label}
              />
            </Group>
          ))}
          <Arrow from={[62, 65]} length={72} angle={0} color="teal" label="$v$" />
          <Arrow
            from={[290, 208]}
            length={72}
            angle={180}
            color="teal"
            label="$v$"
            labelAt={0.5}
            labelSide="above"
          />
        </>
      );
    },
  },

  'glowing-star': {
    description:
      'A star of radius R, surface temperature T and luminosity L shines most strongly at a peak wavelength. A flux F reaches Earth, a distance d away.',
    draw: () => (
      <>
        <StarField
          points={[
            [176, 34],
            [250, 46],
            [318, 30],
            [214, 186],
            [326, 190],
            [168, 200],
          ]}
        />
        <Star at={[90, 128]} radius={50} />
        <Dimension from={[90, 128]} to={[140, 128]} color="scrim" label="$R$" />
        <Label at={[72, 148]} text="$T$" color="scrim" />
        <Label at={[90, 38]} text="$L$" color="yellow" />
        <Photon from={[166, 128]} to={[278, 128]} wavelength={22} amplitude={11} />
        <Label at={[218, 98]} text="$\lambda_\mathrm{max}$" color="yellow" />
        <Planet at={[306, 128]} radius={19} />
        <Label at={[306, 90]} text="$F$" color="foreground" />
        <Dimension from={[306, 224]} to={[90, 224]} label="$d$" />
      </>
    ),
  },

  'two-events': {
    description:
      'A spacetime diagram shows two events, delta x and c delta t apart in the lab. The axes of the moving frame tilt toward the diagonal path of light. The interval S between the events is the same in both frames.',
    draw: () => {
      const origin: Point = [76, 222];
      const event: Point = [176, 82];
      const speedRatio = 0.3;
      const tilt = toDegrees(Math.atan(speedRatio));
      return (
        <>
          <Line from={origin} to={movePoint(origin, 250, 45)} color="yellow" dash="dashed" />
          <Label at={movePoint(origin, 250, 45)} side="right" text="Light" color="yellow" />
          <Arrow from={origin} length={230} angle={0} color="muted" label="$x$" />
          <Arrow from={origin} length={182} angle={90} color="muted" label="$ct$" />
          <Arrow from={origin} length={230} angle={tilt} color="teal" label="$x'$" />
          <Arrow from={origin} length={186} angle={90 - tilt} color="teal" label="$ct'$" />
          <Polyline
            points={[[origin[0], event[1]], event, [event[0], origin[1]]]}
            dash="dotted"
            strokeWidth={1.5}
          />
          <Dimension from={origin} to={[origin[0], event[1]]} offset={14} label="$c\Delta t$" />
          <Dimension from={[event[0], origin[1]]} to={origin} offset={14} label="$\Delta x$" />
          <Line from={origin} to={event} color="coral" strokeWidth={3} />
          <Dots points={[origin, event]} radius={6} color="coral" />
          <Label at={[136, 112]} text="$S$" color="coral" />
        </>
      );
    },
  },
};
