import { parseRichText } from './parseRichText';

const describeRuns = (prose: string) =>
  parseRichText(prose).map((run) =>
    run.kind === 'tex' ? `svg:${run.tex}` : `${run.font}:${run.text.replace(/\s/g, ' ')}`,
  );

describe('parseRichText', () => {
  it.each([
    ['4 Ω', ['body:4 ', 'math:Ω']],
    ['s⁻¹', ['body:s', 'math:⁻¹']],
    ['a → b', ['body:a ', 'svg:→', 'body: b']],
    ['$\\Delta\\theta$', ['math:Δ', 'mathItalic:θ']],
    ['$v_0 = -3\\,\\mathrm{m/s^2}$', ['mathItalic:v', 'math:₀ = −3 m/s²']],
    ['$10^{-3}$', ['math:10⁻³']],
    ['$a-b$', ['mathItalic:a', 'math: − ', 'mathItalic:b']],
    ['\\$5 or \\$6', ['body:$5 or $6']],
  ])('splits %s by font', (prose, expectedRuns) => {
    expect(describeRuns(prose)).toEqual(expectedRuns);
  });

  it.each(['v_x', 'v_0^2', '\\frac{a}{b}', 'e^{-t}', '\\vec F', 'a_{-1}'])(
    'leaves %s to MathJax',
    (tex) => {
      expect(describeRuns(`$${tex}$`)).toEqual([`svg:${tex}`]);
    },
  );
});
