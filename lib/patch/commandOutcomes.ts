import { isBolusUnfinished } from '../dosing/insulinOnBoard';
import type { RecordTransaction } from '../records/types';
import { markDelivering, markNeverRun, markUnconfirmed, type BolusDraft } from './bolusTransitions';
import { updateLocalState, type Session } from './localState';

// A logged event clears `session.command`, so no function here can change a logged outcome.

async function updateUnfinishedBolus(
  transaction: RecordTransaction,
  id: string,
  applyTransition: (bolus: BolusDraft) => BolusDraft,
): Promise<void> {
  const bolus = await transaction.getRecord('boluses', id);
  if (!bolus || !isBolusUnfinished(bolus)) return;
  await transaction.saveRecord('boluses', applyTransition(bolus));
}

export async function saveAccepted(transaction: RecordTransaction, session: Session, id: string) {
  if (session.command?.id !== id) return;
  const command = { ...session.command, status: 'accepted' as const };
  await updateLocalState(transaction, { session: { ...session, command } });
  await updateUnfinishedBolus(transaction, id, markDelivering);
}

/** Applies to a command that has had no answer. */
export async function saveUnconfirmed(transaction: RecordTransaction, session: Session) {
  if (session.command?.status !== 'sent') return;
  const command = { ...session.command, status: 'unconfirmed' as const };
  await updateLocalState(transaction, { session: { ...session, command } });
  await updateUnfinishedBolus(transaction, command.id, markUnconfirmed);
}

/** `id` names the stored command, or a bolus that was restored from another phone. */
export async function saveNeverRun(
  transaction: RecordTransaction,
  session: Session,
  id: string,
  reason: 'rejected' | 'not_received',
) {
  const { command, stops } = session;
  const isCancelRequested = stops.some((stop) => stop.id === id);
  const commandChanges = command?.id === id && {
    command: null,
    failure:
      isCancelRequested && reason === 'not_received'
        ? null
        : { id, reason, sentAtMs: command.sentAtMs },
  };
  const remainingStops = stops.filter((stop) => stop.id !== id);
  await updateLocalState(transaction, {
    session: { ...session, ...commandChanges, stops: remainingStops },
  });
  await updateUnfinishedBolus(transaction, id, (bolus) => {
    return markNeverRun(bolus, reason, isCancelRequested);
  });
}
