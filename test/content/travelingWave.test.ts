import { findFormula } from '@/content/formulaCatalog';
import { solveFormula } from '@/domain/solver/solveFormula';

function solveTravelingWave(unknown: string, siTexts: Record<string, string>) {
  const formula = findFormula('traveling-wave');
  if (!formula) throw new Error('Formula "traveling-wave" is not in the catalog');
  const inputs = Object.fromEntries(
    formula.variables.map(({ symbol, siUnit }) => [
      symbol,
      { text: siTexts[symbol] ?? '', unitId: siUnit },
    ]),
  );
  const result = solveFormula(formula, { unknown, inputs });
  return result.ok ? result.roots.map(({ siValue }) => siValue) : result.error.code;
}

describe('traveling-wave', () => {
  it('solves for k at a negative position', () => {
    const roots = solveTravelingWave('k', { y: '0.5', A: '1', x: '-1', omega: '2', t: '1' });
    expect(roots).toEqual([expect.closeTo(-2.5236, 3), expect.closeTo(-4.618, 3)]);
  });

  it('solves for omega at a negative position', () => {
    const roots = solveTravelingWave('omega', { y: '0.5', A: '1', k: '2', x: '-3', t: '1' });
    expect(roots).toEqual([expect.closeTo(-2.3348, 3), expect.closeTo(-6.5236, 3)]);
  });

  it('evaluates a wave that travels in the negative direction', () => {
    const roots = solveTravelingWave('y', { A: '1', k: '2', x: '0.25', omega: '-5', t: '0.1' });
    expect(roots).toEqual([expect.closeTo(0.8415, 3)]);
  });
});
