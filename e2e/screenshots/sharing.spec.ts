import { buildAlert, buildShare, getPastTime } from '../../lib/sharing/testing/fixtures';
import { captureScreen, expect, SERVER_URL, test } from '../support';
import { showSharingState } from './sharingState';

const buildGuardianShare = (guardianName, overrides = {}) =>
  buildShare({
    guardianName,
    inviteEmail: `${guardianName.toLowerCase()}@example.com`,
    ...overrides,
  });
const buildInvite = (inviteEmail, overrides = {}) =>
  buildShare({ inviteEmail, state: 'pending', guardianId: null, guardianName: null, ...overrides });

const GUARDIAN_SHARES = [
  buildGuardianShare('Dana'),
  buildGuardianShare('Sam', { isGuardianReachable: false }),
];

async function capture({ page }, expectedText, name, options) {
  await expect(page.getByText(expectedText)).toBeVisible();
  await captureScreen(page, `sharing/${name}`, options);
}

test('Sharing', async ({ wearer }) => {
  const { page, simulator } = wearer;
  await simulator.navigate('/sharing');
  await capture(wearer, 'No guardians yet', 'none');

  await showSharingState(wearer, {
    shares: [
      buildInvite('dana@example.com'),
      buildInvite('lee@example.com', { inviteExpiresAt: getPastTime(60) }),
      buildInvite('sam@example.com', { state: 'declined' }),
    ],
  });
  await capture(wearer, 'The code has expired', 'pending-expired-declined');

  await showSharingState(wearer, { shares: [...GUARDIAN_SHARES, buildInvite('lee@example.com')] });
  await capture(wearer, 'Guardians · 3 of 5', 'active', { hasVariants: true });
  await page.getByRole('button', { name: 'Revoke Dana' }).click();
  await capture(wearer, 'Stop sharing with Dana?', 'revoke');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: 'Send a test alert' }).click();
  await capture(wearer, 'Send a test alert?', 'test-alert-confirmation');
  await page.getByRole('button', { name: 'Cancel' }).click();

  const deliveries = [
    { guardianId: '1', guardianName: 'Dana', state: 'seen' },
    { guardianId: '2', guardianName: 'Sam', state: 'unreachable' },
  ];
  await showSharingState(wearer, {
    shares: GUARDIAN_SHARES,
    alerts: [buildAlert('test', 1, { deliveries })],
  });
  await capture(wearer, 'Phone unreachable', 'test-alert');

  await showSharingState(wearer, {
    shares: [
      ...GUARDIAN_SHARES,
      buildGuardianShare('Grandma Rose'),
      buildGuardianShare('Lee'),
      buildInvite('school.nurse@northfield-elementary.example.com'),
    ],
  });
  await capture(wearer, 'Guardians · 5 of 5', 'full', { hasVariants: true });

  await page.route(`${SERVER_URL}/shares`, (route) => route.abort());
  await page.reload();
  await capture(wearer, 'Couldn’t load this list', 'load-failed');
});

test('Invite a guardian', async ({ wearer }) => {
  const { page, simulator } = wearer;
  const contactsButton = page.getByRole('button', { name: 'Choose from contacts' });
  await simulator.navigate('/sharing/invite');
  await capture(wearer, 'Once they accept', 'invite', { hasVariants: true });

  await simulator.configurePhone({
    pickedContact: {
      name: 'Sam Rivera',
      emails: ['sam@example.com', 'sam.rivera@work.example.com'],
    },
  });
  await contactsButton.click();
  await capture(wearer, 'Which email?', 'invite-several-emails');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await simulator.configurePhone({ pickedContact: { name: 'Grandma Rose', emails: [] } });
  await contactsButton.click();
  await capture(wearer, 'has no email saved', 'invite-no-email');

  await simulator.setPermission('contacts', 'denied');
  await contactsButton.click();
  await capture(wearer, 'can’t see your contacts', 'invite-contacts-denied');

  await page.getByRole('textbox', { name: 'Guardian’s email' }).fill('dana@example');
  await page.getByRole('button', { name: 'Send invite' }).click();
  await capture(wearer, 'Enter an email like', 'invite-invalid-email');
});
