import { router } from 'expo-router';
import { useState } from 'react';

import { useWearer } from '../hooks/useServices';
import { RowGroup } from '../ui/Card';
import { ConfirmDialog } from '../ui/Dialog';
import { Row } from '../ui/Row';
import { usePatchCommand } from './usePatchCommand';
import { usePatchState } from './usePatchState';

/** What the wearer can do while no patch delivers. */
export function InjectionOptions() {
  const { patch } = useWearer();
  const { isUsingInjections } = usePatchState();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeDialog = () => setIsConfirming(false);
  const command = usePatchCommand(() => patch.confirmUsingInjections(), closeDialog);

  return (
    <>
      <RowGroup>
        <Row
          icon="eyedrop"
          tone="insulin"
          title="Log an injection"
          detail={
            isUsingInjections
              ? 'No-insulin alarms are off until a patch delivers again'
              : 'It counts as insulin on board'
          }
          onPress={() => router.navigate('/log/injection')}
        />
        {!isUsingInjections && (
          <Row
            icon="notifications-off"
            tone="exercise"
            title="I’m using injections"
            detail="Stops the hourly no-insulin alarm"
            onPress={() => setIsConfirming(true)}
          />
        )}
      </RowGroup>
      {isConfirming && (
        <ConfirmDialog
          title="Using injections for now?"
          message="You and your guardians get no more no-insulin alarms until a patch delivers again. Follow your care plan for your basal insulin."
          confirmLabel="Yes, I’m using injections"
          isBusy={command.isPending}
          error={command.error}
          onConfirm={command.send}
          onDismiss={closeDialog}
        />
      )}
    </>
  );
}
