import type { QuestionSet } from '@/domain/practice/templates/questionSet';

export const questions: QuestionSet = {
  topicId: 'thermodynamic-processes',
  misconceptions: {
    'first-law-sign': {
      title: 'Mixing up the signs of heat and work',
      hint: 'Take each transfer in turn. Does it bring energy into the gas, or carry energy out?',
    },
    'ignored-work': {
      title: 'Leaving work out of the first law',
      hint: 'Heat is not the only way for energy to cross the boundary. Did the volume change against a pressure?',
    },
    'volume-for-change': {
      title: 'Using a volume instead of its change',
      hint: 'Work is done only over the distance that the piston moves. How much volume does it sweep out?',
    },
    'used-celsius': {
      title: 'Using Celsius in a gas process',
      hint: 'This relation comes from $PV = nRT$. Which temperature scale does that need?',
    },
    'constant-pressure-assumed': {
      title: 'Treating a changing pressure as constant',
      hint: 'The pressure changes all through the stroke, so the area under the curve is not a rectangle.',
    },
    'common-logarithm': {
      title: 'Using a base-10 logarithm',
      hint: 'The logarithm comes from integrating $dV/V$. Which base does that give?',
    },
    'adiabatic-as-isothermal': {
      title: 'Treating adiabatic as isothermal',
      hint: 'No heat flow and no temperature change are different conditions. Where does the energy for the work come from, or go?',
    },
    'wrong-exponent': {
      title: 'Using the wrong adiabatic exponent',
      hint: 'Pressure goes with $V^\\gamma$. Substitute the gas law to see which power of $V$ goes with temperature.',
    },
    'missing-gamma-factor': {
      title: 'Taking the change in PV as the work',
      hint: 'The work equals the drop in internal energy. What multiple of $PV$ is the internal energy of this gas?',
    },
    'waste-for-efficiency': {
      title: 'Giving the wasted fraction as efficiency',
      hint: 'That is the share of the heat that leaves with the exhaust. What becomes of the rest?',
    },
    'path-independent-transfer': {
      title: 'Thinking heat and work ignore the path',
      hint: 'Only $\\Delta U$ is fixed by the two temperatures. Sketch both processes on a pressure-volume graph and compare the areas under them.',
    },
    'rigid-needs-more': {
      title: 'Thinking rising pressure takes extra heat',
      hint: 'Pressing harder on a wall that stays put transfers no energy. In which case does something move?',
    },
    'insulation-gives-more-work': {
      title: 'Thinking insulation increases the work',
      hint: 'An expanding gas tends to cool. Which way would heat flow if the insulation were not there?',
    },
    'cycle-has-no-work': {
      title: 'Thinking everything cancels around a cycle',
      hint: 'The gas expands at one pressure and is compressed at another. Are the two areas equal?',
    },
    'cycle-stores-energy': {
      title: 'Thinking a cycle changes internal energy',
      hint: 'The gas ends with the same pressure, volume and temperature. Could its energy be any different?',
    },
    'expansion-always-cools': {
      title: 'Assuming every expansion cools a gas',
      hint: 'Molecules slow down by bouncing off a retreating piston. Is there anything here for them to do work on?',
    },
    'rushing-gas-warms': {
      title: 'Thinking a sudden expansion adds energy',
      hint: 'The rush is only the molecules’ own motion carrying them onward. Has any energy entered the box?',
    },
  },
  templates: [
    {
      id: 'compressor-stroke',
      prompt:
        'A compressor does {W_on} of work on a trapped charge of air, while {Q_out} of heat escapes through its cooling fins. By how much does the internal energy of the air rise?',
      parameters: { W_on: '420 to 780 step 40 J', Q_out: '110 to 270 step 20 J' },
      steps: [
        {
          text: 'Heat that leaves and work done on the gas are both negative in this convention.',
          formulaId: 'first-law-thermodynamics',
          unknown: 'Delta_U',
          inputs: { Q: '-Q_out', W: '-W_on' },
        },
      ],
      hintRules: { 'first-law-sign': 'W_on + Q_out' },
    },
    {
      id: 'loaded-piston',
      prompt:
        'A loaded piston keeps a gas at an absolute pressure of {P}. A burner expands the gas from {V_1} to {V_2}. How much work does the gas do?',
      diagramId: 'thermodynamic-processes/first-law',
      parameters: {
        P: '130 to 250 step 20 kPa',
        V_1: '2.0 to 3.0 step 0.2 L',
        V_2: '4.1 to 5.3 step 0.2 L',
      },
      steps: [
        {
          text: 'Find the volume that the piston sweeps out.',
          result: 'Delta_V',
          expression: 'V_2 - V_1',
          kind: 'volumeChange',
        },
        {
          text: 'At constant pressure, the area under the graph is a rectangle.',
          formulaId: 'isobaric-work',
          unknown: 'W',
        },
      ],
      hintRules: { 'volume-for-change': 'P*V_2' },
    },
    {
      id: 'boiling-under-piston',
      prompt:
        'At a steady {P}, {m} of liquid {substance} at its boiling point turns into vapor of density {rho}. The latent heat is {L}. Neglecting the volume of the liquid, how much does the internal energy rise?',
      parameters: { P: '101 kPa', m: '12.0 to 36.0 step 2.0 g' },
      variants: [
        { substance: 'nitrogen', rho: '4.61 kg/m^3', L: '199 kJ/kg' },
        { substance: 'propane', rho: '2.42 kg/m^3', L: '426 kJ/kg' },
        { substance: 'ammonia', rho: '0.890 kg/m^3', L: '1370 kJ/kg' },
      ],
      steps: [
        {
          text: 'The latent heat gives the heat that goes in.',
          formulaId: 'latent-heat',
          unknown: 'Q',
        },
        {
          text: 'The vapor pushes back its surroundings to make room for itself.',
          formulaId: 'isobaric-work',
          unknown: 'W',
          inputs: { Delta_V: 'm/rho' },
        },
        {
          text: 'What is not spent on that work stays in the vapor.',
          formulaId: 'first-law-thermodynamics',
          unknown: 'Delta_U',
        },
      ],
      answerUnit: 'kJ',
      hintRules: { 'ignored-work': 'Q', 'first-law-sign': 'Q + W' },
    },
    {
      id: 'water-bath',
      prompt:
        'A cylinder in a {T} water bath holds {n} of ideal gas, which slowly expands from {V_1} to {V_2}. How much heat does it draw from the bath?',
      parameters: {
        T: '20 to 60 step 10 degC',
        n: '0.30 to 0.60 step 0.05 mol',
        V_1: '1.2 to 2.0 step 0.2 L',
        V_2: '4.0 to 7.0 step 0.5 L',
      },
      steps: [
        {
          text: 'The work is the area under the isotherm.',
          formulaId: 'isothermal-work',
          unknown: 'W',
        },
        {
          text: 'The internal energy is unchanged, so heat pays for all of it.',
          formulaId: 'first-law-thermodynamics',
          unknown: 'Q',
          inputs: { Delta_U: '0' },
        },
      ],
      hintRules: {
        'used-celsius': 'W*(T - 273.15)/T',
        'common-logarithm': 'W/ln(10)',
        'constant-pressure-assumed': 'n*gasConstant*T*(V_2 - V_1)/V_1',
      },
    },
    {
      id: 'air-spring',
      prompt:
        'A bump squeezes a truck’s air spring from {V_1} to {V_2}, too quickly for heat to escape. The air starts at an absolute pressure of {P_1}, and $\\gamma$ = {gamma}. What absolute pressure does it reach? Give three significant figures.',
      parameters: {
        V_1: '11.0 to 13.0 step 0.5 L',
        V_2: '7.00 to 8.50 step 0.50 L',
        P_1: '450 to 650 step 50 kPa',
        gamma: '1.40',
      },
      steps: [
        {
          text: 'With no heat flow, $PV^\\gamma$ is constant.',
          formulaId: 'adiabatic-pressure-volume',
          unknown: 'P_2',
        },
      ],
      answerUnit: 'kPa',
      hintRules: { 'adiabatic-as-isothermal': 'P_1*V_1/V_2' },
    },
    {
      id: 'diesel-stroke',
      prompt:
        'To start on a cool morning, a diesel engine must bring {V_1} of air from {T_1} to {T_2} by adiabatic compression alone. With $\\gamma$ = {gamma}, to what volume must it squeeze the air?',
      parameters: {
        V_1: '500 to 600 step 20 cm^3',
        T_1: '10 to 16 step 2 degC',
        T_2: '560 to 640 step 20 degC',
        gamma: '1.40',
      },
      steps: [
        {
          text: 'With no heat flow, $TV^{\\gamma-1}$ is constant.',
          formulaId: 'adiabatic-temperature-volume',
          unknown: 'V_2',
        },
      ],
      answerUnit: 'cm^3',
      hintRules: {
        'wrong-exponent': 'V_1*(T_1/T_2)^(1/gamma)',
        'used-celsius': 'V_1*((T_1 - 273.15)/(T_2 - 273.15))^(1/(gamma - 1))',
      },
    },
    {
      id: 'air-launcher',
      prompt:
        'In a launcher, {V_1} of air at an absolute pressure of {P_1} expands adiabatically behind a piston to {V_2}. With $\\gamma$ = {gamma}, how much work does this air do?',
      parameters: {
        V_1: '0.40 to 0.60 step 0.05 L',
        P_1: '600 to 800 step 50 kPa',
        V_2: '1.1 to 1.4 step 0.1 L',
        gamma: '1.40',
      },
      steps: [
        {
          text: 'Follow the adiabatic curve to the final pressure.',
          formulaId: 'adiabatic-pressure-volume',
          unknown: 'P_2',
        },
        {
          text: 'The work equals the drop in internal energy.',
          formulaId: 'adiabatic-work',
          unknown: 'W',
        },
      ],
      hintRules: {
        'adiabatic-as-isothermal': 'P_1*V_1*ln(V_2/V_1)',
        'constant-pressure-assumed': 'P_1*(V_2 - V_1)',
        'missing-gamma-factor': 'P_1*V_1 - P_2*V_2',
      },
    },
    {
      id: 'motorcycle-engine',
      prompt:
        'The gas in a motorcycle’s cylinder fills {V_1} at the bottom of the stroke and {V_2} at the top. What is the efficiency of an ideal Otto cycle between these volumes, with $\\gamma$ = {gamma}?',
      parameters: { V_1: '270 to 330 step 10 cm^3', V_2: '27 to 33 step 2 cm^3', gamma: '1.40' },
      steps: [
        {
          text: 'The compression ratio compares the two volumes.',
          result: 'r',
          expression: 'V_1/V_2',
          kind: 'coefficient',
        },
        {
          text: 'That ratio fixes the share of the heat that becomes work.',
          formulaId: 'otto-efficiency',
          unknown: 'eta',
        },
      ],
      hintRules: { 'wrong-exponent': '1 - 1/r^gamma', 'waste-for-efficiency': '1 - eta' },
    },
    {
      id: 'rigid-or-free',
      prompt:
        'Two equal samples of gas are each warmed by 10 K, one in a rigid tank and one under a freely moving piston. Which takes more heat?',
      answer: 'The one under the piston',
      wrongChoices: {
        'rigid-needs-more': 'The one in the rigid tank',
        'path-independent-transfer': 'They take the same amount',
      },
      explanation:
        'Both gain the same internal energy. The gas under the piston also does work as it expands, which is why $C_P$ exceeds $C_V$.',
    },
    {
      id: 'two-expansions',
      prompt:
        'Two identical samples of gas slowly expand to twice their volume, one isothermally and one adiabatically. Which does more work?',
      answer: 'The isothermal one',
      wrongChoices: {
        'insulation-gives-more-work': 'The adiabatic one',
        'adiabatic-as-isothermal': 'They do equal work',
      },
      explanation:
        'Heat flowing in keeps the isothermal sample warm, so its pressure stays higher and the area under its curve is larger.',
    },
    {
      id: 'closed-loop',
      prompt:
        'A gas expands at high pressure, is compressed at low pressure, and ends in its starting state. What is true of the whole cycle?',
      answer: 'The net heat in equals a positive net work',
      wrongChoices: {
        'cycle-has-no-work': 'The net heat and the net work are both zero',
        'cycle-stores-energy': 'The internal energy falls by the net work',
      },
      explanation:
        'The net work is the area enclosed by the loop. The internal energy returns to its starting value, so an equal net heat must have come in.',
    },
    {
      id: 'burst-membrane',
      prompt:
        'An ideal gas fills half of a rigid, insulated box, and the other half is a vacuum. The membrane between them bursts. Once the gas settles, how does its temperature compare with before?',
      answer: 'It is the same',
      wrongChoices: {
        'expansion-always-cools': 'It is clearly lower',
        'rushing-gas-warms': 'It is clearly higher',
      },
      explanation:
        'No heat enters and no work is done, so the internal energy is unchanged. For an ideal gas, that fixes the temperature.',
    },
  ],
};
