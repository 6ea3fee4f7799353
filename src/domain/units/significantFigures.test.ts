import { resolveSigFigs, roundToSigFigs } from './significantFigures';

describe('resolveSigFigs', () => {
  it('takes the smallest count and skips exact inputs', () => {
    expect(resolveSigFigs([null, 4, 3, 5])).toEqual({ sigFigs: 3, limitingIndex: 2 });
  });

  it('shows at least 2 figures', () => {
    expect(resolveSigFigs([1, 3])).toEqual({ sigFigs: 2, limitingIndex: 0 });
  });

  it('shows 4 figures when no input is counted', () => {
    expect(resolveSigFigs([null, null])).toEqual({ sigFigs: 4, limitingIndex: null });
  });
});

describe('roundToSigFigs', () => {
  it.each([
    [1.005, 3, 1.01],
    [-1.005, 3, -1.01],
    [2.5, 1, 3],
    [99.6, 2, 100],
    [1.0049, 3, 1],
    [0, 3, 0],
    [0.1 + 0.2, 40, 0.3],
  ])('rounds %d at %d figures to %d', (value, sigFigs, expected) => {
    expect(roundToSigFigs(value, sigFigs)).toBe(expected);
  });
});
