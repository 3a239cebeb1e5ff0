import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp, type TestApp } from './renderApp';
import type { Account, Alarm, Share } from '../../lib/api/types';
import {
  buildAlarmAlert,
  buildPatch,
  buildReading,
  NOW_MS,
} from '../../lib/sharing/testing/fixtures';
import { selectWearer } from '../../components/guardian/useSelectedWearer';

export const pressButton = async (name: string | RegExp) =>
  fireEvent.press(await screen.findByRole('button', { name }));

interface Family extends Omit<TestApp, 'services'> {
  mia: Account;
  theo: Account;
  miaShare: Share;
  /** Uploads a danger alarm: a low of 65 mg/dL, unless `overrides` say otherwise. */
  raiseAlarm(wearer: Account, overrides?: Partial<Alarm>): Alarm;
}

/** Renders the app for Dana, who follows Mia (118 mg/dL, selected) and Theo (124 mg/dL). */
export async function renderGuardianApp(route = '/', prepare?: (family: Family) => void) {
  let family!: Family;
  const app = await renderApp({
    role: 'guardian',
    route,
    beforeStart({ adapters, server, account }) {
      adapters.clock.shiftWallClock(NOW_MS - adapters.clock.getTimeMs());
      const [mia, theo] = ['Mia', 'Theo'].map((name) => server.addAccount('wearer', name));
      const [miaShare] = [mia, theo].map((wearer) => server.addActiveShare(wearer, account));
      server.saveRecords(mia.id, [...buildPatch(), buildReading(118, 4)]);
      server.saveRecords(theo.id, [buildReading(124, 9)]);
      selectWearer(mia.id);

      function raiseAlarm(wearer: Account, overrides?: Partial<Alarm>) {
        const { alarm } = buildAlarmAlert(0, overrides);
        server.saveRecords(wearer.id, [{ table: 'alarms', payload: alarm }]);
        return alarm;
      }
      family = { adapters, server, account, mia, theo, miaShare, raiseAlarm };
      prepare?.(family);
    },
  });
  return { ...family, ...app };
}
