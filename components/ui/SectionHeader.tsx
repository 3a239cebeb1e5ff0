import { StyleSheet, View } from 'react-native';

import { spacing } from '../../lib/theme/metrics';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  detail?: string;
}

export function SectionHeader({ title, detail }: SectionHeaderProps) {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="caption" weight="bold" color="secondary" style={styles.title}>
        {title}
      </Text>
      {detail ? (
        <Text variant="caption" color="secondary">
          {detail}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    marginTop: spacing.xs,
  },
  title: { textTransform: 'uppercase', letterSpacing: 0.5 },
});
