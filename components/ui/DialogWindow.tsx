import { useIsFocused } from 'expo-router';
import { createContext, use, type ReactNode } from 'react';
import { Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

interface DialogWindowProps {
  label: string;
  onRequestClose: () => void;
  children: ReactNode;
}

const IsInsideDialogContext = createContext(false);

/** Draws its children above the screen that it belongs to, while that screen has the focus. */
export function DialogWindow({ label, onRequestClose, children }: DialogWindowProps) {
  // An alarm or a notification can navigate, and must not end up under this dialog.
  const isFocused = useIsFocused();
  const isInsideDialog = use(IsInsideDialogContext);

  // iOS leaves a modal frozen on screen when it is dismissed while it presents another.
  if (isInsideDialog && Platform.OS === 'ios') {
    return <FullWindowOverlay>{children}</FullWindowOverlay>;
  }
  return (
    <Modal
      visible={isFocused}
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onRequestClose}
    >
      <IsInsideDialogContext value>{children}</IsInsideDialogContext>
    </Modal>
  );
}
