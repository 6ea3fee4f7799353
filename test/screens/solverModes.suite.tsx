import { screen } from '@testing-library/react-native';

import { enterValues, renderSolver, solveFreeFall } from '@test/actions/solverActions';
import { enterText, openTab, pressButton, pressControl } from '@test/actions/userActions';
import { restartApp } from '@test/rendering/renderApp';

const BRAKING_VALUES = {
  'Initial velocity': '72.0 km/h',
  'Final velocity': '0',
  Displacement: '40.0',
};

/** The situation opens with the net force as its unknown. */
async function enterBrakingProblem(otherValues: Record<string, string> = {}) {
  const app = await renderSolver();
  await pressControl('radio', 'Multi-step');
  await pressButton('Choose a situation');
  await enterText('Search situations', 'suvat');
  await pressButton('Constant acceleration');
  await enterValues({ ...BRAKING_VALUES, ...otherValues });
  return app;
}

async function carrySpeedToKineticEnergy() {
  const app = await solveFreeFall();
  await pressButton('Use in another formula');
  await enterText('Search formulas', 'kinetic energy');
  await pressButton('Kinetic energy. As v (Speed)');
  return app;
}

describe('formula mode', () => {
  it('finds a formula from the known and the requested quantities', async () => {
    await renderSolver();
    await pressButton('Change formula');
    await pressControl('radio', 'By quantities');
    for (const name of ['Mass', 'Energy']) {
      await pressButton('Add a quantity you have');
      await pressButton(name);
    }
    await pressButton('Choose the quantity you want');
    await pressButton('Speed');
    await pressButton('Kinetic energy. Finds v (Speed) from what you have');
    expect(screen.getByRole('radio', { name: 'Find Speed' })).toBeChecked();
  });

  it.each([
    ['edited', () => enterText('Speed', '19.60')],
    ['cleared', () => pressButton('Clear values')],
  ])('drops a carried figure count when the value is %s', async (_, edit) => {
    await carrySpeedToKineticEnergy();
    expect(screen.getByText(/^Carried over/)).toBeOnTheScreen();
    await edit();
    expect(screen.queryByText(/^Carried over/)).toBeNull();
  });

  it('carries the unrounded result and its figure count, also through the history', async () => {
    const { services } = await carrySpeedToKineticEnergy();
    await enterText('Mass', '2.000');
    await pressButton('Solve');
    await pressButton('Save to history');

    await restartApp(services);
    await openTab('Solver');
    await pressButton(/^Reopen Kinetic energy/);
    expect(screen.getByText('Before rounding: 384.16 J')).toBeOnTheScreen();
    expect(screen.getByText('2 significant figures')).toBeOnTheScreen();
  });
});

describe('multi-step mode', () => {
  it('reopens a saved chain after a restart', async () => {
    const { services } = await enterBrakingProblem({ Mass: '1200' });
    await pressButton('Solve');
    await pressButton('Save to history');

    await restartApp(services);
    await openTab('Solver');
    await pressButton(/^Reopen Constant acceleration/);
    expect(screen.getByText('Before rounding: −6000 N')).toBeOnTheScreen();
  });

  it("solves for another listed quantity without the previous unknown's hidden text", async () => {
    await enterBrakingProblem({ Time: '9.00' });
    await pressControl('radio', 'Find Time');
    await pressButton('Solve');
    await pressButton(/^Average velocity: .* 10\.0 meters per second$/);
    expect(screen.getByText('Before rounding: 10.0 m/s')).toBeOnTheScreen();
  });

  it('names a quantity that would be enough for the picked unknown', async () => {
    await enterBrakingProblem();
    await pressButton('Find: Net force');
    await pressControl('radio', 'Net work');
    await pressButton('Solve');
    expect(screen.getByRole('alert')).toHaveTextContent(/find W.*would be enough.*Mass/);
    expect(screen.getByLabelText('Net work is the unknown')).toBeOnTheScreen();
  });

  it('names contradictory values and gives no answer', async () => {
    await enterBrakingProblem({ Mass: '1200', Time: '9.00' });
    await pressButton('Solve');
    expect(screen.getByRole('alert')).toHaveTextContent(/contradict.*Time/);
    expect(screen.queryByText(/^Before rounding/)).toBeNull();
  });
});

describe('convert mode', () => {
  it('shows a typed quantity in the other units of its kind', async () => {
    await renderSolver();
    await pressControl('radio', 'Convert');
    await enterText('Value to convert', '98.6 °F');
    expect(screen.getByLabelText('37 degrees Celsius')).toBeOnTheScreen();
    expect(screen.getByLabelText('310.15 kelvins')).toBeOnTheScreen();
  });

  it('finds and copies a constant', async () => {
    const { services } = await renderSolver();
    await pressControl('radio', 'Convert');
    await pressButton('Constants');
    await enterText('Search constants', 'plank');
    await pressButton(/^Planck constant/);
    expect(services.clipboard.copiedTexts).toEqual(['6.62607015 × 10⁻³⁴ J·s']);
  });
});

it('keeps what was typed in each mode', async () => {
  await enterBrakingProblem();
  await pressControl('radio', 'Formula');
  await enterText('Time', '2.0');
  await pressControl('radio', 'Convert');
  await enterText('Value to convert', '5 mi');

  await pressControl('radio', 'Multi-step');
  expect(screen.getByLabelText('Displacement')).toHaveDisplayValue('40.0');
  await pressControl('radio', 'Formula');
  expect(screen.getByLabelText('Time')).toHaveDisplayValue('2.0');
  await pressControl('radio', 'Convert');
  expect(screen.getByLabelText('Value to convert')).toHaveDisplayValue('5 mi');
});
