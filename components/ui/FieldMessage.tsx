import { useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';

import { spacing } from '../../lib/theme/metrics';
import { Icon } from './Icon';
import { Text } from './Text';

interface FieldMessageProps {
  error?: string | null;
  /** Shown when there is no error. */
  hint?: string | null;
  isCentered?: boolean;
}

/** The error or hint beside a field, or the reason beside a disabled button. */
export function FieldMessage({ error, hint, isCentered = false }: FieldMessageProps) {
  useEffect(() => {
    // iOS has no live regions.
    if (error && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(error);
  }, [error]);

  if (error) {
    return (
      <View role="alert" aria-live="polite" style={[styles.error, isCentered && styles.centered]}>
        <Icon name="alert-circle" color="danger" size={20} />
        <Text variant="caption" weight="semibold" color="danger" style={styles.text}>
          {error}
        </Text>
      </View>
    );
  }
  if (!hint) return null;
  return (
    <Text variant="caption" color="secondary" align={isCentered ? 'center' : 'left'}>
      {hint}
    </Text>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: spacing.xs },
  centered: { justifyContent: 'center' },
  text: { flexShrink: 1 },
});
