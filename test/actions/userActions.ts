import { fireEvent, screen } from '@testing-library/react-native';
import type { Role } from 'react-native';

import { advanceTime } from '../rendering/renderApp';

/** Every control has a label, and matching on it is much faster than getByRole's `name` option. */
function listControls(role: Role, name: string | RegExp) {
  return screen.getAllByLabelText(name).filter(({ props }) => props.role === role);
}

export async function pressControl(role: Role, name: string | RegExp) {
  const controls = listControls(role, name);
  if (controls.length !== 1) {
    throw new Error(
      `Expected 1 control with role "${role}" and name ${name}, found ${controls.length}`,
    );
  }
  fireEvent.press(controls[0]);
  await advanceTime();
}

export const pressButton = (name: string | RegExp) => pressControl('button', name);

export const openTab = (name: 'Learn' | 'Solver' | 'Labs' | 'Practice' | 'Me') =>
  pressControl('tab', name);

export async function enterText(label: string | RegExp, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

export async function pressFirstButton(name: string | RegExp) {
  fireEvent.press(listControls('button', name)[0]);
  await advanceTime();
}
