import { formatTimeOfDay, parseReminderTime, serializeReminderTime } from './reminderTime';

it.each([
  ['00:00', '12:00 AM'],
  ['07:05', '7:05 AM'],
  ['12:00', '12:00 PM'],
  ['23:59', '11:59 PM'],
])('shows %s as %s', (reminderTime, expectedText) => {
  expect(formatTimeOfDay(parseReminderTime(reminderTime))).toBe(expectedText);
});

it('pads the stored hour and minute', () => {
  expect(serializeReminderTime({ hour: 7, minute: 5 })).toBe('07:05');
});
