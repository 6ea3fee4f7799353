import {
  Arrow,
  Ball,
  Block,
  Car,
  Container,
  createRange,
  Curve,
  Dimension,
  Dot,
  Ellipse,
  getEasedProgress,
  Ground,
  interpolateNumber,
  Label,
  Line,
  Lines,
  Path,
  type Point,
  Polygon,
  Rect,
  samplePoints,
  type Scenes,
  Spring,
} from '@/components/diagrams/kit';

import { Cylinder } from '../shared/Cylinder';

export const fluidSituationsDiagrams: Scenes = {
  'pressure-at-depth': {
    description:
      'A window of area A is at depth h in the wall of a tank of liquid with density rho. Air presses on the surface with pressure P sub 0, and the liquid pushes on the window with force F.',
    draw: () => (
      <>
        <Container from={[36, 58]} to={[290, 248]} level={0.88} />
        {[116, 164, 212].map((x) => (
          <Arrow key={x} from={[x, 46]} to={[x, 77]} color="muted" strokeWidth={2} />
        ))}
        <Label at={[164, 28]} text="$P_0$" color="foreground" />
        <Line from={[76, 196]} to={[200, 196]} color="muted" dash="dotted" strokeWidth={1.5} />
        <Dimension from={[76, 81]} to={[76, 196]} color="foreground" label="$h$" />
        <Label at={[180, 124]} text="$\rho$" color="foreground" />
        <Dot at={[140, 196]} />
        <Label at={[140, 200]} side="below" text="$P$" color="foreground" />
        <Ellipse
          at={[290, 196]}
          radiusX={11}
          radiusY={30}
          fill="panel"
          tint="yellow"
          color="yellow"
          strokeWidth={3}
        />
        <Label at={[303, 196]} side="right" text="$A$" color="yellow" />
        <Arrow
          from={[208, 196]}
          to={[276, 196]}
          color="foreground"
          strokeWidth={4}
          label="$F$"
          labelAt={0.45}
        />
      </>
    ),
  },

  'floating-object': {
    description:
      'A block of height h and density rho floats with its base at depth d in a fluid of density rho sub f. The buoyant force F sub b equals its weight, and V sub s is the volume under the surface.',
    draw: () => (
      <>
        <Container from={[28, 104]} to={[322, 252]} level={0.865} />
        <Arrow
          from={[175, 84]}
          length={54}
          angle={90}
          color="blue"
          label="$F_b$"
          labelAt={0.6}
          labelSide="right"
        />
        <Arrow from={[175, 184]} length={54} angle={-90} color="coral" />
        <Label at={[178, 214]} side="right" text="$mg$" color="foreground" />
        <Block at={[175, 134]} width={112} height={100} />
        <Rect from={[119, 124]} to={[231, 184]} fill="blue" opacity={0.35} />
        <Label at={[175, 104]} text="$m,\ \rho$" color="onBrand" />
        <Label at={[175, 154]} text="$V_s$" color="onBrand" />
        <Dimension
          from={[100, 184]}
          to={[100, 84]}
          color="foreground"
          label="$h$"
          labelSide="below-left"
        />
        <Dimension from={[250, 124]} to={[250, 184]} color="foreground" label="$d$" />
        <Label at={[62, 226]} text="$\rho_f$" color="foreground" />
      </>
    ),
  },

  'submerged-object': {
    description:
      'A ball of volume V and density rho hangs from a spring scale in a fluid of density rho sub f. The buoyant force F sub b carries part of its weight W, so the scale shows a smaller apparent weight.',
    draw: () => (
      <>
        <Ground from={[225, 20]} to={[125, 20]} />
        <Container from={[66, 88]} to={[284, 254]} level={0.92} />
        <Line from={[175, 20]} to={[175, 140]} color="muted" />
        <Rect from={[162, 30]} to={[188, 80]} fill="canvas" color="muted" />
        <Spring from={[175, 30]} to={[175, 68]} turnCount={4} radius={6} color="yellow" />
        <Line from={[167, 68]} to={[183, 68]} color="yellow" strokeWidth={3} />
        <Label at={[192, 56]} side="right" text="$W_\mathrm{app}$" color="yellow" />
        <Arrow from={[175, 184]} length={60} angle={-90} color="coral" />
        <Label at={[178, 218]} side="right" text="$W$" color="foreground" />
        <Arrow
          from={[124, 182]}
          length={40}
          angle={90}
          color="foreground"
          label="$F_b$"
          labelAt={0.5}
        />
        <Ball at={[175, 156]} radius={32} color="brand" label="$V,\ \rho$" />
        <Label at={[252, 228]} text="$\rho_f$" color="foreground" />
      </>
    ),
  },

  'hydraulic-lift': {
    description:
      'A small force F sub 1 pushes down on a narrow piston of area A sub 1. The pressure P in the liquid pushes up on a wide piston of area A sub 2 with a large force F sub 2, which lifts a car of mass m.',
    draw: () => (
      <>
        <Path
          d="M56 138V232Q56 244 68 244H286Q298 244 298 232V138H178V212H96V138Z"
          fill="blue"
          opacity={0.3}
        />
        <Path
          d="M56 104V232Q56 244 68 244H286Q298 244 298 232V104M178 104V212H96V104"
          color="muted"
          strokeWidth={2.5}
        />
        <Rect from={[58, 126]} to={[94, 139]} fill="link" />
        <Rect from={[180, 126]} to={[296, 139]} fill="link" />
        <Car at={[238, 126]} scale={1.5} />
        <Label at={[232, 74]} side="above" text="$m$" color="foreground" />
        <Arrow
          from={[76, 99]}
          to={[76, 123]}
          color="coral"
          label="$F_1$"
          labelAt={0}
          labelSide="above"
        />
        <Arrow from={[238, 232]} to={[238, 143]} color="coral" strokeWidth={6} />
        <Label at={[244, 196]} side="right" text="$F_2$" color="foreground" />
        <Label at={[54, 133]} side="left" text="$A_1$" color="link" />
        <Label at={[300, 133]} side="right" text="$A_2$" color="link" />
        <Label at={[137, 228]} text="$P$" color="foreground" />
        <Dimension from={[56, 46]} to={[96, 46]} label="$d_1$" />
        <Dimension from={[178, 46]} to={[298, 46]} label="$d_2$" />
      </>
    ),
  },

  'narrowing-pipe': {
    description:
      'Fluid enters a pipe of diameter d sub 1 at speed v sub 1 and pressure P sub 1. It leaves a height h higher through a smaller diameter d sub 2, at a greater speed v sub 2 and pressure P sub 2.',
    draw: () => {
      const [inletRadius, outletRadius] = [40, 24];
      const [inletY, outletY] = [190, 84];
      const inletSpeed = 24;
      const outletSpeed = inletSpeed * (inletRadius / outletRadius) ** 2;
      /** `offset` runs from -1 at the upper wall to 1 at the lower wall. */
      const createStreamline = (offset: number) => {
        const startY = inletY + offset * inletRadius;
        const endY = outletY + offset * outletRadius;
        return samplePoints(
          (x) => [x, interpolateNumber(startY, endY, getEasedProgress(x, 100, 244))],
          [50, 302],
        );
      };
      return (
        <>
          <Polygon
            points={[...createStreamline(-1), ...createStreamline(1).reverse()]}
            tint="blue"
          />
          <Lines
            lines={[-0.6, 0.6].map(createStreamline)}
            color="blue"
            strokeWidth={1}
            opacity={0.6}
          />
          <Lines lines={[-1, 1].map(createStreamline)} color="muted" strokeWidth={3} />
          <Arrow
            from={[60, inletY]}
            length={inletSpeed}
            angle={0}
            color="teal"
            label="$v_1$"
            labelGap={5}
          />
          <Arrow
            from={[228, outletY]}
            length={outletSpeed}
            angle={0}
            color="teal"
            label="$v_2$"
            labelAt={0.8}
            labelGap={32}
          />
          <Label at={[78, 132]} text="$P_1$" color="blue" />
          <Label at={[240, 42]} text="$P_2$" color="blue" />
          <Dimension
            from={[40, inletY + inletRadius]}
            to={[40, inletY - inletRadius]}
            label="$d_1$"
          />
          <Dimension
            from={[312, outletY - outletRadius]}
            to={[312, outletY + outletRadius]}
            label="$d_2$"
          />
          <Line from={[124, inletY]} to={[308, inletY]} dash="dotted" strokeWidth={1.5} />
          <Dimension from={[302, outletY]} to={[302, inletY]} color="link" label="$h$" />
        </>
      );
    },
  },

  'viscous-flow': {
    description:
      'A fluid of viscosity eta flows at a rate Q through a tube of length L and radius r, from pressure P sub 1 to a lower pressure P sub 2. It moves fastest on the axis and is still at the wall.',
    draw: () => {
      const radius = 54;
      const getProfilePoint = (offset: number): Point => [
        120 + 96 * (1 - offset ** 2),
        134 + radius * offset,
      ];
      return (
        <>
          <Cylinder from={[58, 134]} to={[296, 134]} radius={radius} color="blue" />
          <Line from={getProfilePoint(-1)} to={getProfilePoint(1)} color="teal" strokeWidth={1} />
          <Curve
            getPoint={getProfilePoint}
            range={[-1, 1]}
            color="teal"
            dash="dashed"
            strokeWidth={1.5}
          />
          {createRange(-0.75, 0.75, 7)
            .map(getProfilePoint)
            .map((tip) => (
              <Arrow key={tip[1]} from={[120, tip[1]]} to={tip} color="teal" strokeWidth={2} />
            ))}
          <Label at={[262, 134]} text="$\eta$" color="foreground" />
          <Label at={[58, 60]} text="$P_1$" color="blue" />
          <Label at={[296, 60]} text="$P_2$" color="blue" />
          <Arrow from={[142, 56]} length={70} angle={0} color="teal" label="$Q$" labelAt={0.5} />
          <Dimension from={[32, 134]} to={[32, 134 - radius]} label="$r$" />
          <Line from={[32, 134]} to={[58, 134]} dash="dotted" strokeWidth={1.5} />
          <Dimension from={[296, 212]} to={[58, 212]} label="$L$" />
        </>
      );
    },
  },
};
