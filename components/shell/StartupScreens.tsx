import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../lib/theme/metrics';
import { BrandMark } from '../ui/BrandMark';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { MessageCard } from '../ui/States';

interface FailureScreenProps {
  title: string;
  onRetry: () => void;
  /** Further actions, under "Try again". */
  children?: ReactNode;
}

/** Continues the native splash screen while the account's data opens. */
export function LaunchScreen() {
  return (
    <Screen>
      <View
        role="progressbar"
        aria-label="Opening Kindose"
        style={[styles.content, styles.centered]}
      >
        <BrandMark size={96} />
      </View>
    </Screen>
  );
}

export function FailureScreen({ title, onRetry, children }: FailureScreenProps) {
  return (
    <Screen
      footer={
        <>
          <Button label="Try again" onPress={onRetry} />
          {children}
        </>
      }
    >
      <View style={styles.content}>
        <MessageCard
          illustration={<BrandMark size={64} />}
          title={title}
          message="Your records are still on this phone, and a running patch keeps delivering. If this keeps happening, check that the phone has free storage, then restart it."
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, justifyContent: 'center', gap: spacing.sm },
  centered: { alignItems: 'center' },
});
