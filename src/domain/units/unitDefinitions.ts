import { constants } from './constants';
import { defineUnit, type UnitDefinition } from './unitDefinition';

const JULIAN_YEAR = 31557600; // s
const LIGHT_YEAR = constants.speedOfLight.value * JULIAN_YEAR; // m
const MILLIMETER_OF_MERCURY = 133.322387415; // Pa
const POUND = 0.45359237; // kg
const STANDARD_GRAVITY = constants.standardGravity.value; // m/s²
const POUND_FORCE = POUND * STANDARD_GRAVITY; // N

/** Named units. Prefixed and compound units are composed from these. */
export const unitDefinitions: readonly UnitDefinition[] = [
  // Pure numbers and angles
  defineUnit('%', 'percent', 'ratio', 0.01, { pluralName: 'percent', aliases: ['pct'] }),
  defineUnit('ppm', 'part per million', 'ratio', 1e-6, { pluralName: 'parts per million' }),
  defineUnit('dB', 'decibel', 'decibelLevel', 1),
  defineUnit('rad', 'radian', 'angle', 1, { isPrefixable: true, aliases: ['rads'] }),
  defineUnit('deg', 'degree', 'angle', Math.PI / 180, {
    symbol: '°',
    tex: '{{}^{\\circ}}',
    aliases: ['degs'],
  }),
  defineUnit('arcmin', 'arcminute', 'angle', Math.PI / 10800, { aliases: ["'"] }),
  defineUnit('arcsec', 'arcsecond', 'angle', Math.PI / 648000, { aliases: ['"'] }),
  defineUnit('mas', 'milliarcsecond', 'angle', Math.PI / 648e6),
  defineUnit('rev', 'revolution', 'angle', 2 * Math.PI, {
    isRevolution: true,
    aliases: ['revs'],
    otherNames: ['turn', 'rotation', 'cycle'],
  }),
  defineUnit('rpm', 'revolution per minute', 'angularVelocity', Math.PI / 30, {
    pluralName: 'revolutions per minute',
    isRevolution: true,
  }),
  defineUnit('sr', 'steradian', 'solidAngle', 1, { isPrefixable: true }),

  // Space
  defineUnit('m', 'meter', 'length', 1, { isPrefixable: true, otherNames: ['metre'] }),
  defineUnit('angstrom', 'angstrom', 'length', 1e-10, { symbol: 'Å', otherNames: ['ångström'] }),
  defineUnit('in', 'inch', 'length', 0.0254, { pluralName: 'inches' }),
  defineUnit('ft', 'foot', 'length', 0.3048, { pluralName: 'feet' }),
  defineUnit('yd', 'yard', 'length', 0.9144, { aliases: ['yds'] }),
  defineUnit('mi', 'mile', 'length', 1609.344),
  defineUnit('nmi', 'nautical mile', 'length', 1852),
  defineUnit('au', 'astronomical unit', 'length', constants.astronomicalUnit.value, {
    aliases: ['AU'],
  }),
  defineUnit('ly', 'light-year', 'length', LIGHT_YEAR),
  defineUnit('Mly', 'million light-years', 'length', 1e6 * LIGHT_YEAR, {
    pluralName: 'million light-years',
  }),
  defineUnit('Rsun', 'solar radius', 'length', constants.solarRadius.value, {
    pluralName: 'solar radii',
    symbol: 'R☉',
    tex: 'R_{\\odot}',
  }),
  defineUnit('Rearth', 'Earth radius', 'length', constants.earthRadius.value, {
    pluralName: 'Earth radii',
    symbol: 'R⊕',
    tex: 'R_{\\oplus}',
  }),
  defineUnit('pc', 'parsec', 'length', constants.parsec.value, { isPrefixable: true }),
  defineUnit('dpt', 'diopter', 'opticalPower', 1, { symbol: 'D', otherNames: ['dioptre'] }),
  defineUnit('ha', 'hectare', 'area', 1e4),
  defineUnit('acre', 'acre', 'area', 4046.8564224),
  defineUnit('barn', 'barn', 'area', 1e-28),
  defineUnit('L', 'liter', 'volume', 1e-3, {
    isPrefixable: true,
    aliases: ['l'],
    otherNames: ['litre'],
  }),
  defineUnit('gal', 'US gallon', 'volume', 3.785411784e-3, { otherNames: ['gallon'] }),
  defineUnit('gal_imp', 'imperial gallon', 'volume', 4.54609e-3, {
    symbol: 'imp gal',
    otherNames: ['imp gal', 'UK gallon'],
  }),

  // Time and motion
  defineUnit('s', 'second', 'time', 1, { isPrefixable: true, aliases: ['sec', 'secs'] }),
  defineUnit('min', 'minute', 'time', 60, { aliases: ['mins'] }),
  defineUnit('h', 'hour', 'time', 3600, { aliases: ['hr', 'hrs'] }),
  defineUnit('d', 'day', 'time', 86400),
  defineUnit('wk', 'week', 'time', 604800),
  defineUnit('yr', 'year', 'time', JULIAN_YEAR, { aliases: ['y', 'yrs'] }),
  defineUnit('Myr', 'million years', 'time', 1e6 * JULIAN_YEAR, { pluralName: 'million years' }),
  defineUnit('Gyr', 'billion years', 'time', 1e9 * JULIAN_YEAR, { pluralName: 'billion years' }),
  defineUnit('Hz', 'hertz', 'frequency', 1, { isPrefixable: true, pluralName: 'hertz' }),
  defineUnit('mph', 'mile per hour', 'speed', 0.44704, { pluralName: 'miles per hour' }),
  defineUnit('kn', 'knot', 'speed', 1852 / 3600, { aliases: ['kts'] }),
  defineUnit('c', 'times the speed of light', 'speed', constants.speedOfLight.value, {
    pluralName: 'times the speed of light',
    tex: '\\mathit{c}',
  }),
  defineUnit('g0', 'standard gravity', 'acceleration', STANDARD_GRAVITY, {
    pluralName: 'standard gravities',
    symbol: 'g₀',
    tex: '\\mathit{g}_{0}',
  }),

  // Mechanics
  defineUnit('g', 'gram', 'mass', 1e-3, { isPrefixable: true, otherNames: ['gramme'] }),
  defineUnit('t', 'metric ton', 'mass', 1e3, { otherNames: ['tonne'] }),
  defineUnit('ton_us', 'US ton', 'mass', 2000 * POUND, {
    symbol: 'US ton',
    otherNames: ['short ton'],
  }),
  defineUnit('lb', 'pound', 'mass', POUND, { aliases: ['lbs', 'lbm'] }),
  defineUnit('oz', 'ounce', 'mass', POUND / 16),
  defineUnit('st', 'stone', 'mass', 14 * POUND, { pluralName: 'stone' }),
  defineUnit('slug', 'slug', 'mass', POUND_FORCE / 0.3048),
  defineUnit('u', 'atomic mass unit', 'mass', constants.atomicMassConstant.value, {
    aliases: ['amu', 'Da'],
    otherNames: ['dalton'],
  }),
  defineUnit('Mearth', 'Earth mass', 'mass', constants.earthMass.value, {
    pluralName: 'Earth masses',
    symbol: 'M⊕',
    tex: 'M_{\\oplus}',
  }),
  defineUnit('Msun', 'solar mass', 'mass', constants.solarMass.value, {
    pluralName: 'solar masses',
    symbol: 'M☉',
    tex: 'M_{\\odot}',
  }),
  defineUnit('N', 'newton', 'force', 1, { isPrefixable: true }),
  defineUnit('dyn', 'dyne', 'force', 1e-5),
  defineUnit('lbf', 'pound-force', 'force', POUND_FORCE, { pluralName: 'pounds-force' }),
  defineUnit('kgf', 'kilogram-force', 'force', STANDARD_GRAVITY, { pluralName: 'kilograms-force' }),
  defineUnit('J', 'joule', 'energy', 1, { isPrefixable: true }),
  defineUnit('eV', 'electronvolt', 'energy', constants.elementaryCharge.value, {
    isPrefixable: true,
    otherNames: ['electron volt'],
  }),
  defineUnit('cal', 'calorie', 'energy', 4.184, { isPrefixable: true }),
  defineUnit('Wh', 'watt-hour', 'energy', 3600, { isPrefixable: true }),
  defineUnit('erg', 'erg', 'energy', 1e-7),
  defineUnit('Btu', 'British thermal unit', 'energy', 1055.05585262, { aliases: ['BTU'] }),
  defineUnit('W', 'watt', 'power', 1, { isPrefixable: true }),
  defineUnit('hp', 'horsepower', 'power', 550 * 0.3048 * POUND_FORCE, {
    pluralName: 'horsepower',
    otherNames: ['horse power'],
  }),
  defineUnit('PS', 'metric horsepower', 'power', 735.49875, { pluralName: 'metric horsepower' }),
  defineUnit('Lsun', 'solar luminosity', 'power', constants.solarLuminosity.value, {
    pluralName: 'solar luminosities',
    symbol: 'L☉',
    tex: 'L_{\\odot}',
  }),
  defineUnit('Pa', 'pascal', 'pressure', 1, { isPrefixable: true }),
  defineUnit('bar', 'bar', 'pressure', 1e5, { isPrefixable: true }),
  defineUnit('atm', 'atmosphere', 'pressure', 101325),
  defineUnit('mmHg', 'millimeter of mercury', 'pressure', MILLIMETER_OF_MERCURY, {
    pluralName: 'millimeters of mercury',
    otherNames: ['mm Hg'],
  }),
  defineUnit('cmHg', 'centimeter of mercury', 'pressure', 10 * MILLIMETER_OF_MERCURY, {
    pluralName: 'centimeters of mercury',
    otherNames: ['cm Hg'],
  }),
  defineUnit('inHg', 'inch of mercury', 'pressure', 25.4 * MILLIMETER_OF_MERCURY, {
    pluralName: 'inches of mercury',
    otherNames: ['in Hg'],
  }),
  defineUnit('Torr', 'torr', 'pressure', 101325 / 760, { pluralName: 'torr' }),
  defineUnit('psi', 'pound per square inch', 'pressure', POUND_FORCE / 0.0254 ** 2, {
    pluralName: 'pounds per square inch',
  }),
  defineUnit('P', 'poise', 'viscosity', 0.1, { pluralName: 'poise' }),
  defineUnit('cP', 'centipoise', 'viscosity', 1e-3, { pluralName: 'centipoise' }),

  // Heat
  defineUnit('K', 'kelvin', 'temperature', 1, { isPrefixable: true, aliases: ['°K', 'degK'] }),
  defineUnit('degC', 'degree Celsius', 'temperature', 1, {
    pluralName: 'degrees Celsius',
    offset: 273.15,
    symbol: '°C',
    tex: '{}^{\\circ}C',
    aliases: ['oC'],
    otherNames: ['celsius', 'celcius', 'centigrade'],
  }),
  defineUnit('degF', 'degree Fahrenheit', 'temperature', 5 / 9, {
    pluralName: 'degrees Fahrenheit',
    offset: (459.67 * 5) / 9,
    symbol: '°F',
    tex: '{}^{\\circ}F',
    aliases: ['oF'],
    otherNames: ['fahrenheit', 'farenheit'],
  }),
  defineUnit('delta_degC', 'Celsius degree', 'temperatureDifference', 1, {
    symbol: 'Δ°C',
    tex: '\\Delta{}^{\\circ}C',
  }),
  defineUnit('delta_degF', 'Fahrenheit degree', 'temperatureDifference', 5 / 9, {
    symbol: 'Δ°F',
    tex: '\\Delta{}^{\\circ}F',
  }),
  defineUnit('mol', 'mole', 'amount', 1, { isPrefixable: true }),

  // Electricity and magnetism
  defineUnit('A', 'ampere', 'current', 1, { isPrefixable: true, otherNames: ['amp'] }),
  defineUnit('C', 'coulomb', 'charge', 1, { isPrefixable: true }),
  defineUnit('e', 'elementary charge', 'charge', constants.elementaryCharge.value, {
    tex: '\\mathit{e}',
  }),
  defineUnit('Ah', 'ampere-hour', 'charge', 3600),
  defineUnit('mAh', 'milliampere-hour', 'charge', 3.6),
  defineUnit('V', 'volt', 'voltage', 1, { isPrefixable: true }),
  defineUnit('ohm', 'ohm', 'resistance', 1, {
    isPrefixable: true,
    symbol: 'Ω',
    tex: '{\\Omega}',
    aliases: ['ohms', 'Ohm', 'Ohms'],
  }),
  defineUnit('S', 'siemens', 'conductance', 1, { isPrefixable: true, pluralName: 'siemens' }),
  defineUnit('F', 'farad', 'capacitance', 1, { isPrefixable: true }),
  defineUnit('H', 'henry', 'inductance', 1, { isPrefixable: true, pluralName: 'henries' }),
  defineUnit('T', 'tesla', 'magneticField', 1, { isPrefixable: true }),
  defineUnit('G', 'gauss', 'magneticField', 1e-4, { pluralName: 'gauss' }),
  defineUnit('Wb', 'weber', 'magneticFlux', 1, { isPrefixable: true }),
  defineUnit('debye', 'debye', 'electricDipoleMoment', 1e-21 / constants.speedOfLight.value),

  // Light and radiation
  defineUnit('cd', 'candela', 'luminousIntensity', 1, { isPrefixable: true }),
  defineUnit('lm', 'lumen', 'luminousFlux', 1, { isPrefixable: true }),
  defineUnit('lx', 'lux', 'illuminance', 1, { isPrefixable: true, pluralName: 'lux' }),
  defineUnit('Bq', 'becquerel', 'activity', 1, { isPrefixable: true }),
  defineUnit('Ci', 'curie', 'activity', 3.7e10, { isPrefixable: true }),
  defineUnit('Gy', 'gray', 'absorbedDose', 1, { isPrefixable: true }),
  defineUnit('Sv', 'sievert', 'equivalentDose', 1, { isPrefixable: true }),
  defineUnit('rem', 'rem', 'equivalentDose', 0.01, { pluralName: 'rem' }),
  defineUnit('mrem', 'millirem', 'equivalentDose', 1e-5, { pluralName: 'millirem' }),
];
