import { screen } from 'expo-router/testing-library';

import { renderApp } from './renderApp';

test('starts a signed-out app on the sign-up screen', async () => {
  await renderApp();

  expect(screen.getByRole('button', { name: 'Create account' })).toBeOnTheScreen();
});

test('starts a wearer on Home', async () => {
  await renderApp({ role: 'wearer' });

  expect(await screen.findByText('Pair your first patch')).toBeOnTheScreen();
});
