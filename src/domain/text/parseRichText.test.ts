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
    ['$\\sin^2\\theta$', ['math:sin² ', 'mathItalic:θ']],
    ['$f$', ['math: ', 'mathItalic:f', 'math: ']],
    ['$v_x$, so', ['svg:v_x\\text{,}', 'body: so']],
    ['$a-b$', ['mathItalic:a', 'math: − ', 'mathItalic:b']],
    ['\\$5 or \\$6', ['body:$5 or $6']],
  ])('splits %s by font', (prose, expectedRuns) => {
    expect(describeRuns(prose)).toEqual(expectedRuns);
  });

  it.each([
    ['a number and its unit', 'at 20.0 m/s today', 3],
    ['scientific notation', 'about 3 × 10⁸', 2],
    ['a short equation', 'so $L = T - V$', 2],
  ])('allows no line break inside %s', (_description, prose, expectedWordCount) => {
    const text = parseRichText(prose)
      .map((run) => (run.kind === 'text' ? run.text : ''))
      .join('');
    expect(text.split(' ')).toHaveLength(expectedWordCount);
  });

  it.each(['v_x', 'v_0^2', '\\frac{a}{b}', 'e^{-t}', '\\vec F', 'a_{-1}'])(
    'leaves %s to MathJax',
    (tex) => {
      expect(describeRuns(`$${tex}$`)).toEqual([`svg:${tex}`]);
    },
  );
});
