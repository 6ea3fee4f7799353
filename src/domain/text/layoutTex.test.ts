import { layoutTex } from './layoutTex';

/** About 9.7 em wide, and 5.7 em with its numerator on two lines. */
const FRACTION = '\\frac{12345678+87654321}{2}';

describe('layoutTex', () => {
  it('shrinks a line that is slightly too wide', () => {
    expect(layoutTex('1234567890', 4.5)).toEqual({
      lines: ['1234567890'],
      scale: 0.9,
      isOverflowing: false,
    });
  });

  it('shrinks an unbreakable line down to minScale', () => {
    expect(layoutTex('1234567890', 3.5, 0.6)).toMatchObject({ scale: 0.7, isOverflowing: false });
  });

  it('breaks a line rather than shrinking it below 80%', () => {
    expect(layoutTex('12345678=87654321', 7, 0.6)).toMatchObject({
      lines: ['12345678', '=87654321'],
      scale: 1,
    });
  });

  it('keeps 80% for a line that overflows even at minScale', () => {
    expect(layoutTex('1234567890', 2.5, 0.6)).toMatchObject({ scale: 0.8, isOverflowing: true });
  });

  it('respects a minScale above 80%', () => {
    expect(layoutTex('1234567890', 4.25, 0.9)).toMatchObject({ scale: 0.9, isOverflowing: true });
  });

  it('shrinks to minScale rather than breaking inside a fraction', () => {
    expect(layoutTex(FRACTION, 6, 0.6)).toMatchObject({ lines: [FRACTION], isOverflowing: false });
  });

  it('breaks inside a fraction that does not fit at minScale', () => {
    expect(layoutTex(FRACTION, 5, 0.6)).toMatchObject({
      lines: [expect.stringContaining('aligned')],
      isOverflowing: false,
    });
  });

  it('leaves a fraction whole if it overflows even when broken', () => {
    expect(layoutTex(FRACTION, 2, 0.6)).toMatchObject({ lines: [FRACTION], isOverflowing: true });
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
