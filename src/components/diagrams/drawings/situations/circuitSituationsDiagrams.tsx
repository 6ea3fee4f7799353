import {
  Arrow,
  Battery,
  Bulb,
  Charge,
  Dimension,
  Dots,
  Flow,
  getMidpoint,
  Group,
  Label,
  movePoint,
  Photon,
  type Point,
  Rect,
  Resistor,
  type Scenes,
  Wire,
} from '@/components/diagrams/kit';

import { CurrentMarker } from '../shared/CurrentMarker';
import { Cylinder } from '../shared/Cylinder';
import { WirePair } from '../shared/WirePair';

const [LEFT, TOP, RIGHT, BOTTOM] = [62, 62, 288, 218];

function Supply() {
  return <Battery from={[LEFT, BOTTOM]} to={[LEFT, TOP]} color="yellow" label="$V$" />;
}

/** Two resistors in parallel, at `junctionX` and at RIGHT, with consecutive subscripts. */
function ParallelBranches({
  junctionX,
  firstSubscript,
}: {
  junctionX: number;
  firstSubscript: number;
}) {
  return (
    <>
      {[junctionX, RIGHT].map((x, index) => (
        <Group key={x}>
          <Resistor
            from={[x, TOP]}
            to={[x, BOTTOM]}
            color="link"
            label={`$R_${firstSubscript + index}$`}
          />
          <CurrentMarker at={[x, 90]} angle={-90} label={`$I_${firstSubscript + index}$`} />
        </Group>
      ))}
      <Dots points={[TOP, BOTTOM].map((y) => [junctionX, y])} radius={4.5} color="muted" />
    </>
  );
}

const ELECTRON_POSITIONS: Point[] = [
  [124, 108],
  [136, 164],
  [196, 140],
  [246, 108],
  [256, 166],
];

export const circuitSituationsDiagrams: Scenes = {
  appliance: {
    description:
      'A supply of voltage V drives a current I through a lamp of resistance R, which gives off energy at a power P.',
    draw: () => (
      <>
        <Supply />
        <WirePair from={[LEFT, TOP]} to={[236, BOTTOM]} />
        <Bulb from={[236, TOP]} to={[236, BOTTOM]} label="$R$" labelSide="left" labelGap={12} />
        {[-36, 0, 36].map((angle) => (
          <Photon
            key={angle}
            from={movePoint([236, 140], 32, angle)}
            to={movePoint([236, 140], 78, angle)}
            amplitude={4}
            color="coral"
          />
        ))}
        <Label at={[326, 140]} text="$P$" color="coral" />
        <CurrentMarker at={[150, TOP]} />
        <Flow
          points={[
            [200, BOTTOM],
            [96, BOTTOM],
          ]}
          spacing={20}
          color="teal"
        />
        <Label at={[150, 240]} text="$Q$ in time $t$" color="teal" />
      </>
    ),
  },

  'series-circuit': {
    description:
      'A battery of voltage V drives one current I through three resistors in a single loop: R sub 1, R sub 2 and R sub 3. The voltages across them are V sub 1, V sub 2 and V sub 3.',
    draw: () => {
      const corners: Point[] = [
        [LEFT, TOP],
        [RIGHT, TOP],
        [RIGHT, BOTTOM],
        [LEFT, BOTTOM],
      ];
      return (
        <>
          <Supply />
          {[90, 0, -90].map((outwardAngle, index) => (
            <Group key={outwardAngle}>
              <Resistor
                from={corners[index]}
                to={corners[index + 1]}
                color="link"
                label={`$R_${index + 1}$`}
                labelSide={outwardAngle}
              />
              <Label
                at={getMidpoint(corners[index], corners[index + 1])}
                side={outwardAngle + 180}
                gap={18}
                text={`$V_${index + 1}$`}
                color="yellow"
              />
            </Group>
          ))}
          <CurrentMarker at={[104, TOP]} />
          <CurrentMarker at={[104, BOTTOM]} angle={180} />
        </>
      );
    },
  },

  'parallel-circuit': {
    description:
      'The current I from a battery of voltage V divides into I sub 1 through resistor R sub 1 and I sub 2 through resistor R sub 2, each on its own branch.',
    draw: () => (
      <>
        <Supply />
        <WirePair from={[LEFT, TOP]} to={[RIGHT, BOTTOM]} />
        <ParallelBranches junctionX={184} firstSubscript={1} />
        <CurrentMarker at={[122, TOP]} />
      </>
    ),
  },

  'series-parallel-circuit': {
    description:
      'The whole current I from a battery of voltage V passes through resistor R sub 1. It then divides into I sub 2 through R sub 2 and I sub 3 through R sub 3.',
    draw: () => (
      <>
        <Supply />
        <Resistor from={[LEFT, TOP]} to={[206, TOP]} color="link" label="$R_1$" />
        <Wire
          points={[
            [206, TOP],
            [RIGHT, TOP],
          ]}
        />
        <Wire
          points={[
            [LEFT, BOTTOM],
            [RIGHT, BOTTOM],
          ]}
        />
        <ParallelBranches junctionX={206} firstSubscript={2} />
        <Label at={[134, 88]} text="$V_1$" color="yellow" />
        <Dimension from={[182, 172]} to={[182, 108]} color="yellow" label="$V_p$" />
        <CurrentMarker at={[134, BOTTOM]} angle={180} />
      </>
    ),
  },

  'battery-and-load': {
    description:
      'Inside a battery, an E M F is in series with an internal resistance r. The voltage V between its terminals drives a current I through a load R.',
    draw: () => (
      <>
        <Rect from={[38, 62]} to={[128, 216]} cornerRadius={12} fill="canvas" color="yellow" />
        <Rect from={[76, 53]} to={[108, 62]} cornerRadius={3} fill="yellow" />
        <Battery from={[92, 216]} to={[92, 140]} color="yellow" label="$\mathcal{E}$" />
        <Resistor from={[92, 140]} to={[92, 64]} color="coral" label="$r$" labelGap={14} />
        <Wire
          points={[
            [92, 53],
            [92, 40],
            [RIGHT, 40],
          ]}
        />
        <Wire
          points={[
            [92, 216],
            [92, 238],
            [RIGHT, 238],
          ]}
        />
        <Resistor from={[RIGHT, 40]} to={[RIGHT, 238]} color="link" label="$R$" />
        <Dots
          points={[
            [176, 40],
            [176, 238],
          ]}
          radius={4.5}
          color="muted"
        />
        <Dimension from={[176, 54]} to={[176, 224]} color="yellow" label="$V$" />
        <CurrentMarker at={[RIGHT, 78]} angle={-90} />
      </>
    ),
  },

  'current-in-wire': {
    description:
      'A wire of length L, diameter d and resistivity rho carries a current I along the field E. Its free electrons drift the opposite way at speed v sub d.',
    draw: () => (
      <>
        <Cylinder from={[66, 136]} to={[310, 136]} radius={50} color="link" />
        <Label at={[66, 136]} text="$A$" color="foreground" />
        {ELECTRON_POSITIONS.map((at) => (
          <Group key={at[0]} at={at}>
            <Arrow from={[-8, 0]} length={24} angle={180} color="foreground" strokeWidth={1.5} />
            <Charge at={[0, 0]} sign="-" radius={8} />
          </Group>
        ))}
        <Label at={[174, 122]} text="$v_d$" color="foreground" />
        <Label at={[292, 136]} text="$\rho$" color="foreground" />
        <Arrow from={[140, 60]} length={96} angle={0} color="teal" label="$I,\ E$" labelAt={0.5} />
        <Label at={[66, 66]} text="$+$" color="coral" />
        <Label at={[310, 66]} text="$-$" color="blue" />
        <Dimension from={[38, 186]} to={[38, 86]} label="$d$" />
        <Dimension from={[310, 210]} to={[66, 210]} label="$L$" />
      </>
    ),
  },

  'two-loop-circuit': {
    description:
      'Two batteries, each in series with its own resistor, drive currents I sub 1 and I sub 2 up the outer branches of a circuit. These join into I sub 3, which flows down through resistor R sub 3 in the middle. Each current is positive along its arrow.',
    draw: () => {
      const [top, bottom] = [30, 240];
      const middleX = 175;
      return (
        <>
          <WirePair from={[LEFT, top]} to={[RIGHT, bottom]} />
          {[LEFT, RIGHT].map((x, index) => (
            <Group key={x}>
              <Battery
                from={[x, bottom]}
                to={[x, 150]}
                color="yellow"
                label={`$\\mathcal{E}_${index + 1}$`}
              />
              <Resistor from={[x, 150]} to={[x, 80]} color="link" label={`$R_${index + 1}$`} />
              <Wire
                points={[
                  [x, 80],
                  [x, top],
                ]}
              />
              <CurrentMarker at={[x, 58]} angle={90} label={`$I_${index + 1}$`} />
            </Group>
          ))}
          <Resistor from={[middleX, top]} to={[middleX, bottom]} color="link" label="$R_3$" />
          <CurrentMarker at={[middleX, 58]} angle={-90} label="$I_3$" />
          <Dots points={[top, bottom].map((y) => [middleX, y])} radius={4.5} color="muted" />
        </>
      );
    },
  },
};
