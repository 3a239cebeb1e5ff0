import createClient, { type Client } from 'openapi-fetch';

import { ApiError, createResponseError } from './apiError';
import type { paths } from './schema.gen';
import { startSystemTimer, type StartTimer } from './timers';

export const REQUEST_TIMEOUT_MS = 15_000;

export interface ApiClientOptions {
  /** The API's origin, without a trailing slash. */
  serverUrl: string;
  fetch(request: Request): Promise<Response>;
  getToken(): Promise<string | null> | string | null;
  /** Called with the token that the server refused, which may no longer be the current one. */
  onUnauthorized?(token: string): void;
  startTimer?: StartTimer;
  /** The clock that times the uploaded records. The server corrects their ages by its skew. */
  getTimeMs?(): number;
}

type RequestOptions = { headers: Record<string, string>; signal: AbortSignal };

type SendRequest<Data> = (
  client: Client<paths>,
  init: RequestOptions,
) => Promise<{ data?: Data; error?: unknown; response: Response }>;

/** Adds the token and the timeout to a request, and turns each failure into an `ApiError`. */
export function createTransport(options: ApiClientOptions) {
  const { startTimer = startSystemTimer } = options;
  const client = createClient<paths>({
    baseUrl: options.serverUrl,
    fetch: (request) => options.fetch(request),
  });

  async function sendPublic<Data>(
    sendRequest: SendRequest<Data>,
    headers: RequestOptions['headers'] = {},
    signal?: AbortSignal,
  ): Promise<Data> {
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    if (signal?.aborted) abortRequest();
    signal?.addEventListener('abort', abortRequest);
    const cancelTimer = startTimer(abortRequest, REQUEST_TIMEOUT_MS);

    const { data, error, response } = await sendRequest(client, {
      headers,
      signal: controller.signal,
    })
      .catch((cause: unknown) => {
        throw controller.signal.aborted && !signal?.aborted
          ? new ApiError(0, 'timeout', `no response within ${REQUEST_TIMEOUT_MS} ms`)
          : new ApiError(0, 'network', 'request got no valid response', { cause });
      })
      .finally(() => {
        cancelTimer();
        signal?.removeEventListener('abort', abortRequest);
      });
    if (!response.ok) throw createResponseError(response.status, error);
    return data as Data;
  }

  async function send<Data>(sendRequest: SendRequest<Data>, signal?: AbortSignal): Promise<Data> {
    const token = await options.getToken();
    if (token === null) throw new ApiError(401, 'unauthorized', 'no token is stored');
    try {
      return await sendPublic(sendRequest, { Authorization: `Bearer ${token}` }, signal);
    } catch (error) {
      if (error instanceof ApiError && error.status === 401) options.onUnauthorized?.(token);
      throw error;
    }
  }

  return { send, sendPublic };
}
