const SERVER_PORT = 8180;
/** The app looks for its server one port below its own. */
const APP_PORT = SERVER_PORT + 1;

/** With `E2E_APP_URL`, the tests use servers that are already running. */
export const IS_EXTERNAL = process.env.E2E_APP_URL !== undefined;
export const APP_URL = process.env.E2E_APP_URL ?? `http://127.0.0.1:${APP_PORT}`;
export const SERVER_URL = process.env.E2E_SERVER_URL ?? `http://127.0.0.1:${SERVER_PORT}`;
/** Ends with a slash. */
export const PORTAL_URL = process.env.E2E_PORTAL_URL ?? `${SERVER_URL}/portal/`;
