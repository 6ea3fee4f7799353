import { stemWord } from './stemWord';

it.each([
  ['lens', 'lenses'],
  ['gas', 'gases'],
  ['mass', 'masses'],
  ['battery', 'batteries'],
  ['slide', 'sliding'],
  ['drop', 'dropped'],
  ['speed', 'speeding'],
  ['tunneling', 'tunnelling'],
])('gives "%s" and "%s" one stem', (word, otherForm) => {
  expect(stemWord(otherForm)).toBe(stemWord(word));
});

it.each(['gas', 'ring', 'ice', 'red'])('leaves "%s" whole', (word) => {
  expect(stemWord(word)).toBe(word);
});
