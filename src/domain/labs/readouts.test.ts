import { formatReadout } from './readouts';

it.each([
  { values: [55.17], value: '55.2 m', spokenValue: '55.2 meters' },
  { values: [250, 104], value: '(250, 104) m', spokenValue: '250 meters, 104 meters' },
  { values: [], value: '—', spokenValue: 'none' },
])('formats the values $values as $value', ({ values, ...expectedTexts }) => {
  expect(formatReadout({ label: 'Position', values, unit: 'm' })).toMatchObject(expectedTexts);
});
