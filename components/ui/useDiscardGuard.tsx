import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';

import { ConfirmDialog } from './Dialog';

/**
 * Asks before the screen is left with unsaved input, by any route: the header, Android's back
 * button or the swipe. Render `discardDialog`, and call `allowLeaving` before navigating after a save.
 */
export function useDiscardGuard(hasUnsavedInput: boolean) {
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);
  const [pendingExit, setPendingExit] = useState<{ leave: () => void } | null>(null);

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    const leave = () => navigation.dispatch(data.action);
    if (isLeavingAllowed.current) leave();
    else setPendingExit({ leave });
  });

  return {
    allowLeaving: () => {
      isLeavingAllowed.current = true;
    },
    discardDialog: pendingExit && (
      <ConfirmDialog
        title="Discard your changes?"
        message="What you entered has not been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={() => {
          setPendingExit(null);
          pendingExit.leave();
        }}
        onDismiss={() => setPendingExit(null)}
      />
    ),
  };
}
