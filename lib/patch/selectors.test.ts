import { HOUR_MS } from '../units/time';
import { startActivePhone } from '../../dev/testing/patchHarness';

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
    const injection = {
      id: phone.adapters.createUuid(),
      source: 'injection',
      state: 'completed',
      requestedU: 3,
      deliveredU: 3,
      deviceId: null,
      isUnconfirmed: false,
      startedAt: '2026-03-02T11:00:00.000Z',
    };
    await phone.settle(
      phone.records.transact((transaction) => transaction.saveRecord('boluses', injection)),
    );
    expect(phone.getInsulinOnBoard()).toBe(2.25);
  });
});
