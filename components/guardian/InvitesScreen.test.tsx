import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { DAY_MS } from '../../lib/units/time';
import { pressButton, renderGuardianApp } from '../../dev/testing/renderGuardianApp';

async function renderInvite(prepare) {
  let invite;
  const app = await renderGuardianApp('/invites', (family) => {
    invite = family.server.addInvite(
      family.server.addAccount('wearer', 'Noor'),
      family.account.email,
    );
    prepare?.(family);
  });
  const { code } = app.server.data.mails.find(({ shareId }) => shareId === invite.id);
  await screen.findByText('Noor invited you');
  return { ...app, invite, code };
}

const typeCode = (text) => fireEvent.changeText(screen.getByLabelText('Invite code'), text);

it('accepts a code as people type it, and says when glucose is known', async () => {
  const { invite, code } = await renderInvite();

  typeCode(` ${code.slice(0, 4).toLowerCase()}-${code.slice(4)} `);
  await pressButton('Accept');

  expect(await screen.findByText('Glucose is known only when Noor tests')).toBeOnTheScreen();
  expect(invite.state).toBe('active');
});

it('opens Home on the new wearer after accepting', async () => {
  const { code } = await renderInvite();
  typeCode(code);
  await pressButton('Accept');

  await pressButton('Go to Home');

  expect(await screen.findByRole('radio', { name: /^Noor/, checked: true })).toBeOnTheScreen();
});

it('fills in the code from the mail’s link without accepting', async () => {
  const { invite, code } = await renderInvite();

  act(() => router.navigate(`/invites?shareId=${invite.id}&inviteCode=${code}`));

  expect(await screen.findByDisplayValue(code)).toBeOnTheScreen();
  expect(invite.state).toBe('pending');
});

it('explains a link whose invite is not this account’s', async () => {
  await renderGuardianApp('/invites?shareId=unknown&inviteCode=ABCDEFGH');

  expect(await screen.findByText('That invite isn’t open here')).toBeOnTheScreen();
});

it('keeps a wrong code beside its error', async () => {
  await renderInvite();

  typeCode('ABCD-EFGH');
  await pressButton('Accept');

  expect(await screen.findByText(/^That code isn’t right/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('ABCD-EFGH')).toBeOnTheScreen();
});

it('declines after a confirmation', async () => {
  const { invite } = await renderInvite();

  await pressButton('Decline');
  await pressButton('Decline invite');

  expect(await screen.findByText('No invites waiting')).toBeOnTheScreen();
  expect(invite.state).toBe('declined');
});

it('asks for a resend in place of an expired code', async () => {
  await renderInvite(({ adapters }) => adapters.clock.shiftWallClock(7 * DAY_MS));

  expect(
    screen.getByText('The code has expired. Ask Noor to resend the invite.'),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Accept' })).toBeNull();
});

it('says why a guardian of five cannot accept', async () => {
  await renderInvite(({ server, account }) => {
    for (const name of ['Ada', 'Ben', 'Cy'])
      server.addActiveShare(server.addAccount('wearer', name), account);
  });

  expect(screen.getByRole('button', { name: 'Accept' })).toBeDisabled();
  expect(screen.getByText(/^You follow 5 people/)).toBeOnTheScreen();
});
