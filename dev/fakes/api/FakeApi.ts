import type { SignUpRequest } from '../../../lib/api/client';
import { groupRecords, type RecordSet } from '../../../lib/api/recordSet';
import type { Account, Role, Share, TableRecord } from '../../../lib/api/types';
import type { Clock, Http } from '../../../lib/platform/types';
import { addUser, createAccountRoutes } from './accountRoutes';
import { createAlertRoutes } from './alertRoutes';
import { FakeApiData } from './FakeApiData';
import { FakeEventSocket } from './FakeEventSocket';
import { createRecordRoutes, storeRecords } from './recordRoutes';
import { Problem, type RouteRequest, type Routes } from './routeTypes';
import { activateShare, addInvite, createShareRoutes, endShare } from './shareRoutes';

export interface FakeRequest {
  route: keyof Routes;
  body: unknown;
}

/**
 * `unreachable` and `stalled` never reach the server; the latter ends only when it is aborted.
 * `responseLost` fails after the server has acted. A `Problem` is sent as the response.
 */
export type FakeFault = 'unreachable' | 'stalled' | 'responseLost' | Problem;

export const FAKE_PASSWORD = 'correct-horse-battery';

const ID_PATTERN = /[\da-f]{8}-[\da-f-]{27}/;
const HEARTBEAT_INTERVAL_MS = 30_000;

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    const rejectAsAborted = () => reject(new Error('request is aborted'));
    if (signal.aborted) rejectAsAborted();
    signal.addEventListener('abort', rejectAsAborted);
  });
}

/** The server's routes in memory, as the `Http` adapter of any number of simulated phones. */
export class FakeApi implements Http {
  readonly serverUrl = 'https://api.kindose.test';
  readonly data: FakeApiData;
  /** Every request that was sent, oldest first, including those that failed. */
  readonly requests: FakeRequest[] = [];
  getFault: (request: FakeRequest) => FakeFault | null = () => null;
  private readonly routes: Routes;

  constructor(private readonly clock: Clock) {
    this.data = new FakeApiData(clock);
    this.routes = {
      'get /health': () => undefined,
      'get /ready': () => undefined,
      'get /events': () => undefined,
      ...createAccountRoutes(this.data),
      ...createRecordRoutes(this.data),
      ...createAlertRoutes(this.data),
      ...createShareRoutes(this.data),
    };
  }

  /** The email defaults to the name at example.com, and the password to `FAKE_PASSWORD`. */
  addAccount(role: Role, displayName: string, overrides: Partial<SignUpRequest> = {}): Account {
    const email = `${displayName}@example.com`;
    return addUser(this.data, { role, displayName, email, password: FAKE_PASSWORD, ...overrides });
  }

  /** The invite's code is in `data.mails`. */
  addInvite(wearer: Account, inviteEmail: string): Share {
    return addInvite(this.data, wearer, inviteEmail);
  }

  addActiveShare(wearer: Account, guardian: Account): Share {
    return activateShare(this.data, this.addInvite(wearer, guardian.email), guardian);
  }

  revokeShare(share: Share): void {
    endShare(this.data, share, 'revoked');
  }

  /** Stores records as if the wearer's phone had uploaded them. */
  saveRecords(wearerId: string, records: TableRecord[]): void {
    storeRecords(this.data, wearerId, records);
  }

  getRecords(wearerId: string): RecordSet {
    return groupRecords([...this.data.getUser(wearerId).records.values()].map((row) => row.record));
  }

  /** Makes the account's next request a 401. */
  endLogins(accountId: string): void {
    this.data.endLogins((login) => login.accountId === accountId);
  }

  setReachable(isReachable: boolean): void {
    this.getFault = () => (isReachable ? null : 'unreachable');
    if (!isReachable) this.data.sockets.forEach((socket) => socket.close(1006));
  }

  async fetch(request: Request): Promise<Response> {
    const url = new URL(request.url);
    const path = url.pathname.replace(ID_PATTERN, '{id}');
    const route = `${request.method.toLowerCase()} ${path}` as keyof Routes;
    const text = await request.text();
    const body: unknown = text ? JSON.parse(text) : undefined;
    this.requests.push({ route, body });

    const fault = this.getFault({ route, body });
    if (fault === 'stalled' || request.signal.aborted) return rejectOnAbort(request.signal);
    if (fault === 'unreachable') throw new TypeError('Network request failed');
    try {
      if (fault instanceof Problem) throw fault;
      const handleRequest = this.routes[route] as (request: RouteRequest) => unknown;
      const result = handleRequest(this.createRouteRequest(request, url, body));
      if (fault === 'responseLost') throw new TypeError('Network request failed');
      return result ? Response.json(result) : new Response(null, { status: 204 });
    } catch (error) {
      if (!(error instanceof Problem)) throw error;
      const { status, code, message } = error;
      return Response.json({ title: code, status, code, detail: message }, { status });
    }
  }

  openWebSocket(): WebSocket {
    const socket = new FakeEventSocket(() => {
      // Closes the socket when its token has no login.
      this.data.endLogins(() => false);
      socket.emitEvent({ type: 'ready' });
      this.scheduleHeartbeat(socket);
    });
    this.data.sockets = [...this.data.sockets.filter((other) => !other.isClosed), socket];
    const fault = this.getFault({ route: 'get /events', body: undefined });
    if (!fault) void Promise.resolve().then(() => socket.onopen?.());
    else if (fault !== 'stalled') socket.close(1006);
    return socket as unknown as WebSocket;
  }

  private scheduleHeartbeat(socket: FakeEventSocket): void {
    if (socket.isClosed) return;
    this.clock.startTimer(() => {
      socket.emitEvent({ type: 'heartbeat' });
      this.scheduleHeartbeat(socket);
    }, HEARTBEAT_INTERVAL_MS);
  }

  private createRouteRequest(request: Request, url: URL, body: unknown): RouteRequest {
    const token = request.headers.get('Authorization')?.replace('Bearer ', '') ?? null;
    const getLogin = () => {
      const login = this.data.findLogin(token);
      if (!login) throw new Problem(401, 'unauthorized');
      return login;
    };
    const getAccount = (role?: Role) => {
      const { account } = this.data.getUser(getLogin().accountId);
      if (role && account.role !== role) throw new Problem(403, 'forbidden');
      return account;
    };
    const id = ID_PATTERN.exec(url.pathname)?.[0] ?? '';
    return { body, id, query: url.searchParams, getLogin, getAccount };
  }
}
