import {
  AngleArc,
  Arrow,
  Ball,
  Charge,
  Circle,
  Dimension,
  getAngle,
  Group,
  Label,
  Line,
  Lines,
  movePoint,
  Path,
  Photon,
  type Point,
  Polygon,
  Polyline,
  Rect,
  samplePoints,
  type Scenes,
  Wave,
} from '@/components/diagrams/kit';

import { Cuboid } from '../shared/Cuboid';
import { getGaussian } from '../shared/getGaussian';

const DISTRIBUTIONS = [
  { name: 'Position', label: '$\\Delta x$', baseY: 116, deviation: 22, height: 88, color: 'link' },
  { name: 'Momentum', label: '$\\Delta p$', baseY: 232, deviation: 54, height: 62, color: 'teal' },
] as const;

export const quantumSituationsDiagrams: Scenes = {
  'photoelectric-effect': {
    description:
      'A photon of wavelength lambda and energy E strikes a metal with work function phi. An electron leaves with up to the greatest kinetic energy, at speed v.',
    draw: () => (
      <>
        <Cuboid from={[30, 196]} to={[280, 240]} depth={[42, -38]} />
        {[80, 122, 218, 262].map((x) => (
          <Charge key={x} at={[x, 178]} sign="-" radius={8} />
        ))}
        <Circle at={[170, 178]} radius={8} color="onBrand" dash="dotted" />
        <Label at={[155, 218]} text="Work function $\phi$" color="onBrand" />
        <Photon from={[44, 52]} to={[162, 168]} wavelength={20} amplitude={11} />
        <Label at={[118, 66]} text="$E,\ \lambda$" color="yellow" />
        <Line from={[178, 168]} to={[232, 108]} color="muted" dash="dotted" />
        <Arrow from={[236, 104]} length={72} angle={48} color="teal" label="$v$" />
        <Charge at={[236, 104]} sign="-" />
        <Label at={[248, 114]} side="right" text="$K_\mathrm{max}$" color="teal" />
      </>
    ),
  },

  'compton-scattering': {
    description:
      'A photon of wavelength lambda hits an electron at rest and leaves at angle theta with a longer wavelength, lambda prime. The electron recoils to the other side, at angle phi, with momentum p and kinetic energy K.',
    draw: () => {
      const impact: Point = [166, 150];
      const scatteringAngle = 54;
      const [wavelength, scatteredWavelength] = [16, 26];
      const incomingMomentum = 124;
      const scatteredMomentum = (incomingMomentum * wavelength) / scatteredWavelength;
      // The electron takes the difference between the two photon momenta.
      const recoilTip = movePoint(
        movePoint(impact, incomingMomentum, 0),
        -scatteredMomentum,
        scatteringAngle,
      );
      const recoilAngle = getAngle(impact, recoilTip);
      return (
        <>
          <Line from={impact} to={[326, 150]} dash="dashed" strokeWidth={1.5} />
          <AngleArc
            at={impact}
            angles={[0, scatteringAngle]}
            radius={44}
            color="link"
            label="$\theta$"
          />
          <AngleArc at={impact} angles={[recoilAngle, 0]} radius={36} color="teal" label="$\phi$" />
          <Photon from={[20, 150]} to={[152, 150]} wavelength={wavelength} amplitude={13} />
          <Label at={[82, 116]} text="$\lambda,\ E$" color="yellow" />
          <Photon
            from={movePoint(impact, 14, scatteringAngle)}
            to={movePoint(impact, 156, scatteringAngle)}
            wavelength={scatteredWavelength}
            amplitude={11}
            color="coral"
          />
          <Label at={[200, 62]} side="left" text="$\lambda',\ E'$" color="coral" />
          <Arrow
            from={impact}
            to={recoilTip}
            color="teal"
            label="$p,\ K$"
            labelAt={0.6}
            labelSide="below-left"
          />
          <Circle at={impact} radius={11} fill="panel" color="blue" dash="dotted" />
          <Charge at={movePoint(recoilTip, 14, recoilAngle)} sign="-" />
        </>
      );
    },
  },

  'matter-wave': {
    description:
      'A particle of mass m and charge q is accelerated through a voltage V. It moves on at speed v as a wave packet of wavelength lambda.',
    draw: () => (
      <>
        <Line from={[28, 84]} to={[28, 204]} color="blue" strokeWidth={6} />
        <Path d="M96 84V128M96 160V204" color="coral" strokeWidth={6} />
        <Dimension from={[28, 66]} to={[96, 66]} color="yellow" label="$V$" />
        <Label at={[28, 222]} text="$-$" color="blue" />
        <Label at={[96, 222]} text="$+$" color="coral" />
        <Line from={[56, 144]} to={[112, 144]} dash="dotted" />
        <Charge at={[52, 144]} sign="-" />
        <Label at={[62, 174]} text="$m,\ q$" color="foreground" />
        <Wave
          from={[112, 144]}
          to={[332, 144]}
          wavelength={40}
          amplitude={62}
          envelope={(fraction) => getGaussian(fraction - 0.5, 0.19)}
          color="link"
          strokeWidth={3}
        />
        <Dimension from={[202, 74]} to={[242, 74]} color="foreground" label="$\lambda$" />
        <Arrow from={[184, 228]} length={76} angle={0} color="teal" label="$v$" />
      </>
    ),
  },

  'hydrogen-transition': {
    description:
      'An electron in hydrogen drops from an outer orbit, level n sub 2, to an inner orbit, level n sub 1. A photon of wavelength lambda carries off the energy delta E.',
    draw: () => {
      const center: Point = [130, 138];
      const [innerRadius, outerRadius] = [2, 3].map((level) => 12 * level ** 2);
      const getTransitionPoint = (radius: number) => movePoint(center, radius, 48);
      return (
        <>
          <Circle at={center} radius={outerRadius} tint="link" opacity={0.4} />
          {[innerRadius, outerRadius].map((radius, index) => (
            <Group key={radius}>
              <Circle at={center} radius={radius} color="link" />
              <Label
                at={movePoint(center, radius, -90)}
                side="above"
                gap={10}
                text={`$n_${index + 1}$`}
                color="link"
              />
            </Group>
          ))}
          <Dimension
            from={movePoint(center, innerRadius, 130)}
            to={center}
            label="$r_1$"
            labelGap={4}
          />
          <Dimension from={movePoint(center, outerRadius, 190)} to={center} />
          <Label at={movePoint(center, 78, 190)} side="above" text="$r_2$" />
          <Charge at={center} sign="+" />
          <Arrow
            from={getTransitionPoint(outerRadius - 10)}
            to={getTransitionPoint(innerRadius + 11)}
            color="teal"
          />
          <Circle
            at={getTransitionPoint(outerRadius)}
            radius={9}
            fill="panel"
            color="blue"
            dash="dotted"
          />
          <Charge at={getTransitionPoint(innerRadius)} sign="-" radius={9} />
          <Photon from={[196, 88]} to={[334, 88]} wavelength={19} amplitude={10} />
          <Label at={[286, 58]} text="$\Delta E,\ \lambda$" color="yellow" />
        </>
      );
    },
  },

  'particle-in-box': {
    description:
      'Standing waves fit between two walls a distance L apart. The particle drops from an upper level n sub u, with energy E sub u, to a lower level n sub l, and gives off a photon of wavelength lambda.',
    draw: () => {
      const left = 56;
      const width = 170;
      const floorY = 222;
      const groundEnergy = 17;
      const levels = [
        { level: 2, subscript: 'l', color: 'teal' },
        { level: 3, subscript: 'u', color: 'link' },
      ] as const;
      const getLevelY = (level: number) => floorY - groundEnergy * level ** 2;
      return (
        <>
          <Rect from={[left, 26]} to={[left + width, floorY]} cornerRadius={0} fill="canvas" />
          <Lines
            lines={[1, 2, 3].map(getLevelY).map((y) => [
              [left, y],
              [left + width, y],
            ])}
            dash="dashed"
            strokeWidth={1.5}
          />
          <Label at={[left - 2, getLevelY(1)]} side="left" text="$E_1$" />
          {levels.map(({ level, subscript, color }) => (
            <Group key={level} at={[left, getLevelY(level)]}>
              <Wave
                from={[0, 0]}
                to={[width, 0]}
                wavelength={(2 * width) / level}
                amplitude={-22}
                color={color}
              />
              <Label at={[-2, 0]} side="left" text={`$E_${subscript}$`} color={color} />
              <Label at={[width + 2, 0]} side="right" text={`$n_${subscript}$`} color={color} />
            </Group>
          ))}
          <Path d={`M${left} 26V${floorY}h${width}V26`} color="muted" strokeWidth={4} />
          <Arrow
            from={[left + width / 2, getLevelY(3)]}
            to={[left + width / 2, getLevelY(2) - 3]}
            color="yellow"
            label="$\Delta E$"
            labelAt={0.5}
            labelSide="left"
          />
          <Photon from={[238, 112]} to={[334, 112]} wavelength={18} amplitude={9} />
          <Label at={[288, 88]} text="$\lambda$" color="yellow" />
          <Dimension from={[left + width, 236]} to={[left, 236]} label="$L$" labelGap={5} />
        </>
      );
    },
  },

  'confined-particle': {
    description:
      'Two bell curves describe one particle of mass m. A narrow spread in position, delta x, goes with a wide spread in momentum, delta p.',
    draw: () => (
      <>
        {DISTRIBUTIONS.map(({ baseY, deviation, height, color, name, label }) => {
          const getPoint = (offset: number): Point => [
            offset,
            -height * getGaussian(offset, deviation),
          ];
          const outline = samplePoints(getPoint, [-146, 146], 121);
          const inflection = getPoint(deviation);
          return (
            <Group key={name} at={[170, baseY]}>
              <Polygon points={outline} tint={color} />
              <Arrow from={[-150, 0]} to={[160, 0]} color="outline" strokeWidth={1.5} />
              <Polyline points={outline} color={color} strokeWidth={2.5} />
              <Line from={[0, 0]} to={getPoint(0)} dash="dotted" strokeWidth={1.5} />
              <Dimension from={[0, inflection[1]]} to={inflection} color="foreground" />
              <Label at={inflection} side="above-right" text={label} color="foreground" />
              <Label at={[166, 16]} side="left" text={name} />
            </Group>
          );
        })}
        <Ball at={[170, 116]} radius={14} color="brand" label="$m$" />
      </>
    ),
  },
};
