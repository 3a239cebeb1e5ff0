import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { controlHeight, radius, spacing } from '../../lib/theme/metrics';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useColors } from './useColors';

interface SnackbarContent {
  message: string;
  action?: { label: string; onPress: () => void };
}

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 10_000;

const useSnackbarContent = create<SnackbarContent | null>(() => null);

/** Reports a routine result. Errors stay beside the control that caused them. */
export function showSnackbar(message: string, action?: SnackbarContent['action']): void {
  useSnackbarContent.setState({ message, action }, true);
}

function hideSnackbar(): void {
  useSnackbarContent.setState(null, true);
}

/** Sits over the header, where it never covers Bolus, Cancel or another footer button. */
export function SnackbarHost() {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const content = useSnackbarContent();

  useEffect(() => {
    if (!content) return;
    AccessibilityInfo.announceForAccessibility(content.message);
    const timer = setTimeout(hideSnackbar, content.action ? DURATION_WITH_ACTION_MS : DURATION_MS);
    return () => clearTimeout(timer);
  }, [content]);

  if (!content) return null;
  const { message, action } = content;
  return (
    <View
      role="status"
      style={[styles.bar, { top: insets.top + spacing.xs, backgroundColor: colors.text }]}
    >
      <View style={styles.message}>
        <Text weight="semibold" color="page" maxScale={1.4}>
          {message}
        </Text>
      </View>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            hideSnackbar();
            action.onPress();
          }}
        >
          <Text weight="bold" color="brandTint" maxScale={1.4} style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.field,
    pointerEvents: 'box-none',
  },
  message: {
    flex: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: 14,
    pointerEvents: 'none',
  },
  action: {
    minHeight: controlHeight.compact,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
  },
  actionLabel: { textDecorationLine: 'underline' },
});
