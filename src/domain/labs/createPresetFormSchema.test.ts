import { createPresetFormSchema } from './createPresetFormSchema';

const schema = createPresetFormSchema(['Moon shot']);

it('accepts 60 characters, without the spaces around them', () => {
  const name = 'x'.repeat(60);
  expect(schema.parse({ name: ` ${name} ` })).toEqual({ name });
});

it.each([
  [' ', 'Give this setup a name.'],
  ['moon SHOT ', 'This lab already has a preset with that name.'],
  ['x'.repeat(61), 'Use 60 characters or fewer.'],
])('rejects the name "%s"', (name, expectedMessage) => {
  expect(schema.safeParse({ name }).error?.issues).toMatchObject([{ message: expectedMessage }]);
});
