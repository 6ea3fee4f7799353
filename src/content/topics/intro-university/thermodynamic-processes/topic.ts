import { defineTopic } from '@/domain/catalog/topic';

export const topic = defineTopic({
  id: 'thermodynamic-processes',
  title: 'Thermodynamic processes',
  stage: 'intro-university',
  branch: 'heat-fluids',
  icon: 'contract-outline',
  summary:
    'The first law balances heat, work and internal energy. How much work a gas does depends on its path: at constant pressure, at constant temperature or with no heat flow.',
  keywords: [
    'first law of thermodynamics',
    'internal energy',
    'PV diagram',
    'work done by a gas',
    'isobaric',
    'isochoric',
    'isothermal',
    'adiabatic',
    'gamma',
    'heat capacity ratio',
    'Cp',
    'Cv',
    "Mayer's relation",
    'compression',
    'expansion',
    'piston',
  ],
  formulaIds: [
    'first-law-thermodynamics',
    'ideal-gas-internal-energy',
    'molar-heat',
    'isobaric-work',
    'isothermal-work',
    'adiabatic-pressure-volume',
    'adiabatic-temperature-volume',
    'adiabatic-work',
    'heat-capacity-ratio',
    'otto-efficiency',
  ],
  tips: [
    {
      kind: 'setup',
      text: "Name what is zero first: the work at constant volume, the heat in an adiabatic step, or an ideal gas's change in internal energy at constant temperature.",
    },
    {
      kind: 'mistake',
      text: 'Here $W$ is the work done by the gas, so $\\Delta U = Q - W$. Some courses count work done on the gas and flip the sign.',
    },
    {
      kind: 'mistake',
      text: 'Adiabatic does not mean constant temperature. With no heat flow, compressing a gas warms it.',
    },
    {
      kind: 'check',
      text: 'Around a complete cycle the internal energy returns to its starting value, so the net work equals the net heat.',
    },
  ],
});
