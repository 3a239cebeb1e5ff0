import type { Account, Share } from '../../../lib/api/types';
import { DAY_MS, toIsoTime } from '../../../lib/units/time';
import type { FakeApiData } from './FakeApiData';
import { Problem, type RouteRequest, type Routes } from './routeTypes';

const MAX_SHARE_COUNT = 5;

const isOpen = (share: Share) => share.state === 'pending' || share.state === 'active';

function isParty(share: Share, account: Account): boolean {
  return account.role === 'wearer'
    ? share.wearerId === account.id
    : share.inviteEmail === account.email;
}

function publishChange(data: FakeApiData, share: Share): Share {
  const { wearerId } = share;
  const guardianId = data.findUser(share.inviteEmail)?.account.id;
  data.publishEvent([wearerId], { type: 'shares', wearerId });
  const type = share.state === 'revoked' ? 'share_revoked' : 'shares';
  data.publishEvent([guardianId], { type, wearerId });
  return share;
}

function sendInvite(data: FakeApiData, share: Share): Share {
  share.inviteExpiresAt = toIsoTime(data.clock.getTimeMs() + 7 * DAY_MS);
  data.sendMail(share.inviteEmail, share.id);
  return publishChange(data, share);
}

export function addInvite(data: FakeApiData, wearer: Account, email: string): Share {
  const inviteEmail = email.trim().toLowerCase();
  const openShares = data.shares.filter((share) => isParty(share, wearer) && isOpen(share));
  if (inviteEmail === wearer.email) throw new Problem(400, 'self_invite');
  if (openShares.some((share) => share.inviteEmail === inviteEmail)) {
    throw new Problem(409, 'already_invited');
  }
  if (openShares.length >= MAX_SHARE_COUNT) throw new Problem(409, 'guardian_limit');

  const share: Share = {
    id: data.createId(),
    wearerId: wearer.id,
    wearerName: wearer.displayName,
    guardianId: null,
    guardianName: null,
    inviteEmail,
    state: 'pending',
    createdAt: data.getIsoTime(),
    inviteExpiresAt: data.getIsoTime(),
    endedAt: null,
    isGuardianReachable: false,
  };
  data.shares.push(share);
  return sendInvite(data, share);
}

export function activateShare(data: FakeApiData, share: Share, guardian: Account): Share {
  const activeShares = data.shares.filter(
    (other) => other.guardianId === guardian.id && other.state === 'active',
  );
  if (activeShares.length >= MAX_SHARE_COUNT) throw new Problem(409, 'wearer_limit');
  share.state = 'active';
  share.guardianId = guardian.id;
  share.guardianName = guardian.displayName;
  share.isGuardianReachable = true;
  return publishChange(data, share);
}

export function endShare(data: FakeApiData, share: Share, state: 'declined' | 'revoked'): Share {
  share.state = state;
  share.endedAt = data.getIsoTime();
  return publishChange(data, share);
}

export function createShareRoutes(data: FakeApiData) {
  const endingAccountIds = new Map<string, string>();

  function getShare(account: Account, shareId: string): Share {
    const share = data.shares.find((stored) => stored.id === shareId && isParty(stored, account));
    if (!share) throw new Problem(404, 'not_found');
    return share;
  }

  function getInvite({ id, getAccount }: RouteRequest, role: Account['role']): Share {
    const share = getShare(getAccount(role), id);
    if (share.state !== 'pending') throw new Problem(409, 'share_not_pending');
    return share;
  }

  return {
    'get /shares': ({ getAccount }) => {
      const account = getAccount();
      const shares = data.shares.filter(
        (share) => isParty(share, account) && endingAccountIds.get(share.id) !== account.id,
      );
      return { shares };
    },

    'post /shares': ({ body, getAccount }) =>
      addInvite(data, getAccount('wearer'), body.inviteEmail),

    'post /shares/{id}/accept': (request) => {
      const share = getInvite(request, 'guardian');
      if (Date.parse(share.inviteExpiresAt) < data.clock.getTimeMs()) {
        throw new Problem(400, 'code_expired');
      }
      data.checkMailCode(share.inviteEmail, request.body.inviteCode, share.id);
      return activateShare(data, share, request.getAccount());
    },

    'post /shares/{id}/decline': (request) => {
      const share = getInvite(request, 'guardian');
      endingAccountIds.set(share.id, request.getAccount().id);
      return endShare(data, share, 'declined');
    },

    'post /shares/{id}/revoke': ({ id, getAccount }) => {
      const share = getShare(getAccount(), id);
      endingAccountIds.set(id, getAccount().id);
      return endShare(data, share, 'revoked');
    },

    'post /shares/{id}/resend': (request) => sendInvite(data, getInvite(request, 'wearer')),
  } satisfies Partial<Routes>;
}
