import { useMutation } from '@tanstack/react-query';

import { saveSettings, type SettingsChange } from '../../lib/account/settingsRecord';
import { useServices, useWearer } from '../hooks/useServices';

export const SAVE_ERROR_TEXT = 'That couldn’t be saved, so nothing changed. Please try again.';

export function useSaveSettings() {
  const { clock, logger } = useServices().adapters;
  const { records } = useWearer();
  return useMutation({
    mutationFn: (change: SettingsChange) =>
      records.transact((transaction) => saveSettings(transaction, change, clock.getTimeMs())),
    onError: (error) => logger.logError('saving the settings failed', error),
  });
}
