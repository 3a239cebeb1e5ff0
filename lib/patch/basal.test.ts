import { createFakeAdapters } from '../../dev/fakes/createFakeAdapters';
import { FakeClock } from '../../dev/fakes/FakeClock';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../units/time';
import { selectPatchTimeOffsetMin } from './selectors';
import { FLAT_SEGMENTS, startActivePhone, startPhone } from '../../dev/testing/patchHarness';

const DAY_NIGHT_SEGMENTS = [
  { startHour: 0, rateUh: 0.5 },
  { startHour: 10, rateUh: 1 },
  { startHour: 13, rateUh: 1.5 },
];

const listPrograms = (phone) => phone.getState().programs.map(({ name, active }) => [name, active]);
const getTimeOffsetMin = ({ getState, clock }) =>
  selectPatchTimeOffsetMin(getState(), clock.getTimeMs(), clock.getUtcOffsetMin());

describe('a program', () => {
  it('replaces the active one once the patch has logged it', async () => {
    const phone = await startActivePhone();
    expect(await phone.startProgram(DAY_NIGHT_SEGMENTS, 'Weekend')).toEqual({
      outcome: 'accepted',
    });
    expect(listPrograms(phone)).toEqual([
      ['Weekday', false],
      ['Weekend', true],
    ]);
    expect(phone.getBasalStatus()).toMatchObject({ rateUh: 1, program: { name: 'Weekend' } });
    expect(phone.patch.inspect().rateUh).toBe(1);
  });

  it('P5: leaves pairing incomplete and shows no rate while it is not acknowledged', async () => {
    const phone = await startPhone();
    await phone.pair();
    phone.patch.dropNextAck(HOUR_MS);
    expect(await phone.startProgram()).toEqual({ outcome: 'unconfirmed' });
    expect(phone.getState().patch.state).toBe('pairing');
    expect(phone.getBasalStatus()).toMatchObject({ rateUh: 0, program: null });
    expect(listPrograms(phone)).toEqual([['Weekday', false]]);
  });

  it('keeps its old rates until the patch logs an edit', async () => {
    const phone = await startActivePhone();
    const [program] = phone.getState().programs;
    phone.patch.dropNextAck();
    await phone.settle(phone.service.saveProgram({ ...program, segments: DAY_NIGHT_SEGMENTS }));
    expect(phone.getState().programs).toMatchObject([{ segments: FLAT_SEGMENTS }]);

    await phone.clock.advance(MINUTE_MS);
    expect(phone.getState().programs).toMatchObject([
      { segments: DAY_NIGHT_SEGMENTS, active: true },
    ]);
  });

  it('is unchanged when the patch refuses an edit', async () => {
    const phone = await startActivePhone();
    const [program] = phone.getState().programs;
    phone.patch.rejectNextCommand();
    const edit = phone.service.saveProgram({ ...program, segments: DAY_NIGHT_SEGMENTS });
    expect(await phone.settle(edit)).toMatchObject({ reason: 'patchRefused' });
    expect(phone.getState().programs).toEqual([program]);
  });

  it('is renamed without a command', async () => {
    const phone = await startActivePhone();
    const commands = phone.recordCommands('set_basal');
    await phone.service.saveProgram({ ...phone.getState().programs[0], name: ' School ' });
    expect(listPrograms(phone)).toEqual([['School', true]]);
    expect(commands).toEqual([]);
  });

  it('can be deleted unless it is active', async () => {
    const phone = await startActivePhone();
    const { programId } = await phone.service.saveProgram({
      name: 'Copy',
      segments: FLAT_SEGMENTS,
    });
    const activeId = phone.getState().programs[0].id;
    expect(await phone.service.deleteProgram(activeId)).toMatchObject({ reason: 'programActive' });
    await phone.service.deleteProgram(programId);
    expect(listPrograms(phone)).toEqual([['Weekday', true]]);
  });

  it('is not activated when it exceeds a maximum that was lowered since', async () => {
    const phone = await startActivePhone();
    const { programId } = await phone.service.saveProgram({
      name: 'Sick',
      segments: DAY_NIGHT_SEGMENTS,
    });
    await phone.saveSettings({ maxBasal: 1 });
    const result = await phone.settle(phone.service.activateProgram(programId));
    expect(result).toMatchObject({ reason: 'invalidBasal' });
  });

  it('is refused while a temporary basal runs', async () => {
    const phone = await startActivePhone();
    await phone.startTempBasal(50, 60);
    expect(await phone.startProgram(DAY_NIGHT_SEGMENTS)).toMatchObject({
      reason: 'tempBasalRunning',
    });
  });
});

describe('a temporary basal', () => {
  const listStates = async (phone) =>
    (await phone.records.listRecords('temp_basals')).map(({ state }) => state);

  it('runs at its percentage and ends with the patch’s event', async () => {
    const phone = await startActivePhone();
    await phone.startTempBasal(50, 60);
    expect(phone.getBasalStatus().rateUh).toBe(0.4);

    await phone.clock.advance(HOUR_MS);
    expect(await listStates(phone)).toEqual(['ended']);
    expect(phone.getState().basalEvents).toMatchObject([
      { type: 'program_start', rateUh: 0.8 },
      { type: 'temp_start', rateUh: 0.4, percent: 50, durationMin: 60 },
      { type: 'temp_end', rateUh: 0.8, at: '2026-03-02T13:00:00.000Z' },
    ]);
  });

  it('is not resent under the confirmation that the patch refused', async () => {
    const phone = await startActivePhone();
    const commands = phone.recordCommands('temp_basal');
    const confirmation = phone.service.createConfirmation();
    const request = { percent: 150, durationMin: 60 };
    phone.patch.rejectNextCommand();
    await phone.settle(phone.service.startTempBasal(request, confirmation));
    await phone.settle(phone.service.startTempBasal(request, confirmation));
    expect(commands).toHaveLength(1);
  });

  it('replaces the running one', async () => {
    const phone = await startActivePhone();
    await phone.startTempBasal(50, 60);
    await phone.startTempBasal(150, 30);
    expect(await listStates(phone)).toEqual(['cancelled', 'running']);
    expect(phone.getBasalStatus().rateUh).toBe(1.2);
  });

  it('is stopped on reconnect when the stop was requested out of range', async () => {
    const phone = await startActivePhone();
    phone.patch.dropNextAck(MINUTE_MS);
    await phone.startTempBasal(200, 60);
    await phone.service.stopTempBasal();
    expect(phone.getState().pendingStops.tempBasal).toBe(true);

    await phone.clock.advance(MINUTE_MS);
    expect(await listStates(phone)).toEqual(['cancelled']);
    expect(phone.getState().pendingStops.tempBasal).toBe(false);
  });

  it('is refused when a later segment would exceed the maximum', async () => {
    const phone = await startActivePhone();
    await phone.startProgram(DAY_NIGHT_SEGMENTS);
    expect(await phone.startTempBasal(150, 120)).toMatchObject({ reason: 'invalidBasal' });
  });
});

describe('suspend', () => {
  it('stops the bolus and the temporary basal', async () => {
    const phone = await startActivePhone();
    await phone.startTempBasal(150, 60);
    await phone.deliverBolus(2);
    await phone.clock.advance(20_000);
    await phone.settle(phone.service.suspend());
    expect(await phone.listBoluses()).toMatchObject([
      { state: 'cancelled', deliveredU: 0.5, stopReason: 'suspended' },
    ]);
    expect(phone.getBasalStatus()).toMatchObject({ rateUh: 0, temp: null });
  });

  it('P1: outlasts a program change, with a reminder at 30 minutes, until Resume', async () => {
    const phone = await startActivePhone();
    await phone.settle(phone.service.suspend());
    await phone.clock.advance(10 * MINUTE_MS);
    await phone.startProgram(DAY_NIGHT_SEGMENTS);
    await phone.clock.advance(20 * MINUTE_MS - 1);
    expect(phone.listShownTitles()).toEqual([]);
    await phone.clock.advance(1);
    expect(phone.listShownTitles()).toEqual(['Insulin is still suspended']);
    expect(phone.getBasalStatus().rateUh).toBe(0);

    await phone.settle(phone.service.resume());
    expect(phone.getBasalStatus().rateUh).toBe(1);
  });

  it('A2: is resent every 2 s and shown as pending until it is logged', async () => {
    const phone = await startActivePhone();
    let lostCount = 0;
    phone.patch.countCopies = (frame) => (frame.cmd === 'suspend' && lostCount++ < 2 ? 0 : 1);
    await phone.settle(phone.service.suspend());
    await phone.clock.advance(3_999);
    expect(phone.getState()).toMatchObject({
      patch: { state: 'active' },
      pendingStops: { suspend: true },
    });
    await phone.clock.advance(1);
    expect(phone.getState()).toMatchObject({
      patch: { state: 'suspended' },
      pendingStops: { suspend: false },
    });
  });

  it('takes effect after the patch has refused it once', async () => {
    const phone = await startActivePhone();
    phone.patch.rejectNextCommand();
    await phone.settle(phone.service.suspend());
    await phone.clock.advance(2_000);
    expect(phone.patch.inspect().mode).toBe('suspended');
  });

  it('survives a restart and is the first frame on reconnect', async () => {
    const firstRun = await startActivePhone();
    firstRun.patch.setInRange(false);
    await firstRun.settle(firstRun.service.suspend());
    const phone = await firstRun.restart();
    const commandNames = [];
    phone.patch.countCopies = (frame) => (commandNames.push(frame.cmd), 1);
    phone.patch.setInRange(true);
    await phone.clock.advance(0);
    expect(commandNames[0]).toBe('suspend');
    expect(phone.getState().patch.state).toBe('suspended');
  });
});

test('P2: nothing is delivered between an occlusion and the next patch', async () => {
  const startMs = Date.parse('2026-03-02T00:00:00Z');
  const firstRun = await startActivePhone(createFakeAdapters({ clock: new FakeClock(startMs) }));
  const phone = await firstRun.restart(14 * HOUR_MS);
  phone.patch.occlude();
  await phone.clock.advance(HOUR_MS);
  await phone.settle(phone.service.deactivate());
  await phone.clock.advance(HOUR_MS);
  await phone.pairNextPatch();
  await phone.startProgram();

  expect(await phone.sumBasalUnits(startMs + 14 * HOUR_MS, startMs + 16 * HOUR_MS)).toBe(0);
  expect(await phone.sumBasalUnits(startMs, startMs + DAY_MS)).toBeCloseTo(17.6, 6);
});

describe('patch time', () => {
  it('P3: is offered after travel, with the bolus and insulin on board unchanged', async () => {
    const adapters = createFakeAdapters();
    adapters.clock.utcOffsetMin = 60;
    const phone = await startActivePhone(adapters);
    await phone.deliverBolus(3);
    await phone.clock.advance(HOUR_MS);
    expect(getTimeOffsetMin(phone)).toBe(0);

    phone.clock.utcOffsetMin = -300;
    await phone.settle(phone.service.checkStatus());
    expect(await phone.listBoluses()).toHaveLength(1);
    expect(phone.getInsulinOnBoard()).toBe(2.25);
    expect(getTimeOffsetMin(phone)).toBe(-360);
  });

  it.each([
    ['time zone', (clock) => (clock.utcOffsetMin = -300)],
    ['clock', (clock) => clock.shiftWallClock(-5 * HOUR_MS)],
  ])('follows a change of the phone’s %s once it is updated', async (_name, applyChange) => {
    const phone = await startActivePhone();
    await phone.startProgram(DAY_NIGHT_SEGMENTS);
    applyChange(phone.clock);
    await phone.settle(phone.service.updatePatchTime());
    expect(phone.patch.inspect().rateUh).toBe(0.5);
    expect(phone.getBasalStatus().rateUh).toBe(0.5);
    expect(getTimeOffsetMin(phone)).toBe(0);
  });
});
