import { formatCountdown } from './formatCountdown';

it.each([
  ['2027-03-09', '10 days left'],
  ['2027-03-18', '1 day left'],
  ['2027-03-19', 'Test day'],
  ['2027-03-20', 'Finished'],
])('on %s shows a test on March 19 as "%s"', (today, expectedText) => {
  expect(formatCountdown('2027-03-19', today)).toBe(expectedText);
});
