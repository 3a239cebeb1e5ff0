import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../dev/testing/renderApp';
import { pressButton } from '../../dev/testing/renderGuardianApp';

async function renderInviteForm(beforeStart) {
  const app = await renderApp({ role: 'wearer', route: '/sharing', beforeStart });
  await pressButton('Invite a guardian');
  return app;
}

const typeEmail = async (text) =>
  fireEvent.changeText(await screen.findByLabelText('Guardian’s email'), text);

async function pickContact(pickedContact) {
  await renderInviteForm(({ adapters }) => {
    adapters.contacts.pickedContact = pickedContact;
  });
  await pressButton('Choose from contacts');
}

it('sends an invite to an email as people type it, and lists it', async () => {
  const { server } = await renderInviteForm();

  await typeEmail(' Dana@Example.com ');
  await pressButton('Send invite');

  expect(await screen.findByText('Pending · 1 of 5')).toBeOnTheScreen();
  expect(server.data.mails).toMatchObject([{ to: 'dana@example.com' }]);
});

it('sends one invite and closes one screen on a double tap', async () => {
  const { server, advanceClock } = await renderInviteForm();
  await typeEmail('dana@example.com');
  const button = screen.getByRole('button', { name: 'Send invite' });

  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceClock(0);

  expect(server.requests.filter(({ route }) => route === 'post /shares')).toHaveLength(1);
  expect(await screen.findByText('Pending · 1 of 5')).toBeOnTheScreen();
});

it('closes no other screen when the answer arrives after the form was left', async () => {
  const { services, advanceClock } = await renderInviteForm();
  const { createShare } = services.api;
  let releaseRequest;
  jest.spyOn(services.api, 'createShare').mockImplementation(async (email) => {
    await new Promise((resolve) => (releaseRequest = resolve));
    return createShare(email);
  });
  await typeEmail('dana@example.com');
  await pressButton('Send invite');
  await advanceClock(0);
  await pressButton('Close');
  await pressButton('Discard');

  releaseRequest();
  await advanceClock(0);

  expect(await screen.findByText('Pending · 1 of 5')).toBeOnTheScreen();
});

it.each([
  ['dana@example', 'Enter an email like name@example.com.'],
  ['mia@example.com', 'That’s your own email. Enter your guardian’s.'],
])('refuses %s and keeps it', async (email, message) => {
  await renderInviteForm();

  await typeEmail(email);
  await pressButton('Send invite');

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByDisplayValue(email)).toBeOnTheScreen();
});

it('asks before it discards a typed email', async () => {
  await renderInviteForm();

  await typeEmail('dana@');
  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

describe('contacts', () => {
  it('fills in a contact’s only email', async () => {
    await pickContact({ name: 'Sam', emails: ['sam@example.com', 'sam@example.com'] });

    expect(await screen.findByDisplayValue('sam@example.com')).toBeOnTheScreen();
  });

  it('asks which of several emails', async () => {
    await pickContact({ name: 'Sam', emails: ['sam@example.com', 'sam@work.example.com'] });

    await pressButton('sam@work.example.com');

    expect(await screen.findByDisplayValue('sam@work.example.com')).toBeOnTheScreen();
  });

  it('says that a contact has no email', async () => {
    await pickContact({ name: 'Sam', emails: [] });

    expect(await screen.findByText('Sam has no email saved. Type it instead.')).toBeOnTheScreen();
  });

  it('links to the settings when the permission is denied', async () => {
    const { adapters, advanceClock } = await renderInviteForm((app) =>
      app.adapters.permissions.setStatus('contacts', 'denied'),
    );

    await pressButton('Choose from contacts');
    await pressButton(/can’t see your contacts/);
    await advanceClock(0);

    expect(adapters.permissions.settingsOpenCount).toBe(1);
  });
});
