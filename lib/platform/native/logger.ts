import type { Logger } from '../types';

/** React Native forwards the console to the system log (logcat, os_log). */
export const consoleLogger: Logger = {
  logError: (message, error) => console.error(message, error),
};
