import { defineTopic } from '@/domain/catalog/topic';

export const topic = defineTopic({
  id: 'fluid-pressure-buoyancy',
  title: 'Fluid pressure and buoyancy',
  stage: 'high-school',
  branch: 'heat-fluids',
  icon: 'boat-outline',
  summary:
    'Pressure in a fluid grows with depth, so it pushes harder on the bottom of an object than on the top. That difference is the buoyant force that keeps ships afloat.',
  keywords: [
    'fluid statics',
    'hydrostatic pressure',
    'gauge pressure',
    'absolute pressure',
    "Pascal's principle",
    'hydraulic press',
    "Archimedes' principle",
    'buoyancy',
    'upthrust',
    'floating',
    'apparent weight',
    'barometer',
    'manometer',
    'surface tension',
    'capillary',
  ],
  formulaIds: [
    'absolute-pressure-at-depth',
    'gauge-pressure',
    'hydraulic-press-diameters',
    'buoyant-force',
    'fraction-submerged',
    'submerged-apparent-weight',
    'density-by-submersion',
    'surface-tension',
    'capillary-rise',
    'bubble-pressure',
  ],
  tips: [
    {
      kind: 'setup',
      text: 'Decide whether the object floats or is fully under. Floating fixes the buoyant force at its weight; being under fixes the displaced volume at its own.',
    },
    {
      kind: 'mistake',
      text: 'The buoyant force uses the density of the fluid, not the density of the object.',
    },
    {
      kind: 'mistake',
      text: 'The product $\\rho g h$ is the gauge pressure. Add the pressure at the surface when the question asks for absolute pressure.',
    },
    {
      kind: 'check',
      text: 'Each 10 m of water adds about one atmosphere, and each liter of water displaced gives about 9.8 N of lift.',
    },
  ],
});
