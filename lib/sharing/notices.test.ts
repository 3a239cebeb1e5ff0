import { findUnseenNotices, listEndedShares } from './notices';
import { buildAlert, buildShare, getPastTime, GUARDIAN_ID, NOW_MS } from './testing/fixtures';

const seenDeliveries = [{ guardianId: GUARDIAN_ID, guardianName: 'Dana', state: 'seen' }];

it('finds an unopened no-data alert and test', () => {
  const [noData, test] = [buildAlert('no_data', 5), buildAlert('test', 5)];

  expect(findUnseenNotices({ alerts: [noData, test] }, GUARDIAN_ID, NOW_MS)).toEqual({
    noData,
    test,
  });
});

it.each([
  ['a seen no-data alert', buildAlert('no_data', 5, { deliveries: seenDeliveries })],
  ['a closed no-data alert', buildAlert('no_data', 5, { closedAt: getPastTime(1) })],
  ['a seen test', buildAlert('test', 5, { deliveries: seenDeliveries })],
  ['a test from an hour ago', buildAlert('test', 60)],
])('gives no notice for %s', (_, alert) => {
  expect(findUnseenNotices({ alerts: [alert] }, GUARDIAN_ID, NOW_MS)).toEqual({
    noData: null,
    test: null,
  });
});

it('does not list a revoked invite as an ended share', () => {
  expect(listEndedShares([buildShare({ state: 'revoked', guardianId: null })])).toEqual([]);
});
