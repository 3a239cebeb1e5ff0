import type { AlertDelivery, Share } from '../api/types';

/** Of guardians for a wearer, pending invites included, and of wearers for a guardian. */
export const MAX_SHARE_COUNT = 5;

export interface ShareGroups {
  active: Share[];
  pending: Share[];
  /** Ended by the other side, and not invited again since. */
  ended: Share[];
}

export const DELIVERY_STATE_LABELS: Record<AlertDelivery['state'], string> = {
  pending: 'Not sent yet',
  sent: 'Sent, not opened yet',
  seen: 'Seen',
  unreachable: 'Phone unreachable, sending by email',
};

/** Groups `shares`, which are oldest first. */
export function groupShares(shares: readonly Share[]): ShareGroups {
  const newestByPair = new Map(shares.map((share) => [share.wearerId + share.inviteEmail, share]));
  const selectShares = (...states: Share['state'][]) =>
    [...newestByPair.values()].filter((share) => states.includes(share.state));
  return {
    active: selectShares('active'),
    pending: selectShares('pending'),
    ended: selectShares('declined', 'revoked'),
  };
}

/** Returns the list after the account's own change. A share that it ended itself is not listed. */
export function applyShareChange(shares: readonly Share[], changedShare: Share): Share[] {
  const otherShares = shares.filter(({ id }) => id !== changedShare.id);
  if (changedShare.state === 'declined' || changedShare.state === 'revoked') return otherShares;
  if (otherShares.length === shares.length) return [...shares, changedShare];
  return shares.map((share) => (share.id === changedShare.id ? changedShare : share));
}

export function countGuardianSlots({ active, pending }: ShareGroups): number {
  return active.length + pending.length;
}

export function isInviteExpired(share: Pick<Share, 'inviteExpiresAt'>, nowMs: number): boolean {
  return Date.parse(share.inviteExpiresAt) <= nowMs;
}

export function getGuardianLabel(share: Share): string {
  return share.guardianName ?? share.inviteEmail;
}
