import { speakRichText, speakTex } from './speakTex';

describe('speakTex', () => {
  it.each([
    ['F = \\hl{coral}{mg\\sin\\theta}', 'F equals m g sine theta'],
    ['\\frac{v_0^2}{2g}', 'the fraction v sub 0 squared, over 2 g'],
    ['\\sqrt{2gh} + 1', 'the square root of 2 g h, end root, plus 1'],
    ['\\int_0^L x\\,dx', 'integral from 0 to L of x d x'],
    ['\\vec F = m\\ddot x', 'F vector equals m x double dot'],
    ['30^\\circ', '30 degrees'],
    ['10^{-3}', '10 to the power minus 3'],
    ['9.81\\,\\mathrm{m/s^{2}}', '9.81 meters per second squared'],
    ['1\\ \\Omega', '1 ohm'],
    ['a = 1 \\qquad b = 2', 'a equals 1, b equals 2'],
  ])('speaks %s', (tex, expectedSpeech) => {
    expect(speakTex(tex)).toBe(expectedSpeech);
  });
});

it('speaks grouped digits as one number', () => {
  expect(speakRichText('300 000 or $1\\,500\\,000$')).toBe('300000 or 1500000');
});

it('speaks the TeX inside prose', () => {
  expect(speakRichText('Use $\\mu_k$ here.')).toBe('Use mu sub k here.');
});
