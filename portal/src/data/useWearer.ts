import { createContext, use } from 'react';

import type { WearerStatus } from '../../../lib/api/types';
import type { DisplaySettings } from '../../../lib/report/recordDescription';

export interface SelectedWearer extends WearerStatus {
  /** The wearer's thresholds and time zone, with the signed-in reader's unit. */
  settings: DisplaySettings;
  isOwnAccount: boolean;
  /** When the server last reported this status. */
  loadedAtMs: number;
}

export const WearerContext = createContext<SelectedWearer | null>(null);

export function useWearer(): SelectedWearer {
  const wearer = use(WearerContext);
  if (!wearer) throw new Error('useWearer was called outside WearerContext');
  return wearer;
}
