import { fireEvent, screen, within } from '@testing-library/react-native';
import { ScrollView, TextInput } from 'react-native';

import {
  chooseFormula,
  enterValues,
  FREE_FALL_VALUES,
  renderSolver,
  solveFreeFall,
} from '@test/actions/solverActions';
import { enterText, openTab, pressButton, pressControl } from '@test/actions/userActions';
import { buildSolveRecord } from '@test/builders/records';
import { advanceTime, renderApp, restartApp } from '@test/rendering/renderApp';

const FREE_FALL_RESULT = 'Before rounding: 19.6 m/s';

describe('solving', () => {
  it('acceptance check 2: v = u + at gives 20 m/s with a checked dimension line', async () => {
    await solveFreeFall();
    expect(screen.getByLabelText('v equals 20 meters per second')).toBeOnTheScreen();
    expect(screen.getByText('2 significant figures')).toBeOnTheScreen();
    expect(screen.getByLabelText('Dimensions match')).toBeOnTheScreen();
    expect(screen.getByText('Model ignores')).toBeOnTheScreen();
    expect(screen.getByText(/^A learning aid/)).toBeOnTheScreen();
  });

  it('acceptance check 3: a time in km blocks Solve, and the picker lists time units only', async () => {
    await renderSolver();
    await enterValues({ ...FREE_FALL_VALUES, Time: '5 km' });
    await pressButton('Solve');
    expect(screen.getByText("Units don't match for t")).toBeOnTheScreen();
    expect(screen.queryByText(/^Before rounding/)).toBeNull();

    await pressButton('Time unit: seconds');
    const options = within(screen.getByLabelText('Units')).getAllByRole('radio');
    for (const option of options)
      expect(option).toHaveAccessibleName(/seconds|minutes|hours|days|years/);
  });

  it('scrolls to the result once', async () => {
    await solveFreeFall();
    const scrollTo = jest.mocked(ScrollView.prototype.scrollTo).mockClear();
    for (const y of [612, 640]) {
      fireEvent(screen.getByText(FREE_FALL_RESULT), 'layout', { nativeEvent: { layout: { y } } });
    }
    await advanceTime();
    expect(scrollTo.mock.calls).toEqual([[{ y: 600, animated: true }]]);
  });

  it.each([
    ['a value', () => enterText('Time', '3.0')],
    ['the unknown', () => pressControl('radio', 'Find Time')],
  ])('removes the result when %s changes', async (_, edit) => {
    await solveFreeFall();
    await edit();
    expect(screen.queryByText(FREE_FALL_RESULT)).toBeNull();
  });

  it('rounds again in the picked result unit', async () => {
    await solveFreeFall();
    await pressButton(/^Result unit/);
    await pressControl('radio', 'kilometers per hour');
    expect(screen.getByLabelText('v equals 71 kilometers per hour')).toBeOnTheScreen();
  });

  it('names an empty field and keeps the text of the others', async () => {
    await renderSolver();
    await enterText('Acceleration', '9.8');
    await pressButton('Solve');
    expect(screen.getByText('Enter a value for t')).toBeOnTheScreen();
    expect(screen.getByLabelText('Acceleration')).toHaveDisplayValue('9.8');
  });

  it('copies the solution as plain text', async () => {
    const { services } = await solveFreeFall();
    await pressButton('Copy');
    expect(services.clipboard.copiedTexts).toEqual([
      expect.stringMatching(/v = 20 m\/s[^]*\[m\/s\] ✓/),
    ]);
  });
});

describe('entering values', () => {
  it('settles an ambiguous comma with one tap', async () => {
    await renderSolver();
    await enterText('Time', '1,500');
    await pressButton('1.500');
    expect(screen.getByLabelText('Time')).toHaveDisplayValue('1.500');
  });

  it('enters an exponent, its sign and letters from the keyboard toolbar', async () => {
    await renderSolver();
    fireEvent(screen.getByLabelText('Time'), 'focus');
    await enterText('Time', '4.7');
    await pressButton('Times ten to the power');
    await pressButton('Change sign');
    await pressButton('Switch to letters');
    expect(screen.getByLabelText('Time')).toHaveDisplayValue('4.7×10^-');
    expect(screen.getByLabelText('Time')).toHaveProp('keyboardType', 'default');
  });

  it('moves the focus past the unknown with Next, and from the last field to the first', async () => {
    await renderSolver();
    await pressControl('radio', 'Find Acceleration');
    const focus = jest.mocked(TextInput.prototype.focus).mockClear();
    for (const label of ['Initial velocity', 'Time']) {
      fireEvent(screen.getByLabelText(label), 'focus');
      await pressButton('Next field');
      await advanceTime();
    }
    expect(focus.mock.contexts.map((input) => input.props['aria-label'])).toEqual([
      'Time',
      'Final velocity',
    ]);
  });

  it('finds a formula despite a typo and fills in a common value', async () => {
    await renderSolver();
    await chooseFormula('Period of a simple pendulum', 'simple pendulem');
    await pressButton(/^Common values/);
    await pressControl('radio', /^Moon/);
    expect(screen.getByLabelText('Gravitational acceleration')).toHaveDisplayValue('1.62');
  });

  it("solves the example from its unknown's Find button", async () => {
    await renderSolver();
    await pressButton('Try an example');
    await pressControl('radio', 'Find Acceleration');
    expect(screen.getByLabelText('a equals 1.50 meters per second squared')).toBeOnTheScreen();
  });

  it('offers Undo when typed values are replaced', async () => {
    await renderSolver();
    await enterText('Time', '7.25');
    await chooseFormula('Period of a simple pendulum');
    await pressButton('Undo');
    expect(screen.getByLabelText('Time')).toHaveDisplayValue('7.25');
  });

  it('offers Undo each time that solved values are cleared', async () => {
    await solveFreeFall();
    for (const label of ['Clear values', 'Undo', 'Clear values', 'Undo']) await pressButton(label);
    expect(screen.getByLabelText('Time')).toHaveDisplayValue('2.0');
  });

  it('moves the unknown to a blank variable when its field is pressed', async () => {
    await renderSolver();
    await enterText('Time', '2.0');
    await pressButton('Final velocity is the unknown');
    expect(screen.getByRole('radio', { name: 'Find Acceleration' })).toBeChecked();
  });

  it('opens on the formula and values that a lab hands over', async () => {
    await renderApp();
    await openTab('Labs');
    await pressButton(/^Pendulum/);
    await pressButton('Solve this setup');
    expect(
      screen.getByRole('heading', { name: 'Speed at the bottom of a swing' }),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Length')).toHaveDisplayValue(/\d/);
  });
});

describe('history', () => {
  it('reopens a saved solution, with its typed text, after a restart', async () => {
    const { services } = await solveFreeFall();
    await pressButton('Save to history');
    await restartApp(services);
    await openTab('Solver');
    await pressButton(/^Reopen .*v equals 20 meters per second, Today, 10:00 AM$/);
    expect(screen.getByLabelText('Time')).toHaveDisplayValue('2.0');
    expect(screen.getByText(FREE_FALL_RESULT)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Saved to history' })).toBeDisabled();
  });

  it('does not save an unchanged problem twice', async () => {
    await solveFreeFall();
    await pressButton('Save to history');
    await pressButton('Solve');
    expect(screen.getByLabelText('Saved to history')).toBeDisabled();
  });

  it('restores a deleted entry with Undo', async () => {
    await renderSolver({ data: { solveRecords: [buildSolveRecord()] } });
    fireEvent(screen.getByLabelText(/^Reopen/), 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    });
    expect(screen.getByText('Nothing saved yet')).toBeOnTheScreen();
    await pressButton('Undo');
    expect(screen.getByLabelText(/^Reopen/)).toBeOnTheScreen();
  });

  it('mounts only a screenful of 3000 entries', async () => {
    const solveRecords = Array.from({ length: 3000 }, (_, index) =>
      buildSolveRecord({ id: `solve-${index}` }),
    );
    await renderSolver({ data: { solveRecords } });
    await pressButton('See all (3000)');
    expect(screen.getAllByLabelText(/^Delete /).length).toBeLessThan(40);
  });
});
