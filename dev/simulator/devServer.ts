import type { PushData } from '../../lib/api/types';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  sentAt: string;
}

export interface Push {
  accountId: string;
  title: string;
  body: string;
  data: PushData;
  isUrgent: boolean;
  sentAt: string;
}

interface GatewayBehaviour {
  /** The one recipient that is affected. Without it, all are. */
  accountId?: string;
  delayMs: number;
  isFailing: boolean;
}

export type DevServer = ReturnType<typeof createDevServer>;

/** The routes that only the server's dev entry has. Lists are oldest first. */
export function createDevServer(serverUrl: string) {
  async function sendRequest(path: string, init?: RequestInit): Promise<Response> {
    const response = await fetch(`${serverUrl}/dev/${path}`, init);
    if (!response.ok) throw new Error(`/dev/${path} answered ${response.status}`);
    return response;
  }

  return {
    /** Without `to`, returns the mail of every address. */
    listMail: async (to = ''): Promise<Mail[]> =>
      (await sendRequest(`mailbox?to=${encodeURIComponent(to)}`)).json(),
    listPushes: async (accountId: string): Promise<Push[]> =>
      (await sendRequest(`pushes?accountId=${accountId}`)).json(),
    async configurePushGateway(behaviour: GatewayBehaviour): Promise<void> {
      await sendRequest('push-gateway', {
        method: 'PUT',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(behaviour),
      });
    },
  };
}

/** Returns the route that a mail's link opens, such as `/invites?shareId=…`. */
export function findLinkedRoute({ text }: Mail): string | null {
  return /kindose:\/(\/\S+)/.exec(text)?.[1] ?? null;
}
