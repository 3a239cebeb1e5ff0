import { createFakeAdapters } from '../../dev/fakes/createFakeAdapters';
import { FakeClock } from '../../dev/fakes/FakeClock';
import { DAY_MS, HOUR_MS, MINUTE_MS, toIsoTime } from '../units/time';
import { startActivePhone, startPhone } from '../../dev/testing/patchHarness';

const describeOpenAlarms = async (phone) =>
  (await phone.listOpenAlarms()).map(({ type, severity, value }) =>
    `${severity} ${type} ${value}`.trim(),
  );

const listShown = (phone, title) =>
  phone.adapters.notifications.shownHistory
    .filter(({ notification }) => notification.title === title)
    .map(({ shownAtMs }) => toIsoTime(shownAtMs).slice(8, 16));

describe('alarms', () => {
  it('an occlusion is a danger until the patch is removed', async () => {
    const phone = await startActivePhone();
    phone.patch.occlude();
    await phone.clock.advance(0);
    expect(await describeOpenAlarms(phone)).toEqual(['danger occlusion']);
    await phone.settle(phone.service.deactivate());
    expect(await describeOpenAlarms(phone)).toEqual([]);
  });

  it('a low reservoir warns once, and an empty one is a danger', async () => {
    const phone = await startActivePhone();
    phone.patch.setReservoir(9.5);
    await phone.clock.advance(5 * MINUTE_MS);
    expect(await describeOpenAlarms(phone)).toEqual(['warning low_reservoir 9.5']);
    phone.patch.setReservoir(0);
    await phone.clock.advance(0);
    expect(await describeOpenAlarms(phone)).toEqual(['danger low_reservoir 0']);
  });

  it('an outage warns once after 15 minutes, until a status arrives', async () => {
    const phone = await startActivePhone();
    phone.patch.setInRange(false);
    await phone.clock.advance(15 * MINUTE_MS - 1);
    expect(await describeOpenAlarms(phone)).toEqual([]);
    await phone.clock.advance(HOUR_MS);
    expect(await describeOpenAlarms(phone)).toEqual(['warning lost_connection 15']);

    phone.patch.setInRange(true);
    await phone.clock.advance(0);
    expect(await describeOpenAlarms(phone)).toEqual([]);
  });

  it('a patch that is out of range expires at 72 hours', async () => {
    const phone = await startActivePhone();
    phone.patch.setInRange(false);
    await phone.clock.advance(3 * DAY_MS);
    expect(await describeOpenAlarms(phone)).toContain('danger patch_expired');
    expect(phone.getState().patch.state).toBe('expired');
  });

  it('a jump of the phone’s clock raises nothing while the patch is connected', async () => {
    const phone = await startActivePhone();
    phone.clock.shiftWallClock(4 * DAY_MS);
    await phone.saveSettings({ maxBolus: 8 });
    await phone.clock.advance(MINUTE_MS);
    expect(await phone.records.listRecords('alarms')).toEqual([]);
  });

  it('a false expiry from a wrong clock does not use up the real one', async () => {
    const firstRun = await startActivePhone();
    firstRun.clock.shiftWallClock(4 * DAY_MS);
    const phone = await firstRun.restart();
    expect(await describeOpenAlarms(phone)).toEqual([]);
    phone.patch.expire();
    await phone.clock.advance(0);
    expect(await describeOpenAlarms(phone)).toEqual(['danger patch_expired']);
  });

  it('an unconfirmed bolus warns for 2 minutes, then is a danger until its outcome is read', async () => {
    const phone = await startActivePhone();
    phone.patch.dropNextAck(5 * MINUTE_MS);
    await phone.deliverBolus(4);
    await phone.clock.advance(10_000 + 2 * MINUTE_MS - 1);
    expect(await describeOpenAlarms(phone)).toEqual(['warning delivery_failed unconfirmed:4']);
    await phone.clock.advance(1);
    expect(await describeOpenAlarms(phone)).toEqual(['danger delivery_failed unconfirmed:4']);
    await phone.clock.advance(3 * MINUTE_MS);
    expect(await describeOpenAlarms(phone)).toEqual([]);
  });

  it('a failed bolus is a danger until the next one', async () => {
    const phone = await startActivePhone();
    phone.patch.rejectNextCommand();
    await phone.deliverBolus(4);
    expect(await describeOpenAlarms(phone)).toEqual(['danger delivery_failed failed:4']);
    await phone.deliverBolus(4);
    expect(await describeOpenAlarms(phone)).toEqual([]);
  });

  it('a bolus that was cancelled before it could arrive raises nothing', async () => {
    const phone = await startActivePhone();
    phone.patch.dropNextCommand();
    await phone.deliverBolus(4);
    await phone.service.cancelBolus();
    await phone.clock.advance(MINUTE_MS);
    expect(await phone.listBoluses()).toMatchObject([{ state: 'cancelled', deliveredU: 0 }]);
    expect(await describeOpenAlarms(phone)).toEqual([]);
  });

  it('a basal change that never arrived warns', async () => {
    const phone = await startActivePhone();
    phone.patch.dropNextCommand();
    await phone.startTempBasal(50, 60);
    await phone.clock.advance(MINUTE_MS);
    expect(await describeOpenAlarms(phone)).toEqual(['warning delivery_failed failed']);
  });

  it('a suspend that cannot reach the patch becomes a danger', async () => {
    const phone = await startActivePhone();
    phone.patch.setInRange(false);
    await phone.settle(phone.service.suspend());
    await phone.clock.advance(3 * MINUTE_MS);
    expect(await describeOpenAlarms(phone)).toEqual(['danger delivery_failed unconfirmed']);
  });

  it('no delivery alarms hourly, one open at a time, until delivery restarts', async () => {
    const phone = await startActivePhone();
    await phone.settle(phone.service.suspend());
    await phone.clock.advance(2 * HOUR_MS);
    expect(await phone.records.listRecords('alarms')).toHaveLength(2);
    expect(await describeOpenAlarms(phone)).toEqual(['danger no_delivery 120']);

    await phone.settle(phone.service.resume());
    expect(await phone.records.listRecords('alarms', { where: { resolvedAt: null } })).toEqual([]);
  });

  it('"I’m using injections" silences this interruption only', async () => {
    const phone = await startActivePhone();
    await phone.settle(phone.service.suspend());
    await phone.clock.advance(HOUR_MS);
    await phone.service.confirmUsingInjections();
    await phone.clock.advance(HOUR_MS);
    expect(await describeOpenAlarms(phone)).toEqual([]);

    await phone.settle(phone.service.resume());
    await phone.settle(phone.service.deactivate());
    await phone.clock.advance(HOUR_MS);
    expect(await describeOpenAlarms(phone)).toEqual(['danger no_delivery 60']);
  });

  it('nothing alarms before the first patch', async () => {
    const phone = await startPhone();
    await phone.clock.advance(DAY_MS);
    expect(await describeOpenAlarms(phone)).toEqual([]);
    expect(phone.listShownTitles()).toEqual([]);
  });
});

describe('reminders, while the app is not running,', () => {
  it('report the lost connection 15 minutes after the last status', async () => {
    const phone = await startActivePhone();
    await phone.clock.advance(20 * MINUTE_MS);
    await phone.service.stop();
    await phone.clock.advance(HOUR_MS);
    expect(listShown(phone, 'Patch out of reach')).toEqual(['02T12:35']);
  });

  it('follow a suspend after 30 minutes, then every 15, with an hourly danger', async () => {
    const phone = await startActivePhone();
    await phone.settle(phone.service.suspend());
    await phone.service.stop();
    await phone.clock.advance(61 * MINUTE_MS);
    expect(listShown(phone, 'Insulin is still suspended')).toEqual([
      '02T12:30',
      '02T12:45',
      '02T13:00',
    ]);
    expect(listShown(phone, 'No insulin')).toEqual(['02T13:00']);
  });

  it('announce expiry 4 hours ahead and when it happens', async () => {
    const phone = await startActivePhone();
    await phone.service.stop();
    await phone.clock.advance(4 * DAY_MS);
    expect(listShown(phone, 'Your patch expires in 4 h')).toEqual(['05T08:00']);
    expect(listShown(phone, 'Patch expired')).toEqual(['05T12:00']);
    expect(listShown(phone, 'Your patch won’t last the night')).toEqual([]);
  });

  it('warn at 8 PM local time when the patch expires in the night', async () => {
    const clock = new FakeClock(Date.parse('2026-03-02T08:00:00Z'));
    clock.utcOffsetMin = -300;
    const phone = await startActivePhone(createFakeAdapters({ clock }));
    await phone.service.stop();
    await clock.advance(4 * DAY_MS);
    expect(listShown(phone, 'Your patch won’t last the night')).toEqual(['05T01:00']);
  });

  it('warn at 8 PM when the reservoir runs out in the night', async () => {
    const phone = await startActivePhone();
    phone.patch.setReservoir(12);
    await phone.clock.advance(0);
    await phone.service.stop();
    await phone.clock.advance(DAY_MS);
    expect(listShown(phone, 'Your patch won’t last the night')).toEqual(['02T20:00']);
  });

  it('are not shown again by a restart', async () => {
    const phone = await startActivePhone();
    await phone.restart(69 * HOUR_MS);
    expect(listShown(phone, 'Your patch expires in 4 h')).toHaveLength(1);
  });
});
