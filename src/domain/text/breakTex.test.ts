import { breakTex, isContinuationLine } from './breakTex';

describe('breakTex', () => {
  it('starts a continued product with a multiplication sign', () => {
    expect(breakTex('F=(12)(34)(5678)(90)', 7)).toEqual(['F=(12)(34)', '{}\\times (5678)(90)']);
  });

  it('keeps an explicit multiplication sign', () => {
    expect(breakTex('12345678\\cdot87654321', 6)).toEqual(['12345678', '{}\\cdot87654321']);
  });

  it('prefers a break between terms to one between factors', () => {
    expect(breakTex('(12)(34)+(56)(78)', 7)).toEqual(['(12)(34)', '{}+(56)(78)']);
  });

  it.each(['1+123456789012', '(3)(123456789012)'])(
    'keeps the short first part of %s with the next',
    (tex) => {
      expect(breakTex(tex, 6)).toEqual([tex]);
    },
  );
});

it('tells a continued statement from a new one', () => {
  const lines = breakTex('12345678=12345678+12345678\\quad y=1', 6);
  expect(lines.map(isContinuationLine)).toEqual([false, true, true, false]);
});
