import type {
  Account,
  Alert,
  GuardianPreferences,
  InvalidationEvent,
  Share,
  TableRecord,
} from '../../../lib/api/types';
import type { Clock } from '../../../lib/platform/types';
import { toIsoTime } from '../../../lib/units/time';
import type { FakeEventSocket } from './FakeEventSocket';
import { Problem } from './routeTypes';

export interface FakeUser {
  account: Account;
  password: string;
  preferences: GuardianPreferences;
  /** By table and id. */
  records: Map<string, { record: TableRecord; revision: number }>;
  lastSyncAt: string | null;
}

export interface FakeLogin {
  accountId: string;
  tokens: string[];
  /** Null for a portal login. */
  deviceInstallId: string | null;
  pushToken: string | null;
}

export interface FakeMail {
  to: string;
  code: string;
  /** Set on an invite, and missing on a password reset. */
  shareId?: string;
}

const UNAUTHORIZED_CLOSE_CODE = 4401;

/** The state behind `FakeApi`. Tests may read and change it. */
export class FakeApiData {
  users: FakeUser[] = [];
  logins: FakeLogin[] = [];
  shares: Share[] = [];
  /** Newest first. */
  alerts: Alert[] = [];
  mails: FakeMail[] = [];
  sockets: FakeEventSocket[] = [];
  pageSize = 1000;
  /** Stands in for the server's validation: returns why a record is rejected, or null. */
  validateRecord: (record: TableRecord) => string | null = () => null;
  private serialNumber = 0;

  constructor(readonly clock: Clock) {}

  getIsoTime(): string {
    return toIsoTime(this.clock.getTimeMs());
  }

  createSerialNumber(): number {
    this.serialNumber += 1;
    return this.serialNumber;
  }

  createId(): string {
    return `00000000-0000-4000-8000-${String(this.createSerialNumber()).padStart(12, '0')}`;
  }

  findUser(email: string): FakeUser | undefined {
    return this.users.find(({ account }) => account.email === email.trim().toLowerCase());
  }

  getUser(accountId: string): FakeUser {
    const user = this.users.find(({ account }) => account.id === accountId);
    if (!user) throw new Problem(403, 'forbidden');
    return user;
  }

  findLogin(token: string | null): FakeLogin | undefined {
    return this.logins.find((login) => token !== null && login.tokens.includes(token));
  }

  endLogins(isEnded: (login: FakeLogin) => boolean): void {
    this.logins = this.logins.filter((login) => !isEnded(login));
    for (const socket of this.sockets) {
      if (socket.token && !this.findLogin(socket.token)) socket.close(UNAUTHORIZED_CLOSE_CODE);
    }
  }

  sendMail(to: string, shareId?: string): void {
    this.mails.push({
      to,
      shareId,
      code: `K${String(this.createSerialNumber()).padStart(7, '0')}`,
    });
  }

  /** Only the latest mail's code is valid. */
  checkMailCode(to: string, code: string, shareId?: string): void {
    const mail = this.mails.filter((sent) => sent.to === to && sent.shareId === shareId).at(-1);
    if (mail?.code !== code.replace(/[\s-]/g, '').toUpperCase()) {
      throw new Problem(400, 'invalid_code');
    }
  }

  listActiveShares(wearerId: string): Share[] {
    return this.shares.filter((share) => share.wearerId === wearerId && share.state === 'active');
  }

  listReaderIds(wearerId: string): (string | null)[] {
    return [wearerId, ...this.listActiveShares(wearerId).map((share) => share.guardianId)];
  }

  getReadableWearer(reader: Account, wearerId: string): FakeUser {
    if (!this.listReaderIds(wearerId).includes(reader.id)) throw new Problem(403, 'forbidden');
    return this.getUser(wearerId);
  }

  publishEvent(accountIds: (string | null | undefined)[], event: InvalidationEvent): void {
    for (const socket of this.sockets) {
      const login = this.findLogin(socket.token);
      if (login && accountIds.includes(login.accountId)) socket.emitEvent(event);
    }
  }
}
