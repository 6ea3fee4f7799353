import { defineTopic } from '@/domain/catalog/topic';

export const topic = defineTopic({
  id: 'materials-elasticity',
  title: 'Materials and elasticity',
  stage: 'high-school',
  branch: 'mechanics',
  icon: 'resize-outline',
  summary:
    "Stress and strain describe loading and stretching in a way that does not depend on an object's size. Their ratio, the modulus, belongs to the material itself.",
  keywords: [
    'stress',
    'strain',
    "Young's modulus",
    'elastic modulus',
    'shear modulus',
    'bulk modulus',
    'elasticity',
    'tension',
    'compression',
    'wire',
    'cable',
    'bone',
    'stiffness',
    'elastic limit',
    'deformation',
  ],
  formulaIds: [
    'tensile-stress',
    'tensile-strain',
    'youngs-modulus',
    'rod-extension',
    'round-wire-extension',
    'shear-deformation',
    'bulk-modulus',
    'volume-strain',
    'rod-stiffness',
    'strain-energy-density',
  ],
  tips: [
    {
      kind: 'setup',
      text: "Match the modulus to the deformation: Young's for stretching, shear for sliding sideways and bulk for squeezing from all sides.",
    },
    {
      kind: 'mistake',
      text: 'Wires are usually described by their diameter. Using it as the radius makes the area four times too large.',
    },
    {
      kind: 'check',
      text: 'Metals stay elastic only up to strains of a few tenths of a percent. A larger result means a unit slip or a wire that has yielded.',
    },
  ],
});
