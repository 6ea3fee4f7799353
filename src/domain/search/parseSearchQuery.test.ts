import { parseSearchQuery } from './parseSearchQuery';

it.each([
  ['How fast does it fall?', ['speed', 'fall']],
  ['how do I work out work', ['work']],
  ['how do rockets work', ['rockets']],
  ['Newton’s 2nd law', ['newtons', 'second', 'law']],
  ['force = mass x acceleration', ['force', 'mass', 'acceleration']],
  ['centre colour polarisation', ['center', 'color', 'polarization']],
  ['a 900 kg car at 20 m/s braking', ['car', 'braking']],
  ['kinetic e', ['kinetic']],
  ['V I R', ['v', 'i', 'r']],
  ['for', ['for']],
])('reads "%s" as %j', (query, expectedWords) => {
  expect(parseSearchQuery(query)).toEqual(expectedWords);
});
