import { renderApp } from '../rendering/renderApp';
import { enterText, openTab, pressButton } from './userActions';

export const FREE_FALL_VALUES = { 'Initial velocity': '0', Acceleration: '9.8', Time: '2.0' };

export async function renderSolver(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await openTab('Solver');
  return app;
}

/** `textsByLabel` is keyed by each field's accessible name. */
export async function enterValues(textsByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textsByLabel)) await enterText(label, text);
}

export async function chooseFormula(name: string, query = name) {
  await pressButton('Change formula');
  await enterText('Search formulas', query);
  await pressButton(name);
}

export async function solveFreeFall() {
  const app = await renderSolver();
  await enterValues(FREE_FALL_VALUES);
  await pressButton('Solve');
  return app;
}
