import { act, fireEvent, screen } from '@testing-library/react-native';
import { Share } from 'react-native';

import { Problem } from '../../dev/fakes/api/routeTypes';
import { renderApp } from '../../dev/testing/renderApp';
import { POLL_INTERVAL_MS } from '../../lib/services/liveUpdates';
import {
  buildAlert,
  buildBolus,
  buildCarbs,
  buildExercise,
  buildReading,
} from '../../lib/sharing/testing/fixtures';
import { MINUTE_MS } from '../../lib/units/time';
import { pressButton, renderGuardianApp } from '../../dev/testing/renderGuardianApp';

const findGlucose = (valueText) => screen.findByLabelText(new RegExp(`^Glucose: ${valueText}`));

describe('without a share', () => {
  it('shows the email to give to a wearer', async () => {
    await renderApp({ role: 'guardian' });

    expect(await screen.findByText('No one shares with you yet')).toBeOnTheScreen();
    expect(screen.getByText('dana@example.com')).toBeOnTheScreen();
  });

  it('offers that email to the share sheet', async () => {
    const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    const { advanceClock } = await renderApp({ role: 'guardian' });

    await pressButton('Send them a message');
    await advanceClock(0);

    expect(shareSpy).toHaveBeenCalledWith({ message: expect.stringContaining('dana@example.com') });
  });
});

describe('status', () => {
  it('shows insulin, carbs and exercise as they are uploaded', async () => {
    const { server, mia } = await renderGuardianApp();
    await findGlucose('118');

    act(() =>
      server.saveRecords(mia.id, [
        buildBolus(4, 60),
        buildCarbs(40, 60),
        buildCarbs(15, 5),
        buildExercise(30, 90),
      ]),
    );

    expect(await screen.findByLabelText('On board: 3 U')).toBeOnTheScreen();
    expect(screen.getByLabelText('Basal: 0.8 U/h')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Last bolus: 4 U · 12:42/)).toBeOnTheScreen();
    expect(screen.getByText('55 g carbs')).toBeOnTheScreen();
    expect(screen.getByText('30 min exercise')).toBeOnTheScreen();
  });

  it('switches to the selected wearer', async () => {
    await renderGuardianApp();

    fireEvent.press(await screen.findByRole('radio', { name: 'Theo: 124 · 9 min' }));

    expect(await findGlucose('124')).toBeOnTheScreen();
  });

  it('G4: shows the stale banner by itself after 15 minutes', async () => {
    const { advanceClock } = await renderGuardianApp();
    await findGlucose('118');

    await advanceClock(15 * MINUTE_MS);
    expect(screen.queryByText(/^Last updated \d/)).toBeNull();
    await advanceClock(MINUTE_MS);

    expect(screen.getByText('Last updated 16 min ago')).toBeOnTheScreen();
    expect(screen.queryByText('Live')).toBeNull();
  });

  it('stops the reminders of a no-data alert', async () => {
    const alert = buildAlert('no_data', 0);
    const { advanceClock } = await renderGuardianApp('/', ({ server, mia, account }) => {
      alert.deliveries[0].guardianId = account.id;
      server.data.alerts.push({ ...alert, wearerId: mia.id });
    });
    await advanceClock(30 * MINUTE_MS);

    await pressButton('Stop reminders');
    await advanceClock(0);

    expect(alert.deliveries[0].state).toBe('seen');
  });

  it('says that notifications are off, and opens the settings', async () => {
    const { adapters, advanceClock } = await renderGuardianApp('/', (family) =>
      family.adapters.permissions.setStatus('notifications', 'denied'),
    );

    await pressButton(/Notifications are off/);
    await advanceClock(0);

    expect(adapters.permissions.settingsOpenCount).toBe(1);
  });
});

describe('connection', () => {
  it('keeps the last data, marked, while the server is unreachable', async () => {
    const { server, advanceClock } = await renderGuardianApp();
    await findGlucose('118');

    act(() => server.setReachable(false));
    await advanceClock(POLL_INTERVAL_MS);

    expect(await screen.findByText('Can’t reach Kindose', {}, { timeout: 5000 })).toBeOnTheScreen();
    expect(await findGlucose('118')).toBeOnTheScreen();
    expect(screen.queryByText('Live')).toBeNull();
  });

  it('does not show a failed first load as no share', async () => {
    await renderGuardianApp('/', ({ server }) => {
      server.getFault = ({ route }) =>
        route === 'get /wearers' ? new Problem(500, 'internal') : null;
    });

    expect(await screen.findByText('Can’t reach Kindose', {}, { timeout: 5000 })).toBeOnTheScreen();
    expect(screen.queryByText('No one shares with you yet')).toBeNull();
  });

  it('polls while the socket is down', async () => {
    const { server, mia, advanceClock } = await renderGuardianApp('/', (family) => {
      family.server.getFault = ({ route }) => (route === 'get /events' ? 'unreachable' : null);
    });
    await findGlucose('118');

    server.saveRecords(mia.id, [buildReading(140, 0)]);
    await advanceClock(POLL_INTERVAL_MS);

    expect(await findGlucose('140')).toBeOnTheScreen();
  });
});

describe('lost access', () => {
  it('drops a wearer who revokes, and says so', async () => {
    const { server, services, miaShare, mia } = await renderGuardianApp();
    await findGlucose('118');

    act(() => server.revokeShare(miaShare));

    expect(await screen.findByText('Mia stopped sharing')).toBeOnTheScreen();
    expect(await findGlucose('124')).toBeOnTheScreen();
    expect(
      JSON.stringify(services.queryClient.getQueriesData({ queryKey: ['wearers'] })),
    ).not.toContain(mia.id);
  });

  it('shows the empty state after a 403', async () => {
    const { server, mia } = await renderGuardianApp();
    await findGlucose('118');

    server.getFault = ({ route }) =>
      route === 'get /wearers' ? new Problem(403, 'forbidden') : null;
    act(() => server.saveRecords(mia.id, []));

    expect(await screen.findByText('No one shares with you yet')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Glucose/)).toBeNull();
  });
});
