import { isWithinWeeks } from './isWithinWeeks';

it.each([
  ['2027-03-07', false],
  ['2027-03-08', true],
  ['2027-03-21', true],
  ['2027-03-22', false],
])('extends March 10 to 16 to Monday and Sunday: %s is %s', (date, expectedResult) => {
  expect(isWithinWeeks(date, '2027-03-10', '2027-03-16')).toBe(expectedResult);
});
