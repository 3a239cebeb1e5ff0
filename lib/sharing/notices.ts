import type { Alert, Share, WearerStatus } from '../api/types';
import { DAY_MS, HOUR_MS } from '../units/time';
import { hasSeen } from './dangers';
import { groupShares } from './shares';
import { findOpenNoDataAlert } from './wearerSnapshot';

const TEST_NOTICE_DURATION_MS = HOUR_MS;
const ENDED_NOTICE_DURATION_MS = DAY_MS;

export function findRecentTestAlert(alerts: readonly Alert[], nowMs: number): Alert | undefined {
  return alerts.find(
    ({ kind, createdAt }) =>
      kind === 'test' && nowMs - Date.parse(createdAt) < TEST_NOTICE_DURATION_MS,
  );
}

/** Returns the open no-data alert and the recent test that this guardian has not opened. */
export function findUnseenNotices(
  { alerts }: Pick<WearerStatus, 'alerts'>,
  guardianId: string,
  nowMs: number,
): { noData: Alert | null; test: Alert | null } {
  const noData = findOpenNoDataAlert(alerts);
  const test = findRecentTestAlert(alerts, nowMs);
  return {
    noData: noData && !hasSeen(noData, guardianId) ? noData : null,
    test: test && !hasSeen(test, guardianId) ? test : null,
  };
}

/** Returns the shares that a wearer ended, leaving out invites that were never accepted. */
export function listEndedShares(shares: readonly Share[]): Share[] {
  return groupShares(shares).ended.filter(
    ({ state, guardianId }) => state === 'revoked' && guardianId,
  );
}

export function isRecentlyEnded({ endedAt }: Share, nowMs: number): boolean {
  return endedAt !== null && nowMs - Date.parse(endedAt) < ENDED_NOTICE_DURATION_MS;
}
