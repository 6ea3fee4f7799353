import { fireEvent, screen } from '@testing-library/react-native';
import type { Role } from 'react-native';

import { advanceTime } from '../rendering/renderApp';

export async function pressControl(role: Role, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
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
  fireEvent.press(screen.getAllByRole('button', { name })[0]);
  await advanceTime();
}
