import { v5 as createNameBasedUuid } from 'uuid';

/** Stored ids depend on this value, so it never changes. */
const RECORD_ID_NAMESPACE = '6f1d3c52-8a47-4c0e-9b35-2d7e5a90c4b1';

/** Returns the same UUID for the same parts, so that a replay creates no duplicate. */
export function deriveRecordId(...parts: (string | number)[]): string {
  return createNameBasedUuid(JSON.stringify(parts), RECORD_ID_NAMESPACE);
}
