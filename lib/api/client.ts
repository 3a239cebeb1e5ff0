import type { components } from './schema.gen';
import { createTransport, type ApiClientOptions } from './transport';
import type { GuardianPreferences, RecordEnvelope } from './types';

type Schemas = components['schemas'];

export type Login = Schemas['Login'];
export type LogInRequest = Schemas['LogInRequest'];
export type SignUpRequest = Schemas['SignUpRequest'];

export interface RecordQuery {
  since?: string;
  /** ISO 8601, inclusive. */
  startTime?: string;
  /** ISO 8601, exclusive. */
  endTime?: string;
}

export type ApiClient = ReturnType<typeof createApiClient>;

const toPathId = (id: string) => ({ path: { id } });

/** Returns one function per operation of openapi.yaml. Each rejects with an `ApiError`. */
export function createApiClient(options: ApiClientOptions) {
  const { getTimeMs = Date.now } = options;
  const { send, sendPublic } = createTransport(options);

  return {
    signUp: (body: SignUpRequest) =>
      sendPublic((client, init) => client.POST('/auth/signup', { ...init, body })),
    logIn: (body: LogInRequest) =>
      sendPublic((client, init) => client.POST('/auth/login', { ...init, body })),
    refreshToken: () => send((client, init) => client.POST('/auth/refresh', init)),
    logOut: () => send((client, init) => client.POST('/auth/logout', init)),
    requestPasswordReset: (email: string) =>
      sendPublic((client, init) =>
        client.POST('/auth/password-reset', { ...init, body: { email } }),
      ),
    confirmPasswordReset: (body: { email: string; resetCode: string; password: string }) =>
      sendPublic((client, init) => client.POST('/auth/password-reset/confirm', { ...init, body })),

    getAccount: () => send((client, init) => client.GET('/account', init)),
    deleteAccount: () => send((client, init) => client.DELETE('/account', init)),
    changePassword: (body: { currentPassword: string; newPassword: string }) =>
      send((client, init) => client.POST('/account/password', { ...init, body })),
    getGuardianPreferences: () => send((client, init) => client.GET('/account/preferences', init)),
    putGuardianPreferences: (body: GuardianPreferences) =>
      send((client, init) => client.PUT('/account/preferences', { ...init, body })),
    registerPushToken: (body: Schemas['PushToken']) =>
      send((client, init) => client.POST('/push-tokens', { ...init, body })),
    removePushToken: () => send((client, init) => client.DELETE('/push-tokens', init)),

    syncRecords: (records: RecordEnvelope[], signal?: AbortSignal) =>
      send((client, init) => {
        const sentAt = new Date(getTimeMs()).toISOString();
        return client.POST('/sync', { ...init, body: { records, sentAt } });
      }, signal).then((body) => body.results),
    listWearers: (signal?: AbortSignal) =>
      send((client, init) => client.GET('/wearers', init), signal).then((body) => body.wearers),
    /** Returns one page; `fetchAllRecords` reads them all. */
    listRecords: (id: string, query: RecordQuery, signal?: AbortSignal) =>
      send(
        (client, init) =>
          client.GET('/wearers/{id}/records', { ...init, params: { ...toPathId(id), query } }),
        signal,
      ),

    listAlerts: (id: string, signal?: AbortSignal) =>
      send(
        (client, init) => client.GET('/wearers/{id}/alerts', { ...init, params: toPathId(id) }),
        signal,
      ).then((body) => body.alerts),
    acknowledgeAlarm: (id: string) =>
      send((client, init) => client.POST('/alarms/{id}/ack', { ...init, params: toPathId(id) })),
    withdrawAlarmResponse: (id: string) =>
      send((client, init) => client.DELETE('/alarms/{id}/ack', { ...init, params: toPathId(id) })),
    markAlertSeen: (id: string) =>
      send((client, init) => client.POST('/alerts/{id}/seen', { ...init, params: toPathId(id) })),
    sendTestAlert: (delaySec: number) =>
      send((client, init) => client.POST('/test-alerts', { ...init, body: { delaySec } })),

    listShares: (signal?: AbortSignal) =>
      send((client, init) => client.GET('/shares', init), signal).then((body) => body.shares),
    createShare: (inviteEmail: string) =>
      send((client, init) => client.POST('/shares', { ...init, body: { inviteEmail } })),
    acceptShare: (id: string, inviteCode: string) =>
      send((client, init) =>
        client.POST('/shares/{id}/accept', { ...init, params: toPathId(id), body: { inviteCode } }),
      ),
    declineShare: (id: string) =>
      send((client, init) =>
        client.POST('/shares/{id}/decline', { ...init, params: toPathId(id) }),
      ),
    revokeShare: (id: string) =>
      send((client, init) => client.POST('/shares/{id}/revoke', { ...init, params: toPathId(id) })),
    resendInvite: (id: string) =>
      send((client, init) => client.POST('/shares/{id}/resend', { ...init, params: toPathId(id) })),
  };
}
