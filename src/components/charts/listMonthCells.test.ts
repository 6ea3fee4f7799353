import { parseISO } from 'date-fns/parseISO';

import { listMonthCells } from './listMonthCells';

it.each([
  ['2027-02-01', 0, 0],
  ['2027-02-28', 3, 6],
  ['2027-08-01', 0, 6],
  ['2027-08-31', 5, 1],
])('puts %s in row %i and column %i', (date, rowIndex, columnIndex) => {
  const cell = listMonthCells(parseISO(date)).find((candidate) => candidate.date === date);
  expect(cell).toMatchObject({ rowIndex, columnIndex });
});
