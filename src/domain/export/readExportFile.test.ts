import { buildPickedFile } from '@test/builders/buildPickedFile';
import { buildAttempt, buildUserData } from '@test/builders/records';

import { formatCsvExport } from './formatCsvExport';
import { formatJsonExport } from './formatJsonExport';
import { describeImportError } from './importError';
import { readExportFile } from './readExportFile';

const MAX_BYTES = 50 * 1024 * 1024;
const data = buildUserData({ attempts: [buildAttempt({ answerGiven: '−4,5 µF\n"x"' })] });
const exportText = formatJsonExport(data, new Date(0));

const editExport = (overrides: object) =>
  JSON.stringify({ ...JSON.parse(exportText), ...overrides });

const readText = (text: string) => readExportFile(buildPickedFile(text));

it.each([
  ['no change', exportText],
  ['a byte order mark', `\uFEFF${exportText}`],
  ['CRLF line endings', exportText.replaceAll('\n', '\r\n')],
  ['tab indentation', JSON.stringify(JSON.parse(exportText), null, '\t')],
  ['no whitespace', editExport({})],
  ['an unknown top-level field', editExport({ note: 'mine' })],
])('reads an export with %s', async (_, text) => {
  expect(await readText(text)).toEqual({ ok: true, data });
});

it.each([
  ['an empty file', ' \n', 'This file is empty'],
  ['plain text', 'shopping list', 'isn’t a Fulcrum export'],
  ['a JSON array', '[]', 'isn’t a Fulcrum export'],
  ['JSON null', 'null', 'isn’t a Fulcrum export'],
  ['JSON of another app', '{"formatVersion":7}', 'isn’t a Fulcrum export'],
  ['a CSV export', formatCsvExport(data.attempts), 'This is a CSV export'],
  ['a truncated export', exportText.slice(0, -40), 'cut off'],
  ['a quoted version', editExport({ formatVersion: '1' }), 'invalid “formatVersion”'],
  ['a newer format', editExport({ formatVersion: 2, attempts: {} }), 'newer version of Fulcrum'],
  ['a missing entity', editExport({ examPlans: undefined }), 'The “Exam plans” part'],
  [
    'invalid settings',
    editExport({ settings: { ...data.settings, reminderTime: '25:00' } }),
    'The “Settings” part',
  ],
  [
    'an invalid field',
    editExport({ attempts: [buildAttempt(), buildAttempt({ createdAt: '01/02/2027' })] }),
    'Entry 2 under “Practice answers” has a missing or invalid “createdAt”',
  ],
  [
    'an oversized record',
    editExport({ attempts: [buildAttempt({ answerGiven: 'x'.repeat(50_000) })] }),
    'Entry 1 under “Practice answers” is damaged',
  ],
])('rejects %s and names the cause', async (_, text, expectedMessage) => {
  const result = await readText(text);
  expect(result.ok || describeImportError(result.error)).toContain(expectedMessage);
});

it.each(['2027-02-27 12:00:00Z', '2027-02-27T17:30:00+05:30', '2027-02-27T07:00:00.000-0500'])(
  'reads the timestamp %s as the same instant in UTC',
  async (createdAt) => {
    const result = await readText(editExport({ attempts: [buildAttempt({ createdAt })] }));
    expect(result).toMatchObject({
      data: { attempts: [{ createdAt: '2027-02-27T12:00:00.000Z' }] },
    });
  },
);

it.each(['2027-02-27T12:00:00', '2027-02-30T12:00:00Z'])(
  'rejects the timestamp %s',
  async (createdAt) => {
    const result = await readText(editExport({ attempts: [buildAttempt({ createdAt })] }));
    expect(result).toMatchObject({ error: { code: 'invalidRecord', field: 'createdAt' } });
  },
);

it('accepts a file of exactly 50 MB', async () => {
  const file = buildPickedFile(exportText, { sizeInBytes: MAX_BYTES });
  expect(await readExportFile(file)).toEqual({ ok: true, data });
});

it('rejects a larger file without reading it', async () => {
  const file = buildPickedFile('', { sizeInBytes: MAX_BYTES + 1, readText: jest.fn() });
  expect(await readExportFile(file)).toEqual({ ok: false, error: { code: 'tooLarge' } });
  expect(file.readText).not.toHaveBeenCalled();
});

it('reports a file that cannot be decoded', async () => {
  const file = buildPickedFile('', { readText: () => Promise.reject(new Error('Invalid UTF-8')) });
  expect(await readExportFile(file)).toEqual({ ok: false, error: { code: 'unreadable' } });
});
