import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { controlHeight, spacing } from '../../lib/theme/metrics';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface EntryLinkProps {
  question: string;
  label: string;
  onPress: () => void;
}

/** Ends an entry form. It scrolls with the fields, which a pinned footer would crowd out. */
export function EntryActions({ children }: { children: ReactNode }) {
  return <View style={styles.actions}>{children}</View>;
}

export function EntryLink({ question, label, onPress }: EntryLinkProps) {
  return (
    <Touchable role="link" onPress={onPress} style={styles.link}>
      <Text color="secondary" align="center">
        {question}{' '}
        <Text weight="bold" color="brand">
          {label}
        </Text>
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: 'auto', marginBottom: -spacing.sm, gap: spacing.xs },
  link: { minHeight: controlHeight.compact, justifyContent: 'center' },
});
