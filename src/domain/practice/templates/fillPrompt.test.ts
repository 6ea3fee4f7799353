import { fillPrompt, listPlaceholders } from './fillPrompt';

it('leaves braces inside TeX alone', () => {
  const prompt = 'Use $\\frac{m}{V}$ with {m}.';
  expect(fillPrompt(prompt, { m: '2 kg' })).toBe('Use $\\frac{m}{V}$ with 2 kg.');
  expect(listPlaceholders(prompt)).toEqual(['m']);
});

it('fills a placeholder between two escaped dollar signs', () => {
  expect(fillPrompt('Pay \\${p} or \\$3.', { p: '2' })).toBe('Pay \\$2 or \\$3.');
});

it.each([
  ['A {x} box', '80 kg', 'An 80 kg box'],
  ['Go. A {x} box', '18 kg', 'Go. An 18 kg box'],
  ['Lift a {x} box', '11.5 kg', 'Lift an 11.5 kg box'],
  ['Lift an {x} box', '180 kg', 'Lift a 180 kg box'],
  ['Lift an {x} box', 'iron', 'Lift an iron box'],
  ['Put A {x} away', '8.0 m', 'Put A 8.0 m away'],
])('fills "%s" with "%s" as "%s"', (prompt, text, expectedPrompt) => {
  expect(fillPrompt(prompt, { x: text })).toBe(expectedPrompt);
});

it('rejects a placeholder that is not a parameter', () => {
  expect(() => fillPrompt('{mass}', {})).toThrow('{mass} is not a parameter');
});
