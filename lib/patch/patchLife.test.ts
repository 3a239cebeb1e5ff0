import { HOUR_MS, MINUTE_MS } from '../units/time';
import { FLAT_SEGMENTS, startActivePhone, startPhone } from '../../dev/testing/patchHarness';

const pairWithCode = (phone, code) => phone.settle(phone.service.pair(phone.patch.hwAddress, code));

describe('pairing', () => {
  it.each(['482913', ' 482 913 '])('with "%s" connects and starts no delivery', async (code) => {
    const phone = await startPhone();
    expect(await pairWithCode(phone, code)).toEqual({ outcome: 'paired', isTakeOver: false });
    expect(phone.getState()).toMatchObject({
      patch: { state: 'pairing', reservoirU: 100, activatedAt: '2026-03-02T12:00:00.000Z' },
      connection: 'connected',
    });
    expect(await phone.deliverBolus(1)).toMatchObject({ reason: 'pairing' });
  });

  it.each([
    ['invalidCode', '48291', () => {}],
    ['wrongCode', '111111', () => {}],
    ['unreachable', '482913', (phone) => phone.patch.setInRange(false)],
    ['unreachable', '482913', (phone) => phone.patch.dropNextAck()],
    ['bluetoothOff', '482913', (phone) => phone.adapters.bluetooth.setState('off')],
    ['unauthorized', '482913', (phone) => phone.adapters.bluetooth.setState('unauthorized')],
  ])('fails as %s and stores nothing', async (reason, code, applyFault) => {
    const phone = await startPhone();
    applyFault(phone);
    expect(await pairWithCode(phone, code)).toMatchObject({ outcome: 'failed', reason });
    expect(await phone.records.listRecords('devices')).toEqual([]);
  });

  it('is locked for a minute after five wrong codes', async () => {
    const phone = await startPhone();
    for (let attempt = 0; attempt < 5; attempt++) await pairWithCode(phone, '111111');
    expect(await phone.pair()).toMatchObject({ reason: 'locked' });
    await phone.clock.advance(MINUTE_MS);
    expect(await phone.pair()).toMatchObject({ outcome: 'paired' });
  });

  it('is refused while a patch is paired', async () => {
    const phone = await startActivePhone();
    expect(await phone.pair()).toMatchObject({ reason: 'alreadyPaired' });
  });

  it('is refused for a deactivated patch', async () => {
    const phone = await startActivePhone();
    await phone.settle(phone.service.deactivate());
    expect(await phone.pair()).toMatchObject({ reason: 'patchEnded' });
  });
});

describe('the connection', () => {
  it.each([
    ['off', 'bluetoothOff'],
    ['unauthorized', 'unauthorized'],
  ])('blocks a bolus while Bluetooth is %s, and returns by itself', async (state, reason) => {
    const phone = await startActivePhone();
    phone.adapters.bluetooth.setState(state);
    expect(await phone.deliverBolus(1)).toMatchObject({ reason });

    phone.adapters.bluetooth.setState('on');
    await phone.clock.advance(0);
    expect(phone.getState()).toMatchObject({ connection: 'connected', isLogRead: true });
  });

  it('stops offering a bolus when the patch falls silent', async () => {
    const phone = await startActivePhone();
    phone.patch.countCopies = () => 0;
    await phone.clock.advance(80_000);
    expect(phone.getState().isLogRead).toBe(false);
  });

  it('reads the log when the app returns to the foreground', async () => {
    const phone = await startActivePhone();
    const commands = phone.recordCommands('status');
    phone.adapters.lifecycle.setInForeground(true);
    await phone.clock.advance(0);
    expect(commands).toHaveLength(1);
  });

  it('carries commands and events at the smallest MTU', async () => {
    const phone = await startPhone();
    phone.adapters.bluetooth.mtu = 23;
    await phone.pair();
    expect(await phone.startProgram()).toEqual({ outcome: 'accepted' });
  });

  it.each([
    'not json\n',
    '{"evt":"delivered","units":2,"seq":2,"uptimeSec":5}\n',
    '{"evt":"stopped","reason":"melted","seq":2,"uptimeSec":5}\n',
    '{"evt":"status","serial":"KP-7F3A","reservoir":-4,"battery":9,"state":"active","rate":0,"seq":1,"uptimeSec":5}\n',
    '{"evt":"status","serial":"other","reservoir":4,"battery":9,"state":"empty","rate":0,"seq":1,"uptimeSec":5}\n',
  ])('changes no record for the frame %j', async (text) => {
    const phone = await startActivePhone();
    const onCommit = jest.fn();
    phone.records.subscribe(onCommit);
    phone.patch.sendRawText(text);
    await phone.clock.advance(0);
    expect(onCommit).not.toHaveBeenCalled();
    expect(await phone.deliverBolus(1)).toMatchObject({ outcome: 'stored' });
  });
});

describe('ending a patch', () => {
  it('by deactivation stops delivery and the reminders', async () => {
    const phone = await startActivePhone();
    expect(await phone.settle(phone.service.deactivate())).toEqual({ outcome: 'accepted' });
    expect(phone.getState()).toMatchObject({ patch: null, programs: [{ active: false }] });
    expect(await phone.records.listRecords('devices')).toMatchObject([{ state: 'removed' }]);
    expect(phone.getState().basalEvents.at(-1)).toMatchObject({ reason: 'deactivated' });
    const scheduledTitles = phone.adapters.notifications.listScheduled().map(({ title }) => title);
    expect(new Set(scheduledTitles)).toEqual(new Set(['No insulin']));
  });

  it('by deactivation keeps the patch while it has not answered', async () => {
    const phone = await startActivePhone();
    phone.patch.dropNextCommand();
    expect(await phone.settle(phone.service.deactivate())).toEqual({ outcome: 'unconfirmed' });
    await phone.clock.advance(MINUTE_MS);
    expect(phone.getState().patch.state).toBe('active');
  });

  it('with an unconfirmed bolus does not block the next patch', async () => {
    const phone = await startActivePhone();
    phone.patch.dropNextAck(HOUR_MS);
    await phone.deliverBolus(4);
    await phone.service.removeUnreachable();
    await phone.pairNextPatch();
    await phone.startProgram();
    expect(await phone.deliverBolus(1)).toMatchObject({ outcome: 'stored' });
    expect(phone.getInsulinOnBoard()).toBe(5);
  });

  it('is undone in the records when the same patch is paired again', async () => {
    const phone = await startActivePhone();
    const startMs = phone.clock.getTimeMs();
    await phone.deliverBolus(1);
    await phone.service.removeUnreachable();
    await phone.clock.advance(HOUR_MS);
    await phone.pair();
    expect(await phone.listBoluses()).toMatchObject([{ state: 'completed', isUnconfirmed: false }]);
    expect(await phone.sumBasalUnits(startMs, startMs + HOUR_MS)).toBeCloseTo(0.8, 6);
    expect(await phone.listOpenAlarms()).toEqual([]);
  });
});

describe('a new phone', () => {
  it('replays onto the restored records, keeping the activation time and the carbs', async () => {
    const oldPhone = await startActivePhone();
    await oldPhone.deliverBolus(2, { carbsG: 20 });
    const phone = await oldPhone.restoreOnNewPhone();
    const commands = phone.recordCommands('set_basal');
    await phone.clock.advance(10 * MINUTE_MS);
    phone.clock.shiftWallClock(3 * MINUTE_MS);

    expect(await phone.pair()).toEqual({ outcome: 'paired', isTakeOver: true });
    expect(await phone.listBoluses()).toMatchObject([
      { state: 'completed', deliveredU: 2, carbsG: 20 },
    ]);
    expect(phone.getState()).toMatchObject({
      patch: { state: 'active', activatedAt: '2026-03-02T12:00:00.000Z' },
      basalEvents: oldPhone.getState().basalEvents,
      programs: [{ name: 'Weekday', active: true }],
    });
    expect(commands).toEqual([]);
  });

  it('rebuilds the records from the log alone', async () => {
    const oldPhone = await startActivePhone();
    await oldPhone.deliverBolus(2);
    await oldPhone.clock.advance(10 * MINUTE_MS);
    const phone = await oldPhone.startNewPhone();
    await phone.pair();
    expect(phone.getInsulinOnBoard()).toBe(oldPhone.getInsulinOnBoard());
    expect(phone.getState().programs).toMatchObject([{ segments: FLAT_SEGMENTS, active: true }]);
  });

  it('shows the rate of the patch’s own hour when its clock differs from the old phone’s', async () => {
    const oldPhone = await startActivePhone();
    await oldPhone.startProgram([...FLAT_SEGMENTS, { startHour: 13, rateUh: 1.5 }]);
    oldPhone.clock.shiftWallClock(2 * HOUR_MS);
    const phone = await oldPhone.startNewPhone();
    await phone.pair();
    expect(phone.getBasalStatus().rateUh).toBe(0.8);
  });

  it('deactivates an outdated program that is restored after the replay', async () => {
    const phone = await (await startActivePhone()).startNewPhone();
    await phone.pair();
    const outdatedProgram = {
      id: '00000000-0000-4000-8000-000000000000',
      name: 'Earlier',
      segments: [{ startHour: 0, rateUh: 2 }],
      active: true,
    };
    await phone.records.transact((transaction) =>
      transaction.saveRecord('basal_programs', outdatedProgram),
    );
    await phone.settle(phone.service.checkStatus());
    expect(phone.getState().programs.filter(({ active }) => active)).toMatchObject([
      { segments: FLAT_SEGMENTS },
    ]);
  });

  it('offers no bolus until the whole log is replayed', async () => {
    const oldPhone = await startActivePhone();
    await oldPhone.deliverBolus(0.1);
    await oldPhone.clock.advance(MINUTE_MS);
    const phone = await oldPhone.startNewPhone();
    phone.patch.countCopies = (frame) => (frame.evt === 'bolus_started' ? 0 : 1);
    await phone.pair();
    expect(await phone.deliverBolus(1)).toMatchObject({ reason: 'readingLog' });
  });

  it('learns that a restored pending bolus never ran', async () => {
    const oldPhone = await startActivePhone();
    oldPhone.patch.dropNextCommand(5_000);
    await oldPhone.deliverBolus(2);
    const phone = await oldPhone.restoreOnNewPhone();
    await phone.pair();
    expect(await phone.listBoluses()).toMatchObject([
      { stopReason: 'not_received', isUnconfirmed: false },
    ]);
  });

  it('learns that too while a later bolus is running', async () => {
    const oldPhone = await startActivePhone();
    oldPhone.patch.dropNextCommand(5_000);
    await oldPhone.deliverBolus(2);
    const phone = await oldPhone.restoreOnNewPhone();
    await phone.clock.advance(MINUTE_MS);
    await oldPhone.deliverBolus(3);
    await phone.pair();
    expect(await phone.listBoluses()).toMatchObject([
      { stopReason: 'not_received' },
      { state: 'delivering' },
    ]);
  });

  it('ends the restored patch’s basal when it pairs another patch', async () => {
    const phone = await (await startActivePhone()).restoreOnNewPhone();
    const startMs = phone.clock.getTimeMs();
    await phone.pairNextPatch();
    await phone.startProgram();
    expect(await phone.sumBasalUnits(startMs, startMs + HOUR_MS)).toBeCloseTo(0.8, 6);
  });

  it('uploads the removal of the restored patch when it pairs another patch', async () => {
    const phone = await (await startActivePhone()).restoreOnNewPhone();
    const [restored] = await phone.records.listRecords('devices');
    await phone.pairNextPatch();
    expect(await phone.records.getRecord('devices', restored.id)).toMatchObject({
      state: 'removed',
      version: restored.version + 1,
    });
  });

  it('takes control from the old phone, which can take it back with the code', async () => {
    const oldPhone = await startActivePhone();
    await (await oldPhone.restoreOnNewPhone()).pair();
    expect(await oldPhone.deliverBolus(1)).toMatchObject({ reason: 'replaced' });
    expect(oldPhone.patch.inspect().boluses).toEqual([]);

    await oldPhone.pair();
    expect(await oldPhone.deliverBolus(1)).toMatchObject({ outcome: 'stored' });
  });
});
