import type { Http } from '../types';

export function createHttp(serverUrl: string): Http {
  return {
    serverUrl,
    fetch: (request) => fetch(request),
    openWebSocket: (url) => new WebSocket(url),
  };
}
