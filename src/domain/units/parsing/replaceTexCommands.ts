import { applyReplacements, type Replacement } from './applyReplacements';

const TEX_REPLACEMENTS: readonly Replacement[] = [
  [/\$|\\[()]/g, ''],
  [/\\[,;: ]/g, ' '],
  [/\^\{\\circ\}|\^\\circ/g, '°'],
  [/\^\{([^{}]*)\}/g, '^($1)'],
  [/\\sqrt\{([\d.]+)\}(?!\d)/g, '√$1'],
  [/\\pi/g, 'π'],
  // A digit before the fraction is the whole part of a mixed number.
  [/\\[dt]?frac\{([\d.√π]+)\}\{([\d.√]+)\}/g, ' $1/$2'],
  [/\\(?:text|mathrm)\{([^{}]*)\}/g, '$1'],
  [/\\(?:times|cdot)/g, '*'],
  [/\\mu ?/g, 'µ'],
  [/\\Omega/g, 'Ω'],
  [/\\%/g, '%'],
];

/** Rewrites the TeX of a pasted quantity, such as `3.0 \times 10^{8}\,\text{m/s}`, as plain text. */
export function replaceTexCommands(text: string): string {
  return text.includes('\\') ? applyReplacements(text, TEX_REPLACEMENTS) : text;
}
