import { act, screen } from '@testing-library/react-native';

import { FakeMeter } from '../../dev/fakes/meter/FakeMeter';
import { renderApp } from '../../dev/testing/renderApp';
import { BOND_TIMEOUT_MS } from '../../lib/meter/meterSession';
import { HOUR_MS } from '../../lib/units/time';

let app;
let meter;

function addMeter({ adapters }) {
  meter = new FakeMeter(adapters.clock);
  meter.configure({ clockSkewMs: -3 * HOUR_MS });
  meter.takeReading(118);
  adapters.bluetooth.addPeripheral(meter);
}

describe('pairing', () => {
  beforeEach(async () => {
    app = await renderApp({ role: 'wearer', route: '/meter/pair', beforeStart: addMeter });
    await app.advanceClock(0);
  });

  it('pairs a found meter and counts its readings', async () => {
    await app.pressControl(/Meter 3C9D/);
    expect(screen.getByText('1 reading added to your history.')).toBeOnTheScreen();
  });

  it('explains a timeout and pairs on the next attempt', async () => {
    meter.configure({ isInRange: false });
    await app.pressControl(/Meter 3C9D/);
    await app.advanceClock(BOND_TIMEOUT_MS);
    expect(screen.getByText(/more than 30 seconds/)).toBeOnTheScreen();
    meter.configure({ isInRange: true });
    await app.pressControl('Try again');
    expect(screen.getByRole('heading', { name: 'Your meter is paired' })).toBeOnTheScreen();
  });

  it('pairs nothing after Cancel', async () => {
    meter.configure({ isInRange: false });
    await app.pressControl(/Meter 3C9D/);
    await app.pressControl('Cancel');
    meter.configure({ isInRange: true });
    await app.advanceClock(0);
    expect(screen.getByRole('heading', { name: 'Find your meter' })).toBeOnTheScreen();
    expect(app.services.state.getState().wearer.meter.state.getState().meter).toBeNull();
  });
});

describe('details', () => {
  beforeEach(async () => {
    app = await renderApp({
      role: 'wearer',
      route: '/meter',
      beforeStart: addMeter,
      async beforeRender({ services }) {
        const device = { hwAddress: meter.hwAddress, name: meter.name, rssiDbm: null };
        await services.state
          .getState()
          .wearer.meter.pairMeter(device, new AbortController().signal);
      },
    });
  });

  it('shows the last reading and the clock’s error', () => {
    expect(screen.getByText('118 mg/dL · just now')).toBeOnTheScreen();
    expect(screen.getByText(/^3 h slow/)).toBeOnTheScreen();
  });

  it('says that readings cannot arrive while Bluetooth is off', async () => {
    act(() => app.adapters.bluetooth.setState('off'));
    await app.advanceClock(0);
    expect(screen.getByText('Not receiving')).toBeOnTheScreen();
  });

  it('forgets the meter after a confirmation', async () => {
    await app.pressControl('Forget meter');
    await app.pressControl('Forget');
    expect(screen.getByRole('heading', { name: 'No meter paired' })).toBeOnTheScreen();
  });
});
