import { createInjection } from '../services/manualEntries';
import { HOUR_MS, MINUTE_MS, toIsoTime } from '../units/time';
import { startActivePhone } from '../../dev/testing/patchHarness';

async function saveInjection({ adapters, clock, records }, units, ageMs = 0) {
  const at = toIsoTime(clock.getTimeMs() - ageMs);
  const injection = createInjection(adapters.createUuid(), units, at);
  await records.transact((transaction) => transaction.saveRecord('boluses', injection));
  await clock.advance(0);
}

describe('insulin on board', () => {
  it('A2: does not drop when the phone’s clock jumps ahead', async () => {
    const phone = await startActivePhone();
    await phone.deliverBolus(4);
    phone.clock.shiftWallClock(HOUR_MS);
    expect(phone.getInsulinOnBoard()).toBe(4);
    await phone.clock.advance(HOUR_MS);
    expect(phone.getInsulinOnBoard()).toBeCloseTo(3, 1);
  });

  it('does not drop when the patch is removed after such a jump', async () => {
    const phone = await startActivePhone();
    await phone.deliverBolus(4);
    phone.clock.shiftWallClock(HOUR_MS);
    await phone.clock.advance(HOUR_MS);
    await phone.settle(phone.service.deactivate());
    expect(phone.getInsulinOnBoard()).toBeCloseTo(3, 1);
  });

  it('keeps falling when a stopped patch is out of range', async () => {
    const phone = await startActivePhone();
    await phone.deliverBolus(4);
    await phone.clock.advance(HOUR_MS);
    phone.patch.occlude();
    await phone.clock.advance(0);
    phone.patch.setInRange(false);
    await phone.clock.advance(HOUR_MS);
    expect(phone.getInsulinOnBoard()).toBe(2);
  });

  it('counts an injection as soon as it is saved', async () => {
    const phone = await startActivePhone();
    await saveInjection(phone, 3, HOUR_MS);
    expect(phone.getInsulinOnBoard()).toBe(2.25);
  });

  it('keeps an injection when the clock jumps ahead and the patch is replaced', async () => {
    const phone = await startActivePhone();
    await saveInjection(phone, 4);
    phone.clock.shiftWallClock(5 * HOUR_MS);
    await phone.clock.advance(HOUR_MS);
    await phone.settle(phone.service.deactivate());
    await phone.pairNextPatch();
    expect(phone.getInsulinOnBoard()).toBeCloseTo(3, 1);
  });

  it('keeps an injection when a slow clock is corrected', async () => {
    const phone = await startActivePhone();
    phone.clock.shiftWallClock(-12 * HOUR_MS);
    await phone.clock.advance(MINUTE_MS);
    await saveInjection(phone, 4);
    phone.clock.shiftWallClock(12 * HOUR_MS);
    await phone.clock.advance(HOUR_MS);
    expect(phone.getInsulinOnBoard()).toBeCloseTo(3, 1);
  });
});
