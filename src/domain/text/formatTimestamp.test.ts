import { formatTimestamp } from './formatTimestamp';

it.each([
  ['2027-03-01T16:02', 'Today, 4:02 PM'],
  ['2027-02-28T23:59', 'Yesterday, 11:59 PM'],
  ['2027-02-27T09:00', 'Feb 27, 9:00 AM'],
  ['2027-03-02T09:00', 'Mar 2, 9:00 AM'],
  ['2026-12-31T09:00', 'Dec 31, 2026, 9:00 AM'],
])('formats local time %s as %s', (localTime, expected) => {
  expect(formatTimestamp(new Date(localTime).getTime(), '2027-03-01')).toBe(expected);
});
