import { formatUnitSpeech } from '@/domain/units/formatUnit';
import { findUnit } from '@/domain/units/getUnit';
import { replaceSuperscripts } from '@/domain/units/superscripts';

// A unit follows a number or a group, and a space: `9.81\,\mathrm{m/s^2}` or `18\ \Omega`.
const QUANTITY_PATTERN =
  /([\d.]+|\})\s*(?:\\[,; ]|~)\s*(?:\\(?:mathrm|text)\{((?:[^{}]|\{[^{}]*\})+)\}|\\Omega)/g;

function convertToUnitId(unitTex: string): string {
  return replaceSuperscripts(unitTex)
    .replace(/\\cdot|\\,|·/g, '*')
    .replace(/\\mu|[µμ]/g, 'u')
    .replace(/\\Omega|Ω/g, 'ohm')
    .replace(/[{}\s]/g, '')
    .replace(/\^\\circ|°/g, 'deg');
}

/** Replaces each known unit in `tex` with a `\text{}` of its name. */
export function spellOutUnits(tex: string): string {
  return tex.replace(QUANTITY_PATTERN, (quantity, value: string, unitTex: string = 'Ω') => {
    const unitId = convertToUnitId(unitTex);
    return findUnit(unitId)
      ? `${value}\\text{${formatUnitSpeech(unitId, value !== '1')}}`
      : quantity;
  });
}
