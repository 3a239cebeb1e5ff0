import { HOUR_MS, MINUTE_MS } from '../units/time';
import { startActivePhone, startPhone } from '../../dev/testing/patchHarness';

/** The patch delivers 0.05 U every 2 s. */
const getDeliveryMs = (units) => units * 40_000;

describe('a bolus', () => {
  it('completes and leaves the reservoir lower by its amount', async () => {
    const phone = await startActivePhone();
    await phone.deliverBolus(2);
    await phone.clock.advance(getDeliveryMs(1));
    expect(phone.getState()).toMatchObject({
      activeBolus: { state: 'delivering' },
      bolusProgressU: 1,
    });

    await phone.clock.advance(getDeliveryMs(1));
    expect(await phone.listBoluses()).toMatchObject([{ state: 'completed', deliveredU: 2 }]);
    expect(phone.getState().patch.reservoirU).toBeCloseTo(98, 1);
    expect(phone.adapters.logger.entries).toEqual([]);
  });

  it('is sent once when its confirmation is submitted three times', async () => {
    const phone = await startActivePhone();
    const commands = phone.recordCommands('bolus');
    const confirmation = phone.service.createConfirmation();
    const submit = () => phone.deliverBolus(0.5, { confirmation });
    const results = await Promise.all([submit(), submit()]);
    await phone.clock.advance(MINUTE_MS);
    results.push(await submit());

    expect(commands).toHaveLength(1);
    expect(results).toEqual(Array(3).fill({ outcome: 'stored', bolusId: confirmation.id }));
  });

  it.each([
    [12, 'aboveMaxBolus'],
    [0.07, 'invalidAmount'],
    [0, 'invalidAmount'],
    [-1, 'invalidAmount'],
    [NaN, 'invalidAmount'],
  ])('of %d U is refused as %s and never reaches the patch', async (units, reason) => {
    const phone = await startActivePhone();
    const commands = phone.recordCommands('bolus');
    expect(await phone.deliverBolus(units, { carbsG: 30 })).toMatchObject({ reason });
    expect(commands).toEqual([]);
    expect(await phone.records.listRecords('carb_entries')).toEqual([]);
  });

  it('is refused without a patch', async () => {
    const phone = await startPhone();
    expect(await phone.deliverBolus(1)).toMatchObject({ reason: 'noPatch' });
  });

  it('is checked against a fresh status', async () => {
    const phone = await startActivePhone();
    phone.patch.countCopies = (frame) => (frame.evt === 'status' && !frame.id ? 0 : 1);
    phone.patch.setReservoir(1.5);
    expect(await phone.deliverBolus(2)).toMatchObject({ reason: 'aboveReservoir' });
  });

  it('is refused when the patch does not answer that status', async () => {
    const phone = await startActivePhone();
    phone.patch.countCopies = (frame) => (frame.evt === 'status' ? 0 : 1);
    expect(await phone.deliverBolus(2)).toMatchObject({ outcome: 'rejected' });
    expect(phone.patch.inspect().boluses).toEqual([]);
  });

  it('is refused when its confirmation is 5 minutes old', async () => {
    const phone = await startActivePhone();
    const confirmation = phone.service.createConfirmation();
    await phone.clock.advance(5 * MINUTE_MS);
    expect(await phone.deliverBolus(1, { confirmation })).toMatchObject({
      reason: 'confirmationExpired',
    });
  });

  it('B1: stays unconfirmed, counted and blocking after a lost ack, until the log is read', async () => {
    const phone = await startActivePhone();
    phone.patch.dropNextAck(5 * MINUTE_MS);
    await phone.deliverBolus(4);
    await phone.clock.advance(9_999);
    expect(await phone.listBoluses()).toMatchObject([{ state: 'pending' }]);
    await phone.clock.advance(1);
    expect(await phone.listBoluses()).toMatchObject([{ state: 'failed', isUnconfirmed: true }]);
    expect(phone.getInsulinOnBoard()).toBe(4);
    expect(await phone.deliverBolus(4)).toMatchObject({ reason: 'unconfirmed' });

    await phone.clock.advance(5 * MINUTE_MS);
    expect(await phone.listBoluses()).toMatchObject([
      { state: 'completed', deliveredU: 4, isUnconfirmed: false },
    ]);
    expect(phone.getState().patch.reservoirU).toBeCloseTo(95.93, 1);
  });

  it('is accepted by its event when only the ack is lost', async () => {
    const phone = await startActivePhone();
    phone.patch.countCopies = (frame) => (frame.ack ? 0 : 1);
    await phone.deliverBolus(4);
    await phone.clock.advance(11_000);
    expect(await phone.listBoluses()).toMatchObject([
      { state: 'delivering', isUnconfirmed: false },
    ]);
  });

  it('is known never to have run after a later status, and is not resent', async () => {
    const phone = await startActivePhone();
    const commands = phone.recordCommands('bolus');
    phone.patch.dropNextCommand();
    await phone.deliverBolus(4);
    await phone.clock.advance(MINUTE_MS);
    expect(await phone.listBoluses()).toMatchObject([
      { state: 'failed', stopReason: 'not_received', isUnconfirmed: false },
    ]);
    expect(phone.getInsulinOnBoard()).toBe(0);
    expect(commands).toHaveLength(1);
  });

  it('is resolved when storage fails at its ack timeout', async () => {
    const phone = await startActivePhone();
    phone.patch.dropNextCommand();
    await phone.deliverBolus(4);
    const transact = jest
      .spyOn(phone.records, 'transact')
      .mockRejectedValue(new Error('disk full'));
    await phone.clock.advance(11_000);
    transact.mockRestore();
    await phone.clock.advance(MINUTE_MS);
    expect(await phone.listBoluses()).toMatchObject([{ stopReason: 'not_received' }]);
  });

  it('B2: has one full record when a status overtakes `delivered` and that arrives twice', async () => {
    const phone = await startActivePhone();
    let deliveredCount = 0;
    phone.patch.countCopies = (frame) => (frame.evt !== 'delivered' ? 1 : deliveredCount++ ? 2 : 0);
    await phone.deliverBolus(1);
    await phone.clock.advance(MINUTE_MS);
    expect(await phone.listBoluses()).toMatchObject([{ state: 'completed', deliveredU: 1 }]);
  });

  it('B3: counts only the delivered part after a cancel', async () => {
    const phone = await startActivePhone();
    await phone.deliverBolus(6);
    await phone.clock.advance(getDeliveryMs(2.5));
    await phone.settle(phone.service.cancelBolus());
    expect(await phone.listBoluses()).toMatchObject([{ state: 'cancelled', deliveredU: 2.5 }]);

    await phone.clock.advance(HOUR_MS - getDeliveryMs(2.5));
    expect(phone.getInsulinOnBoard()).toBeCloseTo(1.875, 6);
  });

  it.each([-3, 7])('B4: counts 5 U in full when the patch reports %d U', async (units) => {
    const phone = await startActivePhone();
    phone.patch.falsifyNextReport(units);
    await phone.deliverBolus(5);
    await phone.clock.advance(getDeliveryMs(5));
    await phone.deliverBolus(1);
    await phone.clock.advance(getDeliveryMs(1));
    expect(await phone.listBoluses()).toMatchObject([
      { deliveredU: 5, hasInvalidReport: true },
      { deliveredU: 1, hasInvalidReport: false, state: 'completed' },
    ]);
  });

  it('B5: counts in full while the connection is down, and ends at the full amount', async () => {
    const phone = await startActivePhone();
    await phone.deliverBolus(8);
    await phone.clock.advance(getDeliveryMs(1));
    phone.patch.setInRange(false);
    await phone.clock.advance(10 * MINUTE_MS);
    expect(phone.getInsulinOnBoard()).toBe(8);

    phone.patch.setInRange(true);
    await phone.clock.advance(0);
    expect(await phone.listBoluses()).toMatchObject([{ state: 'completed', deliveredU: 8 }]);
  });

  it('B6: keeps its dose and carbs once over a restart, with progress and Cancel', async () => {
    const firstRun = await startActivePhone();
    const commands = firstRun.recordCommands('bolus');
    await firstRun.deliverBolus(5, { carbsG: 50 });
    await firstRun.clock.advance(20_000);
    const phone = await firstRun.restart(18_000);
    await phone.clock.advance(2_000);
    expect(phone.getState()).toMatchObject({
      activeBolus: { state: 'delivering' },
      bolusProgressU: 1,
    });

    await phone.settle(phone.service.cancelBolus());
    expect(await phone.listBoluses()).toMatchObject([{ state: 'cancelled', deliveredU: 1 }]);
    expect(await phone.records.listRecords('carb_entries')).toMatchObject([{ grams: 50 }]);
    expect(commands).toHaveLength(1);
  });

  it('is unconfirmed at once when the app restarts before the ack', async () => {
    const firstRun = await startActivePhone();
    firstRun.patch.dropNextAck();
    await firstRun.deliverBolus(2);
    const phone = await firstRun.restart();
    expect(phone.getState().activeBolus).toMatchObject({ state: 'failed', isUnconfirmed: true });
  });

  it('B7: shows a cancel before the ack as pending until the patch reports the amount', async () => {
    const phone = await startActivePhone();
    phone.patch.dropNextAck(8_000);
    await phone.deliverBolus(3);
    await phone.settle(phone.service.cancelBolus());
    expect(phone.getState()).toMatchObject({
      pendingStops: { bolus: true },
      activeBolus: { state: 'pending' },
    });

    await phone.clock.advance(8_000);
    expect(phone.getState().pendingStops.bolus).toBe(false);
    expect(await phone.listBoluses()).toMatchObject([{ state: 'cancelled', deliveredU: 0.2 }]);
  });

  it('is cancelled on the patch even when the phone cannot store the cancel', async () => {
    const phone = await startActivePhone();
    await phone.deliverBolus(3);
    jest.spyOn(phone.records, 'transact').mockRejectedValueOnce(new Error('disk full'));
    await expect(phone.settle(phone.service.cancelBolus())).rejects.toThrow('disk full');
    expect(phone.patch.inspect().boluses).toMatchObject([
      { isFinished: true, deliveredMilliunits: 0 },
    ]);
  });

  it('stays unconfirmed and counted when its patch is removed first', async () => {
    const phone = await startActivePhone();
    phone.patch.dropNextAck(HOUR_MS);
    await phone.deliverBolus(4);
    await phone.service.removeUnreachable();
    await phone.clock.advance(HOUR_MS);
    expect(await phone.listBoluses()).toMatchObject([{ isUnconfirmed: true }]);
    expect(phone.getInsulinOnBoard()).toBe(3);
  });

  it('P4: never ends before it starts when the clock goes back', async () => {
    const firstRun = await startActivePhone();
    await firstRun.deliverBolus(3);
    await firstRun.clock.advance(20_000);
    firstRun.clock.shiftWallClock(-2 * MINUTE_MS);
    await firstRun.settle(firstRun.service.cancelBolus());
    const phone = await firstRun.restart();
    expect(await phone.listBoluses()).toMatchObject([
      {
        startedAt: '2026-03-02T12:00:00.000Z',
        endedAt: '2026-03-02T12:00:20.000Z',
        deliveredU: 0.5,
      },
    ]);
  });
});

describe('the carbs and glucose of a bolus', () => {
  const entries = { carbsG: 45, glucoseMgdl: 160, isGlucoseTyped: true };

  it('are logged once over two failed attempts and a third', async () => {
    const phone = await startActivePhone();
    phone.patch.rejectNextCommand();
    const first = await phone.deliverBolus(4, entries);
    phone.patch.rejectNextCommand();
    const second = await phone.deliverBolus(4, { ...entries, retryOfId: first.bolusId });
    await phone.deliverBolus(4, { ...entries, retryOfId: second.bolusId });

    expect((await phone.listBoluses()).map(({ state }) => state)).toEqual([
      'failed',
      'failed',
      'delivering',
    ]);
    expect(await phone.records.listRecords('carb_entries')).toMatchObject([{ grams: 45 }]);
    expect(await phone.records.listRecords('glucose_readings')).toMatchObject([{ valueMgdl: 160 }]);
  });

  it('leave out a prefilled reading', async () => {
    const phone = await startActivePhone();
    await phone.deliverBolus(4, { ...entries, isGlucoseTyped: false });
    expect(await phone.records.listRecords('glucose_readings')).toEqual([]);
  });

  it('raise the alarm of a typed high', async () => {
    const phone = await startActivePhone();
    await phone.deliverBolus(4, { ...entries, glucoseMgdl: 300 });
    expect(await phone.listOpenAlarms()).toMatchObject([{ type: 'high_glucose' }]);
  });
});
