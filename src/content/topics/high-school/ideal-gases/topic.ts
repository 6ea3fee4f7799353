import { defineTopic } from '@/domain/catalog/topic';

export const topic = defineTopic({
  id: 'ideal-gases',
  title: 'Ideal gases',
  stage: 'high-school',
  branch: 'heat-fluids',
  icon: 'balloon-outline',
  summary:
    'One equation ties together the pressure, volume, temperature and amount of a gas. The named gas laws are what is left when two of those are held fixed.',
  keywords: [
    'ideal gas law',
    'PV = nRT',
    'gas laws',
    "Boyle's law",
    "Charles's law",
    "Gay-Lussac's law",
    'combined gas law',
    'mole',
    'Avogadro',
    'molar mass',
    'absolute zero',
    'kelvin',
    'STP',
    'tire pressure',
  ],
  formulaIds: [
    'ideal-gas-law',
    'ideal-gas-law-molecules',
    'boyles-law',
    'charles-law',
    'pressure-temperature-law',
    'combined-gas-law',
    'moles-from-mass',
    'particles-from-moles',
    'gas-density',
    'monatomic-internal-energy-change',
  ],
  tips: [
    {
      kind: 'setup',
      text: 'List $P$, $V$ and $T$ before and after, and cross out whatever stays the same. What remains is the law you need.',
    },
    {
      kind: 'mistake',
      text: 'Gas laws need kelvins. Going from 20 °C to 40 °C raises the absolute temperature by about 7%, not 100%.',
    },
    {
      kind: 'mistake',
      text: 'A tire gauge reads the pressure above atmospheric. Add about 101 kPa before using it in a gas law.',
    },
    {
      kind: 'check',
      text: 'One mole of gas fills about 24 L at room temperature and one atmosphere.',
    },
  ],
});
