import { defineFormula } from '@/domain/solver/formula';
import { defineVariable } from '@/domain/units/variable';

export const formulas = [
  defineFormula({
    id: 'volume-flow-rate',
    name: 'Volume flow rate',
    expression: 'Q = V/t',
    variables: [
      defineVariable('Q', 'Flow rate', 'volumeFlowRate'),
      defineVariable('V', 'Volume', 'volume'),
      defineVariable('t', 'Time', 'time'),
    ],
    solvable: { V: 'Q*t', t: 'V/Q' },
    ignores: ['Pulses and surges in the flow'],
    keywords: ['discharge', 'liters per minute', 'filling time'],
    example: {
      situation: 'A tap fills a 12.0 L bucket in 40.0 s.',
      unknown: 'Q',
      inputs: { V: '12.0 L', t: '40.0 s' },
      expectedSiValues: [0.0003],
    },
  }),
  defineFormula({
    id: 'flow-rate-speed',
    name: 'Flow rate from area and speed',
    expression: 'Q = A*v',
    variables: [
      defineVariable('Q', 'Flow rate', 'volumeFlowRate'),
      defineVariable('A', 'Cross-sectional area', 'area'),
      defineVariable('v', 'Average flow speed', 'speed'),
    ],
    solvable: { A: 'Q/v', v: 'Q/A' },
    ignores: ['Differences in speed across the channel'],
    keywords: ['Q = Av', 'channel', 'duct', 'river'],
    example: {
      situation: 'A canal with a cross section of 6.50 m² flows at 0.800 m/s.',
      unknown: 'Q',
      inputs: { A: '6.50 m^2', v: '0.800 m/s' },
      expectedSiValues: [5.2],
    },
  }),
  defineFormula({
    id: 'pipe-flow-rate',
    name: 'Flow rate in a round pipe',
    expression: 'Q = pi*r^2*v',
    variables: [
      defineVariable('Q', 'Flow rate', 'volumeFlowRate'),
      defineVariable('r', 'Inner radius', 'length'),
      defineVariable('v', 'Average flow speed', 'speed'),
    ],
    solvable: { r: 'sqrt(Q/(pi*v))', v: 'Q/(pi*r^2)' },
    ignores: ['Differences in speed across the pipe', 'A pipe that is only partly full'],
    keywords: ['hose', 'artery', 'flow speed', 'radius'],
    example: {
      situation: 'A shower draws 9.00 L/min through a pipe of inner radius 6.50 mm.',
      unknown: 'v',
      inputs: { Q: '9.00 L/min', r: '6.50 mm' },
      expectedSiValues: [1.13009],
    },
  }),
  defineFormula({
    id: 'continuity-equation',
    name: 'Continuity equation',
    expression: 'A_1*v_1 = A_2*v_2',
    variables: [
      defineVariable('A_1', 'First area', 'area'),
      defineVariable('v_1', 'First speed', 'speed'),
      defineVariable('A_2', 'Second area', 'area'),
      defineVariable('v_2', 'Second speed', 'speed'),
    ],
    solvable: { A_1: 'A_2*v_2/v_1', v_1: 'A_2*v_2/A_1', A_2: 'A_1*v_1/v_2', v_2: 'A_1*v_1/A_2' },
    ignores: ['Compression of the fluid', 'Leaks and side branches'],
    keywords: ['conservation of mass', 'narrowing', 'A1v1 = A2v2'],
    example: {
      situation:
        'A river flowing at 0.600 m/s through 45.0 m² enters a gorge with a cross section of 12.0 m².',
      unknown: 'v_2',
      inputs: { A_1: '45.0 m^2', v_1: '0.600 m/s', A_2: '12.0 m^2' },
      expectedSiValues: [2.25],
    },
  }),
  defineFormula({
    id: 'continuity-round-pipe',
    name: 'Continuity in a round pipe',
    expression: 'r_1^2*v_1 = r_2^2*v_2',
    variables: [
      defineVariable('r_1', 'First radius', 'length'),
      defineVariable('v_1', 'First speed', 'speed'),
      defineVariable('r_2', 'Second radius', 'length'),
      defineVariable('v_2', 'Second speed', 'speed'),
    ],
    solvable: {
      r_1: 'r_2*sqrt(v_2/v_1)',
      v_1: 'v_2*r_2^2/r_1^2',
      r_2: 'r_1*sqrt(v_1/v_2)',
      v_2: 'v_1*r_1^2/r_2^2',
    },
    ignores: ['Compression of the fluid', 'Leaks and side branches'],
    keywords: ['nozzle', 'constriction', 'radius', 'diameter'],
    example: {
      situation:
        'A syringe plunger of radius 6.00 mm moves at 4.00 mm/s behind a needle of inner radius 0.300 mm.',
      unknown: 'v_2',
      inputs: { r_1: '6.00 mm', v_1: '4.00 mm/s', r_2: '0.300 mm' },
      expectedSiValues: [1.6],
    },
  }),
  defineFormula({
    id: 'bernoulli-equation',
    name: "Bernoulli's equation",
    expression: 'P_1 + 1/2*rho*v_1^2 + rho*g*h_1 = P_2 + 1/2*rho*v_2^2 + rho*g*h_2',
    variables: [
      defineVariable('P_1', 'First pressure', 'pressureDifference', { commonValues: 'pressure' }),
      defineVariable('v_1', 'First speed', 'speed'),
      defineVariable('h_1', 'First height', 'displacement'),
      defineVariable('P_2', 'Second pressure', 'pressureDifference', { commonValues: 'pressure' }),
      defineVariable('v_2', 'Second speed', 'speed'),
      defineVariable('h_2', 'Second height', 'displacement'),
      defineVariable('rho', 'Density of the fluid', 'density'),
      defineVariable('g', 'Gravitational acceleration', 'gravity'),
    ],
    solvable: {
      P_1: 'P_2 + 1/2*rho*(v_2^2 - v_1^2) + rho*g*(h_2 - h_1)',
      v_1: 'sqrt(v_2^2 + 2*(P_2 - P_1)/rho + 2*g*(h_2 - h_1))',
      h_1: 'h_2 + (P_2 - P_1)/(rho*g) + (v_2^2 - v_1^2)/(2*g)',
      P_2: 'P_1 + 1/2*rho*(v_1^2 - v_2^2) + rho*g*(h_1 - h_2)',
      v_2: 'sqrt(v_1^2 + 2*(P_1 - P_2)/rho + 2*g*(h_1 - h_2))',
      h_2: 'h_1 + (P_1 - P_2)/(rho*g) + (v_1^2 - v_2^2)/(2*g)',
      rho: '2*(P_1 - P_2)/(v_2^2 - v_1^2 + 2*g*(h_2 - h_1))',
      g: '(2*(P_1 - P_2) + rho*(v_1^2 - v_2^2))/(2*rho*(h_2 - h_1))',
    },
    noRealSolutionReason: {
      v_1: 'The flow does not have enough energy to reach that pressure and height.',
      v_2: 'The flow does not have enough energy to reach that pressure and height.',
    },
    ignores: [
      'Viscosity and turbulence',
      'Compression of the fluid',
      'Pumps between the two points',
    ],
    keywords: ['pressure', 'speed and height', 'streamline', 'energy in a fluid'],
    example: {
      situation:
        'A ship’s pump sends seawater of density 1025 kg/m³ off at 350 kPa, 1.20 m/s and a height of 0.500 m. On deck it flows at 3.00 m/s at a height of 6.50 m.',
      unknown: 'P_2',
      inputs: {
        P_1: '350 kPa',
        v_1: '1.20 m/s',
        h_1: '0.500 m',
        v_2: '3.00 m/s',
        h_2: '6.50 m',
        rho: '1025 kg/m^3',
        g: '9.81 m/s^2',
      },
      expectedSiValues: [285794],
    },
  }),
  defineFormula({
    id: 'bernoulli-level-flow',
    name: 'Pressure drop in level flow',
    expression: 'Delta_P = 1/2*rho*(v_2^2 - v_1^2)',
    variables: [
      defineVariable('Delta_P', 'Pressure drop', 'pressureDifference'),
      defineVariable('rho', 'Density of the fluid', 'density'),
      defineVariable('v_1', 'First speed', 'speed'),
      defineVariable('v_2', 'Second speed', 'speed'),
    ],
    solvable: {
      rho: '2*Delta_P/(v_2^2 - v_1^2)',
      v_1: 'sqrt(v_2^2 - 2*Delta_P/rho)',
      v_2: 'sqrt(v_1^2 + 2*Delta_P/rho)',
    },
    noRealSolutionReason: {
      v_1: 'That pressure difference is more than this flow gives even when it is brought to rest.',
      v_2: 'That pressure difference is more than this flow gives even when it is brought to rest.',
    },
    ignores: ['Viscosity and turbulence', 'Any change in height', 'Compression of the fluid'],
    keywords: ["Bernoulli's principle", 'Venturi', 'Pitot tube', 'dynamic pressure', 'lift'],
    example: {
      situation:
        'Air of density 1.20 kg/m³ speeds up from 15.0 m/s to 45.0 m/s in the throat of a wind tunnel.',
      unknown: 'Delta_P',
      inputs: { rho: '1.20 kg/m^3', v_1: '15.0 m/s', v_2: '45.0 m/s' },
      expectedSiValues: [1080],
    },
  }),
  defineFormula({
    id: 'poiseuille-law',
    name: "Poiseuille's law",
    expression: 'Q = pi*r^4*(P_1 - P_2)/(8*eta*L)',
    variables: [
      defineVariable('Q', 'Flow rate', 'volumeFlowRate'),
      defineVariable('r', 'Inner radius', 'length'),
      defineVariable('P_1', 'Inlet pressure', 'pressureDifference'),
      defineVariable('P_2', 'Outlet pressure', 'pressureDifference'),
      defineVariable('eta', 'Viscosity', 'viscosity'),
      defineVariable('L', 'Length of the tube', 'length'),
    ],
    solvable: {
      r: '(8*eta*Q*L/(pi*(P_1 - P_2)))^(1/4)',
      P_1: 'P_2 + 8*eta*Q*L/(pi*r^4)',
      P_2: 'P_1 - 8*eta*Q*L/(pi*r^4)',
      eta: 'pi*r^4*(P_1 - P_2)/(8*Q*L)',
      L: 'pi*r^4*(P_1 - P_2)/(8*eta*Q)',
    },
    conditions: [
      {
        constraint: 'P_1 >= P_2',
        reason:
          'A viscous fluid in a level tube flows toward lower pressure, so the inlet pressure must be the higher one.',
      },
    ],
    ignores: [
      'Turbulence, which sets in above a Reynolds number of about 2000',
      'Losses at the inlet',
      'Any change in height',
    ],
    keywords: ['laminar pipe flow', 'viscosity', 'blood flow', 'needle'],
    example: {
      situation:
        'Oil of viscosity 84.0 mPa·s is pushed from 180 kPa to 100 kPa through a tube 1.50 m long with a radius of 2.00 mm.',
      unknown: 'Q',
      inputs: { r: '2.00 mm', P_1: '180 kPa', P_2: '100 kPa', eta: '84.0 mPa*s', L: '1.50 m' },
      expectedSiValues: [3.98932e-6],
    },
  }),
  defineFormula({
    id: 'viscous-force',
    name: 'Viscous force between plates',
    expression: 'F = eta*A*v/d',
    variables: [
      defineVariable('F', 'Force to keep the plate moving', 'forceMagnitude'),
      defineVariable('eta', 'Viscosity', 'viscosity'),
      defineVariable('A', 'Area of the plate', 'area'),
      defineVariable('v', 'Speed of the plate', 'speed'),
      defineVariable('d', 'Thickness of the fluid layer', 'length', { defaultUnit: 'mm' }),
    ],
    solvable: { eta: 'F*d/(A*v)', A: 'F*d/(eta*v)', v: 'F*d/(eta*A)', d: 'eta*A*v/F' },
    ignores: ['Flow around the edges', 'Fluids whose viscosity changes with shear, such as paint'],
    keywords: ['viscosity', 'shear flow', 'lubrication', 'oil film'],
    example: {
      situation:
        'A slide with an area of 0.0400 m² moves at 0.500 m/s on a 0.200 mm film of oil with a viscosity of 0.250 Pa·s.',
      unknown: 'F',
      inputs: { eta: '0.250 Pa*s', A: '0.0400 m^2', v: '0.500 m/s', d: '0.200 mm' },
      expectedSiValues: [25],
    },
  }),
  defineFormula({
    id: 'fluid-power',
    name: 'Power carried by a flow',
    expression: 'P = Delta_p*Q',
    variables: [
      defineVariable('P', 'Power', 'signedPower'),
      defineVariable('Delta_p', 'Pressure rise', 'pressureDifference'),
      defineVariable('Q', 'Flow rate', 'volumeFlowRate'),
    ],
    solvable: { Delta_p: 'P/Q', Q: 'P/Delta_p' },
    ignores: ['Losses in the pump', 'Changes in the speed and height of the fluid'],
    keywords: ['pump power', 'hydraulic power', 'heart'],
    example: {
      situation: 'A pump raises the pressure of 2.50 L/s of water by 280 kPa.',
      unknown: 'P',
      inputs: { Delta_p: '280 kPa', Q: '2.50 L/s' },
      expectedSiValues: [700],
    },
  }),
];
