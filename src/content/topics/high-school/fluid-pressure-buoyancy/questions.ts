import type { QuestionSet } from '@/domain/practice/templates/questionSet';

export const questions: QuestionSet = {
  topicId: 'fluid-pressure-buoyancy',
  misconceptions: {
    'gauge-for-absolute': {
      title: 'Mixing up gauge and absolute pressure',
      hint: 'The water accounts for only part of the absolute pressure. What is already pressing on the surface?',
    },
    'diameter-not-squared': {
      title: 'Comparing piston widths, not areas',
      hint: 'Both pistons feel the same pressure, so force follows area. How does area depend on diameter?',
    },
    'inverted-ratio': {
      title: 'Turning a ratio upside down',
      hint: 'Before calculating, decide whether the result should be larger or smaller than the value you started from.',
    },
    'ignored-buoyancy': {
      title: 'Leaving out the buoyant force',
      hint: 'Water pushes up on everything in it, even on things that sink. Add that force to your diagram.',
    },
    'buoyancy-as-net-force': {
      title: 'Stopping at the buoyant force',
      hint: 'You have found what the displaced fluid can hold up. How does the object’s own weight come in?',
    },
    'exposed-for-submerged': {
      title: 'Using the part above the surface',
      hint: 'Only the part under the surface displaces any water. How much of the object is that?',
    },
    'reading-as-displaced-mass': {
      title: 'Misreading an underwater weighing',
      hint: 'The displaced water shows up as the drop in the scale reading, not as the reading itself.',
    },
    'diameter-as-radius': {
      title: 'Using a diameter as the radius',
      hint: 'The tube is described by its full width. Which length does the formula ask for?',
    },
    'mass-for-weight': {
      title: 'Using mass as a force',
      hint: 'A buoyant force is in newtons, so it must balance a weight, not a mass.',
    },
    'deeper-more-lift': {
      title: 'Thinking lift grows with depth',
      hint: 'Going deeper raises the pressure on the bottom of the object. What does it do to the pressure on the top?',
    },
    'deeper-less-lift': {
      title: 'Thinking deep water pushes things down',
      hint: 'There is more water above, but pressure acts upward too. Compare the top and the bottom of the object.',
    },
    'denser-fluid-more-lift': {
      title: 'Forgetting that floating fixes the lift',
      hint: 'Anything that floats at rest is in balance. Which force must the buoyant force equal, and has that changed?',
    },
    'fixed-displacement': {
      title: 'Assuming the displaced volume is fixed',
      hint: 'Each liter of the new fluid weighs more. How many liters does it take to match the same weight?',
    },
    'amount-sets-pressure': {
      title: 'Thinking more water means more pressure',
      hint: 'More water also rests on more floor. Which quantities appear in $\\rho gh$?',
    },
    'narrow-raises-pressure': {
      title: 'Thinking narrow vessels raise pressure',
      hint: 'A small floor also has less water standing on it. What happens to the area when you divide weight by area?',
    },
    'melting-shrinks-level': {
      title: 'Counting all of floating ice as submerged',
      hint: 'Ice does shrink as it melts, but not all of it was under the surface. Compare the meltwater with the water displaced.',
    },
    'melting-adds-level': {
      title: 'Counting the tip of the ice as extra water',
      hint: 'The floating ice already displaces its whole weight of water, tip included. What does its meltwater weigh?',
    },
  },
  templates: [
    {
      id: 'wreck-dive',
      prompt:
        'A diver explores a wreck {h} below the surface. The seawater has a density of {rho}, and the air above is at {P_0}. What is the absolute pressure on her?',
      parameters: { h: '12 to 34 step 2 m', rho: '1025 kg/m^3', P_0: '101 kPa' },
      steps: [
        {
          text: 'The pressure of the water adds to that of the air.',
          formulaId: 'absolute-pressure-at-depth',
          unknown: 'P',
        },
      ],
      answerUnit: 'kPa',
      hintRules: { 'gauge-for-absolute': 'rho*g*h' },
    },
    {
      id: 'reservoir-sensor',
      prompt:
        'A sensor on the bed of a mountain reservoir reads an absolute pressure of {P}. The air is at {P_0}, and the water has a density of {rho}. How deep is the reservoir there?',
      parameters: { P: '220 to 480 step 20 kPa', P_0: '78 to 90 step 2 kPa', rho: '1000 kg/m^3' },
      steps: [
        {
          text: 'Only the pressure in excess of the air’s comes from the depth.',
          formulaId: 'absolute-pressure-at-depth',
          unknown: 'h',
        },
      ],
      hintRules: { 'gauge-for-absolute': 'P/(rho*g)' },
    },
    {
      id: 'garage-lift',
      prompt:
        'You are designing a workshop jack to hold {m} on a piston {d_2} in diameter. The pedal can push the pump’s piston, at the same height, with {F_1}. What is the largest diameter that the pump’s piston can have?',
      parameters: {
        m: '1100 to 1900 step 100 kg',
        d_2: '6.0 to 9.0 step 0.5 cm',
        F_1: '350 to 550 step 50 N',
      },
      steps: [
        {
          text: 'The large piston carries the weight of the load.',
          formulaId: 'weight',
          unknown: 'W',
          result: 'F_2',
        },
        {
          text: 'The pressure is the same under both pistons.',
          formulaId: 'hydraulic-press-diameters',
          unknown: 'd_1',
        },
      ],
      answerUnit: 'cm',
      hintRules: { 'diameter-not-squared': 'd_2*F_1/F_2', 'inverted-ratio': 'd_2*sqrt(F_2/F_1)' },
    },
    {
      id: 'salvage-cable',
      prompt:
        'A harbor crew holds a {m} {object} at rest on a cable, fully under water of density {rho}. The {material} has a density of {rho_obj}. What is the tension in the cable? Give three significant figures.',
      parameters: { m: '120 to 380 step 20 kg', rho: '1025 kg/m^3' },
      variants: [
        { object: 'paving slab', material: 'granite', rho_obj: '2700 kg/m^3' },
        { object: 'mooring block', material: 'concrete', rho_obj: '2400 kg/m^3' },
      ],
      steps: [
        {
          text: 'The object’s own density gives its volume.',
          formulaId: 'density',
          unknown: 'V',
          inputs: { rho: 'rho_obj' },
        },
        {
          text: 'The cable carries the weight less the buoyant force.',
          formulaId: 'submerged-apparent-weight',
          unknown: 'W_app',
        },
      ],
      hintRules: { 'ignored-buoyancy': 'm*g', 'buoyancy-as-net-force': 'rho*V*g' },
    },
    {
      id: 'floating-beam',
      prompt:
        'A wide rectangular beam {H} thick floats level in water of density {rho_fluid}. Its top face is {h} above the surface. What is the density of the wood?',
      parameters: {
        H: '16 to 22 step 1 cm',
        h: '4.0 to 7.0 step 0.5 cm',
        rho_fluid: '1000 kg/m^3',
      },
      steps: [
        {
          text: 'Find the fraction of the beam that is under water.',
          result: 'f',
          expression: '(H - h)/H',
          kind: 'fraction',
        },
        {
          text: 'That fraction is the ratio of the two densities.',
          formulaId: 'fraction-submerged',
          unknown: 'rho_obj',
        },
      ],
      hintRules: { 'exposed-for-submerged': 'rho_fluid*h/H', 'inverted-ratio': 'rho_fluid/f' },
    },
    {
      id: 'river-ferry',
      prompt:
        'A {m} truck drives onto a ferry whose hull has vertical sides and covers {A} of river. The water has a density of {rho}. How much lower does the ferry float? Give three significant figures.',
      parameters: {
        m: '6500 to 15500 step 1000 kg',
        A: '110 to 190 step 10 m^2',
        rho: '1000 kg/m^3',
      },
      steps: [
        {
          text: 'The extra buoyant force must match the weight of the truck.',
          formulaId: 'weight',
          unknown: 'W',
          result: 'F_b',
        },
        {
          text: 'Find the extra water that the hull must displace.',
          formulaId: 'buoyant-force',
          unknown: 'V',
        },
        {
          text: 'That volume is a thin layer over the area of the hull.',
          result: 'h',
          expression: 'V/A',
          kind: 'length',
        },
      ],
      answerUnit: 'cm',
      hintRules: { 'mass-for-weight': 'h/g' },
    },
    {
      id: 'mineral-sample',
      prompt:
        'A geologist hangs a mineral from a scale, which reads {m} in air and {m_app} with the sample under water of density {rho_fluid}. What is the density of the mineral?',
      parameters: {
        m: '142 to 166 step 4 g',
        m_app: '102 to 114 step 3 g',
        rho_fluid: '1000 kg/m^3',
      },
      steps: [
        {
          text: 'The drop in the reading is the mass of an equal volume of water.',
          formulaId: 'density-by-submersion',
          unknown: 'rho',
        },
      ],
      hintRules: { 'reading-as-displaced-mass': 'rho_fluid*m/m_app' },
    },
    {
      id: 'glass-capillary',
      prompt:
        'A clean glass tube with an inner diameter of {d} stands in water of density {rho} and surface tension {gamma}. The contact angle is zero. How high does the water climb?',
      parameters: { d: '0.30 to 0.90 step 0.10 mm', rho: '998 kg/m^3', gamma: '0.073 N/m' },
      steps: [
        {
          text: 'The water rises until its weight matches the pull of surface tension around the rim.',
          formulaId: 'capillary-rise',
          unknown: 'h',
          inputs: { r: 'd/2', theta: '0 deg' },
        },
      ],
      answerUnit: 'cm',
      hintRules: { 'diameter-as-radius': 'h/2' },
    },
    {
      id: 'sinking-stone',
      prompt:
        'A stone sinks from 2 m to 20 m below the surface of a lake. What happens to the buoyant force on it?',
      answer: 'It stays about the same',
      wrongChoices: {
        'deeper-more-lift': 'It grows about ten times larger',
        'deeper-less-lift': 'It shrinks almost to nothing',
      },
      explanation:
        'The stone displaces the same volume at both depths, and water barely compresses. The pressures on its top and bottom rise equally.',
    },
    {
      id: 'river-to-sea',
      prompt: 'A ship sails from a freshwater river into denser seawater. What changes?',
      answer: 'It rides higher, with the same buoyant force',
      wrongChoices: {
        'denser-fluid-more-lift': 'It rides higher, with a greater buoyant force',
        'fixed-displacement': 'Neither its level nor the buoyant force',
      },
      explanation:
        'The buoyant force on a floating ship always equals its weight. Denser water supplies that force with less volume displaced.',
    },
    {
      id: 'pipe-and-pool',
      prompt:
        'A swimming pool and a narrow upright pipe are both open to the air and filled with water 2 m deep. Where is the pressure at the bottom greater?',
      answer: 'It is the same in both',
      wrongChoices: {
        'amount-sets-pressure': 'At the bottom of the pool',
        'narrow-raises-pressure': 'At the bottom of the pipe',
      },
      explanation:
        'Pressure depends on depth alone: each square centimeter of either floor carries the same 2 m column of water.',
    },
    {
      id: 'melting-cube',
      prompt:
        'An ice cube floats in a glass of fresh water. What happens to the water level as the cube melts?',
      answer: 'It stays where it was',
      wrongChoices: {
        'melting-adds-level': 'It rises a little',
        'melting-shrinks-level': 'It falls a little',
      },
      explanation:
        'The floating cube displaces its own weight of water. It melts into exactly that much water, which fills the space its submerged part took up.',
    },
  ],
};
