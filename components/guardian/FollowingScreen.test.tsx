import { screen } from '@testing-library/react-native';

import { pressButton, renderGuardianApp } from '../../dev/testing/renderGuardianApp';

it('leaves a share after a confirmation', async () => {
  const { miaShare } = await renderGuardianApp('/following');

  await pressButton('Leave Mia’s share');
  await pressButton('Stop following');

  expect(await screen.findByText('Following · 1 of 5')).toBeOnTheScreen();
  expect(miaShare.state).toBe('revoked');
});

it('lists a share that the wearer ended', async () => {
  await renderGuardianApp('/following', ({ server, miaShare }) => server.revokeShare(miaShare));

  expect(await screen.findByText('Stopped sharing with you')).toBeOnTheScreen();
});
