import type { TableRecord } from '../../lib/api/types';
import { renderApp } from './renderApp';

/** Renders the app for Mia, whose phone holds `records`, once the route has read them. */
export async function renderWearerHistory(route: string, records: readonly TableRecord[]) {
  const app = await renderApp({
    role: 'wearer',
    route,
    beforeStart({ server, account }) {
      if (account) server.saveRecords(account.id, [...records]);
    },
  });
  await app.advanceClock(0);
  return app;
}
