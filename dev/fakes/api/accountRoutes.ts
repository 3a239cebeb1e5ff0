import type { Login, SignUpRequest } from '../../../lib/api/client';
import type { Account } from '../../../lib/api/types';
import type { FakeApiData, FakeLogin } from './FakeApiData';
import { Problem, type Routes } from './routeTypes';

export function addUser(data: FakeApiData, input: SignUpRequest): Account {
  if (data.findUser(input.email)) throw new Problem(409, 'email_taken');
  const account = {
    id: data.createId(),
    email: input.email.trim().toLowerCase(),
    role: input.role,
    displayName: input.displayName.trim(),
    createdAt: data.getIsoTime(),
  };
  data.users.push({
    account,
    password: input.password,
    preferences: { unit: 'mgdl', noDataIntervalMin: 30 },
    records: new Map(),
    lastSyncAt: null,
  });
  return account;
}

export function createAccountRoutes(data: FakeApiData) {
  function issueToken(login: FakeLogin): Login {
    const token = `token-${data.createSerialNumber()}`;
    login.tokens.push(token);
    return { token, account: data.getUser(login.accountId).account };
  }

  function addLogin(accountId: string, deviceInstallId: string | null): Login {
    const login = { accountId, deviceInstallId, tokens: [], pushToken: null };
    data.logins.push(login);
    return issueToken(login);
  }

  return {
    'post /auth/signup': ({ body }) => addLogin(addUser(data, body).id, body.deviceInstallId ?? ''),

    'post /auth/login': ({ body }) => {
      const user = data.findUser(body.email);
      if (user?.password !== body.password) throw new Problem(401, 'invalid_credentials');
      const { id, role } = user.account;
      const installId = body.client === 'portal' ? null : (body.deviceInstallId ?? '');
      if (role === 'wearer' && installId !== null) {
        const isPhone = (login: FakeLogin) =>
          login.accountId === id && login.deviceInstallId !== null;
        const hasOtherPhone = data.logins.some(
          (login) => isPhone(login) && login.deviceInstallId !== installId,
        );
        if (hasOtherPhone && !body.replacePhone) throw new Problem(409, 'other_phone_active');
        data.endLogins(isPhone);
      }
      return addLogin(id, installId);
    },

    'post /auth/refresh': ({ getLogin }) => issueToken(getLogin()),

    'post /auth/logout': ({ getLogin }) => {
      const endedLogin = getLogin();
      data.endLogins((login) => login === endedLogin);
    },

    'post /auth/password-reset': ({ body }) => {
      const user = data.findUser(body.email);
      if (user) data.sendMail(user.account.email);
    },

    'post /auth/password-reset/confirm': ({ body }) => {
      const user = data.findUser(body.email);
      if (!user) throw new Problem(400, 'invalid_code');
      data.checkMailCode(user.account.email, body.resetCode);
      user.password = body.password;
      data.endLogins((login) => login.accountId === user.account.id);
    },

    'get /account': ({ getAccount }) => getAccount(),

    'delete /account': ({ getAccount }) => {
      const { id } = getAccount();
      data.publishEvent(data.listReaderIds(id), { type: 'share_revoked', wearerId: id });
      data.endLogins((login) => login.accountId === id);
      data.users = data.users.filter(({ account }) => account.id !== id);
      data.shares = data.shares.filter((share) => share.wearerId !== id && share.guardianId !== id);
      data.alerts = data.alerts.filter((alert) => alert.wearerId !== id);
    },

    'post /account/password': ({ body, getLogin }) => {
      const currentLogin = getLogin();
      const user = data.getUser(currentLogin.accountId);
      if (user.password !== body.currentPassword) throw new Problem(400, 'wrong_password');
      user.password = body.newPassword;
      data.endLogins((login) => login.accountId === user.account.id && login !== currentLogin);
    },

    'get /account/preferences': ({ getAccount }) =>
      data.getUser(getAccount('guardian').id).preferences,

    'put /account/preferences': ({ body, getAccount }) => {
      data.getUser(getAccount('guardian').id).preferences = body;
      return body;
    },

    'post /push-tokens': ({ body, getLogin }) => {
      getLogin().pushToken = body.token;
    },

    'delete /push-tokens': ({ getLogin }) => {
      getLogin().pushToken = null;
    },
  } satisfies Partial<Routes>;
}
