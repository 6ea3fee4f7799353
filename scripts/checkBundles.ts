// Exports the production bundles for both phones and checks their size and contents.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['android', 'ios'];
const MAX_BUNDLE_BYTES = 10_000_000;
const TOOLING_PATH_PATTERN = /^\/(dev|test|e2e|benchmarks|scripts)\//;

// The Hermes compiler has no Linux build for Arm.
const hasHermesCompiler = !(process.platform === 'linux' && process.arch === 'arm64');

const readJson = (file: string) => JSON.parse(readFileSync(file, 'utf8'));

execFileSync(
  process.execPath,
  [
    require.resolve('expo/bin/cli'),
    'export',
    // As in the store builds, a source map moves the debug information out of the bytecode.
    // It also lists the bundled modules.
    '--source-maps',
    '--output-dir',
    OUTPUT_DIRECTORY,
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...(hasHermesCompiler ? [] : ['--no-bytecode']),
  ],
  { stdio: 'inherit' },
);

const { fileMetadata } = readJson(path.join(OUTPUT_DIRECTORY, 'metadata.json'));
for (const platform of PLATFORMS) {
  const bundleFile = path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
  const sources: string[] = readJson(`${bundleFile}.map`).sources;
  const { size } = statSync(bundleFile);

  assert(sources.includes('/src/App.tsx'), `${bundleFile}.map does not list "/src/App.tsx"`);
  assert.deepEqual(
    sources.filter((source) => TOOLING_PATH_PATTERN.test(source)),
    [],
    `${bundleFile} includes development files`,
  );
  assert(
    readFileSync(bundleFile).includes('--color-panel'),
    `${bundleFile} has no compiled styles`,
  );
  assert(
    size < MAX_BUNDLE_BYTES,
    `${bundleFile} has ${size} bytes; the limit is ${MAX_BUNDLE_BYTES}`,
  );
  console.log(
    `${platform}: ${(size / 1e6).toFixed(2)} MB, ${sources.length} modules, none from dev/`,
  );
}
