import isDeepEqual from 'fast-deep-equal';

import type { RecordTransaction } from '../records/types';
import { updateLocalState } from './localState';
import { findInjectionTime, getPhoneClockLeadMs, type PatchModel } from './patchModel';

/**
 * An injection carries the phone's time. Storing how that differed from the patch's when it was
 * logged keeps a later change of the phone's clock from making it seem older.
 */
export async function saveInjectionTimes(
  transaction: RecordTransaction,
  model: PatchModel,
): Promise<PatchModel> {
  const offsetMs = 0 - getPhoneClockLeadMs(model, model.paired?.device.id);
  const injectionTimes = model.boluses
    .filter(({ source }) => source === 'injection')
    .map((injection) => {
      const { id, startedAt } = injection;
      return findInjectionTime(model, injection) ?? { id, startedAt, offsetMs };
    });
  if (isDeepEqual(injectionTimes, model.injectionTimes)) return model;
  await updateLocalState(transaction, { injectionTimes });
  return { ...model, injectionTimes };
}
