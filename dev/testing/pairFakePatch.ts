import type { AppServices } from '../../lib/services/types';
import type { FakeAdapters } from '../fakes/createFakeAdapters';
import { FakePatch } from '../fakes/patch/FakePatch';

/** Pairs a new patch with the signed-in wearer, starts 0.8 U/h, and returns the patch service. */
export async function pairFakePatch(
  services: Pick<AppServices, 'state'> & { adapters: FakeAdapters },
) {
  const { bluetooth, clock } = services.adapters;
  const fakePatch = new FakePatch(clock);
  bluetooth.addPeripheral(fakePatch);
  const { patch } = services.state.getState().wearer;
  await patch.pair(fakePatch.hwAddress, fakePatch.pairingCode);
  const segments = [{ startHour: 0, rateUh: 0.8 }];
  await patch.activateProgram((await patch.saveProgram({ name: 'Weekday', segments })).programId);
  await clock.advance(0);
  return patch;
}
