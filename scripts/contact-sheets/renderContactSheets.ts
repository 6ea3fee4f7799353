// Writes artifacts/contact-sheets/<id>.png for each id and prints layout warnings.
import path from 'node:path';
import { parseArgs } from 'node:util';

import { layoutTex } from '@/domain/text/layoutTex';
import { typesetTex } from '@/domain/text/typesetTex';

import { findChromium } from '../findChromium';
import { findSceneWarnings } from './findSceneWarnings';
import { formatSheetHtml, FORMULA_WIDTH_EM, SHEET_WIDTH, type SheetCell } from './formatSheetHtml';
import { loadSheetEntries, type SheetEntry } from './loadSheetEntries';

const USAGE =
  'Usage: npm run contact-sheets -- [--phases] [--no-image] <topic id or drawing file id>...';
const OUTPUT_DIRECTORY = 'artifacts/contact-sheets';
const PREVIEW_PHASES = [0.1, 0.35, 0.6, 0.85];
const MAX_FORMULA_LINE_COUNT = 3;

function findFormulaWarnings(tex: string): string[] {
  const { error } = typesetTex(tex);
  if (error) return [`formula does not typeset: ${error}`];
  const { lines, isOverflowing } = layoutTex(tex, FORMULA_WIDTH_EM);
  if (isOverflowing) return ['formula is too wide for a 360-point screen; break it with \\\\'];
  return lines.length > MAX_FORMULA_LINE_COUNT
    ? [`formula takes ${lines.length} lines on a 360-point screen`]
    : [];
}

function findWarnings({ diagramId, scene, tex }: SheetEntry): string[] {
  return [...findSceneWarnings(scene), ...(tex ? findFormulaWarnings(tex) : [])].map(
    (warning) => `  ${diagramId}: ${warning}`,
  );
}

const createThemeCells = (entry: SheetEntry) =>
  (['dark', 'light'] as const).map((scheme): SheetCell => ({
    ...entry,
    scheme,
    phase: entry.scene.animation?.staticPhase ?? 0,
  }));

const createPhaseCells = ({ diagramId, scene }: SheetEntry) =>
  PREVIEW_PHASES.map((phase): SheetCell => ({
    title: `${path.basename(diagramId)} at ${phase}`,
    diagramId,
    scene,
    scheme: 'dark',
    phase,
  }));

async function writeImages(cellsByName: Map<string, SheetCell[]>) {
  const { chromium } = await import('@playwright/test');
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage({ viewport: { width: SHEET_WIDTH, height: 300 } });
    for (const [name, cells] of cellsByName) {
      const file = path.resolve(OUTPUT_DIRECTORY, `${name}.png`);
      await page.setContent(formatSheetHtml(cells));
      await page.screenshot({ path: file, fullPage: true, timeout: 120_000 });
      console.log(file);
    }
  } finally {
    await browser.close();
  }
}

async function renderContactSheets() {
  const { values: options, positionals: fileIds } = parseArgs({
    allowPositionals: true,
    options: { phases: { type: 'boolean' }, 'no-image': { type: 'boolean' } },
  });
  if (fileIds.length === 0) throw new Error(USAGE);

  const cellsByName = new Map<string, SheetCell[]>();
  for (const fileId of fileIds) {
    const entries = loadSheetEntries(fileId);
    const warnings = entries.flatMap(findWarnings);
    console.log(
      [`${fileId}: ${entries.length} scenes, ${warnings.length} warnings`, ...warnings].join('\n'),
    );
    cellsByName.set(fileId, entries.flatMap(createThemeCells));
    if (options.phases)
      cellsByName.set(
        `${fileId}-phases`,
        entries.filter(({ scene }) => scene.animation).flatMap(createPhaseCells),
      );
  }
  if (!options['no-image']) await writeImages(cellsByName);
}

renderContactSheets().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
