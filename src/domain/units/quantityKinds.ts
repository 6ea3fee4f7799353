import { constants } from './constants';
import { defineKind, deriveKind, type QuantityKind, type VariableDefaults } from './quantityKind';

const LIGHT_SPEED = constants.speedOfLight.value;
// In m/s. Everyday problems about light use this rounded value, which is slightly above c.
const ROUNDED_LIGHT_SPEED = 3e8;
const LIGHT_SPEED_REASON = 'Nothing travels faster than the speed of light.';

const MAGNITUDE: VariableDefaults = { min: 0 };
const BELOW_LIGHT_SPEED: VariableDefaults = {
  max: LIGHT_SPEED,
  isMaxExclusive: true,
  defaultUnit: 'c',
  limitReason: 'Anything with mass moves slower than the speed of light.',
};

const number = defineKind('Number', {}, '1');
const length = defineKind(
  'Length',
  { L: 1 },
  'm km cm mm in ft yd mi um nm pm fm angstrom nmi au ly pc kpc Mpc',
  MAGNITUDE,
);
const volume = defineKind(
  'Volume',
  { L: 3 },
  'm^3 L mL dm^3 cm^3 mm^3 km^3 in^3 ft^3 gal gal_imp',
  MAGNITUDE,
);
const time = defineKind('Time', { T: 1 }, 's ms us ns ps fs min h d yr', MAGNITUDE);
const speed = defineKind('Speed', { L: 1, T: -1 }, 'm/s km/h mph cm/s mm/s km/s ft/s kn c', {
  min: 0,
  max: ROUNDED_LIGHT_SPEED,
  limitReason: LIGHT_SPEED_REASON,
});
const acceleration = defineKind('Acceleration', { L: 1, T: -2 }, 'm/s^2 cm/s^2 ft/s^2 km/(h*s) g0');
const angularVelocity = defineKind('Angular velocity', { T: -1 }, 'rad/s deg/s rpm rev/s');
const mass = defineKind(
  'Mass',
  { M: 1 },
  'kg g mg ug t lb oz slug u MeV/c^2 GeV/c^2 Msun',
  MAGNITUDE,
);
const force = defineKind('Force', { M: 1, L: 1, T: -2 }, 'N kN MN mN uN nN dyn lbf kgf');
const momentum = defineKind(
  'Momentum',
  { M: 1, L: 1, T: -1 },
  'kg*m/s N*s g*cm/s eV/c keV/c MeV/c GeV/c',
);
const energy = defineKind(
  'Energy',
  { M: 1, L: 2, T: -2 },
  'J kJ MJ GJ mJ uJ eV meV keV MeV GeV cal kcal Wh kWh erg Btu ft*lbf',
);
const power = defineKind(
  'Power',
  { M: 1, L: 2, T: -3 },
  'W uW mW kW MW GW hp PS Btu/h kcal/h',
  MAGNITUDE,
);
const pressure = defineKind(
  'Pressure',
  { M: 1, L: -1, T: -2 },
  'Pa hPa kPa MPa GPa mPa uPa bar mbar atm mmHg Torr psi N/m^2 N/cm^2',
  MAGNITUDE,
);
const stress = defineKind('Stress', { M: 1, L: -1, T: -2 }, 'Pa kPa MPa GPa N/m^2 N/mm^2 psi');
const specificEnergy = defineKind(
  'Energy per mass',
  { L: 2, T: -2 },
  'J/kg kJ/kg MJ/kg J/g cal/g kWh/kg Btu/lb',
);
const charge = defineKind('Charge', { I: 1, T: 1 }, 'C mC uC nC pC e mAh Ah', {
  commonValues: 'charge',
});
const current = defineKind('Current', { I: 1 }, 'A mA uA nA kA');
const voltage = defineKind('Voltage', { M: 1, L: 2, T: -3, I: -1 }, 'V mV uV kV MV');
const resistance = defineKind(
  'Resistance',
  { M: 1, L: 2, T: -3, I: -2 },
  'ohm mohm kohm Mohm',
  MAGNITUDE,
);
const electricField = defineKind(
  'Electric field',
  { M: 1, L: 1, T: -3, I: -1 },
  'V/m N/C kV/m MV/m V/cm kN/C',
);
const magneticField = defineKind('Magnetic field', { M: 1, T: -2, I: -1 }, 'T mT uT nT G');

/** A kind without a `min` is signed. */
export const quantityKinds = {
  // Pure numbers
  number,
  ratio: defineKind('Ratio', {}, '1 %', MAGNITUDE),
  signedRatio: defineKind('Relative change', {}, '1 %'),
  fraction: defineKind('Fraction', {}, '1 %', {
    min: 0,
    max: 1,
    limitReason: 'A fraction of a whole lies between 0 and 100%.',
  }),
  efficiency: defineKind('Efficiency', {}, '1 %', {
    min: 0,
    max: 1,
    defaultUnit: '%',
    limitReason: 'Efficiency lies between 0 and 100%.',
  }),
  probability: defineKind('Probability', {}, '1 %', {
    min: 0,
    max: 1,
    limitReason: 'A probability lies between 0 and 1.',
  }),
  coefficient: deriveKind('Coefficient', number, MAGNITUDE),
  frictionCoefficient: deriveKind('Friction coefficient', number, {
    min: 0,
    commonValues: 'frictionCoefficient',
  }),
  dragCoefficient: deriveKind('Drag coefficient', number, {
    min: 0,
    commonValues: 'dragCoefficient',
  }),
  refractiveIndex: deriveKind('Refractive index', number, {
    min: 1,
    commonValues: 'refractiveIndex',
    limitReason: 'Light is fastest in a vacuum, where the index is 1.',
  }),
  relativePermittivity: deriveKind('Relative permittivity', number, {
    min: 1,
    commonValues: 'relativePermittivity',
  }),
  heatCapacityRatio: deriveKind('Heat capacity ratio', number, {
    min: 1,
    isMinExclusive: true,
    commonValues: 'heatCapacityRatio',
  }),
  lorentzFactor: deriveKind('Lorentz factor', number, {
    min: 1,
    limitReason: 'The Lorentz factor is 1 at rest and grows with speed.',
  }),
  strain: defineKind('Strain', {}, '1 % mm/m'),
  count: deriveKind('Count', number, { min: 0, isInteger: true }),
  integer: deriveKind('Whole number', number, { isInteger: true }),
  quantumNumber: deriveKind('Quantum number', number, { min: 1, isInteger: true }),
  angle: defineKind('Angle', {}, 'rad deg rev mrad arcmin arcsec', { defaultUnit: 'deg' }),
  solidAngle: defineKind('Solid angle', {}, 'sr', MAGNITUDE),
  decibelLevel: defineKind('Level in decibels', {}, 'dB'),
  stellarMagnitude: deriveKind('Stellar magnitude', number),

  // Space and time
  length,
  displacement: deriveKind('Displacement', length),
  wavelength: defineKind('Wavelength', { L: 1 }, 'm km cm mm um nm pm fm angstrom', MAGNITUDE),
  astronomicalDistance: defineKind(
    'Astronomical distance',
    { L: 1 },
    'm km mi au ly pc kpc Mpc Gpc',
    MAGNITUDE,
  ),
  area: defineKind('Area', { L: 2 }, 'm^2 cm^2 mm^2 km^2 ha in^2 ft^2 mi^2 acre barn', MAGNITUDE),
  crossSection: defineKind('Cross section', { L: 2 }, 'm^2 cm^2 nm^2 fm^2 barn', MAGNITUDE),
  volume,
  volumeChange: deriveKind('Volume change', volume),
  areaChange: defineKind('Area change', { L: 2 }, 'm^2 cm^2 mm^2 in^2 ft^2'),
  time,
  signedTime: deriveKind('Time coordinate', time),
  frequency: defineKind('Frequency', { T: -1 }, 'Hz kHz MHz GHz THz rpm', MAGNITUDE),
  frequencyShift: defineKind('Frequency shift', { T: -1 }, 'Hz kHz MHz GHz THz'),
  rate: defineKind('Rate', { T: -1 }, '1/s 1/min 1/h 1/d 1/yr', MAGNITUDE),
  decayConstant: defineKind('Decay constant', { T: -1 }, '1/s 1/min 1/h 1/d 1/yr', MAGNITUDE),
  wavenumber: defineKind('Wavenumber', { L: -1 }, 'rad/m rad/cm rad/nm', MAGNITUDE),
  inverseLength: defineKind('Inverse length', { L: -1 }, '1/m 1/cm 1/mm 1/nm', MAGNITUDE),
  opticalPower: defineKind('Optical power', { L: -1 }, '1/m dpt', { defaultUnit: 'dpt' }),

  // Motion
  speed,
  velocity: deriveKind('Velocity', speed, {
    min: -ROUNDED_LIGHT_SPEED,
    max: ROUNDED_LIGHT_SPEED,
    limitReason: LIGHT_SPEED_REASON,
  }),
  waveSpeed: deriveKind('Wave speed', speed, { min: 0, commonValues: 'waveSpeed' }),
  soundSpeed: defineKind('Speed of sound', { L: 1, T: -1 }, 'm/s km/h mph km/s ft/s', {
    min: 0,
    commonValues: 'soundSpeed',
  }),
  relativisticSpeed: deriveKind('Relativistic speed', speed, { ...BELOW_LIGHT_SPEED, min: 0 }),
  relativisticVelocity: deriveKind('Relativistic velocity', speed, {
    ...BELOW_LIGHT_SPEED,
    min: -LIGHT_SPEED,
    isMinExclusive: true,
  }),
  acceleration,
  accelerationMagnitude: deriveKind('Acceleration magnitude', acceleration, MAGNITUDE),
  gravity: defineKind('Gravitational acceleration', { L: 1, T: -2 }, 'm/s^2 N/kg ft/s^2 g0', {
    min: 0,
    defaultText: '9.81',
    commonValues: 'gravity',
    isSignIgnored: true,
    limitReason: 'It is the strength of gravity, so it takes no minus sign.',
  }),
  gravitationalField: defineKind(
    'Gravitational field strength',
    { L: 1, T: -2 },
    'N/kg m/s^2 g0',
    MAGNITUDE,
  ),
  angularVelocity,
  angularSpeed: deriveKind('Angular speed', angularVelocity, MAGNITUDE),
  angularFrequency: deriveKind('Angular frequency', angularVelocity, MAGNITUDE),
  angularAcceleration: defineKind(
    'Angular acceleration',
    { T: -2 },
    'rad/s^2 deg/s^2 rev/s^2 rpm/s',
  ),

  // Mechanics
  mass,
  massChange: deriveKind('Mass change', mass),
  particleMass: defineKind('Particle mass', { M: 1 }, 'kg g u keV/c^2 MeV/c^2 GeV/c^2', {
    min: 0,
    commonValues: 'particleMass',
  }),
  astronomicalMass: defineKind('Astronomical mass', { M: 1 }, 'kg t Mearth Msun', {
    min: 0,
    commonValues: 'astronomicalMass',
  }),
  density: defineKind('Density', { M: 1, L: -3 }, 'kg/m^3 g/cm^3 g/mL kg/L g/L lb/ft^3', {
    min: 0,
    commonValues: 'density',
  }),
  linearDensity: defineKind('Mass per length', { M: 1, L: -1 }, 'kg/m g/m g/cm', MAGNITUDE),
  surfaceDensity: defineKind('Mass per area', { M: 1, L: -2 }, 'kg/m^2 g/m^2 g/cm^2', MAGNITUDE),
  force,
  forceMagnitude: deriveKind('Force magnitude', force, MAGNITUDE),
  forcePerLength: defineKind('Force per length', { M: 1, T: -2 }, 'N/m mN/m uN/m N/cm'),
  springConstant: defineKind(
    'Spring constant',
    { M: 1, T: -2 },
    'N/m N/cm N/mm kN/m lbf/in',
    MAGNITUDE,
  ),
  surfaceTension: defineKind('Surface tension', { M: 1, T: -2 }, 'N/m mN/m dyn/cm', MAGNITUDE),
  momentum,
  momentumMagnitude: deriveKind('Momentum magnitude', momentum, MAGNITUDE),
  impulse: defineKind('Impulse', { M: 1, L: 1, T: -1 }, 'N*s kg*m/s kN*s lbf*s'),
  energy,
  energyMagnitude: deriveKind('Energy magnitude', energy, MAGNITUDE),
  power,
  signedPower: deriveKind('Net power', power),
  luminosity: defineKind('Luminosity', { M: 1, L: 2, T: -3 }, 'W kW MW erg/s Lsun', MAGNITUDE),
  torque: defineKind('Torque', { M: 1, L: 2, T: -2 }, 'N*m kN*m N*cm mN*m lbf*ft lbf*in'),
  torsionConstant: defineKind(
    'Torsion constant',
    { M: 1, L: 2, T: -2 },
    'N*m/rad N*m/deg',
    MAGNITUDE,
  ),
  momentOfInertia: defineKind(
    'Moment of inertia',
    { M: 1, L: 2 },
    'kg*m^2 kg*cm^2 g*cm^2 lb*ft^2',
    MAGNITUDE,
  ),
  angularMomentum: defineKind('Angular momentum', { M: 1, L: 2, T: -1 }, 'kg*m^2/s J*s N*m*s eV*s'),
  specificAngularMomentum: defineKind('Angular momentum per mass', { L: 2, T: -1 }, 'm^2/s km^2/s'),
  action: defineKind('Action', { M: 1, L: 2, T: -1 }, 'J*s eV*s'),
  gravitationalPotential: defineKind(
    'Gravitational potential',
    { L: 2, T: -2 },
    'J/kg kJ/kg MJ/kg',
  ),
  gravitationalParameter: defineKind(
    'Gravitational parameter',
    { L: 3, T: -2 },
    'm^3/s^2 km^3/s^2',
    MAGNITUDE,
  ),
  inverseSquareStrength: defineKind(
    'Inverse-square force constant',
    { M: 1, L: 3, T: -2 },
    'N*m^2 J*m eV*nm MeV*fm',
  ),
  dampingCoefficient: defineKind(
    'Damping coefficient',
    { M: 1, T: -1 },
    'kg/s N*s/m g/s',
    MAGNITUDE,
  ),

  // Fluids and materials
  pressure,
  pressureDifference: deriveKind('Pressure difference', pressure),
  stress,
  elasticModulus: deriveKind('Elastic modulus', stress, { min: 0, defaultUnit: 'GPa' }),
  energyDensity: defineKind(
    'Energy density',
    { M: 1, L: -1, T: -2 },
    'J/m^3 kJ/m^3 MJ/m^3 uJ/m^3 eV/cm^3',
    MAGNITUDE,
  ),
  viscosity: defineKind('Viscosity', { M: 1, L: -1, T: -1 }, 'Pa*s mPa*s P cP', {
    min: 0,
    commonValues: 'viscosity',
  }),
  kinematicViscosity: defineKind(
    'Kinematic viscosity',
    { L: 2, T: -1 },
    'm^2/s cm^2/s mm^2/s',
    MAGNITUDE,
  ),
  diffusivity: defineKind('Diffusivity', { L: 2, T: -1 }, 'm^2/s cm^2/s mm^2/s', MAGNITUDE),
  volumeFlowRate: defineKind(
    'Volume flow rate',
    { L: 3, T: -1 },
    'm^3/s L/s L/min cm^3/s m^3/h gal/min',
    MAGNITUDE,
  ),
  flowResistance: defineKind(
    'Flow resistance',
    { M: 1, L: -4, T: -1 },
    'Pa*s/m^3 kPa*s/L mmHg*min/L',
    MAGNITUDE,
  ),
  massFlowRate: defineKind(
    'Mass flow rate',
    { M: 1, T: -1 },
    'kg/s g/s kg/min kg/h t/s',
    MAGNITUDE,
  ),
  acousticImpedance: defineKind(
    'Acoustic impedance',
    { M: 1, L: -2, T: -1 },
    'Pa*s/m kg/(m^2*s)',
    MAGNITUDE,
  ),

  // Heat
  temperature: defineKind('Temperature', { Θ: 1 }, 'K degC degF', {
    min: 0,
    limitReason: 'Nothing is colder than absolute zero.',
  }),
  temperatureDifference: defineKind('Temperature change', { Θ: 1 }, 'K degC degF'),
  temperatureGradient: defineKind('Temperature gradient', { Θ: 1, L: -1 }, 'K/m degC/m K/km'),
  expansionCoefficient: defineKind('Expansion coefficient', { Θ: -1 }, '1/K 1/degC 1/degF'),
  temperatureCoefficient: defineKind('Temperature coefficient', { Θ: -1 }, '1/K 1/degC 1/degF'),
  heatCapacity: defineKind(
    'Heat capacity',
    { M: 1, L: 2, T: -2, Θ: -1 },
    'J/K kJ/K J/degC cal/degC',
    MAGNITUDE,
  ),
  specificHeatCapacity: defineKind(
    'Specific heat capacity',
    { L: 2, T: -2, Θ: -1 },
    'J/(kg*K) J/(kg*degC) kJ/(kg*K) J/(g*degC) cal/(g*degC) Btu/(lb*degF)',
    { min: 0, commonValues: 'specificHeatCapacity' },
  ),
  molarHeatCapacity: defineKind(
    'Molar heat capacity',
    { M: 1, L: 2, T: -2, Θ: -1, N: -1 },
    'J/(mol*K) cal/(mol*K)',
    MAGNITUDE,
  ),
  specificEnergy,
  latentHeat: deriveKind('Latent heat', specificEnergy, { min: 0, commonValues: 'latentHeat' }),
  molarEnergy: defineKind('Molar energy', { M: 1, L: 2, T: -2, N: -1 }, 'J/mol kJ/mol kcal/mol'),
  entropy: defineKind('Entropy', { M: 1, L: 2, T: -2, Θ: -1 }, 'J/K kJ/K cal/K eV/K'),
  thermalConductivity: defineKind(
    'Thermal conductivity',
    { M: 1, L: 1, T: -3, Θ: -1 },
    'W/(m*K) W/(m*degC) W/(cm*K) Btu/(h*ft*degF)',
    { min: 0, commonValues: 'thermalConductivity' },
  ),
  heatTransferCoefficient: defineKind(
    'Heat transfer coefficient',
    { M: 1, T: -3, Θ: -1 },
    'W/(m^2*K) Btu/(h*ft^2*degF)',
    MAGNITUDE,
  ),
  thermalResistance: defineKind(
    'Thermal resistance',
    { M: -1, L: -2, T: 3, Θ: 1 },
    'K/W degC/W',
    MAGNITUDE,
  ),
  thermalInsulance: defineKind(
    'R-value',
    { M: -1, T: 3, Θ: 1 },
    'm^2*K/W ft^2*degF*h/Btu',
    MAGNITUDE,
  ),
  amount: defineKind('Amount of substance', { N: 1 }, 'mol mmol umol kmol', MAGNITUDE),
  molarMass: defineKind('Molar mass', { M: 1, N: -1 }, 'kg/mol g/mol', {
    min: 0,
    defaultUnit: 'g/mol',
    commonValues: 'molarMass',
  }),
  molarVolume: defineKind('Molar volume', { L: 3, N: -1 }, 'm^3/mol L/mol cm^3/mol', MAGNITUDE),
  molarAttraction: defineKind(
    'Van der Waals attraction',
    { M: 1, L: 5, T: -2, N: -2 },
    'Pa*m^6/mol^2 atm*L^2/mol^2 bar*L^2/mol^2',
    MAGNITUDE,
  ),
  numberDensity: defineKind('Number density', { L: -3 }, '1/m^3 1/cm^3 1/L', MAGNITUDE),

  // Electricity and magnetism
  charge,
  chargeMagnitude: deriveKind('Charge magnitude', charge, {
    min: 0,
    commonValues: 'chargeMagnitude',
    limitReason: 'It is the size of the charge, so it takes no minus sign.',
  }),
  linearChargeDensity: defineKind('Linear charge density', { I: 1, T: 1, L: -1 }, 'C/m uC/m nC/m'),
  surfaceChargeDensity: defineKind(
    'Surface charge density',
    { I: 1, T: 1, L: -2 },
    'C/m^2 uC/m^2 nC/m^2 uC/cm^2',
  ),
  volumeChargeDensity: defineKind(
    'Volume charge density',
    { I: 1, T: 1, L: -3 },
    'C/m^3 uC/m^3 nC/m^3',
  ),
  chargeToMassRatio: defineKind('Charge-to-mass ratio', { I: 1, T: 1, M: -1 }, 'C/kg'),
  current,
  currentMagnitude: deriveKind('Current magnitude', current, MAGNITUDE),
  currentDensity: defineKind('Current density', { I: 1, L: -2 }, 'A/m^2 A/cm^2 A/mm^2'),
  currentRate: defineKind('Rate of change of current', { I: 1, T: -1 }, 'A/s mA/s A/ms'),
  voltage,
  voltageMagnitude: deriveKind('Voltage magnitude', voltage, MAGNITUDE),
  resistance,
  reactance: deriveKind('Reactance', resistance),
  resistivity: defineKind(
    'Resistivity',
    { M: 1, L: 3, T: -3, I: -2 },
    'ohm*m ohm*cm uohm*cm ohm*mm^2/m',
    { min: 0, commonValues: 'resistivity' },
  ),
  conductance: defineKind('Conductance', { M: -1, L: -2, T: 3, I: 2 }, 'S mS uS', MAGNITUDE),
  conductivity: defineKind(
    'Electrical conductivity',
    { M: -1, L: -3, T: 3, I: 2 },
    'S/m S/cm MS/m',
    MAGNITUDE,
  ),
  mobility: defineKind(
    'Carrier mobility',
    { M: -1, T: 2, I: 1 },
    'm^2/(V*s) cm^2/(V*s)',
    MAGNITUDE,
  ),
  hallCoefficient: defineKind('Hall coefficient', { L: 3, I: -1, T: -1 }, 'm^3/C cm^3/C'),
  capacitance: defineKind('Capacitance', { M: -1, L: -2, T: 4, I: 2 }, 'F mF uF nF pF', MAGNITUDE),
  inductance: defineKind('Inductance', { M: 1, L: 2, T: -2, I: -2 }, 'H mH uH nH', MAGNITUDE),
  electricField,
  electricFieldMagnitude: deriveKind('Electric field magnitude', electricField, MAGNITUDE),
  electricFlux: defineKind('Electric flux', { M: 1, L: 3, T: -3, I: -1 }, 'N*m^2/C V*m'),
  electricDipoleMoment: defineKind(
    'Electric dipole moment',
    { I: 1, T: 1, L: 1 },
    'C*m debye e*nm',
  ),
  polarization: defineKind('Polarization', { I: 1, T: 1, L: -2 }, 'C/m^2 uC/m^2 nC/m^2'),
  polarizability: defineKind('Polarizability', { M: -1, T: 4, I: 2 }, 'C*m^2/V', MAGNITUDE),
  permittivity: defineKind('Permittivity', { M: -1, L: -3, T: 4, I: 2 }, 'F/m pF/m', MAGNITUDE),
  permeability: defineKind(
    'Permeability',
    { M: 1, L: 1, T: -2, I: -2 },
    'H/m T*m/A uH/m',
    MAGNITUDE,
  ),
  magneticField,
  magneticFieldMagnitude: deriveKind('Magnetic field magnitude', magneticField, MAGNITUDE),
  magneticFieldRate: defineKind(
    'Rate of change of magnetic field',
    { M: 1, T: -3, I: -1 },
    'T/s mT/s',
  ),
  electricFieldRate: defineKind(
    'Rate of change of electric field',
    { M: 1, L: 1, T: -4, I: -1 },
    'V/(m*s) N/(C*s)',
  ),
  energyPrice: defineKind('Price per energy', { M: -1, L: -2, T: 2 }, '1/J 1/kWh 1/MJ', {
    min: 0,
    defaultUnit: '1/kWh',
  }),
  magneticFlux: defineKind('Magnetic flux', { M: 1, L: 2, T: -2, I: -1 }, 'Wb mWb uWb T*m^2'),
  magneticDipoleMoment: defineKind('Magnetic dipole moment', { I: 1, L: 2 }, 'A*m^2 J/T eV/T'),
  magnetization: defineKind('Magnetization', { I: 1, L: -1 }, 'A/m kA/m'),
  turnDensity: defineKind('Turns per length', { L: -1 }, '1/m 1/cm 1/mm', MAGNITUDE),

  // Radiation, nuclei and cosmology
  intensity: defineKind(
    'Intensity',
    { M: 1, T: -3 },
    'W/m^2 kW/m^2 mW/m^2 uW/m^2 W/cm^2 mW/cm^2',
    MAGNITUDE,
  ),
  spectralRadiance: defineKind(
    'Spectral radiance',
    { M: 1, L: -1, T: -3 },
    'W/(m^3*sr) W/(m^2*sr*nm) W/(m^2*sr*um)',
    MAGNITUDE,
  ),
  spectralEnergyDensity: defineKind(
    'Energy density per frequency',
    { M: 1, L: -1, T: -1 },
    'J*s/m^3',
    MAGNITUDE,
  ),
  particleFlux: defineKind('Particle flux', { L: -2, T: -1 }, '1/(m^2*s) 1/(cm^2*s)', MAGNITUDE),
  densityOfStates: defineKind(
    'Density of states',
    { M: -1, L: -5, T: 2 },
    '1/(J*m^3) 1/(eV*m^3) 1/(eV*cm^3)',
    MAGNITUDE,
  ),
  luminousIntensity: defineKind('Luminous intensity', { J: 1 }, 'cd', MAGNITUDE),
  luminousFlux: defineKind('Luminous flux', { J: 1 }, 'lm', MAGNITUDE),
  illuminance: defineKind('Illuminance', { J: 1, L: -2 }, 'lx', MAGNITUDE),
  activity: defineKind('Activity', { T: -1 }, 'Bq kBq MBq GBq Ci mCi uCi 1/min', MAGNITUDE),
  absorbedDose: defineKind('Absorbed dose', { L: 2, T: -2 }, 'Gy mGy uGy J/kg', MAGNITUDE),
  equivalentDose: defineKind('Equivalent dose', { L: 2, T: -2 }, 'Sv mSv uSv rem mrem', MAGNITUDE),
  hubbleRate: defineKind('Hubble rate', { T: -1 }, '1/s km/(s*Mpc)', {
    min: 0,
    defaultUnit: 'km/(s*Mpc)',
    commonValues: 'hubbleRate',
  }),

  // Constants with a dimension of their own
  gravitationalConstant: defineKind(
    'Gravitational constant',
    { M: -1, L: 3, T: -2 },
    'N*m^2/kg^2 m^3/(kg*s^2) cm^3/(g*s^2)',
    MAGNITUDE,
  ),
  coulombConstant: defineKind(
    'Coulomb constant',
    { M: 1, L: 3, T: -4, I: -2 },
    'N*m^2/C^2 m/F',
    MAGNITUDE,
  ),
  radiationCoefficient: defineKind(
    'Radiation coefficient',
    { M: 1, T: -3, Θ: -4 },
    'W/(m^2*K^4) erg/(s*cm^2*K^4)',
    MAGNITUDE,
  ),
} satisfies Record<string, QuantityKind>;

export type QuantityKindId = keyof typeof quantityKinds;
