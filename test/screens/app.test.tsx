import { readdirSync } from 'node:fs';
import path from 'node:path';

const SUITE_SUFFIX = '.suite.tsx';

const suiteNames = readdirSync(__dirname)
  .filter((file) => file.endsWith(SUITE_SUFFIX))
  .map((file) => path.basename(file, SUITE_SUFFIX));

// The suites share one test file, because Jest loads the app again for each test file, and V8 then
// has to optimize it again. A test that needs jest.mock or unloaded modules has a file of its own.
describe.each(suiteNames)('%s', (suiteName) => {
  jest.requireActual(`./${suiteName}${SUITE_SUFFIX}`);
});
