import { getCalendars } from 'expo-localization';

import { startSystemTimer } from '../../api/timers';
import type { Clock } from '../types';

export const systemClock: Clock = {
  getTimeMs: () => Date.now(),
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
  // Subtracted from 0, since negation gives -0 in UTC.
  getUtcOffsetMin: () => 0 - new Date().getTimezoneOffset(),
  startTimer: startSystemTimer,
};
