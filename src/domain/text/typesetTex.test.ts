import { measureTex, typesetTex } from './typesetTex';

describe('typesetTex', () => {
  it('measures a digit as half an em', () => {
    expect(measureTex('1234')).toBe(2);
  });

  it('colors a highlighted term and encloses it in its background', () => {
    const { layers, highlights } = typesetTex('F = \\hl{coral}{mg\\sin\\theta}');
    const xValues = layers[1].outline.coordinates.filter((_, index) => index % 2 === 0);
    expect(layers.map((layer) => layer.color)).toEqual([null, 'coral']);
    expect(Math.min(...xValues) - highlights[0].box.left).toBeGreaterThan(200);
    expect(highlights[0].box.right - Math.max(...xValues)).toBeGreaterThan(200);
  });

  it('clips a stretched rule to the width of its content', () => {
    const { layers, width } = typesetTex('\\overline{123}');
    const xValues = layers[0].outline.coordinates.filter((_, index) => index % 2 === 0);
    expect(Math.max(...xValues)).toBeCloseTo(width, 0);
  });

  it.each(['5\\,\\text{µm²}', '\\mathrm{m·s⁻¹}', '1.5\\,Å', '20\\,\\text{°C}'])(
    'has glyphs for %s',
    (tex) => {
      expect(typesetTex(tex).error).toBeNull();
    },
  );

  it.each([
    ['\\frac{1}', 'Missing argument'],
    ['\\hl{pink}{x}', 'Unknown color token "pink"'],
    ['\\boxed{x}', 'not supported'],
  ])('reports the error in %s', (tex, expectedMessage) => {
    expect(typesetTex(tex).error).toContain(expectedMessage);
  });
});
