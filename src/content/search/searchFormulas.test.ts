import { searchFormulas } from './searchFormulas';

it.each([
  ['kinetic energy', 'Kinetic energy'],
  ['ohms law', "Ohm's law"],
  ['newton’s 2nd law', "Newton's second law"],
  ['F = ma', "Newton's second law"],
  ['pv=nrt', 'Ideal gas law'],
  ['I = V/R', "Ohm's law"],
  ['1/2mv^2', 'Kinetic energy'],
  ['e=mc2', 'Mass–energy equivalence'],
  ['a=v^2/r', 'Centripetal acceleration'],
  ['v=f lambda', 'Wave speed'],
  ['fma', "Newton's second law"],
  ['force equals mass times acceleration', "Newton's second law"],
  ['how fast does it fall', 'Speed of a dropped object'],
  ['my weight on the moon', 'Weight on another world'],
  ['block sliding down a ramp', 'Acceleration on a rough incline'],
  ['momentum of a hockey puck', 'Momentum'],
  ['force', "Newton's second law"],
  ['voltage', "Ohm's law"],
  ['current', 'Electric current'],
  ['presure', 'Pressure'],
])('ranks the intended formula first for "%s"', (query, expectedName) => {
  expect(searchFormulas(query)[0].name).toBe(expectedName);
});

it.each([
  ['a typo', 'pendlum', 'Period of a simple pendulum'],
  ['a keyword', 'suvat', 'Displacement with constant acceleration'],
  ['symbols', 'ρ g h', 'Pressure from a depth of liquid'],
  ['an equation in words', 'voltage = current * resistance', "Ohm's law"],
  ['quantities', 'voltage current resistance', "Ohm's law"],
])('finds a formula by %s', (_, query, expectedName) => {
  expect(searchFormulas(query).map((formula) => formula.name)).toContain(expectedName);
});
