export type UnitPrefix = { id: string; symbol: string; name: string; factor: number };

function definePrefix(id: string, name: string, factor: number, symbol = id): UnitPrefix {
  return { id, symbol, name, factor };
}

export const NO_PREFIX = definePrefix('', '', 1);

/** Only these are tried in another case, so `pf` is the picofarad and not also the petafarad. */
export const commonPrefixes: readonly UnitPrefix[] = [
  definePrefix('f', 'femto', 1e-15),
  definePrefix('p', 'pico', 1e-12),
  definePrefix('n', 'nano', 1e-9),
  definePrefix('u', 'micro', 1e-6, 'µ'),
  definePrefix('m', 'milli', 1e-3),
  definePrefix('c', 'centi', 1e-2),
  definePrefix('d', 'deci', 1e-1),
  definePrefix('h', 'hecto', 1e2),
  definePrefix('k', 'kilo', 1e3),
  definePrefix('M', 'mega', 1e6),
  definePrefix('G', 'giga', 1e9),
  definePrefix('T', 'tera', 1e12),
];

export const unitPrefixes: readonly UnitPrefix[] = [
  ...commonPrefixes,
  definePrefix('y', 'yocto', 1e-24),
  definePrefix('z', 'zepto', 1e-21),
  definePrefix('a', 'atto', 1e-18),
  definePrefix('da', 'deca', 1e1),
  definePrefix('P', 'peta', 1e15),
  definePrefix('E', 'exa', 1e18),
  definePrefix('Z', 'zetta', 1e21),
  definePrefix('Y', 'yotta', 1e24),
];
