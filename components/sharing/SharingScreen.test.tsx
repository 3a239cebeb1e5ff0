import { screen } from '@testing-library/react-native';

import { renderApp } from '../../dev/testing/renderApp';
import { DAY_MS } from '../../lib/units/time';
import { pressButton } from '../../dev/testing/renderGuardianApp';

const renderSharing = (beforeStart) =>
  renderApp({ role: 'wearer', route: '/sharing', beforeStart });
const addGuardian = ({ server, account }, name = 'Dana') =>
  server.addActiveShare(account, server.addAccount('guardian', name));

it('revokes a share after a confirmation', async () => {
  const { server } = await renderSharing(addGuardian);

  await pressButton('Revoke Dana');
  await pressButton('Stop sharing');

  expect(await screen.findByText('No guardians yet')).toBeOnTheScreen();
  expect(server.data.shares).toMatchObject([{ state: 'revoked' }]);
});

it('keeps the guardian listed when the revoke fails', async () => {
  const { server } = await renderSharing(addGuardian);
  server.getFault = ({ route }) => (route === 'post /shares/{id}/revoke' ? 'unreachable' : null);

  await pressButton('Revoke Dana');
  await pressButton('Stop sharing');

  expect(await screen.findByText(/^Can’t reach Kindose/)).toBeOnTheScreen();
  expect(screen.getByText('Alerts are on', { includeHiddenElements: true })).toBeOnTheScreen();
});

it('says when a guardian’s phone cannot be reached', async () => {
  await renderSharing((app) => {
    addGuardian(app).isGuardianReachable = false;
  });

  expect(await screen.findByText(/^Notifications are off/)).toBeOnTheScreen();
});

it('resends an expired invite', async () => {
  const { server } = await renderSharing(({ adapters, server, account }) => {
    server.addInvite(account, 'lee@example.com');
    adapters.clock.shiftWallClock(7 * DAY_MS);
  });
  await screen.findByText('The code has expired');

  await pressButton('Resend invite to lee@example.com');

  expect(await screen.findByText(/^Not accepted yet/)).toBeOnTheScreen();
  expect(server.data.mails).toHaveLength(2);
});

it('offers to invite again after a decline', async () => {
  await renderSharing(({ server, account }) => {
    server.addInvite(account, 'lee@example.com').state = 'declined';
  });

  await pressButton(/Declined your invite/);

  expect(await screen.findByDisplayValue('lee@example.com')).toBeOnTheScreen();
});

it('stops offering invites at five, pending invites included', async () => {
  await renderSharing((app) => {
    for (const name of ['Ada', 'Ben', 'Cy', 'Dana']) addGuardian(app, name);
    app.server.addInvite(app.account, 'lee@example.com');
  });

  expect(await screen.findByText(/^You can have 5 guardians/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Invite a guardian' })).toBeNull();
});

it('shows how far a test alert got', async () => {
  await renderSharing(addGuardian);

  await pressButton('Send a test alert');
  await pressButton('Send test');

  expect(await screen.findByText('Sent, not opened yet')).toBeOnTheScreen();
});
