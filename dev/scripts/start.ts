// `npm run dev`: starts the dev server, the app and the portal, and seeds the demo history.
import concurrently from 'concurrently';

import { DEMO_ACCOUNTS, DEMO_PASSWORD } from '../demo/demoAccounts';
import { seedDemoHistory } from '../demo/seedDemoHistory';

process.loadEnvFile('dev/local.env');

const PORT = process.env.PORT ?? '8080';
const PORTAL_PORT = process.env.PORTAL_PORT ?? '5173';
/** The app looks for its server one port below its own. */
const APP_PORT = Number(PORT) + 1;
const SERVER_URL = `http://127.0.0.1:${PORT}`;
const POLL_INTERVAL_MS = 500;

const { commands, result } = concurrently(
  [
    { name: 'server', command: 'go -C server run ./dev', env: { PORT } },
    {
      name: 'app',
      command: `expo start dev --lan --port ${APP_PORT}`,
      // The development build needs no Expo account, so the CLI has no reason to go online.
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
    },
    {
      name: 'portal',
      command: `vite portal --port ${PORTAL_PORT} --strictPort --logLevel warn`,
      env: { KINDOSE_SERVER_URL: SERVER_URL },
    },
  ],
  { killOthersOn: ['success', 'failure'], prefixColors: 'auto' },
);

async function waitUntilReady(url: string): Promise<void> {
  const isReady = () =>
    fetch(url).then(
      (response) => response.ok,
      () => false,
    );
  while (!(await isReady())) await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
}

async function prepareDemo(): Promise<void> {
  await waitUntilReady(`${SERVER_URL}/ready`);
  await seedDemoHistory(SERVER_URL, Date.now());
  await waitUntilReady(`http://127.0.0.1:${APP_PORT}/status`);
  // Two host names are two origins, so each tab is a phone with its own storage.
  console.log(`
  Kindose is running. The first page load builds the app, which takes about a minute.

  Wearer    http://localhost:${APP_PORT}/?demo=mia
  Guardian  http://127.0.0.1:${APP_PORT}/?demo=dana
  Portal    http://localhost:${PORTAL_PORT}/portal/  (${DEMO_ACCOUNTS.mia.email}, ${DEMO_PASSWORD})

  Open both phones, then press "Low 65" under "Meter" in the wearer's simulator.
`);
}

prepareDemo().catch((error: unknown) => {
  console.error('Seeding the demo history failed:', error);
  process.exitCode = 1;
  commands.forEach((command) => command.kill());
});
result.then(
  () => process.exit(),
  () => process.exit(1),
);
