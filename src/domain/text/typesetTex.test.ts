import { layoutTex } from './layoutTex';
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

describe('layoutTex', () => {
  it('shrinks a line that is slightly too wide', () => {
    expect(layoutTex('1234567890', 4.5)).toEqual({
      lines: ['1234567890'],
      scale: 0.9,
      isOverflowing: false,
    });
  });

  it('breaks before an equals sign', () => {
    expect(layoutTex('x=12345678=87654321', 6).lines).toEqual(['x=12345678', '=87654321']);
  });

  it('keeps a short left side with its equals sign', () => {
    expect(layoutTex('t=12345678901234567890', 6)).toMatchObject({
      lines: ['t=12345678901234567890'],
      isOverflowing: true,
    });
  });

  it('breaks a long side between terms, but not at a unary sign', () => {
    expect(layoutTex('a=-12345678-87654321', 6).lines).toEqual(['a=-12345678', '{}-87654321']);
  });

  it('prefers a break between statements', () => {
    expect(layoutTex('x=12\\quad y=12345678', 6).lines.map((line) => line.trim())).toEqual([
      'x=12',
      'y=12345678',
    ]);
  });

  it('breaks at an explicit line break whatever the width', () => {
    expect(layoutTex('a\\\\b', Infinity).lines).toEqual(['a', 'b']);
  });

  it.each(['\\sum_{i=1}^{n} i', '\\begin{aligned}a&=1\\\\b&=2\\end{aligned}'])(
    'overflows rather than breaking inside %s',
    (tex) => {
      expect(layoutTex(tex, 1)).toMatchObject({ lines: [tex], isOverflowing: true });
    },
  );
});
