import { getCalendars } from 'expo-localization';

import { startSystemTimer } from '../../api/timers';
import { getUtcOffsetMs } from '../../stats/calendar';
import { MINUTE_MS } from '../../units/time';
import type { Clock } from '../types';

export const systemClock: Clock = {
  getTimeMs: () => Date.now(),
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
  // Not getTimezoneOffset: in Hermes, Date keeps the zone that the process started in.
  getUtcOffsetMin: () => getUtcOffsetMs(Date.now(), systemClock.getTimeZone()) / MINUTE_MS,
  startTimer: startSystemTimer,
};
