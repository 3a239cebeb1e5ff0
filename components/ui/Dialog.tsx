import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../lib/theme/metrics';
import { Button } from './Button';
import { Card } from './Card';
import { DialogWindow } from './DialogWindow';
import { FieldMessage } from './FieldMessage';
import { Text } from './Text';
import { useColors } from './useColors';

interface DialogProps {
  title: string;
  message?: string;
  /** Called for the back button and a tap outside. */
  onDismiss: () => void;
  children?: ReactNode;
}

interface ConfirmDialogProps extends DialogProps {
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  isDestructive?: boolean;
  isBusy?: boolean;
  isConfirmDisabled?: boolean;
  error?: string | null;
}

/** A sheet within thumb reach. It is open while it is mounted. */
export function Dialog({ title, message, onDismiss, children }: DialogProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const margins = { marginTop: insets.top + spacing.sm, marginBottom: insets.bottom + spacing.sm };
  return (
    <DialogWindow label={title} onRequestClose={onDismiss}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { backgroundColor: colors.scrim }]}
      >
        <Pressable
          accessible={false}
          aria-hidden
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={onDismiss}
        />
        <Card onAccessibilityEscape={onDismiss} style={[styles.card, margins]}>
          <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
            <Text role="heading" variant="title">
              {title}
            </Text>
            {message ? <Text color="secondary">{message}</Text> : null}
            {children}
          </ScrollView>
        </Card>
      </KeyboardAvoidingView>
    </DialogWindow>
  );
}

export function ConfirmDialog({
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  isDestructive = false,
  isBusy,
  isConfirmDisabled,
  error,
  children,
  ...dialogProps
}: ConfirmDialogProps) {
  return (
    <Dialog {...dialogProps}>
      {children}
      <FieldMessage error={error} />
      <View style={styles.buttons}>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'destructive' : 'primary'}
          isBusy={isBusy}
          isDisabled={isConfirmDisabled}
          onPress={onConfirm}
        />
        <Button label={cancelLabel} variant="secondary" onPress={dialogProps.onDismiss} />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', paddingHorizontal: spacing.sm },
  card: { flexShrink: 1, width: '100%', maxWidth: 430, alignSelf: 'center', padding: 0 },
  content: { gap: spacing.sm, padding: spacing.lg },
  buttons: { gap: spacing.sm, marginTop: spacing.xs },
});
