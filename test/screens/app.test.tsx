import { screen } from '@testing-library/react-native';

import { launchApp } from '@test/renderApp';
import { pressButton, pressControl } from '@test/userActions';

it('opens', async () => {
  await launchApp();
  expect(screen.getByText('Welcome to Fulcrum')).toHaveStyle({ fontSize: 28 });
  await pressControl('radio', /^High school/);
  await pressButton('Start learning');
  expect(screen.getByRole('tab', { name: 'Learn' })).toBeSelected();
});
