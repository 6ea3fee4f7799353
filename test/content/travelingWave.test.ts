import { getFormula, solveProblem } from '@test/helpers/solveProblem';

function solveTravelingWave(unknown: string, siTexts: Record<string, string>) {
  const result = solveProblem(getFormula('traveling-wave'), unknown, siTexts);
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
