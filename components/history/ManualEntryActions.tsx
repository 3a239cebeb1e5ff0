import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';

import type { TableRecord } from '../../lib/api/types';
import {
  deleteManualEntry,
  MANUAL_ENTRY_KINDS,
  saveManualEntry,
  type ManualEntryTable,
} from '../../lib/services/manualEntries';
import { useServices, useWearer } from '../hooks/useServices';
import { Button } from '../ui/Button';
import { FieldMessage } from '../ui/FieldMessage';
import { closeScreen } from '../ui/ScreenHeader';
import { showSnackbar } from '../ui/Snackbar';

interface ManualEntryActionsProps {
  entry: TableRecord<ManualEntryTable>;
  /** "45 g carbs" */
  title: string;
}

export function ManualEntryActions({ entry, title }: ManualEntryActionsProps) {
  const { clock, logger } = useServices().adapters;
  const { records } = useWearer();

  async function undoDeletion() {
    try {
      await saveManualEntry(records, entry, clock.getTimeMs());
      showSnackbar(`${title} restored`);
    } catch (error) {
      logger.logError(`restoring a ${entry.table} record failed`, error);
      showSnackbar('That couldn’t be undone.', { label: 'Try again', onPress: undoDeletion });
    }
  }

  const deletion = useMutation({
    mutationFn: () => deleteManualEntry(records, entry, clock.getTimeMs()),
    onSuccess() {
      closeScreen();
      showSnackbar(`${title} deleted`, { label: 'Undo', onPress: undoDeletion });
    },
  });

  return (
    <>
      <FieldMessage
        error={deletion.isError ? 'This couldn’t be deleted. Try again.' : null}
        isCentered
      />
      <Button
        label="Edit"
        icon="create-outline"
        variant="secondary"
        onPress={() =>
          router.push(`/log/${MANUAL_ENTRY_KINDS[entry.table]}?id=${entry.payload.id}`)
        }
      />
      <Button
        label="Delete"
        icon="trash-outline"
        variant="danger"
        isBusy={deletion.isPending || deletion.isSuccess}
        onPress={() => deletion.mutate()}
      />
    </>
  );
}
