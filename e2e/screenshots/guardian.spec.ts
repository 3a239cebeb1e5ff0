import {
  buildAlarmAlert,
  buildAlert,
  buildBolus,
  buildCarbs,
  buildExercise,
  buildPatch,
  buildReading,
  buildResponse,
  buildShare,
  buildTempBasal,
  buildWearer,
  getPastTime,
} from '../../lib/sharing/testing/fixtures';
import { captureScreen, createUser, expect, inviteGuardian, SERVER_URL, test } from '../support';
import { showSharingState } from './sharingState';

const DAY_RECORDS = [
  ...[
    [104, 700],
    [98, 560],
    [131, 420],
    [204, 300],
    [152, 200],
    [118, 130],
  ].map(([valueMgdl, ageMin]) => buildReading(valueMgdl, ageMin)),
  buildBolus(3, 144),
  buildCarbs(45, 360),
  buildCarbs(30, 144),
  buildExercise(40, 90),
];
const PAST_ALERT = buildAlarmAlert(
  1300,
  { type: 'high_glucose', value: '262', ackAt: getPastTime(1299) },
  { isOpen: false },
);
const THEO = buildWearer('Theo', { records: [...buildPatch(), buildReading(124, 9)] });

function buildMia(records = [], alerts = []) {
  return buildWearer('Mia', {
    records: [...buildPatch(), ...DAY_RECORDS, ...records],
    alerts: [...alerts, PAST_ALERT],
  });
}

function buildLowMia(ageMin, { records = [], ackAt = null, responses = [] } = {}) {
  const reading = buildReading(65, ageMin);
  return buildMia(
    [reading, ...records],
    [buildAlarmAlert(ageMin, { sourceId: reading.payload.id, ackAt }, { responses })],
  );
}

async function capture({ page }, expectedText, name, options) {
  await expect(page.getByText(expectedText).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, `guardian/${name}`, options);
}

test('Home with data', async ({ guardian }) => {
  const { page, simulator } = guardian;
  const mia = buildMia([buildReading(112, 4), buildTempBasal(50, 18)]);
  await showSharingState(guardian, { wearers: [mia, THEO] });
  await capture(guardian, 'Mia’s patch is active', 'home-live', { hasVariants: true });
  await page.getByText('High glucose').scrollIntoViewIfNeeded();
  await capture(guardian, 'High glucose', 'home-today-and-alerts');

  const suspendedRecords = [
    ...buildPatch({ state: 'suspended', reservoirU: 8.4 }),
    buildBolus(4, 20, { state: 'failed', deliveredU: 0, isUnconfirmed: true }),
  ];
  const others = [
    buildWearer('Alexandria Montgomery-Whitfield', { records: suspendedRecords }),
    buildWearer('Noor', { lastSyncAt: getPastTime(50) }),
    buildWearer('Jo', { lastSyncAt: null }),
  ];
  await showSharingState(guardian, { wearers: [mia, THEO, ...others] });
  await page.getByRole('radio', { name: /^Alexandria/ }).click();
  await capture(guardian, 'patch is suspended', 'home-five-wearers', { hasVariants: true });
  await page.getByRole('radio', { name: /^Jo/ }).click();
  await capture(guardian, 'Jo has no patch', 'home-new-wearer');

  const endedShare = buildShare({
    wearerId: 'theo',
    wearerName: 'Theo',
    state: 'revoked',
    endedAt: getPastTime(5),
  });
  await showSharingState(guardian, {
    wearers: [buildMia([], [buildAlert('test', 1, { isOpen: false })])],
    shares: [endedShare],
  });
  await capture(guardian, 'Theo stopped sharing', 'home-test-and-ended-share');

  await showSharingState(guardian, { wearers: [mia, THEO] });
  await simulator.setPermission('notifications', 'denied');
  await expect(page.getByText('Theo stopped sharing')).toBeHidden();
  await capture(guardian, 'Notifications are off', 'home-notifications-off');
});

test('Home with dangers', async ({ guardian }) => {
  const { page } = guardian;
  await showSharingState(guardian, { wearers: [buildLowMia(1), THEO] });
  await capture(guardian, 'Mia is low', 'home-danger', { hasVariants: true });
  await page.getByRole('tab', { name: 'More' }).click();
  await capture(guardian, 'Mia is low · 65 mg/dL', 'danger-on-another-screen');
  await page.getByRole('tab', { name: 'Home' }).click();

  const progress = { records: [buildCarbs(15, 4)], ackAt: getPastTime(5) };
  await showSharingState(guardian, {
    wearers: [buildLowMia(6, { ...progress, responses: [buildResponse('Sam', 5)] }), THEO],
  });
  await capture(guardian, 'Sam is on it', 'home-other-responded');
  await showSharingState(guardian, {
    wearers: [buildLowMia(6, { ...progress, responses: [buildResponse('Dana', 5)] }), THEO],
  });
  await capture(guardian, 'You’re on it', 'home-responded', { hasVariants: true });

  const blockedTheo = buildWearer('Theo', {
    records: buildPatch({ state: 'occluded' }),
    alerts: [buildAlarmAlert(3, { type: 'occlusion', value: '' })],
  });
  await showSharingState(guardian, { wearers: [buildLowMia(1), blockedTheo] });
  await capture(guardian, 'Theo: Patch blocked', 'home-two-dangers');

  await page.route(`${SERVER_URL}/alarms/*/ack`, (route) => route.abort());
  await page.getByRole('button', { name: 'I’m on it, for Mia' }).click();
  await capture(guardian, 'Your answer wasn’t sent', 'home-response-failed');
});

test('Home without fresh data', async ({ guardian }) => {
  const { page, simulator } = guardian;
  const silentRecords = [...buildPatch({ lastSeenAt: getPastTime(38) }), ...DAY_RECORDS];
  const silentMia = buildWearer('Mia', {
    lastSyncAt: getPastTime(38),
    records: silentRecords,
    alerts: [buildAlert('no_data', 8)],
  });
  await showSharingState(guardian, { wearers: [silentMia, THEO] });
  await capture(guardian, 'Last updated 38 min ago', 'home-stale', { hasVariants: true });
  await showSharingState(guardian, {
    wearers: [buildWearer('Mia', { records: silentRecords }), THEO],
  });
  await capture(guardian, 'Patch last heard 38 min ago', 'home-patch-silent');

  await showSharingState(guardian, { wearers: [buildMia(), THEO] });
  await expect(page.getByText('Live')).toBeVisible();
  await page.route(`${SERVER_URL}/wearers`, (route) => route.abort());
  await simulator.shiftPhoneClock(0);
  await capture(guardian, 'Can’t reach Kindose', 'home-unreachable');
  await page.reload();
  await capture(guardian, 'call the person you follow', 'home-load-failed');
});

test('Invites', async ({ guardian }) => {
  const { page, simulator } = guardian;
  await capture(guardian, 'No one shares with you yet', 'home-no-share', { hasVariants: true });
  await simulator.navigate('/invites');
  await capture(guardian, 'No invites waiting', 'invites-none');
  await page.getByRole('button', { name: 'Back' }).click();

  const { inviteCode } = await inviteGuardian(await createUser('wearer'), guardian.email);
  await capture(guardian, 'Mia invited you', 'home-invited');
  await page.getByRole('button', { name: /Mia invited you/ }).click();
  await capture(guardian, 'Invite code', 'invites-enter-code', { hasVariants: true });
  await page.getByRole('button', { name: 'Decline' }).click();
  await capture(guardian, 'Decline Mia’s invite?', 'invites-decline');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('textbox', { name: 'Invite code' }).fill('ABCD-EFGH');
  await page.getByRole('button', { name: 'Accept', exact: true }).click();
  await capture(guardian, 'That code isn’t right', 'invites-wrong-code');
  await page.getByRole('textbox', { name: 'Invite code' }).fill(inviteCode);
  await page.getByRole('button', { name: 'Accept', exact: true }).click();
  await capture(guardian, 'You now follow Mia', 'invites-accepted', { hasVariants: true });
});

test('People you follow, and preferences', async ({ guardian }) => {
  const { page, simulator } = guardian;
  const buildShareFrom = (wearerName, overrides = {}) =>
    buildShare({ wearerId: wearerName, wearerName, ...overrides });
  const expiredInvite = buildShareFrom('Noor', {
    state: 'pending',
    inviteExpiresAt: getPastTime(60),
  });
  await showSharingState(guardian, {
    shares: [
      buildShareFrom('Mia'),
      buildShareFrom('Theo'),
      expiredInvite,
      buildShareFrom('Jo', { state: 'revoked', endedAt: getPastTime(3000) }),
    ],
  });
  await simulator.navigate('/following');
  await capture(guardian, 'Following · 2 of 5', 'following', { hasVariants: true });
  await page.getByRole('button', { name: 'Leave Mia’s share' }).click();
  await capture(guardian, 'Stop following Mia?', 'following-leave');
  await page.getByRole('button', { name: 'Cancel' }).click();

  const activeShares = ['Mia', 'Theo', 'Ada', 'Ben', 'Cy'].map((name) => buildShareFrom(name));
  await showSharingState(guardian, {
    shares: [...activeShares, buildShareFrom('Jo', { state: 'pending' }), expiredInvite],
  });
  await simulator.navigate('/invites');
  await capture(guardian, 'the most you can', 'invites-full-and-expired');

  await simulator.navigate('/preferences');
  await capture(guardian, 'Glucose unit', 'preferences', { hasVariants: true });
  await page.getByRole('radio', { name: 'Off' }).click();
  await capture(guardian, 'Silence won’t be reported', 'preferences-no-data-off');
});
