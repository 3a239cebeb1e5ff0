import { applyShareChange, countGuardianSlots, groupShares, isInviteExpired } from './shares';
import { buildShare, getPastTime, NOW_MS } from './testing/fixtures';

it('counts pending invites towards the limit, and ended shares not', () => {
  const shares = ['active', 'pending', 'declined', 'revoked'].map((state) =>
    buildShare({ state, inviteEmail: `${state}@example.com` }),
  );

  expect(countGuardianSlots(groupShares(shares))).toBe(2);
});

it('drops an ended share once the same person is invited again', () => {
  const invite = buildShare({ state: 'pending' });

  expect(groupShares([buildShare({ state: 'declined' }), invite])).toEqual({
    active: [],
    pending: [invite],
    ended: [],
  });
});

it('keeps a guardian’s shares from different wearers apart', () => {
  const shares = [buildShare(), buildShare({ wearerId: 'theo' })];

  expect(groupShares(shares).active).toEqual(shares);
});

it.each([
  [-1, false],
  [0, true],
])('decides the expiry of an invite %d min past inviteExpiresAt', (ageMin, expected) => {
  expect(isInviteExpired({ inviteExpiresAt: getPastTime(ageMin) }, NOW_MS)).toBe(expected);
});

describe('applyShareChange', () => {
  const [first, second] = [buildShare({ state: 'pending' }), buildShare()];

  it('appends a new invite', () => {
    expect(applyShareChange([second], first)).toEqual([second, first]);
  });

  it('keeps the index of a changed share', () => {
    const accepted = { ...first, state: 'active' };

    expect(applyShareChange([first, second], accepted)).toEqual([accepted, second]);
  });

  it('removes a share that the account ended', () => {
    expect(applyShareChange([first, second], { ...second, state: 'revoked' })).toEqual([first]);
  });
});
