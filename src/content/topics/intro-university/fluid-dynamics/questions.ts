import type { QuestionSet } from '@/domain/practice/templates/questionSet';

export const questions: QuestionSet = {
  topicId: 'fluid-dynamics',
  misconceptions: {
    'diameter-as-radius': {
      title: 'Using a diameter as the radius',
      hint: 'The bore is given as a full width. Check which length the formula raises to a power.',
    },
    'radius-not-squared': {
      title: 'Scaling speed with width, not area',
      hint: 'The same volume passes each cross section every second. How does that section’s area depend on its radius?',
    },
    'ignored-height': {
      title: 'Leaving out the height term',
      hint: 'Lifting water takes work too. Which term of Bernoulli’s equation accounts for that?',
    },
    'ignored-speed': {
      title: 'Leaving out the kinetic term',
      hint: 'That would be right for water at rest. What supplies the energy when the flow speeds up?',
    },
    'squared-difference': {
      title: 'Squaring the difference of two speeds',
      hint: 'Each speed has its own kinetic energy. Is $v_2^2 - v_1^2$ the same as $(v_2 - v_1)^2$?',
    },
    'missing-half': {
      title: 'Dropping the half in dynamic pressure',
      hint: 'The speed term is a kinetic energy per unit volume. What factor does kinetic energy carry?',
    },
    'stagnation-sign': {
      title: 'Thinking faster flow has higher pressure',
      hint: 'To speed up, a parcel needs a net push forward. On which side of it must the pressure be greater?',
    },
    'uniform-pressure': {
      title: 'Applying fluid statics to a flow',
      hint: 'Pressure is equal at equal heights only if nothing accelerates or drags on the fluid. Is that so here?',
    },
    'per-minute-rate': {
      title: 'Leaving a flow rate per minute',
      hint: 'A watt is a joule per second. What time unit is your flow rate in?',
    },
    'efficiency-reversed': {
      title: 'Multiplying by efficiency to find an input',
      hint: 'Some of the input is wasted. Should the pump draw more or less power than the water receives?',
    },
    'area-only-resistance': {
      title: 'Scaling viscous flow with area alone',
      hint: 'A narrower tube has less area, and all of its fluid is also closer to a wall. What does that do to the average speed?',
    },
    'linear-resistance': {
      title: 'Scaling viscous flow with the radius',
      hint: 'Both the area and the average speed depend on the radius. What power of $r$ appears in Poiseuille’s law?',
    },
    'friction-slows-flow': {
      title: 'Thinking friction slows flow along a pipe',
      hint: 'If less liquid left the pipe each second than entered it, where would the rest go?',
    },
    'air-squeezes-stream': {
      title: 'Thinking the air compresses a stream',
      hint: 'The air pressure is practically the same all the way down, and water barely compresses. What does change as it falls?',
    },
    'flow-used-up': {
      title: 'Thinking the flow rate drops downstream',
      hint: 'Hold a cup high in the stream, then low. Would it take any longer to fill?',
    },
  },
  templates: [
    {
      id: 'rain-barrel',
      prompt:
        'A hose with an inner diameter of {d} fills a {V} barrel in {t}. What is the average speed of the water in the hose?',
      parameters: { d: '13, 16, 19 mm', V: '120 to 220 step 20 L', t: '8.0 to 14.0 step 1.0 min' },
      steps: [
        {
          text: 'The filling time gives the flow rate.',
          formulaId: 'volume-flow-rate',
          unknown: 'Q',
        },
        {
          text: 'That flow passes through the round bore of the hose.',
          formulaId: 'pipe-flow-rate',
          unknown: 'v',
          inputs: { r: 'd/2' },
        },
      ],
      hintRules: { 'diameter-as-radius': 'v/4' },
    },
    {
      id: 'fire-nozzle',
      prompt:
        'Water moves at {v_1} through a fire hose of inner radius {r_1}. What nozzle radius gives a jet of {v_2} at the same flow rate?',
      parameters: {
        v_1: '2.5 to 4.5 step 0.5 m/s',
        r_1: '22, 26, 32 mm',
        v_2: '22 to 32 step 2 m/s',
      },
      steps: [
        {
          text: 'The same volume passes through the hose and the nozzle each second.',
          formulaId: 'continuity-round-pipe',
          unknown: 'r_2',
        },
      ],
      answerUnit: 'mm',
      hintRules: { 'radius-not-squared': 'r_1*v_1/v_2' },
    },
    {
      id: 'fuel-line-throat',
      prompt:
        'Jet fuel of density {rho} flows at {v_1} along a level pipe of radius {r_1}, then through a throat of radius {r_2}. Ignoring viscosity, how much lower is the pressure in the throat?',
      parameters: {
        rho: '800 kg/m^3',
        v_1: '1.2 to 2.4 step 0.2 m/s',
        r_1: '40 to 50 step 5 mm',
        r_2: '20 to 28 step 2 mm',
      },
      steps: [
        {
          text: 'Continuity gives the speed in the throat.',
          formulaId: 'continuity-round-pipe',
          unknown: 'v_2',
        },
        {
          text: 'The pressure drops by the gain in kinetic energy per volume.',
          formulaId: 'bernoulli-level-flow',
          unknown: 'Delta_P',
        },
      ],
      answerUnit: 'kPa',
      hintRules: {
        'squared-difference': 'rho*(v_2 - v_1)^2/2',
        'radius-not-squared': 'rho*v_1^2*((r_1/r_2)^2 - 1)/2',
        'missing-half': '2*Delta_P',
      },
    },
    {
      id: 'rooftop-pipe',
      prompt:
        'Water of density {rho} enters a fire main at street level at {v_1} and a gauge pressure of {P_1}. It flows at {v_2} in a narrower section {h_2} higher up. Ignoring viscosity, what is the gauge pressure there?',
      parameters: {
        rho: '1000 kg/m^3',
        v_1: '3.5 to 4.5 step 0.5 m/s',
        P_1: '320 to 420 step 20 kPa',
        v_2: '8.0 to 9.5 step 0.5 m/s',
        h_2: '12 to 21 step 3 m',
      },
      steps: [
        {
          text: 'The pressure pays for both the climb and the gain in speed.',
          formulaId: 'bernoulli-equation',
          unknown: 'P_2',
          inputs: { h_1: '0' },
        },
      ],
      answerUnit: 'kPa',
      hintRules: {
        'ignored-height': 'P_2 + rho*g*h_2',
        'ignored-speed': 'P_1 - rho*g*h_2',
        'stagnation-sign': 'P_2 + rho*(v_2^2 - v_1^2)',
      },
    },
    {
      id: 'glider-airspeed',
      prompt:
        'Air of density {rho} comes to rest in the mouth of a glider’s Pitot tube, where the pressure is {Delta_P} above that of the passing air. What is the glider’s airspeed?',
      parameters: { rho: '0.95, 1.05, 1.15 kg/m^3', Delta_P: '350 to 950 step 50 Pa' },
      steps: [
        {
          text: 'Compare the stopped air with the free stream at the same height.',
          formulaId: 'bernoulli-level-flow',
          unknown: 'v_2',
          inputs: { v_1: '0' },
        },
      ],
      hintRules: { 'missing-half': 'sqrt(Delta_P/rho)' },
    },
    {
      id: 'oil-feed',
      prompt:
        'Oil of viscosity {eta} must flow at {Q} through a level tube {L} long, with an inner diameter of {d}. The flow is laminar and the far end is open to the air. What gauge pressure is needed at the inlet?',
      parameters: {
        eta: '0.060 to 0.120 step 0.020 Pa*s',
        Q: '1.5 to 3.5 step 0.5 cm^3/s',
        L: '0.80 to 1.60 step 0.20 m',
        d: '3.0, 3.5, 4.0 mm',
      },
      steps: [
        {
          text: 'The pressure difference balances the viscous drag of the wall.',
          formulaId: 'poiseuille-law',
          unknown: 'P_1',
          inputs: { r: 'd/2', P_2: '0' },
        },
      ],
      answerUnit: 'kPa',
      hintRules: { 'diameter-as-radius': 'P_1/16' },
    },
    {
      id: 'disk-on-oil',
      prompt:
        'A flat disk {D} in diameter slides over a level plate on an oil film {d} thick. A force of {F} keeps it moving at a steady {v}. What is the viscosity of the oil?',
      parameters: {
        D: '12 to 18 step 2 cm',
        d: '0.15 to 0.30 step 0.05 mm',
        F: '2.0 to 4.5 step 0.5 N',
        v: '0.20 to 0.40 step 0.05 m/s',
      },
      steps: [
        {
          text: 'The film is sheared over the whole face of the disk.',
          result: 'A',
          expression: 'pi*(D/2)^2',
          kind: 'area',
        },
        {
          text: 'At a steady speed the force balances the viscous drag.',
          formulaId: 'viscous-force',
          unknown: 'eta',
        },
      ],
      hintRules: { 'diameter-as-radius': 'eta/4' },
    },
    {
      id: 'irrigation-pump',
      prompt:
        'An irrigation pump raises the pressure of {Q} of water by {Delta_p}, with no change in its speed or height. The pump is {eta} efficient. What power does it draw?',
      parameters: {
        Q: '180 to 480 step 30 L/min',
        Delta_p: '220 to 380 step 20 kPa',
        eta: '55 to 75 step 5 %',
      },
      steps: [
        {
          text: 'Each unit of volume receives work equal to the pressure rise.',
          formulaId: 'fluid-power',
          unknown: 'P',
        },
        {
          text: 'That is only the useful fraction of the input.',
          result: 'P_in',
          expression: 'P/eta',
          kind: 'power',
        },
      ],
      answerUnit: 'kW',
      hintRules: { 'efficiency-reversed': 'P*eta', 'per-minute-rate': '60*P_in' },
    },
    {
      id: 'bubble-in-throat',
      prompt:
        'Water carries a small air bubble from a wide, level pipe into a narrow throat. What happens to the volume of the bubble?',
      answer: 'It grows',
      wrongChoices: { 'stagnation-sign': 'It shrinks', 'uniform-pressure': 'It stays the same' },
      explanation:
        'The water speeds up in the throat, so its pressure falls. The air in the bubble expands to match.',
    },
    {
      id: 'tapering-stream',
      prompt: 'A smooth stream from a faucet gets thinner as it falls. Why?',
      answer: 'It is faster lower down, so it needs less area',
      wrongChoices: {
        'air-squeezes-stream': 'The air presses harder on it lower down',
        'flow-used-up': 'Less water passes the lower points each second',
      },
      explanation:
        'Gravity speeds the water up while the flow rate $Av$ stays the same at every height, so the area has to shrink.',
    },
    {
      id: 'narrow-needle',
      prompt:
        'A nurse swaps a needle for one of the same length and half the inner radius. With the same pressure difference and laminar flow, what fraction of the old flow rate gets through?',
      answer: '$1/16$',
      wrongChoices: { 'area-only-resistance': '$1/4$', 'linear-resistance': '$1/2$' },
      explanation:
        'The area falls to a quarter, and viscous drag cuts the average speed to a quarter as well. Together they give $Q \\propto r^4$.',
    },
    {
      id: 'syrup-pipe',
      prompt:
        'Syrup flows steadily through a long, level pipe of constant width, and fills it. How does the outlet compare with the inlet?',
      answer: 'Same speed, lower pressure',
      wrongChoices: {
        'friction-slows-flow': 'Lower speed, lower pressure',
        'uniform-pressure': 'Same speed, same pressure',
      },
      explanation:
        'Continuity fixes the average speed, since the area does not change. The work against viscosity comes from a drop in pressure along the pipe.',
    },
  ],
};
