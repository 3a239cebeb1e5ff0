import { sqliteDatabases } from '../../lib/platform/native/databases';
import { createHttp } from '../../lib/platform/native/http';
import type { Databases, Http, SqlValue } from '../../lib/platform/types';
import type { OperationTracker } from './OperationTracker';
import { simulatorSettings } from './simulatorSettings';

export function canReachServer(): boolean {
  const { isOnline, isServerReachable } = simulatorSettings.getState();
  return isOnline && isServerReachable;
}

/** Real HTTP and WebSockets, which the simulator can cut. */
export function createSimulatedHttp(serverUrl: string, tracker: OperationTracker): Http {
  const http = createHttp(serverUrl);
  const sockets = new Set<WebSocket>();
  const closeSocketsIfOffline = () => {
    if (!canReachServer()) sockets.forEach((socket) => socket.close());
  };
  simulatorSettings.subscribe(closeSocketsIfOffline);

  return {
    serverUrl,
    async fetch(request) {
      if (!canReachServer()) throw new TypeError('Network request failed');
      return tracker.track(http.fetch(request));
    },
    openWebSocket(url) {
      const socket = http.openWebSocket(url);
      sockets.add(socket);
      socket.addEventListener('close', () => sockets.delete(socket));
      closeSocketsIfOffline();
      return socket;
    },
  };
}

/** Real SQLite, which the simulator can make fail. */
export function createSimulatedDatabases(tracker: OperationTracker): Databases {
  async function runOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    if (simulatorSettings.getState().isStorageFailing) throw new Error('simulated disk I/O error');
    return tracker.track(operation());
  }

  return {
    delete: (name) => runOperation(() => sqliteDatabases.delete(name)),
    async open(name) {
      const database = await runOperation(() => sqliteDatabases.open(name));
      return {
        executeScript: (sql) => runOperation(() => database.executeScript(sql)),
        run: (sql, parameters) => runOperation(() => database.run(sql, parameters)),
        queryRows: <Row>(sql: string, parameters: SqlValue[]) =>
          runOperation(() => database.queryRows<Row>(sql, parameters)),
        close: () => database.close(),
      };
    },
  };
}
