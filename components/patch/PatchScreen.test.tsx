import { screen } from '@testing-library/react-native';

import { getButton, renderWearer } from '../../dev/testing/renderWearer';

test('stops a reachable patch before it pairs the replacement', async () => {
  const app = await renderWearer({ route: '/patch' });
  await app.press('Replace patch');
  await app.press('Stop this patch');
  expect(app.patch.inspect().mode).toBe('deactivated');
  expect(screen.getByText('Find your patch')).toBeVisible();
});

test('removes an unreachable patch only once it is off the body', async () => {
  const app = await renderWearer({ route: '/patch' });
  await app.perform(() => app.patch.setInRange(false));
  await app.press('Remove this patch');
  expect(getButton('Remove patch')).toBeDisabled();

  await app.press('I have taken it off my body', 'checkbox');
  await app.press('Remove patch');
  expect(screen.getByText('No patch is paired')).toBeVisible();
});
