import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { Keyboard, Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

/** Draws its children above every route and dialog. The back button does not close it. */
export function AlarmWindow({ children }: { children: ReactNode }) {
  useEffect(() => Keyboard.dismiss(), []);

  // iOS refuses to present a modal while another is open, and the alarm would never appear.
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
        <StatusBar style="light" />
        {children}
      </FullWindowOverlay>
    );
  }
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label="Alarm"
      onRequestClose={() => undefined}
    >
      <StatusBar style="light" />
      {children}
    </Modal>
  );
}
