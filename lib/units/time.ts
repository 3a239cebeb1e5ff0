export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** A reading or status older than this is shown as old. */
const STALE_AGE_MS = 15 * MINUTE_MS;

export function toIsoTime(timeMs: number): string {
  return new Date(timeMs).toISOString();
}

export function isStale(isoTime: string, nowMs: number): boolean {
  return nowMs - Date.parse(isoTime) > STALE_AGE_MS;
}

/** Formats the two largest units of a duration: "42 min", "2 h 10 min", "1 d 20 h". */
export function formatDuration(durationMs: number): string {
  const totalMinutes = Math.floor(Math.max(0, durationMs) / MINUTE_MS);
  const days = Math.floor(totalMinutes / (24 * 60));
  const hours = Math.floor(totalMinutes / 60) % 24;
  const minutes = totalMinutes % 60;
  if (days > 0) return hours > 0 ? `${days} d ${hours} h` : `${days} d`;
  if (hours > 0) return minutes > 0 ? `${hours} h ${minutes} min` : `${hours} h`;
  return `${minutes} min`;
}

/** Formats time that remains, rounded up so that it never reads "0 min" while time is left. */
export function formatCountdown(remainingMs: number): string {
  return formatDuration(Math.ceil(remainingMs / MINUTE_MS) * MINUTE_MS);
}

/** Formats an age: "just now", "20 s ago", "4 min ago". */
export function formatAge(isoTime: string, nowMs: number): string {
  const ageMs = nowMs - Date.parse(isoTime);
  if (ageMs < 10 * SECOND_MS) return 'just now';
  if (ageMs < MINUTE_MS) return `${Math.floor(ageMs / (10 * SECOND_MS)) * 10} s ago`;
  return `${formatDuration(ageMs)} ago`;
}
