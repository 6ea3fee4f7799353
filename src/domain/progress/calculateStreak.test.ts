import { setTimeZone } from '@test/helpers/setTimeZone';

import { formatDateKey } from '@/domain/records/formatDateKey';

import { calculateStreak } from './calculateStreak';

const buildDoneSets = (...dates: string[]) =>
  dates.map((date) => ({ date, state: 'done' as const }));

it.each([
  ['no sets', [], 0],
  ['today and the days before', ['2027-02-27', '2027-02-28', '2027-03-01'], 3],
  ['yesterday while today is unfinished', ['2027-02-27', '2027-02-28'], 2],
  ['only the days after a gap', ['2027-02-26', '2027-02-28', '2027-03-01'], 2],
  ['nothing once yesterday was missed', ['2027-02-26', '2027-02-27'], 0],
])('counts %s', (_name, dates, expectedStreak) => {
  expect(calculateStreak(buildDoneSets(...dates), '2027-03-01')).toBe(expectedStreak);
});

it('does not count an unfinished set', () => {
  expect(calculateStreak([{ date: '2027-03-01', state: 'inProgress' }], '2027-03-01')).toBe(0);
});

it.each([
  ['start', ['2027-03-13', '2027-03-14', '2027-03-15']],
  ['end', ['2027-11-06', '2027-11-07', '2027-11-08']],
])('counts across the %s of daylight saving time in America/New_York', (_name, dates) => {
  setTimeZone('America/New_York');
  expect(calculateStreak(buildDoneSets(...dates), dates[2])).toBe(3);
});

it('keeps yesterday’s streak at 22:00 in America/Sao_Paulo, when UTC is a day ahead', () => {
  setTimeZone('America/Sao_Paulo');
  const today = formatDateKey(new Date('2027-03-02T01:00:00Z'));
  expect(calculateStreak(buildDoneSets('2027-02-27', '2027-02-28'), today)).toBe(2);
});

it('keeps every day after a flight west moves the date back', () => {
  setTimeZone('Pacific/Honolulu');
  const today = formatDateKey(new Date('2027-03-03T08:00:00Z'));
  expect(today).toBe('2027-03-02');
  expect(calculateStreak(buildDoneSets('2027-03-01', '2027-03-02', '2027-03-03'), today)).toBe(3);
});
