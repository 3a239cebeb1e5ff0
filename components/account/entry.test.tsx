import { fireEvent, screen } from 'expo-router/testing-library';

import { FAKE_PASSWORD } from '../../dev/fakes/api/FakeApi';
import { createPermissionStatuses } from '../../dev/fakes/FakePermissions';
import { renderApp } from '../../dev/testing/renderApp';

const addMia = ({ server }) => void server.addAccount('wearer', 'Mia');

function fillFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
  }
}

async function signUp(app, roleLabel) {
  if (roleLabel) fireEvent.press(screen.getByRole('radio', { name: roleLabel }));
  fillFields({ Name: 'Mia', Email: ' Mia@Example.com ', Password: FAKE_PASSWORD });
  await app.pressControl('Create account');
}

function renderWithUndeterminedPermissions() {
  return renderApp({
    beforeStart({ adapters }) {
      adapters.permissions.statuses = createPermissionStatuses('undetermined');
    },
  });
}

test('sign-up needs a role', async () => {
  const app = await renderApp();
  await signUp(app, null);

  expect(screen.getByText('Choose which of these you are.')).toBeOnTheScreen();
  expect(app.server.data.users).toEqual([]);
});

test('a taken email is refused, and the input is kept', async () => {
  const app = await renderApp({ beforeStart: addMia });
  await signUp(app, 'I wear a patch');

  expect(screen.getByText(/already has an account/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Password')).toHaveDisplayValue(FAKE_PASSWORD);
});

test.each([
  ['I wear a patch', ['notifications', 'bluetooth', 'location']],
  ['I’m a guardian', ['notifications']],
])('after sign-up as "%s", Continue asks for %j and opens Home', async (roleLabel, names) => {
  const app = await renderWithUndeterminedPermissions();
  await signUp(app, roleLabel);
  await app.pressControl('Continue');

  expect(app.adapters.permissions.requestedNames).toEqual(names);
  expect(screen).toHavePathname('/');
});

test('a refused permission says what it costs, and links to system settings', async () => {
  const app = await renderWithUndeterminedPermissions();
  app.adapters.permissions.refusedNames.add('location');
  await signUp(app, 'I wear a patch');
  await app.pressControl('Allow: Bluetooth and location');
  await app.pressControl('Open settings: Bluetooth and location');

  expect(screen.getByText(/patch and meter stay locked/)).toBeOnTheScreen();
  expect(app.adapters.permissions.settingsOpenCount).toBe(1);
});

test('sign-in says when the server is unreachable', async () => {
  const app = await renderApp({ route: '/sign-in', beforeStart: addMia });
  app.server.setReachable(false);
  fillFields({ Email: 'mia@example.com', Password: FAKE_PASSWORD });
  await app.pressControl('Sign in');

  expect(screen.getByText(/Can’t reach Kindose/)).toBeOnTheScreen();
});

test('an ended login opens sign-in, from which the same account resumes', async () => {
  const app = await renderApp({ role: 'guardian' });
  app.server.endLogins(app.account.id);
  await app.advanceClock(1000);
  expect(screen.getByText('Your alerts are paused')).toBeOnTheScreen();

  fillFields({ Password: FAKE_PASSWORD });
  await app.pressControl('Sign in');
  expect(screen).toHavePathname('/');
});

test('sign-out warns about records that are not uploaded', async () => {
  const app = await renderApp({
    role: 'wearer',
    route: '/account',
    beforeStart({ server }) {
      server.getFault = ({ route }) => (route === 'post /sync' ? 'unreachable' : null);
    },
  });
  await app.pressControl('Sign out');

  expect(screen.getByText('1 record not uploaded yet')).toBeOnTheScreen();
});

test('sign-out erases the phone’s records when asked to', async () => {
  const app = await renderApp({ role: 'wearer', route: '/account' });
  await app.pressControl('Sign out');
  fireEvent.press(screen.getByRole('checkbox', { name: 'Erase my records from this phone' }));
  await app.pressControl('Sign out and erase');

  expect(app.adapters.databases.listNames()).toEqual([]);
});

test('deletion needs the typed word', async () => {
  const app = await renderApp({ role: 'wearer', route: '/account/delete' });
  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();

  fillFields({ 'Type DELETE to confirm': 'delete ' });
  await app.pressControl('Delete my account');
  expect(app.server.data.users).toEqual([]);
  expect(screen).toHavePathname('/sign-up');
});
